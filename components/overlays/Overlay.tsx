// Paper's Modal is not used: on iOS its surface ignores a maximum height, which pushes a long sheet's buttons off screen.
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '@/constants/theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Coverable } from './Coverable';
import { useAndroidBack } from '@/components/hooks/useAndroidBack';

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
  const { top, bottom } = useSafeAreaInsets();
  const clearance = { paddingTop: top + space.xl, paddingBottom: place === 'center' ? bottom + space.xl : 0 };
  useAndroidBack(onClose);
  // The field that had the keyboard is behind the scrim now.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Coverable covers>
        <AboveKeyboard accessibilityViewIsModal style={styles.scrim}>
          <View style={[styles.fill, clearance, { justifyContent: place }]}>
            <Pressable accessible={false} tabIndex={-1} onPress={() => onClose?.()} style={StyleSheet.absoluteFill} />
            <View
              role="dialog"
              aria-modal
              aria-label={label}
              aria-live="polite"
              onAccessibilityEscape={onClose}
              style={[styles.panel, style]}
            >
              {children}
            </View>
          </View>
        </AboveKeyboard>
      </Coverable>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  fill: { flex: 1 },
  panel: { flexShrink: 1, alignSelf: 'center', backgroundColor: colors.card },
});
