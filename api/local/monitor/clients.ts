// Who is on the site's Wi-Fi, from what each device last reported.
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { text } from '@/api/openwrt/uci';
import { joinedClients } from '@/api/openwrt/read/wifi';
import type { WifiClient } from '@/types/client';
import { keepIfSame } from '@/utils/isSame';
import type { LocalSite } from '../device/LocalSite';
import type { Monitor } from './Monitor';

const lastListed = new WeakMap<LocalSite, { sources: unknown[]; clients: WifiClient[] }>();

/** Most changes to a site bring no new reading, and then thousands of clients are not merged again. */
export function listClients(site: LocalSite, monitor: Monitor): WifiClient[] {
  // While no device answers, the last data stays.
  const ids = new Set(monitor.idsWhere(({ presence }) => !presence.offline || monitor.presence.offline));
  const readings = [...site.seen].filter(([deviceId]) => ids.has(deviceId));
  const sources = [site.phoneAddress, ...readings.map(([, snapshot]) => snapshot)];
  const last = lastListed.get(site);
  if (last?.sources.length === sources.length && sources.every((source, index) => source === last.sources[index]))
    return last.clients;
  const clients = keepIfSame(last?.clients, mergeClients(readings, site.phoneAddress));
  lastListed.set(site, { sources, clients });
  return clients;
}

/** A client that has roamed counts once, on the device that heard it last. Only the router may know its name. */
function mergeClients(readings: [string, Snapshot][], phoneAddress: string | null): WifiClient[] {
  const clients = new Map<string, WifiClient>();
  const leastIdleMs = new Map<string, number>();
  for (const [deviceId, snapshot] of readings) {
    for (const { mac, wifi, idleMs } of joinedClients(snapshot)) {
      if (idleMs > (leastIdleMs.get(mac) ?? Infinity)) continue;
      leastIdleMs.set(mac, idleMs);
      clients.set(mac, { mac, deviceId, ssid: text(wifi.options.ssid), name: null, ip: null, isThisPhone: false });
    }
  }
  for (const [, snapshot] of readings) {
    for (const [mac, { name, ipaddrs }] of snapshot.hosts) {
      const client = clients.get(mac);
      if (!client) continue;
      client.name ??= name ?? null;
      client.ip ??= ipaddrs[0] ?? null;
      client.isThisPhone ||= ipaddrs.some((ip) => ip === phoneAddress);
    }
  }
  return [...clients.values()].sort((one, other) => (one.mac < other.mac ? -1 : 1));
}
