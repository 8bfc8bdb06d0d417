// What the phone keeps per dashboard: its pin, and one token for each user, which that user's sites share.
// The password is never kept.
import { z } from 'zod';
import type { Ports } from '../ports';
import { SavedDocument } from '../SavedDocument';
import type { DashboardTarget } from './DashboardClient';

const loginSchema = z.object({ username: z.string(), token: z.string() });
export type DashboardLogin = z.infer<typeof loginSchema>;

const loginsSchema = z.object({
  pin: z.string().nullable(),
  users: z.array(loginSchema.extend({ siteIds: z.array(z.string()) })),
});
type Logins = z.infer<typeof loginsSchema>;

const documentFor = (ports: Ports, url: string): SavedDocument<Logins> =>
  new SavedDocument(ports, `lanward.dashboard.${url}`, { version: 1, schema: loginsSchema });

/** Null for a dashboard that no site uses. */
export const loadLogins = (ports: Ports, url: string): Promise<Logins | null> => documentFor(ports, url).load();

const withoutSites = (users: Logins['users'], siteIds: string[]): Logins['users'] =>
  users
    .map((user) => ({ ...user, siteIds: user.siteIds.filter((id) => !siteIds.includes(id)) }))
    .filter((user) => user.siteIds.length > 0);

/** The new token also serves the user's other sites. */
export async function keepLogin(
  ports: Ports,
  { url, pin }: DashboardTarget,
  { username, token }: DashboardLogin,
  siteIds: string[],
): Promise<void> {
  const document = documentFor(ports, url);
  const users = withoutSites((await document.load())?.users ?? [], siteIds);
  const isSameUser = (user: DashboardLogin): boolean => user.username === username || user.token === token;
  const shared = users.filter(isSameUser).flatMap((user) => user.siteIds);
  const others = users.filter((user) => !isSameUser(user));
  await document.save({ pin, users: [...others, { username, token, siteIds: [...shared, ...siteIds] }] });
}

export async function renewLogin(ports: Ports, url: string, login: DashboardLogin): Promise<void> {
  const logins = await loadLogins(ports, url);
  if (logins?.users.some(({ username }) => username === login.username))
    await keepLogin(ports, { url, pin: logins.pin }, login, []);
}

/** A token goes with its last site, and the pin with the last token. */
export async function dropLogin(ports: Ports, url: string, siteId: string): Promise<void> {
  const document = documentFor(ports, url);
  const logins = await document.load().catch(ports.log.catching('dashboard: reading its saved sign-ins'));
  const users = withoutSites(logins?.users ?? [], [siteId]);
  await (logins && users.length > 0 ? document.save({ ...logins, users }) : document.erase());
}
