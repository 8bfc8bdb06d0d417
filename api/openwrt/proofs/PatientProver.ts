// A proof whose evidence comes in its own time. Services reload after the apply, so a bad look may only be early.
import { REQUEST_TIMEOUT_MS } from '@/constants/timing';
import type { Failure, FailureCode } from '@/types/failure';
import type { Snapshot } from '../read/snapshot';
import type { Connection, Session } from '../rpc/Connection';
import type { UbusCall, UbusReader } from '../rpc/ubus';
import type { Prover, Sight } from './Prover';

export type Finding =
  | { holds: true; caveat?: FailureCode }
  /** It stands once it has lasted `patienceMs`, and has been seen twice. */
  | { holds: false; code: FailureCode; patienceMs: number; isOnlyCaveat?: boolean };

export type Examine = (snapshot: Snapshot, ask: UbusReader) => Finding | Promise<Finding>;

export class PatientProver implements Prover {
  private verdict: Sight | undefined;
  private wanting: { code: FailureCode; since: number } | undefined;

  constructor(
    private readonly connection: Connection,
    private readonly about: Pick<Failure, 'ssids' | 'vlan'>,
    private readonly examine: Examine,
  ) {}

  startOver(): void {
    this.wanting = undefined;
  }

  async look(session: Session, snapshot: Snapshot): Promise<Sight> {
    if (this.verdict) return this.verdict;
    const { clock } = this.connection.ports;
    const startedAt = clock.elapsed();
    const finding = await this.examine(snapshot, (calls: UbusCall[]) =>
      this.connection.send(session, calls, REQUEST_TIMEOUT_MS),
    );
    const { ssids, vlan } = this.about;
    const told = (code: FailureCode): Failure => ({ code, ssids, ...(vlan === undefined ? {} : { vlan }) });
    if (finding.holds) return (this.verdict = { state: 'proved', caveat: finding.caveat && told(finding.caveat) });

    const since = this.wanting?.code === finding.code ? this.wanting.since : undefined;
    this.wanting = { code: finding.code, since: since ?? startedAt };
    if (since === undefined || clock.elapsed() - since < finding.patienceMs)
      return { state: 'waiting', lacks: finding.isOnlyCaveat ? undefined : told(finding.code) };
    if (!finding.isOnlyCaveat) return { state: 'failed', failure: told(finding.code) };
    return (this.verdict = { state: 'proved', caveat: told(finding.code) });
  }
}
