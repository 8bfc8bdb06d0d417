import { openLocalSite } from '@/api/local';
import { providerShop } from '@/lab';
import { extenderCodeOf, openShop } from '../shop';

const messages = (owner) =>
  owner.api
    .getAlerts()
    .map(({ message }) => message)
    .reverse();
const statuses = (owner) => owner.api.getDevices().map(({ status }) => status);

test('a poll is one request for each device', async () => {
  const owner = await openShop();
  const sent = owner.lab.requests.length;
  await owner.watch(60);
  expect(owner.lab.requests.length - sent).toBe(6 * 4);
});

test('a device is offline 30 s after its last reply although requests hang, with one alert each way', async () => {
  const owner = await openShop();
  const { name, lastSeen } = owner.device('floor');
  owner.lab.device('floor').powerOff();
  await owner.watch(20);
  expect([owner.clock.now() - Date.parse(lastSeen) < 30_000, owner.device('floor').status]).toEqual([true, 'online']);
  await owner.clock.advance(100);
  expect(owner.device('floor').status).toBe('offline');
  await owner.watch(120);
  owner.lab.device('floor').powerOn();
  await owner.watch(90);
  expect(messages(owner).sort()).toEqual([`${name} is back online`, `${name} is offline`, `${name} restarted`]);
});

test('with the owner at home there is one alert, the last data stays, also after a restart, and nothing is scanned', async () => {
  const owner = await openShop();
  const { clientCount } = owner.api.getLastStatus();
  owner.phone.goHome();
  await owner.watch(120);
  const { offlineSince } = owner.api.getLastStatus();
  expect(messages(owner)).toEqual(['No device is answering']);
  owner.kill();
  await owner.relaunch();
  expect(owner.api.getLastStatus()).toMatchObject({ offlineSince: expect.stringMatching(offlineSince), clientCount });
  expect(statuses(owner)).toEqual(Array(4).fill('offline'));

  owner.phone.rejoin();
  await owner.watch(60);
  expect(messages(owner)).toEqual(['No device is answering', 'The site is answering again']);
});

test('time with the app closed is no missed poll', async () => {
  const owner = await openShop();
  await owner.clock.advance(3_600_000);
  await owner.watch(20);
  expect([statuses(owner), messages(owner)]).toEqual([Array(4).fill('online'), []]);
});

test('counter resets and gaps make no spike, and the samples span ten minutes', async () => {
  const owner = await openShop({ scenario: providerShop });
  await owner.watch(300);
  const peak = () => Math.max(...owner.api.getLastStatus().samples.map(({ rxBytes, seconds }) => rxBytes / seconds));
  const usual = peak();
  owner.lab.device('ap').reboot();
  await owner.watch(100);
  await owner.clock.advance(120_000);
  await owner.watch(300);
  const { samples } = owner.api.getLastStatus();
  expect(peak()).toBeLessThan(2 * usual);
  expect(Math.min(...samples.map(({ rxBytes }) => rxBytes))).toBeGreaterThanOrEqual(0);
  expect(Date.parse(samples.at(-1).at) - Date.parse(samples[0].at)).toBeLessThanOrEqual(600_000);
});

test('each client counts once, and an extender is not one', async () => {
  const owner = await openShop();
  await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
  await owner.watch(20);
  const joined = [owner.phone, ...owner.lab.clients].filter(({ joined }) => joined).map(({ mac }) => mac);
  expect(owner.api.getClients().map(({ mac }) => mac)).toEqual(joined.sort());
  expect(owner.api.getClients().filter(({ isThisPhone }) => isThisPhone)).toMatchObject([{ mac: owner.phone.mac }]);
});

test('only the missing part of a device’s detail is blank, and its events hold no passphrase', async () => {
  const owner = await openShop();
  owner.lab.device('office').log('someone typed ledger-and-stock and shop-wifi-pass here');
  const detailOf = (name) => owner.run(owner.api.getDeviceDetail(owner.device(name).id));
  const [switchDetail, office] = [await detailOf('switch'), await detailOf('office')];
  expect(switchDetail).toMatchObject({
    radios: [],
    cpuPercent: expect.any(Number),
    ports: expect.arrayContaining([expect.objectContaining({ up: true })]),
  });
  expect(office).toMatchObject({
    cpuPercent: null,
    radios: [
      { band: '2.4', on: true },
      { band: '5', on: true },
    ],
  });
  expect(office.events[0].message).toContain('someone typed');
  expect(JSON.stringify(office.events)).not.toMatch(/ledger-and-stock|shop-wifi-pass/);
});

describe('storage', () => {
  test('damaged data is reported, kept aside and not overwritten', async () => {
    const owner = await openShop({ scenario: providerShop });
    owner.kill();
    const key = `lanward.site.${owner.api.getSite().id}`;
    const damaged = owner.ports.storage.entries.get(key).slice(0, -20);
    owner.ports.storage.entries.set(key, damaged);
    await expect(owner.relaunch()).rejects.toMatchObject({ kind: 'storage' });
    expect([...owner.ports.storage.entries.values()].filter((value) => value === damaged)).toHaveLength(2);
  });

  test('a push whose journal cannot be saved changes nothing', async () => {
    const owner = await openShop({ scenario: providerShop });
    const plan = await owner.plan(owner.add({ ssid: 'Staff' }));
    const before = owner.lab.device('ap').savedFiles();
    jest.spyOn(owner.ports.storage, 'set').mockRejectedValue(new Error('disk full'));
    await expect(owner.run(owner.api.push(plan))).rejects.toMatchObject({ kind: 'storage' });
    expect(owner.lab.device('ap').savedFiles()).toEqual(before);
  });

  test('erasing a site leaves nothing on the phone', async () => {
    const owner = await openShop();
    await owner.push(owner.add({ ssid: 'Staff', passphrase: 'another-secret' }));
    await owner.run(owner.api.erase());
    await owner.clock.advance(60_000);
    expect([...owner.ports.storage.entries.keys(), ...owner.ports.secrets.entries.keys()]).toEqual([]);
    await expect(openLocalSite(owner.ports, owner.api.getSite())).rejects.toMatchObject({ kind: 'storage' });
  });
});
