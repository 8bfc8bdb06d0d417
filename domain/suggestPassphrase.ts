export type RandomBytes = (count: number) => Uint8Array;

// 16 by 4 syllables divide a byte evenly, so each carries a full 6 bits. No letter looks like a digit or like another.
const CONSONANTS = 'bdfghjkmnrstvwyz';
const VOWELS = 'aeou';
const SYLLABLES = 10;

const syllable = (byte: number): string => CONSONANTS.charAt(byte & 15) + VOWELS.charAt((byte >> 4) & 3);

/** 60 random bits that can be read aloud and typed on any keyboard, such as "kavo-tesu-mura-zobe-dena". */
export const suggestPassphrase = (randomBytes: RandomBytes): string =>
  Array.from(randomBytes(SYLLABLES), syllable)
    .join('')
    .replace(/.{4}(?!$)/g, '$&-');

const QUALITIES =
  `amber brave breezy bright calm clever cosmic crisp dapper eager fancy frosty gentle golden grand happy
  jolly kind lively lucky merry mighty misty noble polar proud quick quiet silver snowy sunny swift`.split(/\s+/);
const THINGS = `acorn apple badger beacon canoe cloud comet daisy falcon forest garden island kettle lantern lemon mango
  maple meadow melon otter panda pebble pepper planet rabbit river robin rocket tiger tulip walnut zebra`.split(/\s+/);

/**
 * Two words and three digits, such as "sunnyotter482", with no capital, symbol, 0 or 1. It is meant for a sign that
 * anyone in the shop can read, so it is far easier to guess than a staff password.
 */
export function suggestGuestPassphrase(randomBytes: RandomBytes): string {
  const [quality = 0, thing = 0, ...digits] = randomBytes(5);
  const words = `${QUALITIES[quality % QUALITIES.length]}${THINGS[thing % THINGS.length]}`;
  return words + digits.map((byte) => 2 + (byte & 7)).join('');
}
