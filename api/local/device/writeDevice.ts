// Writing to one device, or carrying on with a write that was interrupted.
import type { Reading } from '@/api/openwrt/rpc/Connection';
import type { Goal, Outcome } from '@/api/openwrt/transaction/goal';
import { settle } from '@/api/openwrt/transaction/settle';
import { write } from '@/api/openwrt/transaction/write';
import { Refusal } from '@/domain/failureWords';
import { SiteError } from '@/types/errors';
import type { LocalSite } from './LocalSite';

/** Carries on with the goal's stored apply if there is one, and otherwise writes. */
export function writeOrResume(site: LocalSite, deviceId: string, goal: Goal, opened?: Reading): Promise<Outcome> {
  return site.withDevice(deviceId, async () => {
    const connection = site.connection(deviceId);
    const { pending } = site.record(deviceId);
    const outcome = await (pending?.goalId === goal.id
      ? settle(connection, goal, { pending })
      : write(connection, goal, opened));
    if (outcome.result === 'kept' && site.find(deviceId)) site.seen.set(deviceId, outcome.snapshot);
    if (outcome.result !== 'kept')
      site.ports.log.note(
        `write to ${deviceId}: ${outcome.result} ${'failure' in outcome ? outcome.failure.code : ''}`,
      );
    return outcome;
  });
}

export function requireKept(outcome: Outcome): void {
  if (outcome.result === 'kept' || outcome.result === 'radar') return;
  if ('failure' in outcome) throw new Refusal('refused', outcome.failure);
  throw new SiteError(
    'unreachable',
    'It stopped answering. Unless it confirmed the change, it goes back to its old settings. Try again.',
  );
}

/** For writes that either finish or are simply tried again later. */
export async function writeOrThrow(site: LocalSite, deviceId: string, goal: Goal, opened?: Reading): Promise<void> {
  requireKept(await writeOrResume(site, deviceId, goal, opened));
}
