import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/Button';
import { ConfirmDialog } from '@/components/overlays/ConfirmDialog';
import { useOpenSite } from '@/store/openSite';
import type { SiteChange } from '@/types/config';
import { quoted } from '@/utils/text';

interface Props {
  networkId: string;
  disabled: boolean;
  propose: (change: SiteChange) => void;
}

/** A network that was taken over can be given back instead, which switches its original on again. */
export function DeleteNetwork({ networkId, disabled, propose }: Props): ReactElement {
  const original = useOpenSite(({ takenOver }) => takenOver.find((one) => one.networkId === networkId));
  const [isAsking, setAsking] = useState(false);
  function choose(change: SiteChange): void {
    setAsking(false);
    propose(change);
  }
  const remove = (): void => choose({ kind: 'deleteNetwork', id: networkId });
  const giveBack = (): void => original && choose({ kind: 'giveBack', ssid: original.ssid });
  return (
    <>
      {original && <Button kind="secondary" icon={Undo2} label="Give back" disabled={disabled} onPress={giveBack} />}
      <Button
        kind="danger"
        icon={Trash}
        label="Delete network"
        disabled={disabled}
        onPress={original ? () => setAsking(true) : remove}
      />
      <ConfirmDialog
        visible={isAsking}
        title="Switch the original back on?"
        message={`You took over ${quoted(original?.ssid ?? '')}, and Lanward keeps the original switched off. Give it back to have it on air again, as it was.`}
        confirmLabel="Give back"
        onConfirm={giveBack}
        onCancel={() => setAsking(false)}
      >
        <Button kind="danger" label="Delete and leave it off" onPress={remove} />
      </ConfirmDialog>
    </>
  );
}
