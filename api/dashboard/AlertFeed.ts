// The dashboard's notifications as one site's alerts. The server lists a user's notifications for all sites together,
// newest first, so they are read whole once and after that only down to the newest one already known.
import { decodeHTML } from 'entities/decode';
import { redactText, withoutLogLines } from '@/domain/redact';
import type { Severity, SiteAlert } from '@/types/alert';
import { toIso } from '@/utils/time';
import { unlessGone } from './DashboardClient';
import { notificationRow, type NotificationRow } from './replies';
import type { SiteState } from './SiteState';

const PATH = 'notifications/notification/';
const SEVERITY_OF_LEVEL: Record<string, Severity> = { error: 'critical', warning: 'warning' };

export const htmlToText = (html: string): string =>
  decodeHTML(html.replace(/<br\s*\/?>|<\/(p|li|div|h\d)>/gi, '\n').replace(/<\/?[a-z][^<>]*>/gi, ''))
    .replace(/[^\S\n]+/g, ' ')
    .replace(/ ?\n\s*/g, '\n')
    .trim();

export class AlertFeed {
  private readonly alerts = new Map<string, SiteAlert>();
  /** Everything down from this time has been read. */
  private readUpTo: string | null = null;
  /** The server counts notifications that it then leaves out of its pages. */
  private hiddenUnread = 0;
  private reader: string;

  constructor(private readonly state: SiteState) {
    this.reader = state.login.username;
  }

  async refresh(): Promise<void> {
    if (this.reader !== this.state.login.username) this.startOver();
    const known = this.readUpTo;
    let newest = known ?? '';
    await this.state.client.eachPage(notificationRow, PATH, {}, ({ rows }) => {
      const times = rows.map((row) => this.keep(row).time);
      for (const time of times) if (time > newest) newest = time;
      this.publish();
      return known === null || times.every((time) => time >= known);
    });
    this.readUpTo = newest;
    this.state.update({ neverAlerted: this.alerts.size === 0 });
    await this.followUnread(known === null);
    this.publish();
  }

  async acknowledge(alertId: string): Promise<void> {
    await this.state.client.send(`${PATH}${alertId}/`, { method: 'patch' }).catch(unlessGone);
    const alert = this.alerts.get(alertId) ?? this.state.data.alerts.find(({ id }) => id === alertId);
    if (alert) this.alerts.set(alertId, { ...alert, acknowledged: true });
    this.publish();
    await this.state.save();
  }

  /** Each user has notifications of their own. */
  private startOver(): void {
    this.reader = this.state.login.username;
    this.readUpTo = null;
    this.alerts.clear();
    this.state.update({ alerts: [] });
  }

  /** A count that has moved means that older alerts were acknowledged elsewhere. */
  private async followUnread(justRead: boolean): Promise<void> {
    const unread = (): SiteAlert[] => [...this.alerts.values()].filter((alert) => !alert.acknowledged);
    const count = await this.state.client.count(PATH, { unread: true });
    if (!justRead && count < unread().length + this.hiddenUnread) {
      // Whichever list is shorter tells which ones.
      const listUnread = count <= this.alerts.size / 2;
      const rows = await this.state.client.list(notificationRow, PATH, { unread: listUnread });
      const listed = new Set(rows.map(({ id }) => id));
      for (const alert of unread())
        if (listed.has(alert.id) !== listUnread) this.alerts.set(alert.id, { ...alert, acknowledged: true });
    } else if (!justRead) return;
    this.hiddenUnread = count - unread().length;
  }

  private keep(row: NotificationRow): SiteAlert {
    const known = this.alerts.get(row.id);
    if (known && (known.acknowledged || row.unread)) return known;
    // A device's log, which may quote a key, can be part of an alert.
    const clean = (html: string): string => redactText(withoutLogLines(htmlToText(html)), this.state.secrets());
    const [message = '', ...more] = clean(row.message).split('\n');
    const detail = [...more, clean(row.description)].filter((line) => line && line !== message).join('\n');
    const alert: SiteAlert = {
      id: row.id,
      siteId: this.state.site.id,
      deviceId: /\/device\/([0-9a-f-]{36})\//.exec(row.target_url)?.[1],
      severity: SEVERITY_OF_LEVEL[row.level] ?? 'info',
      message: message || 'This alert quotes a password. Read it on the dashboard.',
      detail: detail || undefined,
      time: toIso(Date.parse(row.timestamp)),
      acknowledged: !row.unread,
    };
    this.alerts.set(row.id, alert);
    return alert;
  }

  /** Until everything has been read, what the phone had saved stands in for the rest. */
  private publish(): void {
    const { deviceRows, alerts: shown } = this.state.data;
    const ours = new Set<string | undefined>(deviceRows.map(({ id }) => id));
    const saved = this.readUpTo === null ? shown.filter(({ id }) => !this.alerts.has(id)) : [];
    const alerts = [...this.alerts.values(), ...saved].filter((alert) => ours.has(alert.deviceId));
    this.state.update({
      alerts: alerts.sort((one, other) => Number(one.time < other.time) - Number(one.time > other.time)),
    });
  }
}
