import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { problemsOf } from '@/domain/problemWords';
import { reportError } from '@/platform/log';
import { reviewChange } from '@/store/changeFlow';
import { currentSite, useEditsDisabled } from '@/store/openSite';
import { showToast } from '@/store/toast';
import type { Device, DeviceProblem } from '@/types/device';
import type { Action } from '@/components/controls/Button';
import { Notice } from '@/components/states/Notice';

function adoptAgain(deviceId: string): void {
  currentSite()
    ?.api.retryAdoption(deviceId)
    .catch((error: unknown) => showToast(reportError('adopting again', error)));
  router.push('/setup/finish');
}

function nextStep(device: Device, kind: DeviceProblem['kind'], editsDisabled: boolean): Action | null {
  if (device.family === 'stack')
    return {
      label: 'Connect again',
      onPress: () => router.push({ pathname: '/stacks/new', params: { address: device.ip } }),
    };
  switch (kind) {
    case 'adoption':
      return { label: 'Finish adopting', onPress: () => router.push('/setup/finish') };
    case 'cleared':
      return { label: 'Adopt it again', disabled: editsDisabled, onPress: () => adoptAgain(device.id) };
    case 'notice':
      return null;
    case 'setupOpen':
      return { label: 'Finish setup', onPress: () => router.push('/setup/finish') };
    case 'certificate':
      return device.type === 'extender'
        ? { label: 'Scan its label', onPress: () => router.push('/extenders/new') }
        : { label: 'Adopt it again', onPress: () => router.push('/discover') };
    case 'signIn':
      return { label: 'Enter the admin password', onPress: () => router.push('/sign-in') };
    case 'notOnAir':
      return { label: 'Show networks', onPress: () => router.navigate('/network') };
    case 'behind':
    case 'drift':
      return {
        label: kind === 'drift' ? 'Restore the site’s settings' : 'Send the change',
        disabled: editsDisabled,
        onPress: () => void reviewChange({ kind: 'repair', deviceIds: [device.id] }),
      };
  }
}

/** A device's problems, each with its next step. Draws nothing for a device that has none. */
export function ProblemNotice({ device, title }: { device: Device; title?: string }): ReactElement[] {
  const editsDisabled = useEditsDisabled();
  return problemsOf(device).map(({ kind, message }) => (
    <Notice
      key={message}
      tone={kind === 'certificate' ? 'danger' : 'warning'}
      title={title}
      message={message}
      actions={[nextStep(device, kind, editsDisabled) ?? []].flat()}
    />
  ));
}
