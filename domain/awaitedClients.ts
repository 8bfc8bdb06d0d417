// Clients that a change left without the Wi-Fi, until they are seen again.
import type { AwaitedClient, WifiClient } from '@/types/client';
import type { SiteConfig } from '@/types/config';
import { isPrivateMac } from './networks';

/** Nobody waits for a client that has been blocked, or whose network has been deleted or turned off. */
export function stillAwaited(awaited: AwaitedClient[], connected: WifiClient[], config: SiteConfig): AwaitedClient[] {
  if (awaited.length === 0) return awaited;
  const macs = new Set([...connected, ...config.clientRules.filter(({ action }) => action === 'block')].map(({ mac }) => mac));
  return awaited.filter(
    ({ mac, name, networkId }) =>
      !macs.has(mac) &&
      config.networks.some(({ id, enabled }) => id === networkId && enabled) &&
      // A phone makes up another address for a network with a new name.
      !(isPrivateMac(mac) && connected.some((client) => isPrivateMac(client.mac) && client.name === name)),
  );
}

/** The owner's name for it, else their note on its rule, else the name that it gives itself, else its address. */
export const clientLabel = ({ clientNames, clientRules }: SiteConfig, mac: string, hostname: string | null): string =>
  clientNames?.find((named) => named.mac === mac)?.name ||
  clientRules.find((rule) => rule.mac === mac)?.note ||
  hostname ||
  mac;
