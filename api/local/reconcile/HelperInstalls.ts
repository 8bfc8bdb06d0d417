// Installs the helpers where the owner has agreed to them, and updates older ones. It changes no setting, so it does
// not hold up a push while it waits for the device.
import { installHelpers, type Reach } from '@/api/openwrt/helpers/install';
import { HELPERS_VERSION, NO_HELPERS } from '@/api/openwrt/helpers/version';
import { holdsSite } from '@/api/openwrt/read/siteRecord';
import { MINUTE } from '@/constants/timing';
import { HELPERS_FAULTS } from '@/domain/helperWords';
import type { Device, HelpersFault } from '@/types/device';
import { SiteError } from '@/types/errors';
import type { LocalSite } from '../device/LocalSite';
import { helpersWanted } from '../state/members';

const REST_AFTER_SILENCE_MS = MINUTE;

export const reachOf = (site: LocalSite, deviceId: string): Reach => ({
  ask: site.connection(deviceId).ask,
  clock: site.ports.clock,
  signal: site.signal,
});

export class HelperInstalls {
  private readonly running = new Map<string, Promise<void>>();
  /** Each try writes to the device's flash, so after a refusal only Retry or the app's next start makes another. */
  private readonly faults = new Map<string, HelpersFault>();
  private readonly restUntil = new Map<string, number>();

  constructor(private readonly site: LocalSite) {}

  stateOf(deviceId: string): Device['helpers'] {
    const { site } = this;
    const version = site.seen.get(deviceId)?.helpers;
    if (version === undefined) return undefined;
    if (version >= HELPERS_VERSION) return 'installed';
    const isOwed =
      version > NO_HELPERS || site.record(deviceId).wantsHelpers || site.find(deviceId)?.family === 'prepared';
    return this.faults.get(deviceId) ?? (isOwed ? 'installing' : 'missing');
  }

  /** Carries on in the background with an install that is owed, wherever it was interrupted. */
  startIfOwed(deviceId: string): void {
    const { site } = this;
    const { clock, log } = site.ports;
    const isMember = holdsSite(site.seen.get(deviceId)?.sections ?? []) && !site.record(deviceId).adoption;
    const isResting = clock.elapsed() < (this.restUntil.get(deviceId) ?? -Infinity);
    if (this.stateOf(deviceId) !== 'installing' || !isMember || isResting || this.running.has(deviceId)) return;
    this.run(deviceId).catch((error: unknown) => {
      log.note(`install helpers on ${deviceId}`, error);
      this.restUntil.set(deviceId, clock.elapsed() + REST_AFTER_SILENCE_MS);
    });
  }

  /** The owner's consent is stored first, so that an install that is cut short is finished later. */
  async install(deviceId: string): Promise<void> {
    this.faults.delete(deviceId);
    await this.site.store.commit(helpersWanted([this.site.member(deviceId).id]));
    await this.run(deviceId);
  }

  /** Never rejects. */
  async idle(deviceId: string): Promise<void> {
    await Promise.allSettled([this.running.get(deviceId)]);
  }

  private run(deviceId: string): Promise<void> {
    const running =
      this.running.get(deviceId) ??
      this.attempt(deviceId).finally(() => {
        this.running.delete(deviceId);
        this.site.changed();
      });
    this.running.set(deviceId, running);
    return running;
  }

  private async attempt(deviceId: string): Promise<void> {
    const { site } = this;
    const result = await installHelpers(reachOf(site, deviceId));
    if (result !== 'done') {
      this.faults.set(deviceId, result);
      throw new SiteError('refused', HELPERS_FAULTS[result]).because(result);
    }
    // Only a new session has the helpers' grants.
    const connection = site.connection(deviceId);
    const { session, snapshot } = await connection.open();
    connection.keepForPolls(session);
    const seen = site.seen.get(deviceId);
    if (seen) site.seen.set(deviceId, { ...seen, helpers: snapshot.helpers });
  }
}
