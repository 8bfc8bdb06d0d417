import { AppState } from 'react-native';

// iOS is 'inactive' under a system prompt, after which a permission may have changed.
export const isForeground = (): boolean =>
  AppState.currentState !== 'background' && AppState.currentState !== 'inactive';

export function onForegroundChange(listener: (foreground: boolean) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
  return () => subscription.remove();
}
