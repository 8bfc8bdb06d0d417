// Adoption first claims a device (pin, password), then configures it by the usual write path. Any step can be run again.
import { onAbort, sleep } from '@/api/clock';
import type { Reading } from '@/api/openwrt/rpc/Connection';
import type { Goal, Outcome } from '@/api/openwrt/transaction/goal';
import { runProgram } from '@/api/openwrt/helpers/programs';
import { acceptsOnly } from '@/api/openwrt/rpc/password';
import type { Part } from '@/api/openwrt/plan/operations';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { ADOPTION_LIMIT_MS, EXTENDER_LIMIT_MS, REJOIN_ROLLBACK_MS, ROLLBACK_MS, SECOND } from '@/constants/timing';
import { failureOf, failureWords } from '@/domain/failureWords';
import type { AdoptionProgress } from '@/types/discovery';
import { isSiteError, SiteError } from '@/types/errors';
import type { Failure } from '@/types/failure';
import type { Member } from '@/types/localSite';
import { quoted } from '@/utils/text';
import { CHANGE_PARTS, goalFor } from '../device/goals';
import { requireKept, writeOrResume } from '../device/writeDevice';
import { learnFrom } from '../reconcile/learn';
import { noteIfUnreached, tagCablesFor } from '../reconcile/vlanPaths';
import { adoptionApplied, adoptionFailed, adoptionFinished, adoptionStarted, memberEnrolled } from '../state/members';
import type { LocalSite } from '../device/LocalSite';
import { giveSitePassword } from '../reconcile/adminPassword';
import { isClearOfSetup, isOn, placePhone, placePhoneOn } from '../device/phonePlace';
import type { Relocator } from '../device/Relocator';

const STEPS = {
  waiting: [0.05, 'Waiting for its turn'],
  password: [0.2, 'Setting the admin password'],
  sending: [0.45, 'Sending the site’s settings'],
  checking: [0.7, 'Checking that it works'],
  radar: [0.8, 'Checking for radar'],
  undoing: [0.8, 'Putting its old settings back'],
  finishing: [0.95, 'Checking the admin sign-in'],
} as const;
type StepName = keyof typeof STEPS;

const RETRY_GAP_MS = 2 * SECOND;
const GOAL_ID = 'adopt';

export class Adopter {
  /** The latest adoptions of this run. */
  readonly progress = new Map<string, AdoptionProgress>();
  private readonly running = new Map<string, Promise<void>>();

  constructor(
    private readonly site: LocalSite,
    private readonly relocator: Relocator,
  ) {}

  get isBusy(): boolean {
    return this.running.size > 0;
  }

  /** Both passwords are stored before the device is told the new one. */
  async enrol(member: Member, password: string, snapshot: Snapshot): Promise<void> {
    await this.site.store.commit(memberEnrolled(member, password));
    this.site.seen.set(member.id, snapshot);
  }

  /** Devices that serve nobody yet go in parallel. The one that carries the phone waits, as its radio may restart. */
  async adoptAll(deviceIds: string[]): Promise<void> {
    await this.site.refreshPhoneAddress();
    const phone = placePhone(this.site);
    const firstTries: Promise<void>[] = [];
    const others = deviceIds
      .filter((id) => !isOn(phone, id))
      .map(
        (id) =>
          new Promise<void>((done) =>
            firstTries.push(new Promise((tried) => void this.adopt(id, { onTried: tried }).then(tried).then(done))),
          ),
      );
    const beforeSettings = async (): Promise<void> => void (await Promise.all(firstTries));
    await Promise.all([
      ...others,
      ...deviceIds.filter((id) => isOn(phone, id)).map((id) => this.adopt(id, { beforeSettings })),
    ]);
  }

  /** Resolves when the device is adopted or has failed. Never rejects. */
  adopt(deviceId: string, hooks: { beforeSettings?: () => Promise<void>; onTried?: () => void } = {}): Promise<void> {
    const running =
      this.running.get(deviceId) ?? this.run(deviceId, hooks).finally(() => this.running.delete(deviceId));
    this.running.set(deviceId, running);
    return running;
  }

  report(entry: AdoptionProgress): void {
    const known = this.progress.get(entry.deviceId);
    if (known?.state === entry.state && known.message === entry.message) return;
    this.progress.set(entry.deviceId, entry);
    this.site.changed();
  }

