// A portal's panel is no sibling of what it covers, so neither system hides that from a screen reader by itself.
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Whether a sheet or dialog is open. */
export const useIsCovered = (): boolean => useLayers(({ ids }) => ids.length > 0);

/** A layer of the app. A screen reader reaches only the last one that `covers`, or the rest while none does. */
export function Coverable({ covers, children }: { covers?: boolean; children: ReactNode }): ReactElement {
  const id = useId();
  const covered = useLayers(({ ids }) => ids.length > 0 && ids.at(-1) !== id);

  useEffect(() => {
    if (!covers) return;
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [covers, id]);

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={covered}
      importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
