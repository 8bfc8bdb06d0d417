import { createLab, createManualClock, smallShop } from '@/lab';
import { OFFICE, ownersSite, SITES } from './sites';
import { addNetwork, addRoutedNetwork, addVlan, labWith, SHOP, signIn } from './support';

const ONLINE = { address: expect.any(String), dns: true, internet: true };
const OFFLINE = { address: null, dns: false, internet: false };
const SHUT_OUT = { lan: false, adminPage: false };

describe('a routed network', () => {
  async function guests(spec = {}) {
    const { clock, lab, device } = labWith(spec);
    addRoutedNetwork(device, 'Guests');
    await clock.advance(1500);
    return { clock, lab, device, reach: () => lab.visit(device, 'Guests').reach() };
  }

  test("leads only out, though the router's public address is open, and a phone on it reaches no device", async () => {
    const { lab, device, reach } = await guests();
    expect(reach()).toEqual({ ...ONLINE, ...SHUT_OUT, publicAdminPage: true });
    expect(device.guestReach('Guests')).toEqual({ internet: true, ...SHUT_OUT, otherGuests: false });
    expect(lab.phone.join('Guests', SHOP.key)).toBe(true);
    expect((await lab.phone.link.read()).wifi.address).toBe('10.77.1.240');
    expect([lab.phone.canReach(device), lab.lanHost.canReach(lab.phone)]).toEqual([false, false]);
  });

  test.each([
    ['firewall', 'private', { proto: null }, { lan: true }],
    ['firewall', 'private', null, { lan: true, adminPage: true }],
    ['firewall', 'private', { dest_ip: ['192.168.0.0/16', '198.51.100.24'] }, { publicAdminPage: false }],
    ['firewall', 'zone', { input: 'ACCEPT' }, { adminPage: true }],
    ['firewall', 'services', { dest_port: '67' }, { dns: false, internet: false }],
    ['firewall', 'services', { dest_port: '53' }, { ...OFFLINE, publicAdminPage: false }],
    ['firewall', 'nat', null, { internet: false, publicAdminPage: false }],
    ['firewall', 'out', { dest: 'wan' }, { internet: false, publicAdminPage: false }],
    ['dhcp', 'guest', { dhcpv4: 'disabled' }, { ...OFFLINE, publicAdminPage: false }],
  ])('editing %s.%s to %j gives %j, once it is in force', async (config, section, values, difference) => {
    const { clock, device, reach } = await guests();
    const before = { ...reach(), address: expect.any(String) };
    device.editAsLuci(config, section, values);
    expect(reach()).toEqual(before);
    await clock.advance(1500);
    expect(reach()).toEqual({ ...before, ...difference });
  });

  test('a stopped firewall ignores its file and reloads, and only a disabled one stays off after a restart', async () => {
    const { clock, lab, device, reach } = await guests();
    const call = await signIn(lab, device);
    const listed = await call('rc', 'list', { name: 'firewall' });
    await call('rc', 'init', { name: 'firewall', action: 'stop' });
    await call('rc', 'init', { name: 'firewall', action: 'reload' });
    device.editAsLuci('firewall', 'zone', { output: 'ACCEPT' });
    await clock.advance(1500);
    expect(reach()).toMatchObject({ dns: true, internet: false, adminPage: true });
    expect(await call('rc', 'list', { name: 'firewall' })).toEqual(listed);
    for (const [action, isSafe] of [
      ['enable', true],
      ['disable', false],
    ]) {
      device.services.run('firewall', action);
      device.reboot();
      await clock.advance(45_000);
      expect(reach()).toMatchObject({ internet: isSafe, adminPage: !isSafe });
    }
  });

  test("a pool without dhcpv4 'server' is skipped by newer scripts", async () => {
    expect((await guests({ strictPools: true })).reach()).toMatchObject(OFFLINE);
  });

  test('keeps the lease of a client that has moved to the main network, where its private address differs', async () => {
    const { lab, device } = await guests();
    const client = lab.addClient({ name: 'Tablet', network: { ssid: 'Guests', key: SHOP.key } });
    const { ssid, key } = device.label.setup;
    client.join(ssid, key);
    expect(client.currentAddress).toBe(client.address);
    const hints = await (await signIn(lab, device))('luci-rpc', 'getHostHints');
    expect(hints[client.mac.toUpperCase()]).toMatchObject({ ipaddrs: ['10.77.1.140'], name: 'Tablet.lan' });
    expect(lab.phone.macOn('Guests')).not.toBe(lab.phone.macOn(ssid));
  });
});

