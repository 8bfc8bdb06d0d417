import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { DeviceBadge } from '@/components/display/DeviceBadge';
import { DeviceIcon } from '@/components/display/DeviceIcon';
import { space } from '@/constants/theme';
import { deviceKindName } from '@/domain/deviceKind';
import type { Device } from '@/types/device';

const dotted = (...parts: string[]): string => parts.filter(Boolean).join(' · ');

function Summary({ device }: { device: Device }): ReactElement {
  const { id, type, name, model, ip, firmware, status, problem } = device;
  const kind = deviceKindName(device);
  return (
    <Card onPress={() => router.push({ pathname: '/devices/[id]', params: { id } })}>
      <View style={styles.line}>
        <DeviceIcon type={type} tone={status === 'online' ? 'accent' : 'neutral'} />
        <View style={styles.words}>
          <AppText variant="title">{name}</AppText>
          <AppText variant="secondary">{name.includes(kind) ? model : dotted(kind, model)}</AppText>
        </View>
      </View>
      <View style={styles.line}>
        <AppText variant="secondary" style={styles.words}>
          {dotted(ip, firmware)}
        </AppText>
        <DeviceBadge status={status} restarting={device.restarting} />
      </View>
      {problem && (
        <AppText variant="secondary" tone={problem.kind === 'setupOpen' ? 'warning' : 'danger'}>
          {problem.message}
        </AppText>
      )}
    </Card>
  );
}

export const DeviceCard = memo(Summary);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
