// Devices as their owners have set them up, judged by what a new client can reach.
import { createLocalSite } from '@/api/local';
import { labPorts } from '@/mocks/nodePorts';
import { OFFICE, ownersSite } from '../../../lab/sites';
import { onAir, SHOP_ADMIN, SHOP_DETAILS, SHOP_WIFI } from '../shop';
import { adoptOwners, GUESTS, ONLINE, ONLINE_AND_APART, resultOf } from './owners';

const OK = { state: 'ok', reason: null };
const sectionsOf = (device, config, type) =>
  Object.values(device.saved(config)).filter((section) => section['.type'] === type);

test.each([
  ['guest-pool-lacks-dhcpv4', {}],
  ['dnsmasq-listens-on-lan', { strictPools: true }],
  ['no-interface-called-lan', {}],
  ['ap-bridged-on-wan', {}],
  ['wan-on-the-lan-bridge', {}],
])('on %s, staff are on the shop’s network and guests are online and apart', async (site, spec) => {
  const { owner, lab, device, reach } = await adoptOwners(site, spec);
  expect(reach()).toMatchObject({ ...ONLINE, lan: true });
  expect(lab.visit(device, SHOP_WIFI.ssid).dhcpServers()).toEqual(lab.phone.dhcpServers());
  await owner.push(GUESTS);
  expect(resultOf(owner)).toMatchObject(OK);
  expect(reach('Guests')).toMatchObject(ONLINE_AND_APART);
  await owner.watch(20);
  expect(owner.device('ap').problem).toBeUndefined();
});

test('where dnsmasq listens is given back, with what the owner has added since', async () => {
  const { owner, device } = await adoptOwners('dnsmasq-listens-on-lan');
  await owner.push(GUESTS);
  const [{ '.name': name, interface: listed }] = sectionsOf(device, 'dhcp', 'dnsmasq');
  device.editAsLuci('dhcp', name, { interface: [...listed, 'cameras'] });
  await owner.push({ kind: 'deleteNetwork', id: owner.network('Guests').id });
  const [after] = sectionsOf(device, 'dhcp', 'dnsmasq');
  expect([after.interface, after.lanward_was_interface]).toEqual([['lan', 'cameras'], undefined]);
});

test('an access point with a fixed address names the setting that its guests lack, and works once it has it', async () => {
  const { owner, device, reach } = await adoptOwners('static-ap-without-dns');
  await expect(owner.plan(GUESTS)).rejects.toThrow('no DNS server');
  device.editAsLuci('network', 'lan', { gateway: null, dns: ['192.168.1.1'] });
  await expect(owner.plan(GUESTS)).rejects.toThrow('no gateway');
  device.editAsLuci('network', 'lan', { gateway: '192.168.1.1' });
  await owner.push(GUESTS);
  expect([resultOf(owner), reach('Guests')]).toMatchObject([OK, ONLINE_AND_APART]);
});

test('nobody is advised to start a firewall that would lock them out', async () => {
  const { owner, device, reach } = await adoptOwners('dumb-ap-services-off');
  await expect(owner.plan(GUESTS)).rejects.toThrow('would lock you out');
  device.editAsLuci('firewall', sectionsOf(device, 'firewall', 'zone')[0]['.name'], { network: ['lan'] });
  await expect(owner.plan(GUESTS)).rejects.toThrow('enable and start firewall and dnsmasq');
  for (const name of ['firewall', 'dnsmasq'])
    for (const action of ['enable', 'start']) device.services.run(name, action);
  await owner.push(GUESTS);
  expect([resultOf(owner), reach('Guests')]).toMatchObject([OK, ONLINE_AND_APART]);
});

test('guests are refused where a rule of the owner’s would let anyone at the admin page', async () => {
  const { owner, device } = await adoptOwners('no-interface-called-lan');
  device.editAsLuci('firewall', 'web', { src: '*', proto: 'tcp', dest_port: '443', target: 'ACCEPT' }, 'rule');
  await expect(owner.plan(GUESTS)).rejects.toThrow('would let guests into your own network');
});

const NO_BRIDGE = {
  configs: { network: 'config interface lan\n option device lan1\n option proto dhcp\n' },
  inUse: undefined,
};

test.each([
  ['is too old', 'openwrt-23-05', {}, 'Upgrade it'],
  ['has no bridge for Wi-Fi to join', 'take-over-drops-roaming', NO_BRIDGE, 'which network is the shop’s'],
])('a device that %s is refused before anything on it changes', async (_, site, spec, advice) => {
  const { clock, lab, device } = ownersSite(site, spec);
  const { ssid, key } = lab.visibleNetworks().find((network) => network.ssid !== OFFICE.ssid);
  lab.phone.join(ssid, key);
  const before = device.savedFiles();
  const api = await createLocalSite(labPorts(lab), { details: SHOP_DETAILS, admin: SHOP_ADMIN, networks: [SHOP_WIFI] });
  const { id } = await clock.run(api.findByAddress(device.address));
  expect(await clock.run(api.adopt([id]))).toMatchObject([
    { state: 'failed', message: expect.stringContaining(advice) },
  ]);
  expect([device.password, device.savedFiles()]).toEqual([null, before]);
});

test('a VLAN that the owner already takes off a port is joined on the owner’s bridge', async () => {
  const { owner, device, reach } = await adoptOwners('vlan-already-on-port', {}, (lab) => lab.serveVlan(20));
  const before = device.saved('network');
  await owner.push(owner.add({ ssid: 'Sensors', vlan: 20 }));
  expect([resultOf(owner), reach('Sensors')]).toMatchObject([OK, { ...ONLINE, lan: false }]);
  expect(device.saved('network')).toEqual(before);
});

test('the provider’s VLAN is refused, and its port is never tagged', async () => {
  const { owner, device, reach } = await adoptOwners('wan-on-the-lan-bridge', {}, (lab) => lab.serveVlan(20));
  await expect(owner.plan(owner.add({ ssid: 'Staff', vlan: 10 }))).rejects.toMatchObject({
    field: 'vlan',
    message: expect.stringContaining('internet provider'),
  });
  await owner.push(owner.add({ ssid: 'Staff', vlan: 20 }));
  expect(device.saved('network').lw_vlan20.ports).toEqual(['lan1:t', 'lan2:t']);
  expect(reach('Staff')).toMatchObject(ONLINE);
});

test('a network that is taken over keeps its fast roaming, through a new name and password', async () => {
  const { owner, lab, device } = await adoptOwners('take-over-drops-roaming');
  const tuning = { ieee80211r: '1', mobility_domain: '4f57', ieee80211k: '1', ieee80211w: '2' };
  const sections = (ssid) => onAir(device, ssid).map(({ section }) => device.saved('wireless')[section]);
  await owner.push({ kind: 'takeOver', ssid: OFFICE.ssid });
  expect(sections(OFFICE.ssid)).toMatchObject([tuning, tuning]);

  lab.phone.join(SHOP_WIFI.ssid, SHOP_WIFI.passphrase);
  await owner.push(owner.edit({ ssid: 'Upstairs', passphrase: 'another-pass' }, OFFICE.ssid));
  expect(sections('Upstairs')).toMatchObject([tuning, tuning]);
  const { warnings } = await owner.plan(owner.edit({ security: 'wpa3' }, 'Upstairs'));
  expect(warnings).toContainEqual(expect.stringContaining('fast roaming'));
});
