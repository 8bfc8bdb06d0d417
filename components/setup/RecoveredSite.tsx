import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DeviceIcon } from '@/components/DeviceIcon';
import { Header } from '@/components/Header';
import { goToSiteList } from '@/components/navigation';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { useTask } from '@/components/useTask';
import { useSiteList } from '@/store/siteList';
import { countOf } from '@/utils/text';
import { PageIntro } from './PageIntro';
import type { SiteHolder } from './PickAndUnlock';

interface Props {
  site: SiteHolder['site'];
  onOpen: () => Promise<void>;
  onBack: () => void;
}

/** The devices that a site says it has, for the owner to recognise before the password goes to them. */
export function RecoveredSite({ site: { details, devices }, onOpen, onBack }: Props): ReactElement {
  const opening = useTask(onOpen);
  const [twin] = useState(() =>
    useSiteList.getState().entries.some(({ site }) => site.mode === 'local' && site.name === details.name),
  );
  return (
    <Screen
      scroll={false}
      header={<Header title="Open an existing site" onBack={onBack} />}
      footer={
        <>
          {twin && (
            <Notice
              tone="warning"
              message="This phone already has a site with this name. If it is the same one, open it from your list."
              actions={[{ label: 'All sites', onPress: goToSiteList }]}
            />
          )}
          <Notice tone="danger" message={opening.error} />
          <Button large label={opening.error ? 'Retry' : 'Open site'} onPress={opening.run} busy={opening.busy} />
        </>
      }
    >
      <ScreenList
        data={devices}
        ListHeaderComponent={
          <PageIntro
            title={details.name}
            message={`This site has ${countOf(devices.length, 'device')}. Open it only if you recognise what is listed: Lanward signs in to each with the admin password.`}
          />
        }
        renderItem={({ item: { name, type, model, ip } }) => (
          <Card flush>
            <Row title={name} caption={[model, ip].filter(Boolean).join(' · ')} leading={<DeviceIcon type={type} />} />
          </Card>
        )}
      />
    </Screen>
  );
}
