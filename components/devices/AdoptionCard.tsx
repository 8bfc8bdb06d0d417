import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DeviceBadge } from '@/components/display/DeviceBadge';
import { DeviceIcon } from '@/components/display/DeviceIcon';
import { ProgressBar } from '@/components/display/ProgressBar';
import { useTask } from '@/components/hooks/useTask';
import { space } from '@/constants/theme';
import { refreshSite, useOpenSite, useSiteApi } from '@/store/openSite';
import type { AdoptionProgress } from '@/types/discovery';

const LOOKS = {
  running: { status: 'adopting', tone: 'info' },
  done: { status: 'online', tone: 'accent' },
  failed: { status: 'error', tone: 'danger' },
} as const;

export function AdoptionCard({ progress }: { progress: AdoptionProgress }): ReactElement {
  const { deviceId, name, state, fraction, message } = progress;
  const api = useSiteApi();
  const type = useOpenSite(({ devices }) => devices.find((device) => device.id === deviceId)?.type ?? null);
  const retry = useTask(() => api.retryAdoption(deviceId).then(refreshSite));
  const { status, tone } = LOOKS[state];
  const failed = state === 'failed';
  return (
    <Card>
      <View style={styles.line}>
        <DeviceIcon type={type} tone={tone} />
        <AppText variant="title" style={styles.name}>
          {name}
        </AppText>
        <DeviceBadge status={status} />
      </View>
      <ProgressBar label={name} fraction={fraction} tone={tone} />
      {state !== 'done' && (
        <AppText role={failed ? 'alert' : undefined} variant="secondary" tone={failed ? 'danger' : undefined}>
          {(failed && retry.error) || message}
        </AppText>
      )}
      {failed && (
        <Button label="Retry" spokenLabel={`Retry ${name}`} icon={RotateCw} onPress={retry.run} busy={retry.busy} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
});
