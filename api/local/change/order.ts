// The order in which devices get a change.
import { startsServing } from '@/api/openwrt/plan/keptApart';
import type { DevicePlan } from '@/api/openwrt/plan/planDevice';
import type { Reading } from '@/api/openwrt/rpc/Connection';
import type { DeviceType } from '@/types/device';

/**
 * Access points must prove a lease, which a gateway gives and which may have to pass a switch, or another access point
 * as a relay. A parent takes on an extender's VLANs only when that reconnects, so a retagged one follows every parent.
 */
const STAGES = ['gateway', 'path', 'relay', 'extender', 'wired', 'phone', 'retaggedExtender'] as const;
export type Stage = (typeof STAGES)[number];

/** One device's part in a push. */
export interface DeviceStep {
  deviceId: string;
  /** Null once its session has been used. */
  reading: Reading | null;
  stage: Stage;
  reloads: boolean;
  /** The change concerns it, so the site takes the change on if it works there. */
  decides: boolean;
  /** It also gets settings that it missed, so a failure there may not be this change's. */
  catchesUp: boolean;
  carriesPhone: boolean;
  /** Changes from another phone that the owner has agreed to replace. */
  mayReplace: string[];
}

export function stageOf(type: DeviceType, plan: DevicePlan, carriesPhone: boolean, relays: boolean): Stage {
  if (startsServing(plan.operations)) return 'gateway';
  if (type === 'extender' && plan.restartsNetwork) return 'retaggedExtender';
  if (relays) return type === 'switch' ? 'path' : 'relay';
  if (carriesPhone) return 'phone';
  return type === 'switch' ? 'path' : type === 'extender' ? 'extender' : 'wired';
}

export const inOrder = (steps: DeviceStep[]): DeviceStep[] =>
  [...steps].sort((one, other) => STAGES.indexOf(one.stage) - STAGES.indexOf(other.stage));

export const isAfterPhone = ({ stage }: DeviceStep): boolean => STAGES.indexOf(stage) > STAGES.indexOf('phone');
