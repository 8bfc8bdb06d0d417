// Opening, creating and erasing local sites.
import { shortId } from '@/api/openwrt/read/siteRecord';
import type { Ports } from '@/api/ports';
import { eraseStacks, openStacks } from '@/api/restconf';
import type { SiteApi } from '@/api/SiteApi';
import { draftConfig, validated } from '@/domain/editConfig';
import { keyIdsFor } from '@/domain/keys';
import { EMPTY_ROSTER } from '@/domain/roster';
import type { ClientName, RuleDraft } from '@/types/client';
import { isSiteError, SiteError } from '@/types/errors';
import type { Settings } from '@/types/localSite';
import type { NetworkDraft } from '@/types/network';
import { adminSchema, type SignIn, type Site, type SiteDetails } from '@/types/site';
import { toIso } from '@/utils/time';
import { Finder } from './adoption/Finder';
import { LocalSite } from './device/LocalSite';
import { localSiteApi } from './localSiteApi';
import { Scheduler } from './Scheduler';
import { AlertLog } from './state/AlertLog';
import { alertsDocument, cacheDocument, eraseDocuments, logDocument, siteDocument, siteIdsIn } from './state/documents';
import { settingsOf } from './state/selectors';
import { SiteStore } from './state/SiteStore';

export type { Finder };

export interface NewLocalSite {
  details: SiteDetails;
  /** Null when the password is still to be asked for, as after an import. */
  admin: SignIn | null;
  networks?: NetworkDraft[];
  clientRules?: RuleDraft[];
  clientNames?: ClientName[];
  allowedOnly?: boolean;
  /** The finder whose results the site will adopt. */
  finder?: Finder;
}

export const createFinder = (ports: Ports): Finder => new Finder(ports);

export async function createLocalSite(
  ports: Ports,
  { details, admin, networks = [], clientRules = [], clientNames, allowedOnly = false, finder }: NewLocalSite,
): Promise<SiteApi> {
  const { crypto, clock } = ports;
  const id = crypto.uuid();
  const config = draftConfig(
    { details, networks, clientRules, clientNames, allowedOnly },
    { siteId: id, now: clock.now(), newId: () => crypto.uuid() },
  );
  const { username, password } = admin ? validated(adminSchema, admin) : { username: 'admin', password: '' };
  const newId = (): string => shortId(crypto.uuid());
  const first: Settings = {
    ...{ recordId: crypto.uuid(), revision: 1, changeId: newId(), ancestors: [], adminName: username },
    ...{ config, keyIds: {}, takenOver: [], history: [] },
  };
  const store = await SiteStore.create(ports, id, {
    phoneId: newId(),
    password,
    passwordChanges: 0,
    link: { id: '', passphrase: '' },
    changeId: first.changeId,
    versions: { [first.changeId]: { ...first, keyIds: keyIdsFor(config.networks, first, newId) } },
    roster: EMPTY_ROSTER,
    devices: {},
    pairings: [],
    journal: null,
  }).catch(async (error: unknown) => {
    await eraseLocalSite(ports, id).catch(ports.log.catching('erase a site that was not saved'));
    throw error;
  });
  const listed: Site = { ...config.details, id, mode: 'local', createdAt: toIso(clock.now()) };
  return start(new LocalSite(ports, id, store), listed, finder);
}

export async function openLocalSite(ports: Ports, listed: Site): Promise<SiteApi> {
  const store = await SiteStore.open(ports, listed.id);
  if (!store)
    throw new SiteError(
      'storage',
      'This site’s data is missing from the phone. Remove it, then open it again from one of its devices.',
    );
  return start(new LocalSite(ports, listed.id, store), listed);
}

export async function eraseLocalSite(ports: Ports, siteId: string): Promise<void> {
  await Promise.all([eraseDocuments(ports, siteId), eraseStacks(ports, siteId)]);
}

async function readableSettings(ports: Ports, siteId: string): Promise<Settings | undefined> {
  try {
    const store = await SiteStore.open(ports, siteId);
    return store ? settingsOf(store.data) : undefined;
  } catch (error) {
    if (!isSiteError(error, 'storage')) throw error;
    return ports.log.catching('read a saved site')(error);
  }
}

/** The one of `sites` that is this phone's copy of a device's site record. */
export async function findLocalSite(ports: Ports, sites: Site[], recordId: string): Promise<Site | undefined> {
  for (const site of sites) if ((await readableSettings(ports, site.id))?.recordId === recordId) return site;
  return undefined;
}

/** The sites saved under `keys`, for when their list is lost. Those that cannot be read are erased. */
export async function salvageLocalSites(ports: Ports, keys: readonly string[]): Promise<Site[]> {
  const sites: Site[] = [];
  for (const id of siteIdsIn(keys)) {
    const settings = await readableSettings(ports, id);
    if (settings) sites.push({ ...settings.config.details, id, mode: 'local', createdAt: toIso(ports.clock.now()) });
    else await eraseLocalSite(ports, id);
  }
  return sites;
}

/** For the app's start: a site whose creation was cut short is in no list, so nothing else would ever erase it. */
export async function eraseUnfinishedSites(ports: Ports, keys: readonly string[], listed: Site[]): Promise<void> {
  for (const id of siteIdsIn(keys).filter((one) => !listed.some((site) => site.id === one))) {
    const site = await siteDocument(ports, id).load();
    if (!site || site.roster.members.length === 0) await eraseLocalSite(ports, id);
  }
}

async function start(site: LocalSite, listed: Site, finder = new Finder(site.ports)): Promise<SiteApi> {
  const { ports, id: siteId } = site;
  // The site works without its history. A damaged copy has been kept aside, and the owner is told.
  const losses: string[] = [];
  const orNothing = (error: unknown): null => {
    if (!isSiteError(error, 'storage')) throw error;
    ports.log.note('read a site’s history', error);
    losses.push(error.message);
    return null;
  };
  const [savedAlerts, cache, log] = await Promise.all([
    alertsDocument(ports, siteId).load().catch(orNothing),
    cacheDocument(ports, siteId).load().catch(orNothing),
    logDocument(ports, siteId).load().catch(ports.log.catching('read the diagnostic log')),
  ]);
  ports.log.restore(log ?? []);
  const alerts = new AlertLog(ports, siteId, savedAlerts, () => site.changed());
  if (losses.length > 0)
    alerts.raise({ severity: 'warning', message: 'Earlier alerts or figures could not be read', detail: losses[0] });
  const stacks = await openStacks({
    ports,
    siteId,
    onChange: () => site.changed(),
    raise: (alert) => alerts.raise(alert),
  });
  return localSiteApi(new Scheduler(site, alerts, finder, stacks, cache), listed, () => eraseLocalSite(ports, siteId));
}
