// The owner's words for a failed write: what happened, then the next step.
import { isSiteError, ownerMessage, SiteError, type SiteErrorKind } from '@/types/errors';
import type { Failure, FailureCode } from '@/types/failure';
import { ADOPTION_WORDS } from './adoptionWords';
import { namesIn, PROOF_WORDS } from './proofWords';
import { SKIPS } from './skipWords';

const silent =
  (advice: string) =>
  (failure: Failure): string =>
    `${failure.ssids?.length ? `${namesIn(failure)} did not come on air` : 'The new settings never started'}, so the change was undone. ${advice}`;

const WORDS: Record<FailureCode, string | ((failure: Failure) => string)> = {
  unreachable: 'It did not answer. Check its power and cable, and that this phone is on the same network.',
  busy: 'It is in the middle of another change, from another phone or its own web page. Try again in a few minutes.',
  rival: 'Another phone changed it at the same time, so this change was not made. Check the settings, then try again.',
  holdsOther: 'It holds a different change from another phone. Restore it from the Network tab first.',
  notAccepted: 'It did not accept the new settings, so nothing was changed. Restart it and try again.',
  noRoom: 'Its storage is full, so nothing was changed. Remove software that it does not need, then try again.',
  oldRelease:
    'Its OpenWrt is too old to change safely, so it was left as it is. Upgrade it to 24.10 or later in LuCI, under System, Backup / Flash Firmware, then retry.',
  lacksGrants:
    'It does not let Lanward make and check changes, so it was left as it is. Install the full LuCI on it (the luci-ssl package), then retry.',
  unknownLayout: `It ${SKIPS.layout.cause}, so it was left as it is. ${SKIPS.layout.next}`,
  cleared: 'It no longer holds this site’s settings, so nothing was sent to it. Open it under Devices.',
  lacksKey: (failure) =>
    `This phone does not know the password of ${namesIn(failure)}. Enter it on the Network tab, then try again.`,
  unsettled: 'Lanward is still finding out whether it kept an earlier change. Check its power and cable.',

  failedElsewhere: 'The change failed on another device first. Fix that one, then try again.',
  stopped: 'The change stopped before its turn, so it has its old settings. Try again.',
  missed: 'It was out of reach when this change was made. Try again.',

  notOnAir: silent('Restart it and try again.'),
  keyRefused: silent('It refused the Wi-Fi password. Choose another one.'),
  radioRefused: silent(
    'Its radio refused the settings, and may have no room for another network. Delete one, or choose fewer bands.',
  ),
  radarNeverEnded:
    'Its 5 GHz radio never finished checking for radar, so the change was undone. Restart it and try again.',
  notReached: 'This phone could not reach it after the change, so it went back to its old settings. Try again.',
  unreached: (failure) =>
    `It is not broadcasting ${namesIn(failure)}, because something between it and the gateway drops VLAN tags. Cable it to the gateway directly, or through a switch that passes VLANs, then try again.`,
  notKept: 'It did not keep the change and has its old settings. Try again.',
  undoneWithSite:
    'The change could not be finished on the other devices, so this one went back to its old settings too. Try again.',
  withdrawn: 'You undid the change, so its old settings were put back.',
  wrongChannel: 'Its radio did not go to that channel, so the change was undone. Choose another channel.',
  ...PROOF_WORDS,
  ...ADOPTION_WORDS,

  contactLost:
    'It stopped answering, so it may have the old or the new settings. Lanward finds out as soon as it answers again.',
  phoneNotBack:
    'This phone did not get back in time, so it should have restored its old settings. Join the old Wi-Fi, and Lanward will check.',
  appClosed:
    'The app was closed during the change, so it may have the old or the new settings. Lanward finds out as soon as it answers.',
  notRestored:
    'Its old settings could not be put back, because this phone no longer knows a Wi-Fi password. Set it again on the Network tab.',
  other: ({ message }) => message ?? ownerMessage(null),
};

export function failureWords(failure: Failure): string {
  const words = WORDS[failure.code];
  return typeof words === 'string' ? words : words(failure);
}

export const wasNotSent = (failure: Failure | undefined): boolean =>
  failure?.code === 'failedElsewhere' || failure?.code === 'stopped';

/** An error that the engine can tell apart by its code. */
export class Refusal extends SiteError {
  constructor(
    kind: SiteErrorKind,
    readonly failure: Failure,
  ) {
    super(kind, failureWords(failure));
  }
}

export function failureOf(error: unknown): Failure {
  if (error instanceof Refusal) return error.failure;
  return isSiteError(error, 'unreachable') ? { code: 'unreachable' } : { code: 'other', message: ownerMessage(error) };
}
