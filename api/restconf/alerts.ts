// What the owner is told when a stack changes.
import type { SiteAlert } from '@/types/alert';
import type { SavedStack } from './savedStack';

export type StackAlert = Pick<SiteAlert, 'severity' | 'message' | 'detail' | 'deviceId'>;

/** A switch is known by its serial number or MAC address, since its unit number can change. */
const onlyIn = (one: SavedStack, other: SavedStack): SavedStack['members'] =>
  one.members.filter(
    ({ serial, mac }) => !other.members.some((member) => member.serial === serial || (mac && member.mac === mac)),
  );

export function memberAlerts(before: SavedStack, now: SavedStack): StackAlert[] {
  const { id: deviceId, name } = now;
  return [
    ...onlyIn(before, now).map(({ unit }): StackAlert => ({
      deviceId,
      severity: 'critical',
      message: `Unit ${unit} has dropped out of ${name}`,
      detail: 'Whatever is plugged into that switch is cut off. Check its power and stack cables.',
    })),
    ...onlyIn(now, before).map(({ unit }): StackAlert => ({
      deviceId,
      severity: 'info',
      message: `Unit ${unit} has joined ${name}`,
    })),
  ];
}
