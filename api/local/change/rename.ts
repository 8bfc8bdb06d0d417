// A device's name changes no setting, so it stays out of the journal and reaches the devices with the roster.
import type { Stacks } from '@/api/restconf';
import { twinNameWarning } from '@/domain/deviceNames';
import { validated } from '@/domain/editConfig';
import { deviceNameSchema } from '@/types/device';
import type { ChangePlan } from '@/types/push';
import { quoted } from '@/utils/text';
import type { LocalSite } from '../device/LocalSite';
import { memberEdited } from '../state/members';

export function planRename(
  site: LocalSite,
  stacks: Stacks,
  { deviceId, name: typed }: { deviceId: string; name: string },
): { review: ChangePlan; rename: () => Promise<void> } {
  const name = validated(deviceNameSchema, typed, 'name');
  const stack = stacks.getDevices().find(({ id }) => id === deviceId);
  const old = (stack ?? site.member(deviceId)).name;
  const changes = name === old ? [] : [`Rename ${quoted(old)} to ${quoted(name)}.`];
  const devices = [{ deviceId, name: old, unavailable: null }];
  const others = [...site.data.roster.members, ...stacks.getDevices()].filter(({ id }) => id !== deviceId);
  const warnings = [
    twinNameWarning(
      name,
      others.map((other) => other.name),
    ) ?? [],
  ].flat();
  return {
    review: { id: site.ports.crypto.uuid(), changes, devices, clientsDropped: 0, warnings, phoneCut: null },
    rename: () =>
      stack
        ? stacks.rename(deviceId, name)
        : site.store.commit(memberEdited(deviceId, { name }, site.historyEntry(...changes))),
  };
}
