import type { Band, LabDevice } from '../types/equipment';
import type { Station } from './Station';

export type Security = 'none' | 'owe' | 'psk2' | 'sae' | 'sae-mixed' | 'enterprise';

export interface BeaconSettings {
  section: string;
  ssid: string;
  security: Security;
  key: string;
  /** False when the key is missing or of a length that no client can match. */
  joinable: boolean;
  network: string;
  macfilter: string;
  /** Lower case. */
  maclist: string[];
  wds: boolean;
  maxassoc: number;
  /** The tagged VLANs of a WDS link. */
  vlans: number[];
}

/** Where a client's traffic goes: the shop's main network, another subnet such as "10.77.1", or nowhere. */
export type Segment = 'lan' | { subnet: string } | 'nowhere';

export interface Broadcaster {
  readonly device: LabDevice | null;
  readonly onLan: boolean;
  beacons(): Beacon[];
  segmentOf(beacon: Beacon): Segment;
}

/** One network on one radio. Any change to it makes a new one, which is how its clients get dropped. */
export class Beacon {
  readonly stations = new Set<Station>();
  /** Bytes of the stations that have left. */
  pastBytes = 0;

  constructor(
    readonly owner: Broadcaster,
    readonly band: Band,
    public settings: BeaconSettings,
  ) {}

  get segment(): Segment {
    return this.owner.segmentOf(this);
  }

  get bytes(): number {
    return [...this.stations].reduce((sum, station) => sum + station.bytes, this.pastBytes);
  }

  admits(station: Station, key: string): boolean {
    const { security, joinable, macfilter, maclist, maxassoc } = this.settings;
    if (!joinable || (!this.stations.has(station) && this.stations.size >= maxassoc)) return false;
    if (macfilter === 'deny' && maclist.includes(station.mac)) return false;
    if (macfilter === 'allow' && !maclist.includes(station.mac)) return false;
    if (!station.wpa3 && (security === 'sae' || security === 'owe')) return false;
    // A client that saved a key does not fall back to an open network of the same name.
    return key === (security === 'none' || security === 'owe' ? '' : this.settings.key);
  }

  dropStations(): void {
    for (const station of [...this.stations]) station.drop();
  }
}
