// The admin password has no rollback, and each device holds its own copy.
import { SHOP_ADMIN } from '../shop';
import {
  AP,
  errorOf,
  fill,
  loseSecrets,
  openSite,
  otherPhone,
  problemsOf,
  STOCK,
  switchOff,
  watchTogether,
} from '../smallSite';

const OLD = SHOP_ADMIN.password;
const NEXT = 'the-next-password';
const passwordsOf = ({ lab }) => lab.devices.map(({ password }) => password);
const change = (owner, password = NEXT) => owner.run(owner.api.changeAdminPassword(password));
const signIn = (owner, password) => owner.run(owner.api.signIn({ ...SHOP_ADMIN, password }));

function setInLuci(device, password) {
  device.password = password;
  device.expireSessions();
}

test.each(['storage', 'secrets'])(
  'a change fails and has no later effect when the phone’s %s is full',
  async (store) => {
    const owner = await openSite(AP, AP);
    const free = fill(owner.ports[store]);
    expect(await errorOf(change(owner))).toMatchObject({ kind: 'storage' });
    await owner.watch(30);
    free();
    await owner.watch(150);
    owner.kill();
    await owner.relaunch();
    await owner.watch(20);
    expect([passwordsOf(owner), owner.api.getLastStatus().blocked]).toEqual([[OLD, OLD], null]);
  },
);

test.each([
  ['a rename', (owner) => owner.push({ kind: 'renameDevice', deviceId: owner.device('ap2').id, name: 'Cellar' })],
  ['forgetting a device', (owner) => owner.run(owner.api.forgetDevice(owner.device('ap2').id))],
  ['a new network', (owner) => owner.push(owner.add({ ssid: 'Staff' }))],
])('%s that fails for lack of space has no later effect either', async (_name, move) => {
  const owner = await openSite(AP, AP);
  const held = () => [owner.lab.devices.map((device) => device.savedFiles()), owner.device('ap2')?.name];
  const before = held();
  const free = fill(owner.ports.storage);
  expect(await errorOf(move(owner))).toMatchObject({ kind: 'storage' });
  free();
  await owner.watch(150);
  expect(held()).toEqual(before);
});

test.each([
  ['prepared', AP],
  ['stock', STOCK],
])('a %s device that missed it still gets it after a Remove that failed', async (_family, spec) => {
  const owner = await openSite(AP, spec);
  const device = owner.lab.devices[1];
  await switchOff(owner, device);
  expect(await change(owner)).toEqual([owner.device('ap2').name]);
  const removal = owner.run(owner.api.removeDevice(owner.device('ap2').id, 'left-with-this'));
  expect(await errorOf(removal)).toMatchObject({ kind: 'unreachable' });
  device.powerOn();
  await owner.watch(200);
  expect([passwordsOf(owner), problemsOf(owner)]).toEqual([[NEXT, NEXT], {}]);
});

test('a device that missed two changes gets the latest', async () => {
  const owner = await openSite(AP, AP);
  await switchOff(owner, owner.lab.devices[1]);
  await change(owner, 'the-one-between');
  await change(owner);
  owner.lab.devices[1].powerOn();
  await owner.watch(90);
  expect(passwordsOf(owner)).toEqual([NEXT, NEXT]);
});

test.each([
  ['two', [AP, AP]],
  ['three', [AP, AP, AP]],
])('a password that one of %s devices was given in LuCI is used there only', async (_count, specs) => {
  const owner = await openSite(...specs);
  const spare = owner.lab.addDevice({ name: 'spare' });
  const [edited, ...others] = owner.lab.devices;
  setInLuci(edited, 'set-in-luci');
  await owner.watch(20);
  expect(problemsOf(owner)).toEqual({ ap1: ['signIn'] });
  await signIn(owner, 'set-in-luci');
  await owner.watch(30);
  await owner.run(owner.api.adopt([(await owner.run(owner.api.findByAddress(spare.address))).id]));
  expect(others.map(({ password }) => password)).toEqual(others.map(() => OLD));
  expect([owner.device('ap1').status, owner.api.getLastStatus().blocked]).toEqual(['online', null]);
});

