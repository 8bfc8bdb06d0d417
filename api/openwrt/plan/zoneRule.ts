import { getAllTimezones, getTimezone } from 'countries-and-timezones';

/**
 * The POSIX rule that sets a device's wall clock to `zone`. `table` is the device's own, which knows some zones only by
 * another of their names, and has no UTC.
 */
export function zoneRuleFor(zone: string, table: Map<string, string>): string | undefined {
  const facts = getTimezone(zone);
  if (table.has(zone) || !facts) return table.get(zone);
  const current = facts.aliasOf ?? zone;
  const aliases = Object.values(getAllTimezones({ deprecated: true })).filter(({ aliasOf }) => aliasOf === current);
  const known = [current, ...aliases.map(({ name }) => name)].find((name) => table.has(name));
  if (known) return table.get(known);
  if (facts.utcOffset !== facts.dstOffset) return undefined;
  // POSIX counts westward.
  return `<${facts.utcOffsetStr.replace(':', '')}>${facts.utcOffset > 0 ? '-' : ''}${facts.utcOffsetStr.slice(1)}`;
}
