import Radar from 'lucide-react-native/icons/radar';
import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/Button';
import { AppText } from '@/components/display/AppText';
import { StatusBadge } from '@/components/display/StatusBadge';
import { useLoad } from '@/components/hooks/useLoad';
import { useTask } from '@/components/hooks/useTask';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/overlays/Sheet';
import { Loading } from '@/components/states/Loading';
import { Notice } from '@/components/states/Notice';
import { reviewChange } from '@/store/changeFlow';
import { useSiteApi } from '@/store/openSite';
import type { ChannelChoice, TunedBand } from '@/types/channels';
import { countOf, listInWords } from '@/utils/text';

interface Props {
  deviceId: string;
  band: TunedBand;
  onChanged: () => void;
  onClose: () => void;
}

const captionOf = ({ isCurrent, sharedWith, neighbours }: ChannelChoice): string =>
  [
    isCurrent && 'In use now',
    sharedWith.length > 0 ? `Shared with ${listInWords(sharedWith)}` : 'Clear of your other devices',
    neighbours !== null && (neighbours > 0 ? countOf(neighbours, 'neighbouring network') : 'No neighbours'),
  ]
    .filter(Boolean)
    .join('\n');

export function ChannelSheet({ deviceId, band, onChanged, onClose }: Props): ReactElement {
  const api = useSiteApi();
  const known = useLoad(useCallback(() => api.getChannelChoices(deviceId, band), [api, deviceId, band]));
  const [scanned, setScanned] = useState<ChannelChoice[] | null>(null);
  const [picked, setPicked] = useState<number>();
  const scan = useTask(() => api.getChannelChoices(deviceId, band, { scan: true }).then(setScanned));
  const choices = scanned ?? known.data;
  const current = choices?.find(({ isCurrent }) => isCurrent)?.channel;
  const channel = picked ?? current;
  const save = useTask(async () => {
    if (!channel || !(await reviewChange({ kind: 'setChannels', moves: [{ deviceId, band, channel }] }))) return;
    onChanged();
    onClose();
  });

  return (
    <Sheet
      visible={!save.busy}
      title={`${band} GHz channel`}
      onClose={onClose}
      footer={<Button label="Save" onPress={save.run} disabled={channel === current || scan.busy} />}
    >
      <AppText variant="secondary">Wi-Fi is fastest on a channel that nothing nearby uses.</AppText>
      <Notice tone="danger" message={known.error} actions={[{ label: 'Retry', onPress: known.reload }]} />
      {!choices && !known.error && <Loading label="Reading the device…" />}
      {choices && (
        <Card flush>
          {choices.map((choice, index) => (
            <Row
              key={choice.channel}
              single
              divider={index > 0}
              title={`Channel ${choice.channel}`}
              caption={captionOf(choice)}
              trailing={choice.isBest && <StatusBadge label="Best" tone="accent" />}
              checked={choice.channel === channel}
              onPress={() => setPicked(choice.channel)}
            />
          ))}
        </Card>
      )}
      <Button kind="secondary" icon={Radar} label="Scan for neighbours" onPress={scan.run} busy={scan.busy} />
      <AppText variant="caption">A scan makes this Wi-Fi stutter for about ten seconds.</AppText>
      <Notice tone="danger" message={scan.error} />
    </Sheet>
  );
}
