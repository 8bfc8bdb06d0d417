// Gives each network that is kept apart a VLAN, a subnet and one gateway, from what the devices hold.
import { gatewayObstacle } from '@/api/openwrt/plan/keptApart';
import { layoutOf } from '@/api/openwrt/read/layout';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { ownerServes, ownersVlans, usesSubnet } from '@/api/openwrt/read/vlansInUse';
import { MAIN_VLAN } from '@/constants/limits';
import { gatewayOf, hasLeft } from '@/domain/gateways';
import { SKIPS } from '@/domain/skipWords';
import type { SiteConfig } from '@/types/config';
import { SiteError } from '@/types/errors';
import type { Gateway } from '@/types/gateway';
import type { Settings } from '@/types/localSite';
import type { WirelessNetwork } from '@/types/network';
import { isSame } from '@/utils/isSame';
import { listInWords, quoted } from '@/utils/text';
import type { LocalSite } from '../device/LocalSite';

/** Clear of the round numbers that people choose, which equipment outside the site may be using. */
const FIRST_VLAN = 177;
const SUBNETS = ['10.78', '172.30', '192.168'].flatMap((start) =>
  Array.from({ length: 16 }, (_, index) => `${start}.${177 + index}`),
);

export interface Arrangement extends Pick<Settings, 'config' | 'gateways'> {
  /** For the review. */
  changes: string[];
  warnings: string[];
  /** A typed VLAN is first tried as it is. If nothing gives out addresses there, these take the place of `gateways`. */
  otherwise?: Gateway[];
}

/** The managed router, or else the first access point that can: the primary one, unless it is unfit. */
function chooseDevice(site: LocalSite, answering: Map<string, Snapshot>, vlan: number, ssid: string): string {
  const members = site.adopted();
  const router = members.find(({ id }) => [site.seen.get(id) ?? []].flat().some((seen) => layoutOf(seen).isRouter));
  if (router && !answering.has(router.id))
    throw new SiteError(
      'unreachable',
      `${router.name} must give out the addresses on ${quoted(ssid)}, and cannot take a change now. Check its power, then try again.`,
    );
  const candidates = [...(router ? [router] : []), ...members.filter(({ type }) => type === 'ap')].flatMap((member) => {
    const snapshot = answering.get(member.id);
    return snapshot ? [{ member, obstacle: gatewayObstacle(snapshot, vlan) }] : [];
  });
  const chosen = candidates.find(({ obstacle }) => !obstacle);
  if (chosen) return chosen.member.id;
  const [{ member, obstacle = 'layout' } = {}] = candidates;
  const why = member
    ? `${member.name} ${SKIPS[obstacle].cause}. ${SKIPS[obstacle].next}`
    : 'It needs a working access point with a cable. Check its power, then try again.';
  throw new SiteError('refused', `${quoted(ssid)} cannot be kept apart. ${why}`);
}

function withVlans(site: LocalSite, networks: WirelessNetwork[]): { networks: WirelessNetwork[]; picked: number[] } {
  const { settings } = site;
  const taken = new Set([...networks.map(({ vlan }) => vlan), ...[...site.seen.values()].flatMap(ownersVlans)]);
  const picked: number[] = [];
  const placed = networks.map((network): WirelessNetwork => {
    const old = settings.config.networks.find(({ id }) => id === network.id);
    // Nothing would serve the VLAN that Lanward picked for it.
    if (!network.keptApart && old?.keptApart && old.vlan === network.vlan && gatewayOf(settings, old.vlan)?.served)
      return { ...network, vlan: MAIN_VLAN };
    if (!network.keptApart || network.vlan !== MAIN_VLAN) return network;
    if (old?.keptApart && gatewayOf(settings, old.vlan)?.served) return { ...network, vlan: old.vlan };
    let vlan = FIRST_VLAN;
    while (taken.has(vlan) || gatewayOf(settings, vlan)) vlan += 1;
    taken.add(vlan);
    picked.push(vlan);
    return { ...network, vlan };
  });
  const apart = placed.filter(({ keptApart }) => keptApart);
  for (const { vlan, keptApart, isGuest } of placed) {
    const holder = !keptApart && !isGuest && apart.find((network) => network.vlan === vlan);
    if (holder)
      throw new SiteError('field', `VLAN ${vlan} keeps ${quoted(holder.ssid)} apart. Choose another VLAN.`, 'vlan');
  }
  return { networks: placed, picked };
}

