import { countryChoices, guessPlace, zoneChoices, zoneWithin } from '@/domain/places';
import { siteDetailsSchema } from '@/types/site';

test.each([
  ['Europe/London', 'en-GB', 'GB', 'Europe/London'],
  ['Europe/Berlin', 'en-US', 'DE', 'Europe/Berlin'],
  ['Europe/Oslo', 'en-US', 'NO', 'Europe/Oslo'],
  ['Asia/Calcutta', 'en', 'IN', 'Asia/Kolkata'],
  ['UTC', 'en-US', 'US', 'Etc/UTC'],
  ['GMT+01:00', 'zh-Hant-TW', 'TW', 'Asia/Taipei'],
  ['GMT-05:00', 'en_US', 'US', ''],
  ['', 'es-419', '', ''],
])('a phone in %s that speaks %s is placed in %s, %s', (phoneZone, locale, country, timeZone) => {
  expect(guessPlace({ timeZone: phoneZone, locale })).toEqual({ country, timeZone });
});

test("a country's zones carry its own cities' names", () => {
  expect(zoneChoices('NO')).toEqual([{ value: 'Europe/Oslo', label: 'Oslo (UTC+01:00)' }]);
  expect(zoneChoices('AU').map(({ value }) => value)).not.toContain('Asia/Tokyo');
  expect(zoneChoices('GB', 'Etc/UTC').map(({ value }) => value)).toEqual(['Europe/London', 'Etc/UTC']);
});

test('picking a country picks its zone only when there is no doubt', () => {
  expect(zoneWithin('FR', 'Europe/London')).toBe('Europe/Paris');
  expect(zoneWithin('US', 'America/Denver')).toBe('America/Denver');
  expect(zoneWithin('US', 'Europe/London')).toBe('');
});

test('every country offers a zone, and every choice is valid for a site', () => {
  for (const { value: country } of countryChoices()) {
    const zones = zoneChoices(country);
    expect(zones).not.toEqual([]);
    for (const { value: timeZone } of zones)
      expect(siteDetailsSchema.parse({ name: 'Shop', country, timeZone })).toEqual({ name: 'Shop', country, timeZone });
  }
});
