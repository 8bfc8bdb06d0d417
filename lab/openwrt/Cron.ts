// The lab runs no shell: it knows each of the app's lines by its trailing mark, and does what that line does.
import type { Device } from './Device';
import { ONCE_MARK, runUploadedJob } from './helpers/uploadedJob';
import { wallClock } from './rpc/timeZones';
import { ofType, textOf } from './uci/package';

const MINUTE_MS = 60_000;
const CRONTAB_PATH = '/etc/crontabs/root';
const APPS_LINES = /^\* \* \* \* \* [^#\n]* # lanward-(expiry|once)\n/gm;
/** At any lower level, each run of a job is a line in the log. */
const QUIET_LEVEL = 9;

export class Cron {
  running = false;
  private logLevel = 0;
  private cancelTick: (() => void) | null = null;

  constructor(private readonly device: Device) {}

  private get crontab(): string {
    return this.device.files.get(CRONTAB_PATH) ?? '';
  }

  /** New lines and the log level are read only now, and an empty crontab leaves cron stopped. */
  restart(): void {
    this.stop();
    this.running = this.crontab !== '';
    this.logLevel = Number(textOf(ofType(this.device.flash.read('system'), 'system')[0], 'cronloglevel'));
    this.waitForNextMinute(this.crontab.match(APPS_LINES) ?? []);
  }

  stop(): void {
    this.cancelTick?.();
    this.running = false;
  }

  /** As the helpers do it: a crontab that is left empty is deleted, and cron stops. */
  removeLine(mark: string): void {
    const rest = this.crontab.split(/(?<=\n)/).filter((line) => line !== '' && !line.endsWith(`${mark}\n`));
    if (rest.length > 0) return void this.device.files.set(CRONTAB_PATH, rest.join(''));
    this.device.files.delete(CRONTAB_PATH);
    this.stop();
  }

  private waitForNextMinute(loaded: string[]): void {
    if (loaded.length === 0) return;
    this.cancelTick = this.device.after(MINUTE_MS - (this.device.now() % MINUTE_MS), () => {
      const lines = loaded.filter((line) => this.crontab.includes(line));
      for (const line of lines) this.run(line);
      this.waitForNextMinute(lines);
    });
  }

  private run(line: string): void {
    if (this.logLevel < QUIET_LEVEL) this.device.log(`crond[1650]: USER root pid 2210 cmd ${line.slice(10, 60)}`);
    if (line.includes(ONCE_MARK)) runUploadedJob(this.device);
    // The first release's line knows only deadlines.
    else this.switchNetworks(line.includes('lanward_hours'));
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
