// The owner's words for an adoption: the step under way, or what stopped it and what to do next.
import type { AdoptionCode, AdoptionStep } from '@/types/adoption';
import type { Failure } from '@/types/failure';
import { quoted } from '@/utils/text';

export const STEP_WORDS: Record<AdoptionStep, { fraction: number; message: string }> = {
  starting: { fraction: 0, message: 'Starting' },
  preparingParents: { fraction: 0.05, message: 'Getting the access points ready' },
  awaitingExtender: { fraction: 0.1, message: 'Waiting for it to join' },
  password: { fraction: 0.2, message: 'Setting the admin password' },
  scanning: { fraction: 0.3, message: 'Listening for the quietest channels' },
  waiting: { fraction: 0.35, message: 'Waiting for its turn' },
  sending: { fraction: 0.45, message: 'Sending the site’s settings' },
  checking: { fraction: 0.7, message: 'Checking that it works' },
  radar: { fraction: 0.8, message: 'Checking for radar' },
  undoing: { fraction: 0.8, message: 'Putting its old settings back' },
  finishing: { fraction: 0.95, message: 'Checking the admin sign-in' },
};

export const RESET_EXTENDER = 'reset it with its button and prepare it again';

const stoppedAt = ({ step }: Failure): string =>
  `It stopped answering${step ? ` at the step “${STEP_WORDS[step].message}”` : ''}.`;

export const phoneAwayAdvice = (carrier?: string): string =>
  carrier
    ? `Its Wi-Fi came from ${quoted(carrier)}. Check that device’s power and cable, then join the Wi-Fi again.`
    : 'Join the Wi-Fi where your devices are.';

export const ADOPTION_WORDS: Record<AdoptionCode, string | ((failure: Failure) => string)> = {
  wentSilent: (failure) =>
    `${stoppedAt(failure)} Check its power and cable, then retry. If you have reset it, find it again with Discover.`,
  extenderWentSilent: (failure) => `${stoppedAt(failure)} Plug it in nearer to an access point, then retry.`,
  carrierWentSilent:
    'This phone is off Wi-Fi, which came from this device. Check its power and cable, join the Wi-Fi again, then retry.',
  phoneAway: 'This phone is off Wi-Fi, so it could not be reached. Retry once the phone is back.',
  wasReset: 'It has a different certificate now, as it does after a reset. Find it again with Discover.',
  extenderWasReset: 'It has a different certificate now, as it does after a reset. Scan its label again.',
  passwordRefused: 'It no longer accepts the password that it had. Reset it, then add it again.',
  loginRefused: 'It does not accept the admin user name. Prepare the device again, then retry.',
  noParentReady: ({ message = 'Check their power, then retry.' }) =>
    `No access point could get ready for it. ${message}`,
  neverJoined: `It did not join within 3 minutes. Plug it in near an access point, check the code on its label, then retry. If it has been in a site before, ${RESET_EXTENDER} first.`,
  notBack:
    'It did not come back within 3 minutes. Plug it in nearer to an access point, then retry. If you have reset it, prepare it again and scan its new label.',
  notReset: `It still holds the settings of the site that it was in, so its label does not work. First ${RESET_EXTENDER}, then scan its new label.`,
  gaveWay: 'Another extender was added before this one had joined. Retry when that one is online.',
};

/** Only the phone's return mends these, so one Retry is for all of them. */
export const isForLackOfPhone = (failure?: Failure | null): boolean =>
  failure?.code === 'phoneAway' || failure?.code === 'carrierWentSilent';
