import { createHash } from 'node:crypto';
import { createManualClock, largeSite, providerShop, smallShop } from '@/lab';
import { addNetwork, labWith, namesOnAir, post, SHOP, signIn } from './support';

const LIST = '{"jsonrpc":"2.0","id":1,"method":"list"}';
const target = (url, signal = new AbortController().signal) => ({ url, timeoutMs: 2000, signal });
const reachable = (lab) => lab.devices.filter((device) => lab.phone.canReach(device)).map(({ name }) => name);

function shop(options = {}) {
  const clock = createManualClock();
  const lab = smallShop({ clock, ...options });
  return { clock, lab, phone: lab.phone, router: lab.device('router'), floor: lab.device('floor') };
}

async function phoneOnShopNetwork() {
  const { clock, lab, phone, router, floor } = shop();
  for (const device of [router, floor]) addNetwork(device, 'lw_shop');
  await clock.advance(5000);
  expect(phone.join(SHOP.ssid, SHOP.key, router)).toBe(true);
  return { clock, lab, phone, router, floor };
}

describe('the scenarios', () => {
  test('in the small shop the phone starts on a setup network and reaches every wired device', async () => {
    const { lab, phone, router } = shop();
    expect(phone.joined).toMatchObject({ ssid: router.label.setup.ssid, band: '2g' });
    expect(await phone.link.read()).toEqual({
      wifi: { address: phone.address, prefix: 24 },
      mobileData: false,
      vpn: false,
    });
    expect(reachable(lab)).toEqual(['router', 'floor', 'switch', 'office']);
    expect(lab.clients.filter(({ joined }) => joined).map(({ name }) => name)).toEqual(['Office-PC']);
  });

  test("the provider's router answers HTTPS but not ubus", async () => {
    const lab = providerShop({ clock: createManualClock() });
    expect((await post(lab.phone, lab.hosts[0], LIST)).headers['content-type']).toBe('text/html');
    expect(JSON.parse((await post(lab.phone, lab.device('ap'), LIST)).body).result).toContain('uci');
  });

  test('a large site has unique addresses, identities and certificates, and all its clients join', async () => {
    const clock = createManualClock();
    const lab = largeSite({ clock }, { accessPoints: 90, switches: 10, clients: 2000 });
    for (const field of ['address', 'id', 'pin']) expect(new Set(lab.devices.map((it) => it[field])).size).toBe(100);
    for (const device of lab.devices.slice(0, 90)) addNetwork(device, 'lw_shop');
    await clock.advance(5000);
    expect(lab.clients.filter(({ joined }) => joined)).toHaveLength(2000);
  });
});

describe('the phone', () => {
  test.each([
    ['name', { ssid: 'Other' }],
    ['key', { key: 'second-pass-2' }],
    ['security', { encryption: 'none' }],
    ['state', { disabled: '1' }],
    ['allow list', { macfilter: 'allow', maclist: ['DA:A1:19:5E:00:01'] }],
  ])('is cut off by a change of %s, once that is on air', async (_, change) => {
    const { clock, lab, phone, router, floor } = await phoneOnShopNetwork();
    for (const device of [floor, router]) device.editAsLuci('wireless', 'lw_shop', change);
    await clock.advance(1499);
    expect(phone.canReach(router)).toBe(true);
    await clock.advance(60_000);
    expect(reachable(lab)).toEqual([]);
    expect((await phone.link.read()).wifi).toBeNull();
  });

  test.each([
    ['MAC list', 'lw_shop', { macfilter: 'deny', maclist: ['02:00:00:00:00:99'] }],
    ['country', 'radio0', { country: 'DE' }],
  ])('drops for a moment when the %s changes, and returns by itself', async (_, section, change) => {
    const { clock, phone, router } = await phoneOnShopNetwork();
    router.editAsLuci('wireless', section, change);
    await clock.advance(1500);
    expect(phone.joined).toBeNull();
    await clock.advance(2000);
    expect(phone.joined.device.name).toBe('router');
  });

  test('roams, and without autoJoin stays off until told to rejoin', async () => {
    const { clock, phone, floor } = await phoneOnShopNetwork();
    expect(phone.roam(floor)).toBe(true);
    phone.autoJoin = false;
    floor.powerOff();
    await clock.advance(60_000);
    expect(phone.joined).toBeNull();
    expect(phone.rejoin()).toBe(true);
    expect(phone.joined.device.name).toBe('router');
  });

  test.each([
    ['at home', (phone) => phone.goHome()],
    ['on mobile data', (phone) => (Object.assign(phone, { mobileData: true }), phone.leaveWifi())],
    ['behind a VPN that blocks the LAN', (phone) => (phone.vpn = 'blocksLan')],
    ['without the permission', (phone) => (phone.permission = 'denied')],
  ])('reaches no device %s', (_, move) => {
    const { lab, phone } = shop();
    move(phone);
    expect(reachable(lab)).toEqual([]);
  });

  test('shows among the clients and host hints of its access point', async () => {
    const { lab, phone, router } = shop();
    const call = await signIn(lab, router);
    const mac = phone.mac.toUpperCase();
    expect((await call('iwinfo', 'assoclist', { device: 'lwsetup' })).results).toMatchObject([{ mac }]);
    expect((await call('luci-rpc', 'getHostHints'))[mac].ipaddrs).toEqual([phone.address]);
  });
});

