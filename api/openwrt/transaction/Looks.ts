// Looks at a device during a change. Its settings and its radios each echo every access rule, so where those are many,
// the links are watched until they show a reload, and only then are the radios read.
import { SECOND } from '@/constants/timing';
import type { Proof } from '@/types/proof';
import { isSame } from '@/utils/isSame';
import { sumOf } from '@/utils/sumOf';
import { hasEveryCarrier, judgeAir } from '../read/onAir';
import type { Reuse, Snapshot } from '../read/snapshot';
import { linkTraces } from '../read/unchanged';
import { wifiOf } from '../read/wifi';
import type { Connection, Session } from '../rpc/Connection';
import { words } from '../uci';

const MANY_ADDRESSES = 100;
/** A reload may leave no trace in the links, and the device's own job may save the settings again. */
const FULL_LOOK_GAP_MS = 2.5 * SECOND;

export class Looks {
  /** The last look that read the radios, or at first what was applied. Undefined where every look reads everything. */
  private known: Snapshot | undefined;
  private fullLookAt: number;
  private readonly silentBefore: string[] | undefined;

  constructor(
    private readonly connection: Connection,
    proofs: Proof[],
    draft: Snapshot | undefined,
  ) {
    const addresses = sumOf(wifiOf(draft?.sections ?? []), ({ options }) => words(options.maclist).length);
    this.known = addresses > MANY_ADDRESSES ? draft : undefined;
    this.fullLookAt = connection.ports.clock.elapsed();
    this.silentBefore = proofs.find((proof) => proof.kind === 'onAir')?.silentBefore;
  }

  /** For the reading that follows a confirmation, which has just seen the radios. */
  get radios(): Reuse | undefined {
    return this.known && { from: this.known, parts: ['radios'] };
  }

  /** Undefined when the session has ended. */
  async next(session: Session): Promise<Snapshot | undefined> {
    const { known, silentBefore } = this;
    const now = this.connection.ports.clock.elapsed();
    if (!known) return this.read(session);
    if (now - this.fullLookAt >= FULL_LOOK_GAP_MS) {
      this.fullLookAt = now;
      return this.keep(await this.read(session));
    }
    if (!silentBefore || judgeAir(known, silentBefore).state !== 'live') {
      const glance = await this.read(session, { from: known, parts: ['wireless', 'radios'] });
      if (!glance || !silentBefore || !this.showsReload(known, glance, silentBefore)) return glance;
    }
    return this.keep(await this.read(session, { from: known, parts: ['wireless'] }));
  }

  /** Old radios are never what a change is judged live by. */
  private showsReload(known: Snapshot, glance: Snapshot, silentBefore: string[]): boolean {
    const hasRestarted = !isSame(linkTraces(known.links), linkTraces(glance.links));
    return (hasRestarted && hasEveryCarrier(glance, silentBefore)) || judgeAir(glance, silentBefore).state === 'live';
  }

  private keep(snapshot: Snapshot | undefined): Snapshot | undefined {
    this.known = snapshot ?? this.known;
    return snapshot;
  }

  private async read(session: Session, reuse?: Reuse): Promise<Snapshot | undefined> {
    const { connection } = this;
    return (await connection.read(session, 'onAir', { timeoutMs: connection.quickTimeoutMs, reuse }))?.snapshot;
  }
}
