// The hardware: what no setting changes.
import { UNTAGGED, type Stop } from '../net/wires';
import type { Band, Chip, DeviceSpec, Release } from '../types/equipment';
import { attachmentOf, shopInterfaceOf, staticAddress } from './network/layout';
import { Switching } from './network/switching';
import { isSet, ofType, textOf, type Package } from './uci/package';
import { parseConfig } from './uci/parse';

export interface Board {
  type: 'ap' | 'extender' | 'switch';
  release: Release;
  model: string;
  boardName: string;
  mac: string;
  router: boolean;
  bands: Band[];
  /** The interface that it is managed through. */
  shopInterface: string;
  /** The port that is cabled to the shop's network, and the tag that this network has there. */
  cable: Stop;
  /** The same for the provider's line. */
  wan: Stop | null;
  lanPorts: string[];
  /** The port that is labelled WAN, whatever it is used for. */
  wanPort: string | null;
  /** Every port, those two kinds first. */
  ports: string[];
  wpa3: boolean;
  swconfig: boolean;
  /** The default build lacks 802.11v. */
  fullHostapd: boolean;
}

export type GivenFiles = Partial<Record<string, Package>>;

const MODELS = { ap: 'Lab AP-240', extender: 'EXT-150', switch: 'Lab SW-8' };
const PORT_COUNTS = { ap: 2, extender: 1, switch: 8 };

/** From iwinfo's list of devices. One that is built into the processor has no PCI id. */
export const CHIPS: Record<Chip, { id: number[]; networks: number }> = {
  MT7603E: { id: [0x14c3, 0x7603, 0x14c3, 0x7603], networks: 4 },
  MT7628: { id: [0, 0, 0, 0], networks: 4 },
  MT7915E: { id: [0x14c3, 0x7915, 0x14c3, 0x7915], networks: 16 },
};

export const parseConfigs = ({ configs = {} }: DeviceSpec): GivenFiles =>
  Object.fromEntries(Object.entries(configs).map(([name, text]) => [name, parseConfig(name, text)]));

const shopInterfaceIn = (spec: DeviceSpec, { network, wireless }: GivenFiles): string =>
  spec.shopInterface ?? (network ? shopInterfaceOf(network, wireless) : 'lan');

export const fixedAddressOf = (spec: DeviceSpec, given: GivenFiles): string | undefined =>
  staticAddress(given.network?.get(shopInterfaceIn(spec, given)))?.address;

/** Given files come from a working device, so they also tell its ports, its hostapd and whether it is a router. */
export function describeBoard(spec: DeviceSpec, mac: string, given: GivenFiles): Board {
  const { network, wireless } = given;
  const { release = '24.10', wpa3 = true, wanInterface = 'wan' } = spec;
  const swconfig = spec.swconfig ?? ofType(network, 'switch').length > 0;
  const shopInterface = shopInterfaceIn(spec, given);
  const switching = network && new Switching(network, mac, swconfig);
  const exitsOf = (name: string): Stop[] => (network?.has(name) && switching?.exitsOf(name)) || [];
  const portsOf = (name: string): string[] => exitsOf(name).map(([port]) => port);

  const shop = network?.get(shopInterface);
  const hasOwnWayOut = shopInterface !== wanInterface && textOf(shop, 'proto') === 'static' && !textOf(shop, 'gateway');
  const router = spec.router ?? (hasOwnWayOut && exitsOf(wanInterface).length > 0);
  const wanExit =
    exitsOf(wanInterface)[0] ?? (router ? ([swconfig ? 'eth0.2' : 'wan', UNTAGGED] satisfies Stop) : null);
  // Only switches name their bridge so, and they have no radios to give a default file to.
  const isSwitch = network && attachmentOf(network, shopInterface)?.bridge === 'switch' && !wireless;
  const type = spec.type ?? (isSwitch ? 'switch' : 'ap');
  const usualPorts = swconfig ? ['eth0.1'] : Array.from({ length: PORT_COUNTS[type] }, (_, index) => `lan${index + 1}`);
  const givenPorts = portsOf(shopInterface === wanInterface ? 'lan' : shopInterface);
  const wanPort = wanExit?.[0] ?? givenPorts.find((port) => port === 'wan') ?? null;
  const lanPorts = givenPorts.length > 0 ? givenPorts.filter((port) => port !== wanPort) : usualPorts;
  const otherPorts = ofType(network, 'interface').flatMap(({ name }) => (name === 'loopback' ? [] : portsOf(name)));
  const model = spec.model ?? (router ? 'Lab RT-300' : MODELS[type]);
  return {
    ...{ type, release, model, mac, router, shopInterface, lanPorts, wanPort, wpa3, swconfig },
    boardName: `lab,${model.toLowerCase().replace(/\W+/g, '-')}`,
    bands: spec.bands ?? (type === 'switch' ? [] : ['2g', '5g']),
    cable: exitsOf(shopInterface)[0] ?? [lanPorts[0] ?? '', UNTAGGED],
    wan: shopInterface === wanInterface ? null : wanExit,
    ports: [...new Set([...lanPorts, ...(wanPort ? [wanPort] : []), ...otherPorts])],
    fullHostapd: ofType(wireless, 'wifi-iface').some((section) => isSet(section, 'bss_transition')),
  };
}

/** /etc/board.json */
export const boardJson = (board: Board): object => ({
  model: { id: board.boardName, name: board.model },
  network: {
    lan: { ports: board.lanPorts, protocol: 'static' },
    ...(board.wanPort && { wan: { device: board.wanPort, protocol: 'dhcp' } }),
  },
  ...(board.swconfig && { switch: { switch0: { enable: true, reset: true } } }),
  system: { label_macaddr: board.mac },
});
