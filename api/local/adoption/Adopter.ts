// Runs adoptions, one at a time for each device, and in an order that does not cut the phone off early.
import type { LocalSite } from '../device/LocalSite';
import { isOn, placePhone } from '../device/phonePlace';
import type { Relocator } from '../device/Relocator';
import { Adoption, type AdoptionHooks } from './Adoption';
import { AdoptionStates } from './AdoptionStates';

export class Adopter {
  readonly states: AdoptionStates;
  private readonly running = new Map<string, Promise<void>>();

  constructor(
    private readonly site: LocalSite,
    private readonly relocator: Relocator,
  ) {
    this.states = new AdoptionStates(site);
  }

  get isBusy(): boolean {
    return this.running.size > 0;
  }

  /** Devices that serve nobody yet go in parallel. The one that carries the phone waits, as its radio may restart. */
  async adoptAll(deviceIds: string[]): Promise<void> {
    await this.site.refreshPhoneAddress();
    const phone = placePhone(this.site);
    const carrierId = phone.on[0]?.deviceId;
    const firstTries: Promise<void>[] = [];
    const beforeSettings = async (): Promise<void> => void (await Promise.all(firstTries));
    await Promise.all(
      deviceIds.map((id) => {
        if (isOn(phone, id)) return this.adopt(id, { carrierId, beforeSettings });
        let onTried = (): void => undefined;
        firstTries.push(new Promise((resolve) => (onTried = resolve)));
        return this.adopt(id, { carrierId, onTried }).finally(onTried);
      }),
    );
  }

  /** Resolves when the device is adopted or has failed. */
  async adopt(deviceId: string, hooks: AdoptionHooks = {}): Promise<void> {
    const running =
      this.running.get(deviceId) ??
      new Adoption(this.site, this.relocator, this.states, deviceId, hooks)
        .run()
        .finally(() => this.running.delete(deviceId));
    this.running.set(deviceId, running);
    await running;
  }
}
