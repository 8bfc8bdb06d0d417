import { providerShop } from '@/lab';
import { SHOP_WIFI, openShop, secondPhone, shopOf } from '../shop';

const listed = (shop, { mac }) => shop.api.getClients().find((client) => client.mac === mac);
const awaited = (shop) => shop.api.getAwaitedClients().map(({ mac }) => mac);
const allow = (mac) => ({ mac, action: 'allow', note: '' });

function join(shop, name, ssid, device = shop.lab.devices[0], spec = {}) {
  return shop.lab.addClient({ name, near: device, network: { ssid, key: SHOP_WIFI.passphrase }, ...spec });
}

/** A managed router with a second network, whose password can change without touching the phone. */
async function shopWithOffice() {
  const shop = await openShop({ devices: ['router', 'floor'] });
  await shop.push(shop.add({ ssid: 'Office' }));
  return shop;
}

test('a client is listed with its access point, band and signal, and its name reaches other phones', async () => {
  const shop = await openShop({ scenario: providerShop });
  const printer = shop.lab.clients.find(({ name }) => name === 'Receipt-Printer');
  printer.signalDbm = -78;
  await shop.watch(10);
  expect(listed(shop, printer)).toMatchObject({ deviceId: shop.device('ap').id, band: '2.4', signalDbm: -78 });

  const review = await shop.plan({ kind: 'nameClient', mac: printer.mac, name: 'Kitchen "A"' });
  expect(review.clientsDropped).toBe(0);
  await shop.run(shop.api.push(review));
  expect((await secondPhone(shop)).api.getConfig()).toMatchObject({
    clientNames: [{ mac: printer.mac, name: 'Kitchen "A"' }],
    clientRules: [],
  });
});

test.each(['router', 'floor'])('a client that moves between networks on the %s shows its new address', async (name) => {
  const shop = await openShop({ devices: ['router', 'floor'] });
  await shop.push(shop.add({ ssid: 'Guests', isGuest: true }));
  const laptop = join(shop, 'Laptop', 'Guests', shop.lab.device(name));
  const seen = [];
  for (const ssid of ['Guests', SHOP_WIFI.ssid, 'Guests']) {
    laptop.join(ssid, SHOP_WIFI.passphrase);
    await shop.watch(20);
    expect(listed(shop, laptop)).toMatchObject({ ssid, ip: laptop.reach().address });
    seen.push(listed(shop, laptop).ip);
  }
  expect(seen[1]).not.toBe(seen[0]);
});

describe('clients that have not come back', () => {
  test('outlive later changes and a restart, until each returns or is dismissed', async () => {
    const shop = await shopWithOffice();
    const [till, printer] = [join(shop, 'Till-2', 'Office'), join(shop, 'Printer-2', 'Office')];
    await shop.watch(20);
    const review = await shop.plan(shop.edit({ passphrase: 'a-new-password' }, 'Office'));
    expect(review).toMatchObject({ clientsStranded: 2, warnings: [expect.stringContaining('Every client must')] });
    await shop.run(shop.api.push(review));
    await shop.watch(20);
    await shop.push(shop.add({ ssid: 'Later' }));
    await shop.watch(10);
    shop.kill();
    await shop.relaunch();
    expect(awaited(shop).sort()).toEqual([till.mac, printer.mac].sort());

    till.join('Office', 'a-new-password');
    await shop.watch(20);
    // Once back it is not waited for again, though it leaves.
    till.join('Nowhere');
    await shop.watch(20);
    expect(shop.api.getAwaitedClients()).toMatchObject([{ name: 'Printer-2' }]);
    shop.api.dismissAwaitedClients([printer.mac]);
    expect(awaited(shop)).toEqual([]);
  });

  test('include those of a renamed network, and a phone is known again under its new address', async () => {
    const shop = await shopWithOffice();
    const phone = join(shop, 'Sams-Phone', 'Office', undefined, { privateMac: true });
    await shop.watch(20);
    await shop.push(shop.edit({ ssid: 'Back office' }, 'Office'));
    await shop.watch(20);
    expect(awaited(shop)).toEqual([phone.macOn('Office')]);
    phone.join('Back office', SHOP_WIFI.passphrase);
    await shop.watch(20);
    expect(awaited(shop)).toEqual([]);
  });

  test('include those of an access point that catches up later, and never guests', async () => {
    const shop = await shopWithOffice();
    await shop.push(shop.add({ ssid: 'Guests', isGuest: true }));
    const floor = shop.lab.device('floor');
    const till = join(shop, 'Till-2', 'Office', floor);
    join(shop, 'Visitor', 'Guests');
    floor.powerOff();
    await shop.watch(40);
    for (const ssid of ['Guests', 'Office']) await shop.push(shop.edit({ passphrase: 'a-new-password' }, ssid));
    floor.powerOn();
    await shop.watch(90);
    await shop.push({ kind: 'repair', deviceIds: [shop.device('floor').id] });
    await shop.watch(20);
    expect(awaited(shop)).toEqual([till.mac]);
  });
});

describe('only allowed clients', () => {
  test('warns a phone on another network that its address may differ, as it then does', async () => {
    const shop = await openShop({ scenario: shopOf({ prepared: false, inUse: { ssid: 'Old', key: 'old-password' } }) });
    shop.phone.join('Old', 'old-password');
    await shop.watch(20);
    const review = await shop.plan({ kind: 'setAllowedOnly', allowedOnly: true, allow: [allow(shop.phone.mac)] });
    expect(review.phoneMayBeRefused).toBe(true);
    expect(review.warnings).toContainEqual(expect.stringContaining('This phone may be refused on “Shop-WiFi”'));
    await shop.run(shop.api.push(review));
    expect(shop.phone.join(SHOP_WIFI.ssid, SHOP_WIFI.passphrase)).toBe(false);
  });

  test('names the clients of a network that is taken over, and can allow them in the same change', async () => {
    const shop = await openShop({ devices: ['router', 'office'] });
    const computer = shop.lab.clients.find(({ name }) => name === 'Office-PC');
    const first = await shop.plan({ kind: 'setAllowedOnly', allowedOnly: true, allow: [allow(shop.phone.mac)] });
    expect(first.phoneMayBeRefused).toBe(false);
    await shop.run(shop.api.push(first));
    await shop.watch(20);
    const takeOver = { kind: 'takeOver', ssid: 'Back-Office' };
    expect((await shop.plan(takeOver)).warnings).toContainEqual(expect.stringMatching(/shut out: Office-PC\./));

    const review = await shop.plan({ ...takeOver, allow: [allow(computer.mac)] });
    expect(review.warnings.join()).not.toContain('shut out');
    expect(review.changes).toContain(`Allow ${computer.mac}.`);
    await shop.run(shop.api.push(review));
    await shop.watch(20);
    expect(computer.joined?.ssid).toBe('Back-Office');
  });
});
