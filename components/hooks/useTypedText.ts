import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type Text = Pick<TextInputProps, 'value' | 'onChangeText'>;

/**
 * A text input's two props, showing each keystroke at once. State kept outside a sheet reaches it a render late, and
 * React Native would write the previous text back meanwhile, which moves the caret and drops keys.
 */
export function useTypedText({ value, onChangeText }: Text): Text {
  const [text, setText] = useState({ given: value, shown: value });
  if (text.given !== value) setText({ given: value, shown: value });
  return {
    value: text.shown,
    onChangeText(typed) {
      setText(({ given }) => ({ given, shown: typed }));
      onChangeText?.(typed);
    },
  };
}
