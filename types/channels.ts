import { z } from 'zod';

/** A 6 GHz radio has room enough, and keeps the channel that it has. */
export const TUNED_BANDS = ['2.4', '5'] as const;
export type TunedBand = (typeof TUNED_BANDS)[number];

/** By band and not by radio, so that they suit the device that takes this one's place. */
export const channelsSchema = z.partialRecord(z.enum(TUNED_BANDS), z.number().int());
export type Channels = z.infer<typeof channelsSchema>;

export interface ChannelMove {
  deviceId: string;
  band: TunedBand;
  channel: number;
}

export interface ChannelChoice {
  channel: number;
  isCurrent: boolean;
  /** It overlaps least, as far as is known. */
  isBest: boolean;
  /** The names of the site's other devices that it overlaps. */
  sharedWith: string[];
  /** How many networks of other people it overlaps. Null without a scan. */
  neighbours: number | null;
}

/** Devices of the site overlap where they need not. */
export interface ChannelClash {
  deviceIds: string[];
  fix: ChannelMove[];
}
