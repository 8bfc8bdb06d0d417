// A radio's channel and width are borrowed, so a device that leaves the site gets its own back.
import { WIDTHS } from '@/domain/legalChannels';
import type { Channels } from '@/types/channels';
import { tunedRadios, widthOf } from '../read/channels';
import type { Snapshot } from '../read/snapshot';
import { text } from '../uci';
import { changedOptions, ownersValue, type Borrowed, type Operation } from './operations';

export const tuningOptions = (snapshot: Snapshot, channels: Channels): Borrowed[] =>
  tunedRadios(snapshot).flatMap((section): Borrowed[] => {
    const channel = channels[section.band];
    if (!channel) return [];
    const borrow = (option: string, value: string): Borrowed => ({ part: 'settings', section, option, value });
    const htmode = text(ownersValue(section, 'htmode'));
    const width = Math.min(widthOf({ ...section, options: { htmode } }), WIDTHS[section.band]);
    // "HT40+" says on which side the second half lies, which suited only the old channel.
    const narrowed = htmode.replace(/\d+[+-]?$/, `${width}`);
    return [borrow('channel', `${channel}`), ...(narrowed === htmode ? [] : [borrow('htmode', narrowed)])];
  });

/** The names of the radios that these operations move to a channel of the app's choosing. */
export const retunedRadios = (operations: Operation[]): string[] =>
  operations
    .filter((one) => one.config === 'wireless' && one.part === 'settings' && changedOptions(one).includes('channel'))
    .map(({ name }) => name);
