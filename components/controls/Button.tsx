import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, sizes, space, tones } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';
import { Tappable } from './Tappable';

const KINDS = {
  primary: { ink: colors.onAccent, ground: colors.accent, edge: colors.accent },
  secondary: { ink: colors.accent, ground: colors.card, edge: colors.accent },
  plain: { ink: colors.accent, ground: 'transparent', edge: 'transparent' },
  quiet: { ink: colors.secondText, ground: 'transparent', edge: 'transparent' },
  danger: { ink: tones.danger.ink, ground: tones.danger.tint, edge: tones.danger.ink },
};

export interface Action {
  label: string;
  onPress: () => void;
  busy?: boolean;
  disabled?: boolean;
}

interface Props extends Action {
  kind?: keyof typeof KINDS;
  icon?: LucideIcon;
  large?: boolean;
  /** What a screen reader says, where the label alone is ambiguous. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's button, its label wraps, so large text and long names are never cut off. */
export function Button(props: Props): ReactElement {
  const { label, onPress, kind = 'primary', icon: Icon, busy, disabled, large, spokenLabel, style } = props;
  const { ink, ground, edge } = KINDS[kind];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, large && styles.large, { backgroundColor: ground, borderColor: edge }, style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : Icon && <Icon size={18} color={ink} />}
      <AppText variant={large ? 'section' : 'title'} center style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  large: { minHeight: sizes.tall, borderRadius: radius.card },
  label: { flexShrink: 1 },
});
