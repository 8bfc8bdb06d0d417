import type { ClientSpec } from '../types/world';
import type { Air } from './Air';
import type { Beacon, Broadcaster } from './Beacon';
import { Station, type StationIdentity } from './Station';

/** A till, a printer or a laptop: it joins, stays and makes traffic. */
export class Client extends Station {
  private readonly near: Broadcaster | undefined;

  constructor(air: Air, identity: StationIdentity, spec: ClientSpec) {
    super(air, identity);
    this.wpa3 = spec.wpa3 ?? true;
    this.privateMac = spec.privateMac ?? false;
    this.wanted = spec.network ?? null;
    this.near = air.broadcasters.find(({ device }) => device === spec.near);
    this.bytesPerSecond = 15_000 * (1 + (parseInt(identity.mac.slice(-2), 16) % 9));
  }

  override search(): void {
    if (this.wanted) return super.search();
    this.inRange()
      .filter(({ settings }) => settings.section !== 'lanward_setup' && !settings.wds)
      .filter(({ point }) => this.fabric.segmentAt(point).isShopNetwork)
      .some(({ settings: { ssid, key } }) => this.connect({ ssid, key }));
  }

  protected override inRange(): Beacon[] {
    const beacons = this.near?.beacons() ?? super.inRange();
    // A device too old for WPA3 has only a 2.4 GHz radio.
    return this.wpa3 ? beacons : beacons.filter(({ band }) => band === '2g');
  }
}
