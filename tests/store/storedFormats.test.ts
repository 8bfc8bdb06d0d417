// What version 1 stored must open whole in every later release. Never regenerate these fixtures: migrate instead.
import { readRecord } from '@/api/openwrt/read/siteRecord';
import { toSections } from '@/api/openwrt/read/snapshot';
import { connectTo } from '@/store/drivers';
import { loadSiteList, useSiteList } from '@/store/siteList';
import record from '../fixtures/device-record-v1.json';

jest.mock('@/platform/ports', () => {
  const { createLab, createManualClock } = jest.requireActual('@/lab');
  const { labPorts, memoryStore } = jest.requireActual('@/mocks/nodePorts');
  const { storage, secrets } = jest.requireActual('../fixtures/storage-v1.json');
  const ports = labPorts(createLab({ clock: createManualClock(Date.UTC(2027, 0, 11, 10)) }));
  return {
    ports: { ...ports, storage: memoryStore(Object.entries(storage)), secrets: memoryStore(Object.entries(secrets)) },
  };
});

async function open(mode) {
  await loadSiteList();
  return connectTo(useSiteList.getState().entries.find(({ site }) => site.mode === mode).site);
}

const keysOf = (networks) => networks.map(({ ssid, passphrase }) => [ssid, passphrase]);

test('a local site opens with its devices, secrets, rules, alerts, figures and unsettled push', async () => {
  const api = await open('local');
  expect(api.getDevices().map(({ family, status }) => `${family} ${status}`)).toEqual([
    'prepared online',
    'prepared offline',
    'prepared online',
    'stock online',
    'prepared online',
    'stack online',
  ]);
  expect(keysOf(api.getWirelessNetworks())).toEqual([
    ['Shop-WiFi', 'shop-wifi-pass'],
    ['Guests', 'guest-wifi-pass'],
    ['Tills', 'till-wifi-pass'],
  ]);
  expect(api.getConfig().clientRules).toMatchObject([{ mac: '00:11:22:33:44:55', action: 'block', note: 'Old till' }]);
  expect(api.getAlerts()).toMatchObject([{ severity: 'critical', message: expect.stringContaining('offline') }]);
  expect(api.getLastStatus()).toMatchObject({
    blocked: null,
    clientCount: expect.any(Number),
    samples: expect.arrayContaining([expect.anything()]),
  });
  expect(api.getPush()).toMatchObject({
    canUndo: true,
    devices: expect.arrayContaining([expect.objectContaining({ state: 'unverified' })]),
  });
  expect(api.getStackMembers()).toHaveLength(3);
});

test('a dashboard site opens signed in, with its devices and networks', async () => {
  const api = await open('dashboard');
  expect([api.getLastStatus().blocked, api.getDevices().length, keysOf(api.getWirelessNetworks())]).toEqual([
    null,
    3,
    [['Cafe', 'cafe-wifi-pass']],
  ]);
});

test('the record on a device gives back the site, and one from a newer app is refused', () => {
  const sections = toSections('luci', { status: 0, data: record });
  const { settings, roster } = readRecord(sections, 'site');
  expect(settings.config).toMatchObject({
    details: { name: 'Corner Shop', country: 'GB', timeZone: 'Europe/London' },
    networks: [
      { ssid: 'Shop-WiFi' },
      { ssid: 'Guests', isGuest: true, guestUntil: '2027-01-11T18:00:00.000Z' },
      { ssid: 'Tills', vlan: 20 },
    ],
    clientRules: [{ note: 'Old till' }],
  });
  expect(roster.members.map(({ type }) => type).sort()).toEqual(['ap', 'ap', 'ap', 'extender', 'switch']);
  sections.find(({ name }) => name === 'lw_site').options.version = '3';
  expect(() => readRecord(sections, 'site')).toThrow('newer version');
});
