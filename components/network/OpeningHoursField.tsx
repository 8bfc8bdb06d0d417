import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPELLS_MAX } from '@/constants/limits';
import { colors, space } from '@/constants/theme';
import { endsNextDay, hoursInWords, USUAL_HOURS } from '@/domain/openingHours';
import { useOpenSite } from '@/store/openSite';
import { spellSchema, WEEKDAYS, type OpeningHours, type Spell } from '@/types/openingHours';
import { capitalised } from '@/utils/text';
import { Button } from '@/components/controls/Button';
import { ChoiceChips } from '@/components/controls/ChoiceChips';
import type { Option } from '@/components/controls/option';
import { ToggleRow } from '@/components/controls/ToggleRow';
import { AppText } from '@/components/display/AppText';
import { PickerField } from '@/components/fields/PickerField';

const DAY_OPTIONS = WEEKDAYS.map((value) => ({ value, label: capitalised(value) }));

const QUARTER_HOURS = Array.from({ length: 24 }, (_, hour) =>
  ['00', '15', '30', '45'].map((minutes) => `${String(hour).padStart(2, '0')}:${minutes}`),
).flat();

/** An imported file may give any minute. */
const timeOptions = (chosen: string): Option[] =>
  [...new Set([...QUARTER_HOURS, chosen])]
    .sort()
    .map((value) => ({ value, label: value === '00:00' ? 'Midnight' : value }));

interface Props {
  /** Null for all hours. */
  value: OpeningHours | null;
  onChange: (hours: OpeningHours | null) => void;
}

/** Sits in a padded Card or a sheet. */
export function OpeningHoursField({ value, onChange }: Props): ReactElement {
  const timeZone = useOpenSite((open) => open.site.timeZone);
  const [setAside, keep] = useState(USUAL_HOURS);

  function toggle(on: boolean): void {
    if (value) keep(value);
    onChange(on ? setAside : null);
  }

  function addSpell(hours: OpeningHours): void {
    const days = WEEKDAYS.filter((day) => !hours.some((spell) => spell.days.includes(day)));
    onChange([...hours, { from: '09:00', to: '17:00', days }]);
  }

  const complete = value?.filter(({ days }) => days.length > 0) ?? [];
  return (
    <>
      <ToggleRow
        title="Opening hours"
        caption={value ? capitalised(hoursInWords(complete)) : 'Off: guests can join day and night.'}
        value={value !== null}
        onChange={toggle}
      />
      {value?.map((spell, index) => (
        <SpellFields
          key={index}
          spell={spell}
          suffix={index > 0 ? ` (set ${index + 1})` : ''}
          onChange={(next) => onChange(value.map((other, at) => (at === index ? next : other)))}
          onRemove={value.length > 1 ? () => onChange(value.filter((_, at) => at !== index)) : undefined}
        />
      ))}
      {value && value.length < SPELLS_MAX && (
        <Button kind="plain" icon={Plus} label="Add other hours" onPress={() => addSpell(value)} style={styles.link} />
      )}
      {value && (
        <AppText variant="caption">
          In {timeZone.replaceAll('_', ' ')} time. The access points keep these hours with this phone away.
        </AppText>
      )}
    </>
  );
}

interface SpellProps {
  spell: Spell;
  /** Tells one set's labels from another's. */
  suffix: string;
  onChange: (spell: Spell) => void;
  onRemove?: () => void;
}

function SpellFields({ spell, suffix, onChange, onRemove }: SpellProps): ReactElement {
  const time = (field: 'from' | 'to', label: string, hint?: string): ReactElement => (
    <View style={styles.time}>
      <PickerField
        label={label + suffix}
        hint={hint}
        options={timeOptions(spell[field])}
        value={spell[field]}
        onChange={(picked) => onChange({ ...spell, [field]: picked })}
      />
    </View>
  );
  return (
    <View style={styles.spell}>
      <ChoiceChips
        label={`Days${suffix}`}
        grid
        options={DAY_OPTIONS}
        value={spell.days}
        onPick={(tapped) =>
          onChange({ ...spell, days: WEEKDAYS.filter((day) => spell.days.includes(day) !== (day === tapped)) })
        }
        error={spellSchema.safeParse(spell).error?.issues[0]?.message}
      />
      <View style={styles.times}>
        {time('from', 'Opens')}
        {time('to', 'Closes', endsNextDay(spell) && spell.to !== '00:00' ? 'On the next day.' : undefined)}
      </View>
      {onRemove && (
        <Button
          kind="quiet"
          label="Remove these hours"
          spokenLabel={`Remove these hours${suffix}`}
          onPress={onRemove}
          style={styles.link}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spell: { gap: space.md, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  time: { flexGrow: 1, flexBasis: 120 },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0, maxWidth: '100%' },
});
