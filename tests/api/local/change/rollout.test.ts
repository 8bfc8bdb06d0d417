// How a change spreads: one device tries it first, and one that cuts the phone off is kept everywhere or nowhere.
import { atApply, extenderCodeOf, isApply, onAir, openShop, shopOf, SHOP_WIFI } from '../shop';
import {
  AP,
  errorOf,
  keysOf,
  NEW_KEY,
  openSite,
  outcomesOf,
  problemsOf,
  retry,
  STOCK,
  SWITCH,
  switchOff,
} from '../smallSite';

const OLD_KEY = SHOP_WIFI.passphrase;
const BLOCK = { kind: 'setRule', rule: { mac: '00:11:22:33:44:55', action: 'block', note: '' } };

/** From now on, every request that `test` picks. */
function record(lab, test) {
  const picked = [];
  lab.fault = (request) => void (test(request) && picked.push(request));
  return picked;
}
const isRealApply = (request) => isApply(request) && !request.body.includes('"timeout":0');

describe('a change that cuts the phone off', () => {
  async function cutOff(...specs) {
    const owner = await openShop({ scenario: shopOf(...specs) });
    if (specs.some(({ type }) => type === 'extender'))
      await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
    const plan = await owner.plan(owner.edit({ passphrase: NEW_KEY }));
    expect(plan.phoneCut).not.toBeNull();
    return { owner, plan };
  }
  const EXTENDER = { name: 'extender', type: 'extender' };

  test.each([
    ['access points', [AP, AP, STOCK]],
    ['an extender and a switch', [AP, SWITCH, EXTENDER]],
  ])('leaves one password, the old one, when the owner does not rejoin (%s)', async (_name, specs) => {
    const { owner, plan } = await cutOff(...specs);
    const confirms = record(owner.lab, ({ calls }) => calls.includes('uci confirm'));
    await owner.run(owner.api.push(plan));
    await owner.clock.advance(240_000);
    expect([new Set(keysOf(owner)), confirms]).toEqual([new Set([OLD_KEY]), []]);
    await owner.watch(60);
    expect(new Set(Object.values(owner.states()))).toEqual(new Set(['failed']));
    expect([owner.network().passphrase, problemsOf(owner)]).toEqual([OLD_KEY, {}]);
  });

  test.each([10, 150])('is kept everywhere when the owner rejoins after %i s', async (seconds) => {
    const { owner, plan } = await cutOff(AP, STOCK, EXTENDER);
    const push = owner.api.push(plan);
    while (!owner.api.getPush()?.rejoin || owner.phone.joined) await owner.clock.advance(1000);
    expect(owner.api.getPush().rejoin.deadline - owner.clock.now()).toBeGreaterThan(160_000);
    await owner.clock.advance(seconds * 1000);
    owner.phone.join(SHOP_WIFI.ssid, NEW_KEY);
    await owner.run(push);
    await owner.clock.advance(240_000);
    expect([Object.values(owner.states()), keysOf(owner)]).toEqual([Array(3).fill('ok'), Array(3).fill(NEW_KEY)]);
  });

  test('is kept everywhere when the app was killed while the owner was in the phone’s settings', async () => {
    const { owner, plan } = await cutOff(AP, AP);
    void errorOf(owner.api.push(plan));
    await owner.clock.advance(20_000);
    owner.kill();
    owner.phone.join(SHOP_WIFI.ssid, NEW_KEY);
    await owner.relaunch();
    await owner.watch(300);
    expect([owner.states(), keysOf(owner)]).toEqual([{ ap1: 'ok', ap2: 'ok' }, [NEW_KEY, NEW_KEY]]);
  });

  test('is kept nowhere when the app is killed before the phone’s own access point has it', async () => {
    const { owner, plan } = await cutOff(AP, AP);
    owner.lab.fault = ({ host, calls }) =>
      host === 'ap1' && calls.includes('uci set') ? { before: () => owner.kill() } : undefined;
    await errorOf(owner.run(owner.api.push(plan)));
    owner.lab.fault = null;
    await owner.relaunch();
    await owner.watch(400);
    expect([keysOf(owner), owner.network().passphrase]).toEqual([[OLD_KEY, OLD_KEY], OLD_KEY]);
  });
});

