import { createFinder } from '@/api/local';
import { HELPERS_VERSION } from '@/api/openwrt/helpers/version';
import { discover, newLab, onAir, openShop, secondPhone, shopOf } from '../shop';

const IN_USE = { prepared: false, inUse: { ssid: 'Office', key: 'office-key-1' } };

async function shopWith(spec, options = {}) {
  const owner = await openShop({ scenario: shopOf(spec), ...options });
  const state = () => owner.device('ap1').helpers;
  return { owner, ap: owner.lab.device('ap1'), state, install: () => owner.api.installHelpers(owner.device('ap1').id) };
}
const uploads = ({ requests }) => requests.filter(({ body }) => body.includes('sh ./install.sh')).length;

test('only a device that was not prepared, and has none, is offered the helpers', async () => {
  const world = newLab(shopOf(IN_USE, {}, { ...IN_USE, helpers: HELPERS_VERSION }));
  const found = await discover(world, createFinder(world.ports));
  expect(found.filter(({ lacksHelpers }) => lacksHelpers).map(({ ip }) => ip)).toEqual([
    world.lab.device('ap1').address,
  ]);
});

test('adoption with the offer ticked does not wait for the helpers, and they change no setting', async () => {
  const { owner, ap, state } = await shopWith(IN_USE, { installHelpers: true });
  expect([owner.device('ap1').status, state()]).toEqual(['online', 'installing']);
  const before = ap.savedFiles();
  await owner.watch(70);
  expect([state(), ap.helpers.version, uploads(owner.lab)]).toEqual(['installed', HELPERS_VERSION, 1]);
  expect(ap.savedFiles()).toEqual(before);
});

test('without consent nothing is uploaded, until the owner asks on the device’s page', async () => {
  const { owner, ap, state, install } = await shopWith(IN_USE);
  await owner.watch(70);
  expect([state(), uploads(owner.lab)]).toEqual(['missing', 0]);
  await owner.run(install());
  expect(state()).toBe('installed');

  const { id } = owner.device('ap1');
  await owner.run(owner.api.locate(id));
  expect([ap.blinking, ap.applyPending]).toEqual([true, false]);
  await owner.run(owner.api.getDeviceDetail(id));
  await owner.clock.advance(10_000);
  expect((await owner.run(owner.api.getDeviceDetail(id))).cpuPercent).not.toBeNull();
});

test('the first release’s helpers are updated unasked, and newer ones are left alone', async () => {
  const owner = await openShop({ scenario: shopOf({ helpers: 1 }, { helpers: HELPERS_VERSION + 1 }) });
  await owner.watch(70);
  expect(owner.lab.devices.map(({ helpers }) => helpers.version)).toEqual([HELPERS_VERSION, HELPERS_VERSION + 1]);
  expect(owner.api.getDevices().map(({ helpers }) => helpers)).toEqual(['installed', 'installed']);
});

test('a change goes through while an install waits for its minute', async () => {
  const { owner, ap, state } = await shopWith(IN_USE, { installHelpers: true });
  await owner.push(owner.add({ ssid: 'Staff' }));
  expect([state(), onAir(ap, 'Staff').length]).toEqual(['installing', 2]);
  await owner.watch(70);
  expect(state()).toBe('installed');
});

test.each(['app', 'power'])('an install that loses its %s before the upload is finished unasked', async (lost) => {
  const { owner, ap, state, install } = await shopWith(IN_USE);
  ap.powerOff();
  await expect(owner.run(install())).rejects.toMatchObject({ kind: 'unreachable' });
  if (lost === 'app') owner.kill();
  if (lost === 'app') await owner.relaunch();
  ap.powerOn();
  await owner.watch(150);
  expect([state(), ap.files.has('/etc/crontabs/root')]).toEqual(['installed', false]);
});

test('a device without room says so once, keeps nothing, and takes them on Retry', async () => {
  const { owner, ap, state, install } = await shopWith(IN_USE);
  ap.lacksRoom = true;
  await expect(owner.run(install())).rejects.toThrow('storage may be full');
  await owner.watch(130);
  expect([state(), uploads(owner.lab), ap.files.has('/etc/luci-uploads/lanward.sh')]).toEqual(['noRoom', 1, false]);
  ap.lacksRoom = false;
  await owner.run(install());
  expect(state()).toBe('installed');
});

test('two phones that install at once both end with the helpers, and no job is left', async () => {
  const { owner, ap, install } = await shopWith(IN_USE);
  const other = await secondPhone(owner);
  await owner.run(Promise.all([install(), other.api.installHelpers(other.device('ap1').id)]));
  expect([ap.helpers.version, ap.files.has('/etc/crontabs/root')]).toEqual([HELPERS_VERSION, false]);
});
