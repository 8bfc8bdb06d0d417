// What the owner should know about a change that follows from this site's devices.
import { SKIPS } from '@/domain/skipWords';
import { SiteError } from '@/types/errors';
import type { WirelessNetwork } from '@/types/network';
import { isSame } from '@/utils/isSame';
import { listInWords, quoted } from '@/utils/text';
import type { Planned } from '@/api/openwrt/plan/disruption';
import type { LocalSite } from '../device/LocalSite';
import type { Intent, SettingsChange } from './nextSettings';
import { otherNetworksOn } from '@/api/openwrt/read/otherNetworks';

/** A network that no access point can carry is refused against its field. One that some cannot is warned of. */
export function deviceWarnings(
  site: LocalSite,
  change: SettingsChange,
  { before, after }: Intent,
  planned: Planned[],
): string[] {
  const broadcasters = planned.filter(({ deviceId }) => site.member(deviceId).type !== 'switch');
  const warnAboutNetwork = (network: WirelessNetwork): string[] => {
    const skips = planned.flatMap(({ deviceId, plan }) =>
      plan.skipped.filter(({ networkId }) => networkId === network.id).map(({ reason }) => ({ deviceId, reason })),
    );
    const isCarried = broadcasters.some(({ deviceId }) => !skips.some((skip) => skip.deviceId === deviceId));
    const warnings = [...new Set(skips.map(({ reason }) => reason))].map((reason) => {
      const { field, cause, next } = SKIPS[reason];
      const who = listInWords(
        skips.filter((skip) => skip.reason === reason).map(({ deviceId }) => site.member(deviceId).name),
      );
      if (!isCarried && network.enabled && (change.kind === 'saveNetwork' || change.kind === 'setGuest'))
        throw new SiteError('field', `${who} ${cause}. ${next}`, field);
      return `${who} ${cause}, and so will not carry ${quoted(network.ssid)}.`;
    });
    const twins = planned.filter(({ deviceId, snapshot }) =>
      otherNetworksOn(deviceId, snapshot).some(({ ssid, enabled }) => enabled && ssid === network.ssid),
    );
    if (twins.length > 0 && change.kind !== 'takeOver')
      warnings.push(`A network that Lanward did not make is also called ${quoted(network.ssid)}, and stays as it is.`);
    return warnings;
  };

  const blocksSomeone = after.config.clientRules.some(
    (rule) => rule.action === 'block' && !before.config.clientRules.some((old) => isSame(old, rule)),
  );
  const hasOthers = planned.some(({ deviceId, snapshot }) =>
    otherNetworksOn(deviceId, snapshot).some(({ enabled }) => enabled),
  );
  return [
    ...after.config.networks
      .filter((network) => !before.config.networks.some((old) => isSame(old, network)))
      .flatMap(warnAboutNetwork),
    ...(blocksSomeone && hasOthers
      ? ['A block does not cover networks that Lanward did not make, until you take them over.']
      : []),
  ];
}
