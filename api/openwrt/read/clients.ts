// Who is on the site's Wi-Fi, from what each device reports.
import { inSameSubnet } from '@/domain/address';
import type { WifiClient } from '@/types/client';
import { text, words, type UciSection } from '../uci';
import { bandUnder } from './radios';
import type { Snapshot } from './snapshot';
import { joinedClients } from './wifi';

interface Heard {
  deviceId: string;
  snapshot: Snapshot;
  wifi: UciSection;
  idleMs: number;
  signalDbm?: number;
}

/**
 * A lease outlives a client's move to another network, so an address counts only if it can belong to the one that it is
 * on. An access point that only bridges a network knows no more than which subnets it is not.
 */
function canBeOn({ snapshot, wifi }: Heard, ip: string): boolean {
  const names = words(wifi.options.network);
  const addressed = (snapshot.interfaces ?? []).filter((live) => live['ipv4-address'].length > 0);
  const own = addressed.filter((live) => names.includes(live.interface));
  const holds = (live: (typeof addressed)[number]): boolean =>
    live['ipv4-address'].some(({ address, mask }) => inSameSubnet(address, ip, mask));
  return own.length > 0 ? own.some(holds) : !addressed.some(holds);
}

/** A client that has roamed counts once, on the device that heard it last. Only the router may know its name. */
export function mergeClients(readings: [string, Snapshot][], phoneAddress: string | null): WifiClient[] {
  const heard = new Map<string, Heard>();
  for (const [deviceId, snapshot] of readings)
    for (const { mac, ...link } of joinedClients(snapshot))
      if (link.idleMs <= (heard.get(mac)?.idleMs ?? Infinity)) heard.set(mac, { deviceId, snapshot, ...link });

  const hints = new Map<string, { name?: string; ips: string[] }>();
  for (const [deviceId, snapshot] of readings) {
    for (const [mac, { name, ipaddrs }] of snapshot.hosts) {
      if (!heard.has(mac)) continue;
      const known = hints.get(mac) ?? { ips: [] };
      // Each access point gives its guests addresses from the same range, so its own word comes first.
      const ips = heard.get(mac)?.deviceId === deviceId ? [...ipaddrs, ...known.ips] : [...known.ips, ...ipaddrs];
      hints.set(mac, { name: known.name ?? name, ips });
    }
  }

  return [...heard]
    .map(([mac, link]): WifiClient => {
      const { deviceId, snapshot, wifi, signalDbm } = link;
      const { name = null, ips = [] } = hints.get(mac) ?? {};
      const isThisPhone = ips.some((ip) => ip === phoneAddress);
      const ip = isThisPhone ? phoneAddress : (ips.find((one) => canBeOn(link, one)) ?? null);
      const band = bandUnder(snapshot, wifi) ?? undefined;
      return { mac, deviceId, ssid: text(wifi.options.ssid), name, ip, isThisPhone, band, signalDbm };
    })
    .sort((one, other) => (one.mac < other.mac ? -1 : 1));
}
