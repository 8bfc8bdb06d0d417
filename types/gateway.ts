import { z } from 'zod';

/** Who gives out the addresses of a VLAN that is kept apart. */
export const gatewaySchema = z.object({
  vlan: z.number(),
  /** Absent where a DHCP server that is not Lanward's already does. */
  served: z
    .object({
      deviceId: z.string(),
      /** The first three parts of its /24. */
      subnet: z.string(),
    })
    .optional(),
});
export type Gateway = z.infer<typeof gatewaySchema>;
