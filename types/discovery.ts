import { z } from 'zod';
import type { DeviceType } from './device';
import type { Failure } from './failure';
import type { WifiJoin } from './push';
import type { SiteDetails } from './site';

export interface FoundDevice {
  /** Its certificate's fingerprint, which stays the same however the device was found. */
  id: string;
  ip: string;
  name: string;
  /** Null until the app has signed in, unless the device announces them. */
  type: DeviceType | null;
  isRouter?: boolean;
  model: string | null;
  serial: string | null;
  /** "new" can be adopted. The other two need `unlock` first, and "otherSite" is opened rather than adopted. */
  access: 'new' | 'needsPassword' | 'otherSite';
  /** It already broadcasts networks of its own, which it keeps. */
  inUse: boolean;
  /** The names of those networks. */
  ssids?: string[];
  /** It was not prepared, so adopting it can install the helpers. */
  lacksHelpers?: boolean;
  /** A device of this site that was reset: adopting it trusts its new certificate. */
  replacesDeviceId?: string;
  /** Once an "otherSite" device is unlocked: the site that it holds, to show before signing in to the rest. */
  site?: {
    recordId: string;
    details: SiteDetails;
    devices: { name: string; type: DeviceType; model: string; ip: string }[];
  };
}

export interface DiscoveryOptions {
  /** Called with the whole list each time it changes. */
  onFound: (devices: FoundDevice[]) => void;
  /** True when the search resolves and goes on looking for late devices, and false when that ends. */
  onLookingOn?: (isLooking: boolean) => void;
  signal?: AbortSignal;
}

export interface AdoptionOptions {
  /** On each device that lacks them. They go on in the background once it is online. */
  installHelpers?: boolean;
  /** The owner's names, by found device. */
  names?: Record<string, string>;
  /** A dead member, whose name, channels and role the one found device takes over. */
  replaces?: string;
}

export type ExtenderOptions = Pick<AdoptionOptions, 'replaces'> & { name?: string };

export interface AdoptionProgress {
  deviceId: string;
  /** The found device that it came from. An extender has none until it has joined. */
  foundId?: string;
  name: string;
  state: 'running' | 'done' | 'failed';
  /** From 0 to 1. */
  fraction: number;
  /** The step under way, or why it failed and what to do next. */
  message: string;
  failure?: Failure;
  /** This phone is off the Wi-Fi, which came from the device called `carrier` if that is known. */
  phoneAway?: { carrier?: string };
}

/** Setup networks are still on air, and stay so until the phone is seen on `join`. */
export interface OpenSetup {
  join: WifiJoin | null;
  /** False when the app cannot tell which network the phone is on. */
  phoneIsOnSetup: boolean;
}

const labelWord = (help: string): z.ZodString =>
  z
    .string({ error: help })
    .trim()
    .toUpperCase()
    .regex(/^[A-Z0-9-]{4,32}$/, help);

export const extenderCodeSchema = z.object({
  serial: labelWord('Enter the serial number from the label (SN).'),
  pairingCode: labelWord('Enter the pairing code from the label (PC).'),
  model: z.string().trim().max(80).optional(),
});
export type ExtenderCode = z.infer<typeof extenderCodeSchema>;
