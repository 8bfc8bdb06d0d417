// The status poll: one request for each device, all at once, each reply shown as it arrives.
import { awaitWave } from '@/api/clock';
import { CoalescedSaver } from '@/api/CoalescedSaver';
import type { Reading } from '@/api/openwrt/rpc/Connection';
import { layoutOf } from '@/api/openwrt/read/layout';
import { hasSilentNetwork } from '@/api/openwrt/read/onAir';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { clientNetworks } from '@/api/openwrt/read/wifi';
import { Presence } from '@/api/Presence';
import { MINUTE, POLL_INTERVAL_MS, REQUEST_TIMEOUT_MS, SECOND } from '@/constants/timing';
import { ratesBetween, withShare, type Counters } from '@/domain/traffic';
import { isSiteError } from '@/types/errors';
import type { LastSeen, LocalCache } from '@/types/localSite';
import type { OtherNetwork } from '@/types/network';
import type { UsageSample } from '@/types/usage';
import { toIso } from '@/utils/time';
import { noteRefusal } from '../reconcile/check';
import { hasNews, learnFrom, learnKeys } from '../reconcile/learn';
import type { AlertLog } from '../state/AlertLog';
import { cacheDocument } from '../state/documents';
import type { LocalSite } from '../device/LocalSite';
import { otherNetworksOn } from '@/api/openwrt/read/otherNetworks';
import type { Relocator } from '../device/Relocator';
import { Health } from './Health';
import { Restarts } from './Restarts';

export interface Watch {
  presence: Presence;
  last: LastSeen;
  /** Whether its latest poll got a usable reply. Undefined before the first has ended. */
  answering?: boolean;
  asking?: Promise<void>;
  counters?: Counters;
  uptime?: number;
  /** Of the box whose uptime that is. */
  pin?: string;
  /** How many polls in a row found one of our networks switched on and not on air. */
  silentPolls: number;
}

/** A hundred replies redraw the screen a few times, not a hundred. */
const REDRAW_GAP_MS = 100;

/** On the access point's side of the air, what it sent is what clients received. */
const countersOf = (snapshot: Snapshot, at: number): Counters => ({
  at,
  byInterface: new Map(
    clientNetworks(snapshot).flatMap(({ ifname }) => {
      const { stats, ifindex } = snapshot.links[ifname] ?? {};
      return stats ? [[`${ifname}#${ifindex}`, { rx: stats.tx_bytes, tx: stats.rx_bytes }] as const] : [];
    }),
  ),
});

export class Monitor {
  readonly presence: Presence;
  readonly saver: CoalescedSaver;
  readonly health: Health;
  readonly restarts: Restarts;
  samples: UsageSample[];
  clientCount: number | null;
  /** When the site came back after no device had answered, on the clock that cannot jump. */
  private returnedAt: number;
  private readonly watches = new Map<string, Watch>();
  private lastPollAt = -Infinity;
  private cancelRedraw: (() => void) | null = null;

  constructor(
    private readonly site: LocalSite,
    private readonly relocator: Relocator,
    private readonly alerts: AlertLog,
    private readonly saved: LocalCache | null,
    /** Runs when something was seen, before screens are told. */
    private readonly review: () => void,
  ) {
    this.returnedAt = site.ports.clock.elapsed();
    this.presence = new Presence(site.ports.clock, () => this.wentOffline(), saved?.presence);
    this.health = new Health(site, this);
    this.restarts = new Restarts(site);
    site.onAnswer = (deviceId) => this.heard(deviceId);
    this.samples = saved?.samples ?? [];
    this.clientCount = saved?.clientCount ?? null;
    const document = cacheDocument(site.ports, site.id);
    this.saver = new CoalescedSaver(() => document.save(this.toCache()), site.ports.log);
  }

  watch(deviceId: string): Watch {
    const saved = this.saved?.devices[deviceId];
    const watch = this.watches.get(deviceId) ?? {
      presence: new Presence(this.site.ports.clock, () => this.wentOffline(), saved?.presence),
      silentPolls: 0,
      last: saved ?? { firmware: '', bootedAt: null, problems: [], otherNetworks: [] },
    };
    this.watches.set(deviceId, watch);
    return watch;
  }

  otherNetworksOn(deviceId: string): OtherNetwork[] {
    const snapshot = this.site.seen.get(deviceId);
    return snapshot ? otherNetworksOn(deviceId, snapshot) : this.watch(deviceId).last.otherNetworks;
  }

  idsWhere(test: (watch: Watch) => boolean): string[] {
    return this.site
      .adopted()
      .map(({ id }) => id)
      .filter((id) => test(this.watch(id)));
  }

  answering(): string[] {
    return this.idsWhere(({ presence }) => !presence.offline).filter((id) => !this.site.refusals.has(id));
  }

  /** Being offline is this device's own trouble only if others have answered for a while without it. */
  isOfflineAlone({ presence }: Watch): boolean {
    const othersAnsweredFor = this.presence.answeredAt - Math.max(presence.answeredAt, this.returnedAt);
    return presence.offline && !this.presence.offline && othersAnsweredFor >= REQUEST_TIMEOUT_MS;
  }

  async poll(onAnswer: (deviceId: string) => unknown): Promise<void> {
    const { clock } = this.site.ports;
    const round = { at: clock.now(), seconds: Math.min(clock.elapsed() - this.lastPollAt, POLL_INTERVAL_MS) / SECOND };
    this.lastPollAt = clock.elapsed();
    const ids = this.site.adopted().map(({ id }) => id);
    if (ids.length > 0) this.presence.asked();
    else this.presence.answered();
    await this.site.refreshPhoneAddress();
    this.health.beginRound();
    await Promise.all(
      ids.map((id, position) => {
        const watch = this.watch(id);
        watch.presence.asked();
        watch.asking ??= awaitWave(this.site.ports.clock, position)
          .then(() => this.ask(id, watch, round, onAnswer))
          .finally(() => (watch.asking = undefined));
        return watch.asking;
      }),
    );
    this.redraw();
    this.saver.soon();
  }

