// Why a write to a device was not made, or not kept. `domain/failureWords.ts` has the owner's words for each.
import { z } from 'zod';
import { ADOPTION_CODES, ADOPTION_STEPS } from './adoption';

/** What the proofs beyond being on air can find. */
const PROOF_CODES = [
  'noAddress',
  'poolNotServed',
  'otherServer',
  'noNames',
  'noWayOut',
  'firewallStopped',
  'firewallStoppedAndClosed',
  'firewallUnseen',
  'notKeptApart',
  'restartRefused',
  // The change is kept.
  'noInternet',
  'notCheckable',
  'bandSkipped',
] as const;
export type ProofCode = (typeof PROOF_CODES)[number];

export const FAILURE_CODES = [
  // Before anything was applied.
  'unreachable',
  'busy',
  'rival', // it holds another phone's change that this one did not build on
  'holdsOther', // the same, found before the review
  'notAccepted',
  'noRoom', // for the copy that would undo the change after a power cut
  'oldRelease',
  'lacksGrants',
  'unknownLayout',
  'cleared', // it no longer holds the site
  'lacksKey', // it needs a Wi-Fi password that this phone does not know
  'unsettled', // an earlier change to it is still unverified
  // The change never went to it.
  'failedElsewhere',
  'stopped',
  'missed', // it was unverified when the others changed
  // Applied, then undone.
  'notOnAir',
  'keyRefused',
  'radioRefused',
  'radarNeverEnded',
  'wrongChannel',
  'notReached',
  'notKept',
  'unreached', // the tags of a network kept apart do not get to it
  'undoneWithSite',
  'withdrawn',
  ...PROOF_CODES,
  // It may hold either.
  'contactLost',
  'phoneNotBack',
  'appClosed',
  'notRestored',
  ...ADOPTION_CODES,
  /** Anything else. `message` has the words of the error that was raised. */
  'other',
] as const;

export const failureSchema = z.object({
  code: z.enum(FAILURE_CODES),
  /** The networks that it is about. */
  ssids: z.array(z.string()).optional(),
  vlan: z.number().optional(),
  /** Where an adoption stood. */
  step: z.enum(ADOPTION_STEPS).optional(),
  message: z.string().optional(),
});
export type Failure = z.infer<typeof failureSchema>;
export type FailureCode = Failure['code'];
