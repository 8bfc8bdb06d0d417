// One change on one device, from its apply to a verdict. It works from the device's record, so it can start anywhere.
import { onAbort } from '@/api/clock';
import { markersOf, readSettings } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import type { ConfirmGate, Goal, Outcome, Step } from '@/api/openwrt/transaction/goal';
import { REJOIN_ROLLBACK_MS, ROLLBACK_MS } from '@/constants/timing';
import { failureOf } from '@/domain/failureWords';
import { withKeys } from '@/domain/keys';
import { lacksPassphrase } from '@/domain/networks';
import { isSiteError } from '@/types/errors';
import type { Failure } from '@/types/failure';
import type { Settings, UnresolvedWrite, Verdict } from '@/types/localSite';
import { CHANGE_PARTS, goalFor } from '../device/goals';
import type { LocalSite } from '../device/LocalSite';
import { isOn, placePhoneOn } from '../device/phonePlace';
import type { Relocator } from '../device/Relocator';
import { writeOrResume } from '../device/writeDevice';
import { keyHeldFor } from '../reconcile/learn';
import { restoreNeeded, writeApplied, writeRepeated, writeResolved, writeStillInDoubt } from '../state/changes';
import { versionOf } from '../state/selectors';
import type { DeviceStep } from './order';

export interface FirstWrite extends DeviceStep, Pick<UnresolvedWrite, 'follows' | 'cutsPhone'> {
  rollbackMs: number;
  suppliesKey: boolean;
  mayApply?: Goal['mayApply'];
}

const lacksAnyKey = ({ config }: Settings): boolean => config.networks.some(lacksPassphrase);

export class Delivery {
  /** Whether the device was sent an apply, as against being refused or out of reach before one. */
  wasApplied = false;

  constructor(
    private readonly site: LocalSite,
    private readonly relocator: Relocator,
    readonly deviceId: string,
    private readonly changeId: string,
    private readonly onStep: (step: Step, leftMs: number) => void,
  ) {}

  /** Null when it was postponed. Never rejects. */
  async send(first: FirstWrite): Promise<Verdict | null> {
    const { site, deviceId, changeId } = this;
    if (this.write) return { state: 'unverified', failure: { code: 'unsettled' } };
    try {
      const forward: Goal = {
        ...this.goal(changeId, changeId, first.mayReplace, first.suppliesKey),
        rollbackMs: first.rollbackMs,
        mayApply: first.mayApply,
        remember: async (pending, before) => {
          // The site may have taken the change on since this device's turn began.
          const follows = first.follows && site.data.changeId !== changeId;
          const write = { changeId, follows, cutsPhone: first.cutsPhone };
          await site.store.commit(writeApplied(deviceId, pending, write, this.settingsOn(before)));
          this.wasApplied = true;
        },
      };
      const outcome = await this.relocator.withSecondTry((isSecond) =>
        writeOrResume(site, deviceId, forward, isSecond ? undefined : (first.reading ?? undefined)),
      );
      return outcome.result === 'postponed' ? null : await this.conclude(outcome);
    } catch (error) {
      site.ports.log.note(`send a change to ${deviceId}`, error);
      // A write refuses only while the device is unchanged. Anything else leaves it in doubt.
      return isSiteError(error) || !this.write ? this.resolve('failed', failureOf(error)) : this.leaveInDoubt();
    }
  }

  /** Carries on with the device's unresolved write. Never rejects. */
  async resume(): Promise<Verdict> {
    const { site, deviceId, changeId } = this;
    try {
      if (site.record(deviceId).pending?.goalId !== changeId) return await this.restore({ code: 'notKept' });
      return await this.conclude(await writeOrResume(site, deviceId, this.goal(changeId, changeId)));
    } catch (error) {
      site.ports.log.note(`resume a change on ${deviceId}`, error);
      return this.leaveInDoubt();
    }
  }

  private get write(): UnresolvedWrite | null {
    return this.site.record(this.deviceId).unresolved;
  }

  private readonly gate: ConfirmGate = {
    verdict: () => this.write?.mustRestore ?? (this.write?.follows ? 'wait' : 'confirm'),
    decided: (signal) =>
      new Promise((resolve) => {
        const check = (): void => {
          if (this.gate.verdict() === 'wait' && !signal.aborted) return;
          for (const stop of stops) stop();
          resolve();
        };
        const stops = [this.site.changes.subscribe(check), onAbort(signal, check)];
        check();
      }),
  };

  private goal(id: string, settingsId: string, mayReplace: string[] = [], suppliesKey = false): Goal {
    const { site, deviceId } = this;
    const wishes = { parts: CHANGE_PARTS, settings: versionOf(site.data, settingsId) };
    const mustRejoin = this.write?.cutsPhone || site.member(deviceId).type === 'extender';
    return {
      ...goalFor(site, deviceId, id, wishes, { mayReplace, suppliesKey }),
      rollbackMs: mustRejoin ? REJOIN_ROLLBACK_MS : ROLLBACK_MS,
      gate: this.gate,
      remember: (pending) => site.store.commit(writeRepeated(deviceId, pending)),
      onStep: this.onStep,
      findAgain: this.relocator.searchNowAndThen,
    };
  }

