import { wallClock } from './rpc/timeZones';

interface LogEntry {
  msg: string;
  id: number;
  priority: number;
  source: number;
  time: number;
}

const DAEMON_NOTICE = 29;
export const DAEMON_ERROR = 27;
const MAX_ENTRIES = 1000;

/** "Mon Jan 11 09:00:00 2027" */
function stamp(time: Date): string {
  const [weekday, day, month, year, clock] = time.toUTCString().split(/,? /);
  return `${weekday} ${month} ${String(Number(day)).padStart(2)} ${clock} ${year}`;
}

/** logd's ring, which is in memory. */
export class SystemLog {
  private entries: LogEntry[] = [];

  constructor(
    private readonly now: () => number,
    private readonly zone: () => string,
  ) {}

  add(msg: string, priority = DAEMON_NOTICE): void {
    const id = (this.entries.at(-1)?.id ?? -1) + 1;
    this.entries.push({ msg, id, priority, source: 1, time: this.now() });
    if (this.entries.length > MAX_ENTRIES) this.entries.shift();
  }

  latest(count = 0): LogEntry[] {
    return this.entries.slice(-count);
  }

  /** As logread prints it, on the device's wall clock. */
  asText(): string {
    const level = (priority: number): string => (priority === DAEMON_ERROR ? 'err' : 'notice');
    return this.entries
      .map(({ time, priority, msg }) => `${stamp(wallClock(this.zone(), time))} daemon.${level(priority)} ${msg}\n`)
      .join('');
  }

  clear(): void {
    this.entries = [];
  }
}
