// A site's networks as one OpenWISP template, so that a change reaches the dashboard whole or not at all.
// Its sections are plain uci, which lets them be the ones that local mode writes.
import { MAIN_VLAN } from '@/constants/limits';
import { carriedVlan, isOnAir, macFilterFor, usableBands } from '@/domain/networks';
import type { SiteConfig } from '@/types/config';
import type { Band, WirelessNetwork } from '@/types/network';
import { DEADLINE_OPTION } from '../openwrt/plan/expiryJob';
import { GUEST_SUBNETS, GUEST_WIFI_OPTIONS, guestSections } from '../openwrt/plan/guestSections';
import { toEpochSeconds } from '../openwrt/plan/networks';
import { OWNED_PREFIX, type UciSection } from '../openwrt/uci';
import { ENCRYPTION } from '../openwrt/read/wifi';
import { BAND_OPTION, deviceHook, HOOK_PATH } from './deviceHook';
import { escapeUci } from './uciText';

export const TEMPLATE_NAME = 'Lanward site';
export const NOTES_VERSION = 1;

/** The usual order of radios. The device's hook corrects it. */
const RADIOS: Record<Band, { device: string; band: string }> = {
  '2.4': { device: 'radio0', band: '2g' },
  '5': { device: 'radio1', band: '5g' },
  '6': { device: 'radio2', band: '6g' },
};

/** An administrator can override these for a device or an organization. */
const VARIABLES = { lanward_lan_bridge: 'br-lan', lanward_guest_subnet: GUEST_SUBNETS[0] };

export interface TemplateBody {
  notes: string;
  default_values: Record<string, string>;
  config: Record<string, Record<string, unknown>[]>;
}

export const sectionPrefix = (networkId: string): string => `${OWNED_PREFIX}${networkId}_`;

const vlanInterface = (vlan: number): string => (vlan === MAIN_VLAN ? 'lan' : `${OWNED_PREFIX}vlan${vlan}`);

function wifiSections(config: SiteConfig, network: WirelessNetwork, now: number): UciSection[] {
  const filter = macFilterFor(config, network);
  return usableBands(network).map((band) => ({
    config: 'wireless',
    name: `${sectionPrefix(network.id)}${RADIOS[band].band}`,
    type: 'wifi-iface',
    options: {
      device: RADIOS[band].device,
      [BAND_OPTION]: RADIOS[band].band,
      mode: 'ap',
      ssid: escapeUci(network.ssid),
      encryption: ENCRYPTION[network.security],
      ...(network.security === 'open' ? {} : { key: escapeUci(network.passphrase) }),
      ...(network.security === 'wpa3' ? { ieee80211w: '2' } : {}),
      ...(network.isGuest ? GUEST_WIFI_OPTIONS : { network: vlanInterface(network.vlan) }),
      ...(filter ? { macfilter: filter.mode, maclist: filter.macs } : {}),
      ...(network.guestUntil ? { [DEADLINE_OPTION]: toEpochSeconds(Date.parse(network.guestUntil)) } : {}),
      // Always written, since the agent keeps what the expiry job set unless told otherwise.
      disabled: isOnAir(network, now) ? '0' : '1',
    },
  }));
}

/** A bridge of its own beside the main one, whose settings stay as they are. */
function vlanSections(vlan: number): UciSection[] {
  const [name, bridge] = [vlanInterface(vlan), `br-lwv${vlan}`];
  const ports = [`{{lanward_lan_bridge}}.${vlan}`];
  return [
    { config: 'network', name: `${name}_bridge`, type: 'device', options: { name: bridge, type: 'bridge', ports } },
    { config: 'network', name, type: 'interface', options: { device: bridge, proto: 'none' } },
  ];
}

/** One template serves routers and the access points behind them. A firewall skips the rules of a zone that it lacks. */
function guestSectionsForAnyUplink(): UciSection[] {
  const subnet = '{{lanward_guest_subnet}}';
  const onRouters = guestSections(subnet, 'wan')
    .filter(({ options }) => options.src === 'wan' || options.dest === 'wan')
    .map(({ name, options, ...rest }) => ({
      ...rest,
      name: `${name}_wan`,
      options: { ...options, name: `${name}_wan` },
    }));
  return [...guestSections(subnet, 'lan'), ...onRouters];
}

export function renderTemplate(config: SiteConfig, now: number): TemplateBody {
  const { networks, clientRules, allowedOnly } = config;
  const sections = [
    ...networks.flatMap((network) => wifiSections(config, network, now)),
    ...[...new Set(networks.map(carriedVlan))].filter((vlan) => vlan !== MAIN_VLAN).flatMap(vlanSections),
    ...(networks.some((network) => network.isGuest) ? guestSectionsForAnyUplink() : []),
  ];
  const hook = deviceHook(networks.some((network) => network.guestUntil));
  const packages: TemplateBody['config'] = { files: [{ path: HOOK_PATH, mode: '0644', contents: hook }] };
  for (const { config: file, name, type, options } of sections)
    (packages[file] ??= []).push({ config_name: type, config_value: name, ...options });
  const notes = JSON.stringify({
    version: NOTES_VERSION,
    about: 'The Lanward app manages this template, and replaces edits made here.',
    networks: networks.map(({ passphrase: _secret, siteId: _local, ...settings }) => settings),
    clientRules: clientRules.map(({ mac, action, note }) => ({ mac, action, note })),
    allowedOnly,
  });
  return { notes, default_values: VARIABLES, config: packages };
}
