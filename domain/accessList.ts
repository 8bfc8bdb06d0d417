// Who is connected, blocked and allowed, as Access control lists them.
import { RULE_NOTE_MAX } from '@/constants/limits';
import type { ClientName, ClientRule, RuleDraft, WifiClient } from '@/types/client';
import type { SiteConfig } from '@/types/config';
import { hasControlCharacter } from '@/types/fields';

export type AccessGroup = 'connected' | RuleDraft['action'];

export interface AccessEntry {
  mac: string;
  /** The owner's name for it, else their note on its rule, else the name that it gives itself. */
  name: string;
  client?: WifiClient;
  rule?: ClientRule;
}

// A plain key, with numbers padded so that "Till 2" comes before "Till 10". A collator is too slow for 2,000 clients.
const sortKey = ({ mac, name, client }: AccessEntry): string =>
  client?.isThisPhone
    ? '0'
    : name
      ? `1${name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(6, '0'))} ${mac}`
      : `2${mac}`;

/** This phone first, then by name, with nameless clients last. One that is seen by two access points is listed once. */
export function accessEntries(
  clients: WifiClient[],
  rules: ClientRule[],
  names: ClientName[] = [],
): Record<AccessGroup, AccessEntry[]> {
  const clientAt = new Map(clients.map((client) => [client.mac, client]));
  const ruleAt = new Map(rules.map((rule) => [rule.mac, rule]));
  const nameAt = new Map(names.map(({ mac, name }) => [mac, name]));
  const entries = [...new Set([...clientAt.keys(), ...ruleAt.keys()])]
    .map((mac) => ({
      mac,
      client: clientAt.get(mac),
      rule: ruleAt.get(mac),
      name: nameAt.get(mac) || ruleAt.get(mac)?.note || clientAt.get(mac)?.name || '',
    }))
    .map((entry) => ({ entry, key: sortKey(entry) }))
    .sort((one, other) => (one.key < other.key ? -1 : 1))
    .map(({ entry }) => entry);
  return {
    connected: entries.filter(({ client }) => client),
    block: entries.filter(({ rule }) => rule?.action === 'block'),
    allow: entries.filter(({ rule }) => rule?.action === 'allow'),
  };
}

export function searchEntries(entries: AccessEntry[], typed: string): AccessEntry[] {
  const words = typed.trim().toLowerCase();
  if (!words) return entries;
  const digits = words.replace(/[\s:.-]/g, '');
  return entries.filter(
    ({ mac, name, client }) =>
      `${name}\n${client?.ip ?? ''}\n${client?.ssid ?? ''}`.toLowerCase().includes(words) ||
      (digits !== '' && mac.replaceAll(':', '').includes(digits)),
  );
}

/** A client chooses its own name, so it is made to fit a note: no name may keep a client from being blocked. */
export function ruleFor({ mac, name, client }: AccessEntry, action: RuleDraft['action']): RuleDraft {
  let note = '';
  for (const character of name || (client?.isThisPhone ? 'Admin’s phone' : '')) {
    if (note.length + character.length > RULE_NOTE_MAX) break;
    note += hasControlCharacter(character) ? ' ' : character;
  }
  return { mac, action, note: note.trim() };
}

/** Clients that "only allowed clients" would shut out. This phone counts wherever it is now, as it has to get back in. */
export function withoutRule(connected: AccessEntry[], { networks }: SiteConfig): AccessEntry[] {
  const filtered = new Set(networks.filter((network) => !network.isGuest).map(({ ssid }) => ssid));
  return connected.filter(({ client, rule }) => !rule && client && (client.isThisPhone || filtered.has(client.ssid)));
}

/** Below about -75 dBm calls break up and card payments time out. */
export function signalInWords(dbm: number): string {
  if (dbm >= -60) return 'Strong signal';
  if (dbm >= -70) return 'Good signal';
  return dbm >= -75 ? 'Fair signal' : 'Weak signal';
}
