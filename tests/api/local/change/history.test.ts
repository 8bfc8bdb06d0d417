import { SHOP_ADMIN, SHOP_WIFI } from '../shop';
import { AP, NEW_KEY, openSite, otherPhone, SWITCH, switchOff, watchTogether } from '../smallSite';

const block = (number) => ({ kind: 'setRule', rule: { mac: `00:11:22:33:44:${number}`, action: 'block', note: '' } });
const wordsOf = ({ api }) => api.getHistory().map(({ changes }) => changes.join(' '));

test('a change is listed first, dated, in the review’s words and with its phone', async () => {
  const owner = await openSite(AP);
  const other = await otherPhone(owner);
  const { changes } = await owner.push(owner.add({ ssid: 'Staff' }));
  const [made] = owner.api.getHistory();
  expect(made.changes).toEqual(changes);
  expect(Math.abs(new Date(made.at).getTime() - owner.clock.now())).toBeLessThan(60_000);

  await other.push(block(10));
  await watchTogether([owner, other], 20);
  expect(wordsOf(owner)).toEqual(wordsOf(other));
  const [latest, earlier] = owner.api.getHistory();
  expect([latest, earlier]).toMatchObject([
    { phone: 'second', byThisPhone: false },
    { id: made.id, phone: 'phone', byThisPhone: true },
  ]);
});

test('a new phone sees the last 20 from any one device, and no device holds a secret in them', async () => {
  const owner = await openSite(AP, SWITCH);
  for (let number = 10; number < 31; number += 1) await owner.push(block(number));
  await owner.push(owner.edit({ passphrase: NEW_KEY }));
  await owner.watch(20);
  owner.lab.devices[0].powerOff();
  const other = await otherPhone(owner, owner.lab.devices[1]);
  expect(wordsOf(other)).toEqual(wordsOf(owner));
  expect(wordsOf(other)).toHaveLength(20);
  expect(wordsOf(other).at(-1)).toContain('44:12');
  const records = JSON.stringify(owner.lab.devices.map((device) => device.saved('luci')));
  for (const secret of [NEW_KEY, SHOP_WIFI.passphrase, SHOP_ADMIN.password]) expect(records).not.toContain(secret);
});

test('adoptions and removals count, and do not use up the last change’s Undo', async () => {
  const owner = await openSite(AP);
  const other = await otherPhone(owner);
  await owner.push(owner.add({ ssid: 'Staff' }));
  const spare = owner.lab.addDevice({ name: 'spare' });
  await owner.run(owner.api.adopt([(await owner.run(owner.api.findByAddress(spare.address))).id]));
  const { id, name } = owner.device('spare');
  await owner.run(owner.api.removeDevice(id));
  await watchTogether([owner, other], 30);
  expect(wordsOf(other).slice(0, 3)).toEqual([name, name, 'Staff'].map((word) => expect.stringContaining(word)));
  expect(owner.api.getPush().canUndo).toBe(true);
  expect(owner.api.getHistory().map(({ isLastPush }) => isLastPush)).toEqual([false, false, true, false]);
});

test('a change that no device kept is not listed, and one that needed Retry is listed once', async () => {
  const owner = await openSite(AP);
  const [device] = owner.lab.devices;
  const before = wordsOf(owner);
  device.refusedSsids.add('Events');
  await owner.push(owner.add({ ssid: 'Events' }));
  await owner.watch(20);
  expect(wordsOf(owner)).toEqual(before);
  device.refusedSsids.clear();
  await owner.push({ kind: 'retry', deviceIds: [owner.device('ap1').id] });
  expect(wordsOf(owner)).toEqual([expect.stringContaining('Events'), ...before]);
});

describe('the review of Undo', () => {
  test('says what goes back, and the Undo is listed as a change', async () => {
    const owner = await openSite(AP);
    await owner.push(owner.add({ ssid: 'Staff' }));
    const { changes } = await owner.push({ kind: 'undo' });
    expect(changes).toEqual([expect.stringMatching(/Delete .Staff/)]);
    expect(wordsOf(owner)[0]).toContain(changes[0]);
  });

  test('does not promise guest access back when its time has run out meanwhile', async () => {
    const owner = await openSite(AP);
    const until = new Date(owner.clock.now() + 300_000).toISOString();
    await owner.push({ kind: 'setGuest', enabled: true, until, create: { ...SHOP_WIFI, ssid: 'Guests' } });
    await owner.push({ kind: 'setGuest', enabled: false, until: null });
    await owner.clock.advance(400_000);
    await expect(owner.plan({ kind: 'undo' })).rejects.toThrow('“Guests” stays off');
  });

  test('names the device that is off and will keep the change', async () => {
    const owner = await openSite(AP, AP);
    await owner.push(owner.add({ ssid: 'Staff' }));
    await switchOff(owner, owner.lab.devices[1]);
    const { devices } = await owner.plan({ kind: 'undo' });
    expect(devices.filter(({ unavailable }) => unavailable).map(({ name }) => name)).toEqual([
      owner.device('ap2').name,
    ]);
  });

  test('is refused once another phone has made a later change', async () => {
    const owner = await openSite(AP);
    const other = await otherPhone(owner);
    await owner.push(owner.add({ ssid: 'Staff' }));
    await other.push(block(10));
    await expect(owner.plan({ kind: 'undo' })).rejects.toMatchObject({ kind: 'refused' });
  });
});
