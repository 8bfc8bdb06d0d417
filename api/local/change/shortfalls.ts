// What a change will not achieve even if every device takes it. It is said before Apply, and again with the result.
import type { Planned } from '@/api/openwrt/plan/disruption';
import { uncoveredNetworksOf } from '@/api/openwrt/plan/limits';
import { usableRadios } from '@/api/openwrt/read/radios';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { usableBands } from '@/domain/networks';
import type { ClientRule } from '@/types/client';
import type { SiteConfig } from '@/types/config';
import { listInWords, quoted } from '@/utils/text';

const nameOf = ({ note, mac }: ClientRule): string => note || mac;

const blockedIn = (config: SiteConfig): ClientRule[] => config.clientRules.filter(({ action }) => action === 'block');

function missingBands(before: SiteConfig, after: SiteConfig, everyDevice: Snapshot[]): string[] {
  const present = new Set(everyDevice.flatMap(usableRadios).map(({ band }) => band));
  return after.networks.flatMap((network) => {
    const old = before.networks.find(({ id }) => id === network.id);
    const missing = usableBands(network).filter(
      (band) => !present.has(band) && !(old && usableBands(old).includes(band)),
    );
    return missing.length > 0
      ? [`No access point here has ${listInWords(missing)} GHz, so ${quoted(network.ssid)} is not broadcast there.`]
      : [];
  });
}

function blocksOutOfReach(before: SiteConfig, after: SiteConfig, planned: Planned[]): string[] {
  const known = new Set(blockedIn(before).map(({ mac }) => mac));
  return blockedIn(after)
    .filter(({ mac }) => !known.has(mac))
    .flatMap((rule) => {
      const names = [...new Set(planned.flatMap(({ snapshot }) => uncoveredNetworksOf(snapshot, rule.mac)))];
      return names.map(
        (name) =>
          `${nameOf(rule)} stays connected: it is on ${quoted(name)}, which Lanward did not make. Take that network over to block it there.`,
      );
    });
}

function overriddenUnblocks(before: SiteConfig, after: SiteConfig): string[] {
  const stillRuled = new Set(after.clientRules.map(({ mac }) => mac));
  const unblocked = after.allowedOnly ? blockedIn(before).filter(({ mac }) => !stillRuled.has(mac)) : [];
  return unblocked.length > 0
    ? [
        `${listInWords(unblocked.map(nameOf), 3)} still cannot join, because only allowed clients may. Allow it in Access control.`,
      ]
    : [];
}

/** `everyDevice` holds the last reading of each device, also of those that cannot take the change now. */
export const shortfallsOf = (
  before: SiteConfig,
  after: SiteConfig,
  planned: Planned[],
  everyDevice: Snapshot[],
): string[] => [
  ...missingBands(before, after, everyDevice),
  ...blocksOutOfReach(before, after, planned),
  ...overriddenUnblocks(before, after),
];
