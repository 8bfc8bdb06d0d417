// A small part of the regulatory database. Europe is taken as it was before some of it opened the upper 5 GHz channels.
import type { Band } from '../../types/equipment';

const AMERICAS = ['US', 'CA', 'MX', 'PR', 'TW'];
const WITHOUT_UPPER_5_GHZ =
  `AT BE BG CH CY CZ DE DK EE EG ES FI FR GB GR HR HU IE IL IS IT JP LT LU LV MA MT NL NO PL PT
  RO RS SE SI SK TR ZA`.split(/\s+/);
const WITHOUT_6_GHZ = ['', 'CN', 'IN', 'ID', 'EG', 'NG'];

const every = (step: number, first: number, last: number): number[] =>
  Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);

/** Those on which it may be an access point. No country is the world domain. */
export function channelsIn(band: Band, given: string): number[] {
  const country = given.toUpperCase();
  if (band === '2g') return every(1, 1, country === '' || AMERICAS.includes(country) ? 11 : 13);
  if (band === '6g') return WITHOUT_6_GHZ.includes(country) ? [] : every(4, 1, AMERICAS.includes(country) ? 233 : 93);
  return [
    ...every(4, 36, 64),
    ...(country === 'CN' ? [] : every(4, 100, 140)),
    ...(WITHOUT_UPPER_5_GHZ.includes(country) ? [] : every(4, 149, 165)),
  ];
}

export const frequencyOf = ({ band, channel }: { band: Band; channel: number }): number =>
  channel * 5 + { '2g': 2407, '5g': 5000, '6g': 5950 }[band];
