// The box from the internet provider. Its Wi-Fi leads to the shop's network, and a scan finds its admin page.
import { Beacon, type Broadcaster } from './air/Beacon';
import type { World } from './World';

const WIFI = { ssid: 'Provider-4F2A', key: 'sticker-key-4f2a' };

export function addProviderRouter(world: World): typeof WIFI {
  world.addHost({
    name: 'provider',
    address: '192.168.1.1',
    handle: () => ({ status: 200, headers: { 'content-type': 'text/html' }, body: '<h1>Sign in to your hub</h1>' }),
  });
  const router: Broadcaster = { device: null, onLan: true, beacons: () => [beacon], segmentOf: () => 'lan' };
  const beacon = new Beacon(router, '5g', {
    ...WIFI,
    section: '',
    security: 'psk2',
    joinable: true,
    network: 'lan',
    macfilter: '',
    maclist: [],
    wds: false,
    maxassoc: Infinity,
    vlans: [],
  });
  world.air.broadcasters.push(router);
  return { ...WIFI };
}
