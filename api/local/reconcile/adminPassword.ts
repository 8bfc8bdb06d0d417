// Changing the site's admin password, and giving it to the devices that lack it.
import { unfitness } from '@/api/openwrt/read/fitness';
import { holdsSite, readRoster } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { setRootPassword } from '@/api/openwrt/rpc/password';
import { validated } from '@/domain/editConfig';
import { Refusal } from '@/domain/failureWords';
import { SiteError } from '@/types/errors';
import { adminPasswordSchema } from '@/types/site';
import { listInWords } from '@/utils/text';
import type { LocalSite } from '../device/LocalSite';
import type { Relocator } from '../device/Relocator';
import { sitePasswordChanged, sitePasswordTaken } from '../state/passwords';
import { checkDevices } from './check';

const outOfDate = (where = ''): SiteError =>
  new SiteError(
    'signIn',
    `Your password is out of date${where}, so nothing was changed. Sign in with the current one first.`,
  );

export function giveSitePassword(site: LocalSite, deviceId: string): Promise<void> {
  return site.withDevice(deviceId, async () => {
    const { password, passwordChanges, roster } = site.data;
    const { needsSitePassword, adoption } = site.record(deviceId);
    if (!needsSitePassword) return;
    const connection = site.connection(deviceId);
    const session = await connection.signIn();
    const read = async (): Promise<Snapshot> => (await connection.open(undefined, session)).snapshot;
    if (adoption) {
      // A password has no rollback, so a device that cannot be managed is found out first. It may have been mended since.
      const seen = site.seen.get(deviceId);
      const fault = (!seen || unfitness(seen, session.grants)) && unfitness(await read(), session.grants);
      if (fault) throw new Refusal('unsupported', fault);
    } else {
      const { sections } = await read();
      if (!holdsSite(sections)) throw new Refusal('refused', { code: 'cleared' });
      if (Math.max(roster.passwordChanges, readRoster(sections)?.passwordChanges ?? 0) > passwordChanges)
        throw outOfDate();
    }
    await setRootPassword(connection, password, session);
    site.store.apply(sitePasswordTaken(deviceId, password));
  });
}

/** Resolves with the names of the devices that still have an older password. */
export async function changeAdminPassword(
  site: LocalSite,
  relocator: Relocator,
  typed: string,
  knownDead: string[],
): Promise<string[]> {
  const password = validated(adminPasswordSchema, typed, 'password');
  const deviceIds = site.adopted().map(({ id }) => id);
  const { readings, faults } = await checkDevices(site, relocator, deviceIds, knownDead);
  const refusing = [...faults].filter(([, { kind }]) => kind === 'signIn').map(([id]) => site.member(id).name);
  if (refusing.length > 0) throw outOfDate(readings.size > 0 ? ` on ${listInWords(refusing)}` : '');
  if (site.data.roster.passwordChanges > site.data.passwordChanges) throw outOfDate();
  if (deviceIds.length > 0 && readings.size === 0)
    throw new SiteError(
      'unreachable',
      'No device could take it now, so the password was not changed. Check that this phone is on the site’s Wi-Fi, then try again.',
    );

  await site.store.commit(sitePasswordChanged(password, site.historyEntry('Change the admin password.')));
  const { members } = site.data.roster;
  await Promise.all(
    members
      .filter(({ id }) => faults.get(id)?.kind !== 'unreachable' && !site.isUnresolved(id))
      .map(({ id }) => giveSitePassword(site, id).catch(site.ports.log.catching(`set the password of ${id}`))),
  );
  return members.filter(({ id }) => site.record(id).needsSitePassword).map(({ name }) => name);
}
