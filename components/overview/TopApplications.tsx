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
  const reachable = useOpenSite((open) => open.devices.some((device) => device.status === 'online'));
  const focused = useIsFocused();
  const watched = useForeground() && focused && reachable;
  const wasWatched = useRef(watched);

  // A day's totals move slowly, so they are read on each return to the screen and not with every poll.
  useEffect(() => {
    if (watched && !wasWatched.current) void reload();
    wasWatched.current = watched;
    if (!watched) return;
    const timer = setInterval(reload, 5 * MINUTE);
    return () => clearInterval(timer);
  }, [watched, reload]);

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
