import { expect, expectAccessible, test } from './support';
import { heading, tap } from './support/byName';

const openDevice = (page, device) =>
  page
    .getByRole('button')
    .filter({ hasText: `${device.address} ` })
    .click();
const confirm = (page, name) => page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

test('a device shows its readings, blinks, takes a name and asks twice before cutting this phone off', async ({
  page,
  launch,
}) => {
  const { lab, stepUntil } = await launch({ site: { devices: ['router', 'floor'] }, path: '/devices' });
  const router = lab.device('router');
  await openDevice(page, router);
  await expect(heading(page, 'Radios')).toBeVisible();
  await expect(page.getByText(/^\d+%$/)).toHaveCount(2);
  await expectAccessible(page);

  await tap(page, 'Locate');
  await stepUntil(() => router.blinking);

  await tap(page, 'Rename');
  await page.getByLabel('Device name').fill('Front counter');
  await expectAccessible(page);
  await tap(page, 'Save');
  await tap(page, 'Apply');
  await stepUntil(heading(page, 'Front counter'));

  const rebooted = () => lab.requests.some(({ calls }) => calls.includes('system reboot'));
  await tap(page, 'Reboot');
  await confirm(page, 'Reboot');
  await expect(heading(page, 'This phone may lose its Wi-Fi')).toBeVisible();
  expect(rebooted()).toBe(false);
  await confirm(page, 'Reboot anyway');
  await stepUntil(page.getByText('“Front counter” is rebooting.'));
  expect(rebooted()).toBe(true);
});

test('a stock device is left with a password of its own, and a dead one is forgotten', async ({ page, launch }) => {
  const { lab, stepUntil } = await launch({ site: { devices: ['router', 'office', 'switch'] }, path: '/devices' });
  const office = lab.device('office');
  lab.device('switch').powerOff();
  await openDevice(page, office);
  await tap(page, 'Remove');
  await confirm(page, 'Remove');
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Password to leave on it').fill('left-for-the-office');
  await confirm(page, 'Remove');
  await stepUntil(page.getByText('is no longer part of this site.'), 90);
  expect(office.password).toBe('left-for-the-office');
  expect(new Set(office.onAir().map(({ ssid }) => ssid))).toEqual(new Set(['Back-Office']));

  await openDevice(page, lab.device('switch'));
  await stepUntil(page.getByText('It is not answering.'));
  await tap(page, 'Remove');
  await confirm(page, 'Forget');
  await page.getByRole('tab', { name: 'Overview' }).click();
  await expect(page.getByRole('button', { name: 'Devices online: 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Devices offline: 0' })).toBeVisible();
});
