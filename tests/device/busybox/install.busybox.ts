// The app's own upload and cron line, run as cron runs them.
import { readdirSync } from 'node:fs';
import { ONCE_CRON_LINE, SCRIPT_PATH, uploadScript } from '@/api/openwrt/helpers/upload';
import { HELPERS_VERSION } from '@/api/openwrt/helpers/version';
import { CRONTAB_PATH, EXPIRY_CRON_LINE } from '@/api/openwrt/plan/expiryJob';
import { labWith } from '../../lab/support';
import { twins } from './twins';

const FOLDER = '/usr/libexec/lanward';
const STAMP = `${FOLDER}/version-${HELPERS_VERSION}`;
const OWNERS_LINE = '0 4 * * * reboot\n';
const inUse = () => twins({ inUse: { ssid: 'Office', key: 'office-key-1' } }).device;

async function upload(device, script) {
  device.write(SCRIPT_PATH, script);
  device.write(CRONTAB_PATH, `${device.read(CRONTAB_PATH) ?? ''}${ONCE_CRON_LINE}\n`);
  await device.runCronLine(ONCE_CRON_LINE);
}
const install = (device) => upload(device, uploadScript('install.sh'));

test('an install adds the files that the lab’s model has, and changes no setting or job of the owner’s', async () => {
  const device = inUse();
  device.write(CRONTAB_PATH, OWNERS_LINE);
  const before = device.flash();
  await install(device);
  expect(device.flash()).toMatchObject(before);
  const modelled = [...labWith({}).device.files.keys()].filter((path) => path.startsWith(FOLDER));
  expect(
    Object.keys(device.flash())
      .filter((path) => !(path in before))
      .sort(),
  ).toEqual(
    [
      ...modelled,
      '/etc/init.d/lanward-undo',
      '/etc/rc.d/S09lanward-undo',
      '/lib/upgrade/keep.d/lanward',
      '/usr/share/rpcd/acl.d/lanward.json',
    ].sort(),
  );
  expect([device.calls().filter((call) => call !== 'sync '), readdirSync(`${device.root}/tmp`)]).toEqual([
    [],
    ['staged', 'sysinfo'],
  ]);
});

test('an update leaves a prepared device exactly as a new preparation would', async () => {
  const { device, args } = twins({});
  await device.prepare(...args);
  const fresh = device.flash();
  for (const path of [STAMP, `${FOLDER}/guard`, '/etc/init.d/lanward-undo', '/etc/rc.d/S09lanward-undo'])
    device.erase(path);
  for (const path of [`${FOLDER}/release`, `${FOLDER}/version-1`, `${FOLDER}.new/programs/half`])
    device.write(path, 'old');
  await install(device);
  expect(device.flash()).toEqual(fresh);
});

test.each([0, 60, 5000, -20])('an upload that stops at byte %i does nothing, and is cleared up', async (length) => {
  const device = inUse();
  const before = device.flash();
  await upload(device, uploadScript('install.sh').slice(0, length));
  expect([device.flash(), readdirSync(`${device.root}/tmp`)]).toEqual([before, ['staged', 'sysinfo']]);
});

test('a device that runs out of room stays as it was', async () => {
  const device = inUse();
  const before = device.flash();
  device.erase('/bin/cp');
  device.write('/bin/cp', '#!/bin/sh\ncase $1 in *acl.json) exit 1 ;; esac\nexec "$BUSYBOX" cp "$@"\n', 0o755);
  await install(device);
  expect(device.flash()).toEqual(before);
});

describe.each([
  ['with helpers', async (device) => (await install(device), device.run('uninstall'))],
  ['without helpers', (device) => upload(device, uploadScript('programs/uninstall'))],
])('removal from a device %s', (_, remove) => {
  test.each([null, OWNERS_LINE])('leaves its flash as found, with the crontab %j', async (crontab) => {
    const device = inUse();
    if (crontab) device.write(CRONTAB_PATH, crontab);
    const before = device.flash();
    device.write(CRONTAB_PATH, `${crontab ?? ''}${EXPIRY_CRON_LINE}\n`);
    await remove(device);
    expect(device.flash()).toEqual(before);
  });

  test('clears the log and the files that hold the site’s Wi-Fi passwords, and no others', async () => {
    const device = inUse();
    const ours = {
      'hostapd-phy0.conf.prev': 'bss=lw88e90d0\n',
      'hostapd-phy1.conf': 'interface=lw88e90d1\n',
      'hostapd-lw88e90d0.psk': '',
      'rpcd/uci-1/wireless': "wireless.lw_wifi.key='site-wifi-pass'\n",
    };
    const owners = {
      'hostapd-phy0.conf': 'interface=phy0-ap0\n',
      'wpa_supplicant-phy1-sta0.conf': '',
      'rpcd/uci-2/wireless': "wireless.radio0.channel='6'\n",
    };
    const all = Object.entries({ ...ours, ...owners });
    for (const [name, text] of all) device.write(`/var/run/${name}`, text);
    await remove(device);
    expect(Object.fromEntries(all.filter(([name]) => device.has(`/var/run/${name}`)))).toEqual(owners);
    expect(device.calls()).toContain('service log restart');
    expect(device.calls().join()).not.toMatch(/wifi|network/);
  });
});

test('a prepared device keeps its helpers', async () => {
  const { device, args } = twins({});
  await device.prepare(...args);
  const before = device.flash();
  expect([(await device.run('uninstall')).code, device.flash()]).toEqual([1, before]);
});
