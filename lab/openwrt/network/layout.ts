// What the network file describes: bridges, their VLANs, and the interfaces on them.
import { prefixOf } from '../../net/addresses';
import { isSet, ofType, textOf, wordsOf, type Package, type Section } from '../uci/package';

export interface Attachment {
  /** Such as "br-lan.1". */
  device: string;
  bridge: string | null;
  vlan: number | null;
  /** False on a bare bridge once it filters, on a VLAN that its bridge does not list, and on a bridge's port. */
  alive: boolean;
}

/** Old files put the bridge in the interface's own section. */
const isOwnBridge = (section: Section): boolean => section.type === 'interface' && textOf(section, 'type') === 'bridge';
export const portName = (entry: string): string => entry.replace(/:.*/, '');
export const isOff = (section: Section | undefined, option: string): boolean =>
  section?.options.has(option) === true && !isSet(section, option);

export const vlansOn = (network: Package, bridge: string | null): Section[] =>
  ofType(network, 'bridge-vlan').filter((section) => textOf(section, 'device') === bridge);

const knownBridges = new WeakMap<Package, Map<string, string[]>>();

/** Each bridge's wired ports, by its name. A port belongs to the first bridge that lists it. */
export function bridgesOf(network: Package): Map<string, string[]> {
  const known = knownBridges.get(network);
  if (known) return known;
  const bridges = new Map<string, string[]>();
  for (const section of network.values()) {
    if (textOf(section, 'type') !== 'bridge') continue;
    const name = isOwnBridge(section) ? `br-${section.name}` : textOf(section, 'name');
    const vlanPorts = vlansOn(network, name).flatMap((vlan) => wordsOf(vlan, 'ports').map(portName));
    const taken = [...bridges.values()].flat();
    const ports = new Set([...wordsOf(section, 'ports'), ...wordsOf(section, 'ifname'), ...vlanPorts]);
    bridges.set(
      name,
      [...ports].filter((port) => !taken.includes(port)),
    );
  }
  knownBridges.set(network, bridges);
  return bridges;
}

export const deviceSection = (network: Package, name: string): Section | undefined =>
  ofType(network, 'device').find((section) => textOf(section, 'name') === name);

/** What a VLAN device is made on, from its own section or from a name such as "lan1.20". */
export function parentOf(network: Package, device: string): { parent: string; vlan: number } | null {
  const section = deviceSection(network, device);
  if (textOf(section, 'type') === '8021q')
    return { parent: textOf(section, 'ifname'), vlan: Number(textOf(section, 'vid')) };
  const [, parent, vlan] = /^(.+)\.(\d+)$/.exec(device) ?? [];
  return parent === undefined ? null : { parent, vlan: Number(vlan) };
}

export const hasLocalVlan = (network: Package, bridge: string, vlan: number): boolean =>
  vlansOn(network, bridge).some((it) => Number(textOf(it, 'vlan')) === vlan && !isOff(it, 'local'));

function deviceOf(network: Package, section: Section): string {
  const own = (it: Section | undefined): string =>
    it && isOwnBridge(it) ? `br-${it.name}` : textOf(it, 'device') || textOf(it, 'ifname');
  return own(section).startsWith('@') ? own(network.get(own(section).slice(1))) : own(section);
}

export function attachmentOf(network: Package, name: string): Attachment | null {
  const section = network.get(name);
  if (section?.type !== 'interface' || isSet(section, 'disabled')) return null;
  const device = deviceOf(network, section);
  const bridges = bridgesOf(network);
  if (bridges.has(device)) return { device, bridge: device, vlan: null, alive: vlansOn(network, device).length === 0 };
  const isFree = ![...bridges.values()].some((ports) => ports.includes(device));
  const { parent = '', vlan = 0 } = parentOf(network, device) ?? {};
  if (!bridges.has(parent)) return { device, bridge: null, vlan: null, alive: device !== '' && isFree };
  return { device, bridge: parent, vlan, alive: isFree && hasLocalVlan(network, parent, vlan) };
}

/** The interface that is on the shop's network: "lan", unless the Wi-Fi in use is all on another that has an address. */
export function shopInterfaceOf(network: Package, wireless: Package | undefined): string {
  const addressed = ofType(network, 'interface')
    .filter((section) => section.name !== 'loopback' && ['static', 'dhcp'].includes(textOf(section, 'proto')))
    .map(({ name }) => name);
  const withWifi = ofType(wireless, 'wifi-iface')
    .filter((section) => !isSet(section, 'disabled') && textOf(section, 'mode') !== 'sta')
    .flatMap((section) => wordsOf(section, 'network'))
    .filter((name) => addressed.includes(name));
  const candidates = withWifi.length > 0 ? withWifi : addressed;
  return candidates.includes('lan') ? 'lan' : (candidates[0] ?? 'lan');
}

export function staticAddress(section: Section | undefined): { address: string; prefix: number } | undefined {
  const [address, mask] = wordsOf(section, 'ipaddr')[0]?.split('/') ?? [];
  if (textOf(section, 'proto') !== 'static' || !address) return undefined;
  return { address, prefix: prefixOf(mask ?? (textOf(section, 'netmask') || '32')) };
}
