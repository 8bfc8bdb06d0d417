// Takes the site's settings and secrets off a device, and leaves it ready to be adopted again.
import { removeTraces } from '@/api/openwrt/helpers/install';
import { runProgram } from '@/api/openwrt/helpers/programs';
import { setRootPassword } from '@/api/openwrt/rpc/password';
import { planRemoval } from '@/api/openwrt/plan/planDevice';
import { markersOf } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { busy, expiryJobCalls, hasPendingChange } from '@/api/openwrt/transaction/stage';
import { isOwned } from '@/api/openwrt/uci';
import { validated } from '@/domain/editConfig';
import { servedBy } from '@/domain/gateways';
import { TRACES_LEFT } from '@/domain/helperWords';
import { SiteError } from '@/types/errors';
import { adminPasswordSchema } from '@/types/site';
import { listInWords, quoted } from '@/utils/text';
import { goalFor } from '../device/goals';
import { writeOrThrow } from '../device/writeDevice';
import type { LocalSite } from '../device/LocalSite';
import { reachOf, type HelperInstalls } from '../reconcile/HelperInstalls';
import { devicePasswordLearned } from '../state/passwords';
import { placePhone } from '../device/phonePlace';

/** Resolves with words for the owner if something had to stay. */
export async function clearDevice(
  site: LocalSite,
  helpers: HelperInstalls,
  deviceId: string,
  leavePassword: string | undefined,
): Promise<string | undefined> {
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

  const served = listInWords(servedBy(site.settings, deviceId).map(({ ssid }) => quoted(ssid)));
  if (served && others.length > 0)
    throw new SiteError(
      'refused',
      `It gives out the addresses on ${served}. Delete that network first. Or unplug this device and forget it, and Lanward offers to move the job to another.`,
    );

  const isOnItsWifi = placePhone(site).on.some((link) => link.deviceId === deviceId && isOwned(link.wifi));
  if (family === 'stock' && isOnItsWifi && !others.some((other) => other.type === 'ap'))
    throw new SiteError(
      'refused',
      'This phone is on a Wi-Fi network that the removal deletes. Join another Wi-Fi on the same network, then try again.',
    );

  if (family === 'stock') return clearStockDevice(site, helpers, deviceId, leavePassword ?? '');

  await site.store.saved();
  await helpers.idle(deviceId);
  await site.withDevice(deviceId, async () => {
    const connection = site.connection(deviceId);
    const { session, snapshot } = await connection.open();
    // The rollback of an unconfirmed change would bring the site back, passwords and all.
    if (session.handedOver || (await hasPendingChange(connection, session))) throw busy();
    await removeExpiryJob(site, deviceId, snapshot);
    // A prepared device clears itself, since an extender, or the phone's own access point, cannot be reached afterwards.
    if (!(await release(site, deviceId)))
      throw new SiteError(
        'refused',
        'It could not clear itself. Try again, or reset it with its button and choose Forget.',
      );
  });
  return undefined;
}

async function removeExpiryJob(site: LocalSite, deviceId: string, snapshot: Snapshot): Promise<void> {
  const calls = expiryJobCalls(snapshot, false);
  if (calls.length > 0) await site.connection(deviceId).ask(calls);
}

/** Each step can be run again. The password changes last, so that a removal that stops half-way can be finished. */
async function clearStockDevice(
  site: LocalSite,
  helpers: HelperInstalls,
  deviceId: string,
  leavePassword: string,
): Promise<string | undefined> {
  const password = validated(adminPasswordSchema, leavePassword, 'password');
  if (password === site.data.password)
    throw new SiteError('field', 'Choose a password other than the site’s admin password.', 'password');
  // Stored first, since a password has no rollback.
  await site.store.commit(devicePasswordLearned([deviceId], password));

  const connection = site.connection(deviceId);
  const goal = { ...goalFor(site, deviceId, site.ports.crypto.uuid(), { parts: [] }), plan: planRemoval };
  await writeOrThrow(site, deviceId, goal);
  // Otherwise it would be reported as having lost the site while it clears up.
  site.seen.delete(deviceId);
  return site.withDevice(deviceId, async () => {
    await helpers.idle(deviceId);
    const result = await removeTraces(reachOf(site, deviceId));
    if (result !== 'done') {
      site.ports.log.note(`remove the traces from ${deviceId}: ${result}`);
      await removeExpiryJob(site, deviceId, (await connection.open()).snapshot);
    }
    await setRootPassword(connection, password);
    return result === 'done' ? undefined : TRACES_LEFT;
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
