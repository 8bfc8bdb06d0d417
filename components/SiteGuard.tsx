import { Redirect } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { refreshSite, useSiteIfOpen } from '@/store/openSite';
import { BlankState } from './BlankState';
import { Button } from './Button';
import { Header } from './Header';
import { goToSiteList } from './navigation';
import { Screen } from './Screen';
import { useTask } from './useTask';

const NEEDS_NO_SITE = /^(index|setup(?!\/finish)|dashboard-login|import|\+not-found|_sitemap)(\/|$)/;

/** Wraps every route. Those that belong to a site are drawn only while one is open and lets the app in. */
export function SiteGuard({ route, children }: { route: string; children: ReactNode }): ReactElement {
  return NEEDS_NO_SITE.test(route) ? <>{children}</> : <InsideSite route={route}>{children}</InsideSite>;
}

function InsideSite({ route, children }: { route: string; children: ReactNode }): ReactElement {
  const siteId = useSiteIfOpen((open) => open?.site.id);
  const blocked = useSiteIfOpen((open) => open?.status.blocked);
  if (!siteId) return <Redirect href="/" />;
  if (blocked === 'signIn' && route !== 'sign-in') return <Redirect href="/sign-in" />;
  if (blocked === 'certificate') return <CertificateWarning />;
  return <Fragment key={siteId}>{children}</Fragment>;
}

function CertificateWarning(): ReactElement {
  const check = useTask(refreshSite);
  return (
    <Screen header={<Header title="Connection blocked" onBack={goToSiteList} />}>
      <BlankState
        icon={ShieldAlert}
        tone="danger"
        title="The certificate has changed"
        message="This site answers with a different certificate from the one that you trusted, so Lanward sent it nothing. Someone may be posing as it. If you know that it was reset or given a new certificate, remove the site from your list and add it again."
      >
        <Button label="Check again" onPress={check.run} busy={check.busy} />
        <Button label="All sites" kind="secondary" onPress={goToSiteList} />
      </BlankState>
    </Screen>
  );
}
