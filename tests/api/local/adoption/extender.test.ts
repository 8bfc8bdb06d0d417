import { pairingSecrets } from '@/api/local/adoption/findExtender';
import { largeSite } from '@/lab';
import { nodeCrypto } from '@/mocks/nodePorts';
import { extenderCodeOf, onAir, openShop } from '../shop';

const pairingNetworks = (lab) =>
  lab.devices.flatMap((device) => device.onAir()).filter(({ ssid }) => ssid.startsWith('pair-'));

describe('an extender', () => {
  test('derives the same values from its label as the device does', async () => {
    expect(await pairingSecrets(nodeCrypto(), { serial: 'FOC1234X9AB', pairingCode: '7H2K9Q' })).toEqual({
      ssid: 'pair-98ac995d370f',
      passphrase: '60e728701faa0b9268c700e364aff2c1',
      firstPassword: '1d82b4c4f2c1947e859b',
    });
  });

  test.each(['on', 'off'])(
    'is adopting, then online on a random key with the pairing network closed (mDNS %s)',
    async (mdns) => {
      const owner = await openShop();
      const extender = owner.lab.device('extender');
      owner.lab.mdns = mdns;
      const pairing = owner.api.addExtender(extenderCodeOf(owner.lab));
      expect(owner.api.getDevices().at(-1)).toMatchObject({ type: 'extender', status: 'adopting' });
      await owner.run(pairing);
      expect([
        owner.device('extender').status,
        pairingNetworks(owner.lab),
        onAir(extender, 'Shop-WiFi').length,
      ]).toEqual(['online', [], 2]);
      expect([...owner.ports.secrets.entries.values()]).toContain(extender.saved('wireless').lanward_uplink.key);
      extender.cabled = true;
      expect(extender.makesLoop).toBe(false);

      owner.lab.serveVlan(20);
      await owner.push(owner.add({ ssid: 'Tills', vlan: 20 }));
      expect(onAir(extender, 'Tills').map(({ carriesTraffic }) => carriesTraffic)).toEqual([true, true]);
    },
  );

  test('with a wrong code fails at 3 minutes and closes the pairing network, and the right code then works', async () => {
    const owner = await openShop();
    const startedAt = owner.clock.now();
    expect(
      await owner.run(owner.api.addExtender({ ...extenderCodeOf(owner.lab), pairingCode: 'WRONG123' })),
    ).toMatchObject({
      state: 'failed',
    });
    expect(Math.round((owner.clock.now() - startedAt) / 10_000)).toBe(18);
    expect(pairingNetworks(owner.lab)).toEqual([]);
    expect(await owner.run(owner.api.addExtender(extenderCodeOf(owner.lab)))).toMatchObject({ state: 'done' });
    expect(owner.api.getDevices()).toHaveLength(5);
  });

  test('leaves no pairing network open when the app never comes back', async () => {
    const owner = await openShop();
    void owner.api.addExtender({ serial: 'NOSUCH1', pairingCode: '7H2K9Q' }).catch(() => {});
    await owner.clock.advance(10_000);
    owner.kill();
    expect(pairingNetworks(owner.lab)).toHaveLength(3);
    await owner.clock.advance(6 * 60_000);
    expect(pairingNetworks(owner.lab)).toEqual([]);
  });

  test('is refused while the site has no access point', async () => {
    const owner = await openShop({
      scenario: (options) => largeSite(options, { accessPoints: 0, switches: 1 }),
      stay: true,
    });
    await expect(owner.api.addExtender({ serial: 'ANY1234', pairingCode: '7H2K9Q' })).rejects.toMatchObject({
      kind: 'refused',
    });
  });
});
