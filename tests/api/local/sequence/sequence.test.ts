// A few of the seeded sequences. `npm run test:sequences` runs a thousand, and prints the steps of any one.
import { runSequence } from './run';

// In 390, three phones owe one device a write at the same moment.
test.each([1, 2, 3, 390])('sequence %i breaks no promise', async (seed) => {
  const { violations, trace } = await runSequence(seed);
  expect(violations.length > 0 ? trace : []).toEqual([]);
});

describe('the sequence test itself fails', () => {
  const stepsOf = (...names) => names.map((name, seed) => ({ name, seed }));
  const onlyPhone = (shop) => shop.phones.splice(1) && shop.phones[0];
  const setKey = (device, key) => {
    for (const [name, { ssid }] of Object.entries(device.saved('wireless')))
      if (ssid === 'Shop-WiFi') device.editAsLuci('wireless', name, { key });
  };

  /** The app's answers pass through `distort` on their way to the owner. */
  const misreporting = (getter, distort) => (shop) => {
    const { api } = onlyPhone(shop);
    const honest = api[getter];
    api[getter] = () => honest() && distort(honest());
  };
  const allIn = (state) => (report) => ({ ...report, devices: report.devices.map((entry) => ({ ...entry, state })) });

  test.each([
    ['"ok" for what a device lacks', ['new network'], misreporting('getPush', allIn('ok')), 'says ok, but'],
    ['"failed" for what a device keeps', ['new network'], misreporting('getPush', allIn('failed')), 'yet'],
    [
      'a difference that is not flagged',
      [],
      (shop) => {
        misreporting('getDevices', (devices) => devices.map(({ problem: _, ...device }) => device))(shop);
        setKey(shop.anchor, 'typed-in-luci');
      },
      'shows no problem, but front',
    ],
    [
      'a retired key that returns',
      ['new key'],
      (shop) => {
        const { api } = onlyPhone(shop);
        const { push } = api;
        api.push = (plan) => push(plan).finally(() => setKey(shop.anchor, 'shop-wifi-pass'));
      },
      'to the retired',
    ],
    ['a secret in plain storage', [], (shop) => onlyPhone(shop).ports.storage.set('a', 'hush-1'), 'in the clear'],
    ['a secret that outlives the site', [], (shop) => onlyPhone(shop).ports.secrets.set('a', 'hush-1'), 'outlives'],
  ])('on %s', async (_fault, names, tamper, words) => {
    const { violations } = await runSequence(1, { steps: stepsOf(...names), tamper });
    expect(violations.join()).toContain(words);
  });
});
