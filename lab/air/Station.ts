import { createHash } from 'node:crypto';
import { Endpoint } from '../net/Endpoint';
import type { LabDevice } from '../types/equipment';
import type { LabStation } from '../types/world';
import type { Air } from './Air';
import type { Beacon, Broadcaster } from './Beacon';

export interface StationIdentity {
  name: string;
  mac: string;
  address: string;
}

export interface Credentials {
  ssid: string;
  key: string;
}

/** Anything that joins a network: a phone, a client or an extender's uplink. */
export class Station extends Endpoint implements LabStation {
  readonly name: string;
  /** How long it takes to get back onto a network. */
  readonly searchMs: number = 2000;
  wpa3 = true;
  privateMac = false;
  signalDbm: number;
  joinedAt = 0;
  protected bytesPerSecond = 2000;
  /** The network that it returns to by itself. */
  protected wanted: Credentials | null = null;
  private lastOwner: Broadcaster | null = null;
  private lastSsid: string | null = null;
  private readonly hardwareMac: string;

  constructor(
    protected readonly air: Air,
    identity: StationIdentity,
  ) {
    super(air.fabric, identity.address);
    this.name = identity.name;
    this.hardwareMac = identity.mac;
    this.signalDbm = -42 - (parseInt(identity.mac.slice(-2), 16) % 9) * 4;
    air.stations.add(this);
  }

  get joined(): LabStation['joined'] {
    const { beacon } = this;
    return beacon && { ssid: beacon.settings.ssid, band: beacon.band, device: beacon.owner.device };
  }

  get mac(): string {
    return this.lastSsid === null ? this.hardwareMac : this.macOn(this.lastSsid);
  }

  /** Since it joined. The rate swells and ebbs, but the total never falls. */
  get bytes(): number {
    const phase = parseInt(this.mac.slice(-2), 16);
    const curve = (seconds: number): number => seconds + 20 * Math.sin(seconds / 25 + phase);
    return Math.floor(this.bytesPerSecond * (curve((this.air.clock.now() - this.joinedAt) / 1000) - curve(0)));
  }

  macOn(ssid: string): string {
    if (!this.privateMac) return this.hardwareMac;
    const middle = createHash('md5').update(ssid).digest('hex').slice(0, 6).replace(/../g, ':$&');
    return `${this.hardwareMac.slice(0, 2)}${middle}${this.hardwareMac.slice(-6)}`;
  }

  /** The server notes its name and MAC. */
  takeLease(): void {
    const lease = this.segment?.leaseFor(this.address);
    lease?.pool.record?.(this, this.currentAddress);
    this.heldLease = lease ?? this.heldLease;
  }

  join(ssid: string, key = '', device?: LabDevice): boolean {
    const found = this.connect({ ssid, key }, device);
    if (!this.beacon) this.wanted = { ssid, key };
    return found;
  }

  search(): void {
    if (this.wanted) this.connect(this.wanted);
  }

  drop(): void {
    if (!this.beacon) return;
    this.beacon.pastBytes += this.bytes;
    this.beacon.stations.delete(this);
    this.beacon = null;
  }

  protected inRange(): Beacon[] {
    return this.air.beacons();
  }

  /** Prefers the access point that it was last on, then 5 GHz. It stays where it is when nothing admits it. */
  protected connect(network: Credentials, device?: LabDevice): boolean {
    const rank = (beacon: Beacon): number => Number(beacon.owner === this.lastOwner) * 2 + Number(beacon.band === '5g');
    const [best] = this.inRange()
      .filter(({ settings, owner }) => settings.ssid === network.ssid && (!device || owner.device === device))
      .filter((beacon) => beacon.admits(this, network.key))
      .sort((one, other) => rank(other) - rank(one));
    if (!best) return false;
    this.drop();
    best.stations.add(this);
    this.beacon = best;
    this.joinedAt = this.air.clock.now();
    this.lastOwner = best.owner;
    this.wanted = network;
    if (network.ssid !== this.lastSsid) this.heldLease = null;
    this.lastSsid = network.ssid;
    this.takeLease();
    return true;
  }
}
