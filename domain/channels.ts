// Choosing channels that overlap least: with the site's own devices first, and then with the neighbours.
import type { ChannelClash, ChannelMove, Channels, TunedBand } from '@/types/channels';
import { TUNED_BANDS } from '@/types/channels';
import type { Member, Settings } from '@/types/localSite';
import { sumOf } from '@/utils/sumOf';
import { legalChannels, nearestLegal, WIDTHS } from './legalChannels';

/** A stretch of a band that a radio occupies. */
export interface Spot {
  band: TunedBand;
  channel: number;
  width: number;
}

export interface Neighbour extends Spot {
  signalDbm: number;
}

export interface SiteRadio extends Spot {
  deviceId: string;
  /** The channels that it may be moved to. */
  options: number[];
}

const MEGAHERTZ_PER_CHANNEL = 5;
const INAUDIBLE_DBM = -95;

export const spotOn = (band: TunedBand, channel: number): Spot => ({ band, channel, width: WIDTHS[band] });

/** In megahertz from the band's channel 0. Wide 5 GHz channels are fixed blocks, and a wide 2.4 GHz one grows inwards. */
function spanOf({ band, channel, width }: Spot): [from: number, to: number] {
  const from = channel * MEGAHERTZ_PER_CHANNEL - 10;
  if (band === '2.4') return channel <= 7 ? [from, from + width] : [from + 20 - width, from + 20];
  const origin = (channel < 149 ? 36 : 149) * MEGAHERTZ_PER_CHANNEL - 10;
  const start = origin + Math.floor((from - origin) / width) * width;
  return [start, start + width];
}

/** From 0 to 1: how much of the narrower one the other covers. */
export function overlap(one: Spot, other: Spot): number {
  if (one.band !== other.band) return 0;
  const [[from, to], [otherFrom, otherTo]] = [spanOf(one), spanOf(other)];
  return Math.max(0, Math.min(to, otherTo) - Math.max(from, otherFrom)) / Math.min(one.width, other.width);
}

const crowding = (spot: Spot, others: Spot[]): number => sumOf(others, (other) => overlap(spot, other));

const noise = (spot: Spot, neighbours: Neighbour[]): number =>
  sumOf(neighbours, (heard) => overlap(spot, heard) * Math.max(1, heard.signalDbm - INAUDIBLE_DBM) ** 2);

/** The first of `options` wins a tie. */
export const quietest = (
  band: TunedBand,
  options: number[],
  own: Spot[],
  neighbours: Neighbour[] = [],
): number | undefined =>
  options
    .map((channel) => spotOn(band, channel))
    .sort(
      (one, other) => crowding(one, own) - crowding(other, own) || noise(one, neighbours) - noise(other, neighbours),
    )[0]?.channel;

export const channelOptions = (member: Member, band: TunedBand, country: string): number[] =>
  legalChannels(band, country).filter((channel) => !member.lacksChannels?.includes(channel));

/** The owner's choice, or else the one made at adoption. An extender's link is wherever its parent is. */
export function plannedChannels({ channels, config }: Settings, member: Member): Channels {
  const planned: Channels = {};
  for (const band of TUNED_BANDS.filter((one) => one !== member.uplinkBand)) {
    const wanted = channels?.[member.id]?.[band] ?? member.channels?.[band];
    const channel = wanted && nearestLegal(band, wanted, channelOptions(member, band, config.details.country));
    if (channel) planned[band] = channel;
  }
  return planned;
}

const besides = (radios: SiteRadio[], radio: SiteRadio): SiteRadio[] => radios.filter((other) => other !== radio);

const totalOverlap = (radios: SiteRadio[]): number => sumOf(radios, (radio) => crowding(radio, besides(radios, radio)));

/** Moves one radio at a time, the last adopted first, for as long as that helps. */
function spread(start: SiteRadio[]): SiteRadio[] {
  const radios = [...start];
  for (let hasMoved = true; hasMoved;) {
    hasMoved = false;
    for (const [index, radio] of [...radios.entries()].reverse()) {
      const others = besides(radios, radio);
      const channel = quietest(radio.band, radio.options, others);
      const moved = channel && { ...radio, ...spotOn(radio.band, channel) };
      if (!moved || crowding(moved, others) >= crowding(radio, others)) continue;
      radios[index] = moved;
      hasMoved = true;
    }
  }
  return radios;
}

/** Two wide channels may come apart only if both are narrowed, which no single move shows. */
function bestArrangement(radios: SiteRadio[]): SiteRadio[] {
  const narrowed = radios.map((radio) => {
    const channel = nearestLegal(radio.band, radio.channel, radio.options);
    return channel && crowding(radio, besides(radios, radio)) > 0
      ? { ...radio, ...spotOn(radio.band, channel) }
      : radio;
  });
  const [gentle, thorough] = [spread(radios), spread(narrowed)];
  return totalOverlap(thorough) < totalOverlap(gentle) ? thorough : gentle;
}

/** Null when nothing is to be gained. 5 GHz hardly crosses a wall, so it counts only if every radio can be freed. */
export function findClash(radios: SiteRadio[]): ChannelClash | null {
  const deviceIds = new Set<string>();
  const fix = TUNED_BANDS.flatMap((band): ChannelMove[] => {
    const present = radios.filter((radio) => radio.band === band);
    const best = bestArrangement(present);
    const left = totalOverlap(best);
    if (left >= totalOverlap(present)) return [];
    if (band === '2.4' || left === 0)
      for (const radio of present) if (crowding(radio, besides(present, radio)) > 0) deviceIds.add(radio.deviceId);
    return best
      .filter(({ channel, width }, index) => channel !== present[index]?.channel || width !== present[index].width)
      .map(({ deviceId, channel }) => ({ deviceId, band, channel }));
  });
  return deviceIds.size > 0 ? { deviceIds: [...deviceIds], fix } : null;
}
