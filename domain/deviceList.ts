// Searching, filtering and sorting a site's devices.
import type { Device } from '@/types/device';
import { compareNames } from '@/utils/text';

export const needsAttention = (device: Device): boolean =>
  device.problem !== undefined || device.status === 'offline' || device.status === 'error';

const FILTERS = {
  all: () => true,
  attention: needsAttention,
  online: (device) => device.status === 'online',
  ap: (device) => device.type === 'ap',
  extender: (device) => device.type === 'extender',
  switch: (device) => device.type === 'switch',
} satisfies Record<string, (device: Device) => boolean>;

const ORDERS = {
  status: (one, other) => Number(needsAttention(other)) - Number(needsAttention(one)),
  name: () => 0,
  type: (one, other) => compareNames(one.type, other.type),
  address: (one, other) => compareNames(one.ip, other.ip),
} satisfies Record<string, (one: Device, other: Device) => number>;

export interface DeviceView {
  query: string;
  filter: keyof typeof FILTERS;
  order: keyof typeof ORDERS;
}

/** MAC addresses and models are written with and without separators. */
const searchable = (text: string): string => text.toLowerCase().replace(/[:-]/g, '');

export function arrangeDevices(devices: Device[], { query, filter, order }: DeviceView): Device[] {
  const words = searchable(query).split(/\s+/);
  const matches = ({ name, model, ip, mac, serial, firmware }: Device): boolean => {
    const text = searchable([name, model, ip, mac, serial, firmware].join(' '));
    return words.every((word) => text.includes(word));
  };
  return devices
    .filter((device) => FILTERS[filter](device) && matches(device))
    .sort((one, other) => ORDERS[order](one, other) || compareNames(one.name, other.name));
}
