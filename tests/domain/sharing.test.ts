import fc from 'fast-check';
import { suggestGuestPassphrase, suggestPassphrase } from '@/domain/suggestPassphrase';
import { wifiQrPayload } from '@/domain/wifiQr';
import { wifiSign } from '@/domain/wifiSign';
import { passphraseFault } from '@/types/network';
import { qrDrawing } from '@/utils/qrDrawing';
import { anyPassphrase, anySsid, draft, SEEDED } from './configs';

const readQr = (payload) =>
  Object.fromEntries(
    [...payload.slice('WIFI:'.length).matchAll(/([A-Z]):((?:\\.|[^\\;])*);/g)].map(([, key, value]) => [
      key,
      value.replace(/\\(.)/g, '$1'),
    ]),
  );

test('quotes, semicolons and backslashes are escaped in the Wi-Fi QR code', () => {
  const network = { ssid: 'Café: A,B', security: 'wpa2', passphrase: String.raw`a"b#c;d\e'f` };
  expect(wifiQrPayload(network)).toBe(String.raw`WIFI:T:WPA;S:Café\: A\,B;P:a\"b#c\;d\\e'f;;`);
});

test('an open network’s code has no password', () => {
  expect(wifiQrPayload({ ssid: 'Guests', security: 'open', passphrase: 'left-over' })).toBe('WIFI:T:nopass;S:Guests;;');
});

test('any name and password read back from the code unchanged', () => {
  fc.assert(
    fc.property(anySsid, anyPassphrase, (ssid, passphrase) => {
      expect(readQr(wifiQrPayload({ ssid, security: 'wpa3', passphrase }))).toEqual({
        T: 'WPA',
        S: ssid,
        P: passphrase,
      });
    }),
    SEEDED,
  );
});

test('a suggested password is valid, and each of its ten syllables takes 64 values equally often', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 10, maxLength: 10 }), fc.nat(9), (bytes, position) => {
      const counts = new Map();
      for (let byte = 0; byte < 256; byte++) {
        const suggestion = suggestPassphrase(() => bytes.fill(byte, position, position + 1));
        counts.set(suggestion, (counts.get(suggestion) ?? 0) + 1);
      }
      expect([...counts.values()]).toEqual(Array(64).fill(4));
      expect([...counts.keys()].filter(passphraseFault)).toEqual([]);
    }),
    { ...SEEDED, numRuns: 30 },
  );
});

test('a suggested guest password is valid, and needs no capital, symbol or doubtful digit', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 5, maxLength: 5 }), (bytes) => {
      expect(suggestGuestPassphrase(() => bytes)).toMatch(/^[a-z]{8,13}[2-9]{3}$/);
    }),
    SEEDED,
  );
});

test('the sign shows the name, password, hours and code, and keeps the owner’s text as text', () => {
  const openingHours = [{ days: ['mon'], from: '09:00', to: '17:00' }];
  const network = draft({ ssid: '<img src=x>', passphrase: 'a&b"</dd>', isGuest: true, openingHours });
  const sign = wifiSign(network, '<script>');
  for (const shown of ['&lt;img src=x&gt;', 'a&amp;b&quot;&lt;/dd&gt;', '&lt;script&gt;', 'Mon, 09:00 to 17:00'])
    expect(sign).toContain(shown);
  expect(sign).toContain(qrDrawing(wifiQrPayload(network)).path);
  expect(sign).not.toMatch(/<img|<script/);
});

test('an open network’s sign asks for no password', () => {
  expect(wifiSign(draft({ security: 'open', passphrase: 'left-over' }), 'Shop')).not.toContain('left-over');
});
