// From an apply to a known outcome. It confirms only what it has proved, and believes only a fresh reading.
//
// It needs nothing but the stored PendingApply, so it carries on after a restart of the app or of the device.
import { sleep, withDeadline } from '@/api/clock';
import { MINUTE, SECOND } from '@/constants/timing';
import { failureOf } from '@/domain/failureWords';
import { isSiteError } from '@/types/errors';
import type { Failure } from '@/types/failure';
import type { PendingApply } from '@/types/localSite';
import { isSame } from '@/utils/isSame';
import { jobStanding } from '../plan/expiryJob';
import { sectionKey } from '../plan/operations';
import type { Prover, Sight } from '../proofs/Prover';
import { markersOf } from '../read/siteRecord';
import type { Snapshot } from '../read/snapshot';
import type { Connection, Session } from '../rpc/Connection';
import type { Applied } from './apply';
import { confirm, removeProbes } from './confirm';
import type { Goal, Outcome, Step } from './goal';
import { Looks } from './Looks';
import { proveAll } from './prove';
import { rollBack } from './rollBack';
import { hasPendingChange } from './stage';

/** Services reload about a second after the apply, so there is nothing to see before then. */
const FIRST_LOOK_MS = 900;
const EAGER_GAP_MS = 100;
const EAGER_FOR_MS = 2.5 * SECOND;
const GAP_MS = 500;
const IDLE_GAP_MS = 2 * SECOND;
/** A radar check that outlasts the window is confirmed this long before it ends, and verified later. */
const RADAR_MARGIN_MS = 15 * SECOND;
const LONGEST_RADAR_MS = 11 * MINUTE;
/** Time after the deadline for the old network to come back, and the phone with it. */
const RETURN_MS = 45 * SECOND;

/** After a restart of the app, `applied` has only the stored part. */
export const settle = (connection: Connection, goal: Goal, applied: Applied): Promise<Outcome> =>
  new Settling(connection, goal, applied).run();

class Settling {
  private readonly pending: PendingApply;
  private readonly prover: Prover;
  private readonly looks: Looks;
  private applier: Session | undefined;
  /** Why the change is being left to roll back. */
  private givenUp: Failure | null;
  /** Both on the clock that cannot jump. */
  private readonly startedAt: number;
  private readonly deadline: number;
  private sight: Sight = { state: 'waiting' };
  private lostContact = false;
  private missedWindow = false;

  constructor(
    private readonly connection: Connection,
    private readonly goal: Goal,
    { pending, session: applier, draft, refusal }: Applied,
  ) {
    this.pending = pending;
    this.applier = applier;
    this.givenUp = refusal ?? null;
    this.looks = new Looks(connection, pending.proofs, draft);
    const { clock } = connection.ports;
    this.prover = proveAll(pending.proofs, connection);
    this.startedAt = clock.elapsed();
    const byTimeOfDay = Math.min(pending.deadline - clock.now(), pending.windowMs);
    // Just after the apply, any larger difference is a clock that has been put forward.
    const hasJumped = applier !== undefined && pending.windowMs - byTimeOfDay > 2 * connection.quickTimeoutMs;
    this.deadline = this.startedAt + (hasJumped ? pending.windowMs : byTimeOfDay);
  }

  async run(): Promise<Outcome> {
    const { connection } = this;
    this.show('checking');
    if (this.applier && this.pending.proofs.length > 0) await this.pause(FIRST_LOOK_MS);
    while (!connection.signal?.aborted) {
      try {
        const outcome = this.applier ? await this.watch(this.applier) : await this.verify();
        if (outcome) return outcome;
      } catch (error) {
        if (!isSiteError(error)) throw error;
        connection.ports.log.note('look at a change', error);
        this.lostContact = true;
        this.prover.startOver();
        this.show(this.givenUp ? 'undoing' : 'unheard');
        if (connection.silentForMs >= connection.quickTimeoutMs || error.kind === 'certificate')
          this.goal.findAgain?.();
        if (this.leftMs < -RETURN_MS) break;
        if (this.applier && this.leftMs > 0) await connection.allowLongerIfSlow(this.applier);
      }
      await this.pause(this.gapMs());
    }
    return { result: 'unknown' };
  }

  private gapMs(): number {
    const wantsMore = this.sight.state === 'waiting' && this.sight.soon && !this.lostContact;
    if (wantsMore || this.connection.ports.clock.elapsed() - this.startedAt < EAGER_FOR_MS) return EAGER_GAP_MS;
    // Outside the window every look is a new sign-in, and a device keeps each session for a while.
    return this.givenUp !== null || (!this.applier && !this.lostContact) ? IDLE_GAP_MS : GAP_MS;
  }

