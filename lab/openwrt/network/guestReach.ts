// Sends a few imaginary packets from a client of one network through the saved firewall.
import { BlockList } from 'node:net';
import type { GuestReach } from '../../types/equipment';
import type { Device } from '../Device';
import { isSet, ofType, textOf, wordsOf, type Package, type Section } from '../uci/package';
import { staticAddress, subnetOf } from './layout';

interface Packet {
  /** The zone that it would leave by, or null when it is for the device itself. */
  toZone: string | null;
  address: string;
  proto: 'tcp' | 'udp' | 'icmp';
  port?: number;
}

const OUTSIDE_HOST = '203.0.113.10';

/** An empty list of ranges holds every address. */
function holds(ranges: string[], address: string): boolean {
  const list = new BlockList();
  for (const range of ranges.filter((it) => !it.includes(':'))) {
    const [start = '', prefix = '32'] = range.split('/');
    list.addSubnet(start, Number(prefix));
  }
  return ranges.length === 0 || list.check(address);
}

function matches(rule: Section, packet: Packet): boolean {
  const dest = textOf(rule, 'dest') || null;
  const protos = rule.options.has('proto') ? wordsOf(rule, 'proto') : ['tcp', 'udp'];
  const ports = wordsOf(rule, 'dest_port').map((range) => range.split('-').map(Number));
  const port = packet.port ?? NaN;
  return (
    textOf(rule, 'enabled') !== '0' &&
    textOf(rule, 'family') !== 'ipv6' &&
    (dest === packet.toZone || (dest === '*' && packet.toZone !== null)) &&
    protos.some((proto) => proto === 'all' || proto.includes(packet.proto)) &&
    (ports.length === 0 || ports.some(([first = 0, last = first]) => port >= first && port <= last)) &&
    holds(wordsOf(rule, 'dest_ip'), packet.address)
  );
}

function passes(firewall: Package, zone: Section | undefined, packet: Packet): boolean {
  const from = (type: string): Section[] =>
    ofType(firewall, type).filter((section) => [textOf(zone, 'name'), '*'].includes(textOf(section, 'src') || '-'));
  const rule = from('rule').find((section) => matches(section, packet));
  if (rule) return textOf(rule, 'target') === 'ACCEPT';
  const [defaults] = ofType(firewall, 'defaults');
  if (packet.toZone === null) return (textOf(zone, 'input') || textOf(defaults, 'input')) === 'ACCEPT';
  if (from('forwarding').some((section) => textOf(section, 'dest') === packet.toZone)) return true;
  return textOf(packet.toZone === textOf(zone, 'name') ? zone : defaults, 'forward') === 'ACCEPT';
}

function masquerades(firewall: Package, zone: Section | undefined, source: string): boolean {
  const byRule = (nat: Section): boolean =>
    textOf(nat, 'target') === 'MASQUERADE' &&
    textOf(nat, 'src') === textOf(zone, 'name') &&
    holds(wordsOf(nat, 'src_ip'), source);
  return (isSet(zone, 'masq') && holds(wordsOf(zone, 'masq_src'), source)) || ofType(firewall, 'nat').some(byRule);
}

export function guestReach({ flash, netifd, board, address: lanAddress }: Device, ssid: string): GuestReach {
  const sections = ofType(flash.read('wireless'), 'wifi-iface').filter((section) => textOf(section, 'ssid') === ssid);
  if (sections.length === 0) throw new Error(`No network named ${ssid} is saved.`);
  const isolation = sections.length > 1 ? ['isolate', 'bridge_isolate'] : ['isolate'];
  const otherGuests = !sections.every((section) => isolation.every((option) => isSet(section, option)));
  const name = textOf(sections[0], 'network');
  if (name === netifd.management) return { internet: true, lan: true, adminPage: true, otherGuests };
  const gateway = staticAddress(flash.read('network').get(name));
  if (!gateway) return { internet: false, lan: false, adminPage: false, otherGuests };

  const firewall = flash.read('firewall');
  const zoneOf = (network: string): Section | undefined =>
    ofType(firewall, 'zone').find((zone) => wordsOf(zone, 'network').includes(network));
  const sends = (packet: Packet): boolean => passes(firewall, zoneOf(name), packet);
  const toDevice = (proto: Packet['proto'], port: number): boolean =>
    sends({ toZone: null, address: gateway, proto, port });
  const lanHost = { toZone: textOf(zoneOf(netifd.management), 'name'), address: `${subnetOf(lanAddress)}.200` };
  const uplinkZone = zoneOf(board.router ? 'wan' : netifd.management);
  const hasPool = ofType(flash.read('dhcp'), 'dhcp').some(
    (pool) => textOf(pool, 'interface') === name && !isSet(pool, 'ignore'),
  );
  return {
    internet:
      hasPool &&
      board.type !== 'switch' &&
      toDevice('udp', 67) &&
      toDevice('udp', 53) &&
      sends({ toZone: textOf(uplinkZone, 'name'), address: OUTSIDE_HOST, proto: 'tcp', port: 443 }) &&
      masquerades(firewall, uplinkZone, `${subnetOf(gateway)}.50`),
    lan: (['tcp', 'udp', 'icmp'] as const).some((proto) =>
      sends({ ...lanHost, proto, port: proto === 'icmp' ? undefined : 445 }),
    ),
    adminPage: [22, 80, 443].some((port) => toDevice('tcp', port) || sends({ ...lanHost, proto: 'tcp', port })),
    otherGuests,
  };
}
