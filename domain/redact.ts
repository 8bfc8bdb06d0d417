// Takes secrets out of what devices report, by the name of the field and by value.

const MASK = '[removed]';
const MATCHES_NOTHING = '(?!)';

const SECRET_NAME =
  /key|pass|secret|psk|token|credential|pincode|pairing|username|session|community|(^|_)pin$|^tls_(auth|crypt)|^r[01]kh$|^(hostapd_(bss_)?|pppd_)options$/i;

const SECRET_WORD = String.raw`(?:passphrase|passw(?:or)?d|psk|secret|token|key\d?)`;

/** Lines that hold a key, which need not be one that the app knows. */
const SECRET_LINE = new RegExp(
  [
    // hostapd logs its whole configuration when a radio starts, and quotes a key that it refuses.
    'data: driver=|invalid psk',
    String.raw`${SECRET_WORD}\\*["']?\s*[=:]`,
    String.raw`option \w*${SECRET_WORD}\s`,
    // netifd quotes the whole command line of a protocol that fails to start, such as PPPoE's "password", "…".
    String.raw`${SECRET_WORD}\\*["']\s*,|notify_proto|--${SECRET_WORD}\s|pppd\b.* password \S+ `,
  ].join('|'),
  'i',
);

/** In a list of arguments, the secret is the one after its name. */
const SECRET_ARGUMENT = new RegExp(`^-*${SECRET_WORD}$`, 'i');
const LINE_BREAK_BEFORE_SECRET = new RegExp(String.raw`(${SECRET_WORD}["'],)[ \t]*\n`, 'gi');

/** The user name and password in front of an address's host. */
const LOGIN_IN_URL = /:\/\/[^\s/@]+@/g;

/** A shorter value under a secret's name is a setting, such as a rekeying interval. */
const SHORTEST_KEY = 8;

/** Matches each secret, plain or as JSON quotes it. Longest first, so that one which contains another goes whole. */
function patternOf(secrets: string[]): RegExp {
  const spellings = [...new Set(secrets.flatMap((secret) => [secret, JSON.stringify(secret).slice(1, -1)]))]
    .filter((spelling) => spelling !== '')
    .sort((one, other) => other.length - one.length)
    .map((spelling) => spelling.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'));
  return new RegExp(spellings.join('|') || MATCHES_NOTHING, 'g');
}

const clean = (text: string, known: RegExp): string =>
  text
    .replace(LINE_BREAK_BEFORE_SECRET, '$1')
    .split('\n')
    .filter((line) => !SECRET_LINE.test(line))
    .join('\n')
    .replace(known, MASK)
    .replace(LOGIN_IN_URL, `://${MASK}@`);

/** For logs. Drops the lines that hold a key, so one line may come back empty. */
export const redactText = (text: string, secrets: string[]): string => clean(text, patternOf(secrets));

const LOG_LINE =
  /\b(?:kern|user|daemon|auth|authpriv|syslog|cron|local\d)\.(?:emerg|alert|crit|err|warn|notice|info|debug) /;

/** For text that is stored. A device's log may quote a password that has since been replaced, which no list holds. */
export const withoutLogLines = (text: string): string =>
  text
    .split('\n')
    .filter((line) => !LOG_LINE.test(line))
    .join('\n');

function followsSecretName(list: unknown[], at: number): boolean {
  const name = list[at - 1];
  return typeof name === 'string' && SECRET_ARGUMENT.test(name);
}

function keysIn(data: unknown, isSecret = false): string[] {
  if (typeof data === 'string') return isSecret && data.length >= SHORTEST_KEY ? [data] : [];
  if (typeof data !== 'object' || data === null) return [];
  return Object.entries(data).flatMap(([name, value]) => keysIn(value, isSecret || SECRET_NAME.test(name)));
}

/** A copy of JSON data without secrets. A key that its fields give away, such as a hand-made network's, goes too. */
export function redactData(data: unknown, secrets: string[]): unknown {
  const known = patternOf([...secrets, ...keysIn(data)]);
  const copy = (value: unknown): unknown => {
    if (typeof value === 'string') return clean(value, known);
    if (Array.isArray(value)) return value.map((item, at) => (followsSecretName(value, at) ? MASK : copy(item)));
    if (typeof value !== 'object' || value === null) return value;
    return Object.fromEntries(
      Object.entries(value).map(([name, inner]) => [
        name.replace(known, MASK),
        SECRET_NAME.test(name) ? MASK : copy(inner),
      ]),
    );
  };
  return copy(data);
}
