import { createDeviceSearch, pickedDevices } from '@/store/deviceSearch';
import { SiteError } from '@/types/errors';
import { found } from '../domain/found';

const LINK = { wifi: { address: '192.168.1.50', prefix: 24 }, mobileData: false, vpn: true };

function setUp() {
  const scans = [];
  const finder = {
    discover: (options) => new Promise((resolve, reject) => scans.push({ ...options, resolve, reject })),
    findByAddress: async (ip) => found('typed', { ip }),
    unlock: async (id) => found(id, { inUse: true }),
  };
  const search = createDeviceSearch(finder, { read: async () => LINK });
  return { scans, now: search.getState, ids: () => search.getState().devices.map(({ id }) => id) };
}

test('rows keep their place as the list grows', async () => {
  const { scans, now, ids } = setUp();
  const done = now().start();
  scans[0].onFound([found('b')]);
  scans[0].resolve([found('a'), found('b')]);
  await done;
  expect(ids()).toEqual(['b', 'a']);
  expect(now()).toMatchObject({ phase: 'finished', obstacle: null, link: LINK });
});

test('stopping keeps what was found and ignores late replies', async () => {
  const { scans, now, ids } = setUp();
  const done = now().start();
  scans[0].onFound([found('a')]);
  now().stop();
  scans[0].resolve([found('a'), found('late')]);
  await done;
  expect(scans[0].signal.aborted).toBe(true);
  expect([now().phase, ids()]).toEqual(['stopped', ['a']]);
});

test('a new search keeps devices that were typed in or unlocked, and the ticks', async () => {
  const { scans, now, ids } = setUp();
  void now().start();
  scans[0].onFound([found('gone'), found('locked', { access: 'needsPassword' })]);
  now().pick(['gone', 'locked'], true);
  expect(pickedDevices(now()).map(({ id }) => id)).toEqual(['gone']);
  await now().unlock('locked', 'its password');
  await now().addByAddress('192.168.2.9');

  void now().start();
  scans[1].onFound([found('locked', { access: 'needsPassword' })]);
  expect(ids()).toEqual(['locked', 'typed']);
  expect(pickedDevices(now()).map(({ id }) => id)).toEqual(['locked']);
});

test.each([
  [new SiteError('permission', 'No.'), { kind: 'permission' }],
  [new SiteError('noWifi', 'No.'), { kind: 'noWifi' }],
  [
    new Error('https://192.168.1.1 secret'),
    { kind: 'failed', message: expect.stringMatching(/^Something went wrong/) },
  ],
])('%s becomes an obstacle', async (error, obstacle) => {
  const { scans, now } = setUp();
  const done = now().start();
  scans[0].reject(error);
  await done;
  expect(now().obstacle).toEqual(obstacle);
});
