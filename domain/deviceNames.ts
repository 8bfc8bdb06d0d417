const plain = (name: string): string => name.trim().toLowerCase();

/** Undefined when no other device is called that. */
export const twinNameWarning = (name: string, otherNames: string[]): string | undefined =>
  otherNames.some((other) => plain(other) === plain(name))
    ? `Two devices will be called “${name.trim()}”, so alerts will not say which one they mean.`
    : undefined;

/** One for each name that is used twice. */
export const twinNameWarnings = (names: string[]): string[] => [
  ...new Set(names.flatMap((name, index) => twinNameWarning(name, names.slice(0, index)) ?? [])),
];
