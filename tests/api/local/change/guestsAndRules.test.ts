import { APS, extenderCodeOf, onAir, openShop, SHOP_WIFI } from '../shop';

describe('guest access', () => {
  async function withGuests(minutes) {
    const owner = await openShop();
    const until = new Date(owner.clock.now() + minutes * 60_000).toISOString();
    await owner.push({ kind: 'setGuest', enabled: true, until, create: { ...SHOP_WIFI, ssid: 'Guests' } });
    return owner;
  }

  test('reaches the internet and nothing else, on a router, an access point and a stock device', async () => {
    const { lab } = await withGuests(60);
    for (const name of APS)
      expect(lab.device(name).guestReach('Guests')).toEqual({
        internet: true,
        lan: false,
        adminPage: false,
        otherGuests: false,
      });
  });

  test('ends with the phone away and the devices off at the time, and stays off', async () => {
    const owner = await withGuests(60);
    owner.kill();
    await owner.clock.advance(55 * 60_000);
    for (const name of APS) expect(onAir(owner.lab.device(name), 'Guests')).toHaveLength(2);
    for (const name of ['floor', 'office']) owner.lab.device(name).powerOff();
    await owner.clock.advance(10 * 60_000);
    for (const name of ['floor', 'office']) owner.lab.device(name).powerOn();
    await owner.clock.advance(5 * 60_000);
    await owner.relaunch();
    await owner.watch(30);
    for (const name of APS)
      expect([onAir(owner.lab.device(name), 'Guests'), owner.device(name).problem]).toEqual([[], undefined]);
  });

  test('is ended by the app on a device whose clock has fallen behind', async () => {
    const owner = await withGuests(2);
    owner.lab.device('office').clockBehindMs = 86_400_000;
    await owner.watch(220);
    expect(onAir(owner.lab.device('office'), 'Guests')).toEqual([]);
    expect(owner.api.getAlerts()).toEqual([]);
  });
});

describe('access control', () => {
  const block = (mac) => ({ kind: 'setRule', rule: { mac, action: 'block', note: '' } });

  test('a blocked client is dropped at once, and a private address gets a note', async () => {
    const owner = await openShop();
    const client = owner.lab.clients.find(({ name }) => name === 'Staff-Phone');
    const plan = await owner.plan(block(client.mac.toUpperCase().replaceAll(':', '-')));
    expect(plan.phoneCut).toBeNull();
    expect(plan.warnings.join()).toContain('private address');
    await owner.run(owner.api.push(plan));
    await owner.watch(10);
    expect(client.joined).toBeNull();
    expect(owner.lab.clients.find(({ name }) => name === 'Till').joined).not.toBeNull();
  });

  test('blocking the phone in the owner’s hand needs the second confirmation', async () => {
    const owner = await openShop();
    expect((await owner.plan(block(owner.phone.mac))).phoneCut).toMatchObject({
      certain: true,
      rejoin: null,
      message: expect.stringContaining('blocks'),
    });
  });

  test('“only allowed clients” spares guests and extender links', async () => {
    const owner = await openShop();
    await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
    await owner.push({ kind: 'setGuest', enabled: true, until: null, create: { ...SHOP_WIFI, ssid: 'Guests' } });
    await owner.push({
      kind: 'setAllowedOnly',
      allowedOnly: true,
      allow: [{ mac: owner.phone.mac, action: 'allow', note: '' }],
    });
    const filters = owner.lab
      .device('router')
      .onAir()
      .map(({ ssid, macfilter }) => `${ssid.slice(0, 5)} ${macfilter === 'allow'}`);
    expect(new Set(filters)).toEqual(new Set(['Shop- true', 'Guest false', 'link- false']));
    expect(Object.keys(owner.states())[0]).toBe('extender');
  });
});
