import { arrangeDevices } from '@/domain/deviceList';
import { FAKE_DEVICES } from '@/mocks/fakeData';

const device = (name, fields = {}) => ({ ...FAKE_DEVICES[0], name, ...fields });
const DEVICES = [
  device('AP 10', { ip: '192.168.1.9', mac: 'a4:83:e7:12:34:56' }),
  device('Switch', { ip: '192.168.1.100', type: 'switch', status: 'offline' }),
  device('ap 2', { ip: '192.168.1.10', problem: { kind: 'drift', message: 'Edited elsewhere.' } }),
];

test.each([
  [{}, ['ap 2', 'AP 10', 'Switch']],
  [{ order: 'status' }, ['ap 2', 'Switch', 'AP 10']],
  [{ order: 'address' }, ['AP 10', 'ap 2', 'Switch']],
  [{ filter: 'attention' }, ['ap 2', 'Switch']],
  [{ filter: 'switch' }, ['Switch']],
  [{ query: ' A4-83-E7 ' }, ['AP 10']],
  [{ query: '1.100 switch' }, ['Switch']],
  [{ query: '(' }, []],
])('%j lists %j', (view, names) => {
  const listed = arrangeDevices(DEVICES, { query: '', filter: 'all', order: 'name', ...view });
  expect(listed.map(({ name }) => name)).toEqual(names);
});
