// One device's adoption: it keeps trying until the device is online, refuses, or has been silent for too long.
import { onAbort, sleep } from '@/api/clock';
import { ADOPTION_LIMIT_MS, EXTENDER_LIMIT_MS, SECOND } from '@/constants/timing';
import { inSameSubnet } from '@/domain/address';
import { failureOf } from '@/domain/failureWords';
import type { AdoptionStep } from '@/types/adoption';
import { isSiteError } from '@/types/errors';
import type { Failure } from '@/types/failure';
import type { Member } from '@/types/localSite';
import { quoted } from '@/utils/text';
import type { LocalSite } from '../device/LocalSite';
import type { Relocator } from '../device/Relocator';
import { adoptionFailed, adoptionFinished, adoptionStarted } from '../state/members';
import type { AdoptionStates } from './AdoptionStates';
import { attemptAdoption } from './attempt';

const RETRY_GAP_MS = 2 * SECOND;
/** A radio that restarts drops the phone for less than this. */
const PHONE_AWAY_MS = 8 * SECOND;

export interface AdoptionHooks {
  beforeSettings?: () => Promise<void>;
  /** A try has ended in an error. */
  onTried?: () => void;
  /** The device whose Wi-Fi this phone is on. */
  carrierId?: string;
}

export class Adoption {
  private readonly member: Member;
  private readonly limitMs: number;
  private readonly phoneAddress: string | null;
  private readonly ended = new AbortController();
  private step: AdoptionStep = 'password';
  private isPhoneAway = false;

  constructor(
    private readonly site: LocalSite,
    private readonly relocator: Relocator,
    private readonly states: AdoptionStates,
    deviceId: string,
    private readonly hooks: AdoptionHooks,
  ) {
    this.member = site.member(deviceId);
    this.limitMs = this.member.type === 'extender' ? EXTENDER_LIMIT_MS : ADOPTION_LIMIT_MS;
    this.phoneAddress = site.phoneAddress;
  }

  /** Never rejects. */
  async run(): Promise<void> {
    const { site } = this;
    site.store.apply(adoptionStarted(this.member.id));
    this.show(this.step);
    const stopWaiting = onAbort(site.signal, () => this.ended.abort());
    await Promise.race([this.keepTrying(), this.failWhenSilent()]);
    stopWaiting();
    await site.store.saved().catch(site.ports.log.catching('save an adoption'));
  }

  private get isOver(): boolean {
    return this.ended.signal.aborted || this.site.signal.aborted;
  }

  private async keepTrying(): Promise<void> {
    const { site, relocator, hooks } = this;
    const { id: deviceId, name, type } = this.member;
    const { clock, log } = site.ports;
    const startedAt = clock.elapsed();
    let searchedFrom: string | undefined;
    while (!this.isOver) {
      try {
        await attemptAdoption({ site, relocator, deviceId, show: (step) => this.show(step), ...hooks });
        site.store.apply(adoptionFinished(deviceId, site.historyEntry(`Add ${quoted(name)} to the site.`)));
        this.states.set(deviceId, { name, state: 'done', step: this.step });
        return this.ended.abort();
      } catch (error) {
        log.note(`adopt ${deviceId} at ${this.step}`, error);
        hooks.onTried?.();
        const address = site.find(deviceId)?.address;
        if (isSiteError(error, 'certificate')) {
          // Most strange certificates are a neighbour that was given its address, which a search puts right.
          if (searchedFrom === address)
            return this.fail({ code: type === 'extender' ? 'extenderWasReset' : 'wasReset' });
          searchedFrom = address;
          await relocator.search();
        } else if (isSiteError(error, 'unreachable')) relocator.searchNowAndThen();
        else if (isSiteError(error, 'signIn')) return this.fail({ code: 'passwordRefused' });
        else if (!isSiteError(error, 'busy') || clock.elapsed() >= startedAt + this.limitMs)
          return this.fail(failureOf(error));
        await sleep(clock, RETRY_GAP_MS, site.signal);
      }
    }
  }

  /** Counted a second at a time, because time with the app paused is not the device's silence. */
  private async failWhenSilent(): Promise<void> {
    const { site, member, hooks } = this;
    const connection = site.connection(member.id);
    for (let silentMs = 0; silentMs < this.limitMs && !this.isOver;) {
      const { lastAnswer } = connection;
      await sleep(site.ports.clock, SECOND, this.ended.signal);
      silentMs = connection.lastAnswer === lastAnswer ? silentMs + SECOND : 0;
      this.isPhoneAway = silentMs >= PHONE_AWAY_MS && !(await this.isPhoneInPlace());
      this.show(this.step);
    }
    if (this.isPhoneAway) this.fail({ code: hooks.carrierId === member.id ? 'carrierWentSilent' : 'phoneAway' });
    else this.fail({ code: member.type === 'extender' ? 'extenderWentSilent' : 'wentSilent', step: this.step });
  }

  /** A phone that loses its Wi-Fi may fall back on a neighbour's that it knows. */
  private async isPhoneInPlace(): Promise<boolean> {
    const { link, log } = this.site.ports;
    const state = await link.read().catch(log.catching('read the phone’s link'));
    if (!state?.wifi) return state === undefined;
    return this.phoneAddress === null || inSameSubnet(this.phoneAddress, state.wifi.address, state.wifi.prefix);
  }

  private show(step: AdoptionStep): void {
    this.step = step;
    if (!this.isOver) this.states.set(this.member.id, { ...this.standing(), state: 'running' });
  }

  private fail(failure: Failure): void {
    if (this.isOver) return;
    this.ended.abort();
    this.site.store.apply(adoptionFailed(this.member.id, failure));
    this.states.set(this.member.id, { ...this.standing(), state: 'failed', failure });
  }

  private standing(): { name: string; step: AdoptionStep; phoneAway?: { carrier?: string } } {
    const carrier = this.site.find(this.hooks.carrierId ?? '')?.name;
    return { name: this.member.name, step: this.step, ...(this.isPhoneAway && { phoneAway: { carrier } }) };
  }
}
