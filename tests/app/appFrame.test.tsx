// What a browser cannot show: the app's frame drawn for iOS, and a screen that throws.
import 'react-native-gesture-handler/jestSetup';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { BackHandler, Keyboard, Platform, Text } from 'react-native';
import * as frame from '@/app/_layout';
import SiteListPage from '@/app/index';
import SiteDetailsPage from '@/app/settings/details';
import OverviewTab from '@/app/(tabs)/overview';
import { Header } from '@/components/layout/Header';
import { FAKE_SITE } from '@/mocks/fakeData';
import { NEW_NETWORK } from '@/domain/networks';
import { currentSite, useOpenSite } from '@/store/openSite';
import { listSite, rememberOpen } from '@/store/siteList';

jest.mock('@/store/drivers', () => ({
  tidyStorage: async () => {},
  connectTo: async () => jest.requireActual('@/mocks/fakeSite').createFakeSite(),
}));
jest.mock('@/platform/ports', () => {
  const stored = new Map();
  return {
    ports: { storage: { get: async (key) => stored.get(key) ?? null, set: async (...pair) => stored.set(...pair) } },
  };
});

const mockScreen = { heldOn: 0 };
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockScreen.heldOn += 1;
      return () => void (mockScreen.heldOn -= 1);
    }, []),
}));

afterEach(() => jest.restoreAllMocks());

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));

function Broken() {
  throw new Error('password=hunter2');
}

function TwoSteps() {
  const [second, setSecond] = useState(true);
  return second ? <Header title="Second step" onBack={() => setSecond(false)} /> : <Header title="First step" />;
}

const drawn = jest.fn();
function AlertCount() {
  const count = useOpenSite(({ alerts }) => alerts.filter(({ acknowledged }) => !acknowledged).length);
  drawn(count);
  return <Text>{count} open</Text>;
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
    steps: TwoSteps,
    count: AlertCount,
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

test('a sheet puts away the keyboard of the field behind it', async () => {
  await startApp();
  act(() => router.push('/settings/details'));
  await settle();
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  fireEvent.press(screen.getByRole('button', { name: /^Country: / }));
  await settle();
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('Android’s back button steps back inside a screen, as its arrow does', async () => {
  await startApp();
  const takers = new Set<() => boolean>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, taker) => {
    takers.add(taker);
    return { remove: () => takers.delete(taker) };
  });
  act(() => router.push('/steps'));
  await settle();
  act(() => expect([...takers].map((taker) => taker())).toEqual([true]));
  expect(screen.getByText('First step')).toBeOnTheScreen();
  expect(takers.size).toBe(0);
});

test('the screen stays on while a change is pushed, and no longer', async () => {
  await startApp();
  const { api } = currentSite();
  const draft = { ...NEW_NETWORK, ssid: 'Staff', passphrase: 'staff-password' };
  api.faults.delayMs = 3000;
  void api.saveWirelessNetwork({ draft }).then(api.push);
  const held = [];
  for (let seconds = 0; seconds < 15; seconds++) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
    if (held.at(-1) !== mockScreen.heldOn) held.push(mockScreen.heldOn);
  }
  expect(held).toEqual([0, 1, 0]);
  api.faults.delayMs = 0;
});

test('a covered screen is not redrawn, and is up to date when it shows again', async () => {
  await startApp();
  act(() => router.push('/count'));
  await settle();
  const [count] = drawn.mock.lastCall;
  drawn.mockClear();
  act(() => router.push('/steps'));
  await settle();
  const { api, alerts } = currentSite();
  await act(() => api.ackAlert(alerts.find(({ acknowledged }) => !acknowledged).id));
  expect(drawn).not.toHaveBeenCalled();
  act(() => router.back());
  expect(screen.getByText(`${count - 1} open`)).toBeOnTheScreen();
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
