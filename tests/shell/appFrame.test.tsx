// What a browser cannot show: the app's frame drawn for iOS, and a screen that throws.
import 'react-native-gesture-handler/jestSetup';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import * as frame from '@/app/_layout';
import SiteListPage from '@/app/index';
import SiteDetailsPage from '@/app/settings/details';
import OverviewTab from '@/app/(tabs)/overview';
import { FAKE_SITE } from '@/mocks/fakeData';
import { listSite, rememberOpen } from '@/store/siteList';

jest.mock('@/store/drivers', () => ({
  connectTo: async () => jest.requireActual('@/mocks/fakeSite').createFakeSite(),
}));
jest.mock('@/platform/ports', () => {
  const stored = new Map();
  return {
    ports: { storage: { get: async (key) => stored.get(key) ?? null, set: async (...pair) => stored.set(...pair) } },
  };
});

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

function Broken() {
  throw new Error('password=hunter2');
}

async function startApp() {
  await listSite(FAKE_SITE);
  await rememberOpen(FAKE_SITE.id);
  renderRouter({
    _layout: frame,
    index: SiteListPage,
    overview: OverviewTab,
    'settings/details': SiteDetailsPage,
    broken: Broken,
  });
  await settle();
  await settle();
}

test('the app starts on the last site, and iOS picks a country on a wheel in a sheet', async () => {
  await startApp();
  expect(screen).toHavePathname('/overview');
  act(() => router.push('/settings/details'));
  await settle();
  fireEvent.press(screen.getByRole('button', { name: /^Country: / }));
  await settle();
  fireEvent(screen.UNSAFE_getByProps({ prompt: 'Country' }), 'valueChange', 'NO');
  await settle();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  await settle();
  expect(screen.getByRole('button', { name: 'Country: Norway' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Time zone: Oslo/ })).toBeOnTheScreen();
});

test('a screen that throws gives way to a message that does not quote the error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await startApp();
  act(() => router.push('/broken'));
  await settle();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/hunter2/)).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await settle();
  await settle();
  expect(screen).toHavePathname('/overview');
});
