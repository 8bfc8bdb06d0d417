import { mergeRosters, EMPTY_ROSTER, withEdit, withMember } from '@/domain/roster';
import { discover, keysOnAir, onAir, SHOP_ADMIN, SHOP_WIFI } from '../shop';
import { AP, NEW_KEY, openSite, otherPhone, problemsOf, STOCK, SWITCH, switchOff, watchTogether } from '../smallSite';

const OFFICE = { ...STOCK, inUse: { ssid: 'Office', key: 'its-own-password' } };
const channelOf = (device) => device.saved('wireless').radio0.channel;
const rename = (owner, lab, name) => owner.push({ kind: 'renameDevice', deviceId: owner.device(lab).id, name });

async function adopt(owner, device, options = {}) {
  await owner.run(owner.api.findByAddress(device.address));
  if (device.password) await owner.run(owner.api.unlock(device.pin, device.password));
  const [result] = await owner.run(owner.api.adopt([device.pin], options));
  return result;
}

test('a device takes the name that it is given while being adopted, and a second of that name is warned of', async () => {
  const owner = await openSite(AP);
  const fresh = owner.lab.addDevice({ name: 'fresh' });
  await expect(adopt(owner, fresh, { names: { [fresh.pin]: ' ' } })).rejects.toMatchObject({ field: 'name' });
  expect(owner.api.getDevices()).toHaveLength(1);
  await adopt(owner, fresh, { names: { [fresh.pin]: 'Kitchen' } });
  expect(owner.device('fresh').name).toBe('Kitchen');
  const { warnings } = await owner.plan({ kind: 'renameDevice', deviceId: owner.device('ap1').id, name: 'kitchen' });
  expect(warnings).toEqual([expect.stringContaining('Two devices')]);
});

test('a reset device keeps its id, name and channel, and its alerts end', async () => {
  const owner = await openSite(AP, AP);
  const device = owner.lab.device('ap2');
  await rename(owner, 'ap2', 'Kitchen');
  const [{ id }, channel] = [owner.device('ap2'), channelOf(device)];
  const certificateAlerts = () => owner.api.getAlerts().filter(({ message }) => message.includes('certificate'));
  for (const times of [1, 2]) {
    device.factoryReset();
    await owner.watch(90);
    // It is raised again only if the first one ended.
    expect(certificateAlerts()).toHaveLength(times);
    await adopt(owner, device);
    await owner.watch(10);
    expect([owner.device('ap2'), channelOf(device), problemsOf(owner)]).toMatchObject([
      { id, name: 'Kitchen', status: 'online' },
      channel,
      {},
    ]);
  }
});

test('a network that was taken over stays off when its device is adopted again with a new certificate', async () => {
  const owner = await openSite(AP, OFFICE);
  const device = owner.lab.device('ap2');
  await owner.push({ kind: 'takeOver', ssid: 'Office' });
  await owner.push(owner.edit({ passphrase: NEW_KEY }, 'Office'));
  device.replaceCertificate();
  await owner.watch(30);
  expect(await adopt(owner, device)).toMatchObject({ state: 'done' });
  await owner.watch(20);
  expect(keysOnAir(device, 'Office')).toEqual([NEW_KEY]);
});

test('a network of the site’s own name on an adopted device is offered for taking over, and keeps the new password', async () => {
  const owner = await openSite(AP);
  const device = owner.lab.addDevice({
    name: 'old',
    ...STOCK,
    inUse: { ssid: SHOP_WIFI.ssid, key: 'the-old-password' },
  });
  await discover(owner, owner.api);
  expect(await owner.run(owner.api.unlock(device.pin, STOCK.password))).toMatchObject({ ssids: [SHOP_WIFI.ssid] });
  await owner.run(owner.api.adopt([device.pin]));
  expect(owner.api.getOtherNetworks()).toMatchObject([{ ssid: SHOP_WIFI.ssid, canTakeOver: true }]);
  await owner.push({ kind: 'takeOver', ssid: SHOP_WIFI.ssid });
  expect([keysOnAir(device), owner.api.getWirelessNetworks().length, owner.api.getOtherNetworks()]).toEqual([
    [SHOP_WIFI.passphrase],
    1,
    [],
  ]);
});

describe('Replace', () => {
  test('puts a new device in a dead one’s place, on both phones, whatever the other did to the old one', async () => {
    const owner = await openSite(AP, AP);
    const other = await otherPhone(owner);
    const [dead, fresh] = [owner.lab.device('ap2'), owner.lab.addDevice({ name: 'fresh' })];
    await rename(owner, 'ap2', 'Kitchen');
    const { id } = owner.device('ap2');
    await expect(adopt(owner, fresh, { replaces: id })).rejects.toThrow('still answering');
    await switchOff(owner, dead);
    expect(await adopt(owner, fresh, { replaces: id })).toMatchObject({ state: 'done', deviceId: id });
    for (const name of ['One', 'Two', 'Three']) await rename(other, 'ap2', name).catch(() => null);

    await watchTogether([owner, other], 60);
    for (const phone of [owner, other]) {
      expect(phone.api.getDevices().map(({ status }) => status)).toEqual(['online', 'online']);
      expect(phone.device('fresh').id).toBe(id);
    }
    expect(other.device('fresh').name).toBe(owner.device('fresh').name);
    expect([channelOf(fresh), fresh.password, onAir(fresh, SHOP_WIFI.ssid).length]).toEqual([
      channelOf(dead),
      SHOP_ADMIN.password,
      2,
    ]);
  });

  test('moves the job of gateway, and is refused to a device that cannot do it or is of another kind', async () => {
    const owner = await openSite(AP, AP);
    await owner.push(owner.add({ ssid: 'Tills', keptApart: true }));
    const replaces = owner.device('ap1').id;
    await switchOff(owner, owner.lab.device('ap1'));
    const add = (name, spec) => owner.lab.addDevice({ name, ...spec });
    await expect(adopt(owner, add('switch', SWITCH), { replaces })).rejects.toThrow('another access point');
    const unfit = add('unfit', { swconfig: true });
    await expect(adopt(owner, unfit, { replaces })).rejects.toThrow('gives out the addresses on “Tills”');
    expect([unfit.password, owner.device('ap1').id]).toEqual([null, replaces]);

    expect(await adopt(owner, add('fresh', AP), { replaces })).toMatchObject({ state: 'done' });
    expect(owner.lab.visit(owner.lab.device('ap2'), 'Tills').reach()).toMatchObject({ internet: true, lan: false });
  });

  test('any two phones agree on the new pin, in either order', () => {
    const old = { id: 'a', edits: 0, name: 'Kitchen', address: '192.168.1.2', pin: 'old' };
    const start = withMember(EMPTY_ROSTER, old);
    const renamed = ['One', 'Two'].reduce((roster, name) => withEdit(roster, 'a', { name }), start);
    const [mine, theirs] = ['mine', 'theirs'].map((pin) => withMember(start, { ...old, pin }));
    const pins = (one, other) =>
      [mergeRosters(one, other), mergeRosters(other, one)].map(({ members }) => members[0].pin);
    expect([pins(mine, renamed), pins(mine, theirs)]).toEqual([
      ['mine', 'mine'],
      ['theirs', 'theirs'],
    ]);
  });
});
