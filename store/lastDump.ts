// The latest tech-support dump, so that its screen can be left while it runs.
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import type { SiteApi } from '@/api/SiteApi';
import type { SupportDump } from '@/types/dump';

const useDumpId = create<string | null>(() => null);

export const startDump = (api: SiteApi, deviceIds: string[]): void =>
  useDumpId.setState(api.requestDump(deviceIds).id, true);

export const dismissDump = (): void => useDumpId.setState(null, true);

export function useLastDump(api: SiteApi): SupportDump | null {
  const id = useDumpId();
  return useSyncExternalStore(
    (listener) => api.onChange(listener),
    () => (id === null ? null : api.getDump(id)),
  );
}
