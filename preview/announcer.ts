// Stands in for mDNS with `--device`. A device that has no password yet is asked for what it would announce;
// any other is announced by its address alone, as a scan would find it.
import type { MdnsBrowser, Transport } from '@/api/ports';
import { SECOND } from '@/constants/timing';
import { createNodeTransport, endpointOf, type Route } from './nodeTransport';

const NO_SESSION = '0'.repeat(32);
const RETRY_MS = 2 * SECOND;

export interface NamedDevice {
  origin: string;
  /** An extender has a password from the start, so it cannot be asked for this. Empty for other devices. */
  extenderSerial: string;
}

type Sections = Record<string, Record<string, string> | undefined>;

/** Rejects while the device does not answer. */
async function readRecord(transport: Transport, origin: string, signal: AbortSignal): Promise<Record<string, string>> {
  const target = { url: `${origin}/ubus`, timeoutMs: 5 * SECOND, signal };
  const pin = await transport.probe(target);

  async function call<Reply>(...params: unknown[]): Promise<Reply | undefined> {
    const body = JSON.stringify({ jsonrpc: '2.0', id: 1, method: 'call', params });
    const headers = { 'content-type': 'application/json' };
    const reply = await transport.request({ ...target, method: 'POST', headers, body, trust: { pin } });
    return reply.status === 200 ? JSON.parse(reply.body).result?.[1] : undefined;
  }

  const login = { username: 'root', password: '', timeout: 30 };
  const session = (await call<{ ubus_rpc_session: string }>(NO_SESSION, 'session', 'login', login))?.ubus_rpc_session;
  if (!session) return {};
  const luci = await call<{ values: Sections }>(session, 'uci', 'get', { config: 'luci' });
  const { lanward_device: device, lw_site: site } = luci?.values ?? {};
  if (!device) return {};
  const { id = '', serial = '', type = '' } = device;
  const { model = '' } = (await call<{ model?: string }>(session, 'system', 'board', {})) ?? {};
  return { v: '1', id, sn: serial, type, model, ...(site?.id && { site: site.id }) };
}

export function createAnnouncer(devices: NamedDevice[], route: Route): MdnsBrowser & { close(): void } {
  const transport = createNodeTransport({ route });
  return {
    browse(onService) {
      const browsing = new AbortController();
      const { signal } = browsing;
      function announce(device: NamedDevice): void {
        const { origin, extenderSerial: sn } = device;
        const given: Record<string, string> = sn ? { v: '1', type: 'extender', sn } : {};
        if (signal.aborted) return;
        const { host, port } = endpointOf(origin);
        readRecord(transport, origin, signal).then(
          (txt) => signal.aborted || onService({ addresses: [host], port, txt: { ...given, ...txt } }),
          () => setTimeout(announce, RETRY_MS, device).unref(),
        );
      }
      devices.forEach(announce);
      return () => browsing.abort();
    },
    close: transport.close,
  };
}
