import fc from 'fast-check';
import { add, anyDraft, change, draft, edited, SEEDED, setRule, SHOP } from './configs';

const [shop] = SHOP.networks;
const refusal = (kind, message, field?) =>
  expect.objectContaining({ kind, field, message: expect.stringMatching(message) });
const macOf = (number) => `0400${number.toString(16).padStart(8, '0')}`;
const guest = (fields) => ({ kind: 'setGuest', enabled: true, until: null, ...fields });
const GUESTS = { ssid: 'Guests', security: 'open', passphrase: '' };

test('adding a network and deleting it leaves the site as it was', () => {
  fc.assert(
    fc.property(anyDraft, (fields) => {
      const added = edited(SHOP, add(fields));
      expect(added.networks).toHaveLength(2);
      expect(edited(added, { kind: 'deleteNetwork', id: added.networks[1].id })).toEqual(SHOP);
    }),
    SEEDED,
  );
});

test('a ninth network is refused', () => {
  const full = edited(SHOP, ...[2, 3, 4, 5, 6, 7, 8].map((number) => add({ ssid: `Net ${number}` })));
  expect(() => edited(full, add())).toThrow(refusal('refused', /at most 8/));
});

test('a name in use is refused against the name', () => {
  expect(() => edited(SHOP, add({ ssid: shop.ssid }))).toThrow(refusal('field', /already/, 'ssid'));
});

test('an edit keeps what another phone changed in other fields meanwhile', () => {
  const both = edited(SHOP, change(shop, { passphrase: 'their-password' }), change(shop, { ssid: 'Mine' }));
  expect(both.networks).toMatchObject([{ id: shop.id, ssid: 'Mine', passphrase: 'their-password' }]);
});

test('an edit does not bring back a network that another phone deleted', () => {
  const deleted = edited(SHOP, { kind: 'deleteNetwork', id: shop.id });
  expect(() => edited(deleted, change(shop, { vlan: 2 }))).toThrow(refusal('refused', /deleted/));
});

test('a network that becomes open forgets its password', () => {
  expect(edited(SHOP, change(shop, { security: 'open' })).networks[0].passphrase).toBe('');
});

test('guest access reuses its network, and drops the time limit when turned off', () => {
  const on = edited(SHOP, guest({ until: '2027-07-01T17:00:00Z', create: GUESTS }));
  expect(on.networks[1]).toMatchObject({ ssid: 'Guests', isGuest: true, guestUntil: '2027-07-01T17:00:00Z' });
  const off = edited(on, guest({ enabled: false }));
  expect(off.networks).toEqual([shop, { ...on.networks[1], enabled: false, guestUntil: undefined }]);
});

test('a time limit that has passed is refused against its field', () => {
  const late = guest({ until: '2027-07-01T11:59:00Z', create: GUESTS });
  expect(() => edited(SHOP, late)).toThrow(refusal('field', /passed/, 'guestUntil'));
});

test('an address has one rule, the latest', () => {
  const config = edited(SHOP, setRule('A4-83-E7-12-34-56'), setRule('a483.e712.3456', 'allow', 'Till'));
  expect(config.clientRules).toMatchObject([{ mac: 'a4:83:e7:12:34:56', action: 'allow', note: 'Till' }]);
});

test('the 501st rule is refused', () => {
  const clientRules = Array.from({ length: 500 }, (_, number) => setRule(macOf(number)).rule);
  const full = edited(SHOP, { kind: 'replace', networks: [], clientRules, allowedOnly: false });
  expect(() => edited(full, setRule(macOf(500)))).toThrow(refusal('refused', /at most 500/));
});

test('no edit leaves "only allowed clients" with nobody allowed', () => {
  const only = { kind: 'setAllowedOnly', allowedOnly: true };
  const shutOut = refusal('refused', /shut everyone out/);
  expect(() => edited(SHOP, only)).toThrow(shutOut);
  const one = edited(SHOP, setRule(macOf(1), 'allow'), only);
  expect(() => edited(one, setRule(macOf(1), 'block'))).toThrow(shutOut);
  expect(() => edited(one, { kind: 'deleteRule', mac: one.clientRules[0].mac })).toThrow(shutOut);
});

test('replacing the site keeps the id of a network that keeps its name', () => {
  const networks = [draft(), draft({ ssid: shop.ssid })];
  const replaced = edited(SHOP, { kind: 'replace', networks, clientRules: [], allowedOnly: false });
  expect(replaced.networks.map(({ id }) => id === shop.id)).toEqual([false, true]);
});
