import { eraseDashboardSite, openDashboardSite } from '@/api/dashboard';
import { eraseLocalSite, openLocalSite } from '@/api/local';
import type { SiteApi } from '@/api/SiteApi';
import { ports } from '@/platform/ports';
import type { Site } from '@/types/site';

export const connectTo = (site: Site): Promise<SiteApi> =>
  site.mode === 'local' ? openLocalSite(ports, site) : openDashboardSite(ports, site);

/** Needs no connection, so it works on a site whose saved data is damaged. */
export const eraseSaved = (site: Site): Promise<void> =>
  site.mode === 'local' ? eraseLocalSite(ports, site.id) : eraseDashboardSite(ports, site);
