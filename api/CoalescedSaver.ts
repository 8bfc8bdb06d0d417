/** Many edits in a row cost one write, of the state as it is when the write begins. */
export class CoalescedSaver {
  private running: Promise<void> = Promise.resolve();
  private queued: Promise<void> | null = null;
  private stopped = false;

  constructor(private readonly write: () => Promise<void>) {}

  /** Resolves once everything up to now is stored. */
  now(): Promise<void> {
    if (this.stopped) return Promise.resolve();
    this.queued ??= this.running.then(() => {
      this.queued = null;
      return this.write();
    });
    this.running = this.queued.catch(() => undefined);
    return this.queued;
  }

  /** A failure is made good by the next save. */
  soon(): void {
    this.now().catch(() => undefined);
  }

  /** Waits for the saves under way, and ignores any later ones. */
  stop(): Promise<void> {
    this.stopped = true;
    return this.running;
  }
}
