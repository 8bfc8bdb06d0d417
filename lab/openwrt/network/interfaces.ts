// The logical interfaces, and the hosts that a device knows on them.
import { Uplink } from '../../air/Uplink';
import type { Device } from '../Device';
import { ofType, textOf } from '../uci/package';
import { attachmentOf, staticAddress, subnetOf } from './layout';

// From a range that is kept for documentation.
const WAN_ADDRESS = '198.51.100.24';

export function addressOf(device: Device, name: string): string | undefined {
  if (name === device.netifd.management) return device.address;
  const section = device.netifd.network.get(name);
  return staticAddress(section) ?? (name === 'wan' && device.board.router ? WAN_ADDRESS : undefined);
}

export function interfaceDump(device: Device): object {
  const { network, management } = device.netifd;
  const uplink = device.board.router ? 'wan' : management;
  const entries = ofType(network, 'interface').map((section) => {
    const attachment = attachmentOf(network, section.name);
    const address = addressOf(device, section.name);
    const proto = textOf(section, 'proto') || 'none';
    const up = attachment?.alive === true && (address !== undefined || proto === 'none');
    const gateway = section.name === uplink && address ? [`${subnetOf(address)}.1`] : [];
    return {
      interface: section.name,
      up,
      pending: false,
      available: attachment?.alive === true,
      autostart: true,
      dynamic: false,
      proto,
      device: attachment?.device,
      ...(up && {
        uptime: Math.floor(device.uptimeMs / 1000),
        l3_device: attachment.device,
        'ipv4-address': address ? [{ address, mask: section.name === 'loopback' ? 8 : 24 }] : [],
        'ipv6-address': [],
        route: gateway.map((nexthop) => ({ target: '0.0.0.0', mask: 0, nexthop, source: `${address}/32` })),
        'dns-server': gateway,
      }),
      data: {},
    };
  });
  return { interface: entries };
}

/** Names come from DHCP leases, so a bridged access point has only the addresses of those who talked to it. */
export function hostHints(device: Device): object {
  const hints: Record<string, object> = {
    [device.board.mac.toUpperCase()]: { ipaddrs: [device.address], ip6addrs: [] },
  };
  for (const station of device.world.air.stations) {
    const { beacon } = station;
    if (!beacon || station instanceof Uplink) continue;
    const own = beacon.owner.device === device;
    if (!own && !device.board.router && !device.neighbours.has(station.mac)) continue;
    const { segment } = beacon;
    if (segment === 'nowhere' || (segment !== 'lan' && !own)) continue;
    const leased = segment === 'lan' ? device.board.router : addressOf(device, beacon.settings.network) !== undefined;
    if (!leased && !device.neighbours.has(station.mac)) continue;
    hints[station.mac.toUpperCase()] = {
      ipaddrs: [station.currentAddress],
      ip6addrs: [],
      ...(leased && { name: `${station.name}.lan` }),
    };
  }
  return hints;
}
