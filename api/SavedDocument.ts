// One versioned, validated JSON document in the phone's storage. Its secrets go to the secure store, by reference.
import { z } from 'zod';
import { SiteError } from '@/types/errors';
import { parseJson } from '@/utils/parseJson';
import { toHex } from '@/utils/text';
import type { Ports } from './ports';

/** Text under these names, at any depth, is a secret. */
const SECRET_FIELDS = new Set(['password', 'passphrase', 'token', 'pairingCode']);

const envelopeSchema = z.object({ version: z.number(), secretRefs: z.array(z.string()), data: z.unknown() });
const referenceSchema = z.object({ secretRef: z.string() });

export interface DocumentFormat<Data> {
  version: number;
  schema: z.ZodType<Data>;
}

export class SavedDocument<Data> {
  private refsBySecret = new Map<string, string>();
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly ports: Pick<Ports, 'storage' | 'secrets' | 'crypto'>,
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
    const revealed = parseJson(JSON.stringify(envelope?.data), (name, value) =>
      SECRET_FIELDS.has(name) ? (secrets.get(referenceSchema.safeParse(value).data?.secretRef ?? '') ?? value) : value,
    );
    const parsed = this.format.schema.safeParse(revealed);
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
    return this.inTurn(async () => {
      const used = new Map<string, string>();
      const body = JSON.stringify(data, (name, value: unknown) => {
        if (!SECRET_FIELDS.has(name) || typeof value !== 'string' || value === '') return value;
        const secretRef =
          used.get(value) ?? this.refsBySecret.get(value) ?? `lanward.${toHex(this.ports.crypto.randomBytes(12))}`;
        used.set(value, secretRef);
        return { secretRef };
      });
      for (const [secret, ref] of used) {
        if (this.refsBySecret.has(secret)) continue;
        await this.ports.secrets.set(ref, secret);
        this.refsBySecret.set(secret, ref);
      }
      const refs = JSON.stringify([...used.values()]);
      await this.ports.storage.set(this.key, `{"version":${this.format.version},"secretRefs":${refs},"data":${body}}`);
      for (const [secret, ref] of [...this.refsBySecret]) {
        if (used.has(secret)) continue;
        await this.ports.secrets.remove(ref);
        this.refsBySecret.delete(secret);
      }
    });
  }

  /** Works on a document that cannot be loaded, too. */
  erase(): Promise<void> {
    return this.inTurn(async () => {
      const text = (await this.ports.storage.get(this.key)) ?? '';
      const refs = new Set([...(text.match(/lanward\.[0-9a-f]{24}/g) ?? []), ...this.refsBySecret.values()]);
      for (const ref of refs) await this.ports.secrets.remove(ref);
      this.refsBySecret.clear();
      await this.ports.storage.remove(this.key);
    });
  }

  private async keepAside(text: string): Promise<void> {
    await this.ports.storage.set(`${this.key}.damaged.${(await this.ports.crypto.sha256(text)).slice(0, 8)}`, text);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.queue.then(work).catch(() => {
      throw new SiteError('storage', 'This phone could not save the change. Free some space on it and try again.');
    });
    this.queue = done.catch(() => undefined);
    return done;
  }
}
