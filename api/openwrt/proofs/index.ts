import type { Proof } from '@/types/proof';
import type { Connection } from '../rpc/Connection';
import { OnAirProver } from './OnAirProver';
import type { Prover } from './Prover';

export function proverFor(proof: Proof, connection: Connection): Prover {
  switch (proof.kind) {
    case 'onAir':
      return new OnAirProver(connection, proof);
  }
}
