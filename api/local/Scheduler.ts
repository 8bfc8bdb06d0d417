// The working parts of one open local site, and what each poll sets going.
import { CoalescedSaver } from '@/api/CoalescedSaver';
import type { Stacks } from '@/api/restconf';
import { MINUTE } from '@/constants/timing';
import type { LocalCache } from '@/types/localSite';
import { Adopter } from './adoption/Adopter';
import type { Finder } from './adoption/Finder';
import { Pairer } from './adoption/Pairer';
import { Changes } from './change/Changes';
import type { LocalSite } from './device/LocalSite';
import { Relocator } from './device/Relocator';
import { listAwaitedClients, listClients } from './monitor/clients';
import { DeviceProblems } from './monitor/DeviceProblems';
import { Monitor } from './monitor/Monitor';
import { SiteAlerts } from './monitor/SiteAlerts';
import { HelperInstalls } from './reconcile/HelperInstalls';
import { OwedWrites } from './reconcile/OwedWrites';
import type { AlertLog } from './state/AlertLog';
import { clientsAccountedFor } from './state/awaited';
import { logDocument } from './state/documents';
import { pairingEnded } from './state/members';

/** How long after an adoption the owner is taken to be still moving the phone off the setup network. */
const SETTING_UP_MS = 10 * MINUTE;
const LOG_SAVE_GAP_MS = MINUTE;

export class Scheduler {
  readonly relocator: Relocator;
  readonly monitor: Monitor;
  readonly problems: DeviceProblems;
  readonly changes: Changes;
  readonly adopter: Adopter;
  readonly pairer: Pairer;
  readonly owedWrites: OwedWrites;
  readonly helpers: HelperInstalls;
  private readonly siteAlerts: SiteAlerts;
  private readonly logSaver: CoalescedSaver;
  private savedLog = { at: -Infinity, lastAt: '' };
  private adoptedAt = -Infinity;

  constructor(
    readonly site: LocalSite,
    readonly alerts: AlertLog,
    readonly finder: Finder,
    readonly stacks: Stacks,
    cache: LocalCache | null,
  ) {
    const { ports } = site;
    finder.site = site;
    this.relocator = new Relocator(site);
    this.monitor = new Monitor(site, this.relocator, alerts, cache, () => this.review());
    this.changes = new Changes(site, this.relocator, alerts);
    this.problems = new DeviceProblems(site, this.monitor, (id) => this.changes.progress.of(id) !== undefined);
    this.siteAlerts = new SiteAlerts(site, this.monitor, this.problems, alerts);
    this.adopter = new Adopter(site, this.relocator);
    this.pairer = new Pairer(site, this.adopter, {
      usable: () => this.monitor.answering(),
      isAlive: (id) => this.isAlive(id),
    });
    this.owedWrites = new OwedWrites(site);
    this.helpers = new HelperInstalls(site);
    const log = logDocument(ports, site.id);
    this.logSaver = new CoalescedSaver(() => log.save(ports.log.entries()), ports.log);
  }

  /** Devices not worth waiting for. When none answers, the phone may just have come back, so all are tried. */
  knownDead(): string[] {
    return this.monitor.presence.offline ? [] : this.monitor.idsWhere(({ presence }) => presence.offline);
  }

  /** It is adopted, and answered its latest poll. */
  isAlive(deviceId: string): boolean {
    const { answering, presence } = this.monitor.watch(deviceId);
    return answering === true && !presence.offline && !this.site.record(deviceId).adoption;
  }

  async poll(): Promise<void> {
    const { site, monitor, changes } = this;
    if (site.signal.aborted || site.data.password === '') return;
    this.resumeAdoptions();
    const resolveWrites = (): unknown => changes.resolveAll(monitor.idsWhere(({ answering }) => !answering));
    if (changes.running) resolveWrites();
    const settledPush = changes.running ? undefined : site.data.journal?.id;
    await Promise.all([
      this.stacks.poll(site.adopted().length > 0 ? monitor.presence.answeredLastPoll : site.phoneAddress !== null),
      monitor.poll((deviceId) => (site.isUnresolved(deviceId) ? resolveWrites() : this.finishOwedWrites([deviceId]))),
    ]);
    // A reading from before or during a push may still list a client that it has since cut off.
    if (!changes.running && settledPush === site.data.journal?.id) this.strikeOffReturnedClients();
    const missing = monitor
      .idsWhere(({ answering }) => answering === false)
      .filter((id) => [undefined, 'certificate'].includes(site.refusals.get(id)?.code));
    this.relocator.searchWhileMissing(missing.length > 0 && !site.signal.aborted);
    this.saveLog(LOG_SAVE_GAP_MS);
  }

