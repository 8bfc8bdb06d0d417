// Turns a series of looks at a device's radios into a verdict. One look proves nothing, in either direction.
import { SECOND } from '@/constants/timing';
import { listInWords, quoted } from '@/utils/text';
import type { Connection, Session } from '../rpc/Connection';
import { causeOfSilence, LOG_CALLS, toLog, type SilenceCause } from '../read/log';
import { judgeAir } from '../read/onAir';
import type { Snapshot } from '../read/snapshot';

export type Sight = { state: 'live' | 'waiting' | 'radar' } | { state: 'failed'; reason: string };

const LOG_GAP_MS = 3 * SECOND;
/** An error in the log may be an old one, so the radio gets this long to prove it wrong. */
const LOGGED_FAILURE_MS = 10 * SECOND;
/** Choosing a channel can take half a minute. */
const UNEXPLAINED_FAILURE_MS = 60 * SECOND;

const ADVICE = {
  passphrase: 'It refused the Wi-Fi password. Choose another one.',
  refused:
    'Its radio refused the settings, and may have no room for another network. Delete one, or choose fewer bands.',
  unknown: 'Restart it and try again.',
};

export class AirWatch {
  liveLooks = 0;
  private waitingSince: number | null = null;
  private logReadAt = 0;
  private cause: SilenceCause = null;

  constructor(
    private readonly connection: Connection,
    private readonly excused: string[],
  ) {}

  /** After a gap in contact, earlier looks no longer count. */
  startOver(): void {
    this.liveLooks = 0;
    this.waitingSince = null;
  }

  async look(session: Session, snapshot: Snapshot): Promise<Sight> {
    const verdict = judgeAir(snapshot, this.excused);
    if (verdict.state === 'live') {
      this.waitingSince = null;
      this.liveLooks += 1;
      return { state: this.liveLooks >= 2 ? 'live' : 'waiting' };
    }
    const now = this.connection.ports.clock.now();
    this.liveLooks = 0;
    this.waitingSince ??= now;
    if (verdict.state === 'starting') this.cause = null;
    else if (now - Math.max(this.waitingSince, this.logReadAt) >= LOG_GAP_MS) {
      this.logReadAt = now;
      const wasRadar = this.cause === 'radar';
      this.cause = causeOfSilence(toLog(await this.connection.send(session, LOG_CALLS)));
      if (this.cause === 'radar' && !verdict.mayBeRadar) this.cause = null;
      if (wasRadar && this.cause !== 'radar') this.waitingSince = now;
    }
    if (this.cause === 'radar') return { state: 'radar' };
    if (now - this.waitingSince < (this.cause ? LOGGED_FAILURE_MS : UNEXPLAINED_FAILURE_MS))
      return { state: 'waiting' };

    const what =
      verdict.state === 'silent'
        ? `${listInWords(verdict.ssids.map(quoted))} did not come on air`
        : 'The new settings never started';
    return { state: 'failed', reason: `${what}, so the change was undone. ${ADVICE[this.cause ?? 'unknown']}` };
  }
}
