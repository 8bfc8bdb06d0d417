// What a client gets, and gets to, from where it is plugged in or has joined.
import type { Beacon } from '../air/Beacon';
import { Host } from '../Host';
import type { LabHost } from '../types/equipment';
import type { LabEndpoint, Reach } from '../types/network';
import { hostIn, hostNumberOf, inShopSubnet, isPublic, OUTSIDE_HOST, SHOP_SUBNET } from './addresses';
import type { Fabric, Segment } from './Fabric';
import { askServer, isFound, send, type Sending, type Trip } from './routing';
import { defaultRoute, type IpNode, type Lease, type Leg } from './types';
import { CABLE } from './wires';

const ADMIN_PORTS = [22, 80, 443];
const LAN_TRAFFIC = [{ proto: 'tcp', port: 445 }, { proto: 'udp', port: 445 }, { proto: 'icmp' }] as const;
const LINK_LOCAL = { source: 'fe80::2', destination: 'fe80::1', proto: 'tcp' } as const;
export const LAN_HOST_ADDRESS = '192.168.1.253';

function clientNode(point: string, address: string, prefix: number, gateway: string | null): IpNode {
  const node: IpNode = {
    name: address,
    legs: () => [leg],
    routes: () => (gateway ? [defaultRoute(leg, gateway)] : []),
    passes: (from, to) => from === null || to === null,
  };
  const leg: Leg = { node, name: '', point, address, prefix };
  return node;
}

export abstract class Endpoint implements LabEndpoint {
  beacon: Beacon | null = null;
  /** It outlasts its server, until the client moves to another network. */
  protected heldLease: Lease | null = null;

  constructor(
    protected readonly fabric: Fabric,
    /** Its address on the shop's network. */
    readonly address: string,
  ) {}

  /** The address that it is using now. Without a lease it makes one up, as phones do. */
  get currentAddress(): string {
    const address = this.renew()?.address;
    if (address) return inShopSubnet(address) ? this.address : address;
    return this.segment?.isShopNetwork === false ? `169.254.7.${hostNumberOf(this.address)}` : this.address;
  }

  dhcpServers(): string[] {
    return this.segment?.dhcpServers.map(({ server }) => server.node.name) ?? [];
  }

  reach(): Reach {
    const lease = this.segment?.leaseFor(this.address);
    const node = this.node();
    const dns = node !== null && lease?.pool.dns.some((it) => isFound(askServer(this.fabric, node, it, null))) === true;
    const lanHost = new CabledHost(this.fabric, LAN_HOST_ADDRESS, CABLE);
    const onLinkLocal = (leg: Leg): boolean =>
      leg.linkLocal === true && ADMIN_PORTS.some((port) => leg.node.passes(leg, null, { ...LINK_LOCAL, port }));
    return {
      address: lease ? this.currentAddress : null,
      dns,
      internet: dns && this.send({ destination: OUTSIDE_HOST, proto: 'tcp', port: 443 })?.answered === true,
      lan: this.tripsTo(lanHost).some(({ receiver }) => receiver !== null),
      adminPage: this.opensAdminPage(false) || this.segment?.legs.some(onLinkLocal) === true,
      publicAdminPage: this.opensAdminPage(true),
    };
  }

  canReach(target: LabEndpoint | LabHost): boolean {
    if (target instanceof Endpoint)
      return !this.isIsolatedFrom(target) && this.tripsTo(target).some((it) => it.answered);
    if (!(target instanceof Host) || !target.answering) return false;
    if (target.onInternet) return this.reach().internet;
    if (!target.node) return this.canReach(new CabledHost(this.fabric, LAN_HOST_ADDRESS, CABLE));
    const trip = this.send({ destination: target.address, proto: 'tcp', port: target.port });
    return trip?.answered === true && trip.receiver === target.node;
  }

  /** Asks for a lease again, and gives the one that it then holds. */
  renew(): Lease | null {
    return (this.heldLease = this.segment?.leaseFor(this.address) ?? this.heldLease);
  }

  get segment(): Segment | null {
    return this.point === null ? null : this.fabric.segmentAt(this.point);
  }

  protected get point(): string | null {
    return this.beacon?.point ?? null;
  }

  private node(): IpNode | null {
    const { point } = this;
    if (point === null) return null;
    const lease = this.renew();
    if (lease) return clientNode(point, lease.address, lease.prefix, lease.pool.gateway);
    // Leases on the shop's network are long, so everyone there is taken to hold one from before.
    const { address, prefix } = SHOP_SUBNET;
    if (!this.segment?.isShopNetwork) return null;
    return clientNode(point, hostIn(address, prefix, hostNumberOf(this.address)), prefix, null);
  }

  private send(sending: Sending): Trip | null {
    const node = this.node();
    return node && send(this.fabric, node, sending);
  }

  private tripsTo(other: Endpoint): Trip[] {
    const toClient = other.node();
    const destination = toClient?.legs()[0]?.address;
    if (!toClient || !destination) return [];
    const trips = LAN_TRAFFIC.map((traffic) => this.send({ ...traffic, destination, toClient }));
    return trips.filter((trip): trip is Trip => trip?.receiver === toClient);
  }

  private isIsolatedFrom({ beacon: other, segment }: Endpoint): boolean {
    const { beacon } = this;
    if (!beacon || beacon.owner !== other?.owner || segment !== this.segment) return false;
    return beacon === other ? beacon.settings.isolate : beacon.settings.bridgeIsolate && other.settings.bridgeIsolate;
  }

  private opensAdminPage(atPublicAddress: boolean): boolean {
    const addresses = [...this.fabric.nodes].flatMap((node) =>
      node.hasAdminPage ? node.legs().flatMap(({ address }) => address ?? []) : [],
    );
    const opens = (destination: string, port: number): boolean => {
      const trip = this.send({ destination, proto: 'tcp', port });
      return trip?.answered === true && trip.receiver?.hasAdminPage === true;
    };
    return [...new Set(addresses)].some(
      (address) =>
        isPublic(address) === atPublicAddress &&
        !address.startsWith('127.') &&
        ADMIN_PORTS.some((port) => opens(address, port)),
    );
  }
}

export class CabledHost extends Endpoint {
  constructor(
    fabric: Fabric,
    address: string,
    private readonly socket: string,
  ) {
    super(fabric, address);
  }

  protected override get point(): string {
    return this.socket;
  }
}

/** A new client of one network, which nothing on the device shows. */
export class Visitor extends Endpoint {
  constructor(fabric: Fabric, address: string, beacon: Beacon) {
    super(fabric, address);
    this.beacon = beacon;
  }
}
