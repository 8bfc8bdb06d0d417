// Opening hours follow the site's wall clock, as a device's own job does. So when the clocks go forward a time that is
// skipped counts as passed, and when they go back the hour that repeats is judged twice.
import { MINUTE } from '@/constants/timing';
import { WEEKDAYS, type OpeningHours, type Spell, type Weekday } from '@/types/openingHours';
import { oncePer } from '@/utils/oncePer';
import { capitalised, listInWords } from '@/utils/text';
import { inZone } from '@/utils/time';

export const DAY_MINUTES = 24 * 60;
const WEEK_MINUTES = 7 * DAY_MINUTES;

/** Wide enough for nearly any shop, so that accepting it never shuts customers out. */
export const USUAL_HOURS: OpeningHours = [{ days: [...WEEKDAYS], from: '06:00', to: '00:00' }];

const minuteOfDay = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const endsNextDay = ({ from, to }: Spell): boolean => to <= from;

function spansOf(spell: Spell): [number, number][] {
  const length = minuteOfDay(spell.to) - minuteOfDay(spell.from) + (endsNextDay(spell) ? DAY_MINUTES : 0);
  return spell.days.flatMap((day): [number, number][] => {
    const start = WEEKDAYS.indexOf(day) * DAY_MINUTES + minuteOfDay(spell.from);
    const end = start + length;
    return end > WEEK_MINUTES
      ? [
          [start, WEEK_MINUTES],
          [0, end - WEEK_MINUTES],
        ]
      : [[start, end]];
  });
}

/** Minutes from the start of Monday, in order: opens, closes, opens, closes. Spells that touch are joined. */
export const edgesOf = oncePer((hours: OpeningHours): number[] => {
  const edges: number[] = [];
  for (const [start, end] of hours.flatMap(spansOf).sort(([one], [other]) => one - other)) {
    const lastEnd = edges.at(-1) ?? -1;
    if (start > lastEnd) edges.push(start, end);
    else edges[edges.length - 1] = Math.max(lastEnd, end);
  }
  return edges;
});

/** Open once an odd number of edges has passed. */
export const isOpenBy = (edges: number[], moment: number): boolean =>
  edges.filter((edge) => edge <= moment).length % 2 === 1;

export function minuteOfWeek(time: number, timeZone: string): number {
  const wall = inZone(time, timeZone);
  return ((wall.getDay() + 6) % 7) * DAY_MINUTES + wall.getHours() * 60 + wall.getMinutes();
}

export const isOpenAt = (hours: OpeningHours | undefined, time: number, timeZone: string): boolean =>
  !hours || isOpenBy(edgesOf(hours), minuteOfWeek(time, timeZone));

/** When it next opens or closes. Null for hours that never close. */
export function nextSwitch(hours: OpeningHours, now: number, timeZone: string): number | null {
  const edges = edgesOf(hours);
  if (edges.join() === `0,${WEEK_MINUTES}`) return null;
  const wasOpen = isOpenAt(hours, now, timeZone);
  let time = now - (now % MINUTE);
  do {
    const minute = minuteOfWeek(time, timeZone);
    let step = (edges.find((edge) => edge > minute) ?? WEEK_MINUTES) - minute;
    // Shorter steps close in on a change of the clocks, and then cross it by one minute.
    while (step > 1 && minuteOfWeek(time + step * MINUTE, timeZone) !== (minute + step) % WEEK_MINUTES)
      step = Math.floor(step / 2);
    time += step * MINUTE;
  } while (isOpenAt(hours, time, timeZone) === wasOpen);
  return time;
}

function daysInWords(days: Weekday[]): string {
  if (days.length === WEEKDAYS.length) return 'every day';
  const runs: string[][] = [];
  for (const [index, day] of WEEKDAYS.entries()) {
    if (!days.includes(day)) continue;
    if (days.some((earlier) => earlier === WEEKDAYS[index - 1])) runs.at(-1)?.push(capitalised(day));
    else runs.push([capitalised(day)]);
  }
  return listInWords(
    runs.flatMap((run) => (run.length > 2 ? `${run[0]} to ${run.at(-1)}` : run)),
    WEEKDAYS.length,
  );
}

function timesInWords(spell: Spell): string {
  if (spell.to === '00:00') return spell.from === '00:00' ? 'all day' : `${spell.from} to midnight`;
  return `${spell.from} to ${spell.to}${endsNextDay(spell) ? ' the next day' : ''}`;
}

/** "Mon to Fri, 08:00 to 18:00; Sat, 20:00 to 02:00 the next day" */
export const hoursInWords = (hours: OpeningHours): string =>
  hours.map((spell) => `${daysInWords(spell.days)}, ${timesInWords(spell)}`).join('; ');
