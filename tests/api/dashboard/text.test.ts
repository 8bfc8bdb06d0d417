import fc from 'fast-check';
import { parseDashboardAddress } from '@/api/dashboard/address';
import { htmlToText } from '@/api/dashboard/AlertFeed';
import { toReading } from '@/api/dashboard/readings';
import { escapeUci, unescapeUci } from '@/api/dashboard/uciText';
import { renderFiles } from '@/lab/dashboard/render';
import { readUci } from './readUci';

test.each([
  ['wifi.example.com', 'https://wifi.example.com'],
  ['\ufeff HTTPS://WiFi.Example.com:443/ \n', 'https://wifi.example.com'],
  ['10.0.0.5:8443/', 'https://10.0.0.5:8443'],
  ['[fd00::1]:8443', 'https://[fd00::1]:8443'],
  ['wifi.example.com/admin/login/?next=/admin/', 'https://wifi.example.com'],
  ['example.com/openwisp/api/v1/', 'https://example.com/openwisp'],
])('the address %j is %s', (typed, url) => expect(parseDashboardAddress(typed)).toBe(url));

test.each([
  ['http://wifi.example.com', 'only over HTTPS'],
  ['', 'such as'],
  ['wifi example.com', 'such as'],
  ['wifi.example.com:99999', 'such as'],
  ['admin:secret@wifi.example.com', 'such as'],
])('the address %j is refused', (typed, reason) => expect(() => parseDashboardAddress(typed)).toThrow(reason));

test('any text survives the server’s rendering, and reads back from the template', () => {
  const piece = fc.constantFrom("'", "''", '\\', '"', ' ', '    ', '{', '{{name}}', '}}', '#', '$&', 'é', 'a');
  const property = fc.property(fc.string({ unit: piece, minLength: 1 }), (ssid) => {
    const wireless = [{ config_name: 'wifi-iface', config_value: 'one', ssid: escapeUci(ssid) }];
    expect(readUci(renderFiles([{ wireless }], { name: 'Counter' })['/etc/config/wireless']).one.ssid).toBe(ssid);
    expect(unescapeUci(escapeUci(ssid))).toBe(ssid);
  });
  fc.assert(property, { seed: 6, numRuns: 500 });
});

test.each([
  ['<p>The device <a href="https://example.com/?a=1&amp;b=2">Till</a> is  down.</p>', 'The device Till is down.'],
  [
    '<p>Joe&#39;s &lt;b&gt;caf&eacute;&lt;/b&gt;</p>\n<p>load < 5 and > 2<br>next</p>',
    "Joe's <b>café</b>\nload < 5 and > 2\nnext",
  ],
])('%s reads as text', (html, text) => expect(htmlToText(html)).toBe(text));

test.each(['Asia/Tokyo', 'America/Chicago'])('a report is dated rightly by a device on UTC or on %s', (zone) => {
  const now = Date.UTC(2027, 0, 11, 9);
  const ahead = zone === 'Asia/Tokyo' ? 9 * 3600 : -6 * 3600;
  for (const offset of [0, ahead]) {
    const report = { general: { local_time: now / 1000 - 120 + offset }, interfaces: [] };
    expect(toReading(report, undefined, zone, now).measuredAt).toBe(now - 120_000);
  }
});
