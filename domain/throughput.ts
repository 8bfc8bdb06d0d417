import { POLL_INTERVAL_MS, SECOND, SPARKLINE_SPAN_MS } from '@/constants/timing';
import type { UsageSample } from '@/types/usage';

/** Rates are in bytes per second. `position` runs from 0, ten minutes before the end, to 1. */
export interface RatePoint {
  position: number;
  down: number;
  up: number;
}

/** The ten minutes up to the last sample, as unbroken runs. Time that nobody measured is a gap between two runs. */
export function throughputRuns(samples: UsageSample[]): RatePoint[][] {
  const last = samples.at(-1);
  if (!last) return [];
  const start = Date.parse(last.at) - SPARKLINE_SPAN_MS;
  const positionOf = (time: number): number => Math.max(0, (time - start) / SPARKLINE_SPAN_MS);

  const runs: RatePoint[][] = [];
  let measuredUntil = -Infinity;
  for (const { at, seconds, rxBytes, txBytes } of samples) {
    const until = Date.parse(at);
    if (until <= start || seconds <= 0) continue;
    const from = until - seconds * SECOND;
    const rates = { down: rxBytes / seconds, up: txBytes / seconds };
    if (from - measuredUntil > 2 * POLL_INTERVAL_MS) runs.push([{ position: positionOf(from), ...rates }]);
    runs.at(-1)?.push({ position: positionOf(until), ...rates });
    measuredUntil = until;
  }
  return runs;
}
