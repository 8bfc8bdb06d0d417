// Throughput from byte counters that restart whenever an interface or a device does.
import { OFFLINE_AFTER_MS, SECOND, SPARKLINE_SPAN_MS } from '@/constants/timing';
import type { UsageSample } from '@/types/usage';

export interface Counters {
  at: number;
  /** Bytes that clients received and sent, by a name that changes when the counter restarts. */
  byInterface: Map<string, { rx: number; tx: number }>;
}

/** Bytes per second between two readings. After a gap or a reset there is no telling, and so no spike. */
export function ratesBetween(earlier: Counters | undefined, later: Counters): { rx: number; tx: number } | null {
  if (!earlier || later.at <= earlier.at || later.at - earlier.at > OFFLINE_AFTER_MS) return null;
  const seconds = (later.at - earlier.at) / SECOND;
  const rates = { rx: 0, tx: 0 };
  for (const [name, { rx, tx }] of later.byInterface) {
    const old = earlier.byInterface.get(name);
    if (!old || rx < old.rx || tx < old.tx) continue;
    rates.rx += (rx - old.rx) / seconds;
    rates.tx += (tx - old.tx) / seconds;
  }
  return rates;
}

/** Adds one device's share to the sample of its poll, and drops samples that have left the sparkline. */
export function withShare(samples: UsageSample[], share: UsageSample): UsageSample[] {
  const known = samples.find(({ at }) => at === share.at);
  const sample = {
    ...share,
    rxBytes: share.rxBytes + (known?.rxBytes ?? 0),
    txBytes: share.txBytes + (known?.txBytes ?? 0),
  };
  const oldest = Date.parse(share.at) - SPARKLINE_SPAN_MS;
  const others = samples.filter((other) => other !== known && Date.parse(other.at) >= oldest);
  return [...others, sample].sort((one, other) => (one.at < other.at ? -1 : 1));
}
