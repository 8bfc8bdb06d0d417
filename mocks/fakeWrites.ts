// The fake's plans and pushes: the site's own rules, and no model of what a device holds.
import { describeChanges, warnAbout } from '@/domain/describeChange';
import { editConfig } from '@/domain/editConfig';
import type { SiteChange, SiteConfig } from '@/types/config';
import type { Device } from '@/types/device';
import { SiteError } from '@/types/errors';
import type { ChangePlan, DevicePush, PushReport } from '@/types/push';
import { FAKE_CONFIG, FAKE_SITE } from './fakeData';

const NO_ANSWER = 'It did not answer. Check its power and cable, then retry.';

export class FakeWrites {
  config = FAKE_CONFIG;
  report: PushReport | null = null;
  private beforeLastChange: SiteConfig | null = null;
  private readonly planned = new Map<string, SiteConfig>();
  private lastId = 0;

  constructor(
    private readonly devices: Device[],
    private readonly isDropped: (deviceId: string) => boolean,
  ) {}

  plan(change: SiteChange, now: number): ChangePlan {
    const wanted = this.wanted(change, now);
    const named = 'deviceIds' in change ? change.deviceIds : null;
    const changes = named ? ['Send the site’s settings again.'] : describeChanges(this.config, wanted);
    const targets = this.devices.filter(({ id, type }) => named?.includes(id) ?? type !== 'switch');
    const id = this.newId();
    this.planned.set(id, wanted);
    return {
      id,
      changes,
      devices: (changes.length > 0 ? targets : []).map(({ id: deviceId, name }) => ({
        deviceId,
        name,
        unavailable: this.isDropped(deviceId) ? NO_ANSWER : null,
      })),
      clientsDropped: 0,
      warnings: warnAbout(this.config, wanted),
      phoneCut: null,
    };
  }

  start(plan: ChangePlan): void {
    this.report = this.reportOn(plan, true, () => ({ state: 'sending', reason: null }));
  }

  finish(plan: ChangePlan, answers: boolean): PushReport {
    const report = this.reportOn(plan, false, (deviceId) =>
      answers && !this.isDropped(deviceId) ? { state: 'ok', reason: null } : { state: 'failed', reason: NO_ANSWER },
    );
    const wanted = this.planned.get(plan.id) ?? this.config;
    if (wanted !== this.config && report.devices.some(({ state }) => state === 'ok')) {
      this.beforeLastChange = this.config;
      this.config = wanted;
      report.canUndo = true;
    }
    this.report = report;
    return report;
  }

  private readonly newId = (): string => `fake-${++this.lastId}`;

  private wanted(change: SiteChange, now: number): SiteConfig {
    switch (change.kind) {
      case 'undo':
        if (!this.beforeLastChange) throw new SiteError('refused', 'There is no change to undo.');
        return this.beforeLastChange;
      case 'retry':
      case 'repair':
        return this.config;
      case 'renameDevice':
      case 'setChannels':
      case 'takeOver':
      case 'giveBack':
        throw new SiteError('unsupported', 'These devices cannot be changed in that way.');
      default:
        return editConfig(this.config, change, { siteId: FAKE_SITE.id, now, newId: this.newId });
    }
  }

  private reportOn(
    { id, changes, devices }: ChangePlan,
    running: boolean,
    outcome: (deviceId: string) => Pick<DevicePush, 'state' | 'reason'>,
  ): PushReport {
    return {
      id,
      changes,
      running,
      devices: devices.map(({ deviceId, name }) => ({ deviceId, name, ...outcome(deviceId) })),
      rejoin: null,
      missingClients: [],
      canUndo: false,
      dismissed: false,
    };
  }
}
