// Planning and pushing changes, one at a time, and resolving the writes that a push left in doubt.
import { sleep, withDeadline } from '@/api/clock';
import { RESTART_NETWORK } from '@/api/openwrt/transaction/apply';
import { SECOND } from '@/constants/timing';
import { failureWords, wasNotSent } from '@/domain/failureWords';
import { SiteError } from '@/types/errors';
import type { Verdict } from '@/types/localSite';
import type { ChangePlan } from '@/types/push';
import type { LocalSite } from '../device/LocalSite';
import type { Relocator } from '../device/Relocator';
import type { AlertLog } from '../state/AlertLog';
import { changeWithdrawn, pushStarted } from '../state/changes';
import { tagCablesFor } from '../reconcile/vlanPaths';
import { settingsLearned } from '../state/learning';
import { memberEdited } from '../state/members';
import { Delivery } from './Delivery';
import type { SettingsChange } from './nextSettings';
import { planChange, type PreparedChange } from './planChange';
import { Progress } from './Progress';
import { Rollout } from './Rollout';

/** Enough for a device that is back to show that it kept a change. */
const RESOLVE_WAIT_MS = 3 * SECOND;

const pushUnderWay = (): SiteError =>
  new SiteError('busy', 'Another change is still being sent. Wait for it to finish, then try again.');

export class Changes {
  readonly progress: Progress;
  private isPushing = false;
  private readonly prepared = new WeakMap<ChangePlan, PreparedChange>();
  private readonly pushes = new WeakMap<ChangePlan, Promise<void>>();
  private readonly resolving = new Map<string, Promise<void>>();

  constructor(
    private readonly site: LocalSite,
    private readonly relocator: Relocator,
    private readonly alerts: AlertLog,
  ) {
    this.progress = new Progress(site);
    // A push that the app's last run left inside its window is still under way, if this phone can sign in to finish it.
    for (const { id } of site.data.password === '' ? [] : site.adopted()) {
      const { pending, unresolved } = site.record(id);
      const leftMs = Math.min((pending?.deadline ?? 0) - site.ports.clock.now(), pending?.windowMs ?? 0);
      if (unresolved && leftMs > 0) this.progress.show(id, 'checking', leftMs);
    }
  }

  get running(): boolean {
    return this.isPushing || !this.progress.isEmpty;
  }

