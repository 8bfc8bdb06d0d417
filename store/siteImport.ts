// Turns a site file into a new site, or into a change to an existing one. No address in the file is ever contacted.
// Nothing is listed on the phone until it is a whole site, so an import can be left at any step.
import { attachDashboardSites, type DashboardSession } from '@/api/dashboard';
import { ports } from '@/platform/ports';
import { SiteError } from '@/types/errors';
import type { NetworkDraft } from '@/types/network';
import type { SignIn, Site } from '@/types/site';
import type { SiteFile } from '@/types/siteFile';
import { quoted } from '@/utils/text';
import { reviewChange } from './changeFlow';
import { enterNewSite } from './newSite';
import { openSite, refreshSite } from './openSite';
import { listSite, useSiteList } from './siteList';

export interface SiteImport {
  file: SiteFile;
  /** The file goes into the open site. */
  replace: boolean;
  sameEquipment: boolean;
  /** Chosen for a new site on different equipment, which is the only import that has nothing to review. */
  newAdmin?: SignIn;
}

/** Only a dashboard's ids are the same on every phone, so only they can show this. */
export const isFromAnotherSite = ({ site: from }: SiteFile, site: Site): boolean =>
  Boolean(from.dashboardSiteId) && from.dashboardSiteId !== site.dashboardSiteId;

/** Opens the dashboard site whose id the file holds, attaching it if this phone lacks it. */
export async function openExportedSite(session: DashboardSession, file: SiteFile): Promise<void> {
  const organization = session.organizations.find(({ id }) => id === file.site.dashboardSiteId);
  if (!organization)
    throw new SiteError(
      'refused',
      `This user does not manage ${quoted(file.site.name)} on this dashboard. Sign in as one who does. To import into another site, open that site and choose Replace.`,
    );
  const listed = useSiteList
    .getState()
    .entries.map(({ site }) => site)
    .find((site) => site.dashboardUrl === session.target.url && site.dashboardSiteId === organization.id);
  const [site] = listed ? [listed] : await attachDashboardSites(ports, session, [organization.id], file.site);
  if (!site) return;
  await listSite(site);
  await openSite(site);
  // Its Wi-Fi passwords are read from the dashboard, not from what this phone last saw.
  await refreshSite();
}

/** `networks` are the file's, with their passphrases. Resolves with whether the site took them. */
export async function applyImport(job: SiteImport, networks: NetworkDraft[]): Promise<boolean> {
  const { site, clientRules, clientNames, allowedOnly } = job.file;
  const details = { name: site.name, country: site.country, timeZone: site.timeZone };
  const settings = { networks, clientRules, clientNames, allowedOnly };
  if (!job.newAdmin)
    return reviewChange({ kind: 'replace', details: job.sameEquipment ? details : undefined, ...settings });
  await enterNewSite({ details, admin: job.newAdmin, ...settings });
  return true;
}
