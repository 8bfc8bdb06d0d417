// Real devices in the lab's place. Only the addresses that were named ever open a socket.
import { networkInterfaces } from 'node:os';
import type { LinkState } from '@/api/ports';
import { isLocalAddress } from '@/domain/address';
import { cameraSection, phoneSection } from './bar/phoneRows';
import { endpointOf } from './nodeTransport';
import { createAnnouncer, type NamedDevice } from './announcer';
import type { World } from './World';

const originOf = (url: string): string => new URL(url).origin.replace(/\/\/localhost(?=:|$)/, '//127.0.0.1');

/** Local mode takes only private IP addresses. Any other can only be a dashboard. */
export const isDiscoverable = ({ origin }: NamedDevice): boolean => isLocalAddress(new URL(origin).host);

/** Takes an address with or without `https://`, and ignores a path such as `/ubus`. `#SERIAL` marks an extender. */
export function parseDeviceUrl(text: string): NamedDevice {
  const written = text.includes('://') ? text : `https://${text}`;
  if (!URL.canParse(written) || new URL(written).protocol !== 'https:')
    throw new Error(`--device takes an HTTPS address, such as https://192.168.1.1, and not “${text}”.`);
  return { origin: originOf(written), extenderSerial: new URL(written).hash.slice(1).toUpperCase() };
}

/** This computer's address beside the device, so that the app can tell whether a change cuts it off. */
function addressNear(host: string): NonNullable<LinkState['wifi']> {
  const subnet = /^(\d+\.\d+\.\d+\.)\d+$/.exec(host)?.[1] ?? '127.0.0.';
  const own = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry && !entry.internal && entry.address.startsWith(subnet));
  return { address: own?.address ?? `${subnet}254`, prefix: 24 };
}

export function deviceWorld(devices: NamedDevice[]): World {
  const origins = devices.map(({ origin }) => origin);
  const network: { permission: 'granted' | 'denied' } = { permission: 'granted' };
  const route = (url: string): string | null =>
    network.permission === 'granted' && origins.includes(originOf(url)) ? url : null;
  const announcer = createAnnouncer(devices.filter(isDiscoverable), route);
  const { host } = endpointOf(origins[0] ?? '');
  return {
    route,
    mdns: announcer,
    link: {
      read: async () => ({ wifi: addressNear(host), mobileData: false, vpn: false }),
      askPermission: async () => network.permission,
    },
    summary: () => 'Changes go to your real devices',
    sections: (phone) => [
      { id: 'wifi', title: 'Wi-Fi settings', hint: 'Use this computer’s own network settings.', rows: [] },
      cameraSection(phone, []),
      { id: 'equipment', title: 'Real devices', rows: origins.map((title) => ({ title })) },
      phoneSection(phone, network),
    ],
    close: async () => announcer.close(),
  };
}
