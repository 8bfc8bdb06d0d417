// Draws each file under app/ as iOS and as Android would, through the app's own frame and platform wrappers.
import 'react-native-gesture-handler/jestSetup';
import { readdirSync } from 'node:fs';
import { format } from 'node:util';
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { FAKE_ALERTS, FAKE_DEVICES } from '@/mocks/fakeData';
import { createFakeSite } from '@/mocks/fakeSite';
import { enterSite } from '@/store/openSite';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));
jest.mock('@/modules/lan-link', () => ({
  lanLink: { askPermission: async () => true, readLink: async () => ({ prefix: 0, vpn: false }) },
}));
jest.mock('react-native-vision-camera', () => ({
  useCameraPermission: () => ({ hasPermission: true }),
  useCameraDevice: () => ({ position: 'back' }),
  useObjectOutput: () => ({}),
  VisionCamera: { createDeviceFactory: async () => ({ cameraDevices: [{ position: 'back' }] }) },
  Camera: () => null,
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({ useBarcodeScannerOutput: () => ({}) }));

/** What a route's parameter stands for, by the route's first folder. Any other gets a device's id. */
const IDS = { alerts: FAKE_ALERTS[0].id, networks: 'shop' };

const paths = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replace(/\([^/]*\)\/|\/?(index)?\.tsx$/g, '')}`)
  .map((path) => path.replace(/\[\w+\]/g, IDS[path.split('/')[1]] ?? FAKE_DEVICES[0].id))
  .map((path) => path.replace('+not-found', 'nowhere'));

function siteWithEverything() {
  const site = createFakeSite();
  const members = [1, 2].map((unit) => ({ unit, priority: 1, role: 'member', serial: `S${unit}`, pendingUnit: null }));
  const adoptions = [{ deviceId: FAKE_DEVICES[0].id, name: 'New', state: 'running', fraction: 0, message: 'Starting' }];
  return Object.assign(site, {
    getAdoptions: () => adoptions,
    abilities: { ...site.abilities, adoption: true, stacks: true, appUsage: true, locate: true, adminPassword: true },
    getStack: async () => ({ members, links: [{ fromUnit: 1, toUnit: 2, up: true }] }),
    getAppUsage: async () => ({ apps: [{ app: 'SSH', bytes: 1 }], coverage: 'All of it.' }),
  });
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

test('the routes are found', () => {
  expect(paths).toEqual(expect.arrayContaining(['/', '/overview', '/access', '/networks/edit/shop']));
});

// One walk, since starting the app for each route takes several times as long.
test('every route is drawn, with no error or warning', async () => {
  const complaints = [];
  for (const level of ['error', 'warn'] as const)
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
  jest.useFakeTimers();
  await enterSite(siteWithEverything());
  renderRouter('app');
  await settle();
  await settle();

  const faults = [];
  for (const path of paths) {
    act(() => router.replace(path));
    await settle();
    if (screen.getPathname() !== (path === '/nowhere' ? '/overview' : path))
      complaints.push(`led to ${screen.getPathname()}`);
    if (screen.queryAllByRole('heading').length === 0) complaints.push('has no heading');
    faults.push(...complaints.splice(0).map((complaint) => `${path}: ${complaint}`));
  }
  expect(faults).toEqual([]);
}, 300_000);
