// Carrying VLANs on the LAN bridge, beside any that the owner has made.
import { named, ofType, text, words, type UciSection } from '../uci';
import type { Operation } from './operations';

export interface VlanPlan {
  /** The interface that Wi-Fi on each VLAN attaches to. */
  interfaces: Map<number, string>;
  sections: UciSection[];
  /** Turns a plain bridge into one that filters VLANs. Done once, and kept. */
  conversion: Operation[];
}

/** Null where VLANs cannot be carried safely: swconfig switches, old-style bridges, or tags on an unfiltered bridge. */
export function planVlans(held: UciSection[], vlans: number[]): VlanPlan | null {
  const bridgeName = text(named(held, 'network', 'lan')?.options.device).replace(/\.\d+$/, '');
  const bridge = ofType(held, 'network', 'device').find(
    ({ options }) => options.name === bridgeName && options.type === 'bridge',
  );
  if (!bridge || ofType(held, 'network', 'switch').length > 0) return null;

  const interfaces = ofType(held, 'network', 'interface');
  const filters = ofType(held, 'network', 'bridge-vlan').filter(({ options }) => options.device === bridgeName);
  const isPlain = filters.length === 0;
  if (isPlain && interfaces.some(({ options }) => text(options.device).startsWith(`${bridgeName}.`))) return null;

  const listedPorts = [bridge, ...filters.filter(({ name }) => !name.startsWith('lw_'))].flatMap(({ options }) =>
    words(options.ports),
  );
  const ports = [...new Set(listedPorts.map((port) => port.replace(/:.*/, '')))];
  const filter = (vlan: number, suffix: string): UciSection['options'] => ({
    device: bridgeName,
    vlan: String(vlan),
    ...(ports.length > 0 ? { ports: ports.map((port) => `${port}:${suffix}`) } : {}),
  });

  const plan: VlanPlan = { interfaces: new Map(), sections: [], conversion: [] };
  for (const vlan of vlans) {
    const device = `${bridgeName}.${vlan}`;
    const filterName = filters.find(({ options }) => options.vlan === String(vlan))?.name ?? `lw_vlan${vlan}`;
    const interfaceName = interfaces.find(({ options }) => options.device === device)?.name ?? `lw_v${vlan}`;
    plan.interfaces.set(vlan, interfaceName);
    if (filterName === `lw_vlan${vlan}`)
      plan.sections.push({ config: 'network', name: filterName, type: 'bridge-vlan', options: filter(vlan, 't') });
    if (interfaceName === `lw_v${vlan}`)
      plan.sections.push({
        config: 'network',
        name: interfaceName,
        type: 'interface',
        options: { proto: 'none', device },
      });
  }

  if (isPlain && vlans.length > 0) {
    const place = { part: 'settings', config: 'network' } as const;
    plan.conversion = [
      { ...place, name: 'lanward_vlan1', action: 'add', type: 'bridge-vlan', set: filter(1, 'u*') },
      // An address left on the bare bridge goes dead as soon as it filters.
      ...interfaces
        .filter(({ options }) => options.device === bridgeName)
        .map(({ name }): Operation => ({
          ...place,
          name,
          action: 'edit',
          set: { device: `${bridgeName}.1` },
          unset: [],
        })),
    ];
  }
  return plan;
}
