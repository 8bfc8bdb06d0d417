// Devices that their owners have set up in their own way, or that are slow or failing.
import { sleep } from '@/api/clock';
import { providerShop } from '@/lab';
import { onAir, openShop, shopOf, SHOP_WIFI } from '../shop';

const GUESTS = { kind: 'setGuest', enabled: true, until: null, create: { ...SHOP_WIFI, ssid: 'Guests' } };
const handMade = { device: 'radio1', mode: 'ap', network: 'lan', encryption: 'psk2', key: 'ledger-and-stock' };

test('a network made by hand after adoption is neither drift nor switched off', async () => {
  const owner = await openShop({ scenario: providerShop });
  owner.lab.device('ap').editAsLuci('wireless', 'mine', { ...handMade, ssid: 'Cameras' }, 'wifi-iface');
  await owner.watch(20);
  expect(owner.device('ap').problem).toBeUndefined();
  await owner.push(owner.add({ ssid: 'Staff' }));
  expect(onAir(owner.lab.device('ap'), 'Cameras')).toHaveLength(1);
});

test('taking a network over leaves a station of the same name alone', async () => {
  const owner = await openShop();
  const office = owner.lab.device('office');
  office.editAsLuci('wireless', 'up', { ...handMade, mode: 'sta', ssid: 'Back-Office' }, 'wifi-iface');
  await owner.watch(20);
  await owner.push({ kind: 'takeOver', ssid: 'Back-Office' });
  expect([owner.states().office, office.saved('wireless').up.disabled]).toEqual(['ok', undefined]);
});

test.each([
  [
    'forwards everything by default',
    (router) => [
      'firewall',
      Object.values(router.saved('firewall')).find((section) => section['.type'] === 'defaults')['.name'],
      { forward: 'ACCEPT' },
    ],
  ],
  ['names a gateway on its LAN', () => ['network', 'lan', { gateway: '192.168.1.254', metric: '10' }]],
])('guests get the internet and nothing else on a router that %s', async (_, edit) => {
  const owner = await openShop({ devices: ['router'] });
  const router = owner.lab.device('router');
  router.editAsLuci(...edit(router));
  await owner.push(GUESTS);
  expect(router.guestReach('Guests')).toEqual({ internet: true, lan: false, adminPage: false, otherGuests: false });
});

test('a device that needs over 5 s to list its radios still takes a change', async () => {
  const owner = await openShop({ scenario: providerShop });
  const request = owner.ports.transport.request.bind(owner.ports.transport);
  jest.spyOn(owner.ports.transport, 'request').mockImplementation(async (sent) => {
    const reply = await request(sent);
    if (sent.body.includes('getWirelessDevices')) await sleep(owner.clock, 5200);
    return reply;
  });
  await owner.push(owner.add({ ssid: 'Staff' }));
  expect(owner.states()).toEqual({ ap: 'ok' });
});

test('a radar check on 5 GHz does not excuse a silent 2.4 GHz radio', async () => {
  const owner = await openShop({ scenario: shopOf({}), stay: true });
  const ap = owner.lab.device('ap1');
  ap.refusedSsids.add('Staff');
  owner.clock.after(2500, () => ap.log('hostapd: phy1-ap0: DFS-CAC-START freq=5600 chan=120 cac_time=600s'));
  await owner.push(owner.add({ ssid: 'Staff', bands: ['2.4'] }));
  expect(owner.states()).toEqual({ ap1: 'failed' });
});

test('an adopted access point that can carry none of the networks says why', async () => {
  const owner = await openShop({ scenario: shopOf({}), stay: true });
  await owner.push(owner.edit({ security: 'wpa3' }));
  const { address, pin } = owner.lab.addDevice({ name: 'old', wpa3: false });
  await owner.run(owner.api.findByAddress(address));
  await owner.run(owner.api.adopt([pin]));
  expect(owner.device('old').problem).toMatchObject({
    kind: 'notOnAir',
    message: expect.stringContaining('cannot do WPA3'),
  });
});

test('a radio that goes silent later is reported, and does not keep the setup network open', async () => {
  const owner = await openShop({ scenario: providerShop, stay: true });
  const ap = owner.lab.device('ap');
  await owner.push(owner.add({ ssid: 'Five', bands: ['5'] }));
  ap.refusedSsids.add('Five');
  ap.reboot();
  await owner.clock.advance(60_000);
  owner.phone.join(SHOP_WIFI.ssid, SHOP_WIFI.passphrase, ap);
  await owner.watch(140);
  expect([owner.api.getOpenSetup(), owner.device('ap').problem.kind]).toEqual([null, 'notOnAir']);
});

test('removing the only stock access point from its own Wi-Fi is refused with a way on', async () => {
  const owner = await openShop({ scenario: shopOf({ prepared: false }) });
  await expect(owner.api.removeDevice(owner.device('ap1').id, 'left-behind-1')).rejects.toThrow('Join another Wi-Fi');
});
