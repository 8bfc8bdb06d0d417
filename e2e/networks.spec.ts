import { SHOP_WIFI } from '@/mocks/labSite';
import { expect, expectAccessible, test } from './support';
import { changeMoves, keysOnAir } from './support/changes';

const devices = ['router', 'floor'];
const AWKWARD = String.raw`a"b#c;d\e'f`;

test('acceptance 6: a 7-character passphrase disables Save and shows the limit of 8–63', async ({ page, launch }) => {
  const { button, sheet } = changeMoves(page, await launch({ site: { devices }, path: '/network' }));
  const password = page.getByLabel('Wi-Fi password');
  await button('Add network').click();
  await page.getByLabel('Network name').fill('Staff');
  await password.fill('1234567');
  await expect(page.getByRole('alert')).toHaveText('Use 8–63 characters.');
  await expect(button('Save')).toBeDisabled();
  await expectAccessible(page);

  await password.fill('12345678');
  await expect(button('Save')).toBeEnabled();
  await button('Suggest a strong one').click();
  await expect(password).toHaveValue(/^[a-z-]{24}$/);
  await expect(password).not.toHaveAttribute('type', 'password');

  await button('Back').click();
  await button('Keep editing').click();
  await expect(page.getByLabel('Network name')).toHaveValue('Staff');
  await button('Back').click();
  await sheet('Discard your changes?').getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL(/\/network$/);
});

test('four taps from Overview put a network on air, and it can be shared, edited and deleted', async ({
  page,
  launch,
}) => {
  const world = await launch({ site: { devices } });
  const { button, review, apply } = changeMoves(page, world);
  const keys = (ssid) => devices.map((name) => keysOnAir(world.lab.device(name), ssid));

  await page.getByRole('tab', { name: 'Network' }).click();
  await button('Add network').click();
  await expect(page.getByLabel('Network name')).toBeFocused();
  await page.keyboard.type('Staff\n');
  await expect(page.getByLabel('Wi-Fi password')).toBeFocused();
  await page.keyboard.type(AWKWARD);
  await button('Save').click();
  await expect(review).toContainText('Add “Staff” (WPA2, 2.4 and 5 GHz).');
  await expect(review).toContainText('Stays connected');
  expect(keys('Staff')).toEqual([[], []]);
  await expectAccessible(page);
  await apply();
  expect(keys('Staff')).toEqual([[AWKWARD], [AWKWARD]]);
  await expect(page).toHaveURL(/\/network$/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectAccessible(page);

  await button('Share Staff').click();
  await expect(page.getByRole('img', { name: 'QR code that joins Staff' })).toBeVisible();
  await expect(page.getByText(AWKWARD)).toBeVisible();
  await expectAccessible(page);
  await button('Close').click();

  await page.getByRole('button', { name: /^Staff/ }).click();
  await button('Save').click();
  await expect(page.getByText(/^Nothing to change/)).toBeVisible();

  await page.getByRole('button', { name: /^Staff/ }).click();
  await page.getByLabel('Network name').fill('Team');
  await page.getByRole('radio', { name: 'WPA3' }).click();
  await button('Save').click();
  await expect(review).toContainText('Older printers');
  await apply();
  expect([keys('Staff'), keys('Team')]).toEqual([
    [[], []],
    [[AWKWARD], [AWKWARD]],
  ]);

  await page.getByRole('button', { name: /^Team/ }).click();
  await button('Delete network').click();
  await apply();
  expect(keys('Team')).toEqual([[], []]);
  await button('Undo').click();
  await expect(review).toContainText('puts back the settings');
  await apply();
  expect(keys('Team')).toEqual([[AWKWARD], [AWKWARD]]);
});

test('a device that fails is named with its reason, and Retry mends the site', async ({ page, launch }) => {
  const world = await launch({ site: { devices: [...devices, 'office'] }, path: '/network' });
  const { button, sheet, apply } = changeMoves(page, world);
  // Not the first to be tried, whose failure would stop the change.
  const office = world.lab.device('office');
  office.refusedSsids.add('Staff');

  await button('Add network').click();
  await page.getByLabel('Network name').fill('Staff');
  await page.getByLabel('Wi-Fi password').fill('staff-password');
  await button('Save').click();
  await apply(sheet('Applying the change'));
  await expectAccessible(page);
  const result = sheet('Some devices missed the change');
  await world.stepUntil(result, 120);
  await expect(result).toContainText('Failed: has its old settings');
  await world.stepUntil(() => !office.reloading);
  expect([keysOnAir(office, 'Staff'), keysOnAir(office, SHOP_WIFI.ssid)]).toEqual([[], [SHOP_WIFI.passphrase]]);
  await expectAccessible(page);

  office.refusedSsids.clear();
  await result.getByRole('button', { name: /^Retry / }).click();
  await apply();
  expect(keysOnAir(office, 'Staff')).toEqual(['staff-password']);
});

test('an edit made in LuCI is restored, and a hand-made network is taken over', async ({ page, launch }) => {
  const world = await launch({ site: { devices: [...devices, 'office'] }, path: '/network' });
  const { button, apply } = changeMoves(page, world);
  const floor = world.lab.device('floor');
  const { section } = floor.onAir().find(({ ssid }) => ssid === SHOP_WIFI.ssid);
  floor.editAsLuci('wireless', section, { key: 'edited-by-hand' });

  await world.stepUntil(page.getByText(/^Its Wi-Fi settings were changed outside Lanward/));
  await expectAccessible(page);
  await button('Restore').click();
  await apply();
  expect(keysOnAir(floor, SHOP_WIFI.ssid)).toEqual([SHOP_WIFI.passphrase]);
  await expect(button('Restore')).toHaveCount(0);

  await button('Take over Back-Office').click();
  await apply();
  expect(keysOnAir(floor, 'Back-Office')).toEqual(['ledger-and-stock']);
  await expect(button('Share Back-Office')).toBeVisible();
  await expect(page.getByText('Other networks')).toHaveCount(0);
});
