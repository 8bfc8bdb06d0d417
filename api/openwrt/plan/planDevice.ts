// A pure function of the wanted site and what one device holds. No difference, no operations.
import { plannedChannels } from '@/domain/channels';
import { linkIdOf } from '@/domain/roster';
import type { Member, Roster, Settings } from '@/types/localSite';
import type { Proof } from '@/types/proof';
import { EXPIRY_MARK, isTimed, LOG_LEVEL_OPTION } from './expiryJob';
import { markCabling } from './keptApart';
import { withSeals } from './keySeals';
import { raiseRecordVersion, rosterSections, settingsSections } from './recordSections';
import { isRosterSection } from '../read/siteRecord';
import type { Snapshot } from '../read/snapshot';
import { isOwned, isTrue, ofType, text, type UciSection } from '../uci';
import {
  DORMANT_OPTION,
  isFactoryDefault,
  isKeptDormant,
  isSwitchedOn,
  radiosOf,
  radiosUnder,
  servesClients,
  SETUP_SECTION,
  UPLINK_SECTION,
  wifiOf,
} from '../read/wifi';
import { tuningOptions } from './channels';
import {
  HOSTAPD_LINES_OPTION,
  LINK_PREFIX,
  linkSsid,
  PAIRING_SECTION,
  parentSections,
  startingBesideUplink,
  uplinkOptions,
  type LinkNetwork,
  type PairingNetwork,
} from './links';
import { guestOrderOperations } from './guestOrder';
import { linkOrderOperations, vacatesLinkPosition } from './linkOrder';
import { pathProofs } from './pathProofs';
import { listeningOptions } from './serving';
import { planNetworks, type NetworksPlan } from './networks';
import {
  borrowingOperations,
  changedOptions,
  ownedOperations,
  ownersValue,
  type Borrowed,
  type Operation,
  type Part,
} from './operations';
import { zoneRuleFor } from './zoneRule';

export interface Wanted {
  settings: Settings;
  roster: Roster;
  member: Member;
  linkPassphrase: string;
  pairing: PairingNetwork | null;
  parts: Part[];
  /** Public addresses of the site's equipment, as far as this phone knows them. */
  publicRanges?: string[];
}

export interface DevicePlan {
  operations: Operation[];
  skipped: NetworksPlan['skipped'];
  /** A reload alone would leave the Wi-Fi on air and carrying nothing. */
  restartsNetwork: boolean;
  /** The device will have to turn a network off by itself, so it needs the expiry job and a right clock. */
  needsExpiryJob: boolean;
  /** What must be seen, beyond being on air, before it is confirmed. */
  proofs: Proof[];
}

function partOf({ config, name }: UciSection): Part {
  if (config === 'luci') return isRosterSection(name) ? 'roster' : 'record';
  if (config === 'rpcd' || config === 'system') return 'record';
  if (name === PAIRING_SECTION) return 'pairing';
  return name.startsWith(LINK_PREFIX) ? 'links' : 'settings';
}

/** What follows the site's public address or a second way out, and options that the first release did not write. */
const REFINING_SECTION = /^lw_\w+_(public|out\d+|nat\d+)$/;
const REFINING_OPTIONS = ['dhcpv4', 'force', 'ipv6', HOSTAPD_LINES_OPTION];

/** A device that lacks only these has not been changed by anyone, so they are no drift and go with the next change. */
function markRefinement(operation: Operation): Operation {
  const isRefinement =
    operation.config === 'firewall'
      ? REFINING_SECTION.test(operation.name)
      : operation.action === 'edit' && changedOptions(operation).every((option) => REFINING_OPTIONS.includes(option));
  return isRefinement && operation.part === 'settings' ? { ...operation, part: 'tidy' } : operation;
}

