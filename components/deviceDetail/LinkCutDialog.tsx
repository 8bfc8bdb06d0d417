import { useState, type ComponentProps, type ReactElement } from 'react';
import { useSiteApi } from '@/store/openSite';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';

interface Props extends Omit<ComponentProps<typeof ConfirmDialog>, 'visible'> {
  deviceId: string;
  /** What becomes of this phone's Wi-Fi. */
  consequence: string;
  /** False keeps the first dialog open, for a field that is not filled in yet. */
  ready?: () => boolean;
}

/** Confirms an action on a device, and asks a second time if this phone's own link runs through that device. */
export function LinkCutDialog({ deviceId, consequence, ready, ...dialog }: Props): ReactElement {
  const api = useSiteApi();
  const [warning, setWarning] = useState(false);

  function confirmFirst(): void {
    if (ready && !ready()) return;
    if (api.carriesPhone(deviceId)) setWarning(true);
    else dialog.onConfirm();
  }

  return warning ? (
    <ConfirmDialog
      visible
      danger
      second
      title="This phone may lose its Wi-Fi"
      message={consequence}
      confirmLabel={`${dialog.confirmLabel} anyway`}
      onCancel={dialog.onCancel}
      onConfirm={() => {
        setWarning(false);
        dialog.onConfirm();
      }}
    />
  ) : (
    <ConfirmDialog visible {...dialog} onConfirm={confirmFirst} />
  );
}
