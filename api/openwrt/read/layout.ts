// A device's place in the shop, worked out from what it holds. Names such as "lan" and "wan" prove nothing.
//
// Whatever a plan depends on comes from the saved settings, so that an outage does not look like a changed device.
import { oncePer } from '@/utils/oncePer';
import type { LiveInterfaces } from '../rpc/replies';
import { isOwned, isTrue, named, ofType, text, words, type UciSection } from '../uci';
import type { Snapshot } from './snapshot';
import { servesClients, UPLINK_SECTION, wifiOf } from './wifi';
import { portEntries, wiringOf, type Attachment } from './wiring';
import { admitsAdmin, masquerades, zoneOf, zonesReachedFrom } from './zones';

export interface Layout {
  /** The interface on which the device is reached. */
  management: Attachment | undefined;
  /** The interface that carries the shop's network. Undefined when the layout is not understood. */
  main: Attachment | undefined;
  /** The interfaces that are set up to lead to the internet. */
  waysOut: Attachment[];
  /** The provider's side, which is never tagged or bridged. */
  wan: Attachment[];
  /** The firewall zones through which traffic leaves. */
  exitZones: string[];
  /** It is the shop's gateway, with a way out of its own. */
  isRouter: boolean;
  /** The service that gives out the addresses of its own pools. Undefined when that is switched off. */
  dhcpServer: 'dnsmasq' | 'odhcpd' | undefined;
  /** The dnsmasq instance that answers its clients, whether or not the service is on. */
  dnsServer: UciSection | undefined;
  /** It is given a server to ask for outside names. */
  knowsResolver: boolean;
  /** With its firewall running, it could still be managed. */
  firewallAdmitsAdmin: boolean;
}

const NO_IPV4_ROUTE = /^(none|static|dhcpv6|6in4|6to4|6rd|wireguard|relay|batadv.*|gre.*|vxlan.*|bonding)$/;
const DNS_PORT = '53';

/** The pool from which the device is set to give out addresses on an interface. */
export const poolOn = (sections: UciSection[], { name, proto }: Attachment): UciSection | undefined =>
  ofType(sections, 'dhcp', 'dhcp').find(
    ({ options }) =>
      proto === 'static' && options.interface === name && !isTrue(options.ignore) && options.dhcpv4 !== 'disabled',
  );

export const liveOf = (interfaces: LiveInterfaces | undefined, name: string): LiveInterfaces[number] | undefined =>
  interfaces?.find((live) => live.interface === name);

export const defaultRouteOf = (live: LiveInterfaces[number] | undefined): { nexthop?: string } | undefined =>
  live?.route.find(({ target, mask }) => target === '0.0.0.0' && mask === 0);

export const answersOnDnsPort = ({ options }: UciSection): boolean => (options.port ?? DNS_PORT) === DNS_PORT;

function leadsOut(sections: UciSection[], { name, proto, section: { options }, addresses }: Attachment): boolean {
  const hasRoute = ofType(sections, 'network', 'route').some(
    (route) =>
      route.options.interface === name &&
      /^0\.0\.0\.0(\/0)?$/.test(text(route.options.target)) &&
      !isTrue(route.options.disabled),
  );
  const hasGateway = proto === 'static' && Boolean(options.gateway) && !addresses.includes(text(options.gateway));
  return hasRoute || ((hasGateway || !NO_IPV4_ROUTE.test(proto)) && isTrue(options.defaultroute ?? '1'));
}

/** Applies each test in turn, passing over one that would leave nothing. Undefined unless a single item is left. */
function singleOut<Item>(items: Item[], tests: ((item: Item) => boolean)[]): Item | undefined {
  const left = tests.reduce((kept, test) => (kept.some(test) ? kept.filter(test) : kept), items);
  return left.length === 1 ? left[0] : undefined;
}

