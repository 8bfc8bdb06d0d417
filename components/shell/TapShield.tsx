import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCovered } from '@/components/overlays/Coverable';

const DOUBLE_TAP_MS = 400;

/**
 * Lies over the foot of a screen for a moment after it is uncovered. The button that closed what was on top stood
 * there, so the second half of a double tap would land on a tab.
 */
export function TapShield({ height }: { height: number }): ReactElement | null {
  const covered = useIsCovered();
  const hidden = !useIsFocused() || covered;
  const [raised, setRaised] = useState(false);
  if (hidden && !raised) setRaised(true);

  useEffect(() => {
    if (hidden) return;
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [hidden]);

  return raised ? <View collapsable={false} style={[styles.shield, { height }]} /> : null;
}

const styles = StyleSheet.create({ shield: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
