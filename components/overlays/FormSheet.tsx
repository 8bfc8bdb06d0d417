import { useState, type ComponentProps, type ReactElement } from 'react';
import { DiscardDialog } from './DiscardDialog';
import { Sheet } from './Sheet';

interface Props extends ComponentProps<typeof Sheet> {
  dirty: boolean;
  onClose: () => void;
}

/** A Sheet that asks before closing over typed text. */
export function FormSheet({ dirty, onClose, ...sheet }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Sheet {...sheet} onClose={dirty ? () => setAsking(true) : onClose} />
      <DiscardDialog visible={asking} onDiscard={onClose} onKeep={() => setAsking(false)} />
    </>
  );
}
