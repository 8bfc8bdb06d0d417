// The lab runs no shell: it knows the expiry line by its trailing mark, and does what that line does.
import type { Device } from './Device';
import { wallClock } from './rpc/timeZones';
import { ofType, textOf } from './uci/package';

const MINUTE_MS = 60_000;
const EXPIRY_LINE = /^\* \* \* \* \* [^#\n]* # lanward-expiry\n/m;

export class Cron {
  running = false;
  private cancelTick: (() => void) | null = null;

  constructor(private readonly device: Device) {}

  /** The crontab is read only now, and an empty one leaves cron stopped. */
  restart(): void {
    this.stop();
    const crontab = this.device.files.get('/etc/crontabs/root') ?? '';
    this.running = crontab !== '';
    const line = EXPIRY_LINE.exec(crontab)?.[0];
    // The first release's line knows only deadlines.
    if (line) this.waitForNextMinute(line.includes('lanward_hours'));
  }

  stop(): void {
    this.cancelTick?.();
    this.running = false;
  }

  private waitForNextMinute(keepsHours: boolean): void {
    this.cancelTick = this.device.after(MINUTE_MS - (this.device.now() % MINUTE_MS), () => {
      this.switchNetworks(keepsHours);
      this.waitForNextMinute(keepsHours);
    });
  }

  /** As `date +%u%H%M` prints it. */
  private weekdayAndTime(): number {
    const [system] = ofType(this.device.flash.read('system'), 'system');
    const wall = wallClock(system ? textOf(system, 'timezone') : '', this.device.now());
    return (wall.getUTCDay() || 7) * 10_000 + wall.getUTCHours() * 100 + wall.getUTCMinutes();
  }

  private switchNetworks(keepsHours: boolean): void {
    const { flash, netifd } = this.device;
    const due = [...flash.read('wireless').values()].flatMap((section) => {
      const [deadline, edges] = [textOf(section, 'lanward_until'), keepsHours ? textOf(section, 'lanward_hours') : ''];
      const wasOff = textOf(section, 'disabled') === '1';
      const at = edges ? this.weekdayAndTime() : 0;
      const isClosed = edges ? edges.split(' ').filter((edge) => Number(edge) <= at).length % 2 === 0 : wasOff;
      const off = isClosed || (/^\d+$/.test(deadline) && Number(deadline) * 1000 <= this.device.now());
      return off === wasOff ? [] : [{ name: section.name, disabled: off ? '1' : '0' }];
    });
    for (const { name, disabled } of due) flash.edit('wireless', name, { disabled });
    if (due.length > 0) netifd.reload();
  }
}
