// Whose change is the latest, when several phones write to the same devices.
import type { Settings } from '@/types/localSite';

const ANCESTORS_MAX = 50;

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
  if (settings.ancestors.includes(held.changeId) || held.revision < settings.revision - settings.ancestors.length)
    return 'behind';
  // Every phone breaks a tie the same way.
  const isLater =
    held.revision === settings.revision ? held.changeId > settings.changeId : held.revision > settings.revision;
  return isLater ? 'ahead' : 'rival';
}

/** `known` has this phone's own attempts, which some device may hold even though none has confirmed them. */
export function nextRevision(current: Settings, known: Settings[], changeId: string): Settings {
  const earlier = new Set([current.changeId, ...known.map((version) => version.changeId), ...current.ancestors]);
  return {
    ...current,
    changeId,
    revision: Math.max(current.revision, ...known.map(({ revision }) => revision)) + 1,
    ancestors: [...earlier].slice(0, ANCESTORS_MAX),
  };
}
