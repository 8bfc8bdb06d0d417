// One push. A single device tries the change first. The rest are then written to in turn, while their waiting overlaps.
//
// A device "follows" when it must not keep a change that the site does not: a switch, until an access point has proved
// the change, and every device of a change that cuts the phone off, until the phone is back at the last one.
import { awaitWave, sleep } from '@/api/clock';
import type { Step } from '@/api/openwrt/transaction/goal';
import { REJOIN_ROLLBACK_MS, ROLLBACK_MS, SECOND } from '@/constants/timing';
import { standingOf } from '@/domain/revisions';
import type { Failure } from '@/types/failure';
import type { Verdict } from '@/types/localSite';
import type { LocalSite } from '../device/LocalSite';
import { isOn, placePhoneOn } from '../device/phonePlace';
import type { Relocator } from '../device/Relocator';
import { noteIfUnreached } from '../reconcile/vlanPaths';
import { changeWithdrawn, writeResolved } from '../state/changes';
import { Delivery } from './Delivery';
import { inOrder, isAfterPhone, type DeviceStep } from './order';
import type { PreparedChange } from './planChange';
import type { Progress } from './Progress';

/** A follower's window covers the turns before the device that it waits for, and its own confirmation after that one's. */
const FOLLOWER_LEAD_MS = 45 * SECOND;
const CONFIRM_MARGIN_MS = 10 * SECOND;
const SHORTEST_WINDOW_MS = 45 * SECOND;
/** Once the change is proved elsewhere, a device that goes silent holds the rest up this long. */
const SILENCE_WAIT_MS = 10 * SECOND;

interface Sent {
  step: DeviceStep;
  follows: boolean;
  /** When it restores its old settings, on the clock that cannot jump. */
  expiresAt: number;
  isHeld: boolean;
  /** The next device may be written to. Null when this one was postponed. */
  applied: Promise<unknown>;
  /** It needs no more attention before the others' turn: it is finished, or proved and waiting. */
  atRest: Promise<unknown>;
  proved: Promise<unknown>;
  ended: Promise<Verdict | null>;
}

function signal(): [Promise<void>, () => void] {
  let raise = (): void => undefined;
  return [new Promise<void>((resolve) => (raise = resolve)), () => raise()];
}

export class Rollout {
  private readonly sent: Sent[] = [];
  private queue: DeviceStep[];
  private isProved = false;
  /** Why the devices still in the queue get nothing. */
  private halt: Failure | null = null;

  constructor(
    private readonly site: LocalSite,
    private readonly relocator: Relocator,
    private readonly progress: Progress,
    private readonly change: PreparedChange,
    private readonly onVerdict: (deviceId: string, verdict: Verdict) => void,
  ) {
    this.queue = [...change.steps];
  }

  async run(): Promise<void> {
    const { site, changeId } = this;
    try {
      if (this.queue.some(({ reloads }) => reloads)) await this.sendInOrder();
      else await this.sendAtOnce();
    } finally {
      for (const { deviceId } of this.queue) {
        const verdict: Verdict = { state: 'failed', failure: this.halt ?? { code: 'stopped' } };
        if (!site.isUnresolved(deviceId)) site.store.apply(writeResolved(deviceId, changeId, verdict));
        this.progress.end(deviceId);
      }
    }
    await Promise.all(this.sent.filter(({ follows }) => !follows).map(({ ended }) => ended));
    if (!this.isTakenOn && this.sent.some(({ follows }) => follows) && !site.signal.aborted)
      site.store.apply(changeWithdrawn(changeId, { code: 'undoneWithSite' }));
    await Promise.all(this.sent.map(({ ended }) => ended));
  }

  private get changeId(): string {
    return this.change.intent.after.changeId;
  }

  private get isTakenOn(): boolean {
    const { changeId, ancestors } = this.site.settings;
    return changeId === this.changeId || (changeId !== this.change.base && ancestors.includes(this.changeId));
  }

  /** A change that reloads nothing can disturb no one. */
  private async sendAtOnce(): Promise<void> {
    const starting = this.queue.splice(0).map(async (step, position) => {
      await awaitWave(this.site.ports.clock, position);
      this.start(step, false, ROLLBACK_MS);
    });
    await Promise.all(starting);
  }

  private async sendInOrder(): Promise<void> {
    const { phoneCut } = this.change.review;
    const postponed = new Set<string>();
    for (let [step] = this.queue; step && !this.site.signal.aborted; [step] = this.queue) {
      if (this.mustWaitForOthers(step)) await Promise.all(this.sent.map(({ atRest }) => atRest));
      const later = this.queue.slice(1);
      const follows = !this.isTakenOn && (phoneCut ? later.some((next) => this.cutsPhone(next)) : !step.decides);
      const rollbackMs = this.windowFor(step, follows);
      if (standingOf([this.change.intent.after], this.site.settings) === 'rival') this.halt ??= { code: 'rival' };
      if (rollbackMs < SHORTEST_WINDOW_MS) this.halt ??= { code: 'stopped' };
      if (this.halt) return;

      this.queue = later;
      const mayPostpone =
        step.stage !== 'gateway' &&
        step.stage !== 'relay' &&
        !postponed.has(step.deviceId) &&
        later.some((next) => !isAfterPhone(next));
      const sent = this.start(step, follows, rollbackMs, mayPostpone);
      if ((await sent.applied) === null) {
        postponed.add(step.deviceId);
        this.sent.pop();
        this.queue = inOrder([...later, { ...step, reading: null, stage: 'phone', carriesPhone: true }]);
      } else if (!this.isProved && step.decides) await sent.proved;
    }
  }

