// Pinned HTTPS for Node, with the same shape and rules as the phone's native module.
import { createHash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { Agent, request as httpsRequest, type RequestOptions } from 'node:https';
import { isIP } from 'node:net';
import type { Duplex } from 'node:stream';
import { connect, type TLSSocket } from 'node:tls';
import type { Transport, TransportErrorCode, TransportReply } from '@/api/ports';
import type { LanCall, LanLink, LanRequest } from '@/modules/lan-link/types';
import { createLanTransport } from '@/platform/lanTransport';

interface Endpoint {
  host: string;
  port: number;
}

/** Where a URL really is. Null keeps it silent: no socket opens, and the call waits out its time. */
export type Route = (url: string) => string | null | Promise<string | null>;

interface NodeLanOptions {
  route?: Route;
  /** PEM roots for public validation, in place of Node's own. */
  ca?: string;
}

interface NodeLan extends Pick<LanLink, 'probe' | 'request' | 'cancel'> {
  /** An answer is due at any moment. Silent addresses and hung calls do not count. */
  isBusy(): boolean;
  close(): void;
}

interface RunningCall {
  controller: AbortController;
  dialledAt: number;
}

const PROMPT_MS = 500;

/** Longer than the gap between polls, and shorter than the 20 s for which OpenWrt keeps a connection. */
const IDLE_MS = 15_000;

const failure = (code: TransportErrorCode): Error => Object.assign(new Error(code), { code });

const pinOf = (socket: TLSSocket): string => createHash('sha256').update(socket.getPeerCertificate().raw).digest('hex');

export function endpointOf(url: string): Endpoint {
  const { protocol, hostname, port } = new URL(url);
  if (protocol !== 'https:') throw failure('ERR_UNREACHABLE');
  return { host: hostname.replace(/^\[|\]$/g, ''), port: Number(port || 443) };
}

/** Resolves once the handshake is over. Nothing has been written, so the caller can still refuse the peer. */
function handshake(to: Endpoint, name: string, signal: AbortSignal, ca?: string): Promise<TLSSocket> {
  return new Promise((resolve, reject) => {
    const socket = connect({ ...to, ca, servername: isIP(name) ? undefined : name, rejectUnauthorized: false });
    const abandon = (): void => void socket.destroy(failure('ERR_UNREACHABLE'));
    signal.addEventListener('abort', abandon);
    socket.setNoDelay().on('error', reject);
    socket.once('secureConnect', () => {
      signal.removeEventListener('abort', abandon);
      resolve(socket);
    });
  });
}

/** Hands HTTP only connections whose certificate has passed, so a pool never mixes two pins. */
class TrustingAgent extends Agent {
  constructor(
    private readonly pin: string | null,
    private readonly ca?: string,
  ) {
    super({ keepAlive: true, timeout: IDLE_MS });
  }

  createConnection(options: RequestOptions, done?: (error: Error | null, socket: Duplex) => void): undefined {
    const { open } = options as CheckedOptions;
    open(this.ca).then(
      (socket) => {
        const trusted = this.pin === null ? socket.authorized : this.pin === pinOf(socket);
        if (!trusted) socket.destroy();
        done?.(trusted ? null : failure(this.pin === null ? 'ERR_UNTRUSTED' : 'ERR_PIN_MISMATCH'), socket);
      },
      (error: Error) => done?.(error, undefined as never),
    );
  }
}

type CheckedOptions = RequestOptions & { open(ca?: string): Promise<TLSSocket> };

async function readReply(reply: IncomingMessage, maxBytes: number): Promise<TransportReply> {
  const chunks: Buffer[] = [];
  let size = 0;
  for await (const chunk of reply as AsyncIterable<Buffer>) {
    size += chunk.length;
    if (size > maxBytes) throw failure('ERR_TOO_LARGE');
    chunks.push(chunk);
  }
  const headers = Object.entries(reply.headersDistinct).map(([name, values = []]) => [name, values.join(', ')]);
  return {
    status: reply.statusCode ?? 0,
    headers: Object.fromEntries(headers),
    body: Buffer.concat(chunks).toString(),
  };
}

export function createNodeLan({ route = (url) => url, ca }: NodeLanOptions = {}): NodeLan {
  const agents = new Map<string | null, Agent>();
  const running = new Map<number, RunningCall>();

  async function run<Result>(
    { id, url, timeoutMs }: LanCall,
    work: (to: Endpoint, name: string, signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const ended = new Promise<never>((_, reject) => controller.signal.addEventListener('abort', reject));
    ended.catch(() => {});
    const call: RunningCall = { controller, dialledAt: 0 };
    running.set(id, call);
    try {
      const { host } = endpointOf(url);
      const real = await Promise.race([route(url), ended]);
      if (!real) return await ended;
      const to = endpointOf(real);
      call.dialledAt = Date.now();
      return await Promise.race([work(to, host, controller.signal), ended]);
    } catch (error) {
      const { code } = error as { code?: string };
      const named = code === 'ERR_PIN_MISMATCH' || code === 'ERR_UNTRUSTED' || code === 'ERR_TOO_LARGE';
      throw failure(named ? code : 'ERR_UNREACHABLE');
    } finally {
      clearTimeout(timer);
      running.delete(id);
    }
  }

  function send(request: LanRequest, to: Endpoint, name: string, signal: AbortSignal): Promise<IncomingMessage> {
    const { pin, method, headers, body } = request;
    if (!agents.has(pin)) agents.set(pin, new TrustingAgent(pin, ca));
    const { host, pathname, search } = new URL(request.url);
    const options: CheckedOptions = {
      ...to,
      method,
      signal,
      path: pathname + search,
      headers: { host, ...headers, ...(body !== null && { 'content-length': Buffer.byteLength(body) }) },
      agent: agents.get(pin),
      open: (roots) => handshake(to, name, signal, roots),
    };
    return new Promise((resolve, reject) => httpsRequest(options, resolve).on('error', reject).end(body));
  }

  return {
    probe: (call) =>
      run(call, async (to, name, signal) => {
        const socket = await handshake(to, name, signal);
        const pin = pinOf(socket);
        socket.destroy();
        return pin;
      }),
    request: (request) =>
      run(request, async (...target) => readReply(await send(request, ...target), request.maxBytes)),
    cancel: async (id) => running.get(id)?.controller.abort(),
    isBusy: () => [...running.values()].some(({ dialledAt }) => Date.now() - dialledAt < PROMPT_MS),
    close() {
      running.forEach(({ controller }) => controller.abort());
      agents.forEach((agent) => agent.destroy());
    },
  };
}

/** `close` ends calls in flight and idle connections. */
export function createNodeTransport(options?: NodeLanOptions): Transport & { close(): void } {
  const lan = createNodeLan(options);
  return { ...createLanTransport(lan), close: lan.close };
}
