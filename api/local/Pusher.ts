// Takes a reviewed change to each device in turn, and keeps the journal that lets a later run finish the job.
import { RIVAL_CHANGE } from '@/api/openwrt/settle';
import { standingOf } from '@/domain/revisions';
import { mergeRosters } from '@/domain/roster';
import type { SiteChange } from '@/types/config';
import { SiteError } from '@/types/errors';
import type { Journal } from '@/types/localSite';
import type { ChangePlan, DevicePush, PushReport } from '@/types/push';
import { isSame } from '@/utils/isSame';
import type { AlertLog } from './AlertLog';
import type { LocalSite } from './LocalSite';
import { canUndo } from './nextSettings';
import { isOn, placePhoneOn } from './phonePlace';
import { planChange, RANKS, type PreparedChange, type Stop } from './planChange';
import { pushDevice, type Turn, type Verdict } from './pushDevice';
import type { Relocator } from './Relocator';

const isSettled = ({ state }: DevicePush): boolean => state === 'ok' || state === 'failed';

const pushUnderWay = (): SiteError =>
  new SiteError('busy', 'Another change is still being sent. Wait for it to finish, then try again.');

export class Pusher {
  /** A push, or the end of one that a restart interrupted, is under way. */
  running = false;
  private readonly prepared = new WeakMap<ChangePlan, PreparedChange>();
  private readonly pushes = new WeakMap<ChangePlan, Promise<void>>();
  private readonly inHand = new Set<string>();

  constructor(
    private readonly site: LocalSite,
    private readonly relocator: Relocator,
    private readonly alerts: AlertLog,
  ) {
    this.takeStock();
  }

  async plan(change: SiteChange, knownDead: string[]): Promise<ChangePlan> {
    if (this.running) throw pushUnderWay();
    const prepared = await planChange(this.site, this.relocator, change, knownDead);
    this.prepared.set(prepared.review, prepared);
    return prepared.review;
  }

  push(plan: ChangePlan): Promise<void> {
    const started = this.pushes.get(plan);
    if (started) return started;
    const prepared = this.prepared.get(plan);
    if (this.running) return Promise.reject(pushUnderWay());
    if (prepared?.base !== this.site.settings.changeId)
      return Promise.reject(
        new SiteError(
          'busy',
          'The site changed while you were reviewing, so nothing was sent. Save again to review afresh.',
        ),
      );
    this.running = true;
    const push = this.run(prepared).finally(() => this.stopRunning());
    this.pushes.set(plan, push);
    return push;
  }

  /** Settles every device that an earlier push left unsure. `silent` ones are waited for only while their window is open. */
  async resume(silent: string[]): Promise<void> {
    const { journal } = this.site.data;
    if (!journal || this.inHand.has(journal.id)) return;
    const unsure = journal.devices.filter((device) => !isSettled(device) && !this.inHand.has(device.deviceId));
    await Promise.all(
      unsure.map(async ({ deviceId, state }) => {
        const inWindow = state !== 'unverified' && state !== 'radar';
        if (!this.site.find(deviceId))
          return this.record(journal, deviceId, { state: 'failed', reason: 'It is no longer part of this site.' });
        if (!inWindow && silent.includes(deviceId)) return;
        this.inHand.add(deviceId);
        const onState: Turn['onState'] = (step) =>
          inWindow && this.record(journal, deviceId, { state: step, reason: null });
        const verdict = await pushDevice(this.site, this.relocator, {
          deviceId,
          journal,
          carriesPhone: state === 'rejoin',
          onState,
        });
        this.inHand.delete(deviceId);
        if (verdict) this.record(journal, deviceId, verdict);
        if (inWindow) this.stopRunning();
      }),
    );
  }

  /** Devices whose settings say nothing yet about the site being split. */
  isUnsettled(deviceId: string): boolean {
    return (
      this.site.data.journal?.devices.some((device) => device.deviceId === deviceId && !isSettled(device)) ?? false
    );
  }

  report(connectedMacs: () => Set<string>): PushReport | null {
    const { journal } = this.site.data;
    if (!journal) return null;
    const away = journal.devices.find(({ state }) => state === 'rejoin');
    const deadline = away && this.site.notes(away.deviceId).pending?.deadline;
    const isInDoubt = journal.devices.some(({ state }) => state === 'unverified');
    const watches =
      !this.running && this.site.settings.changeId === journal.after.changeId && journal.watchedClients.length > 0;
    const connected = watches ? connectedMacs() : null;
    return {
      id: journal.id,
      changes: journal.changes,
      running: this.running,
      devices: journal.devices,
      rejoin: deadline ? { deadline, network: journal.phoneCut?.rejoin ?? null } : null,
      mayBeOnAir: (isInDoubt && journal.phoneCut?.rejoin) || undefined,
      missingClients: journal.watchedClients.filter(({ mac }) => connected?.has(mac) === false).map(({ name }) => name),
      canUndo: !this.running && canUndo(this.site),
      dismissed: journal.dismissed,
    };
  }

  dismiss(): void {
    const { journal } = this.site.data;
    if (journal) this.site.update({ journal: { ...journal, dismissed: true } });
  }

