import { statSync } from 'node:fs';
import { EXPIRY_CRON_LINE } from '@/api/openwrt/plan/expiryJob';
import { describeJobs } from '../jobCases';
import { twins } from './twins';

const NEXT_MINUTE = 1_800_000_000;
const LIGHT = '/sys/class/leds/green:power';

async function prepared(spec) {
  const { device, args } = twins(spec);
  expect(await device.prepare(...args)).toMatchObject({ code: 0, stderr: '' });
  await device.finishWaits();
  device.erase('/calls');
  return {
    device,
    nextMinute: NEXT_MINUTE,
    run: device.run,
    finishWaits: () => device.finishWaits(),
    password: () => device.read('/password'),
    setPassword: (password) => device.write('/password', password),
    announced: () =>
      Object.fromEntries(JSON.parse(device.read('/etc/umdns/lanward.json')).lanward.txt.map((txt) => txt.split('='))),
    isBlinking: () => device.read(`${LIGHT}/trigger`) === 'timer\n',
    async runExpiryLine(minute = NEXT_MINUTE) {
      device.write('/now', `${minute}\n`);
      await device.runCronLine(EXPIRY_CRON_LINE);
      return { reloaded: device.calls().includes('ubus call network reload') };
    },
  };
}

describeJobs(prepared);

test('release answers before it reloads, and then clears the passwords that daemons left behind', async () => {
  const { device } = await prepared({});
  device.write('/var/run/hostapd-phy0.conf.prev', 'wpa_passphrase=site-wifi-pass');
  await device.run('release');
  expect(device.calls().join()).not.toMatch(/wifi|service/);
  await device.finishWaits();
  expect(device.calls().join('\n')).toMatch(
    /^sleep 2\nwifi down\n.*^service log restart\n.*^service network restart$/ms,
  );
  expect(device.has('/var/run/hostapd-phy0.conf.prev')).toBe(false);
});

test('a release that cannot save fails, and keeps the password on the site’s secrets', async () => {
  const { device, setPassword, password } = await prepared({});
  setPassword('site-admin-pass');
  device.write('/flash-is-full', '');
  expect([(await device.run('release')).code, password()]).toEqual([1, 'site-admin-pass']);
});

test('locate blinks for 30 s, and says when there is no light', async () => {
  const { device } = await prepared({});
  await device.run('locate');
  await device.finishWaits();
  expect([device.calls(), device.read(`${LIGHT}/trigger`)]).toEqual([['sleep 30', 'service led restart'], 'none\n']);
  device.erase(LIGHT);
  expect(await device.run('locate')).toMatchObject({ code: 1, stderr: expect.stringContaining('no lights') });
});

test('announce stays valid JSON whatever the model is called', async () => {
  const { announced } = await prepared({ model: 'Box "7" \\ Pro; Café' });
  expect(announced().model).toBe('Box 7  Pro Café');
});

test('announce puts the record where the web server can serve it, even when rpcd runs it', async () => {
  const { device } = await prepared({});
  device.erase('/etc/umdns/lanward.json');
  device.write('/www/index.html', '');
  await device.shell('-c', `umask 077; ${device.root}/usr/libexec/lanward/announce`);
  expect(device.read('/www/lanward.json')).toContain('"type=ap"');
  expect(statSync(`${device.root}/www/lanward.json`).mode & 0o777).toBe(0o644);
});
