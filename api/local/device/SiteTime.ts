// The time by which deadlines are judged and device clocks are set: the phone's, unless a synchronised device disagrees.
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import type { Clock } from '@/api/ports';
import { MINUTE } from '@/constants/timing';

export class SiteTime {
  /** A synchronised device's time when the clock that cannot jump stood at zero. */
  private origin: number | null = null;

  constructor(private readonly clock: Clock) {}

  observe({ clock }: Snapshot): void {
    if (clock?.isSynchronised) this.origin = clock.now - this.clock.elapsed();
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
