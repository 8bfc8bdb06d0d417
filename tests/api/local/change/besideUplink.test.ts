// An extender's link shares a radio with its networks, and stays connected while they change.
import { extenderCodeOf, onAir, openShop, shopOf, SHOP_WIFI } from '../shop';

async function openWithExtender(release) {
  const owner = await openShop({ scenario: shopOf({}, { name: 'extender', type: 'extender', release }), stay: true });
  await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
  return { owner, extender: owner.lab.device('extender') };
}

test.each(['24.10', '25.12'])('a new network and a new key go on air on both bands (%s)', async (release) => {
  const { owner, extender } = await openWithExtender(release);
  await owner.push(owner.add({ ssid: 'Staff' }));
  expect([owner.states(), onAir(extender, 'Staff').length]).toEqual([{ ap1: 'ok', extender: 'ok' }, 2]);
  await owner.push(owner.edit({ passphrase: 'another-key' }));
  expect(onAir(extender, SHOP_WIFI.ssid).map(({ key }) => key)).toEqual(['another-key', 'another-key']);
});

test('a 25.12 extender that lacks the line, as the first release left it, gets it unasked and has not drifted', async () => {
  const { owner, extender } = await openWithExtender('25.12');
  const section = Object.values(extender.saved('wireless')).find((one) => one.hostapd_bss_options);
  extender.editAsLuci('wireless', section['.name'], { hostapd_bss_options: null });
  await owner.clock.advance(20_000);
  expect(onAir(extender, SHOP_WIFI.ssid)).toHaveLength(1);

  await owner.watch(20);
  expect([onAir(extender, SHOP_WIFI.ssid).length, owner.device('extender').problem]).toEqual([2, undefined]);
});
