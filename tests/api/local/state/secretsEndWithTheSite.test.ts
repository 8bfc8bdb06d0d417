import { eraseLocalSite } from '@/api/local';
import { AP, errorOf, NEW_KEY, openSite } from '../smallSite';

/** The app dies just after the write of that number to either store. Returns whether it has. */
function dieAfterWrite(owner, number) {
  let writes = 0;
  for (const store of [owner.ports.storage, owner.ports.secrets])
    for (const method of ['set', 'remove']) {
      const write = store[method];
      store[method] = async (...entry) => {
        await write(...entry);
        if (writes++ === number) owner.kill();
      };
    }
  return () => writes > number;
}

describe.each([
  ['a new Wi-Fi password', (owner) => owner.push(owner.edit({ passphrase: NEW_KEY }))],
  ['a new admin password', (owner) => owner.run(owner.api.changeAdminPassword('the-next-password'))],
  ['erasing the site', (owner) => owner.run(owner.api.erase())],
])('when the app dies between any two writes of %s', (name, move) => {
  test.each(name === 'erasing the site' ? [false] : [false, true])(
    'no secret outlives the site (opened again first: %s)',
    async (reopens) => {
      let number = 0;
      for (; ; number += 1) {
        const owner = await openSite(AP);
        const hasDied = dieAfterWrite(owner, number);
        await errorOf(move(owner));
        if (!hasDied()) break;
        if (reopens) await owner.relaunch().then(() => owner.run(owner.api.erase()));
        else await eraseLocalSite(owner.ports, owner.api.getSite().id);
        expect([number, [...owner.ports.secrets.entries.values()]]).toEqual([number, []]);
      }
      expect(number).toBeGreaterThan(2);
    },
  );
});
