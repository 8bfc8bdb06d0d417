// The site's networks as sections: one for each radio of a chosen band.
import { MAIN_VLAN } from '@/constants/limits';
import { carriedVlan, usableBands } from '@/domain/networks';
import type { SiteConfig } from '@/types/config';
import type { WirelessNetwork } from '@/types/network';
import type { SkipReason } from '@/types/skip';
import { layoutOf } from '../read/layout';
import { usableRadios, type Radio } from '../read/radios';
import { shortId } from '../read/siteRecord';
import type { Snapshot } from '../read/snapshot';
import { wifiOf } from '../read/wifi';
import { text, type UciSection } from '../uci';
import { originalOf, withExtras } from './extras';
import { GUEST, GUEST_BRIDGE, GUEST_POOL_OPTIONS, GUEST_SUBNETS, guestBridgeSections } from './guestSections';
import { gatewayObstacle, gatewaySections, vlanWishFor, type Place } from './keptApart';
import type { Operation } from './operations';
import { freeSubnet, planServed, servingObstacle } from './serving';
import { planVlans, type VlanPlan, type VlanWish } from './vlans';
import { wifiOptions } from './wifiOptions';

export interface NetworksWish extends Place {
  config: SiteConfig;
  /** The names of this device's own networks that ours replace. */
  takenOver: string[];
  /** Public addresses of the site's equipment, which guests must not reach. */
  publicRanges: string[];
}

export interface NetworksPlan {
  sections: UciSection[];
  conversion: Operation[];
  /** The VLANs that this device's bridge carries. */
  vlans: number[];
  skipped: { networkId: string; reason: SkipReason }[];
}

/** The interface that a network attaches to, or why there is none. */
type Carrier = { attachTo: string; reason?: undefined } | { reason: SkipReason };

const sectionPrefix = (network: WirelessNetwork): string => `lw_wifi_${shortId(network.id)}_`;

export const isSectionOf = (network: WirelessNetwork, wifi: UciSection): boolean =>
  wifi.name.startsWith(sectionPrefix(network));

export const heldPassphrase = (held: UciSection[], network: WirelessNetwork): string =>
  text(wifiOf(held).find((wifi) => isSectionOf(network, wifi))?.options.key);

export const radiosFor = (snapshot: Snapshot, network: WirelessNetwork): Radio[] =>
  usableRadios(snapshot).filter(({ band }) => band !== null && usableBands(network).includes(band));

function planGuests(snapshot: Snapshot, publicRanges: string[]): Carrier & { sections?: UciSection[] } {
  const reason = servingObstacle(snapshot, GUEST_BRIDGE);
  const subnet = freeSubnet(snapshot, GUEST, GUEST_SUBNETS);
  if (reason || !subnet) return { reason: reason ?? 'noSubnet' };
  const served = planServed(snapshot, { name: GUEST, subnet, publicRanges, poolOptions: GUEST_POOL_OPTIONS });
  return { attachTo: GUEST, sections: [...guestBridgeSections(subnet), ...served] };
}

function radioObstacle(snapshot: Snapshot, network: WirelessNetwork): SkipReason | undefined {
  if (radiosFor(snapshot, network).length === 0) return 'band';
  if (network.security === 'wpa3' && !snapshot.supportsWpa3) return 'wpa3';
  return network.security !== 'open' && network.passphrase === '' ? 'passphrase' : undefined;
}

function planCarriedVlans(snapshot: Snapshot, wish: NetworksWish): VlanPlan {
  const [wishes, refused] = [new Map<number, VlanWish>(), new Map<number, SkipReason>()];
  for (const network of wish.config.networks.filter((one) => carriedVlan(one) !== MAIN_VLAN)) {
    const wanted = vlanWishFor(network, wish);
    const obstacle = typeof wanted === 'string' ? wanted : wanted.addressing && gatewayObstacle(snapshot, network.vlan);
    if (obstacle) refused.set(network.vlan, obstacle);
    else if (typeof wanted !== 'string') wishes.set(network.vlan, wanted);
  }
  const plan = planVlans(
    snapshot,
    [...wishes.values()].sort((one, other) => one.vlan - other.vlan),
  );
  return { ...plan, refused: new Map([...plan.refused, ...refused]) };
}

export function planNetworks(snapshot: Snapshot, wish: NetworksWish, now: number): NetworksPlan {
  const { config } = wish;
  const held = wifiOf(snapshot.sections);
  const { main } = layoutOf(snapshot);
  const vlanPlan = planCarriedVlans(snapshot, wish);
  const guests = config.networks.some(({ isGuest }) => isGuest) ? planGuests(snapshot, wish.publicRanges) : undefined;
  function carrierOf({ isGuest, keptApart, vlan }: WirelessNetwork): Carrier {
    if (keptApart && vlan === MAIN_VLAN) return { reason: 'unserved' };
    if (isGuest && guests) return guests;
    const attachTo = vlan === MAIN_VLAN ? main?.name : vlanPlan.interfaces.get(vlan);
    return attachTo ? { attachTo } : { reason: vlanPlan.refused.get(vlan) ?? 'layout' };
  }

  const wifi: UciSection[] = [];
  const skipped: NetworksPlan['skipped'] = [];
  const hasRadios = usableRadios(snapshot).length > 0;
  for (const wanted of config.networks) {
    const network = { ...wanted, passphrase: wanted.passphrase || heldPassphrase(held, wanted) };
    const carrier = carrierOf(network);
    // All that concerns a switch is whether it can pass a VLAN on.
    const reason = hasRadios
      ? (carrier.reason ?? radioObstacle(snapshot, network))
      : vlanPlan.refused.get(carriedVlan(network));
    if (reason) skipped.push({ networkId: network.id, reason });
    if (reason || carrier.reason) continue;

    const ours = held.filter((section) => isSectionOf(network, section));
    const originals = originalOf(held, network, ours, wish.takenOver);
    for (const radio of radiosFor(snapshot, network)) {
      const name = `${sectionPrefix(network)}${radio.position}`;
      const options = wifiOptions(config, network, { radio, attachTo: carrier.attachTo }, now);
      const old = ours.find((section) => section.name === name);
      wifi.push({ config: 'wireless', name, type: 'wifi-iface', options: withExtras(options, old, originals) });
    }
  }
  const guestSections = wifi.some(({ options }) => options.network === GUEST) ? (guests?.sections ?? []) : [];
  return {
    sections: [
      ...vlanPlan.sections,
      ...wifi,
      ...guestSections,
      ...gatewaySections(snapshot, wish, vlanPlan.bridged, wish.publicRanges),
    ],
    conversion: vlanPlan.conversion,
    vlans: vlanPlan.bridged,
    skipped,
  };
}
