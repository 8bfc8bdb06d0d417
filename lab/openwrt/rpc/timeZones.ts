// Time zones as a device has them: POSIX rules, which say when summer time starts and ends.
import { getAllTimezones, type Timezone } from 'countries-and-timezones';
import type { Release } from '../../types/equipment';

const HOUR_S = 3600;

/** Spelt as LuCI has them. The others are built below, with their offsets for names. */
const RULES: Record<string, string> = {
  'America/Los_Angeles': 'PST8PDT,M3.2.0,M11.1.0',
  'America/New_York': 'EST5EDT,M3.2.0,M11.1.0',
  'Europe/Berlin': 'CET-1CEST,M3.5.0,M10.5.0/3',
  'Europe/London': 'GMT0BST,M3.5.0/1,M10.5.0',
};

function summerOf({ name, countries, utcOffset, dstOffset }: Timezone): string {
  if (name === 'Australia/Lord_Howe') return 'M10.1.0,M4.1.0';
  if (name === 'Pacific/Chatham') return 'M9.5.0/2:45,M4.1.0/3:45';
  if (name === 'Pacific/Easter') return 'M9.1.6/22,M4.1.6/22';
  const isIn = (...codes: string[]): boolean => countries.some((code) => codes.includes(code));
  if (isIn('US', 'CA', 'MX', 'BM', 'BS', 'HT', 'TC') || name === 'America/Thule') return 'M3.2.0,M11.1.0';
  if (isIn('AU', 'NF')) return 'M10.1.0,M4.1.0/3';
  if (isIn('NZ') || name === 'Antarctica/McMurdo') return 'M9.5.0,M4.1.0/3';
  if (isIn('CL')) return 'M9.1.6/24,M4.1.6/24';
  if (isIn('IL')) return 'M3.4.4/26,M10.5.0';
  // Europe changes at 01:00 UTC. The few countries left change on other days, which are not modelled.
  return isIn('PM') ? 'M3.2.0,M11.1.0' : `M3.5.0/${1 + utcOffset / 60},M10.5.0/${1 + dstOffset / 60}`;
}

const spelt = (offset: string): string =>
  `<${offset.replace(':', '')}>${offset.startsWith('-') ? '' : '-'}${offset.slice(1)}`;

const ruleOf = (zone: Timezone): string =>
  RULES[zone.name] ??
  spelt(zone.utcOffsetStr) + (zone.dstOffset > zone.utcOffset ? `${spelt(zone.dstOffsetStr)},${summerOf(zone)}` : '');

const ZONES = Object.values(getAllTimezones({ deprecated: true }));
const tables = new Map<Release, object>();

/** LuCI's table. It has no "UTC", and 24.10 spells names with spaces. */
export function timeZoneTable(release: Release): object {
  const table =
    tables.get(release) ??
    Object.fromEntries(
      ZONES.filter(({ name, countries }) => name.includes('/') && countries.length > 0).map((zone) => [
        release === '25.12' ? zone.name : zone.name.replaceAll('_', ' '),
        { tzstring: ruleOf(zone) },
      ]),
    );
  tables.set(release, table);
  return table;
}

function secondsIn(time: string): number {
  const [hours = 0, minutes = 0] = time.replace('-', '').split(':').map(Number);
  return (time.startsWith('-') ? -1 : 1) * (hours * HOUR_S + minutes * 60);
}

/** "M3.5.0/1" is 01:00 on the last Sunday of March. In seconds, as if the wall clock were UTC. */
function wallTimeOf(change: string, year: number): number {
  const [date = '', time = '2'] = change.slice(1).split('/');
  const [month = 1, week = 1, weekday = 0] = date.split('.').map(Number);
  const first = 1 + ((weekday - new Date(Date.UTC(year, month - 1, 1)).getUTCDay() + 7) % 7);
  const day = first + 7 * (week - 1);
  const daysInMonth = new Date(Date.UTC(year, month, 0)).getUTCDate();
  return Date.UTC(year, month - 1, day > daysInMonth ? day - 7 : day) / 1000 + secondsIn(time);
}

const RULE = /^(?:<[^>]*>|[A-Z]+)(-?[\d:]+)(?:(?:<[^>]*>|[A-Z]+)(-?[\d:]+)?,(M[^,]+),(M[^,]+))?/;

/** What a device with this rule shows at `epochMs`, as a date whose UTC fields read as its wall clock. */
export function wallClock(rule: string, epochMs: number): Date {
  const [, standardWest = '0', summerWest, starts, ends] = RULE.exec(rule) ?? [];
  const standard = -secondsIn(standardWest);
  if (!starts || !ends) return new Date(epochMs + standard * 1000);
  const summer = summerWest ? -secondsIn(summerWest) : standard + HOUR_S;
  const year = new Date(epochMs).getUTCFullYear();
  const [from, to, now] = [wallTimeOf(starts, year) - standard, wallTimeOf(ends, year) - summer, epochMs / 1000];
  const isSummer = from < to ? from <= now && now < to : from <= now || now < to;
  return new Date(epochMs + (isSummer ? summer : standard) * 1000);
}
