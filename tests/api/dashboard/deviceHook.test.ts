// Runs the device's hook in a real shell, over a small stand-in for uci.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deviceHook } from '@/api/dashboard/deviceHook';
import { CRONTAB_PATH, EXPIRY_CRON_LINE } from '@/api/openwrt/plan/expiryJob';

const STAND_INS = String.raw`
uci() {
  [ "$1" != -q ] || shift
  case $1 in
    show) cat wireless ;;
    get) sed -n "s/^$2='\(.*\)'$/\1/p" wireless ;;
    set) { grep -v "^$(echo "$2" | cut -d= -f1)=" wireless; echo "$2'" | sed "s/=/='/"; } >next; mv next wireless ;;
  esac
}
ubus() { :; }
cron() { echo "$1" >>restarts; }
`;

let folder: string;
const read = (name: string) => (existsSync(join(folder, name)) ? readFileSync(join(folder, name), 'utf8') : '');
const write = (name: string, text: string) => writeFileSync(join(folder, name), text);
const holds = (options: Record<string, string>) =>
  write(
    'wireless',
    Object.entries(options)
      .map(([name, value]) => `wireless.${name}='${value}'\n`)
      .join(''),
  );

function runHook(hasDeadline: boolean, ACTION = 'pre-reload') {
  const hook = deviceHook(hasDeadline).replaceAll(CRONTAB_PATH, 'crontab').replaceAll('/etc/init.d/cron', 'cron');
  execFileSync('sh', ['-c', STAND_INS + hook], { cwd: folder, env: { ...process.env, ACTION } });
}

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'lanward-hook-'));
  holds({});
});
afterEach(() => rmSync(folder, { recursive: true }));

test('the job is added once beside the owner’s own lines, and taken away again', () => {
  const own = '0 4 * * * reboot\n# keep me';
  write('crontab', own);
  runHook(true, 'end-of-cycle');
  expect(read('crontab')).toBe(own);
  runHook(true);
  runHook(true);
  expect(read('crontab')).toBe(`${own}\n${EXPIRY_CRON_LINE}\n`);
  expect(read('restarts')).toBe('restart\n');
  runHook(false);
  expect(read('crontab')).toBe(`${own}\n`);
});

test('a guest network whose time is up is turned off again before the device reloads', () => {
  holds({ 'old.lanward_until': '1000', 'old.disabled': '0', 'new.lanward_until': '2127492000', 'new.disabled': '0' });
  runHook(true);
  expect(read('wireless')).toContain("old.disabled='1'");
  expect(read('wireless')).toContain("new.disabled='0'");
  expect(read('crontab')).toBe(`${EXPIRY_CRON_LINE}\n`);
});

test('each network goes to the radio of its band, and is off where there is none', () => {
  holds({
    'radio0.band': '5g',
    'radio1.band': '2g',
    'a.lanward_band': '2g',
    'b.lanward_band': '5g',
    'c.lanward_band': '6g',
  });
  runHook(false);
  expect(read('wireless')).toContain(
    "wireless.a.device='radio1'\nwireless.b.device='radio0'\nwireless.c.disabled='1'\n",
  );
  expect(read('restarts')).toBe('');
});
