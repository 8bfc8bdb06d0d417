import { tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTheme } from 'react-native-paper';
import { formatInZone } from '@/utils/time';
import type { DateTimePickerProps } from './props';

export function DateTimePicker({ label, value, timeZone, minimum, onChange }: DateTimePickerProps): ReactElement {
  const { colors } = useTheme();
  const wallClock = (time: Date): string => formatInZone(time.getTime(), timeZone, "yyyy-MM-dd'T'HH:mm");

  function pick(typed: string): void {
    const time = parseISO(typed, { in: tz(timeZone) }).getTime();
    if (!Number.isNaN(time)) onChange(new Date(time));
  }

  return (
    <input
      type="datetime-local"
      aria-label={label}
      value={wallClock(value)}
      min={minimum && wallClock(minimum)}
      onChange={(event) => pick(event.target.value)}
      style={{
        boxSizing: 'border-box',
        minHeight: 44,
        padding: '10px 12px',
        border: `1px solid ${colors.outline}`,
        borderRadius: 8,
        color: colors.onSurface,
        font: '16px system-ui, sans-serif',
      }}
    />
  );
}
