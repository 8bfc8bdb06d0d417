import { router } from 'expo-router';
import Layers from 'lucide-react-native/icons/layers';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState, type ReactElement } from 'react';
import { deviceKindName } from '@/domain/deviceKind';
import { useEditsDisabled, useSiteApi } from '@/store/openSite';
import type { Device } from '@/types/device';
import { Card } from '@/components/layout/Card';
import { DeviceBadge } from '@/components/display/DeviceBadge';
import { DeviceIcon } from '@/components/display/DeviceIcon';
import { Header } from '@/components/layout/Header';
import { IdentityCard } from '@/components/display/IdentityCard';
import { Loading } from '@/components/states/Loading';
import { Notice } from '@/components/states/Notice';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { RoundButton } from '@/components/controls/RoundButton';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { useLoad } from '@/components/hooks/useLoad';
import { AbsenceNotice } from './AbsenceNotice';
import { DeviceButtons } from './DeviceButtons';
import { DeviceFacts } from './DeviceFacts';
import { DeviceEvents, DeviceReadings } from './DeviceReadings';
import { HelpersNotice } from './HelpersNotice';
import { ProblemNotice } from './ProblemNotice';
import { RemoveDeviceDialog } from './RemoveDeviceDialog';
import { RenameSheet } from './RenameSheet';

export function DeviceView({ device }: { device: Device }): ReactElement {
  const { id, status } = device;
  const api = useSiteApi();
  const editsDisabled = useEditsDisabled();
  const [panel, setPanel] = useState<'rename' | 'remove' | null>(null);
  const online = status === 'online' && !device.restarting;
  const detail = useLoad(useCallback(async () => (online ? api.getDeviceDetail(id) : null), [api, id, online]));
  const actions = (
    <>
      <RoundButton
        icon={Pencil}
        label="Rename"
        tone="neutral"
        disabled={editsDisabled}
        onPress={() => setPanel('rename')}
      />
      <RoundButton
        icon={Trash}
        label="Remove"
        tone="danger"
        disabled={editsDisabled || status === 'adopting'}
        onPress={() => setPanel('remove')}
      />
    </>
  );

  return (
    <Screen
      header={
        <>
          <Header title={deviceKindName(device)} action={actions} />
          <OfflineBanner />
        </>
      }
      onRefresh={detail.reload}
    >
      <IdentityCard
        mark={<DeviceIcon large type={device.type} tone={online ? 'accent' : 'neutral'} />}
        name={device.name}
        caption={device.model}
        badge={<DeviceBadge status={status} restarting={device.restarting} />}
      >
        <DeviceButtons device={device} />
      </IdentityCard>
      <AbsenceNotice device={device} />
      <ProblemNotice device={device} />
      {status === 'adopting' && (
        <Notice tone="info" message="It is being brought into service. Its readings show once it is online." />
      )}
      <HelpersNotice device={device} />
      {device.family === 'stack' && (
        <Card flush>
          <Row
            icon={Layers}
            title="Switch stack"
            caption="Members, roles and links"
            onPress={() => router.push({ pathname: '/stacks/[id]', params: { id } })}
          />
        </Card>
      )}
      <Notice
        tone="danger"
        message={detail.error}
        actions={[{ label: 'Retry', onPress: detail.reload, busy: detail.loading }]}
      />
      {detail.data ? (
        <DeviceReadings deviceId={id} detail={detail.data} onChanged={detail.reload} />
      ) : (
        online && !detail.error && <Loading label="Reading the device…" />
      )}
      <DeviceFacts device={device} />
      {detail.data && <DeviceEvents events={detail.data.events} />}
      {panel === 'rename' && <RenameSheet device={device} onClose={() => setPanel(null)} />}
      {panel === 'remove' && <RemoveDeviceDialog device={device} onClose={() => setPanel(null)} />}
    </Screen>
  );
}
