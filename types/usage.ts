import { z } from 'zod';

/** Bytes that clients received and sent in the `seconds` before `at`. */
export const usageSampleSchema = z.object({
  siteId: z.string(),
  at: z.string(),
  seconds: z.number(),
  rxBytes: z.number(),
  txBytes: z.number(),
  clients: z.number(),
});
export type UsageSample = z.infer<typeof usageSampleSchema>;

export const USAGE_WINDOWS = ['1h', '24h', '7d'] as const;
export type UsageWindow = (typeof USAGE_WINDOWS)[number];

export interface AppUsage {
  siteId: string;
  app: string;
  bytes: number;
  window: UsageWindow;
}

export interface AppUsageReport {
  /** Most bytes first. */
  apps: AppUsage[];
  /** What traffic and span the figures cover, or why there are none. */
  coverage: string;
}
