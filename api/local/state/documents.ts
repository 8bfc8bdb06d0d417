// Everything that a phone stores of a local site.
import { z } from 'zod';
import { logEntrySchema, type LogEntry } from '@/api/diagnostics';
import type { Ports } from '@/api/ports';
import { SavedDocument } from '@/api/SavedDocument';
import { alertSchema } from '@/types/alert';
import { localCacheSchema, localSiteSchema, versionsSchema, type LocalCache } from '@/types/localSite';
import { cacheFromVersion1, siteFromVersion1 } from './migrations';

/** Only a site that has just been migrated has its settings inside. */
const storedSiteSchema = localSiteSchema.partial({ versions: true });
export type StoredSite = z.infer<typeof storedSiteSchema>;

const alertsSchema = z.object({ alerts: z.array(alertSchema), ongoing: z.array(z.string()) });
export type StoredAlerts = z.infer<typeof alertsSchema>;

const keyOf = (siteId: string, part = ''): string => `lanward.site.${siteId}${part}`;

export const siteIdsIn = (keys: readonly string[]): string[] => [
  ...new Set(keys.flatMap((key) => /^lanward\.site\.([^.]+)(\.settings)?$/.exec(key)?.[1] ?? [])),
];

export const siteDocument = (ports: Ports, siteId: string): SavedDocument<StoredSite> =>
  new SavedDocument(ports, keyOf(siteId), {
    version: 2,
    schema: storedSiteSchema,
    migrations: { 1: (data) => siteFromVersion1(data, siteId) },
  });

export const versionsDocument = (ports: Ports, siteId: string): SavedDocument<z.infer<typeof versionsSchema>> =>
  new SavedDocument(ports, keyOf(siteId, '.settings'), { version: 2, schema: versionsSchema });

export const cacheDocument = (ports: Ports, siteId: string): SavedDocument<LocalCache> =>
  new SavedDocument(ports, keyOf(siteId, '.cache'), {
    version: 2,
    schema: localCacheSchema,
    migrations: { 1: cacheFromVersion1 },
  });

export const alertsDocument = (ports: Ports, siteId: string): SavedDocument<StoredAlerts> =>
  new SavedDocument(ports, keyOf(siteId, '.alerts'), { version: 1, schema: alertsSchema });

export const logDocument = (ports: Ports, siteId: string): SavedDocument<LogEntry[]> =>
  new SavedDocument(ports, keyOf(siteId, '.log'), { version: 1, schema: z.array(logEntrySchema) });

export async function eraseDocuments(ports: Ports, siteId: string): Promise<void> {
  for (const document of [versionsDocument, cacheDocument, alertsDocument, logDocument, siteDocument])
    await document(ports, siteId).erase();
}
