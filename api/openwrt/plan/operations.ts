// The smallest edits that turn what a device holds into what is wanted.
import { isSame } from '@/utils/isSame';
import { oncePer } from '@/utils/oncePer';
import type { UbusCall } from '../rpc/ubus';
import { isOwned, OWNED_PREFIX, type ConfigName, type UciOptions, type UciSection, type UciValue } from '../uci';

/** What an operation is for. A write names the parts that it may touch. */
export type Part =
  | 'settings' // the site's networks and all that they need
  | 'record' // the site record, the admin login and the time zone: nothing that reloads the network
  | 'roster'
  | 'links' // the network that extenders join
  | 'pairing'
  | 'setup' // closing setup networks
  | 'tidy'; // giving back borrowed options, and whatever else is no drift while it waits for the next change

export type Operation = { part: Part; config: ConfigName; name: string } & (
  | { action: 'add'; type: string; set: UciOptions }
  | { action: 'edit'; set: UciOptions; unset: string[] }
  | { action: 'delete' }
  | { action: 'moveFirst' }
);

/** An option of someone else's section that the app needs to hold another value. */
export interface Borrowed {
  part: Part;
  section: UciSection;
  option: string;
  value: UciValue;
}

/** The original stays beside a borrowed option, so that any phone can give it back. */
const WAS = 'lanward_was_';
const WAS_ABSENT = '(none)';

export const sectionKey = ({ config, name }: Pick<UciSection, 'config' | 'name'>): string => `${config}.${name}`;

function holds(options: UciOptions, option: string, value: UciValue): boolean {
  // LuCI switches a network on by deleting the option.
  const held = options[option] ?? (option === 'disabled' ? '0' : undefined);
  return Array.isArray(value) ? isSame(typeof held === 'string' ? [held] : (held ?? []), value) : held === value;
}

/** Nearly all of a record's hundreds of sections are, so this builds nothing. */
function isUnchanged(held: UciOptions, wanted: UciOptions): boolean {
  for (const option in wanted) if (held[option] !== wanted[option]) return false;
  for (const option in held) if (!(option in wanted)) return false;
  return true;
}

const keyOf = oncePer<UciSection, string>(sectionKey);
const ownedByKey = oncePer((held: UciSection[]) => new Map(held.filter(isOwned).map((one) => [sectionKey(one), one])));

export function ownedOperations(
  held: UciSection[],
  wanted: UciSection[],
  partOf: (section: UciSection) => Part,
): Operation[] {
  const heldByKey = ownedByKey(held);
  const wantedKeys = new Set(wanted.map(keyOf));
  const deletions = [...heldByKey]
    .filter(([key]) => !wantedKeys.has(key))
    .map(([, section]): Operation => ({
      part: partOf(section),
      config: section.config,
      name: section.name,
      action: 'delete',
    }));

  const edits = wanted.flatMap((section): Operation[] => {
    const { config, name, type, options } = section;
    const old = heldByKey.get(keyOf(section));
    if (old && isUnchanged(old.options, options)) return [];
    const place = { part: partOf(section), config, name };
    if (!old) return [{ ...place, action: 'add', type, set: options }];
    const set = Object.fromEntries(
      Object.entries(options).filter(([option, value]) => !holds(old.options, option, value)),
    );
    const unset = Object.keys(old.options).filter((option) => !(option in options));
    return Object.keys(set).length + unset.length > 0 ? [{ ...place, action: 'edit', set, unset }] : [];
  });
  return [...deletions, ...edits];
}

/** An option's value before the app borrowed it. */
export function ownersValue({ options }: UciSection, option: string): UciValue | undefined {
  const value = options[WAS + option] ?? options[option];
  return value === WAS_ABSENT ? undefined : value;
}

/** From a list that the app has only added to, its entries are taken out, which keeps what the owner has added since. */
function valueToGiveBack(section: UciSection, option: string): UciValue | undefined {
  const list = section.options[option];
  const theirs = Array.isArray(list) ? list.filter((entry) => !entry.startsWith(OWNED_PREFIX)) : [];
  return theirs.length > 0 && theirs.length !== list?.length ? theirs : ownersValue(section, option);
}

