// The app's ports under Node, for tests, benchmarks and the device check.
import { createHash, randomBytes } from 'node:crypto';
import { createDiagnosticLog } from '@/api/diagnostics';
import type { CryptoSource, KeyValueStore, Ports } from '@/api/ports';
import type { Lab, LabPhone } from '@/lab';

export type MemoryStore = KeyValueStore & { entries: Map<string, string> };

export interface MemoryPorts extends Ports {
  storage: MemoryStore;
  secrets: MemoryStore;
  writtenFiles: Map<string, string>;
}

export function memoryStore(initial: Iterable<[string, string]> = []): MemoryStore {
  const entries = new Map(initial);
  return {
    entries,
    get: async (key) => entries.get(key) ?? null,
    set: async (key, value) => void entries.set(key, value),
    remove: async (key) => void entries.delete(key),
  };
}

/** The same `seed` gives the same values, which makes a failing run repeatable. */
export function nodeCrypto(seed: string = randomBytes(16).toString('hex')): CryptoSource {
  let draws = 0;
  const draw = (outputLength: number): Buffer =>
    createHash('shake256', { outputLength }).update(`${seed} ${draws++}`).digest();
  return {
    randomBytes: draw,
    uuid: () =>
      draw(16)
        .toString('hex')
        .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
    sha256: async (text) => createHash('sha256').update(text).digest('hex'),
  };
}

/** A phone on these networks, with empty storage. */
export function memoryPorts(network: Pick<Ports, 'transport' | 'mdns' | 'link' | 'clock'>, seed?: string): MemoryPorts {
  const writtenFiles = new Map<string, string>();
  return {
    ...network,
    crypto: nodeCrypto(seed),
    log: createDiagnosticLog(network.clock),
    phoneName: 'A computer',
    storage: memoryStore(),
    secrets: memoryStore(),
    writtenFiles,
    files: { write: async (name, text) => (writtenFiles.set(name, text), name) },
  };
}

export const labPorts = (lab: Lab, phone: LabPhone = lab.phone, seed: string = phone.name): MemoryPorts => ({
  ...memoryPorts({ transport: phone.transport, mdns: phone.mdns, link: phone.link, clock: lab.clock }, seed),
  phoneName: phone.name,
});
