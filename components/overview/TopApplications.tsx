import { router, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { MINUTE } from '@/constants/timing';
import { useForeground } from '@/platform/useForeground';
import { useOpenSite, useSiteApi } from '@/store/openSite';
import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { Loading } from '@/components/states/Loading';
import { useLoad } from '@/components/hooks/useLoad';
import { AppRanking } from '../usage/AppRanking';

const SHOWN = 5;

export function TopApplications(): ReactElement {
  const api = useSiteApi();
  const { data, error, reload } = useLoad(useCallback(() => api.getAppUsage('24h'), [api]));
  const online = useOpenSite((open) => open.devices.filter((device) => device.status === 'online').length);
  const focused = useIsFocused();
  const watched = useForeground() && focused && online > 0;
  const before = useRef({ watched, online });

  // A day's totals move slowly, so they are read when the screen or a device comes back, and not with every poll.
  useEffect(() => {
    if (watched && (!before.current.watched || online > before.current.online)) void reload();
    before.current = { watched, online };
    if (!watched) return;
    const timer = setInterval(reload, 5 * MINUTE);
    return () => clearInterval(timer);
  }, [watched, online, reload]);

  return (
    <Card title="Top applications" link={{ label: 'See all', onPress: () => router.push('/applications') }}>
      {data?.apps.length ? (
        <>
          <AppRanking apps={data.apps} most={SHOWN} />
          <AppText variant="caption">{data.coverage}</AppText>
        </>
      ) : data || error ? (
        <AppText variant="secondary">{data?.coverage ?? error}</AppText>
      ) : (
        <Loading label="Reading the last 24 hours…" />
      )}
    </Card>
  );
}
