import { execReply } from '../rpc/replies';
import { dataOf, type UbusCall, type UbusReader, type UbusReply } from '../rpc/ubus';
import { HELPERS_FOLDER } from './version';

type Program = 'announce' | 'guard' | 'locate' | 'release' | 'uninstall';

export const programCall = (name: Program, ...params: string[]): UbusCall => [
  'file',
  'exec',
  { command: `${HELPERS_FOLDER}/${name}`, ...(params.length > 0 && { params }) },
];

/** Undefined when the program did not run. */
export const exitCodeOf = (reply: UbusReply | undefined): number | undefined => dataOf(reply, execReply)?.code;

export async function runProgram(ask: UbusReader, name: Program): Promise<boolean> {
  const [reply] = await ask([programCall(name)]);
  return exitCodeOf(reply) === 0;
}
