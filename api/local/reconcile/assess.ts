// How a device's last reading compares with the site.
import { jobStanding, JOB_GRACE_MS } from '@/api/openwrt/plan/expiryJob';
import { holdsSite, isRecordDamaged, markersOf } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { isForSetup, isSwitchedOn, wifiOf } from '@/api/openwrt/read/wifi';
import { isBroadcast } from '@/domain/networks';
import { standingOf, type Standing } from '@/domain/revisions';
import type { SkipReason } from '@/types/skip';
import { oncePer } from '@/utils/oncePer';
import { lackedKeys, plannerFor } from '../device/goals';
import type { LocalSite } from '../device/LocalSite';

export interface Assessment {
  /** "cleared" holds nothing of the site. */
  standing: Standing | 'cleared';
  /** Its record was edited by hand. */
  damaged: boolean;
  /** Its networks are not as the site wants them. */
  differs: boolean;
  /** Guests should have been switched, and the device has not done it: its clock is wrong, or its job is gone. */
  guestsOverdue: boolean;
  /** Why it carries none of the site's networks, if so. */
  unfit: SkipReason | undefined;
}

const latest = new WeakMap<Snapshot['sections'], { inputs: unknown[]; assessment: Assessment }>();

/** Polls share their settings until a file changes, so a device is planned again only when something has. */
export function assess(site: LocalSite, deviceId: string, snapshot: Snapshot): Assessment {
  const { settings, linkPassphrase } = site;
  const { networks, details } = settings.config;
  const timed = networks.filter(({ guestUntil, openingHours }) => guestUntil ?? openingHours);
  const phase = [-JOB_GRACE_MS, 0, JOB_GRACE_MS].flatMap((offset) =>
    timed.map((network) => isBroadcast(network, site.now() + offset, details.timeZone)),
  );
  const inputs = [settings, site.data.roster.members, linkPassphrase, phase.join()];
  const known = latest.get(snapshot.sections);
  if (known?.inputs.every((input, index) => input === inputs[index])) return known.assessment;
  const assessment = compare(site, deviceId, snapshot);
  latest.set(snapshot.sections, { inputs, assessment });
  return assessment;
}

function compare(site: LocalSite, deviceId: string, snapshot: Snapshot): Assessment {
  const { settings } = site;
  const { sections } = snapshot;
  const { networks, details } = settings.config;
  const plan = plannerFor(site, deviceId, { parts: ['settings'] })(snapshot);
  const byJob = plan.operations.map((operation) => jobStanding(operation, sections, site.now(), details.timeZone));
  const carriesNone = site.member(deviceId).type !== 'switch' && plan.skipped.length === networks.length;
  const damaged = isRecordDamaged(sections);
  const standing = standingOf(markersOf(sections), settings);
  return {
    // A later change that cannot be read cannot be built on either.
    standing: !holdsSite(sections) ? 'cleared' : damaged && standing === 'ahead' ? 'rival' : standing,
    damaged,
    differs: byJob.includes(null) || lackedKeys(snapshot, settings, plan) !== null,
    guestsOverdue: byJob.includes('overdue'),
    unfit: carriesNone ? plan.skipped[0]?.reason : undefined,
  };
}

const hasOpenSetupIn = oncePer((sections: Snapshot['sections']): boolean =>
  wifiOf(sections).some((wifi) => isForSetup(wifi) && isSwitchedOn(sections, wifi)),
);

export const hasOpenSetup = ({ sections }: Snapshot): boolean => hasOpenSetupIn(sections);
