// Runs react-native-zeroconf's own JavaScript over a recording of its native side.
import { DeviceEventEmitter, NativeModules } from 'react-native';

const native = { scan: jest.fn(), stop: jest.fn() };
NativeModules.RNZeroconf = native;
const { mdns } = jest.requireActual<typeof import('@/platform/mdns')>('@/platform/mdns');

const service = { addresses: ['192.168.1.2'], port: 443, txt: { v: '1', sn: 'A1' } };
const resolve = (found: object) => DeviceEventEmitter.emit('RNZeroconfResolved', { name: 'lanward-a1', ...found });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

it('reports resolved _lanward._tcp services until it is stopped', () => {
  const onService = jest.fn();
  const stop = mdns.browse(onService);
  expect(native.scan.mock.lastCall.slice(0, 3)).toEqual(['lanward', 'tcp', 'local.']);
  DeviceEventEmitter.emit('RNZeroconfFound', { name: 'never-resolved' });
  resolve({ ...service, host: 'lanward-a1.local.' });
  stop();
  resolve(service);
  expect(onService.mock.calls).toEqual([[service]]);
});

it('keeps the one native scan going until the last browser stops', () => {
  const [first, second] = [jest.fn(), jest.fn()];
  const [stopFirst, stopSecond] = [mdns.browse(first), mdns.browse(second)];
  stopFirst();
  stopFirst();
  expect(native.stop).not.toHaveBeenCalled();
  resolve(service);
  stopSecond();
  expect([first.mock.calls.length, second.mock.calls.length, native.stop.mock.calls.length]).toEqual([0, 1, 1]);
});

it('scans again after a failure, and not after it is stopped', () => {
  const stop = mdns.browse(jest.fn());
  DeviceEventEmitter.emit('RNZeroconfError', 'Starting service discovery failed with code: 3');
  jest.advanceTimersByTime(10_000);
  expect(native.scan).toHaveBeenCalledTimes(2);
  stop();
  jest.advanceTimersByTime(60_000);
  expect(native.scan).toHaveBeenCalledTimes(2);
});

it('takes a service that Android resolved to no address', () => {
  const onService = jest.fn();
  const stop = mdns.browse(onService);
  resolve({ port: 443, txt: {} });
  stop();
  expect(onService).toHaveBeenCalledWith({ addresses: [], port: 443, txt: {} });
});
