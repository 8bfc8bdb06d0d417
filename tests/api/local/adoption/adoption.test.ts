import { createFinder, createLocalSite } from '@/api/local';
import { largeSite, providerShop } from '@/lab';
import {
  discover,
  extenderCodeOf,
  newLab,
  onAir,
  onceAt,
  openShop,
  ownerOf,
  pinsOf,
  secondPhone,
  SHOP_ADMIN,
  SHOP_DETAILS,
  SHOP_WIFI,
} from '../shop';

async function newSite(scenario) {
  const world = newLab(scenario);
  const finder = createFinder(world.ports);
  await discover(world, finder);
  return ownerOf(
    world,
    await createLocalSite(world.ports, { details: SHOP_DETAILS, admin: SHOP_ADMIN, networks: [SHOP_WIFI], finder }),
  );
}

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
    expect(onAir(fresh, 'OpenWrt')).toEqual([]);
    expect(onAir(fresh, 'Shop-WiFi')).toHaveLength(2);
  });

  test('a device that takes the password and goes silent fails at 120 s, naming the step, and Retry resumes', async () => {
    const owner = await newSite((options) => largeSite(options, { accessPoints: 2 }));
    const ap = owner.lab.device('ap1');
    onceAt(owner.lab, 'ap1', 'system board', { before: () => ap.powerOff() });
    const adoption = owner.api.adopt(pinsOf(owner.lab, ['ap1', 'ap2']));
    while (ap.powered) await owner.clock.advance(500);
    await owner.clock.advance(118_000);
    expect([owner.device('ap1').status, owner.device('ap2').status]).toEqual(['adopting', 'online']);
    await owner.clock.advance(4000);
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
