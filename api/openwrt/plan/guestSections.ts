// Each access point routes its own guests, which keeps them off the business's network behind any router.
import type { UciOptions, UciSection } from '../uci';

const GUEST = 'lw_guest';
const BRIDGE = 'br-lwguest';
const PRIVATE_RANGES = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '169.254.0.0/16', '100.64.0.0/10'];

/** The first three parts of each /24 that guests may get. A device takes the first that overlaps none of its own. */
export const GUEST_SUBNETS = ['10.77.1', '172.29.77', '192.168.177'] as const;

export const GUEST_WIFI_OPTIONS = { network: GUEST, isolate: '1', bridge_isolate: '1' } as const;

/** `uplinkZone` is the firewall zone that leads to the internet: "wan" on a router, "lan" behind one. */
export function guestSections(subnet: string, uplinkZone: string): UciSection[] {
  const firewall = (suffix: string, type: string, options: UciOptions): UciSection => ({
    config: 'firewall',
    name: `${GUEST}${suffix}`,
    type,
    options: { name: `${GUEST}${suffix}`, ...options },
  });
  return [
    {
      config: 'network',
      name: `${GUEST}_bridge`,
      type: 'device',
      options: { name: BRIDGE, type: 'bridge', bridge_empty: '1' },
    },
    {
      config: 'network',
      name: GUEST,
      type: 'interface',
      options: { device: BRIDGE, proto: 'static', ipaddr: `${subnet}.1`, netmask: '255.255.255.0' },
    },
    {
      config: 'dhcp',
      name: GUEST,
      type: 'dhcp',
      options: { interface: GUEST, start: '10', limit: '240', leasetime: '1h' },
    },
    firewall('', 'zone', { network: [GUEST], input: 'REJECT', output: 'ACCEPT', forward: 'REJECT' }),
    firewall('_dhcp', 'rule', { src: GUEST, proto: 'udp', dest_port: '67', family: 'ipv4', target: 'ACCEPT' }),
    firewall('_dns', 'rule', { src: GUEST, proto: ['tcp', 'udp'], dest_port: '53', target: 'ACCEPT' }),
    firewall('_private', 'rule', {
      src: GUEST,
      dest: '*',
      proto: 'all',
      dest_ip: PRIVATE_RANGES,
      target: 'REJECT',
    }),
    firewall('_out', 'forwarding', { src: GUEST, dest: uplinkZone }),
    // A section of our own, where `masq` would mean editing the owner's zone.
    firewall('_nat', 'nat', {
      src: uplinkZone,
      src_ip: `${subnet}.0/24`,
      proto: 'all',
      family: 'ipv4',
      target: 'MASQUERADE',
    }),
  ];
}
