import { getAllTimezones } from 'countries-and-timezones';
import type { Release } from '../../types/equipment';

// The other zones get their standard offset alone, with no summer time.
const RULES: Record<string, string> = {
  'America/Los_Angeles': 'PST8PDT,M3.2.0,M11.1.0',
  'America/New_York': 'EST5EDT,M3.2.0,M11.1.0',
  'Europe/Berlin': 'CET-1CEST,M3.5.0,M10.5.0/3',
  'Europe/London': 'GMT0BST,M3.5.0/1,M10.5.0',
};

function fixedRule(utcOffset: string): string {
  const westward = `${utcOffset.startsWith('-') ? '' : '-'}${utcOffset.slice(1)}`;
  return `<${utcOffset.replace(':', '')}>${westward}`;
}

const ZONES = Object.values(getAllTimezones({ deprecated: true }));
const tables = new Map<Release, object>();

/** LuCI's table. It has no "UTC", and 24.10 spells names with spaces. */
export function timeZoneTable(release: Release): object {
  const table =
    tables.get(release) ??
    Object.fromEntries(
      ZONES.filter(({ name, countries }) => name.includes('/') && countries.length > 0).map(
        ({ name, utcOffsetStr }) => [
          release === '24.10' ? name.replaceAll('_', ' ') : name,
          { tzstring: RULES[name] ?? fixedRule(utcOffsetStr) },
        ],
      ),
    );
  tables.set(release, table);
  return table;
}

/** The standard offset of a POSIX rule, in seconds east of UTC. */
export function offsetOf(rule: string): number {
  const [, sign, hours = '0', minutes = '0'] = /^(?:<[^>]*>|[A-Z]+)(-?)(\d+)(?::(\d+))?/.exec(rule) ?? [];
  return (sign ? 1 : -1) * (Number(hours) * 3600 + Number(minutes) * 60);
}