  /** A poll that hangs says nothing against a device that answers something else meanwhile. */
  private heard(deviceId: string): void {
    this.watch(deviceId).presence.answered();
    if (this.presence.answered()) this.returnedAt = this.site.ports.clock.elapsed();
  }

  private noteBoot(deviceId: string, snapshot: Snapshot): void {
    const watch = this.watch(deviceId);
    const bootedAt = snapshot.uptime === undefined ? null : this.site.now() - snapshot.uptime * SECOND;
    // Clocks drift and jump, so the boot must be later by a clear margin, and the uptime must not have grown.
    const wasUp = (snapshot.uptime ?? 0) > (watch.uptime ?? Infinity);
    const wasAsked = this.restarts.heard(deviceId, snapshot.uptime && snapshot.uptime * SECOND);
    const pin = this.site.find(deviceId)?.pin;
    if ((watch.pin ?? pin) !== pin) watch.last = { ...watch.last, bootedAt: null };
    Object.assign(watch, { pin, uptime: snapshot.uptime });
    if (bootedAt !== null && watch.last.bootedAt !== null && bootedAt > watch.last.bootedAt + MINUTE / 2 && !wasUp)
      this.alerts.raise({
        severity: 'info',
        deviceId,
        message: `${this.site.member(deviceId).name} restarted`,
        detail: wasAsked ? 'You restarted it from this phone.' : 'If you did not restart it, check its power supply.',
      });
    watch.last = { ...watch.last, bootedAt, firmware: snapshot.firmware };
  }

  redraw(): void {
    this.cancelRedraw?.();
    this.cancelRedraw = null;
    if (this.site.signal.aborted) return;
    this.review();
    this.site.changed();
  }

  stop(): void {
    this.cancelRedraw?.();
    for (const { presence } of [this, ...this.watches.values()]) presence.stop();
  }

  /** Saved now, since the poll's own save waits for requests that still hang. */
  private wentOffline(): void {
    this.redraw();
    this.saver.soon();
  }

  private async ask(
    deviceId: string,
    watch: Watch,
    round: { at: number; seconds: number },
    onAnswer: (deviceId: string) => unknown,
  ): Promise<void> {
    const { site } = this;
    const wasLeftAlone = site.watchForWrites(deviceId);
    try {
      const checks = this.health.dueFor(deviceId);
      const reading = await site.connection(deviceId).poll(checks.calls);
      checks.note(reading.answers, !reading.session.handedOver && wasLeftAlone());
      this.noteBoot(deviceId, reading.snapshot);
      this.count(watch, reading.snapshot, round);
      watch.answering = true;
      watch.silentPolls = hasSilentNetwork(reading.snapshot) ? watch.silentPolls + 1 : 0;
      await this.learn(deviceId, reading, wasLeftAlone);
      noteRefusal(site, deviceId, null);
      onAnswer(deviceId);
    } catch (error) {
      if (!isSiteError(error)) throw error;
      const address = site.find(deviceId)?.address;
      // Most strange certificates are a neighbour that was given this device's old address.
      if (error.kind === 'certificate' && !site.refusals.has(deviceId)) await this.relocator.search();
      if (!address || site.find(deviceId)?.address !== address) return;
      watch.answering = false;
      noteRefusal(site, deviceId, error);
    }
    this.cancelRedraw ??= site.signal.aborted ? null : site.ports.clock.after(REDRAW_GAP_MS, () => this.redraw());
  }

  /** News is read again in a session of its own, which can tell whether it was confirmed. */
  private async learn(deviceId: string, { session, snapshot }: Reading, wasLeftAlone: () => boolean): Promise<void> {
    const { site } = this;
    if (session.handedOver || !wasLeftAlone() || !site.find(deviceId)) return;
    if (hasNews(site, deviceId, snapshot))
      return site.withDevice(
        deviceId,
        async () => void (await learnFrom(site, deviceId, await site.connection(deviceId).open())),
      );
    const isReread = site.seen.get(deviceId)?.sections !== snapshot.sections;
    site.seen.set(deviceId, snapshot);
    const { last } = this.watch(deviceId);
    if (isReread || last.isRouter === undefined) last.isRouter = layoutOf(snapshot).isRouter;
    if (isReread) learnKeys(site, [...site.seen.values()]);
  }

  private count(watch: Watch, snapshot: Snapshot, { at, seconds }: { at: number; seconds: number }): void {
    const counters = countersOf(snapshot, this.site.ports.clock.elapsed());
    const rates = ratesBetween(watch.counters, counters);
    watch.counters = counters;
    if (!rates || seconds <= 0) return;
    const bytes = { rxBytes: Math.round(rates.rx * seconds), txBytes: Math.round(rates.tx * seconds) };
    this.samples = withShare(this.samples, {
      siteId: this.site.id,
      at: toIso(at),
      seconds,
      clients: this.clientCount ?? 0,
      ...bytes,
    });
  }

  private toCache(): LocalCache {
    const stored = ({ lastSeen, offline }: Presence): LocalCache['presence'] => ({ lastSeen, offline });
    const devices = this.site
      .adopted()
      .map(({ id }) => [
        id,
        { ...this.watch(id).last, otherNetworks: this.otherNetworksOn(id), presence: stored(this.watch(id).presence) },
      ]);
    return {
      presence: stored(this.presence),
      devices: Object.fromEntries(devices),
      clientCount: this.clientCount,
      samples: this.samples,
    };
  }
}
