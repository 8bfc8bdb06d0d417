import { providerShop } from '@/lab';
import { APS, atApply, isApply, keysOnAir, onAir, openShop, shopOf, SHOP_ADMIN, SHOP_WIFI } from '../shop';

const NEW_KEY = 'a-new-passphrase';

test('a new network goes on every access point in turn, the phone’s own last, in six requests each', async () => {
  const owner = await openShop();
  const sent = owner.lab.requests.length;
  const report = await owner.push(owner.add({ ssid: 'Staff' }));

  expect(report.devices.map(({ state }) => state)).toEqual(['ok', 'ok', 'ok']);
  expect(Object.keys(owner.states()).at(-1)).toBe('router');
  for (const name of APS) {
    expect(onAir(owner.lab.device(name), 'Staff').map(({ band }) => band)).toEqual(['2g', '5g']);
    const isAirPoll = ({ calls }) => calls.includes('luci-rpc getWirelessDevices') && !calls.includes('system board');
    expect(
      owner.lab.requests.slice(sent).filter((request) => request.host === name && !isAirPoll(request)),
    ).toHaveLength(6);
  }
});

test('a double tap pushes once, and another change must wait', async () => {
  const owner = await openShop({ scenario: providerShop });
  const [first, second] = [await owner.plan(owner.add({ ssid: 'One' })), await owner.plan(owner.add({ ssid: 'Two' }))];
  const sent = owner.lab.requests.length;
  const taps = Promise.all([owner.api.push(first), owner.api.push(first)]);
  await expect(owner.api.push(second)).rejects.toMatchObject({ kind: 'busy' });
  await owner.run(taps);
  expect(owner.lab.requests.slice(sent).filter(isApply)).toHaveLength(1);
  await expect(owner.api.push(second)).rejects.toMatchObject({ kind: 'busy' });
});

test('edits that a failed push left staged are not applied by the next change', async () => {
  const owner = await openShop({ scenario: providerShop });
  const ap = owner.lab.device('ap');
  await owner.push({ kind: 'setGuest', enabled: true, until: null, create: { ...SHOP_WIFI, ssid: 'Guests' } });
  ap.refusedSsids.add('Broken');
  await owner.push(owner.add({ ssid: 'Broken' }));
  ap.refusedSsids.clear();
  await owner.watch(20);

  let armed = false;
  atApply(owner.lab, 'ap', { after: () => (armed = ap.applyPending) });
  await owner.push({ kind: 'setGuest', enabled: false, until: null });
  expect(armed).toBe(true);
  expect(new Set(ap.onAir().map(({ ssid }) => ssid))).toEqual(new Set(['Shop-WiFi']));
  expect(JSON.stringify(ap.savedFiles())).not.toContain('Broken');
});

test('a device that changes address mid-change is found again, and the newcomer at its old one gets no password', async () => {
  const owner = await openShop();
  const floor = owner.lab.device('floor');
  let newcomer;
  atApply(owner.lab, 'floor', {
    after() {
      const { address } = floor;
      floor.address = '192.168.1.77';
      newcomer = owner.lab.addDevice({ name: 'newcomer', address });
    },
  });
  await owner.push(owner.add({ ssid: 'Staff' }));
  expect(owner.states().floor).toBe('ok');
  expect(owner.device('floor').ip).toBe('192.168.1.77');
  expect(newcomer.passwordsReceived).toEqual([]);
});

