import fc from 'fast-check';
import { parseConfig } from '@/lab/openwrt/uci/parse';

const optionsOf = (text) => Object.fromEntries([...parseConfig('file', text).values()][0].options);

test('any value comes back as it was, in either kind of quotes and with any line ends', () => {
  const letter = fc.constantFrom(...'ab #;\'"\\$\t\né☕');
  const quotings = [
    (value) => `'${value.replaceAll("'", "'\\''")}'`,
    (value) => `"${value.replace(/["\\]/g, '\\$&')}"`,
  ];
  const styles = [fc.constantFrom(...quotings), fc.constantFrom('\n', '\r\n', '\r'), fc.constantFrom('', '\ufeff')];
  fc.assert(
    fc.property(fc.string({ unit: letter, minLength: 1 }), ...styles, (value, quote, lineEnd, mark) => {
      const text = `${mark}# it's a comment\nconfig a\n\toption one ${quote(value)} # too\n list many ${quote(value)}`;
      expect(optionsOf(text.replaceAll('\n', lineEnd))).toEqual({ one: value, many: [value] });
    }),
    { seed: 1 },
  );
});

test.each([
  ['option a b', 'line 1: an option comes before the first section'],
  ['config a\noption ssid My Shop', 'line 2: a value with spaces needs quotes'],
  ['config a\n\nssid=Shop', 'line 3: expected config, option or list'],
])('%j is refused with its line', (text, message) => {
  expect(() => parseConfig('file', text)).toThrow(message);
});
