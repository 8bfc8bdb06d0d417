import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { colors, sizes, space } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';

interface Props {
  title: string;
  caption?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** Sits in a padded Card. Its words toggle it too, which makes the whole row the target. */
export function ToggleRow({ title, caption, value, onChange, disabled }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={disabled ? undefined : () => onChange(!value)}
        style={styles.words}
      >
        <AppText style={styles.title}>{title}</AppText>
        {caption ? <AppText variant="secondary">{caption}</AppText> : null}
      </Pressable>
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        color={colors.accent}
        hitSlop={space.md}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, minHeight: sizes.target, justifyContent: 'center', gap: 2 },
  title: { fontWeight: '500' },
});
