// The seeded sequences, as many as asked for: npm run test:sequences -- COUNT [FIRST_SEED] [--shrink]
// A single run prints all that happens in it. --shrink first cuts a failing one down to the steps that matter.
import { parseArgs } from 'node:util';
import { runSequence, shrink } from './run';

const { positionals, values } = parseArgs({ allowPositionals: true, options: { shrink: { type: 'boolean' } } });
const [count = 1000, firstSeed = 0] = positionals.map(Number);

// Every request to a dead device makes errors, and their stacks are needed only in a replay.
if (count > 1) Error.stackTraceLimit = 0;

async function soak() {
  let failures = 0;
  for (let seed = firstSeed; seed < firstSeed + count; seed += 1) {
    const { violations, trace } = await (values.shrink ? shrink(seed) : runSequence(seed));
    if (count === 1) console.log(trace.join('\n'));
    if ((seed - firstSeed + 1) % 20 === 0) console.error(`${seed - firstSeed + 1} of ${count} have run`);
    if (violations.length === 0) continue;
    failures += 1;
    console.log(`seed ${seed}: ${violations.join('; ')}`);
  }
  console.log(`${count - failures} passed, ${failures} failed`);
  if (failures > 0 && count > 1) console.log('Replay one with: npm run test:sequences -- 1 SEED');
  process.exitCode = failures > 0 ? 1 : 0;
}

void soak();
