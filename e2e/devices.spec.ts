import { providerShop } from '@/lab';
import { SHOP_ADMIN, SHOP_WIFI } from '@/mocks/labSite';
import { expect, expectAccessible, test } from './support';
import { heading, tap } from './support/byName';

const ROUTER_ONLY = { site: { devices: ['router'] }, path: '/devices' };

test('acceptance 3: with local network access denied, Discover explains and starts no scan', async ({
  page,
  launch,
}) => {
  const { lab, phone, step } = await launch(ROUTER_ONLY);
  lab.phone.permission = 'denied';
  await tap(page, 'Discover');
  await expect(heading(page, 'Local network access is off')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Open settings');
  await expect.poll(() => phone.opened).toContain('appSettings');
  await step(3);
  expect(lab.requests.filter(({ host }) => host !== 'router')).toEqual([]);

  await phone.visitSettings(() => (lab.phone.permission = 'granted'));
  await expect(page.getByRole('checkbox')).toHaveCount(2);
});

test('Discover adopts many at once, and a stock device keeps its network', async ({ page, launch }) => {
  const { lab, stepUntil } = await launch(ROUTER_ONLY);
  const office = lab.device('office');
  await tap(page, 'Discover');
  await tap(page, /^Locate Switch/);
  await expect.poll(() => lab.device('switch').blinking).toBe(true);

  await tap(page, 'Add by address');
  await page.getByLabel('IP address').fill('the office one');
  await tap(page, 'Find device');
  await expect(page.getByRole('alert')).toContainText('such as 192.168.1.20');
  await expectAccessible(page);
  await page.getByLabel('IP address').fill(`http://${office.address}/cgi-bin/luci`);
  await tap(page, 'Find device');
  await page.getByLabel('Device password').fill('wrong');
  await tap(page, 'Unlock');
  await expect(page.getByRole('alert')).toContainText('did not accept');
  await expectAccessible(page);
  await page.getByLabel('Device password').fill(office.password);
  await tap(page, 'Unlock');
  await expect(page.getByText('Already in use')).toBeVisible();
  await tap(page, 'Select all');
  await expectAccessible(page);
  await tap(page, 'Adopt 3 devices');
  await expect(page.getByRole('progressbar')).toHaveCount(3);
  await stepUntil(heading(page, 'Devices'));

  const online = page.getByRole('button', { name: /Online/ });
  await expect(online).toHaveCount(4);
  await expectAccessible(page);
  expect(new Set(office.onAir().map(({ ssid }) => ssid))).toEqual(new Set(['Back-Office', 'Shop-WiFi']));

  await page.getByLabel('Search devices').fill(office.address);
  await expect(online).toHaveCount(1);
  await tap(page, /^Filter/);
  await page.getByRole('menuitem', { name: 'Switches' }).click();
  await tap(page, 'Show all devices');
  await expect(online).toHaveCount(4);
});

test('acceptance 4: a scanned extender is adopting, then online', async ({ page, launch }) => {
  const { lab, phone, stepUntil } = await launch(ROUTER_ONLY);
  const extender = lab.device('extender');
  await tap(page, 'Add extender');
  await expect.poll(() => phone.opened).toContain('camera');
  phone.showQrCode(extender.label.qr);
  const sheet = page.getByRole('dialog', { name: 'Add this extender?' });
  await expect(sheet).toContainText(extender.label.model);
  await expectAccessible(page);
  await sheet.getByRole('button', { name: 'Add extender' }).click();
  await expect(page.getByText('Adopting').filter({ visible: true })).toBeVisible();
  await expectAccessible(page);
  await stepUntil(page.getByText('The extender is online'), 180);
  await tap(page, 'Done');
  await expect(page.getByRole('button', { name: /^Extender.*Online/ })).toBeVisible();
  expect(extender.onAir().map(({ ssid }) => ssid)).toContain('Shop-WiFi');
});

test('acceptance 5: an unrelated QR code is not a supported extender code', async ({ page, launch }) => {
  const { lab, phone } = await launch(ROUTER_ONLY);
  await tap(page, 'Add extender');
  await expect.poll(() => phone.opened).toContain('camera');
  phone.showQrCode('https://example.com/menu');
  await expect(page.getByText('Not a supported extender code')).toBeVisible();
  await expectAccessible(page);

  await phone.visitSettings(() => (phone.camera = 'denied'));
  await page.getByLabel('Serial number (SN)').fill(` ${lab.device('extender').label.serial.toLowerCase()}`);
  await tap(page, 'Continue');
  await expect(page.getByRole('alert')).toContainText('Enter the pairing code');
  await expectAccessible(page);
  await page.getByLabel('Pairing code (PC)').fill('7h2k9q');
  await tap(page, 'Continue');
  await expect(page.getByRole('dialog')).toContainText(lab.device('extender').label.serial);
});

test('a changed certificate blocks the site until the owner confirms the reset', async ({ page, launch }) => {
  const { lab, phone, stepUntil } = await launch({ scenario: providerShop, site: true, path: '/devices' });
  const accessPoint = lab.device('ap');
  await expect(page.getByRole('button', { name: /Online/ })).toBeVisible();
  accessPoint.factoryReset();
  const seen = accessPoint.passwordsReceived.length;
  await stepUntil(() => lab.phone.join(accessPoint.label.setup.ssid, accessPoint.label.setup.key));
  await stepUntil(heading(page, 'The certificate has changed'));
  await expectAccessible(page);

  await tap(page, 'Adopt it again');
  await page.getByRole('checkbox', { name: /^Access point/ }).click();
  await expectAccessible(page);
  expect(accessPoint.passwordsReceived.slice(seen)).not.toContain(SHOP_ADMIN.password);
  await tap(page, 'Yes, it was reset');
  await tap(page, 'Adopt 1 device');
  await stepUntil(heading(page, 'Join your Wi-Fi'));
  phone.visitSettings(() => lab.phone.join(SHOP_WIFI.ssid, SHOP_WIFI.passphrase));
  await stepUntil(page.getByRole('button', { name: 'Devices online: 1' }));
  expect(accessPoint.password).toBe(SHOP_ADMIN.password);
});
