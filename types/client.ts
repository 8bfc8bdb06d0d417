import { z } from 'zod';
import { RULE_NOTE_MAX } from '@/constants/limits';
import { macSchema, plainText, wordFrom } from './fields';
import type { Band } from './network';

export const ruleDraftSchema = z.object({
  // One address that hostapd refuses silences every network on the radio.
  mac: macSchema.refine(
    (mac) => mac !== '00:00:00:00:00:00' && !/^.[13579bdf]:/.test(mac),
    'No phone or computer has that address. Check it for a typing mistake.',
  ),
  action: wordFrom(['allow', 'block']),
  note: plainText('a note', RULE_NOTE_MAX),
});
export type RuleDraft = z.infer<typeof ruleDraftSchema>;

/** A site has one rule per MAC address, so that address is also the rule's id. */
export const clientRuleSchema = ruleDraftSchema.extend({ id: z.string(), siteId: z.string() });
export type ClientRule = z.infer<typeof clientRuleSchema>;

/** What the owner calls a client. It needs no rule, and outlives one. */
export const clientNameSchema = z.object({ mac: macSchema, name: plainText('a name', RULE_NOTE_MAX) });
export type ClientName = z.infer<typeof clientNameSchema>;

/** A client that a change left without the Wi-Fi. `name` is the one that it gives itself, if any. */
export const awaitedClientSchema = z.object({ mac: z.string(), name: z.string(), networkId: z.string() });
export type AwaitedClient = z.infer<typeof awaitedClientSchema>;

export interface WifiClient {
  mac: string;
  name: string | null;
  ip: string | null;
  ssid: string;
  deviceId: string | null;
  isThisPhone: boolean;
  band?: Band;
  /** As its access point hears it. */
  signalDbm?: number;
}
