// Rules for single fields, shared by forms, imports and storage.
import { getAllTimezones, getCountry } from 'countries-and-timezones';
import { z } from 'zod';

export const hasControlCharacter = (text: string): boolean => /[\u0000-\u001f\u007f-\u009f]/.test(text);

export const plainText = (label: string, most: number): z.ZodString =>
  z
    .string({ error: `Enter ${label}.` })
    .trim()
    .max(most, `Use at most ${most} characters.`)
    .refine((text) => !hasControlCharacter(text), 'Remove the line break or hidden character.');

export const requiredText = (label: string, most: number): z.ZodString =>
  plainText(label, most).min(1, `Enter ${label}.`);

/** One of a few lower-case words, in whatever case it was written. */
export const wordFrom = <const Words extends readonly [string, ...string[]]>(
  words: Words,
): z.ZodType<Words[number], string> =>
  z
    .string({ error: `Use one of: ${words.join(', ')}.` })
    .trim()
    .toLowerCase()
    .pipe(z.enum(words, { error: `Use one of: ${words.join(', ')}.` }));

export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Use a date and time such as 2027-01-31T18:00:00Z.',
});

const MAC_HELP = 'Enter a MAC address such as A4:83:E7:12:34:56.';

/** Any usual spelling in; lower case with colons out, the only spelling that hostapd takes. */
export const macSchema = z
  .string({ error: MAC_HELP })
  .transform((text) => text.replace(/[\s:.-]/g, '').toLowerCase())
  .refine((digits) => /^[0-9a-f]{12}$/.test(digits), MAC_HELP)
  .transform((digits) => digits.replace(/(..)(?!$)/g, '$1:'));

export const countrySchema = z
  .string({ error: 'Choose a country.' })
  .trim()
  .toUpperCase()
  .refine((code) => getCountry(code) !== null, 'Choose a country. Wi-Fi radios need it to use legal channels.');

let zonesByLowerCase: Map<string, string> | undefined;

function zoneNamed(name: string): string {
  zonesByLowerCase ??= new Map(
    Object.keys(getAllTimezones({ deprecated: true })).map((zone) => [zone.toLowerCase(), zone]),
  );
  return zonesByLowerCase.get(name.trim().replaceAll(' ', '_').toLowerCase()) ?? '';
}

export const timeZoneSchema = z
  .string({ error: 'Choose a time zone.' })
  .transform(zoneNamed)
  .refine((zone) => zone !== '', 'Choose a time zone, such as Europe/London.');
