// One test for each hole that the write path closes.
import { providerShop } from '@/lab';
import { atApply, keysOnAir, onAir, onceAt, openShop, secondPhone, SHOP_ADMIN, SHOP_WIFI, withoutGuard } from '../shop';

const oneAccessPoint = async () => {
  const owner = await openShop({ scenario: providerShop });
  return { owner, ap: owner.lab.device('ap') };
};

test('after a power cut in the window, bad settings under a new marker are not success, and are put back', async () => {
  const owner = await openShop({ prepare: withoutGuard('floor') });
  const floor = owner.lab.device('floor');
  const before = floor.saved('wireless');
  floor.refusedSsids.add('Staff');
  atApply(owner.lab, 'floor', { after: () => floor.reboot() });
  await owner.push(owner.add({ ssid: 'Staff' }));
  expect(owner.states().floor).toBe('failed');
  expect(floor.saved('wireless')).toEqual(before);
  expect(onAir(floor, 'Shop-WiFi')).toHaveLength(2);
});

test.each(['wireless', 'luci', undefined])(
  'a failed write to flash (%s) is never reported as ok unless it was made good',
  async (config) => {
    const { owner, ap } = await oneAccessPoint();
    ap.failNextFlashWrite(config);
    await owner.push(owner.add({ ssid: 'Staff' }));
    await owner.watch(100);
    const isKept = owner.states().ap === 'ok';
    expect([onAir(ap, 'Staff').length, JSON.stringify(ap.saved('luci')).includes('Staff')]).toEqual(
      isKept ? [2, true] : [0, false],
    );
    expect(owner.device('ap').problem).toBeUndefined();
  },
);

test('a phone that signs in during another’s window neither writes nor believes the undone change', async () => {
  const { owner, ap } = await oneAccessPoint();
  const other = await secondPhone(owner);
  atApply(owner.lab, 'ap', { after: () => owner.kill() });
  await owner.push(owner.add({ ssid: 'Undone' }));
  other.kill();
  await other.relaunch();
  await other.watch(10);
  await expect(other.plan(other.add({ ssid: 'Second' }))).rejects.toMatchObject({ kind: 'busy' });
  await other.watch(100);
  expect(other.network('Undone')).toBeUndefined();
  await other.push(other.add({ ssid: 'Second' }));
  expect(new Set(ap.onAir().map(({ ssid }) => ssid))).toEqual(new Set(['Shop-WiFi', 'Second']));
});

test('when two phones change the same revision, the first change stands and the second is told', async () => {
  const { owner, ap } = await oneAccessPoint();
  const other = await secondPhone(owner);
  const rivalPlan = await other.plan(other.add({ ssid: 'First' }));
  atApply(owner.lab, 'ap', { before: () => other.api.push(rivalPlan) });
  const { devices } = await owner.push(owner.add({ ssid: 'Second' }));
  expect(devices).toMatchObject([{ state: 'failed', reason: expect.stringContaining('Another phone') }]);
  await owner.watch(20);
  expect(new Set(ap.onAir().map(({ ssid }) => ssid))).toEqual(new Set(['Shop-WiFi', 'First']));
  expect(owner.network('First').passphrase).toBe(SHOP_WIFI.passphrase);
});

test('a form opened before another phone’s edit keeps that edit', async () => {
  const { owner, ap } = await oneAccessPoint();
  await owner.push(owner.add({ ssid: 'Staff' }));
  const other = await secondPhone(owner);
  const rename = owner.edit({ ssid: 'Team' }, 'Staff');
  await other.push(other.edit({ passphrase: 'set-by-the-other' }, 'Staff'));
  const plan = await owner.plan(rename);
  expect(plan.warnings.join()).toContain('Another phone');
  await owner.run(owner.api.push(plan));
  expect(keysOnAir(ap, 'Team')).toEqual(['set-by-the-other']);
});

