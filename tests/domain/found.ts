import type { FoundDevice } from '@/types/discovery';

export const found = (id: string, fields: Partial<FoundDevice> = {}): FoundDevice => ({
  id,
  ip: '192.168.1.2',
  name: id,
  type: 'ap',
  model: 'AP-1',
  serial: null,
  access: 'new',
  inUse: false,
  ...fields,
});
