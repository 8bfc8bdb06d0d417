// From the owner's change to a reviewed plan for each device.
import type { Reading } from '@/api/openwrt/Connection';
import type { SkipReason } from '@/api/openwrt/plan/networks';
import { reloadsNetwork, type Part } from '@/api/openwrt/plan/operations';
import { markersOf } from '@/api/openwrt/siteRecord';
import type { SiteChange } from '@/types/config';
import { SiteError } from '@/types/errors';
import type { Journal } from '@/types/localSite';
import type { WirelessNetwork } from '@/types/network';
import type { ChangePlan } from '@/types/push';
import { isSame } from '@/utils/isSame';
import { listInWords, quoted } from '@/utils/text';
import { assess } from './assess';
import { checkDevices, type Checked } from './check';
import { clientsToWatch, droppedClients, phoneCutBy, type Planned } from './effects';
import { CHANGE_PARTS, plannerFor } from './goals';
import type { LocalSite } from './LocalSite';
import { editedConfig, intentOf, isConfigEdit, type Intent } from './nextSettings';
import { otherNetworksOn } from './otherNetworks';
import { isOn, placePhone } from './phonePlace';
import type { Relocator } from './Relocator';

export interface Stop {
  deviceId: string;
  /** Null once its session has been used. */
  reading: Reading | null;
  reloads: boolean;
  rank: number;
  carriesPhone: boolean;
  /** Changes from another phone that the owner has agreed to replace. */
  mayReplace: string[];
}

export interface PreparedChange {
  review: ChangePlan;
  intent: Intent;
  /** The change that the site stood at when this was planned. */
  base: string;
  isRetry: boolean;
  /** In the order in which they are pushed. */
  stops: Stop[];
  watchedClients: Journal['watchedClients'];
}

const SKIPS: Record<SkipReason, { field: string; cause: string; next: string }> = {
  wpa3: { field: 'security', cause: 'cannot do WPA3', next: 'Choose WPA2.' },
  vlan: { field: 'vlan', cause: 'cannot carry VLANs safely', next: 'Use VLAN 1.' },
  band: { field: 'bands', cause: 'cannot use the chosen bands', next: 'Choose another band.' },
  guests: {
    field: 'isGuest',
    cause: 'cannot keep guests apart',
    next: 'Switch its firewall and DHCP service on in LuCI.',
  },
  passphrase: {
    field: 'passphrase',
    cause: 'cannot be given a password that this phone does not know',
    next: 'Edit the network and enter it.',
  },
};

const RIVAL = 'It holds a different change from another phone. Restore it from the Network tab first.';

/** A parent takes on an extender's VLANs only when it reconnects, so an extender that is retagged follows every parent. */
export const RANKS = { extender: 0, wired: 1, phone: 2, retaggedExtender: 3 };

function rankOf(isExtender: boolean, restartsNetwork: boolean, carriesPhone: boolean): number {
  if (isExtender && restartsNetwork) return RANKS.retaggedExtender;
  if (carriesPhone) return RANKS.phone;
  return isExtender ? RANKS.extender : RANKS.wired;
}

