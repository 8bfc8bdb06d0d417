import { connect } from './bench';
import { labBench } from './labBench';

test('500 devices and 5,000 alerts show from their first page, and a poll reads only what is new', async () => {
  const bench = labBench({ roundTripMs: 100 });
  const { controller, clock, phone } = bench;
  for (let number = 4; number <= 500; number++) controller.addDevice(bench.cafe, `ap-${number}`);
  const devices = controller.devices.filter(({ organization }) => organization === bench.cafe.id);
  controller.notices.length = 0;
  for (let number = 0; number < 5000; number++)
    controller.notify(
      devices[(number * 7) % 500],
      'warning',
      'is not reachable.',
      clock.now() - (5000 - number) * 60_000,
    );

  const { api, poll, raw } = await connect(bench);
  const counts = { devices: new Set(), alerts: new Set() };
  api.onChange(() => {
    counts.devices.add(api.getDevices().length);
    counts.alerts.add(api.getAlerts().length);
  });
  await poll();
  expect([...counts.devices].filter(Boolean)).toEqual([100, 200, 300, 400, 500]);
  expect([...counts.alerts].find(Boolean)).toBeLessThanOrEqual(100);
  expect(api.getAlerts()).toHaveLength(5000);
  expect(Math.max(...[...phone.storage.values()].map((value) => value.length))).toBeLessThan(1_000_000);

  async function alertRequestsOfPoll() {
    phone.sent.length = 0;
    await poll();
    expect(phone.sent.filter((line) => !line.includes(bench.address))).toEqual([]);
    return phone.sent.filter((line) => line.includes('notifications')).length;
  }
  expect(await alertRequestsOfPoll()).toBe(2);
  expect(phone.sent.length).toBeLessThanOrEqual(30);

  for (let number = 0; number < 150; number++) controller.notify(devices[0], 'info', 'is reachable again.');
  expect(await alertRequestsOfPoll()).toBe(3);
  expect(api.getAlerts()).toHaveLength(5150);

  await raw(`notifications/notification/${api.getAlerts()[4000].id}/`, 'PATCH');
  expect(await alertRequestsOfPoll()).toBeLessThanOrEqual(4);
  expect(api.getAlerts().flatMap((alert, index) => (alert.acknowledged ? [index] : []))).toEqual([4000]);
});
