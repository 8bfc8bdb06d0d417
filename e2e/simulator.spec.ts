import { expect, expectAccessible, test } from './support';

test('the simulator bar comes forward when it is needed, and never covers the app', async ({ page, launch }) => {
  const { lab } = await launch({ withBar: true, path: '/setup' });
  const bar = page.getByRole('complementary', { name: 'Simulator' });
  const join = bar.getByRole('button', { name: 'Join: Back-Office' });
  async function expectAppAboveBar() {
    const [app, below] = [await page.locator('#root').boundingBox(), await bar.boundingBox()];
    expect(app!.y + app!.height).toBeLessThanOrEqual(below!.y);
  }

  await expect(bar).toContainText('On setup Wi-Fi');
  await expect(join).toBeHidden();
  await expectAppAboveBar();

  await page.getByRole('button', { name: 'Open Wi-Fi settings' }).click();
  await expect(join).toBeInViewport();
  await expectAppAboveBar();
  await expectAccessible(page);

  await join.click();
  await expect(bar).toContainText('On Wi-Fi Back-Office');
  await expect(bar.getByRole('heading', { name: 'Wi-Fi settings' })).toBeHidden();
  expect(lab.phone.joined?.ssid).toBe('Back-Office');
});

test('beside the app, the bar shows a label to the camera, cuts the power and starts over', async ({
  page,
  launch,
}) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const { lab } = await launch({ withBar: true, site: { devices: ['router'] }, path: '/extenders/new' });
  await expect(page.getByText('This camera is simulated')).toBeVisible();
  expect((await page.locator('#root').boundingBox())?.width).toBe(390);

  await page.getByRole('button', { name: /^Show to camera/ }).click();
  await expect(page.getByText(`Serial number ${lab.device('extender').label?.serial}`)).toBeVisible();

  await page.getByRole('button', { name: 'Power off: Everything' }).click();
  await expect.poll(() => lab.hosts.some(({ powered }) => powered)).toBe(false);

  await page.getByRole('button', { name: /^Start over/ }).click();
  await expect(page.getByText('No sites yet')).toBeVisible();
});
