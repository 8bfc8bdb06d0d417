import { inSameSubnet } from '@/domain/address';
import { GUEST_SUBNETS, GUEST_WIFI_OPTIONS, guestSections } from './guestSections';
import type { LiveInterfaces } from '../rpc/replies';
import type { Snapshot } from '../read/snapshot';
import { isOwned, named, ofType, text, words, type UciSection } from '../uci';

const zoneOf = (held: UciSection[], network: string): string =>
  text(ofType(held, 'firewall', 'zone').find(({ options }) => words(options.network).includes(network))?.options.name);

/** A router gives out the LAN's addresses and has a way out of its own. */
export function isRouter(held: UciSection[]): boolean {
  const lan = named(held, 'network', 'lan')?.options;
  return named(held, 'network', 'wan') !== undefined && lan?.proto === 'static' && lan.gateway === undefined;
}

/** Once chosen it stays, so that an internet outage does not look like a changed device. */
function uplinkZoneOf(held: UciSection[], interfaces: LiveInterfaces): string {
  const chosen = ofType(held, 'firewall', 'forwarding').find(isOwned)?.options.dest;
  if (ofType(held, 'firewall', 'zone').some(({ options }) => chosen && options.name === chosen)) return text(chosen);
  const waysOut = interfaces
    .filter(({ route }) => route.some(({ target, mask }) => target === '0.0.0.0' && mask === 0))
    .map((live) => live.interface);
  const candidates = [...waysOut.filter((name) => name !== 'lan'), isRouter(held) ? 'wan' : 'lan'];
  return candidates.map((name) => zoneOf(held, name)).find(Boolean) ?? '';
}

/** Null where guests could not be kept apart. */
export function planGuests({ sections: held, routesGuests, interfaces = [] }: Snapshot): UciSection[] | null {
  const uplinkZone = uplinkZoneOf(held, interfaces);
  if (!routesGuests || uplinkZone === '' || ofType(held, 'dhcp', 'dnsmasq').length === 0) return null;

  const present = text(named(held, 'network', GUEST_WIFI_OPTIONS.network)?.options.ipaddr);
  const taken = interfaces.flatMap((live) => live['ipv4-address']);
  const subnet =
    GUEST_SUBNETS.find((start) => present === `${start}.1`) ??
    GUEST_SUBNETS.find(
      (start) => !taken.some(({ address, mask }) => inSameSubnet(address, `${start}.1`, Math.min(mask, 24))),
    );
  return subnet ? guestSections(subnet, uplinkZone) : null;
}
