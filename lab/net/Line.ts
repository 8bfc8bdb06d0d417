import { isPublic, hostNumberOf, LINE_GATEWAY, PUBLIC_ADDRESS } from './addresses';
import type { IpNode, Leg, Pool, Resolver, Route } from './types';

const POOL: Pool = {
  start: hostNumberOf(PUBLIC_ADDRESS),
  limit: 1,
  gateway: LINE_GATEWAY,
  dns: [LINE_GATEWAY],
  seconds: 86_400,
};

/** One router's line to the provider, and the internet behind it. It has no route back to a private address. */
export class Line implements IpNode {
  readonly name = 'internet';
  private readonly leg: Leg;

  constructor(
    readonly point: string,
    private readonly isUp: () => boolean,
  ) {
    this.leg = { node: this, name: 'line', point, address: LINE_GATEWAY, prefix: 24 };
  }

  legs(): Leg[] {
    return [this.leg];
  }

  routes(): Route[] {
    return [];
  }

  passes(_from: Leg | null, to: Leg | null): boolean {
    return to === null;
  }

  answersFor(address: string): boolean {
    return this.isUp() && isPublic(address) && address !== PUBLIC_ADDRESS;
  }

  poolOn(): Pool {
    return POOL;
  }

  resolverAt(): Resolver {
    return () => (this.isUp() ? 'found' : 'silent');
  }
}
