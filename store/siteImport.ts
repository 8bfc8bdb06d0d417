// Turns a site file into a new site, or into a change to the open one. No address in the file is ever contacted.
import type { SiteApi } from '@/api/SiteApi';
import type { SiteChange } from '@/types/config';
import type { NetworkDraft } from '@/types/network';
import type { Site } from '@/types/site';
import type { SiteFile } from '@/types/siteFile';
import { reviewChange } from './changeFlow';
import { enterNewSite } from './newSite';
import { openSite, removeSite } from './openSite';

export interface SiteImport {
  file: SiteFile;
  replace: boolean;
  sameEquipment: boolean;
  /** The site that was open when the import began. */
  cameFrom?: Site;
}

/** A dashboard's site is attached by signing in to it, not made on the phone. */
export const attachesDashboard = ({ file, replace, sameEquipment }: SiteImport): boolean =>
  !replace && sameEquipment && file.site.mode === 'dashboard';

/** Opens a site with the file's networks and rules, which waits for its admin password. */
export async function createImportedSite({ site, networks, clientRules, allowedOnly }: SiteFile): Promise<void> {
  const { name, country, timeZone } = site;
  await enterNewSite({ details: { name, country, timeZone }, admin: null, networks, clientRules, allowedOnly });
}

export async function undoImportedSite(api: SiteApi, { cameFrom }: SiteImport): Promise<void> {
  await removeSite(api.getSite());
  if (cameFrom) await openSite(cameFrom);
}

/** The equipment belongs to a site that this phone has, so the file goes into that one and not into a twin. */
export async function importIntoListed(api: SiteApi, job: SiteImport, listed: Site): Promise<SiteImport> {
  const twin = api.getSite();
  await openSite(listed);
  await removeSite(twin);
  return { ...job, replace: true };
}

/** `networks` are the file's, with their passphrases. Resolves with whether the site took them. */
export async function applyImport(api: SiteApi, job: SiteImport, networks: NetworkDraft[]): Promise<boolean> {
  const { site, clientRules, allowedOnly } = job.file;
  const details = job.sameEquipment ? site : undefined;
  const change: SiteChange = { kind: 'replace', details, networks, clientRules, allowedOnly };
  if (job.replace || job.sameEquipment) return reviewChange(change);
  // A new site for other equipment has no devices yet, so there is nothing to review.
  await api.push(await api.plan(change));
  api.dismissPush();
  return true;
}
