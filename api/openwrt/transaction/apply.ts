// The first step of a write: stage the plan, read it back, and apply it with the device's rollback armed.
import { noAnswer } from '@/api/http';
import { SECOND } from '@/constants/timing';
import { Refusal } from '@/domain/failureWords';
import type { Failure } from '@/types/failure';
import type { PendingApply } from '@/types/localSite';
import type { Proof } from '@/types/proof';
import { isSame } from '@/utils/isSame';
import { armCall, guardLacksRoom } from '../helpers/guard';
import { retunedRadios } from '../plan/channels';
import { RESTART_CRON, setsCronLogLevel } from '../plan/expiryJob';
import { changedOptions, reloadsNetwork, sectionKey, type Operation } from '../plan/operations';
import { heldZone, type DevicePlan } from '../plan/planDevice';
import { firewallFault } from '../proofs/keptApart';
import { probeCalls } from '../proofs/probes';
import { unfitness } from '../read/fitness';
import { airName, judgeAir, silentNetworks } from '../read/onAir';
import { markersOf } from '../read/siteRecord';
import type { Snapshot } from '../read/snapshot';
import { wifiOf } from '../read/wifi';
import type { Connection, Reading, Session } from '../rpc/Connection';
import { isGranted } from '../rpc/grants';
import { STATUS, succeeded, type UbusCall } from '../rpc/ubus';
import { CONFIGS, isOwned } from '../uci';
import type { Goal } from './goal';
import { busy, expiryJobCalls, setClockCall, stage, type Staged } from './stage';

export const RESTART_NETWORK: UbusCall = ['rc', 'init', { name: 'network', action: 'restart' }];

const STAGING_TRIES = 3;
/** LuCI's own wait, for the few changes whose reload leaves no trace that could be watched for. */
const BLIND_HOLD_MS = 4 * SECOND;
/** A file is saved whole or not at all, so a few of its sections tell which. */
const TOUCHED_PER_FILE = 3;

export interface Applied {
  pending: PendingApply;
  /** Absent when there was nothing to apply. */
  session?: Session;
  /** What the device holds if the apply has arrived. */
  draft?: Snapshot;
  /** Set when the device took the settings and refused what has to follow them. */
  refusal?: Failure;
}

/** Null when it was postponed. Each session serves one try, because after a rollback it holds the undone edits again. */
export async function apply(connection: Connection, goal: Goal, opened?: Reading): Promise<Applied | null> {
  goal.onStep?.('sending', goal.rollbackMs);
  for (let tries = 0; tries < STAGING_TRIES; tries += 1) {
    const { session, snapshot } = (tries === 0 && opened) || (await connection.open());
    if (session.handedOver || snapshot.hasDraft) throw busy();
    if (goal.setsTimeZone && goal.timeZone !== heldZone(snapshot.sections) && !connection.zoneRules)
      await connection.loadZoneRules(session);

    const plan = goal.plan(snapshot);
    if (plan.operations.length === 0)
      return { pending: describeApply(connection, goal, session, plan, { before: snapshot, draft: snapshot }) };

    await requireReady(connection, goal, { session, snapshot }, plan);
    const setsClock = (plan.needsExpiryJob || goal.setsClock) && !snapshot.clock.isSynchronised;
    const staged = await stage(connection, session, plan, [
      ...probeCalls(pathProofs(goal, plan), snapshot),
      ...(setsClock ? [setClockCall(goal.now())] : []),
      ...(plan.needsExpiryJob ? expiryJobCalls(snapshot, true) : []),
    ]);
    if (!staged || !isSame(goal.plan(staged.before), plan)) continue;
    const { before, draft } = staged;
    if (!draft || goal.plan(draft).operations.length > 0) throw new Refusal('refused', { code: 'notAccepted' });
    if (goal.mayApply?.(before) === false) return null;

    const pending = describeApply(connection, goal, session, plan, { before, draft });
    await goal.remember?.(pending, before);
    const sent = send(connection, session, plan, goal.rollbackMs);
    goal.onStep?.('applying', goal.rollbackMs);
    return { pending, session, draft, refusal: await sent };
  }
  throw noAnswer().because('staging never held still');
}