  private async run(
    deviceId: string,
    { beforeSettings, onTried }: Parameters<Adopter['adopt']>[1] & object,
  ): Promise<void> {
    const { site } = this;
    const { name, type } = site.member(deviceId);
    const connection = site.connection(deviceId);
    const limitMs = type === 'extender' ? EXTENDER_LIMIT_MS : ADOPTION_LIMIT_MS;
    const startedAt = site.ports.clock.elapsed();
    const ended = new AbortController();
    let step: StepName = 'password';
    const show = (next: StepName): void => {
      step = next;
      if (!ended.signal.aborted)
        this.report({ deviceId, name, state: 'running', fraction: STEPS[step][0], message: STEPS[step][1] });
    };
    const fail = (failure: Failure): void => {
      if (ended.signal.aborted || site.signal.aborted) return;
      ended.abort();
      site.store.apply(adoptionFailed(deviceId, failure));
      this.report({ deviceId, name, state: 'failed', fraction: STEPS[step][0], message: failureWords(failure) });
    };

    const keepTrying = async (): Promise<void> => {
      while (!ended.signal.aborted && !site.signal.aborted) {
        try {
          await this.attempt(deviceId, show, beforeSettings);
          site.store.apply(adoptionFinished(deviceId, site.historyEntry(`Add ${quoted(name)} to the site.`)));
          this.report({ deviceId, name, state: 'done', fraction: 1, message: 'Online' });
          return ended.abort();
        } catch (error) {
          site.ports.log.note(`adopt ${deviceId} at ${step}`, error);
          onTried?.();
          const mayPass =
            isSiteError(error, 'unreachable') ||
            (isSiteError(error, 'busy', 'certificate') && site.ports.clock.elapsed() < startedAt + limitMs);
          if (!mayPass) return fail(failureOf(error));
          if (error.kind !== 'busy') this.relocator.searchNowAndThen();
          await sleep(site.ports.clock, RETRY_GAP_MS, site.signal);
        }
      }
    };
    const failWhenSilent = async (): Promise<void> => {
      // Counted a second at a time, because time with the app paused is not the device's silence.
      for (let silentMs = 0; silentMs < limitMs && !ended.signal.aborted;) {
        const { lastAnswer } = connection;
        await sleep(site.ports.clock, SECOND, ended.signal);
        silentMs = connection.lastAnswer === lastAnswer ? silentMs + SECOND : 0;
      }
      const message = `It stopped answering at the step “${STEPS[step][1]}”. Check its power and cable, then retry.`;
      fail({ code: 'other', message });
    };

    site.store.apply(adoptionStarted(deviceId));
    const stopWaiting = onAbort(site.signal, () => ended.abort());
    await Promise.race([keepTrying(), failWhenSilent()]);
    stopWaiting();
    await site.store.saved().catch(site.ports.log.catching('save an adoption'));
  }

  private async attempt(
    deviceId: string,
    show: (step: StepName) => void,
    beforeSettings?: () => Promise<void>,
  ): Promise<void> {
    const { site } = this;
    const { type, family } = site.member(deviceId);
    const connection = site.connection(deviceId);
    const goal = (closesSetup: boolean): Goal => {
      const parts: Part[] = [...CHANGE_PARTS, 'roster', ...(closesSetup ? (['setup'] as const) : [])];
      return {
        ...goalFor(site, deviceId, GOAL_ID, { parts }, { adopts: true }),
        rollbackMs: type === 'extender' ? REJOIN_ROLLBACK_MS : ROLLBACK_MS,
        setsClock: true,
        onStep: (step) => show(step === 'unheard' || step === 'proved' ? 'checking' : step),
        remember: (pending) => site.store.commit(adoptionApplied(deviceId, pending)),
        findAgain: this.relocator.searchNowAndThen,
      };
    };

    const write = async (closesSetup: boolean, opened?: Reading): Promise<Outcome> => {
      const forget = (): void => site.store.apply(adoptionApplied(deviceId, null));
      const outcome = await writeOrResume(site, deviceId, goal(closesSetup), opened).catch((error: unknown) => {
        forget();
        throw error;
      });
      if (outcome.result !== 'unknown') forget();
      return outcome;
    };

    if (site.record(deviceId).needsSitePassword) show('password');
    await giveSitePassword(site, deviceId);
    show('waiting');
    await beforeSettings?.();
    show('sending');
    if (site.record(deviceId).pending?.goalId === GOAL_ID) await write(false);

    await tagCablesFor(site, [deviceId]);
    const reading = await connection.open();
    await learnFrom(site, deviceId, reading);
    await site.refreshPhoneAddress();
    const closesSetup = isClearOfSetup(placePhoneOn(site, deviceId, reading.snapshot));
    let outcome = await write(closesSetup, reading);
    while ('failure' in outcome && noteIfUnreached(site, deviceId, site.settings, outcome.failure))
      outcome = await write(closesSetup);
    requireKept(outcome);
    if (family === 'stock') return;

    show('finishing');
    const [signsIn] = await Promise.all([
      acceptsOnly(connection, site.data.password, site.settings.adminName),
      runProgram(connection.ask, 'announce'),
    ]);
    if (!signsIn)
      throw new SiteError('refused', 'It does not accept the admin user name. Prepare the device again, then retry.');
  }
}
