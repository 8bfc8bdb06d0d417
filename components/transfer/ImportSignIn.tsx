// A file holds no password, so every import asks afresh, in the way that suits where it goes.
import { useState, type ReactElement } from 'react';
import type { DashboardSession } from '@/api/dashboard';
import { newFinder, recoverSite } from '@/store/newSite';
import { openSite, refreshSite, useSiteIfOpen } from '@/store/openSite';
import { openExportedSite, type SiteImport } from '@/store/siteImport';
import { DashboardSignIn } from '../dashboard/DashboardSignIn';
import { SitePicker } from '../dashboard/SitePicker';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PageIntro } from '../setup/PageIntro';
import { PickAndUnlock, type SiteHolder } from '../setup/PickAndUnlock';
import { RecoveredSite } from '../setup/RecoveredSite';
import { AdminForm } from './AdminForm';

interface Props {
  job: SiteImport;
  onBack: () => void;
  onSignedIn: (job: SiteImport) => void;
  /** The equipment belongs to a site that this phone has, so the file goes into that one and not into a twin. */
  onRedirected: (job: SiteImport) => void;
}

function JoinDashboard({ job, onBack, onSignedIn }: Props): ReactElement {
  const [session, setSession] = useState<DashboardSession | null>(null);
  const done = (): void => onSignedIn(job);
  if (session)
    return (
      <SitePicker
        onlyOne
        session={session}
        onBack={() => setSession(null)}
        onAttached={() => refreshSite().then(done)}
      />
    );
  return (
    <DashboardSignIn
      onBack={onBack}
      onSignedIn={(signedIn) =>
        job.file.site.dashboardSiteId ? openExportedSite(signedIn, job.file).then(done) : setSession(signedIn)
      }
    />
  );
}

function JoinEquipment({ job, onBack, onSignedIn, onRedirected }: Props): ReactElement {
  const [finder] = useState(newFinder);
  const [holder, setHolder] = useState<SiteHolder | null>(null);
  if (holder)
    return (
      <RecoveredSite
        holder={holder}
        onBack={() => setHolder(null)}
        onOpen={() =>
          holder.listed
            ? openSite(holder.listed).then(() => onRedirected({ ...job, replace: true }))
            : recoverSite(finder, holder.id, holder.site.details).then(() => onSignedIn(job))
        }
      />
    );
  return (
    <Screen scroll={false} header={<Header title="Import site" onBack={onBack} />}>
      <PickAndUnlock
        finder={finder}
        onUnlocked={setHolder}
        intro={
          <PageIntro
            title="Pick one of your devices"
            message="A site file holds no passwords. Join the site’s Wi-Fi, pick any of its devices and enter the admin password."
          />
        }
      />
    </Screen>
  );
}

export function ImportSignIn(props: Props): ReactElement {
  const { job, onBack, onSignedIn } = props;
  const api = useSiteIfOpen((open) => open?.api);
  if (job.replace && api)
    return (
      <AdminForm
        siteName={api.getSite().name}
        login={api.getLogin()}
        onBack={onBack}
        onSubmit={(signIn) => api.signIn(signIn).then(() => onSignedIn(job))}
      />
    );
  if (job.sameEquipment)
    return job.file.site.mode === 'dashboard' ? <JoinDashboard {...props} /> : <JoinEquipment {...props} />;
  return (
    <AdminForm
      siteName={job.file.site.name}
      onBack={onBack}
      onSubmit={(newAdmin) => onSignedIn({ ...job, newAdmin })}
    />
  );
}
