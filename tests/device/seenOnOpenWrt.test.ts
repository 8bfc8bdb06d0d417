// Behaviour of OpenWrt's own software on virtual radios that the app once got wrong.
import { Connection } from '@/api/openwrt/rpc/Connection';
import { judgeAir } from '@/api/openwrt/read/onAir';
import { providerShop } from '@/lab';
import { extenderCodeOf, onAir, openShop, SHOP_ADMIN, SHOP_WIFI } from '../api/local/shop';

test('an extender takes changes although its link stops telling its encryption after a reload', async () => {
  const owner = await openShop();
  await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
  await owner.push(owner.add({ ssid: 'Staff' }));
  expect(onAir(owner.lab.device('extender'), 'Staff')).toHaveLength(2);
  await owner.run(owner.api.getStatus());
  expect(owner.device('extender').problem).toBeFalsy();
});

test('a confirmed change stays when guest access ends during it and the device then goes quiet', async () => {
  const owner = await openShop({ scenario: providerShop });
  const ap = owner.lab.device('ap');
  const deadline = Math.ceil(owner.clock.now() / 60_000) * 60_000 + 70_000;
  const create = { ...SHOP_WIFI, ssid: 'Guests' };
  await owner.push({ kind: 'setGuest', enabled: true, until: new Date(deadline).toISOString(), create });
  const plan = await owner.plan(owner.add({ ssid: 'Staff' }));
  await owner.clock.advance(deadline - owner.clock.now() - 1000);
  owner.lab.fault = ({ body }) => (body.includes('"disabled":"1"') ? { lose: 'request' } : undefined);
  await owner.run(owner.api.push(plan));
  expect([owner.states(), onAir(ap, 'Staff').length]).toEqual([{ ap: 'ok' }, 2]);
  await owner.clock.advance(60_000);
  expect(onAir(ap, 'Guests')).toEqual([]);
});

test('a network that goes on broadcasting after netifd has forgotten it is not taken as gone', async () => {
  const owner = await openShop({ scenario: providerShop });
  const { pin, address } = owner.lab.device('ap');
  const connection = new Connection(owner.ports, () => ({ pin, address, mac: '', passwords: [SHOP_ADMIN.password] }));
  const { snapshot } = await owner.run(connection.open());
  const withLink = (name) => ({ ...snapshot, links: { ...snapshot.links, [name]: { link: { carrier: true } } } });
  expect(['lw88e90d0', 'lwlink5.sta1', 'lwan'].map((name) => judgeAir(withLink(name)).state)).toEqual([
    'starting',
    'live',
    'live',
  ]);
});
