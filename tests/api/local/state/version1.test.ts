// The app is updated at rest or in the middle of a push. Nothing is lost, and the push is finished.
import { keysOnAir, onAir, SHOP_WIFI } from '../shop';
import { ADMIN_PASSWORD, openVersion1 } from './version1';

const RADIOS = ['front', 'office', 'extender'];
const keysOf = ({ lab }, ssid) => RADIOS.map((name) => keysOnAir(lab.device(name), ssid).join());
const problemsOf = ({ api }) => api.getDevices().flatMap(({ problem }) => problem?.kind ?? []);

test('a site at rest opens whole, and its devices are found in step', async () => {
  const owner = await openVersion1('atRest');
  expect(owner.api.getWirelessNetworks()).toMatchObject([
    { ssid: 'Shop-WiFi', passphrase: SHOP_WIFI.passphrase },
    { ssid: 'Staff', passphrase: 'staff-wifi-pass' },
    { ssid: 'Guests', passphrase: 'guest-wifi-pass', isGuest: true, guestUntil: '2027-01-11T18:00:00.000Z' },
  ]);
  expect(owner.api.getConfig().clientRules).toMatchObject([{ mac: '00:11:22:33:44:55', note: 'Old till' }]);
  expect(owner.api.getPush()).toMatchObject({ running: false, canUndo: true });
  await owner.watch(60);
  expect(RADIOS.map((name) => owner.device(name).status)).toEqual(['online', 'online', 'online']);
  // The switch is off, and still has the old admin password.
  expect(problemsOf(owner)).toEqual(['notice']);
  await owner.push({ kind: 'undo' });
  expect(keysOf(owner, 'Guests')).toEqual(['', '', '']);
});

test('the device that missed the admin password gets it when it returns', async () => {
  const owner = await openVersion1('atRest');
  owner.lab.device('switch').powerOn();
  await owner.watch(90);
  expect(owner.lab.devices.map(({ password }) => password)).toEqual(Array(4).fill(ADMIN_PASSWORD));
  expect([owner.device('switch').status, problemsOf(owner)]).toEqual(['online', []]);
});

test('a change that was applied and not yet confirmed is kept, and Retry takes it to the rest', async () => {
  const owner = await openVersion1('unconfirmed');
  expect(owner.lab.device('office').applyPending).toBe(true);
  await owner.watch(120);
  expect(owner.states()).toMatchObject({ extender: 'ok', office: 'ok' });
  expect(keysOf(owner, 'Staff')).toEqual(['staff-wifi-pass', 'a-new-passphrase', 'a-new-passphrase']);
  await owner.push({ kind: 'retry', deviceIds: [owner.device('front').id] });
  expect(keysOf(owner, 'Staff')).toEqual(Array(3).fill('a-new-passphrase'));
});

test('a change that has cut the phone off is kept once the phone is back', async () => {
  const owner = await openVersion1('phoneCutOff');
  await owner.watch(20);
  expect(owner.api.getPush().rejoin.network).toMatchObject({ ssid: 'Shop-WiFi', passphrase: 'a-new-passphrase' });
  owner.phone.join('Shop-WiFi', 'a-new-passphrase');
  await owner.watch(240);
  expect(owner.states()).toMatchObject({ extender: 'ok', office: 'ok', front: 'ok' });
  expect(keysOf(owner, 'Shop-WiFi')).toEqual(Array(3).fill('a-new-passphrase'));
});

test.each(['unverified', 'restoring'])('a device that a change silenced gets its old settings: %s', async (moment) => {
  const owner = await openVersion1(moment);
  const office = owner.lab.device('office');
  expect(onAir(office, 'Shop-WiFi')).toEqual([]);
  office.powerOn();
  await owner.watch(240);
  expect(owner.states()).toMatchObject({ extender: 'ok', office: 'failed', front: 'ok' });
  expect([onAir(office, 'Shop-WiFi').length, office.applyPending]).toEqual([2, false]);
  expect(keysOf(owner, 'Events')).toEqual(['events-wifi-pass', '', 'events-wifi-pass']);
});
