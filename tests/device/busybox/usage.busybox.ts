// The usage job under BusyBox, on the same cases as its model in the lab. A script stands in for nlbwmon's client.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import cases from '@/tests/api/openwrt/usageCases.json';

const HEADER = 'proto\tport\tconns\trx_bytes\trx_pkts\ttx_bytes\ttx_pkts\tlayer7';
const busybox = execFileSync('sh', ['-c', 'command -v busybox'], { encoding: 'utf8' }).trim();
let folder;

beforeEach(() => {
  folder = mkdtempSync(`${tmpdir()}/lanward-usage-`);
  for (const applet of ['sh', 'awk', 'cat', 'cut', 'mkdir', 'mv']) symlinkSync(busybox, `${folder}/${applet}`);
});
afterEach(() => rmSync(folder, { recursive: true }));

/** nlbwmon gives a row for each port, and no name for a port that it does not know. */
function setCounters(totals) {
  const rows = Object.entries(totals).flatMap(([app, bytes]) => {
    const name = app === 'Other' ? '' : app;
    return [`TCP\t1\t9\t${bytes - 1}\t9\t0\t9\t${name}`, `UDP\t1\t9\t0\t9\t1\t9\t${name}`];
  });
  writeFileSync(`${folder}/table`, `${[HEADER, ...rows].join('\n')}\n`);
  writeFileSync(`${folder}/nlbw`, `#!${folder}/sh\ncat ${folder}/table\n`, { mode: 0o755 });
}

function usage(uptime, ...args) {
  writeFileSync(`${folder}/uptime`, `${uptime}.42 17.00\n`);
  const env = { PATH: folder, USAGE_STORE: `${folder}/store`, USAGE_UPTIME: `${folder}/uptime` };
  return spawnSync(`${folder}/sh`, ['device/programs/usage', ...args], { env, encoding: 'utf8' });
}

test.each(cases)('the usage job $name', ({ records, now, totals, report }) => {
  for (const [at, counted] of records) {
    setCounters(counted);
    expect(usage(at, 'record')).toMatchObject({ status: 0, stdout: '', stderr: '' });
  }
  setCounters(totals);
  const { status, stdout } = usage(now);
  expect([status, stdout.replaceAll('\t', ' ').split('\n').filter(Boolean).sort()]).toEqual([0, [...report].sort()]);
});

test('the usage job exits with 3 without nlbwmon', () => {
  expect(usage(600)).toMatchObject({ status: 3, stdout: '' });
});