describe('the phone’s own network gets a new key', () => {
  async function start() {
    const owner = await openShop({ scenario: providerShop });
    const plan = await owner.plan(owner.edit({ passphrase: NEW_KEY }));
    const push = owner.api.push(plan);
    await owner.clock.advance(3000);
    return { owner, plan, push, ap: owner.lab.device('ap') };
  }

  test('the key is shown first, and the change is confirmed when the phone rejoins after 45 s', async () => {
    const { owner, plan, push, ap } = await start();
    expect(plan.phoneCut).toMatchObject({ certain: true, rejoin: { ssid: 'Shop-WiFi', passphrase: NEW_KEY } });
    expect(owner.api.getPush().rejoin.deadline - owner.clock.now()).toBeGreaterThan(175_000);
    await owner.clock.advance(42_000);
    owner.phone.join('Shop-WiFi', NEW_KEY);
    expect((await owner.run(push)).devices).toMatchObject([{ state: 'ok' }]);
    await owner.clock.advance(200_000);
    expect(keysOnAir(ap)).toEqual([NEW_KEY]);
  });

  test('the device restores the old key when the phone never rejoins, and the app says so', async () => {
    const { owner, push, ap } = await start();
    expect((await owner.run(push)).devices).toMatchObject([
      { state: 'failed', reason: expect.stringContaining('went back to its old settings') },
    ]);
    expect(keysOnAir(ap)).toEqual([SHOP_WIFI.passphrase]);
    expect(owner.network().passphrase).toBe(SHOP_WIFI.passphrase);
  });

  test('the countdown survives a restart of the app', async () => {
    const { owner } = await start();
    const { rejoin } = owner.api.getPush();
    owner.kill();
    await owner.relaunch();
    expect(owner.api.getPush()).toMatchObject({ running: true, rejoin });
    await owner.watch(30);
    expect(owner.api.getPush().rejoin).toEqual(rejoin);
    owner.phone.join('Shop-WiFi', NEW_KEY);
    await owner.watch(20);
    expect(owner.api.getPush()).toMatchObject({ running: false, devices: [{ state: 'ok' }] });
    expect(owner.network().passphrase).toBe(NEW_KEY);
  });
});

test('a phone on the provider’s Wi-Fi is unaffected, and one that no device knows is assumed to be', async () => {
  const owner = await openShop({ scenario: shopOf({}), stay: true });
  expect((await owner.plan(owner.edit({ passphrase: NEW_KEY }))).phoneCut).toBeNull();
  jest
    .spyOn(owner.ports.link, 'read')
    .mockResolvedValue({ wifi: { address: '10.8.0.2', prefix: 24 }, mobileData: false, vpn: true });
  expect((await owner.plan(owner.edit({ passphrase: NEW_KEY }))).phoneCut).toMatchObject({ certain: false });
  expect((await owner.plan(owner.add({ ssid: 'Staff' }))).phoneCut).toBeNull();
});

test('a phone that roams during a push still has its access point changed last', async () => {
  const owner = await openShop();
  const plan = await owner.plan(owner.add({ ssid: 'Staff' }));
  owner.phone.roam(owner.lab.device('floor'));
  const sent = owner.lab.requests.length;
  await owner.run(owner.api.push(plan));
  const applies = owner.lab.requests.slice(sent).filter(isApply);
  expect(applies.map(({ host }) => host).slice(0, 3)).toEqual(['office', 'router', 'floor']);
});

test('the first VLAN on a plain bridge leaves the device reachable and its Wi-Fi working', async () => {
  const owner = await openShop();
  const office = owner.lab.device('office');
  owner.lab.serveVlan(20);
  await owner.push(owner.add({ ssid: 'Tills', vlan: 20 }));
  expect(owner.states()).toEqual({ floor: 'ok', switch: 'ok', office: 'ok', router: 'ok' });
  expect(office.onAir().map(({ ssid, carriesTraffic }) => [ssid, carriesTraffic])).toEqual(
    expect.arrayContaining([
      ['Back-Office', true],
      ['Shop-WiFi', true],
      ['Tills', true],
    ]),
  );
  expect(owner.lab.device('switch').saved('network').lw_vlan20.ports).toContain('lan1:t');
});

