// The second step of a write: its stored proofs, each in turn.
import type { Failure } from '@/types/failure';
import type { Proof } from '@/types/proof';
import { proverFor } from '../proofs';
import type { Prover } from '../proofs/Prover';
import type { Connection } from '../rpc/Connection';

/** One prover for the whole list. The first proof that does not hold yet gives the verdict. */
export function proveAll(proofs: Proof[], connection: Connection): Prover {
  const provers = proofs.map((proof) => proverFor(proof, connection));
  return {
    startOver: () => provers.forEach((prover) => prover.startOver()),
    async look(session, snapshot) {
      let caveat: Failure | undefined;
      let listensForRadar = false;
      for (const prover of provers) {
        const sight = await prover.look(session, snapshot);
        // A radar check can outlast the window, and a network's path does not depend on it.
        if (sight.state === 'radar') listensForRadar = true;
        else if (sight.state === 'proved') caveat ??= sight.caveat;
        else return sight;
      }
      return listensForRadar ? { state: 'radar' } : { state: 'proved', caveat };
    },
  };
}
