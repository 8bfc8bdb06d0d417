// What a device's monitoring report says, in the app's terms. Devices report every five minutes.
import { z } from 'zod';
import { MINUTE, SECOND } from '@/constants/timing';
import type { DeviceDetail } from '@/types/device';
import type { Band } from '@/types/network';
import { sumOf } from '@/utils/sumOf';
import { inZone } from '@/utils/time';
import type { DeviceReport } from './replies';

export const readingSchema = z.object({
  /** The device's own clock, in seconds. */
  localTime: z.number(),
  measuredAt: z.number(),
  hasRadio: z.boolean(),
  ssids: z.array(z.string()),
  /** Counters since the device started, as clients see them. */
  rxBytes: z.number(),
  txBytes: z.number(),
  /** Since the report before, unless a counter was reset. */
  rate: z.object({ seconds: z.number(), rxPerSecond: z.number(), txPerSecond: z.number() }).nullable(),
});
export type Reading = z.infer<typeof readingSchema>;

/** OpenWrt adds its time zone's offset to `local_time`, and the device may be on UTC or on the site's zone. */
function measuredAt(localTime: number, timeZone: string, now: number): number {
  const asUtc = localTime * SECOND;
  const past = [asUtc, asUtc + inZone(now, timeZone).getTimezoneOffset() * MINUTE].filter(
    (time) => time <= now + MINUTE,
  );
  return past.length > 0 ? Math.min(now, Math.max(...past)) : now;
}

export function toReading(report: DeviceReport, before: Reading | undefined, timeZone: string, now: number): Reading {
  const localTime = report.general?.local_time ?? 0;
  if (before?.localTime === localTime) return before;
  const serving = report.interfaces.filter(({ wireless }) => wireless?.mode === 'access_point');
  // The monitoring agent has already turned an access point's counters to the clients' side.
  const rxBytes = sumOf(serving, ({ statistics }) => statistics?.rx_bytes);
  const txBytes = sumOf(serving, ({ statistics }) => statistics?.tx_bytes);
  const seconds = localTime - (before?.localTime ?? localTime);
  const restarted = (report.general?.uptime ?? Infinity) < seconds;
  const counted = before && seconds > 0 && !restarted && rxBytes >= before.rxBytes && txBytes >= before.txBytes;
  return {
    localTime,
    measuredAt: localTime ? measuredAt(localTime, timeZone, now) : now,
    hasRadio: (before?.hasRadio ?? false) || report.interfaces.some(({ wireless }) => wireless),
    ssids: [...new Set(serving.flatMap(({ wireless }) => wireless?.ssid ?? []))],
    rxBytes,
    txBytes,
    rate: counted
      ? {
          seconds,
          rxPerSecond: (rxBytes - before.rxBytes) / seconds,
          txPerSecond: (txBytes - before.txBytes) / seconds,
        }
      : null,
  };
}

function bandOf(megahertz: number | undefined): Band | null {
  if (!megahertz) return null;
  if (megahertz < 3000) return '2.4';
  return megahertz < 5925 ? '5' : '6';
}

/** A report lists networks, not radios: those on one frequency share a radio. */
function radiosIn({ interfaces }: DeviceReport): DeviceDetail['radios'] {
  const frequencies = new Set(interfaces.flatMap(({ wireless }) => (wireless ? [wireless.frequency] : [])));
  return [...frequencies].map((frequency) => {
    const sharing = interfaces.filter(({ wireless }) => wireless && wireless.frequency === frequency);
    return {
      name: sharing[0]?.name ?? '',
      band: bandOf(frequency),
      channel: sharing[0]?.wireless?.channel ?? null,
      on: sharing.some(({ up }) => up),
      clients: sumOf(sharing, ({ wireless }) => wireless?.clients.length),
    };
  });
}

export function toDetail(report: DeviceReport | null, events: DeviceDetail['events']): DeviceDetail {
  const { load: [load] = [], cpus = 1, memory } = report?.resources ?? {};
  return {
    uptimeSeconds: report?.general?.uptime ?? null,
    // The dashboard's own CPU chart is this figure too.
    cpuPercent: load === undefined ? null : Math.min(100, Math.round((100 * load) / (cpus || 1))),
    memory: memory
      ? {
          usedBytes: Math.max(0, memory.total - memory.free - (memory.buffered ?? 0) - (memory.cached ?? 0)),
          totalBytes: memory.total,
        }
      : null,
    ports: (report?.interfaces ?? [])
      .filter(({ type }) => type === 'ethernet')
      .map(({ name, up, speed }) => ({ name, up, speedMbps: Number(/^\d+/.exec(speed)?.[0]) || null })),
    radios: report ? radiosIn(report) : [],
    events,
  };
}
