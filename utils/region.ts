import { getAllCountries, getCountry, getCountryForTimezone } from 'countries-and-timezones';
import type { SiteDetails } from '@/types/site';

interface Choice {
  value: string;
  label: string;
}

export function countryChoices(): Choice[] {
  const { compare } = new Intl.Collator('en');
  return Object.values(getAllCountries())
    .map(({ id, name }) => ({ value: id, label: name }))
    .sort((one, other) => compare(one.label, other.label));
}

export const countryName = (code: string): string => getCountry(code)?.name ?? code;

export const zoneName = (zone: string): string => zone.replaceAll('_', ' ');

export const zonesOf = (country: string): string[] => getCountry(country)?.timezones ?? [];

/** The country's zones, and the chosen one even if it lies elsewhere. */
export const zoneChoices = (country: string, chosen: string): Choice[] =>
  [...new Set([...zonesOf(country), chosen])].filter(Boolean).map((zone) => ({ value: zone, label: zoneName(zone) }));

/** The phone's clock says where it is. Its language does not, so a zone with no country leaves that to the owner. */
export function guessSiteDetails(): SiteDetails {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  return { name: '', country: getCountryForTimezone(timeZone)?.id ?? '', timeZone };
}
