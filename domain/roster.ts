import type { Member, Roster } from '@/types/localSite';
import { keepIfSame } from '@/utils/isSame';

const isLater = (one: Member, other: Member): boolean =>
  one.edits === other.edits ? `${one.name}${one.address}` > `${other.name}${other.address}` : one.edits > other.edits;

/** Any two phones reach the same members, whatever order they hear of each other's edits in. A removal is final. */
export function mergeRosters(ours: Roster, theirs: Roster): Roster {
  const removedIds = [...new Set([...ours.removedIds, ...theirs.removedIds])];
  const members = new Map<string, Member>();
  for (const member of [...ours.members, ...theirs.members]) {
    const known = members.get(member.id);
    if (!removedIds.includes(member.id) && (!known || isLater(member, known))) members.set(member.id, member);
  }
  return keepIfSame(ours, { members: [...members.values()], removedIds });
}

export const withEdit = (
  roster: Roster,
  id: string,
  edit: Partial<Pick<Member, 'name' | 'address' | 'uplinkBand'>>,
): Roster => ({
  ...roster,
  members: roster.members.map((member) =>
    member.id === id ? { ...member, ...edit, edits: member.edits + 1 } : member,
  ),
});

export const without = (roster: Roster, ids: string[]): Roster =>
  mergeRosters(roster, { members: [], removedIds: ids });

/** A device that was reset comes back as a new member, in place of the one with its MAC address. */
export function withMember(roster: Roster, member: Member): Roster {
  const replaced = roster.members.filter(({ mac, pin }) => pin === member.pin || (mac !== '' && mac === member.mac));
  return mergeRosters(roster, { members: [member], removedIds: replaced.map(({ id }) => id) });
}

/** Empty when the site has no extender. */
export const linkIdOf = ({ members }: Roster): string => members.flatMap(({ linkId }) => linkId ?? []).sort()[0] ?? '';
