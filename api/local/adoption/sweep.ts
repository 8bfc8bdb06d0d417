// A search lists what its first sweep finds, and then goes on for devices that are still starting or slow to shake hands.
import { withDeadline } from '@/api/clock';
import type { Ports } from '@/api/ports';
import { DISCOVERY_LIMIT_MS } from '@/constants/timing';
import { isSiteError } from '@/types/errors';
import { PROBE_TIMEOUT_MS, searchHosts, type Host } from '../device/search';

interface Sweep {
  addresses: string[];
  signal?: AbortSignal;
  /** Resolves with whether the host was listed. One that does not answer yet is met again. */
  meet(host: Host, signal: AbortSignal): Promise<boolean>;
  onLookingOn?(isLooking: boolean): void;
  isAbandoned(): boolean;
}

/** Resolves with the first sweep that lists anything, or at the limit. The later ones run on behind it. */
export function sweep(
  ports: Ports,
  { addresses, signal: cancelled, meet, onLookingOn, isAbandoned }: Sweep,
): Promise<void> {
  const met = new Set<string>();
  let hasListed = false;
  let isLookingOn = false;

  async function meetOnce(host: Host, signal: AbortSignal): Promise<void> {
    if (met.has(host.pin)) return;
    met.add(host.pin);
    try {
      if (await meet(host, signal)) hasListed = true;
    } catch (error) {
      ports.log.note('meet a host', error);
      if (isSiteError(error, 'unreachable', 'busy')) met.delete(host.pin);
    }
  }

  return new Promise((resolve, reject) => {
    async function passes(signal: AbortSignal): Promise<void> {
      for (let pass = 0; !signal.aborted && !isAbandoned(); pass += 1) {
        const meetings: Promise<void>[] = [];
        // Quick passes catch a device soon after it starts, and patient ones a slow handshake.
        const probeTimeoutMs = (pass % 2 === 0 ? 1 : 3) * PROBE_TIMEOUT_MS;
        const onHost = (host: Host): void => void meetings.push(meetOnce(host, signal));
        await searchHosts(ports, { addresses, signal, probeTimeoutMs, onHost });
        if (isLookingOn) continue;
        await Promise.all(meetings);
        isLookingOn = hasListed && !signal.aborted;
        if (!isLookingOn) continue;
        onLookingOn?.(true);
        resolve();
      }
    }
    withDeadline(ports.clock, DISCOVERY_LIMIT_MS, cancelled, passes)
      .then(resolve, reject)
      .finally(() => isLookingOn && onLookingOn?.(false));
  });
}
