import ChartBar from 'lucide-react-native/icons/chart-bar';
import { useCallback, useState, type ReactElement } from 'react';
import { AppText } from '@/components/display/AppText';
import { BlankState } from '@/components/states/BlankState';
import { Button } from '@/components/controls/Button';
import { Card } from '@/components/layout/Card';
import { Header } from '@/components/layout/Header';
import { Loading } from '@/components/states/Loading';
import { Notice } from '@/components/states/Notice';
import { Screen } from '@/components/layout/Screen';
import { SegmentedBar } from '@/components/controls/SegmentedBar';
import { AppRanking } from '@/components/usage/AppRanking';
import { useLoad } from '@/components/hooks/useLoad';
import { useSiteApi } from '@/store/openSite';
import { USAGE_WINDOWS, type UsageWindow } from '@/types/usage';

const WINDOW_NAMES: Record<UsageWindow, string> = { '1h': '1 h', '24h': '24 h', '7d': '7 d' };
const WINDOW_OPTIONS = USAGE_WINDOWS.map((value) => ({ value, label: WINDOW_NAMES[value] }));

export default function Applications(): ReactElement {
  const api = useSiteApi();
  const [span, setSpan] = useState<UsageWindow>('24h');
  const { data: report, error, loading, reload } = useLoad(useCallback(() => api.getAppUsage(span), [api, span]));
  return (
    <Screen header={<Header title="Applications" />} onRefresh={reload}>
      <SegmentedBar label="Time span" options={WINDOW_OPTIONS} value={span} onChange={setSpan} />
      <Notice tone="danger" message={error} actions={[{ label: 'Retry', onPress: reload, busy: loading }]} />
      {!report && !error && <Loading label="Reading usage" />}
      {report?.apps.length === 0 && (
        <BlankState icon={ChartBar} title="No figures" message={report.coverage}>
          <Button label="Look again" kind="secondary" onPress={reload} busy={loading} />
        </BlankState>
      )}
      {report && report.apps.length > 0 && (
        <>
          <AppText variant="secondary">{report.coverage}</AppText>
          <Card>
            <AppRanking apps={report.apps} />
          </Card>
        </>
      )}
    </Screen>
  );
}
