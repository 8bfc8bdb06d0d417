import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button while `active`. Whoever took it last gets it. */
export function useAndroidBack(onBack: (() => void) | undefined, active = true): void {
  const take = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !active) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => take());
    return () => listener.remove();
  }, [active]);
}
