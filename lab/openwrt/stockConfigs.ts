// The /etc/config files of a device before it is prepared.
import type { DeviceSpec } from '../types/equipment';
import type { Board } from './board';
import { fromDrafts, type Package, type SectionDraft } from './uci/package';

const RADIO_DEFAULTS = {
  '2g': { channel: 1, htmode: 'HE20' },
  '5g': { channel: 36, htmode: 'HE80' },
  '6g': { channel: 5, htmode: 'HE80' },
};

function networkFile(board: Board, address: string): SectionDraft[] {
  const { lanPorts, wanPort, type, mac } = board;
  const fixedAddress =
    board.release === '25.12' ? { ipaddr: [`${address}/24`] } : { ipaddr: address, netmask: '255.255.255.0' };
  const addressing = board.router ? { proto: 'static', ...fixedAddress } : { proto: 'dhcp' };
  const bridge: SectionDraft[] =
    type === 'switch'
      ? [
          ['switch', 'device', { name: 'switch', type: 'bridge', macaddr: mac }],
          ['lan_vlan', 'bridge-vlan', { device: 'switch', vlan: '1', ports: lanPorts.join(' ') }],
        ]
      : [[null, 'device', { name: 'br-lan', type: 'bridge', ports: lanPorts }]];
  const sections: SectionDraft[] = [
    ['loopback', 'interface', { device: 'lo', proto: 'static', ipaddr: '127.0.0.1', netmask: '255.0.0.0' }],
    ['globals', 'globals', { ula_prefix: 'fd12:3456:789a::/48' }],
    ...bridge,
    ['lan', 'interface', { device: type === 'switch' ? 'switch.1' : 'br-lan', ...(addressing as SectionDraft[2]) }],
  ];
  if (wanPort) sections.push(['wan', 'interface', { device: wanPort, proto: 'dhcp' }]);
  if (board.swconfig) {
    sections.push([null, 'switch', { name: 'switch0', reset: '1', enable_vlan: '1' }]);
    sections.push([null, 'switch_vlan', { device: 'switch0', vlan: '1', ports: '1 2 6t' }]);
  }
  return sections;
}

/** Wi-Fi is off when new: 24.10 says so on the radio, and 25.12 on its open network. */
function wirelessFile({ bands, release, shopInterface }: Board, { inUse, channels }: DeviceSpec): SectionDraft[] {
  return bands.flatMap((band, index): SectionDraft[] => {
    const device = `radio${index}`;
    const { htmode, channel } = RADIO_DEFAULTS[band];
    const path = `platform/soc/18000000.wifi+${index}`;
    const radio: SectionDraft[2] = {
      type: 'mac80211',
      path,
      band,
      channel: String(channels?.[band] ?? channel),
      htmode,
    };
    const network: SectionDraft[2] = {
      device,
      network: shopInterface,
      mode: 'ap',
      ssid: 'OpenWrt',
      encryption: 'none',
    };
    if (inUse && band !== '6g') Object.assign(network, { ...inUse, encryption: 'psk2' });
    else (release === '25.12' ? network : radio).disabled = '1';
    return [
      [device, 'wifi-device', radio],
      [`default_${device}`, 'wifi-iface', network],
    ];
  });
}

const firewallFile = ({ shopInterface }: Board): SectionDraft[] => [
  [null, 'defaults', { syn_flood: '1', input: 'REJECT', output: 'ACCEPT', forward: 'REJECT' }],
  [null, 'zone', { name: 'lan', network: [shopInterface], input: 'ACCEPT', output: 'ACCEPT', forward: 'ACCEPT' }],
  [
    null,
    'zone',
    { name: 'wan', network: ['wan', 'wan6'], input: 'REJECT', output: 'ACCEPT', forward: 'REJECT', masq: '1' },
  ],
  [null, 'forwarding', { src: 'lan', dest: 'wan' }],
  [null, 'rule', { name: 'Allow-DHCP-Renew', src: 'wan', proto: 'udp', dest_port: '68', target: 'ACCEPT' }],
];

const dhcpFile = ({ router, shopInterface }: Board): SectionDraft[] => [
  [null, 'dnsmasq', { domainneeded: '1', local: '/lan/', domain: 'lan', leasefile: '/tmp/dhcp.leases' }],
  [
    'lan',
    'dhcp',
    {
      interface: shopInterface,
      start: '100',
      limit: '150',
      leasetime: '12h',
      dhcpv4: 'server',
      ...(!router && { ignore: '1' }),
    },
  ],
  ['wan', 'dhcp', { interface: 'wan', ignore: '1' }],
  ['odhcpd', 'odhcpd', { maindhcp: '0', leasefile: '/tmp/hosts/odhcpd' }],
];

export function stockConfigs(board: Board, spec: DeviceSpec, address: string): Record<string, Package> {
  const files: Record<string, SectionDraft[]> = {
    network: networkFile(board, address),
    firewall: firewallFile(board),
    system: [
      [null, 'system', { hostname: 'OpenWrt', timezone: 'UTC', zonename: 'UTC', log_size: '128' }],
      ['ntp', 'timeserver', { enabled: '1', server: ['0.openwrt.pool.ntp.org'] }],
    ],
    luci: [['main', 'core', { lang: 'auto' }]],
    rpcd: [[null, 'login', { username: 'root', password: '$p$root', read: ['*'], write: ['*'] }]],
    uhttpd: [['main', 'uhttpd', { listen_https: ['0.0.0.0:443'], ubus_prefix: '/ubus' }]],
    // A switch has neither file.
    ...(board.type !== 'switch' && { wireless: wirelessFile(board, spec), dhcp: dhcpFile(board) }),
  };
  return Object.fromEntries(Object.entries(files).map(([name, drafts]) => [name, fromDrafts(drafts)]));
}
