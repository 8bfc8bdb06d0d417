// A local site's stored data. Everything else reads it, and changes it only by the transitions in this folder.
import { CoalescedSaver } from '@/api/CoalescedSaver';
import type { Ports } from '@/api/ports';
import type { SavedDocument } from '@/api/SavedDocument';
import { SiteError } from '@/types/errors';
import type { LocalSiteData } from '@/types/localSite';
import { siteDocument, versionsDocument, type StoredSite } from './documents';
import { settingsOf } from './selectors';
import type { Transition } from './transition';

type Versions = LocalSiteData['versions'];

export class SiteStore {
  onChange?: () => void;
  private readonly saver: CoalescedSaver;
  private readonly uncommitted: Transition[] = [];
  private isClosed = false;

  private constructor(
    ports: Ports,
    private readonly documents: { site: SavedDocument<StoredSite>; versions: SavedDocument<Versions> },
    private current: LocalSiteData,
    private storedVersions: Versions,
  ) {
    this.saver = new CoalescedSaver(() => this.write(), ports.log);
  }

  static async create(ports: Ports, siteId: string, data: LocalSiteData): Promise<SiteStore> {
    const documents = { site: siteDocument(ports, siteId), versions: versionsDocument(ports, siteId) };
    const store = new SiteStore(ports, documents, data, {});
    await store.saver.now();
    return store;
  }

  /** Null when nothing is saved. */
  static async open(ports: Ports, siteId: string): Promise<SiteStore | null> {
    const documents = { site: siteDocument(ports, siteId), versions: versionsDocument(ports, siteId) };
    const site = await documents.site.load();
    if (!site) return null;
    const stored = (await documents.versions.load()) ?? {};
    const data = { ...site, versions: site.versions ?? stored };
    settingsOf(data);
    return new SiteStore(ports, documents, data, stored);
  }

  get data(): LocalSiteData {
    return this.current;
  }

  /** For what has already happened. It counts at once, and is stored as soon as it can be. */
  apply(change: Transition): void {
    const next = change(this.current);
    if (next === this.current) return;
    this.current = next;
    this.saver.soon();
    this.onChange?.();
  }

  /** For what is about to happen. It counts only once it is stored, so one that fails has no later effect. */
  async commit(change: Transition): Promise<void> {
    if (this.isClosed) throw new SiteError('refused', 'The site was closed. Open it again to carry on.');
    this.uncommitted.push(change);
    await this.saver.now();
  }

  /** Resolves once everything up to now is stored. */
  saved(): Promise<void> {
    return this.saver.now();
  }

  close(): Promise<void> {
    this.isClosed = true;
    return this.saver.stop();
  }

  /** Settings are large and seldom change, so they have a document of their own, which always covers the other. */
  private async write(): Promise<void> {
    const changes = this.uncommitted.splice(0);
    const after = (data: LocalSiteData): LocalSiteData => changes.reduce((sofar, change) => change(sofar), data);
    const from = this.current;
    const next = after(from);
    const { versions, ...site } = next;
    const isNew = Object.entries(versions).some(([id, settings]) => this.storedVersions[id] !== settings);
    if (isNew) await this.writeVersions({ ...this.storedVersions, ...versions });
    await this.documents.site.save(site);
    if (changes.length > 0) {
      this.current = this.current === from ? next : after(this.current);
      this.onChange?.();
    }
    if (Object.keys(this.storedVersions).some((id) => !(id in versions)))
      // The change is stored by now, so this must not fail it. The document has logged the cause.
      await Promise.allSettled([this.writeVersions(versions)]);
  }

  private async writeVersions(versions: Versions): Promise<void> {
    await this.documents.versions.save(versions);
    this.storedVersions = versions;
  }
}
