import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { createLab } from '@/lab';
import { addDashboard, DASHBOARD_ADDRESS, DASHBOARD_LOGIN, type LabDashboard } from '@/lab/dashboard';
import { expect, expectAccessible, test } from './support';
import { heading, tap } from './support/byName';

let dashboard: LabDashboard;

function scenario(options) {
  const lab = createLab(options);
  lab.phone.goHome();
  dashboard = addDashboard(lab);
  return lab;
}

async function fillDashboardLogin(page: Page, password = DASHBOARD_LOGIN.password) {
  await page.getByLabel('Dashboard address').fill(`${DASHBOARD_ADDRESS}/`);
  await page.getByLabel('Username').fill(DASHBOARD_LOGIN.username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await tap(page, 'Sign in');
}

/** From the login screen to the Overview of Harbour Cafe, on UTC. */
async function attachCafe(page: Page) {
  await fillDashboardLogin(page);
  await tap(page, 'Trust');
  await page.getByRole('checkbox', { name: 'Harbour Cafe' }).click();
  await page.getByLabel('Country').selectOption('IS');
  await tap(page, 'Attach 1 site');
}

const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function addJoesCafe(page: Page) {
  await openTab(page, 'Network');
  await tap(page, 'Add network');
  await page.getByLabel('Network name').fill("Joe's Cafe");
  await page.getByLabel('Wi-Fi password', { exact: true }).fill('correct horse');
  await tap(page, 'Save');
  await tap(page, 'Apply');
}

test('a self-signed dashboard gets a password only once it is trusted, and is blocked if that changes', async ({
  page,
  launch,
}) => {
  const { lab, stepUntil } = await launch({ scenario });
  await tap(page, 'Connect to a dashboard');
  await expectAccessible(page);
  await fillDashboardLogin(page, 'a-wrong-one');
  await expect(page.getByText(dashboard.host.pin.slice(0, 16).replace(/..(?!$)/g, '$&:'))).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Cancel');
  expect(lab.requests).toEqual([]);

  await tap(page, 'Sign in');
  await tap(page, 'Trust');
  await expect(page.getByRole('alert')).toContainText('does not accept that user name and password');
  await fillDashboardLogin(page);
  await page.getByRole('checkbox', { name: 'Harbour Cafe' }).click();
  await page.getByRole('checkbox', { name: 'Hill Street Books' }).click();
  await expectAccessible(page);
  await tap(page, 'Attach 2 sites');
  await openTab(page, 'Devices');
  await expect(page.getByText('Cellar-switch', { exact: true })).toBeVisible();
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).toContain('Hill Street Books');
  for (const secret of [DASHBOARD_LOGIN.password, dashboard.controller.users[0].token])
    expect(stored).not.toContain(secret);

  dashboard.host.replaceCertificate();
  await stepUntil(heading(page, 'Connection blocked'));
});

test('a user who gets no alerts, and one who loses the site, are each told so', async ({ page, launch }) => {
  const { stepUntil } = await launch({ scenario, path: '/dashboard-login' });
  const [manager] = dashboard.controller.users;
  manager.staff = false;
  await attachCafe(page);
  await stepUntil(page.getByText('check that the user has Staff status'));
  await expect(page.getByText('Nothing to report')).toBeHidden();
  manager.manages = [dashboard.books];
  await stepUntil(page.getByText('no longer manages this site').first());
  await expectAccessible(page);
});

test('acceptance 8: the Severity tab lists Critical above Warning above Info, and Time groups by day', async ({
  page,
  launch,
}) => {
  await launch({ scenario, path: '/dashboard-login' });
  await attachCafe(page);
  await openTab(page, 'Alerts');
  const lines = page
    .getByRole('heading', { name: /^(Today|Yesterday|Older|Critical|Warning|Info)$/ })
    .or(page.getByRole('button', { name: /^The device/ }));
  const [failed, memory, back, enrolled] = [/Counter has enc/, /Terrace/, /Counter is reachable/, /Cellar-switch/];
  await expect(lines).toHaveText(['Today', back, memory, 'Yesterday', failed, 'Older', enrolled]);
  await openTab(page, 'Severity');
  await expect(lines).toHaveText(['Critical', failed, 'Warning', memory, 'Info', back, enrolled]);
  await expectAccessible(page);

  await tap(page, failed);
  await tap(page, 'Acknowledge');
  await expect
    .poll(() => dashboard.controller.notices.filter(({ unread }) => !unread))
    .toMatchObject([{ level: 'error' }]);
});