  private cutsPhone({ carriesPhone }: DeviceStep): boolean {
    const { phoneCut } = this.change.review;
    return phoneCut !== null && (carriesPhone || !phoneCut.certain);
  }

  /** Each stage may take away the path to the one before. The phone's own does so only if it drops the phone. */
  private mustWaitForOthers(step: DeviceStep): boolean {
    const previous = this.sent.at(-1)?.step;
    if (!previous) return false;
    if (this.cutsPhone(step) || this.cutsPhone(previous) || (!this.isProved && step.decides)) return true;
    if (step.stage === 'phone' && (this.change.dropsPhone || step.reading === null)) return true;
    return previous.stage !== step.stage && !(previous.stage === 'wired' && step.stage === 'phone');
  }

  /** While devices are held, all of them go back at nearly the same time, and the one that they wait for first. */
  private windowFor(step: DeviceStep, follows: boolean): number {
    const mustRejoin = follows ? this.change.review.phoneCut : this.cutsPhone(step);
    const own = mustRejoin || this.site.find(step.deviceId)?.type === 'extender' ? REJOIN_ROLLBACK_MS : ROLLBACK_MS;
    const held = this.isTakenOn ? [] : this.sent.filter(({ isHeld }) => isHeld);
    const leftMs = Math.min(...held.map(({ expiresAt }) => expiresAt)) - this.site.ports.clock.elapsed();
    return follows ? Math.min(own + FOLLOWER_LEAD_MS, leftMs) : Math.min(own, leftMs - CONFIRM_MARGIN_MS);
  }

  private start(step: DeviceStep, follows: boolean, rollbackMs: number, mayPostpone = false): Sent {
    const { site, progress } = this;
    const { deviceId } = step;
    const [[applied, onApplied], [atRest, onRest], [proved, onProved]] = [signal(), signal(), signal()];
    const onStep = (next: Step, leftMs: number): void => {
      progress.show(deviceId, next, leftMs);
      if (next !== 'sending') onApplied();
      // A radar check can outlast every window, so a follower's is not waited for.
      if (next === 'proved' || (next === 'radar' && follows)) {
        this.isProved ||= step.decides && step.reloads;
        sent.isHeld = follows;
        onProved();
        if (follows) onRest();
      }
      if (next === 'unheard' && this.isProved && !this.cutsPhone(step))
        void sleep(site.ports.clock, SILENCE_WAIT_MS, site.signal).then(
          () => progress.of(deviceId)?.state === 'silent' && onRest(),
        );
    };
    const delivery = new Delivery(site, this.relocator, deviceId, this.changeId, onStep);
    const ended = delivery
      .send({
        ...{ ...step, follows, rollbackMs, cutsPhone: this.cutsPhone(step), suppliesKey: this.change.suppliesKey },
        // Phones roam, so each device is asked once more whether it carries this one, and if so goes last.
        mayApply: (snapshot) => !mayPostpone || !isOn(placePhoneOn(site, deviceId, snapshot), deviceId),
      })
      .then((verdict) => {
        sent.isHeld = false;
        if (verdict) this.judge(step, follows, verdict, delivery.wasApplied);
        else progress.set(deviceId, { state: 'waiting' });
        return verdict;
      });
    const sent: Sent = {
      ...{ step, follows, ended, isHeld: false, expiresAt: site.ports.clock.elapsed() + rollbackMs },
      applied: Promise.race([applied, ended]),
      atRest: Promise.race([atRest, ended]),
      proved: Promise.race([proved, ended]),
    };
    this.sent.push(sent);
    return sent;
  }

  private judge(step: DeviceStep, follows: boolean, verdict: Verdict, wasApplied: boolean): void {
    const code = verdict.failure?.code;
    if (verdict.state === 'ok' || verdict.state === 'radar') this.isProved ||= step.decides && step.reloads;
    else if (code === 'rival') this.halt ??= { code };
    else if (step.stage === 'gateway') this.halt ??= { code: 'failedElsewhere' };
    else if (this.isTakenOn && noteIfUnreached(this.site, step.deviceId, this.change.intent.after, verdict.failure))
      this.site.store.apply(
        writeResolved(step.deviceId, this.changeId, {
          state: 'failed',
          failure: { ...verdict.failure, code: 'unreached' },
        }),
      );
    // Without the phone's own access point, the others would leave the site with two passwords.
    else if (this.cutsPhone(step) && !this.isTakenOn && (wasApplied || !follows))
      this.halt ??= { code: this.isProved ? 'stopped' : 'failedElsewhere' };
    else if (
      verdict.state === 'failed' &&
      ((wasApplied && !step.catchesUp) || code === 'busy' || code === 'notAccepted')
    )
      this.haltIfFirst();
    this.progress.end(step.deviceId);
    this.onVerdict(step.deviceId, verdict);
  }

  /** On Retry the site already has the change, so one device that refuses it says nothing about the rest. */
  private haltIfFirst(): void {
    if (!this.isProved && !this.isTakenOn) this.halt ??= { code: 'failedElsewhere' };
  }
}
