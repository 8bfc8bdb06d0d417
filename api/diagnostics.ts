// What went wrong lately, for the tech-support dump. Other errors' text may quote a request, so only its place is kept.
import { z } from 'zod';
import { isSiteError } from '@/types/errors';
import { toIso } from '@/utils/time';

const ENTRIES_MAX = 200;
const FRAMES_MAX = 3;
const DETAIL_MAX = 300;

export const logEntrySchema = z.object({
  event: z.string(),
  detail: z.string(),
  firstAt: z.string(),
  lastAt: z.string(),
  count: z.number(),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export interface DiagnosticLog {
  /** `event` is fixed words, codes and ids: never a name or a value that someone typed or a device sent. */
  note(event: string, error?: unknown): void;
  /** A handler for `catch` that records the error and gives `undefined`. */
  catching(event: string): (error: unknown) => undefined;
  /** Oldest first. */
  entries(): LogEntry[];
  /** Takes in what an earlier run of the app stored. */
  restore(earlier: LogEntry[]): void;
}

function describe(error: unknown): string {
  if (error === undefined) return '';
  if (isSiteError(error)) return [error.kind, error.diagnosis, error.message].filter(Boolean).join(': ');
  if (!(error instanceof Error)) return typeof error;
  const frames = (error.stack ?? '').replace(error.message, '').match(/^\s+at .*$/gm) ?? [];
  return [error.name, ...frames.slice(0, FRAMES_MAX).map((frame) => frame.trim().replace(/[^ (]*\//, ''))].join(' ');
}

/** A repeat is counted and not listed again, so that a dead device's polls cannot push the first failure out. */
export function createDiagnosticLog(clock: { now(): number }): DiagnosticLog {
  let entries = new Map<string, LogEntry>();
  const keyOf = ({ event, detail }: Pick<LogEntry, 'event' | 'detail'>): string => `${event}\n${detail}`;

  function note(event: string, error?: unknown): void {
    const detail = describe(error).slice(0, DETAIL_MAX);
    const key = keyOf({ event, detail });
    const lastAt = toIso(clock.now());
    const { firstAt = lastAt, count = 0 } = entries.get(key) ?? {};
    entries.delete(key);
    entries.set(key, { event, detail, firstAt, lastAt, count: count + 1 });
    const [oldest = ''] = entries.keys();
    if (entries.size > ENTRIES_MAX) entries.delete(oldest);
  }

  return {
    note,
    catching: (event) => (error) => void note(event, error),
    entries: () => [...entries.values()],
    restore(earlier) {
      const all = new Map([...earlier, ...entries.values()].map((entry) => [keyOf(entry), entry]));
      entries = new Map([...all].slice(-ENTRIES_MAX));
    },
  };
}