  async plan(change: SettingsChange, knownDead: string[]): Promise<ChangePlan> {
    if (this.running) throw pushUnderWay();
    const { site } = this;
    const resolved = Promise.all(this.resolveAll(knownDead));
    await withDeadline(site.ports.clock, RESOLVE_WAIT_MS, site.signal, (signal) =>
      Promise.race([resolved, sleep(site.ports.clock, RESOLVE_WAIT_MS, signal)]),
    );
    const prepared = await planChange(site, this.relocator, change, knownDead);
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

  /** Carries on with every unresolved write. Devices in `silent` are waited for only inside their window. */
  resolveAll(silent: string[]): Promise<void>[] {
    const { site, progress } = this;
    if (this.isPushing) return [];
    const writes = site.adopted().flatMap(({ id }) => {
      const { unresolved } = site.record(id);
      if (!unresolved && !this.resolving.has(id)) progress.end(id);
      return unresolved ? [{ ...unresolved, id }] : [];
    });
    const due = writes.filter(({ id }) => !this.resolving.has(id) && (progress.of(id) || !silent.includes(id)));
    for (const { id, changeId } of due) this.resolve(id, changeId);

    for (const changeId of new Set(due.filter(({ follows }) => follows).map((write) => write.changeId))) {
      const leaders = writes.filter((write) => write.changeId === changeId && !write.follows);
      void Promise.all(leaders.map(({ id }) => this.resolving.get(id))).then(() => {
        const isWaitedFor = Object.values(site.data.devices).some(
          ({ unresolved }) => unresolved?.changeId === changeId && unresolved.follows,
        );
        if (isWaitedFor && !site.signal.aborted)
          site.store.apply(changeWithdrawn(changeId, { code: 'undoneWithSite' }));
      });
    }
    return [...this.resolving.values()];
  }

  private resolve(deviceId: string, changeId: string): void {
    const { progress } = this;
    const isShown = progress.of(deviceId) !== undefined;
    const delivery = new Delivery(this.site, this.relocator, deviceId, changeId, (step, leftMs) => {
      if (isShown) progress.show(deviceId, step, leftMs);
    });
    const resolved = delivery.resume().then((verdict) => {
      this.resolving.delete(deviceId);
      progress.end(deviceId);
      this.alertOn(deviceId, verdict);
    });
    this.resolving.set(deviceId, resolved);
  }

  private async run(prepared: PreparedChange): Promise<void> {
    const { site } = this;
    const { review, intent } = prepared;
    this.isPushing = true;
    try {
      if (intent.withdraws) await site.store.commit(changeWithdrawn(intent.withdraws, { code: 'withdrawn' }));
      if (intent.outranking) site.store.apply(settingsLearned(intent.outranking));
      if (intent.after === intent.before && intent.withdraws) return;
      if (await this.rollOut(prepared)) {
        const second = await planChange(site, this.relocator, { kind: 'otherwise', intent }, [
          ...prepared.unavailable.keys(),
        ]);
        await this.rollOut({ ...second, review });
      }
    } finally {
      await site.store.saved().catch(site.ports.log.catching('save the result of a push'));
      this.isPushing = false;
      site.changed();
    }
  }

  /** True if nothing answered on a typed VLAN, so that the change's reviewed alternative is due. */
  private async rollOut(prepared: PreparedChange): Promise<boolean> {
    const { site } = this;
    const { review, intent, steps, unavailable, watchedClients, shortfalls, isRetry } = prepared;
    const devices = [...steps, ...[...unavailable].map(([deviceId, failure]) => ({ deviceId, failure }))];
    const { id, changes, phoneCut } = review;
    const { before, after, undoable } = intent;
    // What is stored says "stopped" until a device is applied to, which must not show while it waits for its turn.
    for (const { deviceId } of steps) this.progress.set(deviceId, { state: 'waiting' });
    try {
      await site.store.commit(
        pushStarted({ id, changes, phoneCut, before, after, undoable, devices, watchedClients, shortfalls, isRetry }),
      );
      for (const deviceId of prepared.triesVlansOn)
        site.store.apply(memberEdited(deviceId, { unreachedVlans: undefined }));
      await tagCablesFor(site, prepared.triesVlansOn);
    } catch (error) {
      for (const { deviceId } of steps) this.progress.end(deviceId);
      throw error;
    }

    let isUnserved = false;
    await new Rollout(site, this.relocator, this.progress, prepared, (deviceId, verdict) => {
      if (intent.otherwise && verdict.failure?.code === 'noAddress' && site.data.changeId === prepared.base)
        isUnserved = true;
      if (!isUnserved) this.alertOn(deviceId, verdict);
    }).run();
    if (prepared.retagsLinks) this.reconnectExtendersBeside(steps.map(({ deviceId }) => deviceId));
    return isUnserved && site.data.changeId === prepared.base && !site.signal.aborted;
  }

  private alertOn(deviceId: string, { state, failure }: Verdict): void {
    const name = this.site.find(deviceId)?.name;
    if (state === 'failed' && failure && !wasNotSent(failure) && name && !this.site.signal.aborted)
      this.alerts.raise({
        severity: 'warning',
        deviceId,
        message: `A change was not made on ${name}`,
        detail: failureWords(failure),
      });
  }

  /** For extenders that already had the VLANs when their parent did not. The restart cuts off its own reply. */
  private reconnectExtendersBeside(changedIds: string[]): void {
    const { site } = this;
    for (const { id, type } of site.adopted()) {
      if (type !== 'extender' || site.isUnresolved(id) || changedIds.includes(id)) continue;
      site
        .withDevice(id, () => site.connection(id).ask([RESTART_NETWORK]))
        .catch(site.ports.log.catching(`reconnect ${id}`));
    }
  }
}
