// Long waits pass a second at a time, on the page and in the lab together, so no real timeout is shortened.
import { setTimeout as pause } from 'node:timers/promises';
import { expect, type Locator, type Page } from '@playwright/test';
import type { RealTimeClock } from '@/lab';
import type { Preview } from '@/preview/server';

export function stepClocks(page: Page, clock: RealTimeClock, preview: Preview) {
  async function finishConversation() {
    const giveUpAt = Date.now() + 3000;
    do {
      while (preview.isBusy() && Date.now() < giveUpAt) await pause(3);
      // A busy page answers this only after it has dealt with the last reply.
      await page.evaluate(() => 0);
    } while (preview.isBusy() && Date.now() < giveUpAt);
  }

  async function step(seconds: number) {
    await finishConversation();
    for (let passed = 0; passed < seconds; passed++) {
      await clock.step(1000);
      await page.clock.fastForward(1000);
      await finishConversation();
    }
  }

  /** Steps until the locator is visible or the function gives true. Fails after `limitSeconds`. */
  async function stepUntil(goal: Locator | (() => boolean | Promise<boolean>), limitSeconds = 60) {
    const reached = typeof goal === 'function' ? goal : () => goal.filter({ visible: true }).count().then(Boolean);
    for (let passed = 0; passed < limitSeconds && !(await reached()); passed++) await step(1);
    await expect.poll(reached, { message: `${goal} within ${limitSeconds} s`, timeout: 2000 }).toBe(true);
  }

  return { step, stepUntil };
}
