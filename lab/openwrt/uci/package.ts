// One /etc/config file in memory. Sections are never changed in place, so a copy of the map is a snapshot.
import type { SavedConfig, UciValue } from '../../types/equipment';

export interface Section {
  readonly name: string;
  readonly type: string;
  readonly anonymous: boolean;
  readonly options: ReadonlyMap<string, UciValue>;
}

export type Package = ReadonlyMap<string, Section>;

/** A row of `uci changes`. With three parts, "set" gives a section its type. */
export type Change =
  | [op: 'add' | 'set', section: string, type: string]
  | [op: 'set' | 'list-add', section: string, option: string, value: string]
  | [op: 'order', section: string, position: string]
  | [op: 'remove', section: string, option?: string];

/** A null name makes an anonymous section. */
export type SectionDraft = [name: string | null, type: string, options: Record<string, UciValue>];

/** uci's own rule: the position, then a hash of the type. */
export function anonymousName(position: number, type: string): string {
  const hash = [...type].reduce((sum, letter) => (sum * 33 + letter.charCodeAt(0)) % 0x10000, 5381);
  return `cfg${position.toString(16).padStart(2, '0')}${hash.toString(16).padStart(4, '0')}`;
}

/** As when a file is read again: anonymous names follow position. */
export function toPackage(sections: Iterable<Section>): Package {
  return new Map(
    [...sections].map((section, index) => {
      const name = section.anonymous ? anonymousName(index + 1, section.type) : section.name;
      return [name, name === section.name ? section : { ...section, name }];
    }),
  );
}

export const fromDrafts = (drafts: SectionDraft[]): Package =>
  toPackage(
    drafts.map(([name, type, options]) => ({
      name: name ?? '',
      type,
      anonymous: name === null,
      options: new Map(Object.entries(options)),
    })),
  );

function move(sections: Map<string, Section>, section: Section, position: number): void {
  const all = [...sections.values()].filter((other) => other !== section);
  all.splice(position, 0, section);
  sections.clear();
  for (const one of all) sections.set(one.name, one);
}

export function applyChange(sections: Map<string, Section>, change: Change): void {
  const [op, name, option] = change;
  const section = sections.get(name);
  if (op === 'order') return section && move(sections, section, Number(option));
  if (op === 'remove' && option === undefined) return void sections.delete(name);
  if (op !== 'remove' && change.length === 3) {
    sections.set(name, { name, anonymous: op === 'add', options: new Map(), ...section, type: change[2] });
    return;
  }
  if (!section || option === undefined) return;
  const options = new Map(section.options);
  if (change.length !== 4) options.delete(option);
  else options.set(option, op === 'set' ? change[3] : Array<string>().concat(options.get(option) ?? [], change[3]));
  sections.set(name, { ...section, options });
}

export const ofType = (sections: Package | undefined, type: string): Section[] =>
  [...(sections?.values() ?? [])].filter((section) => section.type === type);

export const textOf = (section: Section | undefined, option: string): string =>
  [section?.options.get(option) ?? ''].flat().join(' ');

/** A list, or one string of words: services take either. */
export const wordsOf = (section: Section | undefined, option: string): string[] =>
  textOf(section, option).split(/\s+/).filter(Boolean);

export const isSet = (section: Section | undefined, option: string): boolean =>
  ['1', 'on', 'true', 'yes', 'enabled'].includes(textOf(section, option));

export const sectionReply = (section: Section, index?: number): SavedConfig[string] => ({
  '.anonymous': section.anonymous,
  '.type': section.type,
  '.name': section.name,
  ...(index === undefined ? {} : { '.index': index }),
  ...Object.fromEntries(section.options),
});

export function packageReply(sections: Package, type?: string): SavedConfig {
  const reply: SavedConfig = {};
  [...sections.values()].forEach((section, index) => {
    if (type === undefined || section.type === type) reply[section.name] = sectionReply(section, index);
  });
  return reply;
}
