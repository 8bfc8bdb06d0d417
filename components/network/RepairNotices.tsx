import type { ReactElement } from 'react';
import { reviewChange } from '@/store/changeFlow';
import { useEditsDisabled, useOpenSite } from '@/store/openSite';
import { listInWords } from '@/utils/text';
import { Notice } from '../Notice';

const REPAIRS = [
  { kind: 'behind', title: 'Missed a change', label: 'Send the change' },
  { kind: 'drift', title: 'Changed outside Lanward', label: 'Restore' },
] as const;

/** Devices whose settings differ from the site's. A split site stays in view until it is mended. */
export function RepairNotices(): ReactElement[] {
  const devices = useOpenSite((open) => open.devices);
  const pushing = useOpenSite((open) => open.push?.running);
  const disabled = useEditsDisabled();
  if (pushing) return [];
  return REPAIRS.flatMap(({ kind, title, label }) => {
    const affected = devices.filter((device) => device.problem?.kind === kind);
    if (affected.length === 0) return [];
    const deviceIds = affected.filter(({ status }) => status !== 'offline').map(({ id }) => id);
    const onPress = (): void => void reviewChange({ kind: 'repair', deviceIds });
    return (
      <Notice
        key={kind}
        tone="warning"
        title={`${title}: ${listInWords(affected.map(({ name }) => name))}`}
        message={
          deviceIds.length > 0
            ? [...new Set(affected.map(({ problem }) => problem?.message))].slice(0, 2).join(' ')
            : 'Offline for now. Check the power and cable, and you can mend it here once it is back.'
        }
        actions={deviceIds.length > 0 ? [{ label, onPress, disabled }] : []}
      />
    );
  });
}
