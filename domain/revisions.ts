// Whose change is the latest, when several phones write to the same devices.
import type { Settings } from '@/types/localSite';

const HISTORY_MAX = 50;

/** Each change adds a marker of its own, so two that start from the same revision cannot hide each other. */
export type Marker = Pick<Settings, 'recordId' | 'revision' | 'changeId'>;

export type Standing =
  | 'current'
  | 'behind'
  | 'ahead' // it holds a later change from another phone
  | 'rival'; // it holds another phone's change that ours did not build on

export function standingOf(markers: Marker[], settings: Settings): Standing {
  const [held, second] = markers;
  if (!held) return 'behind';
  if (second || held.recordId !== settings.recordId) return 'rival';
  if (held.changeId === settings.changeId) return 'current';
  if (settings.history.includes(held.changeId) || held.revision < settings.revision - settings.history.length)
    return 'behind';
  // Every phone breaks a tie the same way.
  const isLater =
    held.revision === settings.revision ? held.changeId > settings.changeId : held.revision > settings.revision;
  return isLater ? 'ahead' : 'rival';
}

/** `attempted` is this phone's last change, which some device may hold even though none has confirmed it. */
export function nextRevision(current: Settings, attempted: Settings | undefined, changeId: string): Settings {
  const earlier = new Set([current.changeId, ...(attempted ? [attempted.changeId] : []), ...current.history]);
  return {
    ...current,
    changeId,
    revision: Math.max(current.revision, attempted?.revision ?? 0) + 1,
    history: [...earlier].slice(0, HISTORY_MAX),
  };
}
