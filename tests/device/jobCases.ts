// One table of cases for the device's jobs. It runs on the lab's models and on the real scripts under BusyBox.

/** Without the places and made-up names that uci adds. */
export const settingsOf = (device) =>
  JSON.parse(JSON.stringify(device.savedFiles()), (key, value) =>
    ['.name', '.index', '.anonymous'].includes(key) ? undefined : value,
  );

const SITE = ['luci', 'lw_site', { id: '6f1c2d3e-0000-4000-8000-00000000beef' }, 'lanward_site'];
const wifi = (name, values) => [
  'wireless',
  name,
  { device: 'radio0', mode: 'ap', network: 'lan', ssid: name, encryption: 'psk2', key: 'site-wifi-pass', ...values },
  'wifi-iface',
];

const RELEASES = [
  {
    name: 'takes the site off an access point and opens its setup network again',
    spec: {},
    edits: [
      wifi('lw_wifi_1_0'),
      ['wireless', 'lanward_setup', { disabled: '1' }],
      ['wireless', 'radio0', { country: 'GB', lanward_was_country: '(none)' }],
      ['wireless', 'radio1', { disabled: '0', lanward_was_disabled: '1' }],
      ['network', 'lw_vlan20', { device: 'br-lan', vlan: '20', ports: ['lan1:t'] }, 'bridge-vlan'],
      ['firewall', 'lw_guest', { name: 'lw_guest' }, 'zone'],
      ['rpcd', 'lw_admin', { username: 'owner', password: '$p$root' }, 'login'],
    ],
  },
  {
    name: 'leaves the owner’s own sections on a router, and gives back their text exactly',
    spec: { router: true },
    owners: [wifi('mine', { note: `it's "$HOME" * \\n`, lw_like: 'kept' }), wifi('slw_wifi')],
    edits: [['wireless', 'mine', { note: 'ours', lanward_was_note: `it's "$HOME" * \\n` }]],
  },
  {
    name: 'gives a list back as a list, and removes a probe that was left behind',
    spec: {},
    owners: [['dhcp', 'mine', { interface: ['lan', 'till'] }, 'dnsmasq']],
    edits: [
      ['dhcp', 'mine', { interface: ['lan', 'till', 'lw_guest'], lanward_was_interface: ['lan', 'till'] }],
      ['network', 'lanward_probe20', { device: 'br-lan.20', proto: 'dhcp' }, 'interface'],
    ],
  },
  {
    name: 'sends an extender back to its pairing network, with no cable in the bridge',
    spec: { type: 'extender' },
    edits: [
      ['wireless', 'lanward_uplink', { device: 'radio1', ssid: 'link-1', key: 'link-key-1', network_vlan: ['20:t'] }],
      ['network', 'lanward_vlan1', { ports: ['lan1:u*'] }],
    ],
  },
  { name: 'clears a switch, which has no Wi-Fi', spec: { type: 'switch' }, edits: [] },
];

/** `until` is in seconds from the minute at which the job runs. */
const EXPIRIES = [
  { name: 'ends a network whose time has passed', networks: { lw_a: { until: -3600 } }, ended: ['lw_a'] },
  { name: 'ends a network at its very second', networks: { lw_a: { until: 0 } }, ended: ['lw_a'] },
  { name: 'leaves a network with a second to go', networks: { lw_a: { until: 1 } }, ended: [] },
  { name: 'leaves a network that is already off', networks: { lw_a: { until: -1, disabled: '1' } }, ended: [] },
  { name: 'ignores a deadline that is no number', networks: { lw_a: { lanward_until: 'soon' } }, ended: [] },
  {
    name: 'ends every network that is due, and no other',
    networks: { lw_a: { until: -1, disabled: '0' }, lw_b: { until: 60 }, lw_c: {}, lw_d: { until: -1 } },
    ended: ['lw_a', 'lw_d'],
  },
  {
    name: 'takes a name that looks like a deadline as text',
    networks: { lw_a: { ssid: 'x.lanward_until=1; $(reboot)' } },
    ended: [],
  },
];

const WEEKDAYS_NINE_TO_FIVE = '10900 11700 20900 21700 30900 31700 40900 41700 50900 51700';
const SUNDAY_NIGHT = '10000 10200 72200 80000';

