import fc from 'fast-check';
import { outcomeOf, wasKept } from '@/domain/pushOutcome';
import { devicePushSchema } from '@/types/push';
import { SEEDED } from './configs';

const report = (states, more = {}) => ({
  running: false,
  missingClients: [],
  devices: states.map((state) => ({ state })),
  ...more,
});

test.each([
  [[], 'done', true],
  [['ok', 'ok'], 'done', true],
  [['ok', 'pending'], 'pending', true],
  [['radar'], 'pending', true],
  [['ok', 'failed'], 'partial', true],
  [['ok', 'failed', 'unverified'], 'unverified', true],
  [['unverified'], 'unverified', false],
  [['failed', 'failed'], 'failed', false],
])('devices that ended %j make the outcome %s', (states, outcome, kept) => {
  expect([outcomeOf(report(states)), wasKept(report(states))]).toEqual([outcome, kept]);
});

test('a push reads as done only once it has ended, with every device ok and every client back', () => {
  const states = fc.array(fc.oneof(fc.constant('ok'), fc.constantFrom(...devicePushSchema.shape.state.options)), {
    maxLength: 3,
  });
  fc.assert(
    fc.property(states, fc.boolean(), fc.subarray(['Printer']), (ended, running, missingClients) => {
      const allWell = !running && missingClients.length === 0 && ended.every((state) => state === 'ok');
      expect(outcomeOf(report(ended, { running, missingClients })) === 'done').toBe(allWell);
    }),
    SEEDED,
  );
});
