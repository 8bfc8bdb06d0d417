import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clientLabel } from '@/domain/awaitedClients';
import { useOpenSite, useSiteApi } from '@/store/openSite';
import { countOf, quoted } from '@/utils/text';
import { RoundButton } from '@/components/controls/RoundButton';
import { AppText } from '@/components/display/AppText';
import { Notice } from '@/components/states/Notice';

const LISTED_MAX = 5;

/** Clients that have not come back after a change. They stay here until they do, or the owner dismisses them. */
export function AwaitedClients(): ReactElement | null {
  const api = useSiteApi();
  const awaited = useOpenSite((open) => open.awaitedClients);
  const config = useOpenSite((open) => open.config);
  const pushing = useOpenSite((open) => open.push?.running);
  if (awaited.length === 0 || pushing) return null;
  const dismissAll = { label: 'Dismiss all', onPress: () => api.dismissAwaitedClients(awaited.map(({ mac }) => mac)) };
  return (
    <Notice
      tone="warning"
      title={`Not back on the Wi-Fi: ${countOf(awaited.length, 'client')}`}
      message="Join the network again on each one, with its new name or password."
      actions={awaited.length > 1 ? [dismissAll] : []}
    >
      {awaited.slice(0, LISTED_MAX).map(({ mac, name, networkId }) => {
        const label = clientLabel(config, mac, name);
        const ssid = config.networks.find(({ id }) => id === networkId)?.ssid ?? '';
        return (
          <View key={mac} style={styles.line}>
            <View style={styles.words}>
              <AppText variant="label">{label}</AppText>
              <AppText variant="caption">Needs {quoted(ssid)}</AppText>
            </View>
            <RoundButton icon={X} label={`Dismiss ${label}`} onPress={() => api.dismissAwaitedClients([mac])} />
          </View>
        );
      })}
      {awaited.length > LISTED_MAX && <AppText variant="label">And {awaited.length - LISTED_MAX} more</AppText>}
    </Notice>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center' }, words: { flex: 1 } });
