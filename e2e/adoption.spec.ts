import type { Page } from '@playwright/test';
import { createLab } from '@/lab';
import { SHOP_ADMIN, SHOP_WIFI } from '@/mocks/labSite';
import { expect, expectAccessible, test } from './support';
import { heading, tap } from './support/byName';

const inUse = (ssid) => ({ prepared: false, password: 'office-admin-1', inUse: { ssid, key: 'its-own-password' } });

const behindProvider =
  (...specs) =>
  (options) => {
    const lab = createLab(options);
    const { ssid, key } = lab.addProviderRouter();
    specs.forEach((spec, index) => lab.addDevice({ name: `ap${index + 1}`, ...spec }));
    lab.phone.join(ssid, key);
    return lab;
  };

const cardOf = (page: Page, device) => page.getByRole('button').filter({ hasText: `${device.address} ` });
const channelOf = (device) => device.saved('wireless').radio0.channel;

async function applyWizard(page: Page, onReview = async () => {}) {
  await tap(page, /^Continue with/);
  await tap(page, 'Continue');
  await page.getByLabel('Admin password').fill(SHOP_ADMIN.password);
  await tap(page, 'Continue');
  await page.getByLabel('Site name').fill('Corner Shop');
  await tap(page, 'Continue');
  await page.getByLabel('Network name').fill(SHOP_WIFI.ssid);
  await page.getByLabel('Wi-Fi password').fill(SHOP_WIFI.passphrase);
  await tap(page, 'Continue');
  await onReview();
  await tap(page, 'Apply');
}

test('the wizard says what works, names a device, and takes over a network whose name is reused', async ({
  page,
  launch,
}) => {
  const { lab, stepUntil } = await launch({ scenario: behindProvider(inUse(SHOP_WIFI.ssid)) });
  const device = lab.device('ap1');
  await tap(page, 'Set up a new network');
  await tap(page, 'Will my equipment work?');
  await expect(heading(page, 'How a box gets OpenWrt')).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Allow access and find devices');
  await tap(page, /^OpenWrt device/);
  await page.getByLabel('Device password').fill(device.password);
  await tap(page, 'Unlock');
  await tap(page, /^Name /);
  await page.getByLabel('Device name').fill('Back office');
  await expectAccessible(page);
  await tap(page, 'Save');
  await applyWizard(page, async () => {
    await expect(page.getByText('There is already a “Shop-WiFi” on Back office.')).toBeVisible();
  });

  await stepUntil(heading(page, 'Two networks have one name'));
  await expectAccessible(page);
  await tap(page, 'Take it over');
  await stepUntil(page.getByRole('button', { name: 'Apply' }));
  await tap(page, 'Apply');
  await stepUntil(heading(page, 'Your network is ready'));
  expect(new Set(device.onAir().map(({ key }) => key))).toEqual(new Set([SHOP_WIFI.passphrase]));
});

test('when the phone’s access point loses power in the wizard, it is named and one Retry finishes all', async ({
  page,
  launch,
}) => {
  const { lab, stepUntil } = await launch({ scenario: behindProvider({}, {}) });
  const carrier = lab.device('ap2');
  const joinSetup = () => lab.phone.join(carrier.label.setup.ssid, carrier.label.setup.key);
  joinSetup();
  await tap(page, 'Set up a new network');
  await tap(page, 'Allow access and find devices');
  await stepUntil(page.getByText('2 devices found'));
  await applyWizard(page);
  await expect(page.getByText('Listening for the quietest channels')).toHaveCount(2);
  carrier.powerOff();
  lab.phone.leaveWifi();
  await stepUntil(page.getByText(/Its Wi-Fi came from “Access point \w+2”/), 15);
  await stepUntil(heading(page, 'Not finished yet'), 125);
  await expect(page.getByRole('button', { name: /^Retry/ })).toHaveCount(1);
  await expectAccessible(page);
  carrier.powerOn();
  await stepUntil(joinSetup, 90);
  await tap(page, 'Retry');
  await stepUntil(heading(page, 'Join your Wi-Fi'));
});

