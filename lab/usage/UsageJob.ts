// A model of the `usage` program of prepared devices. One table of cases checks both.

/** nlbwmon's running totals, in bytes by application. */
export type Totals = Record<string, number>;

interface Note {
  since: number;
  bytes: Totals;
}

const WEEK = 604_800;
const WINDOWS = { '1h': 3600, '24h': 86_400, '7d': WEEK };

/** Times are seconds of uptime. */
export class UsageJob {
  private notes: Note[] = [];
  private last: Note | null = null;

  record(now: number, totals: Totals): void {
    this.notes = this.notesAt(totals).filter(({ since }) => now - since <= WEEK);
    this.last = { since: now, bytes: totals };
  }

  report(now: number, totals: Totals): string {
    const lines = Object.entries(WINDOWS).flatMap(([name, span]) => {
      const notes = this.notesAt(totals).filter(({ since }) => now - since <= span);
      const covered = now - (notes[0]?.since ?? now);
      const sums = new Map<string, number>();
      for (const [app, bytes] of notes.flatMap((note) => Object.entries(note.bytes)))
        sums.set(app, (sums.get(app) ?? 0) + bytes);
      return [...sums].filter(([, bytes]) => bytes > 0).map((sum) => `${name}\t${covered}\t${sum[1]}\t${sum[0]}\n`);
    });
    return lines.join('');
  }

  private notesAt(totals: Totals): Note[] {
    if (!this.last) return this.notes;
    const { since, bytes: before } = this.last;
    const afresh = Object.entries(before).some(([app, bytes]) => (totals[app] ?? 0) < bytes);
    const grown = Object.entries(totals).map(
      ([app, bytes]) => [app, bytes - (afresh ? 0 : (before[app] ?? 0))] as const,
    );
    return [...this.notes, { since, bytes: Object.fromEntries(grown) }];
  }
}
