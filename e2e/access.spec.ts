import { providerShop } from '@/lab';
import { formatInZone } from '@/utils/time';
import { expect, expectAccessible, test } from './support';
import { changeMoves, keysOnAir } from './support/changes';

const start = { site: { devices: ['router', 'floor'] }, path: '/access' };

test('guest access is made with a time limit in the site’s zone, and ends by itself', async ({ page, launch }) => {
  const world = await launch({
    scenario: providerShop,
    path: '/access',
    site: {
      arrange: async (api) =>
        api.push(
          await api.plan({ kind: 'setDetails', details: { ...api.getConfig().details, timeZone: 'Asia/Tokyo' } }),
        ),
    },
  });
  const { button, review, apply } = changeMoves(page, world);
  const accessPoint = world.lab.device('ap');
  const inTokyo = (seconds, pattern = "yyyy-MM-dd'T'HH:mm") =>
    formatInZone(began + seconds * 1000, 'Asia/Tokyo', pattern);
  const began = world.lab.clock.now();

  await page.getByRole('switch', { name: 'Guest Wi-Fi' }).click();
  const password = await page.getByLabel('Wi-Fi password').inputValue();
  await page.getByRole('radio', { name: 'Pick a time' }).click();
  await page.getByLabel('Ends at').fill(inTokyo(-120));
  await button('Save').click();
  await expect(page.getByRole('alert')).toHaveText('That time has passed. Choose a later one.');
  await expectAccessible(page);
  await page.getByLabel('Ends at').fill(inTokyo(100));
  await button('Save').click();
  await expect(review).toContainText(`${inTokyo(100, 'HH:mm')} (site time)`);
  await apply();
  expect(keysOnAir(accessPoint, 'Corner Shop Guests')).toEqual([password]);
  await expect(page.getByRole('switch', { name: 'Guest Wi-Fi' })).toBeChecked();
  await expectAccessible(page);

  await world.stepUntil(() => keysOnAir(accessPoint, 'Corner Shop Guests').length === 0, 180);
  await world.stepUntil(page.getByText(/^Guest access ended at/));
  await expect(page.getByRole('switch', { name: 'Guest Wi-Fi' })).not.toBeChecked();
});

test('a client is blocked and unblocked by name, and another by its typed address', async ({ page, launch }) => {
  const world = await launch(start);
  const { button, review, apply } = changeMoves(page, world);
  const client = (name) => world.lab.clients.find((one) => one.name === name);

  // Blocking the phone in hand needs a second confirmation, which a double tap cannot give.
  await button('Block phone').click();
  await button('Continue').click();
  await expect(page.getByRole('dialog')).toContainText('this change blocks it');
  await button('Go back').click();
  await button('Continue').dblclick({ delay: 50 });
  await review.getByRole('button', { name: 'Close' }).click();
  expect(world.lab.devices.filter(({ applyPending }) => applyPending)).toEqual([]);

  await button('Block Shop-Laptop').click();
  await apply();
  expect(client('Shop-Laptop').joined).toBeNull();
  await page.getByRole('tab', { name: /^Blocked/ }).click();
  await button('Unblock Shop-Laptop').click();
  await apply();
  await world.stepUntil(() => client('Shop-Laptop').joined !== null);

  await button('Add rule').click();
  await page.getByLabel('MAC address').fill('not an address');
  await button('Save').click();
  await expect(page.getByRole('alert')).toContainText('Enter a MAC address such as');
  await expectAccessible(page);
  await page.getByLabel('MAC address').fill(client('Staff-Phone').mac.replaceAll(':', '-').toUpperCase());
  await page.getByLabel('Note').fill('Left in May');
  await button('Save').click();
  await expect(review).toContainText('private address');
  await apply();
  expect(client('Staff-Phone').joined).toBeNull();
  await expect(button('Unblock Left in May')).toBeVisible();
  await expectAccessible(page);
});

test('"only allowed clients" keeps this phone and the connected clients, and no newcomer', async ({ page, launch }) => {
  const world = await launch(start);
  const { apply } = changeMoves(page, world);
  await expect(page.getByText('This phone')).toBeVisible();
  const connected = world.lab.clients.filter(({ joined }) => joined?.ssid === 'Shop-WiFi');

  await page.getByRole('switch', { name: 'Only allowed clients' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Allow everyone connected now/ }).click();
  await apply();
  await world.stepUntil(() => [world.lab.phone, ...connected].every(({ joined }) => joined));
  expect(world.lab.addPhone('stranger').join('Shop-WiFi', 'shop-wifi-pass')).toBe(false);
  await expect(page.getByRole('tab', { name: /^Allowed/ })).toContainText(`${connected.length + 1}`);
});
