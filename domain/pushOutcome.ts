// What a push amounts to as a whole. It never reads as done while any device is in doubt.
import type { FailureCode } from '@/types/failure';
import type { DevicePush, PushReport } from '@/types/push';
import { countOf } from '@/utils/text';

export type PushOutcome =
  'running' | 'done' | 'limited' | 'clientsMissing' | 'pending' | 'unverified' | 'partial' | 'failed';

export const devicesIn = (report: PushReport, ...states: DevicePush['state'][]): DevicePush[] =>
  report.devices.filter((device) => states.includes(device.state));

/** Once a push has ended, a device that still listens for radar holds the change but is not on air with it yet. */
const AWAITED = ['pending', 'radar'] as const;

const UNCHECKED: FailureCode[] = ['noInternet', 'notCheckable'];

/** The site has taken the change, even if some devices are still to follow. */
export const wasKept = (report: PushReport): boolean =>
  !report.running && (report.devices.length === 0 || devicesIn(report, 'ok', ...AWAITED).length > 0);

export function outcomeOf(report: PushReport): PushOutcome {
  if (report.running) return 'running';
  const failed = devicesIn(report, 'failed').length;
  if (failed + devicesIn(report, 'ok', ...AWAITED).length < report.devices.length) return 'unverified';
  if (failed > 0) return wasKept(report) ? 'partial' : 'failed';
  if (devicesIn(report, ...AWAITED).length > 0) return 'pending';
  if (report.shortfalls?.length || devicesIn(report, 'ok').some(({ reason }) => reason)) return 'limited';
  return report.missingClients.length > 0 ? 'clientsMissing' : 'done';
}

export function describeOutcome(report: PushReport): { title: string; summary: string } {
  const all = countOf(report.devices.length, 'device');
  const working = devicesIn(report, 'ok').length;
  switch (outcomeOf(report)) {
    case 'running':
      return { title: 'Applying the change', summary: `${working} of ${all} done so far.` };
    case 'done':
    case 'clientsMissing':
      return { title: 'Change applied', summary: working > 0 ? `The change is working on ${all}.` : 'Saved.' };
    case 'limited': {
      const isUnchecked = report.devices.some(({ failure }) => failure && UNCHECKED.includes(failure.code));
      return {
        title: isUnchecked ? 'Applied, not fully checked' : 'Applied, with a limit',
        summary: report.shortfalls?.join(' ') || `The change is saved on ${all}. The list says what is left open.`,
      };
    }
    case 'pending':
      return { title: 'Change saved', summary: 'It is not working on every device yet. Lanward keeps checking.' };
    case 'unverified':
      return {
        title: 'Not confirmed yet',
        summary: 'Contact was lost during the change. Lanward keeps checking, and will show which settings are in use.',
      };
    case 'partial':
      return {
        title: 'Some devices missed the change',
        summary: `${devicesIn(report, 'failed').length} of ${all} kept the old settings. Retry, or undo the change so that they all match.`,
      };
    case 'failed':
      return { title: 'The change was not kept', summary: 'Your network still has its old settings.' };
  }
}
