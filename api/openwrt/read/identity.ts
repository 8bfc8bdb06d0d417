// What a device is, from what it holds.
import type { Snapshot } from './snapshot';
import { named, text } from '@/api/openwrt/uci';
import { layoutOf } from './layout';
import { radiosOf } from './wifi';
import { DEVICE_NAME_MAX } from '@/constants/limits';
import { deviceKindName } from '@/domain/deviceKind';
import { deviceTypeSchema, type DeviceType } from '@/types/device';
import type { Member } from '@/types/localSite';

/** Ends like the label, which tells identical boxes apart. */
export const defaultName = (type: DeviceType, serialOrMac: string, isRouter?: boolean): string =>
  `${deviceKindName({ type, isRouter })} ${serialOrMac.replaceAll(':', '').slice(-4).toUpperCase()}`.trim();

export function identify(snapshot: Snapshot): Pick<Member, 'name' | 'type' | 'family' | 'model' | 'serial' | 'mac'> {
  const { sections, hostname, model, mac } = snapshot;
  const prepared = named(sections, 'luci', 'lanward_device')?.options;
  const type = deviceTypeSchema.safeParse(prepared?.type).data ?? (radiosOf(sections).length > 0 ? 'ap' : 'switch');
  const serial = text(prepared?.serial);
  const hasOwnName = !/^(OpenWrt|lanward-.*|)$/.test(hostname);
  const name = hasOwnName
    ? hostname.slice(0, DEVICE_NAME_MAX)
    : defaultName(type, serial || mac, layoutOf(snapshot).isRouter);
  return { name, type, family: prepared ? 'prepared' : 'stock', model, serial, mac };
}
