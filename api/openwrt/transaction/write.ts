// The one way in which the app changes a device: stage, read back, apply with rollback, then settle.
import { noAnswer } from '@/api/http';
import { SECOND } from '@/constants/timing';
import { SiteError } from '@/types/errors';
import type { PendingApply } from '@/types/localSite';
import { isSame } from '@/utils/isSame';
import type { Connection, Reading, Session } from '../rpc/Connection';
import type { Goal, Outcome } from './goal';
import { airName, judgeAir, silentNetworks } from '../read/onAir';
import { onlySwitchesOff, reloadsNetwork, sectionKey } from '../plan/operations';
import { heldZone, type DevicePlan } from '../plan/planDevice';
import { settle } from './settle';
import { markersOf } from '../read/siteRecord';
import type { Snapshot } from '../read/snapshot';
import { busy, expiryJobCalls, setClockCall, stage } from './stage';
import { STATUS, type UbusCall } from '../rpc/ubus';
import { isOwned } from '../uci';
import { wifiOf } from '../read/wifi';

export const RESTART_NETWORK: UbusCall = ['rc', 'init', { name: 'network', action: 'restart' }];

const STAGING_TRIES = 3;

/** LuCI's own wait, for the few changes whose reload leaves no trace that could be watched for. */
const BLIND_HOLD_MS = 4 * SECOND;

/**
 * Throws only while the device is still unchanged. `opened` is a session that has read the device and done nothing
 * else; each session serves one try, because after a rollback it holds the undone edits again.
 */
export async function write(connection: Connection, goal: Goal, opened?: Reading): Promise<Outcome> {
  goal.onStep?.('sending');
  for (let tries = 0; tries < STAGING_TRIES; tries += 1) {
    const { session, snapshot } = (tries === 0 && opened) || (await connection.open());
    if (session.handedOver || snapshot.hasDraft) throw busy();
    if (goal.timeZone && goal.timeZone !== heldZone(snapshot.sections) && !connection.zoneRules)
      await connection.loadZoneRules(session);

    const plan = goal.plan(snapshot);
    if (plan.operations.length === 0)
      return settle(connection, goal, describeApply(connection, goal, session, plan, snapshot, snapshot));

    const extras = [
      ...(plan.needsExpiryJob || goal.setsClock ? [setClockCall(connection.ports.clock.now())] : []),
      ...(plan.needsExpiryJob ? expiryJobCalls(snapshot, true) : []),
    ];
    const staged = await stage(connection, session, plan, extras);
    if (!staged || !isSame(goal.plan(staged.before), plan)) continue;
    if (!staged.draft || goal.plan(staged.draft).operations.length > 0)
      throw new SiteError(
        'refused',
        'It did not accept the new settings, so nothing was changed. Restart it and try again.',
      );
    if (goal.mayApply?.(staged.before) === false) return { result: 'postponed' };

    const pending = describeApply(connection, goal, session, plan, staged.before, staged.draft);
    await goal.remember(pending);
    await apply(connection, goal, session, plan);
    return settle(connection, goal, pending, session);
  }
  throw noAnswer();
}

async function apply(connection: Connection, goal: Goal, session: Session, plan: DevicePlan): Promise<void> {
  const calls: UbusCall[] = [['uci', 'apply', { rollback: true, timeout: Math.round(goal.rollbackMs / SECOND) }]];
  if (plan.restartsNetwork) calls.push(RESTART_NETWORK);
  // A lost reply may still mean applied. Settling finds out.
  const [reply] = await connection.send(session, calls, connection.quickTimeoutMs).catch(() => []);
  if (reply?.status === STATUS.denied) throw busy();
}

function describeApply(
  connection: Connection,
  goal: Goal,
  session: Session,
  plan: DevicePlan,
  before: Snapshot,
  draft: Snapshot,
): PendingApply {
  const now = connection.ports.clock.now();
  const { operations } = plan;
  const markers = markersOf(draft.sections).map(({ changeId }) => changeId);
  const isNewChange = !isSame(markersOf(before.sections), markersOf(draft.sections));
  const edited = new Set(operations.map(sectionKey));
  const sparesUntouched = isNewChange || goal.excuses === 'untouched';
  const wasSilent = silentNetworks(before).filter(
    (wifi) => !isOwned(wifi) || (sparesUntouched && !edited.has(sectionKey(wifi))),
  );
  const excused = (goal.excuses === 'all' ? wifiOf(draft.sections) : wasSilent).map(airName);
  const reloads = operations.some(reloadsNetwork);
  const leavesNoTrace = plan.restartsNetwork || judgeAir(draft, excused).state === 'live';
  return {
    goalId: goal.id,
    deadline: now + (operations.length > 0 ? goal.rollbackMs : 0),
    holdUntil: now + (reloads && leavesNoTrace ? BLIND_HOLD_MS : 0),
    sessionMark: session.mark,
    reloads: reloads || operations.length === 0,
    markers,
    // The expiry job can switch a network off by itself, which says nothing about this change.
    touched: operations.filter((operation) => !onlySwitchesOff(operation) || operations.length === 1).map(sectionKey),
    excused,
  };
}
