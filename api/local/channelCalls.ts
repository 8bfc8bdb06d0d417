// The SiteApi calls about channels, and what a device's page shows of them.
import { addressesOf, followsAnother, tunedRadios } from '@/api/openwrt/read/channels';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { readUplink } from '@/api/openwrt/read/uplink';
import type { SiteApi } from '@/api/SiteApi';
import { channelOptions, findClash, overlap, quietest, spotOn, type Spot } from '@/domain/channels';
import type { ChannelClash } from '@/types/channels';
import type { DeviceDetail } from '@/types/device';
import { SiteError } from '@/types/errors';
import { radiosBeside, radiosOfMember, scanFrom } from './device/airspace';
import type { LocalSite } from './device/LocalSite';
import { clashDismissed } from './state/members';

/** Below this a link still works, at a fraction of its speed. */
const GOOD_LINK_DBM = -70;

export function channelCalls(site: LocalSite): Pick<SiteApi, 'getChannelChoices' | 'getChannelClash' | 'dismissClash'> {
  let known: { radios: string; clash: ChannelClash | null } | undefined;

  /** Worked out again only when a radio has moved, since it compares every one with every other. */
  function clash(): ChannelClash | null {
    const radios = site.adopted().flatMap((member) => (site.seen.has(member.id) ? radiosOfMember(site, member) : []));
    const key = JSON.stringify(radios);
    if (known?.radios !== key) known = { radios: key, clash: findClash(radios) };
    return known.clash;
  }

  return {
    getChannelClash() {
      const found = clash();
      return found?.deviceIds.some((id) => !site.record(id).clashIsKnown) ? found : null;
    },

    dismissClash: () => site.store.apply(clashDismissed(clash()?.deviceIds ?? [])),

    async getChannelChoices(deviceId, band, { scan = false } = {}) {
      const member = site.member(deviceId);
      const snapshot = site.seen.get(deviceId) ?? (await site.connection(deviceId).poll()).snapshot;
      const radio = tunedRadios(snapshot).find((one) => one.band === band);
      if (!radio) throw new SiteError('unsupported', `It has no ${band} GHz radio. Choose another band.`);
      const heard = scan ? await scanFrom(site, deviceId, radio) : undefined;
      if (scan && !heard) throw new SiteError('refused', 'The scan did not finish. Try again in a minute.');

      const own = radiosBeside(site, deviceId);
      const current = radiosOfMember(site, member).find((one) => one.band === band)?.channel;
      const options = channelOptions(member, band, site.settings.config.details.country);
      const best = quietest(band, [...options.filter((one) => one === current), ...options], own, heard);
      return options.map((channel) => {
        const overlaps = (other: Spot): boolean => overlap(spotOn(band, channel), other) > 0;
        return {
          channel,
          isCurrent: channel === current,
          isBest: channel === best,
          sharedWith: own.filter(overlaps).map((other) => site.member(other.deviceId).name),
          neighbours: heard?.filter(overlaps).length ?? null,
        };
      });
    },
  };
}

/** Adds which radios the owner may move, and an extender's link. */
export async function withAirFacts(
  site: LocalSite,
  deviceId: string,
  snapshot: Snapshot,
  detail: DeviceDetail,
): Promise<DeviceDetail> {
  const member = site.member(deviceId);
  const radios = detail.radios.map((shown) => {
    const radio = tunedRadios(snapshot).find(({ name }) => name === shown.name);
    if (!radio) return shown;
    if (followsAnother(snapshot, radio)) return { ...shown, follows: true };
    const canMove = channelOptions(member, radio.band, site.settings.config.details.country).length > 0;
    return canMove ? { ...shown, movesIn: radio.band } : shown;
  });
  const link = await readUplink(site.connection(deviceId).ask, snapshot);
  if (!link) return { ...detail, radios };
  const [parentId = null] = [...site.seen].find(([, other]) => addressesOf(other).includes(link.parentAddress)) ?? [];
  return { ...detail, radios, link: { parentId, signalDbm: link.signalDbm, isGood: link.signalDbm >= GOOD_LINK_DBM } };
}
