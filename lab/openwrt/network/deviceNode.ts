import type { IpNode } from '../../net/types';
import type { Device } from '../Device';

/** A device as packets meet it. */
export const deviceNode = (device: Device): IpNode => ({
  name: device.name,
  hasAdminPage: true,
  wires: () => (device.netifd.down ? [] : [...device.netifd.wires(), ...device.cabling.wires()]),
  legs: () => device.netifd.interfaces.all.filter(({ up }) => up),
  routes: () => device.netifd.interfaces.all.flatMap((live) => device.netifd.interfaces.routesOf(live)),
  passes: (from, to, packet) => device.firewall.passes(from, to, packet),
  masquerades: (to, packet) => device.firewall.masquerades(to, packet),
  poolOn: (leg) => device.dhcp.poolOn(leg),
  resolverAt: (address) => device.dhcp.resolverAt(address),
});
