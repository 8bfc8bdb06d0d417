import type { DeviceType } from '@/types/device';

const TYPE_NAMES: Record<DeviceType, string> = { ap: 'Access point', extender: 'Extender', switch: 'Switch' };

export interface DeviceKind {
  type: DeviceType;
  isRouter?: boolean;
}

/** What the owner calls it. A router is one whether or not it has radios. */
export const deviceKindName = ({ type, isRouter }: DeviceKind): string => (isRouter ? 'Router' : TYPE_NAMES[type]);
