// What must be seen before a change is confirmed. The list is stored, so that proving carries on after a restart.
import { z } from 'zod';

const onAirSchema = z.object({
  kind: z.literal('onAir'),
  /** Networks that were silent before the change, and so say nothing about it. */
  silentBefore: z.array(z.string()),
  /** Set when nothing on the device would show the reload, so that only time can. */
  holdMs: z.number(),
});

export const proofSchema = z.discriminatedUnion('kind', [onAirSchema]);
export type Proof = z.infer<typeof proofSchema>;
export type ProofOf<Kind extends Proof['kind']> = Extract<Proof, { kind: Kind }>;
