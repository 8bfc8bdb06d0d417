import { formatInZone } from './time';

/** Only letters and digits of the site's name are kept, so that it can never be a path. */
export function siteFileName(site: { name: string; timeZone: string }, kind: string, now: number): string {
  const words = site.name.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${['lanward', kind, ...words, formatInZone(now, site.timeZone, 'yyyy-MM-dd-HHmm')].join('-')}.json`;
}
