// Writes that need no review, because the owner has already asked for them: a password, the record, closing a setup
// network. They never alter a network, except to switch guests when that is overdue.
import { lacksJob } from '@/api/openwrt/plan/expiryJob';
import { isPairingOver } from '@/api/openwrt/plan/links';
import type { Part } from '@/api/openwrt/plan/operations';
import { rosterSumOf } from '@/api/openwrt/plan/recordSections';
import { isPublicRule } from '@/api/openwrt/plan/servedSections';
import { servesOwnPool } from '@/api/openwrt/plan/serving';
import { hasSettingsSum, rosterSum } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { restoreExpiryJob } from '@/api/openwrt/transaction/stage';
import { MINUTE, SECOND } from '@/constants/timing';
import { lacksPassphrase } from '@/domain/networks';
import { isSiteError, SiteError } from '@/types/errors';
import { goalFor, plannerFor, publicRangesAt } from '../device/goals';
import type { LocalSite } from '../device/LocalSite';
import { isClearOfSetup, isOnSetup, placePhoneOn } from '../device/phonePlace';
import { writeOrThrow } from '../device/writeDevice';
import { giveSitePassword } from './adminPassword';
import { assess, hasOpenSetup, type Assessment } from './assess';
import { learnFrom } from './learn';

const REST_AFTER_FAILURE_MS = 2 * MINUTE;
/** Phones that owe the same device a write take turns, so a long rest would add up. */
const REST_WHILE_BUSY_MS = 25 * SECOND;

export class OwedWrites {
  private readonly running = new Map<string, Promise<void>>();
  private readonly restUntil = new Map<string, number>();
  /** The parts last found to need no write, for as long as the device and the site stay as they were. */
  private readonly settled = new WeakMap<Assessment, string>();

  constructor(private readonly site: LocalSite) {}

  /** Never rejects: what fails is tried again later. */
  finish(deviceId: string): Promise<void> {
    const { clock, log } = this.site.ports;
    const running = this.running.get(deviceId);
    if (running || clock.elapsed() < (this.restUntil.get(deviceId) ?? -Infinity)) return running ?? Promise.resolve();
    const work = this.run(deviceId)
      .catch((error: unknown) => {
        log.note(`owed write to ${deviceId}`, error);
        const isBusy = isSiteError(error) && error.kind === 'busy';
        this.restUntil.set(deviceId, clock.elapsed() + (isBusy ? REST_WHILE_BUSY_MS : REST_AFTER_FAILURE_MS));
      })
      .finally(() => this.running.delete(deviceId));
    this.running.set(deviceId, work);
    return work;
  }

  async idle(): Promise<void> {
    await Promise.all(this.running.values());
  }

  /** On the owner's word that the phone has moved. If it has not, the rollback brings the setup network back. */
  async closeSetupNetworks(): Promise<void> {
    const { site } = this;
    await Promise.all([site.refreshPhoneAddress(), this.idle()]);
    const open = site
      .adopted()
      .filter(({ id }) => !site.isUnresolved(id) && [site.seen.get(id) ?? []].flat().some(hasOpenSetup));
    for (const { id } of open) {
      const reading = await site.connection(id).open();
      if (isOnSetup(placePhoneOn(site, id, reading.snapshot)))
        throw new SiteError(
          'refused',
          'This phone is still on the setup Wi-Fi. Join your own Wi-Fi in the phone’s settings first.',
        );
      await writeOrThrow(site, id, goalFor(site, id, site.ports.crypto.uuid(), { parts: ['setup'] }), reading);
    }
    site.changed();
  }

  private async run(deviceId: string): Promise<void> {
    const { site } = this;
    if (site.record(deviceId).needsSitePassword) await giveSitePassword(site, deviceId);
    const seen = site.seen.get(deviceId);
    if (!seen || !(lacksJob(seen) || this.isDue(deviceId, seen))) return;

    const reading = await site.connection(deviceId).open();
    if (!(await learnFrom(site, deviceId, reading)) || !site.find(deviceId) || site.isUnresolved(deviceId)) return;
    const parts = this.partsFor(deviceId, reading.snapshot);
    if (lacksJob(reading.snapshot)) await restoreExpiryJob(site.connection(deviceId), reading);
    if (parts.length === 0) return;
    await writeOrThrow(site, deviceId, goalFor(site, deviceId, site.ports.crypto.uuid(), { parts }), reading);
    site.changed();
  }

  private isDue(deviceId: string, snapshot: Snapshot): boolean {
    const { site } = this;
    const parts = this.partsFor(deviceId, snapshot);
    if (parts.length === 0) return false;
    if (rosterSum(snapshot.sections) !== rosterSumOf(site.data.roster)) return true;
    const assessment = assess(site, deviceId, snapshot);
    if (parts.includes('record') && (assessment.standing === 'behind' || !hasSettingsSum(snapshot.sections)))
      return true;
    // The provider can give the router another address at any time, and guests must be kept from that one.
    const premise = [...parts, ...(servesOwnPool(snapshot) ? publicRangesAt(site) : [])].join();
    if (this.settled.get(assessment) === premise) return false;
    const onDevice = parts.filter((part) => part !== 'record' && part !== 'roster');
    const { operations } = plannerFor(site, deviceId, { parts: onDevice })(snapshot);
    if (operations.some(({ config, part, name }) => config === 'wireless' || part === 'links' || isPublicRule(name)))
      return true;
    this.settled.set(assessment, premise);
    return false;
  }

  private partsFor(deviceId: string, snapshot: Snapshot): Part[] {
    const { site } = this;
    const { standing, damaged, differs, guestsOverdue } = assess(site, deviceId, snapshot);
    // These are flagged, and wait for the owner.
    if (standing === 'cleared' || damaged) return [];
    const { config, keyIds } = site.settings;
    // Without a key or its id to compare, there is no telling whether a device that is behind missed a new one.
    const mayBeStale = config.networks.some((network) => lacksPassphrase(network) && !keyIds[network.id]);
    const isInStep = !differs && (standing === 'current' || (standing === 'behind' && !mayBeStale));
    const parts: Part[] = ['roster'];
    if (isInStep) parts.push('record', 'links', 'tidy');
    if (isInStep && guestsOverdue) parts.push('settings');
    if (!hasOpenSetup(snapshot) || isClearOfSetup(placePhoneOn(site, deviceId, snapshot))) parts.push('setup');
    if (isPairingOver(snapshot.sections, site.now(), (serial) => this.hasMoved(serial))) parts.push('pairing');
    return parts;
  }

  private hasMoved(serial: string): boolean {
    return this.site.adopted().some((member) => {
      const extender = member.serial === serial ? this.site.seen.get(member.id) : undefined;
      return extender !== undefined && !assess(this.site, member.id, extender).differs;
    });
  }
}
