import { z } from 'zod';

export const SEVERITIES = ['critical', 'warning', 'info'] as const;
export type Severity = (typeof SEVERITIES)[number];

export const alertSchema = z.object({
  id: z.string(),
  siteId: z.string(),
  deviceId: z.string().optional(),
  severity: z.enum(SEVERITIES),
  message: z.string(),
  /** More about it, and what to do next. */
  detail: z.string().optional(),
  time: z.string(),
  acknowledged: z.boolean(),
});
export type SiteAlert = z.infer<typeof alertSchema>;
