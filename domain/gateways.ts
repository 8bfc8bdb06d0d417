// A network kept apart is a VLAN with one gateway. These rules read who that is.
import type { Gateway } from '@/types/gateway';
import type { Member, Roster, Settings } from '@/types/localSite';
import type { WirelessNetwork } from '@/types/network';

export const gatewayOf = ({ gateways }: Pick<Settings, 'gateways'>, vlan: number): Gateway | undefined =>
  gateways?.find((gateway) => gateway.vlan === vlan);

/** The networks whose addresses this device gives out. */
export const servedBy = (settings: Settings, deviceId: string): WirelessNetwork[] =>
  settings.config.networks.filter(
    ({ keptApart, vlan }) => keptApart && gatewayOf(settings, vlan)?.served?.deviceId === deviceId,
  );

export const hasLeft = ({ served }: Gateway, { members }: Roster): boolean =>
  served !== undefined && !members.some(({ id }) => id === served.deviceId);

/** Imported networks have no gateway until a change gives them one, and a gateway may have been forgotten. */
export const lackingGateway = (settings: Settings, roster: Roster): WirelessNetwork[] =>
  settings.config.networks.filter(({ keptApart, vlan }) => {
    const gateway = gatewayOf(settings, vlan);
    return keptApart && (!gateway || hasLeft(gateway, roster));
  });

/** A cabled host that tags the VLAN gets in, so cables carry it only for another access point that needs it. */
export const crossesCables = ({ vlan, served }: Gateway, members: Member[]): boolean =>
  !served ||
  members.some(
    ({ id, type, unreachedVlans }) => type === 'ap' && id !== served.deviceId && !unreachedVlans?.includes(vlan),
  );
