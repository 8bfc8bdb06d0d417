// The site's wishes for one device, as a goal for a write, with the rules on what a write may replace.
import { keysMissingOn } from '@/api/openwrt/plan/keySeals';
import type { Part } from '@/api/openwrt/plan/operations';
import { planDevice, type DevicePlan, type Wanted } from '@/api/openwrt/plan/planDevice';
import { rosterSumOf } from '@/api/openwrt/plan/recordSections';
import { publicRangesOf } from '@/api/openwrt/plan/serving';
import {
  holdsSite,
  isRecordDamaged,
  markersOf,
  readRoster,
  readSettings,
  requireKnownVersion,
  rosterSum,
} from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { radiosOf } from '@/api/openwrt/read/wifi';
import type { Goal } from '@/api/openwrt/transaction/goal';
import { ROLLBACK_MS } from '@/constants/timing';
import { Refusal } from '@/domain/failureWords';
import { standingOf } from '@/domain/revisions';
import { mergeRosters } from '@/domain/roster';
import type { Failure } from '@/types/failure';
import type { Settings } from '@/types/localSite';
import type { LocalSite } from './LocalSite';

export const CHANGE_PARTS: Part[] = ['settings', 'record', 'links', 'tidy'];

export type Wishes = Pick<Wanted, 'parts'> & Partial<Pick<Wanted, 'settings' | 'pairing' | 'roster'>>;

interface Licence {
  /** Changes that the goal may overwrite although it did not build on them. */
  mayReplace?: string[];
  /** Only an adoption writes to a device that holds nothing of the site. */
  adopts?: boolean;
  /** The owner is entering lost Wi-Fi passwords one at a time, and the device stays flagged for the rest. */
  suppliesKey?: boolean;
}

export const publicRangesAt = (site: LocalSite): string[] =>
  [...new Set([...site.seen.values()].flatMap(publicRangesOf))].sort();

/** Fixes the site as it is now, so that a write does not chase later edits. */
export function plannerFor(site: LocalSite, deviceId: string, wishes: Wishes): (snapshot: Snapshot) => DevicePlan {
  const { settings, linkPassphrase } = site;
  const { roster = site.data.roster } = wishes;
  // A poll's check for drift has no use for them.
  const publicRanges = wishes.parts.includes('tidy') ? publicRangesAt(site) : [];
  const wanted = { settings, member: site.member(deviceId), linkPassphrase, pairing: null, publicRanges, ...wishes };
  return (snapshot) => {
    // Owed writes leave a damaged record alone, so whatever restores its settings restores its roster too.
    const mendsRoster = wishes.parts.includes('record') && isRecordDamaged(snapshot.sections);
    const parts: Part[] = mendsRoster ? [...wishes.parts, 'roster'] : wishes.parts;
    // What another phone has added to the roster meanwhile is kept.
    const isNews = parts.includes('roster') && rosterSum(snapshot.sections) !== rosterSumOf(roster);
    const held = isNews ? readRoster(snapshot.sections) : null;
    const merged = held ? mergeRosters(roster, held) : roster;
    const member = merged.members.find(({ id }) => id === deviceId) ?? wanted.member;
    return planDevice(
      snapshot,
      { ...wanted, parts, member, roster: merged },
      site.now(),
      site.connection(deviceId).zoneRules,
    );
  };
}

/** Set when the device should carry a network whose key neither it nor this phone has. */
export function lackedKeys({ sections }: Snapshot, settings: Settings, { skipped }: DevicePlan): Failure | null {
  const ssids = keysMissingOn(sections, settings)
    .filter(({ id }) => !skipped.some(({ networkId, reason }) => networkId === id && reason !== 'passphrase'))
    .map(({ ssid }) => ssid);
  return ssids.length > 0 && radiosOf(sections).length > 0 ? { code: 'lacksKey', ssids } : null;
}

export function goalFor(site: LocalSite, deviceId: string, id: string, wishes: Wishes, licence: Licence = {}): Goal {
  const planner = plannerFor(site, deviceId, wishes);
  const { settings = site.settings, parts } = wishes;
  return {
    id,
    rollbackMs: ROLLBACK_MS,
    now: () => site.now(),
    maySilence: parts.includes('settings') ? undefined : 'alreadySilent',
    timeZone: settings.config.details.timeZone,
    setsTimeZone: parts.includes('record'),
    plan(snapshot) {
      const { sections } = snapshot;
      requireKnownVersion(sections);
      if (!site.find(deviceId) || !(licence.adopts || holdsSite(sections)))
        throw new Refusal('refused', { code: 'cleared' });
      const markers = markersOf(sections).filter(({ changeId }) => !licence.mayReplace?.includes(changeId));
      const standing = standingOf(markers, settings);
      const isOurs = markers.every(({ recordId }) => recordId === settings.recordId);
      // Only the roster and the setup networks are the same whichever change a device holds.
      const dependsOnChange = parts.includes('record') || parts.includes('settings');
      if (standing === 'current' || standing === 'behind' || (isOurs && !dependsOnChange)) {
        const plan = planner(snapshot);
        const lacked = parts.includes('settings') && !licence.suppliesKey && lackedKeys(snapshot, settings, plan);
        if (lacked) throw new Refusal('refused', lacked);
        return plan;
      }
      // Another phone has already built on this very change, so the device has had it.
      if (standing === 'ahead' && readSettings(sections, site.id)?.ancestors.includes(settings.changeId))
        return plannerFor(site, deviceId, { parts: [] })(snapshot);
      throw new Refusal('busy', { code: 'rival' });
    },
  };
}
