import { useSyncExternalStore } from 'react';
import { isForeground, onForegroundChange } from './appState';

export const useForeground = (): boolean => useSyncExternalStore(onForegroundChange, isForeground);
