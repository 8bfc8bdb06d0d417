// Whether a device is running the settings that it has saved. It needs only the grants that stock LuCI gives.
//
// "up" and the name in iwinfo prove nothing: both hold for a radio that failed, and for the old settings.
import { isSame } from '@/utils/isSame';
import type { LiveInterface } from '../rpc/replies';
import type { Snapshot } from './snapshot';
import { isOwned, isTrue, ofType, OWNED_PREFIX, text, words, type UciSection } from '../uci';
import { bandUnder, readRadios } from './radios';
import { isSwitchedOn, liveInterfaceOf, liveNamesOf, radiosOf, wifiOf } from './wifi';

export type AirVerdict =
  | { state: 'live' }
  /** The reload has not begun, or has not ended. */
  | { state: 'starting' }
  /** The settings are loaded, and these networks are not on air as asked. */
  | { state: 'silent'; ssids: string[]; mayBeRadar: boolean };

const AUTHENTICATION: Record<string, string> = { psk2: 'psk', sae: 'sae', 'sae-mixed': 'psk sae', none: '' };

const OUR_IFNAME = /^lw([0-9a-f]{6}\d+|link\d|pair|setup)$/;

/** Anonymous sections change name when another is deleted, so a network is followed by radio and name. */
export const airName = ({ options }: UciSection): string => `${text(options.device)}/${text(options.ssid)}`;

const switchedOn = ({ sections }: Snapshot): UciSection[] =>
  wifiOf(sections).filter((wifi) => isSwitchedOn(sections, wifi));

/** `excused` names networks that were silent before the change, and so say nothing about it. */
export function judgeAir(snapshot: Snapshot, excused: string[] = []): AirVerdict {
  const expected = switchedOn(snapshot).filter((wifi) => !excused.includes(airName(wifi)));
  if (
    !radiosHaveReloaded(snapshot) ||
    !interfacesHaveReloaded(snapshot) ||
    hasStrayNetwork(snapshot) ||
    !expected.every((wifi) => isLoaded(snapshot, wifi))
  )
    return { state: 'starting' };
  const silent = expected.filter((wifi) => !isBroadcasting(snapshot, wifi));
  if (silent.length === 0) return { state: 'live' };
  const mayBeRadar = silent.every((wifi) =>
    readRadios(snapshot).some(({ name, band }) => band === '5' && words(wifi.options.device).includes(name)),
  );
  return { state: 'silent', ssids: [...new Set(silent.map((wifi) => text(wifi.options.ssid)))], mayBeRadar };
}

/** A 6 GHz radio often cannot start, by law or for want of a channel. A network that has another band does without it. */
export function sparableNetworks(snapshot: Snapshot): UciSection[] {
  const ours = switchedOn(snapshot).filter(isOwned);
  const isOn6 = (wifi: UciSection): boolean => bandUnder(snapshot, wifi) === '6';
  return ours.filter(
    (wifi) => isOn6(wifi) && ours.some((other) => !isOn6(other) && other.options.ssid === wifi.options.ssid),
  );
}

export const silentNetworks = (snapshot: Snapshot): UciSection[] =>
  switchedOn(snapshot).filter((wifi) => !isLoaded(snapshot, wifi) || !isBroadcasting(snapshot, wifi));

/** Whether a network of the app's should be on air and is not, other than on a band that it can do without. */
export const hasSilentNetwork = (snapshot: Snapshot): boolean =>
  silentNetworks(snapshot).some((wifi) => isOwned(wifi) && !sparableNetworks(snapshot).includes(wifi));

/** Needs no reading of the radios, since the app gives its networks fixed names. */
export const hasEveryCarrier = (snapshot: Snapshot, excused: string[]): boolean =>
  switchedOn(snapshot)
    .filter((wifi) => wifi.options.ifname && !excused.includes(airName(wifi)))
    .every(({ options }) => snapshot.links[text(options.ifname)]?.link?.carrier === true);

function radiosHaveReloaded(snapshot: Snapshot): boolean {
  const wanted = new Set(switchedOn(snapshot).flatMap((wifi) => liveNamesOf(snapshot, wifi)));
  const radios = radiosOf(snapshot.sections);
  if (radios.length > 0 && Object.keys(snapshot.radios).length === 0) return false;
  return radios.every(({ name, options }) => {
    const live = snapshot.radios[name];
    if (!live) return true;
    if (live.pending || (live.disabled ?? false) !== isTrue(options.disabled)) return false;
    // "auto" and no channel at all are echoed in several ways.
    if (!live.disabled && Number(options.channel) > 0 && (live.config?.channel ?? options.channel) !== options.channel)
      return false;
    return (
      live.disabled ||
      (text(live.config?.country) === text(options.country) && live.interfaces.every((one) => wanted.has(one.section)))
    );
  });
}

/** When netifd crashes in a reload it forgets the networks that it was to stop, and they go on broadcasting. */
function hasStrayNetwork(snapshot: Snapshot): boolean {
  const wanted = switchedOn(snapshot).map(({ options }) => options.ifname);
  return Object.entries(snapshot.links).some(
    ([name, { link }]) => OUR_IFNAME.test(name) && link?.carrier === true && !wanted.includes(name),
  );
}

function interfacesHaveReloaded({ sections, interfaces }: Snapshot): boolean {
  if (!interfaces) return false;
  const ours = ofType(sections, 'network', 'interface')
    .filter(isOwned)
    .map(({ name }) => name);
  const running = interfaces.map((live) => live.interface).filter((name) => name.startsWith(OWNED_PREFIX));
  return ours.length === running.length && ours.every((name) => running.includes(name));
}

function isLoaded(snapshot: Snapshot, wifi: UciSection): boolean {
  const config = liveInterfaceOf(snapshot, wifi)?.config;
  return (
    config !== undefined &&
    (['ssid', 'key', 'encryption', 'macfilter'] as const).every(
      (option) => text(config[option]) === text(wifi.options[option]),
    ) &&
    (['maclist', 'network'] as const).every((option) => isSame(words(config[option]), words(wifi.options[option])))
  );
}

function isBroadcasting(snapshot: Snapshot, wifi: UciSection): boolean {
  const live = liveInterfaceOf(snapshot, wifi);
  const link = snapshot.links[live?.ifname ?? ''];
  if (live === undefined || link?.link?.carrier !== true || link.master === undefined) return false;
  // An extender's link stops telling its encryption after any reload, and has carrier only once its key was accepted.
  return wifi.options.mode === 'sta' || isProtectedAsAsked(live);
}

/** An encryption that the device does not know gives an open network. */
function isProtectedAsAsked({ config, iwinfo }: LiveInterface): boolean {
  const asked = AUTHENTICATION[config.encryption ?? 'none'];
  const running = iwinfo?.encryption;
  if (asked === undefined) return running?.enabled === true;
  return running !== undefined && (running.enabled ? text(running.authentication) : '') === asked;
}
