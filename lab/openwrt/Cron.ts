// The lab runs no shell: it knows the expiry line by its trailing mark, and does what that line does.
import type { Device } from './Device';
import { textOf } from './uci/package';

const MINUTE_MS = 60_000;
const EXPIRY_LINE = /^\* \* \* \* \* .* # lanward-expiry\n/m;

export class Cron {
  running = false;
  private cancelTick: (() => void) | null = null;

  constructor(private readonly device: Device) {}

  /** The crontab is read only now, and an empty one leaves cron stopped. */
  restart(): void {
    this.stop();
    const crontab = this.device.files.get('/etc/crontabs/root') ?? '';
    this.running = crontab !== '';
    if (EXPIRY_LINE.test(crontab)) this.waitForNextMinute();
  }

  stop(): void {
    this.cancelTick?.();
    this.running = false;
  }

  private waitForNextMinute(): void {
    this.cancelTick = this.device.after(MINUTE_MS - (this.device.now() % MINUTE_MS), () => {
      this.endExpiredNetworks();
      this.waitForNextMinute();
    });
  }

  private endExpiredNetworks(): void {
    const { flash, netifd } = this.device;
    const expired = [...flash.read('wireless').values()].filter((section) => {
      const deadline = textOf(section, 'lanward_until');
      return (
        /^\d+$/.test(deadline) && Number(deadline) * 1000 <= this.device.now() && textOf(section, 'disabled') !== '1'
      );
    });
    for (const { name } of expired) flash.edit('wireless', name, { disabled: '1' });
    if (expired.length > 0) netifd.reload();
  }
}
