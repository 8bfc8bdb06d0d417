// A new password for the network that the phone itself is on.
import { providerShop } from '@/lab';
import { SHOP_WIFI } from '@/mocks/labSite';
import { withoutGuard } from '@/tests/api/local/shop';
import { expect, expectAccessible, test } from './support';
import { changeMoves, keysOnAir } from './support/changes';

const NEW_KEY = 'a-new-password';

async function confirmNewPassword(page, launch, prepare = (_lab) => {}) {
  const world = await launch({
    scenario: providerShop,
    site: true,
    path: '/network',
    before: ({ lab }) => prepare(lab),
  });
  const moves = changeMoves(page, world);
  const { button, sheet, review } = moves;
  await page.getByRole('button', { name: /^Shop-WiFi/ }).click();
  await page.getByLabel('Wi-Fi password').fill(NEW_KEY);
  await button('Save').click();
  await expect(review).toContainText('Will be disconnected');
  await expect(review).toContainText('stays off until someone joins it');
  await button('Continue').click();
  await expect(sheet('This phone will be disconnected')).toContainText(NEW_KEY);
  const keys = () => keysOnAir(world.lab.device('ap'), SHOP_WIFI.ssid);
  expect(keys()).toEqual([SHOP_WIFI.passphrase]);
  return { ...world, ...moves, keys, guide: sheet('Rejoin the Wi-Fi') };
}

test('the owner rejoins after a restart of the app, and the change is kept', async ({ page, launch }) => {
  const { lab, phone, step, stepUntil, button, sheet, guide, keys } = await confirmNewPassword(page, launch);
  await expectAccessible(page);
  await button('Apply and rejoin').click();
  await stepUntil(guide);
  await step(40);
  await page.reload();
  await expect(guide).toContainText(NEW_KEY);
  await expect(guide.getByRole('timer')).toHaveText(/^(2:[01]|1:[3-5])\d$/);
  await expectAccessible(page);

  await button('Open Wi-Fi settings').click();
  await expect.poll(() => phone.opened).toEqual(['wifiSettings']);
  phone.visitSettings(() => lab.phone.join(SHOP_WIFI.ssid, NEW_KEY));
  const result = sheet('Change applied');
  await stepUntil(result);
  await expect(result).toContainText('Not back on the Wi-Fi yet: 5 clients');
  await expect(button('Undo the change')).toBeVisible();
  await expectAccessible(page);
  expect([keys(), lab.device('ap').applyPending]).toEqual([[NEW_KEY], false]);
});

test('the owner never rejoins: the old password returns, and the app says so', async ({ page, launch }) => {
  const { stepUntil, button, sheet, guide, keys } = await confirmNewPassword(page, launch);
  await button('Apply and rejoin').click();
  await stepUntil(guide);
  await stepUntil(() => keys().includes(NEW_KEY));
  await stepUntil(sheet('The change was not kept'), 240);
  expect(keys()).toEqual([SHOP_WIFI.passphrase]);
  await expectAccessible(page);
  await button('Done').click();
  await expect(page.getByRole('textbox', { name: 'Wi-Fi password' })).toHaveValue(NEW_KEY);
});

test('after a power cut in the countdown the old password is back, and the app says so', async ({ page, launch }) => {
  const { lab, stepUntil, button, sheet, keys } = await confirmNewPassword(page, launch);
  await button('Apply and rejoin').click();
  await stepUntil(() => keys().includes(NEW_KEY));
  lab.device('ap').reboot();
  await stepUntil(sheet('The change was not kept'), 120);
  expect(keys()).toEqual([SHOP_WIFI.passphrase]);
});

test('without helpers, a power cut leaves the new password in view, and joining settles it', async ({
  page,
  launch,
}) => {
  const { lab, stepUntil, button, sheet, snackBar, keys } = await confirmNewPassword(page, launch, withoutGuard('ap'));
  await button('Apply and rejoin').click();
  await stepUntil(() => keys().includes(NEW_KEY));
  lab.device('ap').reboot();
  const result = sheet('Not confirmed yet');
  await stepUntil(result, 240);
  await expect(result).toContainText(NEW_KEY);
  await expectAccessible(page);
  lab.phone.join(SHOP_WIFI.ssid, NEW_KEY);
  await stepUntil(sheet('Change applied').or(snackBar));
});
