import type { Page } from '@playwright/test';
import { providerShop } from '@/lab';
import { SHOP_ADMIN, SHOP_WIFI } from '@/mocks/labSite';
import { shopOf } from '@/tests/api/local/shop';
import { expect, expectAccessible, type Launched, test } from './support';
import { heading, tap } from './support/byName';

/** From the list of found devices to the review, calling `onStep` on each step before it is left. */
async function fillIn(page: Page, onStep = async () => {}) {
  const next = async () => {
    await onStep();
    await tap(page, /^Continue/);
  };
  await next();
  await expect(heading(page, 'Primary device')).toBeVisible();
  await next();
  await page.getByLabel('Admin password').fill(SHOP_ADMIN.password);
  await next();
  await page.getByLabel('Site name').fill('Corner Shop');
  await next();
  await page.getByLabel('Network name').fill(SHOP_WIFI.ssid);
  await page.getByLabel('Wi-Fi password').fill(SHOP_WIFI.passphrase);
  await next();
  await expect(heading(page, 'Review and apply')).toBeVisible();
}

async function joinNewWifi(page: Page, { lab, phone, stepUntil }: Launched) {
  await phone.visitSettings(() => lab.phone.join(SHOP_WIFI.ssid, SHOP_WIFI.passphrase));
  await stepUntil(heading(page, 'Your network is ready'));
  await expect(page.getByRole('button', { name: /^Add: Guests/ })).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Go to Overview');
  await expect(heading(page, 'Overview')).toBeVisible();
  expect(
    lab.visibleNetworks().filter(({ ssid }) => lab.devices.some((one) => one.label?.setup?.ssid === ssid)),
  ).toEqual([]);
}

