import { addNetwork, labWith, namesOnAir, SHOP, signIn } from './support';

const CRONTAB = { path: '/etc/crontabs/root', data: '* * * * * true # lanward-expiry\n' };
const IN_USE = { prepared: false, inUse: SHOP };

describe('a radio', () => {
  test.each([
    ['a MAC with dashes', {}, { macfilter: 'deny', maclist: ['02-00-00-00-00-01'] }],
    ['64 characters that are not hex', {}, { key: 'z'.repeat(64) }],
    ['802.11v', {}, { bss_transition: '1' }],
    ['WPA3 where there is none', { wpa3: false }, { encryption: 'sae' }],
    ['one network too many', { networksPerRadio: 1 }, {}],
    ['an interface name that is taken', {}, { ifname: 'lwsetup' }],
  ])('is silenced by %s, and recovers when that goes', async (_, spec, values) => {
    const { clock, device } = labWith(spec);
    addNetwork(device, 'bad', values);
    await clock.advance(1500);
    expect(namesOnAir(device)).toEqual([]);
    device.editAsLuci('wireless', 'bad', null);
    await clock.advance(1500);
    expect(namesOnAir(device)).toEqual([device.label.setup.ssid]);
  });

  test.each([
    ['24.10', 'sae', 'DE', true],
    ['24.10', 'sae', null, false],
    ['24.10', 'sae-mixed', 'DE', false],
    ['25.12', 'sae-mixed', 'DE', true],
    ['25.12', 'psk2', 'DE', false],
  ])('on 6 GHz, %s with %s and country %s: on air is %s', async (release, encryption, country, onAir) => {
    const { clock, device } = labWith({ release, bands: ['2g', '6g'] });
    device.editAsLuci('wireless', 'radio1', { disabled: null, country });
    addNetwork(device, 'six', { device: 'radio1', encryption });
    await clock.advance(1500);
    expect(namesOnAir(device).includes(SHOP.ssid)).toBe(onAir);
  });

  test('keeps working under hand-made files that use 802.11v, or one interface name on two radios', async () => {
    const radio = (name) => `config wifi-device ${name}\n`;
    const network = (device, ssid, more) =>
      `config wifi-iface; option device ${device}; option ssid ${ssid}; ${more}\n`;
    const wireless = ['radio0', 'radio1']
      .flatMap((it) => [
        radio(it),
        network(it, 'Main', 'option bss_transition 1'),
        network(it, 'Guest', 'option ifname guest1'),
      ])
      .join('');
    const { clock, device } = labWith({ prepared: false, configs: { wireless } });
    addNetwork(device, 'added');
    await clock.advance(1500);
    expect(namesOnAir(device)).toEqual(['Main', 'Guest', SHOP.ssid, 'Main']);
  });

  test('does not reload for an option or a section type that it does not know', async () => {
    const { clock, device } = labWith({});
    device.editAsLuci('wireless', 'lanward_setup', { lanward_until: '1' });
    device.editAsLuci('wireless', 'marker', { revision: '2' }, 'marker');
    await clock.advance(1200);
    expect(device.reloading).toBe(false);
  });

  test('enabling one on a new 24.10 device puts the open default network on air', async () => {
    const { clock, device } = labWith({ prepared: false });
    device.editAsLuci('wireless', 'radio0', { disabled: '0' });
    await clock.advance(1500);
    expect(device.onAir()).toMatchObject([{ ssid: 'OpenWrt', encryption: 'none' }]);
  });
});

describe('VLANs', () => {
  async function applyBridgeVlan({ moveLan }) {
    const { clock, lab, device } = labWith(IN_USE);
    const call = await signIn(lab, device);
    const values = { device: 'br-lan', vlan: '1', ports: ['lan1:u*', 'lan2:u*'] };
    await call('uci', 'add', { config: 'network', type: 'bridge-vlan', values });
    if (moveLan) await call('uci', 'set', { config: 'network', section: 'lan', values: { device: 'br-lan.1' } });
    await call('uci', 'apply', { rollback: true, timeout: 60 });
    await clock.advance(2000);
    return { clock, lab, device, call };
  }

  test('converting the bridge leaves the Wi-Fi on air but dead until the network restarts', async () => {
    const { clock, device, call } = await applyBridgeVlan({ moveLan: true });
    expect(device.onAir().map(({ carriesTraffic }) => carriesTraffic)).toEqual([false, false]);
    await expect(call('rc', 'init', { name: 'network', action: 'restart' })).rejects.toThrow('No answer');
    await clock.advance(5000);
    expect(await call('uci', 'confirm')).toBe(0);
    expect(device.onAir().map(({ carriesTraffic }) => carriesTraffic)).toEqual([true, true]);
  });

  test('leaving the address on the bare bridge locks everyone out until the rollback', async () => {
    const { clock, lab, device } = await applyBridgeVlan({ moveLan: false });
    expect(lab.phone.canReach(device)).toBe(false);
    await clock.advance(60_000);
    expect(lab.phone.canReach(device)).toBe(true);
    expect(device.onAir().map(({ carriesTraffic }) => carriesTraffic)).toEqual([true, true]);
  });
});

