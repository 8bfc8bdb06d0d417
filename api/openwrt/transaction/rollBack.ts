import type { Connection, Session } from '../rpc/Connection';
import { isGranted } from '../rpc/grants';

/** False where stock grants have no rollback call, so that the only way back is to wait. */
export async function rollBack(connection: Connection, applier: Session): Promise<boolean> {
  const canRollBack = isGranted(applier.grants, 'uci', 'rollback');
  if (canRollBack) await connection.send(applier, [['uci', 'rollback']], connection.quickTimeoutMs);
  return canRollBack;
}
