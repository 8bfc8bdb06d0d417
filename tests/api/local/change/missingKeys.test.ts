// A phone that has lost its secure store does what is right, or refuses. It never guesses a key.
import { atApply, extenderCodeOf, onAir, openShop, shopOf, SHOP_ADMIN, SHOP_WIFI } from '../shop';
import { AP, errorOf, keysOf, loseSecrets, NEW_KEY, openSite, retry, STOCK, SWITCH, switchOff } from '../smallSite';

const OLD_KEY = SHOP_WIFI.passphrase;

async function restoredFromBackup(owner) {
  await loseSecrets(owner);
  await owner.clock.advance(60_000);
  await owner.run(owner.api.signIn(SHOP_ADMIN));
  await owner.watch(60);
}

test('Retry takes the new key from the access point that has it', async () => {
  const owner = await openSite(AP, AP);
  const behind = owner.lab.devices[1];
  await switchOff(owner, behind);
  await owner.push(owner.edit({ passphrase: NEW_KEY }));
  behind.powerOn();
  await restoredFromBackup(owner);
  await retry(owner, behind);
  expect([owner.states().ap2, keysOf(owner)]).toEqual(['ok', [NEW_KEY, NEW_KEY]]);
});

test('Retry is refused, and asks for the key, when no device that answers has it', async () => {
  const owner = await openSite(AP, AP);
  const [current, behind] = owner.lab.devices;
  await switchOff(owner, behind);
  await owner.push(owner.edit({ passphrase: NEW_KEY }));
  current.powerOff();
  behind.powerOn();
  await restoredFromBackup(owner);
  const error = await errorOf(retry(owner, behind));
  expect(error.message).toMatch(/password.*Shop-WiFi|Shop-WiFi.*password/);
  expect([owner.states().ap2, keysOf(owner)[1]]).toEqual([expect.not.stringMatching('ok'), OLD_KEY]);

  await owner.push(owner.edit({ passphrase: NEW_KEY }));
  expect(keysOf(owner)[1]).toBe(NEW_KEY);
});

test.each([
  ['a new key', (owner) => owner.edit({ passphrase: NEW_KEY }, 'Staff'), [NEW_KEY]],
  ['a deletion', (owner) => ({ kind: 'deleteNetwork', id: owner.network('Staff').id }), ['']],
])('Undo of %s is refused, since the old key is nowhere to be had', async (_name, change, keys) => {
  const owner = await openSite(AP);
  await owner.push(owner.add({ ssid: 'Staff', passphrase: 'staff-wifi-pass' }));
  await owner.push(change(owner));
  await restoredFromBackup(owner);
  expect(await errorOf(owner.push({ kind: 'undo' }))).toMatchObject({ kind: 'refused' });
  expect([keysOf(owner, 'Staff'), keysOf(owner)]).toEqual([keys, [OLD_KEY]]);
});

test('Undo of a change that replaced no key works', async () => {
  const owner = await openSite(AP);
  await owner.push(owner.add({ ssid: 'Staff' }));
  await restoredFromBackup(owner);
  await owner.push({ kind: 'undo' });
  expect([keysOf(owner, 'Staff'), keysOf(owner)]).toEqual([[''], [OLD_KEY]]);
});

test('a device that is owed its old settings gets them with their keys', async () => {
  const owner = await openSite(STOCK);
  const [device] = owner.lab.devices;
  device.refusedSsids.add('Events');
  atApply(owner.lab, device.name, { after: () => device.powerOff() });
  await owner.push(owner.add({ ssid: 'Events' }));
  device.powerOn();
  await restoredFromBackup(owner);
  expect([keysOf(owner), onAir(device, 'Events'), owner.network().passphrase]).toEqual([[OLD_KEY], [], OLD_KEY]);
});

test('an extender that is paired again before the first poll gets the link key that the access points have', async () => {
  const owner = await openShop({ scenario: shopOf(AP, { name: 'extender', type: 'extender' }), stay: true });
  const extender = owner.lab.device('extender');
  const linkKey = () => extender.saved('wireless').lanward_uplink.key;
  await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
  const before = linkKey();
  extender.factoryReset();
  await owner.watch(50);
  await loseSecrets(owner);
  await owner.run(owner.api.signIn(SHOP_ADMIN));
  const { state } = await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
  expect([state, linkKey()]).toEqual(['done', before]);
});

test('a push that cannot be finished before the owner signs in does not show as running', async () => {
  const owner = await openSite(AP);
  atApply(owner.lab, 'ap1', { after: () => owner.kill() });
  await errorOf(owner.push(owner.edit({ passphrase: NEW_KEY })));
  await loseSecrets(owner);
  expect([owner.api.getPush().running, owner.states().ap1]).toEqual([false, 'unverified']);
});

test.each([
  ['a new key', (owner) => owner.edit({ passphrase: NEW_KEY })],
  ['a new network', (owner) => owner.add({ ssid: 'Staff' })],
  ['a block', () => ({ kind: 'setRule', rule: { mac: '00:11:22:33:44:55', action: 'block', note: '' } })],
])('%s is not made while the only access point is off, though a switch answers', async (_name, change) => {
  const owner = await openSite(AP, SWITCH);
  const [accessPoint] = owner.lab.devices;
  const before = owner.api.getConfig();
  await switchOff(owner, accessPoint);
  await errorOf(owner.push(change(owner)));
  await owner.watch(20);
  expect(owner.api.getConfig()).toEqual(before);
  accessPoint.powerOn();
  await owner.watch(70);
  expect([owner.api.getConfig(), keysOf(owner), owner.device('ap1').problem]).toEqual([before, [OLD_KEY], undefined]);
});
