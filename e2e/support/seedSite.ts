// Starts a test with a site already set up: the real driver runs in Node, and the page inherits what it saved.
import type { Page } from '@playwright/test';
import type { SiteApi } from '@/api/SiteApi';
import { SavedDocument } from '@/api/SavedDocument';
import type { Lab, RealTimeClock } from '@/lab';
import { setUpSite, type SetUpOptions } from '@/mocks/labSite';
import { labPorts, type MemoryPorts } from '@/mocks/nodePorts';
import type { Preview } from '@/preview/server';
import { z } from 'zod';

export interface SiteSeed extends SetUpOptions {
  /** Further work through the driver, such as pairing the extender or pushing rules. Waits pass by themselves. */
  arrange?(api: SiteApi, lab: Lab): unknown;
}

const TICK_MS = 50;
const LIMIT_MS = 3_600_000;

async function hurry(clock: RealTimeClock, work: Promise<unknown>) {
  let settled = false;
  const mark = () => (settled = true);
  work.then(mark, mark);
  for (let passed = 0; !settled; passed += TICK_MS) {
    if (passed > LIMIT_MS) throw new Error('The site was not set up within an hour on the lab’s clock.');
    await new Promise(setImmediate);
    await clock.step(TICK_MS);
  }
  await work;
}

export async function seedSite(page: Page, preview: Preview, lab: Lab, clock: RealTimeClock, seed: SiteSeed) {
  const ports = labPorts(lab);

  async function setUp() {
    const api = await setUpSite(lab, ports, seed);
    await seed.arrange?.(api, lab);
    await handOverSite(page, preview, ports, api);
  }

  await hurry(clock, setUp());
}

/** Closes a site that was set up in Node, and gives the page what it saved. */
export async function handOverSite(page: Page, preview: Preview, ports: MemoryPorts, api: SiteApi) {
  const site = api.getSite();
  const entries = [{ site, deviceCount: api.getDevices().length, worstSeverity: null }];
  await api.close();
  const list = new SavedDocument(ports, 'lanward.sites', { version: 1, schema: z.unknown() });
  await list.save({ entries, lastOpenId: site.id });
  ports.secrets.entries.forEach((secret, key) => preview.phone.secrets.set(key, secret));
  await page.addInitScript(
    ({ origin, saved }) => {
      // A reload keeps what the app has saved since.
      if (location.origin !== origin || sessionStorage.getItem('seeded')) return;
      sessionStorage.setItem('seeded', 'yes');
      for (const [key, value] of saved) localStorage.setItem(key, value);
    },
    { origin: new URL(preview.url).origin, saved: [...ports.storage.entries] },
  );
}