test('after a drop and a kill, each access point shows as new, unknown or old, with Retry and Undo', async () => {
  const owner = await openShop();
  await owner.push(owner.add({ ssid: 'Staff' }));
  owner.lab.fault = (request) => {
    // The first device is confirmed while the last one's settings are still on their way.
    if (request.host === 'router' && request.calls.includes('uci set')) return { lose: 'request' };
    if (request.host !== 'office' || !isApply(request)) return undefined;
    return { after: () => (owner.lab.device('office').powerOff(), owner.clock.after(1000, owner.kill)) };
  };
  await owner.push(owner.edit({ passphrase: NEW_KEY }, 'Staff'));
  await owner.clock.advance(300_000);
  owner.lab.fault = null;
  await owner.relaunch();
  expect(owner.states()).toEqual({ floor: 'ok', office: 'unverified', router: 'failed' });
  expect(owner.api.getPush().canUndo).toBe(true);

  owner.lab.device('office').powerOn();
  await owner.watch(90);
  expect(owner.device('router').problem.kind).toBe('behind');
  await owner.push({ kind: 'retry', deviceIds: [owner.device('router').id] });
  expect(owner.states()).toEqual({ floor: 'ok', office: 'ok', router: 'ok' });
  await owner.push({ kind: 'undo' });
  for (const name of APS) expect(keysOnAir(owner.lab.device(name), 'Staff')).toEqual([SHOP_WIFI.passphrase]);
});

test('an offline device is named in the review, marked as behind when it returns, and then catches up', async () => {
  const owner = await openShop();
  const floor = owner.lab.device('floor');
  floor.powerOff();
  await owner.watch(40);
  const plan = await owner.plan(owner.add({ ssid: 'Staff' }));
  expect(plan.devices.find(({ unavailable }) => unavailable).deviceId).toBe(owner.device('floor').id);
  await owner.run(owner.api.push(plan));
  floor.powerOn();
  await owner.watch(70);
  expect(owner.device('floor')).toMatchObject({ status: 'online', problem: { kind: 'behind' } });
  expect(onAir(floor, 'Staff')).toEqual([]);
  await owner.push({ kind: 'repair', deviceIds: [owner.device('floor').id] });
  expect(onAir(floor, 'Staff')).toHaveLength(2);
  expect(owner.device('floor').problem).toBeUndefined();
});

test('a hand-made network is never touched, and an edit to ours shows as drift', async () => {
  const owner = await openShop();
  const office = owner.lab.device('office');
  const handMade = () => Object.values(office.saved('wireless')).filter(({ ssid }) => ssid === 'Back-Office');
  const found = handMade();
  office.editAsLuci('wireless', onAir(office, 'Shop-WiFi')[0].section, { key: 'edited-in-luci' });
  await owner.watch(20);
  expect(owner.device('office').problem.kind).toBe('drift');
  expect(owner.api.getAlerts().map(({ message }) => message)).toEqual([expect.stringContaining('changed outside')]);

  await owner.push({ kind: 'repair', deviceIds: [owner.device('office').id] });
  expect(keysOnAir(office)).toEqual([SHOP_WIFI.passphrase]);
  await owner.run(owner.api.removeDevice(owner.device('office').id, 'left-behind-1'));
  expect(handMade()).toEqual(found);
  expect(new Set(office.onAir().map(({ ssid }) => ssid))).toEqual(new Set(['Back-Office']));
});

test('a network that is taken over keeps its key and its clients, and Undo gives it back', async () => {
  const owner = await openShop();
  const office = owner.lab.device('office');
  const found = office.saved('wireless');
  await owner.push({ kind: 'takeOver', ssid: 'Back-Office' });
  await owner.watch(20);
  expect(owner.api.getOtherNetworks()).toEqual([]);
  expect(onAir(office, 'Back-Office').map(({ section, key }) => [section.slice(0, 3), key])).toEqual(
    Array(2).fill(['lw_', 'ledger-and-stock']),
  );
  expect(owner.api.getClients().filter(({ ssid }) => ssid === 'Back-Office')).toHaveLength(1);
  await owner.push({ kind: 'undo' });
  expect(office.saved('wireless')).toEqual(found);
});

test('quotes, #, ; and backslashes reach every device as the same bytes', async () => {
  const owner = await openShop();
  const draft = { ssid: 'Joe’s "Café" ☕', passphrase: `a"b'c\\d#e;$x` };
  await owner.push(owner.add(draft));
  for (const name of APS) expect(keysOnAir(owner.lab.device(name), draft.ssid)).toEqual([draft.passphrase]);
  expect(JSON.stringify([...owner.ports.storage.entries])).not.toContain(SHOP_ADMIN.password);
});

