// What a test can do to a device by hand, and the timers that last as long as its power.
import { Host } from '../Host';
import type { LabClock } from '../types/wire';
import type { Cabling } from './network/Cabling';
import type { Netifd } from './network/Netifd';
import type { Time } from './services/Time';

export abstract class Hardware extends Host {
  abstract readonly world: { readonly clock: LabClock };
  abstract readonly netifd: Netifd;
  abstract readonly cabling: Cabling;
  abstract readonly time: Time;
  private readonly timers = new Set<() => void>();
  private linkSignal = -52;

  get cabled(): boolean {
    return this.cabling.state.cabled;
  }

  set cabled(cabled: boolean) {
    this.cabling.set({ cabled });
  }

  get wanCabled(): boolean {
    return this.cabling.state.wanCabled;
  }

  set wanCabled(wanCabled: boolean) {
    this.cabling.set({ wanCabled });
  }

  get cablePassesTags(): boolean {
    return this.cabling.state.passesTags;
  }

  set cablePassesTags(cablePassesTags: boolean) {
    this.cabling.set({ passesTags: cablePassesTags });
  }

  get linkSignalDbm(): number {
    return this.linkSignal;
  }

  set linkSignalDbm(linkSignalDbm: number) {
    this.linkSignal = linkSignalDbm;
    for (const { uplink } of this.netifd.radios) if (uplink) uplink.signalDbm = linkSignalDbm;
  }

  get clockBehindMs(): number {
    return this.time.behindMs;
  }

  set clockBehindMs(clockBehindMs: number) {
    this.time.synchronised = false;
    this.time.behindMs = clockBehindMs;
  }

  get timeSynchronised(): boolean {
    return this.time.synchronised;
  }

  set timeSynchronised(timeSynchronised: boolean) {
    this.time.synchronised = timeSynchronised;
  }

  /** By its own clock. */
  now(): number {
    return this.world.clock.now() - this.time.behindMs;
  }

  /** A timer that a power cut cancels. */
  after(delayMs: number, callback: () => void): () => void {
    const cancel = (): void => {
      cancelOnClock();
      this.timers.delete(cancel);
    };
    const cancelOnClock = this.world.clock.after(delayMs, () => {
      this.timers.delete(cancel);
      callback();
    });
    this.timers.add(cancel);
    return cancel;
  }

  override powerOff(): void {
    super.powerOff();
    for (const cancel of [...this.timers]) cancel();
  }
}