export function planDevice(
  snapshot: Snapshot,
  wanted: Wanted,
  now: number,
  zoneRules?: Map<string, string>,
): DevicePlan {
  const { settings, roster, member, parts } = wanted;
  const held = snapshot.sections;
  const takenOver = settings.takenOver.filter(({ deviceId }) => deviceId === member.id).map(({ ssid }) => ssid);
  const { publicRanges = [] } = wanted;
  const { config, gateways } = settings;
  const networks = planNetworks(
    snapshot,
    { config, gateways, member, members: roster.members, takenOver, publicRanges },
    now,
  );
  const link: LinkNetwork = {
    ssid: linkSsid(linkIdOf(roster)),
    passphrase: wanted.linkPassphrase,
    bands: [...new Set(roster.members.flatMap(({ uplinkBand }) => uplinkBand ?? []))],
  };
  const uplink = uplinkOptions(snapshot, member, link, networks.vlans);
  const onAir = [
    ...startingBesideUplink(snapshot, withSeals(networks.sections, held, settings), uplink),
    ...(member.type === 'ap' ? parentSections(snapshot, link, wanted.pairing, networks.vlans) : []),
  ];
  const hasDeadline = onAir.some(isTimed);

  // The record can be hundreds of sections, so it is built only for a write that may touch it.
  const owned = [
    ...onAir,
    ...(parts.includes('record') ? [...settingsSections(settings), ...adminLogin(wanted)] : []),
    ...(parts.includes('roster') ? rosterSections(roster) : []),
  ];
  const borrowed = [
    // First, because a radio that is switched on must silence them in the same write.
    ...factoryNetworks(held),
    ...uplink,
    ...radioOptions(held, onAir, uplink, settings.config.details.country),
    ...tuningOptions(snapshot, plannedChannels(settings, member)),
    ...replacedNetworks(held, takenOver),
    ...listeningOptions(snapshot, onAir),
    ...systemOptions(held, wanted, hasDeadline || snapshot.crontab?.includes(EXPIRY_MARK) === true, zoneRules),
  ];
  const isAllowed = ({ part }: Operation): boolean => parts.includes(part);
  const edits = [
    ...networks.conversion,
    ...ownedOperations(held, owned, partOf).map((operation) => markCabling(markRefinement(operation), settings)),
    ...borrowingOperations(held, borrowed),
    ...closeSetup(held),
    ...(parts.includes('record') ? [] : raiseRecordVersion(held)),
  ].filter(isAllowed);
  const operations = [
    ...edits,
    ...guestOrderOperations(snapshot, edits),
    ...linkOrderOperations(snapshot, edits).filter(isAllowed),
  ];

  // A parent applies an extender's VLAN list only when the extender reconnects.
  const retagsUplink = (operation: Operation): boolean =>
    operation.name === UPLINK_SECTION && changedOptions(operation).includes('network_vlan');
  return {
    operations,
    skipped: networks.skipped,
    restartsNetwork:
      operations.some((operation) => networks.conversion.includes(operation) || retagsUplink(operation)) ||
      vacatesLinkPosition(snapshot, operations),
    needsExpiryJob: hasDeadline && operations.some(({ config }) => config === 'wireless'),
    proofs: pathProofs(snapshot, onAir, operations),
  };
}

/** Takes away every section of the app's and gives back every borrowed option. */
export function planRemoval(snapshot: Snapshot): DevicePlan {
  const held = snapshot.sections;
  const operations = [...ownedOperations(held, [], partOf), ...borrowingOperations(held, [])];
  return {
    operations,
    skipped: [],
    restartsNetwork: vacatesLinkPosition(snapshot, operations),
    needsExpiryJob: false,
    proofs: [],
  };
}

function adminLogin({ settings, member }: Wanted): UciSection[] {
  if (member.family !== 'prepared' || settings.adminName === 'root') return [];
  return [
    {
      config: 'rpcd',
      name: 'lw_admin',
      type: 'login',
      options: { username: settings.adminName, password: '$p$root', read: ['*'], write: ['*'] },
    },
  ];
}

