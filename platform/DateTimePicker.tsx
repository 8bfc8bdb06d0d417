import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button, useTheme } from 'react-native-paper';
import { formatInZone } from '@/utils/time';
import type { DateTimePickerProps } from './props';

export function DateTimePicker({ label, value, timeZone, minimum, onChange }: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  const common = { timeZoneName: timeZone, minimumDate: minimum };

  if (Platform.OS === 'ios')
    return (
      <SystemPicker
        {...common}
        accessibilityLabel={label}
        accentColor={colors.primary}
        mode="datetime"
        display="compact"
        value={value}
        onValueChange={(_, time) => onChange(time)}
      />
    );

  // Android has no combined picker, so it asks for the day and then the time.
  const askTime = (day: Date): void =>
    DateTimePickerAndroid.open({ ...common, mode: 'time', value: day, onValueChange: (_, time) => onChange(time) });
  const askDay = (): void =>
    DateTimePickerAndroid.open({ ...common, mode: 'date', value, onValueChange: (_, day) => askTime(day) });
  const shown = formatInZone(value.getTime(), timeZone, 'EEE d MMM, HH:mm');
  return (
    <Button mode="outlined" contentStyle={{ minHeight: 44 }} accessibilityLabel={`${label}, ${shown}`} onPress={askDay}>
      {shown}
    </Button>
  );
}
