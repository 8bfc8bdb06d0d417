import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { AddButton } from '@/components/controls/AddButton';
import { Card } from '@/components/layout/Card';
import { LastChange, UnsettledChange } from '@/components/change/LastChange';
import { OtherNetworks } from '@/components/network/OtherNetworks';
import { RepairNotices } from '@/components/network/RepairNotices';
import { Vlans } from '@/components/network/Vlans';
import { WirelessNetworks } from '@/components/network/WirelessNetworks';
import { Row } from '@/components/layout/Row';
import { BelowTheFold } from '@/components/layout/BelowTheFold';
import { Screen } from '@/components/layout/Screen';
import { SiteHeader } from '@/components/layout/SiteHeader';
import { NETWORKS_MAX } from '@/constants/limits';
import { refreshSite, useEditsDisabled, useOpenSite } from '@/store/openSite';

export default function NetworkTab(): ReactElement {
  const full = useOpenSite((open) => open.networks.length >= NETWORKS_MAX);
  const editsDisabled = useEditsDisabled();
  const add = (
    <AddButton label="Add network" disabled={editsDisabled || full} onPress={() => router.push('/networks/new')} />
  );
  return (
    <Screen header={<SiteHeader title="Network" action={add} />} onRefresh={refreshSite}>
      <UnsettledChange />
      <RepairNotices />
      <WirelessNetworks />
      <Card flush>
        <Row
          icon={ShieldCheck}
          title="Access control"
          caption="Guests, who is connected and who may join"
          onPress={() => router.push('/access')}
        />
      </Card>
      <BelowTheFold>
        <OtherNetworks />
        <Vlans />
        <LastChange />
      </BelowTheFold>
    </Screen>
  );
}
