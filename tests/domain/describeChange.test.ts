import fc from 'fast-check';
import { describeChanges, warnAbout } from '@/domain/describeChange';
import { isSame } from '@/utils/isSame';
import { add, anyDraft, change, edited, SEEDED, setRule, SHOP } from './configs';

const [shop] = SHOP.networks;

test.each([
  [add(), 'Add “Staff” (WPA2, 2.4 and 5 GHz).'],
  [change(shop, { enabled: false }), 'Turn off “Shop-WiFi”.'],
  [{ kind: 'deleteNetwork', id: shop.id }, 'Delete “Shop-WiFi”.'],
  [setRule('a483e7123456', 'block', 'Laptop'), 'Block Laptop (a4:83:e7:12:34:56).'],
])('change %# reads as one sentence, with no warning', (edit, sentence) => {
  expect(describeChanges(SHOP, edited(SHOP, edit))).toEqual([sentence]);
  expect(warnAbout(SHOP, edited(SHOP, edit))).toEqual([]);
});

test.each([
  [change(shop, { ssid: 'Shop' }), 'Rename “Shop-WiFi” to “Shop”.'],
  [change(shop, { passphrase: 'another-password' }), 'Set a new password for “Shop-WiFi”.'],
])('change %# to how clients join warns that they stay off', (edit, sentence) => {
  expect(describeChanges(SHOP, edited(SHOP, edit))).toEqual([sentence]);
  expect(warnAbout(SHOP, edited(SHOP, edit))).toEqual([expect.stringContaining('stays off until')]);
});

test.each([
  [change(shop, { security: 'wpa3' }), /Older printers/],
  [change(shop, { security: 'open' }), /Anyone nearby can join and reach/],
  [change(shop, { vlan: 20 }), /router must carry VLAN 20/],
  [change(shop, { bands: ['2.4', '5', '6'] }), /skips that band/],
  [setRule('a683e7123456'), /private address/],
])('risky change %# has its warning', (edit, warning) => {
  expect(warnAbout(SHOP, edited(SHOP, edit))).toEqual([expect.stringMatching(warning)]);
});

test('a new password says that every client must be given it', () => {
  const after = edited(SHOP, change(shop, { passphrase: 'another-password' }));
  expect(warnAbout(SHOP, after)).toEqual([expect.stringMatching(/^Every client must be given the new password\./)]);
});

test.each([
  ['Staff', 'Staff '],
  ["Joe's", 'Joe’s'],
  ["Joe's", 'Joe´s'],
  ['Café', 'Cafe\u0301'],
  ['Shop WiFi', 'shop\u00a0wifi'],
  ['Till-1', 'TiII–l'],
  ['Staff', 'St\u200bаff'],
])('%j beside %j is warned of once, when they first meet', (first, second) => {
  const before = edited(SHOP, add({ ssid: first }));
  const after = edited(before, add({ ssid: second }));
  const warning = [expect.stringContaining(`“${second}” looks like “${first}”`)];
  expect([warnAbout(before, after), warnAbout(SHOP, after)]).toEqual([warning, warning]);
  expect(warnAbout(after, edited(after, add({ ssid: `${first} 2` })))).toEqual([]);
});

test('a network kept apart says what it reaches, and leaves nothing to the owner’s router', () => {
  const after = edited(SHOP, add({ ssid: 'Tills', keptApart: true, vlan: 20 }));
  expect(describeChanges(SHOP, after)[1]).toMatch(/^Keep “Tills” apart: its clients reach each other and the internet/);
  expect(warnAbout(SHOP, after)).toEqual(['This phone cannot manage the site while it is on “Tills”.']);
});

test('opening hours are described when they are set and when they go', () => {
  const openingHours = [{ days: ['sat', 'sun'], from: '10:00', to: '16:00' }];
  const timed = edited(SHOP, add({ ssid: 'Guests', isGuest: true, openingHours }));
  const kept = edited(timed, { kind: 'setGuest', enabled: true, until: null });
  const always = edited(timed, { kind: 'setGuest', enabled: true, until: null, openingHours: null });
  expect(describeChanges(SHOP, timed)[1]).toBe('Open “Guests” Sat and Sun, 10:00 to 16:00 (site time).');
  expect(describeChanges(timed, kept)).toEqual([]);
  expect(describeChanges(timed, always)).toEqual(['Keep “Guests” open day and night.']);
});

test('naming a client is described both ways', () => {
  const named = edited(SHOP, { kind: 'nameClient', mac: 'a483e7123456', name: 'Till' });
  expect(describeChanges(SHOP, named)).toEqual(['Call a4:83:e7:12:34:56 “Till”.']);
  expect(describeChanges(named, SHOP)).toEqual(['Stop calling a4:83:e7:12:34:56 “Till”.']);
});

test('the end of guest access is given on the site’s clock', () => {
  const after = edited(SHOP, add({ isGuest: true, guestUntil: '2027-07-01T17:00:00Z' }));
  expect(describeChanges(SHOP, after)).toEqual([expect.stringContaining('until Thu 1 Jul, 18:00 (site time)')]);
});

test('many rules are counted instead of listed', () => {
  const after = edited(SHOP, ...[1, 2, 3, 4].map((last) => setRule(`a483e712345${last}`)));
  expect(describeChanges(SHOP, after)).toEqual(['Add or change 4 rules.']);
});

test('a network is described exactly when it differs, and its password is never quoted', () => {
  const someFields = fc.subarray(['ssid', 'passphrase', 'vlan', 'enabled', 'isGuest']);
  fc.assert(
    fc.property(anyDraft, anyDraft, someFields, (first, second, fields) => {
      const before = edited(SHOP, add(first));
      const after = edited(before, change(before.networks[1], Object.fromEntries(fields.map((f) => [f, second[f]]))));
      const changes = describeChanges(before, after);
      expect(changes.length === 0).toBe(isSame(before, after));
      for (const { passphrase } of [first, second])
        expect([...changes, ...warnAbout(before, after)].join()).not.toContain(passphrase);
    }),
    SEEDED,
  );
});
