// On any layout, "ok" means that a client gets online and a guest does not get in. LAYOUT_RUNS=500 makes it a soak.
import fc from 'fast-check';
import * as proofs from '@/api/openwrt/proofs';
import * as keptApart from '@/api/openwrt/proofs/keptApart';
import { createManualClock } from '@/lab';
import { isSiteError } from '@/types/errors';
import { OFFICE } from '../../../lab/sites';
import { onAir, openShop, SHOP_WIFI } from '../shop';
import { anyLayout, siteOf } from './layouts';

const RUNS = Number(process.env.LAYOUT_RUNS ?? 24);
const ROLLBACK_MS = 240_000;

/** An owner's own Wi-Fi works before they install the app. */
const worksToday = (layout) => siteOf(layout)({ clock: createManualClock() }).phone.reach().internet;
const LAYOUTS = fc.sample(anyLayout.filter(worksToday), { seed: Number(process.env.LAYOUT_SEED ?? 7), numRuns: RUNS });

const CHANGES = {
  Staff: (owner) => owner.add({ ssid: 'Staff' }),
  Tills: (owner) => owner.add({ ssid: 'Tills', vlan: 20 }),
  Guests: () => ({ kind: 'setGuest', enabled: true, until: null, create: { ...SHOP_WIFI, ssid: 'Guests' } }),
};

/** What is wrong with a network that was called ok. */
function faultsOf({ lab }, layout, ssid, isFullyChecked) {
  const device = lab.device('ap');
  if (onAir(device, ssid).length !== 2) return ['is not on air'];
  const { address, internet, lan, adminPage } = lab.visit(device, ssid).reach();
  const cannotTell = !layout.internet || /^fixedWithout/.test(layout.role);
  return Object.entries({
    'gives no address': address === null,
    // One more network on the shop's own takes no new path, so an outage is not its fault.
    'has no internet': !internet && (ssid === 'Staff' ? layout.internet : isFullyChecked || !cannotTell),
    "is not on the shop's network": ssid === 'Staff' && !address?.startsWith('192.168.1.'),
    'lets guests in': ssid === 'Guests' && (lan || adminPage || device.guestReach(ssid).otherGuests),
  }).flatMap(([fault, holds]) => (holds ? [fault] : []));
}

async function tryChanges(layout) {
  const owner = await openShop({ scenario: siteOf(layout) });
  const { lab, clock } = owner;
  const device = lab.device('ap');
  lab.internet = layout.internet;
  const outcomes = [];
  const faults = [];
  for (const [ssid, change] of Object.entries(CHANGES)) {
    const report = await owner
      .push(change(owner))
      .catch((error) => (isSiteError(error) ? null : Promise.reject(error)));
    const { state = 'refused', failure } = report?.devices[0] ?? {};
    outcomes.push(`${ssid} ${state}`);
    await clock.advance(ROLLBACK_MS);
    await owner.watch(10);
    const found =
      state === 'ok'
        ? faultsOf(owner, layout, ssid, !failure)
        : onAir(device, ssid).map(() => `is ${state}, and on air`);
    if (lab.visit(device, OFFICE.ssid).reach().internet !== layout.internet) found.push("broke the owner's network");
    if (!lab.phone.canReach(device)) found.push('locked the phone out');
    faults.push(...found.map((fault) => `${ssid} ${fault}`));
  }
  return { outcomes, faults };
}

test(
  'no change is called ok where a client cannot get online or a guest gets in',
  async () => {
    const failures = [];
    const outcomes = new Set();
    for (const layout of LAYOUTS) {
      const run = await tryChanges(layout).catch((error) => ({ outcomes: [], faults: [String(error)] }));
      for (const outcome of run.outcomes) outcomes.add(outcome);
      if (run.faults.length > 0) failures.push(JSON.stringify({ faults: run.faults, ...layout }));
    }
    expect(failures).toEqual([]);
    // Refusing everything would pass too.
    expect([...outcomes]).toEqual(
      expect.arrayContaining(['Staff ok', 'Tills ok', 'Tills failed', 'Guests ok', 'Guests refused']),
    );
  },
  RUNS * 10_000,
);

test('with the proofs off, that test fails', async () => {
  const { proverFor } = proofs;
  const trusting = { look: async () => ({ state: 'proved' }), startOver() {} };
  jest
    .spyOn(proofs, 'proverFor')
    .mockImplementation((proof, ...rest) => (proof.kind === 'onAir' ? proverFor(proof, ...rest) : trusting));
  jest.spyOn(keptApart, 'firewallFault').mockResolvedValue(undefined);
  const unseen = new Set(['Tills gives no address', 'Guests lets guests in']);
  for (const layout of LAYOUTS)
    if (unseen.size > 0) for (const fault of (await tryChanges(layout)).faults) unseen.delete(fault);
  jest.restoreAllMocks();
  expect([...unseen]).toEqual([]);
});
