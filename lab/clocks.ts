// Two clocks over one queue of timers: one that moves only when told, and one that follows real time.
import { clearTimeout, setImmediate, setTimeout } from 'node:timers';
import type { LabClock } from './types/wire';

export interface ManualClock extends LabClock {
  /** Runs the timers that fall due, in order, letting promises settle after each. */
  advance(durationMs: number): Promise<void>;
  /** Advances until `work` settles. Rejects if that takes over `limitMs` (default one hour) or nothing can end it. */
  run<Result>(work: Promise<Result>, limitMs?: number): Promise<Result>;
}

export interface RealTimeClock extends LabClock {
  /** Jumps ahead, running the timers that fall due. */
  step(durationMs: number): Promise<void>;
}

interface Timer {
  dueAt: number;
  callback: () => void;
}

class TimerQueue {
  // The next to fire is last.
  private readonly timers: Timer[] = [];

  add(dueAt: number, callback: () => void): () => void {
    const timer = { dueAt, callback };
    this.timers.splice(this.timers.findLastIndex((other) => other.dueAt > dueAt) + 1, 0, timer);
    return () => {
      const index = this.timers.indexOf(timer);
      if (index >= 0) this.timers.splice(index, 1);
    };
  }

  get nextDueAt(): number {
    return this.timers.at(-1)?.dueAt ?? Infinity;
  }

  fireNext(): void {
    this.timers.pop()?.callback();
  }
}

const settle = (): Promise<void> => new Promise((resolve) => setImmediate(resolve));

export function createManualClock(startAt = Date.UTC(2027, 0, 11, 9)): ManualClock {
  const queue = new TimerQueue();
  let now = startAt;

  async function fireUntil(endAt: number, isDone: () => boolean): Promise<void> {
    await settle();
    while (!isDone() && queue.nextDueAt <= endAt) {
      now = Math.max(now, queue.nextDueAt);
      queue.fireNext();
      await settle();
    }
  }

  return {
    now: () => now,
    elapsed: () => now - startAt,
    after: (delayMs, callback) => queue.add(now + Math.max(0, delayMs), callback),
    async advance(durationMs) {
      const endAt = now + durationMs;
      await fireUntil(endAt, () => false);
      now = Math.max(now, endAt);
    },
    async run(work, limitMs = 3_600_000) {
      let settled = false;
      const mark = (): void => void (settled = true);
      work.then(mark, mark);
      await fireUntil(now + limitMs, () => settled);
      if (!settled) throw new Error(`Still waiting after ${limitMs} ms on the lab's clock.`);
      return work;
    },
  };
}

/** Its timers never keep the process alive. */
export function createRealTimeClock(): RealTimeClock {
  const queue = new TimerQueue();
  let aheadMs = 0;
  let alarm: NodeJS.Timeout | undefined;
  const now = (): number => Date.now() + aheadMs;

  function setAlarm(): void {
    clearTimeout(alarm);
    if (queue.nextDueAt === Infinity) return;
    alarm = setTimeout(ring, Math.min(Math.max(0, queue.nextDueAt - now()), 3_600_000)).unref();
  }

  function ring(): void {
    while (queue.nextDueAt <= now()) queue.fireNext();
    setAlarm();
  }

  return {
    now,
    elapsed: () => performance.now() + aheadMs,
    after(delayMs, callback) {
      const cancel = queue.add(now() + Math.max(0, delayMs), callback);
      setAlarm();
      return cancel;
    },
    async step(durationMs) {
      let leftMs = durationMs;
      while (queue.nextDueAt <= now() + leftMs) {
        const jumpMs = Math.max(0, queue.nextDueAt - now());
        aheadMs += jumpMs;
        leftMs -= jumpMs;
        queue.fireNext();
        await settle();
      }
      aheadMs += leftMs;
      setAlarm();
    },
  };
}
