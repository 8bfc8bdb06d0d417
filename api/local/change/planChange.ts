// From the owner's change to a reviewed plan for each device.
import { awaitWave } from '@/api/clock';
import type { Reading } from '@/api/openwrt/rpc/Connection';
import { changedOptions, reloadsNetwork } from '@/api/openwrt/plan/operations';
import { markersOf } from '@/api/openwrt/read/siteRecord';
import { SiteError } from '@/types/errors';
import type { Journal } from '@/types/localSite';
import type { ChangePlan } from '@/types/push';
import { listInWords } from '@/utils/text';
import { assess } from '../assess';
import { checkDevices, type Checked } from '../check';
import { deviceWarnings } from './deviceWarnings';
import { clientsToWatch, droppedClients, phoneCutBy, type Planned } from '@/api/openwrt/plan/disruption';
import { CHANGE_PARTS, plannerFor } from '../goals';
import type { LocalSite } from '../LocalSite';
import { editedConfig, intentOf, isConfigEdit, type Intent, type SettingsChange } from './nextSettings';
import { isOn, placePhone } from '../device/phonePlace';
import type { Relocator } from '../device/Relocator';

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
  /** A parent's link gets other VLANs, which reach an extender only when it reconnects. */
  retagsLinks: boolean;
}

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
  change: SettingsChange,
  knownDead: string[],
): Promise<PreparedChange> {
  // A mistake in the form is told at once, before any device is asked.
  if (isConfigEdit(change)) editedConfig(site, change);
  const chosen = 'deviceIds' in change ? change.deviceIds : null;
  const deviceIds = site
    .adopted()
    .map(({ id }) => id)
    .filter((id) => !chosen || chosen.includes(id));
  if (chosen && deviceIds.length === 0)
    throw new SiteError('refused', 'That device is no longer part of this site. Make the change again if you need it.');
  const knownChange = site.settings.changeId;
  const checked = await checkDevices(site, relocator, deviceIds, chosen ? [] : knownDead);
  requireAnyDevice(checked);

  const snapshots = new Map(
    site
      .adopted()
      .flatMap(({ id }) => [checked.readings.get(id) ?? []].flat().map(({ snapshot }) => [id, snapshot] as const)),
  );
  const intent = intentOf(site, change, snapshots);
  const base = site.settings.changeId;
  const unavailable = new Map(
    [...checked.faults].filter(([id]) => site.find(id)).map(([id, error]) => [id, error.message]),
  );
  const assessments = new Map([...snapshots].map(([id, snapshot]) => [id, assess(site, id, snapshot)]));
  const rivals = [...snapshots.keys()].filter((id) => assessments.get(id)?.standing === 'rival');
  if (change.kind !== 'repair') for (const id of rivals) unavailable.set(id, RIVAL);

  const isWanted = intent.changes.length > 0 || change.kind === 'repair';
  const available: Planned[] = await Promise.all(
    [...snapshots]
      .filter(([deviceId]) => isWanted && !unavailable.has(deviceId))
      .map(async ([deviceId, snapshot], position) => {
        const plan = plannerFor(site, deviceId, { parts: CHANGE_PARTS, settings: intent.after });
        await awaitWave(site.ports.clock, position);
        return { deviceId, snapshot, plan: plan(snapshot) };
      }),
  );
  const reloading = available.filter(({ plan }) => plan.operations.some(reloadsNetwork));
  // A device that needs only the record gets it afterwards, unless the record is all that changes.
  const planned = reloading.length > 0 && !chosen ? reloading : available;
  if (isWanted && planned.length === 0 && unavailable.size > 0) throw new SiteError('busy', RIVAL);

  const names = (ids: string[]): string => listInWords(ids.map((id) => site.member(id).name));
  const mended = planned
    .map(({ deviceId }) => deviceId)
    .filter((id) => change.kind !== 'retry' && (assessments.get(id)?.differs || rivals.includes(id)));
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
    base,
    isRetry: change.kind === 'retry',
    watchedClients: clientsToWatch(planned, site.settings.config, intent.after.config, phone),
    stops: ordered,
    retagsLinks: planned.some(({ plan }) =>
      plan.operations.some(
        (operation) => operation.part === 'links' && changedOptions(operation).includes('network_vlan'),
      ),
    ),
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
