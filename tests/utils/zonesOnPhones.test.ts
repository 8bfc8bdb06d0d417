import { formatInZone } from '@/utils/time';

// Hermes on iOS takes only the names in the system's own list, which lacks these.
const REFUSED = ['Asia/Kolkata', 'Europe/Kyiv', 'Etc/UTC', 'America/Coyhaique'];

beforeAll(() => {
  const Real = Intl.DateTimeFormat;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (REFUSED.includes(options?.timeZone)) throw new RangeError('Incorrect timeZone information provided');
    return new Real(locale, options);
  });
});
afterAll(() => jest.restoreAllMocks());

test.each([
  ['Asia/Kolkata', '17:30'],
  ['Europe/Kyiv', '15:00'],
  ['Etc/UTC', '12:00'],
  ['America/Coyhaique', '09:00'],
])('times in %s are right on a phone that refuses that name', (zone, expected) => {
  expect(formatInZone('2027-07-01T12:00:00Z', zone, 'HH:mm')).toBe(expected);
});