describe('clients', () => {
  test('make traffic, and the older printer does not come back after a move to WPA3', async () => {
    const { clock, lab, router } = await phoneOnShopNetwork();
    const call = await signIn(lab, router);
    const sent = async () => (await call('luci-rpc', 'getNetworkDevices'))['phy0-ap0'].stats.tx_bytes;
    const before = await sent();
    await clock.advance(10_000);
    expect(await sent()).toBeGreaterThan(before);
    router.editAsLuci('wireless', 'lw_shop', { encryption: 'sae' });
    await clock.advance(5000);
    expect(lab.clients.slice(0, 3).map(({ name, joined }) => [name, joined !== null])).toEqual([
      ['Till', true],
      ['Card-Reader', true],
      ['Receipt-Printer', false],
    ]);
  });

  test('follow an allow list', async () => {
    const { clock, lab, router } = await phoneOnShopNetwork();
    router.editAsLuci('wireless', 'lw_shop', { macfilter: 'allow', maclist: [lab.clients[0].mac] });
    await clock.advance(5000);
    expect(router.onAir().find(({ ssid }) => ssid === SHOP.ssid).stations).toEqual([lab.clients[0].mac]);
  });
});

describe('an extender', () => {
  const derive = (text, length) => createHash('sha256').update(text).digest('hex').slice(0, length);

  async function paired(parentOptions = {}) {
    const { clock, lab, floor } = shop();
    const extender = lab.device('extender');
    const { serial, pairingCode } = extender.label;
    const pairing = { ssid: `pair-${derive(`ssid|${serial}`, 12)}`, key: derive(`link|${serial}|${pairingCode}`, 32) };
    addNetwork(floor, 'lw_pair', { ...pairing, encryption: 'sae', wds: '1', ...parentOptions });
    await clock.advance(15_000);
    return { clock, lab, floor, extender };
  }

  test('is reachable, with its first password, only while its uplink has a parent', async () => {
    const { clock, lab, floor, extender } = await paired();
    expect(extender.password).toBe(derive(`login|${extender.label.serial}|${extender.label.pairingCode}`, 20));
    addNetwork(extender, 'lw_same_radio', { ssid: 'Same' });
    extender.editAsLuci('wireless', 'radio1', { disabled: null });
    addNetwork(extender, 'lw_other_radio', { ssid: 'Other', device: 'radio1' });
    await clock.advance(2000);
    expect(lab.phone.canReach(extender)).toBe(true);
    expect(namesOnAir(extender)).toEqual(['Same', 'Other']);

    floor.editAsLuci('wireless', 'lw_pair', null);
    await clock.advance(2000);
    expect(lab.phone.canReach(extender)).toBe(false);
    expect(extender.onAir()).toMatchObject([{ ssid: 'Other', carriesTraffic: false }]);
  });

  test.each([[{ wds: '0' }], [{ key: 'not-the-key' }], [{ encryption: 'psk2' }], [{ device: 'radio1' }]])(
    'does not join a parent with %j',
    async (options) => {
      const { lab, extender } = await paired(options);
      expect(lab.phone.canReach(extender)).toBe(false);
    },
  );

  test('makes a loop only once its cable port is bridged too', async () => {
    const { clock, extender } = await paired();
    extender.cabled = true;
    expect(extender.makesLoop).toBe(false);
    extender.editAsLuci('network', 'lanward_vlan1', { ports: ['lan1:u*'] });
    await clock.advance(2000);
    expect(extender.makesLoop).toBe(true);
  });
});

