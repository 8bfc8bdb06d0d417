import { MAIN_VLAN } from '@/constants/limits';
import { carriedVlan, isOnAir, lacksPassphrase, SECURITY_NAMES, usableBands } from '@/domain/networks';
import type { WirelessNetwork } from '@/types/network';
import { momentInWords } from '@/utils/format';
import { listInWords } from '@/utils/text';
import type { BadgeLook } from '@/components/display/StatusBadge';

export function networkBadge(network: WirelessNetwork, now: number): BadgeLook {
  if (lacksPassphrase(network)) return { label: 'Needs its password', tone: 'warning' };
  if (isOnAir(network, now)) return { label: 'On', tone: 'accent' };
  return { label: network.enabled ? 'Ended' : 'Off', tone: 'neutral' };
}

export const networkFacts = (network: WirelessNetwork): string =>
  [
    SECURITY_NAMES[network.security],
    `${listInWords(usableBands(network))} GHz`,
    ...(carriedVlan(network) === MAIN_VLAN ? [] : [`VLAN ${network.vlan}`]),
  ].join(' · ');

export function guestState(guest: WirelessNetwork, timeZone: string, now: number): string {
  if (!guest.enabled) return 'Guest access is off';
  if (!guest.guestUntil) return 'Guest access is on, with no time limit';
  const end = `${momentInWords(guest.guestUntil, timeZone, now)} (site time)`;
  return isOnAir(guest, now) ? `Guest access ends at ${end}` : `Guest access ended at ${end}`;
}
