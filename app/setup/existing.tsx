import { useState, type ReactElement } from 'react';
import { Header } from '@/components/layout/Header';
import { goToSite } from '@/components/shell/navigation';
import { Screen } from '@/components/layout/Screen';
import { PageIntro } from '@/components/setup/PageIntro';
import { PickAndUnlock, type SiteHolder } from '@/components/setup/PickAndUnlock';
import { RecoveredSite } from '@/components/setup/RecoveredSite';
import { newFinder, recoverSite } from '@/store/newSite';
import { openSite } from '@/store/openSite';

export default function OpenExistingSite(): ReactElement {
  const [finder] = useState(newFinder);
  const [holder, setHolder] = useState<SiteHolder | null>(null);

  if (holder)
    return (
      <RecoveredSite
        holder={holder}
        onBack={() => setHolder(null)}
        onOpen={() =>
          (holder.listed ? openSite(holder.listed) : recoverSite(finder, holder.id, holder.site.details)).then(goToSite)
        }
      />
    );
  return (
    <Screen scroll={false} header={<Header title="Open an existing site" />}>
      <PickAndUnlock
        finder={finder}
        onUnlocked={setHolder}
        intro={
          <PageIntro
            title="Pick one of your devices"
            message="Join the site’s Wi-Fi first. Any one device and the admin password bring the whole site to this phone."
          />
        }
      />
    </Screen>
  );
}
