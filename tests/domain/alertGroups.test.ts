import fc from 'fast-check';
import { groupByDay, groupBySeverity, worstOpenSeverity } from '@/domain/alertGroups';
import { SEVERITIES } from '@/types/alert';
import { formatInZone } from '@/utils/time';

const alert = (time, severity = 'info', acknowledged = false) => ({
  id: time,
  siteId: 's',
  message: '',
  time,
  severity,
  acknowledged,
});
const titleOf = (time, zone, now) => groupByDay([alert(time)], zone, Date.parse(now))[0].title;

test.each([
  ['just after the site’s midnight', 'Pacific/Auckland', '2027-01-06T11:00:00Z', '2027-01-06T12:00:00Z', 'Today'],
  ['just before it', 'Pacific/Auckland', '2027-01-06T10:59:59Z', '2027-01-06T12:00:00Z', 'Yesterday'],
  ['the same moment further west', 'Europe/London', '2027-01-06T10:59:59Z', '2027-01-06T12:00:00Z', 'Today'],
  ['the start of a 25-hour yesterday', 'Europe/London', '2027-10-30T23:00:00Z', '2027-11-01T09:00:00Z', 'Yesterday'],
  ['the hour before a 23-hour yesterday', 'Europe/London', '2027-03-27T23:30:00Z', '2027-03-29T09:00:00Z', 'Older'],
  ['a server whose clock runs ahead', 'Europe/London', '2027-01-07T00:01:00Z', '2027-01-06T23:59:00Z', 'Today'],
])('an alert from %s is grouped by the site’s day', (_case, zone, time, now, title) => {
  expect(titleOf(time, zone, now)).toBe(title);
});

test('Critical comes above Warning above Info, and empty groups are left out', () => {
  const titles = (severities) => groupBySeverity(severities.map((one) => alert('', one))).map((group) => group.title);
  expect(titles(['info', 'critical', 'warning'])).toEqual(['Critical', 'Warning', 'Info']);
  expect(titles(['info', 'critical'])).toEqual(['Critical', 'Info']);
});

test('the worst open severity ignores acknowledged alerts', () => {
  expect(worstOpenSeverity([alert('', 'critical', true), alert('', 'info'), alert('', 'warning')])).toBe('warning');
  expect(worstOpenSeverity([alert('', 'critical', true)])).toBeNull();
});

test('grouping keeps every alert once, newest first, and Today holds exactly the site’s date', () => {
  const now = Date.parse('2027-03-15T06:00:00Z');
  const zones = fc.constantFrom('America/Los_Angeles', 'Asia/Kathmandu', 'Pacific/Kiritimati', 'Etc/UTC');
  const entries = fc.array(fc.tuple(fc.integer({ min: 0, max: 4 * 24 * 60 }), fc.constantFrom(...SEVERITIES)));
  fc.assert(
    fc.property(zones, entries, (zone, made) => {
      const alerts = made
        .sort(([one], [other]) => one - other)
        .map(([minutes, severity]) => alert(new Date(now - minutes * 60_000).toISOString(), severity));
      const days = groupByDay(alerts, zone, now);
      const dateOf = (time) => formatInZone(time, zone, 'yyyy-MM-dd');
      expect(days.flatMap((group) => group.alerts)).toEqual(alerts);
      expect(days.find((group) => group.title === 'Today')?.alerts ?? []).toEqual(
        alerts.filter((one) => dateOf(one.time) === dateOf(now)),
      );
      expect(groupBySeverity(alerts).flatMap((group) => group.alerts)).toEqual(
        [...alerts].sort((one, other) => SEVERITIES.indexOf(one.severity) - SEVERITIES.indexOf(other.severity)),
      );
    }),
    { seed: 8, numRuns: 60 },
  );
});
