// A phone's date can be hours out, and can be changed at any moment.
import { HOUR, MINUTE } from '@/constants/timing';
import { atApply, onAir, SHOP_WIFI } from '../shop';
import { AP, errorOf, keysOf, NEW_KEY, openSite, otherPhone, problemsOf, withOwnClock } from '../smallSite';

const BLOCK = { kind: 'setRule', rule: { mac: '00:11:22:33:44:55', action: 'block', note: '' } };

async function guestsForAnHour(aheadMs) {
  const owner = await openSite(AP);
  const until = new Date(owner.clock.now() + HOUR).toISOString();
  await owner.push({ kind: 'setGuest', enabled: true, until, create: { ...SHOP_WIFI, ssid: 'Guests' } });
  const other = await otherPhone(owner);
  await withOwnClock(other, aheadMs);
  return { other, device: owner.lab.devices[0] };
}

test('a phone that is 3 hours fast does not end guest access, by watching or by a change', async () => {
  const { other, device } = await guestsForAnHour(3 * HOUR);
  await other.watch(120);
  expect([onAir(device, 'Guests').length, problemsOf(other)]).toEqual([2, {}]);
  await other.push(BLOCK);
  expect(onAir(device, 'Guests')).toHaveLength(2);
  expect(Math.abs(device.clockBehindMs)).toBeLessThan(MINUTE);
});

test('a phone that is 3 hours slow does not reopen guest access, or call its end a drift', async () => {
  const { other, device } = await guestsForAnHour(-3 * HOUR);
  await other.clock.advance(HOUR + 2 * MINUTE);
  await other.watch(30);
  expect([onAir(device, 'Guests'), problemsOf(other)]).toEqual([[], {}]);
  await other.push(other.add({ ssid: 'Staff' }));
  expect(onAir(device, 'Guests')).toEqual([]);
  expect(Math.abs(device.clockBehindMs)).toBeLessThan(MINUTE);
});

test('a phone that is 3 hours out does not mis-set the clock of a device that it adopts', async () => {
  const { other } = await guestsForAnHour(3 * HOUR);
  const spare = other.lab.addDevice({ name: 'spare' });
  await other.watch(10);
  await other.run(other.api.adopt([(await other.run(other.api.findByAddress(spare.address))).id]));
  expect(Math.abs(spare.clockBehindMs)).toBeLessThan(MINUTE);
  expect(onAir(spare, 'Guests')).toHaveLength(2);
});

test.each([
  ['Europe/London', 'GB', '24.10'],
  ['America/New_York', 'US', '24.10'],
  ['Asia/Kolkata', 'IN', '24.10'],
  ['Australia/Sydney', 'AU', '25.12'],
])('a change is dated by the devices’ time, in %s (%s) on OpenWrt %s', async (timeZone, country, release) => {
  const owner = await openSite({ release });
  await withOwnClock(owner, 3 * HOUR);
  await owner.push({ kind: 'setDetails', details: { name: 'Moved', country, timeZone } });
  await owner.push(BLOCK);
  await withOwnClock(owner, -3 * HOUR);
  await owner.push(owner.add({ ssid: 'Staff' }));
  const errors = owner.api.getHistory().map(({ at }) => Math.abs(Date.parse(at) - owner.clock.now()));
  expect(Math.max(...errors)).toBeLessThan(MINUTE);
});

test('a clock that is put back during a push does not prolong the wait for a dead device', async () => {
  const owner = await openSite(AP);
  const [device] = owner.lab.devices;
  const setting = await withOwnClock(owner);
  atApply(owner.lab, device.name, { after: () => (device.powerOff(), (setting.aheadMs = -3 * HOUR)) });
  const startedAt = owner.clock.now();
  await owner.run(owner.api.push(await owner.plan(owner.edit({ passphrase: NEW_KEY }))), 4 * HOUR);
  expect(owner.clock.now() - startedAt).toBeLessThan(5 * MINUTE);
});

test('a clock that is put forward during a push does not make a good change fail', async () => {
  const owner = await openSite(AP, AP);
  const setting = await withOwnClock(owner);
  atApply(owner.lab, 'ap1', { after: () => (setting.aheadMs = 3 * HOUR) });
  await owner.push(owner.edit({ passphrase: NEW_KEY }));
  expect([owner.states(), keysOf(owner)]).toEqual([{ ap1: 'ok', ap2: 'ok' }, [NEW_KEY, NEW_KEY]]);
});

test('a clock that is put back while the app is closed in mid-push does not keep the push running', async () => {
  const owner = await openSite(AP);
  const [device] = owner.lab.devices;
  const setting = await withOwnClock(owner);
  atApply(owner.lab, device.name, { after: () => (device.powerOff(), owner.kill()) });
  await errorOf(owner.push(owner.edit({ passphrase: NEW_KEY })));
  setting.aheadMs = -3 * HOUR;
  await owner.relaunch();
  await owner.watch(300);
  expect([owner.api.getPush().running, owner.states().ap1]).toEqual([false, 'unverified']);
});

test('a phone whose clock is changed does not report that devices restarted or went offline', async () => {
  const owner = await openSite(AP);
  const setting = await withOwnClock(owner);
  await owner.watch(20);
  setting.aheadMs = 3 * HOUR;
  await owner.watch(20);
  expect(owner.api.getAlerts().filter(({ message }) => /restarted|offline|answering/.test(message))).toEqual([]);
});
