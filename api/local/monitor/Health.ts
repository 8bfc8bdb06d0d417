// Keeps checking that clients can get online. The checks ride in the polls, and a fault counts once it is seen twice.
import { callsOf, repliesTo } from '@/api/openwrt/health/Check';
import { canSeeOutside, outsideCheck, type OutsideSight } from '@/api/openwrt/health/outside';
import { servedInterfaces, servedCheck, type ServedFault } from '@/api/openwrt/health/served';
import type { Attachment } from '@/api/openwrt/read/wiring';
import type { UbusCall, UbusReply } from '@/api/openwrt/rpc/ubus';
import { MINUTE, POLL_INTERVAL_MS } from '@/constants/timing';
import { carriedVlan, isOnAir } from '@/domain/networks';
import { PATH_FAULTS, type NetworkTrouble, type Outside, type PathFault, type SiteHealth } from '@/types/health';
import type { LocalSite } from '../device/LocalSite';
import type { Monitor } from './Monitor';

/** Every fourth poll, which with the second look keeps a fault's wait under a minute. */
const HEALTHY_GAP_MS = 3.5 * POLL_INTERVAL_MS;
const FAULTY_GAP_MS = 1.5 * POLL_INTERVAL_MS;
const LONGEST_REST_MS = 30 * MINUTE;
/** These also show when the whole shop is offline, so they count only once it has been seen online since. */
const NEEDS_INTERNET: PathFault[] = ['noNames', 'noWayOut'];

interface Looks<Finding> {
  at: number;
  latest: Finding;
  /** When the run of looks that found a fault began, and how long it is. */
  faultySince: number;
  faultyLooks: number;
}

export interface DueChecks {
  calls: UbusCall[];
  /** What was seen while a change was under way does not count. */
  note(replies: UbusReply[], wasUndisturbed: boolean): void;
}

function withLook<Finding>(
  last: Looks<Finding> | undefined,
  at: number,
  latest: Finding,
  isFaulty: boolean,
): Looks<Finding> {
  const faultyLooks = isFaulty ? (last?.faultyLooks ?? 0) + 1 : 0;
  return { at, latest, faultyLooks, faultySince: last && faultyLooks > 1 ? last.faultySince : at };
}

const isDue = (looks: Looks<unknown> | undefined, now: number): boolean =>
  !looks || looks.faultyLooks === 1 || now - looks.at >= (looks.faultyLooks > 0 ? FAULTY_GAP_MS : HEALTHY_GAP_MS);

export class Health {
  /** The one device that checks the way out for the whole site. */
  private lookoutId: string | undefined;
  private outside: Looks<OutsideSight> | undefined;
  private verdict: Outside = 'checking';
  private readonly unanswered = new Map<string, { at: number; count: number }>();
  private readonly served = new Map<string, Looks<ServedFault[]>>();

  constructor(
    private readonly site: LocalSite,
    private readonly monitor: Monitor,
  ) {}

  beginRound(): void {
    const read = this.monitor.answering().filter((id) => this.site.seen.has(id));
    const routers = read.filter((id) => this.monitor.watch(id).last.isRouter);
    const lookoutId = [...routers, ...read].find((id) => canSeeOutside(this.site.seen.get(id)));
    if (lookoutId !== this.lookoutId) this.outside = undefined;
    if (!lookoutId) this.verdict = read.length > 0 ? 'unknown' : 'checking';
    this.lookoutId = lookoutId;
  }

