import { OFFLINE_AFTER_MS, POLL_INTERVAL_MS } from '@/constants/timing';
import type { Clock } from './ports';

/** A longer gap between polls means that the app was away. */
const AWAY_AFTER_MS = 1.5 * POLL_INTERVAL_MS;

/** Offline after three missed polls: 30 s from the last reply, however long a request hangs. */
export class Presence {
  lastSeen: number | null;
  offline: boolean;
  /** On the clock that cannot jump. */
  answeredAt = -Infinity;
  private unanswered = 0;
  private askedAt = -Infinity;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onOffline: () => void,
    saved?: { lastSeen: number | null; offline: boolean },
  ) {
    this.lastSeen = saved?.lastSeen ?? null;
    this.offline = saved?.offline ?? false;
  }

  get answeredLastPoll(): boolean {
    return this.clock.elapsed() - this.answeredAt <= AWAY_AFTER_MS;
  }

  /** Call for every poll, even one that is skipped because the last still hangs. */
  asked(): void {
    // Android holds the timer back meanwhile, and would run it before this poll could be answered.
    if (this.clock.elapsed() - this.askedAt > AWAY_AFTER_MS) this.stop();
    this.askedAt = this.clock.elapsed();
    this.unanswered += 1;
    if (this.offline || this.cancelTimer) return;
    // Time spent with the app closed is not a missed poll.
    const silentFor = Math.min(this.clock.elapsed() - this.answeredAt, POLL_INTERVAL_MS);
    this.cancelTimer = this.clock.after(OFFLINE_AFTER_MS - silentFor, () => {
      this.offline = this.unanswered > 1;
      this.stop();
      if (this.offline) this.onOffline();
    });
  }

  /** True if it was offline until now. */
  answered(): boolean {
    const wasOffline = this.offline;
    this.stop();
    this.offline = false;
    this.lastSeen = this.clock.now();
    this.answeredAt = this.clock.elapsed();
    return wasOffline;
  }

  stop(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.unanswered = 0;
  }
}
