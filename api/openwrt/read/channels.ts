// Where a device's radios are in their bands, which channels they can use, and whom they hear.
import { z } from 'zod';
import { overlap, type Neighbour, type Spot } from '@/domain/channels';
import { TUNED_BANDS, type TunedBand } from '@/types/channels';
import { dataOf, type UbusReader } from '../rpc/ubus';
import { text } from '../uci';
import { airName } from './onAir';
import { usableRadios, type Radio } from './radios';
import type { Snapshot } from './snapshot';
import { isSwitchedOn, liveInterfaceOf, wifiOf } from './wifi';

export type TunedRadio = Radio & { band: TunedBand };

const NARROWEST = 20;
const GIGAHERTZ: Record<TunedBand, number> = { '2.4': 2, '5': 5 };

const frequenciesReply = z.object({ results: z.array(z.object({ band: z.number(), channel: z.number() })) });

const scanReply = z.object({
  results: z.array(
    z.object({
      bssid: z.string(),
      band: z.number().optional(),
      channel: z.number().optional(),
      signal: z.number(),
      ht_operation: z.object({ secondary_channel_offset: z.string().optional() }).optional(),
      vht_operation: z.object({ channel_width: z.number().optional() }).optional(),
    }),
  ),
});

/** The first of each band. A second one is usually built for another part of that band, and is left as it is. */
export const tunedRadios = (snapshot: Snapshot): TunedRadio[] =>
  TUNED_BANDS.flatMap((band) => {
    const radio = usableRadios(snapshot).find((one) => one.band === band);
    return radio ? [{ ...radio, band }] : [];
  });

export const widthOf = ({ options }: Radio): number => Number(/\d+/.exec(text(options.htmode))?.[0] ?? NARROWEST);

const networksOn = ({ sections }: Snapshot, radio: Radio): Snapshot['sections'] =>
  wifiOf(sections).filter((wifi) => wifi.options.device === radio.name && isSwitchedOn(sections, wifi));

/** A radio that joins another network is on that one's channel, whatever it is set to. */
export const followsAnother = (snapshot: Snapshot, radio: Radio): boolean =>
  networksOn(snapshot, radio).some(({ options }) => text(options.mode ?? 'ap') !== 'ap');

/** Undefined for a radio that broadcasts nothing. */
export function spotOf(snapshot: Snapshot, radio: TunedRadio): Spot | undefined {
  const channel = Number(radio.options.channel) || snapshot.radios[radio.name]?.iwinfo?.channel;
  return channel && networksOn(snapshot, radio).length > 0
    ? { band: radio.band, channel, width: widthOf(radio) }
    : undefined;
}

/** A wide channel may swap its halves to suit a neighbour, and is then still where it was asked to be. */
export function isOnItsChannel(snapshot: Snapshot, radioName: string, excused: string[]): boolean {
  const radio = tunedRadios(snapshot).find(({ name }) => name === radioName);
  const asked = radio && spotOf(snapshot, radio);
  if (!radio || !asked || followsAnother(snapshot, radio)) return true;
  const channel = snapshot.radios[radioName]?.iwinfo?.channel;
  const heard = networksOn(snapshot, radio)
    .filter((wifi) => !excused.includes(airName(wifi)))
    .map((wifi) => liveInterfaceOf(snapshot, wifi)?.iwinfo?.channel ?? channel);
  return heard.every((one) => one !== undefined && overlap(asked, { ...asked, channel: one }) === 1);
}

/** Whatever the country. Undefined when the device does not tell. */
export async function readAbleChannels(ask: UbusReader, radio: TunedRadio): Promise<number[] | undefined> {
  const [reply] = await ask([['iwinfo', 'freqlist', { device: radio.name }]]);
  const inBand = dataOf(reply, frequenciesReply)?.results.filter(({ band }) => band === GIGAHERTZ[radio.band]);
  return inBand?.length ? inBand.map(({ channel }) => channel) : undefined;
}

/** Takes seconds, during which the radio's clients lose packets. Undefined when the radio cannot scan. */
export async function scanAround(
  ask: UbusReader,
  radio: TunedRadio,
  ownAddresses: Set<string>,
): Promise<Neighbour[] | undefined> {
  const [reply] = await ask([['iwinfo', 'scan', { device: radio.name }]]);
  return dataOf(reply, scanReply)?.results.flatMap(({ bssid, band, channel, signal, ...modes }): Neighbour[] => {
    if (!channel || band !== GIGAHERTZ[radio.band] || ownAddresses.has(bssid.toLowerCase())) return [];
    const isPaired = /above|below/.test(modes.ht_operation?.secondary_channel_offset ?? '');
    const width = isPaired ? Math.max(2 * NARROWEST, modes.vht_operation?.channel_width ?? 0) : NARROWEST;
    return [{ band: radio.band, channel, width, signalDbm: signal }];
  });
}

/** Those under which the device broadcasts are among them. */
export const addressesOf = ({ links }: Snapshot): string[] =>
  Object.values(links).flatMap(({ mac }) => mac?.toLowerCase() ?? []);
