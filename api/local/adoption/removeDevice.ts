// Takes the site's settings and secrets off a device, and leaves it ready to be adopted again.
import { runProgram } from '@/api/openwrt/locate';
import { setRootPassword } from '@/api/openwrt/rpc/password';
import { planRemoval } from '@/api/openwrt/plan/planDevice';
import { markersOf } from '@/api/openwrt/read/siteRecord';
import { expiryJobCalls } from '@/api/openwrt/transaction/stage';
import { isOwned } from '@/api/openwrt/uci';
import { validated } from '@/domain/editConfig';
import { SiteError } from '@/types/errors';
import { adminPasswordSchema } from '@/types/site';
import { listInWords } from '@/utils/text';
import { goalFor } from '../device/goals';
import { writeOrThrow } from '../device/writeDevice';
import type { LocalSite } from '../device/LocalSite';
import { devicePasswordLearned } from '../state/passwords';
import { placePhone } from '../device/phonePlace';

export async function clearDevice(site: LocalSite, deviceId: string, leavePassword: string | undefined): Promise<void> {
  const { family, type } = site.member(deviceId);
  const others = site.adopted().filter(({ id }) => id !== deviceId);
  const stranded =
    type === 'ap' && !others.some((other) => other.type === 'ap')
      ? others.filter((other) => other.type === 'extender')
      : [];
  if (stranded.length > 0)
    throw new SiteError(
      'refused',
      `Remove ${listInWords(stranded.map(({ name }) => name))} first: extenders connect through this access point.`,
    );

  const isOnItsWifi = placePhone(site).on.some((link) => link.deviceId === deviceId && isOwned(link.wifi));
  if (family === 'stock' && isOnItsWifi && !others.some((other) => other.type === 'ap'))
    throw new SiteError(
      'refused',
      'This phone is on a Wi-Fi network that the removal deletes. Join another Wi-Fi on the same network, then try again.',
    );

  const password = family === 'stock' ? validated(adminPasswordSchema, leavePassword ?? '', 'password') : '';
  if (password === site.data.password)
    throw new SiteError('field', 'Choose a password other than the site’s admin password.', 'password');
  // Stored first, since a password has no rollback.
  await (family === 'stock' ? site.store.commit(devicePasswordLearned([deviceId], password)) : site.store.saved());

  const connection = site.connection(deviceId);
  const reading = await connection.open();
  if (family === 'stock')
    await writeOrThrow(
      site,
      deviceId,
      { ...goalFor(site, deviceId, site.ports.crypto.uuid(), { parts: [] }), plan: planRemoval },
      reading,
    );
  await site.withDevice(deviceId, async () => {
    const jobRemoval = expiryJobCalls(reading.snapshot, false);
    if (jobRemoval.length > 0) await connection.ask(jobRemoval);
    // A prepared device clears itself, since an extender, or the phone's own access point, cannot be reached afterwards.
    if (family === 'stock') await setRootPassword(connection, password);
    else if (!(await release(site, deviceId)))
      throw new SiteError(
        'refused',
        'It could not clear itself. Try again, or reset it with its button and choose Forget.',
      );
  });
}

/** The reply is often lost, since the device restarts its Wi-Fi at once. Then only the device itself can tell. */
async function release(site: LocalSite, deviceId: string): Promise<boolean> {
  const connection = site.connection(deviceId);
  try {
    return await runProgram(connection.ask, 'release');
  } catch (error) {
    site.ports.log.note(`release ${deviceId}`, error);
    const reading = await connection.open().catch(site.ports.log.catching(`read ${deviceId} after its release`));
    if (reading) return markersOf(reading.snapshot.sections).length === 0;
    throw new SiteError(
      'unreachable',
      'It stopped answering while it cleared itself. Remove it again if it comes back online, or forget it if it does not.',
    );
  }
}
