export type NetJson = Record<string, unknown>;

export interface Organization {
  id: string;
  name: string;
}

export interface DashboardUser {
  username: string;
  password: string;
  token: string;
  manages: Organization[];
  /** In the Operator group. */
  operator: boolean;
  /** Only staff get notifications. */
  staff: boolean;
}

export interface Template {
  id: string;
  name: string;
  organization: string;
  default: boolean;
  notes: string;
  default_values: Record<string, string>;
  config: NetJson;
}

export interface ManagedConfig {
  status: 'modified' | 'applied' | 'error' | 'deactivating' | 'deactivated';
  error_reason: string;
  templates: string[];
  context: Record<string, string>;
  config: NetJson;
}

export interface ManagedDevice {
  id: string;
  /** The secret that its agent signs in with. */
  key: string;
  name: string;
  organization: string;
  mac: string;
  ip: string;
  hasRadios: boolean;
  health: 'unknown' | 'ok' | 'problem' | 'critical' | 'deactivated';
  /** Null for a record that no device has registered against. */
  config: ManagedConfig | null;
  /** What its agent does with a new configuration. A "silent" one acts only when a test makes it. */
  agent: 'applies' | 'rollsBack' | 'silent';
  /** "unreachable" has credentials but no management address. */
  ssh: 'none' | 'unreachable' | 'works';
  /** How many clients it reports on its first network. */
  clients: number;
  /** Stands in for the reports that it otherwise makes every five minutes. */
  report: NetJson | null;
  /** What the server last rendered for it, and when that changed. */
  rendered: Record<string, string>;
  changedAt: number;
  startedAt: number;
}

export interface Notice {
  id: string;
  deviceId: string;
  level: 'error' | 'warning' | 'info' | 'success';
  /** HTML. */
  message: string;
  description: string;
  at: number;
  unread: boolean;
}
