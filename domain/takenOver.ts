import { MAIN_VLAN } from '@/constants/limits';
import type { Roster, Settings } from '@/types/localSite';
import type { TakenOverNetwork, WirelessNetwork } from '@/types/network';

/** The clients of an original, which is always on the shop's own network, would be as well off on this one. */
export const canStandIn = ({ enabled, isGuest, keptApart, vlan }: WirelessNetwork): boolean =>
  enabled && !isGuest && !keptApart && vlan === MAIN_VLAN;

/** The first release knew a stand-in only by its name. */
export const standInFor = ({ config, standIns }: Settings, ssid: string): WirelessNetwork | undefined =>
  config.networks.find((network) => (standIns?.[ssid] ? network.id === standIns[ssid] : network.ssid === ssid));

export function listTakenOver(settings: Settings, { members }: Roster): TakenOverNetwork[] {
  const held = settings.takenOver.filter(({ deviceId }) => members.some(({ id }) => id === deviceId));
  return [...new Set(held.map(({ ssid }) => ssid))].map((ssid) => ({
    ssid,
    networkId: standInFor(settings, ssid)?.id,
  }));
}
