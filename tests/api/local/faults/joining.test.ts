// Adoption, pairing and the password change, each interrupted at its requests. The owner must never be locked out.
import { createFinder, createLocalSite } from '@/api/local';
import { providerShop } from '@/lab';
import { newLab, onAir, openShop, ownerOf, SHOP_ADMIN, SHOP_DETAILS, SHOP_WIFI } from '../shop';
import { arm, FAULTS, recover, threeAccessPoints } from './faults';

const INTERRUPTIONS = FAULTS.filter((fault) => fault !== 'second phone writing');

/** Takes the faults in turn over the requests, so each request meets one and each fault meets every stage. */
async function atEveryRequest(run, { step = 1, rounds = 1 } = {}) {
  let runs = 0;
  for (let round = 0; round < rounds; round += 1) {
    for (let index = 0; ; index += step, runs += 1) {
      const fault = INTERRUPTIONS[(index / step + round) % INTERRUPTIONS.length];
      const struck = await run({ fault, index, early: (runs + round) % 4 < 2 }).catch((error) => {
        throw new Error(`${fault} at request ${index}: ${error.message}`);
      });
      if (!struck) break;
    }
  }
  return runs;
}

async function interrupted(owner, plan, work) {
  const hasStruck = arm(owner, plan);
  await owner.run(work().catch(() => null));
  const struck = hasStruck();
  await recover(owner, struck && plan.fault === 'app killed');
  return struck;
}

/** The owner waits, and taps Retry on whatever has failed. */
async function finish(owner, isDone) {
  for (let waited = 0; waited < 900 && (waited === 0 || !isDone()); waited += 10) {
    await owner.watch(10);
    for (const { id, problem } of owner.api.getDevices())
      if (problem?.kind === 'adoption') await owner.run(owner.api.retryAdoption(id));
  }
}

const allOnline = (owner) => owner.api.getDevices().every(({ status }) => status === 'online');
const twoAccessPoints = (options) => threeAccessPoints(options, 'back');

test('adoption always ends with both devices adopted under the site’s password', async () => {
  const runs = await atEveryRequest(async (plan) => {
    const world = newLab(twoAccessPoints);
    const { lab, clock, ports } = world;
    const finder = createFinder(ports);
    for (const { address, pin, password } of lab.devices) {
      await clock.run(finder.findByAddress(address));
      if (password) await clock.run(finder.unlock(pin, password));
    }
    const owner = ownerOf(
      world,
      await createLocalSite(ports, { details: SHOP_DETAILS, admin: SHOP_ADMIN, networks: [SHOP_WIFI], finder }),
    );
    const struck = await interrupted(owner, plan, () => owner.api.adopt(lab.devices.map(({ pin }) => pin)));
    await finish(
      owner,
      () => allOnline(owner) && lab.devices.every((device) => onAir(device, 'Shop-WiFi').length === 2),
    );
    expect(
      lab.devices.map((device) => [
        device.password,
        onAir(device, 'Shop-WiFi').length,
        owner.device(device.name).status,
      ]),
    ).toEqual(Array(2).fill([SHOP_ADMIN.password, 2, 'online']));
    expect(onAir(lab.device('office'), 'Back-Office')).toHaveLength(2);
    await owner.api.close();
    return struck;
  });
  expect(runs).toBeGreaterThan(25);
});

test('pairing always ends with the extender online and no pairing network open', async () => {
  const runs = await atEveryRequest(
    async (plan) => {
      const owner = await openShop({
        scenario: providerShop,
        prepare: (lab) => lab.addDevice({ name: 'extender', type: 'extender' }),
      });
      const extender = owner.lab.device('extender');
      const isOpen = () =>
        owner.lab
          .device('ap')
          .onAir()
          .some(({ ssid }) => ssid.startsWith('pair-'));
      const struck = await interrupted(owner, plan, () =>
        owner.api.addExtender({ serial: extender.label.serial, pairingCode: extender.label.pairingCode }),
      );
      await finish(owner, () => allOnline(owner) && !isOpen() && onAir(extender, 'Shop-WiFi').length === 2);
      expect([
        extender.password,
        onAir(extender, 'Shop-WiFi').length,
        owner.device('extender').status,
        isOpen(),
      ]).toEqual([SHOP_ADMIN.password, 2, 'online', false]);
      await owner.api.close();
      return struck;
    },
    { step: 2 },
  );
  expect(runs).toBeGreaterThan(20);
});

test('a change of password always ends on every device, with the phone signed in throughout', async () => {
  const runs = await atEveryRequest(
    async (plan) => {
      const owner = await openShop({ scenario: twoAccessPoints });
      const struck = await interrupted(owner, plan, () => owner.api.changeAdminPassword('the-next-password'));
      const passwords = () => owner.lab.devices.map(({ password }) => password);
      // Cut short while the devices were only being read, it has not begun, and the owner asks again.
      if (!JSON.stringify(owner.api.getHistory()).includes('admin password')) {
        expect(passwords()).toEqual([SHOP_ADMIN.password, SHOP_ADMIN.password]);
        await finish(owner, () => allOnline(owner));
        await owner.run(owner.api.changeAdminPassword('the-next-password'));
      }
      await finish(owner, () => allOnline(owner) && passwords().every((password) => password === 'the-next-password'));
      expect([...passwords(), owner.api.getLastStatus().blocked]).toEqual([
        'the-next-password',
        'the-next-password',
        null,
      ]);
      expect(owner.api.getAlerts().filter(({ message }) => message.includes('password'))).toEqual([]);
      await owner.api.close();
      return struck;
    },
    { rounds: 2 },
  );
  expect(runs).toBeGreaterThanOrEqual(24);
});
