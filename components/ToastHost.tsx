import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { column, radius, sizes, space } from '@/constants/theme';
import { SECOND } from '@/constants/timing';
import { hideToast, useToast } from '@/store/toast';
import { AppText } from './AppText';

/** Shows what `showToast` is given, above the tab bar. It has no control, so taps pass through it. */
export function ToastHost(): ReactElement | null {
  const message = useToast((toast) => toast.message);
  if (!message) return null;
  return (
    <Snackbar
      key={message}
      visible
      duration={5 * SECOND}
      onDismiss={hideToast}
      elevation={3}
      wrapperStyle={styles.wrapper}
      style={styles.bar}
      pointerEvents="none"
    >
      <AppText variant="label">{message}</AppText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { ...column, bottom: sizes.header, pointerEvents: 'none' },
  bar: { marginHorizontal: space.lg, borderRadius: radius.control },
});
