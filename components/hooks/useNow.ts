import { useEffect, useState } from 'react';
import { MINUTE } from '@/constants/timing';

/** The time in epoch milliseconds, refreshed every `stepMs`. */
export function useNow(stepMs: number = MINUTE): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), stepMs);
    return () => clearInterval(timer);
  }, [stepMs]);
  return now;
}
