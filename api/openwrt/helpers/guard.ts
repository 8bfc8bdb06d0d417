// The calls that let a device undo a change after a power cut. Each shares a request with the apply or the confirm.
import { SECOND } from '@/constants/timing';
import { STATUS, type UbusCall, type UbusReply } from '../rpc/ubus';
import { exitCodeOf, programCall } from './programs';
import { HELPERS_FOLDER } from './version';

export const GUARD = `${HELPERS_FOLDER}/guard`;
const NO_ROOM = 4;

/** Goes just before the apply. A guard that cannot arm empties the session's draft, so the apply saves nothing. */
export const armCall = (sessionId: string, rollbackMs: number): UbusCall =>
  programCall('guard', 'arm', sessionId, String(Math.round(rollbackMs / SECOND)));

export const guardLacksRoom = (armed: UbusReply | undefined): boolean => exitCodeOf(armed) === NO_ROOM;

/** Goes just after the confirm. The device would disarm by itself, but up to a second later. */
export const DISARM: UbusCall = programCall('guard', 'settle');

/** No restart can undo what the device holds now. Also true once the helpers have gone. */
export const isDisarmed = (reply: UbusReply | undefined): boolean =>
  exitCodeOf(reply) === 0 || reply?.status === STATUS.notFound;
