import { pairingSecrets } from '@/api/local/adoption/findExtender';
import { readExtenderCode } from '@/domain/extenderCode';
import { nodeCrypto } from '@/mocks/nodePorts';
import { settingsOf } from '../jobCases';
import { twins } from './twins';

const qrOf = ({ stdout }) => /^QR code: (.*)$/m.exec(stdout)?.[1];

test.each([
  ['an access point', {}],
  ['an access point on 25.12', { release: '25.12' }],
  ['an access point whose first radio is 6 GHz', { bands: ['6g', '5g', '2g'] }],
  ['a swconfig access point', { swconfig: true }],
  ['a router', { router: true }],
  ['an extender', { type: 'extender' }],
  ['a switch', { type: 'switch' }],
])('%s ends up exactly like its model in the lab', async (_, spec) => {
  const { device, model, args } = twins(spec);
  const result = await device.prepare(...args);
  expect(result).toMatchObject({ code: 0, stderr: '' });
  expect(settingsOf(device)).toEqual(settingsOf(model));
  expect([qrOf(result), device.read('/password')?.trim() ?? null]).toEqual([model.label.qr, model.password]);
  expect(device.read('/etc/crontabs/root')).toBe(model.files.get('/etc/crontabs/root'));
});

test('an access point gives up the factory’s fixed address only after the label is printed', async () => {
  const { device } = twins({});
  device.editAsLuci('network', 'lan', { proto: 'static', ipaddr: ['192.168.1.1/24'], ip6assign: '60' });
  await device.prepare('ap');
  expect(device.saved('network').lan).toEqual({ '.type': 'interface', device: 'br-lan.1', proto: 'dhcp' });
  expect(device.calls()).not.toContain('service network restart');
  await device.finishWaits();
  expect(device.calls()).toContain('service network restart');
});

test('the app works out an extender’s secrets from a label that the device made up', async () => {
  const { device } = twins({ type: 'extender' });
  const code = readExtenderCode(qrOf(await device.prepare('extender', '--serial', 'foc1234x9ab')));
  expect(code).toEqual({ serial: 'FOC1234X9AB', pairingCode: expect.stringMatching(/^\w{8}$/), model: 'Box 1' });
  const { ssid, key } = device.saved('wireless').lanward_uplink;
  expect(await pairingSecrets(nodeCrypto(), code)).toEqual({
    ssid,
    passphrase: key,
    firstPassword: device.read('/password').trim(),
  });
});

test('no two devices get the same setup password, and the label’s MAC is preferred as the id', async () => {
  const [one, other] = [twins({}).device, twins({}).device];
  other.write('/lib/functions/system.sh', 'get_mac_label() { echo AA:BB:CC:00:11:22; }');
  await Promise.all([one.prepare('ap'), other.prepare('ap')]);
  expect(one.saved('wireless').lanward_setup.key).not.toBe(other.saved('wireless').lanward_setup.key);
  expect(other.saved('luci').lanward_device).toMatchObject({ id: 'aa:bb:cc:00:11:22', serial: 'AABBCC001122' });
});

test('a second run changes nothing, restarts no network and prints the same label', async () => {
  const { device } = twins({});
  device.write('/etc/crontabs/root', '0 4 * * * reboot');
  const first = await device.prepare('ap');
  await device.finishWaits();
  device.editAsLuci('network', 'lan', { proto: 'static' });
  device.erase('/calls');
  const before = device.flash();
  expect(await device.prepare('ap')).toEqual(first);
  await device.finishWaits();
  expect(device.flash()).toEqual(before);
  expect(device.calls()).not.toContain('service network restart');
  expect(device.read('/etc/crontabs/root')).toMatch(/^0 4 \* \* \* reboot\n.*lanward-usage\n$/);
});

test('a run that could not save says so, and the next one finishes', async () => {
  const { device, model, args } = twins({ type: 'extender' });
  device.write('/flash-is-full', '');
  expect(await device.prepare(...args)).toMatchObject({
    code: 1,
    stdout: '',
    stderr: expect.stringContaining('Could not save'),
  });
  device.erase('/flash-is-full');
  await device.prepare(...args);
  expect(settingsOf(device)).toEqual(settingsOf(model));
});

test('an adopted device is left alone', async () => {
  const { device } = twins({});
  await device.prepare('ap');
  device.editAsLuci('luci', 'lw_site', { id: 'site' }, 'lanward_site');
  device.editAsLuci('wireless', 'lanward_setup', { disabled: '1' });
  const before = device.flash();
  expect(await device.prepare('extender')).toMatchObject({ code: 0, stdout: expect.stringContaining('nothing') });
  expect([device.flash(), device.read('/password')]).toEqual([before, null]);
});

test('an upgrade keeps every file that it adds', async () => {
  const { device } = twins({});
  const before = device.flash();
  await device.prepare('ap');
  const kept = ['/etc/crontabs', ...device.read('/lib/upgrade/keep.d/lanward').trim().split('\n')];
  const added = Object.keys(device.flash()).filter((path) => !(path in before));
  expect(added).toContain('/usr/share/rpcd/acl.d/lanward.json');
  expect(added.filter((path) => !kept.some((start) => path.startsWith(start)))).toEqual([]);
});

test.each(['opkg', 'apk'])('a router names the packages that it lacks, and %s adds them later', async (manager) => {
  const { device } = twins({ router: true }, manager);
  expect((await device.prepare('router')).stdout).toMatch(/Could not install umdns.*\nCould not install nlbwmon/);
  device.write('/online', '');
  expect(await device.run('packages')).toMatchObject({ code: 0, stdout: '' });
  expect([device.has('/usr/sbin/umdns'), device.has('/usr/sbin/nlbwmon')]).toEqual([true, true]);
});

test('at first boot it starts and downloads nothing', async () => {
  const { device, model, args } = twins({});
  device.write('/first-boot', '');
  await device.prepare(...args);
  await device.finishWaits();
  expect(settingsOf(device)).toEqual(settingsOf(model));
  expect(device.calls().filter((call) => /^(service|opkg)/.test(call))).toEqual([]);
});

test.each(
  [
    ['no role', {}, [], /Usage/],
    ['an option without a value', {}, ['ap', '--secret'], /Usage/],
    ['a secret that is a command', {}, ['ap', '--secret', '$(reboot);x'], /8 to 32 letters/],
    ['a short serial', {}, ['ap', '--serial', 'A1'], /6 to 32 letters/],
    ['a device in use', { inUse: { ssid: 'Office', key: 'office-key-1' } }, ['ap'], /networks of its own/],
    ['an extender with no radio', { type: 'switch' }, ['extender'], /needs a 2.4 or 5 GHz radio/],
    ['a router with no WAN port', { type: 'switch' }, ['router'], /needs a WAN port/],
    ['a device without LuCI', {}, ['ap'], /LuCI/, (device) => device.erase('/usr/lib/rpcd')],
    ['an unreadable code at first boot', {}, ['extender'], /--secret/, (device) => device.write('/first-boot', '')],
    ['another role than before', {}, ['extender'], /prepared as "ap"/, (device) => device.prepare('ap')],
  ].map(([name, spec, args, message, arrange]) => ({ name, spec, args, message, arrange })),
)('it refuses $name and changes nothing', async ({ spec, args, message, arrange }) => {
  const { device } = twins(spec);
  await arrange?.(device);
  const before = device.flash();
  expect(await device.prepare(...args)).toEqual({ code: 1, stdout: '', stderr: expect.stringMatching(message) });
  expect(device.flash()).toEqual(before);
});
