import { luciGrants } from '@/lab/openwrt/rpc/grants';
import { settingsOf } from '../../../device/jobCases';
import { extenderCodeOf, onAir, openShop, shopOf, SHOP_WIFI } from '../shop';

const IN_USE = { prepared: false, inUse: { ssid: 'Office', key: 'office-key-1' } };
const LEFT = 'left-on-the-device';
const guestsForADay = ({ clock }) => ({
  kind: 'setGuest',
  enabled: true,
  until: new Date(clock.now() + 86_400_000).toISOString(),
  create: { ...SHOP_WIFI, ssid: 'Guests' },
});
const stateOf = (device) => [settingsOf(device), Object.fromEntries(device.files)];

/** The stock device is ap2, so that the phone stays on ap1. */
async function shopWith(spec, options = {}) {
  let found;
  const prepare = (lab) => (found = stateOf(lab.device('ap2')));
  const owner = await openShop({ scenario: shopOf({}, spec), prepare, ...options });
  function remove() {
    const removing = owner.api.removeDevice(owner.device('ap2').id, LEFT);
    return owner.watch(140).then(() => removing);
  }
  return { owner, ap: owner.lab.device('ap2'), found, remove };
}

test.each([
  ['in use, with helpers', IN_USE, 70],
  ['in use, whose helpers are still being installed', IN_USE, 0],
  ['in use, without helpers', IN_USE, null],
  ['on 24.10 with its factory networks', { prepared: false }, 70],
  ['on 25.12 with its factory networks', { prepared: false, release: '25.12' }, null],
])('a stock device %s is left as it was found', async (_, spec, helpersWait) => {
  const { owner, ap, found, remove } = await shopWith(spec, { installHelpers: helpersWait !== null });
  await owner.watch(helpersWait ?? 0);
  await owner.push(guestsForADay(owner));
  expect(onAir(ap, 'OpenWrt')).toEqual([]);
  ap.log(`hostapd: wpa_passphrase=${SHOP_WIFI.passphrase}`);
  ap.files.set('/var/run/hostapd-phy0.conf.prev', `wpa_passphrase=${SHOP_WIFI.passphrase}`);
  const alerts = owner.api.getAlerts();

  expect(await remove()).toBeUndefined();
  expect([stateOf(ap), ap.password, ap.cron.running]).toEqual([found, LEFT, false]);
  expect(ap.systemLog.asText()).not.toContain(SHOP_WIFI.passphrase);
  expect(owner.api.getAlerts()).toEqual(alerts);
});

test('a factory network that the owner had on is off while in the site, and on again afterwards', async () => {
  const prepare = (lab) => lab.device('ap2').editAsLuci('wireless', 'radio0', { disabled: null });
  const { owner, ap, remove } = await shopWith({ prepared: false }, { prepare });
  await owner.push(owner.add({ ssid: 'Staff' }));
  expect(onAir(ap, 'OpenWrt')).toEqual([]);
  await remove();
  expect(ap.onAir().map(({ ssid, band }) => [ssid, band])).toEqual([['OpenWrt', '2g']]);
});

test('a VLAN conversion is all that stays, and the device says so beforehand', async () => {
  const { owner, ap, found, remove } = await shopWith(IN_USE);
  expect(owner.device('ap2').keepsVlanSetup).toBeUndefined();
  owner.lab.serveVlan(20);
  await owner.push(owner.add({ ssid: 'Tills', vlan: 20 }));
  expect(['ap1', 'ap2'].map((name) => owner.device(name).keepsVlanSetup)).toEqual([undefined, true]);
  await remove();
  const [settings] = found;
  const { network } = settings;
  expect(settingsOf(ap)).toEqual({
    ...settings,
    network: { ...network, lan: { ...network.lan, device: 'br-lan.1' }, lanward_vlan1: expect.anything() },
  });
  expect(ap.guestReach('Office').internet).toBe(true);
});

test('a device that takes no upload is still removed, and the owner is told what is left', async () => {
  const grants = luciGrants('24.10');
  delete grants['luci-base'].write.file['/etc/luci-uploads/*'];
  const { owner, ap, remove } = await shopWith({ ...IN_USE, grants });
  await owner.push(guestsForADay(owner));
  expect(await remove()).toMatch(/^Restart it before you pass it on/);
  expect([ap.password, ap.files.get('/etc/crontabs/root')]).toEqual([LEFT, '']);
});

test.each([
  ['guest access', (owner) => owner.push(guestsForADay(owner))],
  ['pairing', (owner) => owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)))],
])('the expiry job for %s does not fill a stock device’s log', async (_, startJob) => {
  const prepare = (lab) => lab.addDevice({ name: 'extender', type: 'extender' });
  const owner = await openShop({ scenario: shopOf(IN_USE), prepare });
  const ap = owner.lab.device('ap1');
  await startJob(owner);
  await owner.clock.advance(180_000);
  expect(ap.files.get('/etc/crontabs/root')).toContain('lanward-expiry');
  expect(ap.systemLog.asText()).not.toContain('crond');
});
