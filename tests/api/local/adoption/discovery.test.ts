import { createFinder } from '@/api/local';
import { providerShop } from '@/lab';
import { discover, newLab, pinsOf } from '../shop';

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
