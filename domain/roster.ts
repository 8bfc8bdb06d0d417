import type { HistoryEntry } from '@/types/history';
import type { Member, Roster } from '@/types/localSite';
import { keepIfSame } from '@/utils/isSame';
import { mergeHistories } from './history';

const REMOVALS_KEPT = 64;

export const EMPTY_ROSTER: Roster = {
  members: [],
  removedIds: [],
  earlierRemovals: 0,
  passwordChanges: 0,
  history: [],
};

const isLater = (one: Member, other: Member): boolean =>
  one.edits === other.edits ? `${one.name}${one.address}` > `${other.name}${other.address}` : one.edits > other.edits;

/** Its removal may be among those that `roster` no longer lists, so its absence there must count as one. */
const isLongGone = ({ id, since = 0 }: Member, roster: Roster): boolean =>
  since < roster.earlierRemovals && !roster.members.some((member) => member.id === id);

/** Any two phones reach the same members, whatever order they hear of each other's edits in. A removal is final. */
export function mergeRosters(ours: Roster, theirs: Roster): Roster {
  const earlierRemovals = Math.max(ours.earlierRemovals, theirs.earlierRemovals);
  const removed = new Set([...ours.removedIds, ...theirs.removedIds]);
  const members = new Map<string, Member>();
  for (const member of [
    ...ours.members.filter((one) => !isLongGone(one, theirs)),
    ...theirs.members.filter((one) => !isLongGone(one, ours)),
  ]) {
    const known = members.get(member.id);
    if (!removed.has(member.id) && (!known || isLater(member, known))) members.set(member.id, member);
  }
  const stillListed = (roster: Roster): string[] => roster.removedIds.slice(earlierRemovals - roster.earlierRemovals);
  return keepIfSame(ours, {
    members: [...members.values()],
    removedIds: [...new Set([...stillListed(ours), ...stillListed(theirs)])],
    earlierRemovals,
    passwordChanges: Math.max(ours.passwordChanges, theirs.passwordChanges),
    history: mergeHistories(ours.history, theirs.history),
  });
}

export type MemberEdit = Partial<Omit<Member, 'id' | 'edits' | 'since'>>;

export const withEdit = (roster: Roster, id: string, edit: MemberEdit): Roster => ({
  ...roster,
  members: roster.members.map((member) =>
    member.id === id ? { ...member, ...edit, edits: member.edits + 1 } : member,
  ),
});

export function without(roster: Roster, ids: string[]): Roster {
  const removedIds = [...new Set([...roster.removedIds, ...ids])];
  const dropped = Math.max(0, removedIds.length - REMOVALS_KEPT);
  return {
    ...roster,
    members: roster.members.filter(({ id }) => !ids.includes(id)),
    removedIds: removedIds.slice(dropped),
    earlierRemovals: roster.earlierRemovals + dropped,
  };
}

/** A device that was reset comes back as a new member, in place of the one with its MAC address. */
export function withMember(roster: Roster, member: Member): Roster {
  const replaced = roster.members.filter(({ mac, pin }) => pin === member.pin || (mac !== '' && mac === member.mac));
  const rest = without(
    roster,
    replaced.map(({ id }) => id),
  );
  return { ...rest, members: [...rest.members, { ...member, since: rest.earlierRemovals + rest.removedIds.length }] };
}

export const withEvent = (roster: Roster, entry: HistoryEntry): Roster => ({
  ...roster,
  history: mergeHistories([entry], roster.history),
});

/** Empty when the site has no extender. */
export const linkIdOf = ({ members }: Roster): string => members.flatMap(({ linkId }) => linkId ?? []).sort()[0] ?? '';
