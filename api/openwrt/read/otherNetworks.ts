// Networks that the app did not make. They are listed, and touched only if the owner takes one over.
import { ownersValue } from '@/api/openwrt/plan/operations';
import type { Snapshot } from './snapshot';
import { isOwned, isTrue, text, type UciSection } from '@/api/openwrt/uci';
import { layoutOf } from './layout';
import { bandUnder } from './radios';
import { isForSetup, isKeptDormant, isSwitchedOn, securityOf, wifiOf } from './wifi';
import { NEW_NETWORK } from '@/domain/networks';
import { canStandIn } from '@/domain/takenOver';
import { SiteError } from '@/types/errors';
import { networkDraftSchema, type NetworkDraft, type OtherNetwork, type WirelessNetwork } from '@/types/network';
import { isSame } from '@/utils/isSame';
import { oncePer } from '@/utils/oncePer';

/** Options whose effect would be lost if one of our own sections stood in. */
const SPECIAL_OPTIONS = ['wds', 'hidden', 'isolate', 'dynamic_vlan', 'ppsk'];

const othersOn = oncePer(({ sections }: Snapshot): UciSection[] => {
  const wasReplaced = (wifi: UciSection): boolean =>
    isTrue(wifi.options.disabled) && !isTrue(ownersValue(wifi, 'disabled')) && !isKeptDormant(wifi);
  return wifiOf(sections).filter(
    (wifi) => !isOwned(wifi) && !isForSetup(wifi) && text(wifi.options.mode ?? 'ap') === 'ap' && !wasReplaced(wifi),
  );
});

function plainDraft(snapshot: Snapshot, wifi: UciSection): NetworkDraft | undefined {
  const { options } = wifi;
  const isPlain =
    text(options.network) === layoutOf(snapshot).main?.name &&
    !options.maclist &&
    !SPECIAL_OPTIONS.some((option) => isTrue(options[option]));
  const draft = {
    ...NEW_NETWORK,
    ssid: options.ssid,
    security: securityOf(wifi),
    passphrase: text(options.key),
    bands: [bandUnder(snapshot, wifi)],
  };
  return isPlain
    ? networkDraftSchema.safeParse({ ...draft, enabled: isSwitchedOn(snapshot.sections, wifi) }).data
    : undefined;
}

export const otherNetworksOn = (deviceId: string, snapshot: Snapshot): OtherNetwork[] =>
  othersOn(snapshot).map((wifi) => ({
    ssid: text(wifi.options.ssid),
    security: securityOf(wifi),
    enabled: isSwitchedOn(snapshot.sections, wifi),
    deviceIds: [deviceId],
    canTakeOver: plainDraft(snapshot, wifi) !== undefined,
  }));

/** One entry for each name. */
export function mergeOtherNetworks(networks: OtherNetwork[], ours: WirelessNetwork[]): OtherNetwork[] {
  const bySsid = new Map<string, OtherNetwork>();
  for (const network of networks) {
    const known = bySsid.get(network.ssid) ?? network;
    bySsid.set(network.ssid, {
      ssid: network.ssid,
      security: known.security === network.security ? known.security : null,
      enabled: known.enabled || network.enabled,
      deviceIds: [...new Set([...known.deviceIds, ...network.deviceIds])],
      canTakeOver:
        known.canTakeOver &&
        network.canTakeOver &&
        known.security === network.security &&
        ours.every((one) => one.ssid !== network.ssid || (known.enabled && canStandIn(one))),
    });
  }
  return [...bySsid.values()];
}

export function draftForTakeOver(
  snapshots: Map<string, Snapshot>,
  ssid: string,
): { draft: NetworkDraft; deviceIds: string[] } {
  const found = [...snapshots].flatMap(([deviceId, snapshot]) =>
    othersOn(snapshot)
      .filter(({ options }) => options.ssid === ssid)
      .map((wifi) => ({ deviceId, draft: plainDraft(snapshot, wifi) })),
  );
  const drafts = found.flatMap(({ draft }) => draft ?? []);
  const [first] = drafts;
  if (found.length === 0)
    throw new SiteError(
      'unreachable',
      'The device with that network is not answering. Check its power and cable, then try again.',
    );
  if (
    !first ||
    drafts.length < found.length ||
    drafts.some((draft) => !isSame([draft.security, draft.passphrase], [first.security, first.passphrase]))
  )
    throw new SiteError(
      'unsupported',
      'Only a plain WPA2, WPA3 or open network with one password can be taken over. Add a new network instead.',
    );
  return {
    draft: { ...first, bands: drafts.flatMap(({ bands }) => bands), enabled: drafts.some(({ enabled }) => enabled) },
    deviceIds: [...new Set(found.map(({ deviceId }) => deviceId))],
  };
}
