// The stored account of the last push: the old and new settings, and where each device stands.
import { standingOf } from '@/domain/revisions';
import type { Journal } from '@/types/localSite';
import type { DevicePush, PushReport } from '@/types/push';
import { isSame } from '@/utils/isSame';
import type { AlertLog } from './AlertLog';
import type { LocalSite } from './LocalSite';
import { canUndo } from './change/nextSettings';
import type { PreparedChange } from './change/planChange';

export type Verdict = Pick<DevicePush, 'state' | 'reason'>;

/** Every outcome but "ok" has a reason, and a step on the way has none. */
export const isUnderWay = ({ state, reason }: Verdict): boolean => state !== 'ok' && reason === null;

const CLOSED_MID_CHANGE =
  'The app was closed during the change, so it may have the old or the new settings. Lanward finds out as soon as it answers.';

export class JournalKeeper {
  constructor(
    private readonly site: LocalSite,
    private readonly alerts: AlertLog,
  ) {
    this.takeStock();
  }

  get entries(): DevicePush[] {
    return this.site.data.journal?.devices ?? [];
  }

  /** Another push of the same change, as a retry or a repair is, keeps what is known of the other devices. */
  begin({ review, intent: { before, after, undoable }, isRetry, watchedClients }: PreparedChange): Journal {
    const { site } = this;
    const earlier = site.data.journal?.after.changeId === after.changeId ? site.data.journal : null;
    const carried = (earlier?.devices ?? []).filter(({ deviceId }) => isRetry || site.isUnsettled(deviceId));
    const devices = new Map(carried.map((entry) => [entry.deviceId, entry]));
    for (const { deviceId, name, unavailable } of review.devices.filter((device) => site.find(device.deviceId))) {
      if (unavailable && earlier && site.isUnsettled(deviceId)) continue;
      devices.delete(deviceId);
      devices.set(deviceId, { deviceId, name, state: unavailable ? 'failed' : 'waiting', reason: unavailable });
    }
    const watched = [...((isRetry && earlier?.watchedClients) || []), ...watchedClients];
    const journal: Journal = {
      id: review.id,
      changes: review.changes,
      phoneCut:
        review.phoneCut ??
        (carried.some(({ deviceId }) => site.isUnsettled(deviceId)) ? (earlier?.phoneCut ?? null) : null),
      dismissed: false,
      before,
      after,
      undoable,
      devices: [...devices.values()],
      watchedClients: [...new Map(watched.map((client) => [client.mac, client])).values()],
    };
    site.update({ journal, ...(site.adopted().length === 0 && { settings: after }) });
    return journal;
  }

  /** The site takes on the change with the first device that holds it. */
  record({ after }: Journal, deviceId: string, verdict: Verdict): void {
    const { journal, settings } = this.site.data;
    const entry = this.entries.find((device) => device.deviceId === deviceId);
    if (
      journal?.after.changeId !== after.changeId ||
      !entry ||
      this.site.signal.aborted ||
      isSame({ ...entry, ...verdict }, entry)
    )
      return;
    const isHeld = verdict.state === 'ok' || (verdict.state === 'radar' && !isUnderWay(verdict));
    const isLateNews = !isUnderWay(entry) && verdict.state === 'failed';
    const devices = journal.devices.map((device) => (device === entry ? { ...entry, ...verdict } : device));
    this.site.update({
      journal: { ...journal, devices, dismissed: journal.dismissed && !isLateNews },
      ...(isHeld && standingOf([after], settings) === 'ahead' && { settings: after }),
    });
    if (verdict.state === 'failed')
      this.alerts.raise({
        severity: 'warning',
        deviceId,
        message: `A change was not made on ${entry.name}`,
        detail: verdict.reason ?? undefined,
      });
  }

  failUnsent(reason: string): void {
    const { journal } = this.site.data;
    for (const { deviceId, state } of this.entries)
      if (journal && (state === 'waiting' || state === 'sending'))
        this.record(journal, deviceId, { state: 'failed', reason });
  }

  dismiss(): void {
    const { journal } = this.site.data;
    if (journal) this.site.update({ journal: { ...journal, dismissed: true } });
  }

  report(running: boolean, connectedMacs: () => Set<string>): PushReport | null {
    const { journal, settings } = this.site.data;
    if (!journal) return null;
    const away = journal.devices.find(({ state }) => state === 'rejoin');
    const deadline = away && this.site.notes(away.deviceId).pending?.deadline;
    const isInDoubt = journal.devices.some(({ state }) => state === 'unverified');
    const watches = !running && settings.changeId === journal.after.changeId && journal.watchedClients.length > 0;
    const connected = watches ? connectedMacs() : null;
    return {
      id: journal.id,
      changes: journal.changes,
      running,
      devices: journal.devices,
      rejoin: deadline ? { deadline, network: journal.phoneCut?.rejoin ?? null } : null,
      mayBeOnAir: (isInDoubt && journal.phoneCut?.rejoin) || undefined,
      missingClients: journal.watchedClients.filter(({ mac }) => connected?.has(mac) === false).map(({ name }) => name),
      canUndo: !running && canUndo(this.site),
      dismissed: journal.dismissed,
    };
  }

  /** On opening: what the last run left unfinished. */
  private takeStock(): void {
    const { journal } = this.site.data;
    if (!journal) return;
    for (const { deviceId, state } of journal.devices.filter(isUnderWay)) {
      const { pending } = this.site.notes(deviceId);
      if (state === 'waiting' || (state === 'sending' && !pending)) continue;
      const inWindow = pending !== null && this.site.now() < pending.deadline;
      this.record(
        journal,
        deviceId,
        inWindow
          ? { state: state === 'rejoin' ? state : 'checking', reason: null }
          : { state: 'unverified', reason: CLOSED_MID_CHANGE },
      );
    }
    this.failUnsent('The app was closed before its turn, so it has its old settings. Try again.');
  }
}
