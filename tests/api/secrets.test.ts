// Plants a unique value in every secret, and looks for each in everything that the app stores, writes, logs or says.
import { inspect } from 'node:util';
import { attachDashboardSites, findDashboard, openDashboardSite, signInToDashboard } from '@/api/dashboard';
import { writeSiteFile } from '@/domain/siteFile';
import { addDashboard, DASHBOARD_ADDRESS, DASHBOARD_LOGIN } from '@/lab/dashboard';
import { addSwitchStack, STACK_ADDRESS } from '@/lab/restconf/stack';
import { setUpSite } from '@/mocks/labSite';
import { newLab, ownerOf, SHOP_ADMIN, SHOP_DETAILS, SHOP_WIFI } from './local/shop';

afterEach(() => jest.restoreAllMocks());

function watchedLab() {
  const world = newLab();
  const { lab, clock, ports } = world;
  const planted = new Set();
  const exposed = [];
  const expose = (...things) =>
    exposed.push(inspect(things, { depth: null, maxArrayLength: null, maxStringLength: null }));
  const plant = (secret) => (planted.add(secret), secret);

  // Every write counts, even one that is overwritten a moment later.
  const writes = [jest.spyOn(ports.storage, 'set'), jest.spyOn(ports.files, 'write')];
  const logs = ['log', 'info', 'warn', 'error', 'debug'].map((level) => jest.spyOn(console, level));
  const kept = jest.spyOn(ports.secrets, 'set');

  return {
    ...world,
    plant,
    expose,
    /** The work must fail, and its whole error is searched. */
    fails: (work) => expect(clock.run(work).catch((error) => Promise.reject((expose(error), error)))).rejects.toThrow(),
    follow: (api) =>
      api.onChange(() => expose(api.getDevices(), api.getAlerts(), api.getPush()?.devices, api.getAdoptions())),
    async exportAndDump(api) {
      const contents = {
        site: api.getSite(),
        config: api.getConfig(),
        devices: api.getDevices(),
        stack: api.getStackMembers(),
      };
      await ports.files.write('site.json', writeSiteFile(contents, clock.now()));
      for (const { id } of contents.devices) expose(await clock.run(api.getDeviceDetail(id)));
      const { id } = api.requestDump(contents.devices.map((device) => device.id));
      await clock.advance(10_000);
      expect(api.getDump(id)).toMatchObject({ state: 'ready' });
      return JSON.parse(ports.writtenFiles.get(api.getDump(id).filePath));
    },
    leaks() {
      const calls = [...writes, ...logs].flatMap((spy) => spy.mock.calls.flat().map(String));
      const urls = lab.requests.map(({ path }) => decodeURIComponent(path));
      const everything = [...new Set([...exposed, ...calls, ...urls])].join('\n');
      const sessions = lab.requests.flatMap(({ body }) => body.match(/(?<="params":\[")(?!0{32})\w{32}/g) ?? []);
      const credentials = lab.requests.flatMap(({ headers }) => headers.authorization?.split(' ')[1] ?? []);
      const secrets = new Set([...planted, ...sessions, ...credentials, ...kept.mock.calls.map(([, value]) => value)]);
      return [...secrets].filter((secret) => everything.includes(secret));
    },
  };
}

test('no secret of a local site reaches storage, files, logs, URLs or error text', async () => {
  const world = watchedLab();
  const { lab, clock, plant, expose, fails } = world;
  const stack = addSwitchStack(lab);
  stack.login.password = plant('planted-stack-41');
  const labels = lab.devices.flatMap(({ label }) => [label?.setup?.key, label?.pairingCode]);
  const existing = lab.devices.flatMap(({ password, spec }) => [password, spec.inUse?.key]);
  [SHOP_ADMIN.password, SHOP_WIFI.passphrase, ...labels, ...existing].filter(Boolean).forEach(plant);

  const owner = ownerOf(world, await clock.run(setUpSite(lab, world.ports)));
  const { api } = owner;
  world.follow(api);
  await fails(api.addStack(STACK_ADDRESS, { ...stack.login, password: plant('planted-typo-42') }));
  await clock.run(api.addStack(STACK_ADDRESS, stack.login));
  expect(await clock.run(api.addExtender(lab.device('extender').label))).toMatchObject({ state: 'done' });

  const till = { ssid: 'Till', passphrase: plant('planted-till-43') };
  await owner.push(owner.add(till));
  const change = await owner.plan(owner.edit({ passphrase: plant('planted-till-44') }, till.ssid));
  expose(change.changes, change.warnings);
  await clock.run(api.push(change));
  await clock.run(api.changeAdminPassword(plant('planted-admin-45')));

  await fails(api.signIn({ username: 'owner', password: plant('planted-typo-46') }));
  await fails(api.plan(owner.add({ ssid: 'Spaced', passphrase: `${plant('planted-refused-47')} ` })));
  lab.device('floor').refusedSsids.add('Doomed');
  await owner.push(owner.add({ ssid: 'Doomed', passphrase: plant('planted-doomed-48') }));
  expect(Object.values(owner.states())).toContain('failed');
  stack.host.powerOff();
  await fails(api.getStack(api.getDevices().at(-1).id));
  stack.host.powerOn();
  await owner.watch(120);

  lab.device('router').log('a script printed planted-till-44 in the middle of a line');
  lab.device('office').log(`a script printed ${lab.device('office').spec.inUse.key} in the middle of a line`);
  const dump = await world.exportAndDump(api);
  await api.close();

  expect(dump.devices).toHaveLength(6);
  expect(JSON.stringify(dump)).toContain('a script printed [removed] in the middle of a line');
  expect(world.leaks()).toEqual([]);
  await world.ports.storage.set('careless', 'planted-till-43');
  expect(world.leaks()).toEqual(['planted-till-43']);
});

test('no secret of a dashboard site does either', async () => {
  const world = watchedLab();
  const { lab, clock, ports, plant, fails } = world;
  const { cafe } = addDashboard(lab);
  [DASHBOARD_LOGIN.password, 'made-by-hand-1'].forEach(plant);

  const found = await clock.run(findDashboard(ports, DASHBOARD_ADDRESS));
  await fails(signInToDashboard(ports, found, { ...DASHBOARD_LOGIN, password: plant('planted-typo-51') }));
  const session = await clock.run(signInToDashboard(ports, found, DASHBOARD_LOGIN));
  const [site] = await clock.run(attachDashboardSites(ports, session, [cafe.id], SHOP_DETAILS));
  const owner = ownerOf(world, await openDashboardSite(ports, site));
  world.follow(owner.api);
  await owner.watch(10);
  await owner.push(owner.add({ ssid: 'Till', passphrase: plant('planted-till-52') }));
  await owner.watch(10);
  const dump = await world.exportAndDump(owner.api);
  await owner.api.close();

  expect(dump.devices).toHaveLength(3);
  expect(world.leaks()).toEqual([]);
});
