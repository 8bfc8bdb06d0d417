// Staging a plan in a session of its own, and reading it back before anything is applied.
import { noAnswer } from '@/api/http';
import { SECOND } from '@/constants/timing';
import { Refusal } from '@/domain/failureWords';
import { SiteError } from '@/types/errors';
import { isSame } from '@/utils/isSame';
import { byteLength } from '@/utils/text';
import { DISARM, isDisarmed } from '../helpers/guard';
import { CRONTAB_PATH, crontabWithJob, RESTART_CRON } from '../plan/expiryJob';
import type { Connection, Reading, Session } from '../rpc/Connection';
import { toCalls } from '../plan/operations';
import type { DevicePlan } from '../plan/planDevice';
import { changesReply } from '../rpc/replies';
import { toSections, type Snapshot } from '../read/snapshot';
import { dataOf, STATUS, succeeded, toEnvelope, type UbusCall, type UbusReply } from '../rpc/ubus';

/** uhttpd takes 65,536 bytes. This leaves room for the reads that share the first request. */
const BATCH_MAX_BYTES = 50_000;

/** With nothing staged it changes nothing, and is denied only while another change is pending. */
export const BUSY_PROBE: UbusCall = ['uci', 'apply', { rollback: true, timeout: 0 }];

export const busy = (): SiteError => new Refusal('busy', { code: 'busy' });

/**
 * Also true while a restart could undo what is saved, and when the session cannot tell: it has ended, or holds a draft
 * that the probe would apply.
 */
export async function hasPendingChange(connection: Connection, session: Session): Promise<boolean> {
  const [draft] = await connection.send(session, [['uci', 'changes']]);
  if (!isSame(dataOf(draft, changesReply)?.changes, {})) return true;
  const [probe, disarmed] = await connection.send(session, [BUSY_PROBE, ...(session.canGuard ? [DISARM] : [])]);
  return probe?.status !== STATUS.noData || (session.canGuard && !isDisarmed(disarmed));
}

export const setClockCall = (now: number): UbusCall => [
  'luci',
  'setLocaltime',
  { localtime: Math.round(now / SECOND) },
];

/** Files are outside the rollback, which is harmless here: without a deadline the job does nothing. */
export function expiryJobCalls({ crontab }: Snapshot, wanted: boolean): UbusCall[] {
  if (crontab === undefined && wanted)
    throw new SiteError(
      'unsupported',
      'It does not let the app set a timer. Install the full LuCI on it, or use no time limit.',
    );
  const data = crontabWithJob(crontab ?? '', wanted);
  const write: UbusCall[] =
    data === (crontab ?? '') ? [] : [['file', 'write', { path: CRONTAB_PATH, data, mode: 0o600 }]];
  // cron does not run until it is restarted, and an earlier try may have stopped between the two calls.
  return wanted || write.length > 0 ? [...write, RESTART_CRON] : [];
}

/** For a crontab that was edited by hand, or that holds an earlier release's line. */
export async function restoreExpiryJob(connection: Connection, { session, snapshot }: Reading): Promise<void> {
  const replies = await connection.send(session, expiryJobCalls(snapshot, true));
  if (!replies.every(succeeded)) throw new Refusal('refused', { code: 'notAccepted' });
}

function inBatches(session: Session, calls: UbusCall[]): UbusCall[][] {
  const batches: UbusCall[][] = [];
  let room = 0;
  for (const call of calls) {
    const size = byteLength(JSON.stringify(toEnvelope(session.id, call, calls.length))) + 1;
    if (size > room) {
      batches.push([]);
      room = BATCH_MAX_BYTES;
    }
    batches.at(-1)?.push(call);
    room -= size;
  }
  return batches;
}

export interface Staged {
  /** What the device held just before, which may differ from what was planned on. */
  before: Snapshot;
  /** The same with the staged values. Null when the device refused an edit. */
  draft: Snapshot | null;
}

/** Null when the session has ended, or the device has changed since it was read. The caller has seen that the session holds no draft. */
export async function stage(
  connection: Connection,
  session: Session,
  plan: DevicePlan,
  extras: UbusCall[],
): Promise<Staged | null> {
  const edits = [...plan.operations.flatMap(toCalls), ...extras];
  const configs = [...new Set(plan.operations.map(({ config }) => config))];
  const readBack = configs.map((config): UbusCall => ['uci', 'get', { config }]);
  const [first = [], ...rest] = inBatches(session, [BUSY_PROBE, ...edits, ...readBack]);

  const opening = await connection.reread(session, first);
  if (!opening) return null;
  const [probe, ...answers]: UbusReply[] = opening.answers;
  if (probe?.status === STATUS.denied) throw busy();
  if (probe?.status !== STATUS.noData) throw noAnswer().because(`the probe answered ${probe?.status}`);
  for (const batch of rest) answers.push(...(await connection.send(session, batch)));
  if (answers.at(-1)?.status === STATUS.noAccess) return null;

  const before = opening.snapshot;
  const refused = answers.findIndex((answer) => !succeeded(answer));
  if (refused >= 0) {
    const [object, method] = [...edits, ...readBack][refused] ?? [];
    connection.ports.log.note(`staging: ${object} ${method} answered ${answers[refused]?.status}`);
    return { before, draft: null };
  }
  const staged = configs.flatMap((config, index) => toSections(config, answers[edits.length + index]));
  return {
    before,
    draft: { ...before, sections: [...before.sections.filter(({ config }) => !configs.includes(config)), ...staged] },
  };
}
