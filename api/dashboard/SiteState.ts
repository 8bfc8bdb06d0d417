// One open dashboard site: what is known of it, who is listening, and the signed-in client that its parts share.
import { ALERTS_MAX } from '@/constants/limits';
import type { SiteAlert } from '@/types/alert';
import type { WifiClient } from '@/types/client';
import { SiteError } from '@/types/errors';
import type { SignIn, Site } from '@/types/site';
import { isSame, keepIfSame } from '@/utils/isSame';
import { createChangeSignal } from '../changeSignal';
import type { Ports } from '../ports';
import type { SavedDocument } from '../SavedDocument';
import { signInToDashboard } from './connect';
import { DashboardClient, type DashboardTarget } from './DashboardClient';
import { keepLogin, loadLogins, type DashboardLogin } from './logins';
import { ownTemplate, passphrasesIn, readOtherNetworks, readOwnTemplate } from './readTemplates';
import { templateRow, type TemplateRow } from './replies';
import type { SavedSite } from './savedSite';
import { toStoredAlerts } from './storedAlerts';
import { escapeUci } from './uciText';

export interface SiteData extends SavedSite {
  clients: WifiClient[];
  onWifi: boolean;
  offline: boolean;
  blocked: 'signIn' | 'certificate' | null;
  refusal?: string;
  /** The dashboard has no alert for this user, of any site. */
  neverAlerted?: boolean;
  pushing: boolean;
}

export class SiteState {
  data: SiteData;
  login: DashboardLogin = { username: '', token: '' };
  readonly closing = new AbortController();
  readonly changes = createChangeSignal();
  readonly organizationId: string;
  private target: DashboardTarget;
  private readonly passphrases = new Set<string>();
  private stored: SiteAlert[];
  private templateReads = 0;
  private unsaved = false;

  constructor(
    readonly ports: Ports,
    readonly site: Site,
    private readonly document: SavedDocument<SavedSite>,
    saved: SavedSite,
  ) {
    this.data = { ...saved, clients: [], onWifi: true, offline: false, blocked: null, pushing: false };
    this.stored = saved.alerts;
    this.organizationId = site.dashboardSiteId ?? '';
    this.target = { url: site.dashboardUrl ?? '', pin: null };
  }

  get client(): DashboardClient {
    return this.clientUntil(this.closing.signal);
  }

  /** A token that was refused is not sent again. */
  clientUntil(signal: AbortSignal): DashboardClient {
    if (this.data.blocked === 'signIn') throw new SiteError('signIn', 'Sign in to the dashboard again.');
    return new DashboardClient(this.ports, this.target, this.login.token, signal);
  }

  /** A part that is no different keeps its object, so that screens can skip drawing. */
  update(change: Partial<SiteData>): void {
    const changed = Object.entries(change).filter(([part, value]) => !isSame(Reflect.get(this.data, part), value));
    if (changed.length === 0 || this.closing.signal.aborted) return;
    this.data = { ...this.data, ...Object.fromEntries(changed) };
    this.unsaved ||= changed.some(([part]) => part !== 'lastAnswer');
    this.changes.raise();
  }

  /** A getter that works its answer out again only when one of its sources is another object. */
  view<Sources extends unknown[], Value>(
    sources: (data: SiteData) => [...Sources],
    derive: (...sources: Sources) => Value,
  ): () => Value {
    let last: { from: Sources; value: Value } | undefined;
    return () => {
      const from = sources(this.data);
      if (last && from.every((source, index) => source === last?.from[index])) return last.value;
      last = { from, value: keepIfSame(last?.value, derive(...from)) };
      return last.value;
    };
  }

  storedAlerts(): SiteAlert[] {
    return (this.stored = toStoredAlerts(this.data.alerts.slice(0, ALERTS_MAX), this.stored));
  }

  async save(): Promise<void> {
    if (this.unsaved && !this.closing.signal.aborted) await this.write();
  }

  async close(): Promise<void> {
    if (this.closing.signal.aborted) return;
    this.closing.abort();
    await this.write();
  }

  private async write(): Promise<void> {
    const { clients: _live, ...kept } = this.data;
    this.unsaved = false;
    await this.document.save({ ...kept, alerts: this.storedAlerts() }).catch((error: unknown) => {
      this.unsaved = true;
      throw error;
    });
  }

  /** Also picks up a token that another site of the same user has signed in for. */
  async loadLogin(): Promise<void> {
    const logins = await loadLogins(this.ports, this.target.url);
    const login = logins?.users.find((user) => user.siteIds.includes(this.site.id));
    this.target = { url: this.target.url, pin: logins?.pin ?? null };
    if (login?.token && login.token === this.login.token) return;
    this.login = { username: login?.username ?? '', token: login?.token ?? '' };
    this.update({ blocked: this.login.token ? null : 'signIn' });
  }

  async signIn(signIn: SignIn): Promise<void> {
    const { login, organizations } = await signInToDashboard(this.ports, this.target, signIn);
    if (!organizations.some(({ id }) => id === this.organizationId))
      throw new SiteError('refused', 'That user does not manage this site. Sign in as one who does.');
    await keepLogin(this.ports, this.target, login, [this.site.id]);
    this.login = login;
    this.update({ blocked: null });
  }

  /** Reads the organization's templates afresh, and resolves with the app's own. */
  async readTemplates(): Promise<TemplateRow | undefined> {
    const turn = ++this.templateReads;
    const templates = await this.client.list(templateRow, 'controller/template/', {
      organization: this.organizationId,
    });
    for (const passphrase of passphrasesIn(templates)) this.passphrases.add(passphrase);
    const own = ownTemplate(templates);
    const shared = readOwnTemplate(own, this.site.id);
    // A slow poll must not bring back what a push has since replaced.
    if (turn === this.templateReads)
      this.update({ config: { ...this.data.config, ...shared }, otherNetworks: readOtherNetworks(templates) });
    return own;
  }

  /** Everything to keep out of alerts and dumps, as typed and as the template spells it. */
  secrets(): string[] {
    const { config, push } = this.data;
    const before = push?.undo && 'config' in push.undo ? push.undo.config.networks : [];
    const passphrases = [...this.passphrases, ...[...config.networks, ...before].map((one) => one.passphrase)];
    return [this.login.token, ...passphrases, ...passphrases.map(escapeUci)];
  }
}
