// The logical interfaces that are in force: their addresses, routes and name servers.
import { inShopSubnet, inSubnet, prefixOf, SHOP_ROUTER, SHOP_SUBNET } from '../../net/addresses';
import { defaultRoute, type Lease, type Leg, type Route } from '../../net/types';
import type { Device } from '../Device';
import { ofType, textOf, wordsOf, type Section } from '../uci/package';
import { DhcpClient } from './DhcpClient';
import { attachmentOf, deviceSection, isOff, staticAddress } from './layout';

const LEASED = ['dhcp', 'pppoe'];

export interface LiveInterface extends Leg {
  section: Section;
  proto: string;
  /** The kernel's name for it, such as "br-lan.1". */
  netdev: string;
  available: boolean;
  up: boolean;
  pending: boolean;
}

/** What an interface was given or set to use, and whether its options let it. */
export interface Settings {
  gateway: string | null;
  usesGateway: boolean;
  dns: string[];
  unusedDns: string[];
}

export class Interfaces {
  private live: LiveInterface[] | null = null;
  private readonly clients = new Map<string, DhcpClient>();
  private shopLease: Lease | null = null;

  constructor(private readonly device: Device) {}

  get all(): LiveInterface[] {
    const { netifd } = this.device;
    return (this.live ??= netifd.down ? [] : ofType(netifd.network, 'interface').map((it) => this.describe(it)));
  }

  named(name: string): LiveInterface | undefined {
    return this.all.find((it) => it.name === name);
  }

  changed(): void {
    this.live = null;
    this.device.world.fabric.changed();
  }

  /** Starts and stops DHCP clients to suit the running settings and the cables. */
  load(atOnce = false): void {
    const { netifd, board } = this.device;
    const wanted = new Map<string, string>();
    for (const section of netifd.down ? [] : ofType(netifd.network, 'interface')) {
      const { name, options } = section;
      const isClient = LEASED.includes(textOf(section, 'proto')) && !isOff(section, 'auto');
      if (isClient && name !== board.shopInterface && this.hasCarrier(name))
        wanted.set(name, JSON.stringify([...options]));
    }
    for (const [name, client] of this.clients) {
      if (wanted.get(name) === client.signature) continue;
      client.stop();
      this.clients.delete(name);
    }
    if (netifd.down) this.shopLease = null;
    this.changed();
    for (const [name, signature] of wanted) {
      if (this.clients.has(name)) continue;
      const client = new DhcpClient(this.device, netifd.switching.pointOfInterface(name), signature);
      this.clients.set(name, client);
      if (atOnce) client.ask();
      else client.askLater();
    }
  }

  /** The lease on the shop's network comes at once, and outlasts its server. */
  leaseOf({ name, point, manages, proto }: LiveInterface): Lease | null {
    if (!manages || proto !== 'dhcp') return this.clients.get(name)?.lease ?? null;
    const { world, address, node } = this.device;
    return (this.shopLease = world.fabric.segmentAt(point).leaseFor(address, node) ?? this.shopLease);
  }

  upForMs({ name }: LiveInterface): number {
    const client = this.clients.get(name);
    return client ? this.device.world.clock.now() - client.leasedAt : this.device.uptimeMs;
  }

  settingsOf(live: LiveInterface): Settings {
    const { section } = live;
    const pool = this.leaseOf(live)?.pool;
    const given = (address: string): string => (live.manages ? this.asInShop(address) : address);
    const fixedGateway = live.proto === 'static' ? given(textOf(section, 'gateway')) : '';
    const offered = pool?.dns ?? [];
    const ignoresOffer = isOff(section, 'peerdns');
    return {
      gateway: pool?.gateway ?? (fixedGateway || null),
      usesGateway: !isOff(section, 'defaultroute'),
      dns: [...wordsOf(section, 'dns').map(given), ...(ignoresOffer ? [] : offered)],
      unusedDns: ignoresOffer ? offered : [],
    };
  }

  routesOf(live: LiveInterface): Route[] {
    if (!live.up) return [];
    const { gateway, usesGateway } = this.settingsOf(live);
    const fixed = ofType(this.device.netifd.network, 'route').filter((it) => textOf(it, 'interface') === live.name);
    return [
      ...(gateway && usesGateway ? [defaultRoute(live, gateway, Number(textOf(live.section, 'metric')))] : []),
      ...fixed.map((route) => {
        const [target = '', mask = textOf(route, 'netmask') || '32'] = textOf(route, 'target').split('/');
        const metric = Number(textOf(route, 'metric'));
        return { leg: live, target, prefix: prefixOf(mask), gateway: textOf(route, 'gateway') || null, metric };
      }),
    ];
  }

  /** resolv.conf.auto */
  nameServers(): string[] {
    return this.all.flatMap((live) => (live.up ? this.settingsOf(live).dns : []));
  }

  /** Files from a site with other numbers are moved into the lab's, where the only other host that serves is the router. */
  private asInShop(address: string): string {
    const own = staticAddress(this.device.netifd.network.get(this.device.board.shopInterface));
    return own && !inShopSubnet(own.address) && inSubnet(address, own.address, own.prefix) ? SHOP_ROUTER : address;
  }

  private hasCarrier(name: string): boolean {
    const { netifd, cabling } = this.device;
    const attachment = attachmentOf(netifd.network, name);
    if (!attachment?.alive) return false;
    return attachment.bridge !== null || netifd.switching.exitsOf(name).some(([port]) => cabling.hasCarrier(port));
  }

  private describe(section: Section): LiveInterface {
    const { netifd, board, node } = this.device;
    const { name } = section;
    const attachment = attachmentOf(netifd.network, name);
    const netdev = attachment?.device ?? '';
    const proto = textOf(section, 'proto') || 'none';
    const available = attachment !== null && (attachment.alive || netdev === '');
    const manages = name === board.shopInterface;
    const client = this.clients.get(name);
    const own = { address: this.device.address, prefix: SHOP_SUBNET.prefix };
    const addressing = manages && proto !== 'none' ? own : (client?.lease ?? staticAddress(section));
    const up = available && !isOff(section, 'auto') && (addressing !== undefined || proto === 'none');
    return {
      ...{ node, name, section, proto, netdev, available, up, manages },
      point: netifd.switching.pointOfInterface(name),
      pending: client?.lease === null,
      address: (up && addressing?.address) || null,
      prefix: addressing?.prefix ?? 32,
      linkLocal: !isOff(section, 'ipv6') && !isOff(deviceSection(netifd.network, netdev), 'ipv6'),
    };
  }
}
