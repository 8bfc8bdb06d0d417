// Wi-Fi options that are wanted, and are not worth disconnecting anyone for.
import type { WirelessNetwork } from '@/types/network';
import { securityOf, servesClients, wifiOf } from '../read/wifi';
import { isOwned, text, type UciOptions, type UciSection } from '../uci';

/** The device's own list of clients overflows near 140, and takes its remote control down with it. */
const CLIENTS_MAX = '128';
/** Names the network whose options a section of ours carries on, which outlasts a change of name. */
const REPLACES_OPTION = 'lanward_replaces';
const NOT_INHERITED =
  /^(device|mode|network|ifname|macaddr|ssid|encryption|key|disabled|macfilter|maclist|lanward_.*)$/;
const RESTARTING_OPTIONS = ['ssid', 'encryption', 'key', 'network'];

/** What the owner has tuned on a network, such as fast roaming, beyond what the app's form holds. */
export const tunedOptions = ({ options }: UciSection): UciOptions =>
  Object.fromEntries(Object.entries(options).filter(([option]) => !NOT_INHERITED.test(option)));

/** The network on this device that one of ours stands in for. Its tuning suits only its own kind of security. */
export function originalOf(
  held: UciSection[],
  network: WirelessNetwork,
  ours: UciSection[],
  takenOver: string[],
): UciSection[] {
  const ssid = text(ours.find(({ options }) => options[REPLACES_OPTION])?.options[REPLACES_OPTION]) || network.ssid;
  if (!takenOver.includes(ssid) || network.isGuest) return [];
  return wifiOf(held).filter(
    (wifi) =>
      !isOwned(wifi) && servesClients(wifi) && wifi.options.ssid === ssid && securityOf(wifi) === network.security,
  );
}

/** They are written when the network starts afresh anyway. Until then it keeps those that it has. */
export function withExtras(options: UciOptions, held: UciSection | undefined, originals: UciSection[]): UciOptions {
  const original = originals.find((wifi) => wifi.options.device === options.device) ?? originals[0];
  const tuned = original ? tunedOptions(original) : {};
  const extras: UciOptions = {
    ...tuned,
    ...(original && Object.keys(tuned).length > 0 ? { [REPLACES_OPTION]: text(original.options.ssid) } : {}),
    ...(Number(tuned.maxassoc) < Number(CLIENTS_MAX) ? {} : { maxassoc: CLIENTS_MAX }),
  };
  if (!held || RESTARTING_OPTIONS.some((option) => held.options[option] !== options[option]))
    return { ...extras, ...options };
  return { ...Object.fromEntries(Object.entries(held.options).filter(([option]) => option in extras)), ...options };
}
