import { z } from 'zod';
import { SPELLS_MAX } from '@/constants/limits';
import { wordFrom } from './fields';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

const TIME_HELP = 'Use a time such as 09:00 or 17:30.';
const timeOfDaySchema = z.string({ error: TIME_HELP }).regex(/^([01]\d|2[0-3]):[0-5]\d$/, TIME_HELP);

/** `days` are those on which it starts. A `to` that is not after `from` falls on the next day. */
export const spellSchema = z.object(
  {
    days: z
      .array(wordFrom(WEEKDAYS), { error: 'Choose at least one day.' })
      .min(1, 'Choose at least one day.')
      .transform((chosen) => WEEKDAYS.filter((day) => chosen.includes(day))),
    from: timeOfDaySchema,
    to: timeOfDaySchema,
  },
  { error: 'Give days, from and to.' },
);
export type Spell = z.infer<typeof spellSchema>;

/** Times are on the site's wall clock. A network is open during any of its spells. */
export const openingHoursSchema = z
  .array(spellSchema, { error: 'Give a list of days and times.' })
  .min(1, 'Add some hours, or turn opening hours off.')
  .max(SPELLS_MAX, `Use at most ${SPELLS_MAX} sets of hours.`);
export type OpeningHours = z.infer<typeof openingHoursSchema>;
