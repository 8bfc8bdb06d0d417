// What is read from a device's settings, whatever its owner has called things.
import fc from 'fast-check';
import { servingObstacle } from '@/api/openwrt/plan/serving';
import { planVlans } from '@/api/openwrt/plan/vlans';
import { layoutOf } from '@/api/openwrt/read/layout';
import { readRadios } from '@/api/openwrt/read/radios';

/** From one line, such as "interface lan device=br-lan ports+lan1". */
function toSection(config, line, index) {
  const [type, ...parts] = line.split(' ');
  const name = /[=+]/.test(parts[0] ?? '=') ? `cfg${index}` : parts.shift();
  const options = {};
  for (const [, option, sign, value] of parts.map((part) => /^(\w+)([=+])(.*)$/.exec(part)))
    options[option] = sign === '+' ? [...(options[option] ?? []), value] : value;
  return { config, name, type, options };
}

function device(files, rest = {}) {
  const sections = Object.entries(files).flatMap(([config, lines]) =>
    lines.map((line, index) => toSection(config, line, index)),
  );
  const services = { firewall: true, dnsmasq: true, odhcpd: true };
  return { sections, services, address: '', interfaces: [], radios: {}, links: {}, ...rest };
}

const router = (inside = 'lan', outside = 'wan', provider = 'proto=dhcp') => ({
  network: [
    `interface ${outside} device=eth1 ${provider}`,
    'device name=br0 type=bridge ports+p1 ports+p2',
    `interface ${inside} device=br0 proto=static ipaddr=192.168.1.1`,
  ],
  dhcp: ['dnsmasq', `dhcp interface=${inside}`],
  firewall: [
    `zone name=z${inside} network+${inside} input=ACCEPT`,
    `zone name=z${outside} network+${outside} masq=1`,
    `forwarding src=z${inside} dest=z${outside}`,
  ],
});
const plus = (files, more) =>
  Object.fromEntries(
    Object.keys({ ...files, ...more }).map((file) => [file, [...(files[file] ?? []), ...(more[file] ?? [])]]),
  );
const namesIn = (snapshot) => {
  const { main, management, wan, exitZones, isRouter } = layoutOf(snapshot);
  return { main: main?.name, management: management?.name, wan: wan.map(({ name }) => name), exitZones, isRouter };
};

test('a router is read alike under any names, even swapped ones', () => {
  const names = fc.uniqueArray(fc.constantFrom('lan', 'wan', 'office', 'fibre'), { minLength: 2, maxLength: 2 });
  const provider = fc.constantFrom('proto=dhcp', 'proto=pppoe', 'proto=static ipaddr=192.0.2.2 gateway=192.0.2.1');
  fc.assert(
    fc.property(names, provider, fc.constantFrom('', '192.168.1.1'), ([inside, outside], line, address) => {
      expect(namesIn(device(router(inside, outside, line), { address }))).toEqual({
        ...{ main: inside, management: inside, wan: [outside] },
        ...{ exitZones: [`z${outside}`], isRouter: true },
      });
    }),
    { seed: 11, numRuns: 60 },
  );
});

test('traffic may leave by a second line or a tunnel', () => {
  const more = {
    network: ['interface mobile proto=qmi', 'interface vpn proto=none device=tun0'],
    firewall: [
      'zone name=lte network+mobile masq=1',
      'zone name=tunnel network+vpn masq=1',
      'forwarding src=zlan dest=tunnel',
    ],
  };
  expect(namesIn(device(plus(router(), more))).exitZones).toEqual(['zwan', 'lte', 'tunnel']);
});

test('a router that is reached from the provider’s side still has its own network as the shop’s', () => {
  const files = router('lan', 'wan', 'proto=static ipaddr=10.0.0.2 gateway=10.0.0.1');
  expect(namesIn(device(files, { address: '10.0.0.2' }))).toMatchObject({ management: 'wan', main: 'lan' });
});

describe('an access point on a trunk', () => {
  const trunk = (own, ...wireless) => ({
    network: [
      'device name=br0 type=bridge ports+p1',
      ...[`99 ports+p1:${own}`, '10 ports+p1:t', '30 ports+p1:t'].map((vlan) => `bridge-vlan device=br0 vlan=${vlan}`),
      'interface lan device=br0.99 proto=dhcp',
      'interface staff device=br0.10 proto=none',
      'interface things device=br0.30 proto=none',
    ],
    wireless: wireless.map((options) => `wifi-iface ${options}`),
  });

  test.each([
    ['is managed on a VLAN of its own', trunk('t', 'network=staff', 'network=things isolate=1'), 'staff'],
    ['has Wi-Fi where it is managed', trunk('t', 'network=staff', 'network=lan'), 'lan'],
    ['is managed untagged', trunk('u*', 'network=things'), 'lan'],
    ['has two networks that could be the shop’s', trunk('t', 'network=staff', 'network=things'), undefined],
  ])('that %s', (_, files, main) => expect(namesIn(device(files))).toMatchObject({ main, isRouter: false, wan: [] }));

  test('joins a VLAN through the owner’s interface, and adds nothing', () => {
    const plan = planVlans(device(trunk('u*')), [{ vlan: 30 }, { vlan: 99 }]);
    expect([[...plan.interfaces.values()], plan.sections, plan.bridged]).toEqual([['things', 'lan'], [], [30]]);
  });
});

test.each([
  ['an old-style bridge', ['interface lan type=bridge ifname=eth0 proto=dhcp'], 'vlan'],
  [
    'a bridge of tagged ports',
    ['device name=br0 type=bridge ports+eth0.1', 'interface lan device=br0 proto=dhcp'],
    'vlan',
  ],
  ['no bridge', ['interface lan device=eth0 proto=dhcp'], 'layout'],
  [
    'that VLAN taken off its port',
    [
      'device name=br0 type=bridge ports+p1',
      'interface lan device=br0 proto=dhcp',
      'interface tv device=p1.20 proto=none',
    ],
    'vlanInUse',
  ],
])('a VLAN is refused on a device with %s', (_, network, reason) => {
  const plan = planVlans(device({ network }), [{ vlan: 20 }]);
  expect([plan.refused.get(20), plan.sections, plan.conversion]).toEqual([reason, [], []]);
});

test.each([
  [{}, undefined],
  [{ firewall: ['zone name=all device+br-+ input=ACCEPT'] }, 'openFirewall'],
  [{ firewall: ['rule src=* dest_port=20-25 target=ACCEPT'] }, 'openFirewall'],
  [{ firewall: ['rule src=* proto=udp dest_port=51820 target=ACCEPT'] }, undefined],
])('with %j added to a router, the obstacle to guests is %s', (more, obstacle) => {
  expect(servingObstacle(device(plus(router(), more)), 'br-lwguest')).toBe(obstacle);
});

test('a radio’s band is what it reports, and else what its settings imply', () => {
  const wireless = ['a hwmode=11a', 'b channel=11', 'c channel=auto', 'd band=2g', 'e band=5g'].map(
    (one) => `wifi-device ${one}`,
  );
  const shared = { iwinfo: { frequency: 2412, phy: 'phy9' } };
  const radios = { a: { iwinfo: { frequency: 5975 } }, c: { iwinfo: { hwmodes: ['a', 'n'] } }, d: shared, e: shared };
  expect(readRadios(device({ wireless }, { radios })).map(({ band }) => band)).toEqual(['6', '2.4', '5', '2.4', '5']);
});
