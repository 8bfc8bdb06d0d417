import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactElement } from 'react';
import { DiscardDialog } from '@/components/overlays/DiscardDialog';
import { goBack } from '@/components/shell/navigation';

interface DiscardGuard {
  /** Draw this somewhere in the screen. */
  dialog: ReactElement;
  /** Leaves without the question, as after a save. */
  leave: (go?: () => void) => void;
}

/**
 * Asks before a screen with unsaved typing is left, by its back arrow, a swipe or Android's back button.
 * A screen that is partway through its own steps gives `stepBack`, which then runs instead.
 */
export function useDiscardGuard(unsaved: boolean, stepBack?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const leaving = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved, ({ data }) => {
    if (leaving.current) navigation.dispatch(data.action);
    else if (stepBack) stepBack();
    else setHeld(data.action);
  });

  function leave(go: () => void = goBack): void {
    leaving.current = true;
    setHeld(null);
    go();
  }

  const dialog = (
    <DiscardDialog
      visible={held !== null}
      onDiscard={() => leave(() => held && navigation.dispatch(held))}
      onKeep={() => setHeld(null)}
    />
  );
  return { dialog, leave };
}
