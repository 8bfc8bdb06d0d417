// An extender's link to its parent, as the extender hears it.
import { z } from 'zod';
import { dataOf, type UbusReader } from '../rpc/ubus';
import { named } from '../uci';
import { stationCalls, type Snapshot } from './snapshot';
import { liveInterfaceOf, UPLINK_SECTION } from './wifi';

const peersReply = z.object({ results: z.array(z.object({ mac: z.string(), signal: z.number() })) });

/** Undefined for a device that has no such link, or has lost it. */
export async function readUplink(
  ask: UbusReader,
  snapshot: Snapshot,
): Promise<{ parentAddress: string; signalDbm: number } | undefined> {
  const section = named(snapshot.sections, 'wireless', UPLINK_SECTION);
  const ifname = section && liveInterfaceOf(snapshot, section)?.ifname;
  if (!ifname) return undefined;
  const [reply] = await ask(stationCalls([ifname]));
  const [parent] = dataOf(reply, peersReply)?.results ?? [];
  return parent && { parentAddress: parent.mac.toLowerCase(), signalDbm: parent.signal };
}
