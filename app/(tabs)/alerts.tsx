import BellCheck from 'lucide-react-native/icons/bell-check';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AlertRow } from '@/components/alerts/AlertRow';
import { AppText } from '@/components/display/AppText';
import { BlankState } from '@/components/states/BlankState';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenList';
import { Section } from '@/components/layout/Section';
import { SegmentedBar } from '@/components/controls/SegmentedBar';
import { SiteHeader } from '@/components/layout/SiteHeader';
import { useNow } from '@/components/hooks/useNow';
import { ALERTS_MAX } from '@/constants/limits';
import { column, space } from '@/constants/theme';
import { groupByDay, groupBySeverity } from '@/domain/alertGroups';
import { refreshSite, useOpenSite, useSiteApi } from '@/store/openSite';
import type { SiteAlert } from '@/types/alert';

const GROUPINGS = [
  { value: 'time', label: 'Time' },
  { value: 'severity', label: 'Severity' },
] as const;

const LOCAL_NOTE = `Alerts are gathered only while Lanward is open at this site. The latest ${ALERTS_MAX.toLocaleString('en')} are kept.`;

export default function AlertsTab(): ReactElement {
  const { serverAlerts } = useSiteApi().abilities;
  const alerts = useOpenSite((open) => open.alerts);
  const timeZone = useOpenSite((open) => open.site.timeZone);
  const inDoubt = useOpenSite((open) => open.status.alertsInDoubt);
  const now = useNow();
  const [grouping, setGrouping] = useState<'time' | 'severity'>('time');

  // A line is an alert, or the title of the group that follows.
  const lines = useMemo((): (SiteAlert | string)[] => {
    if (!serverAlerts) return alerts;
    const groups = grouping === 'time' ? groupByDay(alerts, timeZone, now) : groupBySeverity(alerts);
    return groups.flatMap((group) => [group.title, ...group.alerts]);
  }, [alerts, grouping, now, serverAlerts, timeZone]);

  return (
    <Screen header={<SiteHeader title="Alerts" />} scroll={false}>
      {serverAlerts && (
        <View style={styles.bar}>
          <SegmentedBar label="Group alerts by" options={GROUPINGS} value={grouping} onChange={setGrouping} />
        </View>
      )}
      <ScreenList
        key={grouping}
        data={lines}
        gap={space.sm}
        onRefresh={refreshSite}
        keyExtractor={(line) => (typeof line === 'string' ? line : line.id)}
        renderItem={({ item, index }) =>
          typeof item === 'string' ? (
            <View style={index > 0 && styles.laterGroup}>
              <Section title={item} />
            </View>
          ) : (
            <Card flush>
              <AlertRow alert={item} now={now} />
            </Card>
          )
        }
        ListHeaderComponent={
          !serverAlerts && alerts.length > 0 ? <AppText variant="caption">{LOCAL_NOTE}</AppText> : null
        }
        ListEmptyComponent={
          <BlankState
            icon={BellCheck}
            title="No alerts"
            message={serverAlerts ? (inDoubt ?? 'Alerts from the dashboard for this site show here.') : LOCAL_NOTE}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { ...column, padding: space.lg, paddingBottom: space.xs },
  laterGroup: { paddingTop: space.md },
});
