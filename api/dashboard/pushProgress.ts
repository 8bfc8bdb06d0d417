// How each device stands with the last push. The dashboard saves at once, and devices pick the change up later.
import { MINUTE } from '@/constants/timing';
import type { DevicePush, PushReport } from '@/types/push';
import { isSame } from '@/utils/isSame';
import { listInWords, quoted } from '@/utils/text';
import { isInService } from './devices';
import type { DeviceRow } from './replies';
import type { SavedPush, SavedSite } from './savedSite';
import type { SiteState } from './SiteState';

type SentDevice = SavedPush['devices'][number];

const OVERDUE_MS = 5 * MINUTE;

export const WAITING = 'Saved on the dashboard. Devices check it every 2 minutes.';
const OVERDUE = 'It has not picked the change up yet. Check its power and internet connection, then retry.';
const ROLLED_BACK =
  'It could not apply the change and kept its old settings. Retry, or read its error on the dashboard.';
const REMOVED = 'It is no longer in service on the dashboard.';

function settled(device: SentDevice, row: DeviceRow | undefined, now: number): SentDevice {
  if (!row || !isInService(row)) return { ...device, state: 'failed', reason: REMOVED };
  if (device.queued && row.config?.status === 'applied') return { ...device, state: 'ok', reason: null };
  if (device.queued && row.config?.status === 'error') return { ...device, state: 'failed', reason: ROLLED_BACK };
  return { ...device, state: 'pending', reason: now - device.sentAt >= OVERDUE_MS ? OVERDUE : WAITING };
}

/**
 * A report names no configuration, so the first after a push may be about the change before. The latest one stands,
 * until the device is given something newer.
 */
function reconsidered(device: SentDevice, row: DeviceRow | undefined, now: number): SentDevice {
  const hasMovedOn = !row || !isInService(row) || row.config?.status === 'modified';
  return hasMovedOn ? { ...device, final: true } : settled(device, row, now);
}

/**
 * A background task marks devices "modified", so until it has run their status is still that of the change before.
 * It marks them all in one transaction: one device seen to turn proves it for the rest.
 */
export function settlePush(state: SiteState, rows: DeviceRow[]): void {
  const { push } = state.data;
  if (!push) return;
  const now = state.ports.clock.now();
  const byId = new Map(rows.map((row) => [row.id, row]));
  const isMarked = ({ deviceId }: SentDevice): boolean => byId.get(deviceId)?.config?.status === 'modified';
  const taskHasRun = push.devices.some((device) => !device.queued && !device.wasModified && isMarked(device));
  const devices = push.devices.map((device) => {
    const row = byId.get(device.deviceId);
    // A device that was behind may have reported on the change before, just ahead of the task.
    const spokeEarly = device.wasModified && isMarked(device) && now - device.sentAt < MINUTE;
    if (device.final) return device;
    if (device.state !== 'pending' && !spokeEarly) return reconsidered(device, row, now);
    // These rows came in several pages, so only the next reading is wholly from after the task.
    return { ...settled(device, row, now), queued: device.queued || taskHasRun || isMarked(device) };
  });
  const isOverturned = devices.some(({ state }, index) => state === 'failed' && push.devices[index]?.state === 'ok');
  state.update({ push: { ...push, devices, dismissed: push.dismissed && !isOverturned } });
}

/** Undo puts back a whole earlier state, so it would wipe out whatever someone else has changed since. */
export function canUndo({ push, config, deviceRows }: SavedSite): boolean {
  const undo = push?.undo;
  if (!undo) return false;
  if ('config' in undo) return isSame(config, undo.left);
  return deviceRows.some(({ id, name }) => id === undo.deviceId && name === undo.left);
}

function vlanCaveat({ onVlans: ssids = [] }: SavedPush): Pick<DevicePush, 'reason' | 'failure'> | null {
  if (ssids.length === 0) return null;
  const reason = `It has the settings, but the dashboard cannot tell whether a VLAN leads anywhere. Join ${listInWords(ssids.map(quoted))} and open a web page to check.`;
  return { reason, failure: { code: 'notCheckable', ssids } };
}

export const toReport = (push: SavedPush, running: boolean, undoable: boolean): PushReport => ({
  id: push.id,
  changes: push.changes,
  running,
  devices: push.devices.map(({ deviceId, name, state, reason }) => ({
    deviceId,
    name,
    state,
    reason,
    ...(state === 'ok' && vlanCaveat(push)),
  })),
  rejoin: null,
  missingClients: [],
  canUndo: !running && undoable,
  dismissed: push.dismissed,
});
