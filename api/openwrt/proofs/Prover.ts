import type { Failure } from '@/types/failure';
import type { Snapshot } from '../read/snapshot';
import type { Session } from '../rpc/Connection';

export type Sight =
  /** `caveat` says what could not be checked. The change is kept, and shown as not fully checked. */
  | { state: 'proved'; caveat?: Failure }
  /** `soon` asks for the next look without the usual pause. `lacks` is the reason to give if time runs out. */
  | { state: 'waiting'; soon?: boolean; lacks?: Failure }
  | { state: 'radar' }
  | { state: 'failed'; failure: Failure };

/** Turns a series of looks at a device into a verdict on one proof. It is asked only once those before it hold. */
export interface Prover {
  look(session: Session, snapshot: Snapshot): Promise<Sight>;
  /** After a gap in contact, earlier looks no longer count. */
  startOver(): void;
}
