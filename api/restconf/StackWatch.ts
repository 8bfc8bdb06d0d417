import type { Clock } from '../ports';
import { Presence } from '../Presence';
import type { SavedStack } from './savedStack';

interface Listeners {
  onOffline(): void;
  /** It has stayed silent while the rest of the site answered. */
  onOutage(): void;
}

/** Whether a stack answers. When the whole site is silent the phone may only have left, which is no fault of the stack's. */
export class StackWatch {
  private readonly answering: Presence;
  private readonly alone: Presence;

  constructor(clock: Clock, saved: SavedStack, { onOffline, onOutage }: Listeners) {
    this.answering = new Presence(clock, onOffline, saved);
    this.alone = new Presence(clock, onOutage, { ...saved, offline: saved.outage ?? saved.offline });
  }

  asked(siteAnswers: boolean): void {
    this.answering.asked();
    if (siteAnswers) this.alone.asked();
    else this.alone.stop();
  }

  /** True if this ends an outage. */
  answered(): boolean {
    this.answering.answered();
    return this.alone.answered();
  }

  stop(): void {
    this.answering.stop();
    this.alone.stop();
  }
}
