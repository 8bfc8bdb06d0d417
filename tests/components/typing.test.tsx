// With React Native's own TextInput, which writes its `value` back to the phone whenever that is not what was typed.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Commands } from 'react-native/Libraries/Components/TextInput/RCTSingelineTextInputNativeComponent';
import { PaperProvider } from 'react-native-paper';
import { SearchBox } from '@/components/controls/SearchBox';
import { RemoveDeviceDialog } from '@/components/deviceDetail/RemoveDeviceDialog';
import { RenameSheet } from '@/components/deviceDetail/RenameSheet';
import { AddressSheet } from '@/components/devices/AddressSheet';
import { UnlockSheet } from '@/components/devices/UnlockSheet';
import { Sheet } from '@/components/overlays/Sheet';

jest.unmock('react-native/Libraries/Components/TextInput/TextInput');
jest.mock('@/store/openSite', () => ({ useSiteApi: () => ({}) }));
jest.mock('@/platform/ports', () => ({ ports: {} }));

const writeBack = jest.spyOn(Commands, 'setTextAndSelection').mockImplementation(() => {});
beforeEach(() => writeBack.mockClear());

const device = { id: 'one', name: 'Till', family: 'stock', status: 'online' };
const input = () => screen.UNSAFE_getByType('RCTSinglelineTextInputView');

async function typeInto(sheet) {
  render(sheet, { wrapper: PaperProvider });
  await act(async () => {});
  for (const [eventCount, text] of ['a', 'ab', 'a', 'ac'].entries())
    await act(async () => input().props.onChange({ nativeEvent: { text, eventCount: eventCount + 1 } }));
}

function SearchSheet() {
  const [query, setQuery] = useState('');
  return (
    <Sheet visible title="Find">
      <SearchBox label="Search" value={query} onChangeText={setQuery} />
    </Sheet>
  );
}

test.each([
  ['a device’s password', <UnlockSheet key="" title="Unlock" message="Why" fieldLabel="Password" />],
  ['an address', <AddressSheet key="" />],
  ['the password to leave on a device', <RemoveDeviceDialog key="" device={device} />],
  ['a form’s field', <RenameSheet key="" device={device} />],
  ['a search', <SearchSheet key="" />],
])('typing %s in a sheet never writes text back', async (_, sheet) => {
  await typeInto(sheet);
  expect(writeBack).not.toHaveBeenCalled();
  expect(input().props.text).toBe('ac');
});

test('text that the app sets does replace what was typed', async () => {
  await typeInto(<SearchSheet />);
  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(writeBack.mock.calls.map((call) => call[2])).toEqual(['']);
});