describe('the expiry job', () => {
  async function endingInOneMinute() {
    const { clock, lab, device } = labWith(IN_USE);
    addNetwork(device, 'guest', { ssid: 'Guest', lanward_until: String(clock.now() / 1000 + 60) });
    const call = await signIn(lab, device);
    await call('file', 'write', CRONTAB);
    return { clock, device, restartCron: () => call('rc', 'init', { name: 'cron', action: 'restart' }) };
  }

  test('runs only once cron has been restarted', async () => {
    const { clock, device, restartCron } = await endingInOneMinute();
    await clock.advance(300_000);
    expect(namesOnAir(device)).toContain('Guest');
    await restartCron();
    await clock.advance(61_000);
    expect(namesOnAir(device)).toEqual([SHOP.ssid, SHOP.ssid]);
  });

  test('is late on a device whose clock is behind, and starts by itself after a power cut', async () => {
    const { clock, device } = await endingInOneMinute();
    device.clockBehindMs = 600_000;
    device.reboot();
    await clock.advance(600_000);
    expect(namesOnAir(device)).toContain('Guest');
    await clock.advance(61_000);
    expect(device.saved('wireless').guest.disabled).toBe('1');
  });
});

describe('a device', () => {
  test('reports success for an apply whose write to flash failed', async () => {
    const { lab, device } = labWith({});
    const call = await signIn(lab, device);
    await call('uci', 'set', { config: 'wireless', section: 'lanward_setup', values: { ssid: 'New' } });
    await call('uci', 'add', { config: 'luci', type: 'marker', name: 'marker' });
    device.failNextFlashWrite('wireless');
    expect(await call('uci', 'apply', { rollback: true })).toBe(0);
    expect(device.saved('luci').marker).toBeDefined();
    expect(device.saved('wireless').lanward_setup.ssid).toBe(device.label.setup.ssid);
  });

  test.each([
    [{ prepared: false, release: '24.10' }, [false, false, false, true]],
    [{ prepared: false, release: '25.12' }, [false, true, false, false]],
    [{ prepared: true, release: '24.10' }, [true, true, true, true]],
  ])('%j grants rollback, the log, the processor times and the log as text: %j', async (spec, expected) => {
    const { lab, device } = labWith(spec);
    const call = await signIn(lab, device);
    const replies = [
      await call('uci', 'rollback'),
      await call('log', 'read', { stream: false }),
      await call('file', 'read', { path: '/proc/stat' }),
      await call('file', 'exec', { command: '/usr/libexec/syslog-wrapper' }),
    ];
    expect(replies.map((reply) => reply !== -32002 && reply !== 6)).toEqual(expected);
  });

  test('loses its sessions in a reboot, and comes back with its networks', async () => {
    const { clock, lab, device } = labWith(IN_USE);
    const call = await signIn(lab, device);
    await call('system', 'reboot');
    await clock.advance(30_000);
    expect(lab.phone.canReach(device)).toBe(false);
    await clock.advance(15_000);
    expect(await call('system', 'info')).toBe(-32002);
    expect(namesOnAir(device)).toEqual([SHOP.ssid, SHOP.ssid]);
  });

  test('with no locate program blinks while a timer is saved for an LED', async () => {
    const { clock, lab, device } = labWith(IN_USE);
    const call = await signIn(lab, device);
    await call('uci', 'add', { config: 'system', type: 'led', values: { sysfs: 'green:status', trigger: 'timer' } });
    await call('uci', 'apply', { rollback: true, timeout: 30 });
    expect(device.blinking).toBe(true);
    await clock.advance(30_000);
    expect(device.blinking).toBe(false);
  });

  test('blinks for 30 s, and is as freshly prepared after release', async () => {
    const { clock, lab, device } = labWith({});
    const fresh = device.savedFiles();
    const call = await signIn(lab, device);
    await call('file', 'exec', { command: '/usr/libexec/lanward/locate' });
    expect(device.blinking).toBe(true);
    await call('luci', 'setPassword', { username: 'root', password: 'site-password' });
    addNetwork(device, 'lw_shop');
    device.editAsLuci('wireless', 'lanward_setup', { disabled: '1' });
    device.editAsLuci('wireless', 'radio1', { disabled: '0', lanward_was_disabled: '1' });
    device.editAsLuci('wireless', 'radio0', { country: 'DE', lanward_was_country: '(none)' });
    await clock.advance(30_000);
    expect(device.blinking).toBe(false);

    await call('file', 'exec', { command: '/usr/libexec/lanward/release' });
    await clock.advance(4000);
    expect(device.savedFiles()).toEqual(fresh);
    expect([device.password, namesOnAir(device)]).toEqual([null, [device.label.setup.ssid]]);
  });
});
