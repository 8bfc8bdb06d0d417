// The one open site: its SiteApi, a copy of what that last saw for screens to select from, and its polling.
import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { SiteApi } from '@/api/SiteApi';
import { worstOpenSeverity } from '@/domain/alertGroups';
import { log } from '@/platform/log';
import type { Site } from '@/types/site';
import { connectTo, eraseSaved, tidyStorage } from './drivers';
import { checkPhoneObstacle } from './phoneObstacle';
import { pollInForeground } from './polling';
import { listSite, loadSiteList, rememberOpen, unlistSite, useSiteList } from './siteList';
import { steadyDevices } from './steadyDevices';
import { hideToast } from './toast';

const readSite = (api: SiteApi) => ({
  api,
  site: api.getSite(),
  status: api.getLastStatus(),
  devices: api.getDevices(),
  clients: api.getClients(),
  awaitedClients: api.getAwaitedClients(),
  alerts: api.getAlerts(),
  config: api.getConfig(),
  networks: api.getWirelessNetworks(),
  otherNetworks: api.getOtherNetworks(),
  takenOver: api.getTakenOver(),
  push: api.getPush(),
  adoptions: api.getAdoptions(),
  openSetup: api.getOpenSetup(),
  channelClash: api.getChannelClash(),
  stackMembers: api.getStackMembers(),
});
type OpenSite = ReturnType<typeof readSite>;

type SiteStore = StoreApi<{ open: OpenSite | null }>;

const live: SiteStore = createStore(() => ({ open: null }));
let stopWatching: (() => void) | undefined;

export const currentSite = (): OpenSite | null => live.getState().open;

/** What the hooks below select from. A screen provides a copy of its own, which stands still while it is hidden. */
export const ShownSite = createContext(live);

export function copySite(): { copy: SiteStore; follow: () => () => void } {
  const copy: SiteStore = createStore(live.getState);
  const catchUp = (): void => copy.setState(live.getState(), true);
  function follow(): () => void {
    catchUp();
    return live.subscribe(catchUp);
  }
  return { copy, follow };
}

/** For screens that also show while no site is open. `select` must return a stored value, not build a new one. */
export const useSiteIfOpen = <Part>(select: (open: OpenSite | null) => Part): Part =>
  useStore(use(ShownSite), ({ open }) => select(open));

/** For screens inside a site. `select` must return a stored value, not build a new one. */
export const useOpenSite = <Part>(select: (open: OpenSite) => Part): Part =>
  useSiteIfOpen((open) => {
    if (!open) throw new Error('No site is open.');
    return select(open);
  });

export const useSiteApi = (): SiteApi => useOpenSite((open) => open.api);

export const useEditsDisabled = (): boolean =>
  useOpenSite(({ status }) => status.offlineSince !== null || status.blocked !== null);

/** Polls now. What goes wrong shows in the site's status. */
export async function refreshSite(): Promise<void> {
  const api = currentSite()?.api;
  if (!api) return;
  // Not after the poll, which can hang for longer than the gap to the next.
  void checkPhoneObstacle(api);
  await api.getStatus().catch(log.catching('polling'));
}

const summarise = ({ site, devices, alerts }: OpenSite): Promise<void> =>
  listSite(site, { deviceCount: devices.length, worstSeverity: worstOpenSeverity(alerts) });

function mirror(api: SiteApi): void {
  const open = readSite(api);
  const before = currentSite();
  const reachChanged = open.status.offlineSince !== before?.status.offlineSince;
  live.setState({ open: { ...open, devices: steadyDevices(before?.devices, open.devices) } });
  if (reachChanged) void checkPhoneObstacle(api);
  // A summary that fails to save is tried again at the next change.
  summarise(open).catch(log.catching('saving the site list'));
}

/** Makes this the open site, adding it to the site list if it is new. */
export async function enterSite(api: SiteApi): Promise<void> {
  await summarise(readSite(api));
  await rememberOpen(api.getSite().id);
  const previous = currentSite()?.api;
  if (previous === api) return;
  // Its Undo would act on the wrong site.
  hideToast();
  stopWatching?.();
  mirror(api);
  const stopMirroring = api.onChange(() => mirror(api));
  const stopPolling = pollInForeground(refreshSite);
  stopWatching = () => {
    stopMirroring();
    stopPolling();
  };
  // Closing only saves what was last seen. A failure there must not undo the site that is now open.
  await previous?.close().catch(log.catching('closing a site'));
}

export async function openSite(site: Site): Promise<void> {
  if (currentSite()?.site.id !== site.id) await enterSite(await connectTo(site));
}

/** Removes a site's data and secrets from this phone. Its equipment keeps running. */
export async function removeSite(site: Site): Promise<void> {
  const open = currentSite();
  if (open?.site.id === site.id) {
    await open.api.erase();
    hideToast();
    stopWatching?.();
    await unlistSite(site.id).finally(() => live.setState({ open: null }));
  } else {
    await eraseSaved(site);
    await unlistSite(site.id);
  }
}

/** Loads the site list and opens the site that was open last. If that fails, tapping it in the list says why. */
export async function resumeLastSite(): Promise<void> {
  if (currentSite()) return;
  await loadSiteList();
  const { entries, lastOpenId, fault } = useSiteList.getState();
  if (!fault) await tidyStorage(entries.map(({ site }) => site)).catch(log.catching('tidying storage'));
  const last = entries.find((entry) => entry.site.id === lastOpenId);
  if (last) await openSite(last.site).catch(log.catching('opening the last site'));
}
