// The ways to a local site that this phone does not have yet.
import { createFinder, createLocalSite, type Finder } from '@/api/local';
import type { SiteApi } from '@/api/SiteApi';
import { log } from '@/platform/log';
import { ports } from '@/platform/ports';
import type { AdoptionOptions } from '@/types/discovery';
import type { NetworkDraft } from '@/types/network';
import type { SignIn, SiteDetails } from '@/types/site';
import { beginAdoption } from './adoptionRun';
import { enterSite } from './openSite';
import { unlistSite } from './siteList';

export const newFinder = (): Finder => createFinder(ports);

interface FirstSetup {
  details: SiteDetails;
  admin: SignIn;
  network: NetworkDraft;
  /** The primary first. */
  foundIds: string[];
  options: AdoptionOptions;
}

/** Makes a site and opens it. If either that or `prepare` fails, nothing of it is left on the phone. */
export async function enterNewSite(
  options: Parameters<typeof createLocalSite>[1],
  prepare?: (api: SiteApi) => Promise<void>,
): Promise<SiteApi> {
  const api = await createLocalSite(ports, options);
  try {
    await prepare?.(api);
    await enterSite(api);
    return api;
  } catch (error) {
    await api.erase();
    // A list that cannot be saved has still let the site go.
    await unlistSite(api.getSite().id).catch(log.catching('unlisting a site'));
    throw error;
  }
}

/** The site is listed before any device changes, so that a restart of the app can carry on. */
export async function startSite(finder: Finder, setup: FirstSetup): Promise<void> {
  const { details, admin, network, foundIds, options } = setup;
  void beginAdoption(await enterNewSite({ details, admin, networks: [network], finder }), foundIds, options);
}

/** Opens the site that an unlocked device holds. */
export async function recoverSite(finder: Finder, foundId: string, details: SiteDetails): Promise<void> {
  await enterNewSite({ details, admin: null, finder }, (api) => api.joinExisting(foundId));
}
