// The hardware: what no setting changes.
import type { Band, DeviceSpec, Release } from '../types/equipment';
import { attachmentOf, bridgesOf, managementInterface } from './network/layout';
import { isSet, ofType, type Package } from './uci/package';

export interface Board {
  type: 'ap' | 'extender' | 'switch';
  release: Release;
  model: string;
  boardName: string;
  mac: string;
  router: boolean;
  bands: Band[];
  lanPorts: string[];
  wanPort: string | null;
  networksPerRadio: number;
  wpa3: boolean;
  swconfig: boolean;
  /** The default build lacks 802.11v. */
  fullHostapd: boolean;
}

const MODELS = { ap: 'Lab AP-240', extender: 'EXT-150', switch: 'Lab SW-8' };
const PORT_COUNTS = { ap: 2, extender: 1, switch: 8 };

/** Given files come from a working device, so they also tell its ports, its hostapd and whether it is a router. */
export function describeBoard(spec: DeviceSpec, mac: string, { network, wireless }: Record<string, Package>): Board {
  const { release = '24.10', networksPerRadio = 16, wpa3 = true } = spec;
  const swconfig = spec.swconfig ?? ofType(network, 'switch').length > 0;
  const wan = network && attachmentOf(network, 'wan');
  const router = spec.router ?? Boolean(wan);
  const lan = network && attachmentOf(network, managementInterface(network));
  // Only switches name their bridge so, and they have no radios to give a default file to.
  const type = spec.type ?? (lan?.bridge === 'switch' && !wireless ? 'switch' : 'ap');
  const givenPorts = network && lan && (bridgesOf(network).get(lan.bridge ?? '') ?? [lan.device]);
  const usualPorts = Array.from({ length: PORT_COUNTS[type] }, (_, index) => `lan${index + 1}`);
  const model = spec.model ?? (router ? 'Lab RT-300' : MODELS[type]);
  return {
    type,
    release,
    model,
    boardName: `lab,${model.toLowerCase().replace(/\W+/g, '-')}`,
    mac,
    router,
    bands: spec.bands ?? (type === 'switch' ? [] : ['2g', '5g']),
    lanPorts: givenPorts?.length ? givenPorts : swconfig ? ['eth0.1'] : usualPorts,
    wanPort: router ? (wan?.device ?? (swconfig ? 'eth0.2' : 'wan')) : null,
    networksPerRadio,
    wpa3,
    swconfig,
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
