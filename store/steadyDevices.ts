import type { Device } from '@/types/device';
import { isSame } from '@/utils/isSame';

/** Every reply moves `lastSeen`, which is shown only for a device that is not online. */
const looksTheSame = (before: Device, now: Device): boolean =>
  isSame(
    before,
    now.status === 'online' && before.lastSeen && now.lastSeen ? { ...now, lastSeen: before.lastSeen } : now,
  );

/** Keeps each device that would be drawn as before, and the list itself if all would, so that a poll redraws nothing. */
export function steadyDevices(shown: Device[] | undefined, latest: Device[]): Device[] {
  if (!shown) return latest;
  const shownById = new Map(shown.map((device) => [device.id, device]));
  const devices = latest.map((device) => {
    const before = shownById.get(device.id);
    return before && looksTheSame(before, device) ? before : device;
  });
  return devices.length === shown.length && devices.every((device, index) => device === shown[index]) ? shown : devices;
}
