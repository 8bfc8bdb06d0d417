// Reads the operational models of IOS XE. Any leaf may be absent, and 64-bit numbers arrive as text.
import { z } from 'zod';
import { SECOND } from '@/constants/timing';
import type { DeviceDetail } from '@/types/device';
import { SiteError } from '@/types/errors';
import type { StackMember, SwitchStack } from '@/types/stack';

export const CONTAINERS = {
  stack: 'Cisco-IOS-XE-stack-oper:stack-oper-data',
  hardware: 'Cisco-IOS-XE-device-hardware-oper:device-hardware-data',
  processor: 'Cisco-IOS-XE-process-cpu-oper:cpu-usage',
  memory: 'Cisco-IOS-XE-memory-oper:memory-statistics',
  ports: 'Cisco-IOS-XE-interfaces-oper:interfaces',
} as const;

const text = z.string().trim().catch('');
const amount = z.coerce.number().nullable().catch(null);
const listOf = <Item>(item: z.ZodType<Item>): z.ZodType<Item[]> => z.array(item).catch([]);

const nodesSchema = z.object({
  'stack-node': listOf(
    z.object({
      'chassis-number': z.number(),
      priority: amount,
      role: text,
      'node-state': text,
      'serial-number': text,
      'mac-address': text,
      'stack-ports': listOf(z.object({ 'port-state': text, 'switch-nbr-port': amount })),
    }),
  ),
});
type StackNode = z.infer<typeof nodesSchema>['stack-node'][number];

const EMPTY_SLOTS = ['state-provisioned', 'state-removed', 'state-unprovisioned'];
const ROLES: Record<string, StackMember['role']> = { 'role-active': 'active', 'role-standby': 'standby' };

export interface StackReading {
  members: (Omit<StackMember, 'deviceId'> & { serial: string; mac: string; ready: boolean })[];
  links: SwitchStack['links'];
}

export const notAStack = (): SiteError =>
  new SiteError(
    'unsupported',
    'No switch stack answered there. Lanward works with Cisco Catalyst 9300 stacks that have RESTCONF turned on.',
  );

/** Each cable is reported from both ends. The ends of a broken one may not name each other. */
function linksOf(nodes: StackNode[]): SwitchStack['links'] {
  const ends = nodes.flatMap((node) =>
    node['stack-ports']
      .filter((port) => ['link-up', 'link-down'].includes(port['port-state']))
      .map((port) => ({
        unit: node['chassis-number'],
        neighbour: port['switch-nbr-port'] ?? 0,
        up: port['port-state'] === 'link-up',
      })),
  );
  const links: SwitchStack['links'] = [];
  for (let end = ends.shift(); end; end = ends.shift()) {
    const { unit, neighbour, up } = end;
    const farIndex = ends.findIndex(
      (far) =>
        far.unit !== unit && far.up === up && [far.unit, 0].includes(neighbour) && [unit, 0].includes(far.neighbour),
    );
    const toUnit = farIndex < 0 ? neighbour : ends.splice(farIndex, 1)[0]?.unit;
    if (toUnit && nodes.some((node) => node['chassis-number'] === toUnit))
      links.push({ fromUnit: Math.min(unit, toUnit), toUnit: Math.max(unit, toUnit), up });
  }
  return links;
}

export function toStackReading(reply: unknown): StackReading {
  const nodes = (nodesSchema.safeParse(reply).data?.['stack-node'] ?? [])
    .filter((node) => !EMPTY_SLOTS.includes(node['node-state']))
    .sort((one, other) => one['chassis-number'] - other['chassis-number']);
  if (nodes.length === 0) throw notAStack();
  return {
    members: nodes.map((node) => ({
      unit: node['chassis-number'],
      role: ROLES[node.role] ?? 'member',
      priority: node.priority ?? 0,
      serial: node['serial-number'] || `Unit ${node['chassis-number']}`,
      mac: node['mac-address'].toLowerCase(),
      ready: node['node-state'] === 'state-ready',
    })),
    links: linksOf(nodes),
  };
}

const hardwareSchema = z.object({
  'device-hardware': z.object({
    'device-inventory': listOf(z.object({ 'hw-type': text, 'part-number': text, 'serial-number': text })),
    'device-system-data': z
      .object({
        'software-version': text,
        'boot-time': text,
        'current-time': text,
        'last-reboot-reason': text,
        'unsaved-config': z.boolean().nullable().catch(null),
      })
      .optional(),
  }),
});

export interface Hardware extends Pick<DeviceDetail, 'uptimeSeconds' | 'events'> {
  modelsBySerial: Record<string, string>;
  firmware: string;
  /** Null where the switch does not say, as before IOS XE 17.4. */
  hasUnsavedSettings: boolean | null;
}

export function toHardware(reply: unknown): Hardware {
  const hardware = hardwareSchema.safeParse(reply).data?.['device-hardware'];
  const system = hardware?.['device-system-data'];
  const chassis = hardware?.['device-inventory'].filter((row) => row['hw-type'] === 'hw-type-chassis') ?? [];
  const version = /Version ([\w.()]+)/.exec(system?.['software-version'] ?? '')?.[1];
  const uptimeMs = Date.parse(system?.['current-time'] ?? '') - Date.parse(system?.['boot-time'] ?? '');
  const reason = system?.['last-reboot-reason'];
  return {
    modelsBySerial: Object.fromEntries(chassis.map((row) => [row['serial-number'], row['part-number']])),
    firmware: version ? `IOS XE ${version}` : '',
    uptimeSeconds: uptimeMs >= 0 ? Math.round(uptimeMs / SECOND) : null,
    events: reason ? [{ time: system['boot-time'] || null, message: `Started. Reason: ${reason}` }] : [],
    hasUnsavedSettings: system?.['unsaved-config'] ?? null,
  };
}

const processorSchema = z.object({ 'cpu-utilization': z.object({ 'five-seconds': amount }) });
const memorySchema = z.object({
  'memory-statistic': listOf(z.object({ name: text, 'total-memory': amount, 'used-memory': amount })),
});
const portsSchema = z.object({ interface: listOf(z.object({ name: text, 'oper-status': text, speed: amount })) });

/** Sockets on the front are named unit/module/port, unlike VLANs and other virtual interfaces. */
const FRONT_PORT = /^(?!App)[A-Za-z]+\d+\/\d+\/\d+$/;

export function toDetail(replies: Record<string, unknown>): DeviceDetail {
  const { uptimeSeconds, events } = toHardware(replies.hardware);
  const pool = memorySchema
    .safeParse(replies.memory)
    .data?.['memory-statistic'].find(({ name }) => name === 'Processor');
  const totalBytes = pool?.['total-memory'];
  const ports = portsSchema.safeParse(replies.ports).data?.interface ?? [];
  return {
    uptimeSeconds,
    cpuPercent: processorSchema.safeParse(replies.processor).data?.['cpu-utilization']['five-seconds'] ?? null,
    memory: totalBytes ? { usedBytes: pool['used-memory'] ?? 0, totalBytes } : null,
    ports: ports
      .filter(({ name }) => FRONT_PORT.test(name))
      .map(({ name, speed, 'oper-status': status }) => {
        const up = status === 'if-oper-state-ready';
        return { name, up, speedMbps: up && speed ? speed / 1e6 : null };
      }),
    radios: [],
    events,
  };
}
