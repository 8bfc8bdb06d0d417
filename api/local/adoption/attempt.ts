// One try at adopting a member: claim it with the site's password, then configure it by the usual write path.
// Every step can be run again.
import { runProgram } from '@/api/openwrt/helpers/programs';
import type { Part } from '@/api/openwrt/plan/operations';
import type { Reading } from '@/api/openwrt/rpc/Connection';
import { acceptsOnly } from '@/api/openwrt/rpc/password';
import type { Goal, Outcome } from '@/api/openwrt/transaction/goal';
import { REJOIN_ROLLBACK_MS, ROLLBACK_MS } from '@/constants/timing';
import { Refusal } from '@/domain/failureWords';
import type { AdoptionStep } from '@/types/adoption';
import { CHANGE_PARTS, goalFor } from '../device/goals';
import type { LocalSite } from '../device/LocalSite';
import { isClearOfSetup, placePhoneOn } from '../device/phonePlace';
import type { Relocator } from '../device/Relocator';
import { requireKept, writeOrResume } from '../device/writeDevice';
import { giveSitePassword } from '../reconcile/adminPassword';
import { learnFrom } from '../reconcile/learn';
import { noteIfUnreached, tagCablesFor } from '../reconcile/vlanPaths';
import { adoptionApplied } from '../state/members';
import { chooseFirstChannels } from './firstChannels';

const GOAL_ID = 'adopt';

export interface Attempt {
  site: LocalSite;
  relocator: Relocator;
  deviceId: string;
  show: (step: AdoptionStep) => void;
  beforeSettings?: () => Promise<void>;
}

function goalOf({ site, relocator, deviceId, show }: Attempt, closesSetup: boolean): Goal {
  const parts: Part[] = [...CHANGE_PARTS, 'roster', ...(closesSetup ? (['setup'] as const) : [])];
  return {
    ...goalFor(site, deviceId, GOAL_ID, { parts }, { adopts: true }),
    rollbackMs: site.member(deviceId).type === 'extender' ? REJOIN_ROLLBACK_MS : ROLLBACK_MS,
    setsClock: true,
    onStep: (step) => show(step === 'applying' || step === 'unheard' || step === 'proved' ? 'checking' : step),
    remember: (pending) => site.store.commit(adoptionApplied(deviceId, pending)),
    findAgain: relocator.searchNowAndThen,
  };
}

async function write(attempt: Attempt, closesSetup: boolean, opened?: Reading): Promise<Outcome> {
  const { site, deviceId } = attempt;
  const forget = (): void => site.store.apply(adoptionApplied(deviceId, null));
  const outcome = await writeOrResume(site, deviceId, goalOf(attempt, closesSetup), opened).catch((error: unknown) => {
    forget();
    throw error;
  });
  if (outcome.result !== 'unknown') forget();
  return outcome;
}

async function configure(attempt: Attempt): Promise<void> {
  const { site, deviceId } = attempt;
  await tagCablesFor(site, [deviceId]);
  const reading = await site.connection(deviceId).open();
  await learnFrom(site, deviceId, reading);
  await site.refreshPhoneAddress();
  const closesSetup = isClearOfSetup(placePhoneOn(site, deviceId, reading.snapshot));
  let outcome = await write(attempt, closesSetup, reading);
  while ('failure' in outcome && noteIfUnreached(site, deviceId, site.settings, outcome.failure))
    outcome = await write(attempt, closesSetup);
  requireKept(outcome);
}

async function checkLogin({ site, deviceId }: Attempt): Promise<void> {
  const connection = site.connection(deviceId);
  const [signsIn] = await Promise.all([
    acceptsOnly(connection, site.data.password, site.settings.adminName),
    runProgram(connection.ask, 'announce'),
  ]);
  if (!signsIn) throw new Refusal('refused', { code: 'loginRefused' });
}

export async function attemptAdoption(attempt: Attempt): Promise<void> {
  const { site, deviceId, show, beforeSettings } = attempt;
  const isInterrupted = (): boolean => site.record(deviceId).pending?.goalId === GOAL_ID;
  if (site.record(deviceId).needsSitePassword) show('password');
  await giveSitePassword(site, deviceId);
  if (!isInterrupted()) await chooseFirstChannels(site, deviceId, () => show('scanning'));
  show('waiting');
  await beforeSettings?.();
  show('sending');
  if (isInterrupted()) await write(attempt, false);
  await configure(attempt);
  if (site.member(deviceId).family === 'stock') return;
  show('finishing');
  await checkLogin(attempt);
}
