import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';
import { FieldFrame, type FieldWords } from '@/components/fields/FieldFrame';
import type { Option } from './option';
import { Tappable } from './Tappable';

interface Props<Value extends string> extends FieldWords {
  options: readonly Option<Value>[];
  /** One value makes radio buttons, and a list makes check boxes. */
  value: Value | readonly Value[] | null;
  /** Called with the chip that was tapped. */
  onPick: (value: Value) => void;
  disabled?: boolean;
  /** Four to a line, so that many short chips keep their places as they are ticked. */
  grid?: boolean;
}

export function ChoiceChips<Value extends string>(props: Props<Value>): ReactElement {
  const { options, value, onPick, disabled, grid, ...words } = props;
  const several = Array.isArray(value);
  return (
    <FieldFrame {...words}>
      <View role={several ? 'group' : 'radiogroup'} aria-label={words.label} style={styles.chips}>
        {options.map((option) => {
          const chosen = several ? value.includes(option.value) : value === option.value;
          return (
            <Tappable
              key={option.value}
              role={several ? 'checkbox' : 'radio'}
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onPick(option.value)}
              style={[styles.chip, grid && styles.cell, chosen && styles.chosen]}
            >
              {chosen && <Check size={16} color={colors.accent} />}
              <AppText variant="label" tone={chosen ? 'accent' : 'neutral'} style={styles.word}>
                {option.label}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  cell: { flexGrow: 0, minWidth: '23%' },
  chosen: { backgroundColor: tones.accent.tint, borderColor: colors.accent },
  word: { flexShrink: 1 },
});
