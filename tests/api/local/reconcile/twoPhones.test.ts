// What one phone may learn from the devices about another's work.
import { atApply, keysOnAir, SHOP_ADMIN, SHOP_WIFI } from '../shop';
import {
  AP,
  editKeyInLuci,
  errorOf,
  keysOf,
  NEW_KEY,
  openSite,
  otherPhone,
  problemsOf,
  restore,
  STOCK,
  SWITCH,
  switchOff,
  watchTogether,
} from '../smallSite';

const OLD_KEY = SHOP_WIFI.passphrase;
const BLOCK = { kind: 'setRule', rule: { mac: '00:11:22:33:44:55', action: 'block', note: '' } };

describe('a change that is never confirmed', () => {
  const LOSSES = {
    'its session ends': (_owner, device) => device.expireSessions(),
    'the app is killed': (owner) => owner.kill(),
    'the phone leaves': (owner) => owner.phone.goHome(),
  };

  test.each(Object.keys(LOSSES))('is ignored by a phone that watches, when %s', async (loss) => {
    const owner = await openSite(AP);
    const [device] = owner.lab.devices;
    const other = await otherPhone(owner);
    const seen = new Set();
    other.api.onChange(() => seen.add(other.network().passphrase));
    atApply(owner.lab, device.name, { after: () => LOSSES[loss](owner, device) });
    void errorOf(owner.api.push(await owner.plan(owner.edit({ passphrase: NEW_KEY }))));
    await other.watch(200);
    expect([keysOf(owner), [...seen], problemsOf(other)]).toEqual([[OLD_KEY], [OLD_KEY], {}]);
  });

  test('leaves both phones on the key that is on air, whatever the other phone does next', async () => {
    const owner = await openSite(AP, SWITCH);
    const [device] = owner.lab.devices;
    const other = await otherPhone(owner);
    atApply(owner.lab, device.name, { after: () => device.expireSessions() });
    void owner.api.push(await owner.plan(owner.edit({ passphrase: NEW_KEY })));
    await watchTogether([owner, other], 150);
    await other.push(BLOCK);
    await watchTogether([owner, other], 30);
    expect([...keysOf(owner), owner.network().passphrase, other.network().passphrase]).toEqual(Array(3).fill(OLD_KEY));
  });
});

test('a change that loses to another phone’s in mid-push is sent no further', async () => {
  const owner = await openSite(AP, AP, AP);
  const [first, second, third] = owner.lab.devices;
  const other = await otherPhone(owner);
  // Each phone reaches only some of the devices, and the other gets two changes in.
  owner.lab.fault = ({ phone, host }) =>
    (phone === other.phone.name) === (host === first.name) ? undefined : { lose: 'request' };
  await watchTogether([owner, other], 40);
  await other.push(BLOCK);
  await other.push(other.add({ ssid: 'Staff' }));
  const plan = await owner.plan(owner.edit({ passphrase: NEW_KEY }));
  atApply(owner.lab, second.name, { after: () => second.powerOff() });
  const push = owner.api.push(plan);
  await owner.watch(30);
  await owner.run(push);
  expect([owner.states().ap3, keysOnAir(third), owner.network().passphrase]).toEqual(['failed', [OLD_KEY], OLD_KEY]);
});

describe('after one access point missed a new key', () => {
  /** The other phone has heard of the change only from the switch, and can reach only the access point that is behind. */
  async function heardFromTheSwitch() {
    const owner = await openSite(AP, AP, SWITCH);
    const [current, behind] = owner.lab.devices;
    const other = await otherPhone(owner);
    await switchOff(owner, behind);
    await owner.push(owner.edit({ passphrase: NEW_KEY }));
    await owner.watch(20);
    current.powerOff();
    behind.powerOn();
    await other.watch(70);
    return { owner, other, current, behind };
  }

  test('a phone that hears of it from a switch does not take the old key for the site’s', async () => {
    const { other } = await heardFromTheSwitch();
    expect([other.network().passphrase, problemsOf(other)]).toEqual(['', { ap2: ['behind'] }]);
  });

  test.each([
    ['blocks a client', (other) => other.push(BLOCK)],
    ['restores that access point', (other, behind) => restore(other, behind)],
    ['renames the network', (other) => other.push(other.edit({ ssid: 'Shop-WiFi', bands: ['5'] }))],
  ])('the old key does not spread when that phone %s', async (_move, move) => {
    const { owner, other, current, behind } = await heardFromTheSwitch();
    await errorOf(move(other, behind));
    current.powerOn();
    await watchTogether([other, owner], 80);
    await other.push(other.add({ ssid: 'Staff' }));
    await watchTogether([other, owner], 20);
    expect([...keysOf(owner), owner.network().passphrase, other.network().passphrase]).toEqual(Array(4).fill(NEW_KEY));
  });
});

