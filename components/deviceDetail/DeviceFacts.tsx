import Barcode from 'lucide-react-native/icons/barcode';
import Clock from 'lucide-react-native/icons/clock';
import Cpu from 'lucide-react-native/icons/cpu';
import Globe from 'lucide-react-native/icons/globe';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useOpenSite } from '@/store/openSite';
import type { Device } from '@/types/device';
import { momentInWords } from '@/utils/format';
import { Card } from '@/components/layout/Card';
import { Fact } from '@/components/display/Fact';
import { useNow } from '@/components/hooks/useNow';

export function DeviceFacts({ device }: { device: Device }): ReactElement {
  const timeZone = useOpenSite((open) => open.site.timeZone);
  const now = useNow();
  const lastSeen = device.status !== 'online' && device.lastSeen ? momentInWords(device.lastSeen, timeZone, now) : '';
  const facts = [
    { icon: Clock, label: 'Last seen', value: lastSeen },
    { icon: Globe, label: 'IP address', value: device.ip },
    { icon: Hash, label: 'MAC address', value: device.mac.toUpperCase() },
    { icon: Barcode, label: 'Serial number', value: device.serial },
    { icon: Cpu, label: 'Firmware', value: device.firmware },
  ];
  return <Card title="Details">{facts.map((fact) => fact.value !== '' && <Fact key={fact.label} {...fact} />)}</Card>;
}
