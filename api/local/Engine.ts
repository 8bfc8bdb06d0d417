// The working parts of one open local site, and the poll that drives them.
import type { Stacks } from '@/api/restconf';
import { MINUTE } from '@/constants/timing';
import type { LocalCache, Settings } from '@/types/localSite';
import { Adopter } from './adoption/Adopter';
import type { AlertLog } from './AlertLog';
import { listClients } from './monitor/clients';
import { Conditions } from './conditions';
import type { Finder } from './adoption/Finder';
import { JournalKeeper } from './JournalKeeper';
import type { LocalSite } from './LocalSite';
import { Monitor } from './monitor/Monitor';
import { Pairer } from './adoption/Pairer';
import { Pusher } from './Pusher';
import { Relocator } from './device/Relocator';
import { Upkeep } from './Upkeep';

/** How long after an adoption the owner is taken to be still moving the phone off the setup network. */
const SETTING_UP_MS = 10 * MINUTE;

export class Engine {
  readonly relocator: Relocator;
  readonly monitor: Monitor;
  readonly conditions: Conditions;
  readonly journal: JournalKeeper;
  readonly pusher: Pusher;
  readonly adopter: Adopter;
  readonly pairer: Pairer;
  readonly upkeep: Upkeep;
  private adoptingAt = -Infinity;
  private known: Settings;

  constructor(
    readonly site: LocalSite,
    readonly alerts: AlertLog,
    readonly finder: Finder,
    readonly stacks: Stacks,
    cache: LocalCache | null,
  ) {
    finder.site = site;
    this.known = site.settings;
    this.relocator = new Relocator(site);
    this.monitor = new Monitor(site, this.relocator, alerts, cache, () => this.review());
    this.journal = new JournalKeeper(site, alerts);
    this.pusher = new Pusher(site, this.relocator, this.journal);
    this.conditions = new Conditions(site, this.monitor, alerts);
    this.adopter = new Adopter(site, this.relocator);
    this.pairer = new Pairer(site, this.adopter, this.monitor);
    this.upkeep = new Upkeep(site);
  }

  /** Devices not worth waiting for. When none answers, the phone may just have come back, so all are tried. */
  knownDead(): string[] {
    return this.monitor.presence.offline ? [] : this.monitor.idsWhere(({ presence }) => presence.offline);
  }

  async poll(): Promise<void> {
    const { site, monitor } = this;
    if (site.signal.aborted || site.data.password === '') return;
    this.resumeAdoptions();
    const resumePush = (): void => this.pusher.resume(monitor.idsWhere(({ answering }) => !answering));
    if (this.pusher.running) resumePush();
    await Promise.all([
      this.stacks.poll(),
      monitor.poll((deviceId) => {
        if (this.site.isUnsettled(deviceId)) resumePush();
        else void this.tend([deviceId]);
      }),
    ]);
    const missing = monitor
      .idsWhere(({ answering }) => answering === false)
      .filter((id) => site.refusals.get(id) !== 'signIn');
    this.relocator.searchWhileMissing(missing.length > 0 && !site.signal.aborted);
  }

  /** Lets devices catch up with what the owner has just done. */
  async tend(
    deviceIds = this.monitor.idsWhere(({ answering, presence }) => answering !== false && !presence.offline),
  ): Promise<void> {
    if (this.pusher.running || this.adopter.isBusy || this.pairer.isBusy) return;
    await Promise.all(deviceIds.filter((id) => !this.site.isUnsettled(id)).map((id) => this.upkeep.tend(id)));
  }

  async afterAdoption(): Promise<void> {
    this.adoptingAt = this.site.now();
    await this.tend();
    this.monitor.redraw();
    this.monitor.saver.soon();
  }

  async close(): Promise<void> {
    this.monitor.saver.soon();
    const saved = [this.site.close(), this.monitor.saver.stop(), this.alerts.saver.stop(), this.stacks.close()];
    this.monitor.stop();
    await Promise.all(saved);
  }

  private resumeAdoptions(): void {
    const { site } = this;
    const { roster, pairings } = site.data;
    const isIdle = (id: string): boolean => !this.adopter.progress.has(id);
    const wired = roster.members.filter(
      ({ id }) =>
        site.notes(id).adoption?.failure === null && isIdle(id) && !pairings.some(({ deviceId }) => deviceId === id),
    );
    const pairing = pairings.find(({ deviceId, failure }) => failure === null && isIdle(deviceId));
    const finish = (work: Promise<void>): void => void work.then(() => this.afterAdoption()).catch(() => undefined);
    if (wired.length > 0) finish(this.adopter.adoptAll(wired.map(({ id }) => id)));
    if (pairing && !this.pairer.isBusy) finish(this.pairer.pair(pairing));
  }

  private review(): void {
    const { site, monitor } = this;
    if (site.seen.size > 0) monitor.clientCount = listClients(site, monitor).length;
    this.conditions.raiseAlerts(this.adopter.isBusy || site.now() < this.adoptingAt + SETTING_UP_MS);

    const { changeId, recordId } = site.settings;
    if (
      recordId === this.known.recordId &&
      changeId !== this.known.changeId &&
      changeId !== site.data.journal?.after.changeId
    )
      this.alerts.raise({
        severity: 'info',
        message: 'The site was changed from another phone',
        detail: 'This phone now shows the new settings.',
      });
    this.known = site.settings;
  }
}
