import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';
import type { Action } from '@/components/controls/Button';
import { Tappable } from '@/components/controls/Tappable';

interface Props {
  title?: string;
  /** A "See all" link beside the title. */
  link?: Action;
  /** No padding, for a card of Rows. */
  flush?: boolean;
  /** Makes the whole card one button, so put no other control inside. */
  onPress?: () => void;
  /** What a screen reader says for a card that is a button. Its text, by default. */
  label?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, link, flush, onPress, label, style, children }: Props): ReactElement {
  const frame = [styles.card, !flush && styles.padded, style];
  const content = (
    <>
      {title ? (
        <View style={[styles.top, flush && styles.flushTop]}>
          <AppText variant="section" heading style={styles.title}>
            {title}
          </AppText>
          {link && (
            <Tappable
              aria-label={`${link.label}: ${title}`}
              disabled={link.disabled}
              onPress={link.onPress}
              style={styles.link}
            >
              <AppText variant="label" tone="accent">
                {link.label}
              </AppText>
              <ChevronRight size={16} color={colors.accent} />
            </Tappable>
          )}
        </View>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Tappable aria-label={label} onPress={onPress} style={frame}>
      {content}
    </Tappable>
  ) : (
    <View style={frame}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, borderWidth: 1, borderColor: colors.outline },
  padded: { padding: space.lg, gap: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  flushTop: { padding: space.lg, paddingBottom: space.xs },
  title: { flex: 1, minWidth: 0 },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2, marginVertical: -10 },
});
