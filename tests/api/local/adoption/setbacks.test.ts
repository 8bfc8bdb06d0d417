import { sleep } from '@/api/clock';
import { createFinder, createLocalSite } from '@/api/local';
import { SHOP_ADMIN, SHOP_DETAILS, SHOP_WIFI } from '@/mocks/labSite';
import { atApply, discover, extenderCodeOf, newLab, onAir, openShop, ownerOf, shopOf } from '../shop';
import { AP, openSite, STOCK, switchOff } from '../smallSite';

const EXTENDER = { name: 'extender', type: 'extender' };
const withExtender = (...more) => openShop({ scenario: shopOf(AP, EXTENDER, ...more), stay: true });
const pair = (owner, code = {}, options = {}) =>
  owner.api.addExtender({ ...extenderCodeOf(owner.lab), ...code }, options);
const secondsFor = async ({ clock }, work) => {
  const startedAt = clock.now();
  const result = await clock.run(work);
  return [result, (clock.now() - startedAt) / 1000];
};

test('when the device that carries the phone loses power, it is named, the phone is blamed, and one Retry finishes all', async () => {
  const world = newLab(shopOf(AP, AP, AP));
  const { lab, clock, ports } = world;
  const carrier = lab.device('ap2');
  const joinSetup = () => lab.phone.join(carrier.label.setup.ssid, carrier.label.setup.key);
  joinSetup();
  const finder = createFinder(ports);
  const found = await discover(world, finder);
  const site = { details: SHOP_DETAILS, admin: SHOP_ADMIN, networks: [SHOP_WIFI], finder };
  const owner = ownerOf(world, await createLocalSite(ports, site));
  const adoption = owner.api.adopt(found.map(({ id }) => id));
  await clock.advance(500);
  carrier.powerOff();
  lab.phone.leaveWifi();
  await clock.advance(10_000);
  expect(owner.api.getAdoptions()).toMatchObject(Array(3).fill({ phoneAway: { carrier: owner.device('ap2').name } }));

  const failures = Object.fromEntries((await clock.run(adoption)).map((one) => [one.foundId, one.failure.code]));
  expect(lab.devices.map(({ pin }) => failures[pin])).toEqual(['phoneAway', 'carrierWentSilent', 'phoneAway']);
  carrier.powerOn();
  await clock.advance(90_000);
  joinSetup();
  await clock.run(owner.api.retryAdoption(owner.device('ap1').id));
  expect(owner.api.getAdoptions().map(({ state }) => state)).toEqual(['done', 'done', 'done']);
});

test('Retry after a failed adoption and a reset points to Discover at once, and that ends the failure', async () => {
  const owner = await openSite(AP);
  const device = owner.lab.addDevice({ name: 'fresh' });
  await owner.run(owner.api.findByAddress(device.address));
  atApply(owner.lab, 'fresh', { before: () => device.powerOff() });
  const [{ deviceId, failure }] = await owner.run(owner.api.adopt([device.pin]));
  expect(failure.code).toBe('wentSilent');
  device.powerOn();
  device.factoryReset();
  await owner.watch(90);

  const [retried, seconds] = await secondsFor(owner, owner.api.retryAdoption(deviceId));
  expect(retried).toMatchObject({ failure: { code: 'wasReset' }, message: expect.stringContaining('Discover') });
  expect(seconds).toBeLessThan(10);
  expect(await discover(owner, owner.api)).toMatchObject([{ replacesDeviceId: deviceId }]);
  await owner.run(owner.api.adopt([device.pin]));
  expect(owner.api.getAdoptions()).toMatchObject([{ deviceId, state: 'done' }]);
});

