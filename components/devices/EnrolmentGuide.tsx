import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { useTask } from '@/components/hooks/useTask';
import { refreshSite, useOpenSite } from '@/store/openSite';
import { DeviceCard } from './DeviceCard';
import { NumberedSteps } from './NumberedSteps';

const STEPS = [
  'Plug the device into the network and into power.',
  'Install the openwisp-config (1.1.0 or later, with merge_config left on) and openwisp-monitoring packages on it, and give it your dashboard’s address and this site’s shared secret. The secret is in the dashboard, on the organization’s page.',
  'The device enrols within a few minutes and appears below.',
];

/** Discover, for a site whose devices enrol themselves. */
export function EnrolmentGuide(): ReactElement {
  const devices = useOpenSite((open) => open.devices);
  const [settled] = useState(() => new Set(devices.filter(({ lastSeen }) => lastSeen !== null).map(({ id }) => id)));
  const enrolled = devices.filter(({ id }) => !settled.has(id));
  const checking = useTask(refreshSite);
  return (
    <Screen
      header={
        <>
          <Header title="Discover" />
          <OfflineBanner />
        </>
      }
    >
      <Card title="Devices join through your dashboard">
        <NumberedSteps steps={STEPS} />
      </Card>
      <Section title="Newly enrolled">
        {enrolled.map((device) => (
          <DeviceCard key={device.id} device={device} />
        ))}
        {enrolled.length === 0 && (
          <AppText variant="secondary">None yet. This list updates by itself while it is open.</AppText>
        )}
        <Button kind="secondary" label="Check now" onPress={checking.run} busy={checking.busy} />
      </Section>
    </Screen>
  );
}
