// Each access point routes its own guests, which keeps them off the business's network behind any router.
import type { UciSection } from '../uci';
import { gatewayAddressing, servedSections } from './servedSections';

export const GUEST = 'lw_guest';
export const GUEST_BRIDGE = 'br-lwguest';

/** The first three parts of each /24 that guests may get. A device takes the first that overlaps none of its own. */
export const GUEST_SUBNETS = ['10.77.1', '172.29.77', '192.168.177'] as const;

export const GUEST_WIFI_OPTIONS = { network: GUEST, isolate: '1', bridge_isolate: '1' } as const;

export const guestBridgeSections = (subnet: string): UciSection[] => [
  {
    config: 'network',
    name: `${GUEST}_bridge`,
    type: 'device',
    options: { name: GUEST_BRIDGE, type: 'bridge', bridge_empty: '1' },
  },
  {
    config: 'network',
    name: GUEST,
    type: 'interface',
    options: { device: GUEST_BRIDGE, ...gatewayAddressing(subnet), ipv6: '0' },
  },
];

/** No other server can be on this bridge, so dnsmasq is spared its seconds of listening for one. */
export const GUEST_POOL_OPTIONS = { force: '1' } as const;

/** `exitZone` is the firewall zone that leads to the internet. */
export const guestSections = (subnet: string, exitZone: string): UciSection[] => [
  ...guestBridgeSections(subnet),
  ...servedSections({ name: GUEST, subnet, exitZones: [exitZone], poolOptions: GUEST_POOL_OPTIONS }),
];
