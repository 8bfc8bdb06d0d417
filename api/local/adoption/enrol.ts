// Making a device a member: a new one, or the hardware that now stands where a member stood.
import { gatewayObstacle } from '@/api/openwrt/plan/keptApart';
import { identify } from '@/api/openwrt/read/identity';
import { markersOf, readRoster } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { isInUse } from '@/api/openwrt/read/wifi';
import { deviceKindName } from '@/domain/deviceKind';
import { validated } from '@/domain/editConfig';
import { servedBy } from '@/domain/gateways';
import { mergeRosters } from '@/domain/roster';
import { SKIPS } from '@/domain/skipWords';
import { deviceNameSchema } from '@/types/device';
import { SiteError } from '@/types/errors';
import type { Member, Roster } from '@/types/localSite';
import { quoted } from '@/utils/text';
import type { LocalSite } from '../device/LocalSite';
import type { Host } from '../device/search';
import { memberEnrolled } from '../state/members';
import { channelsToInherit } from './firstChannels';

export interface Newcomer extends Host {
  /** The one that it has now. */
  password: string;
  snapshot: Snapshot;
}

export interface Place extends Pick<Member, 'uplinkBand' | 'linkId'> {
  /** A member's, for a device that takes its place. */
  id: string;
  name?: string;
}

const withMac = ({ members }: Roster, { mac }: Snapshot): Member | undefined =>
  members.find((member) => mac !== '' && member.mac === mac);

/** The member that this very box was, before a reset or a new certificate. */
export const formerSelf = (site: LocalSite, snapshot: Snapshot): Member | undefined =>
  withMac(site.data.roster, snapshot);

/** Also by the box's own record, since another phone may have adopted it without this one hearing of it yet. */
export function knownAs(site: LocalSite, snapshot: Snapshot): Member | undefined {
  const { roster } = site.data;
  const isOurs = markersOf(snapshot.sections)[0]?.recordId === site.settings.recordId;
  const held = isOurs ? readRoster(snapshot.sections) : null;
  return formerSelf(site, snapshot) ?? (held ? withMac(mergeRosters(roster, held), snapshot) : undefined);
}

export function requireFit(site: LocalSite, old: Member, snapshot: Snapshot): void {
  const refuse = (reason: string): never => {
    throw new SiteError('refused', `It cannot take the place of ${quoted(old.name)}. ${reason}`);
  };
  const known = knownAs(site, snapshot);
  if (known && known.id !== old.id) refuse(`It is already in this site, as ${quoted(known.name)}. Choose another.`);
  if (identify(snapshot).type !== old.type)
    refuse(`Choose another ${deviceKindName({ type: old.type }).toLowerCase()}.`);
  for (const { ssid, vlan } of servedBy(site.settings, old.id)) {
    const obstacle = gatewayObstacle(snapshot, vlan);
    if (obstacle)
      refuse(
        `That one gives out the addresses on ${quoted(ssid)}, and this one ${SKIPS[obstacle].cause}. ${SKIPS[obstacle].next}`,
      );
  }
}

/** Both passwords are stored before the device is told the new one. */
export async function enrol(site: LocalSite, newcomer: Newcomer, { name: typed, ...place }: Place): Promise<void> {
  const { address, pin, password, snapshot } = newcomer;
  const identity = identify(snapshot);
  const old = site.find(place.id);
  const name = typed === undefined ? (old?.name ?? identity.name) : validated(deviceNameSchema, typed, 'name');
  const isSwap = old !== undefined && old.mac !== identity.mac;
  // One that has only a new certificate is still in use, on the channels that it had.
  const channels = old && (isSwap || !isInUse(snapshot) ? channelsToInherit(site, old.id) : old.channels);
  const member: Member = { ...identity, ...place, name, edits: 0, address, pin, ...(channels && { channels }) };
  const entry = isSwap ? site.historyEntry(`Replace ${quoted(old.name)} with another device.`) : undefined;
  await site.store.commit(memberEnrolled(member, password, entry));
  site.seen.set(member.id, snapshot);
}
