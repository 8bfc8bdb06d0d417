// The site's wishes for one device, as a goal for the write path.
import type { Reading } from '@/api/openwrt/rpc/Connection';
import type { Goal, Outcome } from '@/api/openwrt/transaction/goal';
import type { Part } from '@/api/openwrt/plan/operations';
import { planDevice, type DevicePlan, type Wanted } from '@/api/openwrt/plan/planDevice';
import { publicRangesOf } from '@/api/openwrt/plan/serving';
import { RIVAL_CHANGE, settle } from '@/api/openwrt/transaction/settle';
import { markersOf, readRecord } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { write } from '@/api/openwrt/transaction/write';
import { ROLLBACK_MS } from '@/constants/timing';
import { standingOf } from '@/domain/revisions';
import { SiteError } from '@/types/errors';
import type { LocalSite } from './LocalSite';

export const CHANGE_PARTS: Part[] = ['settings', 'record', 'links', 'tidy'];

export type Wishes = Pick<Wanted, 'parts'> & Partial<Pick<Wanted, 'settings' | 'pairing'>>;

/** Fixes the site as it is now, so that a write does not chase later edits. */
export function plannerFor(
  site: LocalSite,
  deviceId: string,
  wishes: Wishes,
): (snapshot: Snapshot, now?: number) => DevicePlan {
  const { settings, roster } = site.data;
  const member = site.member(deviceId);
  const wanted = {
    settings,
    roster,
    member,
    linkPassphrase: site.linkPassphrase,
    pairing: null,
    // A poll's check for drift has no use for them.
    publicRanges: wishes.parts.includes('tidy')
      ? [...new Set([...site.seen.values()].flatMap(publicRangesOf))].sort()
      : [],
    ...wishes,
  };
  return (snapshot, now = site.now()) => planDevice(snapshot, wanted, now, site.connection(deviceId).zoneRules);
}

/** `mayReplace` names changes that the goal may overwrite although it did not build on them. */
export function goalFor(
  site: LocalSite,
  deviceId: string,
  id: string,
  wishes: Wishes,
  mayReplace: string[] = [],
): Goal {
  const plan = plannerFor(site, deviceId, wishes);
  const { settings = site.settings } = wishes;
  const writesRecord = wishes.parts.includes('record');
  return {
    id,
    rollbackMs: ROLLBACK_MS,
    excuses: wishes.parts.includes('settings') ? undefined : 'untouched',
    timeZone: writesRecord ? settings.config.details.timeZone : undefined,
    plan(snapshot) {
      const markers = markersOf(snapshot.sections).filter(({ changeId }) => !mayReplace.includes(changeId));
      const standing = standingOf(markers, settings);
      if (!writesRecord || standing === 'current' || standing === 'behind') return plan(snapshot);
      // Another phone has already built on this very change, so the device has had it.
      if (standing === 'ahead' && readRecord(snapshot.sections, site.id)?.settings.history.includes(settings.changeId))
        return { operations: [], skipped: [], restartsNetwork: false, needsExpiryJob: false };
      throw new SiteError('busy', RIVAL_CHANGE);
    },
    async remember(pending) {
      site.note(deviceId, { pending });
      await site.saved();
    },
  };
}

/** Carries on with the goal's earlier apply if its fate is still unknown, and otherwise writes. */
export function pursue(site: LocalSite, deviceId: string, goal: Goal, opened?: Reading): Promise<Outcome> {
  return site.inTurn(deviceId, async () => {
    const connection = site.connection(deviceId);
    const { pending } = site.notes(deviceId);
    const isSameGoal = (): boolean => site.notes(deviceId).pending?.goalId === goal.id;
    const forget = (): void => void (isSameGoal() && site.note(deviceId, { pending: null }));
    const outcome = await (
      pending && isSameGoal() ? settle(connection, goal, pending) : write(connection, goal, opened)
    ).catch((error: unknown) => {
      forget();
      throw error;
    });
    if (outcome.result === 'kept') site.seen.set(deviceId, outcome.snapshot);
    if (outcome.result !== 'unknown' && outcome.result !== 'radar') forget();
    return outcome;
  });
}

/** For writes that either finish or are simply tried again later. */
export async function achieve(site: LocalSite, deviceId: string, goal: Goal, opened?: Reading): Promise<void> {
  const outcome = await pursue(site, deviceId, goal, opened);
  if (outcome.result === 'kept' || outcome.result === 'radar') return;
  if ('reason' in outcome) throw new SiteError('refused', outcome.reason);
  throw new SiteError(
    'unreachable',
    'It stopped answering. Unless it confirmed the change, it goes back to its old settings. Try again.',
  );
}
