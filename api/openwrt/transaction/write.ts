// The one way in which the app changes a device: apply, then prove, and confirm or roll back.
import type { Connection, Reading } from '../rpc/Connection';
import { apply } from './apply';
import type { Goal, Outcome } from './goal';
import { settle } from './settle';

/** Throws only while the device is still unchanged. `opened` is a session that has read it and done nothing else. */
export async function write(connection: Connection, goal: Goal, opened?: Reading): Promise<Outcome> {
  const applied = await apply(connection, goal, opened);
  return applied ? settle(connection, goal, applied) : { result: 'postponed' };
}
