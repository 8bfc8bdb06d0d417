// The short-lived network on which a new extender is met. Its name and key follow from the extender's label.
import type { PairingNetwork } from '@/api/openwrt/plan/links';
import type { Part } from '@/api/openwrt/plan/operations';
import { MINUTE } from '@/constants/timing';
import { Refusal } from '@/domain/failureWords';
import { ownerMessage } from '@/types/errors';
import { goalFor } from '../device/goals';
import type { LocalSite } from '../device/LocalSite';
import { writeOrThrow } from '../device/writeDevice';

/** The access points close it by themselves after this long, even if the app is gone. */
const OPEN_MS = 5 * MINUTE;

/** One access point is enough. The others catch up later. */
async function tell(
  site: LocalSite,
  parentIds: string[],
  parts: Part[],
  pairing: PairingNetwork | null,
): Promise<void> {
  const goalId = site.ports.crypto.uuid();
  const results = await Promise.allSettled(
    parentIds.map((id) => writeOrThrow(site, id, goalFor(site, id, goalId, { parts, pairing }))),
  );
  const errors = results.flatMap((result): unknown[] => (result.status === 'rejected' ? [result.reason] : []));
  for (const error of errors) site.ports.log.note('tell a parent', error);
  if (errors.length < results.length) return;
  throw new Refusal('refused', {
    code: 'noParentReady',
    ...(errors.length > 0 && { message: ownerMessage(errors[0]) }),
  });
}

export const openPairing = (
  site: LocalSite,
  parentIds: string[],
  network: Omit<PairingNetwork, 'until'>,
): Promise<void> => tell(site, parentIds, ['pairing', 'links', 'roster'], { ...network, until: site.now() + OPEN_MS });

export const closePairing = (site: LocalSite, parentIds: string[]): Promise<void> =>
  tell(site, parentIds, ['pairing'], null).catch(site.ports.log.catching('close the pairing network'));
