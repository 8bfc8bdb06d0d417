// Carrying VLANs on the bridge of the shop's network, beside any that the owner has made.
import { MAIN_VLAN } from '@/constants/limits';
import type { SkipReason } from '@/types/skip';
import { layoutOf } from '../read/layout';
import type { Snapshot } from '../read/snapshot';
import { filterFor, portEntries, portName, wiringOf, type Attachment, type Bridge } from '../read/wiring';
import { isOwned, isTrue, named, ofType, OWNED_PREFIX, words, type UciOptions, type UciSection } from '../uci';
import type { Operation } from './operations';

export interface VlanWish {
  vlan: number;
  /** False keeps it off the cables, for a VLAN that no other device carries. */
  tagsCables?: boolean;
  /** For an interface of ours that needs an address there. */
  addressing?: UciOptions;
}

export interface VlanPlan {
  /** The interface that Wi-Fi on each VLAN attaches to. */
  interfaces: Map<number, string>;
  /** Why each of the others cannot be carried. */
  refused: Map<number, SkipReason>;
  /** The VLANs that are tagged on the shop's bridge, and so can cross an extender's link. */
  bridged: number[];
  sections: UciSection[];
  /** Turns a plain bridge into one that filters VLANs. Done once, and kept. */
  conversion: Operation[];
}

const CONVERSION = 'lanward_vlan1';

export const holdsConversion = ({ sections }: Snapshot): boolean =>
  named(sections, 'network', CONVERSION) !== undefined;

const VLAN_FILTER_PREFIX = `${OWNED_PREFIX}vlan`;

export const vlanInterface = (vlan: number): string => `${OWNED_PREFIX}v${vlan}`;

/** False for swconfig switches, old-style bridges, ports that are tagged already, and tags on an unfiltered bridge. */
function canFilter(snapshot: Snapshot, bridge: Bridge): boolean {
  const { attachments, tagOf } = wiringOf(snapshot.sections);
  if (bridge.isOldStyle || ofType(snapshot.sections, 'network', 'switch').length > 0) return false;
  if (bridge.ports.some(tagOf)) return false;
  const unusual = [...attachments.filter(({ vlan }) => vlan !== undefined), ...layoutOf(snapshot).wan];
  return bridge.filters.length > 0 || !unusual.some((one) => one.bridge === bridge);
}

/** Only those that carry the shop's network, which leaves out the provider's. */
function portsToTag(snapshot: Snapshot, bridge: Bridge): string[] {
  const { main, management, wan } = layoutOf(snapshot);
  const carriers = [main, management].flatMap((one) => (one?.bridge === bridge && !wan.includes(one) ? [one] : []));
  const carrying = new Set(carriers.flatMap(portEntries).map(portName));
  return [...new Set([...bridge.ports.filter((port) => carrying.has(port)), ...carrying])];
}

/** The owner's interface on a VLAN, or why it cannot be joined. Undefined where the owner has none. */
function ownersCarrier(snapshot: Snapshot, bridge: Bridge, vlan: number): Attachment | SkipReason | undefined {
  const { attachments, tagOf } = wiringOf(snapshot.sections);
  const { main, wan } = layoutOf(snapshot);
  const ports = portsToTag(snapshot, bridge);
  // A VLAN device on a port takes those frames before the bridge sees them.
  const takesFrames = (device: string): boolean =>
    tagOf(device)?.vlan === vlan && ports.includes(tagOf(device)?.parent ?? '');
  const theirs = attachments.filter(({ section }) => !isOwned(section));
  const onPort = theirs.filter((one) => portEntries(one).map(portName).some(takesFrames));
  const carriers = onPort.length > 0 ? onPort : theirs.filter((one) => one.bridge === bridge && one.vlan === vlan);
  if (carriers.some((one) => wan.includes(one))) return 'providersVlan';
  const carrier = carriers.find((one) => one === main) ?? carriers.find((one) => one.bridge);
  if (carrier) return carrier;
  const isDeclared = ofType(snapshot.sections, 'network', 'device').some(({ options }) =>
    takesFrames(String(options.name)),
  );
  const isKeptFromDevice = !isTrue(filterFor(bridge, vlan)?.options.local ?? '1');
  return carriers.length > 0 || isDeclared || isKeptFromDevice ? 'vlanInUse' : undefined;
}

const filterOptions = (bridge: Bridge, vlan: number, ports: string[], suffix: string): UciOptions => ({
  device: bridge.name,
  vlan: String(vlan),
  ...(ports.length > 0 ? { ports: ports.map((port) => `${port}:${suffix}`) } : {}),
});

function conversionOf(snapshot: Snapshot, bridge: Bridge): Operation[] {
  const place = { part: 'settings', config: 'network' } as const;
  const set = filterOptions(bridge, MAIN_VLAN, bridge.ports, 'u*');
  // An address left on the bare bridge goes dead as soon as it filters.
  const moves = wiringOf(snapshot.sections)
    .attachments.filter(({ device }) => device === bridge.name)
    .map(({ name }): Operation => ({
      ...place,
      name,
      action: 'edit',
      set: { device: `${bridge.name}.${MAIN_VLAN}` },
      unset: [],
    }));
  return [{ ...place, name: CONVERSION, action: 'add', type: 'bridge-vlan', set }, ...moves];
}

export function planVlans(snapshot: Snapshot, wishes: VlanWish[]): VlanPlan {
  const plan: VlanPlan = { interfaces: new Map(), refused: new Map(), bridged: [], sections: [], conversion: [] };
  const bridge = layoutOf(snapshot).main?.bridge;
  for (const { vlan, tagsCables = true, addressing } of wishes) {
    const carrier = bridge ? ownersCarrier(snapshot, bridge, vlan) : 'layout';
    if (typeof carrier === 'object' && carrier.bridge !== bridge) plan.interfaces.set(vlan, carrier.name);
    else if (typeof carrier === 'string') plan.refused.set(vlan, carrier);
    else if (!bridge || !canFilter(snapshot, bridge)) plan.refused.set(vlan, 'vlan');
    else {
      const name = carrier?.name ?? vlanInterface(vlan);
      plan.interfaces.set(vlan, name);
      // The shop's own VLAN crosses a link untagged.
      if (!carrier || carrier !== layoutOf(snapshot).main) plan.bridged.push(vlan);
      const filter = filterFor(bridge, vlan);
      if (!filter || isOwned(filter)) {
        const options = filterOptions(bridge, vlan, tagsCables ? portsToTag(snapshot, bridge) : [], 't');
        plan.sections.push({ config: 'network', name: `${VLAN_FILTER_PREFIX}${vlan}`, type: 'bridge-vlan', options });
      }
      if (!carrier) {
        // Without "ipv6", a device whose firewall is stopped shows its admin page on a link-local address.
        const options = { proto: 'none', ...addressing, device: `${bridge.name}.${vlan}`, ipv6: '0' };
        plan.sections.push({ config: 'network', name, type: 'interface', options });
      }
    }
  }
  if (bridge?.filters.length === 0 && plan.bridged.length > 0) plan.conversion = conversionOf(snapshot, bridge);
  return plan;
}

/** Whether a new VLAN goes on several cables that are in use, so that another device may get it only through this one. */
export const relaysNewVlan = ({ links }: Snapshot, operations: Operation[]): boolean =>
  operations.some(
    (operation) =>
      operation.action === 'add' &&
      operation.name.startsWith(VLAN_FILTER_PREFIX) &&
      words(operation.set.ports).filter((entry) => links[portName(entry)]?.link?.carrier).length > 1,
  );
