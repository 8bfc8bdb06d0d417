// One seeded sequence of everyday steps, judged after each of them, and then put right as its owner would.
import { HOUR } from '@/constants/timing';
import { seeded } from '../faults/faults';
import { mend } from './mend';
import { Shop } from './Shop';
import { STEPS } from './steps';

const STEPS_MAX = 100;

const DRAW = Object.entries(STEPS).flatMap(([name, [weight]]) => Array(weight).fill(name));

/** Most runs are short, since they cost less and meet as many new starts. */
export function stepsOf(seed) {
  const { below, pick } = seeded(seed);
  const length = 10 + below(pick([10, 10, 10, 20, 30, STEPS_MAX - 9]));
  // Each step has its own randomness, so that leaving one out does not change the others.
  return Array.from({ length }, () => ({ name: pick(DRAW), seed: below(2 ** 30) }));
}

async function take(shop, step) {
  const random = seeded(step.seed);
  const phone = random.pick(shop.phones);
  shop.note(`— ${step.name} (${phone.name})`);
  for (const other of shop.phones) other.inForeground = random.below(4) === 0;
  phone.getOnline();
  await phone.open();
  // Sometimes the owner is quicker than the first poll.
  if (random.below(3) > 0) phone.poll();
  await shop.wait(random.pick([0, 1, 1, 1]));
  await STEPS[step.name][1]({ shop, phone, random });
  await shop.wait(random.pick([0, 0, 5]));
  shop.judge.check();
}

/** `tamper` is given the shop once it is set up. */
export async function runSequence(seed, { steps = stepsOf(seed), tamper = (_shop) => {} } = {}) {
  const shop = new Shop(seed);
  const { clock, judge } = shop;
  async function unlessBroken(work) {
    if (judge.violations.size > 0) return;
    await clock.run(work(), 2 * HOUR).catch((error) => judge.object(`the run stopped: ${error.stack}`));
  }
  await unlessBroken(() => shop.open(seeded(~seed)));
  tamper(shop);
  for (const step of steps) await unlessBroken(() => take(shop, step));
  await unlessBroken(() => (shop.note('— the end'), mend(shop)));
  for (const phone of shop.phones) await unlessBroken(() => phone.api.erase().then(() => judge.checkErased(phone)));
  return { violations: [...judge.violations], trace: shop.trace };
}

/** Leaves out every step that a failing run can do without. */
export async function shrink(seed) {
  let steps = stepsOf(seed);
  const kindOf = ({ violations: [first] }) => first?.replace(/\d+/g, '').slice(0, 45);
  const kind = kindOf(await runSequence(seed));
  for (let size = 16; size >= 1; size /= 2)
    for (let end = steps.length; end > 0; end -= size) {
      const fewer = steps.filter((_, index) => index < end - size || index >= end);
      if (kindOf(await runSequence(seed, { steps: fewer })) === kind) steps = fewer;
    }
  return runSequence(seed, { steps });
}
