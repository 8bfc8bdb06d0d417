import { useIsFocused, useNavigation } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, column, sizes, space } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';
import { Button, type Action } from '@/components/controls/Button';
import { goBack } from '@/components/shell/navigation';
import { RoundButton } from '@/components/controls/RoundButton';
import { useAndroidBack } from '@/components/hooks/useAndroidBack';

interface Props {
  title: string;
  /** The tab form: a large title on the left, with this under it and no back arrow. */
  subtitle?: ReactNode;
  /** In place of leaving the screen, for the arrow and the phone's own ways back alike. */
  onBack?: () => void;
  action?: ReactNode;
  save?: Omit<Action, 'label'> & { label?: string };
}

export function Header({ title, subtitle, onBack = goBack, action, save }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      {onBack !== goBack && Platform.OS !== 'web' && <PhoneBack onBack={onBack} />}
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

/** Android's back button does what the arrow does. The swipe on iOS can only leave the screen, so it is off. */
function PhoneBack({ onBack }: { onBack: () => void }): null {
  const navigation = useNavigation();
  useAndroidBack(onBack, useIsFocused());
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);
  return null;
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
