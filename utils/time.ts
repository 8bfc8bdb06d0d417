import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

export const toIso = (epochMs: number): string => new Date(epochMs).toISOString();

/** A date-fns pattern, read on the site's wall clock instead of the phone's. */
export const formatInZone = (time: string | number, timeZone: string, pattern: string): string =>
  format(new TZDate(new Date(time).getTime(), timeZone), pattern);
