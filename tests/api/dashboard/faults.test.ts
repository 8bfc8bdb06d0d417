// What only the lab can stage: outages, a swapped certificate, a slow task, lost replies.
import { eraseDashboardSite, findDashboard, openDashboardSite, signInToDashboard } from '@/api/dashboard';
import { DASHBOARD_LOGIN } from '@/lab/dashboard';
import { connect, memoryPhone } from './bench';
import { labBench } from './labBench';
import { SHOP } from './suites/rendering';

async function open(spec = {}) {
  const bench = labBench(spec);
  const connected = await connect(bench);
  await connected.poll();
  const { api } = connected;
  async function pollFor(seconds: number) {
    for (let passed = 0; passed < seconds; passed += 10) {
      void api.getStatus();
      await bench.clock.advance(10_000);
    }
  }
  const saveShop = () => connected.apply(api.saveWirelessNetwork({ draft: SHOP }));
  return { ...bench, ...connected, pollFor, saveShop, states: () => api.getPush().devices.map(({ state }) => state) };
}

test('a publicly trusted certificate needs no question, and no pin', async () => {
  const { phone, address, settle } = labBench({ publiclyTrusted: true });
  expect(await settle(findDashboard(phone.ports, address))).toMatchObject({ pin: null, needsConsent: false });
});

test('nothing is sent to a self-signed dashboard before the user accepts it', async () => {
  const { phone, address, settle, lab, host } = labBench();
  expect(await settle(findDashboard(phone.ports, address))).toMatchObject({ pin: host.pin, needsConsent: true });
  expect(lab.requests).toEqual([]);
});

test('a dashboard on the local network asks for access to it, and one on the internet does not', async () => {
  const { phone, address, settle, lab } = labBench();
  lab.phone.permission = 'denied';
  await expect(settle(findDashboard(phone.ports, '192.168.1.40'))).rejects.toMatchObject({ kind: 'permission' });
  expect(await settle(findDashboard(phone.ports, address))).toMatchObject({ needsConsent: true });
});

test('an old alert that quotes a device’s log is stored without it, and so without a retired password', async () => {
  const { api, controller, counter, clock, poll } = await open();
  const log = 'Mon Jan 11 09:00:00 2027 daemon.err openwisp: cannot apply Shop with retired-pass';
  controller.notify(counter.device, 'error', 'has an error.', clock.now(), `<p>It was restored.</p><p>${log}</p>`);
  await poll();
  expect(api.getAlerts().find(({ severity }) => severity === 'critical').detail).toBe('It was restored.');
});

test('a changed certificate blocks the site and the login, and gets no request', async () => {
  const { api, host, lab, poll, phone, address, settle } = await open();
  host.replaceCertificate();
  const before = lab.requests.length;
  expect((await poll()).blocked).toBe('certificate');
  await expect(settle(api.signIn(DASHBOARD_LOGIN))).rejects.toMatchObject({ kind: 'certificate' });
  await expect(settle(findDashboard(phone.ports, address))).rejects.toMatchObject({ kind: 'certificate' });
  expect(lab.requests).toHaveLength(before);
});

test('a silent dashboard is offline after 30 s, keeps its last data, and comes back', async () => {
  const { api, host, pollFor, clock, phone, address, settle } = await open();
  const [devices, lastAnswer] = [api.getDevices(), clock.now()];
  host.powerOff();
  await pollFor(20);
  expect(api.getLastStatus().offlineSince).toBeNull();
  await pollFor(10);
  expect(Date.parse(api.getLastStatus().offlineSince)).toBe(lastAnswer);
  expect(api.getDevices()).toBe(devices);
  await expect(settle(findDashboard(phone.ports, address))).rejects.toThrow('The dashboard did not answer');
  host.powerOn();
  await pollFor(20);
  expect(api.getLastStatus().offlineSince).toBeNull();
});

test('a permission that is withdrawn is shown, and neither signs out nor reads as offline', async () => {
  const { api, controller, pollFor } = await open();
  controller.users[0].operator = false;
  await pollFor(40);
  expect(api.getLastStatus()).toMatchObject({ blocked: null, offlineSince: null, refusal: expect.any(String) });
  controller.users[0].operator = true;
  await pollFor(10);
  expect(api.getLastStatus().refusal).toBeUndefined();
});

test('a manager who loses the site is told, and keeps its last devices', async () => {
  const { api, controller, pollFor } = await open();
  controller.users[0].manages = [controller.organizations[1]];
  await pollFor(40);
  expect(api.getLastStatus()).toMatchObject({
    offlineSince: null,
    refusal: expect.stringContaining('no longer manages'),
  });
  expect(api.getDevices()).toHaveLength(3);
});

