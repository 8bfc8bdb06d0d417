// The sites that this phone knows, with what the list shows of each, and which one was open last.
import { z } from 'zod';
import { create } from 'zustand';
import { findLocalSite } from '@/api/local';
import { SavedDocument } from '@/api/SavedDocument';
import { log } from '@/platform/log';
import { ports } from '@/platform/ports';
import { SEVERITIES } from '@/types/alert';
import { ownerMessage, SiteError } from '@/types/errors';
import { siteSchema, type Site } from '@/types/site';
import { isSame } from '@/utils/isSame';
import { salvageSites } from './drivers';

const entrySchema = z.object({
  site: siteSchema,
  /** Null until the site is first opened. */
  deviceCount: z.number().nullable(),
  worstSeverity: z.enum(SEVERITIES).nullable(),
});
export type SiteEntry = z.infer<typeof entrySchema>;

const listSchema = z.object({ entries: z.array(entrySchema), lastOpenId: z.string().nullable() });
type SavedList = z.infer<typeof listSchema>;

interface SiteList extends SavedList {
  /** Why the saved list cannot be read. Nothing is written over it until `startNewList`. */
  fault: string | null;
}

const EMPTY: SavedList = { entries: [], lastOpenId: null };
const KEY = 'lanward.sites';
const saved = new SavedDocument(ports, KEY, { version: 1, schema: listSchema });

export const useSiteList = create<SiteList>(() => ({ ...EMPTY, fault: null }));

export async function loadSiteList(): Promise<void> {
  try {
    useSiteList.setState({ ...((await saved.load()) ?? EMPTY), fault: null });
  } catch (error) {
    log.note('loading the site list', error);
    useSiteList.setState({ ...EMPTY, fault: ownerMessage(error) });
  }
}

/** The owner's way on from a list that cannot be read. It may be a newer version's, so a copy stays. */
export async function startNewList(): Promise<void> {
  const unread = await ports.storage.get(KEY);
  if (unread) await ports.storage.set(`${KEY}.replaced`, unread);
  const entries = (await salvageSites()).map((site) => ({ site, deviceCount: null, worstSeverity: null }));
  await saved.save({ ...EMPTY, entries });
  useSiteList.setState({ ...EMPTY, entries, fault: null });
}

let lastSaved: SavedList | null = null;

async function change(part: Partial<SavedList>): Promise<void> {
  const { fault, ...current } = useSiteList.getState();
  if (fault) throw new SiteError('storage', 'The saved list of sites cannot be read. Go back to the site list first.');
  const next = { ...current, ...part };
  if (!isSame(next, current)) useSiteList.setState(next);
  if (isSame(next, lastSaved)) return;
  lastSaved = next;
  await saved.save(next).catch((error: unknown) => {
    lastSaved = null;
    throw error;
  });
}

/** Adds a site to the list, or updates what the list shows of it. */
export function listSite(site: Site, summary?: Omit<SiteEntry, 'site'>): Promise<void> {
  const { entries } = useSiteList.getState();
  const known = entries.find((entry) => entry.site.id === site.id);
  const next = { deviceCount: null, worstSeverity: null, ...known, ...summary, site };
  return change({ entries: known ? entries.map((entry) => (entry === known ? next : entry)) : [...entries, next] });
}

/** The listed site that a device's record belongs to, if this phone has it already. */
export function findListed(recordId: string): Promise<Site | undefined> {
  const sites = useSiteList.getState().entries.map(({ site }) => site);
  return findLocalSite(ports, sites, recordId);
}

export const rememberOpen = (siteId: string): Promise<void> => change({ lastOpenId: siteId });

export const unlistSite = (siteId: string): Promise<void> =>
  change({ entries: useSiteList.getState().entries.filter((entry) => entry.site.id !== siteId) });
