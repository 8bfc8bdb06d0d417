import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { DeviceFinder } from '@/api/SiteApi';
import { onForegroundChange } from '@/platform/appState';
import { ports } from '@/platform/ports';
import { createDeviceSearch, type DeviceSearchState } from '@/store/deviceSearch';
import { afterPaint } from '@/platform/afterPaint';

/** A search that ends with its screen. A fruitless one starts again when the owner is back from the phone's settings. */
export function useDeviceSearch(finder: DeviceFinder, when: 'atOnce' | 'later' = 'atOnce'): DeviceSearchState {
  const [search] = useState(() => createDeviceSearch(finder, ports.link));

  useEffect(() => {
    if (when === 'atOnce') void search.getState().start();
    const stopWatching = onForegroundChange((foreground) => {
      const { phase, obstacle, devices, start } = search.getState();
      if (foreground && phase !== 'idle' && (obstacle || devices.length === 0)) void start();
    });
    return () => {
      stopWatching();
      // Cancelling hundreds of probes would hold up the screen behind this one.
      void afterPaint().then(search.getState().stop);
    };
  }, [search, when]);

  return useStore(search);
}
