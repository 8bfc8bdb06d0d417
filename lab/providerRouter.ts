// The box from the internet provider. It routes the shop's network, knows no VLAN, and a scan finds its admin page.
import { Beacon, type BeaconSettings, type Broadcaster } from './air/Beacon';
import { Host } from './Host';
import { SHOP_ROUTER } from './net/addresses';
import { ForeignRouter } from './net/ForeignRouter';
import { CABLE, splice, UNTAGGED } from './net/wires';
import type { HostReply } from './types/wire';
import type { World } from './World';

const WIFI = { ssid: 'Provider-4F2A', key: 'sticker-key-4f2a' };
const SETTINGS: BeaconSettings = {
  ...WIFI,
  section: '',
  security: 'psk2',
  joinable: true,
  network: 'lan',
  macfilter: '',
  maclist: [],
  wds: false,
  isolate: false,
  bridgeIsolate: false,
  maxassoc: Infinity,
  vlans: [],
};

class ProviderRouter extends Host implements Broadcaster {
  readonly device = null;
  override readonly node: ForeignRouter;
  private readonly beacon = new Beacon(this, '5g', 'provider/wifi', SETTINGS);

  constructor(private readonly world: World) {
    super({ name: 'provider', address: SHOP_ROUTER }, () => world.nextCertificateIndex());
    const { name, address } = this;
    this.node = new ForeignRouter(world, { name, address, tag: UNTAGGED, isOn: () => this.powered });
    this.node.plugIn();
    world.fabric.addWires(splice([this.beacon.point, UNTAGGED], [CABLE, UNTAGGED]));
  }

  beacons(): Beacon[] {
    return this.powered ? [this.beacon] : [];
  }

  handle(): HostReply {
    return { status: 200, headers: { 'content-type': 'text/html' }, body: '<h1>Sign in to your hub</h1>' };
  }

  override powerOff(): void {
    super.powerOff();
    this.beacon.dropStations();
    this.world.air.changed();
  }

  override powerOn(): void {
    super.powerOn();
    this.world.air.changed();
  }
}

export function addProviderRouter(world: World): typeof WIFI {
  const router = new ProviderRouter(world);
  world.hosts.push(router);
  world.air.broadcasters.push(router);
  return { ...WIFI };
}
