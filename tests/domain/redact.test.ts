import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { redactData, redactText } from '@/domain/redact';

test('the passphrases in a recorded hostapd log go, though the app never knew them', () => {
  const recorded = readFileSync('tests/fixtures/openwrt/radio-replies/24.10/21-log-whole-radio.json', 'utf8');
  const keys = [...recorded.matchAll(/wpa_passphrase=(\S+)/g)].map(([, key]) => key);
  const redacted = JSON.stringify(redactData(JSON.parse(recorded), []));
  expect(keys.length).toBeGreaterThan(0);
  expect(keys.filter((key) => redacted.includes(key))).toEqual([]);
  expect(redacted).toContain('netifd');
});

test('a line with a key is dropped, and a known secret is masked in any other', () => {
  const log = ['link is up', "Line 45: Invalid PSK 'abc'.", 'sae_password=old one', 'tried open sesame twice'];
  expect(redactText(log.join('\n'), ['open sesame', ''])).toBe('link is up\ntried [removed] twice');
});

test('secret fields go at any depth, and so do their values where a log repeats them', () => {
  const dump = {
    wireless: { own: { ssid: 'Shop', key: 'hand-made key', r0kh: ['a,b,c'] } },
    wan: { username: 'isp-user', private_key: 'k' },
    log: [{ msg: 'rejected hand-made key today' }],
  };
  expect(redactData(dump, [])).toEqual({
    wireless: { own: { ssid: 'Shop', key: '[removed]', r0kh: '[removed]' } },
    wan: { username: '[removed]', private_key: '[removed]' },
    log: [{ msg: 'rejected [removed] today' }],
  });
});

test.each([
  ['an OpenVPN static key', { openvpn: [{ tls_auth: '-----BEGIN OpenVPN Static key V1-----\n7a3f09' }] }],
  ['an OpenVPN control key', { openvpn: [{ tls_crypt: '7a3f09' }] }],
  ['an SNMP community', { snmpd: [{ community: '7a3f09' }] }],
  ['a SIM card’s PIN', { interfaces: [{ type: 'modem-manager', pin: '7a3f09' }] }],
  ['a key in a line of a configuration file', { error_reason: "Parse error at: option key '7a3f09" }],
  ['a password among a command’s arguments', { command: ['pppd', 'password', '7a3f09'] }],
  ['a password among pppd’s options', { wan: { pppd_options: 'debug password 7a3f09' } }],
  ['a login in an address', { ddns: [{ update_url: 'https://shop:7a3f09@ddns.example/update' }] }],
])('%s goes from a dump', (_, data) => {
  expect(JSON.stringify(redactData(data, []))).not.toContain('7a3f09');
});

const pppoe = (password) =>
  `netifd: wan (2817): Command failed: ubus call network.interface notify_proto { "action": 1, "command": [ "pppd", "user", "shop@isp", "password", "${password}", "mtu", "1492" ] } (Permission denied)`;

test.each([
  ['as netifd logs it', pppoe],
  ['in a line that was cut off at its start', (password) => pppoe(password).replace(/^.*"user"/, '')],
  ['in a line that was cut off after it', (password) => `"password", "${password} [...]`],
  ['quoted twice', (password) => JSON.stringify(JSON.stringify(['password', password]))],
  ['with a line for each argument', (password) => JSON.stringify(['password', password], null, 2)],
  ['in a list of processes', (password) => `/usr/sbin/pppd nodetach user shop password ${password} mtu 1492`],
])('a PPPoE password %s goes, short or long', (_, line) => {
  for (const password of ['7a3', '7a3f09'.repeat(12)]) {
    expect(redactText(`link is up\n${line(password)}`, [])).toMatch(/^link is up(?![^]*7a3)/);
    expect(JSON.stringify(redactData({ log: [{ msg: line(password) }] }, []))).not.toContain('7a3');
  }
});

test('no known secret survives, plain or inside quoted JSON', () => {
  fc.assert(
    fc.property(fc.string({ minLength: 10, maxLength: 63 }), fc.string(), (secret, around) => {
      const { plain, nested } = redactData({ plain: around + secret + around, nested: [JSON.stringify([secret])] }, [
        secret,
      ]);
      expect(plain).not.toContain(secret);
      expect(nested[0]).not.toContain(JSON.stringify(secret).slice(1, -1));
    }),
    { seed: 11 },
  );
});
