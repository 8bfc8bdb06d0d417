// Wi-Fi names that differ to a phone and not to a person.
import { quoted } from '@/utils/text';

/** Each group is read as its first character. The letters are Latin, then Cyrillic and Greek. */
const TWINS = ["'‘’‚‛`´ʼ′", '"“”„″', '-‐‑‒–—−_', 'li1|іι', 'o0оο', 'aаα', 'cс', 'eе', 'pрρ', 'sѕ', 'xх', 'yу'];

const READ_AS = new Map(TWINS.flatMap((group) => [...group].map((character) => [character, group.charAt(0)])));

const readAs = (text: string): string => text.replace(/./gu, (character) => READ_AS.get(character) ?? character);

/** Without spaces, accents, case or anything invisible. Twins go first too, since decomposing splits some of them. */
const looksOf = (name: string): string =>
  readAs(
    readAs(name)
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\s\u0300-\u036f\u00ad\u200b-\u200f\u2060\ufe0f]/g, ''),
  );

/** Null unless one of `others` could be taken for `ssid`. The very same name is refused elsewhere. */
export function lookAlikeWarning(ssid: string, others: string[]): string | null {
  const twin = others.find((other) => other !== ssid && looksOf(other) === looksOf(ssid));
  return twin === undefined
    ? null
    : `${quoted(ssid)} looks like ${quoted(twin)}, but phones treat them as two networks, and people will pick the wrong one. A clearly different name avoids that.`;
}
