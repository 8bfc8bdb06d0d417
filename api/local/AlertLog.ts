// OpenWrt keeps no alerts, so the app derives them from what it sees while it is open. One for each event, not each poll.
import { z } from 'zod';
import { CoalescedSaver } from '@/api/CoalescedSaver';
import type { Ports } from '@/api/ports';
import { SavedDocument } from '@/api/SavedDocument';
import { ALERTS_MAX } from '@/constants/limits';
import { alertSchema, type SiteAlert } from '@/types/alert';
import { toIso } from '@/utils/time';
import type { LocalSite } from './LocalSite';

export type AlertDraft = Pick<SiteAlert, 'severity' | 'message' | 'detail' | 'deviceId'>;

const logSchema = z.object({ alerts: z.array(alertSchema), ongoing: z.array(z.string()) });
type Log = z.infer<typeof logSchema>;

export const alertsDocument = (ports: Ports, siteId: string): SavedDocument<Log> =>
  new SavedDocument(ports, `lanward.site.${siteId}.alerts`, { version: 1, schema: logSchema });

export class AlertLog {
  alerts: SiteAlert[];
  readonly saver: CoalescedSaver;
  private readonly ongoing: Set<string>;

  constructor(
    private readonly site: LocalSite,
    saved: Log | null,
  ) {
    this.alerts = saved?.alerts ?? [];
    this.ongoing = new Set(saved?.ongoing);
    const document = alertsDocument(site.ports, site.id);
    this.saver = new CoalescedSaver(
      () => document.save({ alerts: this.alerts, ongoing: [...this.ongoing] }),
      site.ports.log,
    );
  }

  raise(draft: AlertDraft): void {
    const alert = {
      ...draft,
      id: this.site.ports.crypto.uuid(),
      siteId: this.site.id,
      time: toIso(this.site.now()),
      acknowledged: false,
    };
    this.replace([alert, ...this.alerts.slice(0, ALERTS_MAX - 1)]);
  }

  /** Raises only when the condition called `key` was not already ongoing. */
  begin(key: string, draft: AlertDraft): void {
    if (this.ongoing.has(key)) return;
    this.ongoing.add(key);
    this.raise(draft);
  }

  end(key: string, draft?: AlertDraft): void {
    if (!this.ongoing.delete(key)) return;
    if (draft) this.raise(draft);
    else this.saver.soon();
  }

  acknowledge(alertId: string): Promise<void> {
    this.replace(this.alerts.map((alert) => (alert.id === alertId ? { ...alert, acknowledged: true } : alert)));
    return this.saver.now();
  }

  private replace(alerts: SiteAlert[]): void {
    this.alerts = alerts;
    this.saver.soon();
    this.site.changed();
  }
}
