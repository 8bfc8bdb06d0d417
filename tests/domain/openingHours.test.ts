import fc from 'fast-check';
import { isBroadcast } from '@/domain/networks';
import { hoursInWords, isOpenAt, nextSwitch, USUAL_HOURS } from '@/domain/openingHours';
import { openingHoursSchema, WEEKDAYS } from '@/types/openingHours';
import { formatInZone, toIso } from '@/utils/time';
import { SEEDED } from './configs';

const LONDON = 'Europe/London';
const MINUTE = 60_000;
const spell = (days, from, to) => ({ days: days.split(' '), from, to });
const daily = (from, to) => [{ days: [...WEEKDAYS], from, to }];
const at = (time) => Date.parse(`2027-${time}:00Z`);

function switchesFrom(hours, start, count, zone = LONDON) {
  let time = at(start);
  return Array.from({ length: count }, () => toIso((time = nextSwitch(hours, time, zone))).slice(5, 16));
}

test('hours past midnight belong to the day on which they start, on Sundays too', () => {
  const bar = [spell('fri sun', '20:00', '02:00')];
  expect(switchesFrom(bar, '01-06T12:00', 4)).toEqual(['01-08T20:00', '01-09T02:00', '01-10T20:00', '01-11T02:00']);
});

test('hours are the site’s, wherever the phone is', () => {
  expect(switchesFrom(daily('09:00', '17:00'), '01-06T00:00', 2, 'Asia/Kolkata')).toEqual([
    '01-06T03:30',
    '01-06T11:30',
  ]);
});

test.each([
  ['forward', daily('09:00', '17:00'), '03-27T12:00', ['03-27T17:00', '03-28T08:00', '03-28T16:00']],
  ['back', daily('09:00', '17:00'), '10-30T12:00', ['10-30T16:00', '10-31T09:00', '10-31T17:00']],
  ['over closing time', daily('20:00', '01:30'), '03-27T21:00', ['03-28T01:00', '03-28T19:00']],
  ['back over closing time', daily('20:00', '01:30'), '10-30T21:00', ['10-31T00:30', '10-31T01:00', '10-31T01:30']],
])('hours follow the wall clock when it goes %s', (_, hours, start, expected) => {
  expect(switchesFrom(hours, start, expected.length)).toEqual(expected);
});

test('spells that touch make one, and a whole week never closes', () => {
  const joined = [spell('mon', '09:00', '13:00'), spell('mon', '13:00', '18:00'), spell('mon', '10:00', '11:00')];
  expect(switchesFrom(joined, '01-11T00:00', 2)).toEqual(['01-11T09:00', '01-11T18:00']);
  expect(nextSwitch(daily('04:00', '04:00'), at('01-06T00:00'), LONDON)).toBeNull();
});

test('any hours are open exactly when one of their spells says so, until the next switch', () => {
  const time = fc.stringMatching(/^([01]\d|2[0-3]):[03]0$/);
  const anyHours = fc.array(fc.record({ days: fc.subarray([...WEEKDAYS], { minLength: 1 }), from: time, to: time }), {
    minLength: 1,
    maxLength: 3,
  });
  const zones = fc.constantFrom(LONDON, 'America/New_York', 'Australia/Lord_Howe');
  const weeks = fc.constantFrom('03-09T00:00', '03-24T00:00', '03-31T00:00', '10-27T00:00');
  fc.assert(
    fc.property(anyHours, zones, weeks, fc.nat(7 * 24 * 60), (hours, zone, week, minutes) => {
      const bySpells = (moment) => {
        const [day, clock] = formatInZone(moment, zone, 'i HH:mm').split(' ');
        const [today, yesterday] = [WEEKDAYS[day - 1], WEEKDAYS.at(day - 2)];
        return hours.some(({ days, from, to }) =>
          from < to
            ? days.includes(today) && from <= clock && clock < to
            : (days.includes(today) && from <= clock) || (days.includes(yesterday) && clock < to),
        );
      };
      const now = at(week) + minutes * MINUTE;
      const open = isOpenAt(hours, now, zone);
      const next = nextSwitch(hours, now, zone);
      expect(open).toBe(bySpells(now));
      if (next !== null) expect([next > now, bySpells(next - MINUTE), bySpells(next)]).toEqual([true, open, !open]);
    }),
    SEEDED,
  );
});

test('a time limit and the switch both override the hours', () => {
  const guests = { enabled: true, openingHours: USUAL_HOURS };
  const noon = at('01-07T12:00');
  expect(isBroadcast(guests, noon, LONDON)).toBe(true);
  expect(isBroadcast(guests, at('01-07T03:00'), LONDON)).toBe(false);
  expect(isBroadcast({ ...guests, guestUntil: toIso(noon) }, noon, LONDON)).toBe(false);
  expect(isBroadcast({ ...guests, enabled: false }, noon, LONDON)).toBe(false);
});

test.each([
  [USUAL_HOURS, 'every day, 06:00 to midnight'],
  [[spell('mon tue wed fri sat', '08:00', '18:00')], 'Mon to Wed, Fri and Sat, 08:00 to 18:00'],
  [[spell('sat', '20:00', '02:00'), spell('sun', '00:00', '00:00')], 'Sat, 20:00 to 02:00 the next day; Sun, all day'],
])('hours %# read as words', (hours, words) => {
  expect(hoursInWords(hours)).toBe(words);
});

test.each([
  [[]],
  [[{ days: [], from: '09:00', to: '17:00' }]],
  [[spell('mon', '09:00', '24:00')]],
  [[spell('mon', '9;rm', '17:00')]],
])('bad hours %# are refused', (hours) => {
  expect(openingHoursSchema.safeParse(hours).success).toBe(false);
});
