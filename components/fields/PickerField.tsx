import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, inputBox, sizes, space, systemFont, textStyles } from '@/constants/theme';
import { AppText } from '@/components/display/AppText';
import { Button } from '@/components/controls/Button';
import { FieldFrame, type FieldWords } from './FieldFrame';
import type { Option } from '@/components/controls/option';
import { Sheet } from '@/components/overlays/Sheet';
import { Tappable } from '@/components/controls/Tappable';

interface Props extends FieldWords {
  options: Option[];
  value: string;
  onChange: (value: string) => void;
}

const UNCHOSEN = 'Choose…';

export function PickerField({ options, value, onChange, ...words }: Props): ReactElement {
  const [wheelShown, setWheelShown] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const items = useMemo(() => options.map((option) => <Picker.Item key={option.value} {...option} />), [options]);
  const picker = (
    <Picker
      accessibilityLabel={words.label}
      prompt={words.label}
      selectedValue={chosen ? value : ''}
      onValueChange={(next) => onChange(next)}
      style={Platform.OS === 'ios' ? undefined : styles.picker}
      itemStyle={styles.wheelItem}
    >
      {chosen ? items : [<Picker.Item key="" value="" label={UNCHOSEN} />, ...items]}
    </Picker>
  );
  // The iOS picker is a tall wheel, so it opens in a sheet.
  return (
    <FieldFrame {...words}>
      {Platform.OS === 'ios' ? (
        <>
          <Tappable
            aria-label={`${words.label}: ${chosen?.label ?? UNCHOSEN}`}
            onPress={() => setWheelShown(true)}
            style={[styles.box, styles.opener]}
          >
            <AppText style={styles.chosen}>{chosen?.label ?? UNCHOSEN}</AppText>
            <ChevronDown size={18} color={colors.secondText} />
          </Tappable>
          <Sheet
            visible={wheelShown}
            title={words.label}
            onClose={() => setWheelShown(false)}
            footer={<Button label="Done" onPress={() => setWheelShown(false)} />}
          >
            {picker}
          </Sheet>
        </>
      ) : (
        <View style={styles.box}>{picker}</View>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: inputBox,
  opener: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.md },
  chosen: { flex: 1 },
  wheelItem: { color: colors.text },
  picker: {
    ...systemFont,
    minHeight: sizes.target,
    marginHorizontal: Platform.OS === 'web' ? space.sm : 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
    fontSize: textStyles.body.fontSize,
    color: colors.text,
  },
});
