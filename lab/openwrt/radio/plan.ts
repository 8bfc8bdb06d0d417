// What netifd makes of the wireless file. Options that it does not know are left out, so they reload nothing.
import type { BeaconSettings, Security } from '../../air/Beacon';
import type { Band, Release } from '../../types/equipment';
import { isSet, ofType, textOf, wordsOf, type Package, type Section } from '../uci/package';

export type TypedConfig = Record<string, string | string[] | number | boolean>;

export interface InterfacePlan {
  /** As status replies name its section. */
  label: string;
  ifname: string;
  mode: string;
  config: TypedConfig;
  settings: BeaconSettings;
  /** 25.12 leaves a network that shares its radio with a station for that station's connection to start. */
  waitsForStation: boolean;
  /** Differs when the interface must be made anew. */
  signature: string;
}

export interface RadioPlan {
  band: Band;
  channel: number;
  country: string;
  disabled: boolean;
  config: TypedConfig;
  interfaces: InterfacePlan[];
}

const READERS = {
  text: textOf,
  flag: isSet,
  list: wordsOf,
  whole: (section: Section, option: string): number => Number(textOf(section, option)),
};
type KnownOptions = Partial<Record<keyof typeof READERS, string[]>>;

const RADIO_OPTIONS: KnownOptions = {
  text: ['path', 'band', 'hwmode', 'channel', 'htmode', 'country'],
  flag: ['disabled'],
  whole: ['txpower', 'cell_density'],
};
const INTERFACE_OPTIONS: KnownOptions = {
  text: ['ifname', 'mode', 'ssid', 'encryption', 'key', 'macfilter', 'mobility_domain'],
  flag: ['disabled', 'hidden', 'isolate', 'bridge_isolate', 'wds', 'ieee80211r', 'ieee80211k', 'bss_transition'],
  list: ['network', 'network_vlan', 'maclist', 'hostapd_bss_options'],
  whole: ['maxassoc', 'ieee80211w'],
};
const FIRST_CHANNEL = { '2g': 1, '5g': 36, '6g': 5 };

function typedConfig(section: Section, known: KnownOptions): TypedConfig {
  const config: TypedConfig = {};
  for (const kind of ['text', 'flag', 'list', 'whole'] as const) {
    for (const option of known[kind] ?? []) {
      if (section.options.has(option)) config[option] = READERS[kind](section, option);
    }
  }
  return config;
}

/** A value that the scripts do not know gives an open network. */
function securityOf(encryption: string): Security {
  const [method = ''] = encryption.split('+');
  if (method === 'sae' || method === 'sae-mixed' || method === 'owe') return method;
  if (method.startsWith('psk')) return 'psk2';
  return method.startsWith('wpa') ? 'enterprise' : 'none';
}

export const usesPassphrase = (security: Security): boolean => security === 'psk2' || security === 'sae-mixed';

function isJoinable(security: Security, key: string): boolean {
  if (usesPassphrase(security)) return Buffer.byteLength(key) >= 8 && Buffer.byteLength(key) <= 64;
  return security === 'sae' ? key !== '' : security !== 'enterprise';
}

function beaconSettings(section: Section): BeaconSettings {
  const security = securityOf(textOf(section, 'encryption'));
  const key = security === 'none' || security === 'owe' ? '' : textOf(section, 'key');
  return {
    section: section.name,
    ssid: textOf(section, 'ssid'),
    security,
    key,
    joinable: isJoinable(security, key),
    network: wordsOf(section, 'network')[0] ?? '',
    macfilter: textOf(section, 'macfilter'),
    maclist: wordsOf(section, 'maclist').map((mac) => mac.toLowerCase()),
    wds: isSet(section, 'wds'),
    isolate: isSet(section, 'isolate'),
    bridgeIsolate: isSet(section, 'bridge_isolate'),
    maxassoc: Number(textOf(section, 'maxassoc')) || Infinity,
    vlans: wordsOf(section, 'network_vlan').map((entry) => parseInt(entry, 10)),
  };
}

function bandOf(radio: Section): Band {
  const band = textOf(radio, 'band');
  if (band === '2g' || band === '5g' || band === '6g') return band;
  return textOf(radio, 'hwmode').endsWith('a') ? '5g' : '2g';
}

export function planRadio(wireless: Package, name: string, phy: string, release: Release): RadioPlan | null {
  const radio = wireless.get(name);
  if (!radio) return null;
  const newer = release === '25.12';
  const all = ofType(wireless, 'wifi-iface');
  const unnamed = { ap: 0, sta: 0 };
  const interfaces = all
    .filter((section) => textOf(section, 'device') === name && !isSet(section, 'disabled'))
    .map((section): InterfacePlan => {
      const mode = textOf(section, 'mode') || 'ap';
      const kind = mode === 'sta' ? 'sta' : 'ap';
      const config = typedConfig(section, INTERFACE_OPTIONS);
      return {
        label: section.anonymous && !newer ? `@wifi-iface[${all.indexOf(section)}]` : section.name,
        ifname: textOf(section, 'ifname') || `${phy}-${kind}${unnamed[kind]++}`,
        mode,
        config: newer ? { ...config, device: [name], radios: [] } : config,
        settings: beaconSettings(section),
        waitsForStation: newer && !wordsOf(section, 'hostapd_bss_options').includes('start_disabled=0'),
        signature: JSON.stringify({ ...config, disabled: undefined, network_vlan: undefined }),
      };
    });
  const band = bandOf(radio);
  return {
    band,
    channel: Number(textOf(radio, 'channel')) || FIRST_CHANNEL[band],
    country: textOf(radio, 'country'),
    disabled: isSet(radio, 'disabled'),
    config: { ...typedConfig(radio, RADIO_OPTIONS), ...(newer && { type: textOf(radio, 'type') }) },
    interfaces,
  };
}
