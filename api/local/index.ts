// Opening, creating and erasing local sites.
import { shortId } from '@/api/openwrt/read/siteRecord';
import type { Ports } from '@/api/ports';
import { eraseStacks, openStacks } from '@/api/restconf';
import { SavedDocument } from '@/api/SavedDocument';
import type { SiteApi } from '@/api/SiteApi';
import { draftConfig, validated } from '@/domain/editConfig';
import type { RuleDraft } from '@/types/client';
import { isSiteError, SiteError } from '@/types/errors';
import { localSiteSchema, type LocalSiteData } from '@/types/localSite';
import type { NetworkDraft } from '@/types/network';
import { adminSchema, type SignIn, type Site, type SiteDetails } from '@/types/site';
import { toIso } from '@/utils/time';
import { AlertLog, alertsDocument } from './AlertLog';
import { Engine } from './Engine';
import { Finder } from './adoption/Finder';
import { LocalSite } from './LocalSite';
import { localSiteApi } from './localSiteApi';
import { cacheDocument } from './monitor/Monitor';

export type { Finder };

export interface NewLocalSite {
  details: SiteDetails;
  /** Null when the password is still to be asked for, as after an import. */
  admin: SignIn | null;
  networks?: NetworkDraft[];
  clientRules?: RuleDraft[];
  allowedOnly?: boolean;
  /** The finder whose results the site will adopt. */
  finder?: Finder;
}

const siteDocument = (ports: Ports, siteId: string): SavedDocument<LocalSiteData> =>
  new SavedDocument(ports, `lanward.site.${siteId}`, { version: 1, schema: localSiteSchema });

export const createFinder = (ports: Ports): Finder => new Finder(ports);

export async function createLocalSite(
  ports: Ports,
  { details, admin, networks = [], clientRules = [], allowedOnly = false, finder }: NewLocalSite,
): Promise<SiteApi> {
  const { crypto, clock } = ports;
  const id = crypto.uuid();
  const config = draftConfig(
    { details, networks, clientRules, allowedOnly },
    { siteId: id, now: clock.now(), newId: () => crypto.uuid() },
  );
  const { username, password } = admin ? validated(adminSchema, admin) : { username: 'admin', password: '' };
  const data: LocalSiteData = {
    password,
    link: { id: '', passphrase: '' },
    settings: {
      recordId: crypto.uuid(),
      revision: 1,
      changeId: shortId(crypto.uuid()),
      history: [],
      adminName: username,
      config,
      takenOver: [],
    },
    roster: { members: [], removedIds: [] },
    notes: {},
    pairings: [],
    journal: null,
  };
  const document = siteDocument(ports, id);
  await document.save(data);
  return start(
    new LocalSite(ports, id, document, data),
    { ...config.details, id, mode: 'local', createdAt: toIso(clock.now()) },
    finder,
  );
}

export async function openLocalSite(ports: Ports, listed: Site): Promise<SiteApi> {
  const document = siteDocument(ports, listed.id);
  const data = await document.load();
  if (!data)
    throw new SiteError(
      'storage',
      'This site’s data is missing from the phone. Remove it, then open it again from one of its devices.',
    );
  return start(new LocalSite(ports, listed.id, document, data), listed);
}

export async function eraseLocalSite(ports: Ports, siteId: string): Promise<void> {
  await Promise.all([
    siteDocument(ports, siteId).erase(),
    cacheDocument(ports, siteId).erase(),
    alertsDocument(ports, siteId).erase(),
    eraseStacks(ports, siteId),
  ]);
}

async function readableData(ports: Ports, siteId: string): Promise<LocalSiteData | null> {
  try {
    return await siteDocument(ports, siteId).load();
  } catch (error) {
    if (!isSiteError(error, 'storage')) throw error;
    return null;
  }
}

/** The one of `sites` that is this phone's copy of a device's site record. */
export async function findLocalSite(ports: Ports, sites: Site[], recordId: string): Promise<Site | undefined> {
  for (const site of sites) if ((await readableData(ports, site.id))?.settings.recordId === recordId) return site;
  return undefined;
}

/** The sites saved under `keys`, for when their list is lost. Those that cannot be read are erased. */
export async function salvageLocalSites(ports: Ports, keys: readonly string[]): Promise<Site[]> {
  const sites: Site[] = [];
  for (const id of keys.flatMap((key) => /^lanward\.site\.([^.]+)$/.exec(key)?.[1] ?? [])) {
    const data = await readableData(ports, id);
    if (data) sites.push({ ...data.settings.config.details, id, mode: 'local', createdAt: toIso(ports.clock.now()) });
    else await eraseLocalSite(ports, id);
  }
  return sites;
}

async function start(site: LocalSite, listed: Site, finder = new Finder(site.ports)): Promise<SiteApi> {
  const { ports, id: siteId } = site;
  // The site works without its history. A damaged copy has been kept aside, and the owner is told.
  const losses: string[] = [];
  const orNothing = (error: unknown): null => {
    if (!isSiteError(error, 'storage')) throw error;
    losses.push(error.message);
    return null;
  };
  const [log, cache] = await Promise.all([
    alertsDocument(ports, siteId).load().catch(orNothing),
    cacheDocument(ports, siteId).load().catch(orNothing),
  ]);
  const alerts = new AlertLog(site, log);
  if (losses.length > 0)
    alerts.raise({ severity: 'warning', message: 'Earlier alerts or figures could not be read', detail: losses[0] });
  const stacks = await openStacks({
    ports,
    siteId,
    onChange: () => site.changed(),
    raise: (alert) => alerts.raise(alert),
  });
  return localSiteApi(new Engine(site, alerts, finder, stacks, cache), listed, () => eraseLocalSite(ports, siteId));
}
