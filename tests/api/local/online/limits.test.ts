// What equipment cannot do is said before Apply, is never called working, and harms nothing else.
import { createFinder } from '@/api/local';
import { describeOutcome } from '@/domain/pushOutcome';
import { extenderCodeOf, newLab, onAir, openShop, shopOf, SHOP_WIFI } from '../shop';
import { GUESTS, ONLINE, resultOf } from './owners';

const ALL_BANDS = { ssid: 'Fast', security: 'wpa3', bands: ['2.4', '5', '6'] };

async function expectToldTwice(owner, change, words) {
  const plan = await owner.plan(change);
  expect(plan.warnings).toContainEqual(expect.stringContaining(words));
  await owner.run(owner.api.push(plan));
  const { summary } = describeOutcome(owner.api.getPush());
  expect([summary.includes(words), summary.includes('working')]).toEqual([true, false]);
}

test('a band that no device has', async () => {
  const owner = await openShop({ scenario: shopOf({}), stay: true });
  await expectToldTwice(owner, owner.add(ALL_BANDS), 'No access point here has 6 GHz');
});

test('a block of a client on a network that the app did not make', async () => {
  const inUse = { ssid: 'Back-Office', key: 'ledger-and-stock' };
  const owner = await openShop({ scenario: shopOf({ prepared: false, inUse }), stay: true });
  const { mac } = owner.lab.addClient({ name: 'PC', network: inUse });
  await owner.watch(10);
  await expectToldTwice(owner, { kind: 'setRule', rule: { mac, action: 'block', note: 'PC' } }, 'PC stays connected');
});

test('an unblock while only allowed clients may join', async () => {
  const clientRules = [
    { mac: '00:11:22:33:44:01', action: 'allow', note: '' },
    { mac: '00:11:22:33:44:02', action: 'block', note: 'Tablet' },
  ];
  const owner = await openShop({ scenario: shopOf({}), stay: true, clientRules });
  await owner.push({ kind: 'setAllowedOnly', allowedOnly: true });
  await expectToldTwice(owner, { kind: 'deleteRule', mac: clientRules[1].mac }, 'Tablet still cannot join');
});

test.each(['24.10', '25.12'])('a 6 GHz radio that cannot start is skipped, and said to be (%s)', async (release) => {
  const spec = { release, bands: ['2g', '5g', '6g'], deadBands: ['6g'] };
  const owner = await openShop({ scenario: shopOf(spec), stay: true });
  const ap = owner.lab.device('ap1');
  await owner.push(owner.add(ALL_BANDS));
  expect(resultOf(owner)).toMatchObject({ state: 'ok', reason: expect.stringContaining('6 GHz radio did not start') });
  expect(onAir(ap, 'Fast').map(({ band }) => band)).toEqual(['2g', '5g']);
  await owner.watch(140);
  expect(owner.device('ap1').problem).toBeUndefined();

  await owner.push(owner.add({ ...ALL_BANDS, ssid: 'Only six', bands: ['6'] }));
  expect(resultOf(owner).state).toBe('failed');
});

test('the review warns of a fifth network on a small chip', async () => {
  const owner = await openShop({ scenario: shopOf({ chips: { '2g': 'MT7603E' } }) });
  for (const ssid of ['Two', 'Three']) await owner.push(owner.add({ ssid }));
  const fourth = await owner.plan(owner.add({ ssid: 'Four' }));
  await owner.run(owner.api.push(fourth));
  const fifth = await owner.plan(owner.add({ ssid: 'Five' }));
  expect([fourth.warnings, fifth.warnings]).toEqual([[], [expect.stringContaining('only 4 networks on 2.4 GHz')]]);
});

test('a crowd on one network does not take the device’s remote control down', async () => {
  const owner = await openShop({ scenario: shopOf({ bands: ['2g'] }), stay: true });
  const network = { ssid: SHOP_WIFI.ssid, key: SHOP_WIFI.passphrase };
  for (let index = 0; index < 145; index++) owner.lab.addClient({ name: `C${index}`, network });
  await owner.watch(20);
  expect([owner.lab.device('ap1').crashes, owner.api.getClients().length]).toEqual([[], 128]);
});

test('guests of an access point cannot open the managed router at its public address', async () => {
  const owner = await openShop({ devices: ['router', 'floor'] });
  await owner.push(GUESTS);
  for (const name of ['router', 'floor'])
    expect(owner.lab.visit(owner.lab.device(name), 'Guests').reach()).toMatchObject({
      ...ONLINE,
      publicAdminPage: false,
    });
});

test('the rule that shuts the public address follows the router’s', async () => {
  const owner = await openShop({ devices: ['router', 'floor'] });
  await owner.push(GUESTS);
  const fixed = { proto: 'static', ipaddr: '198.51.100.77', netmask: '255.255.255.0', gateway: '198.51.100.1' };
  owner.lab.device('router').editAsLuci('network', 'wan', { ...fixed, dns: ['198.51.100.1'] });
  await owner.watch(40);
  expect(owner.lab.device('floor').saved('firewall').lw_guest_public.dest_ip).toEqual([fixed.ipaddr]);
  expect(owner.device('floor').problem).toBeUndefined();
});

test('moving the phone’s only network to a VLAN says that the phone could not manage from there', async () => {
  const owner = await openShop({ scenario: shopOf({}, {}), prepare: (lab) => lab.serveVlan(20) });
  const plan = await owner.plan(owner.edit({ vlan: 20 }));
  expect(plan.phoneCut).toMatchObject({ rejoin: null, message: expect.stringContaining('could not manage the site') });
  await owner.run(owner.api.push(plan));
  await owner.watch(120);
  for (const ap of owner.lab.devices) expect(owner.lab.visit(ap, SHOP_WIFI.ssid).reach().lan).toBe(true);
});

test('netifd on 24.10 survives an extender’s VLANs and neighbours coming and going', async () => {
  const owner = await openShop({ devices: ['router'], prepare: (lab) => lab.serveVlan(20) });
  const [router, extender] = ['router', 'extender'].map((name) => owner.lab.device(name));
  await owner.push({ ...GUESTS, until: new Date(owner.clock.now() + 20 * 60_000).toISOString() });
  await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
  await owner.push(owner.add({ ssid: 'Tills', vlan: 20 }));
  expect(owner.lab.visit(extender, 'Tills').reach()).toMatchObject(ONLINE);
  await owner.clock.advance(21 * 60_000);
  await owner.push({ kind: 'deleteNetwork', id: owner.network('Tills').id });
  expect(owner.states()).toEqual({ router: 'ok', extender: 'ok' });
  await owner.push({ kind: 'deleteNetwork', id: owner.network('Guests').id });
  await owner.run(owner.api.removeDevice(owner.device('extender').id));
  await owner.push(owner.add({ ssid: 'Staff' }));
  expect([router.crashes, extender.crashes, resultOf(owner).state]).toEqual([[], [], 'ok']);
});

test.each([
  ['httpOnly', 'http://', 'HTTPS'],
  ['httpOnly', '', 'HTTPS'],
  ['noUbus', '', 'uhttpd-mod-ubus'],
])('the address of a device with %s, typed after "%s", says what it lacks', async (web, scheme, lacks) => {
  const { clock, lab, ports } = newLab(shopOf({ prepared: false, web }));
  const finding = createFinder(ports).findByAddress(scheme + lab.device('ap1').address);
  await expect(clock.run(finding)).rejects.toThrow(lacks);
});
