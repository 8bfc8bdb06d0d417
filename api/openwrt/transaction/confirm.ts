// Keeping a change, and telling whether what a device shows has been kept.
import { isSame } from '@/utils/isSame';
import { probeRemoval } from '../proofs/probes';
import { markersOf } from '../read/siteRecord';
import { toSections, type Snapshot } from '../read/snapshot';
import type { Connection, Reading, Session } from '../rpc/Connection';
import { STATUS, succeeded, type UbusCall } from '../rpc/ubus';
import { ofType, type UciSection } from '../uci';
import { BUSY_PROBE, hasPendingChange } from './stage';

/**
 * Signs in again in the same request, which gives a new session to verify from. The change's probes go in that request
 * too, unless it could arrive after the rollback: their removal would then apply the undone change again.
 */
export const confirm = (
  connection: Connection,
  applier: Session,
  snapshot: Snapshot,
  leftMs: number,
): Promise<Session> =>
  connection.signIn(
    connection.quickTimeoutMs,
    applier,
    leftMs > connection.quickTimeoutMs ? probeRemoval(snapshot) : [],
  );

/** For those that outlast their change, as through a power cut. Failing this, the next write takes them away. */
export async function removeProbes(connection: Connection, snapshot: Snapshot): Promise<void> {
  const calls = probeRemoval(snapshot);
  if (calls.length === 0) return;
  const session = await connection.signIn();
  if (session.handedOver || (await hasPendingChange(connection, session))) return;
  if (!(await connection.send(session, calls)).every(succeeded)) connection.ports.log.note('a probe was not removed');
}

const HEADS = ['lanward_change', 'lanward_members'];
const READ_HEADS = HEADS.map((type): UbusCall => ['uci', 'get', { config: 'luci', type }]);

const headsIn = (sections: UciSection[]): unknown => [markersOf(sections), ofType(sections, 'luci', 'lanward_members')];

/**
 * A change whose session has died looks saved until it is rolled back. So the record in `reading` counts only if it is
 * still there on both sides of a probe that finds nothing pending.
 */
export async function isRecordConfirmed(connection: Connection, { session, snapshot }: Reading): Promise<boolean> {
  if (session.handedOver || snapshot.hasDraft) return false;
  const answers = await connection.send(session, [...READ_HEADS, BUSY_PROBE, ...READ_HEADS]);
  if (answers[HEADS.length]?.status !== STATUS.noData) return false;
  return [answers.slice(0, HEADS.length), answers.slice(-HEADS.length)].every((replies) =>
    isSame(headsIn(replies.flatMap((reply) => toSections('luci', reply))), headsIn(snapshot.sections)),
  );
}
