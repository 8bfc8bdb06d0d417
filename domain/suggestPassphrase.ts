// 16 by 4 syllables divide a byte evenly, so each carries a full 6 bits. No letter looks like a digit or like another.
const CONSONANTS = 'bdfghjkmnrstvwyz';
const VOWELS = 'aeou';
const SYLLABLES = 10;

const syllable = (byte: number): string => CONSONANTS.charAt(byte & 15) + VOWELS.charAt((byte >> 4) & 3);

/** 60 random bits that can be read aloud and typed on any keyboard, such as "kavo-tesu-mura-zobe-dena". */
export const suggestPassphrase = (randomBytes: (count: number) => Uint8Array): string =>
  Array.from(randomBytes(SYLLABLES), syllable)
    .join('')
    .replace(/.{4}(?!$)/g, '$&-');
