// Who a planned change disconnects, and whether this phone is among them.
import { DEADLINE_OPTION, HOURS_OPTION } from './expiryJob';
import { SEAL_OPTION } from './keySeals';
import { isSectionOf } from './networks';
import { changedOptions, wirelessAfter } from './operations';
import type { DevicePlan } from './planDevice';
import { layoutOf } from '@/api/openwrt/read/layout';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { isOwned, text, words, type UciSection } from '@/api/openwrt/uci';
import {
  clientNetworks,
  isSwitchedOn,
  joinedClients,
  securityOf,
  servesClients,
  wifiOf,
} from '@/api/openwrt/read/wifi';
import { MAIN_VLAN } from '@/constants/limits';
import { admits, isOnAir, lacksPassphrase } from '@/domain/networks';
import type { SiteConfig } from '@/types/config';
import type { WirelessNetwork } from '@/types/network';
import type { PhoneCut, WifiJoin } from '@/types/push';
import { quoted } from '@/utils/text';

export interface PhonePlace {
  /** Empty when no device knows the phone, so that nothing can be said of where it is. */
  macs: string[];
  /** A device can go on listing a phone that has roamed, so there may be several. */
  on: { deviceId: string; wifi: UciSection }[];
}

export interface Planned {
  deviceId: string;
  snapshot: Snapshot;
  plan: DevicePlan;
}

const UNSEEN_BY_CLIENTS = [DEADLINE_OPTION, HOURS_OPTION, SEAL_OPTION, 'network_vlan'];

function restarts({ operations, restartsNetwork }: DevicePlan, wifi: UciSection): boolean {
  return (
    restartsNetwork ||
    operations.some(
      (operation) =>
        operation.config === 'wireless' &&
        // A new first network restarts its radio.
        (operation.action === 'moveFirst' || [wifi.name, wifi.options.device].includes(operation.name)) &&
        (operation.action !== 'edit' ||
          changedOptions(operation).some((option) => !UNSEEN_BY_CLIENTS.includes(option))),
    )
  );
}

export const droppedClients = (planned: Planned[]): Set<string> =>
  new Set(
    planned.flatMap(({ snapshot, plan }) =>
      joinedClients(snapshot)
        .filter(({ wifi }) => restarts(plan, wifi))
        .map(({ mac }) => mac),
    ),
  );

const letsIn = ({ options }: UciSection, mac: string): boolean =>
  !options.macfilter || words(options.maclist).includes(mac) === (options.macfilter === 'allow');

function onAirAfter({ snapshot, plan }: Planned): UciSection[] {
  const after = wirelessAfter(snapshot.sections, plan.operations);
  return wifiOf(after).filter((wifi) => isSwitchedOn(after, wifi));
}

/** A network that Lanward did not make stays on, and leads to the device's own address. */
export function keepsOwnersWayIn(device: Planned, phone: PhonePlace): boolean {
  const { management } = layoutOf(device.snapshot);
  return onAirAfter(device).some(
    (wifi) =>
      !isOwned(wifi) &&
      servesClients(wifi) &&
      words(wifi.options.network).some((name) => name === management?.name) &&
      phone.macs.every((mac) => letsIn(wifi, mac)),
  );
}

/** The sections on which a client of `wifi` would find the same name and key afterwards. */
function successorsOf(device: Planned, wifi: UciSection): UciSection[] {
  const looksLike = (other: UciSection): string =>
    [securityOf(other), ...['ssid', 'key', 'network'].map((option) => text(other.options[option]))].join('\n');
  return onAirAfter(device).filter((other) => looksLike(other) === looksLike(wifi));
}

const isMoved = ({ plan }: Planned, wifi: UciSection): boolean =>
  plan.operations.some((operation) => operation.name === wifi.name && changedOptions(operation).includes('network'));

/** A network from which the phone can reach the devices, `preferred` if that one will do. */
export function networkToJoin(
  config: SiteConfig,
  phone: PhonePlace,
  now: number,
  preferred?: UciSection,
): WifiJoin | null {
  const open = config.networks.filter(
    (network) =>
      isOnAir(network, now) &&
      !network.isGuest &&
      !lacksPassphrase(network) &&
      (phone.macs.length === 0 || phone.macs.some((mac) => admits(config, network, mac))),
  );
  const isMain = (network: WirelessNetwork): boolean => network.vlan === MAIN_VLAN;
  const isPreferred = (network: WirelessNetwork): boolean => preferred !== undefined && isSectionOf(network, preferred);
  const chosen = open.filter(isMain).find(isPreferred) ?? open.find(isMain) ?? open.find(isPreferred);
  return chosen ? { ssid: chosen.ssid, security: chosen.security, passphrase: chosen.passphrase } : null;
}

export function phoneCutBy(planned: Planned[], phone: PhonePlace, after: SiteConfig, now: number): PhoneCut | null {
  const certain = phone.macs.length > 0;
  for (const device of planned) {
    const suspects = certain
      ? phone.on.filter(({ deviceId }) => deviceId === device.deviceId).map(({ wifi }) => wifi)
      : clientNetworks(device.snapshot)
          .map(({ wifi }) => wifi)
          .filter(({ options }) => !options.bridge_isolate);
    for (const wifi of suspects.filter((suspect) => restarts(device.plan, suspect))) {
      const successors = successorsOf(device, wifi);
      // With the phone's address unknown, any client that is newly shut out could be the phone.
      const macs = certain
        ? phone.macs
        : joinedClients(device.snapshot)
            .map(({ mac }) => mac)
            .filter((mac) => letsIn(wifi, mac));
      if (successors.some((other) => macs.every((mac) => letsIn(other, mac)))) continue;
      // That the phone manages the site from a VLAN says nothing of any other.
      const stray = isMoved(device, wifi)
        ? after.networks.find((one) => isSectionOf(one, wifi) && one.vlan !== MAIN_VLAN)
        : undefined;
      const rejoin = networkToJoin(after, phone, now, stray ? undefined : wifi);
      const cut = describeCut(quoted(text(wifi.options.ssid)), certain, successors.length > 0, rejoin);
      const why = stray ? `From VLAN ${stray.vlan}, this phone could not manage the site. ` : '';
      return { certain, rejoin, message: why + cut };
    }
  }
  return null;
}

function describeCut(name: string, certain: boolean, isBlocked: boolean, rejoin: WifiJoin | null): string {
  const cause = certain
    ? `This phone is on ${name}, and this change ${isBlocked ? 'blocks' : 'disconnects'} it.`
    : `This phone may be on ${name}. If it is, this change ${isBlocked ? 'may block' : 'disconnects'} it.`;
  return rejoin
    ? `${cause} Join ${quoted(rejoin.ssid)} within 3 minutes, or every device goes back to its old settings.`
    : `${cause} No Wi-Fi of this site will be left for it, so the change is kept only if the phone gets back another way within 3 minutes.`;
}
