// The seeded fault runs, as many as asked for: npm run test:faults -- COUNT [FIRST_SEED]
import { runSeeds } from './pushRun';

const [count = 10_000, firstSeed = 0] = process.argv.slice(2).map(Number);

// Every request to a dead device makes errors, and their stacks are never shown.
Error.stackTraceLimit = 0;

void runSeeds(firstSeed, count).then((failures) => {
  for (const failure of failures) console.log(failure);
  console.log(`${count - failures.length} passed, ${failures.length} failed`);
  process.exitCode = failures.length > 0 ? 1 : 0;
});
