// The time by which deadlines are judged and device clocks are set: the phone's, unless a synchronised device disagrees.
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import type { Clock } from '@/api/ports';
import { MINUTE } from '@/constants/timing';

export class SiteTime {
  /** A synchronised device's time when the clock that cannot jump stood at zero. */
  private origin: number | null = null;
  private doubtedSince: number | null = null;

  constructor(private readonly clock: Clock) {}

  observe({ clock: { now, isSynchronised } }: Snapshot): void {
    if (!isSynchronised || now === undefined) return;
    const elapsed = this.clock.elapsed();
    const origin = now - elapsed;
    // While its time zone is being changed, a device's wall clock is hours out for a moment.
    const isJump = this.origin !== null && Math.abs(origin - this.origin) > MINUTE;
    this.doubtedSince = isJump ? (this.doubtedSince ?? elapsed) : null;
    if (this.doubtedSince === null || elapsed - this.doubtedSince > MINUTE) this.origin = origin;
  }

  get phoneIsWrong(): boolean {
    return this.origin !== null && Math.abs(this.origin + this.clock.elapsed() - this.clock.now()) > MINUTE;
  }

  now(): number {
    return this.origin !== null && this.phoneIsWrong
      ? Math.round(this.origin + this.clock.elapsed())
      : this.clock.now();
  }
}
