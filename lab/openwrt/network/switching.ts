// The wires inside a device: ports, VLAN devices and Wi-Fi interfaces, joined by its bridges.
import type { BeaconSettings } from '../../air/Beacon';
import { flood, splice, toWiring, trunk, UNTAGGED, type Stop, type Wire } from '../../net/wires';
import { ofType, textOf, wordsOf, type Package } from '../uci/package';
import { attachmentOf, bridgesOf, hasLocalVlan, parentOf, portName, vlansOn } from './layout';

export class Switching {
  readonly wires: Wire[] = [];
  /** The VLAN devices that came up. */
  readonly vlanNetdevs: [name: string, parent: string][] = [];
  private readonly vlanDevices = new Map<string, { parent: string; vlan: number }>();

  constructor(
    private readonly network: Package,
    private readonly owner: string,
    /** A swconfig chip shows its groups of ports as "eth0.1" and "eth0.2", which the lab takes for ports. */
    swconfig: boolean,
  ) {
    const bridges = bridgesOf(network);
    const attached = ofType(network, 'interface').flatMap(({ name }) => attachmentOf(network, name)?.device ?? []);
    for (const name of [...attached, ...[...bridges.values()].flat()]) {
      const made = parentOf(network, name);
      if (made && (!swconfig || bridges.has(made.parent))) this.vlanDevices.set(name, made);
    }
    for (const [name, { parent, vlan }] of this.vlanDevices) {
      if (bridges.has(parent) && !hasLocalVlan(network, parent, vlan)) continue;
      this.wires.push(...splice([this.point(name), UNTAGGED], [this.point(parent), vlan]));
      this.vlanNetdevs.push([name, parent]);
    }
    for (const [bridge, ports] of bridges) this.wires.push(...ports.flatMap((port) => this.portWires(bridge, port)));
  }

  point(netdev: string): string {
    return `${this.owner}/${netdev}`;
  }

  /** An interface with no device of its own puts its address straight on the Wi-Fi. */
  pointOfInterface(name: string): string {
    return this.point(attachmentOf(this.network, name)?.device || `@${name}`);
  }

  /** The ports by which an interface's frames leave, each with its tag. */
  exitsOf(name: string): Stop[] {
    const inside = (netdev: string): boolean =>
      bridgesOf(this.network).has(netdev) || this.vlanDevices.has(netdev) || netdev.startsWith('@');
    return flood(toWiring(this.wires), this.pointOfInterface(name))
      .map(([point, tag]): Stop => [point.slice(this.owner.length + 1), tag])
      .filter(([netdev]) => !inside(netdev));
  }

  wifiWires(point: string, { network: name, vlans }: BeaconSettings): Wire[] {
    const attachment = attachmentOf(this.network, name);
    if (attachment?.device === '') return trunk(point, this.pointOfInterface(name));
    if (!attachment?.alive || attachment.bridge === null) return [];
    const bridge = this.point(attachment.bridge);
    if (attachment.vlan === null) return trunk(point, bridge);
    const listed = vlansOn(this.network, attachment.bridge).map((section) => Number(textOf(section, 'vlan')));
    return [
      ...splice([point, UNTAGGED], [bridge, attachment.vlan]),
      ...trunk(point, bridge, (tag) => vlans.includes(tag) && listed.includes(tag)),
    ];
  }

  private portWires(bridge: string, port: string): Wire[] {
    const [outer, inner] = [this.point(port), this.point(bridge)];
    // A VLAN device on a port takes its frames before the port's bridge sees them.
    const taken = [...this.vlanDevices.values()].flatMap(({ parent, vlan }) => (parent === port ? [vlan] : []));
    const vlans = vlansOn(this.network, bridge);
    if (vlans.length === 0) return trunk(outer, inner, (tag) => !taken.includes(tag));

    const entries = vlans.flatMap((section) =>
      wordsOf(section, 'ports')
        .filter((entry) => portName(entry) === port)
        .map((entry) => ({ vlan: Number(textOf(section, 'vlan')), flags: entry.slice(port.length) })),
    );
    const tagged = entries.filter(({ flags }) => flags.includes('t')).map(({ vlan }) => vlan);
    // Untagged frames come in on one VLAN only, so only that one works both ways.
    const primary =
      entries.find(({ flags }) => flags.includes('*')) ?? entries.find(({ vlan }) => !tagged.includes(vlan));
    return [
      ...trunk(outer, inner, (tag) => tagged.includes(tag) && !taken.includes(tag)),
      ...(primary && !tagged.includes(primary.vlan) ? splice([outer, UNTAGGED], [inner, primary.vlan]) : []),
    ];
  }
}