test.each([true, false])(
  'a Docker install’s web address names the API address (publicly trusted: %s)',
  async (publiclyTrusted) => {
    const address = 'dashboard.wifi.example';
    const { phone, controller, settle } = labBench({ address, publiclyTrusted });
    controller.isWebDomain = true;
    const signingIn = findDashboard(phone.ports, address).then((found) =>
      signInToDashboard(phone.ports, found, DASHBOARD_LOGIN),
    );
    await expect(settle(signingIn)).rejects.toMatchObject({
      field: 'address',
      message: expect.stringContaining('api.wifi.example'),
    });
  },
);

test('an old alert stores no retired Wi-Fi password, on the phone that set it or on one that never knew it', async () => {
  const { api, apply, saveShop, poll, controller, counter, phone, cafe, clock, address, settle } = await open();
  const change = (passphrase: string) => {
    const [opened] = api.getWirelessNetworks();
    return apply(api.saveWirelessNetwork({ draft: { ...opened, passphrase }, existing: { id: opened.id, opened } }));
  };
  await saveShop();
  const old = SHOP.passphrase;
  controller.notify(counter.device, 'error', `is not working. It refused ${old}`, clock.now(), `It said ${old}`);
  controller.notify(counter.device, 'error', `logged this: ${old}`);
  await change('the second one');
  await change('the third one');
  await poll();
  const stranger = memoryPhone(phone.ports);
  const fresh = await connect({ phone: stranger, address, settle });
  await fresh.poll();
  expect(fresh.api.getAlerts().filter(({ severity }) => severity === 'critical')).toHaveLength(2);
  expect([...stranger.storage.values()].join()).not.toContain(old);

  controller.notify(counter.device, 'warning', `refused ${old} just now`);
  await poll();
  await api.close();
  const reopened = await openDashboardSite(phone.ports, cafe);
  await settle(reopened.getStatus());
  const { id } = reopened.requestDump([counter.id]);
  await clock.advance(5000);
  await reopened.close();
  const kept = [...phone.storage.values(), ...phone.secrets.values(), phone.files.get(reopened.getDump(id).filePath)];
  expect(kept.at(-1)).toContain('is not working.');
  expect(kept.join()).not.toContain(old);
});

test('failures that the owner is not shown are in the diagnostic log', async () => {
  const { lab, phone, poll } = await open();
  lab.fault = ({ path }) => (path.includes('wifi-session') ? { lose: 'reply' } : undefined);
  await poll();
  expect(phone.ports.log.entries().map(({ event }) => event)).toEqual(
    expect.arrayContaining(['dashboard: get monitoring/wifi-session/', 'dashboard: poll']),
  );
});

test('a user who does not manage the site cannot sign in to it, and the site keeps its token', async () => {
  const { api, controller, settle, poll } = await open();
  controller.addUser({ username: 'other', password: 'x', manages: [controller.organizations[2]], operator: true });
  await expect(settle(api.signIn({ username: 'other', password: 'x' }))).rejects.toThrow('does not manage this site');
  expect((await poll()).blocked).toBeNull();
});

test('the status from before a slow background task is never taken for success', async () => {
  const { controller, saveShop, pollFor, states, counter } = await open();
  controller.taskDelayMs = 45_000;
  await saveShop();
  await pollFor(20);
  expect(states()).toEqual(['pending', 'pending', 'pending']);
  await pollFor(30);
  await counter.says('applied');
  await pollFor(10);
  expect(states()).toEqual(['pending', 'ok', 'pending']);
});

test('a device that reports on the change before this one goes back to pending', async () => {
  const { api, apply, controller, saveShop, pollFor, states, counter } = await open();
  await saveShop();
  controller.taskDelayMs = 15_000;
  await apply(api.saveWirelessNetwork({ draft: { ...SHOP, ssid: 'Second' } }));
  await counter.says('applied');
  await pollFor(30);
  expect(states()).toEqual(['pending', 'pending', 'pending']);
});

test('a device that is silent for five minutes is said not to have picked the change up', async () => {
  const { api, saveShop, pollFor } = await open();
  await saveShop();
  await pollFor(310);
  expect(api.getPush().devices[0]).toMatchObject({ state: 'pending', reason: expect.stringContaining('not picked') });
});

test.each([
  ['reply', [SHOP]],
  ['request', []],
] as const)('a save whose %s is lost is settled by reading the template again', async (lose, networks) => {
  const { api, lab, saveShop, controller } = await open();
  lab.fault = ({ method }) => (method === 'POST' ? { lose } : undefined);
  const outcome = await saveShop().catch((error) => error);
  expect(outcome.kind).toBe(lose === 'request' ? 'unreachable' : undefined);
  expect(api.getWirelessNetworks()).toMatchObject(networks);
  expect(controller.templates).toHaveLength(networks.length);
});

