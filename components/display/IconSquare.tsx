import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, tones, type Tone } from '@/constants/theme';

export type Glyph = ComponentType<{ size: number; color: string }>;

interface Props {
  icon: Glyph;
  tone?: Tone;
  /** The large circle at the head of a detail screen. */
  large?: boolean;
}

export function IconSquare({ icon: Icon, tone = 'accent', large }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.square, large && styles.large, { backgroundColor: tones[tone].tint }]}>
      <Icon size={large ? 36 : 22} color={tones[tone].ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: 40, height: 40, borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
  large: { width: 72, height: 72, borderRadius: radius.round },
});
