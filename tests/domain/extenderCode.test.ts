import fc from 'fast-check';
import { readExtenderCode } from '@/domain/extenderCode';

const seeded = { seed: 20270106, numRuns: 300 };
const LABEL = { serial: 'FOC1234X9AB', pairingCode: '7H2K9Q', model: 'EXT-150' };

test.each([
  'SN=FOC1234X9AB;PC=7H2K9Q;M=EXT-150',
  'M=EXT-150;PC=7H2K9Q;SN=FOC1234X9AB;',
  'sn=foc1234x9ab;pc=7h2k9q;m=EXT-150',
  '\ufeff SN = FOC1234X9AB ; PC = 7H2K9Q ; M = EXT-150 ;\r\n',
  'V=2;SN=FOC1234X9AB;URL=https://example.com/?a=b;PC=7H2K9Q;M=EXT-150',
])('reads %j', (payload) => {
  expect(readExtenderCode(payload)).toEqual(LABEL);
});

test('the model is optional', () => {
  expect(readExtenderCode('SN=FOC1234X9AB;PC=7H2K9Q;M=')).toEqual({ ...LABEL, model: undefined });
});

test.each([
  '',
  'https://example.com/menu?SN=FOC1234X9AB;PC=7H2K9Q',
  'WIFI:T:WPA;S:Shop;P:secret123;;',
  'SN=FOC1234X9AB;M=EXT-150',
  'SN=FOC1234X9AB;PC=',
  'SN=FOC 1234;PC=7H2K9Q',
  'SN=FOC1234X9AB;PC=7H2K9Q;sn=OTHER123',
  'SN=FOC1234X9AB;PC=7H2K9Q;stray words',
  `SN=FOC1234X9AB;PC=7H2K9Q;X=${'a'.repeat(600)}`,
])('refuses %j', (payload) => {
  expect(readExtenderCode(payload)).toBeNull();
});

test('order, case, spaces, unknown keys and a final semicolon never change the result', () => {
  const word = fc.stringMatching(/^[A-Z0-9]{4,20}$/);
  const gap = fc.constantFrom('', ' ', '  ', '\t', '\n');
  const label = fc.tuple(word, word).chain(([serial, pairingCode]) =>
    fc.record({
      wanted: fc.constant({ serial, pairingCode }),
      pairs: fc.shuffledSubarray([`SN=${serial}`, `PC=${pairingCode}`, 'HW=2', 'X-LOT=a=b'], { minLength: 4 }),
    }),
  );
  fc.assert(
    fc.property(label, gap, fc.boolean(), fc.boolean(), ({ wanted, pairs }, space, lower, closed) => {
      const text = pairs.map((pair) => space + pair.replace('=', `${space}=${space}`) + space).join(';');
      expect(readExtenderCode((lower ? text.toLowerCase() : text) + (closed ? ';' : ''))).toEqual(wanted);
    }),
    seeded,
  );
});

test('text without a pairing code is never taken for a label', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      fc.pre(!/pc/i.test(text));
      expect(readExtenderCode(`SN=FOC1234X9AB;${text}`)).toBeNull();
    }),
    seeded,
  );
});
