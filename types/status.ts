import type { SiteHealth } from './health';
import type { UsageSample } from './usage';

export interface SiteStatus {
  /** Null before the first reply. */
  clientCount: number | null;
  /** Oldest first. */
  samples: UsageSample[];
  /** Set while no device (or the dashboard) answers. Edits are then disabled. */
  offlineSince: string | null;
  /** "signIn" returns the owner to login. "certificate" blocks with a warning. */
  blocked: 'signIn' | 'certificate' | null;
  /** Absent in dashboard mode, where nothing checks it. */
  health?: SiteHealth;
  /** Why a dashboard that answers will not show all of the site, and what to do next. */
  refusal?: string;
  /** Why an empty list of alerts may not mean that all is well, and what to do next. */
  alertsInDoubt?: string;
  /** When the figures were measured, where that can be long before the poll (dashboard mode). */
  measuredAt: string | null;
}
