import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, tones, type Tone } from '@/constants/theme';

interface Props {
  /** For screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'accent' }: Props): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].ink }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.tag, backgroundColor: colors.divider },
  bar: { height: 8, borderRadius: radius.tag },
});
