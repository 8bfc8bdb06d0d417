import { createManualClock, createRealTimeClock } from '@/lab';

test.each([
  ['manual', createManualClock, 'advance'],
  ['real-time', createRealTimeClock, 'step'],
])('the %s clock runs due timers in order, with those that their promises add', async (_, create, move) => {
  const clock = create();
  const fired = [];
  const note = (name) => () => fired.push(name);
  clock.after(300_000, note('third'));
  clock.after(300_000, note('fourth'));
  clock.after(900_000, note('not yet due'));
  clock.after(150_000, note('cancelled'))();
  new Promise((resolve) => clock.after(100_000, resolve))
    .then(note('first'))
    .then(() => clock.after(50_000, note('second')));
  await clock[move](400_000);
  expect(fired).toEqual(['first', 'second', 'third', 'fourth']);
});

test('run stops when the work ends, and rejects when nothing can end it', async () => {
  const clock = createManualClock(0);
  clock.after(9000, () => {});
  await clock.run(new Promise((resolve) => clock.after(500, resolve)));
  expect(clock.now()).toBe(500);
  await expect(clock.run(new Promise(() => {}))).rejects.toThrow('Still waiting');
});
