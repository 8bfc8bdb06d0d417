// What a device's saved firewall settings would do once loaded.
import { isOwned, isTrue, ofType, text, words, type UciSection } from '../uci';
import type { Attachment } from './wiring';

const HTTPS_PORT = 443;
const ADMIN_PORTS = [22, 80, HTTPS_PORT];

const inForce = (sections: UciSection[], type: string): UciSection[] =>
  ofType(sections, 'firewall', type).filter(({ options }) => isTrue(options.enabled ?? '1'));

/** A zone may name its devices with a wildcard, as "br-+". */
const coversDevice = ({ options }: UciSection, device: string): boolean =>
  words(options.device).some((pattern) =>
    /[+*]$/.test(pattern) ? device.startsWith(pattern.slice(0, -1)) : pattern === device,
  );

export const zoneOf = (sections: UciSection[], { name, device }: Attachment): UciSection | undefined =>
  inForce(sections, 'zone').find((zone) => words(zone.options.network).includes(name) || coversDevice(zone, device));

export const masquerades = (zone: UciSection | undefined): boolean => isTrue(zone?.options.masq);

export const zonesReachedFrom = (sections: UciSection[], source: UciSection | undefined): UciSection[] =>
  inForce(sections, 'zone').filter((zone) =>
    inForce(sections, 'forwarding').some(
      ({ options }) => source && options.src === source.options.name && options.dest === zone.options.name,
    ),
  );

type Protocol = 'tcp' | 'udp';

function accepts({ options }: UciSection, protocol: Protocol, ports: number[]): boolean {
  const ranges = words(options.dest_port).map((range) => range.split(/[-:]/).map(Number));
  return (
    options.target === 'ACCEPT' &&
    words(options.proto ?? protocol).some((proto) => [protocol, 'tcpudp', 'all', 'any', '*'].includes(proto)) &&
    (ranges.length === 0 || ranges.some(([low = 0, high = low]) => ports.some((port) => low <= port && port <= high)))
  );
}

const defaultsOf = (sections: UciSection[]): UciSection['options'] =>
  ofType(sections, 'firewall', 'defaults')[0]?.options ?? {};

const rulesFrom = (sections: UciSection[], zone: UciSection | undefined): UciSection[] =>
  inForce(sections, 'rule').filter(({ options }) => ['*', zone?.options.name].includes(text(options.src)));

/** Whether the device itself would answer on this interface with the firewall running. */
export function admits(sections: UciSection[], attachment: Attachment, protocol: Protocol, port: number): boolean {
  const zone = zoneOf(sections, attachment);
  return (
    (zone?.options.input ?? defaultsOf(sections).input) === 'ACCEPT' ||
    rulesFrom(sections, zone).some((rule) => !rule.options.dest && accepts(rule, protocol, [port]))
  );
}

export const admitsAdmin = (sections: UciSection[], attachment: Attachment): boolean =>
  admits(sections, attachment, 'tcp', HTTPS_PORT);

/** Whether web traffic from a zone is let into any of `targets`. */
export const leadsTo = (sections: UciSection[], zone: UciSection | undefined, targets: string[]): boolean =>
  defaultsOf(sections).forward === 'ACCEPT' ||
  [zone, ...zonesReachedFrom(sections, zone)].some((one) => targets.includes(text(one?.options.name))) ||
  rulesFrom(sections, zone).some(
    (rule) => ['*', ...targets].includes(text(rule.options.dest)) && accepts(rule, 'tcp', [HTTPS_PORT]),
  );

/** The owner's rules for any source, and zones that would claim `device`, are heeded before a zone of ours. */
export function opensToAnyone(sections: UciSection[], device: string): boolean {
  const isOpening = (rule: UciSection): boolean => {
    const { src, src_ip: from, src_mac: mac, dest } = rule.options;
    return src === '*' && !from && !mac && accepts(rule, 'tcp', ADMIN_PORTS) && (!dest || !rule.options.dest_ip);
  };
  return (
    inForce(sections, 'rule').some(isOpening) ||
    inForce(sections, 'zone').some((zone) => !isOwned(zone) && coversDevice(zone, device))
  );
}
