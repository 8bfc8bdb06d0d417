import { addNetwork, addVlan, labWith, namesOnAir, post, SHOP, signIn } from './support';

const IN_USE = { prepared: false, inUse: SHOP };

describe.each([
  ['24.10', ['netifd']],
  ['25.12', []],
])('on %s', (release, crashes) => {
  async function withLink(order) {
    const { clock, device } = labWith({ release });
    addVlan(device, 20);
    const options = { link: { ssid: 'Link', wds: '1', network_vlan: ['20:t'] }, guest: { ssid: 'Guest' } };
    for (const name of order) addNetwork(device, name, options[name]);
    await clock.advance(1500);
    return { clock, device };
  }

  test.each([
    ['taking the VLANs off a link', ['link', 'guest'], 'link', { network_vlan: null }, true],
    ['switching off a network before a link', ['guest', 'link'], 'guest', { disabled: '1' }, true],
    ['leaving a placeholder VLAN', ['link', 'guest'], 'link', { network_vlan: ['4094:t'] }, false],
    ['switching off a network after a link', ['link', 'guest'], 'guest', { disabled: '1' }, false],
  ])('%s', async (_, order, section, values, isRisky) => {
    const { clock, device } = await withLink(order);
    device.editAsLuci('wireless', section, values);
    await clock.advance(1500);
    expect(device.crashes).toEqual(isRisky ? crashes : []);
    expect(namesOnAir(device).includes('Link')).toBe(device.crashes.length === 0);
    await clock.advance(10_000);
    expect(namesOnAir(device)).toContain('Link');
  });
});

test.each([
  ['a small chip is given a fifth network', { chips: { '2g': 'MT7628' } }, {}, 4],
  ['it cannot start at all', { deadBands: ['2g'] }, {}, 0],
  ['its channel is not allowed in the country', {}, { country: 'US', channel: '13' }, 0],
])('a radio is silent when %s', async (_, spec, radio, extraNetworks) => {
  const { clock, device } = labWith({ ...IN_USE, ...spec });
  device.editAsLuci('wireless', 'radio0', radio);
  for (let index = 0; index < extraNetworks; index++) addNetwork(device, `more${index}`);
  await clock.advance(1500);
  expect(device.onAir().map(({ band }) => band)).toEqual(['5g']);
});

test('listing over 139 clients ends rpcd and its sessions', async () => {
  const { lab, device } = labWith({ ...IN_USE, bands: ['2g'] });
  const call = await signIn(lab, device);
  const addClient = () => lab.addClient({ name: 'Client', near: device });
  Array.from({ length: 139 }, addClient);
  expect((await call('iwinfo', 'assoclist', { device: 'phy0-ap0' })).results).toHaveLength(139);
  addClient();
  await call('iwinfo', 'assoclist', { device: 'phy0-ap0' });
  expect([device.crashes, await call('system', 'info')]).toEqual([['rpcd'], -32002]);
});

test('a device with only HTTP refuses at once, and one without /ubus has no such page', async () => {
  const { lab, device } = labWith({ web: 'httpOnly' });
  await expect(post(lab.phone, device, '')).rejects.toThrow('refused');
  expect((await post(lab.phone, lab.addDevice({ name: 'bare', web: 'noUbus' }), '')).status).toBe(404);
});

test('the list of /etc/config shows a commit, but not two of one size within a second', async () => {
  const { clock, lab, device } = labWith(IN_USE);
  const call = await signIn(lab, device);
  const list = () => call('file', 'list', { path: '/etc/config' });
  const commit = (lang) => device.editAsLuci('luci', 'main', { lang });
  const before = await list();
  await clock.advance(5000);
  expect(await list()).toEqual(before);
  commit('de');
  const after = await list();
  expect(after).not.toEqual(before);
  for (const lang of ['en', 'fr']) commit(lang);
  expect(await list()).toEqual(after);
});

test('after a power cut the clock is behind until the internet is back, and only a file tells', async () => {
  const { clock, lab, device } = labWith({ ...IN_USE, release: '25.12' });
  expect(device.timeSynchronised).toBe(true);
  await clock.advance(3_600_000);
  lab.internet = false;
  device.reboot();
  await clock.advance(45_000);
  const call = await signIn(lab, device);
  const look = async () => [
    clock.now() / 1000 - (await call('luci', 'getUnixtime')).result,
    (await call('file', 'list', { path: '/var/state' })).entries?.map(({ name }) => name),
  ];
  expect(await look()).toEqual([3600, undefined]);
  lab.internet = true;
  await clock.advance(5000);
  expect(await look()).toEqual([0, ['dnsmasqsec']]);
});