  /** What the device holds, which is not the site's settings if it is behind. */
  private settingsOn(snapshot: Snapshot): Settings {
    const { site } = this;
    const known = site.data.versions[markersOf(snapshot.sections)[0]?.changeId ?? ''];
    const held = known ?? readSettings(snapshot.sections, site.id);
    const withHeldKeys = held && withKeys(held, (network) => keyHeldFor(snapshot, network, held));
    return withHeldKeys?.recordId === site.settings.recordId && !lacksAnyKey(withHeldKeys)
      ? withHeldKeys
      : site.settings;
  }

  private async conclude(first: Outcome): Promise<Verdict> {
    const outcome = first.result === 'mixed' ? await this.finishHalfSaved(first) : first;
    switch (outcome.result) {
      case 'kept':
      case 'radar':
        return this.keep(outcome);
      case 'undone':
        return this.resolve('failed', this.write?.mustRestore ?? outcome.failure);
      case 'mixed':
      case 'broken':
        return this.write ? this.restore(outcome.failure) : this.resolve('failed', outcome.failure);
      default:
        return this.write ? this.leaveInDoubt() : this.resolve('failed', { code: 'unreachable' });
    }
  }

  /** A file that was not saved is written once more. */
  private async finishHalfSaved(first: Outcome): Promise<Outcome> {
    const { site, deviceId, changeId } = this;
    if (!this.write || this.write.mustRestore || lacksAnyKey(versionOf(site.data, changeId))) return first;
    site.store.apply(writeRepeated(deviceId, null));
    const second = await writeOrResume(site, deviceId, this.goal(changeId, changeId)).catch(
      site.ports.log.catching(`finish a change on ${deviceId}`),
    );
    return !second || second.result === 'undone' ? first : second;
  }

  /** A power cut can keep a change that nobody confirmed, so the gate is asked here too. */
  private async keep(outcome: Extract<Outcome, { result: 'kept' | 'radar' }>): Promise<Verdict> {
    const { site, deviceId, changeId } = this;
    if (this.gate.verdict() === 'wait') {
      this.onStep('proved', 0);
      await this.gate.decided(site.signal);
    }
    if (site.signal.aborted) return this.leaveInDoubt();
    const reason = this.write?.mustRestore;
    // Going back would cut off a phone that has moved to the new settings.
    const phoneNeedsIt =
      reason?.code === 'undoneWithSite' &&
      outcome.result === 'kept' &&
      this.write?.cutsPhone &&
      isOn(placePhoneOn(site, deviceId, outcome.snapshot), deviceId);
    if (reason && !phoneNeedsIt) return this.restore(reason);
    if (outcome.result === 'kept') return this.resolve('ok', outcome.caveat);
    site.store.apply((this.write ? writeStillInDoubt : writeResolved)(deviceId, changeId, { state: 'radar' }));
    return { state: 'radar' };
  }

  /** The device lost its own rollback, so the app puts back what it held. */
  private async restore(reason: Failure): Promise<Verdict> {
    const { site, deviceId, changeId } = this;
    const id = `restore ${changeId}`;
    if (site.record(deviceId).pending?.goalId !== id) site.store.apply(restoreNeeded(deviceId, reason));
    const { write } = this;
    if (!write) return this.resolve('failed', reason);
    const back: Goal = {
      ...this.goal(id, write.restoreId, [changeId]),
      maySilence: 'any',
      gate: undefined,
      onStep: (_step, leftMs) => this.onStep('undoing', leftMs),
    };
    const outcome = await writeOrResume(site, deviceId, back).catch((error: unknown): Outcome => {
      site.ports.log.note(`restore ${deviceId}`, error);
      return { result: 'undone', failure: failureOf(error) };
    });
    if (outcome.result === 'kept' || outcome.result === 'radar')
      return this.resolve('failed', write.mustRestore ?? reason);
    if ('failure' in outcome) {
      const { code } = outcome.failure;
      // It is no longer this phone's to put back.
      if (code === 'rival' || code === 'cleared') return this.resolve('failed', outcome.failure);
      if (code === 'lacksKey') return this.resolve('unverified', { code: 'notRestored' });
      site.store.apply(writeRepeated(deviceId, null));
    }
    return this.leaveInDoubt();
  }

  private resolve(state: Verdict['state'], failure?: Failure): Verdict {
    if (!this.site.signal.aborted)
      this.site.store.apply(writeResolved(this.deviceId, this.changeId, { state, failure }));
    return { state, failure };
  }

  private leaveInDoubt(): Verdict {
    const verdict: Verdict = {
      state: 'unverified',
      failure: { code: this.write?.cutsPhone ? 'phoneNotBack' : 'contactLost' },
    };
    if (!this.site.signal.aborted) this.site.store.apply(writeStillInDoubt(this.deviceId, this.changeId, verdict));
    return verdict;
  }
}
