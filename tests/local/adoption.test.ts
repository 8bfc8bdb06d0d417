import { createFinder, createLocalSite } from '@/api/local';
import { pairingSecrets } from '@/api/local/findExtender';
import { largeSite, providerShop } from '@/lab';
import { nodeCrypto } from '@/mocks/nodePorts';
import {
  extenderCodeOf,
  newLab,
  onAir,
  onceAt,
  openShop,
  ownerOf,
  secondPhone,
  SHOP_ADMIN,
  SHOP_DETAILS,
  SHOP_WIFI,
} from './shop';

const discover = (world, finder = createFinder(world.ports)) => world.clock.run(finder.discover({ onFound() {} }));
const pinsOf = (lab, names) => names.map((name) => lab.device(name).pin).sort();
const pairingNetworks = (lab) =>
  lab.devices.flatMap((device) => device.onAir()).filter(({ ssid }) => ssid.startsWith('pair-'));

async function newSite(scenario) {
  const world = newLab(scenario);
  const finder = createFinder(world.ports);
  await discover(world, finder);
  return ownerOf(
    world,
    await createLocalSite(world.ports, { details: SHOP_DETAILS, admin: SHOP_ADMIN, networks: [SHOP_WIFI], finder }),
  );
}

describe('discovery', () => {
  test.each(['on', 'off', 'linkLocalOnly'])('lists each device once with mDNS %s', async (mdns) => {
    const world = newLab();
    world.lab.mdns = mdns;
    const found = await discover(world);
    expect(found.map(({ id }) => id).sort()).toEqual(pinsOf(world.lab, ['router', 'floor', 'switch', 'office']));
    expect(found.filter(({ access }) => access === 'needsPassword')).toMatchObject([
      { id: world.lab.device('office').pin },
    ]);
    expect(world.lab.devices.flatMap((device) => device.passwordsReceived).filter(Boolean)).toEqual([]);
  });

  test('two devices called OpenWrt are two rows, and the provider’s router is none', async () => {
    const world = newLab(providerShop);
    for (const name of ['one', 'two']) world.lab.addDevice({ name, prepared: false });
    expect(new Set((await discover(world)).map(({ name }) => name)).size).toBe(3);
  });

  test.each(['192.168.1.2', ' HTTPS://192.168.001.002/cgi-bin/luci ', '192,168,1,2:443'])(
    'takes the address %s',
    async (typed) => {
      const { lab, clock, ports } = newLab(providerShop);
      lab.device('ap').address = '192.168.1.2';
      expect((await clock.run(createFinder(ports).findByAddress(typed))).id).toBe(lab.device('ap').pin);
    },
  );

  test.each(['8.8.8.8', '192.168.1', 'router.example', '192.168.1.256', '10.0.0.1@8.8.8.8'])(
    'refuses %s without asking anyone',
    async (typed) => {
      const { ports } = newLab();
      const probe = jest.spyOn(ports.transport, 'probe');
      await expect(createFinder(ports).findByAddress(typed)).rejects.toMatchObject({ field: 'address' });
      expect(probe).not.toHaveBeenCalled();
    },
  );

  test.each([
    ['permission', (phone) => (phone.permission = 'denied')],
    ['noWifi', (phone) => (phone.leaveWifi(), (phone.mobileData = true))],
  ])('starts no scan without %s', async (kind, arrange) => {
    const world = newLab();
    arrange(world.lab.phone);
    const probe = jest.spyOn(world.ports.transport, 'probe');
    await expect(discover(world)).rejects.toMatchObject({ kind });
    expect(probe).not.toHaveBeenCalled();
  });

  test('runs over Wi-Fi with mobile data and a VPN on, and asks only the Wi-Fi’s own subnet', async () => {
    const world = newLab();
    Object.assign(world.lab.phone, { mobileData: true, vpn: 'on' });
    const probe = jest.spyOn(world.ports.transport, 'probe');
    expect(await discover(world)).toHaveLength(4);
    expect(probe.mock.calls.filter(([{ url }]) => !url.startsWith('https://192.168.1.'))).toEqual([]);
  });

  test('ends at 30 s when nothing answers, and at once when cancelled', async () => {
    const world = newLab();
    world.lab.phone.vpn = 'blocksLan';
    const startedAt = world.clock.now();
    expect(await discover(world)).toEqual([]);
    expect(world.clock.now() - startedAt).toBe(30_000);
    const stop = new AbortController();
    world.clock.after(500, () => stop.abort());
    await world.clock.run(createFinder(world.ports).discover({ onFound() {}, signal: stop.signal }));
    expect(world.clock.now() - startedAt).toBe(30_500);
  });

  test.each([true, false])('Blink works before adoption (prepared: %s) and leaves nothing behind', async (prepared) => {
    const world = newLab(providerShop);
    const device = world.lab.addDevice({ name: 'twin', prepared });
    const before = device.savedFiles();
    const finder = createFinder(world.ports);
    await discover(world, finder);
    await world.clock.run(finder.blink(device.pin));
    await world.clock.advance(3000);
    expect(device.blinking).toBe(true);
    await world.clock.advance(40_000);
    expect([device.blinking, device.savedFiles()]).toEqual([false, before]);
  });
});

