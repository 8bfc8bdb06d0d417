import { z } from 'zod';
import { MAIN_VLAN, PASSPHRASE_MAX, PASSPHRASE_MIN, SSID_MAX_BYTES, VLAN_MAX } from '@/constants/limits';
import { byteLength } from '@/utils/text';
import { hasControlCharacter, instantSchema, wordFrom } from './fields';
import { openingHoursSchema } from './openingHours';

export const BANDS = ['2.4', '5', '6'] as const;
export type Band = (typeof BANDS)[number];

export const securitySchema = wordFrom(['wpa2', 'wpa3', 'open']);
export type Security = z.infer<typeof securitySchema>;

const ssidSchema = z
  .string({ error: 'Enter a name for the network.' })
  .refine((ssid) => ssid.trim() !== '', 'Enter a name for the network.')
  .refine((ssid) => !hasControlCharacter(ssid), 'Remove the line break or hidden character.')
  .refine(
    (ssid) => byteLength(ssid) <= SSID_MAX_BYTES,
    `Use a shorter name: 1–${SSID_MAX_BYTES} bytes fit, and accents, symbols and emoji take 2 to 4 each.`,
  );

/** Devices accept any key and then broadcast a network that nobody can join, so this is the only check. */
export function passphraseFault(passphrase: string): string | null {
  if (hasControlCharacter(passphrase)) return 'Remove the line break or hidden character. Pasting can add one.';
  if (/[^ -~]/.test(passphrase)) return 'Use only English letters, digits and plain punctuation such as ! or #.';
  if (passphrase !== passphrase.trim()) return 'Remove the space at the start or end.';
  if (passphrase.length < PASSPHRASE_MIN || passphrase.length > PASSPHRASE_MAX)
    return `Use ${PASSPHRASE_MIN}–${PASSPHRASE_MAX} characters.`;
  return null;
}

const VLAN_HELP = `Use a whole number from ${MAIN_VLAN} to ${VLAN_MAX}.`;

/** Everything about a network that is no secret. */
export const networkSettingsSchema = z.object({
  ssid: ssidSchema,
  security: securitySchema,
  vlan: z.number({ error: VLAN_HELP }).int(VLAN_HELP).min(MAIN_VLAN, VLAN_HELP).max(VLAN_MAX, VLAN_HELP),
  bands: z
    .array(z.enum(BANDS, { error: 'Use "2.4", "5" or "6".' }), { error: 'Choose at least one band.' })
    .min(1, 'Choose at least one band.')
    .transform((chosen) => BANDS.filter((band) => chosen.includes(band))),
  enabled: z.boolean({ error: 'Use true or false.' }),
  isGuest: z.boolean({ error: 'Use true or false.' }),
  guestUntil: instantSchema.optional(),
  /** Guests only. Absent means at all hours. `guestUntil` overrides it. */
  openingHours: openingHoursSchema.optional(),
  /** Its clients reach each other and the internet, and nothing else. Lanward picks the VLAN if a draft leaves it at 1. */
  keptApart: z.boolean({ error: 'Use true or false.' }).optional(),
});

export const networkDraftSchema = networkSettingsSchema
  .extend({ passphrase: z.string() })
  .superRefine((draft, context) => {
    const fault = draft.security === 'open' ? null : passphraseFault(draft.passphrase);
    if (fault) context.addIssue({ code: 'custom', path: ['passphrase'], message: fault });
    if (draft.security !== 'wpa3' && draft.bands.join() === '6')
      context.addIssue({
        code: 'custom',
        path: ['bands'],
        message: '6 GHz needs WPA3. Choose WPA3, or add another band.',
      });
  });
export type NetworkDraft = z.infer<typeof networkDraftSchema>;

/** A secured network has an empty passphrase while this phone does not know it, as after an import. */
export const wirelessNetworkSchema = networkSettingsSchema.extend({
  id: z.string().min(1),
  siteId: z.string(),
  passphrase: z.string(),
});
export type WirelessNetwork = z.infer<typeof wirelessNetworkSchema>;

/** A network on the site's devices that the app did not make. */
export const otherNetworkSchema = z.object({
  ssid: z.string(),
  /** Null for anything but plain WPA2, WPA3 or open. */
  security: securitySchema.nullable(),
  enabled: z.boolean(),
  deviceIds: z.array(z.string()),
  canTakeOver: z.boolean(),
});
export type OtherNetwork = z.infer<typeof otherNetworkSchema>;

/** Someone else's network that Lanward keeps switched off. `networkId` stands in for it, unless that has been deleted. */
export interface TakenOverNetwork {
  ssid: string;
  networkId: string | undefined;
}
