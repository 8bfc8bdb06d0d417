// Transitions for a push. What is stored is true if the app dies there: a device is "stopped" until it is applied to,
// and "unverified" from then until its fate is known.
import { standingOf } from '@/domain/revisions';
import type { AwaitedClient } from '@/types/client';
import type { Failure } from '@/types/failure';
import type { Journal, LocalSiteData, PendingApply, Settings, UnresolvedWrite, Verdict } from '@/types/localSite';
import { oncePerClient } from './awaited';
import { recordOf, settingsOf } from './selectors';
import { transition, withRecord, type Transition } from './transition';

export interface Push extends Pick<Journal, 'id' | 'changes' | 'undoable' | 'phoneCut' | 'shortfalls'> {
  watchedClients: AwaitedClient[];
  before: Settings;
  after: Settings;
  /** In order. Those with a failure cannot take it now. */
  devices: { deviceId: string; failure?: Failure }[];
  /** It goes to some devices of the last push, whose other results stand. */
  isRetry: boolean;
}

const IN_DOUBT: Verdict = { state: 'unverified', failure: { code: 'contactLost' } };

function withVerdict(journal: Journal | null, deviceId: string, verdict: Verdict): Journal | null {
  const devices = journal?.devices.map((entry) => (entry.deviceId === deviceId ? { deviceId, ...verdict } : entry));
  return journal && devices ? { ...journal, devices } : null;
}

const editingWrites = (
  { devices }: LocalSiteData,
  changeId: string,
  edit: (write: UnresolvedWrite) => Partial<UnresolvedWrite>,
): LocalSiteData['devices'] =>
  Object.fromEntries(
    Object.entries(devices).map(([id, record]) => {
      const { unresolved } = record;
      return [
        id,
        unresolved?.changeId === changeId ? { ...record, unresolved: { ...unresolved, ...edit(unresolved) } } : record,
      ];
    }),
  );

export const pushStarted = ({ before, after, devices, isRetry, ...push }: Push): Transition =>
  transition((data) => {
    const isInDoubt = (deviceId: string): boolean => recordOf(data, deviceId).unresolved !== null;
    const earlier = data.journal?.afterId === after.changeId ? data.journal : null;
    const entries = new Map(
      earlier?.devices.filter(({ deviceId }) => isRetry || isInDoubt(deviceId)).map((one) => [one.deviceId, one]),
    );
    for (const { deviceId, failure = { code: 'stopped' as const } } of devices) {
      if (isInDoubt(deviceId) && entries.has(deviceId)) continue;
      entries.delete(deviceId);
      entries.set(deviceId, { deviceId, ...(isInDoubt(deviceId) ? IN_DOUBT : { state: 'failed', failure }) });
    }
    const watched = [...((isRetry && earlier?.watchedClients) || []), ...push.watchedClients];
    const mayBeCut = Object.values(data.devices).some(({ unresolved }) => unresolved?.cutsPhone);
    const hasDevices = data.roster.members.some(({ id }) => !recordOf(data, id).adoption);
    return {
      changeId: hasDevices ? data.changeId : after.changeId,
      versions: { [before.changeId]: before, [after.changeId]: after, ...data.versions },
      journal: {
        ...push,
        beforeId: before.changeId,
        afterId: after.changeId,
        phoneCut: push.phoneCut ?? (mayBeCut ? (data.journal?.phoneCut ?? null) : null),
        dismissed: false,
        devices: [...entries.values()].filter(({ deviceId }) => data.roster.members.some(({ id }) => id === deviceId)),
        watchedClients: oncePerClient(watched).map(({ mac, name }) => ({ mac, name })),
      },
      awaitedClients: oncePerClient([...(data.awaitedClients ?? []), ...push.watchedClients]),
    };
  });

/** Stored before the apply is sent. `held` is what the device goes back to. */
export const writeApplied = (
  deviceId: string,
  pending: PendingApply,
  write: Omit<UnresolvedWrite, 'restoreId' | 'mustRestore'>,
  held: Settings,
): Transition =>
  transition((data) => ({
    versions: held.changeId in data.versions ? data.versions : { ...data.versions, [held.changeId]: held },
    devices: withRecord(data, deviceId, {
      pending,
      unresolved: { ...write, restoreId: held.changeId, mustRestore: null },
    }),
    journal: withVerdict(data.journal, deviceId, { state: 'unverified', failure: { code: 'appClosed' } }),
  }));

/** A further apply for the same unresolved write: to finish it, or to restore. */
export const writeRepeated = (deviceId: string, pending: PendingApply | null): Transition =>
  transition((data) => ({ devices: withRecord(data, deviceId, { pending }) }));

export const restoreNeeded = (deviceId: string, reason: Failure): Transition =>
  transition((data) => {
    const { unresolved } = recordOf(data, deviceId);
    const mustRestore = unresolved?.mustRestore ?? reason;
    return (
      unresolved && {
        devices: withRecord(data, deviceId, { pending: null, unresolved: { ...unresolved, mustRestore } }),
      }
    );
  });

/** No device may go on to keep this change. */
export const changeWithdrawn = (changeId: string, reason: Failure): Transition =>
  transition((data) => ({
    devices: editingWrites(data, changeId, ({ mustRestore }) => ({ mustRestore: mustRestore ?? reason })),
    ...(reason.code === 'withdrawn' &&
      data.journal?.afterId === changeId && { journal: { ...data.journal, undoable: false } }),
  }));

const judged = (deviceId: string, changeId: string, verdict: Verdict, resolves: boolean): Transition =>
  transition((data) => {
    const { journal } = data;
    const entry = journal?.devices.find((one) => one.deviceId === deviceId);
    const isOwnReport = journal?.afterId === changeId;
    // A later push's report says only that it missed that one.
    const told: Verdict | undefined = isOwnReport
      ? verdict
      : resolves && entry?.state === 'unverified'
        ? { state: 'failed', failure: { code: 'missed' } }
        : undefined;
    const reported = told ? withVerdict(journal, deviceId, told) : journal;
    const isLateNews = isOwnReport && verdict.state === 'failed' && entry?.state !== 'failed';
    const devices = resolves ? withRecord(data, deviceId, { pending: null, unresolved: null }) : data.devices;
    const isHeld = verdict.state === 'ok' || verdict.state === 'radar';
    const settings = data.versions[changeId];
    const isTakenOn = isHeld && settings !== undefined && standingOf([settings], settingsOf(data)) === 'ahead';
    return {
      journal: reported && isLateNews ? { ...reported, dismissed: false } : reported,
      devices: isHeld ? editingWrites({ ...data, devices }, changeId, () => ({ follows: false })) : devices,
      changeId: isTakenOn ? changeId : data.changeId,
    };
  });

/** The site takes the change on with the first device that holds it. Followers are never judged to hold it first. */
export const writeResolved = (deviceId: string, changeId: string, verdict: Verdict): Transition =>
  judged(deviceId, changeId, verdict, true);

export const writeStillInDoubt = (deviceId: string, changeId: string, verdict: Verdict): Transition =>
  judged(deviceId, changeId, verdict, false);

export const reportDismissed = (): Transition =>
  transition(({ journal }) => journal && { journal: { ...journal, dismissed: true } });
