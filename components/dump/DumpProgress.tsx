import Share from 'lucide-react-native/icons/share-2';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { shareFile } from '@/platform/files';
import { KeepAwake } from '@/platform/KeepAwake';
import { dismissDump, startDump } from '@/store/lastDump';
import { useOpenSite, useSiteApi } from '@/store/openSite';
import type { SupportDump } from '@/types/dump';
import { bytesInWords } from '@/utils/format';
import { countOf, listInWords } from '@/utils/text';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DeviceIcon } from '@/components/display/DeviceIcon';
import { Header } from '@/components/layout/Header';
import { Notice } from '@/components/states/Notice';
import { ProgressBar } from '@/components/display/ProgressBar';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { StatusBadge, type BadgeLook } from '@/components/display/StatusBadge';
import { useTask } from '@/components/hooks/useTask';

function badgeOf({ state, doneDeviceIds, missing }: SupportDump, deviceId: string): BadgeLook {
  if (doneDeviceIds.includes(deviceId)) return { label: 'Collected', tone: 'accent' };
  return state === 'failed' || missing.some((device) => device.deviceId === deviceId)
    ? { label: 'Missing', tone: 'danger' }
    : { label: 'Waiting', tone: 'info' };
}

function Summary({ dump }: { dump: SupportDump }): ReactElement {
  if (dump.state === 'failed') return <Notice tone="danger" title="The dump failed" message={dump.reason} />;
  if (dump.state === 'ready' && dump.missing.length > 0)
    return (
      <Notice
        tone="warning"
        title={`The dump is ready, without ${listInWords(dump.missing.map(({ name }) => name))}`}
        message={`${bytesInWords(dump.sizeBytes ?? 0)}. The reason is below, and in the file.`}
      />
    );
  if (dump.state === 'ready')
    return (
      <Notice
        tone="accent"
        title="The dump is ready"
        message={`${bytesInWords(dump.sizeBytes ?? 0)}. Any part that a device could not give is listed in the file.`}
      />
    );
  const [done, wanted] = [dump.doneDeviceIds.length + dump.missing.length, dump.deviceIds.length];
  return (
    <Card title={dump.state === 'queued' ? 'Queued' : 'Collecting'}>
      <KeepAwake />
      <ProgressBar label="Devices collected" fraction={done / wanted} />
      <AppText variant="secondary">
        {done} of {countOf(wanted, 'device')}. This takes up to 5 minutes. Keep the app open.
      </AppText>
    </Card>
  );
}

export function DumpProgress({ dump }: { dump: SupportDump }): ReactElement {
  const api = useSiteApi();
  const devices = useOpenSite((open) => open.devices).filter(({ id }) => dump.deviceIds.includes(id));
  const { state, filePath } = dump;
  const offline = devices.filter(({ id, status }) => status === 'offline' && !dump.doneDeviceIds.includes(id));
  const share = useTask(shareFile);
  const retry = useTask(async () => startDump(api, dump.deviceIds));

  // The share sheet opens as the dump finishes, but not each time that the owner comes back to it.
  const [wasReady] = useState(state === 'ready');
  const offer = useEffectEvent(share.run);
  useEffect(() => {
    if (filePath && !wasReady) void offer(filePath);
  }, [filePath, wasReady]);

  return (
    <Screen
      scroll={false}
      header={<Header title="Tech-support dump" />}
      footer={
        <>
          {filePath && (
            <Button large icon={Share} label="Share" onPress={() => share.run(filePath)} busy={share.busy} />
          )}
          {state === 'failed' && <Button large label="Retry" onPress={retry.run} />}
          <Button kind="plain" label={filePath ? 'Make another dump' : 'Choose other devices'} onPress={dismissDump} />
        </>
      }
    >
      <ScreenList
        data={devices}
        extraData={dump}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View aria-live="polite" style={styles.top}>
            <Summary dump={dump} />
            {state !== 'ready' && offline.length > 0 && (
              <Notice
                tone="warning"
                title={`Offline: ${listInWords(offline.map(({ name }) => name))}`}
                message="The dump needs every device that you chose. To go on without those that are offline, tap “Choose other devices”."
              />
            )}
            <Notice tone="danger" message={share.error ?? retry.error} />
          </View>
        }
        renderItem={({ item: { id, name, type } }) => (
          <Card flush>
            <Row title={name} leading={<DeviceIcon type={type} />} trailing={<StatusBadge {...badgeOf(dump, id)} />}>
              {dump.missing
                .filter(({ deviceId }) => deviceId === id)
                .map(({ reason }) => (
                  <AppText key={reason} variant="secondary">
                    {reason}
                  </AppText>
                ))}
            </Row>
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { gap: space.md } });
