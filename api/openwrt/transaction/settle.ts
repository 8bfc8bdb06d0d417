// From an apply to a known outcome. It confirms only what it has seen on air, and believes only a fresh reading.
//
// It needs nothing but the stored PendingApply, so it carries on after a restart of the app or of the device.
import { sleep } from '@/api/clock';
import { MINUTE, SECOND } from '@/constants/timing';
import { isSiteError } from '@/types/errors';
import type { PendingApply } from '@/types/localSite';
import { isSame } from '@/utils/isSame';
import { AirWatch } from './AirWatch';
import type { Connection, Session } from '../rpc/Connection';
import { DEADLINE_OPTION } from '../plan/expiryJob';
import type { Goal, Outcome } from './goal';
import { onlySwitchesOff, sectionKey, type Operation } from '../plan/operations';
import { markersOf } from '../read/siteRecord';
import type { Snapshot } from '../read/snapshot';
import { hasPendingChange } from './stage';
import { named } from '../uci';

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

export const RIVAL_CHANGE =
  'Another phone changed it at the same time, so this change was not made. Check the settings, then try again.';
const NOT_REACHED = 'This phone could not reach it after the change, so it went back to its old settings.';
const RADAR_NEVER_ENDED =
  'Its 5 GHz radio never finished checking for radar, so the change was undone. Restart it and try again.';
const NOT_KEPT = 'It did not keep the change and has its old settings. Try again.';

export const settle = (
  connection: Connection,
  goal: Goal,
  pending: PendingApply,
  applier?: Session,
): Promise<Outcome> => new Settling(connection, goal, pending, applier).run();

class Settling {
  private readonly air: AirWatch;
  private readonly startedAt: number;
  /** Why the change is being left to roll back. */
  private givenUp: string | null = null;
  private seenWorking = false;
  private lostContact = false;
  private missedWindow = false;

  constructor(
    private readonly connection: Connection,
    private readonly goal: Goal,
    private readonly pending: PendingApply,
    private applier: Session | undefined,
  ) {
    this.air = new AirWatch(connection, pending.excused);
    this.startedAt = this.now();
  }

  async run(): Promise<Outcome> {
    this.goal.onStep?.('checking');
    if (this.applier && this.pending.reloads) await this.pause(FIRST_LOOK_MS);
    while (!this.connection.signal?.aborted) {
      try {
        const outcome = this.applier ? await this.watch(this.applier) : await this.judge();
        if (outcome) return outcome;
      } catch (error) {
        if (!isSiteError(error)) throw error;
        this.lostContact = true;
        this.air.startOver();
        this.goal.onStep?.(this.givenUp ? 'undoing' : 'unheard');
        if (this.now() - this.connection.lastAnswer >= this.connection.quickTimeoutMs || error.kind === 'certificate')
          this.goal.findAgain?.();
        if (this.now() > this.pending.deadline + RETURN_MS) break;
      }
      const isEager = this.air.liveLooks === 1 || this.now() - this.startedAt < EAGER_FOR_MS;
      // Outside the window every look is a new sign-in, and a device keeps each session for a while.
      const isIdle = this.givenUp !== null || (!this.applier && !this.lostContact);
      await this.pause(isEager ? EAGER_GAP_MS : isIdle ? IDLE_GAP_MS : GAP_MS);
    }
    return { result: 'unknown' };
  }

  /** Inside the window, in the session that applied the change. */
  private async watch(applier: Session): Promise<Outcome | undefined> {
    const snapshot = (await this.connection.read(applier, 'onAir', { timeoutMs: this.connection.quickTimeoutMs }))
      ?.snapshot;
    // A draft means that the apply never arrived, or that it was rolled back.
    if (!snapshot || snapshot.hasDraft || this.now() > this.pending.deadline + this.connection.quickTimeoutMs)
      return this.judge();
    this.lostContact = false;

    if (!this.givenUp && (await this.isWorking(applier, snapshot))) {
      // Signing in after the confirmation gives a new session to verify from, in the same request.
      return this.judge(await this.connection.signIn(this.connection.quickTimeoutMs, applier));
    }
    if (!this.givenUp) return undefined;
    this.goal.onStep?.('undoing');
    // Stock grants have no rollback call. There the only way back is to wait.
    if (!applier.canRollBack) return undefined;
    await this.connection.send(applier, [['uci', 'rollback']], this.connection.quickTimeoutMs);
    return this.judge();
  }

