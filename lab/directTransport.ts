// The way in that opens no socket.
import { exchange } from './exchange';
import type { Host } from './Host';
import type { Phone } from './Phone';
import type { LabTarget, LabTransport } from './types/wire';
import { wait } from './wait';
import type { World } from './World';

const failure = (code: string, message: string): Error => Object.assign(new Error(message), { code });

export function directTransport(world: World, phone: Phone): LabTransport {
  /** Work that gives null is silence, which only the timeout or the signal ends. */
  function untilGivenUp<Result>(target: LabTarget, work: () => Promise<Result | null>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const stopWaiting = (): void => {
        cancelTimeout();
        target.signal.removeEventListener('abort', giveUp);
      };
      const fail = (error: unknown): void => {
        stopWaiting();
        reject(error);
      };
      const giveUp = (): void => fail(failure('ERR_UNREACHABLE', 'No answer.'));
      const cancelTimeout = world.clock.after(target.timeoutMs, giveUp);
      if (target.signal.aborted || !target.url.startsWith('https://')) return giveUp();
      target.signal.addEventListener('abort', giveUp);
      work().then((result) => {
        if (result === null) return;
        stopWaiting();
        resolve(result);
      }, fail);
    });
  }

  function connectTo(url: URL): Host | undefined {
    const host = phone.hostAt(url);
    if (host?.refusesHttps) throw failure('ERR_UNREACHABLE', 'Connection refused.');
    return host;
  }

  return {
    probe: (target) =>
      untilGivenUp(target, async () => {
        const host = connectTo(new URL(target.url));
        if (!host) return null;
        await wait(world.clock, world.roundTripMs);
        return host.pin;
      }),
    request: (request) =>
      untilGivenUp(request, async () => {
        const url = new URL(request.url);
        const host = connectTo(url);
        if (!host) return null;
        if (request.trust === 'public') {
          if (!host.publiclyTrusted) throw failure('ERR_UNTRUSTED', 'The certificate is not trusted.');
        } else if (request.trust.pin !== host.pin) throw failure('ERR_PIN_MISMATCH', 'The certificate has changed.');
        return exchange(world, phone, host, {
          method: request.method.toUpperCase(),
          path: url.pathname + url.search,
          headers: Object.fromEntries(
            Object.entries(request.headers).map(([name, value]) => [name.toLowerCase(), value]),
          ),
          body: request.body ?? '',
        });
      }),
  };
}