test('a network change reaches a dashboard’s devices, and the one that fails is retried', async ({ page, launch }) => {
  const { stepUntil } = await launch({ scenario, path: '/dashboard-login' });
  const terrace = dashboard.controller.devices.find(({ name }) => name === 'Terrace');
  terrace.agent = 'rollsBack';
  await attachCafe(page);
  await addJoesCafe(page);
  await stepUntil(heading(page, 'Some devices missed the change'));

  terrace.agent = 'applies';
  await tap(page, 'Retry Terrace');
  await tap(page, 'Apply');
  await stepUntil(page.getByText('The change is working on'));
  expect(terrace.config.status).toBe('applied');
  expect(terrace.rendered['/etc/config/wireless']).toContain(String.raw`option ssid 'Joe'\''s Cafe'`);
});

test('a dump of two dashboard devices is shared, without secrets', async ({ page, launch }) => {
  const { stepUntil } = await launch({ scenario, path: '/dashboard-login' });
  await attachCafe(page);
  await openTab(page, 'More');
  await tap(page, /^Tech-support dump/);
  for (const name of ['Counter', 'Terrace']) await page.getByRole('checkbox', { name }).click();
  const shared = page.waitForEvent('download');
  await tap(page, 'Generate for 2 devices');
  await stepUntil(page.getByText('The dump is ready'));
  const text = await readFile(await (await shared).path(), 'utf8');
  expect(JSON.parse(text).devices).toMatchObject(
    ['Counter', 'Terrace'].map((name) => ({ name, parts: { log: expect.stringContaining('AP-ENABLED') } })),
  );
  for (const secret of ['made-by-hand-1', ...dashboard.controller.devices.map(({ key }) => key)])
    expect(text).not.toContain(secret);
});

test('a dashboard site’s export restores it after the template is deleted', async ({ page, launch }) => {
  const { step, stepUntil } = await launch({ scenario, path: '/dashboard-login' });
  const { controller } = dashboard;
  await attachCafe(page);
  await addJoesCafe(page);
  await stepUntil(page.getByText('The change is working on'));
  await openTab(page, 'More');
  await tap(page, /^Export site/);
  const shared = page.waitForEvent('download');
  await tap(page, 'Export and share');
  const file = await (await shared).path();
  expect(await readFile(file, 'utf8')).not.toContain('correct horse');

  controller.templates.pop();
  await step(10);
  await tap(page, 'Back');
  await tap(page, /^Import site/);
  const choosing = page.waitForEvent('filechooser');
  await tap(page, /^Choose/);
  await (await choosing).setFiles(file);
  await page.getByRole('radio', { name: 'Replace' }).click();
  await page.getByRole('radio', { name: 'The same equipment' }).click();
  await tap(page, 'Continue');
  await tap(page, 'Replace');
  await page.getByLabel('Admin password').fill(DASHBOARD_LOGIN.password);
  await tap(page, 'Continue');
  await page.getByLabel("Wi-Fi password for Joe's Cafe").fill('a new password');
  await tap(page, 'Review changes');
  await tap(page, 'Apply');
  await stepUntil(page.getByText('The change is working on'));
  expect(controller.devices[0].rendered['/etc/config/wireless']).toContain("option key 'a new password'");
});

test('Discover explains enrolment and lists a device that has just enrolled', async ({ page, launch }) => {
  const { stepUntil } = await launch({ scenario, path: '/dashboard-login' });
  await attachCafe(page);
  await openTab(page, 'Devices');
  await expect(page.getByText('Cellar-switch', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add extender' })).toBeHidden();
  await tap(page, 'Discover');
  await expect(page.getByText(/^None yet/)).toBeVisible();
  dashboard.controller.addDevice(dashboard.cafe, 'Kitchen');
  await stepUntil(page.getByRole('button', { name: /^Kitchen/ }));
  await expectAccessible(page);
});

test('an offline device is deleted from the dashboard without waiting for it', async ({ page, launch }) => {
  const { stepUntil } = await launch({ scenario, path: '/dashboard-login' });
  const { controller } = dashboard;
  controller.devices.find(({ name }) => name === 'Terrace').health = 'critical';
  await attachCafe(page);
  await openTab(page, 'Devices');
  await tap(page, /^Terrace.*Offline/);
  await tap(page, /^Remove/);
  await expect(page.getByRole('dialog')).toContainText('it keeps your Wi-Fi passwords');
  await tap(page, 'Forget');
  await stepUntil(heading(page, 'Devices'));
  await expect(page.getByRole('button', { name: /^Terrace/ })).toBeHidden();
  expect(controller.devices.map(({ name }) => name)).not.toContain('Terrace');
});
