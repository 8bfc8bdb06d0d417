// The site's admin password. A password has no rollback, so each device's old one is kept until the new one is proved.
import { Connection } from '@/api/openwrt/rpc/Connection';
import { setRootPassword } from '@/api/openwrt/rpc/password';
import { validated } from '@/domain/editConfig';
import { isSiteError, SiteError } from '@/types/errors';
import type { DeviceNotes } from '@/types/localSite';
import { adminPasswordSchema, adminSchema, type SignIn } from '@/types/site';
import type { LocalSite } from './LocalSite';

export const alsoTrying = ({ otherPasswords }: DeviceNotes, password: string): DeviceNotes['otherPasswords'] => [
  { password },
  ...otherPasswords.filter((other) => other.password !== password),
];

export function giveSitePassword(site: LocalSite, deviceId: string): Promise<void> {
  return site.inTurn(deviceId, async () => {
    const { password } = site.data;
    if (!site.notes(deviceId).needsSitePassword) return;
    await setRootPassword(site.connection(deviceId), password);
    if (site.data.password === password) site.note(deviceId, { otherPasswords: [], needsSitePassword: false });
  });
}

/** Resolves with the names of the devices that still have an older password. */
export async function changeAdminPassword(site: LocalSite, typed: string, knownDead: string[]): Promise<string[]> {
  const password = validated(adminPasswordSchema, typed, 'password');
  const { members } = site.data.roster;
  const notes = members.map(({ id }) => [
    id,
    { ...site.notes(id), otherPasswords: alsoTrying(site.notes(id), site.data.password), needsSitePassword: true },
  ]);
  site.update({ password, notes: Object.fromEntries(notes) });
  await site.saved();
  await Promise.allSettled(
    members.filter(({ id }) => !knownDead.includes(id)).map(({ id }) => giveSitePassword(site, id)),
  );
  await site.saved();
  return members.filter(({ id }) => site.notes(id).needsSitePassword).map(({ name }) => name);
}

export async function signIn(site: LocalSite, typed: SignIn, knownDead: string[]): Promise<void> {
  const members = site.adopted();
  if (members.length === 0) {
    const { username, password } = validated(adminSchema, typed);
    site.update({ password, settings: { ...site.settings, adminName: username } });
    return site.saved();
  }

  const awake = members.filter(({ id }) => !knownDead.includes(id));
  const accepting: string[] = [];
  const refusing: string[] = [];
  await Promise.all(
    (awake.length > 0 ? awake : members).map(async (member) => {
      try {
        await new Connection(site.ports, () => ({ ...member, passwords: [typed.password] }), site.signal).signIn();
        accepting.push(member.id);
      } catch (error) {
        if (isSiteError(error, 'signIn')) refusing.push(member.id);
      }
    }),
  );
  if (accepting.length === 0 && refusing.length > 0)
    throw new SiteError('signIn', 'That is not the admin password. Check it and try again.');
  if (accepting.length === 0)
    throw new SiteError(
      'unreachable',
      'No device answered. Check that this phone is on the site’s Wi-Fi, then try again.',
    );

  // A password that most devices refuse is one device's own. Either way, each device keeps the one that works on it.
  const stillWorks = refusing.filter((id) => !site.refusals.has(id));
  const isSitePassword = typed.password !== '' && accepting.length >= stillWorks.length;
  const exceptions = members.map(({ id }) => id).filter((id) => accepting.includes(id) !== isSitePassword);
  for (const id of exceptions)
    site.note(id, { otherPasswords: alsoTrying(site.notes(id), isSitePassword ? site.data.password : typed.password) });
  if (isSitePassword) site.update({ password: typed.password });
  for (const id of accepting) site.refusals.delete(id);
  site.changed();
  await site.saved();
}
