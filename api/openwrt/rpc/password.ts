import { SiteError } from '@/types/errors';
import { toHex } from '@/utils/text';
import { loginCall, type Connection, type Session } from './Connection';
import { NO_SESSION, STATUS, succeeded, type UbusCall } from './ubus';

const CHECK_SESSION_S = 5;

/** A device with no password accepts every one, so a right sign-in proves nothing unless a wrong one fails. */
export async function acceptsOnly(
  connection: Connection,
  password: string,
  username = 'root',
  first: (readonly [string, UbusCall])[] = [],
): Promise<boolean> {
  const wrongPassword = toHex(connection.ports.crypto.randomBytes(16));
  const answers = await connection.sendAll([
    ...first,
    [NO_SESSION, loginCall(password, CHECK_SESSION_S, username)],
    [NO_SESSION, loginCall(wrongPassword, CHECK_SESSION_S, username)],
  ]);
  return succeeded(answers.at(-2)) && answers.at(-1)?.status === STATUS.denied;
}

/** A password has no rollback: the caller stores the old and the new one first. */
export async function setRootPassword(connection: Connection, password: string, signedIn?: Session): Promise<void> {
  const session = signedIn ?? (await connection.signIn());
  const change: UbusCall = ['luci', 'setPassword', { username: 'root', password }];
  if (!(await acceptsOnly(connection, password, 'root', [[session.id, change]])))
    throw new SiteError('refused', 'It did not take the admin password. Restart it and try again.');
}
