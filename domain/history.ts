import { HISTORY_MAX } from '@/constants/limits';
import type { HistoryEntry } from '@/types/history';

const SENTENCES_MAX = 6;

/** Newest first. Any two phones reach the same list, whatever order they hear of the entries in. */
export function mergeHistories(...histories: HistoryEntry[][]): HistoryEntry[] {
  const entries = new Map(histories.flat().map((entry) => [entry.id, entry]));
  const order = ({ at, id }: HistoryEntry): string => `${at} ${id}`;
  return [...entries.values()].sort((one, other) => (order(one) < order(other) ? 1 : -1)).slice(0, HISTORY_MAX);
}

/** An import can change dozens of things, and every device keeps each entry. */
export const shortened = (changes: string[]): string[] =>
  changes.length > SENTENCES_MAX
    ? [...changes.slice(0, SENTENCES_MAX - 1), `And ${changes.length - SENTENCES_MAX + 1} more changes.`]
    : changes;
