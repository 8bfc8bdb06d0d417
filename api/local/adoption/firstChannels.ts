// A new device is given its channels before its first networks. One that is already in use keeps its own.
import { readAbleChannels, tunedRadios, type TunedRadio } from '@/api/openwrt/read/channels';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { isForSetup, isInUse, joinedClients } from '@/api/openwrt/read/wifi';
import { channelOptions, plannedChannels, quietest, type Neighbour } from '@/domain/channels';
import { legalChannels } from '@/domain/legalChannels';
import type { Channels } from '@/types/channels';
import { isSame } from '@/utils/isSame';
import { radiosBeside, radiosOfMember, scanFrom } from '../device/airspace';
import type { LocalSite } from '../device/LocalSite';
import { placePhoneOn } from '../device/phonePlace';
import { memberEdited } from '../state/members';

/** The phone that is waiting for the scan, on the setup network, loses nothing by it. */
function servesNobody(site: LocalSite, deviceId: string, snapshot: Snapshot, radio: TunedRadio): boolean {
  const { macs } = placePhoneOn(site, deviceId, snapshot);
  return joinedClients(snapshot)
    .filter(({ wifi }) => wifi.options.device === radio.name)
    .every(({ wifi, mac }) => isForSetup(wifi) && macs.includes(mac));
}

const hasChannel = (site: LocalSite, deviceId: string, { band }: TunedRadio): boolean =>
  plannedChannels(site.settings, site.member(deviceId))[band] !== undefined;

/** Where a device is still on the factory's channels and will leave them, they are no reason to go elsewhere. */
function isAboutToMove(site: LocalSite, deviceId: string): boolean {
  const snapshot = site.seen.get(deviceId);
  const isUntuned = Object.keys(plannedChannels(site.settings, site.member(deviceId))).length === 0;
  return site.record(deviceId).adoption !== null && isUntuned && snapshot !== undefined && !isInUse(snapshot);
}

/** Safe to repeat: a channel that has been chosen stays. */
export async function chooseFirstChannels(site: LocalSite, deviceId: string, onScan: () => void): Promise<void> {
  const { ask } = site.connection(deviceId);
  const snapshot = site.seen.get(deviceId) ?? (await site.connection(deviceId).open()).snapshot;
  const { type, uplinkBand } = site.member(deviceId);
  const { country } = site.settings.config.details;
  const radios = tunedRadios(snapshot).filter(({ band }) => band !== uplinkBand);
  const untuned = isInUse(snapshot) ? [] : radios.filter((radio) => !hasChannel(site, deviceId, radio));

  const high = radios.find(({ band }) => band === '5');
  const able = high && (await readAbleChannels(ask, high));
  const lacked = able ? legalChannels('5', country).filter((channel) => !able.includes(channel)) : [];
  const lacksChannels = lacked.length > 0 ? lacked : undefined;

  const neighbours: Neighbour[] = [];
  // An extender is reached over the very radio that would scan.
  for (const radio of type === 'extender' ? [] : untuned) {
    if (!servesNobody(site, deviceId, snapshot, radio)) continue;
    onScan();
    const heard = await scanFrom(site, deviceId, radio);
    // A device that is slow to scan would be as slow again.
    if (!heard) break;
    neighbours.push(...heard);
  }

  // Nothing is awaited from here on, so devices that are adopted together each see the others' choices.
  const member = site.member(deviceId);
  const own = radiosBeside(site, deviceId).filter((radio) => !isAboutToMove(site, radio.deviceId));
  const channels: Channels = { ...member.channels };
  for (const { band } of untuned) {
    const channel = quietest(band, channelOptions({ ...member, lacksChannels }, band, country), own, neighbours);
    if (channel) channels[band] = channel;
  }
  if (!isSame([channels, lacksChannels ?? []], [member.channels ?? {}, member.lacksChannels ?? []]))
    site.store.apply(memberEdited(deviceId, { channels, lacksChannels }));
}

/** What a device that was in use passes on to its replacement, if those are channels that the app would choose. */
export function channelsToInherit(site: LocalSite, deviceId: string): Channels | undefined {
  const member = site.member(deviceId);
  const held = radiosOfMember(site, member).filter(({ channel, options }) => options.includes(channel));
  return held.length > 0 ? Object.fromEntries(held.map(({ band, channel }) => [band, channel])) : member.channels;
}
