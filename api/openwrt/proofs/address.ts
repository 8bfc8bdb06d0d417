// A client would get an address: the device has one from the same server, or its own pool is being served.
import { SECOND } from '@/constants/timing';
import type { ProofOf } from '@/types/proof';
import { lookUpCall, toLookUp } from '../read/reachability';
import { liveOf } from '../read/layout';
import { LOG_CALLS, toLog, type LogLine } from '../read/log';
import type { Snapshot } from '../read/snapshot';
import { PROBE_PREFIX } from '../read/wiring';
import { serviceReply } from '../rpc/replies';
import { dataOf, type UbusReader } from '../rpc/ubus';
import { named } from '../uci';
import type { Finding } from './PatientProver';

/** A slow device takes 8 s, and a switch with spanning tree holds a new VLAN back for up to 30 s. */
const LEASE_MS = 35 * SECOND;
const POOL_MS = 20 * SECOND;

/** A probe goes only with the confirmation, which is sent only once everything is proved. */
export const wasProvedEarlier = ({ sections }: Snapshot, name: string): boolean =>
  name.startsWith(PROBE_PREFIX) && !named(sections, 'network', name);

export function examineLease(proof: Pick<ProofOf<'lease'>, 'interface'>, snapshot: Snapshot): Finding {
  const isLeased = Boolean(liveOf(snapshot.interfaces, proof.interface)?.['ipv4-address'].length);
  return isLeased || wasProvedEarlier(snapshot, proof.interface)
    ? { holds: true }
    : { holds: false, code: 'noAddress', patienceMs: LEASE_MS };
}

/** Only the log tells which pools the running dnsmasq has. Undefined when its start is not in the log. */
function startedWithPool(log: LogLine[], gateway: string): boolean | undefined {
  const start = log.map(({ message }) => /dnsmasq\[\d+\]: started/.test(message)).lastIndexOf(true);
  const range = `DHCP, IP range ${gateway.replace(/\d+$/, '')}`;
  if (log.slice(Math.max(start, 0)).some(({ message }) => message.includes(range))) return true;
  return start < 0 ? undefined : false;
}

/** A device gets no lease from its own pool, so this is as near as it can come to asking for one. */
export async function examinePool(proof: ProofOf<'pool'>, ask: UbusReader): Promise<Finding> {
  const { server, gateway, isOurs, isNew } = proof;
  const readsLog = isOurs && server === 'dnsmasq';
  const [service, lookUp, ...logged] = await ask([
    ['rc', 'list', { name: server }],
    ...(isOurs ? [lookUpCall('localhost', gateway)] : []),
    ...(readsLog ? LOG_CALLS : []),
  ]);
  const wanting = { holds: false, code: 'poolNotServed', patienceMs: POOL_MS } as const;
  const isListening = toLookUp(lookUp)?.wasHeard;
  // An answer outweighs `rc list`, which only asks the init script.
  if (dataOf(service, serviceReply)?.[server]?.running === false && !(readsLog && isListening)) return wanting;
  if (!isOurs) return { holds: true };

  const log = toLog(logged);
  const hasPool = readsLog ? startedWithPool(log, gateway) : true;
  const hasRival = proof.vlan !== undefined && log.some(({ message }) => message.includes('already running DHCP'));
  if (hasPool === false) return hasRival ? { ...wanting, code: 'otherServer' } : wanting;
  if (isListening === false) return wanting;
  if (isListening === undefined) return { holds: true, caveat: 'notCheckable' };
  return hasPool || !isNew ? { holds: true } : { ...wanting, code: 'notCheckable', isOnlyCaveat: true };
}
