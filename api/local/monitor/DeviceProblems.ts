// What is wrong with each device right now, as codes. A device may have several problems at once.
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { SKIPS } from '@/domain/skipWords';
import { PROBLEM_CODES, type Problem, type ProblemCode } from '@/types/problem';
import type { SiteStatus } from '@/types/status';
import type { LocalSite } from '../device/LocalSite';
import { assess, hasOpenSetup } from '../reconcile/assess';
import { keptApartProblems } from './keptApartProblems';
import type { Monitor } from './Monitor';

/** Longer than the usual radar check, so that a restart raises nothing. */
const SILENT_POLLS_MAX = 12;

const those = (holding: Partial<Record<ProblemCode, unknown>>): Problem[] =>
  PROBLEM_CODES.filter((code) => holding[code]).map((code) => ({ code }));

export class DeviceProblems {
  private readonly readAtChange = new WeakMap<Snapshot, string>();

  constructor(
    private readonly site: LocalSite,
    private readonly monitor: Monitor,
    /** A push is dealing with the device, and reports on it itself. */
    private readonly isInPush: (deviceId: string) => boolean,
  ) {}

  /** The most pressing first. */
  of(deviceId: string): Problem[] {
    const { site } = this;
    const refusal = site.refusals.get(deviceId);
    // Away from the site, a stranger's router may well sit at a member's address.
    const isTelling = refusal?.code !== 'certificate' || this.isSiteAnswering() || this.block() === 'certificate';
    if (refusal && isTelling) return [refusal];
    if (this.isInPush(deviceId)) return [];

    const { unresolved, needsSitePassword } = site.record(deviceId);
    const listensForRadar = site.data.journal?.devices.find((one) => one.deviceId === deviceId)?.state === 'radar';
    const problems = [
      ...(unresolved ? those({ unverified: !listensForRadar }) : this.inSettings(deviceId)),
      ...keptApartProblems(site, deviceId),
      ...those({ oldPassword: needsSitePassword }),
    ];
    return problems.sort((one, other) => PROBLEM_CODES.indexOf(one.code) - PROBLEM_CODES.indexOf(other.code));
  }

  /** Why the whole site is closed to this phone, if it is. */
  block(): SiteStatus['blocked'] {
    const { site, monitor } = this;
    if (site.data.password === '') return 'signIn';
    const members = site.adopted();
    const refusing = (code: ProblemCode): number =>
      members.filter(({ id }) => site.refusals.get(id)?.code === code).length;
    const mayYetAccept = members.some(
      ({ id }) =>
        !site.refusals.has(id) && monitor.watch(id).answering !== false && !monitor.watch(id).presence.offline,
    );
    if (refusing('signIn') > 0 && !mayYetAccept) return 'signIn';
    return members.length > 0 && refusing('certificate') === members.length ? 'certificate' : null;
  }

  private inSettings(deviceId: string): Problem[] {
    const { last } = this.monitor.watch(deviceId);
    const snapshot = this.recentReading(deviceId);
    if (snapshot) last.problems = this.seenIn(deviceId, snapshot);
    // With no reading to go by, a device that was off has missed what this phone sent since.
    const missed = this.site.data.journal?.devices.find((one) => one.deviceId === deviceId)?.state === 'failed';
    const isBehind = !snapshot && missed && this.site.data.journal?.afterId === this.site.data.changeId;
    return isBehind && !last.problems.some(({ code }) => code === 'behind')
      ? [{ code: 'behind' }, ...last.problems]
      : last.problems;
  }

  /** A device may well have had a change that this phone heard of only after reading it. */
  private recentReading(deviceId: string): Snapshot | undefined {
    const { seen, data } = this.site;
    const snapshot = seen.get(deviceId);
    if (snapshot && !this.readAtChange.has(snapshot)) this.readAtChange.set(snapshot, data.changeId);
    return snapshot && this.readAtChange.get(snapshot) === data.changeId ? snapshot : undefined;
  }

  private seenIn(deviceId: string, snapshot: Snapshot): Problem[] {
    const { standing, damaged, differs, unfit } = assess(this.site, deviceId, snapshot);
    if (standing === 'cleared') return [{ code: 'cleared' }];
    const isSilent = this.monitor.watch(deviceId).silentPolls >= SILENT_POLLS_MAX;
    const cannotCarry =
      unfit && `It ${SKIPS[unfit].cause}, so it broadcasts none of your networks. ${SKIPS[unfit].next}`;
    return [
      ...those({
        // A later change that does not work is never learnt.
        rival: !damaged && (standing === 'rival' || (standing === 'ahead' && isSilent)),
        damaged,
        behind: differs && standing === 'behind',
        drift: differs && standing === 'current',
        silent: isSilent,
        setupOpen: hasOpenSetup(snapshot),
      }),
      ...(cannotCarry ? [{ code: 'unfit' as const, detail: cannotCarry }] : []),
    ];
  }

  private isSiteAnswering(): boolean {
    return !this.monitor.presence.offline && this.monitor.idsWhere(({ answering }) => answering === true).length > 0;
  }
}