  private async run({ review, intent, stops, isRetry, watchedClients }: PreparedChange): Promise<void> {
    const { site } = this;
    const earlier = site.data.journal;
    const entries = review.devices.map(({ deviceId, name, unavailable }): DevicePush => ({
      deviceId,
      name,
      state: unavailable ? 'failed' : 'waiting',
      reason: unavailable,
    }));
    const untouched =
      isRetry && earlier
        ? earlier.devices.filter(({ deviceId }) => !entries.some((entry) => entry.deviceId === deviceId))
        : [];
    const { before, after, undoable } = intent;
    const journal: Journal = {
      ...{ id: review.id, changes: review.changes, phoneCut: review.phoneCut, dismissed: false },
      ...{ before, after, undoable, devices: [...untouched, ...entries] },
      watchedClients: [
        ...(isRetry ? (earlier?.watchedClients ?? []) : []),
        ...watchedClients.filter(({ mac }) => !isRetry || !earlier?.watchedClients.some((old) => old.mac === mac)),
      ],
    };
    site.update({ journal, ...(entries.length === 0 && { settings: after }) });
    this.inHand.add(journal.id);
    try {
      await site.saved();
      for (const { deviceId } of stops) site.note(deviceId, { pending: null });
      const turn = async (stop: Stop, mayApply?: Turn['mayApply']): Promise<Verdict | null> => {
        const onState: Turn['onState'] = (state) => this.record(journal, stop.deviceId, { state, reason: null });
        const verdict = await pushDevice(site, this.relocator, {
          ...stop,
          journal,
          roster: intent.roster,
          mayApply,
          onState,
        });
        if (verdict?.state === 'ok' && intent.roster)
          site.update({ roster: mergeRosters(site.data.roster, intent.roster) });
        this.record(journal, stop.deviceId, verdict ?? { state: 'waiting', reason: null });
        return verdict;
      };
      // A change that reloads nothing can disturb no one, so those go all at once.
      await (stops.some(({ reloads }) => reloads)
        ? this.inTurn(stops, turn)
        : Promise.all(stops.map((stop) => turn(stop))));
    } finally {
      this.inHand.delete(journal.id);
      this.failUnsent('The push stopped before its turn, so it has its old settings. Try again.');
    }
    await site.saved().catch(() => undefined);
  }

  private async inTurn(
    stops: Stop[],
    turn: (stop: Stop, mayApply?: Turn['mayApply']) => Promise<Verdict | null>,
  ): Promise<void> {
    const queue = [...stops];
    const postponed = new Set<string>();
    for (let stop = queue.shift(); stop && !this.site.signal.aborted; stop = queue.shift()) {
      const { deviceId } = stop;
      const mayWait = !postponed.has(deviceId) && queue.some(({ rank }) => rank <= RANKS.phone);
      // Phones roam, so each device is asked once more whether it carries this one, and if so goes last.
      const verdict = await turn(
        stop,
        (snapshot) => !mayWait || !isOn(placePhoneOn(this.site, deviceId, snapshot), deviceId),
      );
      if (verdict?.reason === RIVAL_CHANGE) return this.failUnsent(RIVAL_CHANGE);
      if (verdict) continue;
      postponed.add(deviceId);
      queue.push({ ...stop, reading: null, rank: RANKS.phone, carriesPhone: true });
      queue.sort((one, other) => one.rank - other.rank);
    }
  }

  /** On opening: what the last run left in the journal. */
  private takeStock(): void {
    const { journal } = this.site.data;
    for (const { deviceId, state } of journal?.devices ?? []) {
      const pending = this.site.notes(deviceId).pending;
      if (
        !journal ||
        !['sending', 'checking', 'rejoin', 'undoing'].includes(state) ||
        (state === 'sending' && !pending)
      )
        continue;
      const inWindow = pending !== null && this.site.now() < pending.deadline;
      this.running ||= inWindow;
      const reason =
        'The app was closed during the change, so it may have the old or the new settings. Lanward finds out as soon as it answers.';
      this.record(
        journal,
        deviceId,
        inWindow ? { state: state === 'rejoin' ? state : 'checking', reason: null } : { state: 'unverified', reason },
      );
    }
    this.failUnsent('The app was closed before its turn, so it has its old settings. Try again.');
  }

  private failUnsent(reason: string): void {
    const { journal } = this.site.data;
    for (const { deviceId, state } of journal?.devices ?? [])
      if (journal && (state === 'waiting' || state === 'sending'))
        this.record(journal, deviceId, { state: 'failed', reason });
  }

  private stopRunning(): void {
    this.running = false;
    this.site.changed();
  }

  /** The site takes on the change with the first device that holds it. */
  private record({ id, after }: Journal, deviceId: string, verdict: Verdict): void {
    const { journal, settings } = this.site.data;
    const entry = journal?.id === id ? journal.devices.find((device) => device.deviceId === deviceId) : undefined;
    if (!journal || !entry || this.site.signal.aborted || isSame({ ...entry, ...verdict }, entry)) return;
    const isHeld = verdict.state === 'ok' || (verdict.state === 'radar' && verdict.reason !== null);
    const isLateNews = entry.state === 'unverified' && verdict.state === 'failed';
    this.site.update({
      journal: {
        ...journal,
        dismissed: journal.dismissed && !isLateNews,
        devices: journal.devices.map((device) => (device === entry ? { ...entry, ...verdict } : device)),
      },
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
}