  /** Inside the window, in the session that applied the change. */
  private async watch(applier: Session): Promise<Outcome | undefined> {
    const { connection, goal } = this;
    const snapshot = await this.looks.next(applier);
    // A draft means that the apply never arrived, or that it was rolled back.
    if (!snapshot || snapshot.hasDraft || this.leftMs < -connection.quickTimeoutMs) return this.verify();
    this.lostContact = false;

    const isReady = !this.givenUp && (await this.prove(applier, snapshot));
    const verdict = goal.gate?.verdict() ?? 'confirm';
    if (typeof verdict !== 'string') this.givenUp ??= verdict;
    if (this.givenUp) {
      this.show('undoing');
      return (await rollBack(connection, applier)) ? this.verify() : undefined;
    }
    if (!isReady) return undefined;
    if (verdict === 'confirm') return this.verify(await confirm(connection, applier, snapshot, this.leftMs));
    // The proofs are looked at once more after the wait.
    if (goal.gate) await withDeadline(connection.ports.clock, this.leftMs, connection.signal, goal.gate.decided);
    return undefined;
  }

  private async prove(applier: Session, snapshot: Snapshot): Promise<boolean> {
    const markers = markersOf(snapshot.sections).map(({ changeId }) => changeId);
    if (!isSame(markers, this.pending.markers)) {
      this.givenUp = { code: markers.length > this.pending.markers.length ? 'rival' : 'notKept' };
      return false;
    }
    const sight = (this.sight = await this.prover.look(applier, snapshot));
    if (sight.state === 'failed') this.givenUp = sight.failure;
    else this.show(sight.state === 'waiting' ? 'checking' : sight.state);
    return sight.state === 'proved' || (sight.state === 'radar' && this.leftMs < RADAR_MARGIN_MS);
  }

  /** From a new session, which sees what is really saved. A marker alone is never taken for success. */
  private async verify(signedIn?: Session): Promise<Outcome | undefined> {
    const { connection, pending } = this;
    const session = signedIn ?? (await connection.signIn(connection.quickTimeoutMs));
    this.missedWindow ||= this.lostContact && this.leftMs <= 0;
    this.lostContact = false;
    const isOverdue = this.leftMs < -RETURN_MS;
    this.applier = session.handedOver && session.mark === pending.sessionMark && !isOverdue ? session : undefined;
    // Either our change is still pending, or someone else's is and hides what is saved. One whose own session has died
    // is pending too, and looks saved until it is rolled back.
    if (session.handedOver || (!session.followsConfirm && (await hasPendingChange(connection, session))))
      return isOverdue ? { result: 'unknown' } : undefined;

    const reuse = session.followsConfirm && this.sight.state === 'proved' ? this.looks.radios : undefined;
    const snapshot = (await connection.read(session, 'whole', { reuse }))?.snapshot;
    if (!snapshot) return undefined;
    connection.keepForPolls(session);
    const outcome = await this.judge(session, snapshot);
    if (outcome) await removeProbes(connection, snapshot);
    return outcome;
  }

  private async judge(session: Session, snapshot: Snapshot): Promise<Outcome | undefined> {
    const notHeld = this.outcomeIfNotHeld(snapshot);
    if (notHeld) return notHeld;
    if (session.followsConfirm && this.sight.state === 'proved')
      return { result: 'kept', snapshot, caveat: this.sight.caveat };

    // The values are saved, though nobody saw them confirmed: the device may have lost power, and its rollback with it.
    this.givenUp = null;
    const sight = (this.sight = await this.prover.look(session, snapshot));
    if (sight.state === 'failed') return { result: 'broken', failure: sight.failure };
    if (sight.state === 'radar')
      return this.leftMs > -LONGEST_RADAR_MS
        ? { result: 'radar' }
        : { result: 'broken', failure: { code: 'radarNeverEnded' } };
    if (sight.state === 'proved') return { result: 'kept', snapshot, caveat: sight.caveat };
    this.show('checking');
    return undefined;
  }

  private outcomeIfNotHeld(snapshot: Snapshot): Outcome | undefined {
    const { goal, pending } = this;
    let unfinished: Set<string>;
    try {
      // A time that passes during a change is no fault of the change. The device's job acts on it within the minute.
      const operations = goal
        .plan(snapshot)
        .operations.filter(
          (operation) =>
            pending.touched.includes(sectionKey(operation)) ||
            jobStanding(operation, snapshot.sections, goal.now(), goal.timeZone) === null,
        );
      unfinished = new Set(operations.map(sectionKey));
    } catch (error) {
      if (!isSiteError(error)) throw error;
      return { result: 'undone', failure: failureOf(error) };
    }
    if (unfinished.size === 0) return undefined;
    const lacked = this.sight.state === 'waiting' && !this.missedWindow ? this.sight.lacks : undefined;
    const failure = this.givenUp ??
      (this.leftMs <= 0 ? lacked : undefined) ?? { code: this.missedWindow ? 'notReached' : 'notKept' };
    return { result: pending.touched.every((key) => unfinished.has(key)) ? 'undone' : 'mixed', failure };
  }

  private get leftMs(): number {
    return this.deadline - this.connection.ports.clock.elapsed();
  }

  private show(step: Step): void {
    this.goal.onStep?.(step, this.leftMs);
  }

  private pause(delayMs: number): Promise<void> {
    return sleep(this.connection.ports.clock, delayMs, this.connection.signal);
  }
}
