// Whether the app can manage a device safely. It is asked before adoption changes anything.
import type { Failure } from '@/types/failure';
import { isGranted, type Grants } from '../rpc/grants';
import { layoutOf } from './layout';
import type { Snapshot } from './snapshot';
import { radiosOf } from './wifi';

/** The year of 24.10. A development build has no number, and is newer. */
const OLDEST_RELEASE = 24;

/** The calls without which a change could be neither made nor seen working. */
const NEEDED_GRANTS: Record<string, string[]> = {
  uci: ['get', 'changes', 'add', 'set', 'delete', 'order', 'apply', 'confirm'],
  rc: ['list', 'init'],
  luci: ['setPassword'],
  'luci-rpc': ['getWirelessDevices', 'getNetworkDevices'],
  'network.interface': ['dump'],
};

export function unfitness(snapshot: Snapshot, grants: Grants): Failure | undefined {
  const release = Number(/^OpenWrt (\d\d)\./.exec(snapshot.firmware)?.[1]);
  if (release < OLDEST_RELEASE) return { code: 'oldRelease' };
  const hasAll = Object.entries(NEEDED_GRANTS).every(([object, methods]) =>
    methods.every((method) => isGranted(grants, object, method)),
  );
  if (!hasAll) return { code: 'lacksGrants' };
  return radiosOf(snapshot.sections).length > 0 && !layoutOf(snapshot).main ? { code: 'unknownLayout' } : undefined;
}
