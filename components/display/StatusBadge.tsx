import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/constants/theme';
import { AppText } from './AppText';

export interface BadgeLook {
  label: string;
  tone: Tone;
}

export function StatusBadge({ label, tone }: BadgeLook): ReactElement {
  return (
    // The outer row keeps the pill as narrow as its word, in a column as in a row.
    <View style={styles.line}>
      <View style={[styles.pill, { backgroundColor: tones[tone].tint }]}>
        <AppText variant="caption" tone={tone} style={styles.word}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  pill: { flexShrink: 1, borderRadius: radius.card, paddingVertical: space.xs, paddingHorizontal: 10 },
  word: { fontWeight: '600', textTransform: 'uppercase' },
});
