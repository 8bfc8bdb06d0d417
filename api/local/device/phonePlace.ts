// Which network the phone is on. No system tells an app that without its location, so its address is matched to clients.
import type { PhonePlace } from '@/api/openwrt/plan/disruption';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { isForSetup, joinedClients } from '@/api/openwrt/read/wifi';
import type { LocalSite } from './LocalSite';

export function placePhone(site: LocalSite, snapshots: Map<string, Snapshot> = site.seen): PhonePlace {
  const found = new Set<string>();
  for (const { hosts } of snapshots.values())
    hosts.forEach(({ ipaddrs }, mac) => ipaddrs.some((ip) => ip === site.phoneAddress) && found.add(mac));
  const macs = [...found];
  const on = [...snapshots].flatMap(([deviceId, snapshot]) =>
    joinedClients(snapshot)
      .filter(({ mac }) => macs.includes(mac))
      .map(({ wifi }) => ({ deviceId, wifi })),
  );
  return { macs, on };
}

/** By one device's own fresh reading. */
export const placePhoneOn = (site: LocalSite, deviceId: string, snapshot: Snapshot): PhonePlace =>
  placePhone(site, new Map([[deviceId, snapshot]]));

export const isOnSetup = (place: PhonePlace): boolean => place.on.some(({ wifi }) => isForSetup(wifi));

export const isClearOfSetup = (place: PhonePlace): boolean => place.macs.length > 0 && !isOnSetup(place);

export const isOn = (place: PhonePlace, deviceId: string): boolean =>
  place.on.some((link) => link.deviceId === deviceId);
