import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space, type Tone } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';
import { IconSquare, type Glyph } from '@/components/display/IconSquare';
import { Tappable } from '@/components/controls/Tappable';

interface Props {
  title: string;
  caption?: string;
  icon?: Glyph;
  tone?: Tone;
  /** In place of `icon`. */
  leading?: ReactNode;
  /** A badge or a figure. A control fits here only if the row has no `onPress`. */
  trailing?: ReactNode;
  /** Under the caption. */
  children?: ReactNode;
  onPress?: () => void;
  /** Makes the row a check box, or with `single` a radio button. */
  checked?: boolean;
  single?: boolean;
  /** A line above the row: give it to all but the first in a card. */
  divider?: boolean;
  disabled?: boolean;
  busy?: boolean;
  titleLines?: number;
}

/** One line of a `<Card flush>`. */
export function Row(props: Props): ReactElement {
  const { title, caption, icon, tone, leading, trailing, children, onPress, checked, single, divider, disabled } =
    props;
  const start = leading ?? (icon && <IconSquare icon={icon} tone={tone} />);
  const choice = checked === undefined ? null : single ? 'radio' : 'checkbox';
  const Mark = single ? (checked ? CircleCheck : Circle) : checked ? SquareCheck : Square;
  const content = (
    <>
      {divider && <View style={[styles.divider, start ? styles.inset : null]} />}
      {start}
      <View style={styles.words}>
        <AppText numberOfLines={props.titleLines} style={styles.title}>
          {title}
        </AppText>
        {caption ? <AppText variant="secondary">{caption}</AppText> : null}
        {children}
      </View>
      {trailing}
      {choice ? (
        <Mark size={24} color={checked ? colors.accent : colors.inputEdge} />
      ) : (
        onPress && <ChevronRight size={18} color={colors.secondText} />
      )}
    </>
  );
  return onPress ? (
    <Tappable
      role={choice ?? 'button'}
      aria-checked={checked}
      aria-busy={props.busy}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Tappable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg, paddingVertical: 14 },
  words: { flex: 1, gap: 2 },
  title: { fontWeight: '500' },
  divider: { position: 'absolute', top: 0, left: space.lg, right: 0, height: 1, backgroundColor: colors.divider },
  inset: { left: 68 },
});