describe('a VLAN', () => {
  async function tills(ports?) {
    const { clock, lab, device } = labWith({});
    addVlan(device, 20, ports);
    addNetwork(device, 'tills', { ssid: 'Tills', network: 'v20' });
    await clock.advance(1500);
    return { clock, lab, device, reach: () => lab.visit(device, 'Tills').reach() };
  }

  test('leads nowhere until something serves it, and only while its tags pass', async () => {
    const { lab, device, reach } = await tills();
    expect(reach()).toMatchObject(OFFLINE);
    lab.serveVlan(20);
    expect(reach()).toMatchObject({ ...ONLINE, ...SHUT_OUT, address: expect.stringMatching(/^10\.0\.20\./) });
    for (const [target, fact] of [
      [lab, 'passesTags'],
      [device, 'cablePassesTags'],
    ]) {
      target[fact] = false;
      expect(reach()).toMatchObject(OFFLINE);
      target[fact] = true;
    }
    lab.stopServingVlan(20);
    expect(device.onAir()[1].carriesTraffic).toBe(false);
  });

  test('needs its tag on the port that has the cable', async () => {
    const { lab, reach } = await tills(['lan2:t']);
    lab.serveVlan(20);
    expect(reach()).toMatchObject(OFFLINE);
  });

  test.each([false, true])('lets a phone reach devices only if its router does: %s', async (reachesLan) => {
    const { lab, device } = await tills();
    lab.serveVlan(20, { reachesLan });
    lab.phone.join('Tills', SHOP.key);
    expect(lab.phone.canReach(device)).toBe(reachesLan);
  });

  test('shows the admin page on link-local where the firewall is stopped and IPv6 is left on', async () => {
    const { clock, device, reach } = await tills();
    device.services.run('firewall', 'stop');
    expect(reach().adminPage).toBe(false);
    device.editAsLuci('network', 'v20', { ipv6: null });
    await clock.advance(1500);
    expect(reach().adminPage).toBe(true);
  });

  test('that one access point serves joins its clients across the site, apart from the rest', async () => {
    const { clock, lab, device } = await tills();
    const gateway = lab.addDevice({ name: 'gateway' });
    const behind = lab.addDevice({ name: 'behind', pluggedInto: { device, port: 'lan2' } });
    for (const each of [gateway, behind]) addVlan(each, 20);
    addRoutedNetwork(gateway, 'Tills', { on: 'br-lan.20', wifi: {} });
    addNetwork(behind, 'tills', { ssid: 'Tills', network: 'v20' });
    await clock.advance(1500);
    const [here, there] = [lab.visit(device, 'Tills'), lab.visit(gateway, 'Tills')];
    expect(here.reach()).toMatchObject({ ...ONLINE, ...SHUT_OUT });
    expect(here.dhcpServers()).toEqual(['gateway']);
    expect([here.canReach(there), lab.lanHost.canReach(here)]).toEqual([true, false]);
    expect(lab.addCabledHost(20).canReach(here)).toBe(true);
    expect(lab.phone.canReach(behind)).toBe(true);
    expect(lab.visit(behind, 'Tills').reach()).toMatchObject(OFFLINE);
  });

  test('gets no second server from dnsmasq unless that is forced', async () => {
    const { clock, lab, device } = await tills();
    lab.serveVlan(20);
    addRoutedNetwork(device, 'Tills', { on: 'br-lan.20' });
    await clock.advance(1500);
    expect(lab.addCabledHost(20).dhcpServers()).toEqual(['vlan20']);
    device.editAsLuci('dhcp', 'guest', { force: '1' });
    await clock.advance(1500);
    expect(lab.addCabledHost(20).dhcpServers()).toEqual(['ap', 'vlan20']);
  });
});

