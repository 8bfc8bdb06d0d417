import { z } from 'zod';
import { SiteError } from '@/types/errors';
import type { Connection } from './rpc/Connection';
import { runProgram } from './helpers/programs';
import { busy } from './transaction/stage';
import { dataOf, STATUS, succeeded, type UbusCall } from './rpc/ubus';

const BLINK_S = 15;
const ledsReply = z.record(z.string(), z.unknown());

/** A device without helpers has no call for this. It is given a blinking pattern that is never confirmed, and so rolls back. */
export async function blinkLights(connection: Connection, hasHelpers: boolean): Promise<void> {
  if (hasHelpers && (await runProgram(connection.ask, 'locate'))) return;
  const session = await connection.signIn();
  if (session.handedOver) throw busy();
  const [listed] = await connection.send(session, [['luci', 'getLEDs']]);
  const leds = Object.keys(dataOf(listed, ledsReply) ?? {});
  if (leds.length === 0)
    throw new SiteError(
      'unsupported',
      'It has no light that the app can blink. Compare its label with the details shown.',
    );

  const patterns = leds.map((sysfs, index): UbusCall => {
    const values = { sysfs, trigger: 'timer', delayon: '200', delayoff: '200' };
    return ['uci', 'add', { config: 'system', type: 'led', name: `lw_blink${index}`, values }];
  });
  const applied = (
    await connection.send(session, [...patterns, ['uci', 'apply', { rollback: true, timeout: BLINK_S }]])
  ).at(-1);
  if (applied?.status === STATUS.denied) throw busy();
  if (!succeeded(applied))
    throw new SiteError('refused', 'It did not blink. Compare its label with the details shown.');
}
