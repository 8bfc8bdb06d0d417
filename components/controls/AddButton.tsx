import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius } from '@/constants/theme';
import type { Action } from './Button';
import { Tappable } from './Tappable';

/** The round green button. It goes in a header, where it covers nothing. */
export function AddButton({ label, onPress, disabled }: Omit<Action, 'busy'>): ReactElement {
  return (
    <Tappable aria-label={label} disabled={disabled} onPress={onPress} style={styles.button}>
      <Plus size={24} color={colors.onAccent} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
});