/** A device in London. `at` is in UTC: 11 January 2027 is a Monday, and summer time starts on 28 March. */
const OPENINGS = [
  { name: 'opens on the minute', at: '01-11T09:00', was: '1', becomes: '0' },
  { name: 'stays closed a minute before', at: '01-11T08:59', was: '1', becomes: '1' },
  { name: 'stays open to the last minute', at: '01-11T16:59', was: '0', becomes: '0' },
  { name: 'closes on the minute', at: '01-11T17:00', was: '0', becomes: '1' },
  { name: 'stays closed on a day off', at: '01-09T12:00', was: '1', becomes: '1' },
  { name: 'opens late after a power cut', at: '01-12T13:08', was: '1', becomes: '0' },
  { name: 'opens by summer time', at: '03-29T08:00', was: '1', becomes: '0' },
  { name: 'opens late on Sunday', hours: SUNDAY_NIGHT, at: '01-10T23:59', was: '1', becomes: '0' },
  { name: 'stays open into Monday', hours: SUNDAY_NIGHT, at: '01-11T00:00', was: '0', becomes: '0' },
  { name: 'closes early on Monday', hours: SUNDAY_NIGHT, at: '01-11T02:00', was: '0', becomes: '1' },
  { name: 'does not open after a time limit', at: '01-11T09:00', until: -60, was: '1', becomes: '1' },
  { name: 'closes in hours at a time limit', at: '01-11T12:00', until: 0, was: '0', becomes: '1' },
  { name: 'opens before a time limit', at: '01-11T09:00', until: 60, was: '1', becomes: '0' },
];

/** `prepared(spec)` gives a freshly prepared device, and the few controls that differ between the two. */
export function describeJobs(prepared) {
  const edit = (device, edits) => edits.forEach((change) => device.editAsLuci(...change));

  test.each(RELEASES)('release $name', async ({ spec, owners = [], edits }) => {
    const { device, run, finishWaits, password, setPassword, announced } = await prepared(spec);
    edit(device, owners);
    const fresh = [settingsOf(device), password(), announced()];
    edit(device, [SITE, ...edits]);
    setPassword('site-admin-pass');
    await run('announce');

    expect(await run('release')).toMatchObject({ code: 0 });
    await finishWaits();
    expect([settingsOf(device), password(), announced()]).toEqual(fresh);
  });

  test.each([
    ['ap', { router: true }],
    ['extender', { type: 'extender' }],
    ['switch', { type: 'switch' }],
  ])('announce gives the identity of type %s, and its site once it has one', async (type, spec) => {
    const { device, run, announced } = await prepared({ ...spec, model: 'Box 1' });
    const { id, serial } = device.saved('luci').lanward_device;
    expect(announced()).toEqual({ v: '1', id, sn: serial, type, model: 'Box 1' });
    edit(device, [SITE]);
    expect(await run('announce')).toMatchObject({ code: 0 });
    expect(announced()).toEqual({ v: '1', id, sn: serial, type, model: 'Box 1', site: SITE[2].id });
  });

  test('locate answers at once, blinks, and stops by itself even when asked twice', async () => {
    const { run, finishWaits, isBlinking } = await prepared({});
    expect([await run('locate'), await run('locate')]).toMatchObject([{ code: 0 }, { code: 0 }]);
    expect(isBlinking()).toBe(true);
    await finishWaits();
    expect(isBlinking()).toBe(false);
  });

  test.each(EXPIRIES)('the expiry line $name', async ({ networks, ended }) => {
    const { device, nextMinute, runExpiryLine } = await prepared({});
    for (const [name, { until, ...values }] of Object.entries(networks))
      edit(device, [wifi(name, until === undefined ? values : { ...values, lanward_until: `${nextMinute + until}` })]);
    const expected = settingsOf(device);
    for (const name of ended) expected.wireless[name].disabled = '1';

    expect(await runExpiryLine()).toEqual({ reloaded: ended.length > 0 });
    expect(settingsOf(device)).toEqual(expected);
  });

  test.each(OPENINGS)('with opening hours, the line $name', async ({ hours, at, until, was, becomes }) => {
    const { device, runExpiryLine } = await prepared({});
    const minute = Date.parse(`2027-${at}:00Z`) / 1000;
    const [system] = Object.entries(device.saved('system')).find(([, section]) => section['.type'] === 'system');
    const limit = until === undefined ? {} : { lanward_until: `${minute + until}` };
    edit(device, [
      ['system', system, { timezone: 'GMT0BST,M3.5.0/1,M10.5.0' }],
      wifi('lw_staff', { disabled: '1' }),
      wifi('lw_guests', { lanward_hours: hours ?? WEEKDAYS_NINE_TO_FIVE, disabled: was, ...limit }),
    ]);
    const expected = settingsOf(device);
    expected.wireless.lw_guests.disabled = becomes;

    expect(await runExpiryLine(minute)).toEqual({ reloaded: was !== becomes });
    expect(settingsOf(device)).toEqual(expected);
  });
}
