export const byteLength = (text: string): number => new TextEncoder().encode(text).length;

export const countOf = (count: number, one: string, many = `${one}s`): string => `${count} ${count === 1 ? one : many}`;

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export const quoted = (name: string): string => `“${name}”`;

/** "A, B and C"; past `most` names, "A, B and 5 more". */
export function listInWords(names: string[], most = 4): string {
  const shown = names.length > most ? [...names.slice(0, most - 1), `${names.length - most + 1} more`] : names;
  return shown.length < 2 ? shown.join('') : `${shown.slice(0, -1).join(', ')} and ${shown.at(-1)}`;
}

export const toHex = (bytes: Uint8Array): string =>
  Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

/**
 * Numbers inside text compare as numbers: "AP 2" before "AP 10", and 192.168.1.9 before 192.168.1.10.
 * It also spares the phone `localeCompare`, which builds a collator for every call.
 */
export const compareNames = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' }).compare;
