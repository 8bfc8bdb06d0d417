// How a device's last reading compares with the site.
import { DEADLINE_OPTION } from '@/api/openwrt/plan/expiryJob';
import type { SkipReason } from '@/types/skip';
import { onlySwitchesOff, type Operation } from '@/api/openwrt/plan/operations';
import { markersOf } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { named } from '@/api/openwrt/uci';
import { isForSetup, isSwitchedOn, wifiOf } from '@/api/openwrt/read/wifi';
import { SECOND } from '@/constants/timing';
import { standingOf, type Standing } from '@/domain/revisions';
import type { DeviceProblem } from '@/types/device';
import { SKIPS } from '@/domain/skipWords';
import { oncePer } from '@/utils/oncePer';
import { plannerFor } from './goals';
import type { LocalSite } from './LocalSite';

/** The device's own job runs once a minute. */
const EXPIRY_GRACE_S = 70;

export interface Assessment {
  standing: Standing;
  /** Its networks are not as the site wants them. */
  differs: boolean;
  /** Guest access should have ended, and the device has not ended it: its clock is behind, or its job is gone. */
  guestsOverdue: boolean;
  /** Why it carries none of the site's networks, if so. */
  unfit: SkipReason | undefined;
}

export function assess(site: LocalSite, deviceId: string, snapshot: Snapshot): Assessment {
  const { operations, skipped } = plannerFor(site, deviceId, { parts: ['settings'] })(snapshot);
  const carriesNone =
    site.member(deviceId).type !== 'switch' && skipped.length === site.settings.config.networks.length;
  const secondsLate = (operation: Operation): number =>
    onlySwitchesOff(operation)
      ? site.now() / SECOND - Number(named(snapshot.sections, 'wireless', operation.name)?.options[DEADLINE_OPTION])
      : NaN;
  return {
    unfit: carriesNone ? skipped[0]?.reason : undefined,
    standing: standingOf(markersOf(snapshot.sections), site.settings),
    differs: operations.some((operation) => !(secondsLate(operation) >= 0)),
    guestsOverdue: operations.some((operation) => secondsLate(operation) >= EXPIRY_GRACE_S),
  };
}

export const hasOpenSetup = oncePer(({ sections }: Snapshot): boolean =>
  wifiOf(sections).some((wifi) => isForSetup(wifi) && isSwitchedOn(sections, wifi)),
);

export function problemOf({ standing, differs, unfit }: Assessment, snapshot: Snapshot): DeviceProblem | null {
  if (standing === 'rival')
    return {
      kind: 'drift',
      message:
        'Two phones changed the site at once, and it holds the change that lost. Restore the site’s settings on it.',
    };
  if (differs && standing === 'behind')
    return { kind: 'behind', message: 'It missed a change and still has older settings. Bring it up to date.' };
  if (differs && standing === 'current')
    return {
      kind: 'drift',
      message: 'Its Wi-Fi settings were changed outside Lanward. Restore the site’s settings on it.',
    };
  if (unfit)
    return {
      kind: 'notOnAir',
      message: `It ${SKIPS[unfit].cause}, so it broadcasts none of your networks. ${SKIPS[unfit].next}`,
    };
  if (hasOpenSetup(snapshot))
    return {
      kind: 'setupOpen',
      message:
        'Its setup Wi-Fi is still on, and anyone with the label can join. Move this phone to your own Wi-Fi to close it.',
    };
  return null;
}
