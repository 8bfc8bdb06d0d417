import { Mutex } from 'async-mutex';
import type { DiagnosticLog } from './diagnostics';

/** Many edits in a row cost one write, of the state as it is when the write begins. */
export class CoalescedSaver {
  private readonly writing = new Mutex();
  private queued: Promise<void> | null = null;
  private stopped = false;

  constructor(
    private readonly write: () => Promise<void>,
    private readonly log: DiagnosticLog,
  ) {}

  /** Resolves once everything up to now is stored. */
  now(): Promise<void> {
    if (this.stopped) return Promise.resolve();
    this.queued ??= this.writing.runExclusive(() => {
      this.queued = null;
      return this.write();
    });
    return this.queued;
  }

  /** A failure is made good by the next save. */
  soon(): void {
    if (!this.queued) this.now().catch(this.log.catching('save'));
  }

  /** Waits for the saves under way, and ignores any later ones. */
  stop(): Promise<void> {
    this.stopped = true;
    return this.writing.runExclusive(() => undefined);
  }
}
