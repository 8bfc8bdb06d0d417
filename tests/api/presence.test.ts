import { Presence } from '@/api/Presence';

/** Android holds timers back while the app is away, and runs the overdue ones just after it has returned. */
test('a poll that was lost as the owner left the app does not make a device offline on their return', () => {
  const timers = new Map<() => void, number>();
  let now = 0;
  const after = (delayMs, callback) => (timers.set(callback, now + delayMs), () => timers.delete(callback));
  const runDueTimers = () => [...timers].forEach(([callback, dueAt]) => dueAt <= now && callback());
  const presence = new Presence({ now: () => now, elapsed: () => now, after }, () => {});
  const pollAt = (seconds: number) => {
    now = seconds * 1000;
    presence.asked();
    runDueTimers();
    return presence.offline;
  };

  presence.answered();
  expect([10, 300, 310, 320].map(pollAt)).toEqual([false, false, false, true]);
});
