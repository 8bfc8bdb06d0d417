// Properties of the planner and the site record, over seeded sites and every kind of lab device.
import fc from 'fast-check';
import { identify } from '@/api/openwrt/read/identity';
import { Connection } from '@/api/openwrt/rpc/Connection';
import { afterOperations, sectionKey } from '@/api/openwrt/plan/operations';
import { planDevice, planRemoval } from '@/api/openwrt/plan/planDevice';
import { readRecord } from '@/api/openwrt/read/siteRecord';
import { draftConfig } from '@/domain/editConfig';
import { EMPTY_ROSTER, mergeRosters, withEdit, without } from '@/domain/roster';
import { nodeCrypto } from '@/mocks/nodePorts';
import { newLab, SHOP_DETAILS } from '../local/shop';

const NOW = Date.UTC(2027, 0, 11);
const PARTS = ['settings', 'record', 'roster', 'links', 'tidy'];
const RUNS = { seed: 20270111, numRuns: 150 };

const network = fc.record({
  ssid: fc.string({ unit: fc.constantFrom(...'aZ9 é☕"\'\\#;'), maxLength: 8 }).map((name) => `N${name}`),
  security: fc.constantFrom('wpa2', 'wpa3', 'open'),
  passphrase: fc.stringMatching(/^[!-~]{8,20}$/),
  vlan: fc.constantFrom(1, 1, 20, 4094),
  bands: fc.constantFrom(['2.4'], ['5'], ['2.4', '5'], ['2.4', '5', '6']),
  enabled: fc.boolean(),
  isGuest: fc.boolean(),
  guestUntil: fc.option(
    fc.constantFrom(NOW - 1000, NOW + 1000).map((time) => new Date(time).toISOString()),
    { nil: undefined },
  ),
});
const rule = fc.record({
  mac: fc.stringMatching(/^00[0-9a-f]{9}1$/),
  action: fc.constantFrom('allow', 'block'),
  note: fc.constantFrom('', 'Till 2', '店'),
});
const settings = fc
  .record({
    networks: fc.uniqueArray(network, { selector: ({ ssid }) => ssid, maxLength: 8 }),
    clientRules: fc.uniqueArray(rule, { selector: ({ mac }) => mac, maxLength: 5 }),
    only: fc.boolean(),
    revision: fc.nat(99),
    takesOver: fc.boolean(),
  })
  .map(({ networks, clientRules, only, revision, takesOver }) => {
    const allowedOnly = only && clientRules.some(({ action }) => action === 'allow');
    // The same ids in every site, so that one is often an edit of another.
    const config = draftConfig(
      { details: SHOP_DETAILS, networks, clientRules, allowedOnly },
      { siteId: 's', now: NOW, newId: nodeCrypto('ids').uuid },
    );
    return {
      recordId: 'r',
      revision,
      changeId: `c${revision}`,
      ancestors: [],
      keyIds: {},
      history: [],
      adminName: 'owner',
      config,
      takenOver: takesOver ? [{ deviceId: 'd', ssid: 'Back-Office' }] : [],
    };
  });

let snapshots;
beforeAll(async () => {
  const { lab, clock, ports } = newLab();
  lab.addDevice({ name: 'fresh', prepared: false, bands: ['6g', '2g', '5g'] });
  lab.addDevice({ name: 'old', prepared: false, swconfig: true, wpa3: false, release: '25.12' });
  const wired = lab.devices.filter(({ spec }) => spec.type !== 'extender');
  const read = ({ address, pin, password }) =>
    new Connection(ports, () => ({ address, pin, mac: '', passwords: [password ?? ''] })).open();
  snapshots = (await clock.run(Promise.all(wired.map(read)))).map(({ snapshot }) => snapshot);
});

const device = fc.nat().map((index) => snapshots[index % snapshots.length]);
const memberOf = (snapshot) => ({
  ...identify(snapshot),
  id: 'd',
  edits: 0,
  pin: 'a'.repeat(64),
  address: '192.168.1.2',
});
const plan = (snapshot, wanted) => {
  const member = memberOf(snapshot);
  return planDevice(
    snapshot,
    {
      settings: wanted,
      roster: { ...EMPTY_ROSTER, members: [member] },
      member,
      linkPassphrase: '',
      pairing: null,
      parts: PARTS,
    },
    NOW,
  );
};
const after = (snapshot, { operations }) => ({ ...snapshot, sections: afterOperations(snapshot.sections, operations) });
const pushed = (snapshot, wanted) => after(snapshot, plan(snapshot, wanted));
// Moving the LAN onto VLAN 1 is kept for good.
const held = ({ sections }) =>
  Object.fromEntries(
    sections
      .filter(({ name }) => name !== 'lanward_vlan1' && name !== 'lan')
      .map((section) => [sectionKey(section), section]),
  );

test('planning again after a push gives no operations', () => {
  fc.assert(
    fc.property(device, settings, settings, (snapshot, first, second) => {
      expect(plan(pushed(pushed(snapshot, first), second), second).operations).toEqual([]);
    }),
    RUNS,
  );
});

test('undo restores what was there', () => {
  fc.assert(
    fc.property(device, settings, settings, (snapshot, first, second) => {
      const before = pushed(snapshot, first);
      expect(held(pushed(pushed(before, second), first))).toEqual(held(before));
    }),
    RUNS,
  );
});

test('removal leaves a device as it was found', () => {
  fc.assert(
    fc.property(device, settings, (snapshot, wanted) => {
      const adopted = pushed(snapshot, wanted);
      expect(held(after(adopted, planRemoval(adopted)))).toEqual(held(snapshot));
    }),
    RUNS,
  );
});

test('the record gives back the settings, without their passphrases', () => {
  fc.assert(
    fc.property(device, settings, (snapshot, wanted) => {
      const networks = wanted.config.networks.map((one) => ({ ...one, passphrase: '' }));
      expect(readRecord(pushed(snapshot, wanted).sections, 's').settings).toEqual({
        ...wanted,
        config: { ...wanted.config, networks },
      });
    }),
    RUNS,
  );
});

test('phones agree on the roster whatever order they merge in', () => {
  const edits = fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.option(fc.constantFrom('One', 'Two', 'Three'))), {
    maxLength: 4,
  });
  fc.assert(
    fc.property(edits, edits, (mine, theirs) => {
      const start = { ...EMPTY_ROSTER, members: ['a', 'b', 'c'].map((id) => ({ ...memberOf(snapshots[0]), id })) };
      const [one, other] = [mine, theirs].map((list) =>
        list.reduce((roster, [id, name]) => (name ? withEdit(roster, id, { name }) : without(roster, [id])), start),
      );
      expect(mergeRosters(one, other).members).toEqual(mergeRosters(other, one).members);
    }),
    RUNS,
  );
});
