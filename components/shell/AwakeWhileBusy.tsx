import type { ReactElement } from 'react';
import { KeepAwake } from '@/platform/KeepAwake';
import { useSiteIfOpen } from '@/store/openSite';

/** A change or an adoption can take minutes without a touch, and a device undoes what is not confirmed in time. */
export function AwakeWhileBusy(): ReactElement | null {
  const busy = useSiteIfOpen((open) => open?.push?.running || open?.adoptions.some(({ state }) => state === 'running'));
  return busy ? <KeepAwake /> : null;
}
