import { throughputRuns } from '@/domain/throughput';
import { bytesInWords, durationInWords, momentInWords, rateInWords } from '@/utils/format';

const sample = (second, seconds, rxBytes) => ({
  siteId: 's',
  at: new Date(second * 1000).toISOString(),
  seconds,
  rxBytes,
  txBytes: 0,
  clients: 1,
});

test('the graph shows rates, so a late poll makes no spike', () => {
  const [run] = throughputRuns([sample(1000, 10, 1000), sample(1030, 30, 3000)]);
  expect(run.map((point) => point.down)).toEqual([100, 100, 100]);
  expect(run.at(-1).position).toBe(1);
});

test('time with the app closed is a gap, and samples older than ten minutes are left out', () => {
  const runs = throughputRuns([sample(100, 10, 1), sample(700, 10, 1), sample(1000, 10, 1)]);
  expect(runs.map((run) => run.at(-1).position)).toEqual([0.5, 1]);
});

test('a sample that began before the ten minutes starts at the left edge', () => {
  expect(throughputRuns([sample(2000, 900, 900)])[0].map((point) => point.position)).toEqual([0, 1]);
});

test('amounts move to the next unit instead of rounding to 1000', () => {
  expect([0, 999, 1000, 999_600, 9_960_000, 12_300_000_000].map(bytesInWords)).toEqual([
    '0 B',
    '999 B',
    '1.0 kB',
    '1.0 MB',
    '10 MB',
    '12 GB',
  ]);
  expect(rateInWords(312_500)).toBe('2.5 Mbps');
  expect([59, 60, 3660, 90_000].map(durationInWords)).toEqual(['59 s', '1 min', '1 h 1 min', '1 d 1 h']);
});

test('a time on another of the site’s days names that day', () => {
  const now = Date.parse('2027-01-06T16:00:00Z');
  expect(momentInWords('2027-01-06T14:05:00Z', 'Europe/London', now)).toBe('14:05');
  expect(momentInWords('2027-01-06T14:05:00Z', 'Asia/Tokyo', now)).toBe('23:05 on 6 Jan');
});
