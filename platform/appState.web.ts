// The app is away while its tab is hidden, and while the simulated phone shows its Settings.
import { onPreviewEvent } from './web/previewSocket';

let inSettings = false;
const listeners = new Set<(foreground: boolean) => void>();

export const isForeground = (): boolean => !inSettings && !document.hidden;

const notify = (): void => [...listeners].forEach((listener) => listener(isForeground()));

document.addEventListener('visibilitychange', notify);
onPreviewEvent('foreground', (foreground) => {
  inSettings = !foreground;
  notify();
});

export function onForegroundChange(listener: (foreground: boolean) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
