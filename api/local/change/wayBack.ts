// Owners unplug what seems stuck. Without the helpers that keeps an unconfirmed change, so it must not be one that shuts
// the phone out.
import { undoesAfterPowerCut } from '@/api/openwrt/helpers/version';
import { keepsOwnersWayIn, type PhonePlace, type Planned } from '@/api/openwrt/plan/disruption';
import { reloadsNetwork } from '@/api/openwrt/plan/operations';
import { SiteError } from '@/types/errors';
import type { PhoneCut } from '@/types/push';
import { listInWords } from '@/utils/text';
import type { LocalSite } from '../device/LocalSite';
import { isOn } from '../device/phonePlace';

export function requireWayBack(site: LocalSite, planned: Planned[], phone: PhonePlace, cut: PhoneCut | null): void {
  if (!cut || cut.rejoin) return;
  const carriers = planned.filter(({ deviceId, plan }) =>
    cut.certain
      ? isOn(phone, deviceId)
      : site.member(deviceId).type !== 'switch' && plan.operations.some(reloadsNetwork),
  );
  const atRisk = carriers.filter(
    (device) => !undoesAfterPowerCut(device.snapshot.helpers) && !keepsOwnersWayIn(device, phone),
  );
  if (atRisk.length === 0) return;
  const names = listInWords(atRisk.map(({ deviceId }) => site.member(deviceId).name));
  throw new SiteError(
    'refused',
    `This change leaves this phone no Wi-Fi to get back on, and ${names} could not undo it after a power cut. Install the helpers under Devices first, or make the change from another network.`,
  );
}
