// One device's part in the networks that are kept apart: their gateway, or a bridge to it.
import { crossesCables, gatewayOf } from '@/domain/gateways';
import type { Gateway } from '@/types/gateway';
import type { Member } from '@/types/localSite';
import type { WirelessNetwork } from '@/types/network';
import type { SkipReason } from '@/types/skip';
import { layoutOf } from '../read/layout';
import type { Snapshot } from '../read/snapshot';
import type { UciSection } from '../uci';
import { changedOptions, type Operation } from './operations';
import { gatewayAddressing } from './servedSections';
import { planServed, servingObstacle } from './serving';
import { planVlans, vlanInterface, type VlanWish } from './vlans';

export interface Place {
  gateways?: Gateway[];
  member: Member;
  members: Member[];
}

/** What keeps the device from being the gateway of this VLAN. */
export function gatewayObstacle(snapshot: Snapshot, vlan: number): SkipReason | undefined {
  const { refused, interfaces } = planVlans(snapshot, [{ vlan }]);
  if (interfaces.get(vlan) !== vlanInterface(vlan)) return refused.get(vlan) ?? 'vlanInUse';
  return servingObstacle(snapshot, `${layoutOf(snapshot).main?.bridge?.name}.${vlan}`);
}

/** How the device carries a network's VLAN, or why it must not. */
export function vlanWishFor({ vlan, keptApart }: WirelessNetwork, place: Place): VlanWish | SkipReason {
  const gateway = gatewayOf(place, vlan);
  if (!keptApart) return { vlan };
  if (!gateway) return 'unserved';
  const tagsCables = crossesCables(gateway, place.members);
  if (gateway.served?.deviceId === place.member.id)
    return { vlan, tagsCables, addressing: gatewayAddressing(gateway.served.subnet) };
  if (place.member.unreachedVlans?.includes(vlan)) return 'unreached';
  // An access point must tag from the moment that it is adopted, whatever its roster says yet.
  return { vlan, tagsCables: tagsCables || place.member.type === 'ap' };
}

/** The pool and firewall of each VLAN in `carried` that this device serves. */
export const gatewaySections = (
  snapshot: Snapshot,
  place: Place,
  carried: number[],
  publicRanges: string[],
): UciSection[] =>
  (place.gateways ?? []).flatMap(({ vlan, served }): UciSection[] => {
    if (served?.deviceId !== place.member.id || !carried.includes(vlan)) return [];
    const name = vlanInterface(vlan);
    // An access point's firewall often forwards everything by default.
    const shutIn = { name: `${name}_in`, src: '*', dest: name, proto: 'all', target: 'REJECT' };
    return [
      ...planServed(snapshot, { name, subnet: served.subnet, publicRanges }),
      { config: 'firewall', name: shutIn.name, type: 'rule', options: shutIn },
    ];
  });

export const startsServing = (operations: Operation[]): boolean =>
  operations.some(({ config, action, name }) => config === 'dhcp' && action === 'add' && /^lw_v\d+$/.test(name));

/** Which cables carry a served VLAN follows from the members, as an extender's link does, and is no drift. */
export const markCabling = (operation: Operation, { gateways = [] }: Pick<Place, 'gateways'>): Operation =>
  gateways.some(({ vlan, served }) => served && operation.name === `lw_vlan${vlan}`) &&
  changedOptions(operation).join() === 'ports'
    ? { ...operation, part: 'links' }
    : operation;
