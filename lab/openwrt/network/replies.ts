// network.interface dump, and the hosts that a device knows.
import type { Route } from '../../net/types';
import { defaultRoute } from '../../net/types';
import type { Device } from '../Device';
import { ofType, textOf } from '../uci/package';
import type { LiveInterface } from './Interfaces';
import { isOff } from './layout';

function addressing(device: Device, live: LiveInterface): object {
  const { interfaces } = device.netifd;
  const { address, prefix: mask, section } = live;
  const { gateway, usesGateway, dns, unusedDns } = interfaces.settingsOf(live);
  const source = interfaces.leaseOf(live) ? `${address}/32` : '0.0.0.0/0';
  const lists = (addresses: object[], routes: Route[], servers: string[]): object => ({
    'ipv4-address': addresses,
    'ipv6-address': [],
    route: routes.map((it) => ({ target: it.target, mask: it.prefix, nexthop: it.gateway ?? '0.0.0.0', source })),
    'dns-server': servers,
    'dns-search': [],
    neighbors: [],
  });
  return {
    uptime: Math.floor(interfaces.upForMs(live) / 1000),
    l3_device: live.netdev,
    ...(address && { updated: interfaces.leaseOf(live) ? ['addresses', 'routes', 'data'] : ['addresses'] }),
    metric: Number(textOf(section, 'metric')),
    dns_metric: 0,
    delegation: true,
    'ipv6-prefix': [],
    'ipv6-prefix-assignment': [],
    ...lists(address ? [{ address, mask }] : [], interfaces.routesOf(live), dns),
    inactive: lists([], gateway && !usesGateway ? [defaultRoute(live, gateway)] : [], unusedDns),
  };
}

export function interfaceDump(device: Device): object {
  const { interfaces } = device.netifd;
  const hostname = textOf(ofType(device.flash.read('system'), 'system')[0], 'hostname');
  const entries = interfaces.all.map((live) => {
    const { name, up, pending, available, proto, netdev } = live;
    const lease = up && proto === 'dhcp' && interfaces.leaseOf(live);
    return {
      ...{ interface: name, up, pending, available, autostart: !isOff(live.section, 'auto'), dynamic: false, proto },
      ...(netdev && { device: netdev }),
      ...(up && addressing(device, live)),
      data: lease ? { dhcpserver: lease.server.address, hostname, leasetime: lease.pool.seconds } : {},
    };
  });
  return { interface: entries };
}

export function dhcpLeases(device: Device): object {
  const now = device.world.clock.now();
  const leases = [...device.dhcp.leases()].map(([mac, { name, address, endsAt }]) => ({
    expires: Math.floor((endsAt - now) / 1000),
    hostname: name,
    macaddr: mac.toUpperCase(),
    ipaddr: address,
  }));
  return { dhcp_leases: leases, dhcp6_leases: [] };
}

/**
 * Names come from its own leases, which stay after a client has moved to another network. Otherwise a bridged access
 * point has only the addresses of those who talked to it.
 */
export function hostHints(device: Device): object {
  const hints: Record<string, { ipaddrs: string[]; ip6addrs: []; name?: string }> = {
    [device.board.mac.toUpperCase()]: { ipaddrs: [device.address], ip6addrs: [] },
  };
  for (const [mac, { name, address }] of device.dhcp.leases())
    hints[mac.toUpperCase()] = { ipaddrs: [address], ip6addrs: [], name: `${name}.lan` };
  for (const [address, mac] of device.neighbours) {
    const hint = (hints[mac.toUpperCase()] ??= { ipaddrs: [], ip6addrs: [] });
    if (!hint.ipaddrs.includes(address)) hint.ipaddrs.push(address);
  }
  return hints;
}
