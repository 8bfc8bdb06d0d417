// Transitions for the admin password. It has no rollback, so each device's old one is kept until the new one is proved.
import { withEvent } from '@/domain/roster';
import type { HistoryEntry } from '@/types/history';
import type { DeviceRecord, LocalSiteData } from '@/types/localSite';
import type { SignIn } from '@/types/site';
import { recordOf, settingsOf } from './selectors';
import { transition, withRecord, type Transition } from './transition';

const alsoTrying = (record: DeviceRecord, password: string): DeviceRecord => ({
  ...record,
  otherPasswords: [{ password }, ...record.otherPasswords.filter((other) => other.password !== password)],
});

const editing = (
  data: LocalSiteData,
  deviceIds: string[],
  edit: (record: DeviceRecord) => DeviceRecord,
): LocalSiteData['devices'] => ({
  ...data.devices,
  ...Object.fromEntries(
    data.roster.members.filter(({ id }) => deviceIds.includes(id)).map(({ id }) => [id, edit(recordOf(data, id))]),
  ),
});

const memberIds = ({ roster }: LocalSiteData): string[] => roster.members.map(({ id }) => id);

/** For a site that has no device yet. */
export const adminChosen = ({ username, password }: SignIn): Transition =>
  transition((data) => ({
    password,
    versions: { ...data.versions, [data.changeId]: { ...settingsOf(data), adminName: username } },
  }));

export const sitePasswordChanged = (password: string, entry: HistoryEntry): Transition =>
  transition((data) => {
    const passwordChanges = data.roster.passwordChanges + 1;
    return {
      password,
      passwordChanges,
      roster: { ...withEvent(data.roster, entry), passwordChanges },
      devices: editing(data, memberIds(data), (record) => ({
        ...alsoTrying(record, data.password),
        needsSitePassword: true,
      })),
    };
  });

export const sitePasswordTaken = (deviceId: string, password: string): Transition =>
  transition((data) =>
    data.password === password
      ? { devices: withRecord(data, deviceId, { otherPasswords: [], needsSitePassword: false }) }
      : null,
  );

/** Another phone changed it. Devices that did not accept it keep the one that worked on them. */
export const sitePasswordLearned = (password: string, passwordChanges: number, acceptingIds: string[]): Transition =>
  transition((data) => ({
    password,
    passwordChanges,
    devices: editing(
      data,
      memberIds(data).filter((id) => !acceptingIds.includes(id) && data.password !== ''),
      (record) => alsoTrying(record, data.password),
    ),
  }));

export const devicePasswordLearned = (deviceIds: string[], password: string): Transition =>
  transition((data) => ({ devices: editing(data, deviceIds, (record) => alsoTrying(record, password)) }));
