import { expect, expectAccessible, test } from './support';

test('acceptance 12: Applications ranks the traffic of the last 24 hours', async ({ page, launch }) => {
  const { step } = await launch({ site: { devices: ['router'] } });
  await step(20);
  await page.getByRole('button', { name: 'See all: Top applications' }).click();
  await expect(page.getByRole('tab', { name: '24 h' })).toHaveAttribute('aria-selected', 'true');
  const rows = page.getByRole('listitem');
  await expect(rows).toHaveCount(7);
  await expect(rows.first()).toHaveText(/1\. Web and apps \(HTTPS\)[\d.]+ [kM]B56%/);
  const shares = await rows.getByRole('progressbar').evaluateAll((bars) => bars.map((bar) => Number(bar.ariaValueNow)));
  expect(shares).toEqual([...shares].sort((one, other) => other - one));
  await expect(page.getByText(/Covers \d+ minutes? of internet traffic through/).last()).toBeVisible();
  await expectAccessible(page);
});

test('Applications says why stock equipment has no figures', async ({ page, launch }) => {
  await launch({ site: { devices: ['office'] }, path: '/applications' });
  await expect(page.getByText('No device that is online counts applications')).toBeVisible();
  await expectAccessible(page);
});
