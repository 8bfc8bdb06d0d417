import { outcomeOf } from '@/domain/pushOutcome';
import { createManualClock } from '@/lab';
import { setUpSite } from '@/mocks/labSite';
import { labPorts } from '@/mocks/nodePorts';
import { formatInZone } from '@/utils/time';
import { SHOP_WIFI, onAir, ownerOf, secondPhone, shopOf } from '../shop';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const HOURS = [
  { days: ['mon', 'tue', 'wed', 'thu', 'fri'], from: '08:00', to: '18:00' },
  { days: ['sat'], from: '20:00', to: '03:00' },
];
const GUESTS = { ssid: 'Guests', isGuest: true, openingHours: HOURS };

/** A prepared and a stock access point, with guests added at noon on Monday 15 March. Summer time starts on the 28th. */
async function shopWithHours(start = '2027-03-15T12:00:00Z') {
  const scenario = shopOf({}, { prepared: false, release: '25.12', password: 'its-own-password' });
  const clock = createManualClock(Date.parse(start));
  const lab = scenario({ clock, roundTripMs: 20 });
  const ports = labPorts(lab);
  const shop = ownerOf({ clock, lab, ports }, await clock.run(setUpSite(lab, ports)));
  const review = await shop.plan(shop.add(GUESTS));
  await shop.run(shop.api.push(review));
  return Object.assign(shop, {
    review,
    goTo: (time) => shop.clock.advance(Date.parse(`2027-${time}Z`) - shop.clock.now()),
    open: () => shop.lab.devices.map((device) => onAir(device, 'Guests').length > 0),
    problems: () => shop.api.getDevices().flatMap(({ problems = [] }) => problems.map(({ kind }) => kind)),
  });
}

test('a month of hours holds with the phone away, across summer time and a power cut, and drops nobody else', async () => {
  const shop = await shopWithHours();
  const [steady, unlucky] = shop.lab.devices;
  const till = shop.lab.addClient({ name: 'Till', near: steady });
  till.join(SHOP_WIFI.ssid, SHOP_WIFI.passphrase, steady);
  const drops = jest.spyOn(till, 'drop');
  await shop.api.close();

  await shop.goTo('03-15T12:32:00');
  const wrong = [];
  for (let hour = 0; hour < 31 * 24; hour++) {
    const [day, time] = formatInZone(shop.clock.now(), 'Europe/London', 'EEE HH').split(' ');
    const expected = day === 'Sun' ? time < '03' : day === 'Sat' ? time >= '20' : time >= '08' && time < '18';
    if (shop.open().join() !== [expected, expected && unlucky.powered].join()) wrong.push(`${hour} ${day} ${time}`);
    // Off from one afternoon until that night, and from one night until the next morning.
    if (hour === 50 || hour === 81) unlucky.powerOff();
    if (hour === 58 || hour === 94) unlucky.powerOn();
    await shop.clock.advance(HOUR);
  }
  expect(wrong).toEqual([]);
  expect([till.joined?.ssid, drops.mock.calls.length]).toEqual([SHOP_WIFI.ssid, 0]);
});

test('closing and opening are not drift, raise no alert and need no write, on any phone', async () => {
  const shop = await shopWithHours();
  const other = await secondPhone(shop);
  expect(other.network('Guests').openingHours).toEqual(HOURS);
  await shop.watch(30);
  const alerts = shop.api.getAlerts().length;
  for (const [time, open] of [
    ['03-15T17:58:00', false],
    ['03-16T07:58:00', true],
  ]) {
    await shop.goTo(time);
    shop.lab.requests.length = 0;
    for (let seconds = 0; seconds < 300; seconds += 10) {
      await shop.watch(10);
      expect(shop.problems()).toEqual([]);
    }
    expect(shop.open()).toEqual([open, open]);
    expect(shop.lab.requests.filter(({ calls }) => calls.includes('uci set'))).toEqual([]);
  }
  expect(shop.api.getAlerts()).toHaveLength(alerts);
});

test('guests added out of hours are said to be unchecked, and open by themselves', async () => {
  const shop = await shopWithHours('2027-03-15T22:00:00Z');
  expect(shop.review.warnings).toEqual([expect.stringMatching(/cannot be checked now. It opens at 08:00 on 16 Mar/)]);
  expect([shop.states(), shop.open()]).toEqual([{ ap1: 'ok', ap2: 'ok' }, [false, false]]);
  expect(outcomeOf(shop.api.getPush())).toBe('limited');
  await shop.goTo('03-16T08:01:00');
  expect(shop.lab.devices.map((device) => shop.lab.visit(device, 'Guests').reach())).toMatchObject(
    Array(2).fill({ internet: true, lan: false }),
  );
});

