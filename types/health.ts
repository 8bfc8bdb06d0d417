// Whether the site works for its clients right now. `domain/healthWords.ts` has the words and the next steps.

/** Why the shop's own network does not get out. */
export type OutsideFault =
  | 'routerSilent'
  | 'routerBlocks' // it is online itself, and passes nothing on
  | 'lineDown' // the router has no address from the provider
  | 'noInternet'
  | 'noNames';

/** "unknown" is a site where no device can tell. */
export type Outside = OutsideFault | 'online' | 'checking' | 'unknown';

/** The most pressing first. */
export const PATH_FAULTS = [
  'firewallStopped',
  'firewallDisabled',
  'firewallWouldLockOut',
  'notKeptApart',
  'gatewayOffline',
  'noAddress',
  'noNames',
  'noWayOut',
] as const;
export type PathFault = (typeof PATH_FAULTS)[number];

/** A network that is on air and does not work, or is not kept apart. */
export interface NetworkTrouble {
  networkId: string;
  fault: PathFault;
  /** Where the fault is. */
  deviceIds: string[];
}

export interface SiteHealth {
  outside: Outside;
  /** The most pressing first. */
  troubles: NetworkTrouble[];
}
