// The SiteApi calls that bring devices into a site.
import { Mutex } from 'async-mutex';
import { readRecord } from '@/api/openwrt/read/siteRecord';
import type { SiteApi } from '@/api/SiteApi';
import type { AdoptionProgress } from '@/types/discovery';
import { SiteError } from '@/types/errors';
import { learnKeys } from './reconcile/learn';
import { siteJoined } from './state/learning';
import { helpersWanted } from './state/members';
import type { Scheduler } from './Scheduler';
import { identify } from '../openwrt/read/identity';
import { followHost } from './device/Relocator';

type AdoptingCall =
  | 'discover'
  | 'findByAddress'
  | 'unlock'
  | 'blink'
  | 'adopt'
  | 'addExtender'
  | 'retryAdoption'
  | 'installHelpers'
  | 'joinExisting'
  | 'closeSetupNetworks';

export function adoptingCalls(scheduler: Scheduler): Pick<SiteApi, AdoptingCall> {
  const { site, finder, adopter, pairer } = scheduler;
  const enrolling = new Mutex();

  function progressOf(deviceId: string): AdoptionProgress {
    const progress = adopter.progress.get(deviceId);
    if (!progress) throw new SiteError('refused', 'The site was closed. Open it again to carry on.');
    return progress;
  }

  function forgetFinished(): void {
    for (const [deviceId, { state }] of adopter.progress) if (state === 'done') adopter.progress.delete(deviceId);
  }

  function requireAdmin(): void {
    if (site.data.password === '') throw new SiteError('signIn', 'Set the site’s admin password first.');
  }

  /** A second tap on Adopt carries on with the same member. */
  async function enrol(foundId: string): Promise<string> {
    const member = site.data.roster.members.find(({ pin }) => pin === foundId);
    if (member) return member.id;
    const { address, pin, opened } = finder.candidate(foundId);
    const { name, access } = finder.describe(foundId);
    if (!opened || access !== 'new')
      throw new SiteError(
        'refused',
        'That device needs its password, or belongs to another site. Tap it in the list first.',
      );
    const id = site.ports.crypto.uuid();
    await adopter.enrol(
      { ...identify(opened.snapshot), id, name, edits: 0, address, pin },
      opened.password,
      opened.snapshot,
    );
    return id;
  }

  async function adoptOne(deviceId: string): Promise<AdoptionProgress> {
    const pairing = site.data.pairings.find((one) => one.deviceId === deviceId);
    await (pairing ? pairer.pair(pairing) : adopter.adoptAll([site.member(deviceId).id]));
    await scheduler.afterAdoption();
    return progressOf(deviceId);
  }

  return {
    discover: finder.discover,
    findByAddress: finder.findByAddress,
    unlock: finder.unlock,
    blink: finder.blink,
    retryAdoption: adoptOne,
    installHelpers: (deviceId) => scheduler.helpers.install(deviceId),
    closeSetupNetworks: () => scheduler.owedWrites.closeSetupNetworks(),

    async adopt(foundIds, { installHelpers = false } = {}) {
      requireAdmin();
      forgetFinished();
      const deviceIds = await enrolling.runExclusive(() => Promise.all([...new Set(foundIds)].map(enrol)));
      if (installHelpers) await site.store.commit(helpersWanted(deviceIds));
      await adopter.adoptAll(deviceIds);
      await scheduler.afterAdoption();
      return deviceIds.map(progressOf);
    },

    async addExtender(code) {
      requireAdmin();
      forgetFinished();
      return adoptOne(pairer.add(code));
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
