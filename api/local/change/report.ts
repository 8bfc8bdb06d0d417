// The last push as the owner sees it: the journal's codes in words, under the progress of whatever still runs.
import { clientLabel } from '@/domain/awaitedClients';
import { failureWords } from '@/domain/failureWords';
import type { Verdict } from '@/types/localSite';
import type { DevicePush, PushReport } from '@/types/push';
import type { LocalSite } from '../device/LocalSite';
import type { Changes } from './Changes';
import { canUndo } from './nextSettings';

const RADAR = 'It has the new settings. The law makes its 5 GHz radio listen for radar first, for up to 10 minutes.';

const reasonOf = ({ state, failure }: Verdict): string | null =>
  failure ? failureWords(failure) : state === 'radar' ? RADAR : null;

export function reportOf(site: LocalSite, changes: Changes, connectedMacs: () => Set<string>): PushReport | null {
  const { journal, changeId } = site.data;
  if (!journal) return null;
  const { running, progress } = changes;
  const devices = journal.devices.map(({ deviceId, ...verdict }): DevicePush => {
    const moment = progress.of(deviceId);
    const { name } = site.member(deviceId);
    return { deviceId, name, ...(moment ? { ...moment, reason: null } : { ...verdict, reason: reasonOf(verdict) }) };
  });
  const deadline = devices.filter(({ state }) => state === 'rejoin').at(-1)?.deadline;
  const network = journal.phoneCut?.rejoin ?? null;
  const isInDoubt = devices.some(({ state }) => state === 'unverified');
  const watches = !running && changeId === journal.afterId && journal.watchedClients.length > 0;
  const connected = watches ? connectedMacs() : null;
  return {
    id: journal.id,
    changes: journal.changes,
    running,
    devices,
    rejoin: deadline ? { deadline, network } : null,
    mayBeOnAir: (isInDoubt && network) || undefined,
    missingClients: journal.watchedClients
      .filter(({ mac }) => connected?.has(mac) === false)
      .map(({ mac, name }) => clientLabel(site.settings.config, mac, name)),
    shortfalls: journal.shortfalls,
    canUndo: !running && canUndo(site),
    dismissed: journal.dismissed,
  };
}
