import type { LabClock } from './types/wire';

export async function wait(clock: LabClock, delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise<void>((resolve) => clock.after(delayMs, resolve));
}
