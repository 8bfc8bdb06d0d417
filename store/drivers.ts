import { eraseDashboards, eraseDashboardSite, openDashboardSite } from '@/api/dashboard';
import { eraseLocalSite, eraseUnfinishedSites, openLocalSite, salvageLocalSites } from '@/api/local';
import { dropOrphanedSecrets } from '@/api/SavedDocument';
import type { SiteApi } from '@/api/SiteApi';
import { ports, storageKeys } from '@/platform/ports';
import type { Site } from '@/types/site';

export const connectTo = (site: Site): Promise<SiteApi> =>
  site.mode === 'local' ? openLocalSite(ports, site) : openDashboardSite(ports, site);

/** Needs no connection, so it works on a site whose saved data is damaged. */
export const eraseSaved = (site: Site): Promise<void> =>
  site.mode === 'local' ? eraseLocalSite(ports, site.id) : eraseDashboardSite(ports, site);

/** Takes away what a save that was cut short left behind, so that no secret outlives its site. */
export async function tidyStorage(listed: Site[]): Promise<void> {
  const keys = await storageKeys();
  await dropOrphanedSecrets(ports, keys);
  await eraseUnfinishedSites(ports, keys, listed);
}

/** What can be listed again after the site list is lost. The rest is erased, so that no secret is left out of reach. */
export async function salvageSites(): Promise<Site[]> {
  const keys = await storageKeys();
  await eraseDashboards(ports, keys);
  return salvageLocalSites(ports, keys);
}
