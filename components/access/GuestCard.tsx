import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { POLL_INTERVAL_MS } from '@/constants/timing';
import { isOnAir, lacksPassphrase } from '@/domain/networks';
import { reviewChange } from '@/store/changeFlow';
import { useEditsDisabled, useOpenSite, useSiteApi } from '@/store/openSite';
import type { Device } from '@/types/device';
import { listInWords, quoted } from '@/utils/text';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { guestState } from '../network/networkWords';
import { ShareNetwork } from '../network/ShareNetwork';
import { ToggleRow } from '@/components/controls/ToggleRow';
import { useNow } from '@/components/hooks/useNow';
import { Notice } from '@/components/states/Notice';
import { GuestSheet } from './GuestSheet';

export function GuestCard(): ReactElement {
  const guest = useOpenSite(({ networks }) => networks.find((network) => network.isGuest));
  const timeZone = useOpenSite((open) => open.site.timeZone);
  const { abilities } = useSiteApi();
  const disabled = useEditsDisabled();
  const now = useNow(POLL_INTERVAL_MS);
  const [choosing, setChoosing] = useState(false);
  const on = guest !== undefined && isOnAir(guest, now);
  const stragglers = useOpenSite((open) => open.devices).filter(({ letsGuestsIn }) => letsGuestsIn);
  const pushing = useOpenSite((open) => open.push?.running);
  const isSplit = stragglers.length > 0 && !pushing;
  const state = guest
    ? `${guestState(guest, timeZone, now)}. Its name is ${quoted(guest.ssid)}.`
    : 'Internet for visitors, kept apart from your business’s computers.';
  return (
    <Card>
      <ToggleRow
        title="Guest Wi-Fi"
        caption={isSplit ? 'Turned off, but not everywhere.' : state}
        value={on}
        disabled={disabled}
        onChange={(turnOn) =>
          turnOn ? setChoosing(true) : reviewChange({ kind: 'setGuest', enabled: false, until: null })
        }
      />
      {isSplit && <Stragglers devices={stragglers} />}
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

/** Access points that missed the change that turned guests off. */
function Stragglers({ devices }: { devices: Device[] }): ReactElement {
  const disabled = useEditsDisabled();
  const answering = devices.filter(({ status }) => status !== 'offline');
  const namesOf = (some: Device[]): string => listInWords(some.map(({ name }) => name));
  const onPress = (): void => void reviewChange({ kind: 'repair', deviceIds: answering.map(({ id }) => id) });
  return answering.length > 0 ? (
    <Notice
      tone="warning"
      message={`${namesOf(answering)} still ${answering.length > 1 ? 'let' : 'lets'} guests in.`}
      actions={[{ label: 'Send the change', disabled, onPress }]}
    />
  ) : (
    <Notice
      tone="warning"
      message={`${namesOf(devices)} missed the change while offline, and will let guests in when back. Send the change from here then.`}
    />
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
