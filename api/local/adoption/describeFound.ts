// What the owner is shown of a device that a search has met.
import { NO_HELPERS } from '@/api/openwrt/helpers/version';
import { defaultName, identify } from '@/api/openwrt/read/identity';
import { layoutOf } from '@/api/openwrt/read/layout';
import { otherNetworksOn } from '@/api/openwrt/read/otherNetworks';
import { readRecord } from '@/api/openwrt/read/siteRecord';
import type { Snapshot } from '@/api/openwrt/read/snapshot';
import { isInUse } from '@/api/openwrt/read/wifi';
import { deviceTypeSchema } from '@/types/device';
import type { FoundDevice } from '@/types/discovery';
import type { LocalSite } from '../device/LocalSite';
import type { Host } from '../device/search';
import { formerSelf } from './enrol';

export interface Candidate extends Host {
  /** Set once the device has accepted a password. */
  opened?: { password: string; snapshot: Snapshot };
}

/** `site` is the one that devices are being found for. */
export function describeFound({ pin: id, address: ip, txt, opened }: Candidate, site: LocalSite | null): FoundDevice {
  const belongsElsewhere = (recordId: string | undefined): boolean =>
    Boolean(recordId) && recordId !== site?.settings.recordId;
  if (!opened) {
    const type = deviceTypeSchema.safeParse(txt?.type).data ?? null;
    const name = type ? defaultName(type, txt?.sn ?? '') : 'OpenWrt device';
    const access = belongsElsewhere(txt?.site) ? 'otherSite' : 'needsPassword';
    return { id, ip, name, type, model: txt?.model ?? null, serial: txt?.sn ?? null, access, inUse: false };
  }

  const { snapshot } = opened;
  const { name, type, family, model, serial } = identify(snapshot);
  const former = site ? formerSelf(site, snapshot) : undefined;
  const ssids = [...new Set(otherNetworksOn(id, snapshot).flatMap(({ ssid, enabled }) => (enabled ? ssid : [])))];
  const device = {
    ...{ id, ip, name: former?.name ?? name, type, model, serial: serial || null },
    isRouter: layoutOf(snapshot).isRouter,
    inUse: isInUse(snapshot),
    ...(ssids.length > 0 && { ssids }),
    ...(family === 'stock' && snapshot.helpers === NO_HELPERS && { lacksHelpers: true }),
  };
  const record = readRecord(snapshot.sections, '');
  if (!record || !belongsElsewhere(record.settings.recordId))
    return { ...device, access: 'new', replacesDeviceId: former?.id };
  const devices = record.roster.members.map((member) => ({
    name: member.name,
    type: member.type,
    model: member.model,
    ip: member.address,
  }));
  const { recordId, config } = record.settings;
  return { ...device, access: 'otherSite', site: { recordId, details: config.details, devices } };
}
