import type { Proof } from '@/types/proof';
import type { Connection } from '../rpc/Connection';
import { examineLease, examinePool } from './address';
import { examineFirewall } from './keptApart';
import { OnAirProver } from './OnAirProver';
import { PatientProver } from './PatientProver';
import type { Prover } from './Prover';
import { examineWayOut } from './wayOut';

export function proverFor(proof: Proof, connection: Connection): Prover {
  switch (proof.kind) {
    case 'onAir':
      return new OnAirProver(connection, proof);
    case 'keptApart':
      return new PatientProver(connection, proof, (_, ask) => examineFirewall(proof, ask));
    case 'lease':
      return new PatientProver(connection, proof, (snapshot) => examineLease(proof, snapshot));
    case 'pool':
      return new PatientProver(connection, proof, (_, ask) => examinePool(proof, ask));
    case 'wayOut':
      return new PatientProver(connection, proof, (snapshot, ask) => examineWayOut(proof, snapshot, ask));
  }
}
