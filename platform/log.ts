import { systemClock } from '@/api/clock';
import { createDiagnosticLog } from '@/api/diagnostics';
import { ownerMessage } from '@/types/errors';

/** The app's one diagnostic log, which is also `ports.log`. */
export const log = createDiagnosticLog(systemClock);

/** For an error that the owner is shown: records it, and gives it in the owner's words. */
export function reportError(event: string, error: unknown): string {
  log.note(event, error);
  return ownerMessage(error);
}
