// The states that the lab cannot show quickly: a slow site, a silent one, and one that refuses the sign-in.
import { router, Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import NetworkTab from '@/app/(tabs)/network';
import NewNetwork from '@/app/networks/new';
import { ChangeHost } from '@/components/change/ChangeHost';
import { SiteGuard } from '@/components/shell/SiteGuard';
import { ToastHost } from '@/components/overlays/ToastHost';
import { FAKE_ADMIN } from '@/mocks/fakeData';
import { createFakeSite } from '@/mocks/fakeSite';
import { enterSite } from '@/store/openSite';

jest.mock('@/store/drivers', () => ({
  tidyStorage: async () => {},}));
jest.mock('@/store/siteList', () => ({ listSite: async () => {}, rememberOpen: async () => {} }));
jest.mock('@/platform/ports', () => ({ ports: { crypto: { randomBytes: (count) => new Uint8Array(count) } } }));

function Layout() {
  return (
    <PaperProvider>
      <Stack screenLayout={({ route, children }) => <SiteGuard route={route.name}>{children}</SiteGuard>} />
      <ChangeHost />
      <ToastHost />
    </PaperProvider>
  );
}

const FRAME_MS = 20;
const wait = (seconds = 0) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000 + FRAME_MS));
const button = (name) => screen.getByRole('button', { name });
const typedName = () => screen.getByLabelText('Network name').props.value;

async function tap(name) {
  fireEvent.press(button(name));
  await wait();
}

async function fillNewNetwork(name = 'Staff') {
  jest.useFakeTimers();
  const api = createFakeSite();
  await enterSite(api);
  const routes = {
    _layout: Layout,
    network: NetworkTab,
    'networks/new': NewNetwork,
    'sign-in': () => <Text>Sign in</Text>,
  };
  renderRouter(routes, { initialUrl: '/network' });
  await tap('Add network');
  fireEvent.changeText(screen.getByLabelText('Network name'), name);
  fireEvent.changeText(screen.getByLabelText('Wi-Fi password'), 'staff-password');
  await wait();
  return api;
}

test('a slow site shows each wait, and a double tap on Apply pushes once', async () => {
  const api = await fillNewNetwork();
  const push = jest.spyOn(api, 'push');
  api.faults.delayMs = 3000;
  await tap('Save');
  expect(screen.getByText('Checking your devices')).toBeOnTheScreen();
  await wait(3);
  const apply = button('Apply');
  fireEvent.press(apply);
  fireEvent.press(apply);
  await wait();
  expect(screen.getAllByText('Sending the settings')).toHaveLength(2);
  await wait(3);
  expect(push).toHaveBeenCalledTimes(1);
  expect(screen).toHavePathname('/network');
  expect(screen.getByText('The change is working on 2 devices.')).toBeOnTheScreen();
});

test('a push that was put out of sight still shows its failure, and a retry that works closes the form', async () => {
  const api = await fillNewNetwork();
  await tap('Save');
  api.faults.timeOut = true;
  await tap('Apply');
  await tap('Close');
  expect(screen.queryByText('Applying the change')).toBeNull();
  await wait(15);
  api.faults.timeOut = false;
  await tap('Retry all 2');
  await tap('Apply');
  expect(screen).toHavePathname('/network');
});

test('a check that is cancelled stays cancelled when its answer arrives', async () => {
  const api = await fillNewNetwork();
  api.faults.delayMs = 3000;
  await tap('Save');
  await tap('Cancel');
  await wait(3);
  expect(screen.queryByText('Review the change')).toBeNull();
  expect(typedName()).toBe('Staff');
});

test('a site that times out says so after 15 s, and Try again carries on', async () => {
  const api = await fillNewNetwork();
  api.faults.timeOut = true;
  await tap('Save');
  await wait(15);
  expect(screen.getByText(/did not answer/)).toBeOnTheScreen();
  api.faults.timeOut = false;
  await tap('Try again');
  expect(screen.getByText(/^Add “Staff”/)).toBeOnTheScreen();
  await tap('Close');
});

test('a push that fails everywhere leaves the form as it was typed', async () => {
  const api = await fillNewNetwork();
  await tap('Save');
  api.faults.timeOut = true;
  await tap('Apply');
  await wait(15);
  expect(screen.getByText('The change was not kept')).toBeOnTheScreen();
  await tap('Done');
  expect(typedName()).toBe('Staff');
  expect(button('Save')).toBeEnabled();
});

test('a refusal of one field shows against that field', async () => {
  await fillNewNetwork('Shop-WiFi');
  await tap('Save');
  expect(screen.getByText(/already a network called/)).toBeOnTheScreen();
  expect(screen.queryByText('The change was not made')).toBeNull();
});

test('a refused sign-in goes to the login, and what was typed is there afterwards', async () => {
  const api = await fillNewNetwork();
  api.faults.refuseSignIn = true;
  await tap('Save');
  expect(screen).toHavePathname('/sign-in');
  await act(() => api.signIn(FAKE_ADMIN));
  act(() => router.push('/networks/new'));
  await wait();
  expect(typedName()).toBe('Staff');
  expect(button('Save')).toBeEnabled();
});
