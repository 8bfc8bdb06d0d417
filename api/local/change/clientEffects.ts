// What a planned change does to the clients that are connected now.
import type { Planned } from '@/api/openwrt/plan/disruption';
import { isSectionOf } from '@/api/openwrt/plan/networks';
import { strandedClients } from '@/api/openwrt/plan/strandedClients';
import { mergeClients } from '@/api/openwrt/read/clients';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { shutOutWarnings, unlistedPhoneWarning } from '@/domain/accessWarnings';
import type { AwaitedClient } from '@/types/client';
import type { SiteConfig } from '@/types/config';
import type { ChangePlan } from '@/types/push';
import type { LocalSite } from '../device/LocalSite';

interface ClientEffects extends Pick<ChangePlan, 'warnings' | 'clientsStranded' | 'phoneMayBeRefused'> {
  /** Those of the stranded that the owner will want back: not guests, and not this phone. */
  awaited: AwaitedClient[];
}

export function clientEffects(
  site: LocalSite,
  snapshots: Map<string, Snapshot>,
  planned: Planned[],
  after: SiteConfig,
): ClientEffects {
  const before = site.settings.config;
  const clients = mergeClients([...snapshots], site.phoneAddress);
  const sectionOf = new Map(strandedClients(planned).map(({ mac, wifi }) => [mac, wifi]));
  const phoneWarning = unlistedPhoneWarning(before, after, clients);
  return {
    clientsStranded: sectionOf.size,
    phoneMayBeRefused: phoneWarning !== null,
    awaited: clients.flatMap(({ mac, name, isThisPhone }) => {
      const wifi = sectionOf.get(mac);
      const network = wifi && after.networks.find((one) => isSectionOf(one, wifi));
      return network && !network.isGuest && !isThisPhone ? { mac, name: name ?? '', networkId: network.id } : [];
    }),
    warnings: [...shutOutWarnings(before, after, clients), ...(phoneWarning ? [phoneWarning] : [])],
  };
}
