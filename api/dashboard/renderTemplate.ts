// A site's networks as one OpenWISP template, so that a change reaches the dashboard whole or not at all.
// Its sections are plain uci, which lets them be the ones that local mode writes.
import { MAIN_VLAN } from '@/constants/limits';
import { carriedVlan, usableBands } from '@/domain/networks';
import type { SiteConfig } from '@/types/config';
import type { Band, WirelessNetwork } from '@/types/network';
import { GUEST_SUBNETS, guestSections } from '../openwrt/plan/guestSections';
import { wifiOptions } from '../openwrt/plan/wifiOptions';
import { OWNED_PREFIX, type UciSection } from '../openwrt/uci';
import { BAND_OPTION, DEVICE_HOOK, HOOK_PATH } from './deviceHook';
import { escapeUci } from './uciText';

export const TEMPLATE_NAME = 'Lanward site';
export const NOTES_VERSION = 1;

/** The usual order of radios. The device's hook corrects it. */
const RADIOS: Record<Band, { name: string; position: number; band: string }> = {
  '2.4': { name: 'radio0', position: 0, band: '2g' },
  '5': { name: 'radio1', position: 1, band: '5g' },
  '6': { name: 'radio2', position: 2, band: '6g' },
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
  const escaped = { ...network, ssid: escapeUci(network.ssid), passphrase: escapeUci(network.passphrase) };
  return usableBands(network).map((band) => {
    const radio = RADIOS[band];
    const options = wifiOptions(config, escaped, { radio, attachTo: vlanInterface(network.vlan) }, now);
    return {
      config: 'wireless',
      name: `${sectionPrefix(network.id)}${radio.band}`,
      type: 'wifi-iface',
      options: { ...options, [BAND_OPTION]: radio.band },
    };
  });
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
  const { networks, clientRules, clientNames, allowedOnly } = config;
  const sections = [
    ...networks.flatMap((network) => wifiSections(config, network, now)),
    ...[...new Set(networks.map(carriedVlan))].filter((vlan) => vlan !== MAIN_VLAN).flatMap(vlanSections),
    ...(networks.some((network) => network.isGuest) ? guestSectionsForAnyUplink() : []),
  ];
  const packages: TemplateBody['config'] = { files: [{ path: HOOK_PATH, mode: '0644', contents: DEVICE_HOOK }] };
  for (const { config: file, name, type, options } of sections)
    (packages[file] ??= []).push({ config_name: type, config_value: name, ...options });
  const notes = JSON.stringify({
    version: NOTES_VERSION,
    about: 'The Lanward app manages this template, and replaces edits made here.',
    networks: networks.map(({ passphrase: _secret, siteId: _local, ...settings }) => settings),
    clientRules: clientRules.map(({ mac, action, note }) => ({ mac, action, note })),
    clientNames,
    allowedOnly,
  });
  return { notes, default_values: VARIABLES, config: packages };
}
