import type { HistoryEntry } from '@/types/history';
import type { Member, Roster } from '@/types/localSite';
import { keepIfSame } from '@/utils/isSame';
import { oncePer } from '@/utils/oncePer';
import { mergeHistories } from './history';

const REMOVALS_KEPT = 64;

export const EMPTY_ROSTER: Roster = {
  members: [],
  removedIds: [],
  earlierRemovals: 0,
  passwordChanges: 0,
  history: [],
};

const tieBreak = ({ name, address, pin, channels }: Member): string =>
  [name + address, pin, channels?.['2.4'], channels?.['5']].join();

function isLater(one: Member, other: Member): boolean {
  const lead = (one.generation ?? 0) - (other.generation ?? 0) || one.edits - other.edits;
  return lead === 0 ? tieBreak(one) > tieBreak(other) : lead > 0;
}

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

export type MemberEdit = Partial<Omit<Member, 'id' | 'edits' | 'since' | 'generation'>>;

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

/** A device that was reset, or that replaces another, comes under that member's id, so all that refers to it holds. */
export function withMember(roster: Roster, member: Member): Roster {
  const { members, earlierRemovals, removedIds } = roster;
  const old = members.find(({ id }) => id === member.id);
  if (!old) return { ...roster, members: [...members, { ...member, since: earlierRemovals + removedIds.length }] };
  const successor = { ...member, since: old.since, generation: (old.generation ?? 0) + 1 };
  return { ...roster, members: members.map((one) => (one === old ? successor : one)) };
}

export const withEvent = (roster: Roster, entry: HistoryEntry): Roster => ({
  ...roster,
  history: mergeHistories([entry], roster.history),
});

/** Empty when the site has no extender. */
export const linkIdOf = oncePer(
  ({ members }: Roster): string => members.flatMap(({ linkId }) => linkId ?? []).sort()[0] ?? '',
);
