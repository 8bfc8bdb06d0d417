// Puts a lab device through the situations in radio-replies/, and compares its replies with the recorded ones.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addNetwork, labWith, signIn } from './support';

const FOLDER = join(__dirname, '../fixtures/openwrt/radio-replies');
const WIRELESS = 'luci-rpc getWirelessDevices';
const NETDEVS = 'luci-rpc getNetworkDevices';

function recorded(release, number) {
  const file = readdirSync(join(FOLDER, release)).find((name) => name.startsWith(number));
  const { calls } = JSON.parse(readFileSync(join(FOLDER, release, file), 'utf8'));
  return Object.fromEntries(Object.entries(calls).map(([name, { result }]) => [name, result?.at(-1)]));
}

/** Such as "interfaces.[].config.ssid:string", for every value inside. */
function fieldsOf(value, path = '') {
  if (typeof value !== 'object') return [`${path}:${typeof value}`];
  return Object.entries(value).flatMap(([key, it]) => fieldsOf(it, `${path}${Array.isArray(value) ? '[]' : key}.`));
}

/** What the on-air check can learn about radio0 and its networks. */
function evidence(replies, radioName = 'radio0') {
  const { up, pending, disabled, retry_setup_failed, interfaces } = replies[WIRELESS][radioName];
  const networks = interfaces.map(({ section, ifname, iwinfo }) => {
    const netdev = replies[NETDEVS]?.[ifname];
    const link = netdev && { carrier: netdev.link.carrier, master: netdev.master };
    return { section, ifname, encryption: iwinfo?.encryption, link };
  });
  return { up, pending, disabled, retry_setup_failed, networks };
}

describe.each(['24.10', '25.12'])('%s', (release) => {
  async function shopAndStaff() {
    const { clock, lab, device } = labWith({ release, bands: ['2g', '5g', '6g'] });
    device.editAsLuci('wireless', 'lanward_setup', null);
    for (const radio of ['radio0', 'radio1']) device.editAsLuci('wireless', radio, { disabled: '0', country: 'US' });
    device.editAsLuci('wireless', 'radio2', { disabled: '1' });
    addNetwork(device, 'shop_r0');
    addNetwork(device, 'staff_r0', { ssid: 'Staff' });
    addNetwork(device, 'shop_r1', { device: 'radio1' });
    lab.addClient({ name: 'Till', near: device });
    await clock.advance(5000);
    const call = await signIn(lab, device);
    const replies = async () => ({
      [WIRELESS]: await call(...WIRELESS.split(' ')),
      [NETDEVS]: await call(...NETDEVS.split(' ')),
    });
    const log = async () => (await call('log', 'read', { stream: false })).log.map(({ msg }) => msg).join('\n');
    return { clock, device, call, replies, log };
  }

  test.each([
    ['05', 'before the reload', { key: 'staff-pass-2' }, 900],
    ['06', 'while a key change is pending', { key: 'staff-pass-2' }, 1200],
    ['07', 'once it is live', { key: 'staff-pass-2' }, 1500],
    ['10', 'with a short key', { key: 'short' }, 1500],
    ['11', 'with a 33-byte name', { ssid: 'x'.repeat(33) }, 1500],
  ])('gives the evidence of %s, %s', async (number, _, change, waitMs) => {
    const { clock, device, replies } = await shopAndStaff();
    device.editAsLuci('wireless', 'staff_r0', change);
    await clock.advance(waitMs);
    expect(evidence(await replies())).toEqual(evidence(recorded(release, number)));
  });

  test('a disabled radio looks as recorded', async () => {
    const { clock, device, replies } = await shopAndStaff();
    device.editAsLuci('wireless', 'radio0', { disabled: '1' });
    await clock.advance(1500);
    const [ours, real] = [evidence(await replies()), evidence(recorded(release, '14'))];
    expect({ ...ours, networks: ours.networks[0] }).toEqual({ ...real, networks: real.networks[0] });
  });

  test('an unknown encryption gives an open network', async () => {
    const { clock, device, replies } = await shopAndStaff();
    device.editAsLuci('wireless', 'staff_r0', { encryption: 'bogus' });
    await clock.advance(1500);
    const [ours, real] = [evidence(await replies()), evidence(recorded(release, '15'))];
    expect(ours.networks[1].encryption).toEqual(real.networks[1].encryption);
  });

  test('a radar check looks as recorded, and ends after 60 s', async () => {
    const { clock, device, replies, log } = await shopAndStaff();
    addNetwork(device, 'staff_r1', { device: 'radio1', ssid: 'Staff' });
    device.editAsLuci('wireless', 'radio1', { channel: '52' });
    await clock.advance(61_000);
    const links = (from) => evidence(from, 'radio1').networks.map(({ link }) => link);
    const real = recorded(release, '13');
    expect(links(await replies())).toEqual(links(real));
    expect(await log()).toContain(real['log read'].log.at(-1).msg);
    await clock.advance(500);
    expect(links(await replies()).map(({ carrier }) => carrier)).toEqual([true, true]);
  });

  test('the log names failures as recorded, and holds a passphrase only where the recording does', async () => {
    const { clock, device, log } = await shopAndStaff();
    for (const [number, change] of [
      ['20', { key: 'short' }],
      ['21', { key: 'long-enough', ssid: 'x'.repeat(33) }],
    ]) {
      device.editAsLuci('wireless', 'staff_r0', change);
      await clock.advance(1500);
      const real = JSON.stringify(recorded(release, number)['log read']);
      const signs = ['INVALID_WPA_PSK', 'add_iface failed', 'errors found in configuration', 'wpa_passphrase='];
      const seen = signs.filter((sign) => real.includes(sign));
      expect(seen).not.toEqual([]);
      for (const sign of seen) expect(await log()).toContain(sign);
    }
    expect((await log()).includes('first-pass-1')).toBe(release === '24.10');
  });

  test('no reply has a field, or a type of value, that the recordings lack', async () => {
    const { call, replies } = await shopAndStaff();
    const ours = { ...(await replies()), iwinfo: await call('iwinfo', 'assoclist', { device: 'phy1-ap0' }) };
    const real = ['03', '13', '18'].map((number) => recorded(release, number));
    const fields = (all, name) =>
      all.flatMap((calls) =>
        Object.entries(calls)
          .filter(([key, reply]) => key.startsWith(name) && typeof reply === 'object')
          .flatMap(([, reply]) => Object.values(reply).flatMap((entry) => fieldsOf(entry))),
      );
    for (const name of [WIRELESS, NETDEVS, 'iwinfo']) {
      const known = new Set(fields(real, name));
      expect(fields([ours], name).length).toBeGreaterThan(20);
      expect(fields([ours], name).filter((field) => !known.has(field))).toEqual([]);
    }
  });
});
