import { siteVerdict } from '@/domain/healthWords';
import { providerShop } from '@/lab';
import { openShop, SHOP_WIFI, shopOf } from '../shop';

const GUESTS = { kind: 'setGuest', enabled: true, until: null, create: { ...SHOP_WIFI, ssid: 'Guests' } };
const ONLINE = 'The internet is working';

const firstLine = ({ api }) => siteVerdict(api.getLastStatus().health, api.getWirelessNetworks(), api.getDevices());
const troubles = ({ api }) => api.getLastStatus().health.troubles;
const alerts = ({ api }) => api.getAlerts().map(({ message }) => message);
const provider = (lab) => lab.hosts.find(({ name }) => name === 'provider');
const dnsmasqOf = (device) => Object.keys(device.saved('dhcp'))[0];

/** It has just been checked, so that the next fault waits longest. */
async function justChecked(owner) {
  await owner.watch(20);
  const isCheck = ({ calls }) => calls.includes('file exec');
  for (let sent = owner.lab.requests.length; !owner.lab.requests.slice(sent).some(isCheck);) await owner.watch(10);
  expect(firstLine(owner).title).toBe(ONLINE);
  return owner;
}

async function withGuests(options = { scenario: shopOf({}, { prepared: false, release: '25.12' }) }) {
  const owner = await openShop(options);
  await owner.push(GUESTS);
  return justChecked(owner);
}

describe('a guest network', () => {
  const run =
    (service, ...actions) =>
    (device) =>
      actions.forEach((action) => device.services.run(service, action));

  test.each([
    ['firewallStopped', run('firewall', 'stop'), { adminPage: true }],
    ['firewallDisabled', run('firewall', 'stop', 'disable'), { adminPage: true }],
    ['notKeptApart', (device) => device.editAsLuci('firewall', 'lw_guest_private', null), { lan: true }],
    ['noAddress', run('dnsmasq', 'stop'), { address: null }],
    ['noNames', (device) => device.editAsLuci('dhcp', dnsmasqOf(device), { noresolv: '1' }), { dns: false }],
    ['noWayOut', (device) => device.editAsLuci('firewall', 'lw_guest_nat', null), { internet: false }],
    ['noWayOut', (device) => device.editAsLuci('firewall', 'lw_guest_out', null), { internet: false }],
  ])('shows %s within a minute, on the device that has it, with one alert', async (fault, breakIt, felt) => {
    const owner = await withGuests();
    const device = owner.lab.device('ap2');
    breakIt(device);
    await owner.watch(60);
    expect(owner.lab.visit(device, 'Guests').reach()).toMatchObject(felt);
    expect(troubles(owner)).toEqual([
      { networkId: owner.network('Guests').id, fault, deviceIds: [owner.device('ap2').id] },
    ]);
    expect(firstLine(owner)).toMatchObject({ title: expect.stringMatching(/^Wi-Fi problem: “Guests”/) });
    await owner.watch(60);
    expect(alerts(owner).filter((message) => message.includes('Guests'))).toHaveLength(1);
  });

  test('is clear again once the firewall is back, or guests are off, and a relaunch raises no second alert', async () => {
    const owner = await withGuests();
    const { services } = owner.lab.device('ap1');
    services.run('firewall', 'stop');
    await owner.watch(60);
    await owner.run(owner.api.close());
    await owner.relaunch();
    await owner.watch(40);
    expect([troubles(owner).length, alerts(owner).length]).toEqual([1, 1]);
    services.run('firewall', 'start');
    await owner.watch(20);
    expect(firstLine(owner).title).toBe(ONLINE);

    services.run('firewall', 'stop');
    await owner.watch(60);
    expect([troubles(owner).length, alerts(owner).length]).toEqual([1, 2]);
    await owner.push({ kind: 'setGuest', enabled: false, until: null });
    await owner.watch(10);
    expect(troubles(owner)).toEqual([]);
  });

  test('is not blamed for a firewall that is only restarting, nor for an outage', async () => {
    const owner = await withGuests();
    const { services } = owner.lab.device('ap2');
    await owner.watch(30);
    services.run('firewall', 'stop');
    await owner.watch(10);
    services.run('firewall', 'start');
    for (const internet of [false, true]) {
      owner.lab.internet = internet;
      await owner.watch(90);
    }
    expect(alerts(owner)).toEqual(['The internet is back', 'The internet is down']);
  });

  test('is proved and stays clear where a dnsmasq that answers is listed as stopped', async () => {
    const owner = await openShop({ scenario: shopOf({}) });
    const { services } = owner.lab.device('ap1');
    const isRunning = services.isRunning.bind(services);
    const listedAsStopped = { before: () => (services.isRunning = (name) => name !== 'dnsmasq' && isRunning(name)) };
    owner.lab.fault = () => ({ ...listedAsStopped, after: () => (services.isRunning = isRunning) });
    await owner.push(GUESTS);
    await owner.watch(60);
    expect([owner.states(), troubles(owner)]).toEqual([{ ap1: 'ok' }, []]);
  });

  test('costs no further request, and the firewall is read in one poll of four', async () => {
    const owner = await withGuests();
    const sent = owner.lab.requests.length;
    await owner.watch(120);
    const requests = owner.lab.requests.slice(sent);
    expect([requests.length, requests.filter(({ body }) => body.includes('/usr/sbin/nft')).length]).toEqual([24, 6]);
  });
});

