// A file holds no password, so every import asks afresh, in the way that suits where it goes.
import { useState, type ReactElement } from 'react';
import type { DashboardSession } from '@/api/dashboard';
import type { SiteApi } from '@/api/SiteApi';
import { useSiteIfOpen } from '@/store/openSite';
import { attachesDashboard, importIntoListed, undoImportedSite, type SiteImport } from '@/store/siteImport';
import { DashboardSignIn } from '../dashboard/DashboardSignIn';
import { SitePicker } from '../dashboard/SitePicker';
import { Header } from '@/components/layout/Header';
import { goBack, goToSiteList } from '@/components/shell/navigation';
import { Screen } from '@/components/layout/Screen';
import { PageIntro } from '../setup/PageIntro';
import { PickAndUnlock, type SiteHolder } from '../setup/PickAndUnlock';
import { RecoveredSite } from '../setup/RecoveredSite';
import { useDiscardGuard } from '@/components/hooks/useDiscardGuard';
import { AdminForm } from './AdminForm';

interface Props {
  job: SiteImport;
  onBack: () => void;
  onSignedIn: () => void;
  onRedirected: (job: SiteImport) => void;
}

function AttachDashboard({ onSignedIn }: Pick<Props, 'onSignedIn'>): ReactElement {
  const [session, setSession] = useState<DashboardSession | null>(null);
  if (!session) return <DashboardSignIn onSignedIn={setSession} />;
  return <SitePicker session={session} onBack={() => setSession(null)} onAttached={onSignedIn} />;
}

function JoinEquipment({ api, job, onBack, onSignedIn, onRedirected }: Props & { api: SiteApi }): ReactElement {
  const [holder, setHolder] = useState<SiteHolder | null>(null);
  if (holder)
    return (
      <RecoveredSite
        holder={holder}
        onBack={() => setHolder(null)}
        onOpen={() =>
          holder.listed
            ? importIntoListed(api, job, holder.listed).then(onRedirected)
            : api.joinExisting(holder.id).then(onSignedIn)
        }
      />
    );
  return (
    <Screen scroll={false} header={<Header title="Import site" onBack={onBack} />}>
      <PickAndUnlock
        finder={api}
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

/** Going back, by any means, undoes the new site. If that fails, it is in the list, where it can be removed. */
function NewSiteSignIn(props: Props & { api: SiteApi }): ReactElement {
  const { api, job, onBack, onSignedIn } = props;
  const guard = useDiscardGuard(true, undo);

  function undo(): void {
    undoImportedSite(api, job).then(onBack, () => guard.leave(goToSiteList));
  }

  if (job.sameEquipment) return <JoinEquipment {...props} onBack={goBack} />;
  return <AdminForm isNew api={api} onBack={goBack} onSignedIn={onSignedIn} />;
}

export function ImportSignIn(props: Props): ReactElement | null {
  const { job, onBack, onSignedIn } = props;
  const api = useSiteIfOpen((open) => open?.api);
  if (attachesDashboard(job)) return <AttachDashboard onSignedIn={onSignedIn} />;
  if (!api) return null;
  if (job.replace) return <AdminForm api={api} onBack={onBack} onSignedIn={onSignedIn} />;
  return <NewSiteSignIn {...props} api={api} />;
}
