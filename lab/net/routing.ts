// Carries one packet from node to node, through routes, firewalls and NAT, and then its reply.
import { inSubnet } from './addresses';
import type { Fabric } from './Fabric';
import type { IpNode, Leg, NameAnswer, Packet, Route } from './types';

const MAX_HOPS = 8;

export interface Trip {
  /** False when the sender itself has no route. */
  left: boolean;
  receiver: IpNode | null;
  /** The reply found its way back. */
  answered: boolean;
}

export interface Sending extends Omit<Packet, 'source'> {
  /** Default: the address of the leg that it leaves by. */
  source?: string;
  /** The only leg that it may leave by. */
  via?: Leg;
  /** A client, which the fabric does not list, that it is meant for. */
  toClient?: IpNode;
}

const LOST: Trip = { left: true, receiver: null, answered: false };

const owns = (node: IpNode, address: string): boolean =>
  node.legs().some((leg) => leg.address === address) || node.answersFor?.(address) === true;

function routeTo(node: IpNode, address: string, via?: Leg): Route | undefined {
  const connected = node
    .legs()
    .flatMap((leg) =>
      leg.address ? [{ leg, target: leg.address, prefix: leg.prefix, gateway: null, metric: 0 }] : [],
    );
  const best = (routes: Route[]): Route | undefined =>
    routes
      .filter(({ leg, target, prefix }) => (!via || leg === via) && inSubnet(address, target, prefix))
      .sort((one, other) => other.prefix - one.prefix || one.metric - other.metric)[0];
  return best(connected) ?? best(node.routes());
}

export function send(fabric: Fabric, sender: IpNode, { via, toClient, ...sending }: Sending): Trip {
  const { destination } = sending;
  if (owns(sender, destination)) return { left: true, receiver: sender, answered: true };
  const first = routeTo(sender, destination, via);
  // A socket that is bound to a device takes every address to be on that link.
  if (!first) return { ...LOST, left: via !== undefined };
  const clients = [sender, toClient].flatMap((node) => (node && !fabric.nodes.has(node) ? node.legs() : []));

  function nextLeg({ leg, gateway }: Route, address: string): Leg | undefined {
    const segment = fabric.segmentAt(leg.point);
    const next = gateway ?? address;
    return clients.find((it) => it.address === next && fabric.segmentAt(it.point) === segment) ?? segment.legAt(next);
  }

  /** Replies pass every firewall, but need routes. */
  function returns(from: IpNode, to: IpNode, address: string): boolean {
    let node: IpNode | undefined = from;
    for (let hops = 0; node && hops < MAX_HOPS && !owns(node, address); hops++) {
      const route = routeTo(node, address);
      node = route && nextLeg(route, address)?.node;
    }
    return node === to;
  }

  let packet: Packet = { ...sending, source: sending.source ?? first.leg.address ?? '0.0.0.0' };
  // Each node that the reply must get back to, under which address. The last comes first.
  const senders = [{ node: sender, address: packet.source }];
  let [node, arrivedBy]: [IpNode, Leg | null] = [sender, null];
  for (let hops = 0; hops < MAX_HOPS; hops++) {
    const route: Route | undefined = arrivedBy ? routeTo(node, destination) : first;
    if (!route || !node.passes(arrivedBy, route.leg, packet)) break;
    if (route.leg.address && node.masquerades?.(route.leg, packet)) {
      packet = { ...packet, source: route.leg.address };
      senders.unshift({ node, address: packet.source });
    }
    arrivedBy = nextLeg(route, destination) ?? null;
    if (!arrivedBy) break;
    const receiver = (node = arrivedBy.node);
    if (!owns(receiver, destination)) continue;
    if (!receiver.passes(arrivedBy, null, packet)) break;
    const answered = senders.every((it, index) => returns(senders[index - 1]?.node ?? receiver, it.node, it.address));
    return { left: true, receiver, answered };
  }
  return LOST;
}

export function askServer(fabric: Fabric, asker: IpNode, server: string, name: string | null, depth = 0): NameAnswer {
  const { left, receiver, answered } = send(fabric, asker, { destination: server, proto: 'udp', port: 53 });
  if (!left) return 'noRoute';
  if (!answered || depth > MAX_HOPS) return 'silent';
  return receiver?.resolverAt?.(server)?.(name, depth + 1) ?? 'closed';
}

export const isFound = (answer: NameAnswer): boolean => answer === 'found' || answer === 'cached';

/** What a forwarder tells its own client. One that can send the question nowhere refuses it. */
export function forward(fabric: Fabric, node: IpNode, servers: string[], name: string | null, depth = 0): NameAnswer {
  const answers = servers.map((server) => askServer(fabric, node, server, name, depth));
  if (answers.some(isFound)) return 'found';
  return answers.every((answer) => answer === 'refused' || answer === 'noRoute') ? 'refused' : 'silent';
}
