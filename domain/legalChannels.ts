// Which channels need no radar check, by country. The lists follow the kernel's regulatory database, wireless-regdb.
import type { TunedBand } from '@/types/channels';

/** Those that do not overlap, at the widths below. Every client can use them, which is not so of 12 and 13. */
const ON_24_GHZ = [1, 6, 11];
const LOWER_5_GHZ = [36, 44];
const UPPER_5_GHZ = [149, 157];

/** In megahertz. At the factory's 80, all the radar-free 5 GHz of a European country is one channel. */
export const WIDTHS: Record<TunedBand, number> = { '2.4': 20, '5': 40 };

const WITHOUT_LOWER = 'AM BD BH BO BZ CU EC GU KP KR NG PK SV TG YE'.split(' ');
/** Without the European countries that have opened it lately, where many clients still stay off it. */
const WITH_UPPER =
  `AE AR AS AU BB BD BF BM BN BO BR BS BZ CA CF CI CL CN CO CR CU CX DM DO EC FM GD GH GT GY HK HN HT ID
  IN JM JO KN KR KY KZ LB LC MH MN MO MP MU MV MX MY NG NI NP NZ PA PE PG PH PK PR PW PY RW SG SN TC TH TT TW UG US UY VE
  VI VN VU`.split(/\s+/);

export const legalChannels = (band: TunedBand, country: string): number[] =>
  band === '2.4'
    ? ON_24_GHZ
    : [...(WITHOUT_LOWER.includes(country) ? [] : LOWER_5_GHZ), ...(WITH_UPPER.includes(country) ? UPPER_5_GHZ : [])];

/** After a change of country, a channel gives way to its counterpart, so that two devices stay apart. */
export function nearestLegal(band: TunedBand, channel: number, allowed: number[]): number | undefined {
  if (allowed.includes(channel)) return channel;
  const position = band === '5' ? [...LOWER_5_GHZ, ...UPPER_5_GHZ].indexOf(channel) : 0;
  return allowed[Math.max(position, 0) % allowed.length];
}