describe('adoption', () => {
  test('sets the password, login, name, country, zone and clock, and keeps the phone’s setup network until it has moved', async () => {
    const owner = await newSite();
    const { lab } = owner;
    const [router, floor] = [lab.device('router'), lab.device('floor')];
    floor.clockBehindMs = 86_400_000;
    await owner.run(owner.api.adopt([router.pin, floor.pin]));

    expect(floor.password).toBe(SHOP_ADMIN.password);
    expect(floor.saved('rpcd').lw_admin.username).toBe('owner');
    expect(Object.values(floor.saved('system'))[0]).toMatchObject({
      description: owner.device('floor').name,
      zonename: 'Europe/London',
    });
    expect(Math.abs(floor.clockBehindMs)).toBeLessThan(1000);
    expect(new Set(floor.onAir().map(({ ssid }) => ssid))).toEqual(new Set(['Shop-WiFi']));
    await owner.watch(60);
    expect(owner.api.getOpenSetup()).toMatchObject({ phoneIsOnSetup: true, join: { ssid: 'Shop-WiFi' } });
    await expect(owner.run(owner.api.closeSetupNetworks())).rejects.toMatchObject({ kind: 'refused' });

    lab.phone.join('Shop-WiFi', SHOP_WIFI.passphrase);
    await owner.watch(10);
    expect([owner.api.getOpenSetup(), onAir(router, router.label.setup.ssid)]).toEqual([null, []]);
    expect(lab.device('switch').passwordsReceived).not.toContain(SHOP_ADMIN.password);
  });

  test('a factory-fresh stock device ends with a password and without its open network', async () => {
    const owner = await openShop({
      scenario: providerShop,
      prepare: (lab) => lab.addDevice({ name: 'fresh', prepared: false }),
    });
    const fresh = owner.lab.device('fresh');
    expect(fresh.password).toBe(SHOP_ADMIN.password);
    expect(JSON.stringify(fresh.saved('wireless'))).not.toContain('"OpenWrt"');
    expect(onAir(fresh, 'Shop-WiFi')).toHaveLength(2);
  });

  test('a device that takes the password and goes silent fails at 120 s, naming the step, and Retry resumes', async () => {
    const owner = await newSite((options) => largeSite(options, { accessPoints: 2 }));
    const ap = owner.lab.device('ap1');
    onceAt(owner.lab, 'ap1', 'system board', { before: () => ap.powerOff() });
    const adoption = owner.api.adopt(pinsOf(owner.lab, ['ap1', 'ap2']));
    await owner.clock.advance(119_000);
    expect([owner.device('ap1').status, owner.device('ap2').status]).toEqual(['adopting', 'online']);
    await owner.clock.advance(3000);
    expect(owner.device('ap1')).toMatchObject({
      status: 'error',
      problem: { message: expect.stringContaining('Sending the site’s settings') },
    });
    await owner.run(adoption);
    ap.powerOn();
    expect(await owner.run(owner.api.retryAdoption(owner.device('ap1').id))).toMatchObject({ state: 'done' });
    expect(onAir(ap, 'Shop-WiFi')).toHaveLength(2);
  });

  test.each(['floor', 'office', 'extender'])(
    'Remove takes the site and its secrets off %s, which can then be adopted again',
    async (name) => {
      const owner = await openShop();
      await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
      const device = owner.lab.device(name);
      const secrets = [...owner.ports.secrets.entries.values()];
      await owner.run(owner.api.removeDevice(owner.device(name).id, 'left-behind-1'));
      await owner.watch(30);
      const held = JSON.stringify([device.savedFiles(), device.password]);
      expect([...secrets, 'lw_', 'lanward_was'].filter((trace) => held.includes(trace))).toEqual([]);
      expect(owner.api.getDevices().map(({ problem }) => problem)).toEqual(Array(4).fill(undefined));

      if (name === 'extender') await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
      else {
        await discover(owner, owner.api);
        if (name === 'office') await owner.run(owner.api.unlock(device.pin, 'left-behind-1'));
        await owner.run(owner.api.adopt([device.pin]));
      }
      expect([owner.device(name).status, onAir(device, 'Shop-WiFi').length]).toEqual(['online', 2]);
    },
  );
});

