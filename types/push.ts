import { z } from 'zod';
import { failureSchema } from './failure';
import { securitySchema } from './network';

export const wifiJoinSchema = z.object({ ssid: z.string(), security: securitySchema, passphrase: z.string() });
export type WifiJoin = z.infer<typeof wifiJoinSchema>;

/** The change cuts this phone's own link, so it needs a second confirmation. */
export const phoneCutSchema = z.object({
  /** False when the app cannot tell which network the phone is on. */
  certain: z.boolean(),
  /** What happens, in the owner's words. */
  message: z.string(),
  /** Null when no network is left that the phone can manage from. */
  rejoin: wifiJoinSchema.nullable(),
});
export type PhoneCut = z.infer<typeof phoneCutSchema>;

/** What a change would do, for the owner to review. Holds secrets: keep it in memory, never in a route. */
export interface ChangePlan {
  id: string;
  /** One sentence for each thing that changes. Empty when there is nothing to do. */
  changes: string[];
  /** `unavailable` says why a device cannot take the change now. It is offered again when the device returns. */
  devices: { deviceId: string; name: string; unavailable: string | null }[];
  clientsDropped: number;
  /** Those of them that cannot come back with what they have saved. */
  clientsStranded?: number;
  /** It stays connected where it is, and the allowed list may not know it on the site's own networks. */
  phoneMayBeRefused?: boolean;
  warnings: string[];
  phoneCut: PhoneCut | null;
}

export const devicePushSchema = z.object({
  deviceId: z.string(),
  name: z.string(),
  state: z.enum([
    'waiting',
    'sending',
    'checking', // applied; watching for it on air
    'radar', // a radio listens for radar first: neither failure nor success
    'held', // it works; it is confirmed once the site has taken the change on
    'silent', // it has stopped answering
    'rejoin', // waiting for this phone to get back on the Wi-Fi
    'undoing', // it did not work; the device is restoring its old settings
    'pending', // dashboard mode: saved, and the device has not picked it up yet
    'unverified', // contact was lost, so it may hold either; a later poll settles it
    'ok',
    'failed', // it holds its old settings
  ]),
  /** Why, and what to do next. With "ok", what could not be checked. */
  reason: z.string().nullable(),
  /** The same as a code, in local mode. */
  failure: failureSchema.optional(),
  /** While it is silent: when it restores its old settings if it has power, in epoch milliseconds. */
  deadline: z.number().optional(),
});
export type DevicePush = z.infer<typeof devicePushSchema>;

/** The running push, or the last one. */
export interface PushReport {
  id: string;
  changes: string[];
  running: boolean;
  devices: DevicePush[];
  /** Set while the phone must rejoin: the device restores itself at `deadline`, in epoch milliseconds. */
  rejoin: { deadline: number; network: WifiJoin | null } | null;
  /** While a change that cut this phone off is unverified: the name and password that may be on air instead. */
  mayBeOnAir?: WifiJoin;
  /** Clients that were connected before a change of security or passphrase and have not come back. */
  missingClients: string[];
  /** What the change does not achieve even where it is kept. */
  shortfalls?: string[];
  canUndo: boolean;
  /** The owner has closed the result. Undo stays possible. */
  dismissed: boolean;
}
