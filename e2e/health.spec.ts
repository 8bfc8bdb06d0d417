import { SHOP_WIFI } from '@/mocks/labSite';
import { expect, expectAccessible, test } from './support';
import { tap } from './support/byName';

const shown = (page, text) => page.getByText(text).filter({ visible: true });

test('an outage and a stopped firewall are each named, where the owner would look', async ({ page, launch }) => {
  const guests = { kind: 'setGuest', enabled: true, until: null, create: { ...SHOP_WIFI, ssid: 'Guests' } };
  const arrange = async (api) => api.push(await api.plan(guests));
  const { lab, stepUntil } = await launch({ site: { devices: ['router', 'floor'], arrange } });
  await stepUntil(shown(page, 'The internet is working'));
  lab.internet = false;
  await stepUntil(shown(page, 'Restart the provider’s box'));

  lab.internet = true;
  lab.device('floor').services.run('firewall', 'stop');
  await stepUntil(shown(page, /^Wi-Fi problem: “Guests” is not kept apart/));
  await expectAccessible(page);
  await page.getByRole('tab', { name: /Network/ }).click();
  await expect(shown(page, /^Not kept apart$/)).toBeVisible();
  await tap(page, /^Access control/);
  await expect(shown(page, /the firewall has stopped. Restart the device/).last()).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Open Access point 0002');
  await expect(page.getByRole('button', { name: /^(Reboot|Restart)/ })).toBeVisible();
});
