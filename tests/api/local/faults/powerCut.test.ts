// Owners unplug what seems stuck. A device with helpers must come back wholly old or wholly confirmed, with no phone.
import fc from 'fast-check';
import { HELPERS_VERSION } from '@/api/openwrt/helpers/version';
import { settingsOf } from '../../../device/jobCases';
import { isApply, keysOnAir, onAir, openShop, shopOf, SHOP_WIFI } from '../shop';

const STOCK = { prepared: false };
const WITH_HELPERS = { ...STOCK, helpers: HELPERS_VERSION };
const CHANGES = {
  'a new network': (owner) => owner.add({ ssid: 'Staff' }),
  'the first VLAN': (owner) => owner.add({ ssid: 'Tills', vlan: 20 }),
  guests: () => ({ kind: 'setGuest', enabled: true, until: null, create: { ...SHOP_WIFI, ssid: 'Guests' } }),
  'the phone’s own key': (owner) => owner.edit({ passphrase: 'a-new-passphrase' }),
};

async function shopWith(...specs) {
  const owner = await openShop({ scenario: shopOf(...specs) });
  owner.lab.serveVlan(20);
  return { owner, ap: owner.lab.device('ap1') };
}

async function cutPower({ clock }, device) {
  device.reboot();
  await clock.advance(240_000);
}

/** Lets `requests` through after the apply, and then the phone is gone for good. */
async function pushAndVanish(owner, change, requests) {
  const plan = await owner.plan(change);
  let left = null;
  await owner.run(
    new Promise((gone) => {
      owner.lab.fault = (request) => {
        if (left === 0) return (gone(), { lose: 'request' });
        left = left === null ? (isApply(request) ? requests : null) : left - 1;
        return undefined;
      };
      owner.api.push(plan).then(gone, gone);
    }),
  );
  owner.kill();
  owner.lab.fault = null;
}

test('a power cut at any moment of a change leaves all of it if it was confirmed, and otherwise none', async () => {
  const seen = new Set();
  const moments = fc.record({
    spec: fc.constantFrom({}, WITH_HELPERS, { ...WITH_HELPERS, release: '25.12' }),
    change: fc.constantFrom(...Object.keys(CHANGES)),
    requests: fc.integer({ min: 0, max: 30 }),
    waitMs: fc.constantFrom(0, 500, 5000, 89_000, 200_000),
  });
  const property = fc.asyncProperty(moments, async ({ spec, change, requests, waitMs }) => {
    const { owner, ap } = await shopWith(spec);
    const old = settingsOf(ap);
    const sent = owner.lab.requests.length;
    const confirms = jest.spyOn(ap.applier, 'confirm');
    await pushAndVanish(owner, CHANGES[change](owner), requests);
    expect(owner.lab.requests.slice(sent).some(isApply)).toBe(true);
    const applied = settingsOf(ap);
    const wasConfirmed = confirms.mock.results.some(({ value }) => value === 0);
    seen.add(wasConfirmed);
    await owner.clock.advance(waitMs);
    await cutPower(owner, ap);
    expect(settingsOf(ap)).toEqual(wasConfirmed ? applied : old);

    ap.editAsLuci('wireless', 'radio0', { channel: '11' });
    const edited = settingsOf(ap);
    await cutPower(owner, ap);
    expect(settingsOf(ap)).toEqual(edited);
  });
  await fc.assert(property, { seed: 12, numRuns: 16 });
  expect(seen).toEqual(new Set([true, false]));
});

test('a power cut in the instant after a change is reported as done keeps it', async () => {
  const { owner, ap } = await shopWith({});
  await owner.push(owner.add({ ssid: 'Staff' }));
  await cutPower(owner, ap);
  expect([owner.states(), onAir(ap, 'Staff').length]).toEqual([{ ap1: 'ok' }, 2]);
});

test('an owner who turns off their only Wi-Fi and unplugs the device gets it back, and is told', async () => {
  const { owner, ap } = await shopWith(WITH_HELPERS);
  await pushAndVanish(owner, owner.edit({ enabled: false }), 0);
  await cutPower(owner, ap);
  expect(keysOnAir(ap)).toEqual([SHOP_WIFI.passphrase]);
  owner.phone.join(SHOP_WIFI.ssid, SHOP_WIFI.passphrase, ap);
  await owner.relaunch();
  await owner.watch(20);
  expect([owner.states(), owner.network().enabled]).toEqual([{ ap1: 'failed' }, true]);
});

test('a device with no room for its way back takes no change, and says why', async () => {
  const { owner, ap } = await shopWith({});
  const old = settingsOf(ap);
  ap.lacksRoom = true;
  const { devices } = await owner.push(owner.add({ ssid: 'Staff' }));
  expect([devices[0].failure, settingsOf(ap)]).toEqual([{ code: 'noRoom' }, old]);
});

describe('a change that leaves the phone no Wi-Fi', () => {
  const LOCK_OUTS = [
    ['turning the only network off', (owner) => owner.edit({ enabled: false })],
    ['deleting it', (owner) => ({ kind: 'deleteNetwork', id: owner.network().id })],
    ['blocking the phone', ({ phone }) => ({ kind: 'setRule', rule: { mac: phone.mac, action: 'block', note: '' } })],
  ];

  test.each(LOCK_OUTS)('by %s is refused without helpers, and offered once they are installed', async (_, change) => {
    const { owner } = await shopWith(STOCK);
    await expect(owner.plan(change(owner))).rejects.toThrow('could not undo it after a power cut');
    await owner.run(owner.api.installHelpers(owner.device('ap1').id));
    expect((await owner.plan(change(owner))).phoneCut).toMatchObject({ rejoin: null });
  });

  test.each([
    ['a network of the owner’s stays on', [{ ...STOCK, inUse: { ssid: 'Office', key: 'office-key-1' } }]],
    ['only a device that the phone is not on lacks them', [{}, STOCK]],
  ])('is offered when %s', async (_, specs) => {
    const { owner } = await shopWith(...specs);
    expect((await owner.plan(owner.edit({ enabled: false }))).phoneCut).toMatchObject({ rejoin: null });
  });
});
