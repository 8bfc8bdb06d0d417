import type { Wire } from './wires';

export interface Packet {
  source: string;
  /** IPv4, or a link-local IPv6 address. */
  destination: string;
  proto: 'tcp' | 'udp' | 'icmp';
  port?: number;
}

/** One interface of a node. */
export interface Leg {
  node: IpNode;
  name: string;
  point: string;
  address: string | null;
  prefix: number;
  /** It has an IPv6 link-local address. */
  linkLocal?: boolean;
  /** A device is managed through it. */
  manages?: boolean;
}

export interface Route {
  leg: Leg;
  target: string;
  prefix: number;
  gateway: string | null;
  metric: number;
}

export interface Pool {
  /** Host numbers in the subnet of the leg that it is served on. */
  start: number;
  limit: number;
  gateway: string | null;
  dns: string[];
  seconds: number;
  record?(client: { mac: string; name: string }, address: string): void;
}

export interface Lease {
  address: string;
  prefix: number;
  server: Leg;
  pool: Pool;
}

/** `silent` is a timeout, and `closed` is a port on which nothing listens. */
export type NameAnswer = 'found' | 'cached' | 'refused' | 'closed' | 'silent' | 'noRoute';
/** A null name is one that nobody has asked for before. */
export type Resolver = (name: string | null, depth: number) => NameAnswer;

/** Anything that sends, takes or forwards packets. What it leaves out, it does not do. */
export interface IpNode {
  readonly name: string;
  readonly hasAdminPage?: boolean;
  /** None while it is off. */
  legs(): Leg[];
  /** Beyond the subnets of its legs. */
  routes(): Route[];
  /** Its firewall. A null leg is the node itself. */
  passes(from: Leg | null, to: Leg | null, packet: Packet): boolean;
  masquerades?(to: Leg, packet: Packet): boolean;
  /** Beyond the addresses of its legs. */
  answersFor?(address: string): boolean;
  poolOn?(leg: Leg): Pool | null;
  resolverAt?(address: string): Resolver | null;
  wires?(): Wire[];
}

export const defaultRoute = (leg: Leg, gateway: string | null, metric = 0): Route => ({
  leg,
  target: '0.0.0.0',
  prefix: 0,
  gateway,
  metric,
});
