import { readFileSync } from 'node:fs';
import { SHOP_WIFI } from '@/mocks/labSite';
import { expect, expectAccessible, test } from './support';

const site = { devices: ['router', 'floor'] };

async function generate(page) {
  await page.getByRole('button', { name: 'Select all' }).click();
  await page.getByRole('button', { name: 'Generate for 2 devices' }).click();
}

test('acceptance 11: a dump of two devices gets ready and opens the share sheet', async ({ page, launch }) => {
  const { phone } = await launch({ site, path: '/more' });
  await page.getByRole('button', { name: 'Tech-support dump' }).click();
  await expect(page.getByRole('button', { name: 'Generate' })).toBeDisabled();
  await expectAccessible(page);
  const shared = page.waitForEvent('download');
  await generate(page);
  await expect(page.getByText('The dump is ready')).toBeVisible();
  await expect.poll(() => phone.opened).toEqual(['shareSheet']);
  await expectAccessible(page);

  const text = readFileSync(await (await shared).path(), 'utf8');
  expect(JSON.parse(text).devices.map(({ skipped }) => skipped)).toEqual([{}, {}]);
  expect(text).toContain(SHOP_WIFI.ssid);
  expect(text).not.toContain(SHOP_WIFI.passphrase);
});

test('a device with a changed certificate is named, and the other is collected', async ({ page, launch }) => {
  const { lab, stepUntil } = await launch({ site, path: '/dump' });
  lab.device('floor').replaceCertificate();
  await generate(page);
  await stepUntil(page.getByText(/^The dump is ready, without Access point/));
  await expect(page.getByText('Collected', { exact: true })).toHaveCount(1);
  await expect(page.getByText('Missing', { exact: true })).toHaveCount(1);
  await expect(page.getByText(/certificate/)).toBeVisible();
  await expectAccessible(page);
});

test('acceptance 11: a dump that times out shows failed, and Retry makes it', async ({ page, launch }) => {
  const { lab, step, stepUntil } = await launch({ site, path: '/dump' });
  lab.device('floor').powerOff();
  await generate(page);
  await step(280);
  await expect(page.getByText('1 of 2 devices')).toBeVisible();
  await expectAccessible(page);
  await stepUntil(page.getByText('The dump failed'), 21);
  await expect(page.getByText('within 5 minutes')).toBeVisible();
  await expectAccessible(page);

  lab.device('floor').powerOn();
  await page.getByRole('button', { name: 'Retry' }).click();
  await stepUntil(page.getByText('The dump is ready'), 90);
});
