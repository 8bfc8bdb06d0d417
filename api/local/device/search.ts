// Finding what serves HTTPS on the phone's Wi-Fi, by mDNS and by a bounded scan at once. It sends no HTTP.
import { sleep } from '@/api/clock';
import { probeCertificate } from '@/api/http';
import type { Ports } from '@/api/ports';
import { SECOND } from '@/constants/timing';
import { isLocalAddress, localUrl, toAddress } from '@/domain/address';

export interface Host {
  address: string;
  pin: string;
  /** What it announces. Anyone can announce anything, so this is only a hint. */
  txt?: Record<string, string>;
}

const PROBES_AT_ONCE = 128;
export const PROBE_TIMEOUT_MS = 2 * SECOND;
/** A host that has announced itself is there, so a slow handshake is worth the wait. */
const ANNOUNCED_TIMEOUT_MS = 8 * SECOND;

interface Search {
  addresses: string[];
  signal: AbortSignal;
  onHost: (host: Host) => void;
  probeTimeoutMs?: number;
}

/** One pass, which lasts at least as long as one probe so that mDNS has time to answer. */
export async function searchHosts(
  ports: Ports,
  { addresses, signal, onHost, probeTimeoutMs = PROBE_TIMEOUT_MS }: Search,
): Promise<void> {
  async function probe(address: string, txt?: Host['txt']): Promise<void> {
    const timeoutMs = txt ? ANNOUNCED_TIMEOUT_MS : probeTimeoutMs;
    const pin = await probeCertificate(ports, localUrl(address), signal, timeoutMs).catch(
      ports.log.catching('probe an address'),
    );
    if (pin) onHost({ address, pin, txt });
  }

  const announced: Promise<void>[] = [];
  const stopBrowsing = ports.mdns.browse(({ addresses: ips, port, txt }) => {
    announced.push(
      ...ips
        .map((ip) => toAddress(ip, port))
        .filter(isLocalAddress)
        .map((address) => probe(address, txt)),
    );
  });
  const queue = addresses.values();
  async function scan(): Promise<void> {
    for (const address of queue) if (!signal.aborted) await probe(address);
  }
  await Promise.all([sleep(ports.clock, probeTimeoutMs, signal), ...Array.from({ length: PROBES_AT_ONCE }, scan)]);
  stopBrowsing();
  await Promise.all(announced);
}