function placeShop(snapshot: Snapshot, all: Attachment[]): Pick<Layout, 'management' | 'main'> {
  const { sections, interfaces, address } = snapshot;
  const networks = wifiOf(sections).filter((wifi) => servesClients(wifi) && !isTrue(wifi.options.isolate));
  const carries = (some: UciSection[]) => (one: Attachment) =>
    some.some(({ options }) => words(options.network).includes(one.name));
  const hasWifi = carries(networks);
  const hasOwnersWifi = carries(networks.filter((wifi) => !isOwned(wifi)));
  const isMasqueraded = (one: Attachment): boolean => masquerades(zoneOf(sections, one));
  const isReached = (one: Attachment): boolean =>
    one.addresses.includes(address) ||
    liveOf(interfaces, one.name)?.['ipv4-address'].some((live) => live.address === address) === true;
  const likeliest = [
    carries(wifiOf(sections).filter(({ name }) => name === UPLINK_SECTION)),
    (one: Attachment) => one.bridge !== undefined,
    (one: Attachment) => admitsAdmin(sections, one),
    hasOwnersWifi,
    hasWifi,
    (one: Attachment) => !isMasqueraded(one),
    (one: Attachment) => leadsOut(sections, one),
    (one: Attachment) => portEntries(one).some((entry) => !entry.includes(':t')),
  ];
  const addressed = all.filter(({ proto }) => proto === 'static' || proto === 'dhcp');
  const management = singleOut(addressed, [isReached, ...likeliest]);
  if (!management) return { management, main: undefined };

  // It can be reached from beside the shop's network: on a VLAN kept for equipment, or from the provider's side.
  const others = all.filter((one) => one !== management && one.bridge !== undefined);
  const entries = portEntries(management);
  const isEquipmentVlan = entries.length > 0 && entries.every((entry) => entry.includes(':t')) && others.some(hasWifi);
  const isUpstream = isMasqueraded(management) && others.some((one) => poolOn(sections, one));
  const isBeside = !management.bridge || (!hasWifi(management) && (isEquipmentVlan || isUpstream));
  if (!isBeside) return { management, main: management };
  const inUse = others.filter((one) => hasWifi(one) || poolOn(sections, one));
  return { management, main: singleOut(inUse, [hasOwnersWifi, hasWifi]) };
}

function servicesOf({ sections, services }: Snapshot): Pick<Layout, 'dhcpServer' | 'dnsServer'> {
  const instances = ofType(sections, 'dhcp', 'dnsmasq').filter(({ options }) => !isTrue(options.disabled));
  const dnsServer = instances.find(answersOnDnsPort) ?? instances[0];
  const server = isTrue(named(sections, 'dhcp', 'odhcpd')?.options.maindhcp) ? 'odhcpd' : 'dnsmasq';
  const isOn = services?.[server] === true && (server === 'odhcpd' || dnsServer !== undefined);
  return { dnsServer, dhcpServer: isOn ? server : undefined };
}

function knowsResolver(all: Attachment[], dnsServer: UciSection | undefined): boolean {
  const { server, serversfile, resolvfile, noresolv } = dnsServer?.options ?? {};
  const hasOwnList = resolvfile !== undefined && !text(resolvfile).endsWith('.auto');
  const isToldOfOne = ({ proto, section: { options } }: Attachment): boolean =>
    options.dns !== undefined || (!NO_IPV4_ROUTE.test(proto) && isTrue(options.peerdns ?? '1'));
  return Boolean(server ?? serversfile) || (!isTrue(noresolv) && (hasOwnList || all.some(isToldOfOne)));
}

export const layoutOf = oncePer((snapshot: Snapshot): Layout => {
  const { sections, interfaces } = snapshot;
  const all = wiringOf(sections).attachments.filter(({ section }) => !isOwned(section));
  const { management, main } = placeShop(snapshot, all);
  const mainZone = main && zoneOf(sections, main);
  const waysOut = all.filter((one) => leadsOut(sections, one));
  const isBehindRouter = waysOut.some((one) => one === main);
  const uplinks = waysOut.filter(
    (one) => one !== main && (masquerades(zoneOf(sections, one)) || (main?.proto === 'static' && !isBehindRouter)),
  );
  const wanZones = uplinks.flatMap((one) => zoneOf(sections, one) ?? []).filter((zone) => zone !== mainZone);
  // A tunnel's route is often set by its own program, so its zone is known by the shop's traffic being sent there.
  const tunnels = isBehindRouter ? [] : zonesReachedFrom(sections, mainZone).filter(masquerades);
  const exits = [...waysOut.flatMap((one) => zoneOf(sections, one) ?? []), ...tunnels];
  const services = servicesOf(snapshot);
  const isOnline = (one: Attachment): boolean => defaultRouteOf(liveOf(interfaces, one.name)) !== undefined;
  return {
    management,
    main,
    waysOut,
    wan: all.filter((one) => uplinks.includes(one) || wanZones.some((zone) => zone === zoneOf(sections, one))),
    exitZones: [...new Set(exits.map(({ options }) => text(options.name)))],
    isRouter:
      main?.proto === 'static' &&
      (uplinks.some(isOnline) || (uplinks.length > 0 && !isBehindRouter && poolOn(sections, main) !== undefined)),
    ...services,
    knowsResolver: knowsResolver(all, services.dnsServer),
    firewallAdmitsAdmin: management !== undefined && admitsAdmin(sections, management),
  };
});
