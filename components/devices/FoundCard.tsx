import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { DeviceIcon } from '@/components/display/DeviceIcon';
import { Row } from '@/components/layout/Row';
import { StatusBadge, type BadgeLook } from '@/components/display/StatusBadge';
import { space } from '@/constants/theme';
import { deviceKindName } from '@/domain/deviceKind';
import type { FoundDevice } from '@/types/discovery';
import { useLocate } from './useLocate';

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
  /** Only one device can be picked. */
  single?: boolean;
  onName: (device: FoundDevice) => void;
  onLocate: (id: string) => Promise<void>;
}

export const FoundCard = memo(function FoundCard({
  device,
  picked,
  single,
  onPress,
  onName,
  onLocate,
}: Props): ReactElement {
  const adoptable = device.access === 'new';
  const locating = useLocate(device.name, () => onLocate(device.id));
  return (
    <Card flush>
      <Row
        title={device.name}
        caption={foundCaption(device)}
        leading={<DeviceIcon type={device.type} tone={adoptable ? 'accent' : 'neutral'} />}
        single={single}
        checked={adoptable ? picked : undefined}
        onPress={() => onPress(device, picked)}
      />
      <View style={[styles.foot, !adoptable && styles.badgeOnly]}>
        <View style={styles.fill}>
          <StatusBadge {...standing(device)} />
        </View>
        {adoptable && !single && (
          <Button
            kind="plain"
            icon={Pencil}
            label="Name"
            spokenLabel={`Name ${device.name}`}
            onPress={() => onName(device)}
          />
        )}
        {adoptable && (
          <Button
            kind="plain"
            icon={Lightbulb}
            label="Locate"
            spokenLabel={`Locate ${device.name}`}
            onPress={locating.run}
            busy={locating.busy}
          />
        )}
      </View>
      {locating.error && (
        <AppText role="alert" variant="secondary" tone="danger" style={styles.fault}>
          {locating.error}
        </AppText>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingBottom: space.xs,
  },
  badgeOnly: { paddingBottom: space.md },
  fill: { flexGrow: 1 },
  fault: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
