import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DeviceIcon } from '@/components/display/DeviceIcon';
import { Row } from '@/components/layout/Row';
import { StatusBadge, type BadgeLook } from '@/components/display/StatusBadge';
import { useTask } from '@/components/hooks/useTask';
import { space } from '@/constants/theme';
import { deviceKindName } from '@/domain/deviceKind';
import { showToast } from '@/store/toast';
import type { FoundDevice } from '@/types/discovery';

/** Enough to tell one box from another: what it is, then its address and serial. */
export function foundCaption({ name, type, isRouter, model, ip, serial }: FoundDevice): string {
  const line = (...parts: (string | null)[]): string =>
    parts.filter((part) => part && !name.includes(part)).join(' · ');
  return [line(type && deviceKindName({ type, isRouter }), model), line(ip, serial)].filter(Boolean).join('\n');
}

function standing({ access, inUse, replacesDeviceId }: FoundDevice): BadgeLook {
  if (access === 'otherSite') return { label: 'Another site', tone: 'neutral' };
  if (access === 'needsPassword') return { label: 'Needs its password', tone: 'warning' };
  if (replacesDeviceId) return { label: 'Was reset', tone: 'warning' };
  return inUse ? { label: 'Already in use', tone: 'info' } : { label: 'New', tone: 'accent' };
}

interface Props {
  device: FoundDevice;
  picked: boolean;
  onPress: (device: FoundDevice, picked: boolean) => void;
  onBlink: (id: string) => Promise<void>;
}

export const FoundCard = memo(function FoundCard({ device, picked, onPress, onBlink }: Props): ReactElement {
  const adoptable = device.access === 'new';
  const blinking = useTask(async () => {
    await onBlink(device.id);
    showToast('Its lights blink for 30 seconds.');
  });
  return (
    <Card flush>
      <Row
        title={device.name}
        caption={foundCaption(device)}
        leading={<DeviceIcon type={device.type} tone={adoptable ? 'accent' : 'neutral'} />}
        checked={adoptable ? picked : undefined}
        onPress={() => onPress(device, picked)}
      />
      <View style={[styles.foot, !adoptable && styles.badgeOnly]}>
        <View style={styles.fill}>
          <StatusBadge {...standing(device)} />
        </View>
        {adoptable && (
          <Button
            kind="plain"
            icon={Lightbulb}
            label="Blink"
            spokenLabel={`Blink ${device.name}`}
            onPress={blinking.run}
            busy={blinking.busy}
          />
        )}
      </View>
      {blinking.error && (
        <AppText role="alert" variant="secondary" tone="danger" style={styles.fault}>
          {blinking.error}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  foot: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingBottom: space.xs },
  badgeOnly: { paddingBottom: space.md },
  fill: { flex: 1 },
  fault: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
