import * as onAir from '@/api/openwrt/read/onAir';
import { FAULTS } from './faults';
import { runPush, runSeeds } from './pushRun';

test.each(FAULTS)('%s, at every request of a push', async (fault) => {
  const failures = [];
  let index = 0;
  for (; ; index += 1) {
    const { struck, violations } = await runPush({
      change: 'new key',
      without: 'back',
      fault,
      index,
      early: index % 2 === 0,
      undoes: index % 3 === 0,
    });
    if (!struck) break;
    if (violations.length > 0) failures.push({ index, violations });
  }
  expect(failures).toEqual([]);
  expect(index).toBeGreaterThanOrEqual(18);
});

test('seeded faults in every kind of change', async () => {
  expect(await runSeeds(0, 20)).toEqual([]);
});

test('a device that answers a push while its poll hangs is not taken for offline', async () => {
  const run = { change: 'first VLAN', fault: 'app killed', index: 18, undoes: true };
  expect(await runPush(run)).toEqual({ struck: true, violations: [] });
});

test('Retry tries a gateway that has only just restarted', async () => {
  const run = { change: 'tills', fault: 'device rebooted', index: 6, early: true };
  expect(await runPush(run)).toEqual({ struck: true, violations: [] });
});

describe('the fault test itself fails', () => {
  afterEach(() => jest.restoreAllMocks());

  test('without the rollback', async () => {
    const beforePush = ({ ports: { transport } }) => {
      const request = transport.request.bind(transport);
      jest
        .spyOn(transport, 'request')
        .mockImplementation((sent) =>
          request({ ...sent, body: sent.body.replace(/"rollback":true,"timeout":[1-9]\d*/, '"rollback":false') }),
        );
    };
    const { violations } = await runPush({
      change: 'own key',
      fault: 'reply lost',
      index: 0,
      rejoins: false,
      tamper: { beforePush },
    });
    expect(violations).toContain('front was never given back its old key');
  });

  test('without the on-air check', async () => {
    const beforePush = () => jest.spyOn(onAir, 'judgeAir').mockReturnValue({ state: 'live' });
    const { violations } = await runPush({
      change: 'refused by a radio',
      fault: 'reply lost',
      index: 0,
      tamper: { beforePush },
    });
    expect(violations).toContain('back keeps a change that is not on air');
  });

  test('without the journal', async () => {
    const afterKill = ({ ports: { storage }, api }) => {
      const key = `lanward.site.${api.getSite().id}`;
      const saved = JSON.parse(storage.entries.get(key));
      storage.entries.set(key, JSON.stringify({ ...saved, data: { ...saved.data, journal: null } }));
    };
    const { violations } = await runPush({ change: 'new key', fault: 'app killed', index: 20, tamper: { afterKill } });
    expect(violations).toContain('back is reported undefined, and has the change');
  });
});
