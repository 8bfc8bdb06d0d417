import { SHOP_ADMIN, SHOP_DETAILS } from '@/mocks/labSite';
import { expect, expectAccessible, test } from './support';
import { heading, tap } from './support/byName';

test('a refused password returns the owner to login', async ({ page, launch }) => {
  const { stepUntil } = await launch({
    site: { devices: ['router'] },
    // As after a change of password from another phone.
    before: ({ phone }) =>
      phone.secrets.forEach((secret, key) => secret === SHOP_ADMIN.password && phone.secrets.set(key, 'an-older-one')),
  });
  await stepUntil(heading(page, 'Sign in'));
  await tap(page, 'Forgot password?');
  await expect(page.getByText('If another phone still opens this site')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Close');

  await tap(page, 'All sites');
  await tap(page, new RegExp(`^${SHOP_DETAILS.name}`));
  await page.getByLabel('Admin password').fill('still-wrong');
  await tap(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('not the admin password');
  await expectAccessible(page);
  await page.getByLabel('Admin password').fill(SHOP_ADMIN.password);
  await tap(page, 'Sign in');
  await expect(heading(page, 'Overview')).toBeVisible();
});

test('a replacement phone opens the site from one device and the admin password', async ({ page, launch }) => {
  const { lab, phone } = await launch({ site: { devices: ['router', 'floor', 'switch'] } });
  await expect(heading(page, 'Overview')).toBeVisible();
  await page.addInitScript(() => localStorage.clear());
  await page.goto(new URL('/', page.url()).href);
  phone.secrets.clear();

  await tap(page, /^Open an existing site/);
  await tap(page, /^Switch/);
  await tap(page, 'Forgot password?');
  await page.getByRole('dialog', { name: 'Forgot password?' }).getByRole('button', { name: 'Close' }).click();
  const heard = lab.device('floor').passwordsReceived.length;
  await page.getByLabel('Admin password').fill(SHOP_ADMIN.password);
  await expectAccessible(page);
  await tap(page, 'Unlock');
  await expect(page.getByText('This site has 3 devices')).toBeVisible();
  await expectAccessible(page);
  expect(lab.device('floor').passwordsReceived.slice(heard)).not.toContain(SHOP_ADMIN.password);

  await tap(page, 'Open site');
  await page.getByRole('tab', { name: 'Devices' }).click();
  await expect(page.getByRole('button', { name: /Online/ })).toHaveCount(3);
  await page.getByRole('tab', { name: 'Network' }).click();
  await expect(page.getByRole('button', { name: /^Shop-WiFi/ })).toBeVisible();
  expect(lab.device('office').passwordsReceived).not.toContain(SHOP_ADMIN.password);
});

test('opening a site that this phone has does not list it twice', async ({ page, launch }) => {
  const { stepUntil } = await launch({ site: { devices: ['router'] }, path: '/setup/existing' });
  const router = page.getByRole('button', { name: /192\.168\.1\.1\b/ });
  await stepUntil(router);
  await router.click();
  await page.getByLabel('Admin password').fill(SHOP_ADMIN.password);
  await tap(page, 'Unlock');
  await expect(page.getByText('This phone already has this site')).toBeVisible();
  await tap(page, 'Open site');
  await tap(page, 'Corner Shop: all sites');
  await expect(page.getByRole('button', { name: /^Corner Shop\s*Local/ })).toHaveCount(1);
});
