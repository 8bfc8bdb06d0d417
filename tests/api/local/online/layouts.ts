// Stock devices in the layouts that owners build by hand, and the sites around them.
import fc from 'fast-check';
import { createLab } from '@/lab';
import { OFFICE } from '../../../lab/sites';

/** The first is what most owners have. */
const mostly = (usual, ...others) =>
  fc.oneof({ arbitrary: fc.constant(usual), weight: 3 }, { arbitrary: fc.constantFrom(...others), weight: 2 });

export const anyLayout = fc.record(
  {
    role: fc.constantFrom(
      'router',
      'routerOnOneBridge',
      'dhcpClient',
      'fixed',
      'fixedWithoutDns',
      'fixedWithoutGateway',
    ),
    names: fc.constantFrom(
      { lan: 'lan', bridge: 'br-lan', zone: 'lan', wan: 'wan' },
      { lan: 'office', bridge: 'br0', zone: 'trusted', wan: 'fibre' },
      { lan: 'home', bridge: 'br-sw', zone: 'wan', wan: 'lan' },
    ),
    bridge: mostly('plain', 'vlan1', 'vlan4', 'tagged10', 'oldStyle'),
    vlan20: mostly('unused', 'onPort', 'inTable', 'onOtherPort', 'ownPool'),
    dnsmasq: mostly(
      {},
      { interface: 'main' },
      { noresolv: '1' },
      { noresolv: '1', server: ['9.9.9.9'] },
      { port: '54' },
    ),
    pools: mostly('dnsmasq', 'odhcpd', 'strict'),
    firewall: mostly('stock', 'allOpen', 'anySource', 'wildcardZone', 'masqueradesLan', 'noOutput'),
    service: mostly('running', 'firewall stop', 'firewall disable', 'dnsmasq stop', 'dnsmasq disable'),
    served: mostly({}, null, null, { dns: false }, { internet: false }),
    passesTags: mostly(true, true, false),
    internet: mostly(true, true, false),
    release: fc.constantFrom('24.10', '25.12'),
  },
  { noNullPrototype: true },
);

const section = (type, name, options) =>
  [
    `config ${type} ${name}`,
    ...Object.entries(options).flatMap(([option, value]) =>
      Array.isArray(value) ? value.map((it) => `list ${option} '${it}'`) : value ? `option ${option} '${value}'` : [],
    ),
  ].join('\n');
const file = (...sections) => sections.filter(Boolean).join('\n\n');
const isRouter = ({ role }) => role.startsWith('router');

function addressing({ role }) {
  if (role === 'dhcpClient') return { proto: 'dhcp' };
  const fixed = { proto: 'static', netmask: '255.255.255.0' };
  if (isRouter({ role })) return { ...fixed, ipaddr: '192.168.1.1' };
  const gateway = role !== 'fixedWithoutGateway' && '192.168.1.1';
  return { ...fixed, ipaddr: '192.168.1.2', gateway, dns: role === 'fixed' && ['192.168.1.1'] };
}

function networkFile(layout) {
  const { role, names, vlan20 } = layout;
  const sharesBridge = role === 'routerOnOneBridge';
  const needsTable = sharesBridge || vlan20 === 'inTable' || vlan20 === 'onOtherPort';
  const native = { vlan1: 1, vlan4: 4, tagged10: 10 }[layout.bridge] ?? (needsTable ? 1 : undefined);
  const isOldStyle = layout.bridge === 'oldStyle' && !native;
  const ports = ['lan1', 'lan2'];
  const table = (vlan, members) => section('bridge-vlan', '', { device: names.bridge, vlan, ports: members });
  const main = isOldStyle
    ? { type: 'bridge', ifname: 'lan1 lan2' }
    : { device: names.bridge + (native ? `.${native}` : '') };
  const isOnPort = vlan20 === 'onPort' || vlan20 === 'ownPool';
  const iot = vlan20 === 'ownPool' ? { proto: 'static', ipaddr: '10.20.0.1/24' } : { proto: 'none' };
  return file(
    section('interface', 'loopback', { device: 'lo', proto: 'static', ipaddr: '127.0.0.1/8' }),
    !isOldStyle &&
      section('device', '', { name: names.bridge, type: 'bridge', ports: sharesBridge ? [...ports, 'wan'] : ports }),
    native && table(native, [native === 10 ? 'lan1:t' : 'lan1:u*', 'lan2:u*']),
    section('interface', names.lan, { ...main, ...addressing(layout) }),
    sharesBridge && table(7, ['wan:t']),
    isRouter(layout) &&
      section('interface', names.wan, { device: sharesBridge ? `${names.bridge}.7` : 'wan', proto: 'dhcp' }),
    vlan20 === 'inTable' && table(20, ['lan1:t']),
    vlan20 === 'onOtherPort' && table(20, ['lan2:u']),
    isOnPort && section('device', '', { name: 'br-iot', type: 'bridge', ports: ['lan1.20'] }),
    isOnPort && section('interface', 'iot', { device: 'br-iot', ...iot }),
  );
}

function dhcpFile(layout) {
  const { names, dnsmasq, pools, vlan20 } = layout;
  const pool = (name, ignore) =>
    section('dhcp', name, { interface: name, start: 100, limit: 150, dhcpv4: 'server', ignore });
  return file(
    section('dnsmasq', '', { ...dnsmasq, interface: dnsmasq.interface && [names.lan] }),
    pool(names.lan, !isRouter(layout) && '1'),
    vlan20 === 'ownPool' && pool('iot'),
    section('odhcpd', 'odhcpd', { maindhcp: pools === 'odhcpd' ? '1' : '0' }),
  );
}

function firewallFile(layout) {
  const { names, firewall, vlan20 } = layout;
  const policies = (inward, output = 'ACCEPT') => ({ input: inward, output, forward: inward });
  return file(
    section(
      'defaults',
      '',
      policies(firewall === 'allOpen' ? 'ACCEPT' : 'REJECT', firewall === 'noOutput' ? 'REJECT' : 'ACCEPT'),
    ),
    section('zone', '', {
      name: names.zone,
      network: vlan20 === 'ownPool' ? [names.lan, 'iot'] : [names.lan],
      device: firewall === 'wildcardZone' && ['br+'],
      masq: firewall === 'masqueradesLan' && '1',
      ...policies('ACCEPT'),
    }),
    section('zone', '', { name: 'outside', network: [names.wan], masq: '1', ...policies('REJECT') }),
    section('forwarding', '', { src: names.zone, dest: 'outside' }),
    firewall === 'anySource' && section('rule', '', { src: '*', proto: 'tcp', dest_port: '443', target: 'ACCEPT' }),
  );
}

/** One device called "ap", with the phone on its "Office" network. */
export const siteOf = (layout) => (options) => {
  const lab = createLab(options);
  const { names, release, served, service } = layout;
  if (!isRouter(layout)) lab.addProviderRouter();
  const device = lab.addDevice({
    ...{ name: 'ap', prepared: false, inUse: OFFICE, release, router: isRouter(layout) },
    ...{ shopInterface: names.lan, wanInterface: names.wan, strictPools: layout.pools === 'strict' },
    configs: { network: networkFile(layout), dhcp: dhcpFile(layout), firewall: firewallFile(layout) },
  });
  const [name, action] = service.split(' ');
  if (action) for (const step of [action, 'stop']) device.services.run(name, step);
  if (served && layout.vlan20 !== 'ownPool') lab.serveVlan(20, served);
  lab.passesTags = layout.passesTags;
  lab.phone.join(OFFICE.ssid, OFFICE.key);
  return lab;
};
