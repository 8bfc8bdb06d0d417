// What every device of a local site holds, and each phone mirrors: the settings and the roster.
import { z } from 'zod';
import { channelsSchema } from './channels';
import { siteConfigSchema } from './config';
import { deviceTypeSchema } from './device';
import { gatewaySchema } from './gateway';
import { historyEntrySchema } from './history';
import { BANDS } from './network';

/** A change a second for thirty years. Anything higher was typed in. */
const COUNT_MAX = 1_000_000_000;
export const countSchema = z.number().int().min(0).max(COUNT_MAX);

export const settingsSchema = z.object({
  /** The same on every phone, unlike the site's id. */
  recordId: z.string(),
  revision: countSchema,
  changeId: z.string(),
  /** The ids of earlier changes, newest first. */
  ancestors: z.array(z.string()),
  adminName: z.string(),
  config: siteConfigSchema,
  /** By network: a random name for its present key. A key from the first release has none until the next change. */
  keyIds: z.record(z.string(), z.string()),
  /** Networks made elsewhere that are switched off because one of ours replaces them. */
  takenOver: z.array(z.object({ deviceId: z.string(), ssid: z.string() })),
  /** By the name that was taken over: the id of the network that stands in for it. */
  standIns: z.record(z.string(), z.string()).optional(),
  /** One for each VLAN that is kept apart. */
  gateways: z.array(gatewaySchema).optional(),
  /** By device: those that the owner chose, which come before the member's own. */
  channels: z.record(z.string(), channelsSchema).optional(),
  history: z.array(historyEntrySchema),
});
export type Settings = z.infer<typeof settingsSchema>;

export const memberSchema = z.object({
  id: z.string(),
  /** Counts edits, so that phones agree on the latest name and address. */
  edits: countSchema,
  /** How many removals the site had seen when it joined. */
  since: countSchema.optional(),
  /** Counts the times that it was reset or replaced. No edit to an earlier box brings that box's pin back. */
  generation: countSchema.optional(),
  name: z.string(),
  type: deviceTypeSchema,
  family: z.enum(['prepared', 'stock']),
  model: z.string(),
  serial: z.string(),
  mac: z.string(),
  pin: z.string().regex(/^[0-9a-f]{64}$/),
  address: z.string(),
  /** Chosen when it was adopted. A device that was already in use has none, and keeps its own. */
  channels: channelsSchema.optional(),
  /** Legal ones that its radios cannot use. */
  lacksChannels: z.array(z.number()).optional(),
  uplinkBand: z.enum(BANDS).optional(),
  /** Names the network that an extender joins. A new one, with a new key, is made when the site has no extender. */
  linkId: z.string().optional(),
  /** VLANs kept apart on which it got no lease, and which it therefore leaves out. */
  unreachedVlans: z.array(z.number()).optional(),
});
export type Member = z.infer<typeof memberSchema>;

export const rosterSchema = z.object({
  members: z.array(memberSchema),
  /** The latest removals, oldest first, and how many came before them. */
  removedIds: z.array(z.string()),
  earlierRemovals: countSchema,
  /** Tells a new admin password for the site from one that a single device was given in LuCI. */
  passwordChanges: countSchema,
  history: z.array(historyEntrySchema),
});
export type Roster = z.infer<typeof rosterSchema>;