test.each([0, 600, 1200])('guest access that is extended just as it expires (%i ms in) stays on', async (offsetMs) => {
  const { owner, ap } = await oneAccessPoint();
  const deadline = Math.ceil(owner.clock.now() / 60_000) * 60_000 + 60_000;
  const guests = (until) => ({
    kind: 'setGuest',
    enabled: true,
    until: new Date(until).toISOString(),
    create: { ...SHOP_WIFI, ssid: 'Guests' },
  });
  await owner.push(guests(deadline));
  const plan = await owner.plan(guests(deadline + 3_600_000));
  // The job runs between the read-back and the apply, or just after it.
  await owner.clock.advance(deadline - owner.clock.now() - 1000);
  atApply(owner.lab, 'ap', { before: () => new Promise((resume) => owner.clock.after(600 + offsetMs, resume)) });
  await owner.run(owner.api.push(plan));
  await owner.watch(120);
  expect(owner.states()).toEqual({ ap: 'ok' });
  expect(onAir(ap, 'Guests')).toHaveLength(2);
});

test('500 rules are staged in requests under 60 KB', async () => {
  const { owner, ap } = await oneAccessPoint();
  const clientRules = Array.from({ length: 500 }, (_, index) => ({
    mac: (0x001122000000 + index).toString(16).padStart(12, '0'),
    action: 'block',
    note: 'é'.repeat(80),
  }));
  const networks = Array.from({ length: 8 }, (_, index) => ({
    ...SHOP_WIFI,
    ssid: index ? `Extra ${index}` : 'Shop-WiFi',
  }));
  await owner.push({ kind: 'replace', networks, clientRules, allowedOnly: false });
  expect(owner.states()).toEqual({ ap: 'ok' });
  expect(ap.onAir().map(({ maclist }) => maclist.length)).toEqual(Array(16).fill(500));
  expect(Math.max(...owner.lab.requests.map(({ body }) => Buffer.byteLength(body)))).toBeLessThan(60_000);
});

describe('turning off the last network that the phone can manage from', () => {
  test('is said beforehand, and is undone when the phone has no other way back', async () => {
    const { owner, ap } = await oneAccessPoint();
    const plan = await owner.plan(owner.edit({ enabled: false }));
    expect(plan.phoneCut).toMatchObject({ rejoin: null, message: expect.stringContaining('kept only if') });
    await owner.run(owner.api.push(plan));
    expect([owner.states(), onAir(ap, 'Shop-WiFi').length]).toEqual([{ ap: 'failed' }, 2]);
  });

  test('is kept when the phone gets back through the provider’s Wi-Fi', async () => {
    const { owner, ap } = await oneAccessPoint();
    const { ssid, key } = owner.lab.visibleNetworks().find((network) => network.ssid !== 'Shop-WiFi');
    owner.clock.after(30_000, () => owner.phone.join(ssid, key));
    await owner.push(owner.edit({ enabled: false }));
    expect([owner.states(), ap.onAir()]).toEqual([{ ap: 'ok' }, []]);
  });
});

test('both passwords are stored before a new one is sent, and it is proved with a right and a wrong sign-in', async () => {
  const { owner, ap } = await oneAccessPoint();
  let stored;
  onceAt(owner.lab, 'ap', 'luci setPassword', { before: () => (stored = [...owner.ports.secrets.entries.values()]) });
  expect(await owner.run(owner.api.changeAdminPassword('the-next-password'))).toEqual([]);
  expect(stored).toEqual(expect.arrayContaining([SHOP_ADMIN.password, 'the-next-password']));
  expect(ap.passwordsReceived.slice(ap.passwordsReceived.indexOf('the-next-password')).slice(1, 3)).toEqual([
    'the-next-password',
    expect.stringMatching(/^[0-9a-f]{32}$/),
  ]);
  expect([...owner.ports.secrets.entries.values()]).not.toContain(SHOP_ADMIN.password);
});
