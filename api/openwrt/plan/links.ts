// Extenders reach the wired access points over one WDS hop. A short-lived pairing network brings a new one in.
import { VLAN_MAX } from '@/constants/limits';
import type { Member } from '@/types/localSite';
import type { Band } from '@/types/network';
import { DEADLINE_OPTION, toEpochSeconds } from './expiryJob';
import type { Snapshot } from '../read/snapshot';
import { named, text, type UciOptions, type UciSection } from '../uci';
import { layoutOf } from '../read/layout';
import { usableRadios } from '../read/radios';
import { UPLINK_SECTION, wifiOf } from '../read/wifi';
import { changedOptions, type Borrowed, type Operation } from './operations';

export const PAIRING_SECTION = 'lw_pair';
export const PAIRING_SERIAL_OPTION = 'lanward_serial';
export const LINK_PREFIX = 'lw_link';

export interface PairingNetwork {
  serial: string;
  ssid: string;
  passphrase: string;
  until: number;
}

export interface LinkNetwork {
  ssid: string;
  /** Empty while this phone does not know it. */
  passphrase: string;
  bands: Band[];
}

export const linkSsid = (linkId: string): string => `link-${linkId}`;

export const radioFor = (snapshot: Snapshot, band: Band | undefined): UciSection | undefined =>
  usableRadios(snapshot).find((radio) => radio.band === band);

export const heldLinkPassphrase = (held: UciSection[], ssid: string): string =>
  text(wifiOf(held).find(({ options }) => options.ssid === ssid)?.options.key);

/** Once a link has a list it keeps one, if only of a VLAN that nothing uses. See linkOrder.ts. */
function vlanList(held: UciSection | undefined, vlans: number[]): UciOptions {
  const listed = vlans.length === 0 && held?.options.network_vlan ? [VLAN_MAX] : vlans;
  return listed.length > 0 ? { network_vlan: listed.map((vlan) => `${vlan}:t`) } : {};
}

/** Always SAE: a WPA2 handshake would let a listener guess the short pairing code offline. */
function wdsSection(name: string, radio: UciSection, options: UciOptions): UciSection {
  const common = {
    device: radio.name,
    ifname: name.replace('_', ''),
    mode: 'ap',
    wds: '1',
    encryption: 'sae',
    disabled: '0',
  };
  return { config: 'wireless', name, type: 'wifi-iface', options: { ...common, ...options } };
}

export function parentSections(
  snapshot: Snapshot,
  link: LinkNetwork,
  pairing: PairingNetwork | null,
  vlans: number[],
): UciSection[] {
  const network = layoutOf(snapshot).main?.name;
  if (!snapshot.supportsWpa3 || !network) return [];
  const key = link.passphrase || heldLinkPassphrase(snapshot.sections, link.ssid);
  const links = link.bands.flatMap((band) => {
    const radio = radioFor(snapshot, band);
    const name = `${LINK_PREFIX}${band[0]}`;
    const options = { network, ssid: link.ssid, key, ...vlanList(named(snapshot.sections, 'wireless', name), vlans) };
    return radio && key ? [wdsSection(name, radio, options)] : [];
  });
  const pairingRadio = radioFor(snapshot, '2.4');
  if (!pairing || !pairingRadio) return links;
  const options = {
    network,
    ssid: pairing.ssid,
    key: pairing.passphrase,
    maxassoc: '1',
    [PAIRING_SERIAL_OPTION]: pairing.serial,
    [DEADLINE_OPTION]: toEpochSeconds(pairing.until),
  };
  return [...links, wdsSection(PAIRING_SECTION, pairingRadio, options)];
}

/** Moves an extender's station from the pairing network to the site's link. */
export function uplinkOptions(snapshot: Snapshot, member: Member, link: LinkNetwork, vlans: number[]): Borrowed[] {
  const section = named(snapshot.sections, 'wireless', UPLINK_SECTION);
  const radio = radioFor(snapshot, member.uplinkBand);
  const key = link.passphrase || heldLinkPassphrase(snapshot.sections, link.ssid);
  if (!section || !radio || !key) return [];
  const options: UciOptions = {
    device: radio.name,
    ssid: link.ssid,
    key,
    ...vlanList(section, vlans),
  };
  return Object.entries(options).map(([option, value]) => ({ part: 'settings', section, option, value }));
}

export const HOSTAPD_LINES_OPTION = 'hostapd_bss_options';

/**
 * On 25.12, a network that starts beside a station waits for that station's next connection, however long the present
 * one lasts. This line undoes the wait, for a change, a rollback and opening hours alike. 24.10 has no such wait.
 */
export function startingBesideUplink({ firmware }: Snapshot, sections: UciSection[], uplink: Borrowed[]): UciSection[] {
  const radio = uplink.find(({ option }) => option === 'device')?.value;
  if (!radio || firmware.startsWith('OpenWrt 24.')) return sections;
  return sections.map((section) =>
    section.config === 'wireless' && section.options.device === radio
      ? { ...section, options: { ...section.options, [HOSTAPD_LINES_OPTION]: ['start_disabled=0'] } }
      : section,
  );
}

/** Another phone may be pairing, so the network stays until it has expired or its extender has moved on. */
export function isPairingOver(held: UciSection[], now: number, hasMoved: (serial: string) => boolean): boolean {
  const options = named(held, 'wireless', PAIRING_SECTION)?.options;
  if (!options) return false;
  return (
    Number(options[DEADLINE_OPTION]) <= Number(toEpochSeconds(now)) || hasMoved(text(options[PAIRING_SERIAL_OPTION]))
  );
}

export const uplinkSsid = (held: UciSection[]): string => text(named(held, 'wireless', UPLINK_SECTION)?.options.ssid);

/** A parent's link gets other VLANs, which reach an extender only when it reconnects. */
export const retagsLinks = (operations: Operation[]): boolean =>
  operations.some((operation) => operation.part === 'links' && changedOptions(operation).includes('network_vlan'));
