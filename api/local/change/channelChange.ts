// What the site's channels become when the owner moves radios, and the words for the review.
import { tunedRadios, widthOf } from '@/api/openwrt/read/channels';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { channelOptions, overlap, plannedChannels, spotOn } from '@/domain/channels';
import { WIDTHS } from '@/domain/legalChannels';
import { TUNED_BANDS, type ChannelMove } from '@/types/channels';
import { SiteError } from '@/types/errors';
import type { Settings } from '@/types/localSite';
import { listInWords, quoted } from '@/utils/text';
import { radiosBeside } from '../device/airspace';
import type { LocalSite } from '../device/LocalSite';

function requirePossible(site: LocalSite, { deviceId, band, channel }: ChannelMove, snapshot?: Snapshot): void {
  const member = site.member(deviceId);
  const name = quoted(member.name);
  if (!snapshot)
    throw new SiteError('unreachable', `${name} cannot take a change now. Check it under Devices, then try again.`);
  if (member.uplinkBand === band)
    throw new SiteError('refused', `${name} follows its access point on ${band} GHz. Change the channel there.`);
  const hasRadio = tunedRadios(snapshot).some((radio) => radio.band === band);
  if (!hasRadio || !channelOptions(member, band, site.settings.config.details.country).includes(channel))
    throw new SiteError('field', `${name} cannot use channel ${channel} on ${band} GHz. Choose another.`, 'channel');
}

function warningsFor(site: LocalSite, moves: ChannelMove[], snapshots: Map<string, Snapshot>): string[] {
  const names = (ids: string[]): string => listInWords([...new Set(ids)].map((id) => site.member(id).name));
  const narrowed = moves.filter(({ deviceId, band }) =>
    [snapshots.get(deviceId) ?? []]
      .flat()
      .flatMap(tunedRadios)
      .some((radio) => radio.band === band && widthOf(radio) > WIDTHS[band]),
  );
  const followers = site.adopted().filter(({ uplinkBand }) => moves.some(({ band }) => band === uplinkBand));
  const [only, second] = moves;
  const overlapped =
    only && !second
      ? radiosBeside(site, only.deviceId).filter((radio) => overlap(radio, spotOn(only.band, only.channel)) > 0)
      : [];
  return [
    ...(narrowed.length > 0
      ? [
          `The channel gets narrower on ${names(narrowed.map(({ deviceId }) => deviceId))}: a lower top speed, and less interference.`,
        ]
      : []),
    ...(overlapped.length > 0
      ? [`It will share the channel with ${names(overlapped.map((one) => one.deviceId))}.`]
      : []),
    ...(followers.length > 0
      ? [`${names(followers.map(({ id }) => id))} may drop out for up to a minute, to follow the new channel.`]
      : []),
  ];
}

export function describeChannels(site: LocalSite, before: Settings, after: Settings): string[] {
  return site.adopted().flatMap((member) => {
    const [old, next] = [plannedChannels(before, member), plannedChannels(after, member)];
    return TUNED_BANDS.filter((band) => old[band] !== next[band]).map((band) =>
      next[band]
        ? `Set ${quoted(member.name)} to channel ${next[band]} on ${band} GHz.`
        : `Move ${quoted(member.name)} back to its own ${band} GHz channel.`,
    );
  });
}

export function channelChange(
  site: LocalSite,
  moves: ChannelMove[],
  snapshots: Map<string, Snapshot>,
): { channels: Settings['channels']; changes: string[]; warnings: string[] } {
  const { settings } = site;
  const channels = Object.fromEntries(Object.entries(settings.channels ?? {}).filter(([id]) => site.find(id)));
  for (const move of moves) {
    requirePossible(site, move, snapshots.get(move.deviceId));
    channels[move.deviceId] = { ...channels[move.deviceId], [move.band]: move.channel };
  }
  const changes = describeChannels(site, settings, { ...settings, channels });
  return { channels, changes, warnings: warningsFor(site, moves, snapshots) };
}