test('that password does not become the site’s while the other devices are off, either', async () => {
  const owner = await openSite(AP, AP, AP);
  const [edited, ...others] = owner.lab.devices;
  await switchOff(owner, ...others);
  setInLuci(edited, 'set-in-luci');
  await owner.watch(20);
  await signIn(owner, 'set-in-luci');
  for (const device of others) device.powerOn();
  await owner.watch(90);
  const spare = owner.lab.addDevice({ name: 'spare' });
  await owner.run(owner.api.adopt([(await owner.run(owner.api.findByAddress(spare.address))).id]));
  expect([...others, spare].map(({ password }) => password)).toEqual([OLD, OLD, OLD]);
});

test('a phone that has lost the password gets into a site whose devices each have their own', async () => {
  const owner = await openSite(AP, AP, AP);
  setInLuci(owner.lab.devices[0], 'set-in-luci');
  setInLuci(owner.lab.devices[1], 'also-in-luci');
  await loseSecrets(owner);
  expect(await errorOf(signIn(owner, 'set-in-luci'))).toMatchObject({ kind: 'signIn' });
  await signIn(owner, OLD);
  await owner.watch(20);
  expect([owner.api.getLastStatus().blocked, problemsOf(owner)]).toEqual([null, { ap2: ['signIn'] }]);
});

describe('a phone whose password is out of date', () => {
  async function outdated() {
    const owner = await openSite(AP, AP);
    const other = await otherPhone(owner);
    await change(owner);
    return { owner, other };
  }

  test('is told so when it tries to change it, and its own choice is never set later', async () => {
    const { owner, other } = await outdated();
    const error = await errorOf(change(other, 'from-the-other-phone'));
    expect(error).toMatchObject({ kind: 'signIn', message: expect.stringContaining('out of date') });
    await signIn(other, NEXT);
    await watchTogether([other, owner], 150);
    expect([passwordsOf(owner), problemsOf(other)]).toEqual([[NEXT, NEXT], {}]);
  });

  test('makes the new one the site’s once it is typed, so that a device adopted next gets it', async () => {
    const { owner, other } = await outdated();
    await signIn(other, NEXT);
    const spare = owner.lab.addDevice({ name: 'spare' });
    await other.run(other.api.adopt([(await other.run(other.api.findByAddress(spare.address))).id]));
    expect(passwordsOf(owner)).toEqual([NEXT, NEXT, NEXT]);
  });

  test('that is given the new one before the record tells of it, still knows one from LuCI for a stray', async () => {
    const owner = await openSite(AP, AP, AP);
    const other = await otherPhone(owner);
    owner.lab.fault = ({ calls }) => (calls.includes('uci set') ? { lose: 'request' } : undefined);
    await change(owner);
    await signIn(other, NEXT);
    owner.lab.fault = null;
    await owner.watch(150);
    setInLuci(owner.lab.devices[0], 'set-in-luci');
    await other.watch(20);
    await signIn(other, 'set-in-luci');
    const spare = owner.lab.addDevice({ name: 'spare' });
    await other.run(other.api.adopt([(await other.run(other.api.findByAddress(spare.address))).id]));
    expect(passwordsOf(owner)).toEqual(['set-in-luci', NEXT, NEXT, NEXT]);
  });

  test('does not put its older pending password over a later one', async () => {
    const owner = await openSite(AP, AP);
    const other = await otherPhone(owner);
    const device = owner.lab.devices[1];
    await switchOff(owner, device);
    await change(owner, 'the-one-between');
    device.powerOn();
    await other.watch(60);
    await signIn(other, 'the-one-between');
    await change(other);
    await owner.watch(30);
    await signIn(owner, NEXT);
    await watchTogether([owner, other], 150);
    expect(passwordsOf(owner)).toEqual([NEXT, NEXT]);
  });
});
