import { oncePer } from '@/utils/oncePer';

export type UciValue = string | string[];
export type UciOptions = Record<string, UciValue>;

export const CONFIGS = ['wireless', 'network', 'dhcp', 'firewall', 'system', 'luci', 'rpcd'] as const;
export type ConfigName = (typeof CONFIGS)[number];

export interface UciSection {
  config: ConfigName;
  name: string;
  type: string;
  options: UciOptions;
}

/** The app makes, changes and deletes only sections named like this. */
export const OWNED_PREFIX = 'lw_';

export const isOwned = (section: UciSection): boolean => section.name.startsWith(OWNED_PREFIX);

const wordsInList = oncePer((list: string[]): string[] =>
  list.some((item) => item === '' || /\s/.test(item)) ? words(list.join(' ')) : list,
);

/** The same option is a list or one spaced string, depending on who wrote it. The result is shared: do not change it. */
export const words = (value: UciValue | undefined): string[] =>
  Array.isArray(value) ? wordsInList(value) : (value?.split(/\s+/).filter(Boolean) ?? []);

export const text = (value: UciValue | undefined): string => (Array.isArray(value) ? value.join(' ') : (value ?? ''));

export const isTrue = (value: UciValue | undefined): boolean => ['1', 'true', 'yes', 'on'].includes(text(value));

/** The site record is hundreds of sections, which a look at any other file need not pass through. */
const byConfig = oncePer((sections: UciSection[]): Partial<Record<ConfigName, UciSection[]>> => {
  const files: Partial<Record<ConfigName, UciSection[]>> = {};
  for (const section of sections) (files[section.config] ??= []).push(section);
  return files;
});

export const inConfig = (sections: UciSection[], config: ConfigName): UciSection[] => byConfig(sections)[config] ?? [];

export const ofType = (sections: UciSection[], config: ConfigName, type: string): UciSection[] =>
  inConfig(sections, config).filter((section) => section.type === type);

export const named = (sections: UciSection[], config: ConfigName, name: string): UciSection | undefined =>
  inConfig(sections, config).find((section) => section.name === name);
