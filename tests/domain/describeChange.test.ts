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
