// What the owner should know about a change that follows from this site's devices.
import { SKIPS } from '@/domain/skipWords';
import { SiteError } from '@/types/errors';
import type { WirelessNetwork } from '@/types/network';
import { isSame } from '@/utils/isSame';
import { listInWords, quoted } from '@/utils/text';
import type { Planned } from '@/api/openwrt/plan/disruption';
import { crowdedRadios, fastRoaming } from '@/api/openwrt/plan/limits';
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
      const advice = field === 'isGuest' ? ` ${next}` : '';
      return `${who} ${cause}, and so will not carry ${quoted(network.ssid)}.${advice}`;
    });
    const twins = planned.filter(({ deviceId, snapshot }) =>
      otherNetworksOn(deviceId, snapshot).some(({ ssid, enabled }) => enabled && ssid === network.ssid),
    );
    if (twins.length > 0 && change.kind !== 'takeOver')
      warnings.push(`A network that Lanward did not make is also called ${quoted(network.ssid)}, and stays as it is.`);
    return [...warnings, ...roamingWarnings(network)];
  };

  const namesOf = (devices: Planned[]): string =>
    listInWords(devices.map(({ deviceId }) => site.member(deviceId).name));
  function roamingWarnings({ id, ssid }: WirelessNetwork): string[] {
    const old = before.config.networks.find((network) => network.id === id);
    const roaming = (device: Planned): ReturnType<typeof fastRoaming> => fastRoaming(device, old?.ssid ?? ssid, ssid);
    if (!broadcasters.some((device) => roaming(device).had)) return [];
    const lacking = broadcasters.filter((device) => !roaming(device).has && (!old || roaming(device).had));
    return lacking.length > 0 ? [`${quoted(ssid)} will have no fast roaming on ${namesOf(lacking)}.`] : [];
  }
  const crowding = broadcasters.flatMap((device) =>
    crowdedRadios(device).map(
      ({ band, networksMax }) =>
        `${namesOf([device])} has room for only ${networksMax} networks${band ? ` on ${band} GHz` : ''}, so it will probably refuse this. Delete one, or leave that band out.`,
    ),
  );

  const oldRules = new Map(before.config.clientRules.map((rule) => [rule.mac, rule]));
  const blocksSomeone = after.config.clientRules.some(
    (rule) => rule.action === 'block' && !isSame(oldRules.get(rule.mac), rule),
  );
  const hasOthers = planned.some(({ deviceId, snapshot }) =>
    otherNetworksOn(deviceId, snapshot).some(({ enabled }) => enabled),
  );
  return [
    ...after.config.networks
      .filter((network) => !before.config.networks.some((old) => isSame(old, network)))
      .flatMap(warnAboutNetwork),
    ...crowding,
    ...(blocksSomeone && hasOthers
      ? ['A block does not cover networks that Lanward did not make, until you take them over.']
      : []),
  ];
}
