// The difference between two configurations, in the owner's words. Never quotes a passphrase.
import { getCountry } from 'countries-and-timezones';
import { MAIN_VLAN } from '@/constants/limits';
import type { ClientName, ClientRule } from '@/types/client';
import type { SiteConfig } from '@/types/config';
import type { WirelessNetwork } from '@/types/network';
import { isSame } from '@/utils/isSame';
import { countOf, listInWords, quoted } from '@/utils/text';
import { formatInZone } from '@/utils/time';
import { lookAlikeWarning } from './lookAlikes';
import { carriedVlan, isPrivateMac, SECURITY_NAMES, usableBands } from './networks';
import { hoursInWords } from './openingHours';

const RULES_NAMED_MAX = 3;

export function describeChanges(before: SiteConfig, after: SiteConfig): string[] {
  return [
    ...describeDetails(before, after),
    ...before.networks.filter((old) => !sameNetworkIn(after, old)).map((old) => `Delete ${quoted(old.ssid)}.`),
    ...after.networks.flatMap((network) =>
      describeNetwork(sameNetworkIn(before, network), network, after.details.timeZone),
    ),
    ...describeRules(
      rulesOnlyIn(after, before),
      (rule) => `${rule.action === 'block' ? 'Block' : 'Allow'} ${ruleName(rule)}.`,
      'Add or change',
    ),
    ...describeRules(
      before.clientRules.filter(isAbsentFrom(after)),
      (rule) => `${rule.action === 'block' ? 'Unblock' : 'Remove the allow rule for'} ${ruleName(rule)}.`,
      'Delete',
    ),
    ...describeNames(before.clientNames, after.clientNames),
    ...(before.allowedOnly === after.allowedOnly
      ? []
      : [
          after.allowedOnly
            ? 'Let only allowed clients join. Guests are not affected.'
            : 'Let any client with the password join.',
        ]),
  ];
}

/** The warnings that follow from the settings alone. A driver adds those that depend on its devices. */
export function warnAbout(before: SiteConfig, after: SiteConfig): string[] {
  const blocksPrivateMac = rulesOnlyIn(after, before).some((rule) => rule.action === 'block' && isPrivateMac(rule.mac));
  return [
    ...after.networks.flatMap((network) => warnAboutNetwork(sameNetworkIn(before, network), network)),
    ...warnAboutLookAlikes(before, after),
    ...(blocksPrivateMac
      ? [
          'That client uses a private address and can come back under a new one. To keep it out for good, change the Wi-Fi password.',
        ]
      : []),
  ];
}

const sameNetworkIn = (config: SiteConfig, { id }: WirelessNetwork): WirelessNetwork | undefined =>
  config.networks.find((network) => network.id === id);

const ruleName = (rule: ClientRule): string => (rule.note ? `${rule.note} (${rule.mac})` : rule.mac);

const bandsInWords = (network: WirelessNetwork): string => `${listInWords(usableBands(network))} GHz`;

function isAbsentFrom(config: SiteConfig): (rule: ClientRule) => boolean {
  const macs = new Set(config.clientRules.map((rule) => rule.mac));
  return (rule) => !macs.has(rule.mac);
}

function rulesOnlyIn(config: SiteConfig, other: SiteConfig): ClientRule[] {
  const whole = (rule: ClientRule): string => `${rule.mac} ${rule.action} ${rule.note}`;
  const known = new Set(other.clientRules.map(whole));
  return config.clientRules.filter((rule) => !known.has(whole(rule)));
}

const describeRules = (rules: ClientRule[], one: (rule: ClientRule) => string, verb: string): string[] =>
  rules.length > RULES_NAMED_MAX ? [`${verb} ${countOf(rules.length, 'rule')}.`] : rules.map(one);

function describeNames(before: ClientName[] = [], after: ClientName[] = []): string[] {
  const [old, kept] = [before, after].map((names) => new Map(names.map(({ mac, name }) => [mac, name])));
  const changes = [
    ...after.filter(({ mac, name }) => old?.get(mac) !== name).map(({ mac, name }) => `Call ${mac} ${quoted(name)}.`),
    ...before.filter(({ mac }) => !kept?.has(mac)).map(({ mac, name }) => `Stop calling ${mac} ${quoted(name)}.`),
  ];
  return changes.length > RULES_NAMED_MAX ? [`Change the names of ${countOf(changes.length, 'client')}.`] : changes;
}

/** Once for each pair, and only when the change brings the two together. */
function warnAboutLookAlikes(before: SiteConfig, after: SiteConfig): string[] {
  const isOld = (name: string): boolean => before.networks.some(({ ssid }) => ssid === name);
  const names = after.networks.map(({ ssid }) => ssid);
  const added = names.filter((name) => !isOld(name));
  return added.flatMap(
    (name, index) => lookAlikeWarning(name, [...names.filter(isOld), ...added.slice(0, index)]) ?? [],
  );
}

const sentences = (...candidates: (string | false)[]): string[] => candidates.filter((text) => text !== false);

