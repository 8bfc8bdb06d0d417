// Whether a device can be the gateway of a network that is kept from the shop's, and what it then needs.
import { inSameSubnet } from '@/domain/address';
import type { SkipReason } from '@/types/skip';
import { oncePer } from '@/utils/oncePer';
import { answersOnDnsPort, layoutOf } from '../read/layout';
import type { Snapshot } from '../read/snapshot';
import { usesSubnet } from '../read/vlansInUse';
import { wiringOf } from '../read/wiring';
import { opensToAnyone } from '../read/zones';
import { isOwned, named, ofType, OWNED_PREFIX, text, words, type UciSection } from '../uci';
import type { Borrowed } from './operations';
import { PRIVATE_RANGES, publicRuleName, servedSections, type Served } from './servedSections';

/** What the device lacks to serve a network on `device`, such as "br-lan.40". */
export function servingObstacle(snapshot: Snapshot, device: string): SkipReason | undefined {
  const layout = layoutOf(snapshot);
  const { firewall, dnsmasq } = snapshot.services ?? {};
  if (!firewall) return layout.firewallAdmitsAdmin ? 'servicesOff' : 'firewallWouldLockOut';
  if (!dnsmasq || !layout.dnsServer || !layout.dhcpServer) return 'servicesOff';
  if (layout.waysOut.length === 0) return 'noGateway';
  if (!layout.knowsResolver) return 'noResolver';
  if (layout.exitZones.length === 0) return 'noZone';
  return opensToAnyone(snapshot.sections, device) ? 'openFirewall' : undefined;
}

/** The subnet that the interface has already, or else the first that overlaps none of the device's. */
export function freeSubnet(snapshot: Snapshot, name: string, choices: readonly string[]): string | undefined {
  const present = wiringOf(snapshot.sections).attachments.find((one) => one.name === name)?.addresses[0];
  return choices.find((start) => present === `${start}.1`) ?? choices.find((start) => !usesSubnet(snapshot, start));
}

const isPublic = (address: string): boolean =>
  ![...PRIVATE_RANGES, '127.0.0.0/8']
    .map((range) => range.split('/'))
    .some(([start = '', prefix]) => inSameSubnet(address, start, Number(prefix)));

/** The public addresses at which a device answers. A shop's own network may be a public range too. */
export const publicRangesOf = oncePer((snapshot: Snapshot): string[] => {
  const isProviders = (name: string): boolean => layoutOf(snapshot).wan.some((one) => one.name === name);
  return (snapshot.interfaces ?? []).flatMap((live) =>
    live['ipv4-address']
      .filter(({ address }) => isPublic(address))
      .map(({ address, mask }) => (isProviders(live.interface) ? address : `${address}/${mask}`)),
  );
});

/** `publicRanges` are the site's. While none is known, as in an outage, those that the device holds stay. */
export function planServed(snapshot: Snapshot, served: Omit<Served, 'exitZones'>): UciSection[] {
  const { name, subnet, publicRanges = [] } = served;
  const { sections } = snapshot;
  const { exitZones, dnsServer, isRouter } = layoutOf(snapshot);
  const first = text(named(sections, 'firewall', `${name}_out`)?.options.dest);
  const heldRanges = words(named(sections, 'firewall', publicRuleName(name))?.options.dest_ip);
  const hasSeveralServers = ofType(sections, 'dhcp', 'dnsmasq').length > 1;
  return servedSections({
    ...served,
    exitZones: [...exitZones.filter((zone) => zone === first), ...exitZones.filter((zone) => zone !== first)],
    // A router's own addresses are shut by the zone.
    publicRanges: isRouter ? [] : publicRanges.length > 0 ? publicRanges : heldRanges,
    poolOptions: {
      ...served.poolOptions,
      // An unnamed section is called cfg and a number that changes.
      ...(dnsServer && hasSeveralServers && !dnsServer.name.startsWith('cfg') ? { instance: dnsServer.name } : {}),
      // Another program has the DNS port, and dnsmasq would then name no server to its clients.
      ...(dnsServer && !answersOnDnsPort(dnsServer) ? { dhcp_option: [`6,${subnet}.1`] } : {}),
    },
  });
}

export const servesOwnPool = ({ sections }: Snapshot): boolean => ofType(sections, 'dhcp', 'dhcp').some(isOwned);

/** A dnsmasq that listens only where it is told must be told of each pool in `planned`. */
export function listeningOptions(snapshot: Snapshot, planned: UciSection[]): Borrowed[] {
  const section = layoutOf(snapshot).dnsServer;
  const ours = ofType(planned, 'dhcp', 'dhcp').filter(isOwned);
  if (!section || ours.length === 0) return [];
  // The service reads only a list, and passes over a plain option.
  const listed = Array.isArray(section.options.interface) ? section.options.interface : [];
  const theirs = listed.filter((name) => !name.startsWith(OWNED_PREFIX));
  if (theirs.length === 0 && section.options.listen_address === undefined) return [];
  return [{ part: 'settings', section, option: 'interface', value: [...theirs, ...ours.map(({ name }) => name)] }];
}
