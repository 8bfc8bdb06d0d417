// Breaks a lab device as the real one in experiments/ was broken, and expects the same answers.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { addNetwork, addRoutedNetwork, addVlan, labWith, SHOP, signIn } from './support';

const AS_IN_LAB = {
  '10.77.40.': '10.77.1.',
  '192.168.8.': '192.168.1.',
  '192.168.20.177': '10.0.20.152',
  '192.168.20.': '10.0.20.',
  '198.18.0.1': '203.0.113.10',
};

function recorded(name) {
  const text = readFileSync(join(__dirname, `../fixtures/openwrt/experiments/${name}.json`), 'utf8');
  return JSON.parse(Object.entries(AS_IN_LAB).reduce((sum, [real, ours]) => sum.replaceAll(real, ours), text));
}

/** Times, and whether an answer came from the cache, belong to that run. */
const steady = (reply) =>
  JSON.stringify(reply)
    .replace(/\d+\.\d{3}( ms|\/)/g, '')
    .replace('Non-authoritative answer:\\n', '');
const dnsmasq = (values) => (device) => device.editAsLuci('dhcp', Object.keys(device.saved('dhcp'))[0], values);

const BREAKAGES = {
  healthy() {},
  'interface lan only': dnsmasq({ interface: ['lan'] }),
  'port 54': dnsmasq({ port: '54' }),
  'dnsmasq stopped': (device) => device.services.run('dnsmasq', 'stop'),
  'no upstream DNS': dnsmasq({ noresolv: '1' }),
  'pool ignored': (device) => device.editAsLuci('dhcp', 'guest', { ignore: '1' }),
  'no dhcpv4 option': (device) => device.editAsLuci('dhcp', 'guest', { dhcpv4: null }),
  'no default route': (device) => device.editAsLuci('network', 'lan', { defaultroute: '0' }),
  'firewall stopped': (device) => device.services.run('firewall', 'stop'),
  'NAT missing': (device) => device.editAsLuci('firewall', 'nat', null),
  'forwarding missing': (device) => device.editAsLuci('firewall', 'out', null),
  'internet down': (_, lab) => (lab.internet = false),
};

test.each(Object.entries(recorded('pool-proofs')))('a pool of its own: %s', async (name, real) => {
  const { clock, lab, device } = labWith({ release: '25.12', prepared: false, inUse: SHOP });
  addRoutedNetwork(device, 'Guests');
  await clock.advance(1500);
  const call = await signIn(lab, device);
  await call(...real.dnsCached.call);
  BREAKAGES[name](device, lab);
  await clock.advance(1500);

  for (const step of ['dnsLocal', 'dnsCached', 'dnsFresh', 'dnsRouter', 'natRouter', 'natOut', 'plainOut'])
    expect([step, steady(await call(...real[step].call))]).toEqual([step, steady(real[step].reply[1])]);

  const { stdout } = await call(...real.nft.call);
  const { zoneChain, natRule, stdoutBytes } = real.nft.reply.summary;
  expect([stdout.includes('"name": "input_guest"'), stdout.includes('!fw4: guest_nat')]).toEqual([zoneChain, natRule]);
  expect(zoneChain || stdout.length === stdoutBytes).toBe(true);
  expect(JSON.parse(stdout).nftables[0]).toHaveProperty('metainfo');

  const sinceStart = (lines) =>
    lines
      .filter((line) => line.startsWith('dnsmasq'))
      .map((line) => line.replace(/\[\d+\]/, ''))
      .join('\n')
      .split('dnsmasq: started')
      .at(-1)
      .split('\n')
      .filter((line) => !line.includes('using nameserver'));
  const { log } = await call(...real.log.call);
  expect(sinceStart(log.map(({ msg }) => msg))).toEqual(sinceStart(real.log.reply.dnsmasqLines));

  const { address, internet } = lab.visit(device, 'Guests').reach();
  expect([address !== null, internet]).toEqual([/lease of/.test(real.realClient), /example=200/.test(real.realClient)]);
});

test('a probe is pending, then leased on a VLAN that is served, and goes with the rollback', async () => {
  const steps = recorded('vlan-probe');
  const { clock, lab, device } = labWith({ release: '25.12' });
  lab.leaseMs = 6000;
  lab.serveVlan(20);
  const call = await signIn(lab, device);
  for (const step of steps.slice(0, 5)) await call(...step.call);
  const appliedAt = clock.now();
  for (const { afterMs, probes } of [steps[5], steps[6], steps[7], steps[9]]) {
    await clock.advance(appliedAt + afterMs - clock.now());
    const dump = (await call('network.interface', 'dump')).interface;
    const ours = (probe) => ({
      ...probe,
      uptime: expect.any(Number),
      data: { ...probe.data, hostname: expect.any(String) },
    });
    expect(dump.filter((it) => it.interface.startsWith('lw_probe'))).toEqual(
      probes.map((it) => (it.up ? ours(it) : it)),
    );
  }
});

test('a probe that found no server gets its lease when one appears', async () => {
  const { clock, lab, device } = labWith({});
  addVlan(device, 20);
  device.editAsLuci('network', 'probe', { device: 'br-lan.20', proto: 'dhcp', metric: '4000' }, 'interface');
  const call = await signIn(lab, device);
  const pingOut = async () =>
    (await call('file', 'exec', { command: '/bin/ping', params: ['-W', '2', '-I', 'br-lan.20', '203.0.113.10'] })).code;
  await clock.advance(60_000);
  expect(await pingOut()).toBe(1);
  lab.serveVlan(20);
  await clock.advance(lab.leaseMs);
  expect(await pingOut()).toBe(0);
});

test('a scan hears the neighbours and the other devices on its band, in the recorded shapes', async () => {
  const [freqlist, , scan, info] = recorded('scan').map(({ reply }) => reply[1]);
  const { clock, lab, device } = labWith({ prepared: false, inUse: SHOP, chips: { '2g': 'MT7603E' } });
  addNetwork(lab.addDevice({ name: 'other' }), 'lanward_setup', { ssid: 'Ours' });
  lab.addNeighbour({ ssid: 'Bakery', band: '2g', channel: 6, signalDbm: -48 });
  lab.addNeighbour({ ssid: 'Bakery', band: '5g', channel: 44 });
  await clock.advance(1500);
  const call = await signIn(lab, device);
  const iwinfo = (method) => call('iwinfo', method, { device: 'phy0-ap0' });
  const fields = (value) => Object.keys(value).sort();

  const { results } = await iwinfo('scan');
  expect(results).toMatchObject([
    { ssid: 'Bakery', channel: 6, signal: -48 },
    { ssid: 'Ours', channel: 1 },
  ]);
  expect(fields(results[0])).toEqual(fields(scan.results[0]));
  expect(device.scans).toEqual([{ band: '2g', clients: 0 }]);
  expect(fields((await iwinfo('freqlist')).results[0])).toEqual(fields(freqlist.results[0]));
  expect(fields(info)).toEqual(expect.arrayContaining(fields(await iwinfo('info'))));
  expect((await iwinfo('info')).hardware.name).toBe('MediaTek MT7603E');
});
