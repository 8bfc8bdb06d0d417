// A probe is an interface that asks for a lease as a client would. It is part of the change that it proves, so a
// rollback takes it away, and it is deleted in the very request that confirms. An app that dies leaves none behind.
import type { Proof } from '@/types/proof';
import type { Snapshot } from '../read/snapshot';
import { isProbe } from '../read/wiring';
import type { UbusCall } from '../rpc/ubus';

/** Its route is used only by a ping that names it. It gives no host name, and hands its lease back. */
const PROBE_OPTIONS = { proto: 'dhcp', metric: '4000', peerdns: '0', ipv6: '0', hostname: '*', norelease: '0' };
const REMOVAL_ROLLBACK_S = 30;

const deletions = ({ sections }: Snapshot): UbusCall[] =>
  sections.filter(isProbe).map(({ config, name }) => ['uci', 'delete', { config, section: name }]);

/** To stage with a change. Any probe that a power cut has left goes first. */
export const probeCalls = (proofs: Proof[], before: Snapshot): UbusCall[] => [
  ...deletions(before),
  ...proofs.flatMap((proof): UbusCall[] => {
    if (proof.kind !== 'lease' || !proof.probeOn) return [];
    const values = { ...PROBE_OPTIONS, device: proof.probeOn };
    return [['uci', 'add', { config: 'network', type: 'interface', name: proof.interface, values }]];
  }),
];

/** To follow a confirmation. An apply without a rollback would cancel that of another phone's change. */
export function probeRemoval(snapshot: Snapshot): UbusCall[] {
  const calls = deletions(snapshot);
  if (calls.length === 0) return [];
  return [...calls, ['uci', 'apply', { rollback: true, timeout: REMOVAL_ROLLBACK_S }], ['uci', 'confirm']];
}