describe('staying adopted', () => {
  test('a reset device is blocked before any secret is sent, until the owner adopts it again', async () => {
    const owner = await openShop();
    const floor = owner.lab.device('floor');
    const { id } = owner.device('floor');
    floor.factoryReset();
    const received = floor.passwordsReceived.length;
    await owner.watch(90);
    await owner.push(owner.add({ ssid: 'Staff' }));
    expect(owner.device('floor')).toMatchObject({ status: 'error', problem: { kind: 'certificate' } });
    expect(floor.passwordsReceived.slice(received)).toEqual([]);

    expect(await discover(owner, owner.api)).toMatchObject([{ access: 'new', replacesDeviceId: id }]);
    await owner.run(owner.api.adopt([floor.pin]));
    expect([owner.api.getDevices().length, owner.device('floor').status, onAir(floor, 'Staff').length]).toEqual([
      4,
      'online',
      2,
    ]);
  });

  test('two devices that swap addresses are both found again', async () => {
    const owner = await openShop();
    const [floor, office] = [owner.lab.device('floor'), owner.lab.device('office')];
    [floor.address, office.address] = [office.address, floor.address];
    await owner.watch(30);
    expect([owner.device('floor'), owner.device('office')]).toMatchObject(
      [floor, office].map(({ address }) => ({ ip: address, status: 'online' })),
    );
    expect(owner.api.getAlerts()).toEqual([]);
  });

  test('a reboot costs one silent sign-in', async () => {
    const owner = await openShop();
    await owner.watch(60);
    const sent = owner.lab.requests.length;
    await owner.run(owner.api.reboot(owner.device('switch').id));
    await owner.watch(90);
    expect(owner.lab.requests.slice(sent + 2).filter(({ calls }) => calls.includes('session login'))).toHaveLength(1);
    expect(owner.device('switch').status).toBe('online');
    expect(owner.api.getAlerts().filter(({ message }) => message.includes('restarted'))).toHaveLength(1);
  });

  test('a second phone sees the devices first, then recovers the site from a switch and follows its edits', async () => {
    const owner = await openShop();
    await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
    await owner.push({ kind: 'setRule', rule: { mac: '00:11:22:33:44:55', action: 'block', note: 'Old till' } });
    await owner.watch(10);
    const other = await secondPhone(owner, owner.lab.device('switch'));
    const withoutSiteIds = (api) =>
      JSON.stringify(api.getConfig(), (name, value) => (name === 'siteId' ? undefined : value));
    expect(JSON.parse(withoutSiteIds(other.api))).toEqual(JSON.parse(withoutSiteIds(owner.api)));

    await other.push({ kind: 'renameDevice', deviceId: other.device('floor').id, name: 'Shop floor' });
    await other.run(other.api.forgetDevice(other.device('switch').id));
    await other.watch(10);
    await owner.watch(20);
    expect([owner.device('floor').name, owner.device('switch')]).toEqual(['Shop floor', undefined]);
    const sent = owner.lab.requests.length;
    await owner.run(Promise.all([owner.api.getStatus(), other.api.getStatus()]));
    expect(owner.lab.requests.length - sent).toBe(8);
  });

  test('a password changed from another phone returns this one to login, and the new one lets it in', async () => {
    const owner = await openShop();
    const other = await secondPhone(owner);
    await other.run(other.api.changeAdminPassword('the-next-password'));
    await expect(owner.plan(owner.add({ ssid: 'Staff' }))).rejects.toMatchObject({ kind: 'signIn' });
    expect(owner.api.getLastStatus().blocked).toBe('signIn');
    await expect(owner.run(owner.api.signIn({ username: 'owner', password: 'a-wrong-guess' }))).rejects.toMatchObject({
      kind: 'signIn',
    });
    await owner.run(owner.api.signIn({ username: 'owner', password: 'the-next-password' }));
    await owner.watch(10);
    expect([owner.api.getLastStatus().blocked, ...owner.api.getDevices().map(({ status }) => status)]).toEqual([
      null,
      ...Array(4).fill('online'),
    ]);
  });
});

