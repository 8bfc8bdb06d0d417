import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { textStyles, tones, type Tone } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  center?: boolean;
  heading?: boolean;
}

export function AppText({ variant = 'body', tone, center, heading, style, ...rest }: Props): ReactElement {
  return (
    <Text
      role={heading ? 'heading' : undefined}
      style={[variants[variant], tone && { color: tones[tone].ink }, center && styles.center, style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(textStyles);
const styles = StyleSheet.create({ center: { textAlign: 'center' } });
