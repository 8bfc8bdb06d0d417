// One versioned, validated JSON document in the phone's storage. Its secrets go to the secure store, by reference.
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { SiteError } from '@/types/errors';
import { parseJson } from '@/utils/parseJson';
import { toHex } from '@/utils/text';
import type { Ports } from './ports';

/** Text under these names, at any depth, is a secret. */
const SECRET_FIELDS = new Set(['password', 'passphrase', 'token', 'pairingCode']);
/** The secure store cannot be listed. So while a document's secrets change, a ledger beside it names all of them. */
const LEDGER_SUFFIX = '.secret-refs';

const envelopeSchema = z.object({ version: z.number(), secretRefs: z.array(z.string()), data: z.unknown() });
const referenceSchema = z.object({ secretRef: z.string() });

type Stores = Pick<Ports, 'storage' | 'secrets'>;

export interface DocumentFormat<Data> {
  version: number;
  schema: z.ZodType<Data>;
  /** By version: turns data of that version into the next one's. */
  migrations?: Record<number, (data: unknown) => unknown>;
}

const refsIn = (text: string | null): string[] => text?.match(/lanward\.[0-9a-f]{24}/g) ?? [];

/** Drops the secrets that an interrupted save left without a document to name them. */
async function settleLedger({ storage, secrets }: Stores, key: string): Promise<void> {
  const ledger = await storage.get(key + LEDGER_SUFFIX);
  if (ledger === null) return;
  const named = new Set(refsIn(await storage.get(key)));
  for (const ref of refsIn(ledger)) if (!named.has(ref)) await secrets.remove(ref);
  await storage.remove(key + LEDGER_SUFFIX);
}

/** For the app's start, before anything is saved: covers documents that never came to exist. */
export async function dropOrphanedSecrets(stores: Stores, keys: readonly string[]): Promise<void> {
  for (const key of keys)
    if (key.endsWith(LEDGER_SUFFIX)) await settleLedger(stores, key.slice(0, -LEDGER_SUFFIX.length));
}

export class SavedDocument<Data> {
  private refsBySecret = new Map<string, string>();
  private readonly writing = new Mutex();

  constructor(
    private readonly ports: Stores & Pick<Ports, 'crypto' | 'log'>,
    private readonly key: string,
    private readonly format: DocumentFormat<Data>,
  ) {}

  /** Null when nothing is saved. A secret that the secure store has lost reads as empty text. */
  async load(): Promise<Data | null> {
    const text = await this.ports.storage.get(this.key);
    if (text === null) return null;
    const envelope = envelopeSchema.safeParse(parseJson(text)).data;
    if (envelope && envelope.version > this.format.version) {
      await this.keepAside(text);
      throw new SiteError('storage', 'This data was saved by a newer version of Lanward. Update the app to open it.');
    }

    const secrets = new Map<string, string>();
    for (const ref of envelope?.secretRefs ?? []) secrets.set(ref, (await this.ports.secrets.get(ref)) ?? '');
    let data = parseJson(JSON.stringify(envelope?.data), (name, value) =>
      SECRET_FIELDS.has(name) ? (secrets.get(referenceSchema.safeParse(value).data?.secretRef ?? '') ?? value) : value,
    );
    for (const [version, migrate] of Object.entries(this.format.migrations ?? {}))
      if (envelope && Number(version) >= envelope.version) data = migrate(data);
    const parsed = this.format.schema.safeParse(data);
    if (!parsed.success) {
      await this.keepAside(text);
      throw new SiteError(
        'storage',
        'Some saved data on this phone is damaged. A copy was kept, and your equipment is not affected.',
      );
    }
    this.refsBySecret = new Map(
      [...secrets].filter(([, secret]) => secret !== '').map(([ref, secret]) => [secret, ref]),
    );
    return parsed.data;
  }

  /** Saves land in order. Secrets are stored before the document names them, and dropped after it stops. */
  save(data: Data): Promise<void> {
    return this.write(async () => {
      const { storage, secrets, crypto } = this.ports;
      const used = new Map<string, string>();
      const body = JSON.stringify(data, (name, value: unknown) => {
        if (!SECRET_FIELDS.has(name) || typeof value !== 'string' || value === '') return value;
        const secretRef = used.get(value) ?? this.refsBySecret.get(value) ?? `lanward.${toHex(crypto.randomBytes(12))}`;
        used.set(value, secretRef);
        return { secretRef };
      });
      const added = [...used].filter(([secret]) => !this.refsBySecret.has(secret));
      const secretsChange = added.length > 0 || used.size !== this.refsBySecret.size;
      const store = (): Promise<void> => {
        const refs = JSON.stringify([...used.values()]);
        return storage.set(this.key, `{"version":${this.format.version},"secretRefs":${refs},"data":${body}}`);
      };
      if (!secretsChange) return store();

      await settleLedger(this.ports, this.key);
      await storage.set(this.key + LEDGER_SUFFIX, [...this.refsBySecret.values(), ...used.values()].join());
      try {
        for (const [secret, ref] of added) await secrets.set(ref, secret);
        await store();
        this.refsBySecret = used;
      } finally {
        await settleLedger(this.ports, this.key).catch(this.ports.log.catching('drop old secrets'));
      }
    });
  }

  /** Works on a document that cannot be loaded, too. */
  erase(): Promise<void> {
    return this.write(async () => {
      const { storage, secrets } = this.ports;
      for (const ref of new Set(refsIn(await storage.get(this.key)))) await secrets.remove(ref);
      this.refsBySecret.clear();
      await storage.remove(this.key);
      await settleLedger(this.ports, this.key);
    });
  }

  private async keepAside(text: string): Promise<void> {
    await this.ports.storage.set(`${this.key}.damaged.${(await this.ports.crypto.sha256(text)).slice(0, 8)}`, text);
  }

  private write(work: () => Promise<void>): Promise<void> {
    return this.writing.runExclusive(work).catch((error: unknown) => {
      this.ports.log.note('write to storage', error);
      throw new SiteError('storage', 'This phone could not save the change. Free some space on it and try again.');
    });
  }
}
