// What the network file describes: bridges, their VLANs, and the interfaces on them.
import { ofType, textOf, wordsOf, type Package, type Section } from '../uci/package';

export interface Attachment {
  /** Such as "br-lan.1". */
  device: string;
  bridge: string | null;
  vlan: number | null;
  /** False on a bare bridge once it filters, and on a VLAN that its bridge does not list. */
  alive: boolean;
}

/** Old files put the bridge in the interface's own section. */
const isOwnBridge = (section: Section): boolean => section.type === 'interface' && textOf(section, 'type') === 'bridge';
const portName = (entry: string): string => entry.replace(/:.*/, '');

export const vlansOn = (network: Package, bridge: string | null): Section[] =>
  ofType(network, 'bridge-vlan').filter((section) => textOf(section, 'device') === bridge);

/** Each bridge's wired ports, by its name. */
export function bridgesOf(network: Package): Map<string, string[]> {
  const bridges = new Map<string, string[]>();
  for (const section of network.values()) {
    if (textOf(section, 'type') !== 'bridge') continue;
    const name = isOwnBridge(section) ? `br-${section.name}` : textOf(section, 'name');
    const vlanPorts = vlansOn(network, name).flatMap((vlan) => wordsOf(vlan, 'ports').map(portName));
    bridges.set(name, [...new Set([...wordsOf(section, 'ports'), ...wordsOf(section, 'ifname'), ...vlanPorts])]);
  }
  return bridges;
}

export function attachmentOf(network: Package, name: string): Attachment | null {
  const section = network.get(name);
  if (section?.type !== 'interface') return null;
  const device = isOwnBridge(section) ? `br-${name}` : textOf(section, 'device') || textOf(section, 'ifname');
  const bridges = bridgesOf(network);
  if (bridges.has(device)) return { device, bridge: device, vlan: null, alive: vlansOn(network, device).length === 0 };
  const [, bridge = '', vlan] = /^(.+)\.(\d+)$/.exec(device) ?? [];
  if (!bridges.has(bridge)) return { device, bridge: null, vlan: null, alive: device !== '' };
  const alive = vlansOn(network, bridge).some((it) => textOf(it, 'vlan') === vlan);
  return { device, bridge, vlan: Number(vlan), alive };
}

/** How frames of this interface leave by a port: "untagged", a tag such as "20", or null when they do not. */
export function taggingOn(network: Package, attachment: Attachment | null, port: string): string | null {
  if (!attachment?.alive) return null;
  const { device, bridge, vlan } = attachment;
  if (bridge === null) return device === port ? 'untagged' : null;
  if (vlan === null) return bridgesOf(network).get(bridge)?.includes(port) ? 'untagged' : null;
  const entry = vlansOn(network, bridge)
    .filter((section) => textOf(section, 'vlan') === String(vlan))
    .flatMap((section) => wordsOf(section, 'ports'))
    .find((it) => portName(it) === port);
  if (entry === undefined) return null;
  return /:.*t/.test(entry) ? String(vlan) : 'untagged';
}

/** "lan", or in a hand-made file the first other interface that takes an address. */
export function managementInterface(network: Package): string {
  const addressed = ofType(network, 'interface').filter(
    (section) => section.name !== 'loopback' && ['static', 'dhcp'].includes(textOf(section, 'proto')),
  );
  return (addressed.find(({ name }) => name === 'lan') ?? addressed[0])?.name ?? 'lan';
}

export const staticAddress = (section: Section | undefined): string | undefined =>
  textOf(section, 'proto') === 'static' ? wordsOf(section, 'ipaddr')[0]?.replace(/\/.*/, '') : undefined;

export const subnetOf = (address: string): string => address.replace(/\.\d+$/, '');
