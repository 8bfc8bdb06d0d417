// Whether the shop's own network gets out, as one device sees it, and if not, whose fault that is.
//
// A name can come from a cache during an outage, and not every host answers a ping. So the internet is up when a host
// answers or a name has new addresses, and down when names fail or a host that used to answer has stopped.
import type { Outside } from '@/types/health';
import { defaultRouteOf, layoutOf } from '../read/layout';
import { answeredBy, lookUpCall, outsideNameOf, ownResolver, pingCall, toLookUp } from '../read/reachability';
import type { Snapshot } from '../read/snapshot';
import type { Check } from './Check';

export interface OutsideSight {
  state: Exclude<Outside, 'checking'>;
  /** The outside host that last answered a ping. */
  host?: string;
  /** What the outside name last resolved to. */
  addresses: string[];
}

const nextHopOf = ({ interfaces = [] }: Snapshot): string | undefined =>
  interfaces.map((live) => defaultRouteOf(live)?.nexthop).find(Boolean);

/** An access point with a fixed address may have no gateway, which says nothing about its clients. */
export const canSeeOutside = (snapshot: Snapshot | undefined): boolean =>
  snapshot !== undefined && (nextHopOf(snapshot) !== undefined || layoutOf(snapshot).isRouter);

/** Each call that fails takes seconds, so those that tell whose fault it is are made only after a failure. */
export function outsideCheck(snapshot: Snapshot, last: OutsideSight | undefined): Check<OutsideSight> {
  const { isRouter, main } = layoutOf(snapshot);
  const { host, addresses: before = [] } = last ?? {};
  const router = nextHopOf(snapshot);
  if (!router)
    return { calls: [], read: () => ({ state: isRouter ? 'lineDown' : 'unknown', host, addresses: before }) };

  const hasFailed = last !== undefined && last.state !== 'online' && last.state !== 'unknown';
  const name = outsideNameOf(snapshot.sections);
  // On the router, both take the path that a client's would.
  const gateway = isRouter ? main?.addresses[0] : undefined;
  const lookUp = lookUpCall(name, gateway ?? ownResolver(snapshot) ?? router);
  const target = host ?? before[0] ?? name;
  const another = before.find((address) => address !== target);
  const pings = [target, ...(hasFailed && another ? [another] : [])].map((one) => pingCall(one, gateway));
  const ownPing = isRouter && (hasFailed || !host) ? pingCall(target) : undefined;
  const routerPing = hasFailed && !isRouter ? pingCall(router) : undefined;
  const routerLookUp = routerPing && lookUpCall('localhost', router);

  return {
    calls: [lookUp, ...pings, ownPing, routerPing, routerLookUp],
    read(replyTo) {
      const names = toLookUp(replyTo(lookUp));
      const found = names?.addresses ?? [];
      const answering = pings.map((ping) => answeredBy(replyTo(ping))).find(Boolean);
      const isFresh = before.length > 0 && found.some((address) => !before.includes(address));
      const routerIsHeard =
        !routerPing || answeredBy(replyTo(routerPing)) !== undefined || toLookUp(replyTo(routerLookUp))?.wasHeard;

      function judge(): OutsideSight['state'] {
        if (!names) return 'unknown';
        if (answering) return found.length > 0 ? 'online' : 'noNames';
        if (answeredBy(replyTo(ownPing))) return 'routerBlocks';
        if (isFresh && (!isRouter || ownPing)) return 'online';
        if (found.length > 0 && !host) return last?.state === 'online' ? 'online' : 'unknown';
        return names.wasHeard || routerIsHeard ? 'noInternet' : 'routerSilent';
      }
      return {
        state: judge(),
        host: answering ?? (isFresh ? undefined : host),
        addresses: found.length > 0 ? found : before,
      };
    },
  };
}
