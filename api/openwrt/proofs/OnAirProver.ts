// The new settings are on air. One look proves nothing, in either direction.
import { SECOND } from '@/constants/timing';
import type { Failure, FailureCode } from '@/types/failure';
import type { ProofOf } from '@/types/proof';
import { isOnItsChannel } from '../read/channels';
import { causeOfSilence, LOG_CALLS, toLog, type SilenceCause } from '../read/log';
import { airName, judgeAir, sparableNetworks } from '../read/onAir';
import type { Snapshot } from '../read/snapshot';
import type { Connection, Session } from '../rpc/Connection';
import { text } from '../uci';
import type { Prover, Sight } from './Prover';

const LOG_GAP_MS = 3 * SECOND;
/** An error in the log may be an old one, so the radio gets this long to prove it wrong. */
const LOGGED_FAILURE_MS = 10 * SECOND;
/** Choosing a channel can take half a minute. */
const UNEXPLAINED_FAILURE_MS = 60 * SECOND;
/** A radio may stay on air on its old channel while it announces the move. */
const MISTUNED_MS = 20 * SECOND;
const SPARABLE_BAND_MS = 20 * SECOND;

const CODES: Record<'passphrase' | 'refused', FailureCode> = { passphrase: 'keyRefused', refused: 'radioRefused' };

export class OnAirProver implements Prover {
  private readonly holdUntil: number;
  private liveLooks = 0;
  private waitingSince: number | null = null;
  private logReadAt = -Infinity;
  private cause: SilenceCause = null;

  constructor(
    private readonly connection: Connection,
    private readonly proof: ProofOf<'onAir'>,
  ) {
    this.holdUntil = connection.ports.clock.elapsed() + proof.holdMs;
  }

  startOver(): void {
    this.liveLooks = 0;
    this.waitingSince = null;
  }

  async look(session: Session, snapshot: Snapshot): Promise<Sight> {
    const now = this.connection.ports.clock.elapsed();
    const verdict = judgeAir(snapshot, this.proof.silentBefore);
    const isTuned = (this.proof.retuned ?? []).every((radio) =>
      isOnItsChannel(snapshot, radio, this.proof.silentBefore),
    );
    if (verdict.state === 'live' && isTuned) {
      this.waitingSince = null;
      this.liveLooks += 1;
      if (this.liveLooks === 1) return { state: 'waiting', soon: true };
      return { state: now >= this.holdUntil ? 'proved' : 'waiting' };
    }
    this.liveLooks = 0;
    this.waitingSince ??= now;
    if (verdict.state === 'live')
      return now - this.waitingSince < MISTUNED_MS
        ? { state: 'waiting' }
        : { state: 'failed', failure: { code: 'wrongChannel' } };
    if (verdict.state === 'starting') this.cause = null;
    else if (now - Math.max(this.waitingSince, this.logReadAt) >= LOG_GAP_MS) {
      this.logReadAt = now;
      const wasRadar = this.cause === 'radar';
      this.cause = causeOfSilence(toLog(await this.connection.send(session, LOG_CALLS)));
      if (this.cause === 'radar' && !verdict.mayBeRadar) this.cause = null;
      if (wasRadar && this.cause !== 'radar') this.waitingSince = now;
    }
    if (this.cause === 'radar') return { state: 'radar' };
    const skipped = this.skippedBand(snapshot, now - this.waitingSince);
    if (skipped) return { state: 'proved', caveat: skipped };
    if (now - this.waitingSince < (this.cause ? LOGGED_FAILURE_MS : UNEXPLAINED_FAILURE_MS))
      return { state: 'waiting' };
    const ssids = verdict.state === 'silent' ? verdict.ssids : [];
    return { state: 'failed', failure: { code: this.cause ? CODES[this.cause] : 'notOnAir', ssids } };
  }

  private skippedBand(snapshot: Snapshot, waitedMs: number): Failure | undefined {
    if (waitedMs < (this.cause ? LOGGED_FAILURE_MS : SPARABLE_BAND_MS)) return undefined;
    const sparable = sparableNetworks(snapshot);
    if (judgeAir(snapshot, [...this.proof.silentBefore, ...sparable.map(airName)]).state !== 'live') return undefined;
    return { code: 'bandSkipped', ssids: [...new Set(sparable.map(({ options }) => text(options.ssid)))] };
  }
}
