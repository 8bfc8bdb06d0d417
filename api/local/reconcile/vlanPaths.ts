// Keeping the path of a network that is kept apart in step with the site's members.
import { gatewayOf } from '@/domain/gateways';
import type { Failure } from '@/types/failure';
import type { Settings } from '@/types/localSite';
import { goalFor } from '../device/goals';
import type { LocalSite } from '../device/LocalSite';
import { writeOrThrow } from '../device/writeDevice';
import { memberEdited } from '../state/members';

/** An access point can prove its lease only once the gateway and the switches tag their cables for it. */
export async function tagCablesFor(site: LocalSite, deviceIds: string[]): Promise<void> {
  const gatewayIds = (site.settings.gateways ?? []).flatMap(({ served }) => served?.deviceId ?? []);
  if (gatewayIds.length === 0 || !deviceIds.some((id) => site.find(id)?.type === 'ap')) return;
  const onPath = site.adopted().filter(({ id, type }) => type === 'switch' || gatewayIds.includes(id));
  await Promise.all(
    onPath
      .filter(({ id }) => !site.isUnresolved(id))
      .map(({ id }) =>
        writeOrThrow(site, id, goalFor(site, id, site.ports.crypto.uuid(), { parts: ['links'] })).catch(
          site.ports.log.catching(`tag the cables of ${id}`),
        ),
      ),
  );
}

/** A device that the gateway's tags do not reach leaves that network out, so that its other changes still work. */
export function noteIfUnreached(site: LocalSite, deviceId: string, settings: Settings, failure?: Failure): boolean {
  const { code, vlan } = failure ?? {};
  const unreached = site.find(deviceId)?.unreachedVlans ?? [];
  const gatewayId = vlan === undefined ? undefined : gatewayOf(settings, vlan)?.served?.deviceId;
  if (code !== 'noAddress' || vlan === undefined || unreached.includes(vlan) || !gatewayId || gatewayId === deviceId)
    return false;
  site.store.apply(memberEdited(deviceId, { unreachedVlans: [...unreached, vlan] }));
  return true;
}