test('an edit to the app’s template shows, and the next review warns that it will be replaced', async () => {
  const { api, saveShop, controller, poll, settle } = await open();
  await saveShop();
  const second = () => settle(api.saveWirelessNetwork({ draft: { ...SHOP, ssid: 'Second' } }));
  expect((await second()).warnings).toEqual([]);
  Object.assign(controller.templates[0].config.wireless[0], { ssid: 'Edited', hidden: '1' });
  await poll();
  expect(api.getWirelessNetworks()[0].ssid).toBe('Edited');
  expect((await second()).warnings.join()).toContain('replaces edits');
});

test('a template whose notes cannot be read is never written over', async () => {
  const { saveShop, controller, poll } = await open();
  await saveShop();
  controller.templates[0].notes = '{"version":2}';
  expect((await poll()).refusal).toContain('newer Lanward');
  await expect(saveShop()).rejects.toMatchObject({ kind: 'refused' });
  expect(controller.templates[0].notes).toBe('{"version":2}');
});

test('a secured network is never saved without its password', async () => {
  const { api, apply, saveShop, controller } = await open();
  await saveShop();
  for (const section of controller.templates[0].config.wireless) delete section.key;
  const rule = { mac: '00:00:5e:00:53:aa', action: 'block', note: '' } as const;
  await expect(apply(api.setClientRule(rule))).rejects.toThrow('give it a Wi-Fi password');
});

test('guest access that has ended stays off through the next change', async () => {
  const { api, apply, clock, saveShop, counter } = await open();
  const until = new Date(clock.now() + 3_600_000).toISOString();
  await apply(api.setGuest({ enabled: true, until, create: { ...SHOP, ssid: 'Guests' } }));
  await clock.advance(3_600_000);
  await saveShop();
  expect((await counter.files())['/etc/config/wireless'].match(/disabled '\d'/g).join()).toMatch(/1.*1.*0.*0/);
});

test('a change that may cut this phone’s Wi-Fi asks twice, and only while it is on Wi-Fi', async () => {
  const { api, lab, saveShop, settle } = await open();
  expect((await settle(api.saveWirelessNetwork({ draft: SHOP }))).phoneCut).toBeNull();
  await saveShop();
  const edit = {
    draft: { ...SHOP, passphrase: 'a new one' },
    existing: { id: api.getWirelessNetworks()[0].id, opened: SHOP },
  };
  const cut = async () => (await settle(api.saveWirelessNetwork(edit))).phoneCut;
  expect(await cut()).toMatchObject({ certain: false, rejoin: { ssid: SHOP.ssid, passphrase: 'a new one' } });
  lab.phone.leaveWifi();
  lab.phone.mobileData = true;
  expect(await cut()).toBeNull();
});

test('health maps to status, and a record with no configuration is listed but never pushed to', async () => {
  const { api, controller, counter, terrace, poll, settle } = await open();
  counter.device.health = 'critical';
  terrace.device.health = 'problem';
  controller.addDevice(controller.organizations[0], 'Unboxed', { config: null, health: 'unknown' });
  await poll();
  expect(api.getDevices().map(({ status }) => status)).toEqual(['online', 'offline', 'online', 'adopting']);
  const plan = await settle(api.saveWirelessNetwork({ draft: SHOP }));
  expect(plan.devices).toHaveLength(3);
  expect(plan.warnings.join()).toMatch(/not reach Unboxed.*Offline now: Counter/);
});

test('a removed device that is put back in service on the dashboard is not deleted later', async () => {
  const { api, controller, counter, poll, raw, settle } = await open();
  await settle(api.removeDevice(counter.id));
  counter.device.health = 'ok';
  counter.device.config.status = 'applied';
  await poll();
  await raw(`controller/device/${counter.id}/deactivate/`, 'POST');
  await counter.says('applied');
  await poll();
  expect(controller.devices).toContain(counter.device);
});

test('with SSH, a restart runs and the management address is shown', async () => {
  const { api, counter, clock, poll, settle } = await open();
  counter.device.ssh = 'works';
  await poll();
  expect(api.getDevices()[1].ip).toBe(counter.device.ip);
  await settle(api.reboot(counter.id));
  expect(clock.now() - counter.device.startedAt).toBeLessThan(5000);
});

test('a site whose saved data is damaged says so, and can still be erased', async () => {
  const { api, phone, cafe, books, session, settle } = await open();
  await api.close();
  for (const key of phone.storage.keys()) if (key.includes(cafe.id)) phone.storage.set(key, '{');
  await expect(openDashboardSite(phone.ports, cafe)).rejects.toMatchObject({ kind: 'storage' });
  for (const site of [cafe, books]) await eraseDashboardSite(phone.ports, site);
  await settle(signInToDashboard(phone.ports, session.target, DASHBOARD_LOGIN));
  expect(phone.secrets.size).toBe(0);
});
