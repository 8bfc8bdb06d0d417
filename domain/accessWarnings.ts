// What a change means for the clients that are connected now, and at this hour.
import type { WifiClient } from '@/types/client';
import type { SiteConfig } from '@/types/config';
import type { WirelessNetwork } from '@/types/network';
import { momentInWords } from '@/utils/format';
import { isSame } from '@/utils/isSame';
import { listInWords, quoted } from '@/utils/text';
import { clientLabel } from './awaitedClients';
import { admits, isBroadcast, isOnAir, isPrivateMac } from './networks';
import { nextSwitch } from './openingHours';

const NAMED_MAX = 10;

const filteredNetworks = ({ allowedOnly, networks }: SiteConfig): WirelessNetwork[] =>
  networks.filter(({ isGuest, enabled }) => allowedOnly && enabled && !isGuest);

/** Those that the allowed list newly shuts out. A block is meant to, and so is no news. */
export function shutOutWarnings(before: SiteConfig, after: SiteConfig, clients: WifiClient[]): string[] {
  const isRefused = (config: SiteConfig, { ssid, mac }: WifiClient): boolean =>
    filteredNetworks(config).some((network) => network.ssid === ssid && !admits(config, network, mac));
  const isNewlyBlocked = ({ mac }: WifiClient): boolean =>
    after.clientRules.some((rule) => rule.mac === mac && rule.action === 'block');
  const names = clients
    .filter((client) => isRefused(after, client) && !isRefused(before, client) && !isNewlyBlocked(client))
    .map(({ mac, name, isThisPhone }) => (isThisPhone ? 'this phone' : clientLabel(after, mac, name)));
  return names.length === 0
    ? []
    : [`Not on the allowed list, and so shut out: ${listInWords(names, NAMED_MAX)}. Allow them first if they should stay.`];
}

/**
 * Set when the allowed list comes into force while this phone is on none of the networks that it covers. A phone makes
 * up an address for each network, so the one that it will use there cannot be known from here.
 */
export function unlistedPhoneWarning(before: SiteConfig, after: SiteConfig, clients: WifiClient[]): string | null {
  const networks = before.allowedOnly ? [] : filteredNetworks(after);
  const phone = clients.find(({ isThisPhone }) => isThisPhone);
  const isCovered = networks.some(
    (network) => phone && (network.ssid === phone.ssid || (!isPrivateMac(phone.mac) && admits(after, network, phone.mac))),
  );
  if (networks.length === 0 || isCovered) return null;
  const names = listInWords(networks.map(({ ssid }) => quoted(ssid)));
  return `This phone may be refused on ${names}. It is on another network now, and a phone can use a different address on each. To be sure, join one of yours first, then turn this on.`;
}

/** A network that is closed now cannot be seen working. */
export const outOfHoursWarnings = (before: SiteConfig, { networks, details }: SiteConfig, now: number): string[] =>
  networks.flatMap((network) => {
    const { openingHours, ssid } = network;
    const isClosed = isOnAir(network, now) && !isBroadcast(network, now, details.timeZone);
    if (!openingHours || !isClosed || before.networks.some((old) => isSame(old, network))) return [];
    const opens = nextSwitch(openingHours, now, details.timeZone);
    return opens !== null && isOnAir(network, opens)
      ? `${quoted(ssid)} is out of hours, so it cannot be checked now. It opens at ${momentInWords(opens, details.timeZone, now)} (site time).`
      : `${quoted(ssid)} is out of hours until its time limit, so it will not open. Change its hours or its limit.`;
  });