/**
 * `known` are gateways to keep where they still fit. A network that lacks one gets it only if it is being changed or
 * `mendsAll` is set, so that it never holds up a change to something else.
 */
export function arrangeGateways(
  site: LocalSite,
  wanted: SiteConfig,
  answering: Map<string, Snapshot>,
  { known = site.settings.gateways, mendsAll = false } = {},
): Arrangement {
  if (site.adopted().length === 0) return { config: wanted, gateways: undefined, changes: [], warnings: [] };
  const { networks, picked } = withVlans(site, wanted.networks);
  const seen = [...site.seen.values()];
  const [gateways, otherwise]: [Gateway[], Gateway[]] = [[], []];
  const [changes, warnings]: [string[], string[]] = [[], []];

  for (const vlan of new Set(networks.filter(({ keptApart }) => keptApart).map((network) => network.vlan))) {
    const sharing = networks.filter((network) => network.keptApart && network.vlan === vlan);
    const isLeftAlone =
      !mendsAll && sharing.every((one) => site.settings.config.networks.some((old) => isSame(old, one)));
    const ssids = sharing.map(({ ssid }) => ssid);
    const names = listInWords(ssids.map(quoted));
    const present = gatewayOf({ gateways: known }, vlan);
    const serve = (): Required<Gateway> => {
      const deviceId = chooseDevice(site, answering, vlan, ssids[0] ?? '');
      const isFree = (subnet: string): boolean =>
        ![...(known ?? []), ...otherwise].some(({ served }) => served?.subnet === subnet) &&
        !seen.some((snapshot) => usesSubnet(snapshot, subnet));
      const subnet = present?.served?.subnet ?? SUBNETS.find(isFree);
      if (!subnet) throw new SiteError('refused', `No range of addresses is free for ${names}. Ask your installer.`);
      return { vlan, served: { deviceId, subnet } };
    };
    const nameOf = ({ served }: Required<Gateway>): string => site.member(served.deviceId).name;

    if (isLeftAlone || (present && !hasLeft(present, site.data.roster))) {
      if (!present) continue;
      gateways.push(present);
      otherwise.push(present);
    } else if (present || picked.includes(vlan)) {
      const gateway = serve();
      gateways.push(gateway);
      otherwise.push(gateway);
      changes.push(
        `${nameOf(gateway)} becomes the gateway of ${names}: it gives out their addresses, and must stay on.`,
      );
    } else {
      const canServe = [...answering.values()].some((snapshot) => !gatewayObstacle(snapshot, vlan));
      const standIn = canServe && !seen.some((snapshot) => ownerServes(snapshot, vlan)) ? serve() : undefined;
      gateways.push({ vlan });
      otherwise.push(standIn ?? { vlan });
      changes.push(
        standIn
          ? `Use VLAN ${vlan} as it is if something gives out addresses on it. If nothing does, ${nameOf(standIn)} becomes the gateway of ${names}.`
          : `Use VLAN ${vlan} as it is for ${names}.`,
      );
      warnings.push(`Where your own router serves VLAN ${vlan}, it is that router which must keep ${names} apart.`);
    }
  }
  const isInDoubt = otherwise.some((gateway, index) => gateway.served && !gateways[index]?.served);
  return {
    config: { ...wanted, networks },
    gateways: gateways.length > 0 ? gateways : undefined,
    otherwise: isInDoubt ? otherwise : undefined,
    changes,
    warnings,
  };
}
