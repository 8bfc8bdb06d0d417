// Where each adoption of this run of the app stands. What outlasts the run is in the device's record.
import type { AdoptionStep } from '@/types/adoption';
import type { AdoptionProgress } from '@/types/discovery';
import type { Failure } from '@/types/failure';
import { isSame } from '@/utils/isSame';
import type { LocalSite } from '../device/LocalSite';

export interface AdoptionState extends Pick<AdoptionProgress, 'name' | 'state' | 'phoneAway'> {
  step: AdoptionStep;
  failure?: Failure;
}

export class AdoptionStates {
  private readonly states = new Map<string, AdoptionState>();

  constructor(private readonly site: LocalSite) {}

  of(deviceId: string): AdoptionState | undefined {
    return this.states.get(deviceId);
  }

  set(deviceId: string, state: AdoptionState): void {
    if (isSame(this.states.get(deviceId), state)) return;
    this.states.set(deviceId, state);
    this.site.changed();
  }

  forget(deviceId: string): void {
    if (this.states.delete(deviceId)) this.site.changed();
  }

  forgetFinished(): void {
    for (const [deviceId, { state }] of this.states) if (state === 'done') this.states.delete(deviceId);
  }
}
