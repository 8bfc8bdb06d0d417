// What a local site is made of. Settings and roster are also kept on every device; the rest is this phone's own.
import { z } from 'zod';
import { siteConfigSchema } from './config';
import { deviceProblemSchema, deviceTypeSchema } from './device';
import { BANDS, otherNetworkSchema } from './network';
import { devicePushSchema, phoneCutSchema } from './push';
import { usageSampleSchema } from './usage';

export const settingsSchema = z.object({
  /** The same on every phone, unlike the site's id. */
  recordId: z.string(),
  revision: z.number().int(),
  changeId: z.string(),
  /** Earlier changes, newest first. */
  history: z.array(z.string()),
  adminName: z.string(),
  config: siteConfigSchema,
  /** Networks made elsewhere that are switched off because one of ours replaces them. */
  takenOver: z.array(z.object({ deviceId: z.string(), ssid: z.string() })),
});
export type Settings = z.infer<typeof settingsSchema>;

export const memberSchema = z.object({
  id: z.string(),
  /** Counts edits, so that phones agree on the latest name and address. */
  edits: z.number().int(),
  name: z.string(),
  type: deviceTypeSchema,
  family: z.enum(['prepared', 'stock']),
  model: z.string(),
  serial: z.string(),
  mac: z.string(),
  pin: z.string().regex(/^[0-9a-f]{64}$/),
  address: z.string(),
  uplinkBand: z.enum(BANDS).optional(),
  /** Names the network that an extender joins. A new one, with a new key, is made when the site has no extender. */
  linkId: z.string().optional(),
});
export type Member = z.infer<typeof memberSchema>;

export const rosterSchema = z.object({ members: z.array(memberSchema), removedIds: z.array(z.string()) });
export type Roster = z.infer<typeof rosterSchema>;

/** A change that a device has been told to apply, and whose fate is not known yet. */
export const pendingApplySchema = z.object({
  goalId: z.string(),
  /** When the device restores its old settings. */
  deadline: z.number(),
  /** Set when nothing on the device would show the reload, so that only time can. */
  holdUntil: z.number(),
  sessionMark: z.number(),
  reloads: z.boolean(),
  markers: z.array(z.string()),
  touched: z.array(z.string()),
  excused: z.array(z.string()),
});
export type PendingApply = z.infer<typeof pendingApplySchema>;

const deviceNotesSchema = z.object({
  /** Tried after the site's password. */
  otherPasswords: z.array(z.object({ password: z.string() })),
  needsSitePassword: z.boolean(),
  /** Null once adopted. */
  adoption: z.object({ failure: z.string().nullable() }).nullable(),
  pending: pendingApplySchema.nullable(),
});
export type DeviceNotes = z.infer<typeof deviceNotesSchema>;

const pairingSchema = z.object({
  deviceId: z.string(),
  serial: z.string(),
  pairingCode: z.string(),
  model: z.string().optional(),
  failure: z.string().nullable(),
});
export type Pairing = z.infer<typeof pairingSchema>;

const journalSchema = z.object({
  id: z.string(),
  changes: z.array(z.string()),
  before: settingsSchema,
  after: settingsSchema,
  undoable: z.boolean(),
  dismissed: z.boolean(),
  phoneCut: phoneCutSchema.nullable(),
  devices: z.array(devicePushSchema),
  watchedClients: z.array(z.object({ mac: z.string(), name: z.string() })),
});
export type Journal = z.infer<typeof journalSchema>;

export const localSiteSchema = z.object({
  /** Empty until the owner has given it. */
  password: z.string(),
  /** The key of the network that extenders join. Empty until one is paired. */
  link: z.object({ id: z.string(), passphrase: z.string() }),
  settings: settingsSchema,
  roster: rosterSchema,
  notes: z.record(z.string(), deviceNotesSchema),
  pairings: z.array(pairingSchema),
  journal: journalSchema.nullable(),
});
export type LocalSiteData = z.infer<typeof localSiteSchema>;

const presenceSchema = z.object({ lastSeen: z.number().nullable(), offline: z.boolean() });

const lastSeenSchema = z.object({
  firmware: z.string(),
  bootedAt: z.number().nullable(),
  problem: deviceProblemSchema.nullable(),
  otherNetworks: z.array(otherNetworkSchema),
});
export type LastSeen = z.infer<typeof lastSeenSchema>;

/** What the polls last saw, shown again after a restart. */
export const localCacheSchema = z.object({
  presence: presenceSchema,
  devices: z.record(z.string(), lastSeenSchema.extend({ presence: presenceSchema })),
  clientCount: z.number().nullable(),
  samples: z.array(usageSampleSchema),
});
export type LocalCache = z.infer<typeof localCacheSchema>;
