// Every ubus object that the lab's devices have.
import { boardJson } from '../board';
import type { Device } from '../Device';
import { networkDevices } from '../network/netdevs';
import { dhcpLeases, hostHints, interfaceDump } from '../network/replies';
import { iwinfoObject } from '../radio/iwinfo';
import { wirelessDevices } from '../radio/replies';
import type { UbusObjects } from './call';
import { fileObject } from './fileObject';
import { sessionObject } from './sessionObject';
import { systemObjects } from './systemObjects';
import { uciObject } from './uciObject';

export const ubusObjects = (device: Device): UbusObjects => ({
  session: sessionObject(device),
  uci: uciObject(device),
  file: fileObject(device),
  ...systemObjects(device),
  'luci-rpc': {
    getWirelessDevices: () => wirelessDevices(device),
    getNetworkDevices: () => networkDevices(device),
    getBoardJSON: () => boardJson(device.board),
    getDHCPLeases: () => dhcpLeases(device),
    getHostHints: () => hostHints(device),
  },
  iwinfo: iwinfoObject(device),
  'network.interface': { dump: () => interfaceDump(device) },
  // On every real device, and granted on none.
  'rpc-sys': {},
  service: {},
});
