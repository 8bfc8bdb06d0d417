// From a typed address to attached sites: check the certificate, sign in, pick.
import { z } from 'zod';
import { SITE_NAME_MAX } from '@/constants/limits';
import { isOnLocalNetwork } from '@/domain/address';
import { validated } from '@/domain/editConfig';
import { isSiteError, SiteError } from '@/types/errors';
import { siteDetailsSchema, type SignIn, type Site, type SiteDetails } from '@/types/site';
import { compareNames } from '@/utils/text';
import { toIso } from '@/utils/time';
import { probeCertificate } from '../http';
import { requireLocalAccess } from '../localAccess';
import type { Ports } from '../ports';
import { parseDashboardAddress } from './address';
import { DashboardClient, isGone, notOpenWisp, type DashboardTarget } from './DashboardClient';
import { keepLogin, loadLogins, renewLogin, type DashboardLogin } from './logins';
import { organizationRow, tokenReply } from './replies';

export const dashboardSignInSchema = z.object({
  username: z.string().trim().min(1, 'Enter your user name.').max(254, 'Use at most 254 characters.'),
  password: z.string().min(1, 'Enter your password.').max(1024, 'Use at most 1,024 characters.'),
});

export interface FoundDashboard extends DashboardTarget {
  /** No authority vouches for its certificate and this phone has not met it: show `pin`, and ask before signing in. */
  needsConsent: boolean;
}

/** Holds a token: keep it in memory, never in a route. */
export interface DashboardSession {
  target: DashboardTarget;
  login: DashboardLogin;
  organizations: { id: string; name: string }[];
}

/** A Docker install signs users in only at its API address, but answers for devices at its web address too. */
async function explainMissingSignIn(ports: Ports, target: DashboardTarget): Promise<SiteError> {
  const answer = await new DashboardClient(ports, target, null)
    .send('monitoring/device/')
    .catch((error: unknown) => error);
  if (!isSiteError(answer, 'signIn')) return notOpenWisp();
  const domain = /^https:\/\/[^.]+\.([^/]+\.[a-z][^/]*)/.exec(target.url)?.[1] ?? 'example.com';
  return new SiteError(
    'field',
    `That is the dashboard’s web address, which has no sign-in for apps. Enter its API address, often api.${domain}. Its administrator has it as API_DOMAIN.`,
    'address',
  );
}

/** Sends no credentials. A dashboard that this phone knows is held to the trust that it had. */
export async function findDashboard(ports: Ports, address: string): Promise<FoundDashboard> {
  const url = parseDashboardAddress(address);
  if (isOnLocalNetwork(url)) await requireLocalAccess(ports.link);
  const known = await loadLogins(ports, url);
  const target = { url, pin: known?.pin ?? null };
  try {
    await new DashboardClient(ports, target, null).send('users/organization/');
  } catch (error) {
    if (isSiteError(error, 'signIn')) return { ...target, needsConsent: false };
    if (isGone(error)) throw await explainMissingSignIn(ports, target);
    if (known || !isSiteError(error, 'certificate')) throw error;
    return { url, pin: await probeCertificate(ports, url), needsConsent: true };
  }
  throw notOpenWisp();
}

/** Renews the token of sites that the user already has. Each call counts towards the dashboard's daily limit on sign-ins. */
export async function signInToDashboard(
  ports: Ports,
  { url, pin }: DashboardTarget,
  signIn: SignIn,
): Promise<DashboardSession> {
  const target = { url, pin };
  const body = validated(dashboardSignInSchema, signIn);
  const wrong = new SiteError('signIn', 'The dashboard does not accept that user name and password. Check both.');
  const { token } = await new DashboardClient(ports, target, null)
    .read(tokenReply, 'users/token/', { method: 'post', body, faults: { 400: wrong, 401: wrong, 405: notOpenWisp() } })
    .catch(async (error: unknown) => {
      throw isGone(error) ? await explainMissingSignIn(ports, target) : error;
    });
  const client = new DashboardClient(ports, target, token);
  const rows = (await client.list(organizationRow, 'users/organization/')).filter((row) => row.is_active);
  if (rows.length === 0)
    throw new SiteError(
      'refused',
      'This user manages no site. Ask the dashboard’s administrator to make the user a manager of an organization.',
    );
  await client.count('monitoring/device/', {});
  await renewLogin(ports, url, { username: body.username, token });
  const organizations = rows
    .map(({ id, name }) => ({ id, name }))
    .sort((one, other) => compareNames(one.name, other.name));
  return { target, login: { username: body.username, token }, organizations };
}

/** OpenWISP knows no country or time zone, so the user gives them. The caller adds the sites to the site list. */
export async function attachDashboardSites(
  ports: Ports,
  session: DashboardSession,
  organizationIds: string[],
  place: Omit<SiteDetails, 'name'>,
): Promise<Site[]> {
  const sites = session.organizations
    .filter(({ id }) => organizationIds.includes(id))
    .map(({ id, name }): Site => ({
      ...validated(siteDetailsSchema, { ...place, name: shortName(name) }),
      id: ports.crypto.uuid(),
      mode: 'dashboard',
      dashboardUrl: session.target.url,
      dashboardSiteId: id,
      createdAt: toIso(ports.clock.now()),
    }));
  if (sites.length === 0) throw new SiteError('field', 'Choose at least one site.', 'organizationIds');
  await keepLogin(
    ports,
    session.target,
    session.login,
    sites.map((site) => site.id),
  );
  return sites;
}

function shortName(name: string): string {
  const oneLine = name.replace(/\s+/g, ' ').trim();
  if (oneLine.length <= SITE_NAME_MAX) return oneLine;
  return `${oneLine.slice(0, SITE_NAME_MAX - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
