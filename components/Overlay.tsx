import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';

interface Props {
  label: string;
  /** Without it, neither the scrim nor Android's back button closes the panel. */
  onClose?: () => void;
  place: 'center' | 'flex-end';
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A panel over a scrim, clear of the keyboard. Mount it only while it shows: the last one mounted is on top. */
export function Overlay({ label, onClose, place, style, children }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <Modal
            visible
            dismissable={Boolean(onClose)}
            onDismiss={onClose}
            overlayAccessibilityLabel="Dismiss"
            style={{ justifyContent: place, marginTop: top + space.xl, marginBottom: 0 }}
            contentContainerStyle={[styles.panel, style]}
          >
            <View role="dialog" aria-modal aria-label={label} style={styles.content}>
              {children}
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { maxHeight: '100%', alignSelf: 'center', backgroundColor: colors.card },
  content: { flexShrink: 1 },
});
