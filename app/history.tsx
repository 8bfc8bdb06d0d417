import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { AppText } from '@/components/display/AppText';
import { HistoryCard } from '@/components/history/HistoryCard';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { BlankState } from '@/components/states/BlankState';
import { HISTORY_MAX } from '@/constants/limits';
import { refreshSite, useOpenSite } from '@/store/openSite';

export default function History(): ReactElement {
  const history = useOpenSite(({ api }) => api.getHistory());
  return (
    <Screen header={<Header title="History" />} onRefresh={refreshSite}>
      {history.length === 0 ? (
        <BlankState
          icon={Clock}
          title="No changes yet"
          message="When you change a network, or add or remove a device, it is listed here."
        />
      ) : (
        <AppText variant="secondary">
          Your devices keep the last {HISTORY_MAX} changes, from every phone. Times are the site’s own.
        </AppText>
      )}
      {history.map((entry) => (
        <HistoryCard key={entry.id} entry={entry} />
      ))}
    </Screen>
  );
}
