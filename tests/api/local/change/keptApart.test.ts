// Tills reach each other and the internet, and nothing else. Judged by what lab clients can reach.
import { createLocalSite } from '@/api/local';
import {
  extenderCodeOf,
  isApply,
  newLab,
  onAir,
  openShop,
  ownerOf,
  shopOf,
  SHOP_ADMIN,
  SHOP_DETAILS,
  SHOP_WIFI,
} from '../shop';

const TILLS = { ssid: 'Tills', keptApart: true };
const openWith = (...specs) => openShop({ scenario: shopOf(...specs), stay: true });
const tillOn = ({ lab }, name) => lab.visit(lab.device(name), 'Tills');
const problemsOf = ({ api }) => api.getDevices().flatMap(({ problems = [] }) => problems.map(({ message }) => message));
const taggedPorts = (device) =>
  Object.values(device.saved('network')).flatMap(({ '.name': name, ports = [] }) =>
    /^lw_vlan/.test(name) ? ports : [],
  );

async function adoptLater(owner, spec) {
  const { address } = owner.lab.addDevice(spec);
  const { id } = await owner.run(owner.api.findByAddress(address));
  return (await owner.run(owner.api.adopt([id])))[0];
}

function expectKeptApart(owner, names, gateway) {
  const { lab } = owner;
  const tills = [names[0], ...names].map((name) => tillOn(owner, name));
  const staff = lab.visit(lab.device(names[0]), SHOP_WIFI.ssid);
  for (const till of tills) {
    expect(till.reach()).toMatchObject({ internet: true, lan: false, adminPage: false });
    expect(till.dhcpServers()).toEqual([gateway]);
    expect(tills.filter((other) => other !== till).map((other) => till.canReach(other))).not.toContain(false);
    expect([till.canReach(staff), staff.canReach(till), lab.lanHost.canReach(till)]).toEqual([false, false, false]);
  }
}

test('Retry is refused while the gateway is off, and sends nothing to the others', async () => {
  const owner = await openWith({}, {});
  const plan = await owner.plan(owner.add(TILLS));
  owner.lab.device('ap1').powerOff();
  await owner.run(owner.api.push(plan));
  const deviceIds = owner.api.getDevices().map(({ id }) => id);
  await expect(owner.plan({ kind: 'retry', deviceIds })).rejects.toThrow('did not answer, so nothing was changed');
  expect(onAir(owner.lab.device('ap2'), 'Tills')).toEqual([]);
});

test('a managed router serves them, goes first, and is named in the review', async () => {
  const owner = await openShop();
  await owner.push({ kind: 'setGuest', enabled: true, until: null, create: { ...SHOP_WIFI, ssid: 'Guests' } });
  await owner.watch(10);
  const plan = await owner.plan(owner.add(TILLS));
  expect(plan.changes.join()).toContain(`${owner.device('router').name} becomes the gateway`);
  expect([...plan.changes, ...plan.warnings].join()).toContain('cannot manage the site');
  const sent = owner.lab.requests.length;
  await owner.run(owner.api.push(plan));

  expect(owner.lab.requests.slice(sent).find(isApply).host).toBe('router');
  expect(owner.states()).toEqual({ router: 'ok', switch: 'ok', floor: 'ok', office: 'ok' });
  expectKeptApart(owner, ['router', 'floor', 'office'], 'router');
  expect(owner.lab.visit(owner.lab.device('router'), 'Guests').canReach(tillOn(owner, 'floor'))).toBe(false);
  await owner.watch(20);
  expect(problemsOf(owner)).toEqual([]);
});

test('one access point behind a provider’s router tags no cable until a second one needs it', async () => {
  const owner = await openWith({}, { type: 'switch' });
  await owner.push(owner.add(TILLS));
  expectKeptApart(owner, ['ap1'], 'ap1');
  expect(owner.lab.devices.flatMap(taggedPorts)).toEqual([]);
  expect(owner.lab.addCabledHost(owner.network('Tills').vlan).canReach(tillOn(owner, 'ap1'))).toBe(false);

  expect(await adoptLater(owner, { name: 'second' })).toMatchObject({ state: 'done' });
  expectKeptApart(owner, ['ap1', 'second'], 'ap1');
  await owner.run(owner.api.removeDevice(owner.device('second').id));
  await owner.watch(30);
  expect([owner.lab.devices.flatMap(taggedPorts), problemsOf(owner)]).toEqual([[], []]);
});

test('three access points and an extender share one gateway', async () => {
  const owner = await openWith({}, { release: '25.12' }, { prepared: false }, { name: 'extender', type: 'extender' });
  await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)));
  await owner.push(owner.add(TILLS));
  expect(Object.values(owner.states())).toEqual(['ok', 'ok', 'ok', 'ok']);
  expectKeptApart(owner, ['ap1', 'ap2', 'ap3', 'extender'], 'ap1');
});

