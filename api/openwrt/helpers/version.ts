// Which helpers a device has. Any session may list their folder, in which one file's name is the version.
import version from '@/device/version.json';
import { listReply } from '../rpc/replies';
import { dataOf, STATUS, type UbusCall, type UbusReply } from '../rpc/ubus';

export const HELPERS_FOLDER = '/usr/libexec/lanward';
export const HELPERS_VERSION: number = version;
export const NO_HELPERS = 0;
/** The first release's helpers have no stamp, and neither has an install that was cut short. */
const UNSTAMPED = 1;
const FIRST_WITH_GUARD = 2;

export const LIST_HELPERS: UbusCall = ['file', 'list', { path: HELPERS_FOLDER }];

/** Undefined when the device would not say. */
export function toHelpersVersion(reply: UbusReply | undefined): number | undefined {
  if (reply?.status === STATUS.notFound) return NO_HELPERS;
  const names = dataOf(reply, listReply)?.entries.map(({ name = '' }) => name);
  if (!names) return undefined;
  const stamps = names.map((name) => Number(/^version-(\d+)$/.exec(name)?.[1] ?? UNSTAMPED));
  return Math.max(NO_HELPERS, ...stamps);
}

export const undoesAfterPowerCut = (held: number | undefined): boolean => (held ?? NO_HELPERS) >= FIRST_WITH_GUARD;