test('acceptance 2: the wizard puts Shop-WiFi on air on one access point behind the provider’s router', async ({
  page,
  launch,
}) => {
  const world = await launch({ scenario: providerShop });
  const { lab, phone, stepUntil } = world;
  await tap(page, 'Set up a new network');
  await expect(page.getByRole('img', { name: /A cable runs/ })).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Allow access and find devices');
  await expect(page.getByRole('checkbox')).toBeChecked();
  await fillIn(page, () => expectAccessible(page));
  await expect(page.getByText('United Kingdom · London time')).toBeVisible();
  await expectAccessible(page);
  expect(lab.device('ap').password).toBeNull();

  await tap(page, 'Apply');
  await expect(page.getByRole('progressbar', { name: /^Access point/ })).toBeVisible();
  await stepUntil(heading(page, 'Join your Wi-Fi'));
  await expect(page.getByText(SHOP_WIFI.passphrase)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'I have joined');
  await expect(page.getByText(/still on the setup Wi-Fi/)).toBeVisible();
  await tap(page, 'Open Wi-Fi settings');
  await expect.poll(() => phone.opened).toContain('wifiSettings');
  await joinNewWifi(page, world);

  await page.getByRole('tab', { name: 'Devices' }).click();
  await expect(page.getByRole('button', { name: /^Access point.*Online/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Network' }).click();
  await expect(page.getByRole('button', { name: /^Shop-WiFi/ })).toBeVisible();
  expect(lab.device('ap').password).toBe(SHOP_ADMIN.password);
  expect(
    lab
      .device('ap')
      .onAir()
      .map(({ ssid }) => ssid),
  ).toEqual(['Shop-WiFi', 'Shop-WiFi']);
});

test('the review offers the helpers for a device in use, and unticking installs nothing', async ({ page, launch }) => {
  const scenario = shopOf({ prepared: false, inUse: { ssid: 'Office', key: 'office-key-1' } });
  const { lab, step, stepUntil } = await launch({ scenario });
  await tap(page, 'Set up a new network');
  await tap(page, 'Allow access and find devices');
  await stepUntil(page.getByRole('checkbox'));
  await page.getByRole('checkbox').click();
  await fillIn(page);
  const offer = page.getByRole('checkbox', { name: /^Install helpers/ });
  await expect(offer).toBeChecked();
  await expectAccessible(page);
  await offer.click();
  await tap(page, 'Apply');
  await stepUntil(() =>
    lab
      .device('ap1')
      .onAir()
      .some(({ ssid }) => ssid === SHOP_WIFI.ssid),
  );
  await step(15);
  expect(lab.requests.filter(({ calls }) => calls.includes('file write'))).toEqual([]);
});

test('Back keeps what was typed, and a switch alone is not enough', async ({ page, launch }) => {
  const { stepUntil } = await launch();
  await tap(page, 'Set up a new network');
  await tap(page, 'Allow access and find devices');
  await stepUntil(page.getByText('4 devices found'));
  await expectAccessible(page);
  const accessPoints = page.getByRole('checkbox', { name: /^(Access point|Router)/ });
  for (const box of await accessPoints.all()) await box.click();
  await expect(page.getByText(/Tick an access point too/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await accessPoints.first().click();
  await fillIn(page);

  await tap(page, /^admin/);
  await page.getByLabel('Admin username').fill('owner');
  await tap(page, 'Continue');
  await expect(page.getByRole('button', { name: /^owner/ })).toBeVisible();
  await tap(page, 'Back');
  await expect(page.getByLabel('Wi-Fi password')).toHaveValue(SHOP_WIFI.passphrase);
  await page.getByLabel('Wi-Fi password').fill('7-chars');
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveText('Use 8–63 characters.');
  await tap(page, 'Back');
  await expect(page.getByLabel('Site name')).toHaveValue('Corner Shop');
  await tap(page, 'Back');
  await expect(page.getByLabel('Admin password')).toHaveValue(SHOP_ADMIN.password);
  await tap(page, 'Back');
  await page.getByRole('radio', { name: /^Switch/ }).click();
  await expect(page.getByRole('radio', { name: /^Switch/ })).toBeChecked();
  for (let step = 3; step > 0; step--) await tap(page, 'Back');
  await tap(page, 'Discard');
  await expect(page.getByText('No sites yet')).toBeVisible();
});

test('a device that goes silent fails with Retry, and setup carries on after a restart', async ({ page, launch }) => {
  const world = await launch({ path: '/setup' });
  const { lab, step, stepUntil } = world;
  await tap(page, 'Allow access and find devices');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await fillIn(page);
  lab.device('switch').powerOff();
  await tap(page, 'Apply');
  await expect(page.getByRole('progressbar')).toHaveCount(3);
  await stepUntil(heading(page, 'Not finished yet'), 130);
  await expect(page.getByRole('alert')).toContainText('stopped answering');
  await expect(heading(page, 'Step 7 of 7')).toBeVisible();
  await expectAccessible(page);

  lab.device('switch').powerOn();
  await page.goto(new URL('/', page.url()).href);
  await step(1);
  await tap(page, /^Retry Switch/);
  await stepUntil(heading(page, 'Join your Wi-Fi'), 90);
  // Outside the wizard, it goes straight to the site.
  await world.phone.visitSettings(() => lab.phone.join(SHOP_WIFI.ssid, SHOP_WIFI.passphrase));
  await stepUntil(heading(page, 'Overview'));
  expect(lab.device('switch').password).toBe(SHOP_ADMIN.password);
  expect(lab.device('office').passwordsReceived).not.toContain(SHOP_ADMIN.password);
});

test('the wizard stays on a step that fails, and names the cause', async ({ page, launch }) => {
  const { lab, phone, stepUntil } = await launch({ scenario: providerShop, path: '/setup' });
  lab.phone.permission = 'denied';
  await tap(page, 'Allow access and find devices');
  await expect(heading(page, 'Local network access is off')).toBeVisible();
  await expect(heading(page, 'Step 1 of 7')).toBeVisible();

  await phone.visitSettings(() => {
    Object.assign(lab.phone, { permission: 'granted', mobileData: true });
    lab.phone.leaveWifi();
  });
  await expect(heading(page, 'This phone is on mobile data')).toBeVisible();
  await expectAccessible(page);
  expect(lab.requests).toEqual([]);

  const { ssid, key } = lab.device('ap').label.setup;
  lab.phone.join(ssid, key);
  lab.phone.vpn = 'blocksLan';
  await tap(page, 'Retry');
  await stepUntil(heading(page, 'No devices found'), 35);
  await expect(page.getByText('A VPN is on')).toBeVisible();
  await expectAccessible(page);

  lab.phone.vpn = 'off';
  await tap(page, 'Retry');
  await expect(page.getByRole('checkbox')).toBeChecked();
});
