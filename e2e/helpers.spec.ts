// The helpers on a device that was not prepared: the offers, and what a removal says.
import { SHOP_WIFI } from '@/mocks/labSite';
import { expect, expectAccessible, test } from './support';
import { heading, tap } from './support/byName';

test('Discover offers the helpers, ticked, once a device that lacks them is picked', async ({ page, launch }) => {
  const { lab, stepUntil } = await launch({ site: { devices: ['router'] }, path: '/discover' });
  const office = lab.device('office');
  const offer = page.getByRole('checkbox', { name: /^Install helpers/ });
  await stepUntil(page.getByText('Needs its password'));
  await expect(offer).toBeHidden();
  await tap(page, /^OpenWrt device/);
  await page.getByLabel('Device password').fill(office.password);
  await tap(page, 'Unlock');
  await expect(offer).toBeChecked();
  await expectAccessible(page);

  await tap(page, 'Adopt 1 device');
  await stepUntil(() => office.helpers.version > 0, 100);
});

test('a device’s page installs them after a failure, and its removal names what stays', async ({ page, launch }) => {
  const { lab, stepUntil } = await launch({
    site: {
      devices: ['router', 'office'],
      async arrange(api, shop) {
        shop.serveVlan(20);
        await api.push(await api.saveWirelessNetwork({ draft: { ...SHOP_WIFI, ssid: 'Tills', vlan: 20 } }));
      },
    },
    path: '/devices',
  });
  const office = lab.device('office');
  await page
    .getByRole('button')
    .filter({ hasText: `${office.address} ` })
    .click();
  await stepUntil(page.getByText('Helpers are recommended'));
  await expectAccessible(page);

  office.lacksRoom = true;
  await tap(page, 'Install helpers');
  await expect(page.getByText('Installing helpers…')).toBeVisible();
  await stepUntil(page.getByText('Its storage may be full'), 80);
  await expectAccessible(page);
  office.lacksRoom = false;
  await tap(page, 'Retry');
  await stepUntil(page.getByText('has the helpers.'), 80);

  await tap(page, 'Remove');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('its ports remain set up for VLANs');
  await page.getByLabel('Password to leave on it').fill('left-for-the-office');
  await expectAccessible(page);
  await dialog.getByRole('button', { name: 'Remove', exact: true }).click();
  await stepUntil(heading(page, 'Devices'));
  expect([office.helpers.version, office.password]).toEqual([0, 'left-for-the-office']);
});
