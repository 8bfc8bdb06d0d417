// Reading a device's radios and Wi-Fi sections, whoever wrote them.
import type { Band, Security } from '@/types/network';
import type { LiveInterface } from './replies';
import type { Snapshot } from './snapshot';
import { isTrue, named, ofType, text, type UciSection } from './uci';

export const SETUP_SECTION = 'lanward_setup';
export const UPLINK_SECTION = 'lanward_uplink';

export const ENCRYPTION: Record<Security, string> = { wpa2: 'psk2', wpa3: 'sae', open: 'none' };

const BAND_NAMES: Record<string, Band> = { '2g': '2.4', '5g': '5', '6g': '6', '11b': '2.4', '11g': '2.4', '11a': '5' };

export const radiosOf = (sections: UciSection[]): UciSection[] => ofType(sections, 'wireless', 'wifi-device');

export const wifiOf = (sections: UciSection[]): UciSection[] => ofType(sections, 'wireless', 'wifi-iface');

export const bandOf = (radio: UciSection): Band | null =>
  BAND_NAMES[text(radio.options.band ?? radio.options.hwmode)] ?? null;

export function isSwitchedOn(sections: UciSection[], wifi: UciSection): boolean {
  const radio = named(sections, 'wireless', text(wifi.options.device));
  return radio !== undefined && !isTrue(radio.options.disabled) && !isTrue(wifi.options.disabled);
}

/** Extender links carry their clients' traffic a second time, so they are neither networks nor clients. */
export const servesClients = ({ options }: UciSection): boolean =>
  text(options.mode ?? 'ap') === 'ap' && !isTrue(options.wds);

export const isFactoryDefault = ({ name, options }: UciSection): boolean =>
  name.startsWith('default_radio') && options.ssid === 'OpenWrt' && text(options.encryption ?? 'none') === 'none';

/** A network that is there only to reach the device before it is adopted. */
export const isForSetup = (wifi: UciSection): boolean => wifi.name === SETUP_SECTION || isFactoryDefault(wifi);

export function securityOf({ options }: UciSection): Security | null {
  const encryption = text(options.encryption ?? 'none').replace(/\+(ccmp|aes)$/, '');
  return (Object.keys(ENCRYPTION) as Security[]).find((security) => ENCRYPTION[security] === encryption) ?? null;
}

/** 24.10 calls an anonymous section by its position. */
export function liveInterfaceOf(snapshot: Snapshot, wifi: UciSection): LiveInterface | undefined {
  const names = [wifi.name, `@wifi-iface[${wifiOf(snapshot.sections).indexOf(wifi)}]`];
  return snapshot.radios[text(wifi.options.device)]?.interfaces.find((live) => names.includes(live.section));
}

/** The switched-on networks that clients join, each with its running interface's name. */
export const clientNetworks = (snapshot: Snapshot): { wifi: UciSection; ifname: string }[] =>
  wifiOf(snapshot.sections)
    .filter((wifi) => servesClients(wifi) && isSwitchedOn(snapshot.sections, wifi))
    .map((wifi) => ({ wifi, ifname: liveInterfaceOf(snapshot, wifi)?.ifname ?? text(wifi.options.ifname) }))
    .filter(({ ifname }) => ifname !== '');

export const joinedClients = (snapshot: Snapshot): { wifi: UciSection; mac: string; idleMs: number }[] =>
  clientNetworks(snapshot).flatMap(({ wifi, ifname }) =>
    snapshot.stations.filter((station) => station.ifname === ifname).map(({ mac, idleMs }) => ({ wifi, mac, idleMs })),
  );
