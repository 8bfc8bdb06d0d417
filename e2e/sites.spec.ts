import { expect, expectAccessible, test } from './support';
import { heading, tap } from './support/byName';

test('acceptance 1: a fresh install shows "No sites yet" with both setup buttons', async ({ page, launch }) => {
  await launch({ path: '/settings' });
  await expect(heading(page, 'No sites yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import a site file' })).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Connect to a dashboard');
  await expect(page).toHaveURL(/\/dashboard-login$/);
  await tap(page, 'Back');
  await tap(page, 'Set up a new network');
  await expect(page).toHaveURL(/\/setup$/);
});

test('a damaged site list is reported and kept, and the owner can start again', async ({ page, launch }) => {
  const damaged = '{"version":1,"secretRefs":[],"data":{"entr';
  await page.addInitScript((text) => localStorage.setItem('lanward.sites', text), damaged);
  await launch();
  await expect(heading(page, 'Your sites could not be read')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Start a new list');
  await page.getByRole('dialog').getByRole('button', { name: 'Start a new list' }).click();
  await expect(heading(page, 'No sites yet')).toBeVisible();
  expect(await page.evaluate(() => Object.values(localStorage))).toContain(damaged);
});

test('a new list keeps the sites that can be read, and no secret of the others', async ({ page, launch }) => {
  const { phone } = await launch({ site: { devices: ['router'] } });
  await expect(heading(page, 'Overview')).toBeVisible();
  const refs = ['a', 'b'].map((digit) => `lanward.${digit.repeat(24)}`);
  refs.forEach((ref) => phone.secrets.set(ref, 'left behind'));
  await page.addInitScript(([local, dashboard]) => {
    localStorage.setItem('lanward.sites', '{');
    localStorage.setItem('lanward.site.lost', `{"version":1,"secretRefs":["${local}"],`);
    localStorage.setItem('lanward.dashboard.https://example.com', `{"version":1,"secretRefs":["${dashboard}"],`);
  }, refs);
  await page.reload();
  await tap(page, 'Start a new list');
  await page.getByRole('dialog').getByRole('button', { name: 'Start a new list' }).click();
  await tap(page, /^Corner Shop/);
  await expect(page.getByRole('button', { name: 'Devices online: 1' })).toBeVisible();
  expect([...phone.secrets.values()]).not.toContain('left behind');
});

test('an unknown link leads to the site list', async ({ page, launch }) => {
  await launch({ path: '/no-such-page' });
  await expect(heading(page, 'No sites yet')).toBeVisible();
  await expectAccessible(page);
});

test('a site whose own data is damaged says so in the list, and can be removed', async ({ page, launch }) => {
  const { phone } = await launch({ site: { devices: ['router'] }, path: '/more' });
  await expect(heading(page, 'More')).toBeVisible();
  await page.addInitScript(() => {
    const key = Object.keys(localStorage).find((name) => /^lanward\.site\.[^.]+$/.test(name));
    localStorage.setItem(key, localStorage.getItem(key).slice(0, -20));
  });
  await page.reload();
  await tap(page, /^Corner Shop/);
  await expect(page.getByRole('alert')).toContainText('damaged');
  await tap(page, 'Remove this site');
  await tap(page, 'Remove');
  await expect(heading(page, 'No sites yet')).toBeVisible();
  expect(phone.secrets.size).toBe(0);
});

test('Settings renames a site, changes its admin password and removes it', async ({ page, launch }) => {
  const { lab, phone, stepUntil } = await launch({ site: { devices: ['router', 'floor'] } });
  await tap(page, 'Site settings');
  await expectAccessible(page);

  await tap(page, /^Site name/);
  await page.getByLabel('Site name').fill('Café du Nord');
  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await expectAccessible(page);
  await tap(page, 'Save');
  await tap(page, 'Apply');
  await stepUntil(heading(page, 'Café du Nord'));

  await tap(page, /^Admin password/);
  await page.getByLabel('New admin password').fill('a new long password');
  await page.getByLabel('Type it again').fill('a new long passwort');
  await tap(page, 'Save');
  await expect(page.getByText('Type the same password in both fields.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Type it again').fill('a new long password');
  await tap(page, 'Save');
  await stepUntil(page.getByText('The admin password is changed.'));
  expect(['router', 'floor'].map((name) => lab.device(name).password)).toEqual(Array(2).fill('a new long password'));

  await tap(page, 'Remove site from this phone');
  await tap(page, 'Remove');
  await expect(heading(page, 'No sites yet')).toBeVisible();
  expect(phone.secrets.size).toBe(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Café');
  expect(
    lab
      .device('router')
      .onAir()
      .map(({ ssid }) => ssid),
  ).toContain('Shop-WiFi');
});

test('Support says that a case is public before opening it with the site and model', async ({ page, launch }) => {
  await page.addInitScript(() => (window.open = (url) => (sessionStorage.setItem('opened', String(url)), null)));
  await launch({ site: { devices: ['router'] }, path: '/more' });
  await expect(heading(page, 'More')).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^Support/);
  await expect(heading(page, 'Support')).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^Open a case/);
  await expect(heading(page, 'This page is public')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Continue');
  const opened = new URL(await page.evaluate(() => sessionStorage.getItem('opened')));
  expect(opened.host).toBe('forum.openwrt.org');
  expect(opened.searchParams.get('body')).toContain('Site: Corner Shop\nModel: Lab RT-300');
});
