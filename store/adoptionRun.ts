// The latest call to adopt, which outlives the screen that made it. Each device's progress is in the open site.
import { create } from 'zustand';
import { sleep } from '@/api/clock';
import type { SiteApi } from '@/api/SiteApi';
import { reportError } from '@/platform/log';
import { ports } from '@/platform/ports';
import type { AdoptionOptions } from '@/types/discovery';
import { refreshSite } from './openSite';

interface AdoptionRun {
  api: SiteApi;
  foundIds: string[];
  options: AdoptionOptions;
  running: boolean;
  /** Why it could not start. */
  error: string | null;
}

const useStore = create<{ run: AdoptionRun | null }>(() => ({ run: null }));

export const useAdoptionRun = (api: SiteApi): AdoptionRun | null =>
  useStore(({ run }) => (run?.api === api ? run : null));

/** Never rejects. */
export async function beginAdoption(api: SiteApi, foundIds: string[], options: AdoptionOptions): Promise<void> {
  const run = { api, foundIds, options, running: true, error: null };
  useStore.setState({ run });
  // The next screen is drawn first: enrolling many devices takes long enough to be felt.
  await sleep(ports.clock, 0);
  const error = await api.adopt(foundIds, options).then(
    () => null,
    (cause: unknown) => reportError('adopting', cause),
  );
  if (useStore.getState().run === run) useStore.setState({ run: { ...run, running: false, error } });
  // A poll closes the setup networks if the phone is not on one.
  await refreshSite();
}
