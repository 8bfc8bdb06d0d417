// vision-camera's own hooks run here. Only what needs a camera is replaced.
import { act, render, renderHook, waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { QrScanner, useCameraAccess } from '@/platform/QrScanner';

const mockPhone = { permission: '', answer: '', prompts: 0, cameras: [] as { position: string }[] };
const mockCamera = jest.fn((_props: any) => null);
const mockCreateOutput = jest.fn((options) => options);

jest.mock('../../node_modules/react-native-vision-camera/src/VisionCamera', () => ({
  VisionCamera: {
    get cameraPermissionStatus() {
      return mockPhone.permission;
    },
    async requestCameraPermission() {
      mockPhone.prompts++;
      mockPhone.permission = mockPhone.answer;
    },
    createObjectOutput: ({ enabledObjectTypes }) =>
      mockCreateOutput({
        formats: enabledObjectTypes,
        setOnObjectsScannedCallback(report) {
          this.see = (values) => report(values.map((value) => ({ value })));
        },
      }),
    createDeviceFactory: async () => ({ cameraDevices: mockPhone.cameras }),
  },
}));
jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual('../../node_modules/react-native-vision-camera/src/hooks/usePermission'),
  ...jest.requireActual('../../node_modules/react-native-vision-camera/src/hooks/useObjectOutput'),
  ...jest.requireActual('../../node_modules/react-native-vision-camera/src/isScannedObject'),
  ...jest.requireMock('../../node_modules/react-native-vision-camera/src/VisionCamera'),
  useCameraDevice: () => mockPhone.cameras.find(({ position }) => position === 'back'),
  Camera: (props: object) => mockCamera(props),
}));
jest.mock('../../node_modules/react-native-vision-camera-barcode-scanner/src/factory', () => ({
  createBarcodeScannerOutput: ({ barcodeFormats, onBarcodeScanned }) =>
    mockCreateOutput({
      formats: barcodeFormats,
      see: (values) => onBarcodeScanned(values.map((rawValue) => ({ rawValue }))),
    }),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () =>
  jest.requireActual('../../node_modules/react-native-vision-camera-barcode-scanner/src/useBarcodeScannerOutput'),
);

const camera = () => mockCamera.mock.lastCall![0];
const see = (...values: (string | undefined)[]) => camera().outputs[0].see(values);

function moveApp(state: 'active' | 'background') {
  AppState.currentState = state;
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
  Object.assign(mockPhone, { permission: 'not-determined', prompts: 0, cameras: [{ position: 'back' }] });
});
afterEach(() => jest.useRealTimers());

it.each([
  ['authorized', 'ready'],
  ['denied', 'denied'],
  // Android reports a first refusal like this, since it would ask again.
  ['not-determined', 'denied'],
])('prompts once, and after the answer %s the camera is %s', async (answer, access) => {
  mockPhone.answer = answer;
  const { result } = renderHook(useCameraAccess);
  expect(result.current).toBe('asking');
  await waitFor(() => expect(result.current).toBe(access));
  expect(mockPhone.prompts).toBe(1);
});

it('follows a permission that was given in Settings', async () => {
  mockPhone.permission = 'denied';
  const { result } = renderHook(useCameraAccess);
  await waitFor(() => expect(result.current).toBe('denied'));
  mockPhone.permission = 'authorized';
  moveApp('active');
  expect([result.current, mockPhone.prompts]).toEqual(['ready', 0]);
});

it('says when there is no back camera, and draws nothing instead of crashing', async () => {
  Object.assign(mockPhone, { permission: 'authorized', cameras: [{ position: 'front' }] });
  const { result } = renderHook(useCameraAccess);
  await waitFor(() => expect(result.current).toBe('missing'));
  expect(render(<QrScanner onScan={jest.fn()} onFail={jest.fn()} />).toJSON()).toBeNull();
});

it('reports a code once while it stays in view, and again when it comes back', () => {
  jest.useFakeTimers();
  const onScan = jest.fn();
  render(<QrScanner onScan={onScan} onFail={jest.fn()} />);
  for (let frame = 0; frame < 100; frame++) {
    see('SN=A1;PC=7H2K9Q', undefined, 'https://example.com');
    jest.advanceTimersByTime(100);
  }
  jest.advanceTimersByTime(3000);
  see('SN=A1;PC=7H2K9Q');
  expect(onScan.mock.calls.flat()).toEqual(['SN=A1;PC=7H2K9Q', 'https://example.com', 'SN=A1;PC=7H2K9Q']);
});

it('rests in the background without rebuilding the scanner, and reports a failure', () => {
  const onFail = jest.fn();
  render(<QrScanner onScan={jest.fn()} onFail={onFail} />);
  expect(camera().isActive).toBe(true);
  moveApp('background');
  expect(camera().isActive).toBe(false);
  expect(mockCreateOutput.mock.calls).toEqual([
    [expect.objectContaining({ formats: [Platform.select({ ios: 'qr', android: 'qr-code' })] })],
  ]);
  camera().onError(new Error('The camera is in use'));
  expect(onFail).toHaveBeenCalledTimes(1);
});
