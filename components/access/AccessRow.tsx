import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { ruleFor, type AccessEntry, type AccessGroup } from '@/domain/accessList';
import { reviewChange } from '@/store/changeFlow';
import type { RuleDraft } from '@/types/client';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { StatusBadge } from '@/components/display/StatusBadge';
import { Tappable } from '@/components/controls/Tappable';

interface Props {
  entry: AccessEntry;
  group: AccessGroup;
  disabled: boolean;
  onEdit: (rule: RuleDraft) => void;
}

export const AccessRow = memo(function AccessRow({ entry, group, disabled, onEdit }: Props): ReactElement {
  const { mac, client, rule } = entry;
  const name = entry.name || 'Unnamed device';
  const action = rule?.action === 'block' ? 'Unblock' : group === 'allow' ? 'Remove' : 'Block';
  const act = (): void =>
    void reviewChange(
      action === 'Block' ? { kind: 'setRule', rule: ruleFor(entry, 'block') } : { kind: 'deleteRule', mac },
    );
  return (
    <Card flush style={styles.card}>
      <Tappable onPress={() => onEdit(rule ?? ruleFor(entry, 'allow'))} style={styles.words}>
        <AppText variant="title">{name}</AppText>
        {client && <AppText variant="secondary">{[client.ssid, client.ip].filter(Boolean).join(' · ')}</AppText>}
        <AppText variant="caption">{mac}</AppText>
        <View style={styles.badges}>
          {client?.isThisPhone && <StatusBadge label="This phone" tone="info" />}
          {group === 'connected' && rule?.action === 'allow' && <StatusBadge label="Allowed" tone="accent" />}
        </View>
      </Tappable>
      <Button
        kind={action === 'Block' ? 'danger' : 'secondary'}
        label={action}
        spokenLabel={`${action} ${entry.name || mac}`}
        disabled={disabled}
        onPress={act}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.md },
  words: { flex: 1, gap: 2, paddingVertical: space.md, paddingLeft: space.lg, paddingRight: space.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
});
