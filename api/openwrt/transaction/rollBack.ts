import type { Connection, Session } from '../rpc/Connection';

/** False where stock grants have no rollback call, so that the only way back is to wait. */
export async function rollBack(connection: Connection, applier: Session): Promise<boolean> {
  if (applier.canRollBack) await connection.send(applier, [['uci', 'rollback']], connection.quickTimeoutMs);
  return applier.canRollBack;
}
