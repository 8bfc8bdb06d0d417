import { keysOnAir, openShop, secondPhone, shopOf } from '../shop';

const inUse = { ssid: 'Back-Office', key: 'ledger-and-stock' };

async function takenOver() {
  const owner = await openShop({ scenario: shopOf({}, { prepared: false, password: 'office-admin-1', inUse }) });
  const [other, office] = owner.lab.devices;
  const found = office.saved('wireless');
  await owner.push({ kind: 'takeOver', ssid: inUse.ssid });
  return { owner, other, office, found };
}

test('a network is given back after later changes, under a new name, and from another phone', async () => {
  const { owner, other, office, found } = await takenOver();
  await owner.push(owner.edit({ ssid: 'Accounts', passphrase: 'a-new-passphrase' }, inUse.ssid));
  const second = await secondPhone(owner);
  expect(second.api.getTakenOver()).toEqual([{ ssid: inUse.ssid, networkId: owner.network('Accounts').id }]);
  await second.push({ kind: 'giveBack', ssid: inUse.ssid });
  expect(office.saved('wireless')).toEqual(found);
  expect([keysOnAir(other, 'Accounts'), second.api.getTakenOver()]).toEqual([[], []]);
});

test('one that was deleted stays off until it is given back, and Undo switches it off again', async () => {
  const { owner, office } = await takenOver();
  await owner.push({ kind: 'deleteNetwork', id: owner.network(inUse.ssid).id });
  expect([keysOnAir(office, inUse.ssid), owner.api.getTakenOver()]).toEqual([[], [{ ssid: inUse.ssid }]]);
  await owner.push({ kind: 'giveBack', ssid: inUse.ssid });
  expect(keysOnAir(office, inUse.ssid)).toEqual([inUse.key]);
  await owner.push({ kind: 'undo' });
  expect(keysOnAir(office, inUse.ssid)).toEqual([]);
});
