import { useKeepAwake } from 'expo-keep-awake';

/** Holds the screen on while it is drawn. A phone that locks itself pauses the app, and the work with it. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
