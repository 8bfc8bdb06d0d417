// The way-out proof against what a real device answered.
import { proverFor } from '@/api/openwrt/proofs';

const PROBE = 'lanward_probe20';
const PROOF = {
  ...{ kind: 'wayOut', ssids: ['Tills'], vlan: 20, interface: PROBE },
  ...{ outsideName: '0.openwrt.pool.ntp.org', isRequired: true, isForwarded: true },
};
const PENDING = { interface: PROBE, proto: 'dhcp', route: [], 'ipv4-address': [], 'dns-server': [] };
const LEASED = {
  ...PENDING,
  l3_device: 'br-lan.20',
  'ipv4-address': [{ address: '192.168.20.172', mask: 24 }],
  route: [{ target: '0.0.0.0', mask: 0, nexthop: '192.168.20.1' }],
  inactive: { 'dns-server': ['192.168.20.1'] },
};
const TWO_HOSTS =
  'Server:\t\t192.168.20.1\nAddress:\t192.168.20.1:53\n\nName:\tpool\nAddress: 198.18.0.1\nName:\tpool\nAddress: 198.18.0.2\n\n';

/** One look a second, with the probe in each of these states. */
async function statesOver(probeStates, answersPing = (_params) => true) {
  let now = 0;
  const run = ([, , { command, params }]) =>
    command.endsWith('nslookup') ? { code: 0, stdout: TWO_HOSTS } : { code: answersPing(params) ? 0 : 1 };
  const prover = proverFor(PROOF, {
    ports: { clock: { elapsed: () => now } },
    send: async (_session, calls) => calls.map((call) => ({ status: 0, data: run(call) })),
  });
  const sights = [];
  for (const probe of probeStates) {
    sights.push(await prover.look({}, { sections: [{ config: 'network', name: PROBE }], interfaces: [probe] }));
    now += 1000;
  }
  return sights;
}

test('a probe that loses its lease for a while, as when a radio starts, fails nothing', async () => {
  const sights = await statesOver([...Array(20).fill(PENDING), LEASED]);
  expect(sights.map(({ state }) => state)).toEqual([...Array(20).fill('waiting'), 'proved']);
});

test('a host that ignores pings is passed over', async () => {
  expect(await statesOver([LEASED], (params) => params.at(-1) === '198.18.0.2')).toEqual([{ state: 'proved' }]);
});

test('hosts that all ignore pings leave the change not fully checked', async () => {
  const [, second] = await statesOver([LEASED, LEASED], () => false);
  expect(second).toMatchObject({ state: 'proved', caveat: { code: 'noInternet' } });
});
