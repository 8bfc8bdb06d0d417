// The network and wireless settings that are in force, which lag behind the saved ones.
import { Beacon, type Broadcaster, type Segment } from '../../air/Beacon';
import type { Uplink } from '../../air/Uplink';
import type { Device } from '../Device';
import { planRadio } from '../radio/plan';
import { Radio } from '../radio/Radio';
import { ofType, type Package } from '../uci/package';
import { attachmentOf, managementInterface, staticAddress, subnetOf, taggingOn, vlansOn } from './layout';
import type { Attachment } from './layout';

const RESTART_MS = 3000;

export class Netifd implements Broadcaster {
  readonly radios: Radio[];
  readonly management: string;
  network: Package;
  private managed: Attachment | null;
  private readonly cableTagging: string;
  private cablePasses = false;
  private down = false;
  private cancelReload: (() => void) | null = null;
  private lastIfindex = 19;
  /** Left out of the VLANs when their bridge began to filter: healthy in every reply, and passing nothing. */
  private stranded = new WeakSet<Beacon | Uplink>();

  constructor(readonly device: Device) {
    const { flash, board } = device;
    this.radios = ofType(flash.read('wireless'), 'wifi-device').map(
      ({ name }, index) => new Radio(device, name, index),
    );
    this.network = flash.read('network');
    this.management = managementInterface(this.network);
    this.managed = attachmentOf(this.network, this.management);
    this.cableTagging = taggingOn(this.network, this.managed, board.lanPorts[0] ?? '') ?? 'untagged';
  }

  get reloading(): boolean {
    return this.down || this.cancelReload !== null || this.radios.some(({ pending }) => pending);
  }

  get hasAddress(): boolean {
    return !this.down && this.managed?.alive === true;
  }

  get linkedByCable(): boolean {
    return this.device.cabled && this.cablePasses;
  }

  get linkedByRadio(): boolean {
    return this.radios.some(
      ({ uplink }) =>
        uplink?.beacon?.segment === 'lan' &&
        uplink.beacon.owner.onLan &&
        uplink.settings.network === this.management &&
        !this.stranded.has(uplink),
    );
  }

  get onLan(): boolean {
    return this.device.answering && (this.linkedByCable || this.linkedByRadio);
  }

  beacons(): Beacon[] {
    return this.radios
      .filter(({ audible }) => audible)
      .flatMap(({ links }) => links.map(({ end }) => end).filter((end) => end instanceof Beacon));
  }

  segmentOf(beacon: Beacon): Segment {
    if (this.stranded.has(beacon)) return 'nowhere';
    const name = beacon.settings.network;
    const attachment = name === this.management ? this.managed : attachmentOf(this.network, name);
    const address = staticAddress(this.network.get(name));
    // An interface with no device of its own puts its address straight on the Wi-Fi.
    if (address && attachment?.device === '') return { subnet: subnetOf(address) };
    if (!attachment?.alive || attachment.bridge === null) return 'nowhere';
    if (attachment.device === this.managed?.device) return 'lan';
    if (address) return { subnet: subnetOf(address) };
    // The lab takes it that the router tags and serves every VLAN that reaches it.
    const { vlan } = attachment;
    const byCable = taggingOn(this.network, attachment, this.device.board.lanPorts[0] ?? '') === String(vlan);
    const byRadio = this.radios.some(({ uplink }) => uplink?.beacon && uplink.vlans.some((it) => it === vlan));
    return vlan !== null && (byCable || byRadio) ? { subnet: `10.${vlan >> 8}.${vlan & 0xff}` } : 'nowhere';
  }

  nextIfindex(): number {
    return ++this.lastIfindex;
  }

  /** procd waits before it tells a service that its file changed. */
  reloadLater(): void {
    if (this.down) return;
    this.cancelReload?.();
    this.cancelReload = this.device.after(this.device.world.reloadMs - this.startMs, () => {
      this.cancelReload = null;
      this.reload();
    });
  }

  reload(): void {
    if (!this.down) this.load(this.startMs);
  }

  restart(): void {
    this.stop();
    this.cancelReload = this.device.after(RESTART_MS, () => this.start(false));
  }

  start(alreadyOnAir: boolean): void {
    this.cancelReload = null;
    this.down = false;
    this.load(alreadyOnAir ? null : this.startMs);
  }

  stop(): void {
    this.cancelReload?.();
    this.cancelReload = null;
    this.down = true;
    for (const radio of this.radios) radio.shutDown();
  }

  private get startMs(): number {
    return Math.round(this.device.world.reloadMs / 3);
  }

  private load(startMs: number | null): void {
    const { flash, board } = this.device;
    const before = this.network;
    this.network = flash.read('network');
    this.managed = attachmentOf(this.network, this.management);
    this.cablePasses = taggingOn(this.network, this.managed, board.lanPorts[0] ?? '') === this.cableTagging;

    const bridge = this.managed?.bridge ?? null;
    if (vlansOn(this.network, bridge).length === 0) this.stranded = new WeakSet();
    else if (vlansOn(before, bridge).length === 0) {
      for (const { end } of this.radios.flatMap(({ links }) => links))
        if (attachmentOf(this.network, end.settings.network)?.bridge === bridge) this.stranded.add(end);
    }
    const wireless = flash.read('wireless');
    for (const radio of this.radios) radio.load(planRadio(wireless, radio.name, radio.phy, board.release), startMs);
  }
}
