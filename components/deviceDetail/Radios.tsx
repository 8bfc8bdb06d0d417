import Link from 'lucide-react-native/icons/link';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/display/AppText';
import { StatusBadge } from '@/components/display/StatusBadge';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { useEditsDisabled, useOpenSite } from '@/store/openSite';
import type { TunedBand } from '@/types/channels';
import type { DeviceDetail } from '@/types/device';
import { countOf } from '@/utils/text';
import { ChannelSheet } from './ChannelSheet';

interface Props extends Pick<DeviceDetail, 'radios'> {
  deviceId: string;
  onChanged: () => void;
}

export function Radios({ deviceId, radios, onChanged }: Props): ReactElement {
  const disabled = useEditsDisabled();
  const [tuning, setTuning] = useState<TunedBand | null>(null);
  return (
    <Card flush title="Radios">
      {radios.map(({ name, band, channel, on, clients, movesIn, follows }, index) => (
        <Row
          key={name}
          divider={index > 0}
          icon={RadioTower}
          tone={on ? 'accent' : 'neutral'}
          title={band ? `${band} GHz` : name}
          caption={
            on ? [channel && `Channel ${channel}`, countOf(clients, 'client')].filter(Boolean).join(' · ') : undefined
          }
          trailing={<StatusBadge label={on ? 'On' : 'Off'} tone={on ? 'accent' : 'neutral'} />}
          disabled={disabled}
          onPress={on && movesIn ? () => setTuning(movesIn) : undefined}
        >
          {follows && <AppText variant="caption">It follows its access point’s channel.</AppText>}
        </Row>
      ))}
      {tuning && (
        <ChannelSheet deviceId={deviceId} band={tuning} onChanged={onChanged} onClose={() => setTuning(null)} />
      )}
    </Card>
  );
}

export function ParentLink({ link }: Required<Pick<DeviceDetail, 'link'>>): ReactElement {
  const parent = useOpenSite(({ devices }) => devices.find(({ id }) => id === link.parentId)?.name);
  const tone = link.isGood ? 'accent' : 'warning';
  return (
    <Card flush title="Connected through">
      <Row
        icon={Link}
        tone={tone}
        title={parent ?? 'An access point'}
        caption={link.isGood ? undefined : 'Its Wi-Fi is slow this far away. Move it nearer to that access point.'}
        trailing={<StatusBadge label={link.isGood ? 'Good link' : 'Weak link'} tone={tone} />}
      />
    </Card>
  );
}
