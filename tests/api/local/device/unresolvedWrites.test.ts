// A device without helpers that loses power after an apply loses its rollback too. The app owes it its old settings until it is back.
import { atApply, keysOnAir, onAir, SHOP_WIFI } from '../shop';
import {
  AP,
  keysOf,
  NEW_KEY,
  openSite,
  otherPhone,
  problemsOf,
  retry,
  STOCK,
  SWITCH,
  watchTogether,
} from '../smallSite';

const BLOCK = { kind: 'setRule', rule: { mac: '00:11:22:33:44:55', action: 'block', note: '' } };
const savedNames = (device) => Object.values(device.saved('wireless')).map(({ ssid }) => ssid);
const fromAnotherPhone = ({ api }) => api.getAlerts().filter(({ message }) => message.includes('another phone'));

/** The device is off, with a network saved that will silence its radios. */
async function silence(owner, device) {
  device.refusedSsids.add('Events');
  atApply(owner.lab, device.name, { after: () => device.powerOff() });
  await owner.push(owner.add({ ssid: 'Events' }));
  expect(owner.states()[device.name]).toBe('unverified');
}

const MEANWHILE = {
  'another change': (owner) => owner.push(BLOCK),
  'two more changes': async (owner) => {
    await owner.push(BLOCK);
    await owner.push(owner.add({ ssid: 'Staff' }));
  },
  Undo: (owner) => owner.push({ kind: 'undo' }),
  'another change and a restart of the app': async (owner) => {
    await owner.push(BLOCK);
    owner.api.dismissPush();
    await owner.watch(10);
    owner.kill();
    await owner.relaunch();
  },
};

describe.each([
  ['first', 0, STOCK],
  ['last', 1, STOCK],
])('the %s device of a push, silenced by it and then off,', (_place, position, spec) => {
  test.each(Object.keys(MEANWHILE))('gets working settings back after %s', async (meanwhile) => {
    const owner = await openSite(...(position === 0 ? [spec, AP] : [AP, spec]));
    const device = owner.lab.devices[position];
    await silence(owner, device);
    await MEANWHILE[meanwhile](owner);
    device.powerOn();
    await owner.watch(200);
    expect(onAir(device, SHOP_WIFI.ssid)).toHaveLength(2);
    expect(savedNames(device)).not.toContain('Events');
    expect(fromAnotherPhone(owner)).toEqual([]);
  });
});

test('a change that only an unverified device holds does not become the site’s, on either phone', async () => {
  const owner = await openSite(STOCK);
  const [device] = owner.lab.devices;
  const other = await otherPhone(owner);
  await silence(owner, device);
  device.powerOn();
  await other.watch(120);
  expect(other.network('Events')).toBeUndefined();
  await watchTogether([owner, other], 120);
  expect([owner.network('Events'), other.network('Events')]).toEqual([undefined, undefined]);
  expect([owner.states().ap1, onAir(device, SHOP_WIFI.ssid).length]).toEqual(['failed', 2]);
});

test('a working change that was undone while it was in doubt does not return through another phone', async () => {
  const owner = await openSite(STOCK, SWITCH);
  const [device] = owner.lab.devices;
  const other = await otherPhone(owner);
  atApply(owner.lab, device.name, { after: () => device.powerOff() });
  await owner.push(owner.edit({ passphrase: NEW_KEY }));
  await owner.push({ kind: 'undo' });
  await owner.watch(20);
  device.powerOn();
  await other.watch(80);
  await watchTogether([owner, other], 60);
  const keys = [...keysOf(owner), owner.network().passphrase, other.network().passphrase];
  expect([keys, problemsOf(other)]).toEqual([Array(3).fill(SHOP_WIFI.passphrase), {}]);
});

test('a restore that loses power as well is still owed', async () => {
  const owner = await openSite(AP, STOCK);
  const device = owner.lab.devices[1];
  await silence(owner, device);
  owner.lab.fault = ({ host, calls }) =>
    host === device.name && calls.includes('uci delete') ? { after: () => device.powerOff() } : undefined;
  device.powerOn();
  await owner.watch(200);
  expect(device.powered).toBe(false);
  owner.lab.fault = null;
  await owner.push(BLOCK);
  device.powerOn();
  await owner.watch(120);
  expect(onAir(device, SHOP_WIFI.ssid)).toHaveLength(2);
});

test('a device whose good change was undone elsewhere while it was off is flagged, and the site stays undone', async () => {
  const owner = await openSite(AP, STOCK);
  const device = owner.lab.devices[1];
  atApply(owner.lab, device.name, { after: () => device.powerOff() });
  await owner.push(owner.edit({ passphrase: NEW_KEY }));
  await owner.push({ kind: 'undo' });
  device.powerOn();
  await owner.watch(120);
  expect(owner.network().passphrase).toBe(SHOP_WIFI.passphrase);
  expect(keysOnAir(device).join() === SHOP_WIFI.passphrase || 'ap2' in problemsOf(owner)).toBe(true);
  expect(keysOf(owner)[0]).toBe(SHOP_WIFI.passphrase);
});

test('a device that loses power in mid-change is named as silent, with the time left', async () => {
  const owner = await openSite(AP, AP);
  const device = owner.lab.devices[1];
  atApply(owner.lab, device.name, { after: () => device.powerOff() });
  const push = owner.api.push(await owner.plan(owner.edit({ passphrase: NEW_KEY })));
  await owner.clock.advance(20_000);
  const entry = owner.api.getPush().devices.find(({ deviceId }) => deviceId === owner.device('ap2').id);
  expect(entry.state).toBe('silent');
  expect(entry.deadline - owner.clock.now()).toBeGreaterThan(30_000);
  expect(owner.api.getPush().rejoin).toBeNull();
  await owner.run(push);
});

test('Retry on a device that is still starting names that device, and not the phone’s Wi-Fi', async () => {
  const owner = await openSite(AP, AP);
  const device = owner.lab.devices[1];
  device.powerOff();
  await owner.push(owner.edit({ passphrase: NEW_KEY }));
  device.powerOn();
  const { message } = await retry(owner, device).catch((error) => error);
  expect(message).toContain(owner.device('ap2').name);
  expect(message).not.toContain('this phone is on');
});