describe('an extender', () => {
  test('derives the same values from its label as the device does', async () => {
    expect(await pairingSecrets(nodeCrypto(), { serial: 'FOC1234X9AB', pairingCode: '7H2K9Q' })).toEqual({
      ssid: 'pair-98ac995d370f',
      passphrase: '60e728701faa0b9268c700e364aff2c1',
      firstPassword: '1d82b4c4f2c1947e859b',
    });
  });

  test.each(['on', 'off'])(
    'is adopting, then online on a random key with the pairing network closed (mDNS %s)',
    async (mdns) => {
      const owner = await openShop();
      const extender = owner.lab.device('extender');
      owner.lab.mdns = mdns;
      const pairing = owner.api.addExtender(extenderCodeOf(owner.lab));
      expect(owner.api.getDevices().at(-1)).toMatchObject({ type: 'extender', status: 'adopting' });
      await owner.run(pairing);
      expect([
        owner.device('extender').status,
        pairingNetworks(owner.lab),
        onAir(extender, 'Shop-WiFi').length,
      ]).toEqual(['online', [], 2]);
      expect([...owner.ports.secrets.entries.values()]).toContain(extender.saved('wireless').lanward_uplink.key);
      extender.cabled = true;
      expect(extender.makesLoop).toBe(false);

      await owner.push(owner.add({ ssid: 'Tills', vlan: 20 }));
      expect(onAir(extender, 'Tills').map(({ carriesTraffic }) => carriesTraffic)).toEqual([true, true]);
    },
  );

  test('with a wrong code fails at 3 minutes and closes the pairing network, and the right code then works', async () => {
    const owner = await openShop();
    const startedAt = owner.clock.now();
    expect(
      await owner.run(owner.api.addExtender({ ...extenderCodeOf(owner.lab), pairingCode: 'WRONG123' })),
    ).toMatchObject({
      state: 'failed',
    });
    expect(Math.round((owner.clock.now() - startedAt) / 10_000)).toBe(18);
    expect(pairingNetworks(owner.lab)).toEqual([]);
    expect(await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)))).toMatchObject({ state: 'done' });
    expect(owner.api.getDevices()).toHaveLength(5);
  });

  test('leaves no pairing network open when the app never comes back', async () => {
    const owner = await openShop();
    void owner.api.addExtender({ serial: 'NOSUCH1', pairingCode: '7H2K9Q' }).catch(() => {});
    await owner.clock.advance(10_000);
    owner.kill();
    expect(pairingNetworks(owner.lab)).toHaveLength(3);
    await owner.clock.advance(6 * 60_000);
    expect(pairingNetworks(owner.lab)).toEqual([]);
  });

  test('is refused while the site has no access point', async () => {
    const owner = await openShop({
      scenario: (options) => largeSite(options, { accessPoints: 0, switches: 1 }),
      stay: true,
    });
    await expect(owner.api.addExtender({ serial: 'ANY1234', pairingCode: '7H2K9Q' })).rejects.toMatchObject({
      kind: 'refused',
    });
  });
});
