// A password that the owner types: the site's, or one that a single device was given in LuCI.
import { readRoster } from '@/api/openwrt/read/siteRecord';
import { Connection } from '@/api/openwrt/rpc/Connection';
import { acceptsOnly } from '@/api/openwrt/rpc/password';
import { validated } from '@/domain/editConfig';
import { isSiteError, SiteError } from '@/types/errors';
import type { Member } from '@/types/localSite';
import { adminSchema, type SignIn } from '@/types/site';
import type { LocalSite } from '../device/LocalSite';
import { adminChosen, devicePasswordLearned, sitePasswordLearned } from '../state/passwords';

type Answer = { accepts: true; passwordChanges: number } | { accepts: false } | undefined;

/** Undefined for a device that is silent, or that has no password and so accepts any. */
async function tryOn(site: LocalSite, member: Member, password: string): Promise<Answer> {
  const connection = new Connection(site.ports, () => ({ ...member, passwords: [password] }), site.signal);
  try {
    const { sections } = (await connection.open()).snapshot;
    if (!(await acceptsOnly(connection, password))) return undefined;
    return { accepts: true, passwordChanges: readRoster(sections)?.passwordChanges ?? 0 };
  } catch (error) {
    site.ports.log.note(`sign in to ${member.id}`, error);
    return isSiteError(error, 'signIn') ? { accepts: false } : undefined;
  }
}

/** The record is written after the password, so this phone may have been given the latest one without its count. */
async function isStillCurrent(site: LocalSite, deviceIds: string[], passwordChanges: number): Promise<boolean> {
  const members = site.adopted().filter(({ id }) => deviceIds.includes(id));
  const answers = await Promise.all(members.map((member) => tryOn(site, member, site.data.password)));
  return answers.some((answer) => answer?.accepts && answer.passwordChanges >= passwordChanges);
}

export async function signIn(site: LocalSite, typed: SignIn, knownDead: string[]): Promise<void> {
  const members = site.adopted();
  if (members.length === 0) return site.store.commit(adminChosen(validated(adminSchema, typed)));

  const { password } = typed;
  const ask = (skipped: string[]): Promise<Answer[]> =>
    Promise.all(members.map((member) => (skipped.includes(member.id) ? undefined : tryOn(site, member, password))));
  let answers = await ask(knownDead);
  // A phone that is signed out does not poll, so it may not know that a device is back.
  if (knownDead.length > 0 && !answers.some((answer) => answer?.accepts)) answers = await ask([]);
  const accepting = members.filter((_, index) => answers[index]?.accepts).map(({ id }) => id);
  const refusing = members.filter((_, index) => answers[index]?.accepts === false).map(({ id }) => id);
  if (accepting.length === 0 && refusing.length > 0)
    throw new SiteError('signIn', 'That is not the admin password. Check it and try again.');
  if (accepting.length === 0)
    throw new SiteError(
      'unreachable',
      'No device answered. Check that this phone is on the site’s Wi-Fi, then try again.',
    );

  // It is the site's if most devices have it, or if those that do say that the site's has changed.
  const passwordChanges = Math.max(...answers.map((answer) => (answer?.accepts ? answer.passwordChanges : 0)));
  const isLater =
    site.data.password === '' ||
    (passwordChanges > site.data.passwordChanges && !(await isStillCurrent(site, refusing, passwordChanges)));
  const hasOwn = (id: string): boolean => site.record(id).otherPasswords.some((other) => other.password !== '');
  const lockedOut = refusing.filter((id) => (site.data.password === '' ? !hasOwn(id) : site.refusals.has(id)));
  const isSites = accepting.length > members.length / 2 || (isLater && accepting.length >= lockedOut.length);
  if (isSites && password !== '')
    await site.store.commit(
      sitePasswordLearned(password, Math.max(passwordChanges, site.data.passwordChanges), accepting),
    );
  else await site.store.commit(devicePasswordLearned(accepting, password));
  // It is kept for the devices that took it, so that a site whose devices all differ can be opened one at a time.
  if (site.data.password === '')
    throw new SiteError(
      'signIn',
      'Most of the site’s devices refuse that password. Enter the site’s admin password, or that of another device.',
    );
  for (const id of accepting) site.refusals.delete(id);
  site.changed();
}