const describeDetails = ({ details: old }: SiteConfig, { details }: SiteConfig): string[] =>
  sentences(
    old.name !== details.name && `Rename the site to ${quoted(details.name)}.`,
    old.country !== details.country && `Set the country to ${getCountry(details.country)?.name}.`,
    old.timeZone !== details.timeZone && `Set the time zone to ${details.timeZone}.`,
  );

function describeNetwork(old: WirelessNetwork | undefined, network: WirelessNetwork, timeZone: string): string[] {
  const name = quoted(network.ssid);
  const until = network.guestUntil
    ? ` until ${formatInZone(network.guestUntil, timeZone, 'EEE d MMM, HH:mm')} (site time)`
    : '';
  const keepApart = `Keep ${name} apart: its clients reach each other and the internet, and nothing else.`;
  const open = network.openingHours
    ? `Open ${name} ${hoursInWords(network.openingHours)} (site time).`
    : `Keep ${name} open day and night.`;
  if (!old) {
    const vlan = carriedVlan(network) === MAIN_VLAN ? '' : `, VLAN ${network.vlan}`;
    const facts = `${SECURITY_NAMES[network.security]}, ${bandsInWords(network)}${vlan}${network.enabled ? '' : ', turned off'}`;
    return sentences(
      `Add ${network.isGuest ? 'the guest network ' : ''}${name} (${facts})${until}.`,
      Boolean(network.keptApart) && keepApart,
      network.openingHours !== undefined && open,
    );
  }
  const switched = old.enabled !== network.enabled || old.guestUntil !== network.guestUntil;
  return sentences(
    old.ssid !== network.ssid && `Rename ${quoted(old.ssid)} to ${name}.`,
    old.security !== network.security &&
      `Change ${name} from ${SECURITY_NAMES[old.security]} to ${SECURITY_NAMES[network.security]}.`,
    old.passphrase !== network.passphrase && network.security !== 'open' && `Set a new password for ${name}.`,
    old.vlan !== network.vlan &&
      `Move ${name} to ${network.vlan === MAIN_VLAN ? 'the main network' : `VLAN ${network.vlan}`}.`,
    old.bands.join() !== network.bands.join() && `Broadcast ${name} on ${bandsInWords(network)}.`,
    old.isGuest !== network.isGuest && `Make ${name} ${network.isGuest ? 'a guest network' : 'an ordinary network'}.`,
    old.keptApart !== network.keptApart && (network.keptApart ? keepApart : `Stop keeping ${name} apart.`),
    network.isGuest && !isSame(old.openingHours, network.openingHours) && open,
    switched &&
      (network.enabled
        ? `Turn on ${name}${until || (network.isGuest ? ' with no time limit' : '')}.`
        : `Turn off ${name}.`),
  );
}

const hasNewKey = (old: WirelessNetwork, network: WirelessNetwork): boolean =>
  network.security !== 'open' && old.passphrase !== network.passphrase;

/** Its clients cannot come back by themselves. */
export const mustJoinAgain = (old: WirelessNetwork, network: WirelessNetwork): boolean =>
  old.enabled && network.enabled && (hasNewKey(old, network) || old.ssid !== network.ssid);

const whatIsNew = (old: WirelessNetwork, network: WirelessNetwork): string =>
  `the new ${sentences(old.ssid !== network.ssid && 'name', hasNewKey(old, network) && 'password').join(' and ')}`;

function warnAboutNetwork(old: WirelessNetwork | undefined, network: WirelessNetwork): string[] {
  const name = quoted(network.ssid);
  const becomes = (security: string): boolean => network.security === security && old?.security !== security;
  const newVlan = network.vlan !== MAIN_VLAN && network.vlan !== old?.vlan && !network.keptApart;
  const skipsSix = usableBands(network).length < network.bands.length;
  return sentences(
    old !== undefined &&
      mustJoinAgain(old, network) &&
      `Every client must be given ${whatIsNew(old, network)}. Each phone, till and printer stays off until someone joins it to ${name} again.`,
    Boolean(network.keptApart && !old?.keptApart) && `This phone cannot manage the site while it is on ${name}.`,
    Boolean(old?.keptApart && !network.keptApart && network.vlan === MAIN_VLAN && !network.isGuest) &&
      `Everyone on your main network will be able to reach the clients of ${name}.`,
    becomes('wpa3') && `Older printers, card readers and phones cannot use WPA3, and will not be able to join ${name}.`,
    becomes('wpa2') && old?.security === 'wpa3' && `${name} moves to WPA2, which is weaker than WPA3.`,
    becomes('open') &&
      `${name} has no password. Anyone nearby can join${network.isGuest ? '' : ' and reach your business’s computers'}.`,
    old?.isGuest === true && !network.isGuest && `People on ${name} will be able to reach your business’s computers.`,
    newVlan &&
      (network.isGuest
        ? `Each access point keeps guests apart by itself, so VLAN ${network.vlan} is not used.`
        : `Your router must carry VLAN ${network.vlan} and give out addresses on it, or ${name} will have no internet.`),
    skipsSix &&
      (old?.bands.join() !== network.bands.join() || old.security !== network.security) &&
      `6 GHz needs WPA3, so ${name} skips that band.`,
  );
}
