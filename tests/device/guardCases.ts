// One table of cases for the guard. It runs on the lab's model and on the real script under BusyBox.

const CASES = [
  { name: 'undoes a change that awaits its confirmation', steps: 'stage arm apply', holds: 'old' },
  { name: 'keeps a change from the moment that it is settled', steps: 'stage arm apply confirm settle', holds: 'new' },
  { name: 'keeps a confirmed change that nobody settled', steps: 'stage arm apply confirm wait', holds: 'new' },
  { name: 'does not settle before the confirmation', steps: 'stage arm apply settle:1', holds: 'old' },
  { name: 'stays armed when another phone settles before the apply', steps: 'stage arm settle apply', holds: 'old' },
  { name: 'stays armed when another phone tries to arm', steps: 'stage arm apply arm:3', holds: 'old' },
  { name: 'replays nothing after a rollback', steps: 'stage arm apply rollback wait edit', holds: 'edited' },
  { name: 'replays nothing when the apply never came', steps: 'stage arm wait edit', holds: 'edited' },
  { name: 'replays nothing at a later start', steps: 'stage arm apply cut edit', holds: 'edited' },
  {
    name: 'undoes only the second of two quick changes',
    steps: 'stage arm apply confirm stageAgain arm apply',
    holds: 'new',
  },
  {
    name: 'does not take the next apply, from LuCI, for its own',
    steps: 'stage arm apply confirm stageAgain apply settle confirm',
    holds: 'newer',
  },
];

/** `guarded()` gives a device with helpers, and rpcd's moves on it. Every case ends with a power cut. */
export function describeGuard(guarded) {
  async function play(steps) {
    const rig = await guarded();
    const set = (note) =>
      ['wireless', 'network'].forEach((config) => rig.device.editAsLuci(config, 'mine', { note }, 'x'));
    set('old');
    const moves = {
      ...rig,
      stage: () => rig.stage('new'),
      stageAgain: () => rig.stage('newer'),
      edit: () => set('edited'),
      editElsewhere: () => rig.device.editAsLuci('firewall', 'mine', { note: 'edited' }, 'x'),
    };
    for (const [move, code = 0] of `${steps} cut`.split(' ').map((step) => step.split(':'))) {
      const result = await moves[move]();
      if (move === 'arm' || move === 'settle') expect([move, result.code]).toEqual([move, Number(code)]);
    }
    return (config) => rig.device.saved(config).mine.note;
  }

  test.each(CASES)('the guard $name', async ({ steps, holds }) => {
    const noteIn = await play(steps);
    expect([noteIn('wireless'), noteIn('network')]).toEqual([holds, holds]);
  });

  test('the guard leaves alone the files that the change did not touch', async () => {
    const noteIn = await play('stage arm apply editElsewhere');
    expect([noteIn('wireless'), noteIn('firewall')]).toEqual(['old', 'edited']);
  });

  test('a guard without room leaves the apply nothing to save', async () => {
    const noteIn = await play('stage fillFlash arm:4 apply confirm');
    expect(noteIn('wireless')).toBe('old');
  });
}
