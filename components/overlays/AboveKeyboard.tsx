// KeyboardAvoidingView is not used: it never hears of a keyboard that was up before it, and stays up for a new field.
import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View, type KeyboardEvent, type ViewProps } from 'react-native';

/** Where the keyboard begins, from the top of the screen. iOS says 0 when it is set to prefer cross-fades. */
function useKeyboardTop(): number | undefined {
  const [keyboard, setKeyboard] = useState(() => (Keyboard.isVisible() ? Keyboard.metrics() : undefined));
  const window = useWindowDimensions();

  useEffect(() => {
    const shown = (event: KeyboardEvent): void => setKeyboard(event.endCoordinates);
    const hidden = (): void => setKeyboard(undefined);
    const listeners = [
      Keyboard.addListener('keyboardWillShow', shown),
      Keyboard.addListener('keyboardDidShow', shown),
      Keyboard.addListener('keyboardWillHide', hidden),
      Keyboard.addListener('keyboardDidHide', hidden),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  return keyboard && (keyboard.screenY || window.height - keyboard.height);
}

/** Fills the screen, and keeps what it holds above the keyboard. */
export function AboveKeyboard({ style, ...view }: ViewProps): ReactElement {
  const [height, setHeight] = useState(0);
  const keyboardTop = useKeyboardTop() ?? height;
  return (
    <View
      {...view}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { flex: 1, paddingBottom: Math.max(0, height - keyboardTop) }]}
    />
  );
}
