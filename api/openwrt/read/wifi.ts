// Reading a device's radios and Wi-Fi sections, whoever wrote them.
import type { Security } from '@/types/network';
import { oncePer } from '@/utils/oncePer';
import type { LiveInterface } from '../rpc/replies';
import type { Snapshot, Station } from './snapshot';
import { isTrue, named, ofType, text, words, type UciSection } from '../uci';

export const SETUP_SECTION = 'lanward_setup';
export const UPLINK_SECTION = 'lanward_uplink';

export const ENCRYPTION: Record<Security, string> = { wpa2: 'psk2', wpa3: 'sae', open: 'none' };

export const radiosOf = (sections: UciSection[]): UciSection[] => ofType(sections, 'wireless', 'wifi-device');

export const wifiOf = (sections: UciSection[]): UciSection[] => ofType(sections, 'wireless', 'wifi-iface');

/** A Wi-Fi 7 network spans several radios. */
export const radiosUnder = (sections: UciSection[], wifi: UciSection): UciSection[] =>
  words(wifi.options.device).flatMap((name) => named(sections, 'wireless', name) ?? []);

export const isSwitchedOn = (sections: UciSection[], wifi: UciSection): boolean =>
  !isTrue(wifi.options.disabled) && radiosUnder(sections, wifi).some((radio) => !isTrue(radio.options.disabled));

/** Extender links carry their clients' traffic a second time, so they are neither networks nor clients. */
export const servesClients = ({ options }: UciSection): boolean =>
  text(options.mode ?? 'ap') === 'ap' && !isTrue(options.wds);

/** Marks someone else's network that was silent until the app switched its radio on. */
export const DORMANT_OPTION = 'lanward_dormant';

export const isKeptDormant = ({ options }: UciSection): boolean =>
  DORMANT_OPTION in options && isTrue(options.disabled);

export const isFactoryDefault = ({ name, options }: UciSection): boolean =>
  name.startsWith('default_radio') && options.ssid === 'OpenWrt' && text(options.encryption ?? 'none') === 'none';

/** A network that is there only to reach the device before it is adopted. */
export const isForSetup = (wifi: UciSection): boolean => wifi.name === SETUP_SECTION || isFactoryDefault(wifi);

export function securityOf({ options }: UciSection): Security | null {
  const encryption = text(options.encryption ?? 'none').replace(/\+(ccmp|aes)$/, '');
  return (Object.keys(ENCRYPTION) as Security[]).find((security) => ENCRYPTION[security] === encryption) ?? null;
}

/** 24.10 calls an anonymous section by its position. */
export const liveNamesOf = ({ sections }: Snapshot, wifi: UciSection): string[] => [
  wifi.name,
  `@wifi-iface[${wifiOf(sections).indexOf(wifi)}]`,
];

export function liveInterfaceOf(snapshot: Snapshot, wifi: UciSection): LiveInterface | undefined {
  const names = liveNamesOf(snapshot, wifi);
  return words(wifi.options.device)
    .flatMap((radio) => snapshot.radios[radio]?.interfaces ?? [])
    .find((live) => names.includes(live.section));
}

/** The switched-on networks that clients join, each with its running interface's name. */
export const clientNetworks = oncePer((snapshot: Snapshot): { wifi: UciSection; ifname: string }[] =>
  wifiOf(snapshot.sections)
    .filter((wifi) => servesClients(wifi) && isSwitchedOn(snapshot.sections, wifi))
    .map((wifi) => ({ wifi, ifname: liveInterfaceOf(snapshot, wifi)?.ifname ?? text(wifi.options.ifname) }))
    .filter(({ ifname }) => ifname !== ''),
);

export const joinedClients = oncePer((snapshot: Snapshot): (Station & { wifi: UciSection })[] =>
  clientNetworks(snapshot).flatMap(({ wifi, ifname }) =>
    snapshot.stations.filter((station) => station.ifname === ifname).map((station) => ({ ...station, wifi })),
  ),
);

/** It broadcasts more than a network for setting it up. */
export const isInUse = (snapshot: Snapshot): boolean => clientNetworks(snapshot).some(({ wifi }) => !isForSetup(wifi));
