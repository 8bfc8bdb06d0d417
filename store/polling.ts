import { AppState } from 'react-native';
import { POLL_INTERVAL_MS } from '@/constants/timing';

/** Calls `poll` now, every 10 s while the app is in the foreground, and at once on return. Returns how to stop. */
export function pollInForeground(poll: () => void): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;

  function pause(): void {
    clearInterval(timer);
    timer = undefined;
  }

  function follow(state: string): void {
    if (state === 'background') return pause();
    if (timer !== undefined) return;
    timer = setInterval(poll, POLL_INTERVAL_MS);
    poll();
  }

  const listener = AppState.addEventListener('change', follow);
  follow(AppState.currentState);
  return () => {
    listener.remove();
    pause();
  };
}
