// The channels that the site's own devices occupy, and what one of them hears besides.
import { addressesOf, followsAnother, scanAround, spotOf, tunedRadios } from '@/api/openwrt/read/channels';
import type { TunedRadio } from '@/api/openwrt/read/channels';
import { channelOptions, plannedChannels, spotOn, type Neighbour, type SiteRadio } from '@/domain/channels';
import { TUNED_BANDS } from '@/types/channels';
import type { Member } from '@/types/localSite';
import type { LocalSite } from './LocalSite';

/** A planned channel counts even while its device is off, or has yet to take it. */
export function radiosOfMember(site: LocalSite, member: Member): SiteRadio[] {
  const { settings } = site;
  const planned = plannedChannels(settings, member);
  const snapshot = site.seen.get(member.id);
  return TUNED_BANDS.flatMap((band) => {
    const radio = snapshot && tunedRadios(snapshot).find((one) => one.band === band);
    if (snapshot && !radio) return [];
    const channel = planned[band];
    const held = radio && !followsAnother(snapshot, radio) ? spotOf(snapshot, radio) : undefined;
    const spot = channel ? spotOn(band, channel) : held;
    const options = channelOptions(member, band, settings.config.details.country);
    return spot ? [{ ...spot, deviceId: member.id, options }] : [];
  });
}

export const radiosBeside = (site: LocalSite, deviceId: string): SiteRadio[] =>
  site.data.roster.members.filter(({ id }) => id !== deviceId).flatMap((member) => radiosOfMember(site, member));

/** Undefined when the radio cannot scan, or takes longer over it than a request may. */
export const scanFrom = (site: LocalSite, deviceId: string, radio: TunedRadio): Promise<Neighbour[] | undefined> =>
  site
    .withDevice(deviceId, () =>
      scanAround(site.connection(deviceId).ask, radio, new Set([...site.seen.values()].flatMap(addressesOf))),
    )
    .catch(site.ports.log.catching(`scan from ${deviceId}`));
