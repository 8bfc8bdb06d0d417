import { MAIN_VLAN } from '@/constants/limits';
import { carriedVlan, isBroadcast, isOnAir, lacksPassphrase, SECURITY_NAMES, usableBands } from '@/domain/networks';
import { hoursInWords, nextSwitch } from '@/domain/openingHours';
import type { WirelessNetwork } from '@/types/network';
import { momentInWords } from '@/utils/format';
import { listInWords } from '@/utils/text';
import type { BadgeLook } from '@/components/display/StatusBadge';

export function networkBadge(network: WirelessNetwork, timeZone: string, now: number): BadgeLook {
  if (lacksPassphrase(network)) return { label: 'Needs its password', tone: 'warning' };
  if (isBroadcast(network, now, timeZone)) return { label: 'On', tone: 'accent' };
  if (isOnAir(network, now)) return { label: 'Out of hours', tone: 'neutral' };
  return { label: network.enabled ? 'Ended' : 'Off', tone: 'neutral' };
}

export const networkFacts = (network: WirelessNetwork): string =>
  [
    ...(network.keptApart ? ['Kept apart'] : []),
    SECURITY_NAMES[network.security],
    `${listInWords(usableBands(network))} GHz`,
    ...(carriedVlan(network) === MAIN_VLAN ? [] : [`VLAN ${network.vlan}`]),
  ].join(' · ');

export function guestState(guest: WirelessNetwork, timeZone: string, now: number): string {
  const { enabled, guestUntil, openingHours } = guest;
  if (!enabled) return 'Guest access is off';
  const end = guestUntil && `${momentInWords(guestUntil, timeZone, now)} (site time)`;
  if (!isOnAir(guest, now)) return `Guest access ended at ${end}`;
  if (!openingHours) return end ? `Guest access ends at ${end}` : 'Guest access is on, with no time limit';

  const next = isBroadcast(guest, now, timeZone) ? null : nextSwitch(openingHours, now, timeZone);
  return [
    `Open ${hoursInWords(openingHours)}`,
    ...(next !== null && isOnAir(guest, next) ? [`Closed until ${momentInWords(next, timeZone, now)}`] : []),
    ...(end ? [`Guest access ends at ${end}`] : []),
  ].join('. ');
}
