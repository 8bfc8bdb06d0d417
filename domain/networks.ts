import { MAIN_VLAN } from '@/constants/limits';
import type { SiteConfig } from '@/types/config';
import type { Band, NetworkDraft, Security, WirelessNetwork } from '@/types/network';
import { oncePer } from '@/utils/oncePer';
import { isOpenAt } from './openingHours';

export const NEW_NETWORK: NetworkDraft = {
  ssid: '',
  security: 'wpa2',
  passphrase: '',
  vlan: MAIN_VLAN,
  bands: ['2.4', '5'],
  enabled: true,
  isGuest: false,
};

export const SECURITY_NAMES: Record<Security, string> = { wpa2: 'WPA2', wpa3: 'WPA3', open: 'Open' };

/** Guest access ends by itself, with no change to `enabled`. Opening hours play no part here. */
export const isOnAir = (network: Pick<NetworkDraft, 'enabled' | 'guestUntil'>, now: number): boolean =>
  network.enabled && (!network.guestUntil || now < Date.parse(network.guestUntil));

/** On, and within its opening hours. */
export const isBroadcast = (
  network: Pick<NetworkDraft, 'enabled' | 'guestUntil' | 'openingHours'>,
  now: number,
  timeZone: string,
): boolean => isOnAir(network, now) && isOpenAt(network.openingHours, now, timeZone);

export const lacksPassphrase = (network: Pick<NetworkDraft, 'security' | 'passphrase'>): boolean =>
  network.security !== 'open' && network.passphrase === '';

/** 6 GHz takes only WPA3. Anything else there silences the whole radio. */
export const usableBands = (network: Pick<NetworkDraft, 'bands' | 'security'>): Band[] =>
  network.bands.filter((band) => band !== '6' || network.security === 'wpa3');

/** Guests are routed by each access point, so they never use a VLAN. */
export const carriedVlan = (network: Pick<NetworkDraft, 'vlan' | 'isGuest'>): number =>
  network.isGuest ? MAIN_VLAN : network.vlan;

export interface MacFilter {
  mode: 'allow' | 'deny';
  macs: string[];
}

const macsByAction = oncePer((rules: SiteConfig['clientRules']) => {
  const macs = (action: string): string[] => rules.filter((rule) => rule.action === action).map((rule) => rule.mac);
  return { allow: macs('allow'), block: macs('block') };
});

export function macFilterFor(config: SiteConfig, network: WirelessNetwork): MacFilter | null {
  const action = config.allowedOnly && !network.isGuest ? 'allow' : 'block';
  const macs = macsByAction(config.clientRules)[action];
  if (action === 'block') return macs.length > 0 ? { mode: 'deny', macs } : null;
  return { mode: 'allow', macs };
}

export function admits(config: SiteConfig, network: WirelessNetwork, mac: string): boolean {
  const filter = macFilterFor(config, network);
  return !filter || filter.macs.includes(mac) === (filter.mode === 'allow');
}

/** Phones make these up per network, and can make up another. */
export const isPrivateMac = (mac: string): boolean => /^.[26ae]:/.test(mac);