const borrowedIn = oncePer((held: UciSection[]) =>
  held.filter(({ options }) => Object.keys(options).some((name) => name.startsWith(WAS))),
);

export function borrowingOperations(held: UciSection[], wanted: Borrowed[]): Operation[] {
  const key = (section: UciSection, option: string): string => `${sectionKey(section)}.${option}`;
  const byKey = new Map(wanted.map((borrowed) => [key(borrowed.section, borrowed.option), borrowed]));
  const takings = [...byKey.values()]
    .filter(({ section, option, value }) => !holds(section.options, option, value))
    .map(({ part, section, option, value }): Operation => {
      const set = { [option]: value, [WAS + option]: ownersValue(section, option) ?? WAS_ABSENT };
      return { part, config: section.config, name: section.name, action: 'edit', set, unset: [] };
    });

  const returns = borrowedIn(held).flatMap((section) =>
    Object.keys(section.options)
      .filter((name) => name.startsWith(WAS))
      .map((name) => name.slice(WAS.length))
      .filter((option) => !byKey.has(key(section, option)))
      .map((option): Operation => {
        const value = valueToGiveBack(section, option);
        const place = { part: 'tidy', config: section.config, name: section.name, action: 'edit' } as const;
        return value === undefined
          ? { ...place, set: {}, unset: [WAS + option, ...(option in section.options ? [option] : [])] }
          : { ...place, set: { [option]: value }, unset: [WAS + option] };
      }),
  );
  return [...takings, ...returns];
}

/** What the device will hold afterwards. */
export function afterOperations(held: UciSection[], operations: Operation[]): UciSection[] {
  let sections = new Map(held.map((section) => [sectionKey(section), section]));
  for (const operation of operations) {
    const key = sectionKey(operation);
    const old = sections.get(key);
    if (operation.action === 'delete') sections.delete(key);
    else if (operation.action === 'add')
      sections.set(key, {
        config: operation.config,
        name: operation.name,
        type: operation.type,
        options: operation.set,
      });
    else if (old && operation.action === 'moveFirst') sections = new Map([[key, old], ...sections]);
    else if (old && operation.action === 'edit') {
      const kept = Object.entries(old.options).filter(([option]) => !operation.unset.includes(option));
      sections.set(key, { ...old, options: { ...Object.fromEntries(kept), ...operation.set } });
    }
  }
  return [...sections.values()];
}

const isWireless = ({ config }: { config: ConfigName }): boolean => config === 'wireless';
const wirelessIn = oncePer((held: UciSection[]) => held.filter(isWireless));

/** The same for the Wi-Fi settings alone, which spares going through the site record. */
export const wirelessAfter = (held: UciSection[], operations: Operation[]): UciSection[] =>
  afterOperations(wirelessIn(held), operations.filter(isWireless));

export function toCalls(operation: Operation): UbusCall[] {
  const { config, name: section } = operation;
  if (operation.action === 'add')
    return [['uci', 'add', { config, type: operation.type, name: section, values: operation.set }]];
  if (operation.action === 'delete') return [['uci', 'delete', { config, section }]];
  if (operation.action === 'moveFirst') return [['uci', 'order', { config, sections: [section] }]];
  const calls: UbusCall[] = [];
  if (Object.keys(operation.set).length > 0) calls.push(['uci', 'set', { config, section, values: operation.set }]);
  if (operation.unset.length > 0) calls.push(['uci', 'delete', { config, section, options: operation.unset }]);
  return calls;
}

export const changedOptions = (operation: Operation): string[] =>
  operation.action === 'edit'
    ? [...Object.keys(operation.set), ...operation.unset].filter((option) => !option.startsWith(WAS))
    : [];

/** These configs reload the network, so a change to them must be seen working. */
export const reloadsNetwork = ({ config }: Operation): boolean =>
  ['wireless', 'network', 'dhcp', 'firewall'].includes(config);
