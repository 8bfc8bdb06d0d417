// What the owner does next, while a device is still unverified or gone.
import {
  atApply,
  extenderCodeOf,
  isApply,
  keysOnAir,
  onAir,
  openShop,
  secondPhone,
  shopOf,
  SHOP_ADMIN,
  SHOP_WIFI,
  withoutGuard,
} from '../shop';

/** The floor access point loses power with a change saved that would silence it. */
async function withBrokenFloor(arrange = async (_owner) => {}) {
  const owner = await openShop({ prepare: withoutGuard('floor') });
  const floor = owner.lab.device('floor');
  await arrange(owner);
  floor.refusedSsids.add('Staff');
  atApply(owner.lab, 'floor', { after: () => floor.powerOff() });
  await owner.push(owner.add({ ssid: 'Staff' }));
  expect(owner.states().floor).toBe('unverified');
  return { owner, floor };
}

test('a rename, a repair of another device and a retry all leave it to be restored when it returns', async () => {
  const { owner, floor } = await withBrokenFloor(async (early) => {
    early.lab.device('office').powerOff();
    await early.watch(40);
  });
  owner.lab.device('office').powerOn();
  await owner.watch(70);
  await owner.push({ kind: 'renameDevice', deviceId: owner.device('switch').id, name: 'Cupboard' });
  await owner.push({ kind: 'repair', deviceIds: [owner.device('office').id] });
  await owner.push({ kind: 'retry', deviceIds: [owner.device('office').id, owner.device('floor').id] });
  expect([owner.states().floor, owner.api.getPush().canUndo]).toEqual(['unverified', true]);
  floor.powerOn();
  await owner.watch(120);
  expect([owner.states().floor, onAir(floor, 'Shop-WiFi').length]).toEqual(['failed', 2]);
});

test('forgetting it ends the doubt, and it cannot be retried', async () => {
  const { owner } = await withBrokenFloor();
  const { id } = owner.device('floor');
  await owner.run(owner.api.forgetDevice(id));
  expect(owner.states()).toEqual({ office: 'ok', router: 'ok' });
  await expect(owner.plan({ kind: 'retry', deviceIds: [id] })).rejects.toMatchObject({ kind: 'refused' });
});

test('a device that is forgotten during a push does not stop it', async () => {
  const owner = await openShop();
  const push = owner.api.push(await owner.plan(owner.add({ ssid: 'Staff' })));
  await owner.run(owner.api.forgetDevice(owner.device('office').id));
  await owner.run(push);
  expect(owner.states()).toEqual({ floor: 'ok', router: 'ok' });
});

test('pairing does not disturb a good change that is still unverified', async () => {
  const owner = await openShop({ prepare: withoutGuard('floor') });
  const floor = owner.lab.device('floor');
  atApply(owner.lab, 'floor', { after: () => floor.powerOff() });
  await owner.push(owner.add({ ssid: 'Staff' }));
  floor.powerOn();
  await owner.clock.advance(60_000);
  await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
  await owner.watch(30);
  expect([owner.states().floor, onAir(floor, 'Staff').length]).toEqual(['ok', 2]);
});

test('a radio that is dead under the old settings too is restored once, then reported', async () => {
  const owner = await openShop({ scenario: shopOf({}), stay: true, prepare: withoutGuard('ap1') });
  const ap = owner.lab.device('ap1');
  atApply(owner.lab, 'ap1', { after: () => (ap.refusedSsids.add('Shop-WiFi'), ap.reboot()) });
  await owner.push(owner.edit({ passphrase: 'a-new-passphrase' }));
  const sent = owner.lab.requests.length;
  await owner.watch(200);
  expect([
    owner.states().ap1,
    owner.device('ap1').problem.kind,
    owner.lab.requests.slice(sent).filter(isApply),
  ]).toEqual(['failed', 'notOnAir', []]);
});

