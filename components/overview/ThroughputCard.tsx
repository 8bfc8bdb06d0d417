import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MINUTE } from '@/constants/timing';
import { throughputRuns } from '@/domain/throughput';
import { useOpenSite } from '@/store/openSite';
import { momentInWords, rateInWords } from '@/utils/format';
import { AppText } from '@/components/display/AppText';
import { Card } from '@/components/layout/Card';
import { FigureStrip } from '@/components/display/FigureStrip';
import { useNow } from '@/components/hooks/useNow';
import { Sparkline } from './Sparkline';

export function ThroughputCard(): ReactElement {
  const { samples, measuredAt, offlineSince } = useOpenSite((open) => open.status);
  const timeZone = useOpenSite((open) => open.site.timeZone);
  const now = useNow();
  const runs = throughputRuns(samples);
  const latest = runs.at(-1)?.at(-1);
  const end = measuredAt ?? samples.at(-1)?.at;

  if (!latest || !end)
    return (
      <Card title="Wi-Fi traffic">
        <AppText variant="secondary">
          {offlineSince
            ? 'Nothing was measured before the site went offline.'
            : 'Nothing measured yet. The graph starts once a device has reported twice.'}
          {measuredAt && ` Last report: ${momentInWords(measuredAt, timeZone, now)}.`}
        </AppText>
      </Card>
    );

  const peak = Math.max(...runs.flat().flatMap((point) => [point.down, point.up]));
  const live = !measuredAt && !offlineSince && now - Date.parse(end) < MINUTE;
  return (
    <Card title="Wi-Fi traffic">
      <FigureStrip
        figures={[
          { label: 'Download', value: rateInWords(latest.down) },
          { label: 'Upload', value: rateInWords(latest.up), tone: 'info' },
        ]}
      />
      <Sparkline runs={runs} peak={peak} label={`Traffic over 10 minutes, at most ${rateInWords(peak)}`} />
      <View style={styles.axis}>
        <AppText variant="caption">10 minutes · peak {rateInWords(peak)}</AppText>
        <AppText variant="caption">{live ? 'Now' : `Measured ${momentInWords(end, timeZone, now)}`}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ axis: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' } });
