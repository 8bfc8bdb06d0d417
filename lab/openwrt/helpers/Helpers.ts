// What device/install.sh leaves on a device, prepared or not, and what `uninstall` takes away.
import grantFile from '../../../device/acl.json';
import latestVersion from '../../../device/version.json';
import type { GrantFile, Program } from '../../types/equipment';
import type { Device } from '../Device';
import { Guard } from './Guard';

const FOLDER = '/usr/libexec/lanward';
const LOCATE_MS = 30_000;
const SINCE_VERSION_2 = ['guard', 'uninstall'];
const PROGRAMS = ['announce', 'common.sh', 'locate', 'packages', 'release', 'usage', ...SINCE_VERSION_2];

export class Helpers {
  /** 0 while it has none. The first release's carry no stamp, and count as 1. */
  version = 0;
  blinkingUntil = 0;
  readonly guard: Guard;

  constructor(private readonly device: Device) {
    this.guard = new Guard(device);
  }

  /** As the device came: a prepared one has them. */
  reset(): void {
    this.guard.copy = null;
    this.put(this.device.spec.helpers ?? (this.device.preparation ? latestVersion : 0));
  }

  /** Read at each sign-in, so a session keeps the grants that it began with. */
  grants(): GrantFile {
    if (this.version === 0) return {};
    const { write } = grantFile.lanward;
    const file = Object.fromEntries(Object.entries(write.file).filter(([path]) => this.device.files.has(path)));
    return { lanward: { read: grantFile.lanward.read, write: { ...write, file } } };
  }

  install(version: number): void {
    if (!this.device.lacksRoom) this.put(version);
  }

  uninstall(): ReturnType<Program> {
    const { files, cron, preparation } = this.device;
    if (preparation) return { code: 1, stderr: 'This device was prepared. Reset it to take the helpers off.\n' };
    for (const [path, text] of files) {
      const isOurs = path.endsWith('.conf') ? /^(interface|bss)=lw/m.test(text) : true;
      if (/^\/var\/run\/hostapd-(lw|.*\.conf)/.test(path) && isOurs) files.delete(path);
    }
    this.device.systemLog.clear();
    cron.removeLine('# lanward-expiry');
    this.guard.copy = null;
    this.put(0);
    return { code: 0 };
  }

  private put(version: number): void {
    const { files, programs, world } = this.device;
    this.version = version;
    for (const path of files.keys()) if (path.startsWith(`${FOLDER}/`)) files.delete(path);
    const names =
      version > 1 ? [...PROGRAMS, `version-${version}`] : PROGRAMS.filter((name) => !SINCE_VERSION_2.includes(name));
    if (version > 0) for (const name of names) files.set(`${FOLDER}/${name}`, '');

    const locate: Program = () => {
      this.blinkingUntil = world.clock.now() + LOCATE_MS;
      return { code: 0 };
    };
    for (const [name, program] of Object.entries({
      locate,
      guard: this.guard.run,
      uninstall: () => this.uninstall(),
    })) {
      const path = `${FOLDER}/${name}`;
      if (files.has(path)) programs.set(path, program);
      else programs.delete(path);
    }
  }
}
