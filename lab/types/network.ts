import type { LabHost } from './equipment';

/** What a client that asks for a lease now would get, by the running settings of everything on its path. */
export interface Reach {
  /** Null when no DHCP server answers. */
  address: string | null;
  /** An outside name resolves. */
  dns: boolean;
  /** It has a lease, a name resolves, and an outside host answers. */
  internet: boolean;
  /** A packet gets to a cabled computer on the shop's network, even if no reply gets back. */
  lan: boolean;
  /** Of any device or of the provider's router, at a private or link-local address. */
  adminPage: boolean;
  /** The router's, at the site's public address. */
  publicAdminPage: boolean;
}

/** Anything that uses the network. */
export interface LabEndpoint {
  /** On the network that it is on. Without a lease it is link-local. */
  readonly currentAddress: string;
  reach(): Reach;
  /** There and back. */
  canReach(target: LabEndpoint | LabHost): boolean;
  /** The names of all that would offer it a lease. */
  dhcpServers(): string[];
}

export interface ServedVlan {
  /** Default true. */
  dns?: boolean;
  /** Default true. */
  internet?: boolean;
  /** Its clients are let into the shop's network. Default false. */
  reachesLan?: boolean;
}

export type ServiceName = 'cron' | 'dnsmasq' | 'firewall' | 'log' | 'network' | 'odhcpd' | 'sysntpd' | 'uhttpd';
export type ServiceAction = 'start' | 'stop' | 'restart' | 'reload' | 'enable' | 'disable';

/** The init scripts. A stopped service ignores changes to its file, and a disabled one stays off at the next start. */
export interface LabServices {
  run(name: ServiceName, action: ServiceAction): void;
  /** For the firewall: its rules are loaded. */
  isRunning(name: ServiceName): boolean;
  isEnabled(name: ServiceName): boolean;
}
