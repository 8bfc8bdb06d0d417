// Small writes that need no review: finishing what the owner has already asked for, once a device can take it.
// It never alters a network, except to end guest access that is overdue.
import { DEADLINE_OPTION } from '@/api/openwrt/plan/expiryJob';
import { PAIRING_SECTION, PAIRING_SERIAL_OPTION } from '@/api/openwrt/plan/links';
import type { Part } from '@/api/openwrt/plan/operations';
import { heldRosterDigest, rosterDigest } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { named } from '@/api/openwrt/uci';
import { MINUTE, SECOND } from '@/constants/timing';
import { lacksPassphrase } from '@/domain/networks';
import { SiteError } from '@/types/errors';
import { assess, hasOpenSetup } from './assess';
import { catchUp } from './catchUp';
import { achieve, goalFor, plannerFor } from './goals';
import type { LocalSite } from './LocalSite';
import { giveSitePassword } from './passwords';
import { isClearOfSetup, isOnSetup, placePhoneOn } from './device/phonePlace';

const REST_AFTER_FAILURE_MS = 2 * MINUTE;

export class Upkeep {
  private readonly running = new Map<string, Promise<void>>();
  private readonly restUntil = new Map<string, number>();

  constructor(private readonly site: LocalSite) {}

  /** Never rejects: what fails is tried again later. */
  tend(deviceId: string): Promise<void> {
    const { site } = this;
    const running = this.running.get(deviceId);
    if (running || site.now() < (this.restUntil.get(deviceId) ?? 0)) return running ?? Promise.resolve();
    const work = this.run(deviceId)
      .catch(() => void this.restUntil.set(deviceId, site.now() + REST_AFTER_FAILURE_MS))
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
      .filter(({ id }) => !site.isUnsettled(id) && [site.seen.get(id) ?? []].flat().some(hasOpenSetup));
    for (const { id } of open) {
      const reading = await site.connection(id).open();
      if (isOnSetup(placePhoneOn(site, id, reading.snapshot)))
        throw new SiteError(
          'refused',
          'This phone is still on the setup Wi-Fi. Join your own Wi-Fi in the phone’s settings first.',
        );
      await achieve(site, id, goalFor(site, id, site.ports.crypto.uuid(), { parts: ['setup'] }), reading);
    }
    site.changed();
  }

  private async run(deviceId: string): Promise<void> {
    const { site } = this;
    if (site.notes(deviceId).needsSitePassword) await giveSitePassword(site, deviceId);
    const seen = site.seen.get(deviceId);
    if (!seen || !this.isDue(deviceId, seen)) return;

    const reading = await site.connection(deviceId).open();
    catchUp(site, reading);
    await achieve(
      site,
      deviceId,
      goalFor(site, deviceId, site.ports.crypto.uuid(), { parts: this.partsFor(deviceId, reading.snapshot) }),
      reading,
    );
    site.changed();
  }

  /** A poll does not read the record, so that is judged by its marker and digest. */
  private isDue(deviceId: string, snapshot: Snapshot): boolean {
    const { site } = this;
    const parts = this.partsFor(deviceId, snapshot);
    if (heldRosterDigest(snapshot.sections) !== rosterDigest(site.data.roster)) return true;
    if (parts.includes('record') && assess(site, deviceId, snapshot).standing === 'behind') return true;
    const onDevice = parts.filter((part) => part !== 'record' && part !== 'roster');
    return plannerFor(site, deviceId, { parts: onDevice })(snapshot).operations.some(
      ({ config }) => config === 'wireless',
    );
  }

  private partsFor(deviceId: string, snapshot: Snapshot): Part[] {
    const { site } = this;
    const { standing, differs, guestsOverdue } = assess(site, deviceId, snapshot);
    // Without a passphrase to compare, there is no telling whether a device that is behind missed a new one.
    const mayBeStale = site.settings.config.networks.some(lacksPassphrase);
    const isInStep = !differs && (standing === 'current' || (standing === 'behind' && !mayBeStale));
    const parts: Part[] = ['roster'];
    if (isInStep) parts.push('record', 'links', 'tidy');
    if (isInStep && guestsOverdue) parts.push('settings');
    if (isClearOfSetup(placePhoneOn(site, deviceId, snapshot))) parts.push('setup');
    if (this.isPairingOver(snapshot)) parts.push('pairing');
    return parts;
  }

  /** Another phone may be pairing, so the network stays until it has expired or its extender is ours. */
  private isPairingOver({ sections }: Snapshot): boolean {
    const options = named(sections, 'wireless', PAIRING_SECTION)?.options;
    if (!options) return false;
    const hasMoved = this.site.adopted().some(({ id, serial }) => {
      const extender = serial === options[PAIRING_SERIAL_OPTION] ? this.site.seen.get(id) : undefined;
      return extender !== undefined && !assess(this.site, id, extender).differs;
    });
    return hasMoved || Number(options[DEADLINE_OPTION]) * SECOND <= this.site.now();
  }
}