describe('an extender', () => {
  test('that was reset is scanned again as itself: one row, with progress and its name', async () => {
    const owner = await withExtender();
    const { deviceId } = await owner.run(pair(owner, {}, { name: 'Terrace' }));
    await owner.watch(10);
    await expect(pair(owner)).rejects.toThrow('already part of this site');
    owner.lab.device('extender').factoryReset();
    await owner.watch(70);
    expect(owner.api.getAlerts()[0].detail).toContain('scan its label again');

    const pairing = pair(owner);
    expect(owner.api.getAdoptions()).toMatchObject([{ deviceId, name: 'Terrace', state: 'running' }]);
    await owner.run(pairing);
    expect(owner.api.getDevices().slice(1)).toMatchObject([{ id: deviceId, name: 'Terrace', status: 'online' }]);
    expect(onAir(owner.lab.device('extender'), SHOP_WIFI.ssid)).toHaveLength(2);
  });

  test('that is only off gives an error when scanned, which ends when it is back', async () => {
    const owner = await withExtender();
    await owner.run(pair(owner));
    await switchOff(owner, owner.lab.device('extender'));
    expect((await owner.run(pair(owner))).failure.code).toBe('notBack');
    owner.lab.device('extender').powerOn();
    await owner.watch(120);
    expect([owner.device('extender').status, owner.api.getAdoptions()]).toEqual(['online', []]);
  });

  test('is replaced by scanning another', async () => {
    const owner = await withExtender({ ...EXTENDER, name: 'spare' });
    const { deviceId } = await owner.run(pair(owner, {}, { name: 'Terrace' }));
    await switchOff(owner, owner.lab.device('extender'));
    await owner.run(pair(owner, owner.lab.device('spare').label, { replaces: deviceId }));
    expect(owner.api.getDevices().slice(1)).toMatchObject([
      { id: deviceId, name: 'Terrace', status: 'online', mac: owner.lab.device('spare').id },
    ]);
  });

  test('that was forgotten is told to be reset, not that its code is wrong', async () => {
    const owner = await withExtender();
    const { deviceId } = await owner.run(pair(owner));
    await owner.run(owner.api.forgetDevice(deviceId));
    await owner.watch(30);
    expect((await owner.run(pair(owner))).failure.code).toBe('notReset');
    owner.lab.device('extender').factoryReset();
    expect(await owner.run(pair(owner))).toMatchObject({ state: 'done' });
  });

  test.each([{ pairingCode: 'WRONG123' }, { serial: 'WRONG123' }])(
    'pairs at once when scanned after %j was typed',
    async (typo) => {
      const owner = await withExtender();
      const wrong = pair(owner, typo);
      await owner.clock.advance(15_000);
      const [result, seconds] = await secondsFor(owner, pair(owner));
      expect([result.state, seconds < 90]).toEqual(['done', true]);
      expect((await owner.run(wrong)).state).toBe(typo.serial ? 'failed' : 'done');
    },
  );

  test('is tried again by a Retry that comes while the failed try is still tidying up', async () => {
    const owner = await withExtender();
    const extender = owner.lab.device('extender');
    extender.powerOff();
    void pair(owner);
    while (owner.api.getAdoptions()[0].state !== 'failed') await owner.clock.advance(500);
    extender.powerOn();
    expect(await owner.run(owner.api.retryAdoption(owner.api.getAdoptions()[0].deviceId))).toMatchObject({
      state: 'done',
    });
  });

  test('that is forgotten while awaited leaves no row and no pairing network', async () => {
    const owner = await withExtender();
    void pair(owner, { serial: 'WRONG123' });
    await owner.clock.advance(15_000);
    await owner.run(owner.api.forgetDevice(owner.api.getDevices()[1].id));
    await owner.clock.advance(10_000);
    expect(owner.api.getDevices()).toHaveLength(1);
    expect(owner.lab.visibleNetworks().filter(({ ssid }) => ssid.startsWith('pair-'))).toEqual([]);
  });
});

test('a device that is still starting, or slow to shake hands, joins the list within 30 s without holding it up', async () => {
  const { lab, clock, ports } = newLab((options) => shopOf(AP, STOCK, STOCK)({ ...options, bootMs: 15_000 }));
  const [, starting, slow] = lab.devices;
  starting.reboot();
  const probe = async (target) => {
    if (target.url !== slow.url) return ports.transport.probe(target);
    await sleep(clock, Math.min(5000, target.timeoutMs), target.signal);
    if (target.timeoutMs < 5000) throw Object.assign(new Error('No answer.'), { code: 'ERR_UNREACHABLE' });
    return ports.transport.probe(target);
  };
  const finder = createFinder({ ...ports, transport: { probe, request: (it) => ports.transport.request(it) } });
  const [onFound, onLookingOn] = [jest.fn(), jest.fn()];
  const [first, seconds] = await secondsFor({ clock }, finder.discover({ onFound, onLookingOn }));
  expect([first.length, seconds <= 5]).toEqual([1, true]);
  await clock.advance(30_000 - seconds * 1000);
  expect(onFound.mock.lastCall[0]).toHaveLength(3);
  expect(onLookingOn.mock.calls).toEqual([[true], [false]]);
});

test('a device that the owner reboots is restarting, with no alarm, unless it stays away', async () => {
  const owner = await openSite(AP, AP);
  const alarms = () => owner.api.getAlerts().filter(({ severity }) => severity !== 'info');
  const reboot = () => owner.run(owner.api.reboot(owner.device('ap2').id));
  await owner.watch(60);
  await reboot();
  expect(owner.device('ap2').restarting).toBe(true);
  await owner.watch(100);
  expect([owner.device('ap2').restarting, alarms()]).toEqual([undefined, []]);
  expect(JSON.stringify(owner.api.getAlerts())).not.toContain('power');

  await reboot();
  await owner.clock.advance(5000);
  owner.lab.device('ap2').powerOff();
  await owner.watch(180);
  expect([owner.device('ap2').restarting, alarms()]).toEqual([true, []]);
  await owner.watch(70);
  expect([owner.device('ap2').restarting, alarms().length]).toEqual([undefined, 1]);
});
