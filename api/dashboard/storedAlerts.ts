// What of an alert may be written to storage or to a dump. An alert can quote a device's log, and with it a Wi-Fi
// password that has since been changed, which this phone may never have known and so cannot recognise.
import type { SiteAlert } from '@/types/alert';

/** The dashboard's own words come first, and what it quotes follows a full stop or a colon. */
const ownWords = (message: string): string => message.replace(/(?<=\.)\s.*|:\s.*/s, '');

/** An alert that was stored before keeps those words, since they were cleaned of the passwords of their day. */
export function toStoredAlerts(alerts: SiteAlert[], stored: SiteAlert[]): SiteAlert[] {
  const cleaned = new Map(stored.map(({ id, message }) => [id, message]));
  return alerts.map(({ detail: _quoted, ...alert }) => ({
    ...alert,
    message: ownWords(cleaned.get(alert.id) ?? alert.message),
  }));
}
