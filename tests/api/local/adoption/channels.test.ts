import { providerShop } from '@/lab';
import { extenderCodeOf, openShop, SHOP_DETAILS, shopOf } from '../shop';
import { AP, openSite, otherPhone, problemsOf, STOCK, watchTogether } from '../smallSite';

const inUse = (ssid) => ({ ...STOCK, inUse: { ssid, key: 'its-own-password' } });
const channelsOf = (device) => ['radio0', 'radio1'].map((radio) => Number(device.saved('wireless')[radio].channel));
const move = (owner, name, band, channel) => ({
  kind: 'setChannels',
  moves: [{ deviceId: owner.device(name).id, band, channel }],
});

test('three new access points end on three 2.4 GHz channels, and on 5 GHz ones that are legal and free of radar', async () => {
  const owner = await openSite(AP, { release: '25.12' }, { channels: { '5g': 52 } });
  const channels = owner.lab.devices.map(channelsOf);
  expect(channels.map(([low]) => low).sort((a, b) => a - b)).toEqual([1, 6, 11]);
  expect(new Set(channels.map(([, high]) => high))).toEqual(new Set([36, 44]));
  expect(owner.lab.devices.map((device) => device.saved('wireless').radio1.htmode)).toEqual(Array(3).fill('HE40'));
  expect([owner.api.getChannelClash(), problemsOf(owner)]).toEqual([null, {}]);
});

test('a lone access point avoids its neighbours, with only this phone on its setup network during the scan', async () => {
  const { lab } = await openShop({
    scenario: providerShop,
    prepare(world) {
      for (const channel of [1, 6]) world.addNeighbour({ ssid: 'Bakery', band: '2g', channel });
      world.addNeighbour({ ssid: 'Bakery', band: '5g', channel: 36 });
    },
  });
  expect(channelsOf(lab.device('ap'))).toEqual([11, 44]);
  expect(lab.device('ap').scans.map(({ clients }) => clients)).toEqual([1, 0]);
});

test('a radio that serves anyone else is not scanned', async () => {
  const { lab } = await openShop({
    scenario: providerShop,
    prepare(world) {
      const { ssid, key } = world.device('ap').label.setup;
      world.addPhone('other').join(ssid, key);
    },
  });
  expect(lab.device('ap').scans).toEqual([{ band: '5g', clients: 0 }]);
});

test('a device in use keeps its channels and is never scanned, and a new one keeps clear of it', async () => {
  const { lab } = await openSite(AP, { ...inUse('Office'), channels: { '2g': 3, '5g': 52 } });
  expect(lab.devices.map(channelsOf)).toEqual([
    [11, 36],
    [3, 52],
  ]);
  expect(lab.device('ap2').scans).toEqual([]);
});

test('devices in use that clash are mended through a review, and Undo and removal give their channels back', async () => {
  const owner = await openSite(inUse('Front'), inUse('Back'));
  const { fix: moves, deviceIds } = owner.api.getChannelClash();
  expect(deviceIds).toHaveLength(2);
  const plan = await owner.plan({ kind: 'setChannels', moves });
  expect(plan.changes).toContain(`Set “${owner.device('ap2').name}” to channel 6 on 2.4 GHz.`);
  expect(plan.warnings.join()).toContain('narrower');
  await owner.run(owner.api.push(plan));
  expect([owner.lab.devices.map(channelsOf).flat(), owner.api.getChannelClash()]).toEqual([[1, 36, 6, 44], null]);

  await owner.push({ kind: 'undo' });
  expect(owner.lab.devices.map(channelsOf).flat()).toEqual([1, 36, 1, 36]);
  await owner.push({ kind: 'setChannels', moves });
  await owner.run(owner.api.removeDevice(owner.device('ap2').id, 'left-behind-1'));
  expect(owner.lab.device('ap2').saved('wireless').radio1).toMatchObject({ channel: '36', htmode: 'HE80' });
});

test('a clash that the owner leaves is not told of again', async () => {
  const owner = await openSite(inUse('Front'), inUse('Back'));
  owner.api.dismissClash();
  await owner.watch(10);
  owner.kill();
  await owner.relaunch();
  await owner.watch(10);
  expect(owner.api.getChannelClash()).toBeNull();
});

test('the owner sees who is on each channel, scans only on asking, and a second phone follows the choice', async () => {
  const owner = await openSite(AP, AP);
  const other = await otherPhone(owner);
  const [device, { id }] = [owner.lab.device('ap1'), owner.device('ap1')];
  const [own, taken] = owner.lab.devices.map((one) => channelsOf(one)[0]);
  const free = [1, 6, 11].find((channel) => ![own, taken].includes(channel));
  owner.lab.addNeighbour({ ssid: 'Bakery', band: '2g', channel: own });
  const scans = device.scans.length;
  expect(await owner.run(owner.api.getChannelChoices(id, '2.4'))).toContainEqual(
    expect.objectContaining({ channel: taken, sharedWith: [owner.device('ap2').name], neighbours: null }),
  );
  expect(device.scans).toHaveLength(scans);
  const heard = await owner.run(owner.api.getChannelChoices(id, '2.4', { scan: true }));
  expect(heard.filter(({ neighbours }) => neighbours > 0)).toMatchObject([{ channel: own, isCurrent: true }]);
  expect(heard.filter(({ isBest }) => isBest)).toMatchObject([{ channel: free }]);

  await owner.push(move(owner, 'ap1', '2.4', free));
  await watchTogether([owner, other], 20);
  await other.push(other.add({ ssid: 'Staff' }));
  expect([channelsOf(device)[0], problemsOf(other)]).toEqual([free, {}]);
  for (const channel of [52, 149])
    await expect(owner.plan(move(owner, 'ap1', '5', channel))).rejects.toMatchObject({ field: 'channel' });
});

test('a radio that stays on air on another channel fails the change, which is undone', async () => {
  const owner = await openSite(AP);
  const device = owner.lab.device('ap1');
  device.stuckChannels['2g'] = 1;
  const { devices } = await owner.push(move(owner, 'ap1', '2.4', 11));
  expect([devices[0].failure.code, channelsOf(device)[0]]).toEqual(['wrongChannel', 1]);
});

test('a change of country takes a radio off a channel that is not legal there', async () => {
  const owner = await openSite(AP);
  const setCountry = (country) => owner.push({ kind: 'setDetails', details: { ...SHOP_DETAILS, country } });
  await setCountry('US');
  await owner.push(move(owner, 'ap1', '5', 157));
  await setCountry('DE');
  expect([owner.states(), channelsOf(owner.lab.device('ap1'))[1]]).toEqual([{ ap1: 'ok' }, 44]);
});

test('an extender follows its parent, names it, and tells a weak link', async () => {
  const owner = await openShop({ scenario: shopOf(AP, { name: 'extender', type: 'extender' }), stay: true });
  await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
  await owner.push(move(owner, 'ap1', '5', 44));
  await owner.watch(30);
  const detail = () => owner.run(owner.api.getDeviceDetail(owner.device('extender').id));
  expect(await detail()).toMatchObject({
    link: { parentId: owner.device('ap1').id, isGood: true },
    radios: [
      { channel: 6, movesIn: '2.4' },
      { channel: 44, follows: true },
    ],
  });
  await expect(owner.plan(move(owner, 'extender', '5', 36))).rejects.toThrow('follows its access point');
  owner.lab.device('extender').linkSignalDbm = -80;
  expect((await detail()).link.isGood).toBe(false);
});
