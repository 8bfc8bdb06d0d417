import { router } from 'expo-router';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NETWORKS_MAX } from '@/constants/limits';
import { space } from '@/constants/theme';
import { POLL_INTERVAL_MS } from '@/constants/timing';
import { isOnAir, lacksPassphrase } from '@/domain/networks';
import { purposeOf } from '@/domain/purposes';
import { useOpenSite } from '@/store/openSite';
import type { WirelessNetwork } from '@/types/network';
import { AppText } from '@/components/display/AppText';
import { BlankState } from '@/components/states/BlankState';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Row';
import { Section } from '@/components/layout/Section';
import { StatusBadge } from '@/components/display/StatusBadge';
import { useNow } from '@/components/hooks/useNow';
import { useTroubles } from './NetworkTroubles';
import { guestState, networkBadge, networkFacts } from './networkWords';
import { PURPOSE_LOOKS } from './purposeLooks';
import { ShareNetwork } from './ShareNetwork';

export function WirelessNetworks(): ReactElement {
  const networks = useOpenSite((open) => open.networks);
  const hasOthers = useOpenSite((open) => open.otherNetworks.length > 0);
  if (networks.length === 0)
    return (
      <BlankState
        icon={Wifi}
        title={hasOthers ? 'No networks made in Lanward yet' : 'No Wi-Fi networks yet'}
        message="Tap + to add one. A name and a password are enough."
      />
    );
  return (
    <Section title="Wi-Fi networks">
      {networks.map((network) => (
        <NetworkCard key={network.id} network={network} />
      ))}
      {networks.length >= NETWORKS_MAX && (
        <AppText variant="secondary">A site holds at most {NETWORKS_MAX} networks. Delete one to add another.</AppText>
      )}
    </Section>
  );
}

function NetworkCard({ network }: { network: WirelessNetwork }): ReactElement {
  const now = useNow(POLL_INTERVAL_MS);
  const timeZone = useOpenSite((open) => open.site.timeZone);
  const connected = useOpenSite(({ clients }) => clients.filter(({ ssid }) => ssid === network.ssid).length);
  const [trouble] = useTroubles(network.id);
  const badge = trouble ? { label: trouble.label, tone: trouble.tone } : networkBadge(network, timeZone, now);
  return (
    <Card flush>
      <Row
        icon={PURPOSE_LOOKS[purposeOf(network)].icon}
        tone={badge.tone}
        title={network.ssid}
        caption={networkFacts(network)}
        onPress={() => router.push({ pathname: '/networks/edit/[id]', params: { id: network.id } })}
      >
        {network.isGuest && <AppText variant="secondary">{guestState(network, timeZone, now)}</AppText>}
        {trouble && (
          <AppText variant="secondary" tone="danger">
            {trouble.message}
          </AppText>
        )}
      </Row>
      <View style={styles.foot}>
        <StatusBadge {...badge} />
        <AppText variant="secondary" style={styles.count}>
          {isOnAir(network, now) && connected > 0 ? `${connected} connected` : ''}
        </AppText>
        {!lacksPassphrase(network) && <ShareNetwork network={network} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
    paddingBottom: space.sm,
  },
  count: { flexGrow: 1 },
});
