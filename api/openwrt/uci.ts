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

/** The same option is a list or one spaced string, depending on who wrote it. */
export const words = (value: UciValue | undefined): string[] =>
  [value ?? []]
    .flat()
    .flatMap((item) => item.split(/\s+/))
    .filter(Boolean);

export const text = (value: UciValue | undefined): string => (Array.isArray(value) ? value.join(' ') : (value ?? ''));

export const isTrue = (value: UciValue | undefined): boolean => ['1', 'true', 'yes', 'on'].includes(text(value));

export const ofType = (sections: UciSection[], config: ConfigName, type: string): UciSection[] =>
  sections.filter((section) => section.config === config && section.type === type);

export const named = (sections: UciSection[], config: ConfigName, name: string): UciSection | undefined =>
  sections.find((section) => section.config === config && section.name === name);