test.each([0, 1])('a key edited in LuCI on device %i, before a phone catches up, flags only it', async (position) => {
  const owner = await openSite(AP, AP, AP);
  const edited = owner.lab.devices[position];
  const other = await otherPhone(owner);
  await owner.push(owner.edit({ passphrase: NEW_KEY }));
  editKeyInLuci(edited, 'a-stray-passphrase');
  await other.watch(30);
  expect([other.network().passphrase, problemsOf(other)]).toEqual([NEW_KEY, { [edited.name]: ['drift'] }]);
  await restore(other, edited);
  expect(keysOf(owner)).toEqual(Array(3).fill(NEW_KEY));
});

test('a new phone that opens the site from a device with a stray key learns the site’s key from the others', async () => {
  const owner = await openSite(AP, AP);
  const edited = owner.lab.devices[1];
  editKeyInLuci(edited, 'a-stray-passphrase');
  const other = await otherPhone(owner, edited);
  await other.watch(20);
  expect([other.network().passphrase, problemsOf(other)]).toEqual([OLD_KEY, { ap2: ['drift'] }]);
});

describe.each([
  ['prepared', AP],
  ['stock', STOCK],
])('a %s device that one phone removes', (_family, spec) => {
  const isClean = (device) => !JSON.stringify(device.savedFiles()).includes('lw_');

  test('stays clean while another phone is open', async () => {
    const owner = await openSite(AP, spec);
    const device = owner.lab.devices[1];
    const other = await otherPhone(owner);
    owner.lab.fault = ({ phone }) => void (phone === owner.phone.name && other.api.getStatus());
    await owner.run(owner.api.removeDevice(owner.device('ap2').id, 'left-with-this'));
    owner.lab.fault = null;
    await watchTogether([other, owner], 150);
    expect([isClean(device), other.device('ap2')]).toEqual([true, undefined]);
  });

  test('is not cleared while another phone’s unconfirmed change could bring the site back', async () => {
    const owner = await openSite(AP, spec);
    const device = owner.lab.devices[1];
    const other = await otherPhone(owner);
    const remove = () => owner.run(owner.api.removeDevice(owner.device('ap2').id, 'left-with-this'));
    atApply(owner.lab, device.name, { after: () => other.kill() });
    void errorOf(other.api.push(await other.plan(BLOCK)));
    await owner.watch(20);
    expect(await errorOf(remove())).toMatchObject({ kind: 'busy' });
    await owner.watch(200);
    await remove();
    await owner.watch(200);
    expect(isClean(device)).toBe(true);
  });

  test('stays clean when the other phone can reach nothing else, even if its owner restores it', async () => {
    const owner = await openSite(AP, spec);
    const [rest, device] = owner.lab.devices;
    const other = await otherPhone(owner);
    await switchOff(owner, rest);
    await owner.run(owner.api.removeDevice(owner.device('ap2').id, 'left-with-this'));
    await other.watch(150);
    await errorOf(other.push(BLOCK));
    await errorOf(other.run(other.api.changeAdminPassword('the-next-password')));
    if (other.device('ap2')) await errorOf(restore(other, device));
    expect(isClean(device)).toBe(true);
    expect([SHOP_ADMIN.password, 'the-next-password']).not.toContain(device.password);
  });
});

test.each([
  ['adopted', () => ({}), 3],
  ['put in the place of another', (owner) => ({ replaces: owner.device('ap2').id }), 2],
])('a device that one phone has %s stays one member when a stale phone adopts it too', async (_how, options, count) => {
  const owner = await openSite(AP, AP);
  const other = await otherPhone(owner);
  await switchOff(owner, owner.lab.devices[1]);
  const newcomer = owner.lab.addDevice({ name: 'newcomer', address: '192.168.1.77' });
  const found = await owner.run(owner.api.findByAddress(newcomer.address));
  await owner.run(owner.api.adopt([found.id], options(owner)));

  const { id } = await other.run(other.api.findByAddress(newcomer.address));
  await other.run(other.api.unlock(id, newcomer.password));
  await other.run(other.api.adopt([id]));
  await watchTogether([owner, other], 30);
  expect([owner, other].map(({ api }) => api.getDevices().length)).toEqual([count, count]);
});

test('a device that one phone forgets while it is off is not written to by another when it returns', async () => {
  const owner = await openSite(AP, AP);
  const device = owner.lab.devices[1];
  const other = await otherPhone(owner);
  await switchOff(owner, device);
  await owner.run(owner.api.forgetDevice(owner.device('ap2').id));
  await owner.watch(20);
  device.powerOn();
  await other.clock.advance(60_000);
  await other.push(other.edit({ passphrase: NEW_KEY }));
  await other.watch(20);
  expect([keysOnAir(device), other.device('ap2')]).toEqual([[OLD_KEY], undefined]);
});
