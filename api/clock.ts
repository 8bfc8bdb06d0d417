import type { Clock } from './ports';

export const systemClock: Clock = {
  now: () => Date.now(),
  elapsed: () => performance.now(),
  after(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

const waiters = new WeakMap<AbortSignal, Set<() => void>>();

/** A scan has hundreds waiting on one signal, so they share one listener. Returns a function that stops waiting. */
export function onAbort(signal: AbortSignal | undefined, callback: () => void): () => void {
  if (!signal) return () => undefined;
  const callbacks = waiters.get(signal) ?? new Set();
  if (!waiters.has(signal)) signal.addEventListener('abort', () => callbacks.forEach((waiter) => waiter()));
  waiters.set(signal, callbacks.add(callback));
  return () => callbacks.delete(callback);
}

/** Ends early when `signal` aborts. */
export function sleep(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    if (signal?.aborted) return resolve();
    const wake = (): void => {
      cancel();
      stopWaiting();
      resolve();
    };
    const cancel = clock.after(delayMs, wake);
    const stopWaiting = onAbort(signal, wake);
  });
}

const WAVE_SIZE = 8;
const WAVE_GAP_MS = 20;

/** Work for a hundred devices in one go would hold up a tap, so the one at `position` waits for its wave. */
export const awaitWave = (clock: Clock, position: number): Promise<void> =>
  position < WAVE_SIZE ? Promise.resolve() : sleep(clock, Math.floor(position / WAVE_SIZE) * WAVE_GAP_MS);

/** Frees the thread between the stages of work that covers `count` devices. */
export const pauseIfMany = (clock: Clock, count: number): Promise<void> =>
  count <= WAVE_SIZE ? Promise.resolve() : sleep(clock, 0);

/** Runs `work` with a signal that aborts after `limitMs`, when `outer` does, or once the work has ended. */
export async function withDeadline<Result>(
  clock: Clock,
  limitMs: number,
  outer: AbortSignal | undefined,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  // Without a reason, each abort would build an error and its stack trace.
  const abort = (): void => controller.abort('ended');
  if (outer?.aborted) abort();
  const cancel = clock.after(limitMs, abort);
  const stopWaiting = onAbort(outer, abort);
  try {
    return await work(controller.signal);
  } finally {
    cancel();
    stopWaiting();
    abort();
  }
}
