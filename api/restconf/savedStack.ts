// What the phone keeps of each switch stack, and the shapes in which screens get it.
import { z } from 'zod';
import { deviceProblemSchema, type Device } from '@/types/device';
import { stackMemberSchema, type SwitchStack } from '@/types/stack';
import { toIso } from '@/utils/time';
import type { Ports } from '../ports';
import { SavedDocument } from '../SavedDocument';
import type { StackReading } from './replies';

const savedStackSchema = z.object({
  id: z.string(),
  name: z.string(),
  access: z.object({ address: z.string(), pin: z.string(), username: z.string(), password: z.string() }),
  firmware: z.string(),
  modelsBySerial: z.record(z.string(), z.string()),
  members: z.array(
    z.object({
      unit: z.number(),
      priority: z.number(),
      role: stackMemberSchema.shape.role,
      serial: z.string(),
      mac: z.string(),
      ready: z.boolean(),
      /** The switch does not report this, so it is remembered until the member is seen under another number. */
      pendingUnit: z.number().nullable(),
    }),
  ),
  links: z.array(z.object({ fromUnit: z.number(), toUnit: z.number(), up: z.boolean() })),
  lastSeen: z.number().nullable(),
  offline: z.boolean(),
  /** Whether the owner has been told that it is offline. */
  outage: z.boolean().optional(),
  problem: deviceProblemSchema.optional(),
});
export type SavedStack = z.infer<typeof savedStackSchema>;

export const stacksDocument = (ports: Ports, siteId: string): SavedDocument<SavedStack[]> =>
  new SavedDocument(ports, `lanward.stacks.${siteId}`, { version: 1, schema: z.array(savedStackSchema) });

export function withReading(stack: SavedStack, { members, links }: StackReading): SavedStack {
  return {
    ...stack,
    links,
    members: members.map((member) => {
      const before = stack.members.find(({ serial }) => serial === member.serial);
      return { ...member, pendingUnit: before?.unit === member.unit ? before.pendingUnit : null };
    }),
  };
}

export function toDevice(stack: SavedStack, siteId: string): Device {
  const active = stack.members.find(({ role }) => role === 'active') ?? stack.members[0];
  const reachedStatus = stack.offline ? 'offline' : 'online';
  return {
    id: stack.id,
    siteId,
    type: 'switch',
    family: 'stack',
    name: stack.name,
    model: stack.modelsBySerial[active?.serial ?? ''] ?? 'Cisco switch',
    serial: active?.serial ?? '',
    mac: active?.mac ?? '',
    ip: stack.access.address,
    firmware: stack.firmware,
    status: stack.problem ? 'error' : reachedStatus,
    lastSeen: stack.lastSeen === null ? null : toIso(stack.lastSeen),
    problem: stack.problem,
  };
}

export const toSwitchStack = ({ id, members, links, modelsBySerial }: SavedStack): SwitchStack => ({
  deviceId: id,
  members: members.map(({ mac, ...member }) => ({
    ...member,
    deviceId: id,
    model: modelsBySerial[member.serial] ?? '',
  })),
  links,
});