  dueFor(deviceId: string): DueChecks {
    const now = this.site.ports.clock.elapsed();
    const snapshot = this.mayCheck(deviceId, now) ? this.site.seen.get(deviceId) : undefined;
    const last = this.outside?.latest;
    const isAwaited = (): boolean =>
      [...this.served.values()].some((looks) => looks.faultyLooks > 0 && looks.faultySince >= (this.outside?.at ?? 0));
    const looksOut = snapshot && deviceId === this.lookoutId && (isDue(this.outside, now) || isAwaited());
    const outside = looksOut ? outsideCheck(snapshot, last) : undefined;
    const looksIn = snapshot && isDue(this.served.get(deviceId), now);
    const served = looksIn ? servedCheck(snapshot, last?.state === 'online' ? last.host : undefined) : undefined;
    if (looksIn && !served) this.served.delete(deviceId);

    const calls = callsOf(outside, served);
    const count = (this.unanswered.get(deviceId)?.count ?? 0) + 1;
    if (calls.length > 0) this.unanswered.set(deviceId, { at: now, count });
    return {
      calls,
      note: (replies, wasUndisturbed) => {
        if (calls.length > 0) this.unanswered.delete(deviceId);
        if (!wasUndisturbed) return;
        const replyTo = repliesTo(calls, replies);
        if (outside && deviceId === this.lookoutId) this.noteOutside(outside.read(replyTo), now);
        const faults = served?.read(replyTo);
        if (faults) this.served.set(deviceId, withLook(this.served.get(deviceId), now, faults, faults.length > 0));
      },
    };
  }

  /** False while a network has yet to be looked at, or to be looked at twice. */
  get isSure(): boolean {
    const isLookedAt = (id: string): boolean =>
      this.site.seen.has(id) && (this.servedOn(id).length === 0 || (this.served.get(id)?.faultyLooks ?? 1) !== 1);
    return this.monitor.answering().every(isLookedAt);
  }

  report(): SiteHealth {
    const { site, monitor } = this;
    const offline = monitor.idsWhere((watch) => monitor.isOfflineAlone(watch));
    const faults = [
      ...monitor.answering().flatMap((deviceId) => this.faultsOn(deviceId).map((found) => ({ ...found, deviceId }))),
      ...(site.settings.gateways ?? []).flatMap(({ vlan, served }) =>
        served && offline.includes(served.deviceId)
          ? [{ vlan, fault: 'gatewayOffline', deviceId: served.deviceId }]
          : [],
      ),
    ];
    const troubles = PATH_FAULTS.flatMap((fault) =>
      site.settings.config.networks.flatMap((network): NetworkTrouble[] => {
        const concerns = (vlan: number | undefined): boolean =>
          vlan === undefined ? network.isGuest : isOnAir(network, site.now()) && carriedVlan(network) === vlan;
        const deviceIds = faults
          .filter((it) => it.fault === fault && concerns(it.vlan))
          .map(({ deviceId }) => deviceId);
        return deviceIds.length > 0 ? [{ networkId: network.id, fault, deviceIds }] : [];
      }),
    );
    return { outside: this.verdict, troubles };
  }

  /** A device too slow to answer them in time is asked ever more rarely, or it would always look offline. */
  private mayCheck(deviceId: string, now: number): boolean {
    const { at = -Infinity, count = 0 } = this.unanswered.get(deviceId) ?? {};
    const isRested = now - at >= Math.min(HEALTHY_GAP_MS * 4 ** (count - 1), LONGEST_REST_MS);
    return isRested && this.monitor.watch(deviceId).answering !== false && !this.site.isUnresolved(deviceId);
  }

  private servedOn(deviceId: string): Attachment[] {
    const snapshot = this.site.seen.get(deviceId);
    return snapshot ? servedInterfaces(snapshot.sections) : [];
  }

  private noteOutside(sight: OutsideSight, at: number): void {
    const isFaulty = sight.state !== 'online' && sight.state !== 'unknown';
    this.outside = withLook(this.outside, at, sight, isFaulty);
    if (this.outside.faultyLooks !== 1) this.verdict = sight.state;
  }

  private faultsOn(deviceId: string): ServedFault[] {
    const looks = this.served.get(deviceId);
    if (!looks || looks.faultyLooks < 2) return [];
    const isOnline = this.outside?.latest.state === 'online' && this.outside.at > looks.faultySince;
    const vlans = this.servedOn(deviceId).map(({ vlan }) => vlan);
    return looks.latest.filter(
      ({ fault, vlan }) => vlans.includes(vlan) && (isOnline || !NEEDS_INTERNET.includes(fault)),
    );
  }
}
