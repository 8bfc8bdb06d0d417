// The proofs that a change needs beyond being on air: only those that it could break.
import { MAIN_VLAN } from '@/constants/limits';
import type { Proof, ProofOf } from '@/types/proof';
import { outsideNameOf } from '../read/reachability';
import { layoutOf, poolOn } from '../read/layout';
import type { Snapshot } from '../read/snapshot';
import { clientNetworks, wifiOf } from '../read/wifi';
import { PROBE_PREFIX, portEntries, wiringOf, type Attachment } from '../read/wiring';
import { admits, leadsTo, zoneOf } from '../read/zones';
import { isOwned, isTrue, named, ofType, text, words, type UciSection } from '../uci';
import { afterOperations, changedOptions, sectionKey, type Operation } from './operations';

const DHCP_PORT = 67;
const ADMITTING_OPTIONS = ['ssid', 'key', 'encryption'];

/** What the proofs of one interface have in common. */
interface Path {
  /** The device as it will be. */
  after: Snapshot;
  attachment: Attachment;
  ssids: string[];
}

/** A pool of the owner's, in a layout that lets its offers out. */
function ownersPoolWorks({ after, attachment }: Path): boolean {
  const { dhcpServer, dnsServer } = layoutOf(after);
  const { interface: only, notinterface: never } = dnsServer?.options ?? {};
  const listens = (!Array.isArray(only) || only.includes(attachment.name)) && !words(never).includes(attachment.name);
  return (
    poolOn(after.sections, attachment) !== undefined &&
    (dhcpServer === 'odhcpd' || (dhcpServer === 'dnsmasq' && listens)) &&
    (!after.services?.firewall || admits(after.sections, attachment, 'udp', DHCP_PORT))
  );
}

function keptApartProof({ after, attachment: { name }, ssids }: Path): Proof {
  const rules = ['rule', 'forwarding', 'nat']
    .flatMap((type) => ofType(after.sections, 'firewall', type))
    .map((section) => section.name)
    .filter((section) => section.startsWith(`${name}_`));
  return { kind: 'keptApart', ssids, zone: name, rules };
}

function proofsOfPath(path: Path, isPoolNew: boolean): Proof[] {
  const { after, attachment, ssids } = path;
  const { main, management, dhcpServer, exitZones, waysOut } = layoutOf(after);
  const { name, proto, device, addresses, section } = attachment;
  const isMain = name === main?.name;
  const vlan = attachment.vlan ?? wiringOf(after.sections).tagOf(portEntries(attachment)[0] ?? '')?.vlan;
  const about = { ssids, ...(isMain || vlan === undefined || vlan === MAIN_VLAN ? {} : { vlan }) };
  const wayOut = (fields: Partial<ProofOf<'wayOut'>>): Proof => ({
    kind: 'wayOut',
    ...about,
    interface: name,
    outsideName: outsideNameOf(after.sections),
    // The shop's own network is as the app found it, so having no internet there is no fault of the change.
    isRequired: !isMain,
    isForwarded: true,
    ...fields,
  });

  const [gateway] = addresses;
  if (gateway && dhcpServer && (isOwned(section) ? poolOn(after.sections, attachment) : ownersPoolWorks(path))) {
    const isOurs = isOwned(section);
    const isForwarded = isOurs || leadsTo(after.sections, zoneOf(after.sections, attachment), exitZones);
    const pool: Proof = { kind: 'pool', ...about, gateway, server: dhcpServer, isOurs, isNew: isPoolNew };
    return [...(isOurs ? [keptApartProof(path)] : []), pool, wayOut({ gateway, isForwarded })];
  }
  // A probe that was leased the device's own address would take that address with it when it goes.
  const hasAddress = wiringOf(after.sections).attachments.find(
    (one) => one.device === device && (one.proto === 'dhcp' || one.name === management?.name),
  );
  if (hasAddress) {
    const leads = waysOut.some((one) => one.name === hasAddress.name);
    const lease: Proof[] = hasAddress.proto === 'dhcp' ? [{ kind: 'lease', ...about, interface: hasAddress.name }] : [];
    return [...lease, wayOut({ interface: hasAddress.name, isRequired: !isMain && leads })];
  }
  const probe = `${PROBE_PREFIX}${vlan ?? `_${name}`}`;
  return [
    { kind: 'lease', ...about, interface: probe, probeOn: device },
    wayOut({ interface: probe, isRequired: !isMain || proto === 'none' }),
  ];
}

/** One more network beside ours on the shop's own takes the very path that they do. */
const isMainInUse = (snapshot: Snapshot, name: string): boolean =>
  name === layoutOf(snapshot).main?.name &&
  clientNetworks(snapshot).some(({ wifi }) => isOwned(wifi) && wifi.options.network === name);

/** `planned` holds the app's own sections, as they will be. */
export function pathProofs(snapshot: Snapshot, planned: UciSection[], operations: Operation[]): Proof[] {
  const changes = new Map(operations.filter(({ part }) => part === 'settings').map((one) => [sectionKey(one), one]));
  if (changes.size === 0) return [];
  const networks = wifiOf(planned).filter(({ options }) => !isTrue(options.wds));
  const isOn = ({ options }: UciSection): boolean => !isTrue(options.disabled);
  const alters = (wifi: UciSection, options: string[]): boolean => {
    const change = changes.get(sectionKey(wifi));
    return (
      change !== undefined && (change.action === 'add' || changedOptions(change).some((one) => options.includes(one)))
    );
  };

  let after: Snapshot | undefined;
  return [...new Set(networks.map(({ options }) => text(options.network)))].flatMap((name): Proof[] => {
    const attached = networks.filter(({ options }) => options.network === name);
    const isServed = named(planned, 'dhcp', name) !== undefined;
    const filter = name.replace(/^lw_v/, 'lw_vlan');
    const isRebuilt = [...changes.values()].some(
      (change) => change.config !== 'wireless' && (change.name === filter || `${change.name}_`.startsWith(`${name}_`)),
    );
    // A pool is proved when it is made, even out of opening hours: the device opens it later by itself.
    const renewed = attached.filter((wifi) =>
      isRebuilt ? isServed || isOn(wifi) : isOn(wifi) && alters(wifi, ['network', 'disabled']),
    );
    const reopened = isServed ? attached.filter((wifi) => isOn(wifi) && alters(wifi, ADMITTING_OPTIONS)) : [];
    if (renewed.length + reopened.length === 0 || (!isRebuilt && isMainInUse(snapshot, name))) return [];

    after ??= { ...snapshot, sections: afterOperations(snapshot.sections, operations) };
    const attachment = wiringOf(after.sections).attachments.find((one) => one.name === name);
    if (!attachment) return [];
    const ssids = [...new Set([...renewed, ...reopened].map(({ options }) => text(options.ssid)))];
    const path = { after, attachment, ssids };
    return renewed.length > 0 ? proofsOfPath(path, changes.has(`dhcp.${name}`)) : [keptApartProof(path)];
  });
}
