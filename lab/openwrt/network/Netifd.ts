// The network and wireless settings that are in force, which lag behind the saved ones.
import { Beacon, type Broadcaster } from '../../air/Beacon';
import { Uplink } from '../../air/Uplink';
import { flood, toWiring, trunk, UNTAGGED, type Wire } from '../../net/wires';
import type { Device } from '../Device';
import { planRadio, type RadioPlan } from '../radio/plan';
import { Radio } from '../radio/Radio';
import { ofType, type Package } from '../uci/package';
import { Interfaces } from './Interfaces';
import { attachmentOf, staticAddress, vlansOn } from './layout';
import { Switching } from './switching';

const RESTART_MS = 3000;
const RESPAWN_MS = 5000;

/**
 * 24.10 tracks a radio's networks by position and never forgets a list of VLANs, so it uses freed memory once the
 * place that had such a list no longer has one.
 */
const losesVlanList = (before: RadioPlan | null, after: RadioPlan | null): boolean =>
  before?.interfaces.some(({ label, settings }, position) => {
    const remains = after?.interfaces.some((it) => it.label === label) === true;
    const successor = after?.interfaces[position];
    return settings.vlans.length > 0 && (successor ? successor.settings.vlans.length === 0 : remains);
  }) === true;

export class Netifd implements Broadcaster {
  readonly radios: Radio[];
  readonly interfaces: Interfaces;
  network: Package;
  switching: Switching;
  down = true;
  private cancelReload: (() => void) | null = null;
  private lastIfindex = 19;
  /** Left out of the VLANs when their bridge began to filter: healthy in every reply, and passing nothing. */
  private readonly stranded = new Map<Beacon | Uplink, string>();

  constructor(readonly device: Device) {
    const { flash, id, board } = device;
    this.radios = ofType(flash.read('wireless'), 'wifi-device').map(
      ({ name }, index) => new Radio(device, name, index),
    );
    this.network = flash.read('network');
    this.switching = new Switching(this.network, id, board.swconfig);
    this.interfaces = new Interfaces(device);
  }

  get reloading(): boolean {
    return this.down || this.cancelReload !== null || this.radios.some(({ pending }) => pending);
  }

  get makesLoop(): boolean {
    const { board, cabled } = this.device;
    const points = flood(toWiring(this.wires()), this.switching.pointOfInterface(board.shopInterface)).map(
      ([it]) => it,
    );
    const byRadio = this.radios.some(({ uplink }) => uplink?.beacon && points.includes(uplink.beacon.point));
    return cabled && byRadio && points.includes(this.switching.point(board.cable[0]));
  }

  beacons(): Beacon[] {
    return this.radios.flatMap(({ audibleLinks }) =>
      audibleLinks.map(({ end }) => end).filter((end) => end instanceof Beacon),
    );
  }

  wires(): Wire[] {
    const wifi = this.radios
      .flatMap(({ links }) => links)
      .flatMap(({ end }) => {
        if (this.stranded.has(end)) return [];
        if (!(end instanceof Uplink)) return this.switching.wifiWires(end.point, end.settings);
        const { beacon, ownPoint, vlans } = end;
        const link = beacon && trunk(ownPoint, beacon.point, (tag) => tag === UNTAGGED || vlans.includes(tag));
        return [...this.switching.wifiWires(ownPoint, end.settings), ...(link ?? [])];
      });
    return [...this.switching.wires, ...wifi];
  }

  nextIfindex(): number {
    return ++this.lastIfindex;
  }

  reloadLater(): void {
    if (this.down) return;
    this.cancelReload?.();
    this.cancelReload = this.device.after(this.device.services.triggerMs, () => {
      this.cancelReload = null;
      this.reload();
    });
  }

  reload(): void {
    if (!this.down) this.load(this.startMs);
  }

  restart(afterMs = RESTART_MS): void {
    this.stop();
    this.cancelReload = this.device.after(afterMs, () => this.start(false));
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
    this.stranded.clear();
    for (const radio of this.radios) radio.shutDown();
    this.interfaces.load();
  }

  private get startMs(): number {
    return this.device.world.reloadMs - this.device.services.triggerMs;
  }

  private load(startMs: number | null): void {
    const { device } = this;
    const { flash, board } = device;
    const wireless = flash.read('wireless');
    const plans = this.radios.map(({ name, phy }) => planRadio(wireless, name, phy, board.release));
    if (board.release !== '25.12' && this.radios.some(({ plan }, index) => losesVlanList(plan, plans[index] ?? null))) {
      device.crashes.push('netifd');
      device.log('kernel: do_page_fault(): sending SIGSEGV to netifd for invalid read access');
      return this.restart(RESPAWN_MS);
    }
    this.useNetwork(flash.read('network'));
    this.interfaces.load(startMs === null);
    this.radios.forEach((radio, index) => radio.load(plans[index] ?? null, startMs));
    device.dhcp.interfacesChanged();
  }

  private useNetwork(network: Package): void {
    const before = this.network;
    if (network === before) return;
    const { id, board } = this.device;
    this.network = network;
    this.switching = new Switching(network, id, board.swconfig);

    const [oldAddress, address] = [before, network].map((it) => staticAddress(it.get(board.shopInterface))?.address);
    if (address && address !== oldAddress) this.device.address = address;
    for (const [end, bridge] of this.stranded) if (vlansOn(network, bridge).length === 0) this.stranded.delete(end);
    for (const { end } of this.radios.flatMap(({ links }) => links)) {
      const bridge = attachmentOf(network, end.settings.network)?.bridge;
      if (bridge && vlansOn(before, bridge).length === 0 && vlansOn(network, bridge).length > 0)
        this.stranded.set(end, bridge);
    }
  }
}
