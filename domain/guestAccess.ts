import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { HOUR } from '@/constants/timing';
import { inZone, toIso } from '@/utils/time';

export type QuickLimit = 'twoHours' | 'fourHours' | 'midnight' | 'week' | 'none';

/** When guest access that starts now would end. Days are the site's, wherever the phone is. */
export function endOfLimit(limit: QuickLimit, now: number, timeZone: string): string | null {
  const siteNow = inZone(now, timeZone);
  switch (limit) {
    case 'twoHours':
      return toIso(now + 2 * HOUR);
    case 'fourHours':
      return toIso(now + 4 * HOUR);
    case 'midnight':
      return toIso(startOfDay(addDays(siteNow, 1)).getTime());
    case 'week':
      return toIso(addDays(siteNow, 7).getTime());
    case 'none':
      return null;
  }
}