test('an extender that is unplugged during its move is adopted by Retry', async () => {
  const owner = await openShop({ devices: ['router'] });
  const extender = owner.lab.device('extender');
  atApply(owner.lab, 'extender', { after: () => extender.powerOff() });
  const { state, deviceId } = await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
  extender.powerOn();
  expect([state, (await owner.run(owner.api.retryAdoption(deviceId))).state]).toEqual(['failed', 'done']);
});

test('an extender paired again from a second phone is not cut off by the first phone’s old link key', async () => {
  const owner = await openShop({ devices: ['router'] });
  await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
  await owner.run(owner.api.removeDevice(owner.device('extender').id));
  await owner.watch(30);
  const other = await secondPhone(owner);
  await other.run(other.api.addExtender(extenderCodeOf(owner.lab)));
  await owner.watch(60);
  expect(owner.api.getDevices().map(({ status, problem }) => [status, problem])).toEqual(
    Array(2).fill(['online', undefined]),
  );
});

test('a second phone that lacks the new passphrase does not mark the access point that missed it as current', async () => {
  const owner = await openShop({ scenario: shopOf({}, { type: 'switch' }, {}) });
  const ap = owner.lab.device('ap1');
  const other = await secondPhone(owner);
  const provider = owner.lab.visibleNetworks().find(({ ssid }) => ssid !== 'Shop-WiFi');
  for (const { phone } of [owner, other]) phone.join(provider.ssid, provider.key);
  ap.powerOff();
  await owner.watch(40);
  await owner.push(owner.edit({ passphrase: 'a-new-passphrase' }));
  await owner.watch(10);
  owner.lab.device('ap3').powerOff();
  await other.watch(20);
  ap.powerOn();
  await other.watch(90);
  await owner.watch(20);
  expect([keysOnAir(ap), other.network().passphrase, owner.device('ap1').problem.kind]).toEqual([
    [SHOP_WIFI.passphrase],
    '',
    'behind',
  ]);
});

test('a VLAN reaches the extender when its parent takes the change only on Retry', async () => {
  const owner = await openShop({ devices: ['router'] });
  const router = owner.lab.device('router');
  await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
  owner.lab.fault = ({ host, calls }) =>
    host === 'router' && calls.includes('uci add') ? { lose: 'request' } : undefined;
  owner.lab.serveVlan(20);
  await owner.push(owner.add({ ssid: 'Tills', vlan: 20 }));
  expect(owner.states()).toEqual({ router: 'failed', extender: 'failed' });
  owner.lab.fault = null;
  await owner.push({ kind: 'retry', deviceIds: ['router', 'extender'].map((name) => owner.device(name).id) });
  await owner.watch(30);
  for (const device of [router, owner.lab.device('extender')])
    expect(onAir(device, 'Tills').map(({ carriesTraffic }) => carriesTraffic)).toEqual([true, true]);
});

test('a phone that lost its secure store asks for the password, then reads the passphrases back', async () => {
  const owner = await openShop({ devices: ['router'] });
  await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
  owner.kill();
  owner.ports.secrets.entries.clear();
  await owner.relaunch();
  expect(owner.api.getLastStatus().blocked).toBe('signIn');
  await owner.run(owner.api.signIn(SHOP_ADMIN));
  await owner.watch(20);
  expect([...owner.ports.secrets.entries.values()].sort()).toEqual(
    [
      SHOP_ADMIN.password,
      SHOP_WIFI.passphrase,
      owner.lab.device('extender').saved('wireless').lanward_uplink.key,
    ].sort(),
  );
});

test('a removal whose reply is lost is seen to have worked, and nothing is written back', async () => {
  const owner = await openShop();
  owner.lab.fault = ({ body }) => (body.includes('lanward/release') ? { lose: 'reply' } : undefined);
  await owner.run(owner.api.removeDevice(owner.device('floor').id));
  await owner.watch(30);
  expect(owner.device('floor')).toBeUndefined();
  expect(JSON.stringify(owner.lab.device('floor').savedFiles())).not.toContain('lw_');
});
