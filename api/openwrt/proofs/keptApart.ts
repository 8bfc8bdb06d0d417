// The rules that keep a network from the shop's are loaded, and not merely saved.
import { SECOND } from '@/constants/timing';
import type { Failure } from '@/types/failure';
import type { Proof, ProofOf } from '@/types/proof';
import { layoutOf } from '../read/layout';
import { RULESET_CALL, toRuleset } from '../read/ruleset';
import type { Snapshot } from '../read/snapshot';
import type { UbusReader } from '../rpc/ubus';
import type { Finding } from './PatientProver';

const RELOAD_MS = 15 * SECOND;

export async function examineFirewall({ zone, rules }: ProofOf<'keptApart'>, ask: UbusReader): Promise<Finding> {
  const ruleset = toRuleset((await ask([RULESET_CALL]))[0]);
  if (ruleset?.enforces(zone, rules)) return { holds: true };
  const code = !ruleset ? 'firewallUnseen' : ruleset.isLoaded ? 'notKeptApart' : 'firewallStopped';
  return { holds: false, code, patienceMs: code === 'notKeptApart' ? RELOAD_MS : 0 };
}

/** Asked before the apply, so that nobody can join an unguarded network while a stock device waits to roll back. */
export async function firewallFault(
  proofs: Proof[],
  snapshot: Snapshot,
  ask: UbusReader,
): Promise<Failure | undefined> {
  const ssids = proofs.flatMap((proof) => (proof.kind === 'keptApart' ? proof.ssids : []));
  if (ssids.length === 0) return undefined;
  const ruleset = toRuleset((await ask([RULESET_CALL]))[0]);
  if (!ruleset) return { code: 'firewallUnseen', ssids };
  if (ruleset.isLoaded) return undefined;
  return { code: layoutOf(snapshot).firewallAdmitsAdmin ? 'firewallStopped' : 'firewallStoppedAndClosed', ssids };
}
