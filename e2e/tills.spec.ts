// Tills are kept apart from the shop's network, and a network that was taken over is given back.
import { expect, expectAccessible, test } from './support';
import { changeMoves, keysOnAir } from './support/changes';

test('tills get a network of their own, and a network that was taken over is given back', async ({ page, launch }) => {
  const arrange = async (api) => api.push(await api.plan({ kind: 'takeOver', ssid: 'Back-Office' }));
  const world = await launch({ site: { devices: ['router', 'office'], arrange }, path: '/network' });
  const { button, sheet, review, apply } = changeMoves(page, world);
  const [router, office] = [world.lab.device('router'), world.lab.device('office')];

  await button('Add network').click();
  await page.getByRole('radio', { name: /^Tills/ }).click();
  await page.getByLabel('Network name').fill('Tills');
  await page.getByLabel('Wi-Fi password').fill('first-till-key');
  await button('Save').click();
  await expect(review).toContainText(/Router \w+ becomes the gateway of “Tills”/);
  await expectAccessible(page);
  await apply(button('Share Tills'), 120);
  expect(world.lab.visit(office, 'Tills').reach()).toMatchObject({ internet: true, lan: false, adminPage: false });

  await page.getByRole('button', { name: /^Back-Office/ }).click();
  await button('Delete network').click();
  await expectAccessible(page);
  await sheet('Switch the original back on?').getByRole('button', { name: 'Give back' }).click();
  await apply(button('Take over Back-Office'));
  expect([keysOnAir(office, 'Back-Office'), keysOnAir(router, 'Back-Office')]).toEqual([['ledger-and-stock'], []]);
});
