import { openDashboardSite } from '@/api/dashboard';
import { DashboardClient } from '@/api/dashboard/DashboardClient';
import { describeOutcome } from '@/domain/pushOutcome';
import type { World } from '.';
import { connect, memoryPhone } from '../bench';
import { handMadeTemplate, SHOP } from './rendering';

export function pushTests(world: World) {
  const saveShop = () => world.apply(world.api.saveWirelessNetwork({ draft: SHOP }));
  const states = (api = world.api) => Object.fromEntries(api.getPush().devices.map(({ name, state }) => [name, state]));
  const configOf = async ({ id }) => (await world.raw(`controller/device/${id}/`)).body.config;

  async function colleagueBlocksAClient() {
    const { api, apply } = await connect({ ...world, phone: memoryPhone(world.phone.ports) });
    await apply(api.setClientRule({ mac: '00:00:5e:00:53:aa', action: 'block', note: '' }));
    await api.close();
  }

  test('each device is pending until it says ok or failed, and Retry reaches only the one that failed', async () => {
    const { api, counter, terrace, poll } = world;
    await saveShop();
    await poll();
    expect(states()).toEqual({ Counter: 'pending', Terrace: 'pending', 'Cellar-switch': 'pending' });
    await counter.says('applied');
    await terrace.says('error', 'Configuration test failed');
    await poll();
    expect(states()).toEqual({ Counter: 'ok', Terrace: 'failed', 'Cellar-switch': 'pending' });
    expect(api.getDevices().find(({ id }) => id === terrace.id)).toMatchObject({
      status: 'online',
      problem: { kind: 'behind' },
    });

    const before = await configOf(terrace);
    await world.apply(api.plan({ kind: 'retry', deviceIds: [terrace.id] }));
    expect(states()).toEqual({ Counter: 'ok', Terrace: 'pending', 'Cellar-switch': 'pending' });
    expect(await configOf(terrace)).toMatchObject({ status: 'modified', templates: before.templates });
    expect(await configOf(counter)).toMatchObject({ status: 'applied' });
    await terrace.says('applied');
    await poll();
    expect(states().Terrace).toBe('ok');
  });

  test.each([
    [{ keptApart: true }, /is kept apart/],
    [{ isGuest: true, openingHours: [{ days: ['mon'], from: '09:00', to: '17:00' }] }, /has opening hours/],
  ])('what a dashboard cannot deliver is refused, even from a file: %#', async (settings, reason) => {
    const edit = { kind: 'replace', networks: [{ ...SHOP, ...settings }], clientRules: [], allowedOnly: false };
    await expect(world.api.plan(edit)).rejects.toThrow(reason);
  });

  test('a VLAN is never called working, since a device reports only that it took its settings', async () => {
    const { api, counter, poll } = world;
    await world.apply(api.saveWirelessNetwork({ draft: { ...SHOP, vlan: 20 } }));
    await counter.says('applied');
    await poll();
    const devices = api.getPush().devices.filter(({ state }) => state === 'ok');
    expect(devices).toMatchObject([{ reason: expect.stringContaining('cannot tell whether a VLAN leads anywhere') }]);
    expect(describeOutcome({ ...api.getPush(), devices }).title).toBe('Applied, not fully checked');
  });

  test('a client’s name is kept on the dashboard, and reaches no device', async () => {
    await saveShop();
    const named = { mac: '00:00:5e:00:53:aa', name: 'Front till' };
    const plan = await world.api.plan({ kind: 'nameClient', ...named });
    expect(plan.devices).toEqual([]);
    await world.api.push(plan);
    await colleagueBlocksAClient();
    await world.poll();
    expect((await world.api.plan({ kind: 'nameClient', ...named })).changes).toEqual([]);
  });

  test('a report may be about the change before, so the device’s next one overturns it', async () => {
    const { api, counter, terrace, poll } = world;
    await saveShop();
    await counter.says('applied');
    await terrace.says('error', 'Configuration test failed');
    await poll();
    expect(states()).toMatchObject({ Counter: 'ok', Terrace: 'failed' });
    api.dismissPush();
    await counter.says('error', 'Configuration test failed');
    await terrace.says('applied');
    await poll();
    expect(states()).toMatchObject({ Counter: 'failed', Terrace: 'ok' });
    expect(api.getPush().dismissed).toBe(false);
  });

  test('an error in a later change is not held against this one', async () => {
    const { counter, poll } = world;
    await saveShop();
    await counter.says('applied');
    await poll();
    await colleagueBlocksAClient();
    await poll();
    await counter.says('error', 'Configuration test failed');
    await poll();
    expect(states().Counter).toBe('ok');
  });

  test('a pending push is still followed after the app restarts', async () => {
    await saveShop();
    await world.api.close();
    await world.counter.says('applied');
    const reopened = await openDashboardSite(world.phone.ports, world.cafe);
    expect(reopened.getWirelessNetworks()).toMatchObject([SHOP]);
    await world.settle(reopened.getStatus());
    expect(states(reopened)).toMatchObject({ Counter: 'ok', Terrace: 'pending' });
    await reopened.close();
  });

  test('a change that no device would notice is saved without a push', async () => {
    await saveShop();
    await world.counter.says('applied');
    const rule = { mac: '00:00:5e:00:53:aa', action: 'allow', note: 'Till' } as const;
    expect((await world.apply(world.api.setClientRule(rule))).devices).toEqual([]);
    await world.poll();
    expect(world.api.getConfig().clientRules).toMatchObject([rule]);
    expect((await configOf(world.counter)).status).toBe('applied');
  });

  test('a plan that another phone has overtaken is refused, and that phone’s change stays', async () => {
    const late = await world.settle(world.api.saveWirelessNetwork({ draft: { ...SHOP, ssid: 'Late' } }));
    await saveShop();
    await expect(world.settle(world.api.push(late))).rejects.toMatchObject({ kind: 'refused' });
    expect(world.api.getWirelessNetworks()).toMatchObject([SHOP]);
  });

  test('Undo puts back this phone’s change, and is refused once a colleague has edited the site', async () => {
    const { api, apply, poll, settle } = world;
    await saveShop();
    await apply(api.saveWirelessNetwork({ draft: { ...SHOP, ssid: 'Second', isGuest: true } }));
    await poll();
    expect(api.getPush().canUndo).toBe(true);
    await apply(api.plan({ kind: 'undo' }));
    expect(api.getWirelessNetworks()).toMatchObject([SHOP]);

    await apply(api.saveWirelessNetwork({ draft: { ...SHOP, ssid: 'Third' } }));
    await colleagueBlocksAClient();
    await expect(settle(api.plan({ kind: 'undo' }))).rejects.toThrow('has been changed since');
    expect(api.getPush().canUndo).toBe(false);
  });

  test('a rename is not undone over a colleague’s', async () => {
    const { id: deviceId } = await world.enrol('Kitchen');
    const report = await world.apply(world.api.plan({ kind: 'renameDevice', deviceId, name: 'Pantry' }));
    expect(report.canUndo).toBe(true);
    await world.raw(`controller/device/${deviceId}/`, 'PATCH', { name: 'Larder' });
    await expect(world.settle(world.api.plan({ kind: 'undo' }))).rejects.toThrow('has been changed since');
  });

  test('a device that the dashboard keeps the template from is named, and never shown as ok', async () => {
    await saveShop();
    const { backend, context } = await configOf(world.cellar);
    const config = { files: [{ path: '/etc/banner', mode: '0644', contents: 'Cellar' }] };
    await world.raw(`controller/device/${world.cellar.id}/`, 'PATCH', { config: { backend, context, config } });
    expect((await configOf(world.cellar)).templates).toEqual([]);
    const plan = await world.settle(world.api.saveWirelessNetwork({ draft: { ...SHOP, ssid: 'Second' } }));
    expect(plan.devices.map(({ name }) => name)).toEqual(['Counter', 'Terrace']);
    expect(plan.warnings.join()).toContain('Cellar-switch');
  });

  test('the server’s refusal repeats the passphrase, and the app’s does not', async () => {
    const body = handMadeTemplate(world.cafe.dashboardSiteId, 'short12');
    expect(JSON.stringify(await world.raw('controller/template/', 'POST', body))).toContain('short12');
    const client = new DashboardClient(world.phone.ports, world.session.target, world.session.login.token);
    const error = await world.settle(client.send('controller/template/', { method: 'post', body })).catch((e) => e);
    expect(error.kind).toBe('refused');
    expect(JSON.stringify([error, error.message])).not.toContain('short12');
  });

  test('a name must be a host name that the site does not have, and renaming is a push', async () => {
    const kitchen = await world.enrol('Kitchen');
    const rename = (name: string) => world.apply(world.api.plan({ kind: 'renameDevice', deviceId: kitchen.id, name }));
    for (const name of ['Front desk', 'counter'])
      await expect(rename(name)).rejects.toMatchObject({ kind: 'field', field: 'name' });
    await rename('Front-desk');
    await world.poll();
    expect(states()).toEqual({ Kitchen: 'pending' });
    expect((await kitchen.files())['/etc/config/system']).toContain("hostname 'Front-desk'");
  });

  test.each(['applied', 'error'] as const)(
    'a removed device leaves the list at once, and the dashboard once it reports %s',
    async (status) => {
      const [kitchen, dead] = [await world.enrol('Kitchen'), await world.enrol('Dead')];
      await saveShop();
      await kitchen.says('applied');
      const lookUp = async ({ id }) => (await world.raw(`controller/device/${id}/`)).status;
      await world.settle(world.api.removeDevice(kitchen.id));
      await world.settle(world.api.forgetDevice(dead.id));
      await world.poll();
      expect(world.api.getDevices().map(({ name }) => name)).toEqual(['Cellar-switch', 'Counter', 'Terrace']);
      expect([await lookUp(kitchen), await lookUp(dead)]).toEqual([200, 404]);
      await kitchen.says(status);
      await world.poll();
      expect(await lookUp(kitchen)).toBe(404);
    },
  );

  test('a restart that the dashboard cannot carry out says why', async () => {
    await expect(world.settle(world.api.reboot(world.counter.id))).rejects.toThrow('no SSH access');
    await expect(world.settle(world.api.reboot(world.shopFloor.id))).rejects.toThrow('management address');
  });
}