  private async isWorking(applier: Session, snapshot: Snapshot): Promise<boolean> {
    const markers = markersOf(snapshot.sections).map(({ changeId }) => changeId);
    if (!isSame(markers, this.pending.markers)) {
      this.givenUp = markers.length > this.pending.markers.length ? RIVAL_CHANGE : NOT_KEPT;
      return false;
    }
    if (!this.pending.reloads) return true;

    const sight = await this.air.look(applier, snapshot);
    this.goal.onStep?.(sight.state === 'radar' ? 'radar' : 'checking');
    if (sight.state === 'failed') this.givenUp = sight.reason;
    if (sight.state === 'radar') return this.now() > this.pending.deadline - RADAR_MARGIN_MS;
    this.seenWorking = sight.state === 'live' && this.now() >= this.pending.holdUntil;
    return this.seenWorking;
  }

  /** From a new session, which sees what is really saved. A marker alone is never taken for success. */
  private async judge(signedIn?: Session): Promise<Outcome | undefined> {
    const session = signedIn ?? (await this.connection.signIn(this.connection.quickTimeoutMs));
    this.missedWindow ||= this.lostContact && this.now() >= this.pending.deadline;
    this.lostContact = false;
    const isOverdue = this.now() > this.pending.deadline + RETURN_MS;
    this.applier = session.handedOver && session.mark === this.pending.sessionMark && !isOverdue ? session : undefined;
    // Either our change is still pending, or someone else's is and hides what is saved.
    if (session.handedOver) return isOverdue ? { result: 'unknown' } : undefined;

    // A change whose own session has died is still pending, and looks saved until it is rolled back.
    if (!session.followsConfirm && (await hasPendingChange(this.connection, session)))
      return isOverdue ? { result: 'unknown' } : undefined;

    const snapshot = (await this.connection.read(session, 'whole'))?.snapshot;
    if (!snapshot) return undefined;
    this.connection.keepForPolls(session);
    const unfinished = this.unfinished(snapshot);
    if (!unfinished) return { result: 'undone', reason: RIVAL_CHANGE };
    if (unfinished.size > 0) {
      const reason = this.givenUp ?? (this.missedWindow ? NOT_REACHED : NOT_KEPT);
      return { result: this.pending.touched.every((key) => unfinished.has(key)) ? 'undone' : 'mixed', reason };
    }
    if (!this.pending.reloads || (session.followsConfirm && this.seenWorking)) return { result: 'kept', snapshot };

    // The values are saved, though nobody saw them confirmed: the device may have lost power, and its rollback with it.
    this.givenUp = null;
    const sight = await this.air.look(session, snapshot);
    if (sight.state === 'failed') return { result: 'broken', reason: sight.reason };
    if (sight.state === 'radar')
      return this.now() < this.pending.deadline + LONGEST_RADAR_MS
        ? { result: 'radar' }
        : { result: 'broken', reason: RADAR_NEVER_ENDED };
    return sight.state === 'live' ? { result: 'kept', snapshot } : undefined;
  }

  /** Null when the device now holds another phone's change. */
  private unfinished(snapshot: Snapshot): Set<string> | null {
    try {
      const { operations } = this.goal.plan(snapshot);
      return new Set(operations.filter((operation) => !this.isLeftToExpiryJob(operation, snapshot)).map(sectionKey));
    } catch (error) {
      if (isSiteError(error)) return null;
      throw error;
    }
  }

  /** A deadline that passes during a change is no fault of the change. The device acts on it within the minute. */
  private isLeftToExpiryJob(operation: Operation, { sections }: Snapshot): boolean {
    const deadline = Number(named(sections, operation.config, operation.name)?.options[DEADLINE_OPTION]) * SECOND;
    return this.seenWorking && onlySwitchesOff(operation) && deadline <= this.now();
  }

  private now(): number {
    return this.connection.ports.clock.now();
  }

  private pause(delayMs: number): Promise<void> {
    return sleep(this.connection.ports.clock, delayMs, this.connection.signal);
  }
}
