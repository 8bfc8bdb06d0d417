// The site's networks as sections: one for each radio of a chosen band.
import { MAIN_VLAN } from '@/constants/limits';
import { carriedVlan, usableBands } from '@/domain/networks';
import type { SiteConfig } from '@/types/config';
import type { WirelessNetwork } from '@/types/network';
import { shortId } from '../read/siteRecord';
import type { Snapshot } from '../read/snapshot';
import { isOwned, text, type UciSection } from '../uci';
import { bandOf, radiosOf, wifiOf } from '../read/wifi';
import { planGuests } from './guests';
import type { Operation } from './operations';
import { planVlans } from './vlans';
import { wifiOptions } from './wifiOptions';

export type SkipReason = 'wpa3' | 'vlan' | 'guests' | 'band' | 'passphrase';

export interface NetworksPlan {
  sections: UciSection[];
  conversion: Operation[];
  /** The VLANs that this device carries. */
  vlans: number[];
  skipped: { networkId: string; reason: SkipReason }[];
}

const sectionPrefix = (network: WirelessNetwork): string => `lw_wifi_${shortId(network.id)}_`;

export const isSectionOf = (network: WirelessNetwork, wifi: UciSection): boolean =>
  wifi.name.startsWith(sectionPrefix(network));

export const heldPassphrase = (held: UciSection[], network: WirelessNetwork): string =>
  text(wifiOf(held).find((wifi) => isSectionOf(network, wifi))?.options.key);

/** Leaves out a radio that the device has given up on, unless it already holds networks of ours. */
export function usableRadios({ sections, radios }: Snapshot): (UciSection & { position: number })[] {
  const inUse = new Set(
    wifiOf(sections)
      .filter(isOwned)
      .map((wifi) => wifi.options.device),
  );
  return radiosOf(sections)
    .map((radio, position) => ({ ...radio, position }))
    .filter(({ name }) => !radios[name]?.retry_setup_failed || inUse.has(name));
}

export function planNetworks(snapshot: Snapshot, config: SiteConfig, now: number): NetworksPlan {
  const held = snapshot.sections;
  const radios = usableRadios(snapshot);
  const vlans = [...new Set(config.networks.map(carriedVlan))]
    .filter((vlan) => vlan !== MAIN_VLAN)
    .sort((one, other) => one - other);
  const vlanPlan = planVlans(held, vlans);
  const guests = planGuests(snapshot);
  const plan: NetworksPlan = {
    sections: [...(vlanPlan?.sections ?? [])],
    conversion: vlanPlan?.conversion ?? [],
    vlans: vlanPlan ? vlans : [],
    skipped: [],
  };

  let hasGuests = false;
  for (const network of config.networks) {
    const attachTo = carriedVlan(network) === MAIN_VLAN ? 'lan' : vlanPlan?.interfaces.get(network.vlan);
    const key = network.passphrase || heldPassphrase(held, network);
    const chosen = radios.filter((radio) => usableBands(network).some((band) => band === bandOf(radio)));
    const obstacles: Record<SkipReason, boolean> = {
      vlan: attachTo === undefined,
      band: radios.length > 0 && chosen.length === 0,
      wpa3: chosen.length > 0 && network.security === 'wpa3' && !snapshot.supportsWpa3,
      guests: chosen.length > 0 && network.isGuest && !guests,
      passphrase: chosen.length > 0 && network.security !== 'open' && key === '',
    };
    const reason = (Object.keys(obstacles) as SkipReason[]).find((obstacle) => obstacles[obstacle]);
    if (reason) plan.skipped.push({ networkId: network.id, reason });
    if (reason || attachTo === undefined) continue;

    hasGuests ||= network.isGuest && chosen.length > 0;
    for (const radio of chosen) {
      plan.sections.push({
        config: 'wireless',
        name: `${sectionPrefix(network)}${radio.position}`,
        type: 'wifi-iface',
        options: wifiOptions(config, { ...network, passphrase: key }, { radio, attachTo }, now),
      });
    }
  }
  if (hasGuests && guests) plan.sections.push(...guests);
  return plan;
}
