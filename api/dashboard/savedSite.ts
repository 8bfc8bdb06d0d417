// What the phone keeps of a dashboard site. The dashboard holds the truth; this shows while it is out of reach.
import { z } from 'zod';
import { alertSchema } from '@/types/alert';
import { siteConfigSchema } from '@/types/config';
import { otherNetworkSchema } from '@/types/network';
import { devicePushSchema } from '@/types/push';
import type { Site } from '@/types/site';
import { usageSampleSchema } from '@/types/usage';
import type { Ports } from '../ports';
import { SavedDocument } from '../SavedDocument';
import { readingSchema } from './readings';
import { deviceRow } from './replies';

/** `left` is what the push left, since Undo is refused once that has changed. Version 1 did not keep it. */
const undoSchema = z.union([
  z.object({ config: siteConfigSchema, left: siteConfigSchema.optional() }),
  z.object({ deviceId: z.string(), name: z.string(), left: z.string().optional() }),
]);

const savedPushSchema = z.object({
  id: z.string(),
  changes: z.array(z.string()),
  devices: z.array(
    devicePushSchema.extend({
      /** The dashboard was seen to hold this change for the device, so its next status may speak of it. */
      queued: z.boolean(),
      wasModified: z.boolean(),
      sentAt: z.number(),
      /** Later statuses are about something else. */
      final: z.boolean().optional(),
    }),
  ),
  undo: undoSchema.nullable(),
  dismissed: z.boolean(),
  /** The networks that it sends on a VLAN. A device reports only that it took its settings. */
  onVlans: z.array(z.string()).optional(),
});
export type SavedPush = z.infer<typeof savedPushSchema>;

const savedSiteSchema = z.object({
  config: siteConfigSchema,
  otherNetworks: z.array(otherNetworkSchema),
  deviceRows: z.array(deviceRow),
  readings: z.record(z.string(), readingSchema),
  samples: z.array(usageSampleSchema),
  clientCount: z.number().nullable(),
  alerts: z.array(alertSchema),
  /** Devices that are giving up their configuration, to be deleted once they have. */
  leavingIds: z.array(z.string()),
  push: savedPushSchema.nullable(),
  lastAnswer: z.number().nullable(),
});
export type SavedSite = z.infer<typeof savedSiteSchema>;

export const siteDocument = (ports: Ports, siteId: string): SavedDocument<SavedSite> =>
  new SavedDocument(ports, `lanward.dashboard-site.${siteId}`, { version: 1, schema: savedSiteSchema });

export const emptySite = ({ name, country, timeZone }: Site): SavedSite => ({
  config: { details: { name, country, timeZone }, networks: [], clientRules: [], allowedOnly: false },
  otherNetworks: [],
  deviceRows: [],
  readings: {},
  samples: [],
  clientCount: null,
  alerts: [],
  leavingIds: [],
  push: null,
  lastAnswer: null,
});
