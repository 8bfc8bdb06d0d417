// Turns what the polls see into alerts: one when a condition begins, and for some one when it ends.
import { describeTrouble, outsideWords } from '@/domain/healthWords';
import { alertFor, describeProblem, offlineAdvice } from '@/domain/problemWords';
import type { Member, Settings } from '@/types/localSite';
import { PROBLEM_CODES } from '@/types/problem';
import type { LocalSite } from '../device/LocalSite';
import type { AlertLog } from '../state/AlertLog';
import type { DeviceProblems } from './DeviceProblems';
import type { Monitor } from './Monitor';

export class SiteAlerts {
  private known: Settings;

  constructor(
    private readonly site: LocalSite,
    private readonly monitor: Monitor,
    private readonly problems: DeviceProblems,
    private readonly alerts: AlertLog,
  ) {
    this.known = site.settings;
  }

  /** `isSettingUp` keeps quiet about setup networks while the owner is still being led off them. */
  review(isSettingUp: boolean): void {
    const { site, monitor, alerts } = this;
    this.onOtherPhones();
    if (monitor.presence.offline) {
      if (monitor.restarts.isUnderWay) return;
      const detail = 'Either this phone is away from the site, or the site has lost power. Join its Wi-Fi to check.';
      return alerts.begin('site', { severity: 'warning', message: 'No device is answering', detail });
    }
    alerts.end('site', { severity: 'info', message: 'The site is answering again' });
    this.onClock();
    this.onHealth();
    const isLockedOut = this.problems.block() !== null;
    for (const member of site.adopted()) {
      this.onPresence(member);
      this.onProblems(member, { setupOpen: isSettingUp, signIn: isLockedOut });
    }
  }

  private onOtherPhones(): void {
    const { settings, data } = this.site;
    const isNews = settings.recordId === this.known.recordId && settings.changeId !== this.known.changeId;
    const [latest] = settings.history;
    this.known = settings;
    if (isNews && settings.changeId !== data.journal?.afterId && latest?.phoneId !== data.phoneId)
      this.alerts.raise({
        severity: 'info',
        message: 'The site was changed from another phone',
        detail: [...(latest?.changes ?? []), 'This phone now shows the new settings.'].join(' '),
      });
  }

  private onClock(): void {
    if (!this.site.time.phoneIsWrong) return this.alerts.end('clock');
    this.alerts.begin('clock', {
      severity: 'warning',
      message: 'This phone’s clock is wrong',
      detail: 'Guest times follow your equipment’s clock. Set the date and time to automatic in the phone’s settings.',
    });
  }

  private onHealth(): void {
    const { site, alerts } = this;
    const { health } = this.monitor;
    const { outside, troubles } = health.report();
    const fault = outsideWords(outside);
    if (fault) alerts.begin('outside', { severity: 'critical', message: fault.title, detail: fault.message });
    if (outside === 'online') alerts.end('outside', { severity: 'info', message: 'The internet is back' });

    const { networks } = site.settings.config;
    for (const { id } of networks) {
      const trouble = troubles.find(({ networkId }) => networkId === id);
      if (trouble) {
        const { title: message, message: detail, deviceId } = describeTrouble(trouble, networks, site.adopted());
        alerts.begin(`path ${id}`, { severity: 'critical', message, detail, deviceId });
      } else if (!fault && health.isSure) alerts.end(`path ${id}`);
    }
  }

  private onProblems({ id: deviceId, name, type }: Member, quiet: Record<string, boolean>): void {
    const problems = this.problems.of(deviceId);
    const isKnown = this.monitor.watch(deviceId).answering && !this.site.isUnresolved(deviceId);
    for (const code of PROBLEM_CODES) {
      const problem = problems.find((one) => one.code === code);
      const [severity, words] = alertFor(code) ?? [];
      if (!problem && isKnown) this.alerts.end(`${code} ${deviceId}`);
      if (problem && severity && !quiet[code])
        this.alerts.begin(`${code} ${deviceId}`, {
          severity,
          deviceId,
          message: `${name} ${words}`,
          detail: describeProblem(problem, type).message,
        });
    }
  }

  private onPresence({ id: deviceId, name, type }: Member): void {
    const { monitor, alerts } = this;
    const watch = monitor.watch(deviceId);
    if (!watch.presence.offline)
      return alerts.end(`offline ${deviceId}`, { severity: 'info', deviceId, message: `${name} is back online` });
    if (monitor.isOfflineAlone(watch) && !this.site.refusals.has(deviceId) && !monitor.restarts.isUnderWay)
      alerts.begin(`offline ${deviceId}`, {
        severity: 'critical',
        deviceId,
        message: `${name} is offline`,
        detail: offlineAdvice(type),
      });
  }
}
