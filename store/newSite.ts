// The two ways to a local site that this phone does not have yet.
import { createFinder, createLocalSite } from '@/api/local';
import type { DeviceFinder } from '@/api/SiteApi';
import { ports } from '@/platform/ports';
import type { NetworkDraft } from '@/types/network';
import type { SignIn, SiteDetails } from '@/types/site';
import { beginAdoption } from './adoptionRun';
import { enterSite } from './openSite';

export const newFinder = (): DeviceFinder => createFinder(ports);

interface FirstSetup {
  details: SiteDetails;
  admin: SignIn;
  network: NetworkDraft;
  /** The primary first. */
  foundIds: string[];
}

/** The site is listed before any device changes, so that a restart of the app can carry on. */
export async function startSite(finder: DeviceFinder, setup: FirstSetup): Promise<void> {
  const { details, admin, network, foundIds } = setup;
  const api = await createLocalSite(ports, { details, admin, networks: [network], finder });
  try {
    await enterSite(api);
  } catch (error) {
    await api.erase();
    throw error;
  }
  void beginAdoption(api, foundIds);
}

/** Opens the site that an unlocked device holds. */
export async function recoverSite(finder: DeviceFinder, foundId: string, details: SiteDetails): Promise<void> {
  const api = await createLocalSite(ports, { details, admin: null, finder });
  try {
    await api.joinExisting(foundId);
    await enterSite(api);
  } catch (error) {
    await api.erase();
    throw error;
  }
}
