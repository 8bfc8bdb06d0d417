import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { MAIN_VLAN, NETWORKS_MAX } from '@/constants/limits';
import { useOpenSite } from '@/store/openSite';
import { listInWords } from '@/utils/text';
import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';

export function Vlans(): ReactElement {
  const networks = useOpenSite((open) => open.networks).filter((network) => !network.isGuest);
  const vlans = [...new Set([MAIN_VLAN, ...networks.map(({ vlan }) => vlan)])].sort((one, other) => one - other);
  const namesOn = (vlan: number): string[] =>
    networks.filter((network) => network.vlan === vlan).map(({ ssid }) => ssid);
  return (
    <Section title="VLANs">
      <Card flush>
        {vlans.map((vlan, index) => (
          <Row
            key={vlan}
            icon={Layers}
            title={vlan === MAIN_VLAN ? `Main network (VLAN ${vlan})` : `VLAN ${vlan}`}
            caption={listInWords(namesOn(vlan), NETWORKS_MAX) || 'No Wi-Fi networks'}
            divider={index > 0}
          />
        ))}
      </Card>
      <AppText variant="caption">A VLAN keeps one group of clients apart. Set it in a Wi-Fi network’s options.</AppText>
    </Section>
  );
}
