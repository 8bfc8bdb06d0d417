import type { Failure } from '@/types/failure';
import type { PendingApply } from '@/types/localSite';
import type { DevicePlan } from '../plan/planDevice';
import type { Snapshot } from '../read/snapshot';

/** "applying" and every later step mean that the apply has been sent. */
export type Step = 'sending' | 'applying' | 'checking' | 'radar' | 'proved' | 'unheard' | 'undoing';

/** Holds back the confirmation of a change that is proved. */
export interface ConfirmGate {
  /** A failure has the change rolled back. */
  verdict(): 'confirm' | 'wait' | Failure;
  /** Resolves when the verdict is no longer to wait, or on `signal`. */
  decided(signal: AbortSignal): Promise<void>;
}

/** One write to one device: what it should hold, and whom to tell along the way. */
export interface Goal {
  id: string;
  /** Throws when the device holds something that must not be overwritten. */
  plan(snapshot: Snapshot): DevicePlan;
  rollbackMs: number;
  /** The site's time, which a phone's own clock may not tell. */
  now(): number;
  timeZone: string;
  setsTimeZone?: boolean;
  setsClock?: boolean;
  /** Which of our own networks may stay silent. By default only a new change is let off those it does not touch. */
  maySilence?: 'alreadySilent' | 'any';
  /** A last look before applying. False postpones the write. */
  mayApply?(snapshot: Snapshot): boolean;
  /** Resolves once it is stored, which is before the apply is sent. */
  remember?(pending: PendingApply, before: Snapshot): Promise<void>;
  gate?: ConfirmGate;
  /** `leftMs` is the time until the device restores its old settings. */
  onStep?(step: Step, leftMs: number): void;
  /** Searches for a device that has gone quiet, in case its address has changed. */
  findAgain?(): void;
}

export type Outcome =
  /** It holds the new values, read afresh, and they were proved but for `caveat`. */
  | { result: 'kept'; snapshot: Snapshot; caveat?: Failure }
  /** It holds its old values. */
  | { result: 'undone'; failure: Failure }
  /** Its rollback was lost, and it holds only some of the new values. */
  | { result: 'mixed'; failure: Failure }
  /** Its rollback was lost, and the new values do not work. */
  | { result: 'broken'; failure: Failure }
  /** It holds the new values, and a radio is still listening for radar. */
  | { result: 'radar' }
  /** It could not be reached to find out. */
  | { result: 'unknown' }
  | { result: 'postponed' };
