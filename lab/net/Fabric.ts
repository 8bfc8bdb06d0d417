// Which points hear each other's broadcasts. It is worked out when asked for, and kept until something changes.
import { hostIn, hostNumberOf, inShopSubnet } from './addresses';
import type { IpNode, Lease, Leg, Pool } from './types';
import { CABLE, flood, toWiring, UNTAGGED, type Wire, type Wiring } from './wires';

const DISCOVER = { source: '0.0.0.0', destination: '255.255.255.255', proto: 'udp', port: 67 } as const;

/** One broadcast domain. */
export class Segment {
  private offers: { server: Leg; pool: Pool }[] | null = null;
  private readonly byAddress: Map<string | null, Leg>;

  constructor(
    readonly legs: Leg[],
    readonly onCable: boolean,
  ) {
    this.byAddress = new Map(legs.toReversed().map((leg) => [leg.address, leg]));
  }

  /** The shop's network, or the part of it inside a device that is cut off from the rest. */
  get isShopNetwork(): boolean {
    return this.onCable || this.legs.some(({ manages }) => manages);
  }

  get dhcpServers(): { server: Leg; pool: Pool }[] {
    return (this.offers ??= this.legs.flatMap((server) => {
      const pool = server.node.poolOn?.(server);
      return pool && server.node.passes(server, null, DISCOVER) ? [{ server, pool }] : [];
    }));
  }

  legAt(address: string): Leg | undefined {
    return this.byAddress.get(address);
  }

  /** A client keeps the host number of its address on the shop's network, as far as the pool allows. */
  leaseFor(shopAddress: string, asker?: IpNode): Lease | null {
    const offer = this.dhcpServers.find(({ server }) => server.node !== asker);
    if (!offer?.server.address) return null;
    const { address, prefix } = offer.server;
    const { start, limit } = offer.pool;
    const wanted = hostNumberOf(shopAddress);
    const given = inShopSubnet(address) ? wanted : start + ((((wanted - start) % limit) + limit) % limit);
    return { ...offer, address: hostIn(address, prefix, given), prefix };
  }
}

export class Fabric {
  readonly nodes = new Set<IpNode>();
  private readonly looseWires: Wire[] = [];
  private plan: { wiring: Wiring; legs: Leg[] } | null = null;
  private readonly segments = new Map<string, Segment>();
  private readonly waiting = new Set<() => void>();

  add(node: IpNode): void {
    this.nodes.add(node);
    this.changed();
  }

  addWires(wires: Wire[]): void {
    this.looseWires.push(...wires);
    this.changed();
  }

  remove(node: IpNode): void {
    this.nodes.delete(node);
    this.changed();
  }

  /** Call after anything that moves a wire, an address, a pool or a firewall rule. */
  changed(): void {
    this.plan = null;
    this.segments.clear();
    const waiting = [...this.waiting];
    this.waiting.clear();
    for (const callback of waiting) callback();
  }

  /** The callback must only start a timer, since the change may be half made. Returns a function that cancels it. */
  onNextChange(callback: () => void): () => void {
    this.waiting.add(callback);
    return () => void this.waiting.delete(callback);
  }

  segmentAt(point: string): Segment {
    return this.segments.get(point) ?? this.survey(point);
  }

  private survey(start: string): Segment {
    const { wiring, legs } = (this.plan ??= {
      wiring: toWiring([...this.looseWires, ...[...this.nodes].flatMap((node) => node.wires?.() ?? [])]),
      legs: [...this.nodes].flatMap((node) => node.legs()),
    });
    const points = new Set(flood(wiring, start).flatMap(([point, tag]) => (tag === UNTAGGED ? [point] : [])));
    // In the order that the nodes were added, so that the same DHCP server wins from wherever the flood starts.
    const members = legs.filter(({ point }) => points.has(point));
    const segment = new Segment(members, points.has(CABLE));
    for (const point of points) this.segments.set(point, segment);
    return segment;
  }
}
