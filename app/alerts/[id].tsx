import { router, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { SEVERITY_LOOKS, SeverityBadge } from '@/components/alerts/SeverityBadge';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DeviceBadge } from '@/components/display/DeviceBadge';
import { DeviceIcon } from '@/components/display/DeviceIcon';
import { Header } from '@/components/layout/Header';
import { IconSquare } from '@/components/display/IconSquare';
import { IdentityCard } from '@/components/display/IdentityCard';
import { MissingPage } from '@/components/states/MissingPage';
import { goBack } from '@/components/shell/navigation';
import { Notice } from '@/components/states/Notice';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { useTask } from '@/components/hooks/useTask';
import { useOpenSite, useSiteApi } from '@/store/openSite';
import { showToast } from '@/store/toast';
import { formatInZone } from '@/utils/time';

export default function AlertPage(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const api = useSiteApi();
  const timeZone = useOpenSite((open) => open.site.timeZone);
  const alert = useOpenSite((open) => open.alerts.find((candidate) => candidate.id === id));
  const device = useOpenSite((open) => open.devices.find((candidate) => candidate.id === alert?.deviceId));
  const acknowledge = useTask(async () => {
    await api.ackAlert(id);
    showToast('Alert acknowledged.');
    goBack();
  });
  if (!alert) return <MissingPage title="Alert" message="This alert is not in the list any more." />;

  return (
    <Screen
      header={<Header title="Alert" />}
      footer={
        !alert.acknowledged && (
          <Button large label="Acknowledge" icon={Check} onPress={acknowledge.run} busy={acknowledge.busy} />
        )
      }
    >
      <IdentityCard
        mark={<IconSquare large {...SEVERITY_LOOKS[alert.severity]} />}
        name={alert.message}
        caption={formatInZone(alert.time, timeZone, "EEE d MMM yyyy 'at' HH:mm")}
        badge={<SeverityBadge severity={alert.severity} />}
      >
        {alert.detail ? <AppText selectable>{alert.detail}</AppText> : null}
      </IdentityCard>
      {device && (
        <Card flush title="Device">
          <Row
            leading={<DeviceIcon type={device.type} />}
            title={device.name}
            caption={device.model}
            onPress={() => router.push({ pathname: '/devices/[id]', params: { id: device.id } })}
          >
            <DeviceBadge status={device.status} />
          </Row>
        </Card>
      )}
      {alert.acknowledged && <Notice tone="accent" message="This alert has been acknowledged." />}
      <Notice tone="danger" message={acknowledge.error} />
    </Screen>
  );
}
