// Where each device is in a push that is under way. It is not stored: the device's record says all that must last.
import type { Step } from '@/api/openwrt/transaction/goal';
import { SECOND } from '@/constants/timing';
import type { DevicePush } from '@/types/push';
import type { LocalSite } from '../device/LocalSite';

export type Moment = Pick<DevicePush, 'state' | 'deadline'>;

/** The countdown is moved only when the phone's clock has been. */
const CLOCK_JUMP_MS = 15 * SECOND;

export class Progress {
  private readonly moments = new Map<string, Moment>();
  private readonly wasUnheard = new Set<string>();

  constructor(private readonly site: LocalSite) {}

  get isEmpty(): boolean {
    return this.moments.size === 0;
  }

  of(deviceId: string): Moment | undefined {
    return this.moments.get(deviceId);
  }

  set(deviceId: string, moment: Moment): void {
    const known = this.moments.get(deviceId);
    if (known?.state === moment.state && known.deadline === moment.deadline) return;
    this.moments.set(deviceId, moment);
    this.site.changed();
  }

  end(deviceId: string): void {
    this.wasUnheard.delete(deviceId);
    if (this.moments.delete(deviceId)) this.site.changed();
  }

  show(deviceId: string, step: Step, leftMs: number): void {
    const { unresolved, pending } = this.site.record(deviceId);
    const expected = this.site.ports.clock.now() + leftMs;
    const deadline =
      [this.of(deviceId)?.deadline, pending?.deadline].find(
        (known) => known !== undefined && Math.abs(known - expected) < CLOCK_JUMP_MS,
      ) ?? expected;
    const phoneIsKnown = this.site.data.journal?.phoneCut?.certain;
    if (step === 'unheard') this.wasUnheard.add(deviceId);
    const isAway = step === 'unheard' || (step === 'checking' && phoneIsKnown && !this.wasUnheard.has(deviceId));

    if (unresolved?.cutsPhone && isAway)
      this.set(deviceId, leftMs > 0 ? { state: 'rejoin', deadline } : { state: 'undoing' });
    else if (step === 'unheard' && unresolved?.follows && leftMs <= 0) this.set(deviceId, { state: 'undoing' });
    else if (step === 'unheard') this.set(deviceId, { state: 'silent', deadline });
    else if (step === 'proved') this.set(deviceId, { state: unresolved?.follows ? 'held' : 'checking' });
    else this.set(deviceId, { state: step === 'applying' ? 'sending' : step });
  }
}