test('a device too slow for the checks is asked for them ever more rarely, and stays online', async () => {
  const owner = await withGuests();
  const sent = owner.lab.requests.length;
  const isCheck = ({ host, body }) => host === 'ap2' && body.includes('/usr/sbin/nft');
  owner.lab.fault = (request) => (isCheck(request) ? { lose: 'reply' } : undefined);
  await owner.watch(600);
  expect([owner.lab.requests.slice(sent).filter(isCheck).length, owner.device('ap2').status]).toEqual([3, 'online']);
});

test('tills are in trouble when their gateway loses its firewall or its power, also after a relaunch', async () => {
  const owner = await openShop({ scenario: shopOf({}, {}) });
  await owner.push(owner.add({ ssid: 'Tills', keptApart: true }));
  await justChecked(owner);
  const [gateway, other] = owner.lab.devices;
  const on = { networkId: owner.network('Tills').id, deviceIds: [owner.device('ap1').id] };
  owner.phone.roam(other);
  gateway.services.run('firewall', 'stop');
  await owner.watch(60);
  expect(troubles(owner)).toEqual([{ ...on, fault: 'firewallStopped' }]);

  gateway.powerOff();
  await owner.run(owner.api.close());
  await owner.relaunch();
  await owner.watch(50);
  expect(owner.lab.visit(other, 'Tills').reach().address).toBeNull();
  expect(troubles(owner)).toEqual([{ ...on, fault: 'gatewayOffline' }]);
});

describe('the first line', () => {
  const behindProvider = () => openShop({ scenario: providerShop });
  async function withOwnRouter() {
    const owner = await openShop({ devices: ['router', 'floor'] });
    owner.phone.roam(owner.lab.device('floor'));
    return owner;
  }
  const onRouter = (service) => (lab) => lab.device('router').services.run(service, 'stop');

  test.each([
    ['an outage behind a provider’s router', behindProvider, (lab) => (lab.internet = false), 'The internet is down'],
    ['an outage behind our router', withOwnRouter, (lab) => (lab.internet = false), 'The internet is down'],
    ['an unplugged line', withOwnRouter, (lab) => (lab.device('router').wanCabled = false), 'The internet is down'],
    ['a dead provider’s router', behindProvider, (lab) => provider(lab).powerOff(), 'The router is not answering'],
    ['our dead router', withOwnRouter, (lab) => lab.device('router').powerOff(), 'The router is not answering'],
    ['a router without its firewall', withOwnRouter, onRouter('firewall'), 'The router is not passing the internet on'],
    ['a router without DNS', withOwnRouter, onRouter('dnsmasq'), 'The router cannot look up websites'],
  ])('names %s within a minute', async (_, open, breakIt, title) => {
    const owner = await justChecked(await open());
    breakIt(owner.lab);
    await owner.watch(60);
    expect([firstLine(owner).title, owner.phone.reach().internet]).toEqual([title, false]);
  });

  test('blames the Wi-Fi for a dead access point', async () => {
    const owner = await justChecked(await openShop({ scenario: shopOf({}, {}) }));
    owner.lab.device('ap2').powerOff();
    await owner.watch(40);
    expect(firstLine(owner)).toMatchObject({ title: 'Part of the Wi-Fi is down', deviceId: owner.device('ap2').id });
  });

  test('never says that the internet works before it has seen that, though the name is cached', async () => {
    const owner = await justChecked(await openShop({ devices: ['router'] }));
    owner.lab.internet = false;
    await owner.run(owner.api.close());
    await owner.relaunch();
    for (let polls = 0; polls < 36; polls++) {
      await owner.watch(10);
      expect(firstLine(owner).title).not.toBe(ONLINE);
    }
    expect(firstLine(owner).title).toBe('The internet is down');
  });

  test('does not blame the internet for an access point that has no gateway of its own', async () => {
    const owner = await openShop({ scenario: shopOf({}) });
    const device = owner.lab.device('ap1');
    device.editAsLuci('network', 'lan', { proto: 'static', ipaddr: device.address, netmask: '255.255.255.0' });
    await owner.watch(90);
    expect([owner.api.getLastStatus().health.outside, alerts(owner)]).toEqual(['unknown', []]);
  });
});

test('a router is called one, and an access point is not', async () => {
  const owner = await openShop({ devices: ['router', 'floor'] });
  expect(owner.api.getDevices().map(({ name, isRouter }) => [name, isRouter])).toEqual([
    ['Router 0001', true],
    ['Access point 0002', undefined],
  ]);
});
