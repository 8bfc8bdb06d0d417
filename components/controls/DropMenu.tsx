import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';
import { colors, radius, space, tones } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';
import { useAndroidBack } from '@/components/hooks/useAndroidBack';
import type { Option } from './option';
import { Tappable } from './Tappable';

interface Props<Value extends string> {
  label: string;
  icon: LucideIcon;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A grey filter or sort button. It shares a row equally with its neighbours. */
export function DropMenu<Value extends string>(props: Props<Value>): ReactElement {
  const { label, icon: Icon, options, value, onChange } = props;
  const [open, setOpen] = useState(false);
  // Paper's menu closes on Back but lets the press through, which would also leave the tab.
  useAndroidBack(() => setOpen(false), open);
  const chosen = options.find((option) => option.value === value)?.label;
  const button = (
    <Tappable
      aria-label={`${label}: ${chosen}`}
      aria-expanded={open}
      onPress={() => setOpen(true)}
      style={styles.button}
    >
      <Icon size={16} color={colors.secondText} />
      <AppText variant="label" numberOfLines={1} style={styles.fill}>
        {chosen}
      </AppText>
      <ChevronDown size={16} color={colors.secondText} />
    </Tappable>
  );
  return (
    <View style={styles.fill}>
      {open ? (
        <Menu visible anchor={button} anchorPosition="bottom" onDismiss={() => setOpen(false)}>
          <View role="menu" aria-label={label}>
            {options.map((option) => (
              <Menu.Item
                key={option.value}
                title={option.label}
                style={option.value === value && styles.chosen}
                onPress={() => {
                  setOpen(false);
                  onChange(option.value);
                }}
              />
            ))}
          </View>
        </Menu>
      ) : (
        button
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  chosen: { backgroundColor: tones.accent.tint },
});
