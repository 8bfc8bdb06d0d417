// A folder that stands for a device, in which the real scripts run under BusyBox.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { text } from 'node:stream/consumers';

const BUSYBOX = execFileSync('sh', ['-c', 'command -v busybox'], { encoding: 'utf8' }).trim();
/** All of them are in OpenWrt's build of BusyBox, which has far fewer than Debian's. */
const APPLETS =
  'sh awk cat chmod cmp cp cut dirname grep head ln mkdir mktemp mv rm rmdir sed sha256sum tail touch tr'.split(' ');
const STOOD_IN = ['date', 'passwd', 'service', 'sleep', 'sync', 'ubus', 'wifi'];

const made = [];
afterEach(() => Promise.all(made.splice(0).map((device) => device.remove())));

export class PretendDevice {
  readonly root = fs.mkdtempSync(join(tmpdir(), 'lanward-device-'));
  private readonly running = [];

  /** Starts with the settings, model and MAC of a lab device that has not been prepared. */
  constructor(stock, packageManager = 'opkg') {
    made.push(this);
    for (const folder of ['bin', 'tmp/staged', 'usr/sbin']) fs.mkdirSync(join(this.root, folder), { recursive: true });
    const link = (target, name) => fs.symlinkSync(target, join(this.root, 'bin', name));
    for (const name of APPLETS) link(BUSYBOX, name);
    for (const name of [...STOOD_IN, packageManager]) link(join(__dirname, 'standIns/command'), name);
    link(join(__dirname, 'standIns/uci'), 'uci');

    this.write('/usr/lib/rpcd/luci.so', '');
    this.write('/lib/functions.sh', '');
    this.write('/lib/functions/system.sh', 'get_mac_label() { :; }');
    this.write('/tmp/sysinfo/model', `${stock.spec.model}\n`);
    for (const port of ['lan1', 'eth0']) this.write(`/sys/class/net/${port}/address`, `${stock.id}\n`);
    this.write('/sys/class/leds/green:power/trigger', '[none] timer netdev\n');
    this.write('/sys/class/leds/green:power/brightness', '1\n');
    for (const [config, sections] of Object.entries(stock.savedFiles())) this.save(config, sections);
  }

  has = (path) => fs.existsSync(join(this.root, path));
  read = (path) => (this.has(path) ? fs.readFileSync(join(this.root, path), 'utf8') : null);
  erase = (path) => fs.rmSync(join(this.root, path), { recursive: true, force: true });
  calls = () => (this.read('/calls') ?? '').split('\n').filter(Boolean);

  write(path, content, mode = 0o644) {
    fs.mkdirSync(dirname(join(this.root, path)), { recursive: true });
    fs.writeFileSync(join(this.root, path), content, { mode });
  }

  /** Every file and link under the folders that a device keeps in flash. */
  flash() {
    const paths = ['/etc', '/lib', '/usr'].flatMap((top) =>
      fs.readdirSync(join(this.root, top), { recursive: true }).map((path) => `${top}/${path}`),
    );
    const files = paths.filter((path) => !fs.lstatSync(join(this.root, path)).isDirectory());
    return Object.fromEntries(files.map((path) => [path, this.read(path)]));
  }

  savedFiles() {
    const configs = fs.readdirSync(join(this.root, 'etc/config'));
    return Object.fromEntries(configs.map((config) => [config, this.saved(config)]));
  }

  saved(config) {
    const sections = {};
    const lines = (this.read(`/etc/config/${config}`) ?? '').matchAll(/^(\w+)(?:\.(\w+))?(\+?)=(.*)$/gm);
    for (const [, name, option = '.type', isItem, value] of lines) {
      const section = (sections[name] ??= {});
      section[option] = isItem ? [...(section[option] ?? []), value] : value;
    }
    return sections;
  }

  editAsLuci(config, name, values, type) {
    const sections = this.saved(config);
    this.save(config, { ...sections, [name]: { '.type': type, ...sections[name], ...values } });
  }

  /** Resolves when the command has answered. What it left in the background waits for `finishWaits`. */
  async shell(...args) {
    const env = { PATH: join(this.root, 'bin'), LANWARD_ROOT: this.root, TMPDIR: join(this.root, 'tmp'), BUSYBOX };
    const child = spawn(BUSYBOX, ['sh', ...args], { env, stdio: ['ignore', 'pipe', 'pipe', 'pipe'] });
    // Background work inherits the fourth pipe, so it closes when the last of that has ended.
    this.running.push(text(child.stdio[3]));
    const [[code], stdout, stderr] = await Promise.all([once(child, 'exit'), text(child.stdout), text(child.stderr)]);
    return { code, stdout, stderr };
  }

  prepare = (...args) => this.shell('device/prepare.sh', ...args);
  run = (program, ...args) => this.shell(join(this.root, 'usr/libexec/lanward', program), ...args);
  /** A line of the crontab, cut where cron cuts it. */
  runCronLine = (line) =>
    this.shell('-c', line.replace(/^(\S+ ){5}|#.*/g, '').replaceAll('/etc/', `${this.root}/etc/`));

  async finishWaits() {
    this.write('/awake', '');
    await Promise.all(this.running.splice(0));
    this.erase('/awake');
  }

  async remove() {
    await this.finishWaits();
    this.erase('/');
  }

  private save(config, sections) {
    const lines = Object.entries(sections).flatMap(([name, section]) => [
      `${name}=${section['.type']}\n`,
      ...Object.entries(section)
        .filter(([option, value]) => !option.startsWith('.') && value !== null)
        .flatMap(([option, value]) =>
          [value].flat().map((item) => `${name}.${option}${Array.isArray(value) ? '+' : ''}=${item}\n`),
        ),
    ]);
    this.write(`/etc/config/${config}`, lines.join(''));
  }
}
