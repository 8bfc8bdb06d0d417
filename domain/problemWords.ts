import type { Severity } from '@/types/alert';
import type { Device, DeviceProblem } from '@/types/device';
import type { Problem, ProblemCode } from '@/types/problem';
import { RESET_EXTENDER } from './adoptionWords';

interface Words {
  /** Chooses the button that screens offer. */
  kind: DeviceProblem['kind'];
  message: string;
  /** The alert that it raises, which follows the device's name. */
  alert?: [Severity, string];
}

const EDITED: Words['alert'] = ['warning', 'was changed outside this app'];
const NOT_BROADCASTING: Words['alert'] = ['critical', 'is not broadcasting your Wi-Fi'];

const WORDS: Record<ProblemCode, Words> = {
  certificate: {
    kind: 'certificate',
    message:
      'Something at its address shows a different certificate, so Lanward sends it nothing. If you reset or replaced the device, adopt it again from Discover.',
    alert: ['critical', 'has a different certificate'],
  },
  signIn: {
    kind: 'signIn',
    message: 'It did not accept the admin password. Sign in with the password that it has now.',
    alert: ['warning', 'refuses the admin password'],
  },
  unusable: {
    kind: 'notice',
    message: 'It answers, but Lanward cannot read it.',
    alert: ['warning', 'cannot be read'],
  },
  adoption: { kind: 'adoption', message: '' },
  unverified: {
    kind: 'notice',
    message: 'Contact was lost during a change. If the change does not work, Lanward puts its old settings back.',
  },
  cleared: {
    kind: 'cleared',
    message:
      'It does not hold this site’s settings. It may have been removed from another phone. Forget it here, or adopt it again.',
    alert: ['warning', 'no longer holds this site’s settings'],
  },
  rival: {
    kind: 'drift',
    message: 'It holds a change from another phone that the site did not keep. Restore the site’s settings on it.',
    alert: ['warning', 'holds a change that the site did not keep'],
  },
  damaged: {
    kind: 'drift',
    message: 'Its copy of the site was edited outside Lanward. Restore the site’s settings on it.',
    alert: EDITED,
  },
  behind: { kind: 'behind', message: 'It missed a change and still has older settings.' },
  drift: {
    kind: 'drift',
    message: 'Its Wi-Fi settings were changed outside Lanward. Restore the site’s settings on it.',
    alert: EDITED,
  },
  noGateway: { kind: 'behind', message: '' },
  unreached: { kind: 'behind', message: '', alert: ['warning', 'is not broadcasting a network that is kept apart'] },
  unfit: { kind: 'notOnAir', message: '', alert: NOT_BROADCASTING },
  silent: {
    kind: 'notOnAir',
    message: 'One of your networks is not on air there. Restart it. If that does not help, its radio may have failed.',
    alert: NOT_BROADCASTING,
  },
  oldPassword: {
    kind: 'notice',
    message: 'It still has the old admin password. Keep Lanward open on site, and it gets the new one when it answers.',
  },
  setupOpen: {
    kind: 'setupOpen',
    message:
      'Its setup Wi-Fi is still on, and anyone with the label can join. Move this phone to your own Wi-Fi to close it.',
    alert: ['warning', 'still has its setup Wi-Fi on'],
  },
};

/** Discover never lists an extender, and it has no cable. */
const ON_AN_EXTENDER: Partial<Record<ProblemCode, string>> = {
  certificate: `Something at its address shows a different certificate, so Lanward sends it nothing. If it is your extender, ${RESET_EXTENDER}, then scan its label.`,
};

export const offlineAdvice = (type: Device['type']): string =>
  type === 'extender'
    ? 'Check its power, and that it is within reach of an access point that is online. If you have reset it, scan its label again.'
    : 'Check its power and its cable. If they are fine, unplug it for ten seconds.';

export const describeProblem = ({ code, detail }: Problem, type?: Device['type']): DeviceProblem => ({
  kind: WORDS[code].kind,
  message: [(type === 'extender' && ON_AN_EXTENDER[code]) || WORDS[code].message, detail].filter(Boolean).join(' '),
});

/** Stacks and dashboards report one at a time. */
export const problemsOf = (device?: Device): DeviceProblem[] =>
  device?.problems ?? (device?.problem ? [device.problem] : []);

export const alertFor = (code: ProblemCode): Words['alert'] => WORDS[code].alert;
