// What can be asked of one stack.
import { isSiteError, SiteError } from '@/types/errors';
import type { StackEdit } from '@/types/stack';
import type { DiagnosticLog } from '../diagnostics';
import type { DumpParts } from '../dumps';
import type { Restconf } from './client';
import { CONTAINERS, toHardware } from './replies';
import type { SavedStack } from './savedStack';

type Member = SavedStack['members'][number];

/** A model that the switch lacks or hides is listed, and the rest is still read. */
export async function readParts(
  restconf: Restconf,
  log: DiagnosticLog,
  names: (keyof typeof CONTAINERS)[],
): Promise<DumpParts> {
  const read: DumpParts = { parts: {}, skipped: {} };
  // In turn, so that a wrong password is tried once.
  for (const name of names) {
    try {
      read.parts[name] = await restconf.read(CONTAINERS[name]);
    } catch (error) {
      if (!isSiteError(error, 'unsupported', 'refused', 'field')) throw error;
      log.note(`reading a stack’s ${name}`, error);
      read.skipped[name] = error.message;
    }
  }
  return read;
}

/** The member to change. The switch itself would accept a number that is in use. */
export function memberToEdit({ members }: SavedStack, serial: string, { unit }: StackEdit): Member {
  const member = members.find((candidate) => candidate.serial === serial);
  if (!member) throw new SiteError('refused', 'That switch has left the stack. Check its power and stack cables.');
  if (members.some((other) => other !== member && [other.unit, other.pendingUnit].includes(unit)))
    throw new SiteError('field', `Another switch has or is waiting for number ${unit}. Choose a free one.`, 'unit');
  return member;
}

/** The switch takes one change per call. Resolves with its own words. */
export async function changeMember(
  restconf: Restconf,
  member: Member,
  field: keyof StackEdit,
  value: number,
): Promise<string> {
  try {
    return await restconf.run('Cisco-IOS-XE-switch-rpc:switch', {
      'switch-number-drop-node-name': member.unit,
      [field === 'unit' ? 'renumber' : 'priority']: value,
    });
  } catch (error) {
    throw isSiteError(error, 'field') ? new SiteError('field', error.message, field) : error;
  }
}

/** Never forced, so a switch with unsaved settings declines by itself. Resolves with what the owner should know. */
export async function restartStack(restconf: Restconf, log: DiagnosticLog): Promise<string> {
  const { hasUnsavedSettings } = toHardware(await restconf.read(CONTAINERS.hardware));
  if (hasUnsavedSettings)
    throw new SiteError(
      'refused',
      'The stack has unsaved settings that a restart would lose. Ask whoever changed them to save them first.',
    );
  const said = await restconf.run('Cisco-IOS-XE-rpc:reload', {}).catch((error: unknown) => {
    // It answered a moment ago, and may go down before it replies.
    if (!isSiteError(error, 'unreachable')) throw error;
    log.note('restarting a stack', error);
    return '';
  });
  const doubt =
    hasUnsavedSettings === null ? ' It may decline if it has unsaved settings, which it does not report.' : '';
  return `The stack was asked to restart.${doubt} If it is still online in two minutes, it has not restarted.${said}`;
}
