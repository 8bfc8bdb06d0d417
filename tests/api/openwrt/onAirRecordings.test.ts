// The on-air check against replies recorded from OpenWrt's own software on virtual radios.
import { readFileSync } from 'node:fs';
import { causeOfSilence, toLog } from '@/api/openwrt/read/log';
import { airName, judgeAir, silentNetworks } from '@/api/openwrt/read/onAir';
import { linksReply, radiosReply } from '@/api/openwrt/rpc/replies';

const callsOf = (release, name) =>
  JSON.parse(readFileSync(`tests/fixtures/openwrt/radio-replies/${release}/${name}.json`, 'utf8')).calls;
const radiosIn = (release, name) => callsOf(release, name)['luci-rpc getWirelessDevices'].result[1];

/** The saved sections that give the `config` in a recording. */
const sectionsOf = (radios) =>
  Object.entries(radios).flatMap(([name, { config, interfaces }]) => [
    {
      config: 'wireless',
      name,
      type: 'wifi-device',
      options: { country: config.country, disabled: config.disabled ? '1' : '0' },
    },
    ...interfaces.map(({ section, config }) => ({
      config: 'wireless',
      name: section,
      type: 'wifi-iface',
      options: { ...config, device: name },
    })),
  ]);

function verdict(release, seen, wanted = seen) {
  const calls = callsOf(release, seen);
  const snapshot = {
    sections: sectionsOf(radiosIn(release, wanted)),
    radios: radiosReply.parse(radiosIn(release, seen)),
    links: linksReply.parse(calls['luci-rpc getNetworkDevices']?.result[1] ?? {}),
    interfaces: [],
  };
  return judgeAir(snapshot).state;
}

const logOf = (release, name) => toLog([{ status: 0, data: callsOf(release, name)['log read'].result[1] }]);

describe.each(['24.10', '25.12'])('OpenWrt %s', (release) => {
  test.each([
    ['01-before-reload', '03-on-air', 'starting'],
    ['02-starting', '03-on-air', 'starting'],
    ['03-on-air', '03-on-air', 'live'],
    ['04-on-air-stock-grants', '03-on-air', 'live'],
    ['05-key-change-before', '07-key-change-live', 'starting'],
    ['06-key-change-pending', '07-key-change-live', 'starting'],
    ['07-key-change-live', '07-key-change-live', 'live'],
    ['07-key-change-live', '09-disable-done', 'starting'],
    ['08-disable-pending', '09-disable-done', 'starting'],
    ['09-disable-done', '09-disable-done', 'live'],
    ['11-failed-whole-radio', '11-failed-whole-radio', 'silent'],
    ['12-after-rollback', '11-failed-whole-radio', 'starting'],
    ['12-after-rollback', '12-after-rollback', 'live'],
    ['13-radar-check', '13-radar-check', 'silent'],
    ['14-radio-disabled', '14-radio-disabled', 'live'],
    ['15-unknown-encryption-is-open', '15-unknown-encryption-is-open', 'silent'],
    ['18-pairing-parent', '18-pairing-parent', 'live'],
    ['19-pairing-extender', '19-pairing-extender', 'live'],
  ])('%s, when the settings of %s are wanted, is %s', (seen, wanted, state) => {
    expect(verdict(release, seen, wanted)).toBe(state);
  });

  test.each([
    ['13-radar-check', 'radar'],
    ['20-log-short-key', 'passphrase'],
    ['21-log-whole-radio', 'refused'],
  ])('the log of %s tells the cause: %s', (name, cause) => {
    expect(causeOfSilence(logOf(release, name))).toBe(cause);
  });
});

test('someone else’s Wi-Fi 7 network, which spans radios, does not hold up the verdict', () => {
  const calls = callsOf('25.12', '03-on-air');
  const radios = radiosIn('25.12', '03-on-air');
  const options = { device: ['radio0', 'radio1'], ssid: 'Seven', encryption: 'sae', key: '12345678', network: 'lan' };
  const sections = [...sectionsOf(radios), { config: 'wireless', name: 'mlo', type: 'wifi-iface', options }];
  for (const name of options.device) radios[name].interfaces.push({ section: 'mlo', config: options });
  const links = linksReply.parse(calls['luci-rpc getNetworkDevices'].result[1]);
  const snapshot = { sections, radios: radiosReply.parse(radios), links, interfaces: [] };
  expect(judgeAir(snapshot, silentNetworks(snapshot).map(airName)).state).toBe('live');
});

// On the other release each of these looks healthy in every reply. Validation and the network restart prevent them.
test('a short key on 24.10 and a broken VLAN conversion on 25.12 are silent', () => {
  expect(verdict('24.10', '10-failed-short-key')).toBe('silent');
  expect(verdict('25.12', '16-vlan-conversion-broken')).toBe('silent');
});
