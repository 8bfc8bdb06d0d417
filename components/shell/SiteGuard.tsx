import { Redirect, router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { type ReactElement, type ReactNode } from 'react';
import { refreshSite, useSiteApi, useSiteIfOpen } from '@/store/openSite';
import { BlankState } from '@/components/states/BlankState';
import { Button } from '@/components/controls/Button';
import { Header } from '@/components/layout/Header';
import { goToSiteList } from './navigation';
import { StillWhileHidden } from './StillWhileHidden';
import { Screen } from '@/components/layout/Screen';
import { useTask } from '@/components/hooks/useTask';

const NEEDS_NO_SITE = /^(index|setup(?!\/finish)|dashboard-login|import|\+not-found|_sitemap)(\/|$)/;
/** The way back for devices that were reset. These send a password only to a device that the owner confirms. */
const ADOPTS_AGAIN = ['discover', 'setup/finish'];

/** Wraps every route. Those that belong to a site are drawn only while one is open and lets the app in. */
export function SiteGuard({ route, children }: { route: string; children: ReactNode }): ReactElement {
  return NEEDS_NO_SITE.test(route) ? <>{children}</> : <InsideSite route={route}>{children}</InsideSite>;
}

function InsideSite({ route, children }: { route: string; children: ReactNode }): ReactElement {
  const siteId = useSiteIfOpen((open) => open?.site.id);
  const blocked = useSiteIfOpen((open) => open?.status.blocked);
  if (!siteId) return <Redirect href="/" />;
  if (blocked === 'signIn' && route !== 'sign-in') return <Redirect href="/sign-in" />;
  if (blocked === 'certificate' && !ADOPTS_AGAIN.includes(route)) return <CertificateWarning />;
  return <StillWhileHidden key={siteId}>{children}</StillWhileHidden>;
}

function CertificateWarning(): ReactElement {
  const check = useTask(refreshSite);
  const { adoption } = useSiteApi().abilities;
  const advice = adoption
    ? 'If you are away from the site, this can be another network’s router. If you reset the equipment, adopt it again: it gets your networks back.'
    : 'If you know that it was given a new certificate, remove the site from your list and add it again.';
  return (
    <Screen header={<Header title="Connection blocked" onBack={goToSiteList} />}>
      <BlankState
        icon={ShieldAlert}
        tone="danger"
        title="The certificate has changed"
        message={`This site answers with a different certificate from the one that you trusted, so Lanward sent it nothing. Someone may be posing as it. ${advice}`}
      >
        <Button label="Check again" onPress={check.run} busy={check.busy} />
        {adoption && <Button label="Adopt it again" kind="secondary" onPress={() => router.push('/discover')} />}
        <Button label="All sites" kind="secondary" onPress={goToSiteList} />
      </BlankState>
    </Screen>
  );
}
