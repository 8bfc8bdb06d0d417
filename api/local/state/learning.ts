// Transitions for what the phone learns from devices.
import { withKeys, withKnownKeys } from '@/domain/keys';
import { standingOf } from '@/domain/revisions';
import { mergeRosters } from '@/domain/roster';
import type { LocalSiteData, Roster, Settings } from '@/types/localSite';
import type { WirelessNetwork } from '@/types/network';
import { settingsOf } from './selectors';
import { transition, type Transition } from './transition';

export const siteJoined = (settings: Settings, roster: Roster, password: string): Transition =>
  transition(() => ({
    changeId: settings.changeId,
    versions: { [settings.changeId]: settings },
    roster,
    password,
    passwordChanges: roster.passwordChanges,
    journal: null,
  }));

export const rosterLearned = (theirs: Roster): Transition =>
  transition((data) => {
    const roster = mergeRosters(data.roster, theirs);
    return roster === data.roster ? null : { roster };
  });

/** A write that has lost to another phone's change is given up, since the site would not keep it. */
const withoutLosers = ({ devices, versions }: LocalSiteData, winner: Settings): LocalSiteData['devices'] =>
  Object.fromEntries(
    Object.entries(devices).map(([id, record]) => {
      const { unresolved } = record;
      const written = unresolved && !unresolved.mustRestore && versions[unresolved.changeId];
      return written && standingOf([written], winner) === 'rival'
        ? [id, { ...record, unresolved: { ...unresolved, mustRestore: { code: 'rival' } } }]
        : [id, record];
    }),
  );

export const settingsLearned = (settings: Settings): Transition =>
  transition((data) =>
    standingOf([settings], settingsOf(data)) === 'ahead'
      ? {
          changeId: settings.changeId,
          versions: {
            [settings.changeId]: withKnownKeys(settings, Object.values(data.versions)),
            ...data.versions,
          },
          devices: withoutLosers(data, settings),
        }
      : null,
  );

export const keysLearned = (keyFor: (network: WirelessNetwork, settings: Settings) => string): Transition =>
  transition(({ versions }) => {
    const filled = Object.values(versions).map((one) => withKeys(one, (network) => keyFor(network, one)));
    return filled.every((one) => one === versions[one.changeId])
      ? null
      : { versions: Object.fromEntries(filled.map((one) => [one.changeId, one])) };
  });
