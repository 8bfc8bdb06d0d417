// From the owner's change to a reviewed plan for each device.
import { pauseIfMany } from '@/api/clock';
import { droppedClients, phoneCutBy, type Planned } from '@/api/openwrt/plan/disruption';
import { retagsLinks } from '@/api/openwrt/plan/links';
import { reloadsNetwork } from '@/api/openwrt/plan/operations';
import { relaysNewVlan } from '@/api/openwrt/plan/vlans';
import { markersOf } from '@/api/openwrt/read/siteRecord';
import { outOfHoursWarnings } from '@/domain/accessWarnings';
import { failureWords } from '@/domain/failureWords';
import { withEdit } from '@/domain/roster';
import type { AwaitedClient } from '@/types/client';
import type { Failure } from '@/types/failure';
import type { ChangePlan } from '@/types/push';
import { listInWords } from '@/utils/text';
import { CHANGE_PARTS, plannerFor } from '../device/goals';
import type { LocalSite } from '../device/LocalSite';
import { isOn, placePhone } from '../device/phonePlace';
import type { Relocator } from '../device/Relocator';
import { assess } from '../reconcile/assess';
import { checkDevices } from '../reconcile/check';
import {
  decidersAmong,
  needsOnlyRecord,
  obstacleOn,
  requireAnyDevice,
  suppliesKey,
  targetsOf,
  unavailableAfter,
} from './availability';
import { clientEffects } from './clientEffects';
import { deviceWarnings } from './deviceWarnings';
import { editedConfig, intentOf, isConfigEdit, type Intent, type SettingsChange } from './nextSettings';
import { inOrder, stageOf, type DeviceStep } from './order';
import { requireWayBack } from './wayBack';
import { shortfallsOf } from './shortfalls';

export interface PreparedChange {
  review: ChangePlan;
  intent: Intent;
  /** The change that the site stood at when this was planned. */
  base: string;
  isRetry: boolean;
  suppliesKey: boolean;
  /** In the order in which they are pushed. */
  steps: DeviceStep[];
  unavailable: Map<string, Failure>;
  /** This phone may lose the Wi-Fi, at least for a moment. */
  dropsPhone: boolean;
  triesVlansOn: string[];
  watchedClients: AwaitedClient[];
  shortfalls: string[];
  retagsLinks: boolean;
}

