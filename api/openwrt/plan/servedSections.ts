// The pool and firewall of a network that a device serves itself. Its clients reach the internet and nothing else.
import type { UciOptions, UciSection } from '../uci';

export const PRIVATE_RANGES = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '169.254.0.0/16', '100.64.0.0/10'];

export interface Served {
  /** Of its interface, pool and zone. A zone's name has room for 11 characters. */
  name: string;
  /** The first three parts of its /24. */
  subnet: string;
  exitZones: string[];
  poolOptions?: UciOptions;
  /** Addresses of the shop's equipment that the private ranges do not cover. */
  publicRanges?: string[];
}

export const gatewayAddressing = (subnet: string): UciOptions => ({
  proto: 'static',
  ipaddr: `${subnet}.1`,
  netmask: '255.255.255.0',
});

export const publicRuleName = (name: string): string => `${name}_public`;

export const isPublicRule = (section: string): boolean => section.endsWith(publicRuleName(''));

export function servedSections({ name, subnet, exitZones, poolOptions, publicRanges = [] }: Served): UciSection[] {
  const firewall = (section: string, type: string, options: UciOptions): UciSection => ({
    config: 'firewall',
    name: section,
    type,
    options: { name: section, ...options },
  });
  const shut = (section: string, ranges: string[]): UciSection =>
    firewall(section, 'rule', { src: name, dest: '*', proto: 'all', dest_ip: ranges, target: 'REJECT' });
  const pool = { interface: name, start: '10', limit: '240', leasetime: '1h', dhcpv4: 'server', ...poolOptions };
  return [
    { config: 'dhcp', name, type: 'dhcp', options: pool },
    firewall(name, 'zone', { network: [name], input: 'REJECT', output: 'ACCEPT', forward: 'REJECT' }),
    firewall(`${name}_dhcp`, 'rule', { src: name, proto: 'udp', dest_port: '67', family: 'ipv4', target: 'ACCEPT' }),
    firewall(`${name}_dns`, 'rule', { src: name, proto: ['tcp', 'udp'], dest_port: '53', target: 'ACCEPT' }),
    shut(`${name}_private`, PRIVATE_RANGES),
    ...(publicRanges.length > 0 ? [shut(publicRuleName(name), publicRanges)] : []),
    ...exitZones.flatMap((zone, index) => {
      const number = index === 0 ? '' : index + 1;
      const traffic = { src: zone, src_ip: `${subnet}.0/24`, proto: 'all', family: 'ipv4' };
      return [
        firewall(`${name}_out${number}`, 'forwarding', { src: name, dest: zone }),
        // A section of our own, where `masq` would mean editing the owner's zone.
        firewall(`${name}_nat${number}`, 'nat', { ...traffic, target: 'MASQUERADE' }),
      ];
    }),
  ];
}