function radioOptions(held: UciSection[], onAir: UciSection[], uplink: Borrowed[], country: string): Borrowed[] {
  return radiosOf(held).flatMap((radio): Borrowed[] => {
    const countryOption: Borrowed[] = country
      ? [{ part: 'settings', section: radio, option: 'country', value: country }]
      : [];
    const hosted = wifiOf(onAir).filter(({ options }) => options.device === radio.name);
    const carriesUplink = uplink.some(({ option, value }) => option === 'device' && value === radio.name);
    if (hosted.length === 0 && !carriesUplink) return countryOption;

    const part = carriesUplink || hosted.some((wifi) => partOf(wifi) === 'settings') ? 'settings' : 'links';
    // Switching a radio on must not put the owner's own dormant networks on air, least of all the factory's open one.
    const dormant = wifiOf(held)
      .filter((wifi) => wifi.options.device === radio.name && !isOwned(wifi) && wifi.name !== UPLINK_SECTION)
      .filter((wifi) => isTrue(radio.options.disabled) || isKeptDormant(wifi));
    return [
      ...countryOption,
      { part, section: radio, option: 'disabled', value: '0' },
      ...dormant.flatMap((section) =>
        ['disabled', DORMANT_OPTION].map((option): Borrowed => ({ part, section, option, value: '1' })),
      ),
    ];
  });
}

function replacedNetworks(held: UciSection[], ssids: string[]): Borrowed[] {
  return wifiOf(held)
    .filter((wifi) => !isOwned(wifi) && servesClients(wifi) && ssids.includes(text(wifi.options.ssid)))
    .map((section) => ({ part: 'settings', section, option: 'disabled', value: '1' }));
}

export const heldZone = (held: UciSection[]): string => text(ofType(held, 'system', 'system')[0]?.options.zonename);

function systemOptions(
  held: UciSection[],
  { settings, member, pairing }: Wanted,
  runsExpiryJob: boolean,
  zoneRules?: Map<string, string>,
): Borrowed[] {
  const [section] = ofType(held, 'system', 'system');
  if (!section) return [];
  const { timeZone } = settings.config.details;
  const keepsHours = runsExpiryJob && settings.config.networks.some(({ openingHours }) => openingHours);
  const zoneRule = (zoneRules && zoneRuleFor(timeZone, zoneRules)) ?? section.options.timezone;
  const record = (option: string, value: Borrowed['value']): Borrowed => ({ part: 'record', section, option, value });
  return [
    { part: 'roster', section, option: 'description', value: member.name },
    // Opening hours go by the device's wall clock, which makes another zone drift.
    { ...record('zonename', timeZone), ...(keepsHours && { part: 'settings' as const }) },
    ...(zoneRule ? [record('timezone', zoneRule)] : []),
    // Pairing installs the job without writing the record.
    ...(runsExpiryJob ? [{ ...record(LOG_LEVEL_OPTION, '9'), ...(pairing && { part: 'pairing' as const }) }] : []),
  ];
}

/** The factory's open networks are only switched off, so that a removal can give them back. */
function factoryNetworks(held: UciSection[]): Borrowed[] {
  const ownerHasOn = (section: UciSection): boolean => !isTrue(ownersValue(section, 'disabled'));
  return wifiOf(held)
    .filter(isFactoryDefault)
    .filter((wifi) => isSwitchedOn(held, wifi) || [wifi, ...radiosUnder(held, wifi)].every(ownerHasOn))
    .map((section) => ({ part: 'setup', section, option: 'disabled', value: '1' }));
}

function closeSetup(held: UciSection[]): Operation[] {
  return wifiOf(held)
    .filter((wifi) => wifi.name === SETUP_SECTION && isSwitchedOn(held, wifi))
    .map(({ name }) => ({
      part: 'setup',
      config: 'wireless',
      name,
      action: 'edit',
      set: { disabled: '1' },
      unset: [],
    }));
}
