import fc from 'fast-check';
import { accessEntries, ruleFor, searchEntries, withoutRule } from '@/domain/accessList';
import { endOfLimit } from '@/domain/guestAccess';
import { newNetworkFor } from '@/domain/purposes';
import { ruleDraftSchema } from '@/types/client';
import { networkDraftSchema } from '@/types/network';
import { add, edited, SEEDED, setRule, SHOP } from './configs';

const mac = (last) => `00:00:5e:00:53:0${last}`;
const client = (last, name, more = {}) => ({
  mac: mac(last),
  name,
  ip: `192.168.1.5${last}`,
  ssid: 'Shop-WiFi',
  deviceId: 'ap',
  isThisPhone: false,
  ...more,
});
const clients = [
  client(1, null),
  client(2, 'till-10'),
  client(3, 'Till-2'),
  client(3, 'Till-2', { deviceId: 'other-ap' }),
  client(4, 'visitor', { ssid: 'Guests' }),
  client(5, 'Zed', { isThisPhone: true }),
];
const config = edited(
  SHOP,
  add({ ssid: 'Guests', isGuest: true }),
  setRule(mac(2), 'allow'),
  setRule(mac(9), 'block', 'Old laptop'),
);
const entries = accessEntries(clients, config.clientRules);
const names = (list) => list.map(({ name }) => name);

test('each device is listed once: this phone first, then by name, nameless ones last', () => {
  expect(names(entries.connected)).toEqual(['Zed', 'Till-2', 'till-10', 'visitor', '']);
  expect([names(entries.allow), names(entries.block)]).toEqual([['till-10'], ['Old laptop']]);
});

test.each([' TILL-2 ', '192.168.1.53', '00-00-5E-00-53-03', '5e00.5303'])(
  'searching for %j finds the device',
  (typed) => {
    expect(names(searchEntries(entries.connected, typed))).toEqual(['Till-2']);
  },
);

test('one change allows the connected devices and turns on "only allowed", leaving guests off the list', () => {
  const allow = withoutRule(entries.connected, config).map((entry) => ruleFor(entry, 'allow'));
  const after = edited(config, { kind: 'setAllowedOnly', allowedOnly: true, allow });
  expect(after.allowedOnly).toBe(true);
  expect(after.clientRules.filter(({ action }) => action === 'allow').map((rule) => rule.mac)).toEqual(
    [1, 2, 3, 5].map(mac),
  );
});

test('this phone is offered for the allowed list even from a network that the list does not cover', () => {
  const elsewhere = [client(1, 'printer', { ssid: 'Old' }), client(5, 'Zed', { ssid: 'Old', isThisPhone: true })];
  expect(names(withoutRule(accessEntries(elsewhere, []).connected, SHOP))).toEqual(['Zed']);
});

test('a name needs no rule, outlives one, and is forgotten when it is cleared', () => {
  const call = (name) => ({ kind: 'nameClient', mac: mac(1).toUpperCase(), name });
  const named = edited(SHOP, call('Old till'), call(' Front till '));
  const unblocked = edited(named, setRule(mac(1), 'block', 'Lost'), { kind: 'deleteRule', mac: mac(1) });
  expect([named.clientRules, unblocked]).toEqual([SHOP.clientRules, named]);
  expect(names(accessEntries([client(1, 'android-4f')], [], named.clientNames).connected)).toEqual(['Front till']);
  expect(edited(named, call(''))).toStrictEqual(SHOP);
});

test('no name keeps a device from being blocked', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
      fc.string({ unit: 'binary-ascii' }),
      (long, plain) => {
        const rule = ruleFor({ mac: mac(1), name: plain + long }, 'block');
        expect(ruleDraftSchema.parse(rule)).toEqual(rule);
      },
    ),
    SEEDED,
  );
});

test.each([
  ['midnight', '2027-07-01T23:30:00Z', 'Europe/London', '2027-07-02T23:00:00.000Z'],
  ['midnight', '2027-07-01T23:30:00Z', 'America/New_York', '2027-07-02T04:00:00.000Z'],
  ['week', '2027-03-25T18:00:00Z', 'Europe/London', '2027-04-01T17:00:00.000Z'],
  ['twoHours', '2027-03-28T00:30:00Z', 'Europe/London', '2027-03-28T02:30:00.000Z'],
  ['none', '2027-07-01T23:30:00Z', 'Europe/London', null],
])('the guest limit %s from %s in %s follows the site’s clock', (limit, now, zone, end) => {
  expect(endOfLimit(limit, Date.parse(now), zone)).toBe(end);
});

test('the suggested guest network is valid whatever the site is called', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[A-Zé店][a-z é店]{0,39}$/), (siteName) => {
      const guests = newNetworkFor('guests', siteName, { openingHours: true }, (count) => new Uint8Array(count));
      expect(networkDraftSchema.safeParse(guests).success).toBe(true);
    }),
    SEEDED,
  );
});
