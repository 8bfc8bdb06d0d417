import bundle from '@/api/openwrt/helpers/bundle.json';
import { installHelpers, removeTraces } from '@/api/openwrt/helpers/install';
import { uploadScript } from '@/api/openwrt/helpers/upload';
import { HELPERS_VERSION } from '@/api/openwrt/helpers/version';
import { CRONTAB_PATH, EXPIRY_CRON_LINE } from '@/api/openwrt/plan/expiryJob';
import { luciGrants } from '@/lab/openwrt/rpc/grants';
import { helperFiles } from '@/scripts/helperFiles';
import { byteLength } from '@/utils/text';
import { labWith, signIn } from '../../../lab/support';

const STOCK = { prepared: false, inUse: { ssid: 'Office', key: 'office-key-1' } };
const OWNERS_LINE = '0 4 * * * reboot\n';

/** `onRequest` may throw, as a lost request does. */
function deviceWith(spec, onRequest = (_count, _device) => {}) {
  const { clock, lab, device } = labWith(spec);
  let requests = 0;
  async function ask(calls) {
    onRequest((requests += 1), device);
    const call = await signIn(lab, device);
    const replies = [];
    for (const entry of calls) {
      const data = await call(...entry);
      replies.push(typeof data === 'number' ? { status: data } : { status: 0, data });
    }
    return replies;
  }
  const reach = {
    ask,
    clock: { now: clock.now, after: (delayMs, wake) => (void clock.advance(delayMs).then(wake), () => {}) },
  };
  const otherFiles = () => Object.fromEntries([...device.files].filter(([path]) => !path.startsWith('/usr/libexec/')));
  return { clock, device, otherFiles, install: () => installHelpers(reach), remove: () => removeTraces(reach) };
}

test('the app carries exactly what is in device/ (npm run bundle:helpers), in one request', () => {
  expect(bundle).toEqual(helperFiles());
  expect(Object.values(bundle).filter((text) => !text.endsWith('\n') || text.includes('END_OF_FILE'))).toEqual([]);
  expect(byteLength(JSON.stringify(uploadScript('install.sh')))).toBeLessThan(50_000);
});

test.each([
  ['a stock device', STOCK],
  ['a stock device on 25.12', { ...STOCK, release: '25.12' }],
  ['a device with the first release’s helpers', { helpers: 1 }],
])('%s gets the latest helpers, and nothing else changes', async (_, spec) => {
  const { device, install, otherFiles } = deviceWith(spec);
  const before = [device.savedFiles(), otherFiles()];
  expect([await install(), device.helpers.version]).toEqual(['done', HELPERS_VERSION]);
  expect([device.savedFiles(), otherFiles()]).toEqual(before);
});

test.each([HELPERS_VERSION, HELPERS_VERSION + 8])('helpers of version %i are left alone', async (helpers) => {
  const onRequest = jest.fn();
  const { device, install } = deviceWith({ helpers }, onRequest);
  expect([await install(), device.helpers.version, onRequest.mock.calls.length]).toEqual(['done', helpers, 1]);
});

test('the owner’s crontab keeps its last line even without a line end, and a missing folder is made', async () => {
  const { device, install, otherFiles } = deviceWith(STOCK);
  device.files.set(CRONTAB_PATH, OWNERS_LINE.trim());
  device.missingFolders.add('/etc/luci-uploads');
  expect([await install(), otherFiles()]).toEqual(['done', { [CRONTAB_PATH]: OWNERS_LINE }]);
});

test.each([2, 3, 4, 5, 20])('an install that is cut off at request %i is finished by the next', async (cutAt) => {
  const { device, install, otherFiles } = deviceWith(STOCK, (count) => {
    if (count === cutAt) throw new Error('cut off');
  });
  await expect(install()).rejects.toThrow('cut off');
  expect([await install(), device.helpers.version, otherFiles()]).toEqual(['done', HELPERS_VERSION, {}]);
});

test('after a power cut, a device finishes the install with no phone', async () => {
  const { clock, device, install, otherFiles } = deviceWith(STOCK, (count) => {
    if (count < 5) return;
    device.reboot();
    throw new Error('cut off');
  });
  await expect(install()).rejects.toThrow('cut off');
  await clock.advance(180_000);
  expect([device.helpers.version, otherFiles()]).toEqual([HELPERS_VERSION, {}]);
});

test('a device without room says so, and keeps nothing', async () => {
  const { device, install } = deviceWith(STOCK);
  device.lacksRoom = true;
  expect([await install(), device.files.size]).toEqual(['noRoom', 0]);
});

test.each(['/etc/luci-uploads/*', CRONTAB_PATH])('a device that grants no write to %s keeps nothing', async (path) => {
  const grants = luciGrants('24.10');
  delete grants['luci-base'].write.file[path];
  const { device, install } = deviceWith({ ...STOCK, grants });
  expect([await install(), device.files.size]).toEqual(['notAllowed', 0]);
});

test('a cron that never runs is reported', async () => {
  const { install } = deviceWith(STOCK, (_, device) => device.cron.stop());
  expect(await install()).toBe('neverRan');
});

test.each([0, HELPERS_VERSION])('removal leaves no trace on a device with helpers of version %i', async (helpers) => {
  const { device, remove } = deviceWith({ ...STOCK, helpers });
  device.files.set(CRONTAB_PATH, `${OWNERS_LINE}${EXPIRY_CRON_LINE}\n`);
  device.files.set('/var/run/hostapd-phy0.conf.prev', 'wpa_passphrase=site-wifi-pass');
  device.log('hostapd: wpa_passphrase=site-wifi-pass');
  expect([await remove(), [...device.files]]).toEqual(['done', [[CRONTAB_PATH, OWNERS_LINE]]]);
  expect(device.systemLog.asText()).not.toContain('site-wifi-pass');
});