describe('mDNS', () => {
  async function browse(lab) {
    const heard = [];
    const stop = lab.phone.mdns.browse((service) => heard.push(service));
    await lab.clock.advance(3000);
    stop();
    return heard;
  }

  test('announces each prepared device in reach once, unless it is off or link-local only', async () => {
    const { lab, router } = shop();
    const heard = await browse(lab);
    expect(heard.map(({ txt }) => txt.type)).toEqual(['ap', 'ap', 'switch']);
    expect(heard[0].addresses).toContain(router.address);
    lab.mdns = 'linkLocalOnly';
    expect((await browse(lab))[0].addresses).toEqual([expect.stringMatching(/^fe80::/)]);
    lab.mdns = 'off';
    expect(await browse(lab)).toEqual([]);
  });

  test('names the site only after announce has run', async () => {
    const { lab, router } = shop();
    router.editAsLuci('luci', 'lw_site', { id: 'site-1' }, 'lw_site');
    expect((await browse(lab))[0].txt.site).toBeUndefined();
    await (
      await signIn(lab, router)
    )('file', 'exec', { command: '/usr/libexec/lanward/announce' });
    expect((await browse(lab))[0].txt.site).toBe('site-1');
  });
});

describe('the direct transport', () => {
  test('silence lasts until the timeout or the abort', async () => {
    const { clock, phone } = shop();
    const startedAt = clock.now();
    const silent = { code: 'ERR_UNREACHABLE' };
    await expect(clock.run(phone.transport.probe(target('https://192.168.1.99')))).rejects.toMatchObject(silent);
    expect(clock.now() - startedAt).toBe(2000);
    const controller = new AbortController();
    const probing = phone.transport.probe(target('https://192.168.1.99', controller.signal));
    controller.abort();
    await expect(probing).rejects.toMatchObject(silent);
  });

  test('a reset device has a new certificate, and gets no request under the old pin', async () => {
    const { clock, lab, phone, floor } = shop();
    const { url, pin } = floor;
    floor.factoryReset();
    await clock.advance(45_000);
    expect(await phone.transport.probe(target(url))).not.toBe(pin);
    await expect(post(phone, { url, pin }, LIST)).rejects.toMatchObject({ code: 'ERR_PIN_MISMATCH' });
    expect(lab.requests).toEqual([]);
  });

  test.each([
    ['request', null],
    ['reply', 'new-password'],
  ])('a lost %s leaves the password as %s', async (lose, password) => {
    const { lab, device } = labWith({});
    const call = await signIn(lab, device);
    lab.fault = ({ calls }) => (calls.includes('luci setPassword') ? { lose } : undefined);
    await expect(call('luci', 'setPassword', { username: 'root', password: 'new-password' })).rejects.toThrow();
    expect(device.password).toBe(password);
  });

  test('a request takes one round trip, and its reply is lost when the power goes first', async () => {
    const { clock, lab, phone, floor } = shop({ roundTripMs: 20 });
    const startedAt = clock.now();
    await clock.run(post(phone, floor, LIST));
    expect(clock.now() - startedAt).toBe(20);
    lab.fault = () => ({ after: () => floor.powerOff() });
    await expect(clock.run(post(phone, floor, LIST))).rejects.toMatchObject({ code: 'ERR_UNREACHABLE' });
  });
});
