// What the owner sees of stacks, usage, clients and events when the phone leaves or equipment goes.
import { addSwitchStack, STACK_ADDRESS, STACK_LOGIN } from '@/lab/restconf/stack';
import { openShop } from '../shop';

async function shopWithStack() {
  const owner = await openShop({ devices: ['router'] });
  const stack = addSwitchStack(owner.lab);
  await owner.run(owner.api.addStack(STACK_ADDRESS, STACK_LOGIN));
  await owner.watch(10);
  const known = new Set(owner.api.getAlerts().map(({ id }) => id));
  const alerts = () => owner.api.getAlerts().flatMap(({ id, message }) => (known.has(id) ? [] : message));
  return { owner, stack, alerts };
}

test('leaving the Wi-Fi raises nothing about a stack, there or back', async () => {
  const { owner, alerts } = await shopWithStack();
  owner.phone.vpn = 'blocksLan';
  await owner.watch(60);
  expect(alerts()).toEqual(['No device is answering']);
  expect(owner.api.getDevices().map(({ status }) => status)).toEqual(['offline', 'offline']);
  owner.phone.vpn = 'off';
  await owner.watch(60);
  expect(alerts()).toEqual(['The site is answering again', 'No device is answering']);
});

test('a stack that stays silent when the site comes back is reported then, and once', async () => {
  const { owner, stack, alerts } = await shopWithStack();
  owner.phone.vpn = 'blocksLan';
  stack.host.powerOff();
  await owner.watch(60);
  owner.phone.vpn = 'off';
  await owner.watch(60);
  await owner.run(owner.api.close());
  await owner.relaunch();
  await owner.watch(60);
  expect(alerts().filter((message) => message.includes('stack'))).toEqual(['Switch stack 1 is offline']);
});

test('while the router is off, usage shows the last figures or none yet, and blames no installer', async () => {
  const { owner } = await shopWithStack();
  const usage = (window) => owner.run(owner.api.getAppUsage(window));
  const { apps } = await usage('24h');
  expect(apps).not.toEqual([]);
  owner.lab.device('router').powerOff();
  expect(await usage('24h')).toMatchObject({ apps, coverage: expect.stringMatching(/^These are the last figures/) });
  await owner.watch(40);
  expect(await usage('24h')).toMatchObject({ apps });
  await owner.run(owner.api.close());
  await owner.relaunch();
  expect(await usage('24h')).toEqual({ apps: [], coverage: expect.stringMatching(/^Nothing counted yet/) });
});

test('a site whose last device has gone has no clients', async () => {
  const owner = await openShop({ devices: ['router'] });
  expect(owner.api.getLastStatus().clientCount).toBeGreaterThan(0);
  await owner.run(owner.api.forgetDevice(owner.device('router').id));
  expect(owner.api.getLastStatus().clientCount).toBe(0);
});

test('an in-use device’s events are dated, whatever its time zone', async () => {
  const owner = await openShop({ devices: ['office'] });
  const office = owner.lab.device('office');
  const [[system]] = office.flash.read('system');
  office.editAsLuci('system', system, { timezone: 'JST-9' });
  office.log('hostapd: phy0-ap0: AP-STA-CONNECTED 02:00:00:00:00:01');
  const loggedAt = owner.clock.now();
  await owner.watch(60);
  const { events } = await owner.run(owner.api.getDeviceDetail(owner.device('office').id));
  const { time } = events.find(({ message }) => message === 'Client 02:00:00:00:00:01 joined the Wi-Fi.');
  expect(Math.abs(Date.parse(time) - loggedAt)).toBeLessThan(2000);
});
