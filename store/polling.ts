import { POLL_INTERVAL_MS } from '@/constants/timing';
import { isForeground, onForegroundChange } from '@/platform/appState';

/** Calls `poll` now, every 10 s while the app is in the foreground, and at once on return. Returns how to stop. */
export function pollInForeground(poll: () => void): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;

  function pause(): void {
    clearInterval(timer);
    timer = undefined;
  }

  function follow(foreground: boolean): void {
    if (!foreground) return pause();
    if (timer !== undefined) return;
    timer = setInterval(poll, POLL_INTERVAL_MS);
    poll();
  }

  const stopFollowing = onForegroundChange(follow);
  follow(isForeground());
  return () => {
    stopFollowing();
    pause();
  };
}
