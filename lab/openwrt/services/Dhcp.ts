// Who gives out addresses on a device, dnsmasq or odhcpd, and the leases that were given.
import type { Leg, Pool, Resolver } from '../../net/types';
import type { Device } from '../Device';
import { Dnsmasq } from './Dnsmasq';
import { odhcpdIsMain, poolsOf, type ServedPool } from './pools';
import type { Service } from './Services';

interface GivenLease {
  name: string;
  address: string;
  endsAt: number;
}

/** It serves IPv4 only as the main server, and logs nothing about its pools. */
class Odhcpd implements Service {
  running = false;
  pools: ServedPool[] = [];

  constructor(private readonly device: Device) {}

  start(): void {
    const dhcp = this.device.flash.read('dhcp');
    this.running = true;
    this.use(odhcpdIsMain(dhcp) ? poolsOf(this.device, dhcp, true, true) : []);
  }

  stop(): void {
    this.running = false;
    this.use([]);
  }

  reload(): void {
    if (this.running) this.start();
  }

  private use(pools: ServedPool[]): void {
    if (pools.length + this.pools.length > 0) this.device.world.fabric.changed();
    this.pools = pools;
  }
}

export class Dhcp {
  readonly dnsmasq: Dnsmasq;
  readonly odhcpd: Odhcpd;
  /** By MAC. The file is in memory. */
  readonly given = new Map<string, GivenLease>();

  constructor(private readonly device: Device) {
    this.dnsmasq = new Dnsmasq(device);
    this.odhcpd = new Odhcpd(device);
  }

  interfacesChanged(): void {
    for (const server of [this.dnsmasq, this.odhcpd]) if (server.running) server.reload();
  }

  poolOn(leg: Leg): Pool | null {
    const pool = this.pools.find((it) => it.interface === leg.name);
    if (!pool) return null;
    const record: Pool['record'] = ({ mac, name }, address) => {
      // A client keeps its address in the lab when its MAC changes, and no address has two holders.
      if (!this.given.has(mac))
        for (const [other, lease] of this.given) if (lease.address === address) this.given.delete(other);
      this.given.set(mac, { name, address, endsAt: this.device.world.clock.now() + pool.seconds * 1000 });
    };
    return { ...pool, record };
  }

  resolverAt(address: string): Resolver | null {
    return this.dnsmasq.resolverAt(address);
  }

  /** Those of clients that have left stay until they run out. */
  leases(): Map<string, GivenLease> {
    const { air, clock } = this.device.world;
    if (this.pools.length > 0) for (const station of air.stations) station.takeLease();
    for (const [mac, { endsAt }] of this.given) if (endsAt <= clock.now()) this.given.delete(mac);
    return this.given;
  }

  private get pools(): ServedPool[] {
    return [...this.dnsmasq.pools, ...this.odhcpd.pools];
  }
}
