// Takes a reviewed change to each device in turn, and finishes one that was interrupted.
import { RIVAL_CHANGE } from '@/api/openwrt/transaction/settle';
import { RESTART_NETWORK } from '@/api/openwrt/transaction/write';
import { SiteError } from '@/types/errors';
import type { Journal } from '@/types/localSite';
import type { ChangePlan } from '@/types/push';
import { isUnderWay, type JournalKeeper, type Verdict } from './JournalKeeper';
import type { LocalSite } from './LocalSite';
import type { SettingsChange } from './change/nextSettings';
import { isOn, placePhoneOn } from './device/phonePlace';
import { planChange, RANKS, type PreparedChange, type Stop } from './change/planChange';
import { pushDevice, type Turn } from './pushDevice';
import type { Relocator } from './device/Relocator';

const pushUnderWay = (): SiteError =>
  new SiteError('busy', 'Another change is still being sent. Wait for it to finish, then try again.');

export class Pusher {
  private pushing = false;
  private readonly prepared = new WeakMap<ChangePlan, PreparedChange>();
  private readonly pushes = new WeakMap<ChangePlan, Promise<void>>();
  private readonly resuming = new Set<string>();

  constructor(
    private readonly site: LocalSite,
    private readonly relocator: Relocator,
    private readonly keeper: JournalKeeper,
  ) {}

  /** A push, or the end of one that a restart interrupted, is under way. */
  get running(): boolean {
    return this.pushing || this.keeper.entries.some(isUnderWay);
  }

  async plan(change: SettingsChange, knownDead: string[]): Promise<ChangePlan> {
    if (this.running) throw pushUnderWay();
    const prepared = await planChange(this.site, this.relocator, change, knownDead);
    this.prepared.set(prepared.review, prepared);
    return prepared.review;
  }

  async push(plan: ChangePlan): Promise<void> {
    const started = this.pushes.get(plan);
    if (started) return started;
    const prepared = this.prepared.get(plan);
    if (this.running) throw pushUnderWay();
    if (prepared?.base !== this.site.settings.changeId)
      throw new SiteError(
        'busy',
        'The site changed while you were reviewing, so nothing was sent. Save again to review afresh.',
      );
    const push = this.run(prepared);
    this.pushes.set(plan, push);
    return push;
  }

  /** Settles every device that an earlier push left unsure. `silent` ones are waited for only inside their window. */
  resume(silent: string[]): void {
    const { journal } = this.site.data;
    if (!journal || this.pushing) return;
    for (const entry of journal.devices) {
      const { deviceId } = entry;
      const inWindow = isUnderWay(entry);
      if (!this.site.isUnsettled(deviceId) || this.resuming.has(deviceId) || (!inWindow && silent.includes(deviceId)))
        continue;
      this.resuming.add(deviceId);
      const onState: Turn['onState'] = (state) =>
        inWindow && this.keeper.record(journal, deviceId, { state, reason: null });
      void pushDevice(this.site, this.relocator, {
        deviceId,
        journal,
        carriesPhone: entry.state === 'rejoin',
        onState,
      }).then((verdict) => {
        this.resuming.delete(deviceId);
        if (verdict) this.keeper.record(journal, deviceId, verdict);
      });
    }
  }

  private async run(prepared: PreparedChange): Promise<void> {
    const { site } = this;
    const { stops } = prepared;
    this.pushing = true;
    try {
      const journal = this.keeper.begin(prepared);
      for (const { deviceId } of stops) if (site.notes(deviceId).pending) site.note(deviceId, { pending: null });
      await site.saved();
      // A change that reloads nothing can disturb no one, so those go all at once.
      await (stops.some(({ reloads }) => reloads)
        ? this.inTurn(journal, stops)
        : Promise.all(stops.map((stop) => this.visit(journal, stop))));
      if (prepared.retagsLinks) this.reconnectExtendersBeside(stops);
    } finally {
      this.keeper.failUnsent('The push stopped before its turn, so it has its old settings. Try again.');
      await site.saved().catch(() => undefined);
      this.pushing = false;
      site.changed();
    }
  }

  private async inTurn(journal: Journal, stops: Stop[]): Promise<void> {
    const { site } = this;
    const queue = [...stops];
    const postponed = new Set<string>();
    for (let stop = queue.shift(); stop && !site.signal.aborted; stop = queue.shift()) {
      const { deviceId } = stop;
      const mayWait = !postponed.has(deviceId) && queue.some(({ rank }) => rank <= RANKS.phone);
      // Phones roam, so each device is asked once more whether it carries this one, and if so goes last.
      const verdict = await this.visit(
        journal,
        stop,
        (snapshot) => !mayWait || !isOn(placePhoneOn(site, deviceId, snapshot), deviceId),
      );
      if (verdict?.reason === RIVAL_CHANGE) return this.keeper.failUnsent(RIVAL_CHANGE);
      if (verdict) continue;
      postponed.add(deviceId);
      queue.push({ ...stop, reading: null, rank: RANKS.phone, carriesPhone: true });
      queue.sort((one, other) => one.rank - other.rank);
    }
  }

  /** For extenders that already had the VLANs when their parent did not. The restart cuts off its own reply. */
  private reconnectExtendersBeside(stops: Stop[]): void {
    const { site } = this;
    for (const { id, type } of site.adopted()) {
      if (type !== 'extender' || site.isUnsettled(id) || stops.some(({ deviceId }) => deviceId === id)) continue;
      site.inTurn(id, () => site.connection(id).ask([RESTART_NETWORK])).catch(() => undefined);
    }
  }

  private async visit(journal: Journal, stop: Stop, mayApply?: Turn['mayApply']): Promise<Verdict | null> {
    const onState: Turn['onState'] = (state) => this.keeper.record(journal, stop.deviceId, { state, reason: null });
    const verdict = await pushDevice(this.site, this.relocator, { ...stop, journal, mayApply, onState });
    this.keeper.record(journal, stop.deviceId, verdict ?? { state: 'waiting', reason: null });
    return verdict;
  }
}