describe('one device tries a change first', () => {
  test('a change that fails there is not sent on, and Retry sends it to any of the rest', async () => {
    const owner = await openSite(AP, AP, AP);
    const [first, second, third] = owner.lab.devices;
    first.refusedSsids.add('Events');
    const applies = record(owner.lab, isRealApply);
    await owner.push(owner.add({ ssid: 'Events' }));
    expect(outcomesOf(owner)).toEqual({ ap1: 'failed', ap2: 'notSent', ap3: 'notSent' });
    expect([applies.map(({ host }) => host), owner.network('Events')]).toEqual([['ap1'], undefined]);
    expect(owner.api.getPush().devices.every(({ reason }) => reason)).toBe(true);

    await retry(owner, second);
    expect(outcomesOf(owner)).toEqual({ ap1: 'failed', ap2: 'ok', ap3: 'notSent' });
    expect([onAir(second, 'Events').length, onAir(third, 'Events').length]).toEqual([2, 0]);
  });

  test('no device shows as failed while it waits for its turn', async () => {
    const owner = await openSite(AP, AP);
    const shown = new Set();
    owner.api.onChange(() => owner.api.getPush()?.devices.forEach(({ state }) => shown.add(state)));
    await owner.push(BLOCK);
    expect([shown.has('waiting'), shown.has('failed')]).toEqual([true, false]);
  });

  test('a device that still refuses an earlier change does not hold up the next one', async () => {
    const owner = await openSite(AP, AP);
    const [first, second] = owner.lab.devices;
    first.refusedSsids.add('Events');
    await owner.push(owner.add({ ssid: 'Events' }));
    await retry(owner, second);
    await owner.push(owner.edit({ passphrase: NEW_KEY }));
    expect([owner.states(), keysOf(owner)[1]]).toEqual([{ ap1: 'failed', ap2: 'ok' }, NEW_KEY]);
  });

  test('a failure on a later device stops nothing', async () => {
    const owner = await openSite(AP, AP, AP);
    owner.lab.devices[1].refusedSsids.add('Events');
    await owner.push(owner.add({ ssid: 'Events' }));
    expect(owner.states()).toEqual({ ap1: 'ok', ap2: 'failed', ap3: 'ok' });
  });

  test.each([
    ['known to be off', (owner, device) => switchOff(owner, device)],
    ['off since the review', async (_owner, device) => device.powerOff()],
  ])('a device that is %s stops nothing', async (_name, turnOff) => {
    const owner = await openSite(AP, AP, AP);
    const plan = await owner.plan(owner.edit({ passphrase: NEW_KEY }));
    await turnOff(owner, owner.lab.devices[0]);
    await owner.run(owner.api.push(plan));
    expect(owner.states()).toMatchObject({ ap2: 'ok', ap3: 'ok' });
  });

  test('a device that goes silent while it tries leaves the trial to the next one', async () => {
    const owner = await openSite(AP, AP, AP);
    const [first, second] = owner.lab.devices;
    second.refusedSsids.add('Events');
    atApply(owner.lab, first.name, { after: () => first.powerOff() });
    await owner.push(owner.add({ ssid: 'Events' }));
    expect(outcomesOf(owner)).toMatchObject({ ap1: 'unverified', ap3: 'notSent' });
  });

  test('a switch that is off, and has nothing to change, is no failure', async () => {
    const owner = await openSite(AP, SWITCH);
    await switchOff(owner, owner.lab.devices[1]);
    await owner.push(owner.edit({ passphrase: NEW_KEY }));
    expect(new Set(Object.values(owner.states()))).toEqual(new Set(['ok']));
  });

  test('the rest are written to in turn, after the first is confirmed, without waiting for each radio', async () => {
    const owner = await openSite(...Array(8).fill(AP));
    const sent = record(owner.lab, (request) => isRealApply(request) || request.calls.includes('uci confirm'));
    await owner.push(BLOCK);
    const [trial, proof, ...rest] = sent;
    const times = rest.filter(isRealApply).map(({ at }) => at);
    expect([proof.host, proof.calls[0], new Set(times).size]).toEqual([trial.host, 'uci confirm', 7]);
    const gaps = times.slice(1).map((at, index) => at - times[index]);
    expect(Math.max(...gaps)).toBeLessThan((proof.at - trial.at) / 2);
    expect(Object.values(owner.states())).toEqual(Array(8).fill('ok'));
  });

  test('an extender still goes before its parent, and the phone’s access point last', async () => {
    const owner = await openShop({ scenario: shopOf(AP, AP, { name: 'extender', type: 'extender' }) });
    await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
    owner.phone.roam(owner.lab.device('ap1'));
    const applies = record(owner.lab, isRealApply);
    await owner.push(owner.add({ ssid: 'Staff' }));
    expect(applies.map(({ host }) => host).slice(0, 3)).toEqual(['extender', 'ap2', 'ap1']);
    expect(Object.values(owner.states())).toEqual(Array(3).fill('ok'));
  });
});
