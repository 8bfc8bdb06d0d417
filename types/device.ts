import { z } from 'zod';
import { DEVICE_NAME_MAX } from '@/constants/limits';
import type { TunedBand } from './channels';
import { requiredText, wordFrom } from './fields';
import type { Band } from './network';

export const deviceNameSchema = requiredText('a name for the device', DEVICE_NAME_MAX);
export const deviceNameFormSchema = z.object({ name: deviceNameSchema });
export const deviceTypeSchema = wordFrom(['ap', 'extender', 'switch']);
export type DeviceType = z.infer<typeof deviceTypeSchema>;

/** Something that the owner must act on. Each kind has its own next step. */
export const deviceProblemSchema = z.object({
  kind: z.enum([
    'adoption', // adoption or pairing stopped: retryAdoption
    'certificate', // it answers with another certificate: adopt it again from Discover, or forget it
    'signIn', // it refuses the site's password: signIn
    'behind', // it missed a change: plan a repair
    'drift', // our settings were edited elsewhere: plan a repair
    'notOnAir', // it holds the site's settings, and is not broadcasting them: the message has the next step
    'cleared', // it no longer holds the site: retryAdoption, or forget it
    'notice', // the message has the next step, if there is one
    'setupOpen', // its setup network is still on air: closeSetupNetworks
  ]),
  message: z.string(),
});
export type DeviceProblem = z.infer<typeof deviceProblemSchema>;

const HELPERS_FAULTS = ['notAllowed', 'noRoom', 'neverRan'] as const;
/** Why an install failed: fewer grants than LuCI's, a full flash, or a cron that did not run it in time. */
export type HelpersFault = (typeof HELPERS_FAULTS)[number];

export const deviceSchema = z.object({
  id: z.string().min(1),
  siteId: z.string(),
  type: deviceTypeSchema,
  /** It is also the shop's gateway to the internet. */
  isRouter: z.boolean().optional(),
  model: z.string(),
  serial: z.string(),
  mac: z.string(),
  ip: z.string(),
  name: z.string(),
  firmware: z.string(),
  status: wordFrom(['discovered', 'adopting', 'online', 'offline', 'error']),
  lastSeen: z.string().nullable(),
  /** "stock" is OpenWrt without preparation; "stack" is a Cisco switch stack. */
  family: z.enum(['prepared', 'stock', 'stack', 'dashboard']),
  /** Absent until the device has been read, and where there are none to have. An update is "installing" too. */
  helpers: z.enum(['missing', 'installing', 'installed', ...HELPERS_FAULTS]).optional(),
  /** Lanward converted this stock device's bridge for VLANs, which a removal does not undo. */
  keepsVlanSetup: z.boolean().optional(),
  /** It missed the change that turned guests off. */
  letsGuestsIn: z.boolean().optional(),
  /** The owner has restarted it, and it is not back yet. */
  restarting: z.boolean().optional(),
  /** The most pressing of `problems`. Both are absent when there is none. */
  problem: deviceProblemSchema.optional(),
  problems: z.array(deviceProblemSchema).optional(),
});
export type Device = z.infer<typeof deviceSchema>;

/** A part is null or empty when the device does not report it. */
export interface DeviceDetail {
  uptimeSeconds: number | null;
  cpuPercent: number | null;
  memory: { usedBytes: number; totalBytes: number } | null;
  ports: { name: string; up: boolean; speedMbps: number | null }[];
  radios: {
    name: string;
    band: Band | null;
    channel: number | null;
    on: boolean;
    clients: number;
    /** Set where the owner can choose its channel. */
    movesIn?: TunedBand;
    /** It is on the channel of the network that it joins. */
    follows?: boolean;
  }[];
  /** An extender's. `parentId` is null when that is none of the devices that have been read. */
  link?: { parentId: string | null; signalDbm: number; isGood: boolean };
  events: { time: string | null; message: string }[];
}
