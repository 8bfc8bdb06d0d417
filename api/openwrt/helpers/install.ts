// Putting the helpers on a device and taking them off, with root's password and LuCI's grants alone.
import { sleep } from '@/api/clock';
import type { Clock } from '@/api/ports';
import { SECOND } from '@/constants/timing';
import type { HelpersFault } from '@/types/device';
import { CRONTAB_PATH, RESTART_CRON } from '../plan/expiryJob';
import { fileReply } from '../rpc/replies';
import { dataOf, STATUS, succeeded, type UbusReader } from '../rpc/ubus';
import { runProgram } from './programs';
import { awaitsUpload, ONCE_CRON_LINE, SCRIPT_PATH, uploadScript } from './upload';
import { HELPERS_VERSION, LIST_HELPERS, NO_HELPERS, toHelpersVersion } from './version';

export interface Reach {
  ask: UbusReader;
  clock: Clock;
  signal?: AbortSignal;
}

type HelpersResult = 'done' | HelpersFault;

/** cron starts on the minute, and may miss the first one after a restart. */
const LONGEST_WAIT_MS = 150 * SECOND;
const LOOK_GAP_MS = 4 * SECOND;

interface Held {
  version: number | undefined;
  /** Undefined when it could not be read. */
  crontab: string | undefined;
}

async function look({ ask }: Reach): Promise<Held> {
  // In this order, so that a job that has ended is seen with what it left.
  const [crontab, listed] = await ask([['file', 'read', { path: CRONTAB_PATH }], LIST_HELPERS]);
  const isEmpty = crontab?.status === STATUS.notFound || crontab?.status === STATUS.noData;
  return { version: toHelpersVersion(listed), crontab: isEmpty ? '' : dataOf(crontab, fileReply)?.data };
}

const isWaiting = ({ crontab = '' }: Held): boolean => awaitsUpload(crontab);

/** Sees through a job that is waiting, whichever phone left it and wherever that one stopped. */
async function afterAnyJob(reach: Reach): Promise<Held> {
  const { ask, clock, signal } = reach;
  let held = await look(reach);
  if (isWaiting(held)) await ask([RESTART_CRON]);
  for (let waited = 0; isWaiting(held) && waited < LONGEST_WAIT_MS && !signal?.aborted; waited += LOOK_GAP_MS) {
    await sleep(clock, LOOK_GAP_MS, signal);
    held = await look(reach);
  }
  return held;
}

/** The cron line is appended, which cannot harm the owner's lines, and it clears up whatever became of the upload. */
async function runOnce(reach: Reach, before: Held, script: string, mayRetry = true): Promise<HelpersResult> {
  const { crontab } = before;
  if (crontab === undefined) return 'notAllowed';
  if (isWaiting(before)) return 'neverRan';
  const line = `${crontab === '' || crontab.endsWith('\n') ? '' : '\n'}${ONCE_CRON_LINE}\n`;
  const [uploaded, listed] = await reach.ask([
    ['file', 'write', { path: SCRIPT_PATH, data: script, mode: 0o600 }],
    ['file', 'write', { path: CRONTAB_PATH, data: line, append: true, mode: 0o600 }],
  ]);
  if (!succeeded(listed)) await reach.ask([['file', 'remove', { path: SCRIPT_PATH }]]);
  const after = await afterAnyJob(reach);
  if (isWaiting(after)) return 'neverRan';
  // The line has made the folder that the upload lacked.
  if (uploaded?.status === STATUS.notFound && succeeded(listed) && mayRetry)
    return runOnce(reach, after, script, false);
  const refusals: (number | undefined)[] = [STATUS.denied, STATUS.noAccess];
  if ([uploaded, listed].some((reply) => refusals.includes(reply?.status))) return 'notAllowed';
  return succeeded(uploaded) && succeeded(listed) ? 'done' : 'noRoom';
}

const isCurrent = ({ version = NO_HELPERS }: Held): boolean => version >= HELPERS_VERSION;

/** Installs or updates them, in about a minute. Newer ones are left alone. Safe to call again after any interruption. */
export async function installHelpers(reach: Reach): Promise<HelpersResult> {
  const before = await afterAnyJob(reach);
  if (isCurrent(before)) return 'done';
  if (before.version === undefined) return 'notAllowed';
  const result = await runOnce(reach, before, uploadScript('install.sh'));
  return result === 'done' && !isCurrent(await look(reach)) ? 'noRoom' : result;
}

/**
 * For a device that was not prepared, once the site's settings are off it: removes any helpers, the expiry job, and the
 * Wi-Fi passwords in its log and temporary files. At once where it has helpers, and otherwise in about a minute.
 */
export async function removeTraces(reach: Reach): Promise<HelpersResult> {
  const before = await afterAnyJob(reach);
  if (!isWaiting(before) && before.version && (await runProgram(reach.ask, 'uninstall'))) return 'done';
  const result = await runOnce(reach, before, uploadScript('programs/uninstall'));
  return result === 'done' && (await look(reach)).version ? 'neverRan' : result;
}
