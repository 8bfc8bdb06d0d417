import { startOfHour } from 'date-fns/startOfHour';
import type { ReactElement } from 'react';
import { HOUR } from '@/constants/timing';
import { endOfLimit, type QuickLimit } from '@/domain/guestAccess';
import { DateTimePicker } from '@/platform/DateTimePicker';
import { momentInWords } from '@/utils/format';
import { ChoiceChips } from '@/components/controls/ChoiceChips';
import { FieldFrame } from '@/components/fields/FieldFrame';
import type { Option } from '@/components/controls/option';
import { useNow } from '@/components/hooks/useNow';

export type TimeLimit = QuickLimit | Date;

const CHOICES: Option<QuickLimit | 'picked'>[] = [
  { value: 'twoHours', label: '2 hours' },
  { value: 'fourHours', label: '4 hours' },
  { value: 'midnight', label: 'Until midnight' },
  { value: 'week', label: '1 week' },
  { value: 'none', label: 'No limit' },
  { value: 'picked', label: 'Pick a time' },
];

interface Props {
  value: TimeLimit;
  onChange: (limit: TimeLimit) => void;
  timeZone: string;
  error?: string;
}

export function TimeLimitField({ value, onChange, timeZone, error }: Props): ReactElement {
  const now = useNow();
  const picked = value instanceof Date;
  const end = picked ? value.toISOString() : endOfLimit(value, now, timeZone);
  const siteTime = `${timeZone.replaceAll('_', ' ')} time`;
  const hint = end
    ? `It turns itself off at ${momentInWords(end, timeZone, now)}, ${siteTime}, even with this phone away.`
    : 'It carries on until you turn it off.';
  const startPicking = (): Date => (picked ? value : startOfHour(now + 2 * HOUR));
  return (
    <>
      <ChoiceChips
        label="Time limit"
        options={CHOICES}
        value={picked ? 'picked' : value}
        onPick={(choice) => onChange(choice === 'picked' ? startPicking() : choice)}
        {...(!picked && { hint, error })}
      />
      {picked && (
        <FieldFrame label="Ends at" hint={hint} error={error}>
          <DateTimePicker
            label="Ends at"
            value={value}
            timeZone={timeZone}
            minimum={new Date(now)}
            onChange={onChange}
          />
        </FieldFrame>
      )}
    </>
  );
}
