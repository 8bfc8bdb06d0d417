import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { POLL_INTERVAL_MS } from '@/constants/timing';
import { isOnAir, lacksPassphrase } from '@/domain/networks';
import { reviewChange } from '@/store/changeFlow';
import { useEditsDisabled, useOpenSite, useSiteApi } from '@/store/openSite';
import { quoted } from '@/utils/text';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { guestState } from '../network/networkWords';
import { ShareNetwork } from '../network/ShareNetwork';
import { ToggleRow } from '@/components/controls/ToggleRow';
import { useNow } from '@/components/hooks/useNow';
import { GuestSheet } from './GuestSheet';

export function GuestCard(): ReactElement {
  const guest = useOpenSite(({ networks }) => networks.find((network) => network.isGuest));
  const timeZone = useOpenSite((open) => open.site.timeZone);
  const { abilities } = useSiteApi();
  const disabled = useEditsDisabled();
  const now = useNow(POLL_INTERVAL_MS);
  const [choosing, setChoosing] = useState(false);
  const on = guest !== undefined && isOnAir(guest, now);
  return (
    <Card>
      <ToggleRow
        title="Guest Wi-Fi"
        caption={
          guest
            ? `${guestState(guest, timeZone, now)}. Its name is ${quoted(guest.ssid)}.`
            : 'Internet for visitors, kept apart from your business’s computers.'
        }
        value={on}
        disabled={disabled}
        onChange={(turnOn) =>
          turnOn ? setChoosing(true) : reviewChange({ kind: 'setGuest', enabled: false, until: null })
        }
      />
      {on && (
        <View style={styles.actions}>
          <Button
            kind="secondary"
            icon={Clock}
            label={abilities.openingHours ? 'Hours and limit' : 'Time limit'}
            disabled={disabled}
            onPress={() => setChoosing(true)}
          />
          {!lacksPassphrase(guest) && <ShareNetwork network={guest} />}
        </View>
      )}
      {choosing && <GuestSheet guest={guest} onClose={() => setChoosing(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
