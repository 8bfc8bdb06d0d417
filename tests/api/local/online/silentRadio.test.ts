import { openShop, shopOf, SHOP_WIFI } from '../shop';

test('a 5 GHz radio that 24.10 reports as 6 GHz while it is silent has not drifted, and keeps its networks', async () => {
  const owner = await openShop({ scenario: shopOf({ release: '24.10' }), stay: true });
  const device = owner.lab.device('ap1');
  const broken = { device: 'radio1', mode: 'ap', network: 'lan', ssid: 'Old', macfilter: 'deny', maclist: ['wrong'] };
  device.editAsLuci('wireless', 'broken', broken, 'wifi-iface');
  await owner.watch(150);
  expect(owner.device('ap1').problems.map(({ kind }) => kind)).toEqual(['notOnAir']);

  await owner.push({ kind: 'repair', deviceIds: [owner.device('ap1').id] });
  expect(Object.values(device.saved('wireless')).filter(({ ssid }) => ssid === SHOP_WIFI.ssid)).toHaveLength(2);
});
