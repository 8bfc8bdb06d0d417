import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';
import type { Option } from './option';
import { Tappable } from './Tappable';

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedBar<Value extends string>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <AppText
              variant="label"
              center
              maxFontSizeMultiplier={1.4}
              style={chosen ? styles.chosenWord : styles.word}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  segment: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', paddingVertical: space.sm, paddingHorizontal: 2 },
  chosen: { backgroundColor: colors.accent },
  word: { color: colors.secondText },
  chosenWord: { color: colors.onAccent, fontWeight: '600' },
});
