import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, type Tone } from '@/constants/theme';
import { AppText } from './AppText';

/** A few figures side by side, divided by lines. */
export function FigureStrip({ figures }: { figures: { label: string; value: string; tone?: Tone }[] }): ReactElement {
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value, tone = 'accent' }, index) => (
        <View key={label} accessible style={[styles.figure, index > 0 && styles.divided]}>
          <AppText variant="section" tone={tone} center>
            {value}
          </AppText>
          <AppText variant="caption" center>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  figure: { flex: 1, gap: 2, paddingHorizontal: space.xs },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
});