test('a move to WPA3 warns first, then names the printer that has not come back and offers Undo', async () => {
  const owner = await openShop({ scenario: providerShop });
  const plan = await owner.plan(owner.edit({ security: 'wpa3' }));
  expect(plan.warnings.join()).toContain('Older printers');
  expect(plan.clientsDropped).toBe(6);
  owner.clock.after(10_000, () => owner.phone.join('Shop-WiFi', SHOP_WIFI.passphrase));
  await owner.run(owner.api.push(plan));
  await owner.watch(20);
  const printer = owner.lab.clients.find(({ name }) => name === 'Receipt-Printer');
  expect(owner.api.getPush()).toMatchObject({
    canUndo: true,
    missingClients: [expect.stringMatching(`${printer.name}|${printer.mac}`)],
  });
});

test('an access point that cannot do WPA3 is named before anything changes', async () => {
  const owner = await openShop({ scenario: shopOf({}, { wpa3: false }, {}), stay: true });
  const plan = await owner.plan(owner.add({ ssid: 'Staff', security: 'wpa3' }));
  expect(plan.warnings).toContainEqual(expect.stringContaining(`${owner.device('ap2').name} cannot do WPA3`));
});

test.each([
  ['security', { wpa3: false }, { security: 'wpa3' }],
  ['vlan', { swconfig: true, prepared: false }, { vlan: 20 }],
  ['bands', { bands: ['2g'] }, { bands: ['5'] }],
])('what no device can do is refused against the field %s', async (field, spec, draft) => {
  const owner = await openShop({ scenario: shopOf(spec), stay: true });
  await expect(owner.plan(owner.add({ ssid: 'Staff', ...draft }))).rejects.toMatchObject({ kind: 'field', field });
});

test.each([true, false])(
  'a network that never comes on air is rolled back, with the cause (prepared: %s)',
  async (prepared) => {
    const owner = await openShop({ scenario: shopOf({ prepared, networksPerRadio: 1 }), stay: true });
    const before = owner.lab.device('ap1').savedFiles();
    const { devices } = await owner.push(owner.add({ ssid: 'Staff' }));
    expect(devices).toMatchObject([{ state: 'failed', reason: expect.stringMatching(/did not come on air.*no room/) }]);
    expect(owner.lab.device('ap1').savedFiles()).toEqual(before);
    expect(owner.network('Staff')).toBeUndefined();
  },
);

test('WPA2 skips 6 GHz and says so, and every radio is given the country', async () => {
  const owner = await openShop({ scenario: shopOf({ bands: ['6g', '2g', '5g'] }), stay: true });
  const ap = owner.lab.device('ap1');
  const plan = await owner.plan(owner.add({ ssid: 'Staff', bands: ['2.4', '5', '6'] }));
  expect(plan.warnings.join()).toContain('6 GHz needs WPA3');
  await owner.run(owner.api.push(plan));
  expect(onAir(ap, 'Staff').map(({ band }) => band)).toEqual(['2g', '5g']);
  await owner.push(owner.edit({ security: 'wpa3' }, 'Staff'));
  expect(onAir(ap, 'Staff').map(({ band }) => band)).toEqual(['6g', '2g', '5g']);
  expect(ap.saved('wireless').radio0.country).toBe('GB');
});

test('a radar check shows as such, and is neither failure nor success until it ends', async () => {
  const owner = await openShop({
    scenario: shopOf({ channels: { '5g': 52 }, prepared: false, inUse: { ssid: 'Old', key: 'old-wifi-pass' } }),
    stay: true,
  });
  const push = owner.api.push(
    await owner.plan({ kind: 'setDetails', details: { ...owner.api.getConfig().details, country: 'DE' } }),
  );
  await owner.clock.advance(30_000);
  expect(owner.states()).toEqual({ ap1: 'radar' });
  expect((await owner.run(push)).devices).toMatchObject([{ state: 'ok' }]);
});
