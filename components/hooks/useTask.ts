import { useRef, useState } from 'react';
import { log } from '@/platform/log';
import { ownerMessage } from '@/types/errors';

interface Task<Args extends unknown[]> {
  /** Never rejects: resolves with whether it worked. A call while one is running does nothing. */
  run: (...args: Args) => Promise<boolean>;
  busy: boolean;
  /** Why the last run failed, in the owner's words. */
  error: string | null;
  cause: unknown;
  clear: () => void;
}

/** An action that the owner starts, with its busy and failed states. */
export function useTask<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>): Task<Args> {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{ cause: unknown } | null>(null);

  async function run(...args: Args): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await work(...args);
      return true;
    } catch (cause) {
      log.note('an action of the owner’s', cause);
      setFailure({ cause });
      return false;
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {
    run,
    busy,
    error: failure && ownerMessage(failure.cause),
    cause: failure?.cause,
    clear: () => setFailure(null),
  };
}