test('a device that the tags do not reach says so, leaves the network out, and still takes other changes', async () => {
  const owner = await openWith({}, {});
  const far = owner.lab.device('ap2');
  far.cablePassesTags = false;
  const { devices } = await owner.push(owner.add(TILLS));
  expect(devices).toMatchObject([
    { state: 'ok' },
    { state: 'failed', reason: expect.stringContaining('drops VLAN tags') },
  ]);
  await owner.push(owner.add({ ssid: 'Staff' }));
  await owner.watch(20);
  expect([onAir(far, 'Tills').length, onAir(far, 'Staff').length]).toEqual([0, 2]);
  expect(problemsOf(owner)).toEqual([expect.stringContaining('does not broadcast “Tills”')]);

  far.cablePassesTags = true;
  await owner.push({ kind: 'repair', deviceIds: [owner.device('ap2').id] });
  expectKeptApart(owner, ['ap1', 'ap2'], 'ap1');
  await owner.watch(10);
  expect(problemsOf(owner)).toEqual([]);
});

test('a new access point that the tags do not reach is adopted without the network', async () => {
  const owner = await openWith({});
  await owner.push(owner.add(TILLS));
  owner.lab.passesTags = false;
  expect(await adoptLater(owner, { name: 'second' })).toMatchObject({ state: 'done' });
  expect(
    new Set(
      owner.lab
        .device('second')
        .onAir()
        .map(({ ssid }) => ssid),
    ),
  ).toEqual(new Set([SHOP_WIFI.ssid]));
});

describe('a typed VLAN', () => {
  test('that has a DHCP server is used as it is, and never gets a second', async () => {
    const owner = await openWith({}, {});
    owner.lab.serveVlan(20);
    await owner.push(owner.add({ ...TILLS, vlan: 20 }));
    expect(owner.states()).toEqual({ ap1: 'ok', ap2: 'ok' });
    expect(tillOn(owner, 'ap2').reach()).toMatchObject({
      address: expect.stringMatching(/^10\.0\.20\./),
      internet: true,
    });
    expect(JSON.stringify(owner.lab.devices.map((device) => device.saved('dhcp')))).not.toContain('lw_v20');
  });

  test('that has none gets a gateway in the same push', async () => {
    const owner = await openWith({}, {});
    await owner.push(owner.add({ ...TILLS, vlan: 30 }));
    expect([owner.states(), owner.network('Tills').vlan, owner.api.getAlerts()]).toEqual([
      { ap1: 'ok', ap2: 'ok' },
      30,
      [],
    ]);
    expectKeptApart(owner, ['ap1', 'ap2'], 'ap1');
  });
});

test('no other network may share the VLAN, and one that stops being kept apart returns to the main network', async () => {
  const owner = await openWith({});
  await owner.push(owner.add(TILLS));
  const sharing = owner.add({ ssid: 'Staff', vlan: owner.network('Tills').vlan });
  await expect(owner.plan(sharing)).rejects.toMatchObject({ kind: 'field', field: 'vlan' });
  await owner.push(owner.edit({ keptApart: false }, 'Tills'));
  expect(tillOn(owner, 'ap1').reach()).toMatchObject({ internet: true, lan: true });
  await owner.push({ kind: 'undo' });
  expectKeptApart(owner, ['ap1'], 'ap1');
});

test('the gateway cannot be removed, and when it is forgotten the job moves through a review', async () => {
  const owner = await openWith({}, {});
  await owner.push(owner.add(TILLS));
  const { id } = owner.device('ap1');
  await expect(owner.run(owner.api.removeDevice(id))).rejects.toThrow('gives out the addresses');
  owner.lab.device('ap1').powerOff();
  await owner.run(owner.api.forgetDevice(id));
  await owner.watch(20);
  expect(problemsOf(owner)).toContainEqual(expect.stringContaining('give it a gateway'));
  await owner.push({ kind: 'repair', deviceIds: [owner.device('ap2').id] });
  expectKeptApart(owner, ['ap2'], 'ap2');
});

test('an imported network stays off the air until it has a gateway', async () => {
  const world = newLab(shopOf({}));
  const networks = [SHOP_WIFI, { ...SHOP_WIFI, ...TILLS, vlan: 177 }];
  const owner = ownerOf(
    world,
    await createLocalSite(world.ports, { details: SHOP_DETAILS, admin: SHOP_ADMIN, networks }),
  );
  const { id } = await owner.run(owner.api.findByAddress(owner.lab.device('ap1').address));
  await owner.run(owner.api.adopt([id]));
  await owner.watch(10);
  expect([onAir(owner.lab.device('ap1'), 'Tills'), problemsOf(owner)]).toEqual([
    [],
    [expect.stringContaining('gateway')],
  ]);
  await owner.push({ kind: 'repair', deviceIds: [owner.device('ap1').id] });
  expectKeptApart(owner, ['ap1'], 'ap1');
});
