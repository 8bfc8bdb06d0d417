// The only way in which a site's stored data changes. ESLint lets no other folder import this file.
import type { DeviceRecord, LocalSiteData } from '@/types/localSite';
import { NO_RECORD } from './selectors';

declare const made: unique symbol;

/** Pure, since it may run twice: once for what is stored, and once on the data as it is by then. */
export type Transition = ((data: LocalSiteData) => LocalSiteData) & { readonly [made]: true };

/** `edit` gives the parts that change, or null. */
export const transition = (edit: (data: LocalSiteData) => Partial<LocalSiteData> | null): Transition =>
  ((data: LocalSiteData) => {
    const parts = edit(data);
    if (!parts) return data;
    const rest = parts.roster ? withoutFormerBoxes(data, parts.roster) : data;
    return withoutLeftovers({ ...rest, ...parts }, 'roster' in parts);
  }) as Transition;

/** What was known of a member's earlier box is not so of the one that now has its id. */
function withoutFormerBoxes(data: LocalSiteData, { members }: LocalSiteData['roster']): LocalSiteData {
  const pins = new Map(data.roster.members.map(({ id, pin }) => [id, pin]));
  const renewed = members.filter(({ id, pin }) => (pins.get(id) ?? pin) !== pin).map(({ id }) => id);
  if (renewed.length === 0) return data;
  const { devices, journal } = data;
  return {
    ...data,
    devices: Object.fromEntries(Object.entries(devices).filter(([id]) => !renewed.includes(id))),
    journal: journal && { ...journal, devices: journal.devices.filter(({ deviceId }) => !renewed.includes(deviceId)) },
  };
}

export const withRecord = (
  { devices, roster }: LocalSiteData,
  deviceId: string,
  edit: Partial<DeviceRecord>,
): LocalSiteData['devices'] =>
  roster.members.some(({ id }) => id === deviceId)
    ? { ...devices, [deviceId]: { ...(devices[deviceId] ?? NO_RECORD), ...edit } }
    : devices;

/** A member's record, the passwords in it and its place in the journal go when it does. So do settings that nothing needs. */
function withoutLeftovers(data: LocalSiteData, rosterChanged: boolean): LocalSiteData {
  let { devices, journal, versions } = data;
  if (rosterChanged) {
    const memberIds = new Set(data.roster.members.map(({ id }) => id));
    devices = Object.fromEntries(Object.entries(devices).filter(([id]) => memberIds.has(id)));
    if (journal?.devices.some(({ deviceId }) => !memberIds.has(deviceId)))
      journal = { ...journal, devices: journal.devices.filter(({ deviceId }) => memberIds.has(deviceId)) };
  }
  const needed = new Set([
    data.changeId,
    ...(journal ? [journal.beforeId, journal.afterId] : []),
    ...Object.values(devices).flatMap(({ unresolved }) =>
      unresolved ? [unresolved.changeId, unresolved.restoreId] : [],
    ),
  ]);
  if (Object.keys(versions).some((id) => !needed.has(id)))
    versions = Object.fromEntries(Object.entries(versions).filter(([id]) => needed.has(id)));
  return { ...data, devices, journal, versions };
}
