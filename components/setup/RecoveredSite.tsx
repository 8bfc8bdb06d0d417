import type { ReactElement } from 'react';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DeviceIcon } from '@/components/display/DeviceIcon';
import { Header } from '@/components/layout/Header';
import { Notice } from '@/components/states/Notice';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { useTask } from '@/components/hooks/useTask';
import { countOf } from '@/utils/text';
import { PageIntro } from './PageIntro';
import type { SiteHolder } from './PickAndUnlock';

interface Props {
  holder: SiteHolder;
  onOpen: () => Promise<void>;
  onBack: () => void;
}

/** The devices that a site says it has, for the owner to recognise before the password goes to them. */
export function RecoveredSite({ holder: { site, listed }, onOpen, onBack }: Props): ReactElement {
  const { details, devices } = site;
  const opening = useTask(onOpen);
  return (
    <Screen
      scroll={false}
      header={<Header title="Open an existing site" onBack={onBack} />}
      footer={
        <>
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
            message={
              listed
                ? 'This phone already has this site, so it is not added twice.'
                : `This site has ${countOf(devices.length, 'device')}. Open it only if you recognise what is listed: Lanward signs in to each with the admin password.`
            }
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
