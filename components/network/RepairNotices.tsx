import type { ReactElement } from 'react';
import { problemsOf } from '@/domain/problemWords';
import type { Device, DeviceProblem } from '@/types/device';
import { reviewChange } from '@/store/changeFlow';
import { useEditsDisabled, useOpenSite } from '@/store/openSite';
import { listInWords } from '@/utils/text';
import { Notice } from '@/components/states/Notice';

const REPAIRS = [
  { kind: 'behind', many: 'They missed a change and still have older settings.', label: 'Send the change' },
  { kind: 'drift', many: 'Their settings were changed outside Lanward.', label: 'Restore' },
] as const;
const OFFLINE = ' Offline for now: check the power and cable, then come back here.';

/** Devices whose settings differ from the site's. A split site stays in view until it is mended. */
export function RepairNotices(): ReactElement[] {
  const devices = useOpenSite((open) => open.devices);
  const pushing = useOpenSite((open) => open.push?.running);
  const disabled = useEditsDisabled();
  if (pushing) return [];
  return REPAIRS.flatMap(({ kind, many, label }) => {
    const problemOn = (device?: Device): DeviceProblem | undefined =>
      problemsOf(device).find((one) => one.kind === kind);
    const affected = devices.filter(problemOn);
    if (affected.length === 0) return [];
    const deviceIds = affected.filter(({ status }) => status !== 'offline').map(({ id }) => id);
    const onPress = (): void => void reviewChange({ kind: 'repair', deviceIds });
    return (
      <Notice
        key={kind}
        tone="warning"
        title={listInWords(affected.map(({ name }) => name))}
        message={`${affected.length > 1 ? many : problemOn(affected[0])?.message}${deviceIds.length > 0 ? '' : OFFLINE}`}
        actions={deviceIds.length > 0 ? [{ label, onPress, disabled }] : []}
      />
    );
  });
}
