// Countries and time zones as an owner knows them.
import { getAllCountries, getCountry, getTimezone } from 'countries-and-timezones';
import type { SiteDetails } from '@/types/site';
import { compareNames } from '@/utils/text';

export interface PlaceChoice {
  value: string;
  label: string;
}

const CITY_ZONE = /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

const byLabel = (one: PlaceChoice, other: PlaceChoice): number => compareNames(one.label, other.label);
const homeOf = (zone: string): string | undefined => getTimezone(zone)?.countries[0];

/** Asia/Calcutta is an old name for Asia/Kolkata. Europe/Oslo only shares Berlin's rules, so it keeps its name. */
function currentName(zone: string): string {
  const target = getTimezone(zone)?.aliasOf;
  return target && homeOf(target) === homeOf(zone) ? target : zone;
}

function zonesOf(country: string): string[] {
  const all: string[] = getCountry(country, { deprecated: true })?.timezones ?? [];
  const own = all.filter((zone) => CITY_ZONE.test(zone) && homeOf(zone) === country && currentName(zone) === zone);
  return own.length > 0 ? own : all.length > 0 ? all : ['Etc/UTC'];
}

export const countryName = (country: string): string => getCountry(country)?.name ?? country;

export const zoneName = (zone: string): string =>
  zone.replace(CITY_ZONE, '').replace('Etc/', '').replaceAll('_', ' ').split('/').reverse().join(', ');

export const countryChoices = (): PlaceChoice[] =>
  Object.values(getAllCountries())
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort(byLabel);

/** A country's zones. `chosen` stays on offer even if it is another country's, as it can be in a saved site. */
export function zoneChoices(country: string, chosen = ''): PlaceChoice[] {
  const zones = new Set([...(country ? zonesOf(country) : []), ...(chosen ? [chosen] : [])]);
  return [...zones]
    .map((zone) => ({ value: zone, label: `${zoneName(zone)} (UTC${getTimezone(zone)?.utcOffsetStr ?? ''})` }))
    .sort(byLabel);
}

/** The zone to show once `country` is picked. Empty when the country has several and `zone` is none of them. */
export function zoneWithin(country: string, zone: string): string {
  if (!country) return '';
  const zones = zonesOf(country);
  if (zones.includes(zone)) return zone;
  return zones.length === 1 ? (zones[0] ?? '') : '';
}

/**
 * Where the phone seems to be. The zone decides, because the radio rules depend on where the shop is, and many phones
 * speak en-US far from there. A part that cannot be told is empty.
 */
export function guessPlace(phone: { timeZone: string; locale: string }): Pick<SiteDetails, 'country' | 'timeZone'> {
  const region = /[-_]([A-Z]{2})(?:[-_]|$)/.exec(phone.locale)?.[1] ?? '';
  const known = getTimezone(phone.timeZone);
  const countries: string[] = known?.countries ?? [];
  const country = countries[0] ?? getCountry(region)?.id ?? '';
  return { country, timeZone: known ? currentName(known.name) : zoneWithin(country, '') };
}
