// A device's own clock, which has no battery, and the NTP client that corrects it.
import { OUTSIDE_HOST } from '../../net/addresses';
import { send } from '../../net/routing';
import type { Device } from '../Device';
import { isOff } from '../network/layout';
import { lookUp } from '../programs/nslookup';
import { wordsOf } from '../uci/package';
import type { Service } from './Services';

const FIRST_ANSWER_MS = 2000;
const POLL_MS = 1_024_000;

export class Time implements Service {
  running = false;
  behindMs = 0;
  private answered = false;
  private serverAnswers = true;
  private cancel: () => void = () => {};

  constructor(private readonly device: Device) {}

  get synchronised(): boolean {
    return this.answered;
  }

  /** False is a site whose firewall or provider blocks NTP. */
  set synchronised(synchronised: boolean) {
    this.serverAnswers = synchronised;
    if (synchronised) this.correct();
    else this.answered = false;
  }

  start(): void {
    this.running = true;
    this.askAfter(0);
  }

  stop(): void {
    this.running = false;
    this.cancel();
  }

  reload(): void {
    this.start();
  }

  /** As `date -s` does. ntpd puts it right again at its next poll. */
  setTo(time: number): void {
    this.behindMs = this.device.world.clock.now() - time;
    if (this.running) this.askAfter(POLL_MS);
  }

  /** At a start the clock is moved up to the newest file under /etc. One that was set wrong on purpose stays as it was. */
  resumeFrom(newestFileAt: number): void {
    this.answered = false;
    if (this.serverAnswers) this.behindMs = this.device.world.clock.now() - newestFileAt;
  }

  /** For a device that has been up for a while. */
  settle(): void {
    if (this.running && this.reachesServer()) this.correct();
  }

  private askAfter(delayMs: number): void {
    const { device } = this;
    this.cancel();
    this.cancel = device.after(delayMs, () => {
      if (this.reachesServer()) this.correct();
      else this.cancel = device.world.fabric.onNextChange(() => this.askAfter(FIRST_ANSWER_MS));
    });
  }

  private reachesServer(): boolean {
    const { device } = this;
    const ntp = device.flash.read('system').get('ntp');
    if (!this.serverAnswers || isOff(ntp, 'enabled') || wordsOf(ntp, 'server').length === 0) return false;
    const query = { destination: OUTSIDE_HOST, proto: 'udp', port: 123 } as const;
    return lookUp(device, null) && send(device.world.fabric, device.node, query).answered;
  }

  private correct(): void {
    this.behindMs = 0;
    this.answered = true;
  }
}
