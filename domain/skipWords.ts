// Why a device does not carry a network, in the owner's words. LuCI is the device's own web page.
import type { SkipReason } from '@/types/skip';

const PART_OF_NETWORK = 'In LuCI, open Network, Interfaces, edit the one that has its address, and';

/** `cause` follows the device's name, and `field` is the form's field to show it against. */
export const SKIPS: Record<SkipReason, { field: string; cause: string; next: string }> = {
  band: { field: 'bands', cause: 'cannot use the chosen bands', next: 'Choose another band.' },
  wpa3: { field: 'security', cause: 'cannot do WPA3', next: 'Choose WPA2.' },
  passphrase: {
    field: 'passphrase',
    cause: 'cannot be given a password that this phone does not know',
    next: 'Edit the network and enter it.',
  },
  layout: {
    field: 'vlan',
    cause: 'is set up in a way that does not show which network is the shop’s',
    next: 'In LuCI, put its own address on a bridge that carries the shop’s network, or reset it.',
  },
  vlan: { field: 'vlan', cause: 'cannot carry VLANs safely', next: 'Use VLAN 1.' },
  vlanInUse: { field: 'vlan', cause: 'already uses that VLAN for something else', next: 'Choose another VLAN.' },
  providersVlan: {
    field: 'vlan',
    cause: 'uses that VLAN for the line to your internet provider',
    next: 'Choose another VLAN.',
  },
  unserved: { field: 'vlan', cause: 'has no gateway for it yet', next: 'Send the change from the Network tab.' },
  unreached: {
    field: 'vlan',
    cause: 'is cut off from the gateway by something that drops VLAN tags',
    next: 'Cable it to the gateway directly, or through a switch that passes VLANs.',
  },
  servicesOff: {
    field: 'isGuest',
    cause: 'cannot keep guests apart while its firewall or DHCP service is switched off',
    next: 'In LuCI, tick “Ignore interface” for the shop’s network unless it is your router. Then enable and start firewall and dnsmasq under System, Startup.',
  },
  firewallWouldLockOut: {
    field: 'isGuest',
    cause: 'cannot keep guests apart without its firewall, and starting that as it is would lock you out',
    next: 'Ask your installer to put its address in a firewall zone that accepts input first, or reset it and adopt it again.',
  },
  noGateway: {
    field: 'isGuest',
    cause: 'has no gateway set, so its guests would have no internet',
    next: `${PART_OF_NETWORK} enter your router’s address as the gateway and the DNS server.`,
  },
  noResolver: {
    field: 'isGuest',
    cause: 'has no DNS server set, so its guests could not open websites',
    next: `${PART_OF_NETWORK} enter your router’s address as the DNS server.`,
  },
  noZone: {
    field: 'isGuest',
    cause: 'has no firewall zone that leads to the internet',
    next: `${PART_OF_NETWORK} give it a zone that accepts input.`,
  },
  openFirewall: {
    field: 'isGuest',
    cause: 'has a firewall rule that would let guests into your own network',
    next: 'In LuCI, limit its rules and zones for “any” source to your own networks.',
  },
  noSubnet: {
    field: 'isGuest',
    cause: 'has no free range of addresses for guests',
    next: 'Ask your installer to leave 10.77.1.0/24 unused.',
  },
};
