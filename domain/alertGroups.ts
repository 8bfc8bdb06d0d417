import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { SEVERITIES, type Severity, type SiteAlert } from '@/types/alert';
import { inZone } from '@/utils/time';

export const SEVERITY_NAMES: Record<Severity, string> = { critical: 'Critical', warning: 'Warning', info: 'Info' };

export interface AlertGroup {
  title: string;
  alerts: SiteAlert[];
}

/** Alerts keep their order within a group, and empty groups are left out. */
function groupUnder(titles: string[], alerts: SiteAlert[], titleOf: (alert: SiteAlert) => string): AlertGroup[] {
  return titles
    .map((title) => ({ title, alerts: alerts.filter((alert) => titleOf(alert) === title) }))
    .filter((group) => group.alerts.length > 0);
}

export const groupBySeverity = (alerts: SiteAlert[]): AlertGroup[] =>
  groupUnder(Object.values(SEVERITY_NAMES), alerts, (alert) => SEVERITY_NAMES[alert.severity]);

/** Days are the site's own, whatever zone the phone is in. */
export function groupByDay(alerts: SiteAlert[], timeZone: string, now: number): AlertGroup[] {
  const siteNow = inZone(now, timeZone);
  const today = startOfDay(siteNow).getTime();
  const yesterday = startOfDay(subDays(siteNow, 1)).getTime();
  return groupUnder(['Today', 'Yesterday', 'Older'], alerts, (alert) => {
    const time = Date.parse(alert.time);
    return time >= today ? 'Today' : time >= yesterday ? 'Yesterday' : 'Older';
  });
}

export const worstOpenSeverity = (alerts: SiteAlert[]): Severity | null =>
  SEVERITIES.find((severity) => alerts.some((alert) => !alert.acknowledged && alert.severity === severity)) ?? null;
