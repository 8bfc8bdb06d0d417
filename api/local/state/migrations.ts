// Version 1 of a site's documents, as version 2. Data that does not fit is passed on, to be refused as damaged.
import { z } from 'zod';
import { REJOIN_ROLLBACK_MS, SECOND } from '@/constants/timing';
import { EMPTY_ROSTER } from '@/domain/roster';
import type { Failure } from '@/types/failure';
import type { PendingApply, UnresolvedWrite, Verdict } from '@/types/localSite';
import type { Problem } from '@/types/problem';

const settingsV1 = z.looseObject({ changeId: z.string(), history: z.array(z.string()) });
const pendingV1 = z.object({
  goalId: z.string(),
  deadline: z.number(),
  sessionMark: z.number(),
  reloads: z.boolean(),
  markers: z.array(z.string()),
  touched: z.array(z.string()),
  excused: z.array(z.string()),
});
const entryV1 = z.object({ deviceId: z.string(), state: z.string(), reason: z.string().nullable() });
const failedV1 = z.looseObject({ failure: z.string().nullable() });
const notesV1 = z.looseObject({ adoption: failedV1.nullable(), pending: pendingV1.nullable() });
const journalV1 = z.looseObject({
  before: settingsV1,
  after: settingsV1,
  phoneCut: z.unknown(),
  devices: z.array(entryV1),
});
const siteV1 = z.looseObject({
  settings: settingsV1,
  roster: z.looseObject({}),
  notes: z.record(z.string(), notesV1),
  pairings: z.array(failedV1),
  journal: journalV1.nullable(),
});

/** Version 1 stored sentences, which stay as they were. */
const said = (message: string): Failure => ({ code: 'other', message });

const withFailure = (holder: z.infer<typeof failedV1>): object => ({
  ...holder,
  failure: holder.failure === null ? null : said(holder.failure),
});

const toPending = ({ reloads, excused, ...pending }: z.infer<typeof pendingV1>): PendingApply => ({
  ...pending,
  windowMs: REJOIN_ROLLBACK_MS,
  proofs: reloads ? [{ kind: 'onAir', silentBefore: excused, holdMs: 4 * SECOND }] : [],
});

function toVerdict({ state, reason }: z.infer<typeof entryV1>, wasApplied: boolean): Verdict {
  if (state === 'ok' || (state === 'radar' && reason)) return { state };
  if (state === 'failed') return { state, failure: said(reason ?? '') };
  if (state === 'waiting' || (state === 'sending' && !wasApplied))
    return { state: 'failed', failure: { code: 'stopped' } };
  return { state: 'unverified', failure: reason ? said(reason) : { code: 'appClosed' } };
}

/** The site's id is this phone's own, so it serves as the phone's id too. */
export function siteFromVersion1(data: unknown, siteId: string): unknown {
  const old = siteV1.safeParse(data).data;
  if (!old) return data;
  const { settings, notes, journal, ...site } = old;
  const verdicts = new Map(
    journal?.devices.map((entry) => [entry.deviceId, toVerdict(entry, Boolean(notes[entry.deviceId]?.pending))]),
  );

  function unresolvedOn(deviceId: string): UnresolvedWrite | null {
    const state = verdicts.get(deviceId)?.state;
    if (!journal || (state !== 'unverified' && state !== 'radar')) return null;
    const { after, before, phoneCut, devices } = journal;
    return {
      changeId: after.changeId,
      restoreId: before.changeId,
      follows: false,
      cutsPhone: phoneCut !== null && devices.some((one) => one.deviceId === deviceId && one.state !== 'radar'),
      // Without an apply of the change itself outstanding, it was being restored.
      mustRestore: notes[deviceId]?.pending?.goalId === after.changeId ? null : { code: 'notKept' },
    };
  }

  const versions = [journal?.before, journal?.after, settings].flatMap((version) =>
    version ? [[version.changeId, { ...version, ancestors: version.history, keyIds: {}, history: [] }]] : [],
  );
  const devices = Object.entries(notes).map(([deviceId, { adoption, pending, ...passwords }]) => {
    const unresolved = unresolvedOn(deviceId);
    const stillPending = pending && (unresolved || adoption) ? toPending(pending) : null;
    return [deviceId, { ...passwords, adoption: adoption && withFailure(adoption), pending: stillPending, unresolved }];
  });
  return {
    ...site,
    phoneId: siteId,
    passwordChanges: 0,
    changeId: settings.changeId,
    versions: Object.fromEntries(versions),
    roster: { ...EMPTY_ROSTER, ...site.roster },
    devices: Object.fromEntries(devices),
    pairings: site.pairings.map(withFailure),
    journal: journal && {
      ...journal,
      beforeId: journal.before.changeId,
      afterId: journal.after.changeId,
      devices: [...verdicts].map(([deviceId, verdict]) => ({ deviceId, ...verdict })),
    },
  };
}

const problemV1 = z.object({ kind: z.enum(['behind', 'drift', 'notOnAir', 'setupOpen']), message: z.string() });
const cacheV1 = z.looseObject({ devices: z.record(z.string(), z.looseObject({ problem: problemV1.nullable() })) });

const toProblem = ({ kind, message }: z.infer<typeof problemV1>): Problem =>
  kind === 'notOnAir' ? { code: 'unfit', detail: message } : { code: kind };

export function cacheFromVersion1(data: unknown): unknown {
  const old = cacheV1.safeParse(data).data;
  if (!old) return data;
  const devices = Object.entries(old.devices).map(([id, { problem, ...seen }]) => [
    id,
    { ...seen, problems: problem ? [toProblem(problem)] : [] },
  ]);
  return { ...old, devices: Object.fromEntries(devices) };
}
