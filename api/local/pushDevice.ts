// One device's turn in a push, ending in what the owner is told about it.
import type { Goal, Outcome, Step } from '@/api/openwrt/transaction/goal';
import { REJOIN_ROLLBACK_MS, ROLLBACK_MS } from '@/constants/timing';
import { ownerMessage } from '@/types/errors';
import type { Journal, Settings } from '@/types/localSite';
import type { DevicePush } from '@/types/push';
import { CHANGE_PARTS, goalFor, pursue } from './goals';
import type { Verdict } from './JournalKeeper';
import type { LocalSite } from './LocalSite';
import type { Stop } from './change/planChange';
import type { Relocator } from './device/Relocator';

export interface Turn extends Partial<Stop>, Pick<Goal, 'mayApply'> {
  deviceId: string;
  journal: Journal;
  onState(state: DevicePush['state']): void;
}

const UNVERIFIED: Verdict = {
  state: 'unverified',
  reason:
    'It stopped answering, so it may have the old or the new settings. Lanward finds out as soon as it answers again.',
};
const NOT_BACK: Verdict = {
  state: 'unverified',
  reason:
    'This phone did not get back in time, so it should have restored its old settings. Join the old Wi-Fi, and Lanward will check.',
};

/** Null when the turn was postponed. */
export async function pushDevice(site: LocalSite, relocator: Relocator, turn: Turn): Promise<Verdict | null> {
  const { deviceId, journal, carriesPhone = false } = turn;
  if (!site.find(deviceId)) return { state: 'failed', reason: 'It is no longer part of this site.' };
  let wasUnheard = false;
  function show(step: Step): void {
    wasUnheard ||= step === 'unheard';
    const isAway =
      journal.phoneCut !== null && (step === 'unheard' || (step === 'checking' && carriesPhone && !wasUnheard));
    const isTooLate = site.now() >= (site.notes(deviceId).pending?.deadline ?? 0);
    if (isAway) turn.onState(isTooLate ? 'undoing' : 'rejoin');
    else turn.onState(step === 'unheard' ? 'checking' : step);
  }

  const needsLongWindow =
    (journal.phoneCut !== null && (carriesPhone || !journal.phoneCut.certain)) ||
    site.member(deviceId).type === 'extender';
  const goal = (id: string, settings: Settings, mayReplace?: string[]): Goal => ({
    ...goalFor(site, deviceId, id, { parts: CHANGE_PARTS, settings }, mayReplace),
    rollbackMs: needsLongWindow ? REJOIN_ROLLBACK_MS : ROLLBACK_MS,
    onStep: show,
    findAgain: relocator.searchNowAndThen,
  });
  const forward = goal(journal.after.changeId, journal.after, turn.mayReplace);

  /** The device lost its own rollback, so the app puts the old settings back from the journal. */
  async function restore(reason: string): Promise<Verdict> {
    if (!site.find(deviceId)) return UNVERIFIED;
    const back = {
      ...goal(`restore ${forward.id}`, journal.before, [journal.after.changeId]),
      excuses: 'all' as const,
      onStep: () => turn.onState('undoing'),
    };
    const outcome = await pursue(site, deviceId, back).catch(() => null);
    return outcome?.result === 'kept' ? { state: 'failed', reason } : UNVERIFIED;
  }

  const isResumed = turn.reading === undefined;
  // With no apply of its own outstanding, a device that is still unsure was in the middle of being restored.
  if (isResumed && site.notes(deviceId).pending?.goalId !== forward.id)
    return restore('It lost power during the change, so its old settings were put back. Try again.');

  let outcome: Outcome;
  try {
    outcome = await relocator.withSecondTry((isSecond) =>
      pursue(
        site,
        deviceId,
        { ...forward, mayApply: turn.mayApply },
        isSecond ? undefined : (turn.reading ?? undefined),
      ),
    );
  } catch (error) {
    return { state: 'failed', reason: ownerMessage(error) };
  }
  if (outcome.result === 'mixed') {
    const first = outcome;
    outcome = await pursue(site, deviceId, forward).catch(() => first);
    if (outcome.result === 'undone') outcome = first;
  }

  switch (outcome.result) {
    case 'kept':
      return { state: 'ok', reason: null };
    case 'undone':
      return { state: 'failed', reason: outcome.reason };
    case 'mixed':
    case 'broken':
      return restore(outcome.reason);
    case 'radar':
      return {
        state: 'radar',
        reason: 'It has the new settings. The law makes its 5 GHz radio listen for radar first, for up to 10 minutes.',
      };
    case 'unknown':
      return carriesPhone && journal.phoneCut ? NOT_BACK : UNVERIFIED;
    case 'postponed':
      return null;
  }
}
