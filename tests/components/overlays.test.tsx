import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Search from 'lucide-react-native/icons/search';
import { BackHandler, DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DropMenu } from '@/components/controls/DropMenu';
import { AddressSheet } from '@/components/devices/AddressSheet';
import { AboveKeyboard } from '@/components/overlays/AboveKeyboard';

jest.mock('@/platform/ports', () => ({ ports: {} }));
jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const keyboard = (event, screenY) =>
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY, height: 800 - screenY } }));

test('a sheet stays above a keyboard that was up before it opened', async () => {
  expect(Keyboard.isVisible()).toBe(false);
  keyboard('keyboardDidShow', 500);
  render(<AddressSheet />, { wrapper: PaperProvider });
  await act(async () => {});
  const frame = () => screen.UNSAFE_getByType(AboveKeyboard).findByType('View');
  fireEvent(frame(), 'layout', { nativeEvent: { layout: { height: 800 } } });
  expect(frame()).toHaveStyle({ paddingBottom: 300 });
  keyboard('keyboardDidHide', 800);
  expect(frame()).toHaveStyle({ paddingBottom: 0 });
  keyboard('keyboardWillShow', 450);
  expect(frame()).toHaveStyle({ paddingBottom: 350 });
});

test('Android’s back button closes an open menu and goes no further', async () => {
  const takers = new Set<() => boolean>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, taker) => {
    takers.add(taker);
    return { remove: () => takers.delete(taker) };
  });
  const options = [{ value: 'name', label: 'Name' }];
  render(<DropMenu label="Sort" icon={Search} options={options} value="name" />, { wrapper: PaperProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Sort: Name' }));
  await act(async () => expect([...takers].reverse().some((taker) => taker())).toBe(true));
  expect(screen.getByRole('button', { name: 'Sort: Name' })).toBeCollapsed();
  expect(takers.size).toBe(0);
});
