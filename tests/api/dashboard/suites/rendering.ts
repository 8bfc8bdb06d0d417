import { HOOK_PATH } from '@/api/dashboard/deviceHook';
import { EXPIRY_CRON_LINE } from '@/api/openwrt/plan/expiryJob';
import { GUEST_WIFI_OPTIONS, guestSections } from '@/api/openwrt/plan/guestSections';
import { NEW_NETWORK } from '@/domain/networks';
import type { World } from '.';
import { readUci } from '../readUci';

export const SHOP = { ...NEW_NETWORK, ssid: 'Shop-WiFi', passphrase: 'correct horse' };

export const handMadeTemplate = (organization: string, key = 'made-by-hand-1') => {
  const encryption = { protocol: 'wpa2_personal', key };
  const wireless = { radio: 'radio0', mode: 'access_point', ssid: 'Back office', encryption };
  const config = { interfaces: [{ name: 'office0', type: 'wireless', wireless }] };
  return { name: 'Office', organization, type: 'generic', backend: 'netjsonconfig.OpenWrt', default: true, config };
};

export function renderingTests(world: World) {
  const save = (draft) => world.apply(world.api.saveWirelessNetwork({ draft: { ...SHOP, ...draft } }));
  const rendered = async (config: string) => readUci((await world.counter.files())[`/etc/config/${config}`]);
  const wifi = async () => Object.values(await rendered('wireless'));

  test('a network is on each of its bands, and on no device of another site', async () => {
    await save({ bands: ['2.4', '5', '6'] });
    const common = { '.type': 'wifi-iface', mode: 'ap', ssid: 'Shop-WiFi', encryption: 'psk2', key: 'correct horse' };
    expect(await wifi()).toEqual([
      {
        ...common,
        ifname: expect.stringMatching(/^lw\w{6}0$/),
        device: 'radio0',
        lanward_band: '2g',
        network: 'lan',
        disabled: '0',
      },
      {
        ...common,
        ifname: expect.stringMatching(/^lw\w{6}1$/),
        device: 'radio1',
        lanward_band: '5g',
        network: 'lan',
        disabled: '0',
      },
    ]);
    expect(await world.shopFloor.files()).not.toHaveProperty(['/etc/config/wireless']);
  });

  test.each([
    ["Joe's Cafe", String.raw`it's "a" #key; \'`],
    ['{{name}} {{ key }}', '{{key}}{{{id}}}'],
    ['wide     gap', 'eight        spaces'],
    ["'".repeat(32), "'".repeat(63)],
    ['é'.repeat(16), '<b>&amp;</b>'],
  ])('%s and its password arrive intact', async (ssid, passphrase) => {
    await save({ ssid, passphrase, bands: ['5'] });
    expect(await wifi()).toMatchObject([{ ssid, key: passphrase }]);
    await world.poll();
    expect(world.api.getWirelessNetworks()).toMatchObject([{ ssid, passphrase }]);
  });

  test.each([
    ['ssid', ''],
    ['ssid', 'é'.repeat(32)],
    ['passphrase', 'x'.repeat(64)],
  ])('a bad %s that the server would take is refused first', async (field, value) => {
    await expect(save({ [field]: value })).rejects.toMatchObject({ kind: 'field', field });
    expect(await wifi()).toEqual([]);
  });

  test('WPA3 protects management frames, an open network has no key, and off is off', async () => {
    await save({ security: 'wpa3', bands: ['6'] });
    await save({ ssid: 'Open', security: 'open', bands: ['5'], enabled: false });
    const [secured, open] = await wifi();
    expect(secured).toMatchObject({ encryption: 'sae', lanward_band: '6g' });
    expect(open).toMatchObject({ encryption: 'none', disabled: '1' });
    expect(open).not.toHaveProperty('key');
  });

  test('a VLAN gets a bridge of its own, and the main network is left as it is', async () => {
    await save({ vlan: 20, bands: ['5'] });
    expect(await wifi()).toMatchObject([{ network: 'lw_vlan20' }]);
    expect(await rendered('network')).toEqual({
      lw_vlan20_bridge: { '.type': 'device', name: 'br-lwv20', type: 'bridge', ports: ['br-lan.20'] },
      lw_vlan20: { '.type': 'interface', device: 'br-lwv20', proto: 'none' },
    });
  });

  test('guests get local mode’s sections and job, and no crontab is overwritten', async () => {
    await world.apply(world.api.setGuest({ enabled: true, until: '2037-06-01T18:00:00Z', create: SHOP }));
    const guest = { ...GUEST_WIFI_OPTIONS, lanward_until: '2127492000' };
    expect(await wifi()).toMatchObject([guest, guest]);
    const files = await world.counter.files();
    for (const { config, name, type, options } of guestSections('10.77.1', 'lan'))
      expect(readUci(files[`/etc/config/${config}`])[name]).toEqual({ '.type': type, ...options });
    const firewall = readUci(files['/etc/config/firewall']);
    expect(firewall.lw_guest_private).toMatchObject({ src: 'lw_guest', dest: '*', target: 'REJECT' });
    expect(firewall.lw_guest_out_wan).toMatchObject({ '.type': 'forwarding', dest: 'wan' });
    expect(files[HOOK_PATH]).toContain(`\n${EXPIRY_CRON_LINE}\n`);
    expect(Object.keys(files).filter((path) => path.includes('crontabs'))).toEqual([]);
  });

  test('a block is on every network, and an allow list never shuts guests out', async () => {
    const [blocked, allowed] = ['00:00:5e:00:53:aa', '00:00:5e:00:53:bc'];
    await world.apply(
      world.api.plan({
        kind: 'replace',
        networks: [SHOP, { ...SHOP, ssid: 'Guests', isGuest: true }].map((one) => ({ ...one, bands: ['5'] })),
        clientRules: [
          { mac: blocked, action: 'block', note: '' },
          { mac: allowed, action: 'allow', note: 'Till' },
        ],
        allowedOnly: true,
      }),
    );
    expect(await wifi()).toMatchObject([
      { macfilter: 'allow', maclist: [allowed] },
      { macfilter: 'deny', maclist: [blocked] },
    ]);
  });

  test('a template made by hand is listed, stays as it is, and still reaches the device', async () => {
    const made = await world.raw('controller/template/', 'POST', handMadeTemplate(world.cafe.dashboardSiteId));
    await save({});
    const block = world.api.setClientRule({ mac: '00:00:5e:00:53:aa', action: 'block', note: '' });
    expect((await world.settle(block)).warnings.join()).toContain('do not apply on “Back office”');
    await world.apply(world.api.plan({ kind: 'deleteNetwork', id: world.api.getWirelessNetworks()[0].id }));
    expect(world.api.getOtherNetworks()).toMatchObject([{ ssid: 'Back office', security: 'wpa2', canTakeOver: false }]);
    expect((await world.raw(`controller/template/${made.body.id}/`)).body).toEqual(made.body);
    expect((await world.raw(`controller/device/${world.counter.id}/`)).body.config.templates).toContain(made.body.id);
    expect((await wifi()).map(({ ssid }) => ssid)).not.toContain(SHOP.ssid);
  });

  test('a device that enrols later gets the networks too', async () => {
    await save({});
    expect((await (await world.enrol('Kitchen')).files())['/etc/config/wireless']).toContain(SHOP.ssid);
  });
}