describe('the main network', () => {
  test.each([
    ['the internet is down', (lab) => (lab.internet = false), { dns: false, internet: false }],
    [
      "the router's line is unplugged",
      (lab) => (lab.device('router').wanCabled = false),
      { dns: false, internet: false },
    ],
    [
      "the router's firewall is stopped",
      (lab) => lab.device('router').services.run('firewall', 'stop'),
      { internet: false },
    ],
    ['the router is off', (lab) => lab.device('router').powerOff(), OFFLINE],
  ])('when %s, is as it would be, and the phone still reaches devices', (_, breakIt, difference) => {
    const lab = smallShop({ clock: createManualClock() });
    const office = lab.device('office');
    lab.phone.join('Back-Office', 'ledger-and-stock');
    expect(lab.phone.reach()).toMatchObject(ONLINE);
    breakIt(lab);
    expect(lab.phone.reach()).toMatchObject({ ...ONLINE, ...difference });
    expect(lab.phone.canReach(office)).toBe(true);
  });

  test('has no gateway where the site has no router', () => {
    const lab = createLab({ clock: createManualClock() });
    const device = lab.addDevice({ name: 'ap', prepared: false, inUse: SHOP });
    expect(lab.visit(device, SHOP.ssid).reach()).toMatchObject(OFFLINE);
  });
});

describe("owners' sites", () => {
  async function withGuests(site, uplinkZone = 'lan') {
    const { clock, lab, device } = ownersSite(site);
    addRoutedNetwork(device, 'Guests');
    device.editAsLuci('firewall', 'out', { dest: uplinkZone });
    await clock.advance(1500);
    return lab.visit(device, 'Guests').reach();
  }

  test.each(SITES)('%s works as its owner left it', (site) => {
    const { lab, device } = ownersSite(site);
    expect(lab.phone.reach()).toMatchObject({ ...ONLINE, address: lab.phone.address, lan: true });
    expect(lab.phone.canReach(device)).toBe(true);
  });

  test.each([
    ['take-over-drops-roaming', 'lan', ONLINE],
    ['guest-pool-lacks-dhcpv4', 'wan', OFFLINE],
    ['dnsmasq-listens-on-lan', 'wan', OFFLINE],
    ['static-ap-without-dns', 'lan', { ...ONLINE, dns: false, internet: false }],
    ['dumb-ap-services-off', 'lan', OFFLINE],
    ['wan-on-the-lan-bridge', 'wan', ONLINE],
  ])('on %s, the usual guest sections sent out by %s give %j', async (site, zone, expected) => {
    expect(await withGuests(site, zone)).toMatchObject(expected);
  });

  test('starting the firewall of dumb-ap-services-off locks its owner out', () => {
    const { lab, device } = ownersSite('dumb-ap-services-off');
    device.services.run('firewall', 'start');
    expect(lab.phone.canReach(device)).toBe(false);
  });

  test("on ap-bridged-on-wan, a network on 'lan' is on the maintenance subnet", async () => {
    const { clock, lab, device } = ownersSite('ap-bridged-on-wan');
    addNetwork(device, 'shop');
    await clock.advance(1500);
    expect(lab.visit(device, SHOP.ssid).reach()).toMatchObject({ address: expect.stringMatching(/^192\.168\.99\./) });
  });

  test("on vlan-already-on-port, the VLAN's frames reach the owner's bridge and not a bridge-vlan", async () => {
    const { clock, lab, device } = ownersSite('vlan-already-on-port');
    lab.serveVlan(20);
    device.editAsLuci('network', 'main', { device: 'br-lan', vlan: '1', ports: ['lan1:u*'] }, 'bridge-vlan');
    device.editAsLuci('network', 'lan', { device: 'br-lan.1' });
    addVlan(device, 20);
    for (const network of ['iot', 'v20']) addNetwork(device, network, { ssid: network, network });
    await clock.advance(1500);
    expect(['iot', 'v20'].map((ssid) => lab.visit(device, ssid).reach().internet)).toEqual([true, false]);
  });

  test("on wan-on-the-lan-bridge, a network on VLAN 10 is on the provider's line", async () => {
    const { clock, lab, device } = ownersSite('wan-on-the-lan-bridge');
    addNetwork(device, 'staff', { network: 'wan' });
    await clock.advance(1500);
    expect(lab.visit(device, SHOP.ssid).dhcpServers()).toEqual(['internet']);
    expect(lab.visit(device, OFFICE.ssid).dhcpServers()).toEqual(['ap']);
  });

  test('openwrt-23-05 grants no rc', async () => {
    const { lab, device } = ownersSite('openwrt-23-05');
    const call = await signIn(lab, device);
    expect(await call('rc', 'init', { name: 'network', action: 'restart' })).toBe(-32002);
    expect((await call('system', 'board')).release.version).toMatch(/^23\.05/);
  });
});
