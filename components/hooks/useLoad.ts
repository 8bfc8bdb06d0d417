import { useCallback, useEffect, useRef, useState } from 'react';
import { reportError } from '@/platform/log';

interface Loaded<Data> {
  /** The last good result. It stays while reloading, and after a reload fails. */
  data: Data | null;
  loading: boolean;
  error: string | null;
  reload: () => Promise<void>;
}

interface Outcome<Data> {
  load: () => Promise<Data>;
  data: Data | null;
  error: string | null;
}

/** Runs `load` now and whenever it changes, so wrap it in useCallback. Only the latest call's result counts. */
export function useLoad<Data>(load: () => Promise<Data>): Loaded<Data> {
  const [outcome, setOutcome] = useState<Outcome<Data> | null>(null);
  const [reloading, setReloading] = useState(false);
  const latest = useRef(0);

  const settle = useCallback((): Promise<void> => {
    const turn = ++latest.current;
    const finish = (data: Data | null, error: string | null): void => {
      if (turn !== latest.current) return;
      setOutcome((last) => ({ load, error, data: error && last?.load === load ? last.data : data }));
      setReloading(false);
    };
    return load().then(
      (data) => finish(data, null),
      (cause: unknown) => finish(null, reportError('loading a screen', cause)),
    );
  }, [load]);

  useEffect(() => void settle(), [settle]);

  const reload = useCallback((): Promise<void> => {
    setReloading(true);
    return settle();
  }, [settle]);

  const current = outcome?.load === load ? outcome : null;
  return { data: current?.data ?? null, error: current?.error ?? null, loading: !current || reloading, reload };
}
