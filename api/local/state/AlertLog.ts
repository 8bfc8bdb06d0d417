// OpenWrt keeps no alerts, so the app derives them from what it sees while it is open. One for each event, not each poll.
import { CoalescedSaver } from '@/api/CoalescedSaver';
import type { Ports } from '@/api/ports';
import { ALERTS_MAX } from '@/constants/limits';
import type { SiteAlert } from '@/types/alert';
import { toIso } from '@/utils/time';
import { alertsDocument, type StoredAlerts } from './documents';

export type AlertDraft = Pick<SiteAlert, 'severity' | 'message' | 'detail' | 'deviceId'>;

export class AlertLog {
  alerts: SiteAlert[];
  readonly saver: CoalescedSaver;
  private readonly ongoing: Set<string>;

  constructor(
    private readonly ports: Ports,
    private readonly siteId: string,
    saved: StoredAlerts | null,
    private readonly onChange: () => void,
  ) {
    this.alerts = saved?.alerts ?? [];
    this.ongoing = new Set(saved?.ongoing);
    const document = alertsDocument(ports, siteId);
    this.saver = new CoalescedSaver(
      () => document.save({ alerts: this.alerts, ongoing: [...this.ongoing] }),
      ports.log,
    );
  }

  raise(draft: AlertDraft): void {
    const { crypto, clock } = this.ports;
    const alert = { ...draft, id: crypto.uuid(), siteId: this.siteId, time: toIso(clock.now()), acknowledged: false };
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

  async acknowledge(alertId: string): Promise<void> {
    const mark = (acknowledged: boolean): void =>
      this.replace(this.alerts.map((alert) => (alert.id === alertId ? { ...alert, acknowledged } : alert)));
    const was = this.alerts.some(({ id, acknowledged }) => id === alertId && acknowledged);
    mark(true);
    await this.saver.now().catch((error: unknown) => {
      mark(was);
      throw error;
    });
  }

  private replace(alerts: SiteAlert[]): void {
    this.alerts = alerts;
    this.saver.soon();
    this.onChange();
  }
}
