// A router that Lanward does not manage: the provider's box, or whatever serves a VLAN.
import type { ServedVlan } from '../types/network';
import { LINE_GATEWAY, PUBLIC_ADDRESS } from './addresses';
import type { Fabric } from './Fabric';
import { Line } from './Line';
import { forward } from './routing';
import { defaultRoute, type IpNode, type Leg, type Pool, type Resolver, type Route } from './types';
import { CABLE, splice, UNTAGGED, type Wire } from './wires';

/** Where one that lets its VLAN into the shop's network has its address there. */
const ADDRESS_IN_SHOP = '192.168.1.251';

interface ForeignRouterSpec extends ServedVlan {
  name: string;
  address: string;
  tag: number;
  isOn(): boolean;
}

export class ForeignRouter implements IpNode {
  readonly name: string;
  readonly hasAdminPage: boolean;
  private readonly inside: Leg;
  private readonly outside: Leg;
  private readonly all: Leg[];
  private readonly line: Line;

  constructor(
    private readonly site: { fabric: Fabric; internet: boolean; passesTags: boolean },
    private readonly spec: ForeignRouterSpec,
  ) {
    const { name, address, tag, reachesLan, internet = true } = spec;
    const leg = (point: string, at: string): Leg => ({ node: this, name: point, point, address: at, prefix: 24 });
    this.name = name;
    this.hasAdminPage = tag === UNTAGGED;
    this.inside = leg(`${name}/lan`, address);
    this.outside = leg(`${name}/line`, PUBLIC_ADDRESS);
    this.all = [this.inside, this.outside, ...(reachesLan ? [leg(CABLE, ADDRESS_IN_SHOP)] : [])];
    this.line = new Line(this.outside.point, () => site.internet && internet);
  }

  plugIn(): void {
    for (const node of [this, this.line]) this.site.fabric.add(node);
  }

  unplug(): void {
    for (const node of [this, this.line]) this.site.fabric.remove(node);
  }

  wires(): Wire[] {
    const { tag } = this.spec;
    return tag === UNTAGGED || this.site.passesTags ? splice([this.inside.point, UNTAGGED], [CABLE, tag]) : [];
  }

  legs(): Leg[] {
    return this.spec.isOn() ? this.all : [];
  }

  routes(): Route[] {
    return [defaultRoute(this.outside, LINE_GATEWAY)];
  }

  passes(from: Leg | null): boolean {
    return from === null || from === this.inside;
  }

  masquerades(to: Leg): boolean {
    return to !== this.inside;
  }

  poolOn(leg: Leg): Pool | null {
    const { address } = this.spec;
    return leg === this.inside ? { start: 100, limit: 150, gateway: address, dns: [address], seconds: 3600 } : null;
  }

  resolverAt(): Resolver | null {
    if (this.spec.dns === false) return null;
    return (name, depth) =>
      name === 'localhost' ? 'found' : forward(this.site.fabric, this, [LINE_GATEWAY], name, depth);
  }
}
