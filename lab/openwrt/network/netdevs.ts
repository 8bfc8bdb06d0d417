// getNetworkDevices: the kernel's network devices, with their links and counters.
import { Uplink } from '../../air/Uplink';
import type { Device } from '../Device';
import type { Radio, WifiLink } from '../radio/Radio';
import { splitTraffic } from '../radio/replies';
import { ofType } from '../uci/package';
import { addressOf } from './interfaces';
import { attachmentOf, bridgesOf } from './layout';

interface Netdev {
  name: string;
  devtype: 'ethernet' | 'bridge' | 'vlan' | 'wlan';
  carrier: boolean;
  bytes: number;
  master?: string | null;
  mac?: string;
  ifindex?: number;
  extra?: object;
}

const IDLE_BYTES_PER_MS = 0.4;

function wifiDevices(device: Device, radio: Radio, { plan, end, mac, ifindex }: WifiLink): Netdev[] {
  // 24.10 takes a changed network out of its bridge before it stops broadcasting.
  const leaving =
    device.board.release === '24.10' && !radio.plan?.interfaces.some((it) => it.signature === plan.signature);
  const master =
    radio.state === 'failed' || leaving ? null : attachmentOf(device.netifd.network, plan.settings.network)?.bridge;
  const carrier = end instanceof Uplink ? end.beacon !== null : radio.audible;
  const own: Netdev = { name: plan.ifname, devtype: 'wlan', carrier, master, mac, ifindex, bytes: 0 };
  if (end instanceof Uplink) return [{ ...own, bytes: carrier ? end.bytes + clientBytes(device) : 0 }];
  const extenders = [...end.stations].filter((station) => station instanceof Uplink);
  return [
    { ...own, bytes: end.bytes },
    ...extenders.map(({ bytes }, index) => ({
      ...own,
      name: `${plan.ifname}.sta${index + 1}`,
      ifindex: 1000 + ifindex + index,
      bytes,
    })),
  ];
}

const clientBytes = (device: Device): number => device.netifd.beacons().reduce((sum, { bytes }) => sum + bytes, 0);

function listNetdevs(device: Device): Netdev[] {
  const { board, netifd } = device;
  const bridges = bridgesOf(netifd.network);
  const idleBytes = Math.floor(device.uptimeMs * IDLE_BYTES_PER_MS);
  const inUse = board.type === 'switch' ? 3 : 1;
  const ports = [...board.lanPorts, ...(board.wanPort ? [board.wanPort] : [])].map((name, index): Netdev => {
    const carrier = device.cabled && (index < inUse || name === board.wanPort);
    const master = [...bridges].find(([, members]) => members.includes(name))?.[0];
    return { name, devtype: 'ethernet', carrier, master, bytes: carrier ? idleBytes + clientBytes(device) : 0 };
  });
  const members = [
    ...ports,
    ...netifd.radios.flatMap((it) => it.links.flatMap((link) => wifiDevices(device, it, link))),
  ];
  const bridgeDevices = [...bridges.keys()].map((name): Netdev => {
    const joined = members.filter(({ master }) => master === name);
    const id = `7fff.${board.mac.replaceAll(':', '')}`;
    const extra = { bridge: true, ports: joined.map((it) => it.name), id, stp: false };
    return { name, devtype: 'bridge', carrier: joined.some(({ carrier }) => carrier), bytes: idleBytes, extra };
  });
  const vlanDevices = ofType(netifd.network, 'interface').flatMap(({ name }): Netdev[] => {
    const { device: vlanName = '', bridge, vlan, alive } = attachmentOf(netifd.network, name) ?? {};
    return vlan && alive
      ? [{ name: vlanName, devtype: 'vlan', carrier: true, bytes: idleBytes, extra: { parent: bridge } }]
      : [];
  });
  return [{ name: 'lo', devtype: 'ethernet', carrier: true, bytes: 0 }, ...bridgeDevices, ...vlanDevices, ...members];
}

function counters(bytes: number, facesClients: boolean): object {
  const { up, down } = splitTraffic(bytes);
  const [received, sent] = facesClients ? [up, down] : [down, up];
  return {
    rx_bytes: received,
    tx_bytes: sent,
    tx_errors: 0,
    rx_errors: 0,
    tx_packets: Math.ceil(sent / 1200),
    rx_packets: Math.ceil(received / 1200),
    multicast: 0,
    collisions: 0,
    rx_dropped: 0,
    tx_dropped: 0,
  };
}

export function networkDevices(device: Device): object {
  const { network } = device.netifd;
  const addresses = ofType(network, 'interface').map(({ name }) => ({
    on: attachmentOf(network, name)?.device,
    address: addressOf(device, name),
  }));
  const entries = listNetdevs(device).map(({ name, devtype, carrier, bytes, master, mac, ifindex, extra }, index) => {
    const [wireless, loopback, ups] = [devtype === 'wlan', name === 'lo', Number(carrier)];
    const speed = !wireless && !loopback && { speed: carrier ? 1000 : -1, duplex: carrier ? 'full' : 'unknown' };
    const reply = {
      name,
      ...extra,
      ...(master && { master }),
      wireless,
      up: carrier,
      mtu: loopback ? 65536 : 1500,
      qlen: 1000,
      devtype,
      ipaddrs: addresses.flatMap(({ on, address }) =>
        on === name && address
          ? [{ address, netmask: '255.255.255.0', broadcast: address.replace(/\d+$/, '255') }]
          : [],
      ),
      ip6addrs: [],
      ...(!loopback && { mac: (mac ?? device.board.mac).toUpperCase() }),
      type: loopback ? 772 : 1,
      ifindex: ifindex ?? index + 1,
      stats: counters(bytes, wireless),
      flags: {
        up: true,
        broadcast: !loopback,
        promisc: false,
        loopback,
        noarp: false,
        multicast: !loopback,
        pointtopoint: false,
      },
      link: { ...speed, carrier, changes: 1 + ups, up_count: ups, down_count: 1 },
    };
    return [name, reply];
  });
  return Object.fromEntries(entries);
}
