// What must be seen before a change is confirmed. The list is stored, so that proving carries on after a restart.
import { z } from 'zod';

const onAirSchema = z.object({
  kind: z.literal('onAir'),
  /** Networks that were silent before the change, and so say nothing about it. */
  silentBefore: z.array(z.string()),
  /** Set when nothing on the device would show the reload, so that only time can. */
  holdMs: z.number(),
  /** Radios that must be seen on a new channel. */
  retuned: z.array(z.string()).optional(),
});

/** The networks that share a path, and its VLAN if it is not the shop's own network. */
const pathSchema = z.object({ ssids: z.array(z.string()), vlan: z.number().optional() });

const keptApartSchema = pathSchema.extend({
  kind: z.literal('keptApart'),
  zone: z.string(),
  rules: z.array(z.string()),
});

const leaseSchema = pathSchema.extend({
  kind: z.literal('lease'),
  interface: z.string(),
  /** The network device on which that interface is made, for as long as the proof takes. */
  probeOn: z.string().optional(),
});

const poolSchema = pathSchema.extend({
  kind: z.literal('pool'),
  gateway: z.string(),
  server: z.enum(['dnsmasq', 'odhcpd']),
  isOurs: z.boolean(),
  /** The server has yet to load it. */
  isNew: z.boolean(),
});

const wayOutSchema = pathSchema.extend({
  kind: z.literal('wayOut'),
  interface: z.string(),
  /** Set where the device itself is its clients' gateway. */
  gateway: z.string().optional(),
  outsideName: z.string(),
  /** Otherwise a failure only leaves the change not fully checked. */
  isRequired: z.boolean(),
  /** False where the owner's firewall sends this network nowhere, which the device's own ping would not show. */
  isForwarded: z.boolean(),
});

export const proofSchema = z.discriminatedUnion('kind', [
  onAirSchema,
  keptApartSchema,
  leaseSchema,
  poolSchema,
  wayOutSchema,
]);
export type Proof = z.infer<typeof proofSchema>;
export type ProofOf<Kind extends Proof['kind']> = Extract<Proof, { kind: Kind }>;
