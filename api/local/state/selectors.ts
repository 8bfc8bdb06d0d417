import { SiteError } from '@/types/errors';
import type { DeviceRecord, LocalSiteData, Settings } from '@/types/localSite';

export const NO_RECORD: DeviceRecord = {
  otherPasswords: [],
  needsSitePassword: false,
  adoption: null,
  pending: null,
  unresolved: null,
};

export const recordOf = ({ devices }: LocalSiteData, deviceId: string): DeviceRecord => devices[deviceId] ?? NO_RECORD;

export function versionOf({ versions }: LocalSiteData, changeId: string): Settings {
  const settings = versions[changeId];
  if (!settings)
    throw new SiteError(
      'storage',
      'This site’s settings are missing from the phone. Remove it, then open it again from one of its devices.',
    );
  return settings;
}

export const settingsOf = (data: LocalSiteData): Settings => versionOf(data, data.changeId);

/** The devices that may or may not hold this change. */
export const unresolvedOn = ({ devices }: LocalSiteData, changeId: string): string[] =>
  Object.keys(devices).filter((id) => devices[id]?.unresolved?.changeId === changeId);
