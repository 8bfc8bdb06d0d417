// getNetworkDevices: the kernel's network devices, with their links and counters.
import { Uplink } from '../../air/Uplink';
import { hostIn, netmaskOf } from '../../net/addresses';
import type { Device } from '../Device';
import type { Radio, WifiLink } from '../radio/Radio';
import { splitTraffic } from '../radio/replies';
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
    device.board.release !== '25.12' && !radio.plan?.interfaces.some((it) => it.signature === plan.signature);
  const master =
    radio.state === 'failed' || leaving ? null : attachmentOf(device.netifd.network, plan.settings.network)?.bridge;
  const carrier = end instanceof Uplink ? end.beacon !== null : radio.audibleLinks.some((link) => link.end === end);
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
  const masterOf = (name: string): string | undefined => [...bridges].find(([, ports]) => ports.includes(name))?.[0];
  const idleBytes = Math.floor(device.uptimeMs * IDLE_BYTES_PER_MS);
  const inUse = board.type === 'switch' && device.cabled ? 3 : 0;
  const ports = board.ports.map((name, index): Netdev => {
    const carrier = index < inUse || device.cabling.hasCarrier(name);
    return {
      name,
      devtype: 'ethernet',
      carrier,
      master: masterOf(name),
      bytes: carrier ? idleBytes + clientBytes(device) : 0,
    };
  });
  const vlanDevices = netifd.switching.vlanNetdevs.map(([name, parent]): Netdev => {
    const carrier = bridges.has(parent) || device.cabling.hasCarrier(parent);
    return { name, devtype: 'vlan', carrier, master: masterOf(name), bytes: idleBytes, extra: { parent } };
  });
  const members = [
    ...ports,
    ...vlanDevices,
    ...netifd.radios.flatMap((it) => it.links.flatMap((link) => wifiDevices(device, it, link))),
  ];
  const bridgeDevices = [...bridges.keys()].map((name): Netdev => {
    const joined = members.filter(({ master }) => master === name);
    const id = `7fff.${board.mac.replaceAll(':', '')}`;
    const extra = { bridge: true, ports: joined.map((it) => it.name), id, stp: false };
    return { name, devtype: 'bridge', carrier: joined.some(({ carrier }) => carrier), bytes: idleBytes, extra };
  });
  return [{ name: 'lo', devtype: 'ethernet', carrier: true, bytes: 0 }, ...bridgeDevices, ...members];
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
      ipaddrs: device.netifd.interfaces.all.flatMap(({ netdev, address, prefix }) =>
        netdev === name && address
          ? [{ address, netmask: netmaskOf(prefix), broadcast: hostIn(address, prefix, 2 ** (32 - prefix) - 1) }]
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
