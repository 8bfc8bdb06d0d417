import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { colors, column, radius, sizes, space } from '@/constants/theme';
import { SECOND } from '@/constants/timing';
import { hideToast, useToast } from '@/store/toast';
import { AppText } from '@/components/display/AppText';

/** Shows what `showToast` is given, above the tab bar. Unless it has an action, taps pass through it. */
export function ToastHost(): ReactElement | null {
  const { message, action } = useToast();
  if (!message) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={(action ? 8 : 5) * SECOND}
      action={action && { ...action, textColor: colors.accent, contentStyle: styles.action }}
      onDismiss={hideToast}
      elevation={3}
      wrapperStyle={[styles.wrapper, action && styles.tappable]}
      style={styles.bar}
      pointerEvents={action ? 'auto' : 'none'}
    >
      <AppText variant="label">{message}</AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { ...column, bottom: sizes.header + space.lg, pointerEvents: 'none' },
  tappable: { pointerEvents: 'box-none' },
  action: { minHeight: sizes.target },
  bar: { marginHorizontal: space.lg, borderRadius: radius.control },
});
