import type { Fabric } from '../net/Fabric';
import type { LabClock } from '../types/wire';
import type { Neighbour } from '../types/world';
import type { Beacon, Broadcaster } from './Beacon';
import type { Station } from './Station';

/** Everything that broadcasts and everything that listens. */
export class Air {
  readonly broadcasters: Broadcaster[] = [];
  readonly stations = new Set<Station>();
  readonly neighbours: Neighbour[] = [];
  private readonly searchesDue = new Set<number>();

  constructor(
    readonly clock: LabClock,
    readonly fabric: Fabric,
  ) {}

  beacons(): Beacon[] {
    return this.broadcasters.flatMap((broadcaster) => broadcaster.beacons());
  }

  /** Stations that are on no network look again, each kind after its own delay. */
  changed(): void {
    this.fabric.changed();
    for (const { beacon, searchMs } of this.stations) {
      if (beacon || this.searchesDue.has(searchMs)) continue;
      this.searchesDue.add(searchMs);
      this.clock.after(searchMs, () => {
        this.searchesDue.delete(searchMs);
        this.search((station) => station.searchMs === searchMs);
      });
    }
  }

  private search(isDue: (station: Station) => boolean): void {
    for (const station of this.stations) if (!station.beacon && isDue(station)) station.search();
  }
}
