// What is wrong with the site right now, as problems on devices and as alerts.
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { REQUEST_TIMEOUT_MS } from '@/constants/timing';
import type { Severity } from '@/types/alert';
import type { DeviceProblem } from '@/types/device';
import type { Member, Settings } from '@/types/localSite';
import type { SiteStatus } from '@/types/status';
import type { AlertLog } from './AlertLog';
import { assess, problemOf } from './assess';
import type { LocalSite } from './LocalSite';
import type { Monitor } from './monitor/Monitor';

const REFUSALS: Record<'signIn' | 'certificate', DeviceProblem> = {
  signIn: {
    kind: 'signIn',
    message: 'It did not accept the admin password. Sign in with the password that it has now.',
  },
  certificate: {
    kind: 'certificate',
    message:
      'Something at its address shows a different certificate, so Lanward sends it nothing. If you reset or replaced the device, adopt it again from Discover.',
  },
};

/** Longer than the usual radar check, so that a restart raises nothing. */
const SILENT_POLLS_MAX = 12;
const SILENT: DeviceProblem = {
  kind: 'notOnAir',
  message:
    'It has the right settings, but one of your networks is not on air. Restart it. If that does not help, its radio may have failed.',
};

const PROBLEM_ALERTS: Partial<Record<DeviceProblem['kind'], [Severity, string]>> = {
  certificate: ['critical', 'has a different certificate'],
  signIn: ['warning', 'refuses the admin password'],
  drift: ['warning', 'was changed outside this app'],
  notOnAir: ['critical', 'is not broadcasting your Wi-Fi'],
  setupOpen: ['warning', 'still has its setup Wi-Fi on'],
};

export function blockOf(site: LocalSite, monitor: Monitor): SiteStatus['blocked'] {
  if (site.data.password === '') return 'signIn';
  const members = site.adopted();
  const refusing = (kind: string): number => members.filter(({ id }) => site.refusals.get(id) === kind).length;
  const mayYetAccept = members.some(
    ({ id }) => !site.refusals.has(id) && monitor.watch(id).answering !== false && !monitor.watch(id).presence.offline,
  );
  if (refusing('signIn') > 0 && !mayYetAccept) return 'signIn';
  return members.length > 0 && refusing('certificate') === members.length ? 'certificate' : null;
}

export class Conditions {
  private readonly assessed = new WeakMap<Snapshot, { settings: Settings; problem: DeviceProblem | null }>();

  constructor(
    private readonly site: LocalSite,
    private readonly monitor: Monitor,
    private readonly alerts: AlertLog,
  ) {}

  problemOf(deviceId: string): DeviceProblem | null {
    const { site, monitor } = this;
    const refusal = site.refusals.get(deviceId);
    // Away from the site, a stranger's router may well sit at a member's address.
    const isTelling = (): boolean =>
      refusal === 'signIn' || this.isSiteAnswering() || blockOf(site, monitor) === 'certificate';
    if (refusal && isTelling()) return REFUSALS[refusal];
    if (site.isUnsettled(deviceId)) return null;

    const { last } = monitor.watch(deviceId);
    const snapshot = site.seen.get(deviceId);
    if (!snapshot) return last.problem;
    if (this.assessed.get(snapshot)?.settings !== site.settings)
      this.assessed.set(snapshot, {
        settings: site.settings,
        problem: problemOf(assess(site, deviceId, snapshot), snapshot),
      });
    last.problem =
      this.assessed.get(snapshot)?.problem ?? (monitor.watch(deviceId).silentPolls >= SILENT_POLLS_MAX ? SILENT : null);
    return last.problem;
  }

  /** `isSettingUp` keeps quiet about setup networks while the owner is still being led off them. */
  raiseAlerts(isSettingUp: boolean): void {
    const { site, monitor, alerts } = this;
    if (monitor.presence.offline) {
      const detail = 'Either this phone is away from the site, or the site has lost power. Join its Wi-Fi to check.';
      return alerts.begin('site', { severity: 'warning', message: 'No device is answering', detail });
    }
    alerts.end('site', { severity: 'info', message: 'The site is answering again' });
    for (const member of site.adopted()) {
      this.alertOnPresence(member);
      const problem = this.problemOf(member.id);
      for (const [kind, [severity, words]] of Object.entries(PROBLEM_ALERTS)) {
        const key = `${kind} ${member.id}`;
        const isNews = kind === 'setupOpen' ? !isSettingUp : kind !== 'signIn' || blockOf(site, monitor) === null;
        if (problem?.kind !== kind) {
          if (monitor.watch(member.id).answering && !site.isUnsettled(member.id)) alerts.end(key);
        } else if (isNews)
          alerts.begin(key, {
            severity,
            deviceId: member.id,
            message: `${member.name} ${words}`,
            detail: problem.message,
          });
      }
    }
  }

  private isSiteAnswering(): boolean {
    return !this.monitor.presence.offline && this.monitor.idsWhere(({ answering }) => answering === true).length > 0;
  }

  private alertOnPresence({ id: deviceId, name }: Member): void {
    const { monitor, alerts } = this;
    const { offline, lastSeen } = monitor.watch(deviceId).presence;
    if (!offline)
      return alerts.end(`offline ${deviceId}`, { severity: 'info', deviceId, message: `${name} is back online` });
    // It is this device's own trouble only if others have answered for a while without it.
    const othersAnsweredFor = (monitor.presence.lastSeen ?? 0) - Math.max(lastSeen ?? 0, monitor.returnedAt);
    if (othersAnsweredFor >= REQUEST_TIMEOUT_MS && !this.site.refusals.has(deviceId))
      alerts.begin(`offline ${deviceId}`, {
        severity: 'critical',
        deviceId,
        message: `${name} is offline`,
        detail: 'Check its power and its cable. If they are fine, unplug it for ten seconds.',
      });
  }
}
