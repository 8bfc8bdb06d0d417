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
export class Station implements LabStation {
  readonly name: string;
  readonly mac: string;
  readonly address: string;
  /** How long it takes to get back onto a network. */
  readonly searchMs: number = 2000;
  wpa3 = true;
  beacon: Beacon | null = null;
  joinedAt = 0;
  protected bytesPerSecond = 2000;
  /** The network that it returns to by itself. */
  protected wanted: Credentials | null = null;
  private lastOwner: Broadcaster | null = null;

  constructor(
    protected readonly air: Air,
    identity: StationIdentity,
  ) {
    this.name = identity.name;
    this.mac = identity.mac;
    this.address = identity.address;
    air.stations.add(this);
  }

  get joined(): LabStation['joined'] {
    const { beacon } = this;
    return beacon && { ssid: beacon.settings.ssid, band: beacon.band, device: beacon.owner.device };
  }

  /** Differs from `address` on a guest network or a VLAN. */
  get currentAddress(): string {
    const segment = this.beacon?.segment;
    return typeof segment === 'object' ? this.address.replace(/^.*(?=\.)/, segment.subnet) : this.address;
  }

  /** Since it joined. The rate swells and ebbs, but the total never falls. */
  get bytes(): number {
    const phase = parseInt(this.mac.slice(-2), 16);
    const curve = (seconds: number): number => seconds + 20 * Math.sin(seconds / 25 + phase);
    return Math.floor(this.bytesPerSecond * (curve((this.air.clock.now() - this.joinedAt) / 1000) - curve(0)));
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
    return true;
  }
}
