import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccessRow } from '@/components/access/AccessRow';
import { AllowedOnlyCard } from '@/components/access/AllowedOnlyCard';
import { ClientSheet } from '@/components/access/ClientSheet';
import { GuestCard } from '@/components/access/GuestCard';
import { RuleSheet } from '@/components/access/RuleSheet';
import { AppText } from '@/components/display/AppText';
import { UnsettledChange } from '@/components/change/LastChange';
import { Header } from '@/components/layout/Header';
import { NetworkTroubles } from '@/components/network/NetworkTroubles';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { RoundButton } from '@/components/controls/RoundButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { SearchBox } from '@/components/controls/SearchBox';
import { SegmentedBar } from '@/components/controls/SegmentedBar';
import { space } from '@/constants/theme';
import { accessEntries, searchEntries, type AccessEntry, type AccessGroup } from '@/domain/accessList';
import { refreshSite, useEditsDisabled, useOpenSite } from '@/store/openSite';
import type { RuleDraft } from '@/types/client';

const SEARCH_FROM = 8;

const GROUPS: Record<AccessGroup, { label: string; empty: string }> = {
  connected: { label: 'Connected', empty: 'Nobody has been seen on the Wi-Fi yet. Clients show here as they join.' },
  block: { label: 'Blocked', empty: 'Nobody is blocked. Block a connected client, or tap + to enter its address.' },
  allow: { label: 'Allowed', empty: 'Nobody is on the allowed list. It is needed only for “Only allowed clients”.' },
};

export default function AccessControl(): ReactElement {
  const clients = useOpenSite((open) => open.clients);
  const rules = useOpenSite((open) => open.config.clientRules);
  const names = useOpenSite((open) => open.config.clientNames);
  const disabled = useEditsDisabled();
  const [group, setGroup] = useState<AccessGroup>('connected');
  const [search, setSearch] = useState('');
  const [editing, setEditing] = useState<RuleDraft | null>(null);
  const [opened, setOpened] = useState<AccessEntry | null>(null);
  const entries = useMemo(() => accessEntries(clients, rules, names), [clients, rules, names]);
  const options = (['connected', 'block', 'allow'] as const).map((value) => ({
    value,
    label: `${GROUPS[value].label}\n${entries[value].length}`,
  }));
  const addRule = (): void => setEditing({ mac: '', action: group === 'allow' ? 'allow' : 'block', note: '' });

  function editRule(rule: RuleDraft): void {
    setOpened(null);
    setEditing(rule);
  }

  const header = (
    <>
      <Header
        title="Access control"
        action={<RoundButton icon={Plus} tone="accent" label="Add rule" disabled={disabled} onPress={addRule} />}
      />
      <OfflineBanner />
    </>
  );
  const top = (
    <View style={styles.top}>
      <UnsettledChange />
      <NetworkTroubles />
      <GuestCard />
      <AllowedOnlyCard connected={entries.connected} />
      <SegmentedBar label="Clients" options={options} value={group} onChange={setGroup} />
      {(search !== '' || entries[group].length >= SEARCH_FROM) && (
        <SearchBox label="Search by name or address" value={search} onChangeText={setSearch} />
      )}
    </View>
  );

  return (
    <Screen header={header} scroll={false}>
      <ScreenList
        data={searchEntries(entries[group], search)}
        keyExtractor={({ mac }) => mac}
        renderItem={({ item }) => <AccessRow entry={item} group={group} disabled={disabled} onOpen={setOpened} />}
        gap={space.sm}
        initialNumToRender={5}
        onRefresh={refreshSite}
        ListHeaderComponent={top}
        ListEmptyComponent={
          <AppText variant="secondary" center style={styles.empty}>
            {search.trim() ? 'Nothing here matches. Clear the search, or try another list.' : GROUPS[group].empty}
          </AppText>
        }
      />
      {opened && <ClientSheet entry={opened} onRule={editRule} onClose={() => setOpened(null)} />}
      {editing && <RuleSheet rule={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.lg, marginBottom: space.xs },
  empty: { padding: space.lg },
});
