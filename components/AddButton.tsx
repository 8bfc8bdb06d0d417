import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, softShadow, space } from '@/constants/theme';
import { Button, type Action } from './Button';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  /** Either one action, or a menu of them. */
  onPress?: () => void;
  actions?: (Action & { icon: LucideIcon })[];
  disabled?: boolean;
}

/** The round green button. It goes in a Screen's `overlay`. */
export function AddButton({ label, onPress, actions, disabled }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  const Icon = open ? X : Plus;

  useEffect(() => {
    if (!open || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setOpen(false);
      return true;
    });
    return () => listener.remove();
  }, [open]);

  return (
    <>
      {open && <Pressable accessible={false} tabIndex={-1} onPress={() => setOpen(false)} style={styles.scrim} />}
      <View style={styles.corner}>
        {open &&
          actions?.map((action) => (
            <Button
              key={action.label}
              {...action}
              style={styles.action}
              onPress={() => {
                setOpen(false);
                action.onPress();
              }}
            />
          ))}
        <Tappable
          aria-label={label}
          aria-expanded={actions && open}
          disabled={disabled}
          onPress={onPress ?? (() => setOpen(!open))}
          style={styles.button}
        >
          <Icon size={24} color={colors.onAccent} />
        </Tappable>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
  corner: {
    position: 'absolute',
    right: space.xl,
    bottom: space.xl,
    maxWidth: '85%',
    alignItems: 'flex-end',
    gap: space.md,
  },
  action: { ...softShadow, borderRadius: radius.round, maxWidth: '100%' },
  button: {
    ...softShadow,
    width: sizes.tall,
    height: sizes.tall,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
});
