import { FAKE_DEVICES } from '@/mocks/fakeData';
import { steadyDevices } from '@/store/steadyDevices';

const seenAt = (minute) =>
  FAKE_DEVICES.map((device) => ({ ...device, status: 'online', lastSeen: `2027-01-06T10:0${minute}:00Z` }));

test('a poll that only moves lastSeen leaves the list as it is', () => {
  const shown = seenAt(1);
  expect(steadyDevices(shown, seenAt(2))).toBe(shown);
});

test('a device that goes offline shows when it was really last seen, and the others stay', () => {
  const [shown, latest] = [seenAt(1), seenAt(2)];
  latest[0].status = 'offline';
  const [first, second] = steadyDevices(shown, latest);
  expect(first).toBe(latest[0]);
  expect(second).toBe(shown[1]);
});

test('a first answer, a removal and a new order all show', () => {
  const shown = seenAt(1);
  expect(steadyDevices([{ ...shown[0], lastSeen: null }], [shown[0]])).toEqual([shown[0]]);
  expect(steadyDevices(shown, shown.slice(0, -1))).toEqual(shown.slice(0, -1));
  expect(steadyDevices(shown, shown.toReversed())).toEqual(shown.toReversed());
});
