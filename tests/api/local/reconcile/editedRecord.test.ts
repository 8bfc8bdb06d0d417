// The record is in a file that anyone with LuCI can edit.
import { AP, keysOf, NEW_KEY, openSite, otherPhone, problemsOf, restore } from '../smallSite';

const BLOCK = { kind: 'setRule', rule: { mac: '00:11:22:33:44:55', action: 'block', note: '' } };

const edit = (device, type, values) => {
  const sections = Object.values(device.saved('luci')).filter((section) => section['.type'] === `lanward_${type}`);
  device.editAsLuci('luci', sections[0]['.name'], values);
};
const asLaterChange = (device) => edit(device, 'change', { id: 'f00df00df00d', revision: '40' });

const EDITS = {
  'a bad MAC address': (device) => edit(device, 'rule', { mac: 'the old till' }),
  'a bad MAC address under a later revision': (device) => {
    edit(device, 'rule', { mac: 'the old till' });
    asLaterChange(device);
  },
  'the largest safe revision': (device) => edit(device, 'change', { revision: String(Number.MAX_SAFE_INTEGER) }),
  'the largest safe revision under another id': (device) =>
    edit(device, 'change', { id: 'f00df00df00d', revision: String(Number.MAX_SAFE_INTEGER) }),
  'a revision that is no number': (device) => edit(device, 'change', { revision: 'seven' }),
  'a member with a bad pin': (device) => edit(device, 'peer', { pin: 'none' }),
  'a member with the largest safe count of edits': (device) =>
    edit(device, 'peer', { edits: String(Number.MAX_SAFE_INTEGER) }),
  'no site section': (device) => edit(device, 'site', null),
};

test.each(Object.keys(EDITS))('a record with %s harms neither the site nor the phone, and is mended', async (name) => {
  const owner = await openSite(AP, AP);
  const device = owner.lab.devices[0];
  await owner.push(BLOCK);
  EDITS[name](device);
  owner.kill();
  await owner.relaunch();
  await owner.watch(30);
  // The app may put the record right by itself where no setting differs.
  if ('ap1' in problemsOf(owner)) await restore(owner, device);

  await owner.push(owner.edit({ passphrase: NEW_KEY }));
  await owner.push({ kind: 'renameDevice', deviceId: owner.device('ap1').id, name: 'Counter' });
  await owner.watch(20);
  owner.kill();
  await owner.relaunch();
  await owner.watch(20);
  expect([keysOf(owner), problemsOf(owner)]).toEqual([[NEW_KEY, NEW_KEY], {}]);
  expect(owner.api.getConfig().clientRules).toMatchObject([BLOCK.rule]);

  owner.lab.devices[1].powerOff();
  const other = await otherPhone(owner, device);
  expect([other.network().passphrase, other.device('ap1').name]).toEqual([NEW_KEY, 'Counter']);
});

test.each(['a bad MAC address under a later revision', 'the largest safe revision under another id'])(
  'a record with %s is flagged on that device alone, on every phone',
  async (name) => {
    const owner = await openSite(AP, AP);
    const other = await otherPhone(owner);
    await owner.push(BLOCK);
    EDITS[name](owner.lab.devices[0]);
    for (const phone of [owner, other]) {
      await phone.watch(30);
      expect(problemsOf(phone)).toEqual({ ap1: ['drift'] });
      expect(phone.device('ap1').problem.message).not.toContain('phone');
    }
  },
);
