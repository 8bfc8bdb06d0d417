// The one way that screens change a site: check, review, confirm a cut to this phone, push. ChangeHost draws it.
// Progress and results are not kept here but in the site's push report, which survives a restart.
import { create } from 'zustand';
import type { SiteApi } from '@/api/SiteApi';
import { describeOutcome, outcomeOf, wasKept } from '@/domain/pushOutcome';
import { afterPaint } from '@/platform/afterPaint';
import { log } from '@/platform/log';
import type { SiteChange } from '@/types/config';
import { isSiteError, ownerMessage } from '@/types/errors';
import type { ChangePlan, PhoneCut, PushReport } from '@/types/push';
import { currentSite } from './openSite';
import { hideToast, showToast } from './toast';

type Question =
  | { name: 'checking' }
  | { name: 'review'; plan: ChangePlan; undoes: boolean }
  | { name: 'phoneCut'; cut: PhoneCut }
  | { name: 'starting' }
  | { name: 'problem'; message: string; canRetry: boolean };

/** Only the first answer counts, so a double tap pushes once. */
export type ChangeStep = Question & { answer: (goAhead: boolean) => void };

type ChangeRequest = SiteChange | Promise<ChangePlan>;

interface ChangeOptions {
  /** Without it, a fault in a field shows in the sheet. */
  onFieldError?: (field: string, message: string) => void;
}

interface ChangeFlow {
  step: ChangeStep | null;
  /** Set when the owner has put a running push out of sight, or asked to see a result again. */
  reportView: 'hidden' | 'reopened' | null;
}

export const useChangeFlow = create<ChangeFlow>(() => ({ step: null, reportView: null }));

/** Answers the screen whose change failed, once a retry has worked or the owner has given up. */
let answerScreen: ((kept: boolean) => void) | undefined;

const ask = (question: Question): Promise<boolean> =>
  new Promise((answer) => useChangeFlow.setState({ step: { ...question, answer } }));

function closeStep(name?: Question['name']): void {
  if (!name || useChangeFlow.getState().step?.name === name) useChangeFlow.setState({ step: null });
}

async function approve(plan: ChangePlan, undoes: boolean): Promise<boolean> {
  while (await ask({ name: 'review', plan, undoes }))
    if (!plan.phoneCut || (await ask({ name: 'phoneCut', cut: plan.phoneCut }))) return true;
  return false;
}

async function push(api: SiteApi, plan: ChangePlan): Promise<PushReport> {
  void ask({ name: 'starting' });
  useChangeFlow.setState({ reportView: null });
  await afterPaint();
  const stopWatching = api.onChange(() => {
    if (api.getPush()?.running) closeStep('starting');
  });
  const report = await api.push(plan).finally(stopWatching);
  closeStep('starting');
  return report;
}

async function carryOut(api: SiteApi, request: ChangeRequest): Promise<boolean> {
  const kind = 'kind' in request ? request.kind : null;
  const planning = 'kind' in request ? api.plan(request) : request;
  const plan = await Promise.race([planning, ask({ name: 'checking' }).then(() => null)]);
  if (plan?.changes.length === 0) {
    closeStep();
    showToast('Nothing to change: these settings are already in use.');
    return true;
  }
  if (!plan || !(await approve(plan, kind === 'undo'))) {
    closeStep();
    return false;
  }
  if (kind !== 'retry') answerScreen?.(false);
  if (wasKept(await push(api, plan))) return true;
  return new Promise((resolve) => {
    const earlier = answerScreen;
    answerScreen = (kept) => {
      answerScreen = undefined;
      earlier?.(kept);
      resolve(kept);
    };
  });
}

/** Never rejects. True when the site kept the change, so that a form can close; false when cancelled or failed. */
export async function reviewChange(request: ChangeRequest, options: ChangeOptions = {}): Promise<boolean> {
  const api = currentSite()?.api;
  if (!api || useChangeFlow.getState().step) {
    Promise.resolve(request).catch(log.catching('planning a dropped change'));
    return false;
  }
  hideToast();
  try {
    return await carryOut(api, request);
  } catch (error) {
    log.note('reviewing a change', error);
    closeStep();
    // The sign-in screen or the certificate warning has taken over.
    if (api.getLastStatus().blocked) return false;
    if (isSiteError(error, 'field') && error.field && options.onFieldError) {
      options.onFieldError(error.field, error.message);
      return false;
    }
    const canRetry = 'kind' in request && !isSiteError(error, 'field', 'unsupported', 'refused');
    const again = await ask({ name: 'problem', message: ownerMessage(error), canRetry });
    closeStep();
    return again && reviewChange(request, options);
  }
}

export const undoLastChange = (): void => void reviewChange({ kind: 'undo' });

export const showReport = (): void => useChangeFlow.setState({ reportView: 'reopened' });

/** A running push carries on out of sight, and its result still shows. */
export function closeReport(report: PushReport): void {
  useChangeFlow.setState({ reportView: report.running ? 'hidden' : null });
  if (report.running) return;
  answerScreen?.(wasKept(report));
  currentSite()?.api.dismissPush();
}

/** Call with each new report, including one that a poll finished after a restart. Plain success needs no sheet. */
export function followReport(report: PushReport): void {
  if (report.dismissed || !wasKept(report)) return;
  answerScreen?.(true);
  if (outcomeOf(report) !== 'done') return;
  closeReport(report);
  showToast(describeOutcome(report).summary, report.canUndo ? { label: 'Undo', onPress: undoLastChange } : undefined);
}
