import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, column, space } from '@/constants/theme';
import { usePullToRefresh } from '@/components/hooks/usePullToRefresh';

interface Props {
  header?: ReactNode;
  children: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when the child is a ScreenList, or fills the screen itself. */
  scroll?: boolean;
  /** A white page, for first-run and sign-in screens. */
  white?: boolean;
  onRefresh?: () => Promise<unknown>;
}

export function Screen({ header, children, footer, scroll = true, white, onRefresh }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = usePullToRefresh(onRefresh);
  const ground = { backgroundColor: white ? colors.card : colors.page };
  return (
    // Android draws edge to edge and no longer resizes for the keyboard, so both systems need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <View style={[styles.fill, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
        {header}
        <View style={[styles.fill, ground]}>
          {scroll ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
        </View>
        {footer ? (
          <View style={styles.footer}>
            <View style={styles.footerContent}>{footer}</View>
          </View>
        ) : null}
        {!aboveTabBar && <View style={[{ height: insets.bottom }, !footer && ground]} />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.card },
  fill: { flex: 1 },
  content: { ...column, flexGrow: 1, padding: space.lg, gap: space.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: { ...column, paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