test('clashing channels are mended through the review, and the owner can pick one', async ({ page, launch }) => {
  const scenario = behindProvider(inUse('Front'), inUse('Back'));
  const { lab, stepUntil } = await launch({ scenario, site: { stay: true }, path: '/devices' });
  lab.addNeighbour({ ssid: 'Bakery', band: '2g', channel: 1 });
  await stepUntil(page.getByText('Your Wi-Fi could be faster'));
  await tap(page, 'Fix channels');
  await expect(page.getByText(/to channel 6 on 2.4 GHz/)).toBeVisible();
  await tap(page, 'Apply');
  await stepUntil(page.getByRole('button', { name: 'Undo' }));
  await expect(page.getByText('Your Wi-Fi could be faster')).toBeHidden();

  await cardOf(page, lab.device('ap1')).click();
  await tap(page, /^2.4 GHz/);
  await tap(page, 'Scan for neighbours');
  await stepUntil(page.getByText('1 neighbouring network'));
  await page.getByRole('radio', { name: /^Channel 11.*Best/ }).click();
  await expectAccessible(page);
  await tap(page, 'Save');
  await tap(page, 'Apply');
  await stepUntil(page.getByRole('button', { name: /^2.4 GHz Channel 11/ }));
  expect(lab.devices.map(channelOf)).toEqual(['11', '6']);
});

test('a dead access point is replaced from its page, and an extender shows its parent', async ({ page, launch }) => {
  const { lab, stepUntil } = await launch({
    scenario: behindProvider({}, {}, { type: 'extender' }),
    site: { stay: true, arrange: (api, world) => api.addExtender(world.device('ap3').label, { name: 'Terrace' }) },
    path: '/devices',
  });
  const dead = lab.device('ap2');
  await cardOf(page, dead).click();
  dead.powerOff();
  const fresh = lab.addDevice({ name: 'fresh' });
  await stepUntil(page.getByText('It is not answering.'));
  await tap(page, 'Replace');
  await page.getByRole('radio', { name: /^Access point/ }).click();
  await expectAccessible(page);
  await tap(page, 'Replace');
  await stepUntil(heading(page, 'Radios'));
  await expect(page.getByText(fresh.label.serial).filter({ visible: true })).toBeVisible();
  expect(channelOf(fresh)).toBe(channelOf(dead));

  await tap(page, 'Back');
  lab.device('ap3').linkSignalDbm = -80;
  await tap(page, /^Terrace/);
  await stepUntil(page.getByText('Weak link'));
  await tap(page, 'Reboot');
  await page.getByRole('dialog').getByRole('button', { name: 'Reboot' }).click();
  await stepUntil(page.getByText('It is restarting'));
});

test('an extender pairs under its name when the right code follows a wrong one', async ({ page, launch }) => {
  const scenario = behindProvider({}, { type: 'extender' });
  const { lab, phone, stepUntil } = await launch({ scenario, site: { stay: true }, path: '/extenders/new' });
  const { qr, pairingCode } = lab.device('ap2').label;
  const sheet = page.getByRole('dialog', { name: 'Add this extender?' });
  const scan = (code) =>
    stepUntil(() => {
      phone.showQrCode(code);
      return sheet.isVisible();
    });
  await scan(qr.replace(pairingCode, 'WRONG123'));
  await sheet.getByRole('button', { name: 'Add extender' }).click();
  await stepUntil(page.getByText('Waiting for it to join'));
  await tap(page, 'Use another code');
  await page.getByLabel('Pairing code (PC)').fill(pairingCode);
  await tap(page, 'Continue');
  await page.getByLabel('Name (optional)').fill('Terrace');
  await sheet.getByRole('button', { name: 'Add extender' }).click();
  await stepUntil(page.getByText('The extender is online'), 90);
  await expect(page.getByText('Terrace').filter({ visible: true })).toBeVisible();
});
