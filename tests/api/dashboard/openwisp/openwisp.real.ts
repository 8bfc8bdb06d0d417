import { connect } from '../bench';
import { readUci } from '../readUci';
import { describeDashboard } from '../suites';
import { handMadeTemplate, SHOP } from '../suites/rendering';
import { startRealServer } from './realBench';

let server: Awaited<ReturnType<typeof startRealServer>>;
beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

// The lab does not render NetJSON interfaces, so this runs here alone.
test('the app’s sections join those of a hand-made template, and replace none', async () => {
  const bench = await server.bench();
  const { api, apply, cafe, raw } = await connect(bench);
  const template = handMadeTemplate(cafe.dashboardSiteId);
  const lan = { name: 'br-lan', network: 'lan', type: 'bridge', bridge_members: ['lan1'] };
  const firewall = [{ config_name: 'zone', config_value: 'lan', name: 'lan', input: 'ACCEPT' }];
  const config = { interfaces: [...template.config.interfaces, lan], firewall };
  await raw('controller/template/', 'POST', { ...template, config });
  const before = await bench.counter.files();
  await apply(api.setGuest({ enabled: true, until: null, create: SHOP }));
  const after = await bench.counter.files();
  for (const path of ['wireless', 'network', 'firewall'].map((name) => `/etc/config/${name}`)) {
    expect(before[path]).toContain('config ');
    expect(readUci(after[path])).toMatchObject(readUci(before[path]));
    expect(after[path]).toContain('lw_guest');
  }
  await api.close();
  bench.stop();
});

describeDashboard('OpenWISP', () => server.bench());
