import { jobStanding, timedOptions } from '@/api/openwrt/plan/expiryJob';
import { zoneRuleFor } from '@/api/openwrt/plan/zoneRule';

const ZONE = 'Europe/London';
const onMonday = (time) => Date.parse(`2027-01-11T${time}Z`);
const GUESTS = { enabled: true, openingHours: [{ days: ['mon'], from: '09:00', to: '17:30' }] };

test('hours reach the device as weekday and time, split where the week ends', () => {
  const openingHours = [...GUESTS.openingHours, { days: ['sun'], from: '22:00', to: '02:00' }];
  expect(timedOptions({ ...GUESTS, openingHours }, onMonday('03:00'), ZONE)).toEqual({
    lanward_hours: '10000 10200 10900 11730 72200 80000',
    disabled: '1',
  });
});

test('the job is given no hours for a network that the owner has turned off', () => {
  expect(timedOptions({ ...GUESTS, enabled: false }, onMonday('12:00'), ZONE)).toEqual({ disabled: '1' });
});

test.each([
  ['opening that is seconds late', GUESTS, '09:00:40', 'due'],
  ['opening that is minutes late', GUESTS, '09:02:00', 'overdue'],
  ['opening that is seconds early', GUESTS, '08:59:50', 'due'],
  ['closing that is hours late', GUESTS, '22:00:00', 'overdue'],
  ['time limit that has just passed', { enabled: true, guestUntil: '2027-01-11T12:00:00Z' }, '12:00:30', 'due'],
  ['switch before the time limit', { enabled: true, guestUntil: '2027-01-11T12:00:00Z' }, '11:00:00', null],
  ['switch on a network with no times', { enabled: true }, '12:00:00', null],
])('a(n) %s stands as it should with the job', (_, network, time, standing) => {
  const { disabled, ...options } = timedOptions(network, onMonday(time), ZONE);
  const place = { config: 'wireless', name: 'lw_wifi' };
  const operation = { ...place, action: 'edit', set: { disabled }, unset: [] };
  expect(jobStanding(operation, [{ ...place, options }], onMonday(time), ZONE)).toBe(standing);
});

test.each([
  ['Asia/Calcutta', 'IST-5:30'],
  ['UTC', '<+0000>00:00'],
  ['Asia/Tokyo', '<+0900>-09:00'],
  ['Europe/Paris', undefined],
])('a device whose table lacks %s gets the rule %s', (zone, rule) => {
  expect(zoneRuleFor(zone, new Map([['Asia/Kolkata', 'IST-5:30']]))).toBe(rule);
});
