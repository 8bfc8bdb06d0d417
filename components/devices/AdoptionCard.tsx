import { router } from 'expo-router';
import QrCode from 'lucide-react-native/icons/qr-code';
import Radar from 'lucide-react-native/icons/radar';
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

interface Props {
  progress: AdoptionProgress;
  /** The screen has one Retry for all its devices. */
  sharesRetry?: boolean;
}

/** After a reset there is nothing to retry: the device must be found again. */
export const wasReset = ({ failure }: AdoptionProgress): boolean =>
  failure?.code === 'wasReset' || failure?.code === 'extenderWasReset';

export function AdoptionCard({ progress, sharesRetry }: Props): ReactElement {
  const { deviceId, name, state, fraction, message, failure } = progress;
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
      {failed && !sharesRetry && !wasReset(progress) && (
        <Button label="Retry" spokenLabel={`Retry ${name}`} icon={RotateCw} onPress={retry.run} busy={retry.busy} />
      )}
      {(failure?.code === 'wasReset' || failure?.code === 'wentSilent') && (
        <Button
          kind={wasReset(progress) ? undefined : 'secondary'}
          label="Discover"
          spokenLabel={`Discover ${name} again`}
          icon={Radar}
          onPress={() => router.replace('/discover')}
        />
      )}
      {failure?.code === 'extenderWasReset' && (
        <Button label="Scan its label" icon={QrCode} onPress={() => router.replace('/extenders/new')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
});
