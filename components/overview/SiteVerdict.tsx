import type { ReactElement } from 'react';
import { VerdictNotice } from '@/components/network/NetworkTroubles';
import { siteVerdict } from '@/domain/healthWords';
import { useOpenSite } from '@/store/openSite';

/** Whether the site works, and if not, whether the internet, the router or the Wi-Fi is at fault. */
export function SiteVerdict(): ReactElement | null {
  const health = useOpenSite(({ status }) => (status.offlineSince ? undefined : status.health));
  const networks = useOpenSite((open) => open.networks);
  const devices = useOpenSite((open) => open.devices);
  if (!health || !devices.some(({ status }) => status === 'online')) return null;
  return <VerdictNotice {...siteVerdict(health, networks, devices)} />;
}
