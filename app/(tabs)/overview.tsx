import type { ReactElement } from 'react';
import { AwaitedClients } from '@/components/overview/AwaitedClients';
import { LatestAlerts } from '@/components/overview/LatestAlerts';
import { SiteFigures } from '@/components/overview/SiteFigures';
import { SiteNotices } from '@/components/overview/SiteNotices';
import { SiteVerdict } from '@/components/overview/SiteVerdict';
import { ThroughputCard } from '@/components/overview/ThroughputCard';
import { TopApplications } from '@/components/overview/TopApplications';
import { BelowTheFold } from '@/components/layout/BelowTheFold';
import { Screen } from '@/components/layout/Screen';
import { SiteHeader } from '@/components/layout/SiteHeader';
import { refreshSite, useSiteApi } from '@/store/openSite';

export default function OverviewTab(): ReactElement {
  const { abilities } = useSiteApi();
  return (
    <Screen header={<SiteHeader title="Overview" />} onRefresh={refreshSite}>
      <SiteVerdict />
      <SiteNotices />
      <AwaitedClients />
      <SiteFigures />
      <ThroughputCard />
      <BelowTheFold>
        {abilities.appUsage && <TopApplications />}
        <LatestAlerts />
      </BelowTheFold>
    </Screen>
  );
}
