import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { AppUsage } from '@/types/usage';
import { bytesInWords } from '@/utils/format';
import { sumOf } from '@/utils/sumOf';
import { AppText } from '@/components/display/AppText';
import { ProgressBar } from '@/components/display/ProgressBar';

interface Props {
  /** Most bytes first. Shares are of all of these, however few are shown. */
  apps: AppUsage[];
  most?: number;
}

export function AppRanking({ apps, most }: Props): ReactElement {
  const total = sumOf(apps, ({ bytes }) => bytes);
  return (
    <View role="list" style={styles.list}>
      {apps.slice(0, most).map(({ app, bytes }, index) => (
        <View key={app} role="listitem" style={styles.item}>
          <View style={styles.line}>
            <AppText style={styles.wide}>
              {index + 1}. {app}
            </AppText>
            <AppText variant="title">{bytesInWords(bytes)}</AppText>
          </View>
          <View style={styles.line}>
            <View style={styles.wide}>
              <ProgressBar label={`Share of ${app}`} fraction={bytes / total} />
            </View>
            <AppText variant="caption" style={styles.percent}>
              {bytes * 100 < total ? '<1' : Math.round((bytes / total) * 100)}%
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
  item: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wide: { flex: 1 },
  percent: { minWidth: 32, textAlign: 'right' },
});
