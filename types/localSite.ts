// What a phone stores of a local site, beside its copy of the site record.
import { z } from 'zod';
import { awaitedClientSchema } from './client';
import { failureSchema } from './failure';
import { otherNetworkSchema } from './network';
import { problemSchema } from './problem';
import { proofSchema } from './proof';
import { phoneCutSchema } from './push';
import { rosterSchema, settingsSchema } from './siteRecord';
import { usageSampleSchema } from './usage';

export type { Member, Roster, Settings } from './siteRecord';

/** An apply that a device has been sent, and whose fate is not known yet. */
export const pendingApplySchema = z.object({
  goalId: z.string(),
  /** When the device restores its old settings by this phone's clock, and the longest that can be from now. */
  deadline: z.number(),
  windowMs: z.number(),
  sessionMark: z.number(),
  markers: z.array(z.string()),
  /** A few of the sections that it changes in each file. */
  touched: z.array(z.string()),
  proofs: z.array(proofSchema),
});
export type PendingApply = z.infer<typeof pendingApplySchema>;

/** A change that a device may or may not hold. Only finding out ends it: no later change, report or Undo does. */
const unresolvedWriteSchema = z.object({
  changeId: z.string(),
  /** The settings that the device held before. */
  restoreId: z.string(),
  /** It is confirmed only once the site has taken the change on through another device. */
  follows: z.boolean(),
  cutsPhone: z.boolean(),
  /** Set once the old settings must go back, to the reason. */
  mustRestore: failureSchema.nullable(),
});
export type UnresolvedWrite = z.infer<typeof unresolvedWriteSchema>;

const deviceRecordSchema = z.object({
  /** Tried after the site's password. */
  otherPasswords: z.array(z.object({ password: z.string() })),
  needsSitePassword: z.boolean(),
  /** The owner has agreed to the helpers on a device that was not prepared. */
  wantsHelpers: z.boolean().optional(),
  /** The owner has been told that its channel overlaps another device's, and has left it so. */
  clashIsKnown: z.boolean().optional(),
  /** Null once adopted. */
  adoption: z.object({ failure: failureSchema.nullable() }).nullable(),
  pending: pendingApplySchema.nullable(),
  unresolved: unresolvedWriteSchema.nullable(),
});
export type DeviceRecord = z.infer<typeof deviceRecordSchema>;

const pairingSchema = z.object({
  deviceId: z.string(),
  serial: z.string(),
  pairingCode: z.string(),
  model: z.string().optional(),
  /** The owner's name for it. */
  name: z.string().optional(),
  failure: failureSchema.nullable(),
});
export type Pairing = z.infer<typeof pairingSchema>;

/** What a push came to on one device. With "ok", `failure` says what could not be checked. */
const verdictSchema = z.object({
  state: z.enum(['ok', 'failed', 'unverified', 'radar']),
  failure: failureSchema.optional(),
});
export type Verdict = z.infer<typeof verdictSchema>;

/** The last push, for its report and its Undo. Nothing that a device still needs is kept here. */
const journalSchema = z.object({
  id: z.string(),
  changes: z.array(z.string()),
  beforeId: z.string(),
  afterId: z.string(),
  undoable: z.boolean(),
  dismissed: z.boolean(),
  phoneCut: phoneCutSchema.nullable(),
  devices: z.array(verdictSchema.extend({ deviceId: z.string() })),
  shortfalls: z.array(z.string()).optional(),
  watchedClients: z.array(z.object({ mac: z.string(), name: z.string() })),
});
export type Journal = z.infer<typeof journalSchema>;

/** By change id: the site's settings, and those that the journal or an unresolved write refers to. */
export const versionsSchema = z.record(z.string(), settingsSchema);

export const localSiteSchema = z.object({
  phoneId: z.string(),
  /** Empty until the owner has given it. */
  password: z.string(),
  /** The roster's count of password changes, as of `password`. */
  passwordChanges: z.number(),
  /** The key of the network that extenders join. Empty until one is paired. */
  link: z.object({ id: z.string(), passphrase: z.string() }),
  changeId: z.string(),
  versions: versionsSchema,
  roster: rosterSchema,
  devices: z.record(z.string(), deviceRecordSchema),
  pairings: z.array(pairingSchema),
  /** By serial. They still hold the site, so their labels do not work. */
  forgottenExtenders: z.array(z.string()).optional(),
  journal: journalSchema.nullable(),
  awaitedClients: z.array(awaitedClientSchema).optional(),
});
export type LocalSiteData = Readonly<z.infer<typeof localSiteSchema>>;

const presenceSchema = z.object({ lastSeen: z.number().nullable(), offline: z.boolean() });

const lastSeenSchema = z.object({
  firmware: z.string(),
  bootedAt: z.number().nullable(),
  isRouter: z.boolean().optional(),
  problems: z.array(problemSchema),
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
