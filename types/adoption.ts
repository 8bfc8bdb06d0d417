// Where an adoption stands, and why one stops. `domain/adoptionWords.ts` has the owner's words for each.

export const ADOPTION_STEPS = [
  'starting',
  'preparingParents',
  'awaitingExtender',
  'password',
  'scanning',
  'waiting',
  'sending',
  'checking',
  'radar',
  'undoing',
  'finishing',
] as const;
export type AdoptionStep = (typeof ADOPTION_STEPS)[number];

export const ADOPTION_CODES = [
  'wentSilent',
  'extenderWentSilent',
  'carrierWentSilent', // this phone's Wi-Fi came from it, and has gone
  'phoneAway',
  'wasReset',
  'extenderWasReset',
  'passwordRefused',
  'loginRefused',
  'noParentReady',
  'neverJoined',
  'notBack', // an extender of this site was scanned again, and did not turn up
  'notReset', // it still holds a site
  'gaveWay', // another extender was scanned before it had joined
] as const;
export type AdoptionCode = (typeof ADOPTION_CODES)[number];
