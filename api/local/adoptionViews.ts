// Adoptions as screens see them.
import { STEP_WORDS } from '@/domain/adoptionWords';
import { failureWords } from '@/domain/failureWords';
import type { Device } from '@/types/device';
import type { AdoptionProgress } from '@/types/discovery';
import type { AdoptionState, AdoptionStates } from './adoption/AdoptionStates';
import type { LocalSite } from './device/LocalSite';

export function progressOf(site: LocalSite, deviceId: string, { step, ...standing }: AdoptionState): AdoptionProgress {
  const { state, failure, phoneAway } = standing;
  const { fraction, message } = state === 'done' ? { fraction: 1, message: 'Online' } : STEP_WORDS[step];
  const words = failure ? failureWords(failure) : phoneAway ? 'Waiting for this phone to get back on Wi-Fi' : message;
  return { ...standing, deviceId, foundId: site.find(deviceId)?.pin, fraction, message: words };
}

/** This run's adoptions, and those that an earlier run left unfinished. */
export const listAdoptions = (site: LocalSite, devices: Device[], states: AdoptionStates): AdoptionProgress[] =>
  devices.flatMap(({ id, name }): AdoptionProgress[] => {
    const stored = site.data.pairings.find(({ deviceId }) => deviceId === id) ?? site.record(id).adoption;
    const failure = stored?.failure ?? undefined;
    const state = states.of(id) ?? (stored && { step: 'starting', state: failure ? 'failed' : 'running', failure });
    return state ? [progressOf(site, id, { ...state, name })] : [];
  });
