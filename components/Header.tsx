import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, column, sizes, space } from '@/constants/theme';
import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { goBack } from './navigation';
import { RoundButton } from './RoundButton';

interface Props {
  title: string;
  /** The tab form: a large title on the left, with this under it and no back arrow. */
  subtitle?: ReactNode;
  onBack?: () => void;
  action?: ReactNode;
  save?: Omit<Action, 'label'> & { label?: string };
}

export function Header({ title, subtitle, onBack = goBack, action, save }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      {subtitle ? (
        <View style={[styles.line, styles.tabLine]}>
          <View style={styles.titles}>
            <AppText variant="display" heading maxFontSizeMultiplier={1.4}>
              {title}
            </AppText>
            {typeof subtitle === 'string' ? <AppText variant="secondary">{subtitle}</AppText> : subtitle}
          </View>
          {action}
        </View>
      ) : (
        <View style={styles.line}>
          <View style={styles.side}>
            <RoundButton icon={ArrowLeft} label="Back" onPress={onBack} />
          </View>
          <AppText variant="header" heading center numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </AppText>
          <View style={[styles.side, styles.end, save && styles.saveSide]}>
            {save ? <Button {...save} label={save.label ?? 'Save'} /> : action}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.divider },
  line: {
    ...column,
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  tabLine: { paddingHorizontal: space.lg, paddingVertical: space.md },
  titles: { flex: 1, gap: 2 },
  title: { flex: 1, minWidth: 0 },
  side: { minWidth: sizes.target, flexDirection: 'row' },
  end: { justifyContent: 'flex-end', gap: space.xs },
  saveSide: { paddingRight: space.sm },
});
