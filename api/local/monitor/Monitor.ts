// The status poll: one request for each device, all at once, each reply shown as it arrives.
import { awaitWave } from '@/api/clock';
import { CoalescedSaver } from '@/api/CoalescedSaver';
import type { Reading } from '@/api/openwrt/rpc/Connection';
import { silentNetworks } from '@/api/openwrt/read/onAir';
import { heldRosterDigest, markersOf, rosterDigest } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { isOwned } from '@/api/openwrt/uci';
import { clientNetworks } from '@/api/openwrt/read/wifi';
import type { Ports } from '@/api/ports';
import { Presence } from '@/api/Presence';
import { SavedDocument } from '@/api/SavedDocument';
import { MINUTE, POLL_INTERVAL_MS, SECOND } from '@/constants/timing';
import { standingOf } from '@/domain/revisions';
import { ratesBetween, withShare, type Counters } from '@/domain/traffic';
import { isSiteError } from '@/types/errors';
import { localCacheSchema, type LastSeen, type LocalCache } from '@/types/localSite';
import type { OtherNetwork } from '@/types/network';
import type { UsageSample } from '@/types/usage';
import { toIso } from '@/utils/time';
import type { AlertLog } from '../AlertLog';
import { catchUp, learnSecrets } from '../catchUp';
import { noteRefusal } from '../check';
import type { LocalSite } from '../LocalSite';
import { otherNetworksOn } from '@/api/openwrt/read/otherNetworks';
import type { Relocator } from '../device/Relocator';

export interface Watch {
  presence: Presence;
  last: LastSeen;
  /** Whether its latest poll got a usable reply. Undefined before the first has ended. */
  answering?: boolean;
  asking?: Promise<void>;
  counters?: Counters;
  /** How many polls in a row found one of our networks switched on and not on air. */
  silentPolls: number;
}

/** A hundred replies redraw the screen a few times, not a hundred. */
const REDRAW_GAP_MS = 100;

export const cacheDocument = (ports: Ports, siteId: string): SavedDocument<LocalCache> =>
  new SavedDocument(ports, `lanward.site.${siteId}.cache`, { version: 1, schema: localCacheSchema });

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
  samples: UsageSample[];
  clientCount: number | null;
  /** When the site came back after no device had answered. */
  returnedAt = 0;
  private readonly watches = new Map<string, Watch>();
  private lastPollAt = 0;
  private cancelRedraw: (() => void) | null = null;

  constructor(
    private readonly site: LocalSite,
    private readonly relocator: Relocator,
    private readonly alerts: AlertLog,
    private readonly saved: LocalCache | null,
    /** Runs when something was seen, before screens are told. */
    private readonly review: () => void,
  ) {
    this.presence = new Presence(site.ports.clock, () => this.wentOffline(), saved?.presence);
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
      last: saved ?? { firmware: '', bootedAt: null, problem: null, otherNetworks: [] },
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

  async poll(onAnswer: (deviceId: string) => void): Promise<void> {
    const now = this.site.now();
    const round = { at: now, seconds: Math.min(now - this.lastPollAt, POLL_INTERVAL_MS) / SECOND };
    this.lastPollAt = now;
    const ids = this.site.adopted().map(({ id }) => id);
    if (ids.length > 0) this.presence.asked();
    else this.presence.answered();
    await this.site.refreshPhoneAddress();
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
    if (this.presence.answered()) this.returnedAt = this.site.now();
  }

  private noteBoot(deviceId: string, snapshot: Snapshot): void {
    const watch = this.watch(deviceId);
    const bootedAt = snapshot.uptime === undefined ? null : this.site.now() - snapshot.uptime * SECOND;
    // Clocks drift, so the boot must be later than the last one by a clear margin.
    if (bootedAt !== null && watch.last.bootedAt !== null && bootedAt > watch.last.bootedAt + MINUTE / 2)
      this.alerts.raise({
        severity: 'info',
        deviceId,
        message: `${this.site.member(deviceId).name} restarted`,
        detail: 'If you did not restart it, check its power supply.',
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
    onAnswer: (deviceId: string) => void,
  ): Promise<void> {
    const { site } = this;
    const wasLeftAlone = site.watchForWrites(deviceId);
    try {
      const reading = await site.connection(deviceId).poll();
      this.noteBoot(deviceId, reading.snapshot);
      this.count(watch, reading.snapshot, round);
      noteRefusal(site, deviceId, null);
      watch.answering = true;
      watch.silentPolls = silentNetworks(reading.snapshot).some(isOwned) ? watch.silentPolls + 1 : 0;
      if (wasLeftAlone() && !reading.session.handedOver) await this.learnFrom(deviceId, reading, wasLeftAlone);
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

  /** The whole record is read only when the poll shows that it holds something new. */
  private async learnFrom(deviceId: string, { snapshot }: Reading, wasLeftAlone: () => boolean): Promise<void> {
    const { site } = this;
    const digest = heldRosterDigest(snapshot.sections);
    const earlier = site.seen.get(deviceId);
    const hasNewRoster =
      digest !== rosterDigest(site.data.roster) && (!earlier || digest !== heldRosterDigest(earlier.sections));
    if (hasNewRoster || standingOf(markersOf(snapshot.sections), site.settings) === 'ahead') {
      const whole = await site.connection(deviceId).open();
      if (whole.session.handedOver || !wasLeftAlone()) return;
      catchUp(site, whole);
    }
    if (site.find(deviceId)) site.seen.set(deviceId, snapshot);
    learnSecrets(site, snapshot.sections);
  }

  private count(watch: Watch, snapshot: Snapshot, { at, seconds }: { at: number; seconds: number }): void {
    const counters = countersOf(snapshot, this.site.now());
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
