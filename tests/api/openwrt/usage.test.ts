import { noAnswer } from '@/api/http';
import { readAppUsage } from '@/api/openwrt/read/usage';
import { UsageJob } from '@/lab/usage/UsageJob';
import cases from './usageCases.json';

test.each(cases)('the lab’s usage job $name', ({ records, now, totals, report }) => {
  const job = new UsageJob();
  for (const [at, counted] of records) job.record(at, counted);
  const lines = job.report(now, totals).replaceAll('\t', ' ').split('\n').filter(Boolean);
  expect(lines.sort()).toEqual([...report].sort());
});

const device = (name, isRouter, data) => ({ name, isRouter, read: async () => [{ status: 0, data }] });
const counting = (name, isRouter, ...lines) =>
  device(name, isRouter, { code: 0, stdout: lines.map((line) => line.join('\t')).join('\n') });
const silent = (name, isRouter) => ({ name, isRouter, read: () => Promise.reject(noAnswer()) });
const read = (...sources) => readAppUsage(sources, '24h', 'site', 0);
const ranking = ({ apps }) => apps.map(({ app, bytes }) => [app, bytes]);

const floor = counting('Floor', false, ['24h', 600, 70, 'SSH']);

test('the router’s figures stand alone, ranked, with the span that they really cover', async () => {
  const router = counting('Counter', true, ['1h', 3000, 1, 'SSH'], ['24h', 7200, 5, 'SSH'], ['24h', 7200, 9, 'HTTPS']);
  const report = await read(floor, router);
  expect(ranking(report)).toEqual([
    ['Web and apps (HTTPS)', 9],
    ['SSH', 5],
  ]);
  expect(report.coverage).toMatch(/2 hours of internet traffic through Counter/);
});

test('without a router that counts, access points are added up and said to cover only guests', async () => {
  const report = await read(
    device('Counter', true, { code: 3 }),
    floor,
    counting('Yard', false, ['24h', 60, 5, 'SSH']),
    silent('Loft', false),
  );
  expect(ranking(report)).toEqual([['SSH', 75]]);
  expect(report.coverage).toMatch(/guest Wi-Fi on Floor and Yard/);
});

test('no figures come with the reason', async () => {
  expect(await read()).toEqual({ apps: [], coverage: expect.stringContaining('nlbwmon') });
  expect(await read(device('Counter', true, { code: 0 }))).toEqual({
    apps: [],
    coverage: expect.stringContaining('Nothing counted yet'),
  });
});

test('a silent router is an error, not a smaller figure', async () => {
  await expect(read(silent('Counter', true), floor)).rejects.toMatchObject({ kind: 'unreachable' });
});
