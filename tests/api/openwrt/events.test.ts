import { toEvents } from '@/api/openwrt/read/events';

const now = Date.UTC(2027, 0, 6, 15, 5);
/** The device is nine hours ahead of UTC. */
const moment = { now, wallClock: now / 1000 + 9 * 3600 };
const eventsOf = (...lines) =>
  toEvents(
    lines.map((line) => ({ time: null, message: `Thu Jan  7 00:03:54 2027 daemon.notice ${line}` })),
    moment,
    [],
  );

test('a line of text is dated by its age on the device’s own clock, and loses its stamp', () => {
  expect(eventsOf('root: marker')).toEqual([{ time: '2027-01-06T15:03:54.000Z', message: 'root: marker' }]);
});

test('a join is two events, newest first', () => {
  const events = eventsOf(
    'hostapd: phy1-ap0: STA 02:cc:00:00:00:01 IEEE 802.11: authenticated',
    'hostapd: phy1-ap0: STA 02:cc:00:00:00:01 IEEE 802.11: associated (aid 1)',
    'hostapd: phy1-ap0: AP-STA-CONNECTED 02:cc:00:00:00:01 auth_alg=open',
    'hostapd: phy1-ap0: STA 02:cc:00:00:00:01 WPA: pairwise key handshake completed (RSN)',
    'hostapd: phy1-ap0: EAPOL-4WAY-HS-COMPLETED 02:cc:00:00:00:01',
    'dnsmasq-dhcp[1429]: DHCPREQUEST(br-lan) 192.168.1.235 02:cc:00:00:00:01',
    'dnsmasq-dhcp[1429]: DHCPACK(br-lan) 192.168.1.235 02:cc:00:00:00:01 till-$1',
  );
  expect(events.map(({ message }) => message)).toEqual([
    'till-$1 was given the address 192.168.1.235.',
    'Client 02:cc:00:00:00:01 joined the Wi-Fi.',
  ]);
});

test.each([
  ['hostapd: phy1-ap0: AP-STA-POSSIBLE-PSK-MISMATCH 02:cc:00:00:00:02', /tried a wrong Wi-Fi password/],
  ["netifd: Wireless device 'radio0' is now up", /^A radio is up/],
  ["netifd: Network device 'lan2' link is down", /^The link on port lan2 is down/],
])('%s is put in plain words', (line, words) => expect(eventsOf(line)[0].message).toMatch(words));

test('a line that holds a PPPoE password is no event', () => {
  expect(eventsOf('netifd: wan (2817): "user", "shop", "password", "abc"')).toEqual([]);
});

test('a line of another shape is shown as it is, undated', () => {
  expect(toEvents([{ time: null, message: 'odd' }], moment, [])).toEqual([{ time: null, message: 'odd' }]);
});
