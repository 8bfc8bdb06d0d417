import { expect, expectAccessible, test } from './support';
import { changeMoves, keysOnAir } from './support/changes';

test('History lists adoptions and changes, newest first, and undoes the latest', async ({ page, launch }) => {
  const world = await launch({ site: { devices: ['router', 'floor'] }, path: '/network' });
  const { button, review, apply } = changeMoves(page, world);
  const entries = page.getByText(/^(Add|Delete) “/).filter({ visible: true });
  await button('Add network').click();
  await page.getByLabel('Network name').fill('Staff');
  await page.getByLabel('Wi-Fi password').fill('staff-wifi-pass');
  await button('Save').click();
  await apply();

  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^History/ }).click();
  await expect(entries).toHaveText([/Add “Staff”/, /to the site/, /to the site/]);
  await expect(page.getByText(/\d{4}, \d\d:\d\d · This phone$/)).toHaveCount(3);
  await expectAccessible(page);

  await button('Undo this change').click();
  await world.stepUntil(review);
  await expect(review).toContainText('Delete “Staff”');
  await apply();
  await expect(entries.first()).toContainText('Delete “Staff”');
  await expect(button('Undo this change')).toHaveCount(0);
  expect(keysOnAir(world.lab.device('floor'), 'Staff')).toEqual([]);
});
