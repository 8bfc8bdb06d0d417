import type { LucideIcon } from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { bareInput, colors, inputBox, radius, sizes, space, tones } from '@/constants/theme';
import { FieldFrame, type FieldWords } from './FieldFrame';
import { RoundButton } from '@/components/controls/RoundButton';
import { useTypedText } from '@/components/hooks/useTypedText';

export interface FieldProps extends FieldWords, Omit<TextInputProps, 'style'> {
  /** Hides the text, with a button that reveals it. */
  secret?: boolean;
  /** For a secret that the app suggested, which the owner has yet to read. */
  startRevealed?: boolean;
  /** The larger form, for first-run and sign-in screens. */
  tall?: boolean;
  icon?: LucideIcon;
  ref?: Ref<TextInput>;
}

/** While a password is shown, the usual iOS keyboard curls its quotes and joins its dashes. */
const SECRET_KEYBOARD = Platform.select({ ios: 'ascii-capable' as const });

/** Names and passwords must arrive as typed, so nothing is corrected or capitalised unless a caller asks. */
export function Field(props: FieldProps): ReactElement {
  const { label, hint, error, secret, startRevealed = false, tall, icon: Icon, ...input } = props;
  const [revealed, setRevealed] = useState(startRevealed);
  const [focused, setFocused] = useState(false);
  const text = useTypedText(input);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View style={[styles.box, tall && styles.tall, focused && styles.focused, error ? styles.wrong : null]}>
        {Icon && (
          <View style={styles.icon}>
            <Icon size={20} color={colors.secondText} />
          </View>
        )}
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          secureTextEntry={secret && !revealed}
          keyboardType={secret ? SECRET_KEYBOARD : undefined}
          placeholderTextColor={colors.hint}
          {...input}
          {...text}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={styles.input}
        />
        {secret && (
          <RoundButton
            icon={revealed ? EyeOff : Eye}
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { ...inputBox, flexDirection: 'row', alignItems: 'center' },
  tall: { minHeight: sizes.tall, borderRadius: radius.card, backgroundColor: colors.page },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  wrong: { borderColor: tones.danger.ink, boxShadow: `0 0 0 1px ${tones.danger.ink}` },
  icon: { paddingLeft: space.md },
  input: bareInput,
});
