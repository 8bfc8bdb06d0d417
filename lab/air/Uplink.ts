import type { Band } from '../types/equipment';
import type { Air } from './Air';
import type { Beacon, BeaconSettings } from './Beacon';
import { Station } from './Station';

/** An extender's radio link to its parent. It lasts as long as its settings do. */
export class Uplink extends Station {
  override readonly searchMs = 8000;
  /** The VLANs that both ends listed when the link was made. */
  vlans: number[] = [];
  /** A reload that keeps the link deletes the socket through which iwinfo learns its encryption. */
  tellsEncryption = true;
  joins = 0;

  constructor(
    air: Air,
    mac: string,
    private readonly band: Band,
    /** The extender's end of the link, in the wiring. */
    readonly ownPoint: string,
    public settings: BeaconSettings,
    private readonly onLost: () => void,
  ) {
    super(air, { name: '', mac, address: '' });
    this.wanted = { ssid: settings.ssid, key: settings.key };
  }

  override search(): void {
    super.search();
    if (!this.beacon) return;
    this.joins += 1;
    this.vlans = this.beacon.settings.vlans.filter((vlan) => this.settings.vlans.includes(vlan));
    // The networks on its radio are audible again.
    this.air.changed();
  }

  override drop(): void {
    if (!this.beacon) return;
    super.drop();
    this.fabric.changed();
    this.onLost();
  }

  /** It only bridges. */
  override takeLease(): void {}

  close(): void {
    this.drop();
    this.air.stations.delete(this);
  }

  protected override inRange(): Beacon[] {
    const { wds, security } = this.settings;
    return super
      .inRange()
      .filter(({ band, owner }) => band === this.band && owner.device?.spec.type !== 'extender')
      .filter(({ settings }) => wds && settings.wds && [security, 'sae-mixed'].includes(settings.security));
  }
}
