import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { ruleFor, signalInWords, type AccessEntry, type AccessGroup } from '@/domain/accessList';
import { reviewChange } from '@/store/changeFlow';
import { useOpenSite } from '@/store/openSite';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { StatusBadge } from '@/components/display/StatusBadge';
import { Tappable } from '@/components/controls/Tappable';

interface Props {
  entry: AccessEntry;
  group: AccessGroup;
  disabled: boolean;
  onOpen: (entry: AccessEntry) => void;
}

const joined = (...facts: (string | false | null | undefined)[]): string => facts.filter(Boolean).join(' · ');

export const AccessRow = memo(function AccessRow({ entry, group, disabled, onOpen }: Props): ReactElement {
  const { mac, client, rule } = entry;
  const name = entry.name || 'Unnamed client';
  const accessPoint = useOpenSite(({ devices }) => devices.find(({ id }) => id === client?.deviceId)?.name);
  const link = joined(
    accessPoint,
    client?.band && `${client.band} GHz`,
    client?.signalDbm !== undefined && signalInWords(client.signalDbm),
  );
  const action = rule?.action === 'block' ? 'Unblock' : group === 'allow' ? 'Remove' : 'Block';
  const act = (): void =>
    void reviewChange(
      action === 'Block' ? { kind: 'setRule', rule: ruleFor(entry, 'block') } : { kind: 'deleteRule', mac },
    );
  return (
    <Card flush style={styles.card}>
      <Tappable onPress={() => onOpen(entry)} style={styles.words}>
        <AppText variant="title">{name}</AppText>
        {link !== '' && <AppText variant="secondary">{link}</AppText>}
        {client && <AppText variant="secondary">{joined(client.ssid, client.ip)}</AppText>}
        <AppText variant="caption">{joined(mac, rule?.note !== name && rule?.note)}</AppText>
        <View style={styles.badges}>
          {client?.isThisPhone && <StatusBadge label="This phone" tone="info" />}
          {group === 'connected' && rule?.action === 'allow' && <StatusBadge label="Allowed" tone="accent" />}
        </View>
      </Tappable>
      <Button
        kind={action === 'Block' ? 'quiet' : 'plain'}
        label={action}
        spokenLabel={`${action} ${entry.name || mac}`}
        disabled={disabled}
        onPress={act}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: 2, paddingVertical: space.md, paddingLeft: space.lg, paddingRight: space.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
