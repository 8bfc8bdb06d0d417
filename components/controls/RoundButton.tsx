import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, tones, type Tone } from '@/constants/theme';
import type { Action } from './Button';
import { Tappable } from './Tappable';

interface Props extends Omit<Action, 'busy'> {
  icon: LucideIcon;
  /** Without one, the icon has no circle behind it. */
  tone?: Tone;
}

export function RoundButton({ icon: Icon, label, onPress, tone, disabled }: Props): ReactElement {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, tone && { backgroundColor: tones[tone].tint }]}
    >
      <Icon size={22} color={tone && tone !== 'neutral' ? tones[tone].ink : colors.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