export async function planChange(
  site: LocalSite,
  relocator: Relocator,
  change: SiteChange,
  knownDead: string[],
): Promise<PreparedChange> {
  // A mistake in the form is told at once, before any device is asked.
  if (isConfigEdit(change)) editedConfig(site, change);
  const chosen = 'deviceIds' in change ? change.deviceIds : change.kind === 'renameDevice' ? [change.deviceId] : null;
  const deviceIds = site
    .adopted()
    .map(({ id }) => id)
    .filter((id) => !chosen || chosen.includes(id));
  const knownChange = site.settings.changeId;
  const checked = await checkDevices(site, relocator, deviceIds, chosen ? [] : knownDead);
  requireAnyDevice(checked);

  const snapshots = new Map(
    deviceIds.flatMap((id) =>
      site.find(id) && checked.readings.has(id) ? [[id, checked.readings.get(id)!.snapshot] as const] : [],
    ),
  );
  const intent = intentOf(site, change, snapshots);
  const parts: Part[] = intent.roster ? ['roster'] : CHANGE_PARTS;
  const unavailable = new Map(
    [...checked.faults].filter(([id]) => site.find(id)).map(([id, error]) => [id, error.message]),
  );
  const assessments = new Map([...snapshots].map(([id, snapshot]) => [id, assess(site, id, snapshot)]));
  const rivals = intent.roster ? [] : [...snapshots.keys()].filter((id) => assessments.get(id)?.standing === 'rival');
  if (change.kind !== 'repair') for (const id of rivals) unavailable.set(id, RIVAL);

  const isWanted = intent.changes.length > 0 || change.kind === 'repair';
  const available: Planned[] = [...snapshots]
    .filter(([deviceId]) => isWanted && !unavailable.has(deviceId))
    .map(([deviceId, snapshot]) => ({
      deviceId,
      snapshot,
      plan: plannerFor(site, deviceId, {
        parts,
        settings: intent.after,
        ...(intent.roster && { roster: intent.roster }),
      })(snapshot),
    }));
  const reloading = available.filter(({ plan }) => plan.operations.some(reloadsNetwork));
  // A device that needs only the record gets it afterwards, unless the record is all that changes.
  const planned = reloading.length > 0 && !chosen ? reloading : available;
  if (isWanted && planned.length === 0 && unavailable.size > 0) throw new SiteError('busy', RIVAL);

  const names = (ids: string[]): string => listInWords(ids.map((id) => site.member(id).name));
  const mended = planned
    .map(({ deviceId }) => deviceId)
    .filter((id) => !intent.roster && change.kind !== 'retry' && (assessments.get(id)?.differs || rivals.includes(id)));
  const phone = placePhone(site, snapshots);
  const phoneCut = phoneCutBy(planned, phone, intent.after.config, site.now());
  const dropped = droppedClients(planned);
  const toStop = ({ deviceId, snapshot, plan }: Planned): Stop => ({
    deviceId,
    reading: checked.readings.get(deviceId) ?? null,
    reloads: plan.operations.some(reloadsNetwork),
    rank: rankOf(site.member(deviceId).type === 'extender', plan.restartsNetwork, isOn(phone, deviceId)),
    carriesPhone: isOn(phone, deviceId),
    mayReplace: rivals.includes(deviceId) ? markersOf(snapshot.sections).map(({ changeId }) => changeId) : [],
  });
  const changes = [
    ...intent.changes,
    ...(mended.length > 0 ? [`Put the site’s settings back on ${names(mended)}.`] : []),
  ];
  const ordered = changes.length > 0 ? planned.map(toStop).sort((one, other) => one.rank - other.rank) : [];

  return {
    intent,
    base: site.settings.changeId,
    isRetry: change.kind === 'retry',
    watchedClients: clientsToWatch(planned, site.settings.config, intent.after.config, phone),
    stops: ordered,
    review: {
      id: site.ports.crypto.uuid(),
      changes,
      devices: [...ordered.map(({ deviceId }) => deviceId), ...(changes.length > 0 ? unavailable.keys() : [])].map(
        (deviceId) => ({
          deviceId,
          name: site.member(deviceId).name,
          unavailable: unavailable.get(deviceId) ?? null,
        }),
      ),
      clientsDropped: dropped.size,
      phoneCut,
      warnings: [
        ...(site.settings.changeId === knownChange
          ? []
          : ['Another phone has just changed this site. Its change is kept.']),
        ...(change.kind === 'repair' && rivals.length > 0
          ? [`This replaces another phone’s change on ${names(rivals)}.`]
          : []),
        ...intent.warnings,
        ...deviceWarnings(site, change, intent, available),
        ...(!phoneCut && phone.macs.some((mac) => dropped.has(mac))
          ? ['This phone drops off the Wi-Fi for a moment and comes back by itself.']
          : []),
      ],
    },
  };
}

function requireAnyDevice({ readings, faults }: Checked): void {
  if (readings.size > 0 || faults.size === 0) return;
  const errors = [...faults.values()];
  const telling = errors.find(({ kind }) => kind !== 'unreachable');
  if (telling?.kind === 'signIn') throw telling;
  if (telling) throw new SiteError(telling.kind, `The device cannot take a change now. ${telling.message}`);
  throw new SiteError(
    'unreachable',
    'No device answered, so nothing was changed. Check that this phone is on the site’s Wi-Fi, then try again.',
  );
}

/** A network that no access point can carry is refused against its field. One that some cannot is warned of. */
function deviceWarnings(site: LocalSite, change: SiteChange, { before, after }: Intent, planned: Planned[]): string[] {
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
