import fc from 'fast-check';
import { ruleDraftSchema } from '@/types/client';
import { networkDraftSchema, networkSettingsSchema } from '@/types/network';
import { anyDraft, draft, SEEDED } from '../domain/configs';

const faults = (schema, input) =>
  schema.safeParse(input).error?.issues.map((issue) => `${issue.path[0]}: ${issue.message}`) ?? [];

describe('a network', () => {
  test.each([
    ['form', networkDraftSchema],
    ['import', networkSettingsSchema],
  ])('a name of 32 bytes is taken and one of 34 refused, by the rules of the %s', (_, schema) => {
    expect(faults(schema, draft({ ssid: 'é'.repeat(16) }))).toEqual([]);
    expect(faults(schema, draft({ ssid: 'é'.repeat(17) }))).toEqual([expect.stringMatching(/^ssid: .*1–32 bytes/)]);
  });

  test.each([
    [{ ssid: '' }, /^ssid: Enter a name/],
    [{ ssid: '   ' }, /^ssid: Enter a name/],
    [{ ssid: 'Shop\n' }, /^ssid: .*line break/],
    [{ passphrase: '1234567' }, /^passphrase: .*8–63/],
    [{ passphrase: 'x'.repeat(64) }, /^passphrase: .*8–63/],
    [{ passphrase: ' '.repeat(8) }, /^passphrase: .*space/],
    [{ passphrase: 'trailing space ' }, /^passphrase: .*space/],
    [{ passphrase: 'pasted-line\n' }, /^passphrase: .*line break/],
    [{ passphrase: 'curly’quote' }, /^passphrase: .*plain punctuation/],
    [{ vlan: 0 }, /^vlan: .*1 to 4094/],
    [{ vlan: 4095 }, /^vlan: .*1 to 4094/],
    [{ vlan: 1.5 }, /^vlan: .*whole number/],
    [{ bands: [] }, /^bands: .*at least one/],
    [{ bands: ['6'] }, /^bands: 6 GHz needs WPA3/],
  ])('%j is refused with the reason', (fields, reason) => {
    expect(faults(networkDraftSchema, draft(fields))).toEqual([expect.stringMatching(reason)]);
  });

  test('an open network needs no password', () => {
    expect(faults(networkDraftSchema, draft({ security: 'open', passphrase: '' }))).toEqual([]);
  });

  test('a valid one comes through unchanged: nothing is trimmed or cut', () => {
    fc.assert(
      fc.property(anyDraft, (valid) => void expect(networkDraftSchema.parse(valid)).toEqual(valid)),
      SEEDED,
    );
  });
});

describe('a rule', () => {
  const rule = (mac, note = '') => ({ mac, action: 'Block', note });

  test('every usual spelling of an address gives the same rule', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[1-9a-f][02468ace][0-9a-f]{10}$/), (digits) => {
        const spelled = (size, separator) => digits.match(new RegExp(`.{${size}}`, 'g')).join(separator);
        for (const mac of [digits, spelled(2, '-').toUpperCase(), spelled(4, '.'), `\ufeff ${spelled(2, ' ')}\r\n`])
          expect(ruleDraftSchema.parse(rule(mac))).toEqual({ mac: spelled(2, ':'), action: 'block', note: '' });
      }),
      SEEDED,
    );
  });

  test.each(['', 'a4:83:e7:12:34', 'g4:83:e7:12:34:56', 'ff:ff:ff:ff:ff:ff', '01:00:5e:00:00:01', '00:00:00:00:00:00'])(
    'the address %j is refused',
    (mac) => expect(faults(ruleDraftSchema, rule(mac))).toEqual([expect.stringMatching(/^mac: /)]),
  );

  test.each(['x'.repeat(81), 'two\nlines'])('the note %j is refused', (note) => {
    expect(faults(ruleDraftSchema, rule('a483e7123456', note))).toEqual([expect.stringMatching(/^note: /)]);
  });
});
