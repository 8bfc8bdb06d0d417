import { openDashboardSite } from '@/api/dashboard';
import { sleep } from '@/api/clock';
import type { SiteApi } from '@/api/SiteApi';
import type { World } from '.';
import { monitoringReport } from '../bench';
import { handMadeTemplate, SHOP } from './rendering';

export function monitoringTests(world: World) {
  /** Opening a site reads its reports at once, where an open one would wait a minute. */
  async function afterRestart(site = world.cafe): Promise<SiteApi> {
    await world.api.close();
    world.api = await openDashboardSite(world.phone.ports, site);
    await world.settle(world.api.getStatus());
    return world.api;
  }

  test('devices of this site are listed, by what they report', async () => {
    const facts = { status: 'online', family: 'dashboard', firmware: 'OpenWrt 24.10.4' };
    expect(world.api.getDevices()).toMatchObject([
      { ...facts, name: 'Cellar-switch', type: 'switch' },
      { ...facts, name: 'Counter', type: 'ap', mac: expect.stringMatching(/^([0-9a-f]{2}:){5}[0-9a-f]{2}$/) },
      { ...facts, name: 'Terrace', type: 'ap' },
    ]);
    expect(await world.settle(world.api.getDeviceDetail(world.counter.id))).toMatchObject({
      uptimeSeconds: 86_400,
      cpuPercent: 25,
      memory: { usedBytes: 250, totalBytes: 1000 },
      ports: [{ name: 'lan1', up: true, speedMbps: 1000 }],
      radios: [{ band: '5', channel: 36, on: true }],
    });
  });

  test('clients and traffic come from reports, with their age, and a counter that resets is skipped', async () => {
    const kitchen = await world.enrol('Kitchen');
    const at = Math.floor(world.phone.ports.clock.now() / 1000) * 1000;
    const clients = ['00:00:5e:00:53:f0', '00:00:5e:00:53:f2'];
    const report = async (secondsAgo: number, downloaded: number) => {
      await kitchen.reports(monitoringReport({ at: at - secondsAgo * 1000, downloaded, clients }));
      return (await afterRestart()).getLastStatus();
    };
    await report(400, 9_000_000);
    expect((await report(310, 1000)).samples).toEqual([]);
    const status = await report(10, 3_001_000);
    expect(status).toMatchObject({ clientCount: 2, samples: [{ seconds: 300, rxBytes: 3_000_000, txBytes: 300_000 }] });
    expect(at - Date.parse(status.measuredAt)).toBeLessThanOrEqual(10_000);
    expect(world.api.getClients()).toContainEqual(
      expect.objectContaining({ mac: clients[0], ssid: 'Shop-WiFi', deviceId: kitchen.id }),
    );
  });

  test('alerts are text, have the three severities, and belong to one site', async () => {
    const kitchen = await world.enrol('Kitchen');
    await kitchen.reports(monitoringReport({ diskUsed: 99 }));
    await kitchen.says('error', 'Configuration test failed');
    await world.poll();
    await world.poll();
    const alerts = world.api.getAlerts().filter(({ deviceId }) => deviceId === kitchen.id);
    expect(alerts.map(({ severity }) => severity).sort()).toEqual(['critical', 'info', 'warning']);
    for (const { message } of alerts) expect(message).toMatch(/^[^<>&]*Kitchen[^<>&]*$/);
    const ofBooks = (await afterRestart(world.books)).getAlerts();
    expect(new Set(ofBooks.map(({ deviceId }) => deviceId))).toEqual(new Set([world.shopFloor.id]));
  });

  test('acknowledging marks that alert alone, on the server', async () => {
    const unread = async () => (await world.raw('notifications/notification/?unread=true')).body.count;
    const before = await unread();
    const { id } = world.api.getAlerts().find((alert) => !alert.acknowledged);
    await world.settle(world.api.ackAlert(id));
    expect(world.api.getAlerts().find((alert) => alert.id === id).acknowledged).toBe(true);
    expect(await unread()).toBe(before - 1);
  });

  test('no device key, token or passphrase reaches storage, alerts or a dump', async () => {
    const { api, counter, terrace, phone } = world;
    const passphrase = "it's a secret";
    await world.raw('controller/template/', 'POST', handMadeTemplate(world.cafe.dashboardSiteId));
    await world.apply(api.saveWirelessNetwork({ draft: { ...SHOP, passphrase } }));
    await counter.says('error', `uci refused ${passphrase} and made-by-hand-1 at /checksum/?key=${counter.key}`);
    await world.poll();
    phone.ports.log.note('an earlier fault');
    const { id } = api.requestDump([counter.id, terrace.id]);
    while (['queued', 'running'].includes(api.getDump(id).state)) await world.settle(sleep(phone.ports.clock, 200));

    const dump = phone.files.get(api.getDump(id).filePath);
    const { appLog, devices } = JSON.parse(dump);
    const [first] = devices;
    expect(appLog).toContainEqual(expect.objectContaining({ event: 'an earlier fault' }));
    expect(Object.keys(first.parts)).toEqual(['device', 'alerts', 'templates', 'monitoring']);
    expect(Object.keys(first.skipped)).toEqual(['board', 'log', 'kernelLog']);
    expect(JSON.stringify(first.parts.templates)).toContain(SHOP.ssid);
    const shown = [api.getAlerts(), api.getDevices(), api.getPush(), api.getSite(), api.getOtherNetworks()];
    const everything = [dump, ...phone.storage.values(), JSON.stringify(shown)].join('\n');
    const secrets = [
      'a secret',
      'made-by-hand-1',
      'dashboard-demo',
      counter.key,
      terrace.key,
      world.session.login.token,
    ];
    expect(secrets.filter((secret) => everything.includes(secret))).toEqual([]);
  });
}
