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
  /** Its clients cannot reach each other. */
  isolate: boolean;
  /** Nor those of the device's other networks that have this too. */
  bridgeIsolate: boolean;
  maxassoc: number;
  /** The tagged VLANs of a WDS link. */
  vlans: number[];
}

export interface Broadcaster {
  readonly device: LabDevice | null;
  beacons(): Beacon[];
}

/** One network on one radio. Any change to it makes a new one, which is how its clients get dropped. */
export class Beacon {
  readonly stations = new Set<Station>();
  /** Bytes of the stations that have left. */
  pastBytes = 0;

  constructor(
    readonly owner: Broadcaster,
    readonly band: Band,
    /** Where its clients' frames enter the wiring. */
    readonly point: string,
    public settings: BeaconSettings,
  ) {}

  get bytes(): number {
    return [...this.stations].reduce((sum, station) => sum + station.bytes, this.pastBytes);
  }

  admits(station: Station, key: string): boolean {
    const { ssid, security, joinable, macfilter, maclist, maxassoc } = this.settings;
    if (!joinable || (!this.stations.has(station) && this.stations.size >= maxassoc)) return false;
    if (macfilter === 'deny' && maclist.includes(station.macOn(ssid))) return false;
    if (macfilter === 'allow' && !maclist.includes(station.macOn(ssid))) return false;
    if (!station.wpa3 && (security === 'sae' || security === 'owe')) return false;
    // A client that saved a key does not fall back to an open network of the same name.
    return key === (security === 'none' || security === 'owe' ? '' : this.settings.key);
  }

  dropStations(): void {
    for (const station of [...this.stations]) station.drop();
  }
}
