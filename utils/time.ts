import { TZDate, tzOffset } from '@date-fns/tz';
import { getAllTimezones, getTimezone } from 'countries-and-timezones';
import { format } from 'date-fns/format';

export const toIso = (epochMs: number): string => new Date(epochMs).toISOString();

const isKnownHere = (zone: string): boolean => !Number.isNaN(tzOffset(zone, new Date()));

/** iOS knows some zones only by an old name, such as Asia/Calcutta, and an old phone lacks the newest altogether. */
function nameOnThisPhone(zone: string): string {
  if (isKnownHere(zone)) return zone;
  const facts = getTimezone(zone);
  const current = facts?.aliasOf ?? zone;
  const aliases = Object.values(getAllTimezones({ deprecated: true })).filter(({ aliasOf }) => aliasOf === current);
  return [current, ...aliases.map(({ name }) => name)].find(isKnownHere) ?? facts?.utcOffsetStr ?? '+00:00';
}

const namesOnThisPhone = new Map<string, string>();

/** A date whose fields read on the site's wall clock instead of the phone's. */
export function inZone(time: string | number, timeZone: string): TZDate {
  const name = namesOnThisPhone.get(timeZone) ?? nameOnThisPhone(timeZone);
  namesOnThisPhone.set(timeZone, name);
  return new TZDate(new Date(time).getTime(), name);
}

export const formatInZone = (time: string | number, timeZone: string, pattern: string): string =>
  format(inZone(time, timeZone), pattern);
