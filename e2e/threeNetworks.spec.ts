import { readFile } from 'node:fs/promises';
import { SHOP_WIFI } from '@/mocks/labSite';
import { formatInZone } from '@/utils/time';
import { expect, expectAccessible, test } from './support';
import { changeMoves, keysOnAir } from './support/changes';

const devices = ['router', 'floor'];
const GUESTS = 'Corner Shop Guests';
const adding = (draft) => async (api) => api.push(await api.saveWirelessNetwork({ draft: { ...SHOP_WIFI, ...draft } }));

test('guests are added by purpose, get a sign, and are given other hours', async ({ page, launch }) => {
  const world = await launch({ site: { devices }, path: '/network' });
  const { button, review, apply } = changeMoves(page, world);
  const router = world.lab.device('router');
  const inHours = (hours) => formatInZone(world.lab.clock.now() + hours * 3_600_000, 'Europe/London', 'HH:00');

  await button('Add network').click();
  await page.getByLabel('Network name').fill('shop-wifi ');
  await expect(page.getByText(/looks like “Shop-WiFi”/)).toBeVisible();
  await page.getByLabel('Network name').fill('');
  await page.getByRole('radio', { name: /^Guests/ }).click();
  await expect(page.getByText('Every day, 06:00 to midnight')).toBeVisible();
  const password = await page.getByLabel('Wi-Fi password').inputValue();
  await page.getByLabel('Opens').selectOption(inHours(-2));
  await page.getByLabel('Closes').selectOption(inHours(2));
  await button('Add other hours').click();
  await expect(page.getByRole('alert')).toHaveText('Choose at least one day.');
  await expect(button('Save')).toBeDisabled();
  await expectAccessible(page);
  await button('Remove these hours (set 2)').click();
  await button('Save').click();
  await apply();
  expect(keysOnAir(router, GUESTS)).toEqual([password]);

  await button(`Share ${GUESTS}`).click();
  const download = page.waitForEvent('download');
  await button('Share sign').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(password);
  await page.addInitScript(() => (window.print = () => (top.printed = document.body.innerText)));
  await button('Print sign').click();
  await expect.poll(() => page.evaluate(() => window.printed)).toContain(password);
  await button('Close').click();

  await page.getByRole('button', { name: /^Access control/ }).click();
  await button('Hours and limit').click();
  await page.getByLabel('Opens').selectOption(inHours(3));
  await page.getByLabel('Closes').selectOption(inHours(5));
  await button('Save').click();
  await world.stepUntil(review);
  await expect(review).toContainText('is out of hours');
  await apply(button('Done'));
  await button('Done').click();
  expect(keysOnAir(router, GUESTS)).toEqual([]);
  await expect(page.getByRole('switch', { name: 'Guest Wi-Fi' })).toBeChecked();
  await expect(page.getByText(/Closed until.*Its name/)).toBeVisible();
});

test('a client is named without a rule, and stays on Overview until it is back', async ({ page, launch }) => {
  const world = await launch({ site: { devices, arrange: adding({ ssid: 'Office' }) }, path: '/access' });
  const { button, review, apply } = changeMoves(page, world);
  const network = { ssid: 'Office', key: SHOP_WIFI.passphrase };
  const [till] = ['pos-7f3a', 'Label-Printer'].map((name) => world.lab.addClient({ name, network }));
  till.signalDbm = -80;

  const row = page.getByRole('button', { name: /^pos-7f3a.*(Router|Access point) .* GHz · Weak signal/ });
  await world.stepUntil(page.getByLabel('Search by name or address'));
  await page.getByLabel('Search by name or address').fill('Office');
  await world.stepUntil(row);
  await row.click();
  await page.getByLabel('Name', { exact: true }).fill('Front till');
  await expectAccessible(page);
  await button('Save').click();
  await apply();
  await expect(button('Block Front till')).toBeVisible();
  await expect(page.getByRole('tab', { name: /^Allowed/ })).toContainText('0');

  await button('Back').click();
  await page.getByRole('tab', { name: 'Network' }).click();
  await page.getByRole('button', { name: /^Office/ }).click();
  await page.getByLabel('Wi-Fi password').fill('a-new-password');
  await button('Save').click();
  await world.stepUntil(review);
  await expect(review).toContainText('Every client must be given the new password');
  await expect(review).not.toContainText('for a moment');
  await apply(button('Done'));
  await button('Done').click();
  await page.getByRole('tab', { name: 'Overview' }).click();
  await expect(page.getByText('Not back on the Wi-Fi: 2 clients')).toBeVisible();
  await expectAccessible(page);

  till.join('Office', 'a-new-password');
  await world.stepUntil(page.getByText('Not back on the Wi-Fi: 1 client'));
  await button('Dismiss Label-Printer').click();
  await expect(page.getByText(/^Not back on the Wi-Fi/)).toHaveCount(0);
});

test('Access control names an access point that missed the end of guest access', async ({ page, launch }) => {
  async function arrange(api, lab) {
    await adding({ ssid: GUESTS, isGuest: true })(api);
    lab.device('floor').powerOff();
    await api.push(await api.setGuest({ enabled: false, until: null }));
    api.dismissPush();
    lab.device('floor').powerOn();
  }
  const world = await launch({ site: { devices, arrange }, path: '/access' });
  const { button, apply } = changeMoves(page, world);

  await world.stepUntil(page.getByText(/^Access point .* still lets guests in/), 90);
  await expect(page.getByText('Guest access is off')).toHaveCount(0);
  await button('Send the change').click();
  await apply();
  expect(keysOnAir(world.lab.device('floor'), GUESTS)).toEqual([]);
  await expect(page.getByText(/^Guest access is off/)).toBeVisible();
});

test('taking over a network under "only allowed clients" offers to allow its clients', async ({ page, launch }) => {
  async function arrange(api, lab) {
    const allow = [{ mac: lab.phone.mac, action: 'allow', note: '' }];
    await api.push(await api.plan({ kind: 'setAllowedOnly', allowedOnly: true, allow }));
    api.dismissPush();
  }
  const world = await launch({ site: { devices: ['router', 'office'], arrange }, path: '/network' });
  const { button, apply } = changeMoves(page, world);
  const computer = world.lab.clients.find(({ name }) => name === 'Office-PC');

  await world.step(10);
  await button('Take over Back-Office').click();
  await page.getByRole('button', { name: /^Allow everyone connected now.*Office-PC/ }).click();
  await apply();
  await world.stepUntil(() => computer.joined?.ssid === 'Back-Office');
});