export async function planChange(
  site: LocalSite,
  relocator: Relocator,
  change: SettingsChange,
  knownDead: string[],
): Promise<PreparedChange> {
  // A mistake in the form is told at once, before any device is asked.
  if (isConfigEdit(change)) editedConfig(site, change);
  const { deviceIds, areChosen } = targetsOf(site, change);
  const knownChange = site.settings.changeId;
  // A device that the owner names is tried, whatever the last poll said.
  const skipped = knownDead.filter((id) => !('deviceIds' in change && change.deviceIds.includes(id)));
  const checked = await checkDevices(site, relocator, deviceIds, skipped);
  const letTapsIn = (): Promise<void> => pauseIfMany(site.ports.clock, deviceIds.length);
  await letTapsIn();
  const snapshots = new Map(
    deviceIds.flatMap((id) => [checked.readings.get(id) ?? []].flat().map(({ snapshot }) => [id, snapshot] as const)),
  );
  const unavailable = unavailableAfter(checked);
  const onlyWithdraws = change.kind === 'undo' && site.data.journal?.beforeId === site.data.changeId;
  if (!onlyWithdraws) requireAnyDevice(site, checked, areChosen);

  const intent = intentOf(site, change, snapshots);
  const base = site.settings.changeId;
  const isWanted = !onlyWithdraws && (intent.changes.length > 0 || change.kind === 'repair');
  // Asking again for a device that is otherwise in step is asking to try its VLANs again.
  const triesVlansOn = [...snapshots]
    .filter(([id, snapshot]) => areChosen && site.member(id).unreachedVlans && !assess(site, id, snapshot).differs)
    .map(([id]) => id);
  const roster = triesVlansOn.reduce(
    (sofar, id) => withEdit(sofar, id, { unreachedVlans: undefined }),
    site.data.roster,
  );
  const candidates: Planned[] = [];
  for (const [deviceId, snapshot] of isWanted ? snapshots : []) {
    await letTapsIn();
    const plan = plannerFor(site, deviceId, { parts: CHANGE_PARTS, settings: intent.after, roster });
    assess(site, deviceId, snapshot);
    candidates.push({ deviceId, snapshot, plan: plan(snapshot) });
  }
  await letTapsIn();
  for (const candidate of candidates) {
    const obstacle = obstacleOn(site, candidate, change, intent);
    if (obstacle) unavailable.set(candidate.deviceId, obstacle);
  }
  const available = candidates.filter(({ deviceId }) => !unavailable.has(deviceId));
  const deciders = isWanted ? decidersAmong(site, available, unavailable, intent) : [];
  const assessmentOf = ({ deviceId, snapshot }: Planned): ReturnType<typeof assess> => assess(site, deviceId, snapshot);
  const reloading = available.filter(({ plan }) => plan.operations.some(reloadsNetwork));
  // A device that needs only the record gets it afterwards, unless the record is all that changes.
  const planned = reloading.length > 0 && !areChosen ? reloading : available;

  const names = (devices: Planned[]): string => listInWords(devices.map(({ deviceId }) => site.member(deviceId).name));
  const rivals = planned.filter((device) => ['rival', 'ahead'].includes(assessmentOf(device).standing));
  const replaced = change.kind === 'repair' ? rivals : [];
  const mended = planned.filter(
    (device) =>
      change.kind !== 'retry' &&
      (assessmentOf(device).differs ||
        assessmentOf(device).damaged ||
        triesVlansOn.includes(device.deviceId) ||
        rivals.includes(device)),
  );
  await letTapsIn();
  const phone = placePhone(site, snapshots);
  const phoneCut = phoneCutBy(planned, phone, intent.after.config, site.now());
  requireWayBack(site, planned, phone, phoneCut);
  const dropped = droppedClients(planned);
  await letTapsIn();
  const { awaited, ...effects } = clientEffects(site, snapshots, planned, intent.after.config);
  await letTapsIn();
  const dropsPhone = phone.macs.some((mac) => dropped.has(mac));
  const toStep = (device: Planned): DeviceStep => {
    const { deviceId, snapshot, plan } = device;
    const carriesPhone = isOn(phone, deviceId);
    return {
      deviceId,
      reading: checked.readings.get(deviceId) ?? null,
      stage: stageOf(
        site.member(deviceId).type,
        plan,
        carriesPhone,
        !phoneCut && relaysNewVlan(snapshot, plan.operations),
      ),
      reloads: plan.operations.some(reloadsNetwork),
      decides: deciders.includes(device),
      catchesUp: assessmentOf(device).differs,
      carriesPhone,
      mayReplace: replaced.includes(device) ? markersOf(snapshot.sections).map(({ changeId }) => changeId) : [],
    };
  };
  const changes = [
    ...intent.changes,
    ...(mended.length > 0 ? [`Put the site’s settings back on ${names(mended)}.`] : []),
  ];
  const steps = changes.length > 0 ? inOrder(planned.map(toStep)) : [];
  if (changes.length === 0 || onlyWithdraws) unavailable.clear();
  for (const [id, { code }] of areChosen ? [] : unavailable)
    if (code === 'unreachable' && needsOnlyRecord(site, id, intent)) unavailable.delete(id);
  const shortfalls = [
    ...shortfallsOf(intent.before.config, intent.after.config, available, [...site.seen.values()]),
    ...outOfHoursWarnings(intent.before.config, intent.after.config, site.now()),
  ];
  await letTapsIn();

  return {
    ...{ intent, base, steps, unavailable, dropsPhone, triesVlansOn, shortfalls },
    isRetry: change.kind === 'retry',
    suppliesKey: suppliesKey(change, intent),
    watchedClients: awaited,
    retagsLinks: planned.some(({ plan }) => retagsLinks(plan.operations)),
    review: {
      id: site.ports.crypto.uuid(),
      changes,
      devices: [...steps.map(({ deviceId }) => deviceId), ...unavailable.keys()].map((deviceId) => {
        const failure = unavailable.get(deviceId);
        return { deviceId, name: site.member(deviceId).name, unavailable: failure ? failureWords(failure) : null };
      }),
      ...effects,
      clientsDropped: dropped.size,
      phoneCut,
      warnings: [
        ...(base === knownChange ? [] : ['Another phone has just changed this site. Its change is kept.']),
        ...(replaced.length > 0 ? [`This replaces another phone’s change on ${names(replaced)}.`] : []),
        ...intent.warnings,
        ...effects.warnings,
        ...shortfalls,
        ...deviceWarnings(site, change, intent, available),
        ...(!phoneCut && dropsPhone ? ['This phone drops off the Wi-Fi for a moment and comes back by itself.'] : []),
      ],
    },
  };
}
