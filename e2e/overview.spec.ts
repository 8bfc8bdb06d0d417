import { expect, expectAccessible, test } from './support';
import { heading, tap } from './support/byName';

const tile = (page, name) => page.getByRole('button', { name, exact: true });

test('acceptance 7: 30 s after a power cut the devices show offline and the banner appears', async ({
  page,
  launch,
}) => {
  const { lab, step, stepUntil } = await launch({ site: { devices: ['router', 'floor'] } });
  await stepUntil(page.getByRole('img', { name: /^Traffic over 10 minutes/ }));
  await expect(tile(page, 'Devices online: 2')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveCount(5);
  await expectAccessible(page);

  const banner = page.getByText(/^Offline since \d\d:\d\d/).filter({ visible: true });
  lab.devices.forEach((device) => device.powerOff());
  await step(10);
  await expect(banner).toBeHidden();
  await step(20);
  await expect(banner).toBeVisible({ timeout: 2000 });
  await expect(tile(page, 'Devices offline: 2')).toBeVisible();

  const since = await banner.innerText();
  await page.reload();
  await expect(banner).toHaveText(since);
  await expect(page.getByRole('img', { name: /^Traffic over 10 minutes/ })).toBeVisible();
  await tap(page, 'Site settings');
  await expect(page.getByRole('button', { name: /^Site name/ })).toBeDisabled();
  await expectAccessible(page);
});

test('the banner names a refused permission or a VPN that hides the site', async ({ page, launch }) => {
  const { lab, stepUntil } = await launch({ site: { devices: ['router'] } });
  await expect(tile(page, 'Devices online: 1')).toBeVisible();
  lab.phone.permission = 'denied';
  await stepUntil(page.getByText('Local network access is off'));
  await expect(tile(page, 'Open settings')).toBeVisible();
  await expectAccessible(page);
  Object.assign(lab.phone, { permission: 'granted', vpn: 'blocksLan' });
  await stepUntil(page.getByText('VPN may be hiding the site'));
  lab.phone.vpn = 'off';
  await stepUntil(tile(page, 'Devices online: 1'));
  await expect(page.getByText('VPN may be hiding the site')).toBeHidden();
});

test('a dead device raises one alert, which the site list shows until it is acknowledged', async ({ page, launch }) => {
  const { lab, stepUntil } = await launch({ site: { devices: ['router', 'switch'] } });
  await expect(tile(page, 'Devices online: 2')).toBeVisible();
  lab.device('switch').powerOff();
  await stepUntil(page.getByText(/^Switch.* is offline$/));

  await tap(page, 'Corner Shop: all sites');
  const site = page.getByRole('button', { name: /^Corner Shop\s*Local · 2 devices/ });
  await expect(site).toContainText('Critical');
  await expectAccessible(page);
  await site.click();

  await page.getByRole('tab', { name: 'Alerts, 1 open' }).click();
  await expect(heading(page, 'Alerts')).toBeVisible();
  await expectAccessible(page);
  await tap(page, /^Switch.* is offline/);
  await expect(page.getByText('Check its power and its cable.')).toBeVisible();
  await expectAccessible(page);
  // A real double tap leaves time for the screen to change under the finger. The page's clock stands still meanwhile.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  const { x, y, width, height } = await tile(page, 'Acknowledge').boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await heading(page, 'Alerts').waitFor();
  await page.mouse.click(x + width / 2, y + height / 2);
  await expect(page).toHaveURL(/alerts$/);
  await page.clock.resume();
  await expect(page.getByRole('button', { name: /is offline.*Acknowledged/ })).toBeVisible();
  await tap(page, 'Corner Shop: all sites');
  await expect(site).not.toContainText('Critical');
});

test('settings that were edited elsewhere are named on Overview and restored from there', async ({ page, launch }) => {
  const { lab, stepUntil } = await launch({ site: { devices: ['router', 'floor'] } });
  const floor = lab.device('floor');
  floor.editAsLuci('wireless', floor.onAir().find(({ ssid }) => ssid === 'Shop-WiFi').section, { ssid: 'Edited' });
  const restore = page.getByRole('button', { name: 'Restore the site’s settings' });
  await stepUntil(restore);
  await restore.click();
  await tap(page, 'Apply');
  await stepUntil(() => floor.onAir().filter(({ ssid }) => ssid === 'Shop-WiFi').length === 2);
  await stepUntil(() => page.getByRole('dialog').isHidden());
  await expect(restore).toBeHidden();
});

test('an access point that can carry none of the networks says why, and leads to them', async ({ page, launch }) => {
  const { stepUntil } = await launch({
    site: {
      devices: ['router'],
      async arrange(api, lab) {
        const [shop] = api.getWirelessNetworks();
        await api.push(
          await api.saveWirelessNetwork({
            existing: { id: shop.id, opened: shop },
            draft: { ...shop, security: 'wpa3' },
          }),
        );
        api.dismissPush();
        const { address, pin } = lab.addDevice({ name: 'old', wpa3: false });
        await api.findByAddress(address);
        await api.adopt([pin]);
      },
    },
  });
  await stepUntil(page.getByText('It cannot do WPA3, so it broadcasts none of your networks.'));
  await expectAccessible(page);
  await tap(page, 'Show networks');
  await tap(page, /^Shop-WiFi/);
  await expect(heading(page, 'Edit network')).toBeVisible();
  await expectAccessible(page);
});
