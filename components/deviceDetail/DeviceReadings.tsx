import EthernetPort from 'lucide-react-native/icons/ethernet-port';
import { useState, type ReactElement } from 'react';
import { useOpenSite } from '@/store/openSite';
import type { DeviceDetail } from '@/types/device';
import { durationInWords, momentInWords } from '@/utils/format';
import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/display/Fact';
import { FigureStrip } from '@/components/display/FigureStrip';
import { Row } from '@/components/layout/Row';
import { useNow } from '@/components/hooks/useNow';
import { ParentLink, Radios } from './Radios';

const UNREPORTED = '–';
const FIRST_SHOWN = 5;

interface Props {
  deviceId: string;
  detail: DeviceDetail;
  onChanged: () => void;
}

export function DeviceReadings({ deviceId, detail, onChanged }: Props): ReactElement {
  const { uptimeSeconds, cpuPercent, memory, radios, ports, link } = detail;
  return (
    <>
      <Card>
        <FigureStrip
          figures={[
            { label: 'Uptime', value: uptimeSeconds === null ? UNREPORTED : durationInWords(uptimeSeconds) },
            { label: 'CPU', value: cpuPercent === null ? UNREPORTED : `${Math.round(cpuPercent)}%` },
            {
              label: 'Memory',
              value: memory?.totalBytes ? `${Math.round((100 * memory.usedBytes) / memory.totalBytes)}%` : UNREPORTED,
            },
          ]}
        />
      </Card>
      {link && <ParentLink link={link} />}
      {radios.length > 0 && <Radios deviceId={deviceId} radios={radios} onChanged={onChanged} />}
      {ports.length > 0 && <Ports ports={ports} />}
    </>
  );
}

/** The first few of a long list, and the card link that shows the rest. */
function useFirstFew<Item>(items: Item[]): { shown: Item[]; link?: { label: string; onPress: () => void } } {
  const [all, setAll] = useState(false);
  if (items.length <= FIRST_SHOWN) return { shown: items };
  return {
    shown: all ? items : items.slice(0, FIRST_SHOWN),
    link: { label: all ? 'See fewer' : `See all ${items.length}`, onPress: () => setAll(!all) },
  };
}

const speedInWords = (mbps: number): string => (mbps >= 1000 ? `${mbps / 1000} Gbps` : `${mbps} Mbps`);

function Ports({ ports }: Pick<DeviceDetail, 'ports'>): ReactElement {
  const { shown, link } = useFirstFew(ports);
  return (
    <Card flush title="Ports" link={link}>
      {shown.map(({ name, up, speedMbps }, index) => (
        <Row
          key={name}
          divider={index > 0}
          icon={EthernetPort}
          tone={up ? 'accent' : 'neutral'}
          title={name}
          caption={up ? `Connected${speedMbps ? ` · ${speedInWords(speedMbps)}` : ''}` : 'Nothing connected'}
        />
      ))}
    </Card>
  );
}

export function DeviceEvents({ events }: Pick<DeviceDetail, 'events'>): ReactElement {
  const timeZone = useOpenSite((open) => open.site.timeZone);
  const now = useNow();
  const { shown, link } = useFirstFew(events);
  return (
    <Card title="Recent events" link={link}>
      {shown.map(({ time, message }, index) => (
        <Fact key={index} label={time ? momentInWords(time, timeZone, now) : 'Time not known'} value={message} />
      ))}
      {events.length === 0 && <AppText variant="secondary">This device reports no events.</AppText>}
    </Card>
  );
}
