import type { ReactElement } from 'react';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DeviceIcon } from '@/components/display/DeviceIcon';
import { foundCaption } from '@/components/devices/FoundCard';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { primaryChoices } from '@/domain/setupChoices';
import { pickedDevices } from '@/store/deviceSearch';
import { PageIntro } from './PageIntro';
import { StepHeader } from './StepHeader';
import type { Wizard } from './useWizard';

export function PrimaryStep({ wizard: { search, chosen, setPrimary, next } }: { wizard: Wizard }): ReactElement {
  return (
    <Screen
      white
      scroll={false}
      header={<StepHeader step="primary" />}
      footer={<Button large label="Continue" onPress={next} />}
    >
      <ScreenList
        data={primaryChoices(pickedDevices(search))}
        keyExtractor={(device) => device.id}
        ListHeaderComponent={
          <PageIntro
            title="Primary device"
            message="If you later keep your tills apart, this device connects them to the internet, unless Lanward manages your router. Choose one that stays switched on."
          />
        }
        renderItem={({ item }) => (
          <Card flush>
            <Row
              single
              title={item.name}
              caption={foundCaption(item)}
              leading={<DeviceIcon type={item.type} />}
              checked={item.id === chosen[0]?.id}
              onPress={() => setPrimary(item.id)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