test.each([
  ['a time limit has passed', { kind: 'setGuest', enabled: true, until: '2027-03-15T19:00:00Z' }],
  ['they are turned off', { kind: 'setGuest', enabled: false, until: null }],
])('guests do not open the next day once %s', async (_, change) => {
  const shop = await shopWithHours();
  await shop.push(change);
  await shop.goTo('03-16T09:00:00');
  await shop.watch(20);
  expect([shop.open(), shop.problems()]).toEqual([[false, false], []]);
  await shop.push({ kind: 'setGuest', enabled: true, until: null });
  expect([shop.open(), shop.network('Guests').openingHours]).toEqual([[true, true], HOURS]);
});

test.each([
  ['closing', '03-15T17:59:5', false],
  ['opening', '03-16T07:59:5', true],
])('a change that runs into %s time is kept, also one to the guest network', async (_, tenSecondsBefore, open) => {
  for (const [second, ofGuests] of [
    [7, false],
    [7, true],
    [9, true],
  ]) {
    const shop = await shopWithHours();
    await shop.goTo(`${tenSecondsBefore}${second}`);
    await shop.push(ofGuests ? shop.edit({ passphrase: 'a-new-password' }, 'Guests') : shop.add({ ssid: 'Office' }));
    await shop.watch(80);
    expect([shop.states(), shop.open(), shop.problems()]).toEqual([{ ap1: 'ok', ap2: 'ok' }, [open, open], []]);
  }
});

test('on 25.12, where a radio’s first network takes the rest with it, guests are moved off that place', async () => {
  const shop = await shopWithHours();
  const firstOn = (device, radio) =>
    Object.values(device.saved('wireless'))
      .filter((wifi) => wifi.device === radio && wifi.disabled !== '1')
      .sort((one, other) => one['.index'] - other['.index'])[0].ssid;
  await shop.push(shop.edit({ bands: ['2.4'] }));
  await shop.push(shop.add({ ssid: 'Office' }));
  await shop.watch(20);
  expect([shop.states(), shop.problems()]).toEqual([{ ap1: 'ok', ap2: 'ok' }, []]);
  expect(['radio0', 'radio1'].map((radio) => firstOn(shop.lab.device('ap2'), radio)).sort()).toEqual([
    'Office',
    SHOP_WIFI.ssid,
  ]);
});

test('a job that was taken out of the crontab is put back before it is missed', async () => {
  const shop = await shopWithHours();
  const [device] = shop.lab.devices;
  device.files.set('/etc/crontabs/root', '0 4 * * * reboot\n');
  device.cron.restart();
  shop.kill();
  await shop.relaunch();
  await shop.watch(20);
  await shop.goTo('03-15T18:01:00');
  expect(shop.open()).toEqual([false, false]);
  expect(device.files.get('/etc/crontabs/root')).toMatch(/^0 4 \* \* \* reboot\n/);
});

test('a time zone that was changed in LuCI would move the hours, so it is drift', async () => {
  const shop = await shopWithHours();
  const [device] = shop.lab.devices;
  const [system] = Object.entries(device.saved('system')).find(([, section]) => section['.type'] === 'system');
  device.editAsLuci('system', system, { zonename: 'Asia/Tokyo', timezone: 'JST-9' });
  await shop.watch(120);
  expect([shop.open(), shop.problems()]).toEqual([[false, true], ['drift']]);
  await shop.push({ kind: 'repair', deviceIds: [shop.device('ap1').id] });
  await shop.watch(120);
  expect([shop.open(), shop.problems()]).toEqual([[true, true], []]);
});

test('an access point that was off when guests were turned off is marked as still letting them in', async () => {
  const shop = await shopWithHours();
  const letIn = () => shop.lab.devices.map(({ name }) => Boolean(shop.device(name).letsGuestsIn));
  shop.lab.device('ap2').powerOff();
  await shop.watch(40);
  await shop.push({ kind: 'setGuest', enabled: false, until: null });
  shop.lab.device('ap2').powerOn();
  await shop.watch(120);
  expect([shop.open(), letIn()]).toEqual([
    [false, true],
    [false, true],
  ]);
  await shop.push({ kind: 'repair', deviceIds: [shop.device('ap2').id] });
  expect([shop.open(), letIn()]).toEqual([
    [false, false],
    [false, false],
  ]);
});
