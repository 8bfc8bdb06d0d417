// Who is on the site's Wi-Fi, from what each device last reported.
import { mergeClients } from '@/api/openwrt/read/clients';
import { stillAwaited } from '@/domain/awaitedClients';
import type { AwaitedClient, WifiClient } from '@/types/client';
import { keepIfSame } from '@/utils/isSame';
import type { LocalSite } from '../device/LocalSite';
import type { Monitor } from './Monitor';

const lastListed = new WeakMap<LocalSite, { sources: unknown[]; clients: WifiClient[] }>();

/** Most changes to a site bring no new reading, and then thousands of clients are not merged again. */
export function listClients(site: LocalSite, monitor: Monitor): WifiClient[] {
  // While no device answers, the last data stays.
  const ids = new Set(monitor.idsWhere(({ presence }) => !presence.offline || monitor.presence.offline));
  const readings = [...site.seen].filter(([deviceId]) => ids.has(deviceId));
  const sources = [site.phoneAddress, ...readings.map(([, snapshot]) => snapshot)];
  const last = lastListed.get(site);
  if (last?.sources.length === sources.length && sources.every((source, index) => source === last.sources[index]))
    return last.clients;
  const clients = keepIfSame(last?.clients, mergeClients(readings, site.phoneAddress));
  lastListed.set(site, { sources, clients });
  return clients;
}

/** It keeps those that are connected right now out of sight, even before a poll has struck them off. */
export const listAwaitedClients = (site: LocalSite, monitor: Monitor): AwaitedClient[] =>
  stillAwaited(site.data.awaitedClients ?? [], listClients(site, monitor), site.settings.config);