/** Old settings are put back whether or not they worked. */
const pathProofs = (goal: Goal, plan: DevicePlan): Proof[] => (goal.maySilence === 'any' ? [] : plan.proofs);

async function requireReady(
  connection: Connection,
  goal: Goal,
  { session, snapshot }: Reading,
  plan: DevicePlan,
): Promise<void> {
  if (plan.restartsNetwork && !isGranted(session.grants, 'rc', 'init'))
    throw new Refusal('unsupported', unfitness(snapshot, session.grants) ?? { code: 'lacksGrants' });
  const fault = await firewallFault(pathProofs(goal, plan), snapshot, (calls) => connection.send(session, calls));
  if (fault) throw new Refusal('refused', fault);
}

async function send(
  connection: Connection,
  session: Session,
  plan: DevicePlan,
  rollbackMs: number,
): Promise<Failure | undefined> {
  const arming = session.canGuard ? [armCall(session.id, rollbackMs)] : [];
  const calls: UbusCall[] = [...arming, ['uci', 'apply', { rollback: true, timeout: Math.round(rollbackMs / SECOND) }]];
  if (plan.operations.some(setsCronLogLevel)) calls.push(RESTART_CRON);
  if (plan.restartsNetwork) calls.push(RESTART_NETWORK);
  // A lost reply may still mean applied. Settling finds out.
  const replies = await connection
    .send(session, calls, connection.quickTimeoutMs)
    .catch(connection.ports.log.catching('reply to an apply'));
  if (replies?.[arming.length]?.status === STATUS.denied) throw busy();
  if (guardLacksRoom(replies?.[0])) throw new Refusal('refused', { code: 'noRoom' });
  const restart = plan.restartsNetwork && succeeded(replies?.[arming.length]) ? replies?.at(-1) : undefined;
  const isRefused = [STATUS.denied, STATUS.noAccess, STATUS.notFound].some((status) => status === restart?.status);
  return isRefused ? { code: 'restartRefused' } : undefined;
}

type Read = { [Moment in keyof Staged]: Snapshot };

function onAirProof(goal: Goal, plan: DevicePlan, { before, draft }: Read): Proof {
  const isNewChange = !isSame(markersOf(before.sections), markersOf(draft.sections));
  const edited = new Set(plan.operations.map(sectionKey));
  const sparesOurs = isNewChange || goal.maySilence === 'alreadySilent';
  const wasSilent = silentNetworks(before).filter(
    (wifi) => !isOwned(wifi) || (sparesOurs && !edited.has(sectionKey(wifi))),
  );
  const silentBefore = (goal.maySilence === 'any' ? wifiOf(draft.sections) : wasSilent).map(airName);
  const leavesNoTrace = plan.restartsNetwork || judgeAir(draft, silentBefore).state === 'live';
  const holdMs = plan.operations.length > 0 && leavesNoTrace ? BLIND_HOLD_MS : 0;
  return { kind: 'onAir', silentBefore, holdMs, retuned: retunedRadios(plan.operations) };
}

function describeApply(
  connection: Connection,
  goal: Goal,
  session: Session,
  plan: DevicePlan,
  read: Read,
): PendingApply {
  const { operations } = plan;
  const windowMs = operations.length > 0 ? goal.rollbackMs : 0;
  // The device's job can switch a network by itself, which says nothing about this change.
  const jobMayDoIt = (operation: Operation): boolean => changedOptions(operation).join() === 'disabled';
  const telling = operations.every(jobMayDoIt) ? operations : operations.filter((operation) => !jobMayDoIt(operation));
  return {
    goalId: goal.id,
    deadline: connection.ports.clock.now() + windowMs,
    windowMs,
    sessionMark: session.mark,
    markers: markersOf(read.draft.sections).map(({ changeId }) => changeId),
    touched: CONFIGS.flatMap((file) => telling.filter(({ config }) => config === file).slice(0, TOUCHED_PER_FILE)).map(
      sectionKey,
    ),
    proofs:
      operations.length === 0 || operations.some(reloadsNetwork)
        ? [onAirProof(goal, plan, read), ...pathProofs(goal, plan)]
        : [],
  };
}
