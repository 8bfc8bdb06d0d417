// Runs the device's hook in a real shell, over a small stand-in for uci that keeps each config as `uci show` prints it.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { DEVICE_HOOK, DOWNLOAD_PATH, HOOK_PATH } from '@/api/dashboard/deviceHook';
import { CRONTAB_PATH, EXPIRY_CRON_LINE } from '@/api/openwrt/plan/expiryJob';

const STAND_INS = String.raw`
uci() (
  [ "$1" != -q ] || shift
  [ "$1" != -c ] || { cd "$2" || exit; shift 2; }
  key=$(echo "$2" | cut -d= -f1)
  case $1 in
    show) grep "^$2\." uci ;;
    get) sed -n "s/^$2='\(.*\)'$/\1/p" uci | grep . ;;
    set) { grep -v "^$key=" uci; echo "$2'" | sed "s/=/='/"; } >next; mv next uci ;;
    delete) grep -v "^$key[.=]" uci >next; mv next uci ;;
  esac
)
ubus() { :; }
cron() { echo "$1" >>restarts; }
`;

type Sections = Record<string, Record<string, string>>;

let folder: string;
const read = (name: string) => (existsSync(join(folder, name)) ? readFileSync(join(folder, name), 'utf8') : '');
function write(name: string, text: string) {
  mkdirSync(dirname(join(folder, name)), { recursive: true });
  writeFileSync(join(folder, name), text);
}

/** A name with no config in front is in `wireless`. */
const asShown = (sections: Sections) =>
  Object.entries(sections)
    .flatMap(([short, options]) => {
      const name = short.includes('.') ? short : `wireless.${short}`;
      return [`${name}='section'\n`, ...Object.entries(options).map(([key, value]) => `${name}.${key}='${value}'\n`)];
    })
    .join('');

function held(): Sections {
  const sections: Sections = {};
  for (const [, name, key, value] of read('uci').matchAll(/^(\w+\.\w+)\.(\w+)='(.*)'$/gm))
    (sections[name.replace('wireless.', '')] ??= {})[key] = value;
  return sections;
}

/** The agent has merged `download` into what the device held. */
function runHook(ACTION: string, download: Sections, before: Sections = {}) {
  write('uci', asShown({ ...download, ...before }));
  write('remote/etc/config/uci', asShown(download));
  write(`remote${HOOK_PATH}`, DEVICE_HOOK);
  const hook = DEVICE_HOOK.replaceAll(CRONTAB_PATH, 'crontab')
    .replaceAll('/etc/init.d/cron', 'cron')
    .replaceAll(DOWNLOAD_PATH, 'remote');
  execFileSync('sh', ['-c', STAND_INS + hook], { cwd: folder, env: { ...process.env, ACTION } });
}

beforeEach(() => void (folder = mkdtempSync(join(tmpdir(), 'lanward-hook-'))));
afterEach(() => rmSync(folder, { recursive: true }));

const ENDED = { lanward_until: '1000', disabled: '0' };
const RUNNING = { lanward_until: '2127492000', disabled: '0' };

test('the job is added once beside the owner’s own lines, and taken away again', () => {
  const own = '0 4 * * * reboot\n# keep me';
  write('crontab', own);
  runHook('end-of-cycle', { lw_guests: RUNNING });
  expect(read('crontab')).toBe(own);
  runHook('pre-reload', { lw_guests: RUNNING });
  runHook('pre-reload', { lw_guests: { lanward_hours: '10900 11700' } });
  expect(read('crontab')).toBe(`${own}\n${EXPIRY_CRON_LINE}\n`);
  expect(read('restarts')).toBe('restart\n');
  runHook('pre-reload', { lw_guests: { disabled: '0' } });
  expect(read('crontab')).toBe(`${own}\n`);
});

test('a guest network whose time is up is turned off again before the device reloads', () => {
  runHook('pre-reload', { lw_old: ENDED, lw_new: RUNNING });
  expect(held()).toMatchObject({ lw_old: { disabled: '1' }, lw_new: { disabled: '0' } });
});

test('a rollback that brings a time limit back brings its job back, and loses nothing to the failed download', () => {
  runHook('config-restored', {}, { lw_old: ENDED, lw_new: RUNNING });
  expect(read('crontab')).toBe(`${EXPIRY_CRON_LINE}\n`);
  expect(held()).toEqual({ lw_old: { ...ENDED, disabled: '1' }, lw_new: RUNNING });
});

test('our sections and options that the download lacks are deleted, and nobody else’s', () => {
  const theirs = { office: { ssid: 'Office' }, 'network.lan': { proto: 'dhcp' } };
  const leftovers = {
    lw_deleted_5g: { ssid: 'Deleted', key: 'its old password' },
    lw_kept_5g: { ssid: 'Kept', macfilter: 'allow' },
    'network.lw_guest': { proto: 'static' },
    'dhcp.lw_guest': { interface: 'lw_guest' },
    'firewall.lw_guest_out': { src: 'lw_guest' },
  };
  runHook('pre-reload', { lw_kept_5g: { ssid: 'Kept' } }, { ...theirs, ...leftovers });
  expect(held()).toEqual({ ...theirs, lw_kept_5g: { ssid: 'Kept' } });
});

test('each network goes to a radio of its band, one that is on first, and is left out where there is none', () => {
  runHook(
    'pre-reload',
    { lw_a: { lanward_band: '2g' }, lw_b: { lanward_band: '5g' }, lw_c: { lanward_band: '6g' } },
    { radio0: { band: '5g', disabled: '1' }, radio1: { band: '2g' }, radio2: { band: '5g' } },
  );
  expect(held()).toMatchObject({ lw_a: { device: 'radio1' }, lw_b: { device: 'radio2' }, radio0: { disabled: '1' } });
  expect(held()).not.toHaveProperty('lw_c');
  expect(read('restarts')).toBe('');
});

test('a radio that is off is turned on for a network that needs it, and wakes no network of the device’s own', () => {
  runHook(
    'pre-reload',
    { lw_a: { lanward_band: '2g', disabled: '0' }, lw_b: { lanward_band: '5g', disabled: '1' } },
    { radio0: { band: '2g', disabled: '1' }, radio1: { band: '5g', disabled: '1' }, forgotten: { device: 'radio0' } },
  );
  expect(held()).toMatchObject({
    radio0: { disabled: '0' },
    radio1: { disabled: '1' },
    lw_a: { device: 'radio0', disabled: '0' },
    forgotten: { disabled: '1' },
  });
});

test('a radio that the dashboard itself turns off stays off', () => {
  runHook('pre-reload', { radio0: { band: '2g', disabled: '1' }, lw_a: { lanward_band: '2g', disabled: '0' } });
  expect(held().radio0.disabled).toBe('1');
});
