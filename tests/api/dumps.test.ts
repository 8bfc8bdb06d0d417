import { randomUUID } from 'node:crypto';
import { createDiagnosticLog } from '@/api/diagnostics';
import { createDumps } from '@/api/dumps';
import { noAnswer } from '@/api/http';
import { readDumpParts } from '@/api/openwrt/read/dumpParts';
import { createManualClock } from '@/lab/clocks';
import { SiteError } from '@/types/errors';

function start(collect, write) {
  const clock = createManualClock();
  const log = createDiagnosticLog(clock);
  const files = new Map();
  const dumps = createDumps({
    ports: {
      clock,
      log,
      crypto: { uuid: randomUUID },
      files: { write: write ?? (async (name, text) => files.set(name, text) && name) },
    },
    site: () => ({ id: 's', name: '../Corner Café', mode: 'local', country: 'GB', timeZone: 'Europe/London' }),
    onChange: () => undefined,
    secrets: () => ['open sesame'],
    nameOf: (id) => id.toUpperCase(),
    collect: (id) => collect(id, clock),
  });
  const first = dumps.requestDump(['a', 'b']);
  return { clock, log, files, dumps, first, dump: () => dumps.getDump(first.id) };
}

const answer = async (name) => ({ name, parts: { log: 'said open sesame' }, skipped: { radios: 'None.' } });

test('a dump holds each device, lists what was skipped and has no secret', async () => {
  const { clock, files, first, dump } = start(answer);
  expect(first.state).toBe('queued');
  await clock.advance(0);
  expect(dump()).toMatchObject({ state: 'ready', filePath: 'lanward-dump-corner-café-2027-01-11-0900.json' });
  expect(dump().sizeBytes).toBe(Buffer.byteLength(files.get(dump().filePath)));
  expect(JSON.parse(files.get(dump().filePath)).devices).toEqual(
    ['a', 'b'].map((name) => ({ name, parts: { log: 'said [removed]' }, skipped: { radios: 'None.' } })),
  );
});

test('a device that returns within the limit is collected', async () => {
  const backAt = createManualClock().now() + 200_000;
  const { clock, dump } = start((id, time) =>
    id === 'b' && time.now() < backAt ? Promise.reject(noAnswer()) : answer(id),
  );
  await clock.advance(199_000);
  expect(dump()).toMatchObject({ state: 'running', doneDeviceIds: ['a'] });
  await clock.advance(11_000);
  expect(dump().state).toBe('ready');
});

test.each([
  ['never answers', () => Promise.reject(noAnswer())],
  ['hangs', () => new Promise(() => undefined)],
])('a device that %s fails the dump at 5 minutes', async (_, silent) => {
  const { clock, files, dump } = start((id) => (id === 'b' ? silent() : answer(id)));
  await clock.advance(299_999);
  expect(dump().state).toBe('running');
  await clock.advance(1);
  expect(dump()).toMatchObject({ state: 'failed', reason: expect.stringContaining('5 minutes') });
  expect(files.size).toBe(0);
});

test.each([
  ['has a changed certificate', () => Promise.reject(new SiteError('certificate', 'Why not.'))],
  ['skips every part', async (name) => ({ name, parts: {}, skipped: { log: 'Why not.' } })],
])('a device that %s is named, and the slower one is still collected', async (_, refuse) => {
  const { clock, files, dump } = start((id, time) =>
    id === 'a' ? refuse(id) : new Promise((resolve) => time.after(1000, () => resolve(answer(id)))),
  );
  await clock.advance(1000);
  expect(dump()).toMatchObject({ state: 'ready', doneDeviceIds: ['b'], missing: [{ name: 'A', reason: 'Why not.' }] });
  expect(Object.values(JSON.parse(files.get(dump().filePath)).devices[0].skipped)).toEqual(['Why not.']);
});

test('a dump to which no device gives anything fails at once, with each reason', async () => {
  const { clock, files, dump } = start(() => Promise.reject(new SiteError('certificate', 'Another certificate.')));
  await clock.advance(0);
  expect(dump()).toMatchObject({ state: 'failed', missing: Array(2).fill({ reason: 'Another certificate.' }) });
  expect(files.size).toBe(0);
});

test('a dump holds what went wrong in the app, without secrets', async () => {
  const { clock, log, files, dump } = start(answer);
  log.note('polling', new SiteError('refused', 'It echoed open sesame.'));
  await clock.advance(0);
  expect(JSON.parse(files.get(dump().filePath)).appLog).toMatchObject([
    { event: 'polling', detail: 'refused: It echoed [removed].', count: 1 },
  ]);
});

test('a dump over 200 MB is refused', async () => {
  const log = 'x'.repeat(101 * 1024 * 1024);
  const { clock, files, dump } = start(async (name) => ({ name, parts: { log }, skipped: {} }));
  await clock.advance(0);
  expect(dump()).toMatchObject({ state: 'failed', reason: expect.stringContaining('200 MB') });
  expect(files.size).toBe(0);
});

test('a full phone is reported', async () => {
  const { clock, dump } = start(answer, () => Promise.reject(new Error('ENOSPC')));
  await clock.advance(0);
  expect(dump().reason).toMatch(/Free some space/);
});

test('an OpenWrt device’s refused part is listed, its log is read the other way, and its logins are never asked for', async () => {
  const asked = [];
  const radios = { radio0: { interfaces: [{ ifname: 'wlan0' }, {}] } };
  const { parts, skipped } = await readDumpParts(async (calls) =>
    calls.map(([object, method, args]) => {
      asked.push(args?.config);
      if (object === 'log' || args?.config === 'firewall') return { status: 6 };
      return { status: 0, data: method === 'getWirelessDevices' ? radios : args };
    }),
  );
  expect(skipped).toEqual({ 'firewall settings': 'The device does not allow reading this.' });
  expect(parts).toMatchObject({
    log: { command: '/usr/libexec/syslog-wrapper' },
    'clients of wlan0': { device: 'wlan0' },
  });
  expect(asked).not.toContain('rpcd');
});
