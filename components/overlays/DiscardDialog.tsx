import type { ReactElement } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  visible: boolean;
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ visible, onDiscard, onKeep }: Props): ReactElement {
  return (
    <ConfirmDialog
      visible={visible}
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      danger
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
