// A change is kept only if a client would get an address, names and a way out, and a guest would not get in.
import { describeOutcome } from '@/domain/pushOutcome';
import { isApply, onAir, openShop, shopOf } from '../shop';
import { GUESTS, ONLINE, ONLINE_AND_APART, probesOn, resultOf } from './owners';

const TILLS = { ssid: 'Tills', vlan: 20 };

async function oneAccessPoint(spec = {}) {
  const owner = await openShop({ scenario: shopOf(spec), stay: true });
  return { owner, lab: owner.lab, ap: owner.lab.device('ap1') };
}

describe.each([
  ['a prepared 24.10', {}],
  ['a stock 25.12', { prepared: false, release: '25.12' }],
])('on %s device', (_, spec) => {
  test.each([
    ['nothing serves', () => {}, 'noAddress'],
    ['the switch drops', (lab) => (lab.serveVlan(20), (lab.passesTags = false)), 'noAddress'],
    ['has no DNS', (lab) => lab.serveVlan(20, { dns: false }), 'noNames'],
    ['leads nowhere', (lab) => lab.serveVlan(20, { internet: false }), 'noWayOut'],
  ])('a VLAN that %s is undone, and leaves nothing', async (_what, arrange, code) => {
    const { owner, lab, ap } = await oneAccessPoint(spec);
    arrange(lab);
    const before = ap.savedFiles();
    await owner.push(owner.add(TILLS));
    expect(resultOf(owner)).toMatchObject({
      state: 'failed',
      failure: { code },
      reason: expect.stringContaining('VLAN 20'),
    });
    expect([ap.savedFiles(), owner.network('Tills')]).toEqual([before, undefined]);
  });

  test('a VLAN that is served is kept without its probe, and guests are too', async () => {
    const { owner, lab, ap } = await oneAccessPoint(spec);
    lab.serveVlan(20);
    await owner.push(owner.add(TILLS));
    expect([resultOf(owner).state, resultOf(owner).reason, probesOn(ap), ap.applyPending]).toEqual([
      'ok',
      null,
      [],
      false,
    ]);
    await owner.push(GUESTS);
    expect(resultOf(owner)).toMatchObject({ state: 'ok', reason: null });
    expect([lab.visit(ap, 'Tills').reach(), lab.visit(ap, 'Guests').reach()]).toMatchObject([ONLINE, ONLINE_AND_APART]);
  });
});

test('a VLAN reaches an access point that is cabled through the phone’s own', async () => {
  const prepare = (lab) => {
    lab.serveVlan(20);
    lab.addDevice({ name: 'far', pluggedInto: { device: lab.device('ap1'), port: 'lan2' } });
  };
  const owner = await openShop({ scenario: shopOf({}), prepare });
  await owner.push(owner.add(TILLS));
  expect(owner.states()).toEqual({ ap1: 'ok', far: 'ok' });
  expect(owner.lab.visit(owner.lab.device('far'), 'Tills').reach()).toMatchObject(ONLINE);
});

test('with the firewall stopped, guests never go on air', async () => {
  const { owner, lab, ap } = await oneAccessPoint({ prepared: false });
  ap.services.run('firewall', 'stop');
  const sent = lab.requests.length;
  await owner.push(GUESTS);
  expect(resultOf(owner)).toMatchObject({ state: 'failed', failure: { code: 'firewallStopped' } });
  expect(lab.requests.slice(sent).filter(isApply)).toEqual([]);
});

test.each([
  ['firewall', 'firewallStopped'],
  ['dnsmasq', 'poolNotServed'],
])('guests are undone when the %s stops as they are applied', async (service, code) => {
  const { owner, lab, ap } = await oneAccessPoint();
  lab.fault = (request) => void (isApply(request) && ap.services.run(service, 'stop'));
  await owner.push(GUESTS);
  await owner.clock.advance(5000);
  expect([resultOf(owner).failure.code, onAir(ap, 'Guests')]).toEqual([code, []]);
});

test('guests are undone when the device’s DNS server does not answer', async () => {
  const { owner, ap } = await oneAccessPoint();
  const dnsmasq = Object.values(ap.saved('dhcp')).find((section) => section['.type'] === 'dnsmasq')['.name'];
  ap.editAsLuci('dhcp', dnsmasq, { noresolv: '1', server: ['192.168.1.250'] });
  await owner.push(GUESTS);
  expect(resultOf(owner)).toMatchObject({ state: 'failed', failure: { code: 'noNames' } });
});

test.each([
  ['a VLAN', (owner) => owner.add(TILLS)],
  ['guests', () => GUESTS],
])('a site without internet can add %s, which is shown as not fully checked', async (_, change) => {
  const { owner, lab } = await oneAccessPoint();
  lab.serveVlan(20);
  lab.internet = false;
  await owner.push(change(owner));
  expect(resultOf(owner)).toMatchObject({ state: 'ok', reason: expect.stringContaining('Not fully checked') });
  expect(describeOutcome(owner.api.getPush()).title).toBe('Applied, not fully checked');
});

test('a new password runs no program on the device', async () => {
  const { owner, lab } = await oneAccessPoint({ prepared: false });
  lab.serveVlan(20);
  await owner.push(owner.add(TILLS));
  const plan = await owner.plan(owner.edit({ passphrase: 'another-pass' }, 'Tills'));
  const sent = lab.requests.length;
  await owner.run(owner.api.push(plan));
  expect(lab.requests.slice(sent).flatMap(({ calls }) => calls)).not.toContain('file exec');
});

test('a path proof adds under 2 s to the time that the lease takes', async () => {
  const { owner, lab } = await oneAccessPoint();
  lab.serveVlan(20);
  lab.leaseMs = 6000;
  const timeOf = async (change) => {
    const plan = await owner.plan(change);
    const start = owner.clock.now();
    await owner.run(owner.api.push(plan));
    return owner.clock.now() - start;
  };
  await owner.push(owner.add({ ssid: 'Staff' }));
  const withoutPath = await timeOf(owner.edit({ passphrase: 'another-pass' }, 'Staff'));
  expect((await timeOf(owner.add(TILLS))) - withoutPath).toBeLessThan(lab.leaseMs + 2000);
  expect(resultOf(owner).state).toBe('ok');
});

test('an app that dies at any request leaves no probe', async () => {
  let wasKilled = true;
  for (let fatal = 1; wasKilled; fatal += fatal < 4 ? 1 : 2) {
    const { owner, lab, ap } = await oneAccessPoint({ prepared: false });
    lab.serveVlan(20);
    const plan = await owner.plan(owner.add(TILLS));
    let count = 0;
    wasKilled = false;
    lab.fault = ({ calls }) => {
      if (wasKilled || ((count += 1) < fatal && !calls.includes('uci confirm'))) return;
      wasKilled = count >= fatal;
      owner.kill();
    };
    void owner.api.push(plan).catch(() => {});
    await owner.clock.advance(200_000);
    expect([fatal, probesOn(ap), ap.applyPending]).toEqual([fatal, [], false]);
  }
});

test.each([
  [true, 'ok'],
  [false, 'failed'],
])('a probe that a power cut has kept is used and taken away (VLAN served: %s)', async (isServed, state) => {
  const { owner, lab, ap } = await oneAccessPoint({ prepared: false });
  if (isServed) lab.serveVlan(20);
  lab.fault = (request) => {
    if (!isApply(request)) return;
    lab.fault = null;
    owner.clock.after(500, () => ap.reboot());
  };
  await owner.push(owner.add(TILLS));
  expect([resultOf(owner).state, probesOn(ap), ap.applyPending]).toEqual([state, [], false]);
});
