// The SiteApi calls that bring devices into a site.
import { Mutex } from 'async-mutex';
import { readRecord } from '@/api/openwrt/read/siteRecord';
import type { SiteApi } from '@/api/SiteApi';
import { isForLackOfPhone } from '@/domain/adoptionWords';
import { validated } from '@/domain/editConfig';
import { deviceNameSchema } from '@/types/device';
import type { AdoptionOptions, AdoptionProgress } from '@/types/discovery';
import { SiteError } from '@/types/errors';
import { quoted } from '@/utils/text';
import { enrol, knownAs, requireFit } from './adoption/enrol';
import { progressOf } from './adoptionViews';
import { learnKeys } from './reconcile/learn';
import { siteJoined } from './state/learning';
import { helpersWanted } from './state/members';
import type { Scheduler } from './Scheduler';
import { followHost } from './device/Relocator';

type AdoptingCall =
  | 'discover'
  | 'findByAddress'
  | 'unlock'
  | 'blink'
  | 'adopt'
  | 'addExtender'
  | 'retryAdoption'
  | 'retryAdoptions'
  | 'installHelpers'
  | 'joinExisting'
  | 'closeSetupNetworks';

export function adoptingCalls(scheduler: Scheduler): Pick<SiteApi, AdoptingCall> {
  const { site, finder, adopter, pairer } = scheduler;
  const enrolling = new Mutex();

  function resultOf(deviceId: string): AdoptionProgress {
    const state = adopter.states.of(deviceId);
    if (!state) throw new SiteError('refused', 'The site was closed. Open it again to carry on.');
    return progressOf(site, deviceId, state);
  }

  function requireAdmin(): void {
    if (site.data.password === '') throw new SiteError('signIn', 'Set the site’s admin password first.');
  }

  function requireDead(deviceId: string | undefined): void {
    if (deviceId !== undefined && scheduler.isAlive(site.member(deviceId).id))
      throw new SiteError(
        'refused',
        `${quoted(site.member(deviceId).name)} is still answering. Unplug it, wait until it shows as offline, then try again.`,
      );
  }

  /** A second tap on Adopt carries on with the same member. */
  async function enrolFound(foundId: string, { names, replaces }: AdoptionOptions): Promise<string> {
    const member = site.data.roster.members.find(({ pin }) => pin === foundId);
    if (member) return member.id;
    const { address, pin, opened } = finder.candidate(foundId);
    if (!opened || finder.describe(foundId).access !== 'new')
      throw new SiteError(
        'refused',
        'That device needs its password, or belongs to another site. Tap it in the list first.',
      );
    requireDead(replaces);
    if (replaces !== undefined) requireFit(site, site.member(replaces), opened.snapshot);
    const {
      id = site.ports.crypto.uuid(),
      uplinkBand,
      linkId,
    } = site.find(replaces ?? '') ?? knownAs(site, opened.snapshot) ?? {};
    await enrol(site, { address, pin, ...opened }, { id, name: names?.[foundId], uplinkBand, linkId });
    return id;
  }

  /** Wired devices go together, and extenders after them, one at a time. */
  async function carryOn(deviceIds: string[]): Promise<AdoptionProgress[]> {
    const pairings = site.data.pairings.filter(({ deviceId }) => deviceIds.includes(deviceId));
    const wired = deviceIds.filter((id) => !pairings.some(({ deviceId }) => deviceId === id));
    if (wired.length > 0) await adopter.adoptAll(wired.map((id) => site.member(id).id));
    for (const pairing of pairings) await pairer.pair(pairing);
    await scheduler.afterAdoption();
    return deviceIds.map(resultOf);
  }

  async function retryAdoption(deviceId: string): Promise<AdoptionProgress> {
    const lackedPhone = (id: string): boolean => isForLackOfPhone(site.record(id).adoption?.failure);
    const memberIds = site.data.roster.members.map(({ id }) => id);
    await carryOn(lackedPhone(deviceId) ? memberIds.filter(lackedPhone) : [deviceId]);
    return resultOf(deviceId);
  }

  return {
    discover: finder.discover,
    findByAddress: finder.findByAddress,
    unlock: finder.unlock,
    blink: finder.blink,
    retryAdoption,
    retryAdoptions: carryOn,
    installHelpers: (deviceId) => scheduler.helpers.install(deviceId),
    closeSetupNetworks: () => scheduler.owedWrites.closeSetupNetworks(),

    async adopt(foundIds, options = {}) {
      requireAdmin();
      const chosen = [...new Set(foundIds)];
      if (options.replaces !== undefined && chosen.length !== 1)
        throw new SiteError('refused', 'One device takes the place of another. Choose just one.');
      // Before any of them is enrolled, so that a bad name leaves nothing half begun.
      for (const name of Object.values(options.names ?? {})) validated(deviceNameSchema, name, 'name');
      adopter.states.forgetFinished();
      const deviceIds = await enrolling.runExclusive(() => Promise.all(chosen.map((id) => enrolFound(id, options))));
      if (options.installHelpers) await site.store.commit(helpersWanted(deviceIds));
      return carryOn(deviceIds);
    },

    async addExtender(code, options = {}) {
      requireAdmin();
      requireDead(options.replaces);
      adopter.states.forgetFinished();
      const pairing = pairer.pairingFor(code, options);
      await pairer.pair(pairing);
      await scheduler.afterAdoption();
      return resultOf(pairing.deviceId);
    },

    async joinExisting(foundId) {
      const candidate = finder.candidate(foundId);
      const snapshot = candidate.opened?.snapshot;
      const record = snapshot && readRecord(snapshot.sections, site.id);
      if (!candidate.opened || !record)
        throw new SiteError(
          'refused',
          'That device does not belong to a Lanward site. Choose another, or set up a new network.',
        );
      if (site.data.roster.members.length > 0)
        throw new SiteError('refused', 'This site already has devices. Open the other site from the site list.');
      await site.store.commit(siteJoined(record.settings, record.roster, candidate.opened.password));
      learnKeys(site, [snapshot]);
      followHost(site, candidate);
      await site.store.saved();
    },
  };
}
