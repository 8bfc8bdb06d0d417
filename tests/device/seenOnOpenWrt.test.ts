// Behaviour of OpenWrt's own software on virtual radios that the app once got wrong.
import { extenderCodeOf, onAir, openShop } from '../local/shop';

test('an extender takes changes although its link stops telling its encryption after a reload', async () => {
  const owner = await openShop();
  await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
  await owner.push(owner.add({ ssid: 'Staff' }));
  expect(onAir(owner.lab.device('extender'), 'Staff')).toHaveLength(2);
  await owner.run(owner.api.getStatus());
  expect(owner.device('extender').problem).toBeFalsy();
});
