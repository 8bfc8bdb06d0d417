// Restarts that the owner asked for. While one lasts, the device's silence is no fault.
import { MINUTE } from '@/constants/timing';
import type { LocalSite } from '../device/LocalSite';

/** A device that is away for longer has not come back by itself. */
const LONGEST_RESTART_MS = 4 * MINUTE;

export class Restarts {
  private readonly askedAt = new Map<string, number>();

  constructor(private readonly site: LocalSite) {}

  asked(deviceId: string): void {
    this.askedAt.set(deviceId, this.site.ports.clock.elapsed());
    this.site.changed();
  }

  /** True if this is the end of a restart that was asked for. It may answer for a while before it goes down. */
  heard(deviceId: string, uptimeMs: number | undefined): boolean {
    const hasStartedSince = uptimeMs !== undefined && uptimeMs <= this.sinceAsked(deviceId);
    return this.isRestarting(deviceId) && hasStartedSince && this.askedAt.delete(deviceId);
  }

  isRestarting(deviceId: string): boolean {
    return this.sinceAsked(deviceId) < LONGEST_RESTART_MS;
  }

  /** Any other device, and this phone, may be connected through the one that restarts. */
  get isUnderWay(): boolean {
    return [...this.askedAt.keys()].some((deviceId) => this.isRestarting(deviceId));
  }

  private sinceAsked(deviceId: string): number {
    return this.site.ports.clock.elapsed() - (this.askedAt.get(deviceId) ?? -Infinity);
  }
}
