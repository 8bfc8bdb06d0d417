// A device's last whole reading, and whether a small one would notice any change to it.
import { MINUTE, SECOND } from '@/constants/timing';
import { isSame } from '@/utils/isSame';
import type { Snapshot } from './snapshot';
import { isSteady, wasSavedEarlier } from './unchanged';

/** For a device whose time is not known: a stamp that has stood this long hides no second save. */
const STAMP_SETTLES_MS = 2 * SECOND;
/** File stamps are untried on flash, so the settings are read this often regardless. */
const WHOLE_READ_GAP_MS = 30 * MINUTE;

const facts = ({ services, crontab, helpers }: Snapshot): unknown => [services, crontab, helpers];

/** Times are on the clock that cannot jump. */
export class LastReading {
  snapshot: Snapshot | undefined;
  private stampSeenAt = 0;
  private trustedUntil = -Infinity;

  keep(snapshot: Snapshot, readAt: number): void {
    if (snapshot.configStamp !== this.snapshot?.configStamp) this.stampSeenAt = readAt;
    this.snapshot = snapshot;
    const hasSettled = wasSavedEarlier(snapshot) || readAt - this.stampSeenAt >= STAMP_SETTLES_MS;
    this.trustedUntil = hasSettled && isSteady(snapshot) ? readAt + WHOLE_READ_GAP_MS : -Infinity;
  }

  /** For a reading that shows no change. The settings stay the same objects, so that nothing is worked out again. */
  refresh(unchanged: Snapshot): Snapshot {
    // Another reading may have come in meanwhile.
    if (this.snapshot?.configStamp !== unchanged.configStamp) return unchanged;
    // A service or a helper can change without a save, and plans depend on them.
    const isAlike = isSame(facts(this.snapshot), facts(unchanged));
    this.snapshot = isAlike ? { ...unchanged, sections: this.snapshot.sections } : unchanged;
    return this.snapshot;
  }

  distrust(): void {
    this.trustedUntil = -Infinity;
  }

  trustedAt(now: number): Snapshot | undefined {
    return now < this.trustedUntil ? this.snapshot : undefined;
  }
}
