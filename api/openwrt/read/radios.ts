// A device's radios, by what they report. Their names and order say nothing.
import type { Band } from '@/types/network';
import { oncePer } from '@/utils/oncePer';
import type { LiveRadios } from '../rpc/replies';
import { isOwned, text, type UciSection } from '../uci';
import type { Snapshot } from './snapshot';
import { radiosOf, wifiOf } from './wifi';

export interface Radio extends UciSection {
  position: number;
  band: Band | null;
  /** How many networks its chip can broadcast, where that is known to be few. */
  networksMax: number | undefined;
  /** False once the device has given up on it, unless it already holds networks of ours. */
  isUsable: boolean;
}

const BAND_NAMES: Record<string, Band> = { '2g': '2.4', '5g': '5', '6g': '6', '11b': '2.4', '11g': '2.4', '11a': '5' };
const LAST_24_GHZ_CHANNEL = 14;
/** By the chip's name, or by the place of the one that is built into the MT7628. */
const SMALL_CHIPS = /MT7603|MT76[28x]8|10300000\.wmac/i;
const SMALL_CHIP_NETWORKS = 4;

const bandAt = (megahertz: number): Band => (megahertz < 3000 ? '2.4' : megahertz < 5925 ? '5' : '6');

function bandOf({ name, options }: UciSection, live: LiveRadios): Band | null {
  const { frequency, phy, hwmodes = [] } = live[name]?.iwinfo ?? {};
  // The radios of one Wi-Fi 7 chip all report the frequency of the first.
  const sharesChip = phy !== undefined && Object.values(live).filter(({ iwinfo }) => iwinfo?.phy === phy).length > 1;
  // While a Wi-Fi 6 radio is silent, iwinfo works its frequency out from the channel, and takes 5 GHz for 6.
  const isMisread = options.band === '5g' && bandAt(frequency ?? 0) === '6';
  if (frequency && !sharesChip && !isMisread) return bandAt(frequency);
  const configured = BAND_NAMES[text(options.band ?? options.hwmode)];
  if (configured) return configured;
  const channel = Number(options.channel);
  if (channel > 0) return channel <= LAST_24_GHZ_CHANNEL ? '2.4' : '5';
  if (hwmodes.includes('g')) return '2.4';
  return hwmodes.includes('a') || hwmodes.includes('ac') ? '5' : null;
}

export const readRadios = oncePer(({ sections, radios: live }: Snapshot): Radio[] => {
  const ours = wifiOf(sections).filter(isOwned);
  return radiosOf(sections).map((radio, position) => {
    const { retry_setup_failed: hasFailed, iwinfo } = live[radio.name] ?? {};
    const isSmall = SMALL_CHIPS.test(`${iwinfo?.hardware?.name ?? ''} ${text(radio.options.path)}`);
    return {
      ...radio,
      position,
      band: bandOf(radio, live),
      networksMax: isSmall ? SMALL_CHIP_NETWORKS : undefined,
      isUsable: !hasFailed || ours.some(({ options }) => options.device === radio.name),
    };
  });
});

export const usableRadios = (snapshot: Snapshot): Radio[] => readRadios(snapshot).filter(({ isUsable }) => isUsable);

/** The band of a Wi-Fi section's radio. */
export const bandUnder = (snapshot: Snapshot, wifi: UciSection): Band | null =>
  readRadios(snapshot).find(({ name }) => name === wifi.options.device)?.band ?? null;
