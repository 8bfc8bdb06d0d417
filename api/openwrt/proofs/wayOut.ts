// A client would get out: an outside name resolves, and a ping that takes the client's path is answered.
//
// Either can fail because the shop has no internet, so a failure counts only when the device's own path does better.
import { SECOND } from '@/constants/timing';
import type { FailureCode } from '@/types/failure';
import type { ProofOf } from '@/types/proof';
import { isIpv4, lookUpCall, ownResolver, pingCall, toLookUp, wasAnswered } from '../read/reachability';
import { defaultRouteOf, liveOf } from '../read/layout';
import type { Snapshot } from '../read/snapshot';
import type { UbusReader } from '../rpc/ubus';
import { examineLease, wasProvedEarlier } from './address';
import type { Finding } from './PatientProver';

const PATIENCE_MS = 8 * SECOND;
/** Not every host answers a ping. */
const HOSTS_TRIED = 2;

/** What a client is given: whom to ask for names, and where its packets start from. */
function clientsPath(
  { interface: name, gateway }: ProofOf<'wayOut'>,
  snapshot: Snapshot,
): { resolver?: string; from?: string } {
  if (gateway) return { resolver: gateway, from: gateway };
  const live = liveOf(snapshot.interfaces, name);
  const router = defaultRouteOf(live)?.nexthop;
  const offered = [...(live?.['dns-server'] ?? []), ...(live?.inactive?.['dns-server'] ?? [])].find(isIpv4);
  // An interface with a fixed address was offered nothing, and says nothing of what clients are offered.
  return { resolver: offered ?? (live?.proto === 'static' ? router : undefined), from: router && live?.l3_device };
}

export async function examineWayOut(proof: ProofOf<'wayOut'>, snapshot: Snapshot, ask: UbusReader): Promise<Finding> {
  if (wasProvedEarlier(snapshot, proof.interface)) return { holds: true };
  // A radio that starts makes the device renew its leases, and the firewall can cost a probe its own for 15 s or so.
  const lease = liveOf(snapshot.interfaces, proof.interface)?.proto === 'dhcp' && examineLease(proof, snapshot);
  if (lease && !lease.holds) return lease;
  const { resolver, from } = clientsPath(proof, snapshot);
  const lookUp = async (server: string | undefined): Promise<string[] | undefined> =>
    server ? toLookUp((await ask([lookUpCall(proof.outsideName, server)]))[0])?.addresses : [];
  const answers = async (host: string, source?: string): Promise<boolean> =>
    wasAnswered((await ask([pingCall(host, source)]))[0]);
  const unchecked: Finding = { holds: false, code: 'noInternet', patienceMs: 0, isOnlyCaveat: true };
  const broken = (code: FailureCode): Finding =>
    proof.isRequired ? { holds: false, code, patienceMs: PATIENCE_MS } : unchecked;

  if (!from || !proof.isForwarded) return broken('noWayOut');
  if (!resolver) return broken('noNames');
  const found = await lookUp(resolver);
  if (!found) return { holds: true, caveat: 'notCheckable' };
  const hosts = found.length > 0 || !proof.isRequired ? found : ((await lookUp(ownResolver(snapshot))) ?? []);
  let isShopOnline = false;
  for (const host of hosts.slice(0, HOSTS_TRIED)) {
    if (await answers(host, from)) return found.length > 0 ? { holds: true } : broken('noNames');
    // A name can come from a cache during an outage, so only a ping shows that the shop is online.
    isShopOnline ||= proof.isRequired && (await answers(host));
  }
  return isShopOnline ? broken('noWayOut') : unchecked;
}
