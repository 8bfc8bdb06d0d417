// Every test gets its own lab and preview server, and fails on any console error.
import { test as base, expect } from '@playwright/test';
import { createRealTimeClock, type Lab, type LabOptions, smallShop } from '@/lab';
import { labWorld } from '@/preview/labWorld';
import { type Preview, startPreview } from '@/preview/server';
import type { SimulatedPhone } from '@/preview/SimulatedPhone';
import { readWebApp } from '@/preview/webBuild';
import { stepClocks } from './clocks';
import { seedSite, type SiteSeed } from './seedSite';

interface LaunchOptions {
  /** Default `smallShop`. */
  scenario?(options: LabOptions): Lab;
  /** Starts with the shop adopted and on “Shop-WiFi”. */
  site?: true | SiteSeed;
  /** Arranges the world after any site is set up, and before the page opens. */
  before?(world: { lab: Lab; phone: SimulatedPhone }): unknown;
  path?: string;
  /** Adds the simulator bar, which tests otherwise do without. */
  withBar?: boolean;
}

export type Launched = { lab: Lab; phone: SimulatedPhone } & ReturnType<typeof stepClocks>;

const files = readWebApp();

/** Playwright's Date ignores subclasses, which would show every site's times in the browser's own zone. */
function keepDateSubclasses() {
  globalThis.Date = new Proxy(Date, {
    construct: (Stepped, values, subclass) => Object.setPrototypeOf(new Stepped(...values), subclass.prototype),
  });
}

export const test = base.extend<{ launch(options?: LaunchOptions): Promise<Launched> }>({
  launch: async ({ page }, provide) => {
    const previews: Preview[] = [];
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));

    await provide(async ({ scenario = smallShop, site, before, path = '/', withBar = false } = {}) => {
      const clock = createRealTimeClock();
      const lab = scenario({ clock });
      const preview = await startPreview({ port: 0, files, withBar, createWorld: () => labWorld(lab) });
      previews.push(preview);
      if (site) await seedSite(page, preview, lab, clock, site === true ? {} : site);
      await before?.({ lab, phone: preview.phone });
      await page.clock.install({ time: clock.now() });
      await page.addInitScript(keepDateSubclasses);
      await page.goto(new URL(path, preview.url).href);
      return { lab, phone: preview.phone, ...stepClocks(page, clock, preview) };
    });

    const seen = [...errors];
    await Promise.all(previews.map((preview) => preview.close()));
    expect(seen, 'console errors').toEqual([]);
  },
});

export { expect };
export { expectAccessible } from './accessibility';
