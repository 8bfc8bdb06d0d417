import type { PendingApply } from '@/types/localSite';
import type { DevicePlan } from '../plan/planDevice';
import type { Snapshot } from '../read/snapshot';

export type Step = 'sending' | 'checking' | 'radar' | 'unheard' | 'undoing';

/** One write to one device: what it should hold, and whom to tell along the way. */
export interface Goal {
  id: string;
  /** Throws when the device holds something that must not be overwritten. */
  plan(snapshot: Snapshot): DevicePlan;
  rollbackMs: number;
  timeZone?: string;
  setsClock?: boolean;
  /** Which of our own networks may stay silent. By default only a new change is let off those it does not touch. */
  excuses?: 'untouched' | 'all';
  /** A last look before applying. False postpones the write. */
  mayApply?(snapshot: Snapshot): boolean;
  /** Must be stored before the apply is sent. */
  remember(pending: PendingApply): Promise<void>;
  onStep?(step: Step): void;
  /** Searches for a device that has gone quiet, in case its address has changed. */
  findAgain?(): void;
}

export type Outcome =
  /** It holds the new values, read afresh, and they are on air. */
  | { result: 'kept'; snapshot: Snapshot }
  /** It holds its old values. */
  | { result: 'undone'; reason: string }
  /** Its rollback was lost, and it holds only some of the new values. */
  | { result: 'mixed'; reason: string }
  /** Its rollback was lost, and the new values do not work. */
  | { result: 'broken'; reason: string }
  /** It holds the new values, and a radio is still listening for radar. */
  | { result: 'radar' }
  /** It could not be reached to find out. */
  | { result: 'unknown' }
  | { result: 'postponed' };