  /** Lets devices catch up with what the owner has just done. Never rejects. */
  async finishOwedWrites(
    deviceIds = this.monitor.idsWhere(({ answering, presence }) => answering !== false && !presence.offline),
  ): Promise<void> {
    if (this.changes.running || this.adopter.isBusy || this.pairer.isBusy) return;
    const settled = deviceIds.filter((id) => !this.site.isUnresolved(id));
    await Promise.all(settled.map((id) => this.owedWrites.finish(id).then(() => this.helpers.startIfOwed(id))));
  }

  async afterAdoption(): Promise<void> {
    this.adoptedAt = this.site.ports.clock.elapsed();
    await this.finishOwedWrites();
    this.monitor.redraw();
    this.monitor.saver.soon();
    this.saveLog();
  }

  /** Stores the diagnostic log if it has grown, and was last stored at least `gapMs` ago. */
  saveLog(gapMs = 0): void {
    const { clock, log } = this.site.ports;
    const lastAt = log.entries().at(-1)?.lastAt ?? '';
    if (lastAt === this.savedLog.lastAt || clock.elapsed() - this.savedLog.at < gapMs) return;
    this.savedLog = { at: clock.elapsed(), lastAt };
    this.logSaver.soon();
  }

  async close(): Promise<void> {
    this.monitor.saver.soon();
    this.saveLog();
    const savers = [this.monitor.saver, this.alerts.saver, this.logSaver];
    const saved = [this.site.close(), ...savers.map((saver) => saver.stop()), this.stacks.close()];
    this.monitor.stop();
    await Promise.all(saved);
  }

  private strikeOffReturnedClients(): void {
    const { site } = this;
    if (!site.data.awaitedClients?.length || site.adopted().some(({ id }) => site.isUnresolved(id))) return;
    const awaited = listAwaitedClients(site, this.monitor);
    const returned = site.data.awaitedClients.filter((client) => !awaited.includes(client));
    site.store.apply(clientsAccountedFor(returned.map(({ mac }) => mac)));
  }

  private resumeAdoptions(): void {
    const { site } = this;
    const { roster, pairings } = site.data;
    const isIdle = (id: string): boolean => !this.adopter.states.of(id);
    // An extender that was scanned again in vain may come back by itself.
    for (const { deviceId, failure } of pairings) {
      if (!failure || !site.find(deviceId) || !this.isAlive(deviceId)) continue;
      site.store.apply(pairingEnded(deviceId));
      this.adopter.states.forget(deviceId);
    }
    const wired = roster.members.filter(
      ({ id }) =>
        site.record(id).adoption?.failure === null && isIdle(id) && !pairings.some(({ deviceId }) => deviceId === id),
    );
    const pairing = pairings.find(({ deviceId, failure }) => failure === null && isIdle(deviceId));
    const finish = (work: Promise<void>): void =>
      void work.then(() => this.afterAdoption()).catch(site.ports.log.catching('resume an adoption'));
    if (wired.length > 0) finish(this.adopter.adoptAll(wired.map(({ id }) => id)));
    if (pairing && !this.pairer.isBusy) finish(this.pairer.pair(pairing));
  }

  private review(): void {
    const { site, monitor } = this;
    // Until the first reply, the count from the last run stands.
    if (site.seen.size > 0 || site.adopted().length === 0) monitor.clientCount = listClients(site, monitor).length;
    this.siteAlerts.review(this.adopter.isBusy || site.ports.clock.elapsed() < this.adoptedAt + SETTING_UP_MS);
  }
}
